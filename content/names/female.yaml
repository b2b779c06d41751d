- id: name-aldis
  name: Aldís
  gender: female
  meaning: Probably elf lady
  elements: [{ form: al, meaning: "probably from álfr, elf" }, { form: dís, meaning: "lady, or guardian goddess" }]
  bearer: Aldís, a daughter of Ófeigr grettir.
  source: Grettis saga

- id: name-alfdis
  name: Álfdís
  gender: female
  meaning: Elf lady
  elements: [{ form: álfr, meaning: elf }, { form: dís, meaning: "lady, or guardian goddess" }]
  bearer: Álfdís, at whose wedding feast Unnr the Deep-Minded dies.
  source: Laxdæla saga

- id: name-alfeidr
  name: Álfeiðr
  englishName: Alfeid
  gender: female
  meaning: Elf-bright
  elements: [{ form: álfr, meaning: elf }, { form: eiðr, meaning: "a worn-down form of heiðr, bright" }]
  source: Landnámabók

- id: name-alfhildr
  name: Álfhildr
  englishName: Alfhild
  gender: female
  meaning: Elf battle
  elements: [{ form: álfr, meaning: elf }, { form: hildr, meaning: battle }]
  bearer: Álfhildr, the mother of King Magnús the Good.
  source: Heimskringla

- id: name-alfifa
  name: Álfífa
  gender: female
  meaning: Elf gift; the Norse form of Old English Ælfgifu
  elements: [{ form: álfr, meaning: elf }, { form: gifu, meaning: Old English for gift }]
  bearer: Álfífa, who ruled Norway with her son by Knútr the Great.
  source: Heimskringla

- id: name-almveig
  name: Álmveig
  gender: female
  meaning: Perhaps elm strength
  elements: [{ form: álmr, meaning: "elm, bow" }, { form: veig, meaning: "uncertain: perhaps strength" }]
  bearer: Álmveig, foremost of women, who bore eighteen sons. [[poetic-edda/hyndluljod/15]]
  source: Hyndluljóð

- id: name-arnbjorg
  name: Arnbjörg
  englishName: Arnbjorg
  gender: female
  meaning: Eagle protection
  elements: [{ form: örn, meaning: eagle }, { form: björg, meaning: "help, protection" }]
  bearer: Arnbjörg, a settler who lived at Arnbjargarlækr.
  source: Landnámabók

- id: name-arndis
  name: Arndís
  gender: female
  meaning: Eagle lady
  elements: [{ form: örn, meaning: eagle }, { form: dís, meaning: "lady, or guardian goddess" }]
  bearer: Arndís the Wealthy, who claimed land in Hrútafjörðr.
  source: Landnámabók

- id: name-arneidr
  name: Arneiðr
  englishName: Arneid
  gender: female
  meaning: Eagle-bright
  elements: [{ form: örn, meaning: eagle }, { form: eiðr, meaning: "a worn-down form of heiðr, bright" }]
  bearer: Arneiðr, an earl’s daughter sold as a slave, who finds buried silver.
  source: Droplaugarsona saga

- id: name-arnfridr
  name: Arnfríðr
  englishName: Arnfrid
  gender: female
  meaning: Eagle and beautiful
  elements: [{ form: örn, meaning: eagle }, { form: fríðr, meaning: "beautiful, originally beloved" }]
  source: Landnámabók

- id: name-arngerdr
  name: Arngerðr
  englishName: Arngerd
  gender: female
  meaning: Eagle protection
  elements: [{ form: örn, meaning: eagle }, { form: gerðr, meaning: "probably enclosure, protection" }]
  source: Landnámabók

- id: name-arnkatla
  name: Arnkatla
  gender: female
  meaning: Eagle helmet
  elements: [{ form: örn, meaning: eagle }, { form: katla, meaning: "feminine of ketill, cauldron or helmet" }]
  source: Landnámabók

- id: name-arnora
  name: Arnóra
  gender: female
  meaning: Eagle and Þórr; the feminine of Arnórr
  elements: [{ form: örn, meaning: eagle }, { form: Þór, meaning: the god Þórr }]
  bearer: Arnóra, daughter of Einarr of Laugarbrekka. [[eiriks-saga-rauda/eiriks-saga-rauda/3/1]]
  source: Eiríks saga rauða

- id: name-arnthrudr
  name: Arnþrúðr
  englishName: Arnthrud
  gender: female
  meaning: Eagle strength
  elements: [{ form: örn, meaning: eagle }, { form: þrúðr, meaning: strength }]
  bearer: Arnþrúðr, the wife of Þórir Hróaldsson and mother of Arinbjörn.
  source: Landnámabók

- id: name-asa
  name: Ása
  gender: female
  meaning: Of the gods; a short form of names in Ás-
  elements: [{ form: áss, meaning: god }]
  bearer: Queen Ása, who avenges her father by having her husband killed.
  source: Heimskringla

- id: name-asdis
  name: Ásdís
  gender: female
  meaning: Divine lady
  elements: [{ form: áss, meaning: god }, { form: dís, meaning: "lady, or guardian goddess" }]
  bearer: Ásdís of Bjarg, who gives her son Grettir the family sword.
  source: Grettis saga

- id: name-asfridr
  name: Ásfríðr
  englishName: Asfrid
  gender: female
  meaning: Beloved of the gods
  elements: [{ form: áss, meaning: god }, { form: fríðr, meaning: "beautiful, originally beloved" }]
  bearer: Ásfríðr, Óðinkárr’s daughter, who raised two stones for her son King Sigtryggr.
  source: Sigtrygg runestones, Hedeby

- id: name-asgerdr
  name: Ásgerðr
  englishName: Asgerd
  gender: female
  meaning: Protection of the gods
  elements: [{ form: áss, meaning: god }, { form: gerðr, meaning: "probably enclosure, protection" }]
  bearer: Ásgerðr, who marries first Þórólfr and then his brother Egill.
  source: Egils saga

- id: name-ashildr
  name: Áshildr
  englishName: Ashild
  gender: female
  meaning: Battle of the gods
  elements: [{ form: áss, meaning: god }, { form: hildr, meaning: battle }]
  bearer: Áshildr, Hringr’s daughter, one of the wives of Haraldr Fine-Hair.
  source: Heimskringla

- id: name-aslaug
  name: Áslaug
  gender: female
  meaning: Probably dedicated to the gods
  elements: [{ form: áss, meaning: god }, { form: laug, meaning: probably promised or dedicated woman }]
  bearer: Áslaug, the daughter of Brynhildr and Sigurðr. [[volsunga-saga/volsunga-saga/27/10]]
  bearerEntryId: aslaug
  source: Völsunga saga

- id: name-asleif
  name: Ásleif
  gender: female
  meaning: Heiress of the gods
  elements: [{ form: áss, meaning: god }, { form: leif, meaning: "heiress, or inheritance" }]
  bearer: Ásleif, whose son, the viking Sveinn Ásleifarson, was known by her name.
  source: Orkneyinga saga

- id: name-asny
  name: Ásný
  gender: female
  meaning: God and new
  elements: [{ form: áss, meaning: god }, { form: ný, meaning: "new, young" }]
  bearer: Ásný, Vestarr’s daughter, the wife of Ófeigr grettir.
  source: Grettis saga

- id: name-asta
  name: Ásta
  gender: female
  meaning: A short form of Ástríðr
  elements: [{ form: áss, meaning: god }, { form: fríðr, meaning: "beautiful, originally beloved" }]
  bearer: Ásta Guðbrandsdóttir, mother of two kings, Saint Óláfr and Haraldr Hard-Ruler.
  source: Heimskringla

- id: name-astridr
  name: Ástríðr
  englishName: Astrid
  gender: female
  meaning: Divinely beautiful, or beloved of the gods
  elements: [{ form: áss, meaning: god }, { form: ríðr, meaning: "a worn-down form of fríðr, beautiful or beloved" }]
  bearer: Ástríðr, who flees Norway with her infant son Óláfr Tryggvason.
  source: Heimskringla

- id: name-asvor
  name: Ásvör
  englishName: Asvor
  gender: female
  meaning: God and guardian
  elements: [{ form: áss, meaning: god }, { form: vör, meaning: "probably wary one, or guardian" }]
  bearer: Ásvör, the sister of Aldís and Æsa.
  source: Grettis saga

- id: name-audbjorg
  name: Auðbjörg
  englishName: Audbjorg
  gender: female
  meaning: Wealth and protection
  elements: [{ form: auðr, meaning: "wealth, prosperity" }, { form: björg, meaning: "help, protection" }]
  bearer: Auðbjörg, an old woman who brings down an avalanche by magic.
  source: Gísla saga

- id: name-audhildr
  name: Auðhildr
  englishName: Audhild
  gender: female
  meaning: Wealth and battle
  elements: [{ form: auðr, meaning: "wealth, prosperity" }, { form: hildr, meaning: battle }]
  source: Orkneyinga saga

- id: name-audr
  name: Auðr
  englishName: Aud
  gender: female
  meaning: Wealth, prosperity
  elements: [{ form: auðr, meaning: "wealth, prosperity" }]
  bearer: Auðr the Deep-Minded, who had a ship built in secret and settled the Dales of Iceland. [[eiriks-saga-rauda/eiriks-saga-rauda/1/5]] [[eiriks-saga-rauda/eiriks-saga-rauda/1/6]]
  source: Eiríks saga rauða

- id: name-bekkhildr
  name: Bekkhildr
  englishName: Bekkhild
  gender: female
  meaning: Hildr of the bench
  elements: [{ form: bekkr, meaning: bench }, { form: hildr, meaning: battle }]
  bearer: Bekkhildr, Brynhildr’s sister, so named because she stayed at home and learned needlework. [[volsunga-saga/volsunga-saga/23/1]]
  source: Völsunga saga

- id: name-bera
  name: Bera
  gender: female
  meaning: She-bear
  elements: [{ form: bera, meaning: she-bear }]
  bearer: Bera, Yngvarr’s daughter, the mother of Egill.
  source: Egils saga

- id: name-bergljot
  name: Bergljót
  gender: female
  meaning: Probably protection and light
  elements: [{ form: berg, meaning: "help, protection" }, { form: ljót, meaning: "probably bright, in names" }]
  bearer: Bergljót, who calls for vengeance when King Haraldr kills her husband and son.
  source: Heimskringla

- id: name-bergthora
  name: Bergþóra
  englishName: Bergthora
  gender: female
  meaning: Help and Þórr
  elements: [{ form: berg, meaning: "help, protection" }, { form: Þór, meaning: the god Þórr }]
  bearer: Bergþóra, who chooses to die with Njáll in the burning house.
  source: Njáls saga

- id: name-bjargey
  name: Bjargey
  gender: female
  meaning: Perhaps help and luck
  elements: [{ form: björg, meaning: "help, protection" }, { form: ey, meaning: "uncertain: luck, ever or island" }]
  bearer: Bjargey, who rouses her husband Hávarðr to avenge their son.
  source: Hávarðar saga Ísfirðings

- id: name-bjorg
  name: Björg
  englishName: Bjorg
  gender: female
  meaning: Help, protection
  elements: [{ form: björg, meaning: "help, protection" }]
  bearer: Björg, Eyvindr’s daughter, a sister of Helgi the Lean.
  source: Laxdæla saga

- id: name-borghildr
  name: Borghildr
  englishName: Borghild
  gender: female
  meaning: Stronghold and battle
  elements: [{ form: borg, meaning: "stronghold, or protection" }, { form: hildr, meaning: battle }]
  bearer: Borghildr of Brálundr, Sigmundr’s wife and Helgi’s mother. [[poetic-edda/helgakvida-hundingsbana-2/0/1]]
  source: Helgakviða Hundingsbana II

- id: name-borgny
  name: Borgný
  gender: female
  meaning: Stronghold and new
  elements: [{ form: borg, meaning: "stronghold, or protection" }, { form: ný, meaning: "new, young" }]
  bearer: Borgný, who could not give birth until Oddrún came to her. [[poetic-edda/oddrunargratr/0/1]]
  source: Oddrúnargrátr

- id: name-bothildr
  name: Bóthildr
  englishName: Bodil
  gender: female
  meaning: Remedy and battle
  elements: [{ form: bót, meaning: remedy }, { form: hildr, meaning: battle }]
  bearer: Bóthildr, queen of Eiríkr the Good of Denmark.
  source: Knýtlinga saga

- id: name-brynhildr
  name: Brynhildr
  englishName: Brynhild
  gender: female
  meaning: Battle maiden in mail
  elements: [{ form: brynja, meaning: mail coat }, { form: hildr, meaning: battle }]
  bearer: Brynhildr, the Valkyrie found asleep on a mountain in helmet and mail. [[prose-edda/skaldskaparmal/48/1]]
  bearerEntryId: brynhildr
  source: Skáldskaparmál

- id: name-bodvildr
  name: Böðvildr
  englishName: Bodvild
  gender: female
  meaning: War and battle
  elements: [{ form: böð, meaning: battle }, { form: hildr, meaning: battle }]
  bearer: Böðvildr, the daughter of King Níðuðr. [[poetic-edda/volundarkvida/0/1]]
  source: Völundarkviða

- id: name-dalla
  name: Dalla
  gender: female
  meaning: Uncertain; perhaps the bright one
  elements: [{ form: dallr, meaning: perhaps bright }]
  bearer: Dalla, the mother of the poet Kormákr.
  source: Kormáks saga

- id: name-drifa
  name: Drífa
  gender: female
  meaning: Falling snow
  elements: [{ form: drífa, meaning: driving snow }]
  bearer: Drífa, who has a sorceress send a nightmare to kill her faithless husband Vanlandi.
  source: Heimskringla

- id: name-droplaug
  name: Droplaug
  gender: female
  meaning: Probably dedicated woman; the first part is uncertain
  elements: [{ form: drop, meaning: "uncertain: perhaps from dropi, drop" }, { form: laug, meaning: probably promised or dedicated woman }]
  bearer: Droplaug, whose sons Helgi and Grímr are known by her name.
  source: Droplaugarsona saga

- id: name-edna
  name: Eðna
  englishName: Edna
  gender: female
  meaning: The Norse form of Irish Eithne
  elements: [{ form: Eithne, meaning: an Irish name }]
  bearer: Eðna, the Irish mother of Earl Sigurðr the Stout.
  source: Orkneyinga saga

- id: name-ellisif
  name: Ellisif
  gender: female
  meaning: A Norse form of Elizabeth
  elements: [{ form: Elisabet, meaning: "a biblical name, taken through Russian" }]
  bearer: Ellisif, daughter of Jarizleifr of Russia and wife of Haraldr Hard-Ruler.
  source: Heimskringla

- id: name-erna
  name: Erna
  gender: female
  meaning: The vigorous one
  elements: [{ form: ern, meaning: "brisk, vigorous" }]
  bearer: Erna, Hersir’s wise and slender-fingered daughter. [[poetic-edda/rigsthula/39]]
  source: Rígsþula

- id: name-eyfura
  name: Eyfura
  gender: female
  meaning: Perhaps island fir
  elements: [{ form: ey, meaning: "uncertain: luck, ever or island" }, { form: fura, meaning: fir tree }]
  bearer: Eyfura, the mother of Arngrímr’s berserk sons. [[poetic-edda/hyndluljod/24]]
  source: Hyndluljóð

- id: name-fastve
  name: Fastvé
  englishName: Fastvi
  gender: female
  meaning: Firm and holy
  elements: [{ form: fastr, meaning: firm }, { form: vé, meaning: sanctuary; holy }]
  bearer: Fastvé, Ónæmr’s daughter, in whose memory her son Ragnvaldr had runes carved.
  source: Ed runestone (U 112), Uppland

- id: name-freydis
  name: Freydís
  gender: female
  meaning: Freyr’s lady
  elements: [{ form: Frey, meaning: "the god Freyr, or lord" }, { form: dís, meaning: "lady, or guardian goddess" }]
  bearer: Freydís, who frightened off the Skrælings by slapping her breast with a sword. [[eiriks-saga-rauda/eiriks-saga-rauda/11/9]] [[eiriks-saga-rauda/eiriks-saga-rauda/11/10]]
  bearerEntryId: freydis
  source: Eiríks saga rauða

- id: name-freygerdr
  name: Freygerðr
  englishName: Freygerd
  gender: female
  meaning: Freyr’s protection
  elements: [{ form: Frey, meaning: "the god Freyr, or lord" }, { form: gerðr, meaning: "probably enclosure, protection" }]
  bearer: Freygerðr, a daughter of the settler Hrafn the Foolish.
  source: Landnámabók

- id: name-fridgerdr
  name: Friðgerðr
  englishName: Fridgerd
  gender: female
  meaning: Peace and protection
  elements: [{ form: friðr, meaning: peace }, { form: gerðr, meaning: "probably enclosure, protection" }]
  bearer: Friðgerðr, daughter of the Irish king Kjarvalr. [[eiriks-saga-rauda/eiriks-saga-rauda/7/1]]
  source: Eiríks saga rauða

- id: name-geira
  name: Geira
  gender: female
  meaning: Spear
  elements: [{ form: geirr, meaning: spear }]
  bearer: Geira, a Wendish princess and the first wife of Óláfr Tryggvason.
  source: Heimskringla

- id: name-geirhildr
  name: Geirhildr
  englishName: Geirhild
  gender: female
  meaning: Spear battle
  elements: [{ form: geirr, meaning: spear }, { form: hildr, meaning: battle }]
  bearer: Geirhildr, Flóki’s daughter, who drowned in a lake in Shetland.
  source: Landnámabók

- id: name-geirlaug
  name: Geirlaug
  gender: female
  meaning: Probably dedicated to the spear
  elements: [{ form: geirr, meaning: spear }, { form: laug, meaning: probably promised or dedicated woman }]
  bearer: Geirlaug, who outlived her children and inherited from her daughter Inga.
  source: Hillersjö runestone, Uppland

- id: name-geirridr
  name: Geirríðr
  englishName: Geirrid
  gender: female
  meaning: Spear and beautiful
  elements: [{ form: geirr, meaning: spear }, { form: ríðr, meaning: "a worn-down form of fríðr, beautiful or beloved" }]
  bearer: Geirríðr, who built her hall across the road and kept food on the table for all comers.
  source: Eyrbyggja saga

- id: name-gerdr
  name: Gerðr
  englishName: Gerd
  gender: female
  meaning: Probably enclosure, protection
  elements: [{ form: gerðr, meaning: "probably enclosure, protection" }]
  bearer: Gerðr, daughter of Kjallakr the Old.
  source: Eyrbyggja saga

- id: name-ginnlaug
  name: Ginnlaug
  gender: female
  meaning: Probably great and dedicated
  elements: [{ form: ginn, meaning: "mighty, great" }, { form: laug, meaning: probably promised or dedicated woman }]
  bearer: Ginnlaug, Hólmgeirr’s daughter, who had a bridge made in memory of her husband.
  source: Bro runestone, Uppland

- id: name-gjaflaug
  name: Gjaflaug
  gender: female
  meaning: Probably gift and dedicated woman
  elements: [{ form: gjöf, meaning: gift }, { form: laug, meaning: probably promised or dedicated woman }]
  bearer: Gjaflaug, Gjúki’s sister, who has outlived five husbands. [[poetic-edda/gudrunarkvida-1/4]]
  source: Guðrúnarkviða I

- id: name-glaumvor
  name: Glaumvör
  englishName: Glaumvor
  gender: female
  meaning: Perhaps keeper of merriment
  elements: [{ form: glaumr, meaning: merriment }, { form: vör, meaning: "probably wary one, or guardian" }]
  bearer: Glaumvör, whom Gunnarr married when he was refused Oddrún. [[poetic-edda/drap-niflunga/1/3]]
  source: Dráp Niflunga

- id: name-grima
  name: Gríma
  gender: female
  meaning: Mask
  elements: [{ form: gríma, meaning: "mask, helmet" }]
  bearer: Gríma, a Greenlander who hides the poet Þormóðr by magic.
  source: Fóstbræðra saga

- id: name-grimhildr
  name: Grímhildr
  englishName: Grimhild
  gender: female
  meaning: Helmeted battle maiden
  elements: [{ form: gríma, meaning: "mask, helmet" }, { form: hildr, meaning: battle }]
  bearer: Grímhildr, Gjúki’s wife and the mother of Gunnarr, Högni and Guðrún. [[prose-edda/skaldskaparmal/48/2]]
  bearerEntryId: grimhildr
  source: Skáldskaparmál

- id: name-groa
  name: Gróa
  gender: female
  meaning: Probably growth
  elements: [{ form: gróa, meaning: "to grow, to heal" }]
  bearer: Gróa, the seeress who sang spells to loosen the whetstone in Þórr’s head. [[prose-edda/skaldskaparmal/25/1]]
  source: Skáldskaparmál

- id: name-gudbjorg
  name: Guðbjörg
  englishName: Gudbjorg
  gender: female
  meaning: Help of the gods
  elements: [{ form: guð, meaning: "god, the gods" }, { form: björg, meaning: "help, protection" }]
  bearer: Guðbjörg, Önundr Tree-Foot’s sister and a great-grandmother of Saint Óláfr.
  source: Grettis saga

- id: name-gudfinna
  name: Guðfinna
  englishName: Gudfinna
  gender: female
  meaning: God and Finn
  elements: [{ form: guð, meaning: "god, the gods" }, { form: finna, meaning: "feminine of finnr, a Sámi" }]
  bearer: Guðfinna, Njáll’s kinswoman and housekeeper.
  source: Njáls saga

- id: name-gudleif
  name: Guðleif
  englishName: Gudleif
  gender: female
  meaning: Heiress of the gods
  elements: [{ form: guð, meaning: "god, the gods" }, { form: leif, meaning: "heiress, or inheritance" }]
  source: Landnámabók

- id: name-gudny
  name: Guðný
  englishName: Gudny
  gender: female
  meaning: God and new
  elements: [{ form: guð, meaning: "god, the gods" }, { form: ný, meaning: "new, young" }]
  bearer: Guðný, a daughter of Gjúki and Grímhildr. [[prose-edda/skaldskaparmal/48/2]]
  source: Skáldskaparmál

- id: name-gudridr
  name: Guðríðr
  englishName: Gudrid
  gender: female
  meaning: Beloved of the gods
  elements: [{ form: guð, meaning: "god, the gods" }, { form: ríðr, meaning: "a worn-down form of fríðr, beautiful or beloved" }]
  bearer: Guðríðr, who sang the Varðlokur for the prophetess in Greenland. [[eiriks-saga-rauda/eiriks-saga-rauda/4/11]] [[eiriks-saga-rauda/eiriks-saga-rauda/4/13]]
  bearerEntryId: gudridr
  source: Eiríks saga rauða

- id: name-gudrun
  name: Guðrún
  englishName: Gudrun
  gender: female
  meaning: Secret of the gods
  elements: [{ form: guð, meaning: "god, the gods" }, { form: rún, meaning: "secret, rune" }]
  bearer: Guðrún, Gjúki’s daughter, who married Sigurðr. [[prose-edda/skaldskaparmal/48/2]]
  bearerEntryId: gudrun
  source: Skáldskaparmál

- id: name-gullrond
  name: Gullrönd
  englishName: Gullrond
  gender: female
  meaning: Golden rim
  elements: [{ form: gull, meaning: gold }, { form: rönd, meaning: "rim, shield" }]
  bearer: Gullrönd, Gjúki’s daughter, who would not have Sigurðr’s corpse kept covered. [[poetic-edda/gudrunarkvida-1/12]] [[poetic-edda/gudrunarkvida-1/13]]
  source: Guðrúnarkviða I

- id: name-gunnfridr
  name: Gunnfríðr
  englishName: Gunnfrid
  gender: female
  meaning: Battle and beautiful
  elements: [{ form: gunnr, meaning: battle }, { form: fríðr, meaning: "beautiful, originally beloved" }]
  bearer: Gunnfríðr, a daughter of Þórólfr Twist-Foot.
  source: Eyrbyggja saga

- id: name-gunnhildr
  name: Gunnhildr
  englishName: Gunnhild
  gender: female
  meaning: War and battle
  elements: [{ form: gunnr, meaning: battle }, { form: hildr, meaning: battle }]
  bearer: Queen Gunnhildr, wife of Eiríkr Blood-Axe and Egill’s relentless enemy.
  source: Egils saga

- id: name-gunnvor
  name: Gunnvör
  englishName: Gunnvor
  gender: female
  meaning: Probably wary in battle
  elements: [{ form: gunnr, meaning: battle }, { form: vör, meaning: "probably wary one, or guardian" }]
  bearer: Gunnvör, who made a bridge in memory of her daughter Ástríðr.
  source: Dynna runestone, Norway

- id: name-gyda
  name: Gyða
  englishName: Gyda
  gender: female
  meaning: A short form of Gyríðr or another name in Guð-
  elements: [{ form: guð, meaning: "god, the gods" }]
  bearer: Gyða, who refuses Haraldr until he has made himself king of all Norway.
  source: Heimskringla

- id: name-gyridr
  name: Gyríðr
  englishName: Gyrid
  gender: female
  meaning: Beloved of the gods; an eastern relative of Guðríðr
  elements: [{ form: guð, meaning: "god, the gods" }, { form: ríðr, meaning: "a worn-down form of fríðr, beautiful or beloved" }]
  bearer: Gyríðr, who had a stone raised together with Guðlaug.
  source: Runestone U 328, Uppland

- id: name-halla
  name: Halla
  gender: female
  meaning: Flat stone; the feminine of Hallr
  elements: [{ form: hallr, meaning: flat stone }]
  bearer: Halla, daughter of Gestr Oddleifsson, whose son Þorgils is known by her name.
  source: Laxdæla saga

- id: name-hallbera
  name: Hallbera
  gender: female
  meaning: Stone she-bear
  elements: [{ form: hallr, meaning: flat stone }, { form: bera, meaning: she-bear }]
  bearer: Hallbera, sister of Hallbjörn Half-Troll and mother of Kveld-Úlfr.
  source: Egils saga

- id: name-halldis
  name: Halldís
  gender: female
  meaning: Stone lady
  elements: [{ form: hallr, meaning: flat stone }, { form: dís, meaning: "lady, or guardian goddess" }]
  bearer: Halldís, the foster-mother who taught Guðríðr the Varðlokur. [[eiriks-saga-rauda/eiriks-saga-rauda/4/11]]
  source: Eiríks saga rauða

- id: name-halldora
  name: Halldóra
  gender: female
  meaning: Stone and Þórr
  elements: [{ form: hallr, meaning: flat stone }, { form: Þór, meaning: the god Þórr }]
  bearer: Halldóra, Glúmr’s wife, who binds the wounds of both sides after a battle.
  source: Víga-Glúms saga

- id: name-hallfridr
  name: Hallfríðr
  englishName: Hallfrid
  gender: female
  meaning: Stone and beautiful
  elements: [{ form: hallr, meaning: flat stone }, { form: fríðr, meaning: "beautiful, originally beloved" }]
  bearer: Hallfríðr, Karlsefni’s granddaughter and the mother of a bishop. [[eiriks-saga-rauda/eiriks-saga-rauda/14/2]]
  source: Eiríks saga rauða

- id: name-hallgerdr
  name: Hallgerðr
  englishName: Hallgerd
  gender: female
  meaning: Stone protection
  elements: [{ form: hallr, meaning: flat stone }, { form: gerðr, meaning: "probably enclosure, protection" }]
  bearer: Hallgerðr, who refuses Gunnarr two locks of her hair for a bowstring.
  source: Njáls saga

- id: name-hallkatla
  name: Hallkatla
  gender: female
  meaning: Stone helmet
  elements: [{ form: hallr, meaning: flat stone }, { form: katla, meaning: "feminine of ketill, cauldron or helmet" }]
  source: Landnámabók

- id: name-hallveig
  name: Hallveig
  gender: female
  meaning: Perhaps stone strength
  elements: [{ form: hallr, meaning: flat stone }, { form: veig, meaning: "uncertain: perhaps strength" }]
  bearer: Hallveig Fróðadóttir, the wife of Iceland’s first settler, Ingólfr.
  source: Landnámabók

- id: name-heidr
  name: Heiðr
  englishName: Heid
  gender: female
  meaning: The bright one
  elements: [{ form: heiðr, meaning: bright }]
  bearer: Heiðr, the seeress who foretells that Ingimundr will settle in Iceland.
  source: Landnámabók

- id: name-helga
  name: Helga
  gender: female
  meaning: The holy one
  elements: [{ form: heilagr, meaning: holy }]
  bearer: Helga the Fair, who dies gazing at the cloak that Gunnlaugr gave her.
  source: Gunnlaugs saga ormstungu

- id: name-herborg
  name: Herborg
  gender: female
  meaning: Army stronghold
  elements: [{ form: herr, meaning: army }, { form: borg, meaning: "stronghold, or protection" }]
  bearer: Herborg, queen of the Huns, who lost her husband and seven sons in battle. [[poetic-edda/gudrunarkvida-1/6]]
  source: Guðrúnarkviða I

- id: name-herdis
  name: Herdís
  gender: female
  meaning: Army lady
  elements: [{ form: herr, meaning: army }, { form: dís, meaning: "lady, or guardian goddess" }]
  bearer: Herdís Bolladóttir, brought up by her grandmother Guðrún.
  source: Laxdæla saga

- id: name-hervor
  name: Hervör
  englishName: Hervor
  gender: female
  meaning: Army guardian
  elements: [{ form: herr, meaning: army }, { form: vör, meaning: "probably wary one, or guardian" }]
  bearer: Hervör, who wakes her dead father to demand the sword Tyrfingr.
  source: Hervarar saga

- id: name-hildigunnr
  name: Hildigunnr
  englishName: Hildigunn
  gender: female
  meaning: Battle and war
  elements: [{ form: hildr, meaning: battle }, { form: gunnr, meaning: battle }]
  bearer: Hildigunnr, who throws her slain husband’s bloody cloak over Flosi.
  source: Njáls saga

- id: name-hildiridr
  name: Hildiríðr
  englishName: Hildirid
  gender: female
  meaning: Battle and beautiful
  elements: [{ form: hildr, meaning: battle }, { form: ríðr, meaning: "a worn-down form of fríðr, beautiful or beloved" }]
  bearer: Hildiríðr, whose disinherited sons slander Þórólfr to the king.
  source: Egils saga

- id: name-hildr
  name: Hildr
  englishName: Hild
  gender: female
  meaning: Battle
  elements: [{ form: hildr, meaning: battle }]
  bearer: Hildr, King Högni’s daughter, who was carried off by Heðinn. [[prose-edda/skaldskaparmal/62/2]]
  bearerEntryId: hildr
  source: Skáldskaparmál

- id: name-hjordis
  name: Hjördís
  englishName: Hjordis
  gender: female
  meaning: Sword lady
  elements: [{ form: hjörr, meaning: sword }, { form: dís, meaning: "lady, or guardian goddess" }]
  bearer: Hjördís, King Eylimi’s daughter and the mother of Sigurðr. [[poetic-edda/fra-dauda-sinfjotla/1/5]]
  bearerEntryId: hjordis
  source: Frá dauða Sinfjötla

- id: name-hledis
  name: Hlédís
  gender: female
  meaning: Perhaps sheltering lady
  elements: [{ form: hlé, meaning: shelter; or perhaps an old word for fame }, { form: dís, meaning: "lady, or guardian goddess" }]
  bearer: Hlédís the priestess, Óttarr’s mother, splendid in necklaces. [[poetic-edda/hyndluljod/13]]
  source: Hyndluljóð

- id: name-hlif
  name: Hlíf
  gender: female
  meaning: Protection
  elements: [{ form: hlíf, meaning: "shield, protection" }]
  bearer: Hlíf, the mother of Eyvindr the Easterner.
  source: Grettis saga

- id: name-holmfridr
  name: Hólmfríðr
  englishName: Holmfrid
  gender: female
  meaning: Islet and beautiful
  elements: [{ form: hólmr, meaning: islet }, { form: fríðr, meaning: "beautiful, originally beloved" }]
  bearer: Hólmfríðr, a daughter of King Óláfr of Sweden.
  source: Heimskringla

- id: name-hrafnhildr
  name: Hrafnhildr
  englishName: Hrafnhild
  gender: female
  meaning: Raven battle
  elements: [{ form: hrafn, meaning: raven }, { form: hildr, meaning: battle }]
  bearer: Hrafnhildr, Brúni’s daughter, the mother of Grímr Shaggy-Cheek.
  source: Ketils saga hængs

- id: name-hrefna
  name: Hrefna
  gender: female
  meaning: She-raven
  elements: [{ form: hrafn, meaning: raven }]
  bearer: Hrefna, Kjartan’s wife, whose precious headdress disappears.
  source: Laxdæla saga

- id: name-hrodny
  name: Hróðný
  englishName: Hrodny
  gender: female
  meaning: Fame and new
  elements: [{ form: hróðr, meaning: fame }, { form: ný, meaning: "new, young" }]
  bearer: Hróðný, who brings her dead son Höskuldr to Njáll, his father.
  source: Njáls saga

- id: name-huld
  name: Huld
  gender: female
  meaning: Probably the hidden one
  elements: [{ form: hylja, meaning: to hide }]
  bearer: Huld, a sorceress hired against the Yngling kings.
  source: Heimskringla

- id: name-hungerdr
  name: Húngerðr
  englishName: Hungerd
  gender: female
  meaning: Perhaps bear cub and protection
  elements: [{ form: húnn, meaning: "bear cub, or Hun" }, { form: gerðr, meaning: "probably enclosure, protection" }]
  bearer: Húngerðr, the half-sister of Helga the Fair.
  source: Gunnlaugs saga ormstungu

- id: name-idunn
  name: Iðunn
  englishName: Idun
  gender: female
  meaning: Perhaps the renewer
  elements: [{ form: ið, meaning: again }, { form: unnr, meaning: "uncertain: from unna, to love, or unnr, wave" }]
  bearer: Iðunn, the daughter of the settler Molda-Gnúpr.
  source: Landnámabók

- id: name-inga
  name: Inga
  gender: female
  meaning: A short form of names in Ing-
  elements: [{ form: Ing, meaning: "Ingi or Yngvi, a name linked with the god Freyr" }]
  bearer: Inga of Varteigr, who carries hot iron to prove that her son is a king’s.
  source: Hákonar saga Hákonarsonar

- id: name-ingibjorg
  name: Ingibjörg
  englishName: Ingeborg
  gender: female
  meaning: Ing’s protection
  elements: [{ form: Ing, meaning: "Ingi or Yngvi, a name linked with the god Freyr" }, { form: björg, meaning: "help, protection" }]
  bearer: Ingibjörg, King Óláfr’s sister, who gives Kjartan a headdress meant for Guðrún.
  source: Laxdæla saga

- id: name-ingigerdr
  name: Ingigerðr
  englishName: Ingegerd
  gender: female
  meaning: Ing’s enclosure
  elements: [{ form: Ing, meaning: "Ingi or Yngvi, a name linked with the god Freyr" }, { form: gerðr, meaning: "probably enclosure, protection" }]
  bearer: Ingigerðr of Sweden, promised to Saint Óláfr but married to Jarizleifr of Russia.
  source: Heimskringla

- id: name-ingileif
  name: Ingileif
  gender: female
  meaning: Ing’s heiress
  elements: [{ form: Ing, meaning: "Ingi or Yngvi, a name linked with the god Freyr" }, { form: leif, meaning: "heiress, or inheritance" }]
  source: Landnámabók

- id: name-ingiridr
  name: Ingiríðr
  englishName: Ingrid
  gender: female
  meaning: Beloved of Ing, or Ing and beautiful
  elements: [{ form: Ing, meaning: "Ingi or Yngvi, a name linked with the god Freyr" }, { form: ríðr, meaning: "a worn-down form of fríðr, beautiful or beloved" }]
  bearer: Queen Ingiríðr, the mother of King Ingi Haraldsson.
  source: Heimskringla

- id: name-ingunn
  name: Ingunn
  gender: female
  meaning: Perhaps loved by Ing
  elements: [{ form: Ing, meaning: "Ingi or Yngvi, a name linked with the god Freyr" }, { form: unnr, meaning: "uncertain: from unna, to love, or unnr, wave" }]
  bearer: Ingunn, whose son Þórðr is Guðrún’s second husband.
  source: Laxdæla saga

- id: name-isgerdr
  name: Ísgerðr
  englishName: Isgerd
  gender: female
  meaning: Ice and protection
  elements: [{ form: ís, meaning: ice }, { form: gerðr, meaning: "probably enclosure, protection" }]
  bearer: Ísgerðr of Súrnadalr, Gísli’s grandmother.
  source: Gísla saga

- id: name-jarngerdr
  name: Járngerðr
  englishName: Jarngerd
  gender: female
  meaning: Iron protection
  elements: [{ form: járn, meaning: iron }, { form: gerðr, meaning: "probably enclosure, protection" }]
  source: Landnámabók

- id: name-jodis
  name: Jódís
  gender: female
  meaning: Horse lady
  elements: [{ form: jó, meaning: "from jór, horse" }, { form: dís, meaning: "lady, or guardian goddess" }]
  source: Landnámabók

- id: name-jofridr
  name: Jófríðr
  englishName: Jofrid
  gender: female
  meaning: Probably horse and beautiful
  elements: [{ form: jó, meaning: "from jór, horse" }, { form: fríðr, meaning: "beautiful, originally beloved" }]
  bearer: Jófríðr, who secretly saves her baby Helga from being left to die.
  source: Gunnlaugs saga ormstungu

- id: name-jora
  name: Jóra
  gender: female
  meaning: A short form of names in Jór-
  elements: [{ form: jöfurr, meaning: "wild boar, and so prince" }]
  bearer: Jóra, the daughter of Bishop Klængr.
  source: Sturlunga saga

- id: name-joreidr
  name: Jóreiðr
  englishName: Joreid
  gender: female
  meaning: Perhaps boar and bright
  elements: [{ form: jöfurr, meaning: "wild boar, and so prince" }, { form: eiðr, meaning: "a worn-down form of heiðr, bright" }]
  bearer: Jóreiðr, a girl of sixteen who is visited in dreams by Guðrún, Gjúki’s daughter.
  source: Sturlunga saga

- id: name-jorunn
  name: Jórunn
  gender: female
  meaning: Perhaps boar and love
  elements: [{ form: jöfurr, meaning: "wild boar, and so prince" }, { form: unnr, meaning: "uncertain: from unna, to love, or unnr, wave" }]
  bearer: Jórunn, a woman poet whom Snorri quotes. [[prose-edda/skaldskaparmal/80/20]]
  source: Skáldskaparmál

- id: name-kara
  name: Kára
  gender: female
  meaning: Probably the curly or the stormy one
  elements: [{ form: kárr, meaning: "curly, or wild" }]
  bearer: Kára, Hálfdan’s daughter, said to be Sigrún born again. [[poetic-edda/helgakvida-hundingsbana-2/50/1]]
  bearerEntryId: kara
  source: Helgakviða Hundingsbana II

- id: name-katla
  name: Katla
  gender: female
  meaning: Cauldron, or helmet
  elements: [{ form: katla, meaning: "feminine of ketill, cauldron or helmet" }]
  bearer: Katla of Holt, who hides her son by making him look like a distaff, a goat and a boar.
  source: Eyrbyggja saga

- id: name-ketilridr
  name: Ketilríðr
  englishName: Ketilrid
  gender: female
  meaning: Helmet and beautiful
  elements: [{ form: ketill, meaning: "cauldron, helmet" }, { form: ríðr, meaning: "a worn-down form of fríðr, beautiful or beloved" }]
  bearer: Ketilríðr, who waits faithfully for Víglundr.
  source: Víglundar saga

- id: name-kjolvor
  name: Kjölvör
  englishName: Kjolvor
  gender: female
  meaning: Perhaps keel guardian
  elements: [{ form: kjölr, meaning: keel }, { form: vör, meaning: "probably wary one, or guardian" }]
  bearer: Kjölvör of Hraunskarð, a witch who raises a storm against Víglundr and his brother.
  source: Víglundar saga

- id: name-kolfinna
  name: Kolfinna
  gender: female
  meaning: Dark Finn
  elements: [{ form: kol, meaning: "coal, and so dark" }, { form: finna, meaning: "feminine of finnr, a Sámi" }]
  bearer: Kolfinna, whom Hallfreðr loves but will not marry.
  source: Hallfreðar saga

- id: name-kormlod
  name: Kormlöð
  englishName: Kormlod
  gender: female
  meaning: The Norse form of Irish Gormlaith
  elements: [{ form: Gormlaith, meaning: an Irish name }]
  bearer: Kormlöð, King Brian’s former wife, who plots his death.
  source: Njáls saga

- id: name-kostbera
  name: Kostbera
  gender: female
  meaning: Perhaps choice she-bear
  elements: [{ form: kostr, meaning: "choice, good quality" }, { form: bera, meaning: she-bear }]
  bearer: Kostbera, the wife of Högni. [[poetic-edda/drap-niflunga/1/3]]
  source: Dráp Niflunga

- id: name-kristin
  name: Kristín
  gender: female
  meaning: Christian woman
  elements: [{ form: Christina, meaning: Latin for a Christian woman }]
  bearer: Kristín, daughter of Sigurðr the Crusader and mother of King Magnús Erlingsson.
  source: Heimskringla

- id: name-ljot
  name: Ljót
  gender: female
  meaning: Probably the bright one
  elements: [{ form: ljót, meaning: "probably bright, in names" }]
  bearer: Ljót, a witch who walks backwards with her head between her legs to work a spell.
  source: Vatnsdæla saga

- id: name-lofnheidr
  name: Lofnheiðr
  englishName: Lofnheid
  gender: female
  meaning: Perhaps bright as Lofn
  elements: [{ form: Lofn, meaning: the name of a goddess }, { form: heiðr, meaning: bright }]
  bearer: Lofnheiðr, one of two daughters to whom the dying Hreiðmarr calls. [[poetic-edda/reginsmal/9/1]] [[poetic-edda/reginsmal/10]]
  source: Reginsmál

- id: name-lopthaena
  name: Lopthæna
  englishName: Lofthaena
  gender: female
  meaning: Literally loft hen or air hen
  elements: [{ form: lopt, meaning: "air, or loft" }, { form: hæna, meaning: hen }]
  bearer: Lopthæna, the wife of the poet Bragi.
  source: Landnámabók

- id: name-lyngheidr
  name: Lyngheiðr
  englishName: Lyngheid
  gender: female
  meaning: Perhaps heather-bright
  elements: [{ form: lyng, meaning: heather }, { form: heiðr, meaning: bright }]
  bearer: Lyngheiðr, who says that few sisters will avenge a father on a brother. [[poetic-edda/reginsmal/10]]
  source: Reginsmál

- id: name-malmfridr
  name: Málmfríðr
  englishName: Malmfrid
  gender: female
  meaning: Probably metal and beautiful
  elements: [{ form: málmr, meaning: "ore, metal" }, { form: fríðr, meaning: "beautiful, originally beloved" }]
  bearer: Málmfríðr, the Russian-born queen of Sigurðr the Crusader.
  source: Heimskringla

- id: name-margret
  name: Margrét
  englishName: Margaret
  gender: female
  meaning: Pearl; a Christian name
  elements: [{ form: margarita, meaning: "Latin, from Greek, for pearl" }]
  bearer: Margrét the Peace-Maiden, married to Magnús Barefoot to seal a treaty.
  source: Heimskringla

- id: name-melkorka
  name: Melkorka
  gender: female
  meaning: Probably from an Irish name
  elements: [{ form: Mael Curcaig, meaning: "Irish for servant of Curcach, the usual explanation" }]
  bearer: Melkorka, an Irish king’s daughter who pretends to be mute in slavery.
  source: Laxdæla saga

- id: name-mjoll
  name: Mjöll
  englishName: Mjoll
  gender: female
  meaning: Fresh snow
  elements: [{ form: mjöll, meaning: fresh snow }]
  bearer: Mjöll, the daughter of Án Bow-Bender.
  source: Landnámabók

- id: name-moeidr
  name: Móeiðr
  englishName: Moeid
  gender: female
  meaning: Bright; the first part is uncertain
  elements: [{ form: mó, meaning: "uncertain: perhaps from móðr, courage" }, { form: eiðr, meaning: "a worn-down form of heiðr, bright" }]
  source: Landnámabók

- id: name-myrgjol
  name: Myrgjöl
  englishName: Myrgjol
  gender: female
  meaning: The Norse form of Irish Muirgel
  elements: [{ form: Muirgel, meaning: "an Irish name, sea-bright" }]
  bearer: Myrgjöl, an Irish king’s daughter who came to Iceland with Auðr the Deep-Minded.
  source: Landnámabók

- id: name-nanna
  name: Nanna
  gender: female
  meaning: Uncertain; perhaps the daring one
  elements: [{ form: nenna, meaning: to dare; or a nursery word for mother }]
  bearer: Nanna, Nökkvi’s daughter, named in Óttarr’s family tree. [[poetic-edda/hyndluljod/20]]
  source: Hyndluljóð

- id: name-nidbjorg
  name: Niðbjörg
  englishName: Nidbjorg
  gender: female
  meaning: Probably protection of kin
  elements: [{ form: niðr, meaning: kinsman }, { form: björg, meaning: "help, protection" }]
  bearer: Niðbjörg, Kaðlín’s daughter and the mother of Ósvífr.
  source: Laxdæla saga

- id: name-oddbjorg
  name: Oddbjörg
  englishName: Oddbjorg
  gender: female
  meaning: Spear point and protection
  elements: [{ form: oddr, meaning: point of a weapon }, { form: björg, meaning: "help, protection" }]
  bearer: Oddbjörg, a travelling prophetess who foresees enmity between two small boys.
  source: Víga-Glúms saga

- id: name-oddny
  name: Oddný
  gender: female
  meaning: Spear point and new
  elements: [{ form: oddr, meaning: point of a weapon }, { form: ný, meaning: "new, young" }]
  bearer: Oddný Isle-Candle, who is tricked into marrying her betrothed’s rival.
  source: Bjarnar saga Hítdælakappa

- id: name-oddrun
  name: Oddrún
  gender: female
  meaning: Spear point and secret
  elements: [{ form: oddr, meaning: point of a weapon }, { form: rún, meaning: "secret, rune" }]
  bearer: Oddrún, Atli’s sister and the beloved of Gunnarr. [[poetic-edda/oddrunargratr/0/1]]
  source: Oddrúnargrátr

- id: name-odindisa
  name: Óðindísa
  englishName: Odindisa
  gender: female
  meaning: Óðinn’s lady
  elements: [{ form: Óðinn, meaning: the god Óðinn }, { form: dís, meaning: "lady, or guardian goddess" }]
  bearer: Óðindísa, whose husband declared in runes that no better mistress would come to the farm.
  source: Hassmyra runestone, Västmanland

- id: name-olof
  name: Ólöf
  gender: female
  meaning: Heiress of the ancestors; also written Álöf
  elements: [{ form: anu, meaning: ancestor (a reconstructed Proto-Norse word) }, { form: leif, meaning: "heiress, or inheritance" }]
  bearer: Ólöf, daughter of Þorsteinn the Red, given in marriage in the Faroes.
  source: Laxdæla saga

- id: name-ormhildr
  name: Ormhildr
  englishName: Ormhild
  gender: female
  meaning: Serpent battle
  elements: [{ form: ormr, meaning: serpent }, { form: hildr, meaning: battle }]
  bearer: Ormhildr, a kinswoman of Gunnarr of Hlíðarendi.
  source: Njáls saga

- id: name-osk
  name: Ósk
  gender: female
  meaning: Wish
  elements: [{ form: ósk, meaning: wish }]
  bearer: Ósk, a daughter of Þorsteinn the Red and mother of the calendar reformer Þorsteinn surtr.
  source: Laxdæla saga

- id: name-ragna
  name: Ragna
  gender: female
  meaning: Of the powers; a short form of names in Ragn-
  elements: [{ form: regin, meaning: "the ruling powers, or counsel" }]
  bearer: Ragna of North Ronaldsay, a shrewd landowner who speaks her mind to earls.
  source: Orkneyinga saga

- id: name-ragnfridr
  name: Ragnfríðr
  englishName: Ragnfrid
  gender: female
  meaning: Beloved of the powers
  elements: [{ form: regin, meaning: "the ruling powers, or counsel" }, { form: fríðr, meaning: "beautiful, originally beloved" }]
  bearer: Ragnfríðr, who had a stone raised for her son Björn, who fell in Virland.
  source: Frösunda runestone (U 346), Uppland

- id: name-ragnheidr
  name: Ragnheiðr
  englishName: Ragnheid
  gender: female
  meaning: Bright as the powers
  elements: [{ form: regin, meaning: "the ruling powers, or counsel" }, { form: heiðr, meaning: bright }]
  source: Landnámabók

- id: name-ragnhildr
  name: Ragnhildr
  englishName: Ragnhild
  gender: female
  meaning: Battle of the powers
  elements: [{ form: regin, meaning: "the ruling powers, or counsel" }, { form: hildr, meaning: battle }]
  bearer: Queen Ragnhildr, who dreams of a tree that spreads over all Norway.
  source: Heimskringla

- id: name-rannveig
  name: Rannveig
  gender: female
  meaning: Perhaps strength of the house
  elements: [{ form: rann, meaning: house }, { form: veig, meaning: "uncertain: perhaps strength" }]
  bearer: Rannveig, the mother of Gunnarr of Hlíðarendi.
  source: Njáls saga

- id: name-reginleif
  name: Reginleif
  gender: female
  meaning: Heiress of the powers
  elements: [{ form: regin, meaning: "the ruling powers, or counsel" }, { form: leif, meaning: "heiress, or inheritance" }]
  source: Landnámabók

- id: name-runa
  name: Rúna
  gender: female
  meaning: Secret; a short form of names in -rún
  elements: [{ form: rún, meaning: "secret, rune" }]
  bearer: Rúna, who had a memorial made for her four sons.
  source: Sjusta runestone (U 687), Uppland

- id: name-salbjorg
  name: Salbjörg
  englishName: Salbjorg
  gender: female
  meaning: Protection of the hall
  elements: [{ form: salr, meaning: hall }, { form: björg, meaning: "help, protection" }]
  bearer: Salbjörg, Kári’s daughter, the wife of Kveld-Úlfr.
  source: Egils saga

- id: name-saldis
  name: Saldís
  gender: female
  meaning: Lady of the hall
  elements: [{ form: salr, meaning: hall }, { form: dís, meaning: "lady, or guardian goddess" }]
  bearer: Saldís, who asks a prophetess about her grandsons and dislikes the answer.
  source: Víga-Glúms saga

- id: name-signy
  name: Signý
  gender: female
  meaning: New victory
  elements: [{ form: sigr, meaning: victory }, { form: ný, meaning: "new, young" }]
  bearer: Signý, Völsungr’s only daughter. [[volsunga-saga/volsunga-saga/2/8]]
  bearerEntryId: signy
  source: Völsunga saga

- id: name-sigridr
  name: Sigríðr
  englishName: Sigrid
  gender: female
  meaning: Victory and beautiful
  elements: [{ form: sigr, meaning: victory }, { form: ríðr, meaning: "a worn-down form of fríðr, beautiful or beloved" }]
  bearer: Sigríðr the Haughty, who burns two royal suitors to discourage the rest.
  source: Heimskringla

- id: name-sigrlinn
  name: Sigrlinn
  gender: female
  meaning: Victory; the second part is uncertain
  elements: [{ form: sigr, meaning: victory }, { form: linn, meaning: "perhaps gentle, or a linden shield" }]
  bearer: Sigrlinn, King Sváfnir’s daughter, the loveliest of all women. [[poetic-edda/helgakvida-hjorvardssonar/0/1]]
  source: Helgakviða Hjörvarðssonar

- id: name-sigrun
  name: Sigrún
  gender: female
  meaning: Victory rune
  elements: [{ form: sigr, meaning: victory }, { form: rún, meaning: "secret, rune" }]
  bearer: Sigrún, Högni’s daughter, a Valkyrie who rode through the air and over the sea. [[poetic-edda/helgakvida-hundingsbana-2/4/2]]
  bearerEntryId: sigrun
  source: Helgakviða Hundingsbana II

- id: name-skjalf
  name: Skjálf
  gender: female
  meaning: Uncertain; perhaps high seat
  elements: [{ form: skjálf, meaning: "high seat, or shelf" }]
  bearer: Skjálf, who hangs King Agni by his own gold neck ring.
  source: Heimskringla

- id: name-snaefridr
  name: Snæfríðr
  englishName: Snaefrid
  gender: female
  meaning: Snow-beautiful
  elements: [{ form: snær, meaning: snow }, { form: fríðr, meaning: "beautiful, originally beloved" }]
  bearer: Snæfríðr, a Sámi woman whose body King Haraldr sat beside for three years.
  source: Heimskringla

- id: name-snaelaug
  name: Snælaug
  englishName: Snaelaug
  gender: female
  meaning: Probably snow and dedicated woman
  elements: [{ form: snær, meaning: snow }, { form: laug, meaning: probably promised or dedicated woman }]
  bearer: Snælaug Högnadóttir, whose marriage Bishop Þorlákr opposed.
  source: Þorláks saga helga

- id: name-solveig
  name: Solveig
  gender: female
  meaning: Perhaps strength of the hall; later linked with sól, sun
  elements: [{ form: salr, meaning: hall }, { form: veig, meaning: "uncertain: perhaps strength" }]
  bearer: Solveig Sæmundardóttir, the wife of Sturla Sighvatsson.
  source: Sturlunga saga

- id: name-steingerdr
  name: Steingerðr
  englishName: Steingerd
  gender: female
  meaning: Stone enclosure
  elements: [{ form: steinn, meaning: stone }, { form: gerðr, meaning: "probably enclosure, protection" }]
  bearer: Steingerðr, whose ankles Kormákr glimpses beneath a door.
  source: Kormáks saga

- id: name-steinunn
  name: Steinunn
  gender: female
  meaning: Stone, with love or wave
  elements: [{ form: steinn, meaning: stone }, { form: unnr, meaning: "uncertain: from unna, to love, or unnr, wave" }]
  bearer: Steinunn, the poet who tells a missionary that Þórr wrecked his ship.
  source: Njáls saga

- id: name-steinvor
  name: Steinvör
  englishName: Steinvor
  gender: female
  meaning: Stone guardian
  elements: [{ form: steinn, meaning: stone }, { form: vör, meaning: "probably wary one, or guardian" }]
  bearer: Steinvör of Sandhaugar, whom Grettir carries over a flooded river.
  source: Grettis saga

- id: name-svanhildr
  name: Svanhildr
  englishName: Svanhild
  gender: female
  meaning: Swan battle
  elements: [{ form: svanr, meaning: swan }, { form: hildr, meaning: battle }]
  bearer: Svanhildr, Sigurðr’s daughter, the most beautiful of all women. [[prose-edda/skaldskaparmal/50/6]]
  bearerEntryId: svanhildr
  source: Skáldskaparmál

- id: name-svanhvit
  name: Svanhvít
  gender: female
  meaning: Swan-white
  elements: [{ form: svanr, meaning: swan }, { form: hvít, meaning: white }]
  bearer: Svanhvít, the swan maiden whom Slagfiðr married. [[poetic-edda/volundarkvida/0/2]]
  bearerEntryId: hladgudr
  source: Völundarkviða

- id: name-svava
  name: Sváva
  gender: female
  meaning: Perhaps Swabian woman
  elements: [{ form: Sváfar, meaning: "the Swabians; or svefja, to lull" }]
  bearer: Sváva, the Valkyrie who gave Helgi his name and shielded him in battle. [[poetic-edda/helgakvida-hjorvardssonar/9/1]]
  bearerEntryId: svava
  source: Helgakviða Hjörvarðssonar

- id: name-saeunn
  name: Sæunn
  englishName: Saeunn
  gender: female
  meaning: Sea, with love or wave
  elements: [{ form: sær, meaning: sea }, { form: unnr, meaning: "uncertain: from unna, to love, or unnr, wave" }]
  bearer: Sæunn, the old woman who foresees that a heap of chickweed will burn Njáll’s house.
  source: Njáls saga

- id: name-tofa
  name: Tófa
  englishName: Tove
  gender: female
  meaning: A pet form, probably of Þórfríðr
  elements: [{ form: Þór, meaning: the god Þórr }, { form: fríðr, meaning: "beautiful, originally beloved" }]
  bearer: Tófa, wife of Haraldr Bluetooth, who raised a stone for her mother.
  source: Sønder Vissing runestone, Jutland

- id: name-tola
  name: Tóla
  gender: female
  meaning: A pet form of names such as Þorlaug
  elements: [{ form: Þór, meaning: the god Þórr }]
  bearer: Tóla, who raised a stone for her son Haraldr, Yngvarr’s brother.
  source: Gripsholm runestone, Södermanland

- id: name-ulfhildr
  name: Úlfhildr
  englishName: Ulfhild
  gender: female
  meaning: Wolf battle
  elements: [{ form: úlfr, meaning: wolf }, { form: hildr, meaning: battle }]
  bearer: Úlfhildr, the daughter of Saint Óláfr.
  source: Heimskringla

- id: name-ulfrun
  name: Úlfrún
  gender: female
  meaning: Wolf secret
  elements: [{ form: úlfr, meaning: wolf }, { form: rún, meaning: "secret, rune" }]
  bearer: Úlfrún, said to be a daughter of King Edmund of England.
  source: Landnámabók

- id: name-una
  name: Una
  gender: female
  meaning: The contented one
  elements: [{ form: una, meaning: to be content }]
  bearer: Una, Steinólfr’s daughter, the wife of Þorbjörn Salmon-Man.
  source: Grettis saga

- id: name-unnr
  name: Unnr
  englishName: Unn
  gender: female
  meaning: Wave, or one who loves
  elements: [{ form: unnr, meaning: "uncertain: from unna, to love, or unnr, wave" }]
  bearer: Unnr, Mörðr’s daughter, who divorces Hrútr.
  source: Njáls saga

- id: name-valdis
  name: Valdís
  gender: female
  meaning: Perhaps lady of the slain
  elements: [{ form: valr, meaning: the slain; or perhaps foreign }, { form: dís, meaning: "lady, or guardian goddess" }]
  source: Landnámabók

- id: name-valgerdr
  name: Valgerðr
  englishName: Valgerd
  gender: female
  meaning: Perhaps protection of the slain
  elements: [{ form: valr, meaning: the slain; or perhaps foreign }, { form: gerðr, meaning: "probably enclosure, protection" }]
  source: Landnámabók

- id: name-vedis
  name: Védís
  gender: female
  meaning: Lady of the sanctuary
  elements: [{ form: vé, meaning: sanctuary; holy }, { form: dís, meaning: "lady, or guardian goddess" }]
  bearer: Védís, daughter of Végeirr and sister of Vébjörn.
  source: Landnámabók

- id: name-velaug
  name: Vélaug
  gender: female
  meaning: Probably dedicated to the sanctuary
  elements: [{ form: vé, meaning: sanctuary; holy }, { form: laug, meaning: probably promised or dedicated woman }]
  bearer: Vélaug, the wife of Björn Buna.
  source: Landnámabók

- id: name-vigdis
  name: Vigdís
  gender: female
  meaning: Battle lady
  elements: [{ form: víg, meaning: battle }, { form: dís, meaning: "lady, or guardian goddess" }]
  bearer: Vigdís, who shelters a hunted kinsman and hits his pursuer on the nose with a purse.
  source: Laxdæla saga

- id: name-vilborg
  name: Vilborg
  gender: female
  meaning: Will and stronghold
  elements: [{ form: vili, meaning: will }, { form: borg, meaning: "stronghold, or protection" }]
  bearer: Vilborg, King Ósvaldr’s daughter, who married the settler Þórðr skeggi.
  source: Landnámabók

- id: name-vilgerdr
  name: Vilgerðr
  englishName: Vilgerd
  gender: female
  meaning: Will and protection
  elements: [{ form: vili, meaning: will }, { form: gerðr, meaning: "probably enclosure, protection" }]
  bearer: Vilgerðr, whose son, Flóki of the ravens, is known by her name.
  source: Landnámabók

- id: name-yngvildr
  name: Yngvildr
  englishName: Yngvild
  gender: female
  meaning: Ing’s battle
  elements: [{ form: Ing, meaning: "Ingi or Yngvi, a name linked with the god Freyr" }, { form: hildr, meaning: battle }]
  bearer: Yngvildr, wife of Ketill Flat-Nose and mother of Unnr the Deep-Minded.
  source: Laxdæla saga

- id: name-yrsa
  name: Yrsa
  gender: female
  meaning: Uncertain; perhaps she-bear, or the wild one
  elements: [{ form: Yrsa, meaning: "an old name, sometimes linked with Latin ursa, she-bear" }]
  bearer: Yrsa, the mother of Hrólfr kraki. [[prose-edda/skaldskaparmal/54/1]]
  source: Skáldskaparmál

- id: name-thjodhildr
  name: Þjóðhildr
  englishName: Thjodhild
  gender: female
  meaning: People and battle
  elements: [{ form: þjóð, meaning: people }, { form: hildr, meaning: battle }]
  bearer: Þjóðhildr, Eiríkr the Red’s wife, who had a church built in Greenland. [[eiriks-saga-rauda/eiriks-saga-rauda/5/13]]
  source: Eiríks saga rauða

- id: name-thora
  name: Þóra
  englishName: Thora
  gender: female
  meaning: Of Þórr; a short form of names in Þór-
  elements: [{ form: Þór, meaning: the god Þórr }]
  bearer: Þóra Fortress-Hart, whom Ragnarr wins by killing a serpent.
  source: Ragnars saga loðbrókar

- id: name-thorarna
  name: Þórarna
  englishName: Thorarna
  gender: female
  meaning: Þórr’s eagle
  elements: [{ form: Þór, meaning: the god Þórr }, { form: örn, meaning: eagle }]
  source: Landnámabók

- id: name-thorbjorg
  name: Þorbjörg
  englishName: Thorbjorg
  gender: female
  meaning: Þórr’s protection
  elements: [{ form: Þór, meaning: the god Þórr }, { form: björg, meaning: "help, protection" }]
  bearer: Þorbjörg the Little Seeress, the last of a family of prophetesses in Greenland. [[eiriks-saga-rauda/eiriks-saga-rauda/4/2]]
  bearerEntryId: thorbjorg
  source: Eiríks saga rauða

- id: name-thordis
  name: Þórdís
  englishName: Thordis
  gender: female
  meaning: Þórr’s lady
  elements: [{ form: Þór, meaning: the god Þórr }, { form: dís, meaning: "lady, or guardian goddess" }]
  bearer: Þórdís, Gísli’s sister, who exposes him and later stabs his killer.
  source: Gísla saga

- id: name-thorelfr
  name: Þórelfr
  englishName: Thorelf
  gender: female
  meaning: Þórr, with river or elf
  elements: [{ form: Þór, meaning: the god Þórr }, { form: elfr, meaning: "river; or perhaps a feminine of álfr, elf" }]
  bearer: Þórelfr, the mother of Þorgeirr Hávarsson.
  source: Fóstbræðra saga

- id: name-thorey
  name: Þórey
  englishName: Thorey
  gender: female
  meaning: Perhaps Þórr’s luck
  elements: [{ form: Þór, meaning: the god Þórr }, { form: ey, meaning: "uncertain: luck, ever or island" }]
  bearer: Þórey, Þorgils’s wife, who is killed after their shipwreck in Greenland.
  source: Flóamanna saga

- id: name-thorfinna
  name: Þorfinna
  englishName: Thorfinna
  gender: female
  meaning: Þórr and Finn
  elements: [{ form: Þór, meaning: the god Þórr }, { form: finna, meaning: "feminine of finnr, a Sámi" }]
  bearer: Þorfinna, Vermundr’s daughter, the wife of Þorsteinn Kuggason.
  source: Laxdæla saga

- id: name-thorgerdr
  name: Þorgerðr
  englishName: Thorgerd
  gender: female
  meaning: Þórr’s enclosure
  elements: [{ form: Þór, meaning: the god Þórr }, { form: gerðr, meaning: "probably enclosure, protection" }]
  bearer: Þorgerðr, who tricks her father Egill out of starving himself and into making a poem.
  source: Egils saga

- id: name-thorgrima
  name: Þorgríma
  englishName: Thorgrima
  gender: female
  meaning: Þórr and mask
  elements: [{ form: Þór, meaning: the god Þórr }, { form: gríma, meaning: "mask, helmet" }]
  bearer: Þorgríma Spell-Cheek, who dies in the hauntings at Fróðá.
  source: Eyrbyggja saga

- id: name-thorgunna
  name: Þórgunna
  englishName: Thorgunna
  gender: female
  meaning: Þórr’s battle
  elements: [{ form: Þór, meaning: the god Þórr }, { form: gunnr, meaning: battle }]
  bearer: Þórgunna, a Hebridean of great family to whom Leifr took a liking. [[eiriks-saga-rauda/eiriks-saga-rauda/5/2]]
  source: Eiríks saga rauða

- id: name-thorhalla
  name: Þórhalla
  englishName: Thorhalla
  gender: female
  meaning: Þórr’s flat stone
  elements: [{ form: Þór, meaning: the god Þórr }, { form: hallr, meaning: flat stone }]
  bearer: Þórhalla the Talkative, who carries news to Laugar.
  source: Laxdæla saga

- id: name-thorhildr
  name: Þórhildr
  englishName: Thorhild
  gender: female
  meaning: Þórr and battle
  elements: [{ form: Þór, meaning: the god Þórr }, { form: hildr, meaning: battle }]
  bearer: Þórhildr Ptarmigan, Karlsefni’s grandmother. [[eiriks-saga-rauda/eiriks-saga-rauda/7/2]]
  source: Eiríks saga rauða

- id: name-thorkatla
  name: Þorkatla
  englishName: Thorkatla
  gender: female
  meaning: Þórr’s helmet
  elements: [{ form: Þór, meaning: the god Þórr }, { form: katla, meaning: "feminine of ketill, cauldron or helmet" }]
  bearer: Þorkatla, daughter of Gizurr the White and wife of Mörðr.
  source: Njáls saga

- id: name-thorlaug
  name: Þorlaug
  englishName: Thorlaug
  gender: female
  meaning: Probably dedicated to Þórr
  elements: [{ form: Þór, meaning: the god Þórr }, { form: laug, meaning: probably promised or dedicated woman }]
  bearer: Þorlaug, the daughter of Víga-Glúmr.
  source: Víga-Glúms saga

- id: name-thorljot
  name: Þorljót
  englishName: Thorljot
  gender: female
  meaning: Probably Þórr’s brightness
  elements: [{ form: Þór, meaning: the god Þórr }, { form: ljót, meaning: "probably bright, in names" }]
  source: Landnámabók

- id: name-thorny
  name: Þórný
  englishName: Thorny
  gender: female
  meaning: Þórr and new
  elements: [{ form: Þór, meaning: the god Þórr }, { form: ný, meaning: "new, young" }]
  source: Landnámabók

- id: name-thorunn
  name: Þórunn
  englishName: Thorunn
  gender: female
  meaning: Perhaps loved by Þórr
  elements: [{ form: Þór, meaning: the god Þórr }, { form: unnr, meaning: "uncertain: from unna, to love, or unnr, wave" }]
  bearer: Þórunn hyrna, who settles Eyjafjörðr with her husband Helgi the Lean.
  source: Laxdæla saga

- id: name-thorve
  name: Þórvé
  englishName: Thorve
  gender: female
  meaning: Þórr’s sanctuary
  elements: [{ form: Þór, meaning: the god Þórr }, { form: vé, meaning: sanctuary; holy }]
  bearer: Þórvé, a daughter of Þormóðr skapti.
  source: Grettis saga

- id: name-thorveig
  name: Þórveig
  englishName: Thorveig
  gender: female
  meaning: Perhaps Þórr’s strength
  elements: [{ form: Þór, meaning: the god Þórr }, { form: veig, meaning: "uncertain: perhaps strength" }]
  bearer: Þórveig, whose curse keeps Kormákr and Steingerðr apart.
  source: Kormáks saga

- id: name-thorvor
  name: Þórvör
  englishName: Thorvor
  gender: female
  meaning: Þórr and guardian
  elements: [{ form: Þór, meaning: the god Þórr }, { form: vör, meaning: "probably wary one, or guardian" }]
  bearer: Þórvör, the mother of the chieftain Þóroddr of Hjalli.
  source: Grettis saga

- id: name-thuridr
  name: Þuríðr
  englishName: Thurid
  gender: female
  meaning: Beloved of Þórr
  elements: [{ form: Þór, meaning: the god Þórr }, { form: ríðr, meaning: "a worn-down form of fríðr, beautiful or beloved" }]
  bearer: Þuríðr Sound-Filler, who filled every sound in Hálogaland with fish by seiðr.
  source: Landnámabók

- id: name-thyri
  name: Þyri
  englishName: Thyra
  gender: female
  meaning: Uncertain; perhaps Þórr and holy
  elements: [{ form: Þór, meaning: the god Þórr }, { form: vé, meaning: sanctuary; holy }]
  bearer: Þyri, King Gormr’s wife and the mother of Haraldr Bluetooth.
  source: Jelling runestones, Jutland

- id: name-aesa
  name: Æsa
  englishName: Aesa
  gender: female
  meaning: Of the gods; a relative of Ása
  elements: [{ form: áss, meaning: god }]
  bearer: Æsa, Ófeigr’s daughter, the first wife of Önundr Tree-Foot.
  source: Grettis saga

- id: name-olrun
  name: Ölrún
  englishName: Olrun
  gender: female
  meaning: Ale rune, or perhaps protective rune
  elements: [{ form: öl, meaning: ale; or an old word for protection }, { form: rún, meaning: "secret, rune" }]
  bearer: Ölrún, Kjárr’s daughter, who married Völundr’s brother Egill. [[poetic-edda/volundarkvida/0/2]]
  bearerEntryId: olrun
  source: Völundarkviða
