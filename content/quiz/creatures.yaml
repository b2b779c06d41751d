- id: creatures-001
  topic: creatures
  question: What was the first fetter that Fenrir broke called?
  answer: Læðingr
  wrongAnswers: [Drómi, Gelgja, Þviti]
  explanation: Gylfaginning says that one kick was enough.
  link: fenrir

- id: creatures-002
  topic: creatures
  question: What props the bound Fenrir’s jaws open?
  answer: A sword
  wrongAnswers: [A spear shaft, An oak beam, An antler]
  explanation: Snorri says that the slaver runs out as the river Ván.
  link: fenrir

- id: creatures-003
  topic: creatures
  question: Why did the gods not kill Fenrir once he was bound?
  answer: It would defile their sanctuaries
  wrongAnswers: [No weapon could cut his hide, Loki had made them swear not to, His blood would poison the sea]
  explanation: According to Gylfaginning they spared him although they knew what was foretold.
  link: fenrir

- id: creatures-004
  topic: creatures
  question: Who kills Fenrir?
  answer: Víðarr
  wrongAnswers: [Týr, Þórr, Váli]
  explanation: Völuspá has a sword driven to the heart, while Snorri has the jaws ripped apart.
  link: fenrir

- id: creatures-005
  topic: creatures
  question: Which of these went into the fetter that holds Fenrir?
  answer: The breath of a fish
  wrongAnswers: [The tears of a stone, The shadow of a raven, The milk of a wolf]
  explanation: Gylfaginning lists six ingredients, among them a woman’s beard and a mountain’s roots.
  link: gleipnir

- id: creatures-006
  topic: creatures
  question: As what was the Miðgarðr Serpent disguised at Útgarða-Loki’s court?
  answer: A grey cat
  wrongAnswers: [An old hound, A coil of rope, A sleeping child]
  explanation: In Snorri’s tale Þórr gets just one of its feet off the floor.
  link: jormungandr

- id: creatures-007
  topic: creatures
  question: Who threw Jörmungandr into the sea?
  answer: Óðinn
  wrongAnswers: [Þórr, Loki, Njörðr]
  explanation: Gylfaginning says that it grew there until it could bite its own tail.
  link: jormungandr

- id: creatures-008
  topic: creatures
  question: How does the hooked Miðgarðr Serpent get away, in Snorri’s telling?
  answer: Hymir cuts the line
  wrongAnswers: [It bites through the hook, The boat capsizes, Loki jogs Þórr’s arm]
  explanation: No such thing happens in Hymiskviða, where it sinks after a blow from the hammer.
  link: jormungandr

- id: creatures-009
  topic: creatures
  question: Which runestone shows Þórr’s foot through the boat as he hooks the serpent?
  answer: Altuna
  wrongAnswers: [Rök, Jelling, Ramsund]
  explanation: The Swedish carving matches a detail that Snorri gives in Gylfaginning.
  link: jormungandr

- id: creatures-010
  topic: creatures
  question: How many legs has Sleipnir?
  answer: Eight
  wrongAnswers: [Six, Nine, Four]
  explanation: Grímnismál ranks him the noblest of horses.
  link: sleipnir

- id: creatures-011
  topic: creatures
  question: Who gave birth to Sleipnir?
  answer: Loki
  wrongAnswers: [Angrboða, Auðhumla, Gefjun]
  explanation: Gylfaginning tells how a mare ran out of a wood, and later bore a grey foal.
  link: sleipnir

- id: creatures-012
  topic: creatures
  question: On what part of Sleipnir were runes carved?
  answer: His teeth
  wrongAnswers: [His hooves, His forehead, His ears]
  explanation: The detail comes from a long list of rune-bearing things in Sigrdrífumál.
  link: sleipnir

- id: creatures-013
  topic: creatures
  question: What was Fáfnir before he became a dragon?
  answer: Hreiðmarr’s son
  wrongAnswers: [A king of the Huns, Óðinn’s cupbearer, Sigurðr’s uncle]
  explanation: The Eddas say that he killed his own father for cursed gold.
  link: fafnir

- id: creatures-014
  topic: creatures
  question: From where did Sigurðr strike Fáfnir?
  answer: A pit in the track
  wrongAnswers: [The top of a tree, The back of his horse, A boat on the river]
  explanation: In Fáfnismál he stabs upwards as the serpent crawls to the water.
  link: fafnir

- id: creatures-015
  topic: creatures
  question: What did a taste of Fáfnir’s blood let Sigurðr do?
  answer: Understand birds
  wrongAnswers: [See in the dark, Walk unseen, Read runes]
  explanation: What he hears in Fáfnismál is a warning against his foster father.
  link: fafnir

- id: creatures-016
  topic: creatures
  question: What did Fáfnir wear that frightened all living things?
  answer: The helm of terror
  wrongAnswers: [The cloak of dread, The collar of horror, The mail of fear]
  explanation: Sigurðr retorts in Fáfnismál that it protects no one where angry men must fight.
  link: aegishjalmr

- id: creatures-017
  topic: creatures
  question: Who urged Sigurðr to kill Fáfnir?
  answer: Reginn
  wrongAnswers: [Andvari, Gunnarr, Brynhildr]
  explanation: In Fáfnismál the dying dragon warns that the brother who betrayed him will betray again.
  link: fafnir

- id: creatures-018
  topic: creatures
  question: Which creature gnaws Yggdrasil from below?
  answer: Níðhöggr
  wrongAnswers: [Jörmungandr, Garmr, Hræsvelgr]
  explanation: Snorri gives him countless snakes for company.
  link: nidhoggr

- id: creatures-019
  topic: creatures
  question: What does the dragon carry in his feathers at the end of Völuspá?
  answer: Corpses
  wrongAnswers: [Gold rings, Sparks, Seeds]
  explanation: He is the last thing that the seeress sees, and readers still dispute what it means.
  link: nidhoggr

- id: creatures-020
  topic: creatures
  question: Which beast bays in front of Gnipahellir?
  answer: Garmr
  wrongAnswers: [Geri, Sköll, Hati]
  explanation: The refrain returns again and again in Völuspá as the end draws near.
  link: garmr

- id: creatures-021
  topic: creatures
  question: What does the name of the raven Huginn mean?
  answer: Thought
  wrongAnswers: [Hunger, Shadow, Watcher]
  explanation: Snorri says that the bird sits on Óðinn’s shoulder and speaks the news into his ear.
  link: huginn

- id: creatures-022
  topic: creatures
  question: When do Óðinn’s ravens come back from their daily flight?
  answer: At the morning meal
  wrongAnswers: [At the evening feast, At midnight, At moonrise]
  explanation: Gylfaginning has them sent out at daybreak.
  link: huginn

- id: creatures-023
  topic: creatures
  question: What has a warrior done if he has “gladdened Huginn”?
  answer: Left corpses behind
  wrongAnswers: [Brought good news, Kept a hard oath, Solved a riddle]
  explanation: The Eddic phrase works because ravens fed on battlefields.
  link: huginn

- id: creatures-024
  topic: creatures
  question: For which of his animals does Óðinn say that he worries most?
  answer: Muninn
  wrongAnswers: [Huginn, Sleipnir, Freki]
  explanation: Grímnismál gives no reason, though the name is usually translated “memory”.
  link: muninn

- id: creatures-025
  topic: creatures
  question: What are Óðinn’s two wolves called?
  answer: Geri and Freki
  wrongAnswers: [Sköll and Hati, Móði and Magni, Dáinn and Dvalinn]
  explanation: Snorri says that they get all the food that stands on his table.
  link: geri

- id: creatures-026
  topic: creatures
  question: What do poets mean by “Geri’s ale”?
  answer: Blood
  wrongAnswers: [Poetry, Rain, Venom]
  explanation: In the verse that Snorri quotes, the name can stand for any wolf on a battlefield.
  link: geri

- id: creatures-027
  topic: creatures
  question: What kind of animal is Ratatoskr?
  answer: A squirrel
  wrongAnswers: [A weasel, A hawk, A rat]
  explanation: In Grímnismál he takes the eagle’s words down the world tree.
  link: ratatoskr

- id: creatures-028
  topic: creatures
  question: What fed the first giant, Ymir?
  answer: A cow’s milk
  wrongAnswers: [A goat’s mead, Morning dew, The sap of the ash]
  explanation: Gylfaginning says that it ran from Auðhumla in four rivers.
  link: audhumla

- id: creatures-029
  topic: creatures
  question: What flows from the goat Heiðrún?
  answer: Mead
  wrongAnswers: [Milk, Wine, Honey]
  explanation: Snorri says that it fills a vat each day, enough for all the Einherjar.
  link: heidrun

- id: creatures-030
  topic: creatures
  question: What sort of creature is Eikþyrnir, who stands on Valhöll?
  answer: A stag
  wrongAnswers: [A boar, An eagle, A cockerel]
  explanation: Grímnismál says that drops from him feed the source of all waters.
  link: eikthyrnir

- id: creatures-031
  topic: creatures
  question: Which animal is boiled every day and whole again by evening?
  answer: Sæhrímnir
  wrongAnswers: [Andhrímnir, Eldhrímnir, Hildisvíni]
  explanation: Snorri explains Grímnismál’s three chiming names as a cook, a boar and a cauldron.
  link: saehrimnir

- id: creatures-032
  topic: creatures
  question: Which wolf runs behind the sun?
  answer: Sköll
  wrongAnswers: [Hati, Freki, Garmr]
  explanation: That, says Gylfaginning, is why she hurries as if in fear of her life.
  link: skoll

- id: creatures-033
  topic: creatures
  question: What does the wolf Hati mean to catch, according to Snorri?
  answer: The moon
  wrongAnswers: [The pole star, Sleipnir, The dawn]
  explanation: Grímnismál says only that he runs ahead of the sun.
  link: hati

- id: creatures-034
  topic: creatures
  question: Which wolf will fill himself with the life of all who die?
  answer: Mánagarmr
  wrongAnswers: [Freki, Sköll, Geri]
  explanation: Snorri calls him the mightiest of a giantess’s brood.
  link: managarmr

- id: creatures-035
  topic: creatures
  question: What does the eagle-shaped giant Hræsvelgr cause?
  answer: The wind
  wrongAnswers: [Thunder, Earthquakes, The tides]
  explanation: Vafþrúðnismál seats him at the end of the sky, and his name means “corpse-swallower”.
  link: hraesvelgr

- id: creatures-036
  topic: creatures
  question: Where does the hawk Veðrfölnir sit?
  answer: Between an eagle’s eyes
  wrongAnswers: [On Freyja’s wrist, On a stag’s antlers, Above Valhöll’s door]
  explanation: One sentence in Gylfaginning is the whole of his story.
  link: vedrfolnir

- id: creatures-037
  topic: creatures
  question: What did the dwarf lay in his forge to make Gullinbursti?
  answer: A pigskin
  wrongAnswers: [A lump of iron, A boar’s tusk, A sheaf of barley]
  explanation: Skáldskaparmál says that the result runs over air and sea faster than any horse.
  link: gullinbursti

- id: creatures-038
  topic: creatures
  question: Why is it never dark where Freyr’s boar goes?
  answer: Its bristles shine
  wrongAnswers: [It breathes out fire, The sun follows it, Its hooves strike sparks]
  explanation: Snorri also knows the animal as Slíðrugtanni.
  link: gullinbursti

- id: creatures-039
  topic: creatures
  question: Who is Freyja’s boar Hildisvíni really, according to Hyndla?
  answer: Óttarr
  wrongAnswers: [Óðr, Loki, Freyr]
  explanation: In Hyndluljóð the goddess tells her that she is dreaming.
  link: hildisvini

- id: creatures-040
  topic: creatures
  question: Which animals draw Þórr’s chariot?
  answer: Goats
  wrongAnswers: [Bulls, Bears, Rams]
  explanation: Snorri names them Tanngnjóstr and Tanngrisnir, and they double as supper.
  link: tanngnjostr-and-tanngrisnir

- id: creatures-041
  topic: creatures
  question: Which stallion hauled rocks for the builder of the gods’ stronghold?
  answer: Svaðilfari
  wrongAnswers: [Gullfaxi, Hrímfaxi, Alsviðr]
  explanation: Gylfaginning says that he did twice as much heavy work as his master.
  link: svadilfari

- id: creatures-042
  topic: creatures
  question: Who was given Hrungnir’s horse Gullfaxi?
  answer: Magni
  wrongAnswers: [Óðinn, Þjálfi, Freyr]
  explanation: In Skáldskaparmál the gift draws a complaint from the boy’s grandfather.
  link: gullfaxi

- id: creatures-043
  topic: creatures
  question: Which hero rode Grani?
  answer: Sigurðr
  wrongAnswers: [Ragnarr, Helgi, Völundr]
  explanation: Völsunga saga makes the grey stallion a descendant of Sleipnir.
  link: grani

- id: creatures-044
  topic: creatures
  question: How was Grani picked out from the herd?
  answer: By driving them into a river
  wrongAnswers: [By racing them up a hill, By sounding a war horn, By lighting a fire]
  explanation: In Völsunga saga the test is suggested by a long-bearded old man, who is Óðinn.
  link: grani

- id: creatures-045
  topic: creatures
  question: What do the horses Árvakr and Alsviðr pull?
  answer: The sun
  wrongAnswers: [The moon, Gefjun’s plough, Frigg’s wagon]
  explanation: Grímnismál says that the gods hid cooling irons under their shoulders.
  link: arvakr-and-alsvidr

- id: creatures-046
  topic: creatures
  question: Whose mane lights the air and the land each day?
  answer: Skinfaxi’s
  wrongAnswers: [Gulltoppr’s, Gullfaxi’s, Sleipnir’s]
  explanation: In Vafþrúðnismál he draws the bright day over humankind.
  link: skinfaxi

- id: creatures-047
  topic: creatures
  question: What do the drops from Hrímfaxi’s bit become?
  answer: Dew
  wrongAnswers: [Stars, Hail, Pearls]
  explanation: Vafþrúðnismál makes him the horse that brings the night.
  link: hrimfaxi

- id: creatures-048
  topic: creatures
  question: What does the name of Gná’s horse Hófvarpnir mean?
  answer: Hoof-thrower
  wrongAnswers: [Cloud-treader, Wind-biter, Gold forelock]
  explanation: Snorri says that he runs over air and sea.
  link: hofvarpnir

- id: creatures-049
  topic: creatures
  question: Which god rides Gulltoppr?
  answer: Heimdallr
  wrongAnswers: [Freyr, Baldr, Hermóðr]
  explanation: Gylfaginning shows the pair arriving at Baldr’s funeral.
  link: gulltoppr

- id: creatures-050
  topic: creatures
  question: What wakes Óðinn’s warriors in Völuspá?
  answer: A cock’s crow
  wrongAnswers: [A raven’s croak, A stag’s bellow, An eagle’s scream]
  explanation: The poem calls the creature Gullinkambi, and has two others sound elsewhere.
  link: gullinkambi

- id: creatures-051
  topic: creatures
  question: What is the only weapon that can kill the cockerel Viðofnir?
  answer: Lævateinn
  wrongAnswers: [Gungnir, Gramr, Tyrfingr]
  explanation: In Fjölsvinnsmál it can be borrowed only with something taken from the bird himself.
  link: vidofnir

- id: creatures-052
  topic: creatures
  question: What are Dáinn, Dvalinn, Duneyrr and Duraþrór, who feed on Yggdrasil?
  answer: Stags
  wrongAnswers: [Snakes, Eagles, Squirrels]
  explanation: Grímnismál pictures them gnawing the shoots with their necks thrown back.
  link: four-stags

- id: creatures-053
  topic: creatures
  question: What pulls Freyja’s chariot?
  answer: Two cats
  wrongAnswers: [Two swans, Four falcons, Three hares]
  explanation: Snorri gives the animals no names, and those often repeated today are modern.
  link: freyjas-cats

- id: creatures-054
  topic: creatures
  question: In what shape did the dwarf Andvari live in his waterfall?
  answer: A pike
  wrongAnswers: [An otter, A salmon, A toad]
  explanation: In Reginsmál he blames a wretched Norn for making him wade in water.
  link: andvari

- id: creatures-055
  topic: creatures
  question: What did Andvari beg Loki to let him keep?
  answer: One ring
  wrongAnswers: [His hammer, A gold cup, His helmet]
  explanation: Skáldskaparmál says that he could have bred wealth from it again, and cursed it instead.
  link: andvaranautr

- id: creatures-056
  topic: creatures
  question: Why does the dwarf Alvíss come to Þórr?
  answer: To collect a bride
  wrongAnswers: [To sell a hammer, To claim a blood price, To ask for shelter]
  explanation: In Alvíssmál the god keeps him answering questions until the sun shines in.
  link: alviss

- id: creatures-057
  topic: creatures
  question: What pestered Brokkr as he worked the bellows?
  answer: A fly
  wrongAnswers: [A wasp, A raven, A mouse]
  explanation: It is generally taken to be Loki, though Snorri never says so.
  link: brokkr-and-eitri

- id: creatures-058
  topic: creatures
  question: How did Loki save his head after losing it in a bet with Brokkr?
  answer: He had not staked his neck
  wrongAnswers: [He paid its weight in gold, He hid it with a spell, He proved that the dwarf had cheated]
  explanation: Skáldskaparmál says that the dwarf stitched his lips together with a thong instead.
  link: brokkr-and-eitri

- id: creatures-059
  topic: creatures
  question: Which dwarves brewed the mead of poetry?
  answer: Fjalarr and Galarr
  wrongAnswers: [Brokkr and Sindri, Austri and Vestri, Dáinn and Nabbi]
  explanation: Snorri gives the recipe as honey and the blood of a murdered guest.
  link: fjalarr-and-galarr

- id: creatures-060
  topic: creatures
  question: Which dwarf carved runes for his people?
  answer: Dvalinn
  wrongAnswers: [Andvari, Alvíss, Brokkr]
  explanation: Hávamál names him beside Óðinn, who did the same among the gods.
  link: dvalinn

- id: creatures-061
  topic: creatures
  question: Why did Otr eat with his eyes shut?
  answer: He hated to see the food grow less
  wrongAnswers: [He was dazzled by the sun on the water, He had been cursed by a dwarf, He was ashamed of his shape]
  explanation: He was eating a salmon in this way, the story goes in Völsunga saga, when Loki’s stone struck.
  link: otr

- id: creatures-062
  topic: creatures
  question: What still showed when the gods had covered Otr’s skin with gold?
  answer: A whisker
  wrongAnswers: [A claw, The tail tip, One ear]
  explanation: Reginsmál says that Óðinn had to give up a ring to hide it.
  link: otr

- id: creatures-063
  topic: creatures
  question: What was Hrungnir’s huge companion Mökkurkálfi made of?
  answer: Clay
  wrongAnswers: [Ice, Stone, Driftwood]
  explanation: Skáldskaparmál gives him a mare’s heart, and says that he wet himself at the sight of Þórr.
  link: mokkurkalfi

- id: creatures-064
  topic: creatures
  question: What does the maiden Móðguðr guard?
  answer: A bridge
  wrongAnswers: [A burial mound, An orchard, A cauldron]
  explanation: In Gylfaginning she notices that Hermóðr does not have the colour of the dead.
  link: modgudr

- id: creatures-065
  topic: creatures
  question: From what were the first man and woman made, according to Snorri?
  answer: Two logs
  wrongAnswers: [Blocks of ice, Two stones, Ymir’s ribs]
  explanation: Gylfaginning has the sons of Borr find their material on the seashore.
  link: askr-and-embla

- id: creatures-066
  topic: creatures
  question: What is the first woman called in Völuspá?
  answer: Embla
  wrongAnswers: [Líf, Edda, Bestla]
  explanation: Her partner’s name means “ash tree”, but the sense of hers is unknown.
  link: askr-and-embla

- id: creatures-067
  topic: creatures
  question: What will Líf and Lífþrasir live on while they hide?
  answer: Morning dew
  wrongAnswers: [Acorns, Goat’s milk, Iðunn’s apples]
  explanation: Vafþrúðnismál says that new generations will be born from the pair.
  link: lif-and-lifthrasir

- id: creatures-068
  topic: creatures
  question: As what did the dwarves first come alive, according to Snorri?
  answer: Maggots
  wrongAnswers: [Sparks, Pebbles, Moles]
  explanation: Gylfaginning says that the gods then gave them human shape and understanding.
  link: dwarves

- id: creatures-069
  topic: creatures
  question: Which of Tolkien’s names comes from the list of dwarves in Völuspá?
  answer: Gandalf
  wrongAnswers: [Frodo, Aragorn, Legolas]
  explanation: The same stanzas supplied most of the company in The Hobbit.
  link: dwarves

- id: creatures-070
  topic: creatures
  question: What must the dwarf-made sword Dáinsleif do whenever it is drawn?
  answer: Kill a man
  wrongAnswers: [Be wetted in a stream, Draw sparks, Tell its own history]
  explanation: The claim is made in Skáldskaparmál, one of several warnings that dwarves’ work is dangerous.
  link: dwarves

- id: creatures-071
  topic: creatures
  question: What do the dwarves do as Ragnarök begins?
  answer: Moan before their stone doors
  wrongAnswers: [Forge weapons for the giants, March out with the gods, Drop the sky]
  explanation: Völuspá calls them the lords of the rock wall.
  link: dwarves

- id: creatures-072
  topic: creatures
  question: What is the task of Austri, Vestri, Norðri and Suðri?
  answer: Holding up the sky
  wrongAnswers: [Blowing the four winds, Guarding the gods’ gates, Turning the great mill]
  explanation: Snorri puts one at each corner, and their names are the points of the compass.
  link: four-dwarves

- id: creatures-073
  topic: creatures
  question: Who built the ship Skíðblaðnir?
  answer: The sons of Ívaldi
  wrongAnswers: [The sons of Múspell, The daughters of Ægir, The sons of Ölvaldi]
  explanation: Grímnismál credits them, but neither their names nor their number is recorded.
  link: sons-of-ivaldi

- id: creatures-074
  topic: creatures
  question: Why are all giants so fierce, according to Vafþrúðnir?
  answer: They sprang from venom
  wrongAnswers: [They were reared by wolves, They never sleep, Their hearts are of ice]
  explanation: Vafþrúðnismál traces the first of them to drops sprayed from Élivágar.
  link: giants

- id: creatures-075
  topic: creatures
  question: What is the Old Norse word for the giants?
  answer: Jötnar
  wrongAnswers: [Dvergar, Álfar, Draugar]
  explanation: The English word misleads, for in the Eddas many of them meet the gods as equals.
  link: giants

- id: creatures-076
  topic: creatures
  question: Which legendary figure is called prince of elves?
  answer: Völundr
  wrongAnswers: [Sigurðr, Reginn, Svipdagr]
  explanation: Völundarkviða makes this smith the only elf with a story in the Eddas.
  link: elves

- id: creatures-077
  topic: creatures
  question: What do the elves call the sun in Alvíssmál?
  answer: Fair wheel
  wrongAnswers: [Ever-glow, Dvalinn’s plaything, Day’s eye]
  explanation: In the same poem their word for the sky is “fair roof”.
  link: elves

- id: creatures-078
  topic: creatures
  question: Why was the poet Sigvatr turned away from a Swedish farm?
  answer: An elf sacrifice was being held
  wrongAnswers: [A troll had been seen nearby, A dead man was walking, The household was in mourning]
  explanation: He complains of it in Austrfararvísur, about a journey of around 1019.
  link: elves

- id: creatures-079
  topic: creatures
  question: How does Snorri describe the dark elves?
  answer: Blacker than pitch
  wrongAnswers: [Greyer than ash, Paler than corpses, Smaller than mice]
  explanation: The Poetic Edda never mentions them, and many scholars take them for dwarves.
  link: dark-elves

- id: creatures-080
  topic: creatures
  question: What are the goddesses of the Æsir called?
  answer: Ásynjur
  wrongAnswers: [Fylgjur, Nornir, Valkyrjur]
  explanation: Gylfaginning insists that they are no less holy and no less powerful than the gods.
  link: aesir

- id: creatures-081
  topic: creatures
  question: Against whom did the Æsir fight the first war in the world?
  answer: The Vanir
  wrongAnswers: [The dwarves, The dark elves, The sons of Múspell]
  explanation: Völuspá says that the enemy broke the wall of their stronghold.
  link: vanir

- id: creatures-082
  topic: creatures
  question: Which occasion did a great company of frost giants attend in peace?
  answer: Baldr’s funeral
  wrongAnswers: [Freyr’s wedding, Fenrir’s binding, Kvasir’s making]
  explanation: Snorri lists them among the guests, although he elsewhere calls them all evil.
  link: frost-giants

- id: creatures-083
  topic: creatures
  question: What is the troll woman riding when she meets Heðinn on Yule eve?
  answer: A wolf
  wrongAnswers: [A boar, A broom, A black goat]
  explanation: Helgakviða Hjörvarðssonar gives her snakes for reins.
  link: trolls

- id: creatures-084
  topic: creatures
  question: What is a draugr?
  answer: A walking corpse
  wrongAnswers: [A water horse, A wingless dragon, A household elf]
  explanation: The sagas more often say “mound-dweller” or “again-walker”.
  link: draugar

- id: creatures-085
  topic: creatures
  question: Which dead shepherd does Grettir wrestle?
  answer: Glámr
  wrongAnswers: [Eggþér, Hrappr, Þórólfr]
  explanation: In Grettis saga their fight wrecks the hall.
  link: draugar

- id: creatures-086
  topic: creatures
  question: What does the word “Valkyrie” mean?
  answer: Chooser of the slain
  wrongAnswers: [Rider of the storm, Daughter of war, Bearer of the cup]
  explanation: Snorri says that Óðinn sends them to every battle.
  link: valkyries

- id: creatures-087
  topic: creatures
  question: What do the Valkyries do between battles?
  answer: Serve ale
  wrongAnswers: [Forge spears, Guard the bridge, Tend the world tree]
  explanation: Gylfaginning also has them look after the drinking vessels in Valhöll.
  link: valkyries

- id: creatures-088
  topic: creatures
  question: With what is the Valkyries’ loom strung in Darraðarljóð?
  answer: Men’s guts
  wrongAnswers: [Bowstrings, Golden thread, Horsehair]
  explanation: The poem, in Njáls saga, uses heads for the weights.
  link: valkyries

- id: creatures-089
  topic: creatures
  question: What falls into the woods when the Valkyries’ horses shake their manes?
  answer: Hail
  wrongAnswers: [Blood, Sparks, Feathers]
  explanation: Helgakviða Hjörvarðssonar says that good harvests come of it.
  link: valkyries

- id: creatures-090
  topic: creatures
  question: With what did Óðinn punish the Valkyrie Sigrdrífa?
  answer: A sleep-thorn
  wrongAnswers: [A poisoned apple, An iron collar, A cup of forgetting]
  explanation: In Sigrdrífumál she had felled a king to whom he had promised victory.
  link: sigrdrifa

- id: creatures-091
  topic: creatures
  question: What kind of man did Sigrdrífa swear never to marry?
  answer: One who could feel fear
  wrongAnswers: [One who had broken an oath, One who was not a king, One who could not read runes]
  explanation: Sigrdrífumál presents the vow as her answer to Óðinn’s sentence.
  link: sigrdrifa

- id: creatures-092
  topic: creatures
  question: Where does the Valkyrie Sigrún spend a last night with Helgi?
  answer: In his burial mound
  wrongAnswers: [On his burning ship, At the gate of Valhöll, In her father’s hall]
  explanation: In the Poetic Edda he tells her that each of her tears falls on him as blood.
  link: sigrun

- id: creatures-093
  topic: creatures
  question: What does the Valkyrie Sváva give a silent youth on a mound?
  answer: His name
  wrongAnswers: [A horse, A swan’s feather, A drink of mead]
  explanation: Helgakviða Hjörvarðssonar has her add directions to the best of forty-six swords.
  link: svava

- id: creatures-094
  topic: creatures
  question: As whom were Sváva and Sigrún said to be born a third time?
  answer: Kára
  wrongAnswers: [Róta, Ölrún, Hlökk]
  explanation: A note in the Poetic Edda refers the reader to a poem about her that is now lost.
  link: kara

- id: creatures-095
  topic: creatures
  question: What does Hildr do each night while her father and Heðinn are at war?
  answer: Wakes the slain
  wrongAnswers: [Unpicks her weaving, Blunts their swords, Flies off as a swan]
  explanation: Skáldskaparmál says that the battle will go on until Ragnarök.
  link: hildr

- id: creatures-096
  topic: creatures
  question: What does the Valkyrie name Herfjötur mean?
  answer: Army-fetter
  wrongAnswers: [Spear-shaker, Axe age, Shield-destroyer]
  explanation: The sagas use the same word for a paralysis that grips a doomed man.
  link: herfjotur

- id: creatures-097
  topic: creatures
  question: Which two Valkyries does Óðinn want to bring him his horn?
  answer: Hrist and Mist
  wrongAnswers: [Göndul and Skögul, Hildr and Þrúðr, Hlökk and Göll]
  explanation: In Grímnismál eleven others serve his warriors.
  link: hrist

- id: creatures-098
  topic: creatures
  question: Which king are Göndul and Skögul sent to fetch to Valhöll?
  answer: Hákon the Good
  wrongAnswers: [Eiríkr Bloodaxe, Haraldr Fairhair, Hrólfr kraki]
  explanation: The errand opens Eyvindr’s memorial poem for him.
  link: gondul

- id: creatures-099
  topic: creatures
  question: What lay beside the three Valkyries whom Völundr and his brothers found?
  answer: Swan skins
  wrongAnswers: [Bloody spears, Golden bridles, Winged helmets]
  explanation: Völundarkviða shows them spinning flax on a lake shore.
  link: olrun

- id: creatures-100
  topic: creatures
  question: Who is named between Urðr and Skuld as one of the Norns?
  answer: Verðandi
  wrongAnswers: [Vör, Sigrdrífa, Gullveig]
  explanation: Her name, given in Völuspá, means “becoming”.
  link: norns

- id: creatures-101
  topic: creatures
  question: What do the Norns pour over Yggdrasil each day?
  answer: Water and clay
  wrongAnswers: [Milk and honey, Mead and blood, Ashes and salt]
  explanation: Snorri says that it keeps the branches from drying out or rotting.
  link: norns

- id: creatures-102
  topic: creatures
  question: What do the Norns fasten under the sky on the night of Helgi’s birth?
  answer: Golden cords
  wrongAnswers: [A silver shield, A new star, A raven banner]
  explanation: In the Poetic Edda they hide the ends in east and west to mark out his lands.
  link: norns

- id: creatures-103
  topic: creatures
  question: Which Valkyrie is also one of the three Norns?
  answer: Skuld
  wrongAnswers: [Hildr, Göndul, Róta]
  explanation: Snorri calls her the youngest of the three.
  link: skuld

- id: creatures-104
  topic: creatures
  question: To which Old English word is the name of the Norn Urðr akin?
  answer: Wyrd
  wrongAnswers: [Eorthe, Word, Weard]
  explanation: Both mean “fate”, and Völuspá names her first of the three.
  link: urdr

- id: creatures-105
  topic: creatures
  question: How do the Einherjar spend their days?
  answer: Fighting each other
  wrongAnswers: [Hunting a great boar, Building a wall, Sleeping under their shields]
  explanation: Vafþrúðnismál says that afterwards they sit together in peace.
  link: einherjar

- id: creatures-106
  topic: creatures
  question: What are the dísir?
  answer: Female guardian powers
  wrongAnswers: [Spirits of drowned sailors, Dwarves of the mines, Óðinn’s hunting hounds]
  explanation: In Grímnismál a king learns that he is doomed when told that they are against him.
  link: disir

- id: creatures-107
  topic: creatures
  question: In the sagas, what does it mean to see your own fylgja while awake?
  answer: You will soon die
  wrongAnswers: [You will marry well, You will grow rich, You will go abroad]
  explanation: In Njáls saga, Þórðr sees a bloody goat that Njáll cannot see.
  link: fylgjur

- id: creatures-108
  topic: creatures
  question: What had ships to do so as not to frighten Iceland’s land spirits?
  answer: Take down their figureheads
  wrongAnswers: [Muffle their oars, Lower their sails, Come in only after dark]
  explanation: Landnámabók records the rule as a heathen law.
  link: landvaettir

- id: creatures-109
  topic: creatures
  question: Which creature guards Iceland in Heimskringla, with a dragon, a bird and a giant?
  answer: A bull
  wrongAnswers: [A bear, A wolf, A stallion]
  explanation: The four drive off a Danish king’s wizard, and now support the country’s coat of arms.
  link: landvaettir

- id: creatures-110
  topic: creatures
  question: What did Óðinn’s berserks bite, according to Ynglinga saga?
  answer: Their shields
  wrongAnswers: [Their own arms, Live coals, Red mushrooms]
  explanation: The saga adds that neither fire nor iron harmed them.
  link: berserks

- id: creatures-111
  topic: creatures
  question: What are Ægir’s nine daughters?
  answer: Waves
  wrongAnswers: [Winds, Rivers, Islands]
  explanation: Skáldskaparmál lists their names, whose meanings run from “sky-clear” to “bloody-hair”.
  link: daughters-of-aegir

- id: creatures-112
  topic: creatures
  question: Over what do Múspell’s sons ride in Lokasenna?
  answer: Mirkwood
  wrongAnswers: [Ironwood, The frozen sea, Gnitaheiðr]
  explanation: Völuspá brings them by ship instead.
  link: sons-of-muspell

- id: creatures-113
  topic: creatures
  question: From what is the ship Naglfar built?
  answer: Dead people’s nails
  wrongAnswers: [Stranded whales’ ribs, Gallows timber, Broken shields]
  explanation: Snorri warns that anyone who dies untrimmed adds to its material.
  link: naglfar

- id: creatures-114
  topic: creatures
  question: What did the Tuatha Dé Danann do on reaching Ireland?
  answer: Burned their boats
  wrongAnswers: [Buried their swords, Planted an oak, Sent out a raven]
  explanation: Cath Maige Tuired says that they had learned magic in the northern islands of the world.
  link: tuatha-de-danann

- id: creatures-115
  topic: creatures
  question: What is odd about the Fomorians who fight Partholón?
  answer: Each has one arm and one leg
  wrongAnswers: [Each has three heads and a tail, They cast no shadows, They walk backwards]
  explanation: So says Lebor Gabála Érenn, although other texts give them a beautiful king.
  link: fomorians

- id: creatures-116
  topic: creatures
  question: How does Lebor Gabála Érenn explain the name Fir Bolg?
  answer: Men of bags
  wrongAnswers: [Men of the bog, Men of bulls, Men of thunder]
  explanation: It says that they hauled soil as slaves in Greece, though modern scholars doubt the derivation.
  link: fir-bolg

- id: creatures-117
  topic: creatures
  question: Where do the aos sí of Irish lore live?
  answer: In hollow hills
  wrongAnswers: [In the clouds, In chimney corners, In old church towers]
  explanation: The Adventure of Nera says that their homes stand open at Samhain.
  link: aos-si

- id: creatures-118
  topic: creatures
  question: What is the banshee often seen doing?
  answer: Combing her hair
  wrongAnswers: [Spinning flax, Churning butter, Counting coins]
  explanation: In Irish folklore she mourns a coming death, but does not cause it.
  link: banshee

- id: creatures-119
  topic: creatures
  question: What were Irish children told that the púca did to late blackberries?
  answer: Fouled them
  wrongAnswers: [Counted them, Sweetened them, Sold them]
  explanation: Yeats records that November Day is sacred to him.
  link: puca

- id: creatures-120
  topic: creatures
  question: How does a man keep a selkie wife ashore?
  answer: He hides her skin
  wrongAnswers: [He cuts off her hair, He learns her true name, He feeds her salt]
  explanation: In Hibbert’s Shetland tale of 1822 she leaves as soon as a child finds it.
  link: selkie

- id: creatures-121
  topic: creatures
  question: In what form does the Scottish kelpie usually wait by the river?
  answer: A horse
  wrongAnswers: [A heron, An otter, A black dog]
  explanation: Burns has such creatures haunting the ford in Address to the Deil.
  link: kelpie

- id: creatures-122
  topic: creatures
  question: What does a merrow need in order to travel under the sea?
  answer: An enchanted cap
  wrongAnswers: [A coral comb, A silver belt, A shell whistle]
  explanation: In Croker’s The Lady of Gollerus she puts it on and forgets her family.
  link: merrow

- id: creatures-123
  topic: creatures
  question: How did Fionn get the wisdom of the salmon?
  answer: He sucked his burnt thumb
  wrongAnswers: [He swallowed its right eye, He spared its life, He wore its skin]
  explanation: The Boyhood Deeds of Fionn says that he was only meant to cook it.
  link: salmon-of-knowledge

- id: creatures-124
  topic: creatures
  question: For what animal does Queen Medb invade Ulster?
  answer: A bull
  wrongAnswers: [A stallion, A hound, A white hind]
  explanation: In the Táin she needs it to make her wealth equal to her husband’s.
  link: donn-cuailnge

- id: creatures-125
  topic: creatures
  question: What lies between the ears of the boar Twrch Trwyth?
  answer: A comb and shears
  wrongAnswers: [A crown and sceptre, A ring and a key, A harp and a horn]
  explanation: In Culhwch and Olwen a giant demands them for his daughter’s wedding.
  link: twrch-trwyth

- id: creatures-126
  topic: creatures
  question: What colour are the ears of the white hounds of Annwn?
  answer: Red
  wrongAnswers: [Black, Gold, Green]
  explanation: Pwyll meets the pack at the start of the First Branch of the Mabinogi.
  link: cwn-annwn

- id: creatures-127
  topic: creatures
  question: Which ordinary animal shares its Welsh name with the monstrous afanc?
  answer: The beaver
  wrongAnswers: [The otter, The pike, The badger]
  explanation: A letter of 1693 tells how oxen hauled the monster from a pool on the Conwy.
  link: afanc

- id: creatures-128
  topic: creatures
  question: Whose fortress could not be built above a red and a white dragon?
  answer: Vortigern’s
  wrongAnswers: [Arthur’s, Pwyll’s, Hengest’s]
  explanation: The Historia Brittonum reads their fight as that of the Britons and the English.
  link: red-dragon

- id: creatures-129
  topic: creatures
  question: What can the birds of Rhiannon do?
  answer: Wake the dead
  wrongAnswers: [Foretell the weather, Turn straw to gold, Find hidden springs]
  explanation: Culhwch and Olwen adds that they lull the living to sleep.
  link: birds-of-rhiannon

- id: creatures-130
  topic: creatures
  question: What gave birth to the monstrous cat Cath Palug?
  answer: A sow
  wrongAnswers: [A mare, A witch, A she-wolf]
  explanation: The Welsh Triads count it among the three great plagues of Anglesey.
  link: cath-palug

- id: creatures-131
  topic: creatures
  question: What does Tylwyth Teg, a Welsh name for the fairies, mean?
  answer: The Fair Family
  wrongAnswers: [The Little Folk, The Hidden Host, The Night Dancers]
  explanation: In tales collected by Sikes and Rhŷs they dance in rings where a year passes like minutes.
  link: tylwyth-teg

- id: creatures-132
  topic: creatures
  question: From whom is Grendel descended?
  answer: Cain
  wrongAnswers: [Loki, Goliath, Judas]
  explanation: Beowulf says that he suffers at the sound of the harp in the king’s hall.
  link: grendel

- id: creatures-133
  topic: creatures
  question: What does Grendel leave behind when he flees from Beowulf?
  answer: His arm
  wrongAnswers: [His tail, His club, His right eye]
  explanation: The poem has the trophy displayed under the roof.
  link: grendel

- id: creatures-134
  topic: creatures
  question: With what does Beowulf kill Grendel’s mother?
  answer: A sword from her own store
  wrongAnswers: [His bare hands, The Danish king’s spear, A stone from the lake bed]
  explanation: In the poem only his mail has saved him from her knife.
  link: grendels-mother

- id: creatures-135
  topic: creatures
  question: What theft rouses the dragon in Beowulf?
  answer: A cup
  wrongAnswers: [A sword, An egg, A helmet]
  explanation: The poem says that it had guarded its barrow for three hundred winters.
  link: beowulfs-dragon

- id: creatures-136
  topic: creatures
  question: Who helps Beowulf to kill the dragon?
  answer: Wiglaf
  wrongAnswers: [Unferth, Hrothgar, Æschere]
  explanation: The poem measures the dead beast at fifty feet.
  link: beowulfs-dragon

- id: creatures-137
  topic: creatures
  question: Where would an Anglo-Saxon expect to meet a nicor?
  answer: In the water
  wrongAnswers: [In a barrow, In the rafters, On a mountain top]
  explanation: Beowulf claims to have killed nine of them in his youth.
  link: nicor

- id: creatures-138
  topic: creatures
  question: What does the Old English name Ælfred mean?
  answer: Elf-counsel
  wrongAnswers: [Elf-gift, Elf-friend, Elf-bright]
  explanation: Parents used such names although Beowulf counts elves among evil beings.
  link: aelfe

- id: creatures-139
  topic: creatures
  question: What does the being called a mære do?
  answer: Presses on sleepers
  wrongAnswers: [Sours the milk, Steals horses, Swaps newborn babies]
  explanation: Bald’s Leechbook prescribes herbs for her victims, and she survives in “nightmare”.
  link: maere

- id: creatures-140
  topic: creatures
  question: Which classical beings do Old English glossaries explain as wælcyrgan?
  answer: The Furies
  wrongAnswers: [The Muses, The Graces, The Sirens]
  explanation: The word matches Norse valkyrja, but no English text connects it with Woden.
  link: waelcyrge

- id: creatures-141
  topic: creatures
  question: What do Old English poems such as The Ruin call the work of giants?
  answer: Crumbling stone walls
  wrongAnswers: [Thunderstorms, Mountain lakes, Deep river valleys]
  explanation: The Wanderer uses the same image, and the word for such a builder is ent.
  link: eotenas

- id: creatures-142
  topic: creatures
  question: How wide will Fenrir gape as he advances at Ragnarök?
  answer: From earth to sky
  wrongAnswers: [From shore to shore, As wide as Valhöll’s doors, Nine leagues]
  explanation: Gylfaginning adds that fire will burn from his eyes and nostrils.
  link: fenrir

- id: creatures-143
  topic: creatures
  question: Whose death did the gods need Andvari’s gold to pay for?
  answer: Otr’s
  wrongAnswers: [Kvasir’s, Þjazi’s, Baldr’s]
  explanation: Reginsmál has the dwarf curse the treasure as he retreats into his rock.
  link: andvari

- id: creatures-144
  topic: creatures
  question: What did Grani refuse to do for Gunnarr?
  answer: Go through the fire
  wrongAnswers: [Swim the Rhine, Pull a wagon of gold, Face the dragon]
  explanation: In Völsunga saga he leaps at the same obstacle for his own master.
  link: grani

- id: creatures-145
  topic: creatures
  question: Which part of the popular image of a Valkyrie dates only from the nineteenth century?
  answer: The winged helmet
  wrongAnswers: [The coat of mail, The shining spear, The horse]
  explanation: The Eddic poems show them tall under their helmets, with blood on their mail.
  link: valkyries

- id: creatures-146
  topic: creatures
  question: Which legendary king is served by twelve berserks?
  answer: Hrólfr kraki
  wrongAnswers: [Gylfi, Völsungr, Jörmunrekkr]
  explanation: In the story that Snorri tells, they are his picked champions.
  link: berserks
