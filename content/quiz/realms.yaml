- id: realms-001
  topic: realms
  question: What does the name Ásgarðr mean?
  answer: Enclosure of the Æsir
  wrongAnswers: [Garden of ash trees, Hall of the slain, Bridge of the gods]
  explanation: The Eddic poems seldom use the name, and prefer to speak of the gods’ courts.
  link: asgardr

- id: realms-002
  topic: realms
  question: With which ancient city does Snorri identify Ásgarðr?
  answer: Troy
  wrongAnswers: [Rome, Babylon, Athens]
  explanation: The Prose Edda explains the gods as people who came from Asia.
  link: asgardr

- id: realms-003
  topic: realms
  question: Which plain lies at the centre of the gods’ stronghold?
  answer: Iðavöllr
  wrongAnswers: [Vígríðr, Niðavellir, Gnitaheiðr]
  explanation: Gylfaginning says that the survivors of Ragnarök will meet there again.
  link: asgardr

- id: realms-004
  topic: realms
  question: What was the first thing that the gods built in their stronghold?
  answer: Glaðsheimr
  wrongAnswers: [Vingólf, Bilskirnir, Himinbjörg]
  explanation: Snorri describes a temple like pure gold, with twelve seats besides the All-Father’s.
  link: asgardr

- id: realms-005
  topic: realms
  question: For whom was the hall Vingólf built, in Snorri’s account of the gods’ first works?
  answer: The goddesses
  wrongAnswers: [The light elves, The dwarf smiths, The Vanir hostages]
  explanation: In Gylfaginning the forges come next, and with them an age of gold.
  link: asgardr

- id: realms-006
  topic: realms
  question: What is remarkable about the tree Glasir?
  answer: Its leaves are red gold
  wrongAnswers: [It grows upside down, It drips mead, It speaks at midnight]
  explanation: Skáldskaparmál plants it before the doors of Valhöll.
  link: asgardr

- id: realms-007
  topic: realms
  question: What did the builder of the gods’ defences ask for, besides Freyja?
  answer: The sun and the moon
  wrongAnswers: [Þórr’s hammer, Óðinn’s other eye, The apples of youth]
  explanation: In Gylfaginning he proves to be a giant, and is paid with a blow.
  link: asgardr

- id: realms-008
  topic: realms
  question: What will be found in the grass where Ásgarðr stood?
  answer: Golden gaming pieces
  wrongAnswers: [Óðinn’s lost eye, Broken fetters, Three apple seeds]
  explanation: Völuspá says that the gods had owned them in the early days.
  link: asgardr

- id: realms-009
  topic: realms
  question: From which seat can Óðinn see over all the worlds?
  answer: Hliðskjálf
  wrongAnswers: [Sessrúmnir, Breiðablik, Himinbjörg]
  explanation: Snorri says that it was from there that he spotted Loki’s hiding place.
  link: hlidskjalf

- id: realms-010
  topic: realms
  question: What is the roof of Óðinn’s hall Valaskjálf made of?
  answer: Silver
  wrongAnswers: [Shields, Turf, Ice]
  explanation: Gylfaginning puts the god’s high seat inside it.
  link: hlidskjalf

- id: realms-011
  topic: realms
  question: Which realm is the home of human beings?
  answer: Miðgarðr
  wrongAnswers: [Útgarðr, Vanaheimr, Álfheimr]
  explanation: Völuspá says that its ground grew green when the sun shone on its stones.
  link: midgardr

- id: realms-012
  topic: realms
  question: From which part of Ymir did the gods make the rampart around the human world?
  answer: His eyelashes
  wrongAnswers: [His ribs, His teeth, His fingernails]
  explanation: For Snorri the name Miðgarðr belongs first to this defence against the giants.
  link: midgardr

- id: realms-013
  topic: realms
  question: What was the sky made from?
  answer: Ymir’s skull
  wrongAnswers: [Auðhumla’s hide, A sheet of ice, An eagle’s wing]
  explanation: Vafþrúðnismál lists it with the earth, mountains and sea that came from the same body.
  link: midgardr

- id: realms-014
  topic: realms
  question: What did the gods make out of Ymir’s brain?
  answer: The clouds
  wrongAnswers: [The stars, The marshes, The glaciers]
  explanation: Grímnismál adds that trees came from his hair.
  link: ymir

- id: realms-015
  topic: realms
  question: What became of Ymir’s blood when the world was made?
  answer: It became the sea
  wrongAnswers: [It became the sunset, It became iron ore, It became the first fire]
  explanation: Snorri has it lying in a ring around the round earth.
  link: midgardr

- id: realms-016
  topic: realms
  question: What was the Old English word for the inhabited world?
  answer: Middangeard
  wrongAnswers: [Neorxnawang, Heofonrice, Hellewite]
  explanation: It matches Old Norse Miðgarðr, and lies behind the later “middle-earth”.
  link: midgardr

- id: realms-017
  topic: realms
  question: Which god is called the defender of Miðgarðr?
  answer: Þórr
  wrongAnswers: [Freyr, Baldr, Njörðr]
  explanation: He explains in Hárbarðsljóð that there would be no people if all the giants lived.
  link: midgardr

- id: realms-018
  topic: realms
  question: What happens to the earth after it sinks into the sea at Ragnarök?
  answer: It rises again
  wrongAnswers: [It turns to ice, A serpent swallows it, It becomes Hel’s realm]
  explanation: In Völuspá the seeress sees it green for a second time.
  link: midgardr

- id: realms-019
  topic: realms
  question: Who lives in Jötunheimr?
  answer: Giants
  wrongAnswers: [Dwarves, Light elves, The Vanir]
  explanation: The Old Norse texts mostly use the plural, Jötunheimar.
  link: jotunheimr

- id: realms-020
  topic: realms
  question: Which river divides the giants’ land from that of the gods?
  answer: Ífing
  wrongAnswers: [Gjöll, Vimur, Ván]
  explanation: Vafþrúðnismál says that it never freezes.
  link: jotunheimr

- id: realms-021
  topic: realms
  question: Whose arrival from Jötunheimr ended the gods’ golden age?
  answer: Three mighty maidens
  wrongAnswers: [Two hungry wolves, A master builder, Nine grey brothers]
  explanation: Völuspá calls them daughters of ogres, and never says what they did.
  link: jotunheimr

- id: realms-022
  topic: realms
  question: Which country has a mountain range named after the giants’ world?
  answer: Norway
  wrongAnswers: [Iceland, Sweden, Denmark]
  explanation: Jotunheimen took its name from the Eddas only in the nineteenth century.
  link: jotunheimr

- id: realms-023
  topic: realms
  question: What must Skírnir ride through to reach Gerðr’s home?
  answer: Fire
  wrongAnswers: [Hail, A wall of thorns, A river of knives]
  explanation: In Skírnismál he has borrowed Freyr’s horse for the purpose.
  link: skirnir

- id: realms-024
  topic: realms
  question: Where was Njörðr brought up?
  answer: Vanaheimr
  wrongAnswers: [Álfheimr, Ásgarðr, Miðgarðr]
  explanation: Vafþrúðnismál says that he will go back at the doom of the world.
  link: vanaheimr

- id: realms-025
  topic: realms
  question: On which river does Ynglinga saga put the home of the Vanir?
  answer: The Don
  wrongAnswers: [The Rhine, The Danube, The Volga]
  explanation: The saga treats the gods as early kings, whereas neither Edda gives a location.
  link: vanaheimr

- id: realms-026
  topic: realms
  question: On what occasion was Freyr given Álfheimr?
  answer: Cutting his first tooth
  wrongAnswers: [Marrying Gerðr, Killing the giant Beli, Coming of age]
  explanation: Grímnismál does not explain what he has to do with elves.
  link: alfheimr

- id: realms-027
  topic: realms
  question: Which inhabitants of heaven are fairer to see than the sun?
  answer: The light elves
  wrongAnswers: [The Einherjar, The Norns, The Vanir]
  explanation: Snorri houses them in Álfheimr, although no myth is set there.
  link: alfheimr

- id: realms-028
  topic: realms
  question: What stands on Niðavellir in Völuspá?
  answer: A hall of gold
  wrongAnswers: [A gallows tree, An iron mill, A wall of black ice]
  explanation: The poem gives it to Sindri’s kin, who are probably the dwarves.
  link: nidavellir

- id: realms-029
  topic: realms
  question: Who is actually found living in Svartálfaheimr?
  answer: Dwarves
  wrongAnswers: [Trolls, Valkyries, Frost giants]
  explanation: Snorri sends both Skírnir and Loki there, though the name means “home of the black elves”.
  link: nidavellir

- id: realms-030
  topic: realms
  question: In which direction does Snorri put the world of fire?
  answer: South
  wrongAnswers: [North, East, West]
  explanation: Gylfaginning says that no stranger can cross it.
  link: muspellsheimr

- id: realms-031
  topic: realms
  question: What did the gods do with stray sparks from Múspellsheimr?
  answer: Set them in the sky
  wrongAnswers: [Gave them to the dwarves, Made the first hearth, Quenched them in a well]
  explanation: Snorri says that they were put there to give light.
  link: muspellsheimr

- id: realms-032
  topic: realms
  question: Who sits on guard at the border of Múspell?
  answer: Surtr
  wrongAnswers: [Hrymr, Logi, Garmr]
  explanation: Gylfaginning describes his bright, hot world as older than the earth.
  link: muspellsheimr

- id: realms-033
  topic: realms
  question: What does the name Niflheimr mean?
  answer: Mist world
  wrongAnswers: [Ninth world, Serpent world, World of nails]
  explanation: Snorri says that cold and all grim things came from it.
  link: niflheimr

- id: realms-034
  topic: realms
  question: Into which world did Óðinn throw Loki’s daughter?
  answer: Niflheimr
  wrongAnswers: [Jötunheimr, Svartálfaheimr, Múspellsheimr]
  explanation: Gylfaginning says that it was made many ages before the earth.
  link: niflheimr

- id: realms-035
  topic: realms
  question: Which way does the road to Hel run?
  answer: Down and north
  wrongAnswers: [Down and west, Up and east, Down and south]
  explanation: The directions are given to Hermóðr in Gylfaginning.
  link: hel-realm

- id: realms-036
  topic: realms
  question: Which of these names for a world is not found in the Eddas?
  answer: Helheimr
  wrongAnswers: [Vanaheimr, Álfheimr, Miðgarðr]
  explanation: The Eddas use a single short name for both the realm of the dead and its ruler.
  link: hel-realm

- id: realms-037
  topic: realms
  question: Which river is crossed on the way to Hel?
  answer: Gjöll
  wrongAnswers: [Ífing, Vimur, Körmt]
  explanation: Snorri says that its bridge is covered with gold.
  link: modgudr

- id: realms-038
  topic: realms
  question: Where does Hermóðr find Baldr in Hel’s hall?
  answer: In the seat of honour
  wrongAnswers: [Chained by the door, Asleep on a bier, Serving at table]
  explanation: Gylfaginning lodges him there although he was killed by a weapon.
  link: hel-realm

- id: realms-039
  topic: realms
  question: What is Hel’s hall called?
  answer: Éljúðnir
  wrongAnswers: [Sessrúmnir, Fensalir, Gnipahellir]
  explanation: Snorri alone names it, along with her bed, Sickbed.
  link: hel

- id: realms-040
  topic: realms
  question: How does Hermóðr get past the gate of Hel?
  answer: His horse leaps it
  wrongAnswers: [He bribes the guard, He plays dead, He digs beneath it]
  explanation: Gylfaginning says that he did not so much as come near it.
  link: sleipnir

- id: realms-041
  topic: realms
  question: What does the name Valhöll mean?
  answer: Hall of the slain
  wrongAnswers: [Hall of the wolf, Hall of feasting, Hall of the oath]
  explanation: Grímnismál says that Óðinn chooses new guests for it every day.
  link: valholl

- id: realms-042
  topic: realms
  question: What are the rafters of Valhöll?
  answer: Spear shafts
  wrongAnswers: [Whale ribs, Ships’ masts, Living branches]
  explanation: Grímnismál completes the picture with a roof of shields and mail coats on the benches.
  link: valholl

- id: realms-043
  topic: realms
  question: How many doors has Valhöll?
  answer: '540'
  wrongAnswers: ['9', '365', '800']
  explanation: Grímnismál says that the warriors will leave by them to fight the wolf.
  link: valholl

- id: realms-044
  topic: realms
  question: How many warriors will march through each door of Valhöll at once?
  answer: Eight hundred
  wrongAnswers: [Ninety-nine, Three hundred, Nine thousand]
  explanation: Snorri warns that the crowd will still seem too few.
  link: einherjar

- id: realms-045
  topic: realms
  question: What hangs to the west of Valhöll’s door?
  answer: A wolf
  wrongAnswers: [A horn, A giant’s head, A raven banner]
  explanation: In Grímnismál an eagle stoops above it.
  link: valholl

- id: realms-046
  topic: realms
  question: Who gets the slaves who fall in battle, according to Hárbarðsljóð?
  answer: Þórr
  wrongAnswers: [Freyja, Hel, Týr]
  explanation: The taunt comes from Óðinn, who keeps the earls for himself.
  link: valholl

- id: realms-047
  topic: realms
  question: What work does Helgi give his enemy Hundingr in Valhöll?
  answer: Feeding the pigs
  wrongAnswers: [Polishing the shields, Milking the goat, Guarding the door]
  explanation: The Poetic Edda also has him sent to fetch foot baths.
  link: valholl

- id: realms-048
  topic: realms
  question: For whose arrival is Valhöll made ready in a poem where Óðinn dreams of rinsing the cups?
  answer: Eiríkr Bloodaxe
  wrongAnswers: [Ragnarr, Hrólfr kraki, Earl Hákon]
  explanation: Eiríksmál has the god rising before day to receive a slaughtered army.
  link: valholl

- id: realms-049
  topic: realms
  question: What is the tree called that is cropped from the roof of Valhöll?
  answer: Læraðr
  wrongAnswers: [Glasir, Barnstokkr, Mistilteinn]
  explanation: It is named in Grímnismál, and often taken to be the world tree.
  link: heidrun

- id: realms-050
  topic: realms
  question: Who decides the seating in Fólkvangr?
  answer: Freyja
  wrongAnswers: [Frigg, Óðinn, Skaði]
  explanation: It is the ninth of the gods’ homes in Grímnismál.
  link: folkvangr

- id: realms-051
  topic: realms
  question: What is Sessrúmnir?
  answer: Freyja’s hall
  wrongAnswers: [Ægir’s cauldron, Óðinn’s high seat, Hel’s threshold]
  explanation: Snorri calls it large and beautiful.
  link: folkvangr

- id: realms-052
  topic: realms
  question: Which hall does Óðinn call the greatest of all roofed houses?
  answer: Bilskirnir
  wrongAnswers: [Valhöll, Glitnir, Breiðablik]
  explanation: In Grímnismál he admits that it belongs to his son.
  link: bilskirnir

- id: realms-053
  topic: realms
  question: Whose realm is Þrúðvangar, the “fields of strength”?
  answer: Þórr’s
  wrongAnswers: [Víðarr’s, Freyr’s, Heimdallr’s]
  explanation: The name is Snorri’s, while Grímnismál speaks of Þrúðheimr.
  link: bilskirnir

- id: realms-054
  topic: realms
  question: Where does Baldr live?
  answer: Breiðablik
  wrongAnswers: [Glitnir, Nóatún, Ýdalir]
  explanation: Grímnismál calls it the land where the fewest evils lie.
  link: breidablik

- id: realms-055
  topic: realms
  question: Which home of a god stands where Bifröst reaches heaven?
  answer: Himinbjörg
  wrongAnswers: [Fólkvangr, Fensalir, Nóatún]
  explanation: Grímnismál pictures the watchman gladly drinking good mead there.
  link: himinbjorg

- id: realms-056
  topic: realms
  question: What does the name of Njörðr’s home, Nóatún, mean?
  answer: Enclosure of ships
  wrongAnswers: [Meadow of seals, Harbour of night, Island of swans]
  explanation: Snorri puts it in heaven, but also beside the sea.
  link: noatun

- id: realms-057
  topic: realms
  question: What kept Skaði awake at Nóatún?
  answer: A gull
  wrongAnswers: [The surf, Seals barking, Shipwrights]
  explanation: In Gylfaginning she goes back to the mountains for good.
  link: noatun

- id: realms-058
  topic: realms
  question: Which goddess lives at Fensalir?
  answer: Frigg
  wrongAnswers: [Sif, Freyja, Iðunn]
  explanation: Völuspá says that she wept there for the sorrow of Valhöll.
  link: fensalir

- id: realms-059
  topic: realms
  question: For what is the hall Glitnir famous?
  answer: Settling disputes
  wrongAnswers: [Healing the sick, Endless feasting, Forging weapons]
  explanation: Snorri calls it the best place of its kind among gods and men.
  link: glitnir

- id: realms-060
  topic: realms
  question: Which giant owned Þrymheimr?
  answer: Þjazi
  wrongAnswers: [Þrymr, Hymir, Hrungnir]
  explanation: Grímnismál lists it among the gods’ homes, because it passed to his daughter.
  link: thrymheimr

- id: realms-061
  topic: realms
  question: Which god lives at Ýdalir, the “yew dales”?
  answer: Ullr
  wrongAnswers: [Víðarr, Bragi, Höðr]
  explanation: Grímnismál names the place, but the Eddas tell no story about its owner.
  link: ullr

- id: realms-062
  topic: realms
  question: What grows over Víðarr’s land?
  answer: Brushwood and tall grass
  wrongAnswers: [Apple trees and clover, Heather and moss, Self-sown wheat]
  explanation: In Grímnismál he waits there for the day when he must avenge his father.
  link: vidarr

- id: realms-063
  topic: realms
  question: Where will faithful people live in happiness after Ragnarök?
  answer: Gimlé
  wrongAnswers: [Valhöll, Fólkvangr, Útgarðr]
  explanation: Völuspá sees a hall there, thatched with gold.
  link: gimle

- id: realms-064
  topic: realms
  question: What is Víðbláinn?
  answer: A third heaven
  wrongAnswers: [The outer ocean, A dwarf’s cave, A river in Hel]
  explanation: Snorri suggests that it lies beyond the reach of Surtr’s flame.
  link: gimle

- id: realms-065
  topic: realms
  question: From what is the hall on Náströnd woven?
  answer: Snakes’ spines
  wrongAnswers: [Thorn branches, Dead men’s hair, Seaweed]
  explanation: Völuspá says that venom drips in through the smoke hole.
  link: nastrond

- id: realms-066
  topic: realms
  question: Who must wade the heavy currents of Náströnd?
  answer: Perjurers and murderers
  wrongAnswers: [Misers and gluttons, Cowards in battle, Those who died in bed]
  explanation: Völuspá adds the man who seduces another’s wife.
  link: nastrond

- id: realms-067
  topic: realms
  question: What kind of tree is Yggdrasil?
  answer: An ash
  wrongAnswers: [An oak, A birch, A rowan]
  explanation: Völuspá says that it stands for ever green.
  link: yggdrasil

- id: realms-068
  topic: realms
  question: How many roots has the world tree in Grímnismál?
  answer: Three
  wrongAnswers: [Four, Seven, Nine]
  explanation: Snorri agrees on the number, though not on where they go.
  link: yggdrasil

- id: realms-069
  topic: realms
  question: How is the name Yggdrasil usually explained?
  answer: Óðinn’s horse
  wrongAnswers: [The world’s pillar, The giants’ ladder, Evergreen giver]
  explanation: Poets spoke of a gallows as a mount, and in Hávamál the god hangs on a tree.
  link: yggdrasil

- id: realms-070
  topic: realms
  question: What do the gods do beside Yggdrasil every day?
  answer: Hold their court
  wrongAnswers: [Water their horses, Carve new runes, Practise with weapons]
  explanation: Grímnismál counts it the noblest of trees, and Snorri the greatest and best.
  link: yggdrasil

- id: realms-071
  topic: realms
  question: What does Yggdrasil do as Ragnarök comes?
  answer: Shudders and groans
  wrongAnswers: [Bursts into flower, Walks into the sea, Bleeds mead]
  explanation: Völuspá leaves the old tree still standing as it does so.
  link: yggdrasil

- id: realms-072
  topic: realms
  question: Which tree can neither fire nor iron fell?
  answer: Mímameiðr
  wrongAnswers: [Glasir, Barnstokkr, Mistilteinn]
  explanation: Fjölsvinnsmál describes it, and it is generally taken to be Yggdrasil.
  link: yggdrasil

- id: realms-073
  topic: realms
  question: To whom does the modern map of the nine worlds go back?
  answer: Finnur Magnússon
  wrongAnswers: [Snorri Sturluson, Saxo Grammaticus, Richard Wagner]
  explanation: His scheme dates from 1825, and Völuspá itself gives only the number.
  link: nine-realms

- id: realms-074
  topic: realms
  question: What do people call Bifröst, according to Snorri?
  answer: The rainbow
  wrongAnswers: [The Milky Way, The northern lights, The horizon]
  explanation: The poems call it Bilröst, and never make the identification.
  link: bifrost

- id: realms-075
  topic: realms
  question: What is the red in Bifröst?
  answer: Burning fire
  wrongAnswers: [Giants’ blood, Red gold, The dawn]
  explanation: Gylfaginning explains that giants would climb into heaven if anyone could cross.
  link: bifrost

- id: realms-076
  topic: realms
  question: Which god wades rivers to the gods’ court while the others ride over the bridge?
  answer: Þórr
  wrongAnswers: [Óðinn, Freyr, Heimdallr]
  explanation: Snorri takes the detail from Grímnismál.
  link: bifrost

- id: realms-077
  topic: realms
  question: Under whom will Bifröst break?
  answer: The sons of Múspell
  wrongAnswers: [The Einherjar, The Valkyries, The sons of Ívaldi]
  explanation: Gylfaginning admits that it is very strong, but says that nothing is safe from them.
  link: bifrost

- id: realms-078
  topic: realms
  question: What is Ginnungagap?
  answer: The void before creation
  wrongAnswers: [The mouth of Hel’s cave, The gate of the giants, A whirlpool in the outer sea]
  explanation: Völuspá says that there was then no sand, sea, earth or sky.
  link: ginnungagap

- id: realms-079
  topic: realms
  question: What was the middle of the primeval gulf like, between ice and sparks?
  answer: Mild as windless air
  wrongAnswers: [Black as boiling pitch, Thick as clay, Salt as the sea]
  explanation: It was there, Snorri says, that melting drops came alive.
  link: ginnungagap

- id: realms-080
  topic: realms
  question: What happens to anything put into Urðr’s well?
  answer: It turns white
  wrongAnswers: [It turns to gold, It grows young, It vanishes]
  explanation: Gylfaginning compares the result to the skin inside an eggshell.
  link: urdarbrunnr

- id: realms-081
  topic: realms
  question: Which birds feed in Urðr’s well?
  answer: Swans
  wrongAnswers: [Ravens, Cranes, Herons]
  explanation: Snorri says that all their kind descend from this pair.
  link: urdarbrunnr

- id: realms-082
  topic: realms
  question: What is hidden in the well beneath the frost giants’ root?
  answer: Wisdom
  wrongAnswers: [Youth, Dragon’s gold, The first fire]
  explanation: In Gylfaginning Óðinn rides there for counsel when the last battle is at hand.
  link: mimisbrunnr

- id: realms-083
  topic: realms
  question: In which spring do all waters begin their courses?
  answer: Hvergelmir
  wrongAnswers: [Urðr’s well, Mímir’s well, Byrgir]
  explanation: Snorri sets it in the middle of Niflheimr.
  link: hvergelmir

- id: realms-084
  topic: realms
  question: How did Þórr and his companions get into Útgarðr?
  answer: Between the bars of the gate
  wrongAnswers: [Down through the smoke hole, By smashing the wall, On an eagle’s back]
  explanation: Snorri says that they had to lay their heads right back to see over the place.
  link: utgardr

- id: realms-085
  topic: realms
  question: What did Þórr see when he turned back to smash Útgarðr?
  answer: Wide, beautiful plains
  wrongAnswers: [A great army of giants, A wall of flame, A bottomless lake]
  explanation: In Gylfaginning the name means this one fortress, not the whole outer world.
  link: utgardr

- id: realms-086
  topic: realms
  question: On which plain will the last battle be fought?
  answer: Vígríðr
  wrongAnswers: [Iðavöllr, Fólkvangr, Þrúðvangar]
  explanation: Vafþrúðnismál measures it at a hundred leagues each way.
  link: vigridr

- id: realms-087
  topic: realms
  question: What does the dying Fáfnir call the island where the gods will fight Surtr?
  answer: Óskópnir
  wrongAnswers: [Lyngvi, Hlésey, Sámsey]
  explanation: Fáfnismál here disagrees with Vafþrúðnismál, which names a plain.
  link: vigridr

- id: realms-088
  topic: realms
  question: Where will two people shelter from the end of the world?
  answer: Hoddmímir’s wood
  wrongAnswers: [Gnipahellir, Ægir’s hall, The grove Barri]
  explanation: The place is named in Vafþrúðnismál, and is often thought to be the world tree.
  link: lif-and-lifthrasir

- id: realms-089
  topic: realms
  question: Where does a giantess breed the wolves that hunt the sun and moon?
  answer: Ironwood
  wrongAnswers: [Mirkwood, Wolfdales, Náströnd]
  explanation: Snorri places it east of Miðgarðr.
  link: skoll

- id: realms-090
  topic: realms
  question: Where did Fáfnir lie on his gold?
  answer: Gnitaheiðr
  wrongAnswers: [Hindarfjall, Hnitbjörg, Gnipahellir]
  explanation: Skáldskaparmál says that he made a lair there and turned into a serpent.
  link: fafnir

- id: realms-091
  topic: realms
  question: Where did Suttungr store the mead of poetry?
  answer: Hnitbjörg
  wrongAnswers: [Himinbjörg, Þrymheimr, Útgarðr]
  explanation: In Skáldskaparmál a way in has to be bored with an auger.
  link: suttungr

- id: realms-092
  topic: realms
  question: Which island did Gefjun plough loose from Sweden?
  answer: Zealand
  wrongAnswers: [Gotland, Funen, Bornholm]
  explanation: Gylfaginning says that a lake was left where the land had been.
  link: gefjun

- id: realms-093
  topic: realms
  question: On which island does Ægir live, according to Skáldskaparmál?
  answer: Hlésey
  wrongAnswers: [Sámsey, Lyngvi, Gotland]
  explanation: It is now Læsø, in Denmark.
  link: aegir

- id: realms-094
  topic: realms
  question: Where does Gerðr promise to meet Freyr?
  answer: The grove Barri
  wrongAnswers: [The cave Gnipahellir, The isle of Hlésey, The well Byrgir]
  explanation: In Skírnismál he can hardly bear the nine nights’ wait.
  link: gerdr

- id: realms-095
  topic: realms
  question: Which river did the giantess Gjálp swell as Þórr waded it?
  answer: Vimur
  wrongAnswers: [Ífing, Gjöll, Ván]
  explanation: In Skáldskaparmál he remarks that a river must be stopped at its source, and throws a stone.
  link: gjalp

- id: realms-096
  topic: realms
  question: Which Icelandic island, born in 1963, is named after a giant?
  answer: Surtsey
  wrongAnswers: [Grímsey, Heimaey, Drangey]
  explanation: Its namesake burns the whole world in Gylfaginning.
  link: surtr

- id: realms-097
  topic: realms
  question: What grew wild in the land that Leifr came upon, besides wheat?
  answer: Grapevines
  wrongAnswers: [Olive trees, Apple trees, Flax]
  explanation: Eiríks saga rauða says that he found the place by chance.
  link: vinland

- id: realms-098
  topic: realms
  question: Where in North America have Norse buildings been excavated?
  answer: Newfoundland
  wrongAnswers: [Cape Cod, Nova Scotia, Minnesota]
  explanation: Tree rings at L’Anse aux Meadows show that wood was cut there in 1021.
  link: vinland

- id: realms-099
  topic: realms
  question: Which two lands are named on Karlsefni’s way to Vínland?
  answer: Helluland and Markland
  wrongAnswers: [Gotland and Öland, Bjarmaland and Finnmark, Serkland and Bláland]
  explanation: Eiríks saga rauða ends the venture with the settlers deciding that they could never live there without fear.
  link: vinland

- id: realms-100
  topic: realms
  question: Where is the battle fought that Hildr renews every night?
  answer: Orkney
  wrongAnswers: [Iceland, Zealand, Gotland]
  explanation: Skáldskaparmál says that her father caught up with her abductor there.
  link: hildr

- id: realms-101
  topic: realms
  question: What does Tír na nÓg mean?
  answer: The land of the young
  wrongAnswers: [The land under wave, The land of women, The isle of apples]
  explanation: The name owes its fame to later folklore, and early tales such as Immram Brain prefer others.
  link: tir-na-nog

- id: realms-102
  topic: realms
  question: Who carries Oisín over the waves to the Otherworld?
  answer: Niamh
  wrongAnswers: [Fand, Étaín, Gráinne]
  explanation: In a poem of about 1750, three centuries slip by there unnoticed.
  link: tir-na-nog

- id: realms-103
  topic: realms
  question: What is the Welsh Otherworld called?
  answer: Annwn
  wrongAnswers: [Dyfed, Arberth, Gwynedd]
  explanation: In the First Branch of the Mabinogi a mortal can simply ride there.
  link: annwn

- id: realms-104
  topic: realms
  question: What will the cauldron of the Head of Annwn not do?
  answer: Boil a coward’s food
  wrongAnswers: [Hold sea water, Cook on a holy day, Leave its own island]
  explanation: Preiddeu Annwn says that it is kindled by the breath of nine maidens.
  link: annwn

- id: realms-105
  topic: realms
  question: How many return from Arthur’s voyage to the Otherworld in Preiddeu Annwn?
  answer: Seven
  wrongAnswers: [Three, Twelve, One]
  explanation: The poem says that he had set out with three shiploads of men.
  link: annwn

- id: realms-106
  topic: realms
  question: With which king of the Otherworld does Pwyll change places for a year?
  answer: Arawn
  wrongAnswers: [Hafgan, Math, Gwyn ap Nudd]
  explanation: The Mabinogi says that Dyfed was never better ruled than in that year.
  link: arawn

- id: realms-107
  topic: realms
  question: Which animals first came to Britain as a gift from Annwn?
  answer: Pigs
  wrongAnswers: [Horses, Bees, Cats]
  explanation: So says the Fourth Branch, where they become the cause of a war.
  link: arawn

- id: realms-108
  topic: realms
  question: Which name for the Irish Otherworld means “the plain of delights”?
  answer: Mag Mell
  wrongAnswers: [Mag Tuired, Tech Duinn, Emain Macha]
  explanation: In Immram Brain a god drives across it where mortals see only the sea.
  link: mag-mell

- id: realms-109
  topic: realms
  question: What does a woman of the Otherworld throw to Connla?
  answer: An apple
  wrongAnswers: [A silver branch, A ball of thread, A golden ring]
  explanation: In Echtrae Chonnlai it feeds him for a month and never shrinks.
  link: mag-mell

- id: realms-110
  topic: realms
  question: In what does Connla leave for the Otherworld?
  answer: A crystal boat
  wrongAnswers: [A chariot of swans, A cloud of mist, A bronze cauldron]
  explanation: His tale, Echtrae Chonnlai, dates from about the eighth century.
  link: mag-mell

- id: realms-111
  topic: realms
  question: Who gathers at Tech Duinn, according to Irish tradition?
  answer: The dead
  wrongAnswers: [The poets, The high kings, The druids]
  explanation: The tale Airne Fíngein calls it their meeting place.
  link: tech-duinn

- id: realms-112
  topic: realms
  question: With which islet is the house of Donn traditionally identified?
  answer: Bull Rock
  wrongAnswers: [Skellig Michael, Tory Island, Fastnet]
  explanation: The sea runs through it in a natural tunnel, off the coast where Lebor Gabála Érenn has Donn drown.
  link: tech-duinn

- id: realms-113
  topic: realms
  question: Where did the stone lie that cried out under Ireland’s kings?
  answer: Tara
  wrongAnswers: [Armagh, Uisnech, Kildare]
  explanation: Cath Maige Tuired says that it was brought from the city of Falias.
  link: lia-fail

- id: realms-114
  topic: realms
  question: From which of the four cities did the Dagda’s cauldron come?
  answer: Murias
  wrongAnswers: [Falias, Gorias, Findias]
  explanation: Cath Maige Tuired says that no company ever left it unsatisfied.
  link: cauldron-of-the-dagda

- id: realms-115
  topic: realms
  question: How does Aengus win Brug na Bóinne for ever?
  answer: He asks for a day and a night
  wrongAnswers: [He wins it in a horse race, He ploughs round it in one day, He buys it with fairy gold]
  explanation: In Tochmarc Étaíne he then argues that all time is made of those two.
  link: aengus

- id: realms-116
  topic: realms
  question: Which river burst from a secret well and drowned the woman who defied it?
  answer: The Boyne
  wrongAnswers: [The Liffey, The Severn, The Barrow]
  explanation: The Dindshenchas says that Nechtan’s wife had walked three times round the well.
  link: boann

- id: realms-117
  topic: realms
  question: What rent did the Isle of Man pay to Manannán, its first ruler?
  answer: Rushes
  wrongAnswers: [Herring, Salt, Fleeces]
  explanation: Local tradition says that it was paid at midsummer, and that he hid the island in mist.
  link: manannan

- id: realms-118
  topic: realms
  question: Where does St Collen find the castle of Gwyn ap Nudd?
  answer: Glastonbury Tor
  wrongAnswers: [Snowdon, Cadair Idris, The Hill of Tara]
  explanation: In the saint’s Life it vanishes under holy water.
  link: gwyn-ap-nudd

- id: realms-119
  topic: realms
  question: What is called Caer Gwydion in later Welsh?
  answer: The Milky Way
  wrongAnswers: [The full moon, The rainbow, The Northern Crown]
  explanation: It is named for the wizard of the Fourth Branch of the Mabinogi.
  link: gwydion

- id: realms-120
  topic: realms
  question: Where is Mabon held prisoner in Culhwch and Olwen?
  answer: Gloucester
  wrongAnswers: [London, Harlech, Chester]
  explanation: Arthur’s men are carried to the wall by a salmon, the oldest of the animals.
  link: mabon

- id: realms-121
  topic: realms
  question: Which hall does Grendel haunt?
  answer: Heorot
  wrongAnswers: [Finnsburg, Valhöll, Camelot]
  explanation: Beowulf says that no one could stop him for twelve winters.
  link: grendel

- id: realms-122
  topic: realms
  question: What strange sight is seen on the mere of Grendel’s mother?
  answer: Fire on the water
  wrongAnswers: [A floating island, A drowned church, Snow in summer]
  explanation: Beowulf says that a hunted stag will die on the bank sooner than plunge in.
  link: grendels-mother

- id: realms-123
  topic: realms
  question: With which island did Adam of Bremen identify the holy land of Fosite?
  answer: Heligoland
  wrongAnswers: [Bornholm, Rügen, Texel]
  explanation: Alcuin says that no one dared to draw from its spring except in silence.
  link: fosite

- id: realms-124
  topic: realms
  question: What holy thing did Boniface destroy at Geismar?
  answer: An oak
  wrongAnswers: [A stone pillar, A golden boar, A wagon]
  explanation: Willibald’s Life says that a chapel to Saint Peter was built from the remains.
  link: donar

- id: realms-125
  topic: realms
  question: What might no one do unwashed at Helgafell in Iceland?
  answer: Look at it
  wrongAnswers: [Speak its name, Sail past it, Eat in its shadow]
  explanation: Eyrbyggja saga later has the holy hill open to welcome a drowned chieftain.
  link: sacred-places

- id: realms-126
  topic: realms
  question: What did the Germans consecrate in place of temples, according to Tacitus?
  answer: Woods and groves
  wrongAnswers: [Caves and mines, Stone circles, Ships]
  explanation: Germania 9 says that they thought it unfitting to shut gods within walls.
  link: sacred-places

- id: realms-127
  topic: realms
  question: Which goddess is served after death by those who die virgins?
  answer: Gefjun
  wrongAnswers: [Freyja, Rán, Sif]
  explanation: Snorri’s remark is one sign that there was no single home for the dead.
  link: afterlife

- id: realms-128
  topic: realms
  question: What is the eagle doing above the waterfalls of the reborn earth?
  answer: Hunting fish
  wrongAnswers: [Building a nest, Fighting a serpent, Carrying a child]
  explanation: In the same vision in Völuspá, the fields grow unsown.
  link: ragnarok

- id: realms-129
  topic: realms
  question: What lights the feast in Valhöll in place of fire?
  answer: Swords
  wrongAnswers: [Stars, Amber, Helmets]
  explanation: Snorri gives the detail in Skáldskaparmál, when Ægir comes to visit.
  link: valholl
