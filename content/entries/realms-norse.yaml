- id: asgardr
  type: realm
  category: nineRealms
  tradition: norse
  provenance: attested
  isMajor: true
  title: Ásgarðr
  englishName: Asgard
  altNames: [Asgarth, Asgardr]
  pronunciation: OWSS-gar-thur
  emblem: hill-fort
  summary: The walled stronghold of the gods
  position: In the middle of the world, or in heaven at the end of Bifröst
  attributes: The wall, Iðavöllr, Glaðsheimr, Vingólf, Valhöll
  fate: The surviving gods live on Iðavöllr, where it once stood
  linkedIds: [aesir, odin, valholl, bifrost, hlidskjalf, svadilfari, thjazi, hrungnir]
  textLinks:
    - { name: Ásgarðr }
  body: |
    Ásgarðr, “the enclosure of the Æsir”, is the home of the gods. When the sons of Borr had made the earth and the first people, they built themselves a stronghold in the middle of the world. There Óðinn has the high seat Hliðskjálf, from which he sees what everyone is doing. [[prose-edda/gylfaginning/9/3]]
    At its centre lies Iðavöllr. The gods’ first work there was Glaðsheimr, a temple like pure gold inside and out, with twelve seats besides the All-Father’s own. [[prose-edda/gylfaginning/14/2]] Next came Vingólf for the goddesses, and then the forges, which turned out so much gold that even the household goods were made of it. [[prose-edda/gylfaginning/14/3]] Before the doors of Valhöll stands Glasir, a tree whose leaves are all red gold. [[prose-edda/skaldskaparmal/42/1]]
    ## A fortress under threat
    In the first war the Vanir broke the plank wall of the gods’ stronghold. [[poetic-edda/voluspa/24]] Snorri tells how a builder offered to raise defences that no giant could breach, in return for Freyja, the sun and the moon. [[prose-edda/gylfaginning/42/2]] With his stallion Svaðilfari he came within three days of the deadline, the work almost at the gateway, before Loki lured the horse away. The builder proved to be a giant, and Þórr paid him with the hammer. [[prose-edda/gylfaginning/42/5]] [[prose-edda/gylfaginning/42/7]] [[prose-edda/gylfaginning/42/8]]
    Enemies still got in. Þjazi flew over the wall as an eagle and was killed inside the gates. [[prose-edda/skaldskaparmal/3/3]] Hrungnir galloped through them by accident, got drunk and threatened to sink the whole place. [[prose-edda/skaldskaparmal/24/2]] [[prose-edda/skaldskaparmal/24/3]] When Þórr’s hammer is stolen, Loki warns that the giants will soon be living in Ásgarðr. [[poetic-edda/thrymskvida/18]]
    ## On earth or in the sky?
    The sources draw no single map. Snorri, who explained the gods as ancient people from Asia, says of Ásgarðr, “We call it Troy.” [[prose-edda/gylfaginning/9/3]] Yet he also sets the gods’ halls in heaven, which is reached by the bridge Bifröst. [[prose-edda/gylfaginning/13/2]] [[prose-edda/gylfaginning/17/3]] The Eddic poems seldom use the name at all, and prefer to speak of the courts of the Æsir. [[poetic-edda/thrymskvida/5]]
    After Ragnarök, Víðarr and Váli will live on Iðavöllr, where Ásgarðr was before, and the old golden gaming pieces will be found in the grass. [[prose-edda/gylfaginning/53/2]] [[prose-edda/gylfaginning/53/3]]
  source: Gylfaginning; Skáldskaparmál; Völuspá; Þrymskviða

- id: midgardr
  type: realm
  category: nineRealms
  tradition: norse
  provenance: attested
  isMajor: true
  title: Miðgarðr
  englishName: Midgard
  altNames: [Midgarth, Midgardr, Middle-earth, Middangeard]
  pronunciation: MITH-gar-thur
  emblem: village
  summary: The world of humankind, fenced with a giant’s eyelashes
  position: The inland part of the round earth, ringed by the sea
  attributes: The rampart of Ymir’s eyelashes, the encircling ocean
  origin: Made by the sons of Borr from the body of Ymir
  fate: The earth sinks into the sea and rises again, green
  linkedIds: [ymir, askr-and-embla, jormungandr, thor, bifrost, yggdrasil, lif-and-lifthrasir]
  textLinks:
    - { name: Miðgarðr, except: [prose-edda/skaldskaparmal/56/2] }
  body: |
    Miðgarðr, “the middle enclosure”, is where people live. Völuspá says that Borr’s sons raised up the lands and shaped it, and that when the sun shone on its stones the ground grew green. [[poetic-edda/voluspa/4]]
    Other sources tell what it was made of. The gods took the giant Ymir and turned his flesh into earth, his blood into sea, his bones into mountains, his hair into trees and his skull into the sky. [[poetic-edda/grimnismal/40]] From his eyelashes they made Miðgarðr for the sons of men. [[poetic-edda/grimnismal/41]]
    ## A wall and a world
    For Snorri the name belongs first to a fortification. The earth is round, and the deep sea lies about it. The giants were given the lands along the shore, and further inland the gods built a rampart against them, which they called Miðgarðr. [[prose-edda/gylfaginning/8/8]] Askr and Embla, the first man and woman, were shaped from two logs, and their descendants were given a home within it. [[prose-edda/gylfaginning/9/2]]
    The human world is tied to the others. Bifröst runs from earth to heaven. [[prose-edda/gylfaginning/13/2]] Grímnismál has human beings living under one of the three roots of Yggdrasil, although Snorri gives that root to the gods. [[poetic-edda/grimnismal/31]] [[prose-edda/gylfaginning/15/2]] Out in the ocean lies Jörmungandr, so long that it circles every land and bites its own tail. [[prose-edda/gylfaginning/34/2]]
    ## Its guardian
    A wall alone does not keep giants out. Þórr is called the defender of both Ásgarðr and Miðgarðr. [[prose-edda/skaldskaparmal/11/1]] He explains his killings bluntly: if all the giants lived, there would be no people within Miðgarðr. [[poetic-edda/harbardsljod/23]] When its guardian fights his last fight, all men must leave their homes empty, and the land sinks into the sea. [[poetic-edda/voluspa/56]] [[poetic-edda/voluspa/57]] Then the earth rises a second time, and Líf and Lífþrasir come out of hiding to people it. [[poetic-edda/voluspa/59]] [[poetic-edda/vafthrudnismal/45]]
    The idea was not only Norse. Old English had middangeard and Gothic midjungards for the inhabited world, and the English word lies behind the later “middle-earth”.
  source: Gylfaginning; Völuspá; Grímnismál; Hárbarðsljóð

- id: jotunheimr
  type: realm
  category: nineRealms
  tradition: norse
  provenance: attested
  isMajor: true
  title: Jötunheimr
  englishName: Jotunheim
  altNames: [Jötunheimar, Jotunheimen, Giantland]
  pronunciation: YUR-tun-hay-mur
  emblem: peaks
  summary: The wild country of the giants, beyond the edge of the human world
  position: East or north of the gods, along the shore of the outer sea
  attributes: Mountains, forests, Útgarðr, Þrymheimr
  fate: Roars as the last battle begins
  linkedIds: [giants, utgardr, thrymheimr, thor, gerdr, skirnir, angrboda, mimisbrunnr]
  textLinks:
    - { name: Jötunheimr }
  body: |
    Jötunheimr is the home of the giants. The Old Norse texts mostly use the plural, Jötunheimar, and it is less a single kingdom than all the wild country outside the fence. When the gods laid out the round earth, they gave the giants the lands along the shore of the encircling sea. [[prose-edda/gylfaginning/8/8]]
    ## Finding the way
    Directions vary with the story. Þórr sets out east, crosses the deep sea and walks through a great forest on his way to Útgarðr. [[prose-edda/gylfaginning/45/1]] Loki flies north to find Iðunn, who has been carried off to Þrymheimr. [[prose-edda/skaldskaparmal/2/5]] [[prose-edda/skaldskaparmal/3/2]] Skírnir rides over wet mountains in the dark and through a flickering flame. [[poetic-edda/skirnismal/8]] [[poetic-edda/skirnismal/10]] Vafþrúðnismál names a border: the river Ífing divides the giants’ land from that of the gods, and it never freezes. [[poetic-edda/vafthrudnismal/16]]
    It is no empty waste. The giant Þrymr sits on a mound twisting gold collars for his hounds and trimming his horses’ manes, and gold-horned cows come home to his yard. [[poetic-edda/thrymskvida/6]] [[poetic-edda/thrymskvida/23]] Gerðr lives in a fenced hall with savage dogs at the gate, and tells her suitor’s messenger that she has no lack of gold. [[poetic-edda/skirnismal/10/1]] [[poetic-edda/skirnismal/22]]
    ## What comes out of it
    Much that troubles the gods starts here. Their golden age lasted until three mighty daughters of ogres came out of Jötunheimr. [[poetic-edda/voluspa/8]] Loki’s three children by Angrboða, the wolf, the serpent and Hel, were being brought up there when the gods sent for them. [[prose-edda/gylfaginning/34/1]] [[prose-edda/gylfaginning/34/2]]
    Yet the gods cannot do without the place. Night herself is the daughter of a giant who lived there. [[prose-edda/gylfaginning/10/1]] Mímir’s well, where wisdom is hidden, lies under the root of the world tree that runs towards the frost giants. [[prose-edda/gylfaginning/15/3]] Gefjun fetched from Jötunheimr the four oxen that ploughed Zealand loose. [[prose-edda/gylfaginning/1/1]] [[prose-edda/gylfaginning/1/2]] And when no god could move Baldr’s funeral ship, it was there that they sent for help. [[prose-edda/gylfaginning/49/10]]
    As Ragnarök begins, all Jötunheimr roars, and the Æsir meet in assembly. [[poetic-edda/voluspa/48]] The Norwegian mountain range Jotunheimen was named after the myth in the nineteenth century.
  source: Gylfaginning; Skáldskaparmál; Þrymskviða; Skírnismál; Vafþrúðnismál

- id: vanaheimr
  type: realm
  category: nineRealms
  tradition: norse
  provenance: attested
  title: Vanaheimr
  englishName: Vanaheim
  altNames: [Vanaland]
  pronunciation: VAH-nah-hay-mur
  emblem: wheat
  summary: Homeland of the Vanir, where Njörðr was made
  linkedIds: [vanir, njordr, haenir, aesir-vanir-war, nine-realms]
  textLinks:
    - { name: Vanaheimr }
  body: |
    Vanaheimr is the home of the Vanir, the second family of gods. The Poetic Edda names it once: there the wise powers made Njörðr and gave him to the gods as a hostage, and at the doom of the world he will go back to his own people. [[poetic-edda/vafthrudnismal/39]] Snorri adds that Hænir was sent the other way in exchange. [[prose-edda/gylfaginning/23/2]]
    Neither Edda says where it lies or what it looks like, so the green and fertile country of modern retellings is a guess from the character of its gods. In Ynglinga saga, which treats the gods as early kings, Snorri puts it on the river Don.
  source: Vafþrúðnismál; Gylfaginning; Ynglinga saga

- id: alfheimr
  type: realm
  category: nineRealms
  tradition: norse
  provenance: attested
  title: Álfheimr
  englishName: Alfheim
  altNames: [Elfland, Ljósálfheim, Ljosalfheim]
  pronunciation: OWLV-hay-mur
  emblem: sun
  summary: Home of the light elves, given to Freyr as a tooth-gift
  linkedIds: [elves, freyr, dark-elves, gimle, nine-realms]
  textLinks:
    - { name: Álfheimr }
  body: |
    Álfheimr means “elf home”. Grímnismál says that the gods gave it to Freyr in the early days as a tooth-gift, the present that a child received on cutting its first tooth. [[poetic-edda/grimnismal/5]] The poem does not explain what Freyr has to do with elves.
    Snorri lists it among the noble places of heaven. The light elves live there, fairer to see than the sun, while the dark elves live down in the earth. [[prose-edda/gylfaginning/17/2]] That is all the Eddas tell, and no myth is set there. The form Ljósálfheim, found on modern maps of the nine realms, is not in either Edda.
  source: Grímnismál; Gylfaginning

- id: nidavellir
  type: realm
  category: nineRealms
  tradition: norse
  provenance: attested
  title: Niðavellir
  englishName: Nidavellir
  altNames: [Svartálfaheimr, Svartalfheim, Svartalfaheim, Nithavellir]
  pronunciation: NITH-ah-vet-leer
  emblem: anvil
  summary: The dark country of the dwarves, also known as Svartálfaheimr
  linkedIds: [dwarves, dark-elves, gleipnir, andvari, skirnir, nine-realms]
  textLinks:
    - { name: Niðavellir }
    - { name: Svartálfaheimr }
  body: |
    Two names from different sources share this place on the modern map. Völuspá sees a hall of gold standing to the north on Niðavellir, “dark plains”, for Sindri’s kin. [[poetic-edda/voluspa/37]] Since Sindri is elsewhere a dwarf smith, these are probably the dwarves. [[prose-edda/skaldskaparmal/43/2]]
    Snorri speaks instead of Svartálfaheimr, “home of the black elves”, but it is dwarves who are found there. Skírnir is sent down to it to have the fetter Gleipnir made. [[prose-edda/gylfaginning/34/8]] Loki goes there for gold and catches Andvari. [[prose-edda/skaldskaparmal/46/5]]
    No medieval text says that the two are one place, and some modern lists count them separately.
  source: Völuspá; Gylfaginning; Skáldskaparmál

- id: muspellsheimr
  type: realm
  category: nineRealms
  tradition: norse
  provenance: attested
  title: Múspellsheimr
  englishName: Muspelheim
  altNames: [Múspell, Muspell, Muspellheim, Muspellsheim]
  pronunciation: MOO-spells-hay-mur
  emblem: flame
  summary: The southern world of fire, guarded by Surtr
  linkedIds: [surtr, sons-of-muspell, ginnungagap, niflheimr, ymir]
  textLinks:
    - { name: Múspellsheimr }
    - { name: Múspell, only: [prose-edda/gylfaginning/4/4, prose-edda/gylfaginning/5/4] }
  body: |
    Before there was an earth, says Snorri, there was a bright, hot world in the south, all flame and burning, which no stranger can cross. Surtr sits at its border with a flaming sword. [[prose-edda/gylfaginning/4/4]] Where its heat met the rime from Niflheimr, in Ginnungagap, the drops came alive as Ymir. [[prose-edda/gylfaginning/5/4]] The gods set its stray sparks in the sky to give light, and made the sun from one of its embers. [[prose-edda/gylfaginning/8/4]] [[prose-edda/gylfaginning/11/2]]
    The world of fire is known only from Snorri. The poems speak of Múspell’s people or sons, who attack at Ragnarök, and never describe their home. [[poetic-edda/voluspa/51]] [[poetic-edda/lokasenna/42]]
  source: Gylfaginning; Völuspá

- id: niflheimr
  type: realm
  category: nineRealms
  tradition: norse
  provenance: attested
  title: Niflheimr
  englishName: Niflheim
  altNames: [Nifelheim, Mist World]
  pronunciation: NIV-ul-hay-mur
  emblem: snowflake-2
  summary: The ancient world of cold and mist, source of all grim things
  linkedIds: [hvergelmir, nidhoggr, yggdrasil, hel, ginnungagap, muspellsheimr]
  textLinks:
    - { name: Niflheimr }
  body: |
    Niflheimr, “mist world” or “dark world”, was made many ages before the earth. In its middle lies the spring Hvergelmir. [[prose-edda/gylfaginning/4/3]] Cold and all grim things came from it, as heat and light came from the fiery south. [[prose-edda/gylfaginning/5/4]] One root of Yggdrasil stands over it, gnawed from below by Níðhöggr. [[prose-edda/gylfaginning/15/2]] Óðinn threw Loki’s daughter Hel down into it, to house those who die of sickness or old age. [[prose-edda/gylfaginning/34/3]]
    All this is Snorri’s account. The poems in the Poetic Edda know only Niflhel, a deep place of the dead, and the two names are easily confused. [[poetic-edda/vafthrudnismal/43]] [[poetic-edda/baldrs-draumar/2]]
  source: Gylfaginning; Vafþrúðnismál; Baldrs draumar

- id: hel-realm
  type: realm
  category: nineRealms
  tradition: norse
  provenance: attested
  title: Hel
  englishName: Helheim
  altNames: [Helheimr, Niflhel, Underworld, Éljúðnir]
  pronunciation: HEL
  emblem: dungeon-gate
  summary: The realm of the dead, downwards and northwards beyond the river Gjöll
  linkedIds: [hel, hermodr, modgudr, baldr, niflheimr, afterlife]
  textLinks:
    - { name: Niflhel }
    - name: Hel
      only:
        - poetic-edda/voluspa/47
        - poetic-edda/voluspa/52
        - poetic-edda/vafthrudnismal/43
        - poetic-edda/grimnismal/28
        - poetic-edda/skirnismal/27
        - poetic-edda/harbardsljod/27
        - poetic-edda/lokasenna/63
        - poetic-edda/alvissmal
        - poetic-edda/fafnismal/10
        - poetic-edda/fafnismal/34
        - poetic-edda/fafnismal/39
        - poetic-edda/helreid-brynhildar/0/1
        - poetic-edda/helreid-brynhildar/9
        - poetic-edda/atlamal/41
        - poetic-edda/atlamal/43
        - poetic-edda/atlamal/51
        - poetic-edda/atlamal/56
        - poetic-edda/atlamal/97
        - poetic-edda/gudrunarhvot/19
        - poetic-edda/baldrs-draumar/2
        - poetic-edda/baldrs-draumar/6
        - poetic-edda/grogaldr/8
        - prose-edda/gylfaginning/3/4
        - prose-edda/gylfaginning/4/3
        - prose-edda/gylfaginning/4/5
        - prose-edda/gylfaginning/49/15
        - prose-edda/gylfaginning/49/16
        - prose-edda/gylfaginning/49/17
        - prose-edda/gylfaginning/49/20
        - prose-edda/gylfaginning/49/21
        - prose-edda/gylfaginning/50/1
        - prose-edda/gylfaginning/51/18
        - prose-edda/gylfaginning/53/3
        - prose-edda/skaldskaparmal/74/2
        - volsunga-saga/volsunga-saga/33/2
        - volsunga-saga/volsunga-saga/37/1
        - volsunga-saga/volsunga-saga/41/5
  body: |
    Loki’s daughter Hel shares her name with the realm she rules. The form Helheim, now often used to tell them apart, is not in the Eddas.
    Snorri sends here those who die of sickness or old age, to live behind high walls and huge gates. [[prose-edda/gylfaginning/34/3]] The rule is not strict: Baldr, killed by a weapon, sits in the seat of honour. [[prose-edda/gylfaginning/49/17]] To reach him Hermóðr rode nine nights through dark valleys to a gold-covered bridge, where Móðguðr told him that the road lay downwards and northwards. [[prose-edda/gylfaginning/49/14]] [[prose-edda/gylfaginning/49/15]] [[prose-edda/gylfaginning/49/16]]
    The poems do not make it a place of punishment, though Snorri once says that the wicked go there. [[prose-edda/gylfaginning/3/4]] Deeper still is Niflhel, into which men die out of Hel. [[poetic-edda/vafthrudnismal/43]]
  source: Gylfaginning; Vafþrúðnismál; Baldrs draumar

- id: valholl
  type: realm
  category: hall
  tradition: norse
  provenance: attested
  isMajor: true
  title: Valhöll
  englishName: Valhalla
  altNames: [Valhall, Walhalla, Hall of the Slain]
  pronunciation: VAL-hurl
  emblem: viking-longhouse
  summary: Óðinn’s shield-roofed hall, where the slain feast and fight
  position: In Glaðsheimr, among the homes of the gods
  goal: To gather an army for the day when the wolf comes
  attributes: 540 doors, spear rafters, a roof of shields, the gate Valgrind
  fate: Its warriors march out to fight the wolf
  linkedIds: [odin, einherjar, valkyries, saehrimnir, heidrun, eikthyrnir, folkvangr, ragnarok]
  textLinks:
    - { name: Valhöll }
  body: |
    Valhöll, “the hall of the slain”, stands bright with gold in Glaðsheimr, and there Óðinn chooses every day men killed by weapons. [[poetic-edda/grimnismal/8]] It is easy to recognise. The rafters are spear shafts, the roof is made of shields and the benches are strewn with mail coats. [[poetic-edda/grimnismal/9]] A wolf hangs to the west of the door, and an eagle stoops above. [[poetic-edda/grimnismal/10]] At a feast there, swords give the light in place of fire. [[prose-edda/skaldskaparmal/41/2]]
    ## A day among the dead
    Its guests are the Einherjar. Each morning they arm, go out into the courtyard and strike one another down for sport, and then they ride home and sit down to drink. [[prose-edda/gylfaginning/41/2]] Valkyries carry the ale. [[prose-edda/gylfaginning/36/1]] [[prose-edda/gylfaginning/36/2]] The meat is the boar Sæhrímnir, boiled daily and whole again by evening. [[prose-edda/gylfaginning/38/2]] The mead runs from the goat Heiðrún, who stands on the roof with the stag Eikþyrnir, cropping the tree Læraðr. [[prose-edda/gylfaginning/39/3]] [[prose-edda/gylfaginning/39/5]] The host himself eats nothing, and lives on wine. [[prose-edda/gylfaginning/38/5]]
    All this hospitality has a purpose. The hall has five hundred and forty doors, and eight hundred warriors will walk through each one together when they go to fight the wolf. [[poetic-edda/grimnismal/23]] Huge as the crowd is, it will seem too few when Ragnarök comes. [[prose-edda/gylfaginning/38/2]]
    ## Who goes there
    Snorri says that all who fall in battle are Óðinn’s chosen sons. [[prose-edda/gylfaginning/20/4]] Grímnismál gives him only half, and the other half to Freyja in Fólkvangr. [[poetic-edda/grimnismal/14]] In Hárbarðsljóð the division is by rank: Óðinn has the earls who fall, and Þórr the slaves. [[poetic-edda/harbardsljod/24]] It was never the destination of all the dead.
    Poets used the hall to honour their lords. In Eiríksmál, composed for Eiríkr Bloodaxe, Óðinn dreams that he has risen before day to have the benches strewn and the cups rinsed for a slaughtered army. [[prose-edda/skaldskaparmal/9/24]] Old feuds survive there, too. When Helgi arrives he is invited to rule beside Óðinn, and at once sets his enemy Hundingr to fetching foot baths and feeding the pigs. [[poetic-edda/helgakvida-hundingsbana-2/37/1]] [[poetic-edda/helgakvida-hundingsbana-2/38]]
  source: Grímnismál; Gylfaginning; Skáldskaparmál; Helgakviða Hundingsbana II

- id: folkvangr
  type: realm
  category: hall
  tradition: norse
  provenance: attested
  title: Fólkvangr
  englishName: Folkvang
  altNames: [Sessrúmnir, Sessrumnir]
  emblem: spears
  summary: Freyja’s estate, where half of the slain are seated
  linkedIds: [freyja, valholl, odin, afterlife]
  textLinks:
    - { name: Fólkvangr }
    - { name: Sessrúmnir }
  body: |
    Fólkvangr, “field of the people” or “field of the army”, is the ninth of the gods’ homes in Grímnismál. There Freyja decides who has which seat in the hall. She chooses half of the slain every day, and half belong to Óðinn. [[poetic-edda/grimnismal/14]] Snorri places the estate in heaven and names its hall Sessrúmnir, which is large and beautiful. [[prose-edda/gylfaginning/24/2]] [[prose-edda/gylfaginning/24/4]]
    No source tells how her share is picked, how those dead pass their time, or whether they fight at Ragnarök beside the warriors of Valhöll.
  source: Grímnismál; Gylfaginning

- id: bilskirnir
  type: realm
  category: hall
  tradition: norse
  provenance: attested
  title: Bilskirnir
  altNames: [Þrúðvangar, Thrudvang, Þrúðheimr, Thrudheim]
  emblem: lightning-storm
  summary: Þórr’s hall of 540 rooms, the greatest of all roofed houses
  linkedIds: [thor, odin, valholl, asgardr]
  textLinks:
    - { name: Bilskirnir }
  body: |
    Bilskirnir is the hall of Þórr. Óðinn reckons that it has five hundred and forty rooms, and admits that of all the roofed houses he knows, his son’s is the greatest. [[poetic-edda/grimnismal/24]] The number matches the doors of Valhöll in the stanza before. [[poetic-edda/grimnismal/23]]
    Snorri sets the hall in Þórr’s realm of Þrúðvangar, “fields of strength”, while Grímnismál calls the god’s home Þrúðheimr. [[prose-edda/gylfaginning/21/2]] [[poetic-edda/grimnismal/4]] The poet Gamli could name him simply as “the lord of Bilskirnir”. [[prose-edda/skaldskaparmal/11/9]]
  source: Grímnismál; Gylfaginning; Skáldskaparmál

- id: breidablik
  type: realm
  category: hall
  tradition: norse
  provenance: attested
  title: Breiðablik
  englishName: Breidablik
  altNames: [Breithablik]
  emblem: sunrise
  summary: Baldr’s shining home, where nothing unclean can be
  linkedIds: [baldr, asgardr, death-of-baldr]
  textLinks:
    - { name: Breiðablik }
  body: |
    Breiðablik means “broad gleam”, a fitting home for a god so bright that light shines from him. [[prose-edda/gylfaginning/22/2]] Grímnismál counts it seventh among the dwellings of the gods: Baldr has built his halls there, in the land where the fewest evils lie. [[poetic-edda/grimnismal/12]] Snorri goes further. No place in heaven is more beautiful, he says, and nothing unclean can be in it. [[prose-edda/gylfaginning/17/3]] [[prose-edda/gylfaginning/22/3]]
  source: Grímnismál; Gylfaginning

- id: himinbjorg
  type: realm
  category: hall
  tradition: norse
  provenance: attested
  title: Himinbjörg
  englishName: Himinbjorg
  altNames: [Heaven’s Cliffs]
  emblem: mountaintop
  summary: Heimdallr’s home at the head of the rainbow bridge
  linkedIds: [heimdallr, bifrost, gjallarhorn]
  textLinks:
    - { name: Himinbjörg }
  body: |
    Himinbjörg, “heaven’s cliffs”, stands at the very end of heaven, at the point where Bifröst arrives. [[prose-edda/gylfaginning/17/3]] Heimdallr lives there and guards the bridge against the mountain giants. [[prose-edda/gylfaginning/27/1]] For a sentry who needs less sleep than a bird, it is no hard posting. [[prose-edda/gylfaginning/27/2]] Grímnismál pictures the watchman of the gods in a comfortable house, gladly drinking good mead. [[poetic-edda/grimnismal/13]]
  source: Grímnismál; Gylfaginning

- id: noatun
  type: realm
  category: hall
  tradition: norse
  provenance: attested
  title: Nóatún
  englishName: Noatun
  emblem: anchor
  summary: Njörðr’s home by the sea, where the gulls kept Skaði awake
  linkedIds: [njordr, skadi, thrymheimr]
  textLinks:
    - { name: Nóatún }
  body: |
    Nóatún, “enclosure of ships”, is where Njörðr has built his halls and rules a high-timbered altar. [[poetic-edda/grimnismal/16]] Snorri puts it in heaven, but also beside the sea. [[prose-edda/gylfaginning/23/1]] [[prose-edda/gylfaginning/23/3]]
    Its setting spoiled a marriage. Njörðr and Skaði agreed to spend nine nights at her father’s home in the mountains, Þrymheimr, and then nine at his. [[prose-edda/gylfaginning/23/3]] He missed the song of the swans. She could not sleep on the shore for the gull that came screeching in from the ocean every morning, and she went back to the hills. [[prose-edda/gylfaginning/23/4]] [[prose-edda/gylfaginning/23/6]] [[prose-edda/gylfaginning/23/7]]
  source: Grímnismál; Gylfaginning

- id: fensalir
  type: realm
  category: hall
  tradition: norse
  provenance: attested
  title: Fensalir
  altNames: [Fen Halls]
  emblem: reed
  summary: Frigg’s halls, where she gave away a secret and wept for Baldr
  linkedIds: [frigg, baldr, loki, mistletoe]
  textLinks:
    - { name: Fensalir }
  body: |
    Fensalir is the estate of Frigg, and Snorri says that it is very splendid. [[prose-edda/gylfaginning/35/2]] The name means “fen halls”, though no source explains why the highest of the goddesses should live in a marsh.
    Both of the scenes set there belong to the death of Baldr. Loki came to Fensalir in the shape of a woman, and learned from Frigg that she had taken no oath from the mistletoe. [[prose-edda/gylfaginning/49/4]] [[prose-edda/gylfaginning/49/5]] Afterwards, says Völuspá, she wept there for the sorrow of Valhöll. [[poetic-edda/voluspa/33]]
  source: Völuspá; Gylfaginning

- id: glitnir
  type: realm
  category: hall
  tradition: norse
  provenance: attested
  title: Glitnir
  emblem: scales
  summary: Forseti’s gold and silver hall, where every dispute is settled
  linkedIds: [forseti, baldr, thing]
  textLinks:
    - { name: Glitnir }
  body: |
    Glitnir, “the glittering one”, is pillared with gold and roofed with silver. Forseti lives there most days and puts all disputes to sleep. [[poetic-edda/grimnismal/15]] In Snorri’s description the walls and posts are of red gold as well. [[prose-edda/gylfaginning/17/3]] He calls it the best place of judgement among gods and men, because everyone who brings a hard case to Baldr’s son goes away reconciled. [[prose-edda/gylfaginning/32/1]]
  source: Grímnismál; Gylfaginning

- id: thrymheimr
  type: realm
  category: hall
  tradition: norse
  provenance: attested
  title: Þrymheimr
  englishName: Thrymheim
  altNames: [Thrymheimr]
  emblem: mountains
  summary: The mountain home of the giant Þjazi and his daughter Skaði
  linkedIds: [thjazi, skadi, idunn, njordr, noatun]
  textLinks:
    - { name: Þrymheimr }
  body: |
    Þrymheimr, “home of din”, belonged to the giant Þjazi, who flew there with Iðunn when he stole her from the gods. [[prose-edda/skaldskaparmal/2/5]] After his death it passed to his daughter Skaði, and so Grímnismál lists a giant’s house among the dwellings of the gods. [[poetic-edda/grimnismal/11]]
    Her husband Njörðr endured nine nights there and came home loathing the mountains and the howling of wolves. [[prose-edda/gylfaginning/23/4]] Skaði returned to it, and goes about on skis with her bow, shooting game. [[prose-edda/gylfaginning/23/7]] Despite the name, no source connects the place with the giant Þrymr.
  source: Grímnismál; Gylfaginning; Skáldskaparmál

- id: gimle
  type: realm
  category: hall
  tradition: norse
  provenance: attested
  title: Gimlé
  englishName: Gimle
  altNames: [Gimli]
  emblem: sun-radiations
  summary: The gold-thatched hall that outlasts the burning of the world
  fate: Stands when heaven and earth have perished
  linkedIds: [ragnarok, surtr, elves, nastrond, afterlife]
  textLinks:
    - { name: Gimlé }
  body: |
    Near the end of her vision of the world after Ragnarök, the seeress sees a hall at Gimlé, lovelier than the sun and thatched with gold. Faithful people will live there in happiness all their days. [[poetic-edda/voluspa/64]]
    Snorri makes Gimlé the name of the hall itself, and a home for the good and righteous through all ages. [[prose-edda/gylfaginning/17/5]] It escapes Surtr’s flame, he suggests, by standing in a third heaven, Víðbláinn, where only light elves live now. [[prose-edda/gylfaginning/17/7]] Many scholars see Christian influence in this reward for virtue, above all in Snorri’s telling.
  source: Völuspá; Gylfaginning

- id: nastrond
  type: realm
  category: hall
  tradition: norse
  provenance: attested
  title: Náströnd
  englishName: Nastrond
  altNames: [Nástrandir, Nastrand, Corpse Shore]
  emblem: snake
  summary: The corpse shore, with a hall woven from the spines of snakes
  linkedIds: [nidhoggr, gimle, hvergelmir, oaths, afterlife]
  textLinks:
    - { name: Náströnd }
    - { name: Nástrandir }
  body: |
    On Náströnd, “corpse shore”, a hall stands far from the sun with its doors facing north. It is woven from the spines of snakes, and venom drips in through the smoke hole. [[poetic-edda/voluspa/38]] Perjurers, murderous outlaws and the seducer of another man’s wife wade there in heavy currents, while Níðhöggr sucks the bodies of the dead. [[poetic-edda/voluspa/39]]
    Völuspá shows the place before Ragnarök. Snorri, who uses the plural Nástrandir, lists it among the dwellings that will exist afterwards, the evil counterpart of Gimlé. He adds that the snakes’ heads all point inwards and blow the venom that forms its rivers. [[prose-edda/gylfaginning/52/2]] [[prose-edda/gylfaginning/52/3]]
  source: Völuspá; Gylfaginning

- id: yggdrasil
  type: realm
  category: landmark
  tradition: norse
  provenance: attested
  isMajor: true
  title: Yggdrasil
  altNames: [Yggdrasill, World Tree, World Ash, Læraðr, Mímameiðr]
  pronunciation: IG-drah-sil
  emblem: holy-oak
  summary: The great ash whose branches spread over the whole world
  position: The chief holy place of the gods, with roots in three realms
  attributes: Three roots, three wells, an eagle, a squirrel, four stags and a dragon
  fate: Shudders and groans; no source says plainly that it falls
  linkedIds: [urdarbrunnr, mimisbrunnr, hvergelmir, nidhoggr, ratatoskr, vedrfolnir, norns, odin]
  textLinks:
    - { name: Yggdrasil }
  body: |
    Yggdrasil is an ash, the greatest and best of all trees. Its branches spread over the whole world and stand above the sky. [[prose-edda/gylfaginning/15/2]] It is for ever green, and the dew in the valleys falls from it. [[poetic-edda/voluspa/19]] The gods hold their court beside it every day. [[prose-edda/gylfaginning/15/1]]
    ## Three roots
    The sources agree on three roots but not on where they go. In Grímnismál, Hel lives under one, the frost giants under the second and human beings under the third. [[poetic-edda/grimnismal/31]] Snorri gives each root a well. One root is in heaven among the Æsir, above Urðr’s well; one runs to the frost giants and Mímir’s well; and one stands over Niflheimr and the spring Hvergelmir. [[prose-edda/gylfaginning/15/2]] [[prose-edda/gylfaginning/15/3]] [[prose-edda/gylfaginning/15/5]] Völuspá mentions nine worlds in the same breath as the tree, but no medieval text lists them or arranges them on its branches. [[poetic-edda/voluspa/2]]
    ## A tree that suffers
    It is full of life, and most of that life is eating it. An eagle sits in the branches with the hawk Veðrfölnir between his eyes. The squirrel Ratatoskr runs up and down with spiteful messages, and four stags bite the shoots. [[prose-edda/gylfaginning/16/2]] More snakes lie beneath it than any fool would think. [[poetic-edda/grimnismal/34]] The ash endures greater hardship than people know: its side is rotting, and Níðhöggr cuts into it from below. [[poetic-edda/grimnismal/35]] Against all this the Norns drench it daily with water and clay from their well, so that its branches will not dry out or rot. [[prose-edda/gylfaginning/16/6]]
    ## Óðinn’s horse
    The name is usually explained as “Yggr’s horse”. Yggr is Óðinn, and poets spoke of a gallows as a horse that the hanged man rode. In Hávamál the god hangs for nine nights on a wind-blown tree, wounded with a spear, and takes up the runes. [[poetic-edda/havamal/138]] [[poetic-edda/havamal/139]] That tree is not named, but it is generally taken to be Yggdrasil. So are Læraðr, on which the goat of Valhöll browses, and Mímameiðr, which neither fire nor iron will fell. [[poetic-edda/grimnismal/25]] [[poetic-edda/fjolsvinnsmal/14]]
    At Ragnarök the old tree shudders and groans where it stands. [[poetic-edda/voluspa/47]]
  source: Völuspá; Grímnismál; Gylfaginning; Hávamál

- id: bifrost
  type: realm
  category: landmark
  tradition: norse
  provenance: attested
  title: Bifröst
  englishName: Bifrost
  altNames: [Bilröst, Bilrost, Ásbrú, Rainbow Bridge]
  pronunciation: BIV-rurst
  emblem: stone-bridge
  summary: The burning rainbow bridge between earth and heaven
  fate: Breaks when the sons of Múspell ride over it
  linkedIds: [heimdallr, himinbjorg, sons-of-muspell, urdarbrunnr, thor]
  textLinks:
    - { name: Bifröst }
    - { name: Bilröst }
  body: |
    The gods built a bridge from earth to heaven. “Perhaps you call it the rainbow,” Gylfi is told. It has three colours and is very strong. [[prose-edda/gylfaginning/13/2]] The red in it is burning fire, and giants would climb into heaven if anyone who liked could cross. [[prose-edda/gylfaginning/15/8]] Heimdallr guards the top from Himinbjörg. [[prose-edda/gylfaginning/27/1]] The Æsir ride over it daily to their court at Urðr’s well, while Þórr walks and wades the rivers. [[prose-edda/gylfaginning/15/5]] [[prose-edda/gylfaginning/15/6]]
    It will break at last under the sons of Múspell. [[prose-edda/gylfaginning/51/7]] The poems call it Bilröst, the best of bridges, and foresee its fall too, but only Snorri says that it is the rainbow. [[poetic-edda/grimnismal/44]] [[poetic-edda/fafnismal/15]]
  source: Gylfaginning; Grímnismál; Fáfnismál

- id: ginnungagap
  type: realm
  category: landmark
  tradition: norse
  provenance: attested
  title: Ginnungagap
  altNames: [Ginnunga Gap, Yawning Void]
  pronunciation: GIN-nung-ah-gap
  emblem: vortex
  summary: The gulf before creation, where ice met fire
  linkedIds: [ymir, niflheimr, muspellsheimr, audhumla, creation]
  textLinks:
    - { name: Ginnungagap }
  body: |
    At the dawn of the ages there was no sand, sea, earth or sky, and no grass anywhere: only a yawning gulf. [[poetic-edda/voluspa/3]] Snorri takes the poem’s phrase as a name. The northern part of Ginnungagap filled with ice and rime, and the southern part was cleared by sparks from Múspellsheimr. [[prose-edda/gylfaginning/5/3]] Between them it was as mild as windless air, and there the melting drops quickened into Ymir. [[prose-edda/gylfaginning/5/4]] The gods later carried his body to the middle of the gulf and made the earth from it. [[prose-edda/gylfaginning/8/2]]
    The first part of the name is obscure. It may mean “gaping”, or “filled with magic power”.
  source: Völuspá; Gylfaginning

- id: urdarbrunnr
  type: realm
  category: landmark
  tradition: norse
  provenance: attested
  title: Urðr’s well
  englishName: Well of Urd
  altNames: [Urðarbrunnr, Urdarbrunnr, Well of Fate, Well of Wyrd]
  emblem: swan
  summary: The holy well of the Norns, where the gods sit in judgement
  linkedIds: [norns, urdr, yggdrasil, bifrost]
  textLinks:
    - { name: Urðr’s well }
  body: |
    Yggdrasil stands for ever green above this well, and from the water beneath the tree come the three Norns who choose the lives of humankind. [[poetic-edda/voluspa/19]] [[poetic-edda/voluspa/20]] Snorri places it in heaven. The gods have their place of judgement there, and ride to it over Bifröst every day. [[prose-edda/gylfaginning/15/5]]
    Its water is so holy that whatever goes in turns as white as the skin inside an eggshell. [[prose-edda/gylfaginning/16/6]] Two swans feed in it, the ancestors of all their kind. [[prose-edda/gylfaginning/16/8]] The speaker of Hávamál chants from a sage’s seat beside it, and one early Christian poet even seated Christ there. [[poetic-edda/havamal/111]] [[prose-edda/skaldskaparmal/65/1]] [[prose-edda/skaldskaparmal/65/2]]
  source: Völuspá; Gylfaginning; Hávamál

- id: mimisbrunnr
  type: realm
  category: landmark
  tradition: norse
  provenance: attested
  title: Mímir’s well
  englishName: Well of Mimir
  altNames: [Mímisbrunnr, Mimisbrunnr, Well of Wisdom]
  emblem: well
  summary: The well of wisdom, where Óðinn left an eye
  linkedIds: [mimir, odin, gjallarhorn, yggdrasil]
  textLinks:
    - { name: Mímir’s well }
  body: |
    Wisdom and understanding are hidden in the well under the root of Yggdrasil that runs towards the frost giants. Its owner, Mímir, is full of knowledge because he drinks from it out of Gjallarhorn. Óðinn asked for a single drink, and did not get it until he had laid down his eye as a pledge. [[prose-edda/gylfaginning/15/3]]
    The seeress proves her powers by telling the god where that eye is hidden, and says that Mímir drinks mead from the pledge every morning. [[poetic-edda/voluspa/28]] When the last battle is at hand, Óðinn will ride to the well for counsel. [[prose-edda/gylfaginning/51/9]] Neither Edda says which eye he gave.
  source: Völuspá; Gylfaginning

- id: hvergelmir
  type: realm
  category: landmark
  tradition: norse
  provenance: attested
  title: Hvergelmir
  emblem: water-splash
  summary: The snake-filled spring in Niflheimr from which all rivers run
  linkedIds: [niflheimr, nidhoggr, eikthyrnir, yggdrasil]
  textLinks:
    - { name: Hvergelmir }
  body: |
    All waters begin their courses in Hvergelmir, which is fed by drops from the antlers of Eikþyrnir, the stag on the roof of Valhöll. [[poetic-edda/grimnismal/26]] The name is often explained as “bubbling cauldron”.
    Snorri sets the spring in the middle of Niflheimr, under a root of Yggdrasil. [[prose-edda/gylfaginning/4/3]] [[prose-edda/gylfaginning/15/2]] Níðhöggr lies in it, with more snakes than any tongue can count. [[prose-edda/gylfaginning/16/2]] Of all the evil places that await the dead after Ragnarök, he says, this is the worst. [[prose-edda/gylfaginning/52/6]] [[prose-edda/gylfaginning/52/7]]
  source: Grímnismál; Gylfaginning

- id: utgardr
  type: realm
  category: landmark
  tradition: norse
  provenance: attested
  title: Útgarðr
  englishName: Utgard
  altNames: [Utgarth, Outlands]
  emblem: medieval-gate
  summary: The giants’ stronghold where nothing is what it seems
  linkedIds: [utgarda-loki, thor, loki, thjalfi, jotunheimr]
  textLinks:
    - { name: Útgarðr }
  body: |
    Útgarðr, “the outer enclosure”, is the stronghold of Útgarða-Loki in Jötunheimr. It was so tall that Þórr and his companions had to lay their heads back on their shoulders to see over it, and they got in only by squeezing between the bars of the gate. [[prose-edda/gylfaginning/46/1]]
    Inside they lost every contest, because they were matched against fire, thought, the ocean, the Miðgarðr Serpent and old age, all in disguise. [[prose-edda/gylfaginning/47/5]] [[prose-edda/gylfaginning/47/6]] [[prose-edda/gylfaginning/47/7]] [[prose-edda/gylfaginning/47/8]] When Þórr learned the truth and turned back to smash the place, he saw only wide and beautiful plains. [[prose-edda/gylfaginning/47/10]] Modern writers often use the name for everything outside the ordered world, but in Gylfaginning it is this one fortress.
  source: Gylfaginning

- id: vigridr
  type: realm
  category: landmark
  tradition: norse
  provenance: attested
  title: Vígríðr
  englishName: Vigrid
  altNames: [Vigrith, Óskópnir, Oskopnir]
  emblem: crossed-swords
  summary: The plain marked out for the last battle
  linkedIds: [ragnarok, surtr, fenrir, sons-of-muspell, einherjar]
  textLinks:
    - { name: Vígríðr }
    - { name: Óskópnir }
  body: |
    Vígríðr is where Surtr and the gods will meet in battle, a plain a hundred leagues in every direction. [[poetic-edda/vafthrudnismal/18]] Naming it is the last test that the giant Vafþrúðnir sets Óðinn before offering him a seat on his bench. [[poetic-edda/vafthrudnismal/17]] [[poetic-edda/vafthrudnismal/19]]
    Snorri musters the armies of Ragnarök there. On one side are the sons of Múspell, Fenrir, the Miðgarðr Serpent, Loki with Hel’s people and Hrymr with the frost giants. [[prose-edda/gylfaginning/51/8]] Against them advance the Æsir and the Einherjar. [[prose-edda/gylfaginning/51/10]] The dying Fáfnir knows the battlefield by another name, as an island called Óskópnir. [[poetic-edda/fafnismal/14]] [[poetic-edda/fafnismal/15]]
  source: Vafþrúðnismál; Gylfaginning; Fáfnismál

- id: vinland
  type: realm
  category: landmark
  tradition: norse
  provenance: attested
  title: Vínland
  englishName: Vinland
  altNames: [Wineland, Vínland the Good, L’Anse aux Meadows]
  emblem: grapes
  summary: The land of wild grapes that Norse voyagers found in North America
  linkedIds: [leifr, thorfinnr-karlsefni, gudridr, freydis]
  textLinks:
    - { name: Vínland }
  body: |
    Vínland is a real place, remembered in story. In Eiríks saga rauða, Leifr comes by chance upon a land of self-sown wheat and grapevines. [[eiriks-saga-rauda/eiriks-saga-rauda/5/10]] Þorfinnr Karlsefni later sails in search of it, naming Helluland and Markland on the way. [[eiriks-saga-rauda/eiriks-saga-rauda/8/1]] [[eiriks-saga-rauda/eiriks-saga-rauda/8/4]] [[eiriks-saga-rauda/eiriks-saga-rauda/8/5]] His people trade with the inhabitants, then fight them, and conclude that they could never live there without fear. [[eiriks-saga-rauda/eiriks-saga-rauda/11/2]] [[eiriks-saga-rauda/eiriks-saga-rauda/11/5]] [[eiriks-saga-rauda/eiriks-saga-rauda/11/13]]
    Norse buildings were excavated in the 1960s at L’Anse aux Meadows in Newfoundland, and tree rings show that wood was cut there with metal blades in 1021. Wild grapes do not grow so far north, so the name probably covered coasts further south as well.
  source: Eiríks saga rauða
