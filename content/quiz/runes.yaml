- id: runes-001
  topic: runes
  question: How many runes are there in the Elder Futhark?
  answer: '24'
  wrongAnswers: ['16', '20', '29']
  explanation: Inscriptions show the script in use by the second century AD.
  link: runes

- id: runes-002
  topic: runes
  question: To how many runes was the row cut around the start of the Viking Age?
  answer: Sixteen
  wrongAnswers: [Twelve, Twenty, Nine]
  explanation: The shorter row meant that one sign had to write several sounds, as on the Jelling stones.
  link: runes

- id: runes-003
  topic: runes
  question: In which script did the Vikings normally write?
  answer: The Younger Futhark
  wrongAnswers: [The Elder Futhark, The futhorc, Ogham]
  explanation: Most of their inscriptions are practical things, such as memorials and owners’ names.
  link: runes

- id: runes-004
  topic: runes
  question: Which town is famous for its medieval rune sticks with business notes and love messages?
  answer: Bergen
  wrongAnswers: [Uppsala, Jelling, Reykjavík]
  explanation: The finds from Bryggen show runes in everyday use, and include prayers too.
  link: runes

- id: runes-005
  topic: runes
  question: Whose 1982 book popularised the modern blank rune?
  answer: Ralph Blum
  wrongAnswers: [Robert Graves, Gerald Gardner, Margaret Murray]
  explanation: His Book of Runes also spread the habit of reading runes reversed.
  link: runes

- id: runes-006
  topic: runes
  question: On what are modern rune spreads and reversed meanings modelled?
  answer: Tarot
  wrongAnswers: [Palmistry, Saga accounts, Roman augury]
  explanation: Tacitus describes lots marked with signs in Germania 10, but does not call them runes.
  link: runes

- id: runes-007
  topic: runes
  question: How does Óðinn take up the runes in Hávamál?
  answer: Screaming
  wrongAnswers: [Laughing, Singing, Asleep]
  explanation: The poem puts the moment at the end of his ordeal on the tree.
  link: runes

- id: runes-008
  topic: runes
  question: From when does the earliest dated record of the vegvísir, the “Viking compass”, come?
  answer: '1860'
  wrongAnswers: ['793', '1066', '1220']
  explanation: It is in the Icelandic Huld manuscript, and its arms are not runes.
  link: vegvisir

- id: runes-009
  topic: runes
  question: What did the name of the rune Fehu first mean?
  answer: Cattle
  wrongAnswers: [Fire, Father, Feather]
  explanation: All three rune poems take it as wealth, and English “fee” is a relative.
  link: elder-fehu

- id: runes-010
  topic: runes
  question: What does wealth cause, according to both Norse rune poems?
  answer: Strife among kin
  wrongAnswers: [Sleepless nights, Envy in the gods, A long life]
  explanation: The Norwegian poem sets beside it a wolf growing up in the forest.
  link: younger-fe

- id: runes-011
  topic: runes
  question: What must a man do with wealth, says the Old English Rune Poem?
  answer: Share it freely
  wrongAnswers: [Bury it deep, Count it daily, Leave it to his sons]
  explanation: The first stanza makes this the price of glory before the Lord.
  link: anglosaxon-feoh

- id: runes-012
  topic: runes
  question: What is the rune-carved Franks Casket made of?
  answer: Whalebone
  wrongAnswers: [Oak, Silver, Walrus ivory]
  explanation: A verse on its front tells how the material came ashore.
  link: anglosaxon-feoh

- id: runes-013
  topic: runes
  question: After which animal is the rune Uruz usually thought to be named?
  answer: The aurochs
  wrongAnswers: [The bear, The elk, The wild boar]
  explanation: Only the Old English poem keeps the beast, as a great-horned walker of the moors.
  link: elder-uruz

- id: runes-014
  topic: runes
  question: What does Úr mean in the Icelandic Rune Poem?
  answer: Drizzle
  wrongAnswers: [Wild ox, Slag, Dawn]
  explanation: The poem says that clouds weep it and herdsmen hate it.
  link: younger-ur

- id: runes-015
  topic: runes
  question: What does the rune name Thurisaz mean?
  answer: Giant
  wrongAnswers: [Thunder, Thirst, Throne]
  explanation: No early source names it after Þórr, and the Norse poems give it a grim character.
  link: elder-thurisaz

- id: runes-016
  topic: runes
  question: Which living language still uses the letter þ, borrowed from the runes?
  answer: Icelandic
  wrongAnswers: [Danish, Welsh, Finnish]
  explanation: It writes a sound for which the Roman alphabet had no single letter.
  link: elder-thurisaz

- id: runes-017
  topic: runes
  question: Who threatens to carve the rune Þurs against Gerðr?
  answer: Skírnir
  wrongAnswers: [Loki, Óðinn, Gymir]
  explanation: In Skírnismál he adds that he can carve it off again.
  link: younger-thurs

- id: runes-018
  topic: runes
  question: The y of “ye olde” is a worn-down form of which rune?
  answer: Thorn
  wrongAnswers: [Wynn, Gyfu, Ior]
  explanation: English scribes took the rune into their handwriting and kept it through the Middle Ages.
  link: anglosaxon-thorn

- id: runes-019
  topic: runes
  question: What does the reconstructed rune name Ansuz mean?
  answer: God
  wrongAnswers: [Answer, Ancestor, Anchor]
  explanation: The Lindholm amulet repeats the rune eight times in a row.
  link: elder-ansuz

- id: runes-020
  topic: runes
  question: Whom does the Icelandic Rune Poem describe under the rune Óss?
  answer: Óðinn
  wrongAnswers: [Þórr, Freyr, Baldr]
  explanation: Its stanza hails the prince of Ásgarðr.
  link: younger-oss

- id: runes-021
  topic: runes
  question: How does the Norwegian Rune Poem understand the name Óss?
  answer: A river mouth
  wrongAnswers: [An ox’s horn, An east wind, A cheese]
  explanation: The poem says that most journeys pass that way.
  link: younger-oss

- id: runes-022
  topic: runes
  question: Which English name preserves the rune name that meant a heathen god?
  answer: Oswald
  wrongAnswers: [Edgar, Alfred, Harold]
  explanation: The Old English Rune Poem seems to take the word as Latin for “mouth”.
  link: anglosaxon-os

- id: runes-023
  topic: runes
  question: For whom is riding worst, according to the Norwegian Rune Poem?
  answer: The horses
  wrongAnswers: [The old, Kings, Messengers]
  explanation: The Icelandic poem agrees, calling it bliss for the rider and labour for the mount.
  link: elder-raidho

- id: runes-024
  topic: runes
  question: What does raunijaz, cut on an early spearhead from Norway, mean?
  answer: Tester
  wrongAnswers: [Raven, Red one, Rider]
  explanation: The Øvre Stabu inscription, of about AD 200, is probably the weapon’s name.
  link: elder-raidho

- id: runes-025
  topic: runes
  question: Which everyday English word descends from the rune name Rād?
  answer: Road
  wrongAnswers: [Red, Read, Rod]
  explanation: The Old English poem jokes that riding seems easy to a warrior sitting in the hall.
  link: anglosaxon-rad

- id: runes-026
  topic: runes
  question: What does the English rune name Cēn mean?
  answer: Torch
  wrongAnswers: [King, Kin, Keel]
  explanation: The sense is known only from the rune poem’s bright flame, burning where princes rest.
  link: anglosaxon-cen

- id: runes-027
  topic: runes
  question: What does the Norse rune name Kaun mean?
  answer: A sore
  wrongAnswers: [A cow, A cliff, A king]
  explanation: The Norwegian poem calls it the curse of children.
  link: younger-kaun

- id: runes-028
  topic: runes
  question: In modern readings, which rune stands for insight and craft?
  answer: Kenaz
  wrongAnswers: [Isa, Hagalaz, Uruz]
  explanation: Today’s readers build on the English poem’s flame, and mostly pass over the grimmer Norse name.
  link: elder-kenaz

- id: runes-029
  topic: runes
  question: Which Old English poet signed his verse in runes?
  answer: Cynewulf
  wrongAnswers: [Cædmon, Bede, Aldhelm]
  explanation: He wove the letters into his poems, where they can also stand for their names.
  link: anglosaxon-cen

- id: runes-030
  topic: runes
  question: What does the name of the X-shaped rune Gebo mean?
  glyph: ᚷ
  answer: Gift
  wrongAnswers: [Gate, Goat, Guest]
  explanation: The Old English poem says that it keeps alive the exile who has nothing else.
  link: elder-gebo

- id: runes-031
  topic: runes
  question: Which puzzling sequence is carved on the Kragehul spear shaft?
  answer: gagaga
  wrongAnswers: [lalala, hahaha, tututu]
  explanation: A battle cry and a charm have both been suggested for the Danish inscription.
  link: elder-gebo

- id: runes-032
  topic: runes
  question: Which rune’s name means “joy”?
  answer: Wunjo
  wrongAnswers: [Jera, Sowilo, Dagaz]
  explanation: The Old English poem gives it to the person who knows little of pain or sorrow.
  link: elder-wunjo

- id: runes-033
  topic: runes
  question: Which event led English scribes, in time, to give up the rune Wynn?
  answer: The Norman Conquest
  wrongAnswers: [The Synod of Whitby, The raid on Lindisfarne, The Reformation]
  explanation: Until the doubled u replaced it, it stood on nearly every page of Old English.
  link: anglosaxon-wynn

- id: runes-034
  topic: runes
  question: What do all three rune poems call hail?
  answer: A grain
  wrongAnswers: [A stone, An arrow, A pearl]
  explanation: The shared image suggests that they draw on a common tradition.
  link: elder-hagalaz

- id: runes-035
  topic: runes
  question: On what object from Vimose is the very early runic word harja cut?
  answer: A comb
  wrongAnswers: [A helmet, A cup, A gravestone]
  explanation: The Danish bog find is dated to about AD 160.
  link: elder-hagalaz

- id: runes-036
  topic: runes
  question: What does Hagalaz stand for in modern readings?
  answer: Disruption
  wrongAnswers: [Partnership, Inheritance, Eloquence]
  explanation: Readers add, from the Old English poem, that ice from the sky soon turns to water.
  link: elder-hagalaz

- id: runes-037
  topic: runes
  question: What does “the sickness of snakes” mean in the Icelandic Rune Poem?
  answer: Winter
  wrongAnswers: [Fire, An eagle, Gold]
  explanation: The kenning comes in the stanza on the rune Hagall.
  link: younger-hagall

- id: runes-038
  topic: runes
  question: Where does Sigrdrífa tell Sigurðr to mark the rune Nauðr?
  answer: On his nail
  wrongAnswers: [On his brow, On his shield, On his tongue]
  explanation: Sigrdrífumál offers it, with ale runes, as a guard against betrayal.
  link: elder-nauthiz

- id: runes-039
  topic: runes
  question: Whom does the Norwegian Rune Poem picture under the rune of need?
  answer: A naked man in the frost
  wrongAnswers: [A widow at the gate, A sailor with no oar, A wolf in a trap]
  explanation: The same stanza says that need leaves scant choices.
  link: elder-nauthiz

- id: runes-040
  topic: runes
  question: Which rune is a single upright stroke?
  answer: Isa
  wrongAnswers: [Laguz, Nauthiz, Tiwaz]
  explanation: It kept that shape in every later runic alphabet.
  link: elder-isa

- id: runes-041
  topic: runes
  question: What is “the bark of the river” in the Icelandic Rune Poem?
  answer: Ice
  wrongAnswers: [Foam, Mist, Reeds]
  explanation: The stanza also calls it the roof of the wave.
  link: younger-iss

- id: runes-042
  topic: runes
  question: Which rune’s name means a year, especially a fruitful one?
  answer: Jera
  wrongAnswers: [Ingwaz, Berkano, Othala]
  explanation: The Stentoften stone seems to use the single sign for the whole word.
  link: elder-jera

- id: runes-043
  topic: runes
  question: Which generous king does the Norwegian Rune Poem recall under Ár?
  answer: Fróði
  wrongAnswers: [Gylfi, Haraldr, Atli]
  explanation: The Icelandic poem thinks instead of a good summer and a ripe field.
  link: younger-ar

- id: runes-044
  topic: runes
  question: After which tree is the rune Eihwaz named?
  answer: Yew
  wrongAnswers: [Ash, Elm, Oak]
  explanation: The Old English poem calls it rough outside, and a keeper of fire.
  link: elder-eihwaz

- id: runes-045
  topic: runes
  question: What does the runic word on an ankle bone from Caistor-by-Norwich mean?
  answer: Roe deer
  wrongAnswers: [Good luck, Throw me, Wolf cub]
  explanation: The fifth-century inscription names the animal that the bone came from.
  link: elder-eihwaz

- id: runes-046
  topic: runes
  question: Which rune has a name that nobody can translate?
  answer: Perthro
  wrongAnswers: [Mannaz, Raidho, Hagalaz]
  explanation: The only clue is a damaged Old English stanza about play and laughter in the beer hall.
  link: elder-perthro

- id: runes-047
  topic: runes
  question: What do modern readers see in the shape of Perthro?
  glyph: ᛈ
  answer: A dice cup
  wrongAnswers: [A ship’s sail, A bent bow, A cradle]
  explanation: The idea is one guess among several, and has made it a rune of luck and secrets.
  link: elder-perthro

- id: runes-048
  topic: runes
  question: Which rune is the favourite protective sign of modern rune work?
  answer: Algiz
  wrongAnswers: [Fehu, Jera, Mannaz]
  explanation: Readers recall the plant in the Old English poem that wounds anyone who grabs it.
  link: elder-algiz

- id: runes-049
  topic: runes
  question: Which sound did the rune now called Algiz first write?
  answer: z
  wrongAnswers: [a, l, k]
  explanation: It never began a word, but it ends the name Hlewagastiz on the Gallehus horn.
  link: elder-algiz

- id: runes-050
  topic: runes
  question: Which plant does the Old English Rune Poem describe under Eolhx?
  answer: A fen sedge
  wrongAnswers: [A nettle, A bramble, A water lily]
  explanation: English scholars gave the spare rune the job of the Latin letter x.
  link: anglosaxon-eolhx

- id: runes-051
  topic: runes
  question: After what is the rune Sowilo named?
  answer: The sun
  wrongAnswers: [The soul, Victory, Lightning]
  explanation: The Icelandic poem calls it the shield of the clouds.
  link: elder-sowilo

- id: runes-052
  topic: runes
  question: Whose hope is the rune Sigel, in the Old English Rune Poem?
  answer: Seamen’s
  wrongAnswers: [Prisoners’, Shepherds’, Pilgrims’]
  explanation: The stanza follows them across “the fish’s bath”.
  link: anglosaxon-sigel

- id: runes-053
  topic: runes
  question: What does the rune Tiwaz look like?
  answer: An arrow
  wrongAnswers: [A diamond, A cross, A zigzag]
  explanation: It opens the last group of eight, and the Lindholm amulet repeats it three times.
  link: elder-tiwaz

- id: runes-054
  topic: runes
  question: Whom should a warrior name twice when carving victory runes?
  answer: Týr
  wrongAnswers: [Óðinn, Þórr, Freyr]
  explanation: Sigrdrífumál says to put the runes on a sword.
  link: elder-tiwaz

- id: runes-055
  topic: runes
  question: What does the Icelandic Rune Poem call Týr?
  answer: The wolf’s leftovers
  wrongAnswers: [The raven’s friend, The serpent’s bane, The giants’ dread]
  explanation: The stanza also equates him with Mars.
  link: younger-tyr

- id: runes-056
  topic: runes
  question: What does Tīr seem to be in the Old English Rune Poem?
  answer: A star
  wrongAnswers: [A sword, A tower, A river]
  explanation: It keeps faith with princes, and holds its course above the mists of night.
  link: anglosaxon-tir

- id: runes-057
  topic: runes
  question: Which tree gives Berkano its name?
  answer: Birch
  wrongAnswers: [Beech, Blackthorn, Bay]
  explanation: The Norwegian poem calls it the branch greenest in leaf.
  link: elder-berkano

- id: runes-058
  topic: runes
  question: Which god turns up in the Norwegian Rune Poem’s stanza on Bjarkan?
  answer: Loki
  wrongAnswers: [Baldr, Bragi, Freyr]
  explanation: The line remarks that he had luck with his deceit.
  link: elder-berkano

- id: runes-059
  topic: runes
  question: From which river came a long knife inlaid with a whole futhorc?
  answer: The Thames
  wrongAnswers: [The Humber, The Severn, The Tyne]
  explanation: It carries twenty-eight letters and the name Beagnoþ.
  link: anglosaxon-beorc

- id: runes-060
  topic: runes
  question: Which animal gives its name to the rune Ehwaz?
  answer: Horse
  wrongAnswers: [Eagle, Elk, Boar]
  explanation: The word is related to Latin equus, and the Old English poem calls the animal the joy of princes.
  link: elder-ehwaz

- id: runes-061
  topic: runes
  question: Which sound did the rune that looks like a Roman M write?
  glyph: ᛖ
  answer: e
  wrongAnswers: ['n', w, o]
  explanation: It is common in early inscriptions, since so many begin with the word for “I”.
  link: elder-ehwaz

- id: runes-062
  topic: runes
  question: What does the Icelandic Rune Poem say that man adorns?
  answer: Ships
  wrongAnswers: [Battlefields, Assemblies, Graves]
  explanation: The same stanza calls him the joy of man, a line that is also in Hávamál.
  link: younger-madr

- id: runes-063
  topic: runes
  question: What does the rune name Laguz mean?
  answer: Water
  wrongAnswers: [Law, Flame, Leaf]
  explanation: The Old English stanza is a nervous passenger’s view of it.
  link: elder-laguz

- id: runes-064
  topic: runes
  question: Which plant’s name is stamped in runes on gold pendants, apparently as a charm?
  answer: Leek
  wrongAnswers: [Mistletoe, Nettle, Barley]
  explanation: Sigrdrífumál advises dropping one into a drink to guard against harm.
  link: elder-laguz

- id: runes-065
  topic: runes
  question: With which Norse god do many scholars identify the Ing of the rune name?
  answer: Freyr
  wrongAnswers: [Óðinn, Heimdallr, Baldr]
  explanation: Norse sources call him Yngvi, though no early text makes the equation outright.
  link: elder-ingwaz

- id: runes-066
  topic: runes
  question: What runs after Ing when he goes away over the wave?
  answer: His wagon
  wrongAnswers: [His hound, His shadow, His bride]
  explanation: The rune poem says that he was first seen among the East Danes.
  link: anglosaxon-ing

- id: runes-067
  topic: runes
  question: Which rune do modern readers take as a breakthrough or awakening?
  answer: Dagaz
  wrongAnswers: [Nauthiz, Isa, Othala]
  explanation: Its name means “day”, which the Old English poem calls the Lord’s messenger.
  link: elder-dagaz

- id: runes-068
  topic: runes
  question: What does the rune name Othala mean?
  answer: Inherited land
  wrongAnswers: [Sworn oath, Burial mound, Distant shore]
  explanation: The word survives in the Norwegian odelsrett, a family’s right to keep its farm.
  link: elder-othala

- id: runes-069
  topic: runes
  question: In the manuscript of which poem does a rune stand three times for “homeland”?
  answer: Beowulf
  wrongAnswers: [The Wanderer, Judith, The Seafarer]
  explanation: The rune poem says that home is very dear to every man.
  link: anglosaxon-ethel

- id: runes-070
  topic: runes
  question: On which Swedish island was the Kylver stone, with its early rune row, found?
  answer: Gotland
  wrongAnswers: [Öland, Orust, Ven]
  explanation: It dates from about AD 400, and has two of the runes in an unusual order.
  link: elder-perthro

- id: runes-071
  topic: runes
  question: On what golden object from Gallehus is the name Hlewagastiz written?
  answer: A horn
  wrongAnswers: [A ring, A helmet, A sword hilt]
  explanation: The inscription, of about AD 400, includes the verb tawido, “I made”.
  link: elder-wunjo

- id: runes-072
  topic: runes
  question: How many runes are in each of the Elder Futhark’s groups?
  answer: Eight
  wrongAnswers: [Six, Four, Twelve]
  explanation: The second group opens with Hagalaz, the ninth rune.
  link: elder-hagalaz

- id: runes-073
  topic: runes
  question: Which rune comes first in the futhark?
  answer: Fehu
  wrongAnswers: [Ansuz, Uruz, Tiwaz]
  explanation: The Gummarp stone shows it three times, which is often read as a wish for prosperity.
  link: elder-fehu

- id: runes-074
  topic: runes
  question: Why do modern readers give Gebo no reversed meaning?
  answer: It looks the same upside down
  wrongAnswers: [It is too holy to turn, It was added to the row late, It is always drawn last]
  explanation: Questions of unequal giving are read from the upright rune instead.
  link: elder-gebo

- id: runes-075
  topic: runes
  question: Which rune is a popular modern charm for travellers?
  answer: Raidho
  wrongAnswers: [Othala, Berkano, Isa]
  explanation: Its name means “ride”, and for once all three rune poems agree.
  link: elder-raidho

- id: runes-076
  topic: runes
  question: What is Ansuz taken to stand for in modern readings?
  answer: Speech and wisdom
  wrongAnswers: [Money and trade, Rest and stillness, Harvest and reward]
  explanation: The Old English poem already calls its descendant the origin of all language.
  link: elder-ansuz

- id: runes-077
  topic: runes
  question: What do modern readers see in the closed shape of Ingwaz?
  glyph: ᛜ
  answer: A seed
  wrongAnswers: [An eye, A shield, A well]
  explanation: It is read as energy stored up, a meaning that the rune poem does not give.
  link: elder-ingwaz

- id: runes-078
  topic: runes
  question: In the modern birth-rune scheme, which rune takes in the December solstice?
  answer: Jera
  wrongAnswers: [Dagaz, Sowilo, Berkano]
  explanation: The scheme gives it 13 to 27 December, when the sun turns.
  link: elder-jera

- id: runes-079
  topic: runes
  question: What do modern readers often see in the two strokes of Nauthiz?
  glyph: ᚾ
  answer: Sticks kindling a fire
  wrongAnswers: [A bar across a door, A broken oar, A plough in the soil]
  explanation: They read it as the resourcefulness that comes of having too little.
  link: elder-nauthiz

- id: runes-080
  topic: runes
  question: How is King Gormr’s name spelt on the Jelling stones?
  answer: kurmR
  wrongAnswers: [gormR, hurmR, karmiR]
  explanation: The Viking Age row had one rune for two related consonants, and none of its own for o.
  link: younger-kaun

- id: runes-081
  topic: runes
  question: What could late Viking Age carvers add to a rune to show a different sound?
  answer: A dot
  wrongAnswers: [A ring, A second colour, An underline]
  explanation: In this way the bare stave of Íss could be marked as e.
  link: younger-iss

- id: runes-082
  topic: runes
  question: Which is the last rune of the Younger Futhark?
  answer: Ýr
  wrongAnswers: [Lögr, Maðr, Sól]
  explanation: The Norwegian poem describes it as the greenest of trees in winter.
  link: younger-yr

- id: runes-083
  topic: runes
  question: Which weapon does the Icelandic Rune Poem describe under Ýr?
  answer: A bow
  wrongAnswers: [An axe, A spear, A sling]
  explanation: The rune is named after the wood from which it was made.
  link: younger-yr

- id: runes-084
  topic: runes
  question: What are the two main styles of the Younger Futhark called?
  answer: Long-branch and short-twig
  wrongAnswers: [High-stave and low-stave, Oak-cut and stone-cut, Sunwise and moonwise]
  explanation: The h-rune is crossed by a small x in one and by a single stroke in the other.
  link: younger-hagall

- id: runes-085
  topic: runes
  question: Which Viking Age rune is easily confused with the older Algiz?
  glyph: ᛘ
  answer: Maðr
  wrongAnswers: [Týr, Hagall, Bjarkan]
  explanation: Medieval Icelandic scribes used it as shorthand for “person”.
  link: younger-madr

- id: runes-086
  topic: runes
  question: Which smith is named in the Norwegian Rune Poem’s stanza on riding?
  answer: Reginn
  wrongAnswers: [Völundr, Brokkr, Sindri]
  explanation: The line says that he forged the best of swords.
  link: younger-reid

- id: runes-087
  topic: runes
  question: Which sound did Bjarkan write as well as b?
  answer: p
  wrongAnswers: [d, f, g]
  explanation: Scandinavia had given up the separate rune for it.
  link: younger-bjarkan

- id: runes-088
  topic: runes
  question: Which god do some runestones ask to hallow their runes?
  answer: Þórr
  wrongAnswers: [Njörðr, Bragi, Heimdallr]
  explanation: His name begins with a rune that is itself named after his enemies.
  link: younger-thurs

- id: runes-089
  topic: runes
  question: What does the Norwegian Rune Poem picture under Lögr?
  answer: A mountain torrent
  wrongAnswers: [A frozen lake, A holy well, A shower in spring]
  explanation: The Icelandic poem prefers a welling lake and the ground of fish.
  link: younger-logr

- id: runes-090
  topic: runes
  question: What do the runes on a pendant from Lolland say?
  answer: “This is a hammer”
  wrongAnswers: [“Þórr protect me”, “Ása owns me”, “Come home safe”]
  explanation: The Danish find dates from the tenth century.
  link: mjolnir

- id: runes-091
  topic: runes
  question: Which runestone, of about 800, mentions the horse of the Valkyrie Gunnr?
  answer: The Rök stone
  wrongAnswers: [The Kylver stone, The Altuna stone, The Jelling stone]
  explanation: The Swedish inscription is usually taken to mean a wolf.
  link: gunnr

- id: runes-092
  topic: runes
  question: On what part of Gungnir are runes carved?
  answer: Its point
  wrongAnswers: [Its shaft, Its butt, Its socket]
  explanation: The spear appears in Sigrdrífumál’s list of things that bear runes.
  link: gungnir

- id: runes-093
  topic: runes
  question: Why is the oak “fodder for flesh” in the Old English Rune Poem?
  answer: Acorns fatten pigs
  wrongAnswers: [Its smoke cures meat, Deer strip its bark, Coffins are made of it]
  explanation: The stanza goes on to send the tree to sea as a ship.
  link: anglosaxon-ac

- id: runes-094
  topic: runes
  question: Which letter is still called “ash” after an English rune?
  answer: æ
  wrongAnswers: [ð, þ, œ]
  explanation: The rune poem puns on the word, which also meant a spear.
  link: anglosaxon-aesc

- id: runes-095
  topic: runes
  question: What is odd about the river fish Īor in the Old English Rune Poem?
  answer: It feeds on land
  wrongAnswers: [It sings at night, It has golden scales, It swims backwards]
  explanation: The eel and the beaver have both been suggested.
  link: anglosaxon-ior

- id: runes-096
  topic: runes
  question: With what subject does the Old English Rune Poem end?
  answer: The grave
  wrongAnswers: [The sunrise, The harvest, A wedding]
  explanation: The rune is Ēar, whose name probably means “earth”.
  link: anglosaxon-ear

- id: runes-097
  topic: runes
  question: What does the English rune name Gār mean?
  answer: Spear
  wrongAnswers: [Wolf, Yarn, Gate]
  explanation: The word survives in “garlic”, and the rune is used on the Ruthwell Cross.
  link: anglosaxon-gar

- id: runes-098
  topic: runes
  question: Which monument carries lines of a poem on the Crucifixion in runes?
  answer: The Ruthwell Cross
  wrongAnswers: [The Bewcastle Cross, The Gosforth Cross, Muiredach’s Cross]
  explanation: One of the signs on this Dumfriesshire monument is known from nowhere else.
  link: anglosaxon-cealc

- id: runes-099
  topic: runes
  question: Which saint’s coffin, made in 698, bears runes?
  answer: Cuthbert’s
  wrongAnswers: [Patrick’s, Edmund’s, Columba’s]
  explanation: Its inscription has the two-barred h-rune that became usual in England.
  link: anglosaxon-haegl

- id: runes-100
  topic: runes
  question: Why did scholars need the manuscript rune Cweorð?
  answer: To match Latin q
  wrongAnswers: [To mark a full stop, To write Christ’s name, To stand for a hundred]
  explanation: It is found in no inscription, and has no stanza in the rune poem.
  link: anglosaxon-cweord

- id: runes-101
  topic: runes
  question: What can need become, according to the Old English Rune Poem?
  answer: A help and a healing
  wrongAnswers: [A chain and a curse, A thief and a liar, A fire and a flood]
  explanation: The condition is that people listen to it in time.
  link: anglosaxon-nyd

- id: runes-102
  topic: runes
  question: What is “a floor made by frost” compared to in the Old English Rune Poem?
  answer: Glass and jewels
  wrongAnswers: [Silver and salt, Milk and wool, Iron and bone]
  explanation: The stanza on Īs finds it beautiful, for all its cold and slipperiness.
  link: anglosaxon-is

- id: runes-103
  topic: runes
  question: With which people did the English share their first new runes?
  answer: The Frisians
  wrongAnswers: [The Goths, The Picts, The Swedes]
  explanation: One of the shared signs is Āc, made from the old a-rune.
  link: anglosaxon-ac

- id: runes-104
  topic: runes
  question: How many letters did ogham originally have?
  answer: Twenty
  wrongAnswers: [Sixteen, Thirteen, Twenty-four]
  explanation: They fall into four groups, each letter made of one to five strokes or notches.
  link: ogham

- id: runes-105
  topic: runes
  question: Where on a standing stone is ogham normally cut?
  answer: Along the edge
  wrongAnswers: [Across the top, In a spiral, Below ground level]
  explanation: The inscriptions are usually read from the bottom up.
  link: ogham

- id: runes-106
  topic: runes
  question: What do nearly all ogham stones record?
  answer: A name and a descent
  wrongAnswers: [A victory in battle, A curse on thieves, A law]
  explanation: About four hundred survive, mostly from the fifth to seventh centuries.
  link: ogham

- id: runes-107
  topic: runes
  question: Who invented the modern “Celtic tree calendar”?
  answer: Robert Graves
  wrongAnswers: [W. B. Yeats, Julius Caesar, Lady Gregory]
  explanation: He set it out in The White Goddess in 1948.
  link: ogham

- id: runes-108
  topic: runes
  question: Which hero halts an army with an ogham message on a wooden hoop?
  answer: Cú Chulainn
  wrongAnswers: [Fionn, Oisín, Diarmaid]
  explanation: The episode is in Táin Bó Cúailnge.
  link: ogham

- id: runes-109
  topic: runes
  question: Which god is said to have devised the Irish stroke alphabet?
  answer: Ogma
  wrongAnswers: [Nuada, Goibniu, The Dagda]
  explanation: A medieval tract calls him its father, and his hand or knife its mother.
  link: ogma

- id: runes-110
  topic: runes
  question: What was the first ogham message, according to Irish legend?
  answer: A warning to Lugh
  wrongAnswers: [A love poem for Étaín, A curse on Balor, A list of kings]
  explanation: The Ogam Tract says that it was seven strokes on a birch rod.
  link: ogham-beith

- id: runes-111
  topic: runes
  question: Which tree is the ogham letter Dair?
  answer: Oak
  wrongAnswers: [Ash, Elder, Holly]
  explanation: The Old Irish kennings call it the most exalted tree, and it is found in the name Kildare.
  link: ogham-dair

- id: runes-112
  topic: runes
  question: Which ogham letter is the hazel?
  answer: Coll
  wrongAnswers: [Sail, Fearn, Beith]
  explanation: One of its Old Irish kennings is “friend of nutshells”.
  link: ogham-coll

- id: runes-113
  topic: runes
  question: Why is the willow letter Sail called “beginning of honey”?
  answer: Its catkins feed bees
  wrongAnswers: [Its sap is sweet, Its bark is golden, Bears sleep under it]
  explanation: Another of the word oghams calls it “pallor of the lifeless”.
  link: ogham-sail

- id: runes-114
  topic: runes
  question: How are the five original vowels written in ogham?
  answer: As notches on the line
  wrongAnswers: [As circles beside the line, As hooks under the line, As long slanting strokes]
  explanation: The first is Ailm, which the kennings call the loudest groan.
  link: ogham-ailm

- id: runes-115
  topic: runes
  question: What does MAQI, a very common word on ogham stones, mean?
  answer: Of the son
  wrongAnswers: [Here lies, Of the king, Pray for him]
  explanation: It uses the letter Ceirt, whose sound later merged with c.
  link: ogham-ceirt

- id: runes-116
  topic: runes
  question: What are the forfeda in ogham?
  answer: Extra letters
  wrongAnswers: [Word dividers, Numerals, Carvers’ knives]
  explanation: Only the first of them, Éabhadh, is at all common on the early stones.
  link: ogham-eabhadh

- id: runes-117
  topic: runes
  question: What does the name of the ogham letter Uilleann mean?
  answer: Elbow
  wrongAnswers: [Flute, Wool, Island]
  explanation: It is the same word as in the Irish pipes, and suits the bent shape that manuscripts give the letter.
  link: ogham-uilleann

- id: runes-118
  topic: runes
  question: Which rune do modern readers take as the self among other people?
  answer: Mannaz
  wrongAnswers: [Laguz, Uruz, Eihwaz]
  explanation: Its name meant a human being of either sex, and all three rune poems remember that people die.
  link: elder-mannaz

- id: runes-119
  topic: runes
  question: Which rune is often chosen today as an emblem of strength and stamina?
  answer: Uruz
  wrongAnswers: [Laguz, Wunjo, Perthro]
  explanation: The modern meaning draws on the beast that Caesar says young Germans trapped to prove themselves.
  link: elder-uruz

- id: runes-120
  topic: runes
  question: What does Ehwaz stand for in modern readings?
  answer: Trust and teamwork
  wrongAnswers: [Need and constraint, Wealth and earnings, Conflict and defence]
  explanation: Readers think of the bond between a rider and a mount.
  link: elder-ehwaz

- id: runes-121
  topic: runes
  question: Which rune do modern readers link with justice and kept promises?
  answer: Tiwaz
  wrongAnswers: [Fehu, Kenaz, Laguz]
  explanation: They have in mind Snorri’s story of a hand laid in a wolf’s mouth.
  link: elder-tiwaz

- id: runes-122
  topic: runes
  question: What does Isa signal in a modern reading?
  answer: A standstill
  wrongAnswers: [A windfall, A quarrel, A long journey]
  explanation: The meaning grows from the rune poems’ pictures of frozen water.
  link: elder-isa

- id: runes-123
  topic: runes
  question: Which short charm word is found on many runic gold pendants?
  answer: alu
  wrongAnswers: [ymi, fen, orm]
  explanation: Its sense is still disputed, though it is common in the fifth and sixth centuries.
  link: elder-uruz

- id: runes-124
  topic: runes
  question: What does ek mean at the start of early runic inscriptions?
  answer: I
  wrongAnswers: [Here, Oak, Hail]
  explanation: In the formula ek erilaz the carver follows it with what seems to be a title.
  link: elder-ehwaz

- id: runes-125
  topic: runes
  question: When was the idea of a “life rune” and a “death rune” invented?
  answer: The twentieth century
  wrongAnswers: [The Viking Age, The Roman Iron Age, The Reformation]
  explanation: It comes from German nationalist writers, and has no basis in the old inscriptions.
  link: elder-algiz

- id: runes-126
  topic: runes
  question: In which disaster was the Gummarp runestone lost?
  answer: A fire in Copenhagen
  wrongAnswers: [A flood in Hamburg, An air raid on Kiel, A landslide]
  explanation: Its inscription, destroyed in 1728, said that a man set three staves.
  link: elder-fehu

- id: runes-127
  topic: runes
  question: Which of these runes did Scandinavia drop before the Viking Age?
  answer: Dagaz
  wrongAnswers: [Fehu, Raidho, Laguz]
  explanation: The t-rune took over its work, so it has no stanza in the Norse poems.
  link: elder-dagaz

- id: runes-128
  topic: runes
  question: Who shaped the ancient world, according to the Norwegian Rune Poem?
  answer: Christ
  wrongAnswers: [Óðinn, Ymir, Þórr]
  explanation: The line, paired with one about hail, shows that the poem is medieval.
  link: younger-hagall

- id: runes-129
  topic: runes
  question: What does the standard formula on Viking Age memorials say that someone did?
  answer: Raised this stone
  wrongAnswers: [Wept at this grave, Sang this song, Won this land]
  explanation: The formula helps to make Reið one of the commonest runes on such monuments.
  link: younger-reid

- id: runes-130
  topic: runes
  question: What does the Icelandic Rune Poem mean by the path of the “grave-fish”, or serpent?
  answer: Gold
  wrongAnswers: [The sea, Grass, Poison]
  explanation: It is one of two kennings in the poem’s opening stanza.
  link: younger-fe

- id: runes-131
  topic: runes
  question: Which alphabet, or a close relative, is the likeliest model for the runes?
  glyph: ᚱ
  answer: Latin
  wrongAnswers: [Hebrew, Cyrillic, Arabic]
  explanation: The shape of Raidho is a standard exhibit in the argument.
  link: elder-raidho

- id: runes-132
  topic: runes
  question: What is a ship called in the Old English Rune Poem’s stanza on Lagu?
  answer: A sea-stallion
  wrongAnswers: [A wave-plough, A foam-bird, An oar-hall]
  explanation: The poet complains that it pays no attention to its bridle.
  link: anglosaxon-lagu

- id: runes-133
  topic: runes
  question: On what object from Nordendorf is the name of the god Donar scratched in runes?
  answer: A brooch
  wrongAnswers: [A hammer, A drinking horn, An anvil]
  explanation: The Bavarian find dates from about the sixth century.
  link: donar

- id: runes-134
  topic: runes
  question: Who carved runes for the elves?
  answer: Dáinn
  wrongAnswers: [Völundr, Freyr, Alvíss]
  explanation: Hávamál gives each race its own carver.
  link: elves

- id: runes-135
  topic: runes
  question: With what do many modern readers identify the upright line of Eihwaz?
  glyph: ᛇ
  answer: Yggdrasil
  wrongAnswers: [Bifröst, Gungnir, Gleipnir]
  explanation: The Eddas, however, give that name to a different kind of tree.
  link: elder-eihwaz

- id: runes-136
  topic: runes
  question: How did English carvers make the new rune Ȳr?
  answer: They put a stroke inside the u-rune
  wrongAnswers: [They turned the t-rune on its head, They doubled the i-rune, They joined two s-runes]
  explanation: It wrote a vowel that English had developed, and the rune poem calls it a piece of war gear.
  link: anglosaxon-yr

- id: runes-137
  topic: runes
  question: What is unusual about the English rune Stān?
  answer: No known English carving has it
  wrongAnswers: [It was cut only on coins, It was always painted red, It was borrowed from Irish ogham]
  explanation: It appears in manuscript lists, and may be a learned invention.
  link: anglosaxon-stan

- id: runes-138
  topic: runes
  question: On which seventh-century objects does the name Pada appear in runes?
  answer: Coins
  wrongAnswers: [Helmets, Church bells, Combs]
  explanation: They show that the English kept the rare p-rune in real use.
  link: anglosaxon-peord

- id: runes-139
  topic: runes
  question: Which rune stands for feeling and intuition in modern readings?
  answer: Laguz
  wrongAnswers: [Tiwaz, Fehu, Thurisaz]
  explanation: The idea grows from the seas and torrents of the three rune poems.
  link: elder-laguz
