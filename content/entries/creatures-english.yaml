- id: grendel
  type: creature
  category: being
  tradition: anglosaxon
  provenance: attested
  title: Grendel
  pronunciation: GREN-del
  emblem: monster-grasp
  summary: The night-walker who haunted Hrothgar’s hall for twelve years
  role: Man-eating outcast of the moors and fens
  origin: Descended from Cain
  kin:
    - { relation: Mother, name: Grendel’s mother, entryId: grendels-mother }
  linkedIds: [beowulf, grendels-mother, eotenas, trolls]
  textLinks:
    - { name: Grendel }
  body: |
    Out in the darkness, Grendel suffers at the sound of the harp and the laughter in Heorot, the Danish king’s new hall. He comes by night and carries off thirty sleeping men, and for twelve winters no one can stop him (Beowulf, lines 86–149). The poet makes him a descendant of Cain, and hardly describes him: he is shaped like a man but larger, an ugly light shines from his eyes, and no blade will bite on him.
    Beowulf meets him unarmed and grips him until his shoulder tears apart. Grendel flees to the fen to die, leaving his arm to be displayed under the roof (710–836). When his head is later brought back, it takes four men to carry it (1637–1639).
  source: Beowulf 86–149, 710–836, 1345–1355, 1637–1639

- id: grendels-mother
  type: creature
  category: being
  tradition: anglosaxon
  provenance: attested
  title: Grendel’s mother
  emblem: swamp
  summary: The avenger from the mere, who came close to killing Beowulf
  role: Ruler of a hall beneath the water, avenger of her son
  origin: Of the kin of Cain
  kin:
    - { relation: Son, name: Grendel, entryId: grendel }
  linkedIds: [grendel, beowulf, nicor]
  textLinks:
    - { name: Grendel’s mother }
  body: |
    The poem gives her no name, but it gives her a reason. The night after Grendel’s defeat she comes grieving to Heorot, takes back her son’s arm and seizes Æschere, the king’s dearest counsellor (Beowulf, lines 1251–1329). Her home is a mere overhung by frosted trees, where fire burns on the water and a hunted stag will die on the bank sooner than plunge in (1357–1372).
    She drags Beowulf down to her hall, throws him, sits on him and draws her knife. His mail saves him, and he cuts through her neck with an ancient sword from her own store (1501–1569). Translators still argue over how monstrous she is meant to look.
  source: Beowulf 1251–1569

- id: beowulfs-dragon
  type: creature
  category: beast
  tradition: anglosaxon
  provenance: attested
  title: Beowulf’s dragon
  altNames: [Wyrm, Firedrake]
  emblem: dragon-breath
  summary: The fire-breathing guardian of a barrow, roused by one stolen cup
  role: Keeper of a hoard, and Beowulf’s last enemy
  linkedIds: [beowulf, fafnir, red-dragon]
  body: |
    The last survivor of a forgotten people buried their treasure in a barrow by the sea. A dragon found it and guarded it for three hundred winters, until a fugitive crept in and took a cup to make peace with his lord. That night the dragon flew out and began to burn the land of the Geats, the king’s hall with the rest (Beowulf, lines 2210–2327).
    Beowulf’s sword snaps on its head, and it sinks its fangs into his neck. Wiglaf stabs it lower down, and the dying king cuts it through the middle with his knife (2677–2708). It measures fifty feet, and the Geats push it over the cliff. The gold goes back into the earth, as useless as before (3042, 3131–3168).
  source: Beowulf 2210–3168

- id: nicor
  type: creature
  category: beast
  tradition: anglosaxon
  provenance: attested
  title: Nicor
  altNames: [Nicoras, Knucker, Nicker]
  pronunciation: NICK-or
  emblem: sea-serpent
  summary: The Old English water monster of seas and haunted pools
  role: Danger to swimmers and sailors
  linkedIds: [beowulf, grendels-mother, kelpie]
  body: |
    A nicor is something dangerous in the water. Beowulf claims to have killed nine with his sword during a swimming match in his youth (Beowulf, lines 574–575), and more of them lie on the slopes around the mere of Grendel’s mother (1425–1430). In Blickling Homily 16, or 17 in some editions, they live beneath a frosty cliff in Saint Paul’s vision of hell.
    Their shape is never fixed: the Old English Letter of Alexander to Aristotle uses the word for hippopotamuses. It is related to Icelandic nykur and German Nix, and probably survives in the Knucker, a pool-dwelling dragon of Sussex folklore.
  source: Beowulf 574–575, 1425–1430; Blickling Homilies; Letter of Alexander to Aristotle

- id: aelfe
  type: creature
  category: race
  tradition: anglosaxon
  provenance: attested
  title: Ælfe
  englishName: English elves
  altNames: [Ylfe, Aelfe, Ælf, Elf-shot]
  pronunciation: AL-veh
  emblem: elf-ear
  summary: The elves of early England, beautiful and blamed for sudden pain
  role: Unseen neighbours, senders of illness
  linkedIds: [elves, eotenas, maere, aos-si]
  body: |
    No Old English story about elves survives, only words, and they point two ways. Parents named children Ælfred, “elf-counsel”, and Ælfgifu, “elf-gift”, and the heroine of the poem Judith (line 14) is “elf-bright” in her beauty. Yet Beowulf (line 112) counts elves among the evil brood of Cain.
    Healers took them seriously. The charm Against a Sudden Stitch, in the Lacnunga, treats a stabbing pain that may be the shot of gods, elves or hags, and Leechbook III (61–63) has remedies for elf-sickness. Nothing suggests that they were tiny or winged, as Alaric Hall shows in Elves in Anglo-Saxon England (2007).
  source: Beowulf 112; Judith 14; Lacnunga; Leechbook III; Hall, Elves in Anglo-Saxon England

- id: eotenas
  type: creature
  category: race
  tradition: anglosaxon
  provenance: attested
  title: Eotenas
  englishName: Ettins
  altNames: [Eoten, Ettin, Entas, English giants]
  pronunciation: EH-oh-teh-nas
  emblem: rock-golem
  summary: The giants of Old English poetry, kin to the Norse jötnar
  role: Ancient enemies, makers of old swords
  origin: Descended from Cain, according to Beowulf
  linkedIds: [giants, grendel, beowulf, aelfe]
  body: |
    Eoten is the same word as Old Norse jötunn. Beowulf lists the eotenas among the monsters sprung from Cain (line 112) and calls Grendel one (761). The huge old sword that kills his mother is “eotenish” (1558). In some other passages editors cannot agree whether the poet means giants or the people called Jutes.
    Old English had a second kind of giant, the ent, remembered as a builder: The Wanderer (line 87) and The Ruin (line 2) call crumbling stone walls the work of such beings. The first word lived on as the ettin of later folk tales.
  source: Beowulf 112, 761, 1558; The Wanderer 87; The Ruin 2

- id: waelcyrge
  type: creature
  category: group
  tradition: anglosaxon
  provenance: attested
  title: Wælcyrge
  englishName: English valkyrie
  altNames: [Waelcyrge, Wælcyrie, Wælcyrian]
  pronunciation: WAL-kuer-yeh
  emblem: spear-feather
  summary: The English “chooser of the slain”, a word for Furies and witches
  role: Female spirit of slaughter
  linkedIds: [valkyries, disir, aelfe]
  body: |
    The word means “chooser of the slain”, exactly like Norse valkyrja, but its English uses are grim. The Corpus and Cleopatra glossaries use it to explain the Furies of classical myth, and the second also applies it to the war goddess Bellona. In 1014 Archbishop Wulfstan (Sermo Lupi ad Anglos) listed “witches and wælcyrian” among the sinners ruining England, apparently meaning living women.
    The mighty women who ride over a hill and hurl screaming spears in the charm Against a Sudden Stitch may be beings of this kind, though it does not call them so. No English text connects them with Woden or with a hall of the dead.
  source: Corpus Glossary; Cleopatra Glossaries; Wulfstan, Sermo Lupi ad Anglos; Lacnunga

- id: maere
  type: creature
  category: being
  tradition: anglosaxon
  provenance: attested
  title: Mære
  englishName: Mare
  altNames: [Maere, Mara, Nightmare]
  pronunciation: MAH-reh
  emblem: night-vision
  summary: The spirit that rides sleepers, and the “mare” in nightmare
  role: Oppressor of sleepers
  linkedIds: [aelfe, seidr]
  body: |
    The mare in “nightmare” is no horse. She is a being who settles on sleepers and presses the breath from them. Early English glossaries give mære for the Latin incuba, and Bald’s Leechbook (1.64) prescribes herbs and incense for anyone whom a mare rides.
    The Norse knew her as the mara. In Ynglinga saga 13 a sorceress sends one against King Vanlandi of Uppsala: when his men hold his head she tramples his legs, and when they take his legs she smothers him. The experience behind such tales is probably what is now called sleep paralysis.
  source: Épinal and Corpus glossaries; Bald’s Leechbook 1.64; Ynglinga saga 13
