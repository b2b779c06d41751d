- id: fenrir
  type: creature
  category: beast
  tradition: norse
  provenance: attested
  isMajor: true
  title: Fenrir
  altNames: [Fenrisúlfr, Fenris, Fenris Wolf, Hróðvitnir, Vánargandr]
  pronunciation: FEN-reer
  emblem: wolf-head
  summary: The bound wolf, Loki’s son, who will swallow Óðinn
  role: Monstrous wolf, destined enemy of the gods
  position: One of the three children of Loki and Angrboða
  goal: To win fame by his strength; at the last, to break loose
  hall: Bound on the island Lyngvi, in the lake Ámsvartnir
  attributes: The fetter Gleipnir, a sword propping his jaws
  origin: Born to Loki and the giantess Angrboða, and raised among the Æsir
  fate: Breaks free, swallows Óðinn and is killed by Víðarr
  kin:
    - { relation: Father, name: Loki, entryId: loki }
    - { relation: Mother, name: Angrboða, entryId: angrboda }
    - { relation: Brother, name: Jörmungandr, entryId: jormungandr }
    - { relation: Sister, name: Hel, entryId: hel }
    - { relation: Son, name: Hati, entryId: hati }
  ragnarokOpponentIds: [odin, vidarr]
  linkedIds: [tyr, gleipnir, odin, vidarr, loki, angrboda, hati, garmr]
  textLinks:
    - { name: Fenrir }
    - { name: Hróðvitnir }
    - { name: Vánargandr }
  body: |
    Fenrir is one of three children whom Loki fathered on the giantess Angrboða. Prophecies warned the gods of great harm from all three, so they had them fetched from Jötunheimr. [[prose-edda/gylfaginning/34/1]] [[prose-edda/gylfaginning/34/2]] The wolf they raised at home, where only Týr had the courage to feed him, and every day they saw how much he had grown. [[prose-edda/gylfaginning/34/5]]
    ## Three fetters
    They presented the binding as a game. He broke the first fetter, Læðingr, with one kick. [[prose-edda/gylfaginning/34/5]] The second, Drómi, was twice as strong, but he reasoned that fame cannot be had without risk, and he sent the pieces flying. [[prose-edda/gylfaginning/34/6]] [[prose-edda/gylfaginning/34/7]] Then dwarves made Gleipnir, as soft as a silk ribbon. [[prose-edda/gylfaginning/34/8]] [[prose-edda/gylfaginning/34/11]]
    Fenrir smelled a trick. There was no glory in snapping so thin a band, he said, and he would wear it only if one of the gods laid a hand in his mouth as a pledge. [[prose-edda/gylfaginning/34/13]] [[prose-edda/gylfaginning/34/15]] Týr alone was willing. The more the wolf struggled, the tighter the band grew, and all the gods laughed except Týr, who lost his right hand. [[prose-edda/gylfaginning/34/16]]
    They tethered him to a slab deep in the earth and propped his jaws open with a sword. His slaver runs out as the river Ván. [[prose-edda/gylfaginning/34/17]] [[prose-edda/gylfaginning/34/18]] They did not kill him, although they knew what was foretold, because they would not defile their sanctuaries with his blood. [[prose-edda/gylfaginning/34/19]]
    ## The wolf runs free
    At Ragnarök every bond will snap. [[prose-edda/gylfaginning/51/4]] Fenrir will advance with his lower jaw against the earth and the upper against the sky, fire burning from his eyes and nostrils, and he will swallow Óðinn. [[prose-edda/gylfaginning/51/6]] [[prose-edda/gylfaginning/51/11]] Vengeance follows at once. In Völuspá, Víðarr drives a sword to his heart. [[poetic-edda/voluspa/55]] In Snorri’s account he plants a shoe in the lower jaw and rips the mouth apart, and Vafþrúðnismál too has him split the jaws. [[prose-edda/gylfaginning/51/12]] [[poetic-edda/vafthrudnismal/53]]
    The great wolves tend to merge. Vafþrúðnismál says that Fenrir destroys the sun, a deed that Snorri gives to Sköll. [[poetic-edda/vafthrudnismal/47]] [[prose-edda/gylfaginning/12/2]] Hati is called the son of Hróðvitnir, another of Fenrir’s names, and some scholars think that the hound Garmr is Fenrir too. [[poetic-edda/grimnismal/39]]
  source: Gylfaginning; Völuspá; Vafþrúðnismál; Lokasenna

- id: jormungandr
  type: creature
  category: beast
  tradition: norse
  provenance: attested
  isMajor: true
  title: Jörmungandr
  englishName: Midgard Serpent
  altNames: [Miðgarðsormr, Miðgarðr Serpent, World Serpent, Jormungand]
  pronunciation: YUR-mun-gan-dur
  emblem: ouroboros
  summary: The serpent that circles the world, and Þórr’s destined foe
  role: World-encircling serpent, enemy of Þórr
  position: One of the three children of Loki and Angrboða
  hall: The deep sea around all lands
  attributes: Venom, a tail held in its own mouth
  origin: Born to Loki and Angrboða, and thrown into the sea by Óðinn
  fate: Floods the land, is killed by Þórr and kills him with its venom
  kin:
    - { relation: Father, name: Loki, entryId: loki }
    - { relation: Mother, name: Angrboða, entryId: angrboda }
    - { relation: Brother, name: Fenrir, entryId: fenrir }
    - { relation: Sister, name: Hel, entryId: hel }
  ragnarokOpponentIds: [thor]
  linkedIds: [thor, loki, angrboda, hymir, utgarda-loki, fenrir, ragnarok]
  textLinks:
    - { name: Jörmungandr }
    - { name: Miðgarðr Serpent }
  body: |
    Jörmungandr, also called the Miðgarðr Serpent, is a child of Loki and Angrboða. [[prose-edda/gylfaginning/34/1]] The All-Father threw it into the deep sea, and there it grew until it lay around all lands and could bite its own tail. [[prose-edda/gylfaginning/34/2]] Poets call it the girdle of all lands and the rope of the earth. [[poetic-edda/hymiskvida/22]] [[poetic-edda/voluspa/60]] Its story is that of three meetings with Þórr.
    ## The cat and the ox’s head
    At the first, the god did not know what he was facing. Útgarða-Loki invited him to lift a grey cat off the floor. It arched its back as fast as he raised his hand, and at full stretch he got just one paw off the ground. [[prose-edda/gylfaginning/46/18]] The giants watched in terror, for the cat was the serpent, and he had heaved it nearly to the sky. [[prose-edda/gylfaginning/47/7]]
    Þórr went looking for a rematch. He rowed far out with the giant Hymir and baited a hook with the head of an ox. [[prose-edda/gylfaginning/48/6]] [[prose-edda/gylfaginning/48/7]] When the serpent bit, he braced himself so hard that both feet went through the boat, and hauled it to the side. God and monster stared at each other until Hymir, in a panic, cut the line. [[prose-edda/gylfaginning/48/8]] [[prose-edda/gylfaginning/48/9]]
    Accounts of the ending differ. In Hymiskviða no line is cut: Þórr batters the creature’s head with his hammer, the earth shudders, and it sinks. [[poetic-edda/hymiskvida/23]] [[poetic-edda/hymiskvida/24]] Snorri has heard people say that the head was struck off, but believes that the serpent is still alive. [[prose-edda/gylfaginning/48/10]] The scene was a favourite with poets and carvers, and the Altuna runestone in Sweden shows the god’s foot thrust through the hull.
    ## The last meeting
    At Ragnarök the serpent will writhe in a giant’s rage and come ashore, driving the ocean over the land. [[prose-edda/gylfaginning/51/5]] It will advance beside its brother Fenrir, blowing venom across the air and sea. [[prose-edda/gylfaginning/51/6]] Þórr will kill it, walk nine paces and fall dead from the poison. [[prose-edda/gylfaginning/51/11]] [[poetic-edda/voluspa/56]] The gods who survive will still be talking of it when they meet in the new world. [[poetic-edda/voluspa/60]]
  source: Gylfaginning; Völuspá; Hymiskviða; Skáldskaparmál

- id: sleipnir
  type: creature
  category: beast
  tradition: norse
  provenance: attested
  isMajor: true
  title: Sleipnir
  altNames: [Sleipner]
  pronunciation: SLAYP-neer
  emblem: cloaked-figure-on-horseback
  summary: Óðinn’s grey, eight-legged horse, the best among gods and men
  role: Óðinn’s mount, traveller between the living and the dead
  position: First of the horses of the Æsir
  attributes: Eight legs, a grey coat, runes on his teeth
  origin: Born to Loki, in the shape of a mare, by the stallion Svaðilfari
  kin:
    - { relation: Mother, name: Loki, entryId: loki }
    - { relation: Father, name: Svaðilfari, entryId: svadilfari }
    - { relation: Descendant, name: Grani, entryId: grani }
  linkedIds: [odin, loki, svadilfari, hermodr, hrungnir, gullfaxi, grani]
  textLinks:
    - { name: Sleipnir, except: [prose-edda/skaldskaparmal/33/7, prose-edda/skaldskaparmal/61/22] }
  body: |
    Sleipnir is Óðinn’s horse, and he has eight legs. [[prose-edda/gylfaginning/15/6]] Grímnismál ranks him the noblest of horses, as Yggdrasil is of trees and his master is of gods. [[poetic-edda/grimnismal/44]] The name is usually connected with a word for slipping or gliding.
    ## An unusual mother
    He owes his life to a bad bargain. The gods had promised Freyja, the sun and the moon to a builder if he could finish their stronghold in one winter, and thanks to his stallion Svaðilfari he was about to succeed. [[prose-edda/gylfaginning/42/2]] [[prose-edda/gylfaginning/42/3]] [[prose-edda/gylfaginning/42/4]] They blamed Loki and threatened him with death. [[prose-edda/gylfaginning/42/6]] That evening a mare ran whinnying out of a wood, the stallion tore loose after her, and the night’s work was lost. [[prose-edda/gylfaginning/42/7]] Some time later Loki bore a grey foal. [[prose-edda/gylfaginning/42/9]] Hyndluljóð confirms the parentage. [[poetic-edda/hyndluljod/42]]
    ## Over air, sea and the gates of the dead
    Sleipnir runs where other horses cannot. The giant Hrungnir saw a rider in a golden helmet crossing air and sea, and admired his mount. [[prose-edda/skaldskaparmal/24/1]] Óðinn wagered his head that Jötunheimr had none as good, and in the chase that followed he kept a hill ahead of Gullfaxi all the way home. [[prose-edda/skaldskaparmal/24/2]]
    Twice the horse goes to the world of the dead and back. When Baldr has evil dreams, Óðinn saddles him and rides down to Niflhel to question a dead seeress. [[poetic-edda/baldrs-draumar/2]] [[poetic-edda/baldrs-draumar/4]] After Baldr is killed, Hermóðr rides him down in the hope of a ransom, and Sleipnir clears the gate of Hel without coming near it. [[prose-edda/gylfaginning/49/9]] [[prose-edda/gylfaginning/49/17]]
    Sigrdrífumál says that runes were carved on his teeth. [[poetic-edda/sigrdrifumal/15]] In Völsunga saga his blood runs in Grani, the horse of Sigurðr. [[volsunga-saga/volsunga-saga/13/7]] No source tells what becomes of him at Ragnarök.
    An eight-legged horse appears on the Tjängvide picture stone from Gotland, where a woman holds out a drink to its rider. The scene is often read as Óðinn, or a dead man, arriving at Valhöll.
  source: Gylfaginning; Skáldskaparmál; Grímnismál; Baldrs draumar; Völsunga saga

- id: fafnir
  type: creature
  category: beast
  tradition: norse
  provenance: attested
  isMajor: true
  title: Fáfnir
  englishName: Fafnir
  altNames: [Fafner]
  pronunciation: FOWV-neer
  emblem: dragon-head
  summary: The son who killed for cursed gold and became a dragon on it
  role: Dragon, keeper of the cursed hoard
  position: Biggest and fiercest of Hreiðmarr’s three sons
  goal: To keep all the gold for himself
  hall: An iron lair on Gnitaheiðr
  attributes: The helm of terror, the sword Hrotti, venom, Andvari’s gold
  origin: A son of Hreiðmarr who turned himself into a serpent
  kin:
    - { relation: Father, name: Hreiðmarr }
    - { relation: Brother, name: Reginn, entryId: reginn }
    - { relation: Brother, name: Otr, entryId: otr }
    - { relation: Sister, name: Lyngheiðr }
    - { relation: Sister, name: Lofnheiðr }
  linkedIds: [sigurdr, reginn, otr, andvari, aegishjalmr, gramr, grani]
  textLinks:
    - { name: Fáfnir }
  body: |
    Fáfnir was not born a dragon. He was the biggest and fiercest of Hreiðmarr’s sons, and wanted everything to be called his alone. [[volsunga-saga/volsunga-saga/14/2]] When the gods killed his brother Otr, they paid for it with gold taken from the dwarf Andvari, who had cursed it. [[poetic-edda/reginsmal/0/3]] [[poetic-edda/reginsmal/5]] Hreiðmarr refused to share, and Fáfnir ran a sword through him as he slept. [[poetic-edda/reginsmal/9/1]] In Snorri’s version the third brother, Reginn, joined in the murder and was then driven off. [[prose-edda/skaldskaparmal/47/1]] [[prose-edda/skaldskaparmal/47/2]]
    Fáfnir went up onto Gnitaheiðr, made a lair, turned into a serpent and lay down on the gold. [[prose-edda/skaldskaparmal/47/3]] He wore the helm of terror, which all living things feared. [[poetic-edda/reginsmal/14/1]] He is no winged fire-breather: he crawls, and he snorts venom. [[volsunga-saga/volsunga-saga/18/4]]
    ## The pit
    Reginn fostered Sigurðr, forged Gramr for him and urged him to the killing. [[poetic-edda/reginsmal/0/1]] [[poetic-edda/reginsmal/14/1]] The young man dug a pit in the track that led to the water, and stabbed upwards to the heart as the serpent passed over. [[poetic-edda/fafnismal/0/1]] Völsunga saga adds an old man with a long beard, who advises him to dig more pits to drain off the blood. [[volsunga-saga/volsunga-saga/18/3]]
    ## A dying conversation
    Fáfnir takes a long time to die. Sigurðr at first hides his name, fearing a doomed man’s curse. [[poetic-edda/fafnismal/1/1]] Then he questions his victim about the Norns and the last battlefield of the gods, and gets learned answers. [[poetic-edda/fafnismal/12]] [[poetic-edda/fafnismal/13]] [[poetic-edda/fafnismal/14]] [[poetic-edda/fafnismal/15]] The dragon warns him twice that the gold will be his death, and finally tells him, “Reginn betrayed me, he will betray you.” [[poetic-edda/fafnismal/9]] [[poetic-edda/fafnismal/20]] [[poetic-edda/fafnismal/22]]
    Roasting the heart for Reginn, Sigurðr burnt his finger and put it in his mouth. With the blood on his tongue he understood the birds, who gave him the same warning about his foster father. [[poetic-edda/fafnismal/31/1]] [[poetic-edda/fafnismal/33]] He cut off Reginn’s head, ate the heart and loaded the hoard on Grani. [[poetic-edda/fafnismal/39/1]] [[poetic-edda/fafnismal/44/1]] Ever afterwards poets could call gold Fáfnir’s lair. [[prose-edda/skaldskaparmal/47/10]]
  source: Reginsmál; Fáfnismál; Skáldskaparmál; Völsunga saga

- id: nidhoggr
  type: creature
  category: beast
  tradition: norse
  provenance: attested
  title: Níðhöggr
  englishName: Nidhogg
  altNames: [Nithhogg, Nidhoggr]
  emblem: spiked-dragon-head
  summary: The corpse-eating dragon that gnaws the root of the world tree
  role: Gnawer of Yggdrasil, tormentor of the dead
  hall: Hvergelmir, in Niflheimr
  fate: Seen flying with corpses in the last stanza of Völuspá
  linkedIds: [yggdrasil, ratatoskr, hvergelmir, nastrond]
  textLinks:
    - { name: Níðhöggr }
  body: |
    Níðhöggr lies under Yggdrasil and cuts into it from below. [[poetic-edda/grimnismal/35]] Snorri puts him in the spring Hvergelmir among countless snakes, trading insults with the eagle in the branches by way of the squirrel Ratatoskr. [[prose-edda/gylfaginning/16/2]] On Náströnd he sucks the bodies of the dead. [[poetic-edda/voluspa/39]]
    He is the last thing that the seeress sees. After the green new world has risen, the dark dragon comes flying up from Niðafjöll with corpses in his feathers. [[poetic-edda/voluspa/66]] Readers disagree over whether this means that evil survives Ragnarök, or that her vision has returned to the present.
  source: Völuspá; Grímnismál; Gylfaginning

- id: garmr
  type: creature
  category: beast
  tradition: norse
  provenance: attested
  title: Garmr
  englishName: Garm
  emblem: hound
  summary: The hound tied before Gnipahellir, whose baying heralds Ragnarök
  role: Monstrous hound, herald of Ragnarök
  fate: Gets loose and fights Týr; each kills the other
  ragnarokOpponentIds: [tyr]
  linkedIds: [tyr, fenrir, ragnarok, hel-realm]
  textLinks:
    - { name: Garmr }
  body: |
    Garmr bays loudly in front of the cave Gnipahellir, and the tether is about to snap: the refrain sounds again and again through Völuspá as the end draws near. [[poetic-edda/voluspa/44]] [[poetic-edda/voluspa/49]] [[poetic-edda/voluspa/58]] Grímnismál calls him the noblest of dogs. [[poetic-edda/grimnismal/44]] To Snorri he is the worst of monsters, and only Snorri tells that he and Týr will be the death of each other. [[prose-edda/gylfaginning/51/11]]
    He is often called the watchdog of Hel, but the bloody-chested whelp that Óðinn meets on the road there is not named. [[poetic-edda/baldrs-draumar/2]] [[poetic-edda/baldrs-draumar/3]] Some scholars take Garmr for another name of Fenrir.
  source: Völuspá; Grímnismál; Gylfaginning; Baldrs draumar

- id: huginn
  type: creature
  category: beast
  tradition: norse
  provenance: attested
  title: Huginn
  englishName: Hugin
  altNames: [Thought]
  emblem: crow-dive
  summary: Óðinn’s raven Thought, who flies over the world each day
  role: Raven, gatherer of news for Óðinn
  linkedIds: [muninn, odin, geri, kennings]
  textLinks:
    - { name: Huginn }
  body: |
    Huginn, “thought”, is one of the two ravens that sit on Óðinn’s shoulders. The god sends him and Muninn out at daybreak to fly over the whole world, and they are back for the morning meal to speak into his ears all that they have seen and heard. That is why he is called the Raven God. [[prose-edda/gylfaginning/38/7]]
    In poetry the name can stand for any raven, and ravens fed on battlefields. A warrior who has “gladdened Huginn” has left corpses behind him, and the dead are “Huginn’s barley”. [[poetic-edda/reginsmal/26]] [[poetic-edda/helgakvida-hundingsbana-1/56]]
  source: Grímnismál; Gylfaginning; Reginsmál

- id: muninn
  type: creature
  category: beast
  tradition: norse
  provenance: attested
  title: Muninn
  englishName: Munin
  altNames: [Memory]
  emblem: two-feathers
  summary: Óðinn’s raven Memory, the one he most fears to lose
  role: Raven, Óðinn’s second scout
  linkedIds: [huginn, odin, freki]
  textLinks:
    - { name: Muninn }
  body: |
    Muninn’s name is usually translated “memory”, though “mind” is also possible. He flies over the vast earth every day with Huginn, and Óðinn confesses that while he fears the one may not come back, he worries more for Muninn. [[poetic-edda/grimnismal/20]] The poem gives no reason. A common modern reading is that the god dreads losing his memory even more than his power of thought.
    Like his companion, he lent his name to ravens in general: in one verse that Snorri quotes, blue-black Muninn drinks blood from wounds. [[prose-edda/skaldskaparmal/75/3]] [[prose-edda/skaldskaparmal/75/6]]
  source: Grímnismál; Gylfaginning; Skáldskaparmál

- id: geri
  type: creature
  category: beast
  tradition: norse
  provenance: attested
  title: Geri
  emblem: direwolf
  summary: One of the two wolves that eat the food from Óðinn’s table
  role: Óðinn’s wolf
  hall: Valhöll
  linkedIds: [freki, odin, valholl, huginn]
  textLinks:
    - { name: Geri, except: [poetic-edda/fjolsvinnsmal] }
  body: |
    Geri, “the greedy one”, and his fellow wolf Freki are fed their fill by Óðinn, who lives on wine alone. [[poetic-edda/grimnismal/19]] Snorri explains that the god hands them all the food that stands on his table. [[prose-edda/gylfaginning/38/5]]
    Poets used the name for any wolf on a battlefield, so that blood is “Geri’s ale”. [[prose-edda/skaldskaparmal/71/9]] One of the two hounds that guard the stronghold in Fjölsvinnsmál is also called Geri, but nothing shows that he is the same animal. [[poetic-edda/fjolsvinnsmal/20]]
  source: Grímnismál; Gylfaginning; Fjölsvinnsmál

- id: freki
  type: creature
  category: beast
  tradition: norse
  provenance: attested
  title: Freki
  emblem: paw-print
  summary: Óðinn’s second wolf, whose name means the ravenous one
  role: Óðinn’s wolf
  hall: Valhöll
  linkedIds: [geri, odin, fenrir, muninn]
  textLinks:
    - { name: Freki, except: [poetic-edda/hyndluljod] }
  body: |
    Freki shares with Geri the meals that Óðinn does not need. [[prose-edda/gylfaginning/38/5]] No myth gives either wolf anything more to do, but with the two ravens they surround the war god with the animals that feed on the slain.
    The name means “ravenous” and served as a poetic word for a wolf. [[prose-edda/skaldskaparmal/71/3]] The same word, translated “the ravener”, is used in Völuspá for the beast that runs free at Ragnarök. [[poetic-edda/voluspa/44]] [[poetic-edda/voluspa/51]] There it is usually understood as Fenrir, and not as the wolf at Óðinn’s table.
  source: Grímnismál; Gylfaginning; Skáldskaparmál; Völuspá

- id: ratatoskr
  type: creature
  category: beast
  tradition: norse
  provenance: attested
  title: Ratatoskr
  englishName: Ratatosk
  emblem: squirrel
  summary: The squirrel who carries insults up and down the world tree
  role: Messenger between the eagle and the dragon
  hall: Yggdrasil
  linkedIds: [yggdrasil, nidhoggr, vedrfolnir]
  textLinks:
    - { name: Ratatoskr }
  body: |
    Ratatoskr is the squirrel that has to run on Yggdrasil, taking the words of the eagle at the top and telling them to Níðhöggr at the bottom. [[poetic-edda/grimnismal/32]] Snorri adds that he runs both ways and that the words are spiteful. [[prose-edda/gylfaginning/16/2]] What the quarrel is about, and whether he enjoys stirring it, neither Edda says. His name is usually explained as “drill-tooth”.
  source: Grímnismál; Gylfaginning

- id: audhumla
  type: creature
  category: beast
  tradition: norse
  provenance: attested
  title: Auðhumla
  englishName: Audhumla
  altNames: [Auðumbla, Audumbla, Audhumbla]
  emblem: cow
  summary: The primeval cow who fed Ymir and licked Búri out of the rime
  role: First cow, nurse of the first giant
  origin: Formed from the dripping rime before the world was made
  linkedIds: [ymir, buri, ginnungagap, creation]
  textLinks:
    - { name: Auðhumla }
  body: |
    After Ymir, the next thing to come from the melting rime was a cow. Four rivers of milk ran from her teats, and on these the giant lived. [[prose-edda/gylfaginning/6/1]] She herself licked the salty rime-stones. On the first evening a man’s hair showed in the stone, on the second day his head, and on the third the whole man: Búri, the grandfather of Óðinn. [[prose-edda/gylfaginning/6/2]] [[prose-edda/gylfaginning/6/3]]
    Both giants and gods therefore owe their start to her. Snorri alone tells the story, and he does not say what became of her.
  source: Gylfaginning

- id: heidrun
  type: creature
  category: beast
  tradition: norse
  provenance: attested
  title: Heiðrún
  englishName: Heidrun
  altNames: [Heithrun]
  emblem: goat
  summary: The goat on the roof of Valhöll who gives mead in place of milk
  role: Source of the mead of the Einherjar
  hall: The roof of Valhöll
  linkedIds: [valholl, einherjar, eikthyrnir, saehrimnir]
  textLinks:
    - { name: Heiðrún }
  body: |
    Heiðrún stands on top of Valhöll, biting at the branches of the tree Læraðr, and fills a vat with shining mead that can never run short. [[poetic-edda/grimnismal/25]] It flows from her teats, enough each day for all the Einherjar to drink their fill. [[prose-edda/gylfaginning/39/3]] “That is an extremely handy goat for them,” Gylfi remarks. [[prose-edda/gylfaginning/39/4]]
    She had a less dignified reputation too. The giantess Hyndla insults Freyja by saying that she runs about at night like Heiðrún among the billy goats. [[poetic-edda/hyndluljod/47]]
  source: Grímnismál; Gylfaginning; Hyndluljóð

- id: eikthyrnir
  type: creature
  category: beast
  tradition: norse
  provenance: attested
  title: Eikþyrnir
  englishName: Eikthyrnir
  emblem: stag-head
  summary: The stag on Valhöll whose dripping antlers feed every river
  role: Stag, source of the world’s waters
  hall: The roof of Valhöll
  linkedIds: [valholl, heidrun, hvergelmir, four-stags]
  textLinks:
    - { name: Eikþyrnir }
  body: |
    Eikþyrnir, “oak-thorny”, shares the roof of Valhöll and the leaves of Læraðr with the goat Heiðrún. Drops fall from his antlers into Hvergelmir, where all waters begin their courses. [[poetic-edda/grimnismal/26]] Grímnismál follows this with a long roll of rivers, some winding around the gods’ hoard and others flowing past men and down to Hel. [[poetic-edda/grimnismal/27]] [[poetic-edda/grimnismal/28]] Snorri thinks him even more notable than the goat. [[prose-edda/gylfaginning/39/5]]
  source: Grímnismál; Gylfaginning

- id: saehrimnir
  type: creature
  category: beast
  tradition: norse
  provenance: attested
  title: Sæhrímnir
  englishName: Saehrimnir
  emblem: cauldron
  summary: The boar that is boiled every day and whole again by evening
  role: Everlasting food of the Einherjar
  hall: Valhöll
  linkedIds: [valholl, einherjar, heidrun]
  textLinks:
    - { name: Sæhrímnir }
  body: |
    Andhrímnir boils Sæhrímnir in Eldhrímnir, says Grímnismál; it is the best of pork, but few know what the Einherjar are fed on. [[poetic-edda/grimnismal/18]] Snorri unpicks the three chiming names as a cook, a boar and a cauldron. The boar is boiled every day and is whole again by evening, and however great the throng in Valhöll grows, his meat is always enough. [[prose-edda/gylfaginning/38/2]]
  source: Grímnismál; Gylfaginning

- id: skoll
  type: creature
  category: beast
  tradition: norse
  provenance: attested
  title: Sköll
  englishName: Skoll
  emblem: eclipse
  summary: The wolf who runs behind the sun and will one day catch her
  role: Pursuer of the sun
  origin: One of the wolf sons of an old giantess in Ironwood
  fate: Swallows the sun, according to Snorri
  linkedIds: [sol, hati, managarmr, fenrir]
  textLinks:
    - { name: Sköll }
  body: |
    Sköll follows the bright-faced sun across the sky to the shelter of the wood, while Hati runs ahead of her. [[poetic-edda/grimnismal/39]] That is why she hurries as if in fear of her life: her hunter is close behind, and he will catch her. [[prose-edda/gylfaginning/12/1]] [[prose-edda/gylfaginning/12/2]] Both wolves were bred by a giantess in Ironwood, east of Miðgarðr. [[prose-edda/gylfaginning/12/3]]
    At Ragnarök, Snorri says, the wolf will swallow the sun. [[prose-edda/gylfaginning/51/4]] Vafþrúðnismál names her destroyer as Fenrir, and promises that she will first bear a daughter to ride her roads. [[poetic-edda/vafthrudnismal/47]]
  source: Grímnismál; Gylfaginning; Vafþrúðnismál

- id: hati
  type: creature
  category: beast
  tradition: norse
  provenance: attested
  title: Hati
  altNames: [Hati Hróðvitnisson]
  emblem: wolf-howl
  summary: The wolf who runs ahead of the sun, hunting the moon
  role: Pursuer of the moon
  origin: Son of Hróðvitnir, from the wolf brood of Ironwood
  fate: Catches the moon
  kin:
    - { relation: Father, name: Hróðvitnir (Fenrir), entryId: fenrir }
  linkedIds: [skoll, mani, fenrir, managarmr]
  textLinks:
    - { name: Hati, only: [poetic-edda/grimnismal, prose-edda/gylfaginning] }
  body: |
    Hati, “the hater”, is the son of Hróðvitnir, which is a name of Fenrir. Grímnismál says only that he must run ahead of the sun while Sköll follows her. [[poetic-edda/grimnismal/39]] It is Snorri who supplies his quarry: he means to catch the moon, and at Ragnarök he will do so and cause great damage. [[prose-edda/gylfaginning/12/2]] [[prose-edda/gylfaginning/51/4]]
    The giant Hati, whom Helgi Hjörvarðsson kills and whose daughter is Hrímgerðr, is a different figure. [[poetic-edda/helgakvida-hjorvardssonar/17]] [[poetic-edda/helgakvida-hjorvardssonar/24]]
  source: Grímnismál; Gylfaginning

- id: managarmr
  type: creature
  category: beast
  tradition: norse
  provenance: attested
  title: Mánagarmr
  englishName: Managarm
  altNames: [Moon’s Hound]
  emblem: moon-claws
  summary: The mightiest wolf of Ironwood, who will swallow the moon
  role: Devourer of the dying and of the moon
  origin: Born of the family of an old giantess in Ironwood
  fate: Swallows the moon and spatters the sky with blood
  linkedIds: [hati, skoll, fenrir, mani]
  textLinks:
    - { name: Mánagarmr }
  body: |
    Mánagarmr, “moon’s hound”, will be the mightiest of the wolves bred in Ironwood. He will fill himself with the life of all who die, swallow the moon and spatter the air with blood, so that the sun loses its shine and the winds roar to and fro. [[prose-edda/gylfaginning/12/3]] [[prose-edda/gylfaginning/12/4]]
    The name comes from Snorri, who is explaining two stanzas of Völuspá about an unnamed snatcher of the moon among Fenrir’s brood. [[poetic-edda/voluspa/40]] [[poetic-edda/voluspa/41]] Since he has just given the same prey to Hati, the two may be one wolf. [[prose-edda/gylfaginning/12/2]]
  source: Gylfaginning; Völuspá

- id: hraesvelgr
  type: creature
  category: beast
  tradition: norse
  provenance: attested
  title: Hræsvelgr
  englishName: Hraesvelg
  altNames: [Corpse-Swallower]
  emblem: eagle-emblem
  summary: The giant in eagle shape whose wings make the wind
  role: Maker of the wind
  hall: The northern end of heaven
  linkedIds: [giants, vafthrudnir, vedrfolnir]
  textLinks:
    - { name: Hræsvelgr }
  body: |
    Where does the wind come from, that travels over the waves and is never seen? Vafþrúðnir answers Óðinn’s ninth question with Hræsvelgr, “corpse-swallower”, a giant in an eagle’s shape who sits at the end of the sky. [[poetic-edda/vafthrudnismal/36]] [[poetic-edda/vafthrudnismal/37]] Snorri seats him in the north, and says that the winds rise from under his wings when he spreads them to fly. [[prose-edda/gylfaginning/18/2]] No source identifies him with the eagle in Yggdrasil.
  source: Vafþrúðnismál; Gylfaginning

- id: vedrfolnir
  type: creature
  category: beast
  tradition: norse
  provenance: attested
  title: Veðrfölnir
  englishName: Vedrfolnir
  altNames: [Vethrfolnir]
  emblem: hawk-emblem
  summary: The hawk who sits between the eyes of the eagle in Yggdrasil
  role: Hawk of the world tree
  hall: Yggdrasil
  linkedIds: [yggdrasil, ratatoskr, nidhoggr]
  textLinks:
    - { name: Veðrfölnir }
  body: |
    An eagle who knows many things sits in the branches of Yggdrasil, and between his eyes sits a hawk called Veðrfölnir. [[prose-edda/gylfaginning/16/2]] That one sentence of Snorri’s is the whole story. Grímnismál mentions the eagle but not the hawk, and neither work gives the larger bird a name. [[poetic-edda/grimnismal/32]] The smaller one’s is usually taken to mean “storm-pale” or “weather-bleached”.
  source: Gylfaginning

- id: gullinbursti
  type: creature
  category: beast
  tradition: norse
  provenance: attested
  title: Gullinbursti
  altNames: [Slíðrugtanni, Golden Bristles]
  emblem: boar
  summary: Freyr’s dwarf-made boar, whose golden bristles light the dark
  role: Freyr’s mount and draught animal
  origin: Forged from a pigskin by the dwarves Sindri and Brokkr
  linkedIds: [freyr, brokkr-and-eitri, draupnir, hildisvini]
  textLinks:
    - { name: Gullinbursti }
    - { name: Slíðrugtanni }
  body: |
    The dwarf Sindri laid a pigskin in his forge and took out a boar with bristles of gold. [[prose-edda/skaldskaparmal/43/2]] It was given to Freyr. It can run over air and sea, by night or day, faster than any horse, and it shines so brightly that there is always light where it goes. [[prose-edda/skaldskaparmal/43/7]]
    Snorri calls it Gullinbursti, “golden bristles”, or Slíðrugtanni, and has it draw the god’s chariot to Baldr’s funeral. [[prose-edda/gylfaginning/49/13]] In the older verse by Úlfr Uggason that he quotes, Freyr rides on its back. [[prose-edda/skaldskaparmal/14/7]]
  source: Skáldskaparmál; Gylfaginning

- id: hildisvini
  type: creature
  category: beast
  tradition: norse
  provenance: attested
  title: Hildisvíni
  englishName: Hildisvini
  altNames: [Battle Swine]
  emblem: boar-ensign
  summary: Freyja’s glowing boar, who may be her favourite in disguise
  role: Freyja’s mount
  origin: Made by the dwarves Dáinn and Nabbi, or so Freyja says
  linkedIds: [freyja, hyndla, gullinbursti, freyjas-cats]
  textLinks:
    - { name: Hildisvíni }
  body: |
    Freyja arrives on a boar when she wakes the giantess Hyndla for a night ride to Valhöll. [[poetic-edda/hyndluljod/1]] [[poetic-edda/hyndluljod/5]] Hyndla sees through it: the animal is the goddess’s man, young Óttarr. [[poetic-edda/hyndluljod/6]] Freyja tells her that she is dreaming. This is Hildisvíni, “battle swine”, glowing with golden bristles, and two dwarves made him. [[poetic-edda/hyndluljod/7]]
    By the end the pretence has worn thin. Freyja asks for the ale of memory for her boar, so that he can repeat the whole genealogy he has heard when he and Angantýr trace their families. [[poetic-edda/hyndluljod/46]]
  source: Hyndluljóð

- id: tanngnjostr-and-tanngrisnir
  type: creature
  category: beast
  tradition: norse
  provenance: attested
  title: Tanngnjóstr and Tanngrisnir
  englishName: Thor’s goats
  altNames: [Tanngnjost, Tanngrisnir, Toothgnasher]
  emblem: ram-profile
  summary: The goats who draw Þórr’s chariot and can be eaten and revived
  role: Þórr’s draught animals and provisions
  linkedIds: [thor, thjalfi, roskva, mjolnir]
  textLinks:
    - { name: Tanngnjóstr }
    - { name: Tanngrisnir }
  body: |
    Two goats draw the chariot of Þórr. [[prose-edda/gylfaginning/21/4]] When they run, mountains split and the earth burns. [[poetic-edda/thrymskvida/21]] They also serve as supper. Lodging with a farmer, the god slaughtered both, and had the bones thrown onto the skins. Before dawn he hallowed the skins with Mjölnir and the goats stood up, but one was lame, because the farmer’s son Þjálfi had split a thigh bone for the marrow. [[prose-edda/gylfaginning/44/5]] [[prose-edda/gylfaginning/44/6]] [[prose-edda/gylfaginning/44/7]]
    Þórr took the boy and his sister Röskva as servants in settlement. [[prose-edda/gylfaginning/44/9]] Hymiskviða also knows of a lamed goat, and blames Loki. [[poetic-edda/hymiskvida/37]]
  source: Gylfaginning; Þrymskviða; Hymiskviða

- id: svadilfari
  type: creature
  category: beast
  tradition: norse
  provenance: attested
  title: Svaðilfari
  englishName: Svadilfari
  altNames: [Svathilfari]
  emblem: hoof
  summary: The giant builder’s stallion, and the father of Sleipnir
  role: Stallion who hauled the stone for the gods’ stronghold
  kin:
    - { relation: Son, name: Sleipnir, entryId: sleipnir }
  linkedIds: [sleipnir, loki, asgardr]
  textLinks:
    - { name: Svaðilfari }
  body: |
    The builder who undertook to fortify the gods’ home in one winter was allowed no helper but his horse, a concession made on Loki’s advice. [[prose-edda/gylfaginning/42/3]] Svaðilfari hauled rocks by night, of a size that amazed the Æsir, and did twice as much heavy work as his master. [[prose-edda/gylfaginning/42/4]]
    Three days before the deadline a mare whinnied at him from a wood. He tore his ropes apart and ran with her all night, and the wall was not finished. [[prose-edda/gylfaginning/42/5]] [[prose-edda/gylfaginning/42/7]] [[prose-edda/gylfaginning/42/8]] The mare was Loki, and the foal was Sleipnir. [[prose-edda/gylfaginning/42/9]] [[poetic-edda/hyndluljod/42]]
  source: Gylfaginning; Hyndluljóð

- id: gullfaxi
  type: creature
  category: beast
  tradition: norse
  provenance: attested
  title: Gullfaxi
  altNames: [Golden Mane]
  emblem: horseshoe
  summary: Hrungnir’s long-striding horse, given to Þórr’s infant son
  role: A giant’s horse, Sleipnir’s rival
  linkedIds: [hrungnir, magni, sleipnir, thor]
  textLinks:
    - { name: Gullfaxi }
  body: |
    The giant Hrungnir boasted that Gullfaxi, “golden mane”, had a much longer stride than Sleipnir. He never caught up with Óðinn, but he rode so furiously that he was inside the gods’ gates before he noticed. [[prose-edda/skaldskaparmal/24/2]]
    After the duel that followed, Þórr lay pinned under the dead giant’s leg until his son Magni, three nights old, flung it off. The horse was the boy’s reward. Óðinn complained that so good an animal should have gone to Þórr’s own father, and not to a giantess’s son. [[prose-edda/skaldskaparmal/24/14]] [[prose-edda/skaldskaparmal/24/15]]
  source: Skáldskaparmál

- id: grani
  type: creature
  category: beast
  tradition: norse
  provenance: attested
  title: Grani
  altNames: [Grane]
  emblem: saddle
  summary: Sigurðr’s grey horse, who carried him through the flames
  role: The hero’s horse, bearer of Fáfnir’s gold
  origin: Descended from Sleipnir, and chosen with Óðinn’s help
  kin:
    - { relation: Ancestor, name: Sleipnir, entryId: sleipnir }
  linkedIds: [sigurdr, sleipnir, fafnir, gunnarr, gudrun]
  textLinks:
    - name: Grani
      except:
        - prose-edda/skaldskaparmal/77/5
        - prose-edda/skaldskaparmal/80/18
        - poetic-edda/helgakvida-hundingsbana-1/44
        - volsunga-saga/volsunga-saga/9/13
  body: |
    An old man with a long beard helped Sigurðr to choose a horse by driving a herd into a deep river. All swam to land but one young grey stallion, a descendant of Sleipnir. The old man was Óðinn. [[volsunga-saga/volsunga-saga/13/6]] [[volsunga-saga/volsunga-saga/13/7]]
    Grani answered to one rider only. Loaded with two chests of Fáfnir’s gold, he would not stir until Sigurðr mounted as well. [[poetic-edda/fafnismal/44/1]] He refused to take Gunnarr through the fire around Brynhildr’s hall, but leapt at it for his master. [[volsunga-saga/volsunga-saga/27/2]] [[volsunga-saga/volsunga-saga/27/3]] After the murder he came back riderless, and when Guðrún asked him for news he sank his head in the grass. [[poetic-edda/gudrunarkvida-2/4]] [[poetic-edda/gudrunarkvida-2/5]]
  source: Völsunga saga; Fáfnismál; Guðrúnarkviða II

- id: arvakr-and-alsvidr
  type: creature
  category: beast
  tradition: norse
  provenance: attested
  title: Árvakr and Alsviðr
  englishName: Arvak and Alsvid
  altNames: [Alsvinnr, Alsvith, Horses of the Sun]
  emblem: chariot
  summary: The two horses that haul the sun across the sky
  role: Horses of the sun’s chariot
  linkedIds: [sol, skoll, skinfaxi]
  textLinks:
    - { name: Árvakr }
    - name: Alsviðr
      only:
        - poetic-edda/grimnismal
        - poetic-edda/sigrdrifumal
        - prose-edda/gylfaginning
        - prose-edda/skaldskaparmal
        - volsunga-saga/volsunga-saga/20/15
  body: |
    Árvakr, “early awake”, and Alsviðr, “very swift”, are lean from the labour of hauling the sun. The gods kindly hid cooling irons under their shoulders. [[poetic-edda/grimnismal/37]] Snorri understands these as a pair of bellows, and says that the team is driven by Sól. [[prose-edda/gylfaginning/11/2]] [[prose-edda/gylfaginning/11/3]] A shield called Svalinn stands before the sun, or mountains and sea would burn. [[poetic-edda/grimnismal/38]] According to Sigrdrífumál, runes were carved on Árvakr’s ear and on Alsviðr’s hoof. [[poetic-edda/sigrdrifumal/15]]
  source: Grímnismál; Gylfaginning; Sigrdrífumál

- id: skinfaxi
  type: creature
  category: beast
  tradition: norse
  provenance: attested
  title: Skinfaxi
  altNames: [Shining Mane]
  emblem: sunrise
  summary: The horse of Day, whose mane lights the sky and the earth
  role: Horse of Dagr
  origin: Given to Dagr by the All-Father
  linkedIds: [dagr, hrimfaxi, arvakr-and-alsvidr]
  textLinks:
    - { name: Skinfaxi }
  body: |
    Skinfaxi, “shining mane”, draws the bright day over humankind, and the Goths of legend think him the best of horses. [[poetic-edda/vafthrudnismal/12]] He belongs to Dagr, whom the All-Father sent up into the sky with a horse and chariot to ride around the earth. All the air and the land are lit by his mane. [[prose-edda/gylfaginning/10/2]] In these sources daylight is a thing distinct from the sun, which has a team of its own. [[prose-edda/gylfaginning/11/3]]
  source: Vafþrúðnismál; Gylfaginning

- id: hrimfaxi
  type: creature
  category: beast
  tradition: norse
  provenance: attested
  title: Hrímfaxi
  englishName: Hrimfaxi
  altNames: [Frost Mane]
  emblem: dew
  summary: The horse of Night, whose bit drips the morning dew
  role: Horse of Nótt
  origin: Given to Nótt by the All-Father
  linkedIds: [nott, skinfaxi, dagr]
  textLinks:
    - { name: Hrímfaxi }
  body: |
    Night comes from the east, drawn over the gods by Hrímfaxi, “frost mane”. Every morning drops fall from his bit, and that is where the dew in the valleys comes from. [[poetic-edda/vafthrudnismal/13]] [[poetic-edda/vafthrudnismal/14]] Nótt rides with him in front, and her son Dagr follows with Skinfaxi, so that darkness comes before daylight. [[prose-edda/gylfaginning/10/2]] Völuspá has another explanation of dew, which it says falls from Yggdrasil. [[poetic-edda/voluspa/19]]
  source: Vafþrúðnismál; Gylfaginning

- id: hofvarpnir
  type: creature
  category: beast
  tradition: norse
  provenance: attested
  title: Hófvarpnir
  englishName: Hofvarpnir
  altNames: [Hoof-Thrower]
  emblem: horseshoe
  summary: The horse on which Gná runs Frigg’s errands over air and sea
  role: Mount of Frigg’s messenger
  origin: Sired by Hamskerpir on Garðrofa
  kin:
    - { relation: Father, name: Hamskerpir }
    - { relation: Mother, name: Garðrofa }
  linkedIds: [gna, frigg, vanir]
  textLinks:
    - { name: Hófvarpnir }
  body: |
    Hófvarpnir, “hoof-thrower”, runs over air and sea, carrying Gná on Frigg’s errands into the various worlds. [[prose-edda/gylfaginning/35/7]] Once some of the Vanir saw them pass overhead, and one asked what was flying there. Gná replied that she was not flying, though she did glide through the air, and gave her horse’s pedigree. [[prose-edda/gylfaginning/35/8]] [[prose-edda/gylfaginning/35/10]] The exchange comes from a lost poem, and nothing else is known of his sire or dam.
  source: Gylfaginning

- id: gulltoppr
  type: creature
  category: beast
  tradition: norse
  provenance: attested
  title: Gulltoppr
  englishName: Gulltopp
  altNames: [Gold Forelock]
  emblem: horse-head
  summary: Heimdallr’s horse, ridden to Baldr’s funeral
  role: Heimdallr’s mount
  linkedIds: [heimdallr, sleipnir, death-of-baldr]
  textLinks:
    - { name: Gulltoppr }
  body: |
    Gulltoppr, “gold forelock”, is one of ten horses that the Æsir ride each day when they go to give judgement at Yggdrasil. [[poetic-edda/grimnismal/30]] Grímnismál does not match the horses with riders. Snorri gives this one to Heimdallr, a god whose own teeth are of gold. [[prose-edda/gylfaginning/27/1]] He appears in a single scene, carrying his master to the burning of Baldr. [[prose-edda/gylfaginning/49/13]]
  source: Grímnismál; Gylfaginning

- id: gullinkambi
  type: creature
  category: beast
  tradition: norse
  provenance: attested
  title: Gullinkambi
  altNames: [Golden Comb]
  emblem: rooster
  summary: The cock who crows above the gods and wakes Óðinn’s warriors
  role: Waker of the Einherjar
  fate: Crows over the Æsir as the end begins
  linkedIds: [einherjar, valholl, ragnarok, vidofnir]
  textLinks:
    - { name: Gullinkambi }
  body: |
    Three cocks crow as Ragnarök approaches. The bright red Fjalarr is heard in the gallows wood, above a giantess’s herdsman. [[poetic-edda/voluspa/42]] A soot-red bird with no name calls in the halls of Hel. Above the Æsir crows Gullinkambi, “golden comb”, who wakes the warriors in Óðinn’s house. [[poetic-edda/voluspa/43]]
    The dead Helgi must be back across the sky before Salgofnir wakes the same company, and that may be another name for this bird. [[poetic-edda/helgakvida-hundingsbana-2/48]]
  source: Völuspá; Helgakviða Hundingsbana II

- id: vidofnir
  type: creature
  category: beast
  tradition: norse
  provenance: attested
  title: Viðofnir
  englishName: Vidofnir
  altNames: [Víðópnir, Vithofnir]
  emblem: rooster
  summary: The golden cockerel at the centre of an impossible quest
  role: Cockerel of the tree Mímameiðr
  hall: The branches of Mímameiðr
  linkedIds: [svipdagr, yggdrasil, gullinkambi]
  textLinks:
    - { name: Viðofnir }
  body: |
    Viðofnir stands glowing with gold in the branches of Mímameiðr, a tree usually taken to be Yggdrasil. [[poetic-edda/fjolsvinnsmal/17]] [[poetic-edda/fjolsvinnsmal/18]] Svipdagr hears of him while asking how to get past two guard dogs.
    The only food that will distract them is the meat of the cockerel’s wings. [[poetic-edda/fjolsvinnsmal/24]] The only weapon that can kill him is Lævateinn, which Sinmara keeps under nine locks. [[poetic-edda/fjolsvinnsmal/26]] And she will lend it only in return for a bright sickle, probably a tail feather, from the bird himself. [[poetic-edda/fjolsvinnsmal/30]] The task is a closed circle.
  source: Fjölsvinnsmál

- id: four-stags
  type: creature
  category: beast
  tradition: norse
  provenance: attested
  title: The four stags
  altNames: [Dáinn, Dvalinn, Duneyrr, Duraþrór, Stags of Yggdrasil]
  emblem: deer
  summary: The four deer that gnaw the shoots of the world tree
  role: Browsers on Yggdrasil
  hall: Yggdrasil
  linkedIds: [yggdrasil, eikthyrnir, nidhoggr]
  textLinks:
    - name: Dáinn
      only:
        - poetic-edda/grimnismal/33
        - prose-edda/gylfaginning/16/2
        - prose-edda/skaldskaparmal/71/11
    - name: Dvalinn
      only:
        - poetic-edda/grimnismal/33
        - prose-edda/gylfaginning/16/2
        - prose-edda/skaldskaparmal/71/11
    - { name: Duneyrr }
    - { name: Duraþrór }
  body: |
    Dáinn, Dvalinn, Duneyrr and Duraþrór gnaw off the shoots of Yggdrasil with their necks thrown back. [[poetic-edda/grimnismal/33]] Snorri has them running among the branches. [[prose-edda/gylfaginning/16/2]] They are part of the tree’s hardship, wearing it away above as Níðhöggr does below. [[poetic-edda/grimnismal/35]]
    The first two names also belong to dwarves. [[poetic-edda/voluspa/11]] Later writers have explained the stags as the four winds or the seasons, but the sources give them no such meaning.
  source: Grímnismál; Gylfaginning

- id: freyjas-cats
  type: creature
  category: beast
  tradition: norse
  provenance: attested
  title: Freyja’s cats
  altNames: [Cats of Freya, Bygul and Trjegul]
  emblem: cat
  summary: The two unnamed cats that draw Freyja’s chariot
  role: Freyja’s draught animals
  linkedIds: [freyja, hildisvini, death-of-baldr]
  body: |
    When Freyja travels, she sits in a chariot and drives two cats. [[prose-edda/gylfaginning/24/4]] She came that way to Baldr’s funeral. [[prose-edda/gylfaginning/49/13]] A poet may call her the owner of the tomcats, which shows that they were thought of as male. [[prose-edda/skaldskaparmal/28/1]]
    Nothing is said of their colour, size or breed, or how she came by them. The names Bygul and Trjegul, often repeated today, are a modern invention.
  source: Gylfaginning; Skáldskaparmál

- id: andvari
  type: creature
  category: being
  tradition: norse
  provenance: attested
  title: Andvari
  emblem: double-fish
  summary: The dwarf in pike’s shape who cursed the gold that Loki took
  role: Dwarf, owner and curser of the hoard
  hall: Andvarafors, a waterfall
  origin: Son of Óinn, doomed by a Norn to live in water
  kin:
    - { relation: Father, name: Óinn }
  linkedIds: [andvaranautr, loki, otr, fafnir, dwarves]
  textLinks:
    - { name: Andvari }
  body: |
    Andvari lived in a waterfall in the shape of a pike, because a wretched Norn had decreed that he must wade in water. [[poetic-edda/reginsmal/0/2]] [[poetic-edda/reginsmal/2]] When the gods needed gold to pay for the death of Otr, Loki borrowed Rán’s net and caught him. [[poetic-edda/reginsmal/0/4]]
    The dwarf handed over all that he owned except one ring, and Loki took that too. [[poetic-edda/reginsmal/4/1]] Retreating into his rock, Andvari declared that the gold would be the death of two brothers and set eight princes at each other’s throats. [[poetic-edda/reginsmal/5]] The tragedy of Fáfnir, Sigurðr and the Gjúkungs follows from those words.
  source: Reginsmál; Skáldskaparmál; Völsunga saga

- id: alviss
  type: creature
  category: being
  tradition: norse
  provenance: attested
  title: Alvíss
  englishName: Alvis
  altNames: [All-Wise]
  emblem: stone-stack
  summary: The all-wise dwarf whom Þórr kept talking until sunrise
  role: Dwarf, suitor of Þórr’s daughter
  hall: Under a stone, beneath the earth
  linkedIds: [thor, dwarves, thrudr]
  textLinks:
    - { name: Alvíss }
  body: |
    Alvíss, “all-wise”, comes up from under his stone to collect a bride who was promised to him while her father was away. The father is Þórr, who asks why he is so pale about the nose, and whether he has spent the night with a corpse. [[poetic-edda/alvissmal/2]] [[poetic-edda/alvissmal/3]] [[poetic-edda/alvissmal/4]]
    The god will consent if his guest can answer every question. [[poetic-edda/alvissmal/8]] So the dwarf recites what thirteen things, from earth and sky to ale, are called in each of the worlds, until the sun shines into the hall. [[poetic-edda/alvissmal/9]] [[poetic-edda/alvissmal/34]] [[poetic-edda/alvissmal/35]] He is usually assumed to turn to stone, though the poem does not say so.
  source: Alvíssmál

- id: brokkr-and-eitri
  type: creature
  category: being
  tradition: norse
  provenance: attested
  title: Brokkr and Eitri
  englishName: Brokk and Eitri
  altNames: [Sindri, Brok]
  emblem: bellows
  summary: The dwarf brothers who forged Mjölnir and won Loki’s head
  role: Smiths of the gods’ treasures
  linkedIds: [loki, mjolnir, draupnir, gullinbursti, sons-of-ivaldi]
  textLinks:
    - { name: Brokkr }
    - { name: Sindri, only: [prose-edda/skaldskaparmal/43] }
  body: |
    Loki bet his head that Brokkr’s brother could not match the work of the sons of Ívaldi. The brother is Eitri in some editions, and Sindri in the text used here. He worked the forge while Brokkr kept the bellows going, bitten by a fly on the hand, the neck and finally the eyelids. They made the boar Gullinbursti, the ring Draupnir and the hammer Mjölnir. [[prose-edda/skaldskaparmal/43/2]] [[prose-edda/skaldskaparmal/43/3]] [[prose-edda/skaldskaparmal/43/4]]
    The gods judged that they had won. [[prose-edda/skaldskaparmal/43/9]] Loki pointed out that the wager did not include his neck, so Brokkr stitched his lips together instead. [[prose-edda/skaldskaparmal/43/10]] The fly is generally assumed to be Loki, though Snorri never says it.
  source: Skáldskaparmál

- id: fjalarr-and-galarr
  type: creature
  category: being
  tradition: norse
  provenance: attested
  title: Fjalarr and Galarr
  englishName: Fjalar and Galar
  emblem: barrel
  summary: The murderous dwarves who brewed the mead of poetry
  role: Dwarves, killers of Kvasir
  linkedIds: [kvasir, mead-of-poetry, gillingr, suttungr]
  textLinks:
    - { name: Fjalarr, only: [prose-edda/skaldskaparmal/5] }
    - { name: Galarr }
  body: |
    These brothers were bad hosts. They called the wise Kvasir aside for a private word, killed him and mixed his blood with honey to make the mead of poetry. They told the gods that he had choked on his own intelligence. [[prose-edda/skaldskaparmal/5/3]] Their next guest, the giant Gillingr, drowned when they overturned the boat, and because Fjalarr was sick of the widow’s howling, Galarr dropped a millstone on her head. [[prose-edda/skaldskaparmal/5/4]] [[prose-edda/skaldskaparmal/5/5]]
    Gillingr’s son Suttungr set them on a skerry that the tide covers, and they bought their lives with the mead. [[prose-edda/skaldskaparmal/5/6]]
  source: Skáldskaparmál

- id: dvalinn
  type: creature
  category: being
  tradition: norse
  provenance: attested
  title: Dvalinn
  englishName: Dvalin
  altNames: [Dwalin]
  emblem: stone-tablet
  summary: A leader of the dwarves, linked with runes, Norns and poetry
  role: Dwarf, leader and rune carver
  linkedIds: [dwarves, norns, runes, mead-of-poetry]
  textLinks:
    - name: Dvalinn
      except:
        - poetic-edda/grimnismal/33
        - prose-edda/gylfaginning/16/2
        - prose-edda/skaldskaparmal/71/11
        - prose-edda/skaldskaparmal/72/6
  body: |
    Dvalinn has no story in the Eddas, yet poets name him as if everyone knew it. Völuspá counts a whole line of dwarves as his company. [[poetic-edda/voluspa/14]] He carved runes for the dwarves, as Óðinn did among the gods. [[poetic-edda/havamal/143]] Some of the Norns are his daughters. [[poetic-edda/fafnismal/13]]
    Poetry can be called Dvalinn’s drink, since it was dwarves who brewed the mead. [[prose-edda/skaldskaparmal/10/4]] Their own word for the sun is “Dvalinn’s plaything”, or perhaps “the one who tricks Dvalinn”. [[poetic-edda/alvissmal/16]]
  source: Völuspá; Hávamál; Fáfnismál; Alvíssmál

- id: otr
  type: creature
  category: being
  tradition: norse
  provenance: attested
  title: Otr
  englishName: Otter
  altNames: [Ótr]
  emblem: salmon
  summary: The shape-changing fisherman whose death cost the gods a hoard
  role: Shape-changer, first victim in the story of the cursed gold
  origin: A son of Hreiðmarr who spent his days as an otter
  kin:
    - { relation: Father, name: Hreiðmarr }
    - { relation: Brother, name: Fáfnir, entryId: fafnir }
    - { relation: Brother, name: Reginn, entryId: reginn }
  linkedIds: [fafnir, reginn, loki, andvari, andvaranautr]
  textLinks:
    - { name: Otr }
  body: |
    Otr fished by day in the shape of an otter. He ate alone with his eyes shut, because he could not bear to see the food grow less. [[volsunga-saga/volsunga-saga/14/2]] He was eating a salmon in this way when Loki killed him with a stone, and that evening the gods proudly showed their catch to his father. [[poetic-edda/reginsmal/0/3]]
    As ransom they had to fill the skin with gold and cover it completely. One whisker still showed, and Óðinn gave up the ring Andvaranautr to hide it. [[poetic-edda/reginsmal/5/1]] That is why poets call gold the otter’s ransom. [[prose-edda/skaldskaparmal/46/9]]
  source: Reginsmál; Skáldskaparmál; Völsunga saga

- id: mokkurkalfi
  type: creature
  category: being
  tradition: norse
  provenance: attested
  title: Mökkurkálfi
  englishName: Mokkurkalfi
  emblem: rock-golem
  summary: The enormous clay man with a mare’s heart
  role: Hrungnir’s second in the duel with Þórr
  origin: Built of clay by the giants at Grjóttúnagarðar
  linkedIds: [hrungnir, thjalfi, thor, giants]
  textLinks:
    - { name: Mökkurkálfi }
  body: |
    Fearing the outcome of Hrungnir’s duel with Þórr, the giants built their champion a companion out of clay, nine leagues tall and three broad under the arms. The only heart they could find that was big enough came from a mare, and it did not stay steady. [[prose-edda/skaldskaparmal/24/7]] [[prose-edda/skaldskaparmal/24/8]] At the sight of the god he wet himself. [[prose-edda/skaldskaparmal/24/9]] He was left to the servant Þjálfi, and fell with little glory. [[prose-edda/skaldskaparmal/24/12]]
  source: Skáldskaparmál

- id: modgudr
  type: creature
  category: being
  tradition: norse
  provenance: attested
  title: Móðguðr
  englishName: Modgud
  altNames: [Modgunn, Mothguth]
  emblem: stone-bridge
  summary: The maiden who guards the golden bridge on the road of the dead
  role: Keeper of the Gjöll bridge
  linkedIds: [hermodr, hel-realm, baldr]
  textLinks:
    - { name: Móðguðr }
  body: |
    Móðguðr watches the gold-covered bridge over the river Gjöll. When Hermóðr rode onto it, she asked his name and family. Five companies of dead men had crossed the day before, she said, but the bridge thundered no less under him alone, and he did not have the colour of the dead. [[prose-edda/gylfaginning/49/14]] [[prose-edda/gylfaginning/49/15]]
    She made no attempt to stop him. She confirmed that Baldr had passed, and pointed out the road to Hel. [[prose-edda/gylfaginning/49/16]] Snorri calls her only a maiden, and does not say what kind of being she is.
  source: Gylfaginning

- id: askr-and-embla
  type: creature
  category: being
  tradition: norse
  provenance: attested
  title: Askr and Embla
  englishName: Ask and Embla
  emblem: birch-trees
  summary: The first man and woman, given life by three gods
  role: Ancestors of humankind
  origin: Shaped from two logs found on the seashore
  linkedIds: [odin, haenir, lodurr, midgardr, creation, lif-and-lifthrasir]
  textLinks:
    - { name: Askr }
    - { name: Embla }
  body: |
    Three gods found Askr and Embla on the land, with little strength and no fate. [[poetic-edda/voluspa/17]] Óðinn gave them breath, Hænir mind, and Lóðurr blood and healthy colour. [[poetic-edda/voluspa/18]]
    In Snorri’s telling the makers are the sons of Borr, who pick up two logs on the seashore. They give life, wit, movement, speech and the senses, and then clothes and names. From this pair sprang the human race, whose home is Miðgarðr. [[prose-edda/gylfaginning/9/2]] Askr means “ash tree”. The meaning of Embla is unknown, though “elm” and “vine” have been suggested.
  source: Völuspá; Gylfaginning

- id: lif-and-lifthrasir
  type: creature
  category: being
  tradition: norse
  provenance: attested
  title: Líf and Lífþrasir
  englishName: Lif and Lifthrasir
  altNames: [Leifþrasir]
  emblem: sprout
  summary: The two humans who survive Ragnarök and people the new world
  role: Ancestors of the next humankind
  fate: Survive in Hoddmímir’s wood, living on the morning dew
  linkedIds: [ragnarok, fimbulvetr, yggdrasil, askr-and-embla]
  textLinks:
    - { name: Líf }
    - { name: Lífþrasir }
    - { name: Leifþrasir }
  body: |
    Óðinn asks what humans will be left alive after the Great Winter. Líf and Lífþrasir, the giant answers: they will hide in Hoddmímir’s wood with the morning dews for food, and from them generations will be born. [[poetic-edda/vafthrudnismal/44]] [[poetic-edda/vafthrudnismal/45]] Snorri, who calls the second Leifþrasir, has them sheltering there from Surtr’s flame. [[prose-edda/gylfaginning/53/5]]
    Their names mean “life” and, roughly, “clinging to life”. The wood is often thought to be Yggdrasil, in which case the second human race comes out of a tree, much as the first did.
  source: Vafþrúðnismál; Gylfaginning

- id: dwarves
  type: creature
  category: race
  tradition: norse
  provenance: attested
  isMajor: true
  title: Dwarves
  altNames: [Dvergar, Dvergr, Dwarfs]
  pronunciation: DVAIR-gar (Old Norse dvergar)
  emblem: stone-crafting
  summary: The smiths in the rocks, makers of the gods’ greatest treasures
  role: Smiths, brewers of the mead of poetry, keepers of lore
  position: Móðsognir is the greatest of them, and Durinn the second
  hall: Rocks and soil; Niðavellir or Svartálfaheimr
  attributes: Forges, gold, doors of stone
  origin: Maggots in Ymir’s flesh, given human shape and understanding by the gods
  fate: Moan before their doors of stone
  linkedIds: [nidavellir, mjolnir, gleipnir, andvari, alviss, fjalarr-and-galarr, four-dwarves, dark-elves]
  body: |
    The dwarves, dvergar in Old Norse, live in the earth and in rocks. Snorri says that they first came alive as maggots in the flesh of Ymir, and that the gods decreed that they should have human shape and understanding. [[prose-edda/gylfaginning/14/4]] In Völuspá the gods debate who should shape them from Brimir’s blood and Bláinn’s bones. [[poetic-edda/voluspa/9]] The poem then lists more than sixty of their names, among which J. R. R. Tolkien found Gandalf and most of the company in The Hobbit. [[poetic-edda/voluspa/11]] [[poetic-edda/voluspa/12]] [[poetic-edda/voluspa/13]]
    ## Makers
    Almost everything that the gods prize is their work. One family of smiths made Sif’s golden hair, the ship Skíðblaðnir and the spear Gungnir. [[prose-edda/skaldskaparmal/43/1]] Their rivals answered with Freyr’s boar, the ring Draupnir and Mjölnir. [[prose-edda/skaldskaparmal/43/2]] [[prose-edda/skaldskaparmal/43/3]] [[prose-edda/skaldskaparmal/43/4]] When iron could not hold Fenrir, dwarves made Gleipnir. [[prose-edda/gylfaginning/34/8]] Even the sky depends on them, for one stands under each of its four corners. [[prose-edda/gylfaginning/8/4]]
    What they make can be dangerous. Their sword Dáinsleif must be a man’s death every time it is drawn. [[prose-edda/skaldskaparmal/62/5]] Andvari, robbed of his gold, laid a curse on it. [[poetic-edda/reginsmal/5]] Fjalarr and Galarr brewed the mead of poetry from the blood of a murdered guest. [[prose-edda/skaldskaparmal/5/3]]
    ## Knowers
    They are learned as well as skilful. Dvalinn carved runes for them. [[poetic-edda/havamal/143]] Alvíss can tell what the gods, giants and elves call everything from the wind to barley, but he is undone when daylight catches him above ground. [[poetic-edda/alvissmal/20]] [[poetic-edda/alvissmal/32]] [[poetic-edda/alvissmal/35]] As Ragnarök begins, these lords of the rock wall stand moaning before their doors of stone. [[poetic-edda/voluspa/48]]
    The bearded, axe-carrying miner belongs to later folklore and fantasy. The Eddas say little of how dwarves look, and hardly mention their size, although Reginn is once called a dwarf in height. [[poetic-edda/reginsmal/0/1]] Nor is the line between dwarves and elves firm: Snorri sends Loki to “the black elves”, and it is dwarves that he visits. [[prose-edda/skaldskaparmal/43/1]]
  source: Völuspá; Gylfaginning; Skáldskaparmál; Alvíssmál

- id: giants
  type: creature
  category: race
  tradition: norse
  provenance: attested
  isMajor: true
  title: Giants
  altNames: [Jötnar, Jötunn, Jotun, Jotnar, Þursar, Thurs, Ettins]
  pronunciation: YURT-nar (Old Norse jötnar)
  emblem: rock-golem
  summary: The oldest beings, the gods’ enemies and also their kin
  role: Rivals, ancestors and brides of the gods
  position: Older than the gods and the world
  goal: Often to win Freyja, the sun and moon, or another treasure of the gods
  hall: Jötunheimr
  attributes: Strength, ancient knowledge, shape-changing, giant rage
  origin: Descended from Ymir, who grew from the venom drops of Élivágar
  fate: March against the gods under Hrymr and Surtr
  kin:
    - { relation: Ancestor, name: Ymir, entryId: ymir }
    - { relation: Survivor of the flood, name: Bergelmir, entryId: bergelmir }
  linkedIds: [ymir, jotunheimr, thor, bergelmir, frost-giants, vafthrudnir, gerdr, surtr]
  body: |
    The giants, jötnar in Old Norse, came first. Drops of venom sprayed from the rivers Élivágar and grew into a giant, and that, says one of his descendants, is why they are all so fierce. [[poetic-edda/vafthrudnismal/31]] This was Ymir. The gods killed him and built the world from his body, and the flood of his blood drowned all his race except Bergelmir and his household. [[prose-edda/gylfaginning/7/2]] [[prose-edda/gylfaginning/8/2]] Their families were given the lands by the outer sea. [[prose-edda/gylfaginning/8/8]]
    ## Not always gigantic
    The English word misleads. Some are huge: Þórr spends a night in Skrýmir’s glove and takes it for a hall. [[prose-edda/gylfaginning/45/5]] Some are monstrous, like the six-headed son of Ymir’s legs, or Hrungnir with his head and heart of stone. [[poetic-edda/vafthrudnismal/33]] [[prose-edda/skaldskaparmal/24/9]] But many meet the gods as equals. Gerðr is the most beautiful of all women. [[prose-edda/gylfaginning/37/1]] Vafþrúðnir is so learned that Óðinn travels to test himself against him. [[poetic-edda/vafthrudnismal/1]] Ægir brews the gods’ ale and has them to dinner. [[poetic-edda/lokasenna/0/1]]
    They are also family. Óðinn’s mother Bestla was a giant’s daughter, Loki is a giant’s son, and Njörðr married the daughter of Þjazi. [[prose-edda/gylfaginning/6/3]] [[prose-edda/gylfaginning/33/1]] [[prose-edda/gylfaginning/23/3]]
    ## An unequal feud
    The traffic is meant to run one way. Gods take wives and treasures from Jötunheimr, but when a giant wants something of theirs he dies for it. So it goes with the builder who asks for Freyja, the sun and the moon, with Þjazi, who steals Iðunn, and with Þrymr, who steals the hammer. [[prose-edda/gylfaginning/42/2]] [[prose-edda/gylfaginning/42/8]] [[prose-edda/skaldskaparmal/3/3]] [[poetic-edda/thrymskvida/31]] Þórr is often away in the east keeping their numbers down, since otherwise, he says, there would be no people left. [[poetic-edda/harbardsljod/23]]
    The account is settled at Ragnarök. Hrymr drives from the east with his shield before him, and Surtr comes from the south with fire. [[poetic-edda/voluspa/50]] [[poetic-edda/voluspa/52]] The sources say that the world burns, and are silent on whether any giant lives to see the new one. [[prose-edda/gylfaginning/51/13]]
  source: Vafþrúðnismál; Gylfaginning; Skáldskaparmál; Völuspá

- id: elves
  type: creature
  category: race
  tradition: norse
  provenance: attested
  isMajor: true
  title: Elves
  altNames: [Álfar, Alfar, Álfr, Light Elves, Ljósálfar]
  pronunciation: OWL-var (Old Norse álfar)
  emblem: woman-elf-face
  summary: Bright, elusive beings named in the same breath as the gods
  role: Companions of the gods, receivers of household sacrifice
  position: Paired with the Æsir in poetry
  hall: Álfheimr
  attributes: Beauty, brightness, runes
  linkedIds: [alfheimr, freyr, dark-elves, volundr, dwarves, gimle, aelfe, blot]
  body: |
    The elves, álfar in Old Norse, are everywhere in the poems and almost never do anything. They are the gods’ constant partners in a formula: “How is it with the Æsir? How is it with the elves?” [[poetic-edda/voluspa/48]] Many of them attend Ægir’s feast, where Loki claims that every god and elf in the hall has been Freyja’s lover. [[poetic-edda/lokasenna/0/2]] [[poetic-edda/lokasenna/30]] They have runes, which Dáinn carved for them. [[poetic-edda/havamal/143]] They have their own words for things, calling the sky “fair roof” and the sun “fair wheel”. [[poetic-edda/alvissmal/12]] [[poetic-edda/alvissmal/16]]
    Nothing suggests that they are tiny or winged, and no myth tells how they began. A poet who named a man after giants was usually mocking him, but to name him after elves was a compliment. [[prose-edda/skaldskaparmal/39/2]]
    ## Light and dark
    Snorri alone sorts them into kinds. The light elves live in Álfheimr and are fairer to see than the sun, while the dark elves live in the earth and are blacker than pitch. [[prose-edda/gylfaginning/17/2]] He thinks that light elves are at present the only inhabitants of the high heaven where Gimlé stands. [[prose-edda/gylfaginning/17/7]] The scheme may owe something to Christian angels and devils.
    Álfheimr was given to Freyr, and so some scholars think that elves and Vanir were closely related, or even the same. [[poetic-edda/grimnismal/5]] Skírnismál, however, lists them separately. [[poetic-edda/skirnismal/17]] In the Eddas the only one with a story is Völundr, the vengeful smith, whom his poem calls prince of elves. [[poetic-edda/volundarkvida/10]]
    ## Neighbours
    Outside the myths they lived closer to home. The Christian poet Sigvatr, travelling in Sweden in about 1019, tells in Austrfararvísur how a woman turned him from her door because the household was holding an álfablót, a sacrifice to the elves. In Kormáks saga a wounded man is advised to redden an elves’ mound with the blood of a bull, and to make them a feast of the meat, so that he may be healed.
  source: Gylfaginning; Lokasenna; Hávamál; Völundarkviða; Austrfararvísur

- id: aesir
  type: creature
  category: race
  tradition: norse
  provenance: attested
  title: Æsir
  englishName: Aesir
  altNames: [Áss, Ásynjur, Asynjur, Ases]
  pronunciation: EYE-seer
  emblem: crenel-crown
  summary: The ruling family of gods, led by Óðinn
  role: Makers and rulers of the world
  hall: Ásgarðr
  origin: Descended from Búri, through Óðinn and Frigg
  fate: Óðinn, Þórr, Týr and Heimdallr fall; Víðarr, Váli, Móði and Magni survive, and Baldr and Höðr return
  linkedIds: [odin, thor, frigg, vanir, asgardr, aesir-vanir-war, ragnarok]
  textLinks:
    - { name: Æsir }
    - { name: Ásynjur }
  body: |
    The Æsir are the chief family of gods, and the word often covers all the gods together. The goddesses are the Ásynjur, no less holy and no less powerful. [[prose-edda/gylfaginning/20/1]] Óðinn is the highest and oldest, and the rest serve him as children do a father. [[prose-edda/gylfaginning/20/2]] Snorri says that there are twelve, but describes more, and includes Njörðr and Freyr, who belong by birth to the Vanir. [[prose-edda/gylfaginning/20/1]] [[prose-edda/gylfaginning/23/2]] [[prose-edda/gylfaginning/24/1]]
    They are not immortal. They need Iðunn’s apples to stay young, and the greatest of them will die at Ragnarök. [[prose-edda/gylfaginning/26/1]] [[prose-edda/gylfaginning/51/11]] Snorri’s Prologue explains them as men from Asia, but the likeness of the two words is chance. [[prose-edda/prologue/5/1]]
  source: Gylfaginning; Völuspá; Prologue to the Prose Edda

- id: vanir
  type: creature
  category: race
  tradition: norse
  provenance: attested
  title: Vanir
  altNames: [Vanr, Wanes]
  pronunciation: VAH-neer
  emblem: sprout-disc
  summary: The second family of gods, linked with wealth, harvest and the sea
  role: Gods of prosperity and peace
  hall: Vanaheimr
  fate: Njörðr returns to them at the doom of the world
  linkedIds: [njordr, freyr, freyja, aesir, vanaheimr, aesir-vanir-war, kvasir]
  textLinks:
    - { name: Vanir }
  body: |
    The Vanir fought the Æsir in the first war in the world, and broke the wall of their stronghold. [[poetic-edda/voluspa/24]] Peace was made by an exchange of hostages, and by both sides spitting into a vat, from which came Kvasir. [[prose-edda/gylfaginning/23/2]] [[prose-edda/skaldskaparmal/5/2]]
    Those we know well are the ones who live among their former enemies: Njörðr, who gives wealth and calms the sea, and his children Freyr and Freyja, who govern harvests and love. [[prose-edda/gylfaginning/23/1]] [[prose-edda/gylfaginning/24/1]] [[prose-edda/gylfaginning/24/4]] Hence the modern label of fertility gods. The poems prefer to call them wise, and credit them with seeing the future. [[poetic-edda/vafthrudnismal/39]] [[poetic-edda/thrymskvida/15]] No source tells where they came from.
  source: Völuspá; Vafþrúðnismál; Gylfaginning; Skáldskaparmál

- id: dark-elves
  type: creature
  category: race
  tradition: norse
  provenance: attested
  title: Dark elves
  altNames: [Dökkálfar, Dokkalfar, Svartálfar, Svartalfar, Black Elves]
  emblem: cave-entrance
  summary: Snorri’s underground elves, who may simply be dwarves
  role: Underground counterparts of the light elves
  hall: Down in the earth
  linkedIds: [elves, dwarves, nidavellir, alfheimr]
  body: |
    The dark elves, dökkálfar, live down in the earth. They are blacker than pitch, and differ from the light elves even more in their ways than in their looks. [[prose-edda/gylfaginning/17/2]] Snorri says no more, and the Poetic Edda does not mention them.
    He also speaks of black elves, svartálfar. Loki swears to have them make new hair for Sif, and then goes to the dwarves. [[prose-edda/skaldskaparmal/43/1]] Those who live in their country, Svartálfaheimr, are dwarves too. [[prose-edda/gylfaginning/34/8]] [[prose-edda/skaldskaparmal/46/5]] Many scholars conclude that all three names mean one people. The sinister race of modern fantasy is a new creation.
  source: Gylfaginning; Skáldskaparmál

- id: frost-giants
  type: creature
  category: race
  tradition: norse
  provenance: attested
  title: Frost giants
  altNames: [Hrímþursar, Hrimthursar, Hrímþurs, Rime Giants]
  emblem: ice-golem
  summary: Ymir’s kin, born of the rime before the world began
  role: The most ancient of the giants
  hall: Under a root of Yggdrasil, where Ginnungagap once was
  origin: Grew from Ymir’s sweat and from his legs as he slept
  fate: Come to Vígríðr with Hrymr
  kin:
    - { relation: Ancestor, name: Ymir, entryId: ymir }
    - { relation: Survivor of the flood, name: Bergelmir, entryId: bergelmir }
  linkedIds: [ymir, bergelmir, giants, hrymr, mjolnir]
  body: |
    While Ymir slept and sweated, a man and a woman grew under his left arm, and one of his legs fathered a son with the other. From these came the hrímþursar, the frost giants, all of them evil according to Snorri. [[prose-edda/gylfaginning/5/9]] Drowned in their forefather’s blood, they began again from Bergelmir. [[prose-edda/gylfaginning/7/2]]
    They live under one root of Yggdrasil. [[poetic-edda/grimnismal/31]] The gods valued Mjölnir above all as a defence against them, yet a great company of them attended Baldr’s funeral. [[prose-edda/skaldskaparmal/43/9]] [[prose-edda/gylfaginning/49/13]] At the end they will all follow Hrymr to battle. [[prose-edda/gylfaginning/51/8]] The sources do not sharply divide them from other giants, or give them powers over ice.
  source: Gylfaginning; Grímnismál; Skáldskaparmál

- id: trolls
  type: creature
  category: race
  tradition: norse
  provenance: attested
  title: Trolls
  altNames: [Tröll, Troll Women, Trollkonur, Járnviðjur]
  emblem: troll
  summary: Hostile beings of the wilds, often wolf-riding women
  role: Monsters of forest and mountain
  origin: Hyndluljóð traces every troll woman to Loki, who ate a woman’s heart
  fate: Troll women reel as the cliffs crash together
  linkedIds: [giants, thor, loki, hrimgerdr, hyrrokkin]
  body: |
    In Old Norse, troll is less a species than a word for something uncanny and hostile. It overlaps with “giant”: when Þórr is away, he has often gone east to fight trolls. [[prose-edda/gylfaginning/42/4]] Most of those in the Eddas are female. Troll women live in Ironwood. [[prose-edda/gylfaginning/12/3]] One meets Heðinn on Yule eve, riding a wolf with snakes for reins. [[poetic-edda/helgakvida-hjorvardssonar/30/2]] Another challenges the poet Bragi in a forest with a string of riddling names for herself, ending, “What is a troll, if not that?” [[prose-edda/skaldskaparmal/67/1]] [[prose-edda/skaldskaparmal/67/2]]
    The lumbering, stupid troll comes from later folk tales, though Hrímgerðr already turns to stone at dawn. [[poetic-edda/helgakvida-hjorvardssonar/30]]
  source: Gylfaginning; Skáldskaparmál; Hyndluljóð; Helgakviða Hjörvarðssonar

- id: draugar
  type: creature
  category: race
  tradition: norse
  provenance: attested
  title: Draugar
  altNames: [Draugr, Draug, Haugbúi, Aptrganga, Revenants, Undead]
  pronunciation: DROY-gar
  emblem: tumulus
  summary: The walking dead of the sagas, solid and terribly strong
  role: Revenants, guardians of burial mounds
  hall: Graves and burial mounds
  origin: Corpses that will not lie quiet
  linkedIds: [afterlife, helgi-hundingsbani, sigrun, sagas]
  body: |
    A draugr is no wisp of a ghost, but a corpse that moves. Some stay in their mounds and guard their treasure, like Kárr the Old in Grettis saga. Others walk. In the same saga the dead shepherd Glámr terrorises a farm until Grettir wrestles him down in a fight that wrecks the hall. The sagas more often say “mound-dweller” or “again-walker” than draugr.
    The Poetic Edda has a gentler case. The slain Helgi returns to his mound for a night with Sigrún, his hair thick with frost. [[poetic-edda/helgakvida-hundingsbana-2/41]] [[poetic-edda/helgakvida-hundingsbana-2/43]] Even so, her maid warns that the hostile dead all grow stronger at night. [[poetic-edda/helgakvida-hundingsbana-2/50]]
  source: Grettis saga; Helgakviða Hundingsbana II

- id: valkyries
  type: creature
  category: group
  tradition: norse
  provenance: attested
  isMajor: true
  title: Valkyries
  altNames: [Valkyrjur, Valkyrja, Valkyrie, Choosers of the Slain]
  pronunciation: VAL-kir-yur (Old Norse valkyrjur)
  emblem: winged-sword
  summary: Óðinn’s riders, who choose who will die in battle
  role: Choosers of the slain, cupbearers in Valhöll
  position: Servants of Óðinn
  goal: To decide each battle as Óðinn wills
  hall: Valhöll
  attributes: Helmets, mail coats, spears, horses that ride air and sea
  origin: Not told; several in the heroic poems are the daughters of kings
  linkedIds: [odin, valholl, einherjar, sigrdrifa, sigrun, svava, skuld, disir]
  textLinks:
    - { name: Valkyries }
    - { name: Valkyrie }
  body: |
    Valkyrja means “chooser of the slain”. Óðinn sends the Valkyries to every battle, where they choose which men are doomed and decide the victory. [[prose-edda/gylfaginning/36/3]] Between battles they serve in Valhöll, carrying ale to the Einherjar and looking after the drinking vessels. [[prose-edda/gylfaginning/36/1]] [[prose-edda/gylfaginning/36/2]]
    They have no fixed number. Völuspá names six, with Skuld holding a shield at their head. [[poetic-edda/voluspa/30]] Grímnismál names thirteen. [[poetic-edda/grimnismal/36]] In the heroic poems they ride in troops of nine, or three times nine. [[poetic-edda/helgakvida-hjorvardssonar/5/3]] [[poetic-edda/helgakvida-hjorvardssonar/28]] Many of the names are simply words for war: Hildr and Gunnr both mean “battle”, and Herfjötur is the “army fetter”, perhaps the panic that roots a man to the spot.
    ## Riders in the sky
    They arrive in a burst of light and lightning, tall under their helmets, their mail spattered with blood and beams shining from their spears. [[poetic-edda/helgakvida-hundingsbana-1/15]] [[poetic-edda/helgakvida-hundingsbana-1/16]] When their horses shake themselves, dew falls from the manes into the dales and hail into the woods, and good harvests come of it. [[poetic-edda/helgakvida-hjorvardssonar/28]] The three whom Völundr and his brothers find spinning by a lake have swan skins lying beside them. [[poetic-edda/volundarkvida/0/2]] Winged and horned helmets are additions of the nineteenth century.
    A grimmer picture survives in Darraðarljóð, a poem in Njáls saga, where they weave the outcome of a battle on a loom strung with men’s guts and weighted with heads.
    ## Valkyries in love
    In heroic legend a Valkyrie may be a mortal princess. Sváva and Sigrún are kings’ daughters who ride through the air and over the sea, and each loves a hero named Helgi. [[poetic-edda/helgakvida-hjorvardssonar/9/1]] [[poetic-edda/helgakvida-hjorvardssonar/30/1]] [[poetic-edda/helgakvida-hundingsbana-2/4/2]] Sigrún’s troop comes down from the sky to shield him in the fight. [[poetic-edda/helgakvida-hundingsbana-1/56]]
    They can also disobey. Sigrdrífa felled a king to whom Óðinn had promised victory. The god stabbed her with a sleep-thorn and decreed that she should never win a battle again, and must marry. She vowed in return to marry no man who could feel fear, and slept until Sigurðr came. [[poetic-edda/sigrdrifumal/4/1]] [[poetic-edda/sigrdrifumal/4/3]]
  source: Völuspá; Grímnismál; Gylfaginning; the Helgi poems; Sigrdrífumál

- id: norns
  type: creature
  category: group
  tradition: norse
  provenance: attested
  isMajor: true
  title: Norns
  altNames: [Nornir, Norn, Fates]
  pronunciation: NOR-neer (Old Norse nornir)
  emblem: yarn
  summary: The women who lay down the fate of every life
  role: Shapers of fate, tenders of the world tree
  position: Three at Urðr’s well, and many more who attend births
  goal: To shape each life, and to keep Yggdrasil from rotting
  hall: A hall under Yggdrasil, beside Urðr’s well
  attributes: Slips of wood, golden cords, water and white clay
  origin: 'Of varied birth: some are kin to the Æsir, some to the elves and some to the dwarves'
  linkedIds: [urdr, verdandi, skuld, urdarbrunnr, yggdrasil, wyrd, disir]
  textLinks:
    - { name: Norns }
    - { name: Norn }
  body: |
    Three maidens who know many things come from the water beneath Yggdrasil. They are Urðr, Verðandi and Skuld. They carve on a slip of wood, lay down laws and choose lives for the children of humankind. [[poetic-edda/voluspa/20]] Their names suggest what has become, what is becoming and what shall be, though it is too neat to call them goddesses of past, present and future.
    Snorri gives them a beautiful hall beside Urðr’s well. [[prose-edda/gylfaginning/15/9]] Every day they take water and clay from it and pour them over the ash, to keep its branches from drying out or rotting. [[prose-edda/gylfaginning/16/6]]
    ## More than three
    Other Norns come to every child that is born. [[prose-edda/gylfaginning/15/9]] They have no family in common, says Fáfnir: some are kin to the Æsir, some to the elves, and some are daughters of the dwarf Dvalinn. [[poetic-edda/fafnismal/13]] Gylfi objects that they share out fortune most unevenly. He is told that good Norns of good family shape a good life, and that misfortune comes from evil ones. [[prose-edda/gylfaginning/15/11]]
    One poem shows them at work. On the night of Helgi’s birth they come to the homestead, twist the strands of fate and fasten golden cords under the middle of the sky, hiding the ends in east and west to mark out his lands. [[poetic-edda/helgakvida-hundingsbana-1/2]] [[poetic-edda/helgakvida-hundingsbana-1/3]] [[poetic-edda/helgakvida-hundingsbana-1/4]] The familiar trio who spin, measure and cut a thread are the Greek Fates. The Eddas describe no such division of labour.
    ## No appeal
    People in the poems mostly speak of the Norns to blame them. Andvari says that a wretched Norn condemned him to wade in water. [[poetic-edda/reginsmal/2]] Guðrún walks into the sea in anger at them, and is not allowed to drown. [[poetic-edda/gudrunarhvot/13]] Her son Sörli, about to die on a heap of his enemies, states the rule: no man lives out the evening after the Norns have given their verdict. [[poetic-edda/hamdismal/29]] [[poetic-edda/hamdismal/30]]
  source: Völuspá; Gylfaginning; Fáfnismál; Helgakviða Hundingsbana I

- id: einherjar
  type: creature
  category: group
  tradition: norse
  provenance: attested
  title: Einherjar
  altNames: [Einheri, Einheriar]
  pronunciation: AYN-hair-yar
  emblem: viking-shield
  summary: The battle-dead of Valhöll, in training for the last fight
  role: Óðinn’s army
  hall: Valhöll
  origin: Warriors killed in battle, adopted by Óðinn
  fate: March out with the gods to fight the wolf, and die
  linkedIds: [valholl, odin, valkyries, saehrimnir, heidrun, ragnarok]
  textLinks:
    - { name: Einherjar }
  body: |
    Those who fall in battle become Óðinn’s chosen sons, and are called the Einherjar. [[prose-edda/gylfaginning/20/4]] The word may mean “lone fighters” or “those of one army”. Every day they hack at each other in his courts, then ride from the fight and sit together in peace. [[poetic-edda/vafthrudnismal/41]] They eat the pork of Sæhrímnir and drink the mead of Heiðrún. [[prose-edda/gylfaginning/38/2]] [[prose-edda/gylfaginning/39/3]]
    Their afterlife is not eternal. At Ragnarök they will arm and follow Óðinn onto the plain, eight hundred through each door of Valhöll. [[prose-edda/gylfaginning/51/10]] [[poetic-edda/grimnismal/23]] Gylfi takes it for granted that they all die there, and his hosts do not correct him. [[prose-edda/gylfaginning/52/1]]
  source: Vafþrúðnismál; Grímnismál; Gylfaginning

- id: disir
  type: creature
  category: group
  tradition: norse
  provenance: attested
  title: Dísir
  englishName: Disir
  altNames: [Dís, Dis, Spádísir]
  pronunciation: DEE-seer
  emblem: cowled
  summary: Female spirits who guard a family, or abandon it
  role: Guardian and fate spirits
  linkedIds: [norns, valkyries, fylgjur, matronae, blot]
  body: |
    The dísir are female powers attached to a person or a family. They are asked for aid in childbirth. [[poetic-edda/sigrdrifumal/9]] Sigmundr’s dísir shield him so well in battle that he is not wounded. [[volsunga-saga/volsunga-saga/11/6]] When they turn away, death is near: “The dísir are against you,” Óðinn tells the doomed King Geirröðr. [[poetic-edda/grimnismal/53]] Gunnarr’s wife dreams of dead women calling him to their benches, which suggests that they might be ancestors. [[poetic-edda/atlamal/28]]
    The word can also mean simply “lady”, and is used of Valkyries and goddesses. [[krakumal/krakumal/29]] [[prose-edda/skaldskaparmal/28/1]] Several sagas mention a sacrifice in their honour, the dísablót.
  source: Sigrdrífumál; Völsunga saga; Grímnismál; Atlamál

- id: fylgjur
  type: creature
  category: group
  tradition: norse
  provenance: attested
  title: Fylgjur
  englishName: Fetches
  altNames: [Fylgja, Fetch, Fylgjukona]
  pronunciation: FILG-yur
  emblem: fox
  summary: Attendant spirits in the shape of an animal or a woman
  role: Companion spirits, omens of death
  linkedIds: [disir, helgi-hjorvardsson, wyrd, sagas]
  body: |
    A fylgja, or fetch, is a spirit that goes with a person through life. In the sagas it is often an animal that suits its owner’s character, such as a bear, an ox or a fox, and it shows itself in dreams. To see your own while awake is a sign of death. In Njáls saga, Þórðr sees a goat lying drenched in blood, and Njáll, who sees no goat, tells him that he is doomed.
    Others are women, like the figure in armour whom the dying poet sees in Hallfreðar saga. Helgi Hjörvarðsson suspects that his end is near because his fetches have visited his brother. [[poetic-edda/helgakvida-hjorvardssonar/34/1]]
  source: Helgakviða Hjörvarðssonar; Njáls saga; Hallfreðar saga

- id: landvaettir
  type: creature
  category: group
  tradition: norse
  provenance: attested
  title: Landvættir
  englishName: Land spirits
  altNames: [Landvaettir, Land Wights, Vættir]
  pronunciation: LAND-vite-teer
  emblem: hills
  summary: The spirits who live in a land and guard it
  role: Guardians of the land
  linkedIds: [elves, sacred-places, longships]
  body: |
    The landvættir belong to a country’s hills and shores. Landnámabók records a heathen law that ships must take down their gaping figureheads before coming in sight of land, so as not to frighten them. In Egils saga the hero sets a horse’s head on a pole to turn Norway’s spirits against its king.
    In Heimskringla (Óláfs saga Tryggvasonar), a Danish king sends a wizard to scout Iceland in the shape of a whale. He finds the mountains full of spirits, and is driven off in turn by a dragon, a huge bird, a bull and a mountain giant. These four now support Iceland’s coat of arms.
  source: Landnámabók; Heimskringla; Egils saga

- id: berserks
  type: creature
  category: group
  tradition: norse
  provenance: attested
  title: Berserks
  englishName: Berserkers
  altNames: [Berserkir, Berserkr, Úlfheðnar, Ulfhednar]
  emblem: bear-head
  summary: Frenzied warriors said to fear neither fire nor iron
  role: Champions of kings, warriors of Óðinn
  linkedIds: [odin, hrolfr-kraki, hyrrokkin, einherjar]
  body: |
    Ynglinga saga says that Óðinn’s men went without mail, mad as dogs or wolves, bit their shields and were as strong as bears or bulls, and that neither fire nor iron harmed them. The word berserkr means either “bear-shirt” or “bare of shirt”.
    In legend they are a king’s picked champions, like the twelve who serve Hrólfr kraki. [[prose-edda/skaldskaparmal/54/2]] The sons of Arngrímr sweep over land and sea like a flame. [[poetic-edda/hyndluljod/24]] At Baldr’s funeral four of them cannot hold a giantess’s wolf without throwing it to the ground. [[prose-edda/gylfaginning/49/10]] No medieval source says that they used mushrooms or any other drug.
  source: Ynglinga saga; Gylfaginning; Skáldskaparmál; Hyndluljóð

- id: sons-of-muspell
  type: creature
  category: group
  tradition: norse
  provenance: attested
  title: Sons of Múspell
  englishName: Sons of Muspell
  altNames: [Múspellssynir, Múspell’s People, Fire Giants]
  emblem: fire-silhouette
  summary: The shining host that breaks Bifröst at Ragnarök
  role: Destroyers at the end of the world
  hall: Múspellsheimr
  fate: Break Bifröst and form their own battle line on Vígríðr
  linkedIds: [surtr, muspellsheimr, bifrost, vigridr, naglfar, loki]
  textLinks:
    - { name: sons of Múspell }
    - { name: Múspell’s sons }
    - { name: Múspell’s people }
  body: |
    Nothing in this world is safe when the sons of Múspell make war. [[prose-edda/gylfaginning/13/3]] Snorri has them ride out of the splitting sky behind Surtr, breaking Bifröst as they cross, and draw up on Vígríðr in a very bright battle line of their own. [[prose-edda/gylfaginning/51/7]] [[prose-edda/gylfaginning/51/8]]
    The poems send them by other routes. In Völuspá they come from the east by ship, with Loki steering. [[poetic-edda/voluspa/51]] In Lokasenna they ride over Mirkwood. [[poetic-edda/lokasenna/42]] They are often called fire giants, but the Eddas do not use that term.
  source: Völuspá; Lokasenna; Gylfaginning

- id: daughters-of-aegir
  type: creature
  category: group
  tradition: norse
  provenance: attested
  title: Daughters of Ægir
  englishName: Daughters of Aegir
  altNames: [Nine Waves, Wave Maidens, Himinglæva, Dúfa, Blóðughadda, Hefring, Uðr, Hrönn, Bylgja, Bára, Dröfn, Kólga]
  emblem: wave-crest
  summary: The nine sisters who are the waves of the sea
  role: The waves
  origin: Born to Ægir and Rán
  kin:
    - { relation: Father, name: Ægir, entryId: aegir }
    - { relation: Mother, name: Rán, entryId: ran }
  linkedIds: [aegir, ran, heimdallr, kennings]
  textLinks:
    - { name: Ægir’s daughters }
    - { name: Himinglæva }
    - { name: Dúfa }
    - { name: Blóðughadda }
    - { name: Hefring }
    - { name: Bylgja }
    - { name: Bára }
    - { name: Kólga }
    - { name: Uðr, only: [prose-edda/skaldskaparmal/33/1, prose-edda/skaldskaparmal/76] }
    - { name: Hrönn, only: [prose-edda/skaldskaparmal/33/1, prose-edda/skaldskaparmal/76] }
    - { name: Dröfn, only: [prose-edda/skaldskaparmal/76] }
  body: |
    Ægir and Rán have nine daughters, each named for a wave: Himinglæva, Dúfa, Blóðughadda, Hefring, Uðr, Hrönn, Bylgja, Bára and Kólga. [[prose-edda/skaldskaparmal/33/1]] A second list has Dröfn in place of Bára. The meanings run from “sky-clear” to “bloody-hair” and “cold one”. [[prose-edda/skaldskaparmal/76/20]] In a storm, Kólga’s sister meets the long keels with a crash like surf on cliffs. [[poetic-edda/helgakvida-hundingsbana-1/29]]
    Heimdallr was born of nine sisters, and they are often taken to be these. [[prose-edda/gylfaginning/27/1]] No source says so, and Hyndluljóð calls his mothers giants’ daughters and gives them different names. [[poetic-edda/hyndluljod/37]] [[poetic-edda/hyndluljod/38]]
  source: Skáldskaparmál; Helgakviða Hundingsbana I

- id: four-dwarves
  type: creature
  category: group
  tradition: norse
  provenance: attested
  title: The four dwarves
  altNames: [Austri, Vestri, Norðri, Suðri, Nordri, Sudri]
  emblem: compass
  summary: East, West, North and South, who hold up the sky
  role: Bearers of the sky
  origin: Set under the corners of Ymir’s skull by the sons of Borr
  linkedIds: [dwarves, ymir, creation, kennings]
  textLinks:
    - { name: Austri }
    - { name: Vestri }
    - { name: Norðri }
    - { name: Suðri }
  body: |
    When the gods raised Ymir’s skull over the earth to make the sky, they put a dwarf under each of its four corners. These are Austri, Vestri, Norðri and Suðri: East, West, North and South. [[prose-edda/gylfaginning/8/4]] Völuspá lists the names without mentioning the task. [[poetic-edda/voluspa/11]]
    Poets could therefore call the sky the burden of the dwarves. [[prose-edda/skaldskaparmal/31/1]] Arnórr the Earls’ Poet imagines the end of the world as the day when the sun turns black and “Austri’s toil” breaks. [[prose-edda/skaldskaparmal/31/3]]
  source: Gylfaginning; Skáldskaparmál; Völuspá

- id: sons-of-ivaldi
  type: creature
  category: group
  tradition: norse
  provenance: attested
  title: Sons of Ívaldi
  englishName: Sons of Ivaldi
  altNames: [Ívaldasynir, Ivaldi]
  emblem: sword-smithing
  summary: The dwarves who made Gungnir, Skíðblaðnir and Sif’s golden hair
  role: Smiths of the gods’ treasures
  kin:
    - { relation: Father, name: Ívaldi }
  linkedIds: [gungnir, skidbladnir, sif, loki, brokkr-and-eitri]
  textLinks:
    - { name: Ívaldi’s sons }
    - { name: sons of Ívaldi }
  body: |
    In the early days Ívaldi’s sons built Skíðblaðnir, the best of ships, for Freyr. [[poetic-edda/grimnismal/43]] Snorri tells how the commission came about. Loki had cut off Sif’s hair, and to save his bones he went to these dwarves for a head of gold that would grow like any other. They made the ship and the spear Gungnir as well. [[prose-edda/skaldskaparmal/43/1]]
    In the contest that followed, their work lost to the hammer of a rival forge. [[prose-edda/skaldskaparmal/43/9]] Neither their names nor their number is recorded.
  source: Grímnismál; Skáldskaparmál
