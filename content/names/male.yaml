- id: name-adalsteinn
  name: Aðalsteinn
  englishName: Athelstan
  gender: male
  meaning: Noble stone; the Norse form of Old English Æthelstan
  elements: [{ form: aðal, meaning: noble }, { form: steinn, meaning: stone }]
  bearer: King Aðalsteinn of England, for whom Egill fights at Vínheiðr.
  source: Egils saga

- id: name-adils
  name: Aðils
  gender: male
  meaning: Probably noble hostage
  elements: [{ form: aðal, meaning: noble }, { form: gísl, meaning: "hostage, or perhaps shaft" }]
  bearer: King Aðils of Uppsala, who married Hrólfr kraki’s mother. [[prose-edda/skaldskaparmal/54/1]]
  source: Skáldskaparmál

- id: name-agnarr
  name: Agnarr
  englishName: Agnar
  gender: male
  meaning: Uncertain; perhaps awe-inspiring warrior
  elements: [{ form: agn, meaning: "uncertain: perhaps awe, or edge" }, { form: -arr, meaning: "usually warrior, sometimes spear or guardian" }]
  bearer: Agnarr, King Hrauðungr’s son, shipwrecked at ten years old with his brother. [[poetic-edda/grimnismal/0/1]]
  source: Grímnismál

- id: name-aki
  name: Áki
  gender: male
  meaning: Probably little father or little ancestor
  elements: [{ form: anu, meaning: ancestor (a reconstructed Proto-Norse word) }, { form: -ki, meaning: a diminutive ending }]
  bearer: Áki the Wealthy, a Dane whom Egill frees from a pit in Kúrland.
  source: Egils saga

- id: name-alfgeirr
  name: Álfgeirr
  englishName: Alfgeir
  gender: male
  meaning: Elf spear
  elements: [{ form: álfr, meaning: elf }, { form: geirr, meaning: spear }]
  bearer: Earl Álfgeirr, who holds Northumbria for King Aðalsteinn.
  source: Egils saga

- id: name-alfr
  name: Álfr
  englishName: Alf
  gender: male
  meaning: Elf
  elements: [{ form: álfr, meaning: elf }]
  bearer: Álfr, King Hjálprekr’s son, who married Sigurðr’s widowed mother. [[poetic-edda/fra-dauda-sinfjotla/1/5]]
  source: Frá dauða Sinfjötla

- id: name-alrekr
  name: Alrekr
  englishName: Alrek
  gender: male
  meaning: Ruler of all
  elements: [{ form: al, meaning: all }, { form: rekr, meaning: "ruler, mighty" }]
  bearer: Alrekr, an Yngling king; he and his brother are thought to have killed each other with bridles.
  source: Heimskringla

- id: name-angantyr
  name: Angantýr
  gender: male
  meaning: Uncertain; the first part may mean delight
  elements: [{ form: angan, meaning: perhaps delight }, { form: týr, meaning: god; or perhaps an older word for servant }]
  bearer: Angantýr, who makes a wager with young Óttarr. [[poetic-edda/hyndluljod/9]]
  source: Hyndluljóð

- id: name-ari
  name: Ari
  gender: male
  meaning: Eagle
  elements: [{ form: ari, meaning: eagle }]
  bearer: Ari Þorgilsson, the historian, who counted the ships that sailed to settle Greenland. [[eiriks-saga-rauda/eiriks-saga-rauda/2/13]]
  source: Eiríks saga rauða

- id: name-arinbjorn
  name: Arinbjörn
  gender: male
  meaning: Hearth bear, or perhaps eagle bear
  elements: [{ form: arinn, meaning: "hearth; or perhaps an old form of örn, eagle" }, { form: björn, meaning: bear }]
  bearer: Arinbjörn, Egill’s truest friend, who pleads for his life at York.
  source: Egils saga

- id: name-arnbjorn
  name: Arnbjörn
  gender: male
  meaning: Eagle bear
  elements: [{ form: örn, meaning: eagle }, { form: björn, meaning: bear }]
  bearer: Arnbjörn Ásbrandsson, brother of Björn, the champion of Breiðavík.
  source: Eyrbyggja saga

- id: name-arnfinnr
  name: Arnfinnr
  englishName: Arnfinn
  gender: male
  meaning: Eagle and Finn
  elements: [{ form: örn, meaning: eagle }, { form: finnr, meaning: "Finn, the Norse word for a Sámi" }]
  bearer: Arnfinnr, son of Earl Þorfinnr Skull-Splitter of Orkney.
  source: Orkneyinga saga

- id: name-arngeirr
  name: Arngeirr
  englishName: Arngeir
  gender: male
  meaning: Eagle spear
  elements: [{ form: örn, meaning: eagle }, { form: geirr, meaning: spear }]
  bearer: Arngeirr, father of Björn, the champion of Hítardalr.
  source: Bjarnar saga Hítdælakappa

- id: name-arngrimr
  name: Arngrímr
  englishName: Arngrim
  gender: male
  meaning: Eagle mask
  elements: [{ form: örn, meaning: eagle }, { form: grímr, meaning: masked or helmeted one }]
  bearer: Arngrímr, father of a band of berserks born in Bólm. [[poetic-edda/hyndluljod/24]]
  source: Hyndluljóð

- id: name-arni
  name: Árni
  englishName: Arne
  gender: male
  meaning: Eagle; a short form of names in Arn-
  elements: [{ form: örn, meaning: eagle }]
  bearer: Árni Arnmóðsson, father of the Norwegian chieftains Kálfr, Finnr and Þorbergr.
  source: Heimskringla

- id: name-arnkell
  name: Arnkell
  englishName: Arnkel
  gender: male
  meaning: Eagle helmet
  elements: [{ form: örn, meaning: eagle }, { form: kell, meaning: "short for ketill, cauldron or helmet" }]
  bearer: Arnkell, son of Þórólfr Twist-Foot and great rival of Snorri the Priest.
  source: Eyrbyggja saga

- id: name-arnljotr
  name: Arnljótr
  englishName: Arnljot
  gender: male
  meaning: Probably eagle-bright
  elements: [{ form: örn, meaning: eagle }, { form: ljótr, meaning: "probably bright, in names; the common adjective means ugly" }]
  bearer: Arnljótr gellini, a highwayman who joins King Óláfr and falls at Stiklarstaðir.
  source: Heimskringla

- id: name-arnorr
  name: Arnórr
  englishName: Arnor
  gender: male
  meaning: Eagle and Þórr
  elements: [{ form: örn, meaning: eagle }, { form: Þór, meaning: the god Þórr }]
  bearer: Arnórr the Earls’ Poet, whose verse Snorri often quotes.
  source: Skáldskaparmál

- id: name-arnvidr
  name: Arnviðr
  englishName: Arvid
  gender: male
  meaning: Eagle tree
  elements: [{ form: örn, meaning: eagle }, { form: viðr, meaning: "tree, wood" }]
  bearer: Earl Arnviðr of Vermaland, from whom Egill is sent to collect tribute.
  source: Egils saga

- id: name-asbjorn
  name: Ásbjörn
  englishName: Asbjorn
  gender: male
  meaning: Bear of the gods
  elements: [{ form: áss, meaning: god }, { form: björn, meaning: bear }]
  bearer: Ásbjörn the Wealthy, who farmed in Örnólfsdalr.
  source: Laxdæla saga

- id: name-asbrandr
  name: Ásbrandr
  englishName: Asbrand
  gender: male
  meaning: Sword of the gods
  elements: [{ form: áss, meaning: god }, { form: brandr, meaning: "sword, or firebrand" }]
  bearer: Ásbrandr of Kambr, father of Björn, the champion of Breiðavík.
  source: Eyrbyggja saga

- id: name-asgautr
  name: Ásgautr
  englishName: Asgaut
  gender: male
  meaning: God and Gaut
  elements: [{ form: áss, meaning: god }, { form: gautr, meaning: "Gaut, a man of Götaland" }]
  bearer: Ásgautr, a slave who earns his freedom by helping a fugitive across an icy river.
  source: Laxdæla saga

- id: name-asgeirr
  name: Ásgeirr
  englishName: Asgeir
  gender: male
  meaning: Spear of the gods
  elements: [{ form: áss, meaning: god }, { form: geirr, meaning: spear }]
  bearer: Ásgeirr of Eyrr, son of the settler Vestarr.
  source: Eyrbyggja saga

- id: name-asgrimr
  name: Ásgrímr
  englishName: Asgrim
  gender: male
  meaning: God and mask
  elements: [{ form: áss, meaning: god }, { form: grímr, meaning: masked or helmeted one }]
  bearer: Ásgrímr Elliða-Grímsson, a chieftain and ally of Njáll’s family.
  source: Njáls saga

- id: name-askell
  name: Áskell
  englishName: Askel
  gender: male
  meaning: Helmet or cauldron of the gods
  elements: [{ form: áss, meaning: god }, { form: kell, meaning: "short for ketill, cauldron or helmet" }]
  bearer: Áskell Eyvindarson, a peacemaking chieftain of northern Iceland.
  source: Reykdæla saga

- id: name-aslakr
  name: Áslákr
  englishName: Aslak
  gender: male
  meaning: Play of the gods
  elements: [{ form: áss, meaning: god }, { form: leikr, meaning: "play, contest" }]
  bearer: Áslákr of Langidalr, who sided against Eiríkr the Red. [[eiriks-saga-rauda/eiriks-saga-rauda/2/5]]
  source: Eiríks saga rauða

- id: name-asmundr
  name: Ásmundr
  englishName: Asmund
  gender: male
  meaning: Protected by the gods, or divine protector
  elements: [{ form: áss, meaning: god }, { form: mundr, meaning: protector }]
  bearer: Ásmundr of Bjarg, Grettir’s exasperated father.
  source: Grettis saga

- id: name-asolfr
  name: Ásólfr
  englishName: Asolf
  gender: male
  meaning: Wolf of the gods
  elements: [{ form: áss, meaning: god }, { form: ólfr, meaning: "a form of úlfr, wolf" }]
  bearer: Ásólfr alskik, a Christian from Ireland near whose huts the streams filled with fish.
  source: Landnámabók

- id: name-asvaldr
  name: Ásvaldr
  englishName: Asvald
  gender: male
  meaning: Divine ruler
  elements: [{ form: áss, meaning: god }, { form: valdr, meaning: ruler }]
  bearer: Ásvaldr, grandfather of Eiríkr the Red. [[eiriks-saga-rauda/eiriks-saga-rauda/2/1]]
  source: Eiríks saga rauða

- id: name-atli
  name: Atli
  gender: male
  meaning: Perhaps the fierce one; also the Norse form of Attila
  elements: [{ form: atall, meaning: "fierce; the name also renders Attila, little father" }]
  bearer: Atli, who blamed the Gjúkungs for Brynhildr’s death and was given Guðrún in marriage. [[poetic-edda/drap-niflunga/1/1]]
  bearerEntryId: atli
  source: Dráp Niflunga

- id: name-audbjorn
  name: Auðbjörn
  gender: male
  meaning: Wealth and bear
  elements: [{ form: auðr, meaning: "wealth, prosperity" }, { form: björn, meaning: bear }]
  bearer: King Auðbjörn of Firðafylki, who falls fighting Haraldr Fine-Hair.
  source: Egils saga

- id: name-audunn
  name: Auðunn
  englishName: Audun
  gender: male
  meaning: Friend of wealth
  elements: [{ form: auðr, meaning: "wealth, prosperity" }, { form: vinr, meaning: friend }]
  bearer: Auðunn of the West Fjords, who spends all he has on a polar bear for the Danish king.
  source: Auðunar þáttr vestfirzka

- id: name-bardr
  name: Bárðr
  englishName: Bard
  gender: male
  meaning: Probably battle and peace
  elements: [{ form: böð, meaning: battle }, { form: friðr, meaning: peace }]
  bearer: Bárðr, who vanishes into the glacier and becomes the guardian of Snæfell.
  source: Bárðar saga Snæfellsáss

- id: name-baugr
  name: Baugr
  gender: male
  meaning: Ring
  elements: [{ form: baugr, meaning: ring }]
  bearer: Baugr, a settler of Fljótshlíð and ancestor of Gunnarr of Hlíðarendi.
  source: Landnámabók

- id: name-beinir
  name: Beinir
  gender: male
  meaning: Probably helper
  elements: [{ form: beina, meaning: "to help, to further" }]
  bearer: Beinir, a Faroese chieftain killed with his brother Brestir.
  source: Færeyinga saga

- id: name-bergr
  name: Bergr
  englishName: Berg
  gender: male
  meaning: Helper; also read as rock
  elements: [{ form: berg, meaning: "help, protection" }]
  bearer: Bergr, son of Gísli’s friend Vésteinn.
  source: Gísla saga

- id: name-bergthorr
  name: Bergþórr
  englishName: Bergthor
  gender: male
  meaning: Help and Þórr
  elements: [{ form: berg, meaning: "help, protection" }, { form: Þór, meaning: the god Þórr }]
  bearer: Bergþórr Hrafnsson, lawspeaker when Iceland’s laws were first written down.
  source: Íslendingabók

- id: name-bersi
  name: Bersi
  gender: male
  meaning: Bear
  elements: [{ form: bersi, meaning: he-bear }]
  bearer: Bersi the Dueller, who marries Steingerðr and fights Kormákr.
  source: Kormáks saga

- id: name-birgir
  name: Birgir
  englishName: Birger
  gender: male
  meaning: Probably helper
  elements: [{ form: bjarga, meaning: "to help, to save" }]
  bearer: Birgir brosa, an earl in Sweden.
  source: Heimskringla

- id: name-bjalfi
  name: Bjálfi
  gender: male
  meaning: Fur coat
  elements: [{ form: bjálfi, meaning: fur coat }]
  bearer: Bjálfi, father of Kveld-Úlfr.
  source: Egils saga

- id: name-bjarni
  name: Bjarni
  englishName: Bjarne
  gender: male
  meaning: Bear
  elements: [{ form: björn, meaning: bear }]
  bearer: Bjarni Grímólfsson, who gave up his place in the boat when his ship was sinking. [[eiriks-saga-rauda/eiriks-saga-rauda/13/5]]
  source: Eiríks saga rauða

- id: name-bjartmarr
  name: Bjartmarr
  englishName: Bjartmar
  gender: male
  meaning: Bright and famous
  elements: [{ form: bjartr, meaning: bright }, { form: marr, meaning: famous }]
  bearer: Bjartmarr of Arnarfjörðr, grandfather of Gísli’s wife Auðr.
  source: Gísla saga

- id: name-bjorgolfr
  name: Björgólfr
  englishName: Bjorgolf
  gender: male
  meaning: Helping wolf
  elements: [{ form: björg, meaning: "help, protection" }, { form: ólfr, meaning: "a form of úlfr, wolf" }]
  bearer: Björgólfr of Torgar, whose late marriage starts a fatal quarrel over inheritance.
  source: Egils saga

- id: name-bjorn
  name: Björn
  englishName: Bjorn
  gender: male
  meaning: Bear
  elements: [{ form: björn, meaning: bear }]
  bearer: Björn Ironside, son of Ragnarr Shaggy-Breeches. [[eiriks-saga-rauda/eiriks-saga-rauda/7/1]]
  source: Eiríks saga rauða

- id: name-bolli
  name: Bolli
  gender: male
  meaning: Bowl; perhaps a byname for a round man
  elements: [{ form: bolli, meaning: bowl }]
  bearer: Bolli Þorleiksson, who marries Guðrún and kills his foster-brother Kjartan.
  source: Laxdæla saga

- id: name-bragi
  name: Bragi
  gender: male
  meaning: The foremost, or the man of poetry
  elements: [{ form: bragr, meaning: poetry; also the foremost }]
  bearer: Bragi the Old, who made a praise poem about Ragnarr Shaggy-Breeches. [[prose-edda/skaldskaparmal/51/3]]
  source: Skáldskaparmál

- id: name-brandr
  name: Brandr
  englishName: Brand
  gender: male
  meaning: Sword, or firebrand
  elements: [{ form: brandr, meaning: "sword, or firebrand" }]
  bearer: Bishop Brandr, a descendant of Þorfinnr Karlsefni. [[eiriks-saga-rauda/eiriks-saga-rauda/14/2]]
  source: Eiríks saga rauða

- id: name-broddi
  name: Broddi
  gender: male
  meaning: Spike
  elements: [{ form: broddr, meaning: spike }]
  bearer: Broddi Bjarnason, who insults six chieftains at the assembly.
  source: Ölkofra þáttr

- id: name-brodir
  name: Bróðir
  englishName: Brodir
  gender: male
  meaning: Brother
  elements: [{ form: bróðir, meaning: brother }]
  bearer: Bróðir, the viking who kills King Brian at Clontarf.
  source: Njáls saga

- id: name-brusi
  name: Brúsi
  gender: male
  meaning: He-goat
  elements: [{ form: brúsi, meaning: he-goat }]
  bearer: Brúsi Sigurðarson, a peaceable earl of Orkney.
  source: Orkneyinga saga

- id: name-brynjolfr
  name: Brynjólfr
  englishName: Brynjolf
  gender: male
  meaning: Mail-clad wolf
  elements: [{ form: brynja, meaning: mail coat }, { form: ólfr, meaning: "a form of úlfr, wolf" }]
  bearer: Brynjólfr, son of Björgólfr of Torgar.
  source: Egils saga

- id: name-bui
  name: Búi
  gender: male
  meaning: Dweller
  elements: [{ form: búa, meaning: to dwell }]
  bearer: Búi the Stout, who leaps overboard with his chests of gold at Hjörungavágr.
  source: Jómsvíkinga saga

- id: name-bodvarr
  name: Böðvarr
  englishName: Bodvar
  gender: male
  meaning: Battle warrior
  elements: [{ form: böð, meaning: battle }, { form: -arr, meaning: "usually warrior, sometimes spear or guardian" }]
  bearer: Böðvarr Little Bear, one of Hrólfr kraki’s twelve berserks. [[prose-edda/skaldskaparmal/54/2]]
  source: Skáldskaparmál

- id: name-borkr
  name: Börkr
  englishName: Bork
  gender: male
  meaning: Tree bark
  elements: [{ form: börkr, meaning: bark of a tree }]
  bearer: Börkr the Stout, who has Gísli hunted for killing his brother.
  source: Gísla saga

- id: name-dagfinnr
  name: Dagfinnr
  englishName: Dagfinn
  gender: male
  meaning: Day and Finn
  elements: [{ form: dagr, meaning: day }, { form: finnr, meaning: "Finn, the Norse word for a Sámi" }]
  bearer: Dagfinnr the Farmer, a lawman and counsellor of King Hákon.
  source: Hákonar saga Hákonarsonar

- id: name-dagr
  name: Dagr
  englishName: Dag
  gender: male
  meaning: Day
  elements: [{ form: dagr, meaning: day }]
  bearer: Dagr, Högni’s son, who was spared in battle and swore oaths to the Völsungs. [[poetic-edda/helgakvida-hundingsbana-2/16/5]]
  source: Helgakviða Hundingsbana II

- id: name-egill
  name: Egill
  englishName: Egil
  gender: male
  meaning: Uncertain; perhaps from a word for awe or edge
  elements: [{ form: agi, meaning: "awe; or egg, edge" }]
  bearer: Egill Skalla-Grímsson, the poet and viking who saved his head with a poem.
  source: Egils saga

- id: name-eilifr
  name: Eilífr
  englishName: Eilif
  gender: male
  meaning: Sole heir, or heir for ever
  elements: [{ form: ei, meaning: "ever; or einn, alone" }, { form: leifr, meaning: "heir, descendant" }]
  bearer: Eilífr Guðrúnarson, the poet of Þórsdrápa. [[prose-edda/skaldskaparmal/26/10]]
  source: Skáldskaparmál

- id: name-einarr
  name: Einarr
  englishName: Einar
  gender: male
  meaning: Lone warrior
  elements: [{ form: einn, meaning: "one, alone" }, { form: -arr, meaning: "usually warrior, sometimes spear or guardian" }]
  bearer: Einarr Scale-Tinkle, a poet of Earl Hákon.
  source: Skáldskaparmál

- id: name-eirikr
  name: Eiríkr
  englishName: Erik
  gender: male
  meaning: Sole ruler, or ruler for ever
  elements: [{ form: ei, meaning: "ever; or einn, alone" }, { form: ríkr, meaning: "ruler, mighty" }]
  bearer: Eiríkr the Red, who gave Greenland a good name so that people would go there. [[eiriks-saga-rauda/eiriks-saga-rauda/2/12]]
  bearerEntryId: eirikr
  source: Eiríks saga rauða

- id: name-eldgrimr
  name: Eldgrímr
  englishName: Eldgrim
  gender: male
  meaning: Fire mask
  elements: [{ form: eldr, meaning: fire }, { form: grímr, meaning: masked or helmeted one }]
  bearer: Eldgrímr, whom old Hrútr kills for making off with a kinsman’s horses.
  source: Laxdæla saga

- id: name-erlendr
  name: Erlendr
  englishName: Erlend
  gender: male
  meaning: Probably foreigner
  elements: [{ form: erlendr, meaning: foreign }]
  bearer: Earl Erlendr of Orkney, father of Saint Magnús.
  source: Orkneyinga saga

- id: name-erlingr
  name: Erlingr
  englishName: Erling
  gender: male
  meaning: Descendant of an earl
  elements: [{ form: jarl, meaning: earl }, { form: -ingr, meaning: descendant }]
  bearer: Erlingr Skjálgsson of Sóli, who turned down the title of earl.
  source: Heimskringla

- id: name-erpr
  name: Erpr
  englishName: Erp
  gender: male
  meaning: The dark-haired one
  elements: [{ form: jarpr, meaning: dark brown }]
  bearer: Erpr, a son of Jónakr, with hair as black as a raven. [[prose-edda/skaldskaparmal/50/5]]
  source: Skáldskaparmál

- id: name-eyjolfr
  name: Eyjólfr
  englishName: Eyjolf
  gender: male
  meaning: Perhaps lucky wolf
  elements: [{ form: ey, meaning: "uncertain: luck, ever or island" }, { form: ólfr, meaning: "a form of úlfr, wolf" }]
  bearer: Eyjólfr, who hid Eiríkr the Red while his enemies searched the islands. [[eiriks-saga-rauda/eiriks-saga-rauda/2/6]]
  source: Eiríks saga rauða

- id: name-eymundr
  name: Eymundr
  englishName: Eymund
  gender: male
  meaning: Perhaps lucky protector
  elements: [{ form: ey, meaning: "uncertain: luck, ever or island" }, { form: mundr, meaning: protector }]
  bearer: Eymundr, foremost of men, the ally of Hálfdan. [[poetic-edda/hyndluljod/15]]
  source: Hyndluljóð

- id: name-eysteinn
  name: Eysteinn
  englishName: Eystein
  gender: male
  meaning: Perhaps stone of luck
  elements: [{ form: ey, meaning: "uncertain: luck, ever or island" }, { form: steinn, meaning: stone }]
  bearer: Eysteinn the Clatterer, father of Earl Sigurðr the Mighty. [[eiriks-saga-rauda/eiriks-saga-rauda/1/4]]
  source: Eiríks saga rauða

- id: name-eyvindr
  name: Eyvindr
  englishName: Eyvind
  gender: male
  meaning: Uncertain; perhaps lucky winner
  elements: [{ form: ey, meaning: "uncertain: luck, ever or island" }, { form: vindr, meaning: "uncertain: perhaps winner" }]
  bearer: Eyvindr the Poet-Spoiler, who composed Hákonarmál.
  source: Heimskringla

- id: name-finnbogi
  name: Finnbogi
  gender: male
  meaning: Finn’s bow
  elements: [{ form: finnr, meaning: "Finn, the Norse word for a Sámi" }, { form: bogi, meaning: bow }]
  bearer: Finnbogi the Strong, who is left out to die as a baby and grows up to break a bear’s back.
  source: Finnboga saga ramma

- id: name-finngeirr
  name: Finngeirr
  englishName: Finngeir
  gender: male
  meaning: Finn and spear
  elements: [{ form: finnr, meaning: "Finn, the Norse word for a Sámi" }, { form: geirr, meaning: spear }]
  bearer: Finngeirr, an early farmer in Álftafjörðr.
  source: Eyrbyggja saga

- id: name-finnr
  name: Finnr
  englishName: Finn
  gender: male
  meaning: A Finn, that is, a Sámi
  elements: [{ form: finnr, meaning: "Finn, the Norse word for a Sámi" }]
  bearer: Finnr Árnason, a loyal follower of Saint Óláfr.
  source: Heimskringla

- id: name-floki
  name: Flóki
  gender: male
  meaning: Probably tuft of matted hair
  elements: [{ form: flóki, meaning: "matted hair, felt" }]
  bearer: Flóki Vilgerðarson, who found his way with three ravens and gave Iceland its name.
  source: Landnámabók

- id: name-flosi
  name: Flosi
  gender: male
  meaning: Uncertain; first a byname
  elements: [{ form: flosi, meaning: a byname of unsettled origin }]
  bearer: Flosi Þórðarson, who leads the burning of Njáll’s house.
  source: Njáls saga

- id: name-freysteinn
  name: Freysteinn
  englishName: Freystein
  gender: male
  meaning: Freyr’s stone
  elements: [{ form: Frey, meaning: "the god Freyr, or lord" }, { form: steinn, meaning: stone }]
  bearer: Freysteinn bófi, foster-son of Þorbrandr of Álftafjörðr.
  source: Eyrbyggja saga

- id: name-freyvidr
  name: Freyviðr
  englishName: Freyvid
  gender: male
  meaning: Freyr’s tree
  elements: [{ form: Frey, meaning: "the god Freyr, or lord" }, { form: viðr, meaning: "tree, wood" }]
  bearer: Freyviðr the Deaf, one of three brothers who advise the Swedish king.
  source: Heimskringla

- id: name-fridgeirr
  name: Friðgeirr
  englishName: Fridgeir
  gender: male
  meaning: Peace and spear
  elements: [{ form: friðr, meaning: peace }, { form: geirr, meaning: spear }]
  bearer: Friðgeirr, a youth in whose place Egill fights the berserk Ljótr.
  source: Egils saga

- id: name-fridleifr
  name: Friðleifr
  englishName: Fridleif
  gender: male
  meaning: Heir of peace
  elements: [{ form: friðr, meaning: peace }, { form: leifr, meaning: "heir, descendant" }]
  bearer: Friðleifr, Skjöldr’s son and Fróði’s father. [[prose-edda/skaldskaparmal/52/1]]
  source: Skáldskaparmál

- id: name-fridthjofr
  name: Friðþjófr
  englishName: Frithiof
  gender: male
  meaning: Probably servant of peace
  elements: [{ form: friðr, meaning: peace }, { form: þjófr, meaning: "probably servant, in names; the common noun means thief" }]
  bearer: Friðþjófr the Bold, who loves the king’s daughter Ingibjörg.
  source: Friðþjófs saga

- id: name-frodi
  name: Fróði
  englishName: Frodi
  gender: male
  meaning: The wise one
  elements: [{ form: fróðr, meaning: "wise, learned" }]
  bearer: Fróði, who ruled Denmark when Augustus brought peace to the world. [[prose-edda/skaldskaparmal/52/1]]
  bearerEntryId: frodi
  source: Skáldskaparmál

- id: name-gamli
  name: Gamli
  gender: male
  meaning: The old one
  elements: [{ form: gamall, meaning: old }]
  bearer: Gamli, a son of Eiríkr Blood-Axe and Gunnhildr.
  source: Heimskringla

- id: name-gardarr
  name: Garðarr
  englishName: Gardar
  gender: male
  meaning: Probably defending warrior
  elements: [{ form: garðr, meaning: "enclosure, protection" }, { form: -arr, meaning: "usually warrior, sometimes spear or guardian" }]
  bearer: Garðarr Svávarsson, a Swede who sailed round Iceland and proved it an island.
  source: Landnámabók

- id: name-gaukr
  name: Gaukr
  englishName: Gauk
  gender: male
  meaning: Cuckoo
  elements: [{ form: gaukr, meaning: cuckoo }]
  bearer: Gaukr Trandilsson, killed by his foster-brother Ásgrímr.
  source: Njáls saga

- id: name-gautrekr
  name: Gautrekr
  englishName: Gautrek
  gender: male
  meaning: Ruler of the Gauts
  elements: [{ form: gautr, meaning: "Gaut, a man of Götaland" }, { form: rekr, meaning: "ruler, mighty" }]
  bearer: King Gautrekr, who sits grieving on his queen’s burial mound.
  source: Gautreks saga

- id: name-geirleifr
  name: Geirleifr
  englishName: Geirleif
  gender: male
  meaning: Spear heir
  elements: [{ form: geirr, meaning: spear }, { form: leifr, meaning: "heir, descendant" }]
  bearer: Geirleifr, the settler of Barðaströnd.
  source: Landnámabók

- id: name-geirmundr
  name: Geirmundr
  englishName: Geirmund
  gender: male
  meaning: Spear protector
  elements: [{ form: geirr, meaning: spear }, { form: mundr, meaning: protector }]
  bearer: Geirmundr Hel-Skin, a king’s son who settled in Iceland in great state.
  source: Landnámabók

- id: name-geirr
  name: Geirr
  englishName: Geir
  gender: male
  meaning: Spear
  elements: [{ form: geirr, meaning: spear }]
  bearer: Geirr the Priest, a leader of the attack on Gunnarr.
  source: Njáls saga

- id: name-geirrodr
  name: Geirröðr
  englishName: Geirrod
  gender: male
  meaning: Spear and peace
  elements: [{ form: geirr, meaning: spear }, { form: röðr, meaning: "a form of friðr, peace" }]
  bearer: Geirröðr of Eyrr, a settler on Snæfellsnes.
  source: Eyrbyggja saga

- id: name-geirsteinn
  name: Geirsteinn
  englishName: Geirstein
  gender: male
  meaning: Spear stone
  elements: [{ form: geirr, meaning: spear }, { form: steinn, meaning: stone }]
  bearer: Geirsteinn, who brought a case of killing against Eiríkr the Red. [[eiriks-saga-rauda/eiriks-saga-rauda/2/3]]
  source: Eiríks saga rauða

- id: name-gellir
  name: Gellir
  gender: male
  meaning: Bellower
  elements: [{ form: gella, meaning: to bellow }]
  bearer: Gellir Þorkelsson, Guðrún’s son, who dies in Denmark on the way home from Rome.
  source: Laxdæla saga

- id: name-gestr
  name: Gestr
  englishName: Gest
  gender: male
  meaning: Guest
  elements: [{ form: gestr, meaning: guest }]
  bearer: Gestr Oddleifsson, who reads four marriages in Guðrún’s four dreams.
  source: Laxdæla saga

- id: name-gisli
  name: Gísli
  gender: male
  meaning: Hostage, or perhaps shaft
  elements: [{ form: gísl, meaning: "hostage, or perhaps shaft" }]
  bearer: Gísli Súrsson, the outlawed poet haunted by two dream-women.
  source: Gísla saga

- id: name-gizurr
  name: Gizurr
  englishName: Gizur
  gender: male
  meaning: Uncertain; perhaps guesser
  elements: [{ form: Gizurr, meaning: "an old name, perhaps related to geta, to guess" }]
  bearer: Gizurr the White, who helps to bring Christianity to Iceland.
  source: Njáls saga

- id: name-glumr
  name: Glúmr
  englishName: Glum
  gender: male
  meaning: Probably the glowering one; a word for a bear
  elements: [{ form: glúmr, meaning: a poetic word for a bear }]
  bearer: Víga-Glúmr, a chieftain of Eyjafjörðr who swears an artfully ambiguous oath.
  source: Víga-Glúms saga

- id: name-gnupr
  name: Gnúpr
  gender: male
  meaning: Mountain peak
  elements: [{ form: gnúpr, meaning: "peak, steep headland" }]
  bearer: Molda-Gnúpr, a settler driven from his land by lava.
  source: Landnámabók

- id: name-gormr
  name: Gormr
  englishName: Gorm
  gender: male
  meaning: Probably one who reveres the gods
  elements: [{ form: guð, meaning: "god, the gods" }, { form: þyrma, meaning: "to revere, to spare" }]
  bearer: Gormr the Old, king of Denmark.
  source: Heimskringla

- id: name-grani
  name: Grani
  gender: male
  meaning: The moustached one
  elements: [{ form: grön, meaning: "moustache, lip" }]
  bearer: Grani, the spiteful son of Gunnarr of Hlíðarendi.
  source: Njáls saga

- id: name-grettir
  name: Grettir
  gender: male
  meaning: The scowler; also a word for a snake
  elements: [{ form: gretta, meaning: "to frown, to grimace" }]
  bearer: Grettir the Strong, the outlaw who feared the dark.
  source: Grettis saga

- id: name-grimkell
  name: Grímkell
  englishName: Grimkel
  gender: male
  meaning: Masked helmet
  elements: [{ form: gríma, meaning: "mask, helmet" }, { form: kell, meaning: "short for ketill, cauldron or helmet" }]
  bearer: Grímkell, the chieftain who burns his own temple.
  source: Harðar saga

- id: name-grimr
  name: Grímr
  englishName: Grim
  gender: male
  meaning: The masked one
  elements: [{ form: grímr, meaning: masked or helmeted one }]
  bearer: Grímr, called Skalla-Grímr for his baldness, the smith who was Egill’s father.
  source: Egils saga

- id: name-griss
  name: Gríss
  gender: male
  meaning: Young pig
  elements: [{ form: gríss, meaning: young pig }]
  bearer: Gríss Sæmingsson, who marries the woman Hallfreðr loves.
  source: Hallfreðar saga

- id: name-grjotgardr
  name: Grjótgarðr
  englishName: Grjotgard
  gender: male
  meaning: Stone wall
  elements: [{ form: grjót, meaning: stones }, { form: garðr, meaning: "enclosure, protection" }]
  bearer: Grjótgarðr, who betrays his brother, Earl Sigurðr of Hlaðir.
  source: Heimskringla

- id: name-gudbrandr
  name: Guðbrandr
  englishName: Gudbrand
  gender: male
  meaning: Sword of the gods
  elements: [{ form: guð, meaning: "god, the gods" }, { form: brandr, meaning: "sword, or firebrand" }]
  bearer: Guðbrandr of the Dales, whose image of Þórr is smashed before Saint Óláfr.
  source: Heimskringla

- id: name-gudlaugr
  name: Guðlaugr
  englishName: Gudlaug
  gender: male
  meaning: Probably dedicated to the gods
  elements: [{ form: guð, meaning: "god, the gods" }, { form: laugr, meaning: probably promised or dedicated }]
  bearer: Guðlaugr, king of Hálogaland, hanged by two Yngling brothers.
  source: Heimskringla

- id: name-gudleifr
  name: Guðleifr
  englishName: Gudleif
  gender: male
  meaning: Heir of the gods
  elements: [{ form: guð, meaning: "god, the gods" }, { form: leifr, meaning: "heir, descendant" }]
  bearer: Guðleifr, a merchant blown to an unknown land far in the west.
  source: Eyrbyggja saga

- id: name-gudmundr
  name: Guðmundr
  englishName: Gudmund
  gender: male
  meaning: Protected by the gods, or divine protector
  elements: [{ form: guð, meaning: "god, the gods" }, { form: mundr, meaning: protector }]
  bearer: Guðmundr the Powerful, chieftain at Möðruvellir.
  source: Ljósvetninga saga

- id: name-gudrodr
  name: Guðröðr
  englishName: Gudrod
  gender: male
  meaning: Peace of the gods
  elements: [{ form: guð, meaning: "god, the gods" }, { form: röðr, meaning: "a form of friðr, peace" }]
  bearer: Guðröðr the Hunting King, grandfather of Haraldr Fine-Hair.
  source: Heimskringla

- id: name-gunnarr
  name: Gunnarr
  englishName: Gunnar
  gender: male
  meaning: Battle warrior
  elements: [{ form: gunnr, meaning: battle }, { form: -arr, meaning: "usually warrior, sometimes spear or guardian" }]
  bearer: Gunnarr, son of King Gjúki and brother of Guðrún. [[volsunga-saga/volsunga-saga/25/1]]
  bearerEntryId: gunnarr
  source: Völsunga saga

- id: name-gunnbjorn
  name: Gunnbjörn
  englishName: Gunnbjorn
  gender: male
  meaning: Battle bear
  elements: [{ form: gunnr, meaning: battle }, { form: björn, meaning: bear }]
  bearer: Gunnbjörn, who was driven west and sighted the land that Eiríkr later settled. [[eiriks-saga-rauda/eiriks-saga-rauda/2/7]]
  source: Eiríks saga rauða

- id: name-gunnlaugr
  name: Gunnlaugr
  englishName: Gunnlaug
  gender: male
  meaning: Probably dedicated to battle
  elements: [{ form: gunnr, meaning: battle }, { form: laugr, meaning: probably promised or dedicated }]
  bearer: Gunnlaugr Serpent-Tongue, the poet who dies fighting over Helga the Fair.
  source: Gunnlaugs saga ormstungu

- id: name-gunnsteinn
  name: Gunnsteinn
  englishName: Gunnstein
  gender: male
  meaning: Battle stone
  elements: [{ form: gunnr, meaning: battle }, { form: steinn, meaning: stone }]
  bearer: Gunnsteinn of Langey, who sails to Bjarmaland with his brother Karli.
  source: Heimskringla

- id: name-guttormr
  name: Guttormr
  englishName: Guttorm
  gender: male
  meaning: Probably one who reveres the gods
  elements: [{ form: guð, meaning: "god, the gods" }, { form: þyrma, meaning: "to revere, to spare" }]
  bearer: Guttormr, the stepson of King Gjúki. [[prose-edda/skaldskaparmal/48/2]]
  source: Skáldskaparmál

- id: name-gylfi
  name: Gylfi
  gender: male
  meaning: Uncertain; perhaps from a word for the surging sea
  elements: [{ form: gjálfr, meaning: "roar of the sea, a suggested relative" }]
  bearer: King Gylfi of Sweden, who gave a wandering woman as much land as four oxen could plough. [[prose-edda/gylfaginning/1/1]]
  bearerEntryId: gylfi
  source: Gylfaginning

- id: name-haflidi
  name: Hafliði
  englishName: Haflidi
  gender: male
  meaning: Seafarer
  elements: [{ form: haf, meaning: ocean }, { form: liði, meaning: traveller }]
  bearer: Hafliði, the captain who takes young Grettir to Norway.
  source: Grettis saga

- id: name-hafr
  name: Hafr
  gender: male
  meaning: He-goat
  elements: [{ form: hafr, meaning: he-goat }]
  bearer: Hafr, who proclaims a solemn truce without knowing that the stranger is Grettir.
  source: Grettis saga

- id: name-haki
  name: Haki
  gender: male
  meaning: Hook
  elements: [{ form: haki, meaning: hook }]
  bearer: Haki, a sea-king sent out to sea, dying, on a burning ship.
  source: Heimskringla

- id: name-hakon
  name: Hákon
  englishName: Haakon
  gender: male
  meaning: Probably high-born son
  elements: [{ form: há, meaning: "uncertain: high, or horse" }, { form: konr, meaning: "son, kinsman" }]
  bearer: Hákon the Good, king of Norway, who was fostered in England.
  source: Heimskringla

- id: name-halfdan
  name: Hálfdan
  gender: male
  meaning: Half-Dane
  elements: [{ form: hálfr, meaning: half }, { form: Danr, meaning: Dane }]
  bearer: Hálfdan White-Leg, king of the Upplanders. [[eiriks-saga-rauda/eiriks-saga-rauda/1/1]]
  source: Eiríks saga rauða

- id: name-hallbjorn
  name: Hallbjörn
  englishName: Hallbjorn
  gender: male
  meaning: Stone bear
  elements: [{ form: hallr, meaning: flat stone }, { form: björn, meaning: bear }]
  bearer: Hallbjörn Half-Troll of Hrafnista.
  source: Egils saga

- id: name-halldorr
  name: Halldórr
  englishName: Halldor
  gender: male
  meaning: Stone and Þórr
  elements: [{ form: hallr, meaning: flat stone }, { form: Þór, meaning: the god Þórr }]
  bearer: Halldórr Snorrason, a blunt Icelander who served with Haraldr Hard-Ruler in the south.
  source: Heimskringla

- id: name-hallfredr
  name: Hallfreðr
  englishName: Hallfred
  gender: male
  meaning: Stone and peace
  elements: [{ form: hallr, meaning: flat stone }, { form: freðr, meaning: "a form of friðr, peace" }]
  bearer: Hallfreðr the Troublesome Poet, godson of King Óláfr Tryggvason.
  source: Hallfreðar saga

- id: name-hallkell
  name: Hallkell
  englishName: Hallkel
  gender: male
  meaning: Stone helmet
  elements: [{ form: hallr, meaning: flat stone }, { form: kell, meaning: "short for ketill, cauldron or helmet" }]
  bearer: Hallkell, brother of the settler Ketilbjörn, who won his land in a duel.
  source: Landnámabók

- id: name-hallmundr
  name: Hallmundr
  englishName: Hallmund
  gender: male
  meaning: Stone protector
  elements: [{ form: hallr, meaning: flat stone }, { form: mundr, meaning: protector }]
  bearer: Hallmundr, a cave-dweller who befriends Grettir.
  source: Grettis saga

- id: name-hallr
  name: Hallr
  englishName: Hall
  gender: male
  meaning: Flat stone
  elements: [{ form: hallr, meaning: flat stone }]
  bearer: Hallr of Síða, who lets his son lie unatoned for the sake of peace.
  source: Njáls saga

- id: name-hallsteinn
  name: Hallsteinn
  englishName: Hallstein
  gender: male
  meaning: Slab of stone
  elements: [{ form: hallr, meaning: flat stone }, { form: steinn, meaning: stone }]
  bearer: Hallsteinn Þórólfsson, too proud to accept land from his father.
  source: Eyrbyggja saga

- id: name-hallvardr
  name: Hallvarðr
  englishName: Hallvard
  gender: male
  meaning: Stone guardian
  elements: [{ form: hallr, meaning: flat stone }, { form: varðr, meaning: guardian }]
  bearer: Hallvarðr súgandi, the settler of Súgandafjörðr.
  source: Grettis saga

- id: name-hamdir
  name: Hamðir
  englishName: Hamdir
  gender: male
  meaning: Probably servant in armour
  elements: [{ form: hamr, meaning: "covering, and so armour" }, { form: þér, meaning: servant }]
  bearer: Hamðir, son of Jónakr and brother of Sörli and Erpr. [[prose-edda/skaldskaparmal/50/5]]
  bearerEntryId: hamdir
  source: Skáldskaparmál

- id: name-hamundr
  name: Hámundr
  englishName: Hamund
  gender: male
  meaning: Probably high protector
  elements: [{ form: há, meaning: "uncertain: high, or horse" }, { form: mundr, meaning: protector }]
  bearer: Hámundr, the third son of King Sigmundr. [[poetic-edda/fra-dauda-sinfjotla/1/1]]
  source: Frá dauða Sinfjötla

- id: name-haraldr
  name: Haraldr
  englishName: Harald
  gender: male
  meaning: Army ruler
  elements: [{ form: herr, meaning: army }, { form: valdr, meaning: ruler }]
  bearer: Haraldr Fine-Hair, who vowed not to cut his hair until he ruled all Norway.
  source: Heimskringla

- id: name-harekr
  name: Hárekr
  englishName: Harek
  gender: male
  meaning: Probably high ruler
  elements: [{ form: há, meaning: "uncertain: high, or horse" }, { form: rekr, meaning: "ruler, mighty" }]
  bearer: Hárekr of Þjótta, a leader of the farmers’ army at Stiklarstaðir.
  source: Heimskringla

- id: name-hasteinn
  name: Hásteinn
  englishName: Hastein
  gender: male
  meaning: Probably high stone
  elements: [{ form: há, meaning: "uncertain: high, or horse" }, { form: steinn, meaning: stone }]
  bearer: Hásteinn, Earl Atli’s son, who settled at Stokkseyrr.
  source: Landnámabók

- id: name-haukr
  name: Haukr
  englishName: Hauk
  gender: male
  meaning: Hawk
  elements: [{ form: haukr, meaning: hawk }]
  bearer: Haukr High-Breeches, who sets the child Hákon on the English king’s knee.
  source: Heimskringla

- id: name-havardr
  name: Hávarðr
  englishName: Havard
  gender: male
  meaning: Probably high guardian
  elements: [{ form: há, meaning: "uncertain: high, or horse" }, { form: varðr, meaning: guardian }]
  bearer: Hávarðr, an old man who rises from his bed to avenge his son.
  source: Hávarðar saga Ísfirðings

- id: name-havarr
  name: Hávarr
  englishName: Havar
  gender: male
  meaning: Probably high warrior
  elements: [{ form: há, meaning: "uncertain: high, or horse" }, { form: -arr, meaning: "usually warrior, sometimes spear or guardian" }]
  bearer: Hávarr, whose son Þorgeirr avenges him at the age of fifteen.
  source: Fóstbræðra saga

- id: name-hedinn
  name: Heðinn
  englishName: Hedin
  gender: male
  meaning: Fur coat
  elements: [{ form: heðinn, meaning: fur coat }]
  bearer: Heðinn, Hjarrandi’s son, who carried off King Högni’s daughter Hildr. [[prose-edda/skaldskaparmal/62/2]]
  source: Skáldskaparmál

- id: name-heidrekr
  name: Heiðrekr
  englishName: Heidrek
  gender: male
  meaning: Perhaps glorious ruler, or ruler of the heath
  elements: [{ form: heiðr, meaning: "honour, or heath" }, { form: rekr, meaning: "ruler, mighty" }]
  bearer: King Heiðrekr, who holds a riddle contest with the disguised Óðinn.
  source: Hervarar saga

- id: name-heimir
  name: Heimir
  gender: male
  meaning: Probably man of the home
  elements: [{ form: heimr, meaning: home }]
  bearer: Heimir, a great chief married to Brynhildr’s sister. [[volsunga-saga/volsunga-saga/23/1]]
  source: Völsunga saga

- id: name-helgi
  name: Helgi
  englishName: Helge
  gender: male
  meaning: The holy one
  elements: [{ form: heilagr, meaning: holy }]
  bearer: Helgi, son of Sigmundr and Borghildr, who was fostered by Hagall. [[poetic-edda/helgakvida-hundingsbana-2/0/1]]
  bearerEntryId: helgi-hundingsbani
  source: Helgakviða Hundingsbana II

- id: name-herjolfr
  name: Herjólfr
  englishName: Herjolf
  gender: male
  meaning: Army wolf
  elements: [{ form: herr, meaning: army }, { form: ólfr, meaning: "a form of úlfr, wolf" }]
  bearer: Herjólfr, a Greenland settler whose son Bjarni sights lands further west.
  source: Grænlendinga saga

- id: name-herlaugr
  name: Herlaugr
  englishName: Herlaug
  gender: male
  meaning: Probably dedicated to the army
  elements: [{ form: herr, meaning: army }, { form: laugr, meaning: probably promised or dedicated }]
  bearer: King Herlaugr, who has himself shut in a mound rather than submit to Haraldr.
  source: Heimskringla

- id: name-hermundr
  name: Hermundr
  englishName: Hermund
  gender: male
  meaning: Army protector
  elements: [{ form: herr, meaning: army }, { form: mundr, meaning: protector }]
  bearer: Hermundr Illugason, brother of Gunnlaugr Serpent-Tongue.
  source: Laxdæla saga

- id: name-hersteinn
  name: Hersteinn
  englishName: Herstein
  gender: male
  meaning: Army stone
  elements: [{ form: herr, meaning: army }, { form: steinn, meaning: stone }]
  bearer: Hersteinn, who seeks redress when his father is burned in his house.
  source: Hænsa-Þóris saga

- id: name-hjalmarr
  name: Hjálmarr
  englishName: Hjalmar
  gender: male
  meaning: Helmeted warrior
  elements: [{ form: hjálmr, meaning: helmet }, { form: -arr, meaning: "usually warrior, sometimes spear or guardian" }]
  bearer: Hjálmarr, who kills the berserk Angantýr on Sámsey and dies of his wounds.
  source: Hervarar saga

- id: name-hjalprekr
  name: Hjálprekr
  englishName: Hjalprek
  gender: male
  meaning: Helping ruler
  elements: [{ form: hjálp, meaning: help }, { form: rekr, meaning: "ruler, mighty" }]
  bearer: King Hjálprekr, in whose family Sigurðr grew up. [[poetic-edda/fra-dauda-sinfjotla/1/5]]
  source: Frá dauða Sinfjötla

- id: name-hjalti
  name: Hjalti
  gender: male
  meaning: Hilt, or Shetlander
  elements: [{ form: hjalt, meaning: "sword hilt; or Hjaltland, Shetland" }]
  bearer: Hjalti the Stout-Hearted, a champion of Hrólfr kraki. [[prose-edda/skaldskaparmal/54/2]]
  source: Skáldskaparmál

- id: name-hjorleifr
  name: Hjörleifr
  englishName: Hjorleif
  gender: male
  meaning: Sword heir
  elements: [{ form: hjörr, meaning: sword }, { form: leifr, meaning: "heir, descendant" }]
  bearer: Hjörleifr, Ingólfr’s sworn brother, killed by his Irish slaves.
  source: Landnámabók

- id: name-hjortr
  name: Hjörtr
  englishName: Hjort
  gender: male
  meaning: Stag
  elements: [{ form: hjörtr, meaning: "hart, stag" }]
  bearer: Hjörtr, Gunnarr’s young brother, who falls in an ambush.
  source: Njáls saga

- id: name-hjorvardr
  name: Hjörvarðr
  englishName: Hjorvard
  gender: male
  meaning: Sword guardian
  elements: [{ form: hjörr, meaning: sword }, { form: varðr, meaning: guardian }]
  bearer: King Hjörvarðr, who vowed to marry the most beautiful woman he knew of. [[poetic-edda/helgakvida-hjorvardssonar/0/1]]
  source: Helgakviða Hjörvarðssonar

- id: name-hlodvir
  name: Hlöðvir
  englishName: Hlodvir
  gender: male
  meaning: Famous in battle; a Norse form of Ludwig
  elements: [{ form: hlöð, meaning: from a Frankish word for fame }, { form: vir, meaning: from a Frankish word for battle }]
  bearer: Hlöðvir, father of Earl Sigurðr of Orkney.
  source: Laxdæla saga

- id: name-holmgeirr
  name: Hólmgeirr
  englishName: Holger
  gender: male
  meaning: Islet spear
  elements: [{ form: hólmr, meaning: islet }, { form: geirr, meaning: spear }]
  source: Bro runestone, Uppland

- id: name-hrafn
  name: Hrafn
  gender: male
  meaning: Raven
  elements: [{ form: hrafn, meaning: raven }]
  bearer: Hrafn the Dueller, killed by Eiríkr the Red. [[eiriks-saga-rauda/eiriks-saga-rauda/2/3]]
  source: Eiríks saga rauða

- id: name-hrafnkell
  name: Hrafnkell
  englishName: Hrafnkel
  gender: male
  meaning: Raven helmet
  elements: [{ form: hrafn, meaning: raven }, { form: kell, meaning: "short for ketill, cauldron or helmet" }]
  bearer: Hrafnkell, Freyr’s priest, who kills a shepherd for riding the god’s horse.
  source: Hrafnkels saga

- id: name-hreidarr
  name: Hreiðarr
  englishName: Hreidar
  gender: male
  meaning: Perhaps warrior of the home
  elements: [{ form: hreiðr, meaning: "nest, home; or perhaps a word for fame" }, { form: -arr, meaning: "usually warrior, sometimes spear or guardian" }]
  bearer: Hreiðarr the Fool, an Icelander who proves cleverer than he looks.
  source: Hreiðars þáttr

- id: name-hringr
  name: Hringr
  englishName: Hring
  gender: male
  meaning: Ring
  elements: [{ form: hringr, meaning: ring }]
  bearer: Hringr, a British earl killed by Þórólfr at Vínheiðr.
  source: Egils saga

- id: name-hroaldr
  name: Hróaldr
  englishName: Roald
  gender: male
  meaning: Famous ruler
  elements: [{ form: hróðr, meaning: fame }, { form: valdr, meaning: ruler }]
  bearer: Hróaldr Backbone, an ancestor of Þorfinnr Karlsefni. [[eiriks-saga-rauda/eiriks-saga-rauda/7/1]]
  source: Eiríks saga rauða

- id: name-hroarr
  name: Hróarr
  englishName: Hroar
  gender: male
  meaning: Probably famous spear
  elements: [{ form: hróðr, meaning: fame }, { form: geirr, meaning: spear }]
  bearer: King Hróarr, the Hrothgar of Beowulf.
  source: Hrólfs saga kraka

- id: name-hrolfr
  name: Hrólfr
  englishName: Rolf
  gender: male
  meaning: Famous wolf
  elements: [{ form: hróðr, meaning: fame }, { form: ólfr, meaning: "a form of úlfr, wolf" }]
  bearer: Hrólfr kraki, king of Denmark, known for generosity, courage and humility. [[prose-edda/skaldskaparmal/53/1]]
  bearerEntryId: hrolfr-kraki
  source: Skáldskaparmál

- id: name-hrollaugr
  name: Hrollaugr
  englishName: Hrollaug
  gender: male
  meaning: Probably dedicated to fame
  elements: [{ form: hróðr, meaning: fame }, { form: laugr, meaning: probably promised or dedicated }]
  bearer: Hrollaugr, a son of Earl Rögnvaldr, who settled Hornafjörðr.
  source: Landnámabók

- id: name-hrolleifr
  name: Hrolleifr
  englishName: Hrolleif
  gender: male
  meaning: Heir of fame
  elements: [{ form: hróðr, meaning: fame }, { form: leifr, meaning: "heir, descendant" }]
  bearer: Hrolleifr, the witch’s son who kills old Ingimundr.
  source: Vatnsdæla saga

- id: name-hromundr
  name: Hrómundr
  englishName: Hromund
  gender: male
  meaning: Famous protector
  elements: [{ form: hróðr, meaning: fame }, { form: mundr, meaning: protector }]
  bearer: Hrómundr the Lame, who falls defending his farm against Norwegians.
  source: Landnámabók

- id: name-hrutr
  name: Hrútr
  englishName: Hrut
  gender: male
  meaning: Ram
  elements: [{ form: hrútr, meaning: ram }]
  bearer: Hrútr Herjólfsson, whose marriage is cursed by Queen Gunnhildr.
  source: Njáls saga

- id: name-hraerekr
  name: Hrærekr
  englishName: Rurik
  gender: male
  meaning: Famous ruler
  elements: [{ form: hróðr, meaning: fame }, { form: rekr, meaning: "ruler, mighty" }]
  bearer: Hrærekr the Ring-Slinger, father of Haraldr War-Tooth. [[poetic-edda/hyndluljod/29]]
  source: Hyndluljóð

- id: name-hogni
  name: Högni
  englishName: Hogni
  gender: male
  meaning: Uncertain; perhaps protector
  elements: [{ form: hagi, meaning: "enclosure; or hagr, skilful" }]
  bearer: Högni, Gunnarr’s brother, whose heart was cut out. [[poetic-edda/drap-niflunga/1/3]]
  bearerEntryId: hogni
  source: Dráp Niflunga

- id: name-hordr
  name: Hörðr
  englishName: Hord
  gender: male
  meaning: Man of Hordaland
  elements: [{ form: Hörðar, meaning: the people of Hordaland }]
  bearer: Hörðr Grímkelsson, leader of a band of outlaws on an islet in Hvalfjörðr.
  source: Harðar saga

- id: name-hoskuldr
  name: Höskuldr
  englishName: Hoskuld
  gender: male
  meaning: Uncertain; perhaps grey-head
  elements: [{ form: höss, meaning: grey }, { form: kollr, meaning: head }]
  bearer: Höskuldr Dala-Kollsson, who buys a slave and learns that she is an Irish princess.
  source: Laxdæla saga

- id: name-illugi
  name: Illugi
  gender: male
  meaning: Probably the fierce-minded or ill-minded one
  elements: [{ form: illr, meaning: bad }, { form: hugr, meaning: mind }]
  bearer: Illugi, Grettir’s young brother, who defends him to the last on Drangey.
  source: Grettis saga

- id: name-ingi
  name: Ingi
  englishName: Inge
  gender: male
  meaning: A name linked with Yngvi-Freyr; its root is uncertain
  elements: [{ form: Ing, meaning: "Ingi or Yngvi, a name linked with the god Freyr" }]
  bearer: Ingi Haraldsson, a king of Norway carried into battle as a small child.
  source: Heimskringla

- id: name-ingimundr
  name: Ingimundr
  englishName: Ingimund
  gender: male
  meaning: Protected by Ing
  elements: [{ form: Ing, meaning: "Ingi or Yngvi, a name linked with the god Freyr" }, { form: mundr, meaning: protector }]
  bearer: Ingimundr the Old, led to Iceland by a lost amulet of Freyr.
  source: Vatnsdæla saga

- id: name-ingjaldr
  name: Ingjaldr
  englishName: Ingjald
  gender: male
  meaning: Uncertain; perhaps Ing and ruler
  elements: [{ form: Ing, meaning: "Ingi or Yngvi, a name linked with the god Freyr" }, { form: valdr, meaning: ruler }]
  bearer: Ingjaldr the Ill-Counselled, who burns six kings at a feast in Uppsala.
  source: Heimskringla

- id: name-ingolfr
  name: Ingólfr
  englishName: Ingolf
  gender: male
  meaning: Ing’s wolf
  elements: [{ form: Ing, meaning: "Ingi or Yngvi, a name linked with the god Freyr" }, { form: ólfr, meaning: "a form of úlfr, wolf" }]
  bearer: Ingólfr, counted the first settler of Iceland, who made his home at Reykjavík.
  source: Landnámabók

- id: name-isleifr
  name: Ísleifr
  englishName: Isleif
  gender: male
  meaning: Ice heir
  elements: [{ form: ís, meaning: ice }, { form: leifr, meaning: "heir, descendant" }]
  bearer: Ísleifr Gizurarson, the first Icelandic bishop.
  source: Íslendingabók

- id: name-isolfr
  name: Ísólfr
  englishName: Isolf
  gender: male
  meaning: Ice wolf
  elements: [{ form: ís, meaning: ice }, { form: ólfr, meaning: "a form of úlfr, wolf" }]
  bearer: Ísólfr, a son of Ölmóðr, counted among Óttarr’s kin. [[poetic-edda/hyndluljod/21]]
  source: Hyndluljóð

- id: name-ivarr
  name: Ívarr
  englishName: Ivar
  gender: male
  meaning: Probably bow warrior
  elements: [{ form: ýr, meaning: "yew, bow" }, { form: -arr, meaning: "usually warrior, sometimes spear or guardian" }]
  bearer: Ívarr the Boneless, the most cunning of Ragnarr’s sons.
  source: Ragnars saga loðbrókar

- id: name-jatvardr
  name: Játvarðr
  englishName: Edward
  gender: male
  meaning: Guardian of wealth; the Norse form of Edward
  elements: [{ form: ját, meaning: "from Old English ead, wealth" }, { form: varðr, meaning: guardian }]
  bearer: Játvarðr the Good, the English king known as Edward the Confessor.
  source: Heimskringla

- id: name-jon
  name: Jón
  gender: male
  meaning: God is gracious; a Christian name
  elements: [{ form: Jón, meaning: "from Johannes, ultimately Hebrew" }]
  bearer: Jón Ögmundarson, the first bishop of Hólar.
  source: Jóns saga helga

- id: name-jokull
  name: Jökull
  englishName: Jokul
  gender: male
  meaning: Icicle, or glacier
  elements: [{ form: jökull, meaning: "icicle, glacier" }]
  bearer: Jökull, the hot-tempered son of Ingimundr the Old.
  source: Vatnsdæla saga

- id: name-jormunrekkr
  name: Jörmunrekkr
  englishName: Ermanaric
  gender: male
  meaning: Mighty ruler
  elements: [{ form: jörmun, meaning: "vast, mighty" }, { form: rekr, meaning: "ruler, mighty" }]
  bearer: King Jörmunrekkr, who sent his son to ask for Svanhildr’s hand. [[prose-edda/skaldskaparmal/50/6]]
  bearerEntryId: jormunrekkr
  source: Skáldskaparmál

- id: name-jorundr
  name: Jörundr
  englishName: Jorund
  gender: male
  meaning: Uncertain; perhaps winner in battle
  elements: [{ form: jara, meaning: battle }, { form: vindr, meaning: "uncertain: perhaps winner" }]
  bearer: Jörundr, father of Eiríkr the Red’s wife. [[eiriks-saga-rauda/eiriks-saga-rauda/2/2]]
  source: Eiríks saga rauða

- id: name-kalfr
  name: Kálfr
  englishName: Kalf
  gender: male
  meaning: Calf
  elements: [{ form: kálfr, meaning: calf }]
  bearer: Kálfr Árnason, who fights against Saint Óláfr and later brings his son to the throne.
  source: Heimskringla

- id: name-kari
  name: Kári
  gender: male
  meaning: Probably the curly-haired one
  elements: [{ form: kárr, meaning: curly }]
  bearer: Kári Sölmundarson, who escapes the burning and hunts down the burners.
  source: Njáls saga

- id: name-karl
  name: Karl
  gender: male
  meaning: Free man
  elements: [{ form: karl, meaning: "man, free man" }]
  bearer: Karl of Mærr, sent to collect the king’s tax in the Faroes and killed there.
  source: Heimskringla

- id: name-ketilbjorn
  name: Ketilbjörn
  englishName: Ketilbjorn
  gender: male
  meaning: Helmet bear
  elements: [{ form: ketill, meaning: "cauldron, helmet" }, { form: björn, meaning: bear }]
  bearer: Ketilbjörn the Old of Mosfell, who hid his silver on the mountain.
  source: Landnámabók

- id: name-ketill
  name: Ketill
  englishName: Ketil
  gender: male
  meaning: Cauldron, or helmet
  elements: [{ form: ketill, meaning: "cauldron, helmet" }]
  bearer: Ketill Flat-Nose, father of Auðr the Deep-Minded. [[eiriks-saga-rauda/eiriks-saga-rauda/1/2]]
  source: Eiríks saga rauða

- id: name-kjallakr
  name: Kjallakr
  englishName: Kjallak
  gender: male
  meaning: The Norse form of Irish Cellach
  elements: [{ form: Cellach, meaning: an Irish name }]
  bearer: Kjallakr the Old of Bjarnarhöfn, ancestor of the Kjalleklingar.
  source: Eyrbyggja saga

- id: name-kjartan
  name: Kjartan
  gender: male
  meaning: Probably a short form of Irish Muirchertach
  elements: [{ form: Muirchertach, meaning: "an Irish name, often explained as mariner" }]
  bearer: Kjartan Óláfsson, whom Guðrún loves and has killed.
  source: Laxdæla saga

- id: name-knutr
  name: Knútr
  englishName: Canute
  gender: male
  meaning: Knot
  elements: [{ form: knútr, meaning: knot }]
  bearer: Knútr the Great, king of Denmark and England.
  source: Heimskringla

- id: name-kolbeinn
  name: Kolbeinn
  englishName: Kolbein
  gender: male
  meaning: Black-leg
  elements: [{ form: kol, meaning: "coal, and so dark" }, { form: bein, meaning: "leg, bone" }]
  bearer: Kolbeinn, who shelters Önundr Tree-Foot in Rogaland.
  source: Grettis saga

- id: name-kolbjorn
  name: Kolbjörn
  englishName: Kolbjorn
  gender: male
  meaning: Black bear
  elements: [{ form: kol, meaning: "coal, and so dark" }, { form: björn, meaning: bear }]
  bearer: Kolbjörn the Marshal, who leaps from the Long Serpent when King Óláfr does.
  source: Heimskringla

- id: name-kollr
  name: Kollr
  englishName: Koll
  gender: male
  meaning: Head, or bald crown
  elements: [{ form: kollr, meaning: crown of the head }]
  bearer: Kollr of the Dales, who comes to Iceland with Unnr the Deep-Minded.
  source: Laxdæla saga

- id: name-kolr
  name: Kolr
  englishName: Kol
  gender: male
  meaning: The coal-black one
  elements: [{ form: kol, meaning: "coal, and so dark" }]
  bearer: Kolr, the slave who owns the sword Grásíða.
  source: Gísla saga

- id: name-kolskeggr
  name: Kolskeggr
  englishName: Kolskegg
  gender: male
  meaning: Black-beard
  elements: [{ form: kol, meaning: "coal, and so dark" }, { form: skegg, meaning: beard }]
  bearer: Kolskeggr, who keeps his word and sails abroad when his brother Gunnarr turns back.
  source: Njáls saga

- id: name-kormakr
  name: Kormákr
  englishName: Kormak
  gender: male
  meaning: The Norse form of Irish Cormac
  elements: [{ form: Cormac, meaning: an Irish name }]
  bearer: Kormákr Ögmundarson, the poet who loves Steingerðr and misses their wedding.
  source: Kormáks saga

- id: name-lambi
  name: Lambi
  gender: male
  meaning: Lamb
  elements: [{ form: lamb, meaning: lamb }]
  bearer: Lambi Þorbjarnarson, Melkorka’s son, one of the party that attacks Bolli.
  source: Laxdæla saga

- id: name-leifr
  name: Leifr
  englishName: Leif
  gender: male
  meaning: Heir
  elements: [{ form: leifr, meaning: "heir, descendant" }]
  bearer: Leifr the Lucky, who came upon lands of wild wheat and grapevines. [[eiriks-saga-rauda/eiriks-saga-rauda/5/10]]
  bearerEntryId: leifr
  source: Eiríks saga rauða

- id: name-ljotr
  name: Ljótr
  englishName: Ljot
  gender: male
  meaning: Perhaps bright; the same word also means ugly
  elements: [{ form: ljótr, meaning: "probably bright, in names; the common adjective means ugly" }]
  bearer: Ljótr the Pale, a berserk whom Egill kills in a duel.
  source: Egils saga

- id: name-lodinn
  name: Loðinn
  englishName: Lodin
  gender: male
  meaning: The shaggy one
  elements: [{ form: loðinn, meaning: shaggy }]
  bearer: Loðinn, a merchant who buys Queen Ástríðr out of slavery and marries her.
  source: Heimskringla

- id: name-loptr
  name: Loptr
  englishName: Loft
  gender: male
  meaning: Air, or loft
  elements: [{ form: lopt, meaning: "air, sky; also loft" }]
  bearer: Loptr the Old, who sailed to Norway every third summer to sacrifice.
  source: Landnámabók

- id: name-magnus
  name: Magnús
  gender: male
  meaning: Great
  elements: [{ form: magnus, meaning: Latin for great }]
  bearer: Magnús the Good, named after Charlemagne by the poet Sighvatr.
  source: Heimskringla

- id: name-mar
  name: Már
  gender: male
  meaning: Gull
  elements: [{ form: már, meaning: gull }]
  bearer: Már Hallvarðsson, an uncle of Snorri the Priest.
  source: Eyrbyggja saga

- id: name-mordr
  name: Mörðr
  englishName: Mord
  gender: male
  meaning: Marten
  elements: [{ form: mörðr, meaning: marten }]
  bearer: Mörðr Valgarðsson, whose slanders set Njáll’s sons against their foster-brother.
  source: Njáls saga

- id: name-njall
  name: Njáll
  englishName: Njal
  gender: male
  meaning: The Norse form of Irish Niall
  elements: [{ form: Niall, meaning: an Irish name }]
  bearer: Njáll Þorgeirsson, the beardless lawyer who is burned in his house.
  source: Njáls saga

- id: name-oddleifr
  name: Oddleifr
  englishName: Oddleif
  gender: male
  meaning: Heir of the spear point
  elements: [{ form: oddr, meaning: point of a weapon }, { form: leifr, meaning: "heir, descendant" }]
  bearer: Oddleifr of Barðaströnd, son of Geirleifr.
  source: Eyrbyggja saga

- id: name-oddr
  name: Oddr
  englishName: Odd
  gender: male
  meaning: Weapon point
  elements: [{ form: oddr, meaning: point of a weapon }]
  bearer: Arrow-Oddr, fated to live three hundred years and die by his horse’s skull.
  source: Örvar-Odds saga

- id: name-ofeigr
  name: Ófeigr
  englishName: Ofeig
  gender: male
  meaning: Not doomed to die
  elements: [{ form: ó, meaning: not }, { form: feigr, meaning: doomed }]
  bearer: Ófeigr, the shabby old man who outwits eight chieftains for his son.
  source: Bandamanna saga

- id: name-olafr
  name: Óláfr
  englishName: Olaf
  gender: male
  meaning: Heir of the ancestors
  elements: [{ form: anu, meaning: ancestor (a reconstructed Proto-Norse word) }, { form: leifr, meaning: "heir, descendant" }]
  bearer: King Óláfr Tryggvason, who sent Leifr to preach Christianity in Greenland. [[eiriks-saga-rauda/eiriks-saga-rauda/5/7]] [[eiriks-saga-rauda/eiriks-saga-rauda/5/8]]
  source: Eiríks saga rauða

- id: name-ormr
  name: Ormr
  englishName: Orm
  gender: male
  meaning: Serpent
  elements: [{ form: ormr, meaning: serpent }]
  bearer: Ormr of Arnarstapi, Guðríðr’s foster-father. [[eiriks-saga-rauda/eiriks-saga-rauda/3/3]]
  source: Eiríks saga rauða

- id: name-ospakr
  name: Óspakr
  englishName: Ospak
  gender: male
  meaning: The unruly one
  elements: [{ form: ó, meaning: not }, { form: spakr, meaning: "quiet, wise" }]
  bearer: Óspakr, a viking who goes over to King Brian before Clontarf.
  source: Njáls saga

- id: name-osvifr
  name: Ósvífr
  englishName: Osvif
  gender: male
  meaning: Probably the unyielding one
  elements: [{ form: ó, meaning: not }, { form: svífr, meaning: yielding }]
  bearer: Ósvífr of Laugar, Guðrún’s father.
  source: Laxdæla saga

- id: name-otkell
  name: Otkell
  englishName: Otkel
  gender: male
  meaning: Probably spear point and helmet
  elements: [{ form: oddr, meaning: point of a weapon }, { form: kell, meaning: "short for ketill, cauldron or helmet" }]
  bearer: Otkell of Kirkjubær, who will not sell Gunnarr hay or food in a famine.
  source: Njáls saga

- id: name-ottarr
  name: Óttarr
  englishName: Ottar
  gender: male
  meaning: Probably dreaded warrior
  elements: [{ form: ótti, meaning: "fear, dread" }, { form: -arr, meaning: "usually warrior, sometimes spear or guardian" }]
  bearer: Young Óttarr, who built an altar and always trusted in the Ásynjur. [[poetic-edda/hyndluljod/10]]
  source: Hyndluljóð

- id: name-ragnarr
  name: Ragnarr
  englishName: Ragnar
  gender: male
  meaning: Warrior of the powers, or counsel and army
  elements: [{ form: regin, meaning: "the ruling powers, or counsel" }, { form: -arr, meaning: "usually warrior, sometimes spear or guardian" }]
  bearer: Ragnarr Shaggy-Breeches, praised in a poem by Bragi the Old. [[prose-edda/skaldskaparmal/51/3]]
  bearerEntryId: ragnarr
  source: Skáldskaparmál

- id: name-randver
  name: Randvér
  gender: male
  meaning: Perhaps shield fighter
  elements: [{ form: rönd, meaning: shield rim }, { form: vér, meaning: "perhaps fighter, or priest" }]
  bearer: Randvér, sent by his father Jörmunrekkr to fetch Svanhildr. [[prose-edda/skaldskaparmal/50/6]]
  source: Skáldskaparmál

- id: name-raudr
  name: Rauðr
  englishName: Raud
  gender: male
  meaning: The red one
  elements: [{ form: rauðr, meaning: red }]
  bearer: Rauðr of Friðarey, Gísli’s grandfather.
  source: Gísla saga

- id: name-refr
  name: Refr
  englishName: Ref
  gender: male
  meaning: Fox
  elements: [{ form: refr, meaning: fox }]
  bearer: Refr the Sly, who builds an ingenious stronghold in Greenland.
  source: Króka-Refs saga

- id: name-runolfr
  name: Runólfr
  englishName: Runolf
  gender: male
  meaning: Secret and wolf
  elements: [{ form: rún, meaning: "secret, rune" }, { form: ólfr, meaning: "a form of úlfr, wolf" }]
  bearer: Runólfr of Dalr, a chieftain of southern Iceland.
  source: Njáls saga

- id: name-rognvaldr
  name: Rögnvaldr
  englishName: Rognvald
  gender: male
  meaning: Ruler with the powers’ might, or wise ruler
  elements: [{ form: regin, meaning: "the ruling powers, or counsel" }, { form: valdr, meaning: ruler }]
  bearer: Earl Rögnvaldr of Mærr, who at last cuts King Haraldr’s hair.
  source: Heimskringla

- id: name-samr
  name: Sámr
  englishName: Sam
  gender: male
  meaning: The dark one
  elements: [{ form: sámr, meaning: swarthy }]
  bearer: Sámr Bjarnason, who defeats Hrafnkell at law and unwisely spares him.
  source: Hrafnkels saga

- id: name-sigfuss
  name: Sigfúss
  englishName: Sigfus
  gender: male
  meaning: Eager for victory
  elements: [{ form: sigr, meaning: victory }, { form: fúss, meaning: eager }]
  bearer: Sigfúss, the father of Þráinn.
  source: Njáls saga

- id: name-siggeirr
  name: Siggeirr
  englishName: Siggeir
  gender: male
  meaning: Victory spear
  elements: [{ form: sigr, meaning: victory }, { form: geirr, meaning: spear }]
  bearer: King Siggeirr of Gautland, who asked for Signý’s hand. [[volsunga-saga/volsunga-saga/3/1]]
  source: Völsunga saga

- id: name-sighvatr
  name: Sighvatr
  englishName: Sigvat
  gender: male
  meaning: Keen for victory
  elements: [{ form: sigr, meaning: victory }, { form: hvatr, meaning: "keen, bold" }]
  bearer: Sighvatr Þórðarson, Saint Óláfr’s poet and friend.
  source: Heimskringla

- id: name-sigmundr
  name: Sigmundr
  englishName: Sigmund
  gender: male
  meaning: Victorious protector
  elements: [{ form: sigr, meaning: victory }, { form: mundr, meaning: protector }]
  bearer: Sigmundr, the eldest of Völsungr’s ten sons. [[volsunga-saga/volsunga-saga/2/8]]
  bearerEntryId: sigmundr
  source: Völsunga saga

- id: name-sigtryggr
  name: Sigtryggr
  englishName: Sigtrygg
  gender: male
  meaning: Sure of victory
  elements: [{ form: sigr, meaning: victory }, { form: tryggr, meaning: "true, trusty" }]
  bearer: Sigtryggr Silk-Beard, king of Dublin.
  source: Gunnlaugs saga ormstungu

- id: name-sigurdr
  name: Sigurðr
  englishName: Sigurd
  gender: male
  meaning: Guardian of victory
  elements: [{ form: sigr, meaning: victory }, { form: varðr, meaning: guardian }]
  bearer: Sigurðr, the son of Sigmundr and Hjördís. [[poetic-edda/fra-dauda-sinfjotla/1/5]]
  bearerEntryId: sigurdr
  source: Frá dauða Sinfjötla

- id: name-sigvaldi
  name: Sigvaldi
  englishName: Sigvald
  gender: male
  meaning: Ruler of victory
  elements: [{ form: sigr, meaning: victory }, { form: valdr, meaning: ruler }]
  bearer: Earl Sigvaldi of Jómsborg, who lures Óláfr Tryggvason into an ambush.
  source: Heimskringla

- id: name-sinfjotli
  name: Sinfjötli
  englishName: Sinfjotli
  gender: male
  meaning: Uncertain; perhaps a veiled name for a wolf
  elements: [{ form: sin, meaning: "uncertain: perhaps sinew or cinder" }, { form: fjötli, meaning: "perhaps spotted, pale-footed" }]
  bearer: Sinfjötli, the eldest son of Sigmundr. [[poetic-edda/fra-dauda-sinfjotla/1/1]]
  bearerEntryId: sinfjotli
  source: Frá dauða Sinfjötla

- id: name-skapti
  name: Skapti
  englishName: Skafti
  gender: male
  meaning: Shaft
  elements: [{ form: skapt, meaning: shaft }]
  bearer: Skapti Þóroddsson, the lawspeaker who set up the Fifth Court.
  source: Íslendingabók

- id: name-skarphedinn
  name: Skarpheðinn
  englishName: Skarphedin
  gender: male
  meaning: Sharp Heðinn; literally stiff fur coat
  elements: [{ form: skarpr, meaning: "sharp, or shrivelled and stiff" }, { form: heðinn, meaning: fur coat }]
  bearer: Skarpheðinn, Njáll’s eldest son, known for his grin and his axe.
  source: Njáls saga

- id: name-skeggi
  name: Skeggi
  gender: male
  meaning: The bearded one
  elements: [{ form: skegg, meaning: beard }]
  bearer: Skeggi the Dueller, who loses a leg to Gísli.
  source: Gísla saga

- id: name-skjoldr
  name: Skjöldr
  englishName: Skjold
  gender: male
  meaning: Shield
  elements: [{ form: skjöldr, meaning: shield }]
  bearer: Skjöldr, Óðinn’s son, from whom the Skjöldung kings descend. [[prose-edda/skaldskaparmal/52/1]]
  source: Skáldskaparmál

- id: name-skuli
  name: Skúli
  gender: male
  meaning: Probably protector
  elements: [{ form: skýla, meaning: to shelter }]
  bearer: Earl Skúli, whom Snorri praises together with King Hákon.
  source: Háttatal

- id: name-snorri
  name: Snorri
  gender: male
  meaning: Probably attacker, or the unruly one
  elements: [{ form: snerra, meaning: onslaught }]
  bearer: Snorri, Karlsefni’s son, born in the first autumn of the Vínland voyage. [[eiriks-saga-rauda/eiriks-saga-rauda/12/6]]
  source: Eiríks saga rauða

- id: name-snaebjorn
  name: Snæbjörn
  englishName: Snaebjorn
  gender: male
  meaning: Snow bear
  elements: [{ form: snær, meaning: snow }, { form: björn, meaning: bear }]
  bearer: Snæbjörn galti, who sailed in search of Gunnbjörn’s Skerries.
  source: Landnámabók

- id: name-soti
  name: Sóti
  gender: male
  meaning: The sooty one
  elements: [{ form: sót, meaning: soot }]
  bearer: Sóti, a dead viking whose mound Hörðr breaks open.
  source: Harðar saga

- id: name-starkadr
  name: Starkaðr
  englishName: Starkad
  gender: male
  meaning: Probably strong warrior
  elements: [{ form: sterkr, meaning: strong }, { form: höðr, meaning: warrior }]
  bearer: Starkaðr, the champion whom Óðinn blesses and Þórr curses.
  source: Gautreks saga

- id: name-steinarr
  name: Steinarr
  englishName: Steinar
  gender: male
  meaning: Stone warrior
  elements: [{ form: steinn, meaning: stone }, { form: -arr, meaning: "usually warrior, sometimes spear or guardian" }]
  bearer: Steinarr Önundarson, who quarrels with Egill’s son over grazing.
  source: Egils saga

- id: name-steingrimr
  name: Steingrímr
  englishName: Steingrim
  gender: male
  meaning: Stone mask
  elements: [{ form: steinn, meaning: stone }, { form: grímr, meaning: masked or helmeted one }]
  bearer: Steingrímr, the settler of Steingrímsfjörðr.
  source: Landnámabók

- id: name-steinkell
  name: Steinkell
  englishName: Stenkil
  gender: male
  meaning: Stone helmet
  elements: [{ form: steinn, meaning: stone }, { form: kell, meaning: "short for ketill, cauldron or helmet" }]
  bearer: Steinkell, king of the Swedes.
  source: Heimskringla

- id: name-steinn
  name: Steinn
  englishName: Stein
  gender: male
  meaning: Stone
  elements: [{ form: steinn, meaning: stone }]
  bearer: Steinn, whose father gives him to Þórr and renames him Þorsteinn.
  source: Eyrbyggja saga

- id: name-steinolfr
  name: Steinólfr
  englishName: Steinolf
  gender: male
  meaning: Stone wolf
  elements: [{ form: steinn, meaning: stone }, { form: ólfr, meaning: "a form of úlfr, wolf" }]
  bearer: Steinólfr the Short, who settled in Fagridalr.
  source: Landnámabók

- id: name-steinthorr
  name: Steinþórr
  englishName: Steinthor
  gender: male
  meaning: Stone and Þórr
  elements: [{ form: steinn, meaning: stone }, { form: Þór, meaning: the god Þórr }]
  bearer: Steinþórr of Eyrr, counted one of the three best fighters in Iceland.
  source: Eyrbyggja saga

- id: name-stufr
  name: Stúfr
  englishName: Stuf
  gender: male
  meaning: Stump
  elements: [{ form: stúfr, meaning: stump }]
  bearer: Stúfr, a blind poet who entertains King Haraldr late into the night.
  source: Stúfs þáttr

- id: name-sturla
  name: Sturla
  gender: male
  meaning: Probably the restless or disturbing one
  elements: [{ form: sturla, meaning: to disturb }]
  bearer: Sturla Þórðarson of Hvammr, Snorri Sturluson’s father.
  source: Sturlunga saga

- id: name-styrbjorn
  name: Styrbjörn
  englishName: Styrbjorn
  gender: male
  meaning: Battle bear
  elements: [{ form: styrr, meaning: "battle, uproar" }, { form: björn, meaning: bear }]
  bearer: Styrbjörn the Strong, who falls at Fýrisvellir in Sweden.
  source: Eyrbyggja saga

- id: name-styrmir
  name: Styrmir
  gender: male
  meaning: The stormy one
  elements: [{ form: stormr, meaning: storm }]
  bearer: Styrmir of Ásgeirsá, one of the eight confederate chieftains.
  source: Bandamanna saga

- id: name-styrr
  name: Styrr
  englishName: Styr
  gender: male
  meaning: Uproar, battle
  elements: [{ form: styrr, meaning: "battle, uproar" }]
  bearer: Styrr, who escorted the outlawed Eiríkr out past the islands. [[eiriks-saga-rauda/eiriks-saga-rauda/2/6]]
  source: Eiríks saga rauða

- id: name-sumarlidi
  name: Sumarliði
  englishName: Somerled
  gender: male
  meaning: Summer traveller
  elements: [{ form: sumar, meaning: summer }, { form: liði, meaning: traveller }]
  bearer: Sumarliði, a son of Earl Sigurðr the Stout.
  source: Orkneyinga saga

- id: name-svanr
  name: Svanr
  englishName: Svan
  gender: male
  meaning: Swan
  elements: [{ form: svanr, meaning: swan }]
  bearer: Svanr, Hallgerðr’s uncle, who calls down fog on his enemies.
  source: Njáls saga

- id: name-svartr
  name: Svartr
  englishName: Svart
  gender: male
  meaning: The black one
  elements: [{ form: svartr, meaning: black }]
  bearer: Svartr, Njáll’s servant, the first to die in the wives’ feud.
  source: Njáls saga

- id: name-sveinbjorn
  name: Sveinbjörn
  englishName: Sveinbjorn
  gender: male
  meaning: Young man and bear
  elements: [{ form: sveinn, meaning: young man }, { form: björn, meaning: bear }]
  bearer: Sveinbjörn, father of the physician Hrafn.
  source: Hrafns saga Sveinbjarnarsonar

- id: name-sveinn
  name: Sveinn
  englishName: Sven
  gender: male
  meaning: Young man
  elements: [{ form: sveinn, meaning: young man }]
  bearer: Sveinn Fork-Beard, king of Denmark.
  source: Heimskringla

- id: name-sverrir
  name: Sverrir
  englishName: Sverre
  gender: male
  meaning: Probably the wild or restless one
  elements: [{ form: sverra, meaning: "to swirl, to swing" }]
  bearer: Sverrir, a priest from the Faroes who fought his way to the throne of Norway.
  source: Sverris saga

- id: name-svipdagr
  name: Svipdagr
  englishName: Svipdag
  gender: male
  meaning: Perhaps sudden day
  elements: [{ form: svipr, meaning: "sudden movement, flash" }, { form: dagr, meaning: day }]
  bearer: Svipdagr, who served with his brother among Hrólfr kraki’s berserks. [[prose-edda/skaldskaparmal/54/2]]
  source: Skáldskaparmál

- id: name-saemundr
  name: Sæmundr
  englishName: Saemund
  gender: male
  meaning: Sea protector
  elements: [{ form: sær, meaning: sea }, { form: mundr, meaning: protector }]
  bearer: Sæmundr the Learned, the priest to whom Ari showed his history.
  source: Íslendingabók

- id: name-solvi
  name: Sölvi
  englishName: Solvi
  gender: male
  meaning: Uncertain; perhaps the sallow one
  elements: [{ form: sölr, meaning: "sallow; or salr, hall" }]
  bearer: Sölvi klofi, a king’s son who keeps up the fight against Haraldr Fine-Hair.
  source: Heimskringla

- id: name-sorli
  name: Sörli
  englishName: Sorli
  gender: male
  meaning: Probably the little armoured one
  elements: [{ form: sörvi, meaning: an old word linked with armour }]
  bearer: Sörli, whose fall with Hamðir is told by Bragi the Old. [[prose-edda/skaldskaparmal/51/3]]
  source: Skáldskaparmál

- id: name-teitr
  name: Teitr
  englishName: Teit
  gender: male
  meaning: The cheerful one
  elements: [{ form: teitr, meaning: glad }]
  bearer: Teitr Ísleifsson, Ari’s foster-father and the wisest man he knew.
  source: Íslendingabók

- id: name-tindr
  name: Tindr
  englishName: Tind
  gender: male
  meaning: Spike, or peak
  elements: [{ form: tindr, meaning: "spike, peak" }]
  bearer: Tindr Hallkelsson, a poet of the battle against the Jómsvikings.
  source: Heimskringla

- id: name-toki
  name: Tóki
  gender: male
  meaning: A pet form, probably of Þorkell
  elements: [{ form: Þór, meaning: the god Þórr }, { form: kell, meaning: "short for ketill, cauldron or helmet" }]
  bearer: Tóki, Gormr’s son, who did not flee at Uppsala.
  source: Runestones of Hällestad, Skåne

- id: name-torfi
  name: Torfi
  gender: male
  meaning: Turf; also explained as a short form of Þorfinnr
  elements: [{ form: torf, meaning: turf }]
  bearer: Torfi Valbrandsson, Hörðr’s hostile uncle.
  source: Harðar saga

- id: name-tosti
  name: Tósti
  englishName: Tostig
  gender: male
  meaning: A pet form of Þorsteinn
  elements: [{ form: Þór, meaning: the god Þórr }, { form: steinn, meaning: stone }]
  bearer: Earl Tósti, who falls fighting his brother at Stamford Bridge.
  source: Heimskringla

- id: name-tryggvi
  name: Tryggvi
  englishName: Tryggve
  gender: male
  meaning: The trusty one
  elements: [{ form: tryggr, meaning: "true, trusty" }]
  bearer: King Tryggvi, father of Óláfr Tryggvason.
  source: Heimskringla

- id: name-ulfarr
  name: Úlfarr
  englishName: Ulfar
  gender: male
  meaning: Wolf warrior
  elements: [{ form: úlfr, meaning: wolf }, { form: -arr, meaning: "usually warrior, sometimes spear or guardian" }]
  bearer: Úlfarr the Champion, who dies in a duel rather than give up his land.
  source: Eyrbyggja saga

- id: name-ulfhedinn
  name: Úlfheðinn
  englishName: Ulfhedin
  gender: male
  meaning: Wolfskin coat
  elements: [{ form: úlfr, meaning: wolf }, { form: heðinn, meaning: fur coat }]
  bearer: Úlfheðinn Gunnarsson, a lawspeaker and one of Ari’s informants.
  source: Íslendingabók

- id: name-ulfljotr
  name: Úlfljótr
  englishName: Ulfljot
  gender: male
  meaning: Probably wolf-bright
  elements: [{ form: úlfr, meaning: wolf }, { form: ljótr, meaning: "probably bright, in names; the common adjective means ugly" }]
  bearer: Úlfljótr, who brought Iceland its first laws from Norway.
  source: Íslendingabók

- id: name-ulfr
  name: Úlfr
  englishName: Ulf
  gender: male
  meaning: Wolf
  elements: [{ form: úlfr, meaning: wolf }]
  bearer: Úlfr Uggason, the poet of Húsdrápa. [[prose-edda/skaldskaparmal/12/1]]
  source: Skáldskaparmál

- id: name-uni
  name: Uni
  gender: male
  meaning: The contented one
  elements: [{ form: una, meaning: to be content }]
  bearer: Uni the Dane, sent by King Haraldr to win Iceland for him.
  source: Landnámabók

- id: name-vagn
  name: Vagn
  gender: male
  meaning: Wagon
  elements: [{ form: vagn, meaning: wagon }]
  bearer: Vagn Ákason, who joins the Jómsvikings at the age of twelve.
  source: Jómsvíkinga saga

- id: name-valgardr
  name: Valgarðr
  englishName: Valgard
  gender: male
  meaning: Perhaps guard of the slain
  elements: [{ form: valr, meaning: the slain; or perhaps foreign }, { form: garðr, meaning: "enclosure, protection" }]
  bearer: Valgarðr the Grey, who urges his son Mörðr to ruin Njáll’s family.
  source: Njáls saga

- id: name-valthjofr
  name: Valþjófr
  englishName: Waltheof
  gender: male
  meaning: Perhaps foreign servant
  elements: [{ form: valr, meaning: the slain; or perhaps foreign }, { form: þjófr, meaning: "probably servant, in names; the common noun means thief" }]
  bearer: Valþjófr, whose farm was hit by a landslide that Eiríkr’s slaves set off. [[eiriks-saga-rauda/eiriks-saga-rauda/2/3]]
  source: Eiríks saga rauða

- id: name-vebjorn
  name: Vébjörn
  englishName: Vebjorn
  gender: male
  meaning: Holy bear
  elements: [{ form: vé, meaning: sanctuary; holy }, { form: björn, meaning: bear }]
  bearer: Vébjörn, the champion of the men of Sogn.
  source: Gísla saga

- id: name-vegeirr
  name: Végeirr
  englishName: Vegeir
  gender: male
  meaning: Holy spear
  elements: [{ form: vé, meaning: sanctuary; holy }, { form: geirr, meaning: spear }]
  bearer: Végeirr of Sogn, a great sacrificer whose children all had names in Vé-.
  source: Landnámabók

- id: name-vemundr
  name: Vémundr
  englishName: Vemund
  gender: male
  meaning: Protector of the sanctuary
  elements: [{ form: vé, meaning: sanctuary; holy }, { form: mundr, meaning: protector }]
  bearer: Vémundr kögurr, the quarrelsome nephew of Áskell.
  source: Reykdæla saga

- id: name-vermundr
  name: Vermundr
  englishName: Vermund
  gender: male
  meaning: Probably defender and protector
  elements: [{ form: verja, meaning: to defend }, { form: mundr, meaning: protector }]
  bearer: Vermundr the Slender, who brings home two berserks and regrets it.
  source: Eyrbyggja saga

- id: name-vestarr
  name: Vestarr
  englishName: Vestar
  gender: male
  meaning: Western warrior
  elements: [{ form: vestr, meaning: west }, { form: -arr, meaning: "usually warrior, sometimes spear or guardian" }]
  bearer: Vestarr, who came to Iceland with his aged father and settled at Eyrr.
  source: Eyrbyggja saga

- id: name-vesteinn
  name: Vésteinn
  englishName: Vestein
  gender: male
  meaning: Holy stone
  elements: [{ form: vé, meaning: sanctuary; holy }, { form: steinn, meaning: stone }]
  bearer: Vésteinn, Gísli’s brother-in-law, speared in his bed.
  source: Gísla saga

- id: name-vetrlidi
  name: Vetrliði
  englishName: Vetrlidi
  gender: male
  meaning: Winter traveller; a word for a yearling bear
  elements: [{ form: vetr, meaning: winter }, { form: liði, meaning: traveller }]
  bearer: Vetrliði, a poet killed by the missionary Þangbrandr.
  source: Njáls saga

- id: name-vifill
  name: Vífill
  englishName: Vifil
  gender: male
  meaning: Uncertain; perhaps beetle
  elements: [{ form: vífill, meaning: beetle; perhaps also an old word for a priest }]
  bearer: Vífill, a captive of great family whom Auðr freed. [[eiriks-saga-rauda/eiriks-saga-rauda/1/7]]
  source: Eiríks saga rauða

- id: name-vigfuss
  name: Vigfúss
  englishName: Vigfus
  gender: male
  meaning: Eager for battle
  elements: [{ form: víg, meaning: battle }, { form: fúss, meaning: eager }]
  bearer: Vigfúss of Drápuhlíð, who sends a slave to kill Snorri the Priest.
  source: Eyrbyggja saga

- id: name-viglundr
  name: Víglundr
  englishName: Viglund
  gender: male
  meaning: Battle tree, a poet’s word for a warrior
  elements: [{ form: víg, meaning: battle }, { form: lundr, meaning: "grove, tree" }]
  bearer: Víglundr, the faithful lover of Ketilríðr.
  source: Víglundar saga

- id: name-vikingr
  name: Víkingr
  englishName: Viking
  gender: male
  meaning: Viking
  elements: [{ form: víkingr, meaning: sea raider }]
  bearer: Víkingr, grandfather of Þorkell the Wealthy of Alviðra.
  source: Gísla saga

- id: name-vilhjalmr
  name: Vilhjálmr
  englishName: William
  gender: male
  meaning: Will and helmet; the Norse form of William
  elements: [{ form: vili, meaning: will }, { form: hjálmr, meaning: helmet }]
  bearer: Vilhjálmr the Bastard, the Norman conqueror of England.
  source: Heimskringla

- id: name-vilmundr
  name: Vilmundr
  englishName: Vilmund
  gender: male
  meaning: Willing protector
  elements: [{ form: vili, meaning: will }, { form: mundr, meaning: protector }]
  bearer: Vilmundr, the lover of King Heiðrekr’s daughter. [[poetic-edda/oddrunargratr/0/1]]
  source: Oddrúnargrátr

- id: name-volundr
  name: Völundr
  englishName: Wayland
  gender: male
  meaning: Uncertain; perhaps the crafty one
  elements: [{ form: Völundr, meaning: "an old Germanic name, often linked with vél, craft" }]
  bearer: Völundr, one of three sons of the king of the Finns. [[poetic-edda/volundarkvida/0/1]]
  bearerEntryId: volundr
  source: Völundarkviða

- id: name-yngvarr
  name: Yngvarr
  englishName: Ingvar
  gender: male
  meaning: Ing’s warrior
  elements: [{ form: Ing, meaning: "Ingi or Yngvi, a name linked with the god Freyr" }, { form: -arr, meaning: "usually warrior, sometimes spear or guardian" }]
  bearer: Yngvarr the Far-Travelled, who leads a doomed expedition to the east.
  source: Yngvars saga víðförla

- id: name-thjodolfr
  name: Þjóðólfr
  englishName: Thjodolf
  gender: male
  meaning: Wolf of the people
  elements: [{ form: þjóð, meaning: people }, { form: ólfr, meaning: "a form of úlfr, wolf" }]
  bearer: Þjóðólfr of Hvinir, the poet of Ynglingatal.
  source: Heimskringla

- id: name-thjodrekr
  name: Þjóðrekr
  englishName: Theodoric
  gender: male
  meaning: Ruler of the people
  elements: [{ form: þjóð, meaning: people }, { form: rekr, meaning: "ruler, mighty" }]
  bearer: King Þjóðrekr, who shared his sorrows with Guðrún at Atli’s court. [[poetic-edda/gudrunarkvida-2/0/1]]
  source: Guðrúnarkviða II

- id: name-thjostolfr
  name: Þjóstólfr
  englishName: Thjostolf
  gender: male
  meaning: Angry wolf
  elements: [{ form: þjóstr, meaning: anger }, { form: ólfr, meaning: "a form of úlfr, wolf" }]
  bearer: Þjóstólfr, Hallgerðr’s foster-father, who kills two of her husbands.
  source: Njáls saga

- id: name-thorarinn
  name: Þórarinn
  englishName: Thorarin
  gender: male
  meaning: Þórr’s hearth, or Þórr’s eagle
  elements: [{ form: Þór, meaning: the god Þórr }, { form: arinn, meaning: "hearth; or perhaps an old form of örn, eagle" }]
  bearer: Þórarinn the Black of Mávahlíð, a peaceable man goaded into killing.
  source: Eyrbyggja saga

- id: name-thorbergr
  name: Þorbergr
  englishName: Thorberg
  gender: male
  meaning: Þórr’s protection
  elements: [{ form: Þór, meaning: the god Þórr }, { form: berg, meaning: "help, protection" }]
  bearer: Þorbergr skafhögg, the shipwright of the Long Serpent.
  source: Heimskringla

- id: name-thorbjorn
  name: Þorbjörn
  englishName: Thorbjorn
  gender: male
  meaning: Þórr’s bear
  elements: [{ form: Þór, meaning: the god Þórr }, { form: björn, meaning: bear }]
  bearer: Þorbjörn Vífilsson, the father of Guðríðr. [[eiriks-saga-rauda/eiriks-saga-rauda/3/2]]
  source: Eiríks saga rauða

- id: name-thorbrandr
  name: Þorbrandr
  englishName: Thorbrand
  gender: male
  meaning: Þórr’s sword
  elements: [{ form: Þór, meaning: the god Þórr }, { form: brandr, meaning: "sword, or firebrand" }]
  bearer: Þorbrandr Snorrason, whose sword Freydís took up after he fell. [[eiriks-saga-rauda/eiriks-saga-rauda/11/9]]
  source: Eiríks saga rauða

- id: name-thordr
  name: Þórðr
  englishName: Thord
  gender: male
  meaning: Þórr’s peace; a contracted form
  elements: [{ form: Þór, meaning: the god Þórr }, { form: röðr, meaning: "a form of friðr, peace" }]
  bearer: Þórðr Horse-Head, the father of Þorfinnr Karlsefni. [[eiriks-saga-rauda/eiriks-saga-rauda/7/2]]
  source: Eiríks saga rauða

- id: name-thorfinnr
  name: Þorfinnr
  englishName: Thorfinn
  gender: male
  meaning: Þórr and Finn
  elements: [{ form: Þór, meaning: the god Þórr }, { form: finnr, meaning: "Finn, the Norse word for a Sámi" }]
  bearer: Þorfinnr Karlsefni, the merchant who led a voyage in search of Vínland. [[eiriks-saga-rauda/eiriks-saga-rauda/7/2]] [[eiriks-saga-rauda/eiriks-saga-rauda/8/1]]
  bearerEntryId: thorfinnr-karlsefni
  source: Eiríks saga rauða

- id: name-thorgautr
  name: Þorgautr
  englishName: Thorgaut
  gender: male
  meaning: Þórr and Gaut
  elements: [{ form: Þór, meaning: the god Þórr }, { form: gautr, meaning: "Gaut, a man of Götaland" }]
  bearer: Þorgautr, the shepherd who takes Glámr’s place and is killed by his ghost.
  source: Grettis saga

- id: name-thorgeirr
  name: Þorgeirr
  englishName: Thorgeir
  gender: male
  meaning: Þórr’s spear
  elements: [{ form: Þór, meaning: the god Þórr }, { form: geirr, meaning: spear }]
  bearer: Þorgeirr the Lawspeaker, who lay under his cloak and then declared Iceland Christian.
  source: Íslendingabók

- id: name-thorgestr
  name: Þorgestr
  englishName: Thorgest
  gender: male
  meaning: Þórr’s guest
  elements: [{ form: Þór, meaning: the god Þórr }, { form: gestr, meaning: guest }]
  bearer: Þorgestr, who borrowed Eiríkr’s bench-beams and would not give them back. [[eiriks-saga-rauda/eiriks-saga-rauda/2/4]]
  source: Eiríks saga rauða

- id: name-thorgils
  name: Þorgils
  englishName: Thorgils
  gender: male
  meaning: Þórr’s hostage
  elements: [{ form: Þór, meaning: the god Þórr }, { form: gísl, meaning: "hostage, or perhaps shaft" }]
  bearer: Þorgils, Leifr’s son, who was thought to have something uncanny about him. [[eiriks-saga-rauda/eiriks-saga-rauda/5/6]]
  source: Eiríks saga rauða

- id: name-thorgnyr
  name: Þorgnýr
  englishName: Thorgny
  gender: male
  meaning: Þórr’s din
  elements: [{ form: Þór, meaning: the god Þórr }, { form: gnýr, meaning: din }]
  bearer: Þorgnýr the Lawspeaker, who faces down the Swedish king at Uppsala.
  source: Heimskringla

- id: name-thorgrimr
  name: Þorgrímr
  englishName: Thorgrim
  gender: male
  meaning: Þórr and mask
  elements: [{ form: Þór, meaning: the god Þórr }, { form: grímr, meaning: masked or helmeted one }]
  bearer: Þorgrímr, the father of Snorri the Priest.
  source: Eyrbyggja saga

- id: name-thorhallr
  name: Þórhallr
  englishName: Thorhall
  gender: male
  meaning: Þórr’s flat stone
  elements: [{ form: Þór, meaning: the god Þórr }, { form: hallr, meaning: flat stone }]
  bearer: Þórhallr the Hunter, who claimed a whale as Þórr’s reward for his poetry. [[eiriks-saga-rauda/eiriks-saga-rauda/8/14]]
  source: Eiríks saga rauða

- id: name-thorir
  name: Þórir
  englishName: Thorir
  gender: male
  meaning: Perhaps Þórr’s priest or Þórr’s fighter
  elements: [{ form: Þór, meaning: the god Þórr }, { form: vér, meaning: "perhaps priest, or fighter" }]
  bearer: Þórir the Hound, who spears Saint Óláfr at Stiklarstaðir.
  source: Heimskringla

- id: name-thorkell
  name: Þorkell
  englishName: Thorkel
  gender: male
  meaning: Þórr’s helmet or cauldron
  elements: [{ form: Þór, meaning: the god Þórr }, { form: kell, meaning: "short for ketill, cauldron or helmet" }]
  bearer: Þorkell of Herjólfsnes, who invited the prophetess to his farm. [[eiriks-saga-rauda/eiriks-saga-rauda/4/4]]
  source: Eiríks saga rauða

- id: name-thorlakr
  name: Þorlákr
  englishName: Thorlak
  gender: male
  meaning: Þórr’s play
  elements: [{ form: Þór, meaning: the god Þórr }, { form: leikr, meaning: "play, contest" }]
  bearer: Bishop Þorlákr Runólfsson, a descendant of Karlsefni. [[eiriks-saga-rauda/eiriks-saga-rauda/14/2]]
  source: Eiríks saga rauða

- id: name-thorleifr
  name: Þorleifr
  englishName: Thorleif
  gender: male
  meaning: Þórr’s heir
  elements: [{ form: Þór, meaning: the god Þórr }, { form: leifr, meaning: "heir, descendant" }]
  bearer: Þorleifr, the poet whose verses cost Earl Hákon his beard.
  source: Þorleifs þáttr jarlsskálds

- id: name-thormodr
  name: Þormóðr
  englishName: Thormod
  gender: male
  meaning: Þórr’s courage
  elements: [{ form: Þór, meaning: the god Þórr }, { form: móðr, meaning: "courage, wrath" }]
  bearer: Þormóðr, Kolbrún’s poet, who dies composing a verse after Stiklarstaðir.
  source: Fóstbræðra saga

- id: name-thoroddr
  name: Þóroddr
  englishName: Thorodd
  gender: male
  meaning: Þórr’s spear point
  elements: [{ form: Þór, meaning: the god Þórr }, { form: oddr, meaning: point of a weapon }]
  bearer: Þóroddr of Fróðá, who drowns and comes dripping to his own funeral feast.
  source: Eyrbyggja saga

- id: name-thorolfr
  name: Þórólfr
  englishName: Thorolf
  gender: male
  meaning: Þórr’s wolf
  elements: [{ form: Þór, meaning: the god Þórr }, { form: ólfr, meaning: "a form of úlfr, wolf" }]
  bearer: Þórólfr Mostr-Beard, who lets Þórr’s pillars choose his home in Iceland.
  source: Eyrbyggja saga

- id: name-thorsteinn
  name: Þorsteinn
  englishName: Thorstein
  gender: male
  meaning: Þórr’s stone
  elements: [{ form: Þór, meaning: the god Þórr }, { form: steinn, meaning: stone }]
  bearer: Þorsteinn Eiríksson, who died of a sickness in Greenland. [[eiriks-saga-rauda/eiriks-saga-rauda/6/4]] [[eiriks-saga-rauda/eiriks-saga-rauda/6/8]]
  source: Eiríks saga rauða

- id: name-thorvaldr
  name: Þorvaldr
  englishName: Thorvald
  gender: male
  meaning: Þórr and ruler
  elements: [{ form: Þór, meaning: the god Þórr }, { form: valdr, meaning: ruler }]
  bearer: Þorvaldr, son of Eiríkr the Red, shot by a one-legged creature. [[eiriks-saga-rauda/eiriks-saga-rauda/12/1]]
  source: Eiríks saga rauða

- id: name-thorvardr
  name: Þorvarðr
  englishName: Thorvard
  gender: male
  meaning: Þórr and guardian
  elements: [{ form: Þór, meaning: the god Þórr }, { form: varðr, meaning: guardian }]
  bearer: Þorvarðr, the husband of Freydís. [[eiriks-saga-rauda/eiriks-saga-rauda/8/2]]
  source: Eiríks saga rauða

- id: name-thorvidr
  name: Þorviðr
  englishName: Thorvid
  gender: male
  meaning: Þórr’s tree
  elements: [{ form: Þór, meaning: the god Þórr }, { form: viðr, meaning: "tree, wood" }]
  bearer: Þorviðr the Stammerer, a counsellor of the Swedish king.
  source: Heimskringla

- id: name-thrainn
  name: Þráinn
  englishName: Thrain
  gender: male
  meaning: The stubborn one
  elements: [{ form: þrár, meaning: stubborn }]
  bearer: Þráinn Sigfússon, killed by Skarpheðinn on the river ice.
  source: Njáls saga

- id: name-thrandr
  name: Þrándr
  englishName: Thrand
  gender: male
  meaning: Man of Trøndelag, or the thriving one
  elements: [{ form: Þrændir, meaning: the people of Trøndelag }]
  bearer: Þrándr of Gata, the wily chieftain who resists Christianity in the Faroes.
  source: Færeyinga saga

- id: name-aevarr
  name: Ævarr
  englishName: Aevar
  gender: male
  meaning: Probably everlasting warrior
  elements: [{ form: æ, meaning: ever }, { form: -arr, meaning: "usually warrior, sometimes spear or guardian" }]
  bearer: Ævarr the Old, who settled Langidalr.
  source: Landnámabók

- id: name-ogmundr
  name: Ögmundr
  englishName: Ogmund
  gender: male
  meaning: Perhaps awe-inspiring protector
  elements: [{ form: ög, meaning: "uncertain: perhaps awe, or edge" }, { form: mundr, meaning: protector }]
  bearer: Ögmundr, a viking and the father of Kormákr.
  source: Kormáks saga

- id: name-olvir
  name: Ölvir
  englishName: Olvir
  gender: male
  meaning: Uncertain; perhaps priest of the sanctuary
  elements: [{ form: öl, meaning: "uncertain: all, or an old word for a sanctuary" }, { form: vér, meaning: "perhaps priest, or fighter" }]
  bearer: Ölvir the Children’s Man, a viking who would not let children be tossed on spears.
  source: Landnámabók

- id: name-ondottr
  name: Öndóttr
  englishName: Ondott
  gender: male
  meaning: The fierce-looking one
  elements: [{ form: öndóttr, meaning: fierce-looking }]
  bearer: Öndóttr Crow, killed for keeping his grandson’s inheritance from the king.
  source: Grettis saga

- id: name-onundr
  name: Önundr
  englishName: Onund
  gender: male
  meaning: Uncertain; perhaps ancestor and winner
  elements: [{ form: anu, meaning: ancestor (a reconstructed Proto-Norse word) }, { form: vindr, meaning: "uncertain: perhaps winner" }]
  bearer: Önundr Tree-Foot, who lost a leg fighting Haraldr Fine-Hair.
  source: Grettis saga

- id: name-orlygr
  name: Örlygr
  englishName: Orlyg
  gender: male
  meaning: Warrior
  elements: [{ form: örlygi, meaning: battle }]
  bearer: Örlygr, fostered by a bishop in the Hebrides, who built a church at Esjuberg.
  source: Landnámabók

- id: name-orn
  name: Örn
  englishName: Orn
  gender: male
  meaning: Eagle
  elements: [{ form: örn, meaning: eagle }]
  bearer: Örn, a Norwegian merchant who lodges with Blund-Ketill.
  source: Hænsa-Þóris saga

- id: name-ornolfr
  name: Örnólfr
  englishName: Ornolf
  gender: male
  meaning: Eagle wolf
  elements: [{ form: örn, meaning: eagle }, { form: ólfr, meaning: "a form of úlfr, wolf" }]
  bearer: Örnólfr, the settler of Örnólfsdalr.
  source: Landnámabók

- id: name-ozurr
  name: Özurr
  englishName: Ozur
  gender: male
  meaning: Probably one who answers
  elements: [{ form: andsvar, meaning: answer }]
  bearer: Özurr toti, whom Snorri names as Queen Gunnhildr’s father.
  source: Heimskringla
