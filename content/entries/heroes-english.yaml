- id: beowulf
  type: hero
  category: english
  tradition: anglosaxon
  provenance: attested
  isMajor: true
  title: Beowulf
  altNames: [Bēowulf, Biowulf]
  pronunciation: BAY-oh-wulf
  emblem: sword-brandish
  summary: The Geat who killed Grendel and, in old age, died killing a dragon
  role: Monster-slayer and king
  position: Nephew and champion of King Hygelac, later king of the Geats
  goal: To protect those who need him and to win lasting fame
  hall: His own hall among the Geats, burned by the dragon
  attributes: The grip of thirty men, a mail coat made by Weland, the sword Nægling
  kin:
    - { relation: Father, name: Ecgtheow }
    - { relation: Grandfather, name: Hrethel }
    - { relation: Uncle, name: Hygelac }
    - { relation: Kinsman, name: Wiglaf }
  linkedIds: [grendel, grendels-mother, beowulfs-dragon, nicor, scyld, wyrd, volundr]
  textLinks:
    - { name: Beowulf }
  body: |
    Beowulf is the hero of the greatest Old English poem, 3,182 lines that survive in one manuscript, copied around the year 1000. The poem is English and its poet a Christian, but the story is set in pagan Scandinavia. Beowulf is a Geat, from what is now southern Sweden. As a youth he was thought slack and unpromising (lines 2183–2189), yet he has the strength of thirty men in his grip (379–381).
    ## Two fights in Denmark
    Hearing that Grendel has haunted King Hrothgar’s hall, Heorot, for twelve years, he sails there with fourteen companions. The monster uses no weapons, so Beowulf lays his own aside, waits in the dark and tears off Grendel’s arm with his bare hands (669–836).
    The next night Grendel’s mother takes a life in return. Beowulf dives into her mere, where the borrowed sword Hrunting fails him and only his mail turns her knife. He kills her with a giants’ sword that he finds in her hall, and swims up with its hilt and Grendel’s head (1492–1625). Hrothgar rewards him, and warns him against pride: strength lasts only a little while (1758–1768).
    ## The old king
    When his uncle Hygelac falls on a raid in Frisia, Beowulf declines the throne and supports the young heir. Only after that king’s death does he rule, and he rules well for fifty years (2200–2210, 2354–2390).
    Then a stolen cup rouses a dragon. Beowulf goes against it with an iron shield, and all his chosen men flee to the wood except Wiglaf. Together they kill it, but the king has been bitten in the neck, and the venom ends his life (2538–2820). The Geats burn him and raise a barrow on a headland, for sailors to see from far off. They call him the gentlest of kings, the kindest to his people and the most eager for fame (3156–3182).
    ## History or legend?
    Hygelac’s raid really took place, in the early sixth century: Gregory of Tours records it (Histories 3.3). Of Beowulf himself there is no trace outside the poem.
  source: Beowulf; Gregory of Tours, Histories 3.3

- id: hengest-and-horsa
  type: hero
  category: english
  tradition: anglosaxon
  provenance: attested
  title: Hengest and Horsa
  altNames: [Hengist, Heingestr, Hors]
  pronunciation: HEN-gest and HOR-sah
  emblem: horse-head
  summary: The brothers who, in legend, led the first English to Britain
  role: War leaders, founders of the kingdom of Kent
  kin:
    - { relation: Father, name: Wihtgils }
    - { relation: Ancestor, name: Woden, entryId: woden }
  linkedIds: [woden, alcis, red-dragon, beowulf]
  textLinks:
    - { name: Hengest }
    - { name: Horsa }
    - { name: Heingestr, only: [prose-edda/prologue] }
  body: |
    Bede (Ecclesiastical History 1.15) says that the British king Vortigern invited warriors from overseas to defend his land, and that they came in three ships and later turned on their hosts. Their first leaders were said to be two brothers, descendants of Woden. The Anglo-Saxon Chronicle puts the landing in 449 and Horsa’s death in battle in 455; Hengest became the ancestor of the kings of Kent. The Historia Brittonum (46) adds a peace meeting at which his men drew knives hidden in their shoes.
    The names mean “stallion” and “horse”, and many historians think the pair mythical. Beowulf (lines 1063–1159) tells of a Hengest who may be the same man, and Snorri lists Heingestr among Óðinn’s descendants. [[prose-edda/prologue/4/2]]
  source: Bede, Ecclesiastical History 1.15; Anglo-Saxon Chronicle 449, 455; Historia Brittonum 46; Beowulf; Prologue to the Prose Edda

- id: scyld
  type: hero
  category: english
  tradition: anglosaxon
  provenance: attested
  title: Scyld Scefing
  altNames: [Scyld, Shield Sheafson, Skjöldr, Skjold]
  pronunciation: SHILD SHAY-ving
  emblem: round-shield
  summary: The foundling king who came from the sea and was given back to it
  role: Founder of the Danish royal house
  kin:
    - { relation: Son, name: Beow }
    - { relation: Great-grandson, name: Hrothgar }
  linkedIds: [beowulf, ship-burial, frodi]
  textLinks:
    - { name: Scyld }
    - { name: Skjöldr, only: [poetic-edda/grottasongr, prose-edda/prologue, prose-edda/skaldskaparmal] }
  body: |
    Beowulf opens with him (lines 4–52). Sent over the waves alone as a child and found destitute, Scyld grew into a king to whom all his neighbours paid tribute. When he died, his people laid him by the mast of an icy ship, heaped treasure on his breast, set a golden standard over his head and let the sea take him. No one, says the poet, can truly tell who received that cargo.
    His name means “shield”, and Scefing either “son of Sceaf” or “of the sheaf”. Norse writers knew him as Skjöldr, a son of Óðinn and ancestor of the Skjöldungs, the kings of the Danes. [[prose-edda/prologue/4/4]]
  source: Beowulf 4–63; Prologue to the Prose Edda
