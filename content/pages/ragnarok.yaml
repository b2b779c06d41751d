entryId: ragnarok
provenance: attested
subtitle: The doom of the gods
linkedIds: [fenrir, naglfar, heimdallr, gjallarhorn, vigridr, surtr]
prelude: |
  Three winters come with no summer between them. [[prose-edda/gylfaginning/51/2]] A wolf swallows the sun, every fetter snaps and Fenrir runs free, while the sea floods in and lifts the ship Naglfar. [[prose-edda/gylfaginning/51/4]] [[prose-edda/gylfaginning/51/5]] The enemies of the gods gather on the plain of Vígríðr. [[prose-edda/gylfaginning/51/8]] Heimdallr blows Gjallarhorn, and the gods go out to meet them. [[prose-edda/gylfaginning/51/9]] [[prose-edda/gylfaginning/51/10]]
duels:
  - god: { entryId: odin, fate: falls }
    foe: { entryId: fenrir, fate: wins }
    outcome: Óðinn rides first, with his spear and gold helmet, and the wolf swallows him.
    passageIds: [poetic-edda/voluspa/53, poetic-edda/vafthrudnismal/53, prose-edda/gylfaginning/51/10]
  - god: { entryId: vidarr, fate: wins }
    foe: { entryId: fenrir, fate: falls }
    outcome: Víðarr avenges his father. In Völuspá he stabs the wolf to the heart; elsewhere he tears its jaws apart.
    passageIds: [poetic-edda/voluspa/55, prose-edda/gylfaginning/51/12]
  - god: { entryId: thor, fate: falls }
    foe: { entryId: jormungandr, fate: falls }
    outcome: Þórr kills the serpent, walks nine steps and drops dead from its venom.
    passageIds: [poetic-edda/voluspa/56, prose-edda/gylfaginning/51/11]
  - god: { entryId: freyr, fate: falls }
    foe: { entryId: surtr, fate: wins }
    outcome: Freyr fights hard, but dies for want of the sword that he gave to Skírnir.
    passageIds: [poetic-edda/voluspa/53, prose-edda/gylfaginning/51/10]
  - god: { entryId: tyr, fate: falls }
    foe: { entryId: garmr, fate: falls }
    outcome: Týr meets the hound of Gnipahellir, not the wolf that took his hand, and neither lives. Only Snorri tells of it.
    passageIds: [prose-edda/gylfaginning/51/11]
  - god: { entryId: heimdallr, fate: falls }
    foe: { entryId: loki, fate: falls }
    outcome: The watchman of the gods and Loki kill each other. This duel, too, is Snorri’s alone.
    passageIds: [prose-edda/gylfaginning/51/13]
aftermath: |
  Surtr flings fire over the whole world. [[prose-edda/gylfaginning/51/13]] The stars vanish and the land sinks into the sea. [[poetic-edda/voluspa/57]] Then the earth rises a second time, green, and the fields bear without being sown. [[poetic-edda/voluspa/59]] [[poetic-edda/voluspa/62]] The gods who are left meet on Iðavöllr, and find their golden gaming pieces in the grass. [[poetic-edda/voluspa/60]] [[poetic-edda/voluspa/61]]
survivorGroups:
  - entryIds: [vidarr, vali]
    text: These two sons of Óðinn are harmed by neither the sea nor the fire.
    passageIds: [prose-edda/gylfaginning/53/2]
  - entryIds: [modi, magni]
    text: Þórr’s sons inherit Mjölnir.
    passageIds: [poetic-edda/vafthrudnismal/51]
  - entryIds: [baldr, hodr]
    text: The slain god and his slayer come back from Hel together.
    passageIds: [poetic-edda/voluspa/62, prose-edda/gylfaginning/53/3]
  - entryIds: [haenir]
    text: In Völuspá he lives on to choose the wooden lots.
    passageIds: [poetic-edda/voluspa/63]
  - entryIds: [lif-and-lifthrasir]
    text: Two humans hide in Hoddmímir’s wood and live on dew. All later people descend from them.
    passageIds: [poetic-edda/vafthrudnismal/45]
