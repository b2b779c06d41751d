- id: lia-fail
  type: artefact
  category: treasure
  tradition: celtic
  provenance: attested
  title: Lia Fáil
  englishName: Stone of Fál
  altNames: [Lia Fail, Stone of Destiny, Four Treasures]
  pronunciation: LEE-uh FAWL
  emblem: stone-throne
  summary: The stone at Tara that cried out under a true king
  origin: Brought from the city of Falias
  linkedIds: [tuatha-de-danann, cu-chulainn, spear-of-lugh, sword-of-nuada, cauldron-of-the-dagda]
  body: |
    The Lia Fáil is the first of the four treasures that the Tuatha Dé Danann bring to Ireland. Cath Maige Tuired (§3) says that it came from Falias, lay at Tara and cried out beneath every king who was to rule the land. In Baile in Scáil, Conn of the Hundred Battles treads on it by chance, and it shrieks once for each king of his line. Lebor Gabála Érenn says that Cú Chulainn struck it when it would not cry for him or for his foster son.
    A pillar on the Hill of Tara now bears the name. It was moved to its present place to mark a grave of the 1798 rising, and whether it is the stone of the tales is unknown. The claim that the real one became Scotland’s Stone of Scone is a later legend.
  source: Cath Maige Tuired; Baile in Scáil; Lebor Gabála Érenn

- id: spear-of-lugh
  type: artefact
  category: weapon
  tradition: celtic
  provenance: attested
  title: Spear of Lugh
  altNames: [Sleg Loga, Gae Assail, Spear of Assal, Four Treasures]
  emblem: barbed-spear
  summary: The spear against which no battle could be won
  origin: Brought from the city of Gorias
  linkedIds: [lugh, balor, lia-fail, sword-of-nuada, cauldron-of-the-dagda]
  body: |
    Cath Maige Tuired (§4) says that the spear of Lugh came from Gorias, and that no battle was ever sustained against it or against the man who held it. The saga makes no further use of it: Balor falls to a sling stone.
    Other texts give Lugh a spear with a different history, exacted as compensation from his father’s killers. In Lebor Gabála Érenn it is the spear of Assal, which never misses when the thrower says ibar, “yew”, and comes back at the word athibar. In the later Oidheadh Chloinne Tuireann it belongs to the king of Persia, and its head is kept in a vat of water so that it will not burn the city. Modern retellings often roll the three into one.
  source: Cath Maige Tuired; Lebor Gabála Érenn; Oidheadh Chloinne Tuireann

- id: sword-of-nuada
  type: artefact
  category: weapon
  tradition: celtic
  provenance: attested
  title: Sword of Nuada
  altNames: [Claideb Nuadat, Claíomh Solais, Sword of Light, Four Treasures]
  emblem: shining-sword
  summary: The sword from which no one escaped once it was drawn
  origin: Brought from the city of Findias
  linkedIds: [nuada, lia-fail, spear-of-lugh, cauldron-of-the-dagda]
  body: |
    Of the sword of Nuada, Cath Maige Tuired (§5) says only that it was brought from Findias, that no one escaped once it left its sheath, and that no one could resist it. The sage of that city was Uiscias (§7). A short text in the Yellow Book of Lecan, known as The Four Jewels, repeats the list of treasures, but has the sword come from Gorias and the spear from Findias.
    The weapon has no name in these sources. Modern writers often call it the Claíomh Solais, the Sword of Light, but that belongs to Irish and Scottish folk tales recorded much later, in which Nuada plays no part.
  source: Cath Maige Tuired; The Four Jewels of the Tuatha Dé Danann

- id: cauldron-of-the-dagda
  type: artefact
  category: vessel
  tradition: celtic
  provenance: attested
  title: Cauldron of the Dagda
  altNames: [Coire an Dagdai, Dagda’s cauldron, Four Treasures]
  emblem: cauldron
  summary: The cauldron that sent no company away hungry
  origin: Brought from the city of Murias
  linkedIds: [dagda, bran-the-blessed, lia-fail, spear-of-lugh, sword-of-nuada]
  body: |
    The last of the four treasures in Cath Maige Tuired (§6) is the cauldron of the Dagda, brought from Murias. No company ever went away from it unsatisfied, which was high praise in a society that judged a lord by his table. The tale says no more about it.
    It does not raise the dead: that power belongs to the cauldron of Brân the Blessed in the Second Branch of the Welsh Mabinogi. Its supposed descendant, the Holy Grail, is linked to it only by modern theory. The matching of the four treasures with the four elements and the suits of the tarot is modern as well, and owes much to W. B. Yeats and his occult circle.
  source: Cath Maige Tuired
