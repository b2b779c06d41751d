- id: falcon-cloak
  type: artefact
  category: treasure
  tradition: norse
  provenance: attested
  title: Freyja’s feather cloak
  altNames: [Falcon cloak, Falcon shape, Valshamr, Fjaðrhamr]
  emblem: two-feathers
  summary: The bird shape that Loki borrows to fly to Jötunheimr
  linkedIds: [freyja, loki, idunn, frigg]
  textLinks:
    - { name: feather cloak, only: [poetic-edda/thrymskvida] }
  body: |
    When his hammer is stolen, Þórr asks Freyja for the loan of her feather cloak. [[poetic-edda/thrymskvida/3]] It is Loki who wears it, and it whirrs as he flies to the lands of the giants. [[poetic-edda/thrymskvida/5]]
    Snorri calls what she owns a falcon shape. Loki borrows it to fetch Iðunn back, and carries her home in his claws, changed into a nut. [[prose-edda/skaldskaparmal/3/1]] [[prose-edda/skaldskaparmal/3/2]] In another of Snorri’s tales the falcon shape belongs to Frigg. [[prose-edda/skaldskaparmal/26/1]]
  source: Þrymskviða; Skáldskaparmál

- id: dainsleif
  type: artefact
  category: weapon
  tradition: norse
  provenance: attested
  title: Dáinsleif
  emblem: pointy-sword
  summary: The sword that must kill whenever it is drawn
  origin: Made by the dwarves
  linkedIds: [dwarves, hildr]
  textLinks:
    - { name: Dáinsleif }
  body: |
    King Högni, the father of Hildr, tells Heðinn that his offer of peace has come too late, because Dáinsleif is already drawn. The dwarves made it: it must be a man’s death every time it is bared, its stroke never fails, and no scratch from it heals. Heðinn replies that this is to boast of a sword and not of victory. [[prose-edda/skaldskaparmal/62/5]]
    The battle that follows is the Fight of the Hjaðnings, whose dead are woken by night to fight again. [[prose-edda/skaldskaparmal/62/6]]
  source: Skáldskaparmál

- id: laevateinn
  type: artefact
  category: weapon
  tradition: norse
  provenance: attested
  title: Lævateinn
  emblem: rune-sword
  summary: The weapon that lies under nine locks
  origin: Made by Loptr, who is Loki, below the corpse-gates
  linkedIds: [loki, svipdagr, vidofnir]
  textLinks:
    - { name: Lævateinn }
  body: |
    Svipdagr asks the watchman Fjölsviðr whether any weapon can kill the cockerel Viðofnir. [[poetic-edda/fjolsvinnsmal/25]] The answer is Lævateinn, which Loptr, another name for Loki, made with runes, and which Sinmara keeps in a chest with nine locks. [[poetic-edda/fjolsvinnsmal/26]] She will lend it only in return for something that lies in the body of the bird itself, so the task cannot be done. [[poetic-edda/fjolsvinnsmal/30]] The poem never says what kind of weapon it is.
  source: Fjölsvinnsmál

- id: svalinn
  type: artefact
  category: treasure
  tradition: norse
  provenance: attested
  title: Svalinn
  emblem: fire-shield
  summary: The shield that stands between the sun and the world
  linkedIds: [sol, arvakr-and-alsvidr]
  textLinks:
    - { name: Svalinn }
  body: |
    One stanza of Grímnismál describes a shield named Svalinn, which stands in front of the sun. If it ever fell away, the mountains and the surf would burn. [[poetic-edda/grimnismal/38]] The name is built on the word for cool. The poem does not say who made the shield or who set it there.
  source: Grímnismál
