- id: elder-fehu
  script: elder
  glyph: ᚠ
  name: Fehu
  altNames: [Feoh, Fé, Fe]
  transliteration: f
  sound: f as in fee
  aett: 1
  group: Freyr’s ætt
  nameMeaning: Cattle, wealth
  keywords: Wealth, livelihood, generosity
  history: |
    The first rune gives the futhark the first letter of its name. Scholars reconstruct its name as fehu, “cattle”, and so “movable wealth”, from Old English feoh, Old Norse fé and Gothic faihu. English “fee” is a relative. Its two rising branches resemble the Roman F, which may have been its model.
    The Gummarp stone from Blekinge, carved around the seventh century and lost in the Copenhagen fire of 1728, said that a man set three staves, and then showed this rune three times. It is often read as a wish for prosperity.
    All three rune poems are wary of riches. The English one calls wealth a comfort, but says that it must be shared out freely. [[rune-poems/old-english-rune-poem/1]] The Norwegian and Icelandic poems both blame it for strife among kin. [[rune-poems/norwegian-rune-poem/1]] [[rune-poems/icelandic-rune-poem/1]] The same word opens the best-known stanza of Hávamál, in which cattle die and kinsmen die, but a good name lasts. [[poetic-edda/havamal/76]]
  meaning: "Modern readers take Fehu as the rune of what you have to live on: money, but also time, skill and energy. A herd has to be fed, moved and bred, so they stress wealth that is looked after and kept in circulation, not locked away. In a reading it is usually taken to point to earnings, a promising start or a question of fair shares, and to ask what your resources are for."
  reversedMeaning: "Reversed, Fehu is read today as resources that leak away or sit idle: effort that is poorly repaid, spending without thought, or a grip so tight that nothing can grow. Readers treat it as a prompt to take stock."
  reading: Count what you have before you count what you lack. Include your time, your skills and the people who would answer if you called. Choose one of these that has been lying idle, and put it to work today, or share it.
  reversedReading: Notice where your money and attention have been going without your say. Pick one small, steady drain, such as a habit or a duty that you never chose, and decide whether it earns its keep. What would you rather spend that on?
  birthReading: "Born between 29 June and 13 July, you have Fehu, the rune of the herd. Modern readers see a provider in it: someone who notices what things are worth, builds up a store and likes to see others well fed from it. Your challenge is to keep things moving, and to remember that your worth was never the same as your earnings."
  poemPassageIds:
    - rune-poems/old-english-rune-poem/1
    - rune-poems/norwegian-rune-poem/1
    - rune-poems/icelandic-rune-poem/1
  relatedRuneIds: [younger-fe, anglosaxon-feoh]
  linkedIds: [runes, freyr, njordr, audhumla]
  source: The three rune poems; Hávamál; Gummarp stone (DR 358)

- id: elder-uruz
  script: elder
  glyph: ᚢ
  name: Uruz
  altNames: [Ūruz, Ur, Urus, Urox]
  transliteration: u
  sound: u as in rule
  aett: 1
  group: Freyr’s ætt
  nameMeaning: Aurochs
  keywords: Strength, vitality, endurance
  history: |
    The second rune wrote the vowel u, long or short. Its name is usually reconstructed as ūruz, “aurochs”, the huge wild ox from which farm cattle descend. Julius Caesar (Gallic War 6.28) says that young Germans proved themselves by trapping these beasts in pits, and that the horns were rimmed with silver and used as cups at feasts. The last known aurochs died in Poland in 1627.
    Only the Old English poem keeps the animal, as a great-horned, courageous walker of the moors. [[rune-poems/old-english-rune-poem/2]] In the north the name was understood differently. The Norwegian poem makes it slag from bad iron, [[rune-poems/norwegian-rune-poem/2]] and the Icelandic poem drizzle, the weeping of the clouds. [[rune-poems/icelandic-rune-poem/2]] Some scholars therefore think that the first name may have been a word for water.
    The rune closes the short word alu, found on many gold pendants of the fifth and sixth centuries. It seems to be a charm word, but its sense is still disputed.
  meaning: "In modern practice Uruz stands for untamed strength: health, stamina and the nerve to meet something larger than yourself. Readers like to set it against Fehu, the wild ox beside the tame herd. It is drawn as a sign of energy returning, or of a test that will show what you can do, and is often chosen as an emblem by people who are training or starting again."
  reversedMeaning: Modern readers see the upturned Uruz as strength that is run down or badly aimed. It may suggest tiredness, a chance left untaken, or force used where patience would do more. The usual advice is to recover first and push later.
  reading: "You may be stronger than your recent habits suggest. Choose the task that you have been circling because it looks heavy, and give it one full, unbroken effort. Get your body involved too: walk, lift or dig, and see how the problem looks afterwards."
  reversedReading: Ask whether you are pushing because it helps or because stopping feels like defeat. Even the wild ox lies down to chew. Eat properly, rest, and let someone take the other end of the load. Then choose where your strength is really wanted.
  birthReading: Uruz, the wild ox, rules the half-month from 14 to 28 July. Its people are described today as sturdy and self-willed, slow to start and very hard to stop. You may be the one whom others lean on when the going is rough. The art for you lies in knowing your own weight, and in being gentle with those who tire sooner.
  poemPassageIds:
    - rune-poems/old-english-rune-poem/2
    - rune-poems/norwegian-rune-poem/2
    - rune-poems/icelandic-rune-poem/2
  relatedRuneIds: [younger-ur, anglosaxon-ur]
  linkedIds: [runes, audhumla]
  source: The three rune poems; Caesar, Gallic War 6.28

- id: elder-thurisaz
  script: elder
  glyph: ᚦ
  name: Thurisaz
  altNames: [Þurisaz, Thurs, Thorn, Thurisas]
  transliteration: þ
  sound: th as in thorn
  aett: 1
  group: Freyr’s ætt
  nameMeaning: Giant, ogre
  keywords: Defence, conflict, boundaries
  history: |
    The third rune wrote a sound for which the Roman alphabet had no single letter. Its name is reconstructed as þurisaz, “giant” or “ogre”, from Old Norse þurs. Scribes later borrowed the sign into their books, and as þ it is still a letter of Icelandic.
    The Norse poems give it a grim character. In the Norwegian one the ogre causes women’s sickness, [[rune-poems/norwegian-rune-poem/3]] and in the Icelandic one he torments women and lives in the crags. [[rune-poems/icelandic-rune-poem/3]] In Skírnismál, Freyr’s messenger threatens Gerðr by carving “ogre” and three more staves against her, and adds that he can carve it off again. [[poetic-edda/skirnismal/36]] It is one of the few places where an Eddic poem names a particular rune.
    The English called it thorn instead, a name that suits its shape, a single point on a stem. Their poem warns that the thorn is cruelly sharp to anyone who grasps it. [[rune-poems/old-english-rune-poem/3]] No early source names the rune after Þórr.
  meaning: "Modern readers join the giant and the thorn into one idea: a sharp, reactive force that can wound or guard. Many also link the rune with Þórr and his hammer, the answer to giants. In a reading it is taken to mark a conflict, a boundary or a threshold where it pays to stop and think. The thorn hedge is the favourite image, since it hurts only those who push into it."
  reversedMeaning: "When it falls reversed, Thurisaz is read as defences in the wrong place: prickliness towards friends, or no guard at all where one is needed. Present-day readers also connect it with hasty reactions and with good advice brushed aside."
  reading: Something may be pressing on a boundary of yours. Before you react, name exactly what you want to protect. Then say your no once, plainly and without heat. A hedge does its work by standing where it is, and has no need to chase anyone.
  reversedReading: Check whether your thorns are pointing at the right people. If you have been short with someone who meant well, a few words may mend it. Let the sharp reply wait until tomorrow, and see whether you still want to send it.
  birthReading: "Those born from 29 July to 12 August fall under Thurisaz, the thorn and the giant. The modern portrait is of a defender: direct, quick to rise and unwilling to watch anyone be bullied. You probably say what others only think. Choose your battles with care, and let the people inside your hedge see how much shelter it gives."
  poemPassageIds:
    - rune-poems/old-english-rune-poem/3
    - rune-poems/norwegian-rune-poem/3
    - rune-poems/icelandic-rune-poem/3
  relatedRuneIds: [younger-thurs, anglosaxon-thorn]
  linkedIds: [runes, giants, gerdr, skirnir, thor]
  source: The three rune poems; Skírnismál

- id: elder-ansuz
  script: elder
  glyph: ᚨ
  name: Ansuz
  altNames: [Ansur, Áss, Óss, Os]
  transliteration: a
  sound: a as in father
  aett: 1
  group: Freyr’s ætt
  nameMeaning: A god, one of the Æsir
  keywords: Speech, wisdom, inspiration
  history: |
    The fourth rune wrote a. Its name is reconstructed as ansuz, “god”, the word that became Old Norse áss, plural æsir. The Lindholm amulet, a piece of carved bone from Skåne, repeats the rune eight times in a row, in a sequence that spells no word and is usually thought to be magical.
    As the name changed its vowel, the rune changed its sound. In Scandinavia it came to write a nasal a, and later o. In England it split into three runes, for o, a and æ, and the old shape went to the last of them.
    The poems go three ways. The Icelandic one keeps the god and makes him Óðinn, prince of Ásgarðr and leader of Valhöll. [[rune-poems/icelandic-rune-poem/4]] The Norwegian one understands the name as a river mouth. [[rune-poems/norwegian-rune-poem/4]] The English poet calls it the origin of all speech, apparently thinking of Latin os, “mouth”, though some see Woden behind the stanza. [[rune-poems/old-english-rune-poem/4]]
  meaning: "Today Ansuz is read as the rune of words: messages, teaching, poetry and good advice. Readers connect it with Óðinn, who won the runes and the mead of poetry, and who gave the first people their breath. It is taken as a sign to listen closely as well as to speak, since what you need may come in a conversation, a book or a remark from someone older."
  reversedMeaning: "Reversed Ansuz is the modern reader’s sign for crossed wires: a message misheard, advice that serves the giver, or fine words with little behind them. It suggests checking the source and asking again before you act on what you think was meant."
  reading: Pay attention to what is said to you today, especially in passing. Ask one real question of someone who knows more than you, and hear the whole answer. If there is something that you have been meaning to say, find the simplest words for it.
  reversedReading: You may be answering what you expected to hear. Go back to the message or the conversation and look at the actual words. Where they could mean two things, ask which was intended. One plain question can save a week of guessing.
  birthReading: Ansuz, the rune of the god, belongs to birthdays from 13 to 28 August. Modern readers give it to talkers, teachers and collectors of words, people who understand a thing by explaining it. Others may come to you to find out what they themselves think. Your gift grows when you listen as hard as you speak, and when you keep your word.
  poemPassageIds:
    - rune-poems/old-english-rune-poem/4
    - rune-poems/norwegian-rune-poem/4
    - rune-poems/icelandic-rune-poem/4
  relatedRuneIds: [younger-oss, anglosaxon-os, anglosaxon-ac, anglosaxon-aesc]
  linkedIds: [runes, odin, aesir, mead-of-poetry, woden]
  source: The three rune poems; Lindholm amulet (DR 261)

- id: elder-raidho
  script: elder
  glyph: ᚱ
  name: Raidho
  altNames: [Raidō, Raido, Raitho, Rad, Reið]
  transliteration: r
  sound: r, rolled as in Scots
  aett: 1
  group: Freyr’s ætt
  nameMeaning: Ride, journey
  keywords: Journey, rhythm, direction
  history: |
    The fifth rune wrote r, and looks so like the Roman capital R that it is a standard exhibit in the argument that the runes were modelled on the Latin alphabet or a close relative. Its name is reconstructed as raidō, “ride”. Old English rād gave us both “road” and “raid”, and Old Norse reið could also mean a wagon.
    It begins one of the oldest runic words known: raunijaz, “tester”, cut on a spearhead from Øvre Stabu in Norway in about AD 200 or a little before. The word is probably the weapon’s name.
    For once the three poems agree, and all of them notice who does the work. The English one says that riding seems easy in the hall, and is hard for the man who sits on a strong horse over miles of road. [[rune-poems/old-english-rune-poem/5]] The Norwegian one says that it is worst for the horses. [[rune-poems/norwegian-rune-poem/5]] The Icelandic one calls it bliss for the rider, a swift journey and the horse’s labour. [[rune-poems/icelandic-rune-poem/5]]
  meaning: Modern readers treat Raidho as the rune of the journey, whether that is a real trip or a stage of life. They add the idea of rhythm, from the beat of hooves and the turning wheel, and so of doing things in their proper order. It is taken to favour setting out, making a plan and holding the reins yourself, and is a popular charm for travellers.
  reversedMeaning: "In present-day readings a reversed Raidho means a journey interrupted: delay, a detour, or a routine that has lost its beat. It can also suggest travelling on someone else’s route. Readers take it as time given for checking the map."
  reading: Talking about the road is easier than riding it. Choose the next stage of your plan, small enough to finish before dark, and set out. Find a pace that you could keep up tomorrow as well, and spare a thought for whoever is carrying you.
  reversedReading: If your plans are stalling, use the halt. Ask whether you still want the place that you set out for, or are only used to the road. Leave some slack in today’s arrangements, and look at what the detour has to show you.
  birthReading: A birthday between 29 August and 12 September gives you Raidho, the ride. In the modern scheme it marks people who think best on the move and like to know the route. You may be the planner of the party, with a feel for timing and fair turns. Leave room for the unplanned stop, and check that your companions can keep up.
  poemPassageIds:
    - rune-poems/old-english-rune-poem/5
    - rune-poems/norwegian-rune-poem/5
    - rune-poems/icelandic-rune-poem/5
  relatedRuneIds: [younger-reid, anglosaxon-rad]
  linkedIds: [runes, sleipnir, vegvisir]
  source: The three rune poems; Øvre Stabu spearhead

- id: elder-kenaz
  script: elder
  glyph: ᚲ
  name: Kenaz
  altNames: [Kaunan, Kauna, Kaunaz, Kano, Cen, Kaun]
  transliteration: k
  sound: k as in keep
  aett: 1
  group: Freyr’s ætt
  nameMeaning: Torch, or sore (uncertain)
  keywords: Insight, craft, illumination
  history: |
    The sixth rune wrote k. In the earliest inscriptions it is a small angle, shorter than its neighbours and much like a Roman C. Later carvers gave it an upright stave, in different ways in England and Scandinavia. It stands in the first word of the inscription on the golden horn of Gallehus, from about AD 400: ek, “I”.
    Its original name is uncertain, because the sources disagree. In England it was cēn, “torch”, which the poem describes burning pale and bright where princes rest indoors. [[rune-poems/old-english-rune-poem/6]] In Scandinavia it was kaun, “sore” or “boil”. The Norwegian poem calls that the curse of children, [[rune-poems/norwegian-rune-poem/6]] and the Icelandic poem adds that it is the house of rotting flesh. [[rune-poems/icelandic-rune-poem/6]]
    Scholars most often reconstruct kaunan, following the Norse evidence, and mark it as doubtful. The popular name Kenaz is built on the English word.
  meaning: "Modern practice has chosen the torch. Kenaz is read as fire under control: the lamp, the hearth and the forge, and so knowledge, skill and creative work. It is taken to mean that something is becoming clear, or that an idea is ready to be made into a thing. Some readers keep the Norse sore in view as well, as a trouble that has to be brought into the light before it can mend. It is a favourite emblem of artists and craftspeople."
  reversedMeaning: "Turned about, Kenaz is read nowadays as a torch burning low: a spell without ideas, an enthusiasm that has cooled, or a matter not yet understood. Readers also take it as the natural end of one interest, which frees fuel for another."
  reading: A torch lights only the next few steps, and that is enough to work by. Take one thing that puzzles you and look at it closely, or ask to be shown. Then make something with your hands, however rough, and learn from how it turns out.
  reversedReading: If the spark is missing, stop striking at it. Clear your bench, put away a project that you no longer love, and go and look at someone else’s good work. You are allowed not to know yet what you will make next.
  birthReading: Kenaz, the torch, lights the days from 13 to 27 September. Readers today see in it the maker and the investigator, happiest when absorbed in finding out how something works. You may have a knack for making hard things clear to others. Bright flames use fuel quickly, so learn what restores you, and finish a few of the things that you kindle.
  poemPassageIds:
    - rune-poems/old-english-rune-poem/6
    - rune-poems/norwegian-rune-poem/6
    - rune-poems/icelandic-rune-poem/6
  relatedRuneIds: [younger-kaun, anglosaxon-cen]
  linkedIds: [runes, volundr]
  source: The three rune poems; Gallehus horn (DR 12)

- id: elder-gebo
  script: elder
  glyph: ᚷ
  name: Gebo
  altNames: [Gebō, Gyfu, Gifu]
  transliteration: g
  sound: g as in give
  aett: 1
  group: Freyr’s ætt
  nameMeaning: Gift
  keywords: Gift, partnership, exchange
  history: |
    The seventh rune, two crossed strokes, wrote g, both the hard sound and a softer one made in the throat. Its name is reconstructed as gebō, “gift”, from Old English gyfu and the name recorded for the Gothic letter g.
    On a spear shaft from the Kragehul bog in Denmark it is joined to the a-rune three times over, giving gagaga. A similar sequence appears on a gold pendant from Undley in Suffolk. A battle cry and a charm have both been suggested, but nobody knows.
    Scandinavia dropped the rune before the Viking Age and wrote the sound with the k-rune, so only the English poem has a stanza for it. There a gift brings praise and honour, and keeps alive the exile who has nothing else. [[rune-poems/old-english-rune-poem/7]] Hávamál, without mentioning the rune, shows what giving meant: those who give and give back stay friends longest, [[poetic-edda/havamal/41]] and a gift always looks for a return. [[poetic-edda/havamal/145]]
  meaning: For modern readers Gebo is the rune of exchange between equals. Its two strokes lean on each other, and it is read as friendship, marriage, a contract or any bond that is kept up by giving and receiving. Many Heathens also use it for the exchange of gifts between people and gods. It asks whether the balance is fair, and whether you can accept as gracefully as you give.
  symmetryNote: Gebo is an even cross, the same whichever way up it lands, so readers give it no reversed meaning. Any question of unequal giving is read from the upright rune.
  reading: Think of one relationship and of what passes each way in it. If you have mostly been receiving, give something that costs you a little thought. If you have mostly been giving, let the other person do something for you, and simply say thank you.
  birthReading: Gebo, the gift, is the rune of those born from 28 September to 12 October. It is said today to mark a natural partner and host, who remembers what people like and feels it keenly when things are unfair. You probably do your best work with someone beside you. Give because you want to, and say aloud what you would like in return.
  poemPassageIds:
    - rune-poems/old-english-rune-poem/7
  relatedRuneIds: [anglosaxon-gyfu]
  linkedIds: [runes, hospitality, blot, gefjun]
  source: Old English Rune Poem; Hávamál; Kragehul spear shaft (DR 196); Undley bracteate

- id: elder-wunjo
  script: elder
  glyph: ᚹ
  name: Wunjo
  altNames: [Wunjō, Wynn, Wyn, Wunju]
  transliteration: w
  sound: w as in win
  aett: 1
  group: Freyr’s ætt
  nameMeaning: Joy
  keywords: Joy, harmony, belonging
  history: |
    The eighth rune closes the first of the futhark’s three groups. It wrote w, and its name is reconstructed as wunjō, “joy”, a relative of German Wonne and of the first half of English “winsome”. The shape is a stave with a small pointed or rounded pocket at the top.
    It appears twice on the golden horn of Gallehus, made in about AD 400: in the name Hlewagastiz and in the verb tawido, “I made”. Scandinavia later gave it up and used the u-rune for the sound. In England it had a second career, for scribes took it into the Roman alphabet as the letter wynn, and used it until about 1300.
    Only the Old English poem describes it, and its idea of happiness is a modest and practical one. Joy belongs to the person who knows little of pain or sorrow, and who has prosperity and the plenty of towns. [[rune-poems/old-english-rune-poem/8]]
  meaning: "Modern readers take Wunjo as contentment, above all the shared kind: a household at peace, a team that gets on, work that has come right. Many see a banner in its shape, with people gathered beneath it. It is counted among the most welcome runes in a reading, and is taken as a reminder to notice good times while they last and to know what enough looks like. It is often carved on wedding and housewarming gifts."
  reversedMeaning: "Wunjo reversed is read today as joy at a distance: feeling out of step with your people, putting on a cheerful face, or postponing pleasure until everything is perfect. Readers treat it as a passing mood that asks for honesty and company."
  reading: Something in your life is going well enough that you have stopped noticing it. Find it and give it a few minutes of your full attention. Then tell the person who has a share in it. Good news and good food both improve when passed round.
  reversedReading: You do not have to feel more cheerful than you are. Tell one trusted person how things really stand. Then pick a small pleasure that you have been saving until you deserve it, and have it today, with the work still unfinished.
  birthReading: If your birthday falls from 13 to 27 October, your rune is Wunjo, joy. Modern readers picture someone who draws a group together, smooths quarrels and finds a reason to celebrate in a thin week. People may feel at home wherever you are. Remember that keeping everyone happy is not your job, and that your friends want your grey days too.
  poemPassageIds:
    - rune-poems/old-english-rune-poem/8
  relatedRuneIds: [anglosaxon-wynn]
  linkedIds: [runes, sumbel]
  source: Old English Rune Poem; Gallehus horn (DR 12)

- id: elder-hagalaz
  script: elder
  glyph: ᚺ
  name: Hagalaz
  altNames: [Haglaz, Hagal, Hagall, Hægl]
  transliteration: h
  sound: h as in hail
  aett: 2
  group: Hagal’s ætt
  nameMeaning: Hail
  keywords: Disruption, change, clearing
  history: |
    The ninth rune opens the second group of eight. It wrote h, and its name is reconstructed as hagalaz or haglaz, “hail”. It begins one of the earliest runic inscriptions, the word harja, probably a man’s name, on a comb from the Vimose bog in Denmark, dated to about AD 160.
    The rune is useful to archaeologists because it comes in two forms. Scandinavian carvers joined the two staves with one bar, while those on the Continent, and from the seventh century in England, normally used two. In the Viking Age it became a single stave with a small cross.
    All three poems call hail a grain, which suggests that they draw on a common tradition. It is the whitest of grains in the English poem, tossed by the wind until it turns to water. [[rune-poems/old-english-rune-poem/9]] It is the coldest of grains in the Norwegian, [[rune-poems/norwegian-rune-poem/7]] and cold grain and driving sleet in the Icelandic. [[rune-poems/icelandic-rune-poem/7]]
  meaning: "In modern readings Hagalaz stands for disruption that is nobody’s fault: the weather of life, which arrives without asking and upsets the plan. Readers make much of the old image of hail as grain, a seed of ice that melts and waters the field it has flattened. The rune is therefore taken to mean a clearing as well as a setback, and to advise shelter, patience and a fresh look afterwards."
  symmetryNote: Give Hagalaz a half turn and its two staves and slanting bar fall just where they were. With no upside down, it has one reading, which covers both the storm and the thaw.
  reading: "Sort what is on your mind into two heaps: what you can affect, and what is simply weather. Stop arguing with the second heap. Hail is soon over and turns to water, so ask what a recent upset has left you free to do differently."
  birthReading: Hagalaz, hail, covers 28 October to 12 November, as the northern year turns to winter. Its modern character is the person who stays steady when plans collapse, and who is not afraid to break up something that has stopped working. You may be at your best in a crisis. Let calm spells be calm, and give others warning before you change everything.
  poemPassageIds:
    - rune-poems/old-english-rune-poem/9
    - rune-poems/norwegian-rune-poem/7
    - rune-poems/icelandic-rune-poem/7
  relatedRuneIds: [younger-hagall, anglosaxon-haegl]
  linkedIds: [runes, fimbulvetr]
  source: The three rune poems; Vimose comb

- id: elder-nauthiz
  script: elder
  glyph: ᚾ
  name: Nauthiz
  altNames: [Naudiz, Nauðr, Naud, Nyd]
  transliteration: n
  sound: n as in need
  aett: 2
  group: Hagal’s ætt
  nameMeaning: Need, hardship
  keywords: Need, constraint, resilience
  history: |
    The tenth rune, a stave crossed by one slanting stroke, wrote n. Its name is reconstructed as naudiz, the ancestor of English “need”, though the old word was harsher and covered distress and compulsion too. The shape hardly changed in a thousand years of use.
    The Norwegian poem says that need leaves scant choices, and pictures a naked man in the frost. [[rune-poems/norwegian-rune-poem/8]] The Icelandic poem thinks of a slave woman and of wet, weary work. [[rune-poems/icelandic-rune-poem/8]] Only the English poet finds some good in it: need is tight about the chest, yet it can become a help and a healing to those who listen to it in time. [[rune-poems/old-english-rune-poem/10]]
    It is one of the very few runes that the Poetic Edda names for a magical use. The Valkyrie Sigrdrífa tells Sigurðr to guard against a woman’s betrayal by carving ale runes on the horn and on the back of his hand, and marking Nauðr on his nail. [[poetic-edda/sigrdrifumal/7]]
  meaning: Modern readers understand Nauthiz as constraint and what it teaches. They often see two sticks in its shape, rubbed together to kindle a need-fire, and so read it as the resourcefulness that comes of having too little. It is taken to advise patience, thrift and an honest sorting of needs from wishes. A limit, on this view, shows you where to put your effort, and which of your wants can wait.
  symmetryNote: The crossing stroke of Nauthiz slants the same way after a half turn, so it is given no reversed meaning here. Some modern books reverse it all the same.
  reading: Write down what you want from the present situation, then underline only what you need. Attend to that first, while it is still small. If you are short of time or means, ask what could be done with just the things already in your hands.
  birthReading: Born from 13 to 27 November, you come under Nauthiz, need. Readers now describe its people as resourceful and clear-sighted, able to make a fire from two sticks and to tell the essential from the merely nice. You may trust what you have earned more than what is offered. Practise asking for help early, and enjoy plenty when it comes.
  poemPassageIds:
    - rune-poems/old-english-rune-poem/10
    - rune-poems/norwegian-rune-poem/8
    - rune-poems/icelandic-rune-poem/8
  relatedRuneIds: [younger-naudr, anglosaxon-nyd]
  linkedIds: [runes, sigrdrifa, norns]
  source: The three rune poems; Sigrdrífumál

- id: elder-isa
  script: elder
  glyph: ᛁ
  name: Isa
  altNames: [Īsaz, Isaz, Īsan, Is, Íss]
  transliteration: i
  sound: i as in machine
  aett: 2
  group: Hagal’s ætt
  nameMeaning: Ice
  keywords: Stillness, patience, focus
  history: |
    The eleventh rune is the simplest, a single upright stroke like the Roman I. It wrote the vowel i, long or short, and kept its shape in every later runic alphabet. Its name is reconstructed as īsaz or īsan, “ice”; the English and Norse names agree, and only the ending is in doubt.
    The poems look at ice with the eyes of people who had to walk on it. The English one finds it bitterly cold and slippery, but also clear as glass and like jewels, a floor made by frost. [[rune-poems/old-english-rune-poem/11]] The Norwegian one calls it a broad bridge, and adds that a blind man needs to be led. [[rune-poems/norwegian-rune-poem/9]] For the Icelandic poet it is the river’s bark, the wave’s roof and the peril of doomed men. [[rune-poems/icelandic-rune-poem/9]]
    Hávamál, which is speaking of real ice and not of the rune, has the same caution: praise it when you are across. [[poetic-edda/havamal/81]]
  meaning: Isa is read today as a standstill. Things are held as they are, and pushing is thought to achieve little until the thaw. Readers find a use in that, since ice preserves, makes a road over water and lets you see a moving thing at rest. The rune is associated with concentration, self-control and time alone, and sometimes with a coolness between people that someone will have to be first to break.
  symmetryNote: A single straight line has no top or bottom to tell apart. Isa therefore reads the same however it falls, which suits the rune of things that stay as they are.
  reading: Let one matter stay exactly as it is today. Send no reminder and force no decision. Sit still for ten minutes and see what you notice once the surface stops moving. When you do go forward, test each step before you put your weight on it.
  birthReading: Isa, ice, holds the half-month from 28 November to 12 December. The modern reading is of a composed and private person, who can concentrate for hours and keeps a cool head when others lose theirs. A good deal may be flowing under your surface. Let a few people see it, since they can mistake your calm for distance.
  poemPassageIds:
    - rune-poems/old-english-rune-poem/11
    - rune-poems/norwegian-rune-poem/9
    - rune-poems/icelandic-rune-poem/9
  relatedRuneIds: [younger-iss, anglosaxon-is]
  linkedIds: [runes, niflheimr, creation]
  source: The three rune poems; Hávamál

- id: elder-jera
  script: elder
  glyph: ᛃ
  name: Jera
  altNames: [Jēra, Jēran, Jara, Ger, Ár]
  transliteration: j
  sound: y as in year
  aett: 2
  group: Hagal’s ætt
  nameMeaning: Year, good harvest
  keywords: Harvest, cycles, reward
  history: |
    The twelfth rune wrote the sound of English y, which scholars spell j. Its name is reconstructed as jēra, “year”, with the special sense of a fruitful one. In its early form it has no stave, only two hooks turned towards each other.
    The Stentoften stone in Blekinge, from about the seventh century, seems to use the rune for its name. On the usual reading, it says that with nine he-goats and nine stallions Haþuwulfar gave a good year. By then Norse speech was losing the j at the start of words. The name became ár, and the rune went with it and came to write a.
    The poems are all thankful. In the English one the harvest is the hope of men, when the soil gives its fruits to great and needy alike. [[rune-poems/old-english-rune-poem/12]] The Norwegian one recalls the generous King Fróði, [[rune-poems/norwegian-rune-poem/10]] and the Icelandic one a good summer and a field fully grown. [[rune-poems/icelandic-rune-poem/10]]
  meaning: "Modern readers see the two halves of Jera as summer and winter chasing each other round. It is the rune of results that come in their own season, from work done earlier and kept up. In a reading it is taken as encouragement without any promise of speed: sow, weed and wait. It is also used to mark anniversaries and the completion of a long task."
  symmetryNote: The two hooks of Jera simply change places when it is turned round, as the seasons do. The figure is unchanged, and so it has no reversed meaning.
  reading: Ask what season your project is really in. If it is sowing time, do not expect fruit; if it is ripe, stop fussing and bring it in. Look back to this day last year, and name one thing that has grown from steady work.
  birthReading: Jera, the year, spans 13 to 27 December and so takes in the solstice, when the sun turns. Those born under it are said today to be patient cultivators, who trust small efforts repeated and can wait for a result. You probably think in years where others think in weeks. When a harvest does come, stop and hold the feast before you plough again.
  poemPassageIds:
    - rune-poems/old-english-rune-poem/12
    - rune-poems/norwegian-rune-poem/10
    - rune-poems/icelandic-rune-poem/10
  relatedRuneIds: [younger-ar, anglosaxon-ger]
  linkedIds: [runes, freyr, frodi, blot]
  source: The three rune poems; Stentoften stone (DR 357)

- id: elder-eihwaz
  script: elder
  glyph: ᛇ
  name: Eihwaz
  altNames: [Īwaz, Iwaz, Īhwaz, Eiwaz, Eoh]
  transliteration: ï
  sound: uncertain, perhaps between e and i
  aett: 2
  group: Hagal’s ætt
  nameMeaning: Yew
  keywords: Endurance, roots, transformation
  history: |
    The thirteenth rune is a puzzle. Its name is reconstructed as īwaz or eihwaz, “yew”, but the sound that it first wrote is disputed. It was probably a vowel near i or e, and runologists write it ï. It is rare in actual words, and may have been nearly redundant from the start.
    One of its few early uses is on an ankle bone from a fifth-century cremation urn at Caistor-by-Norwich. The bone, probably a gaming piece, reads raïhan, “roe deer”, the animal that it came from.
    The Old English poem describes the yew as rough outside, hard and firm in the soil, a keeper of fire and a joy on the family land. [[rune-poems/old-english-rune-poem/13]] Scandinavia dropped this rune, but the name of the tree, ýr, is attached to another one there. Under that name the Norwegian poem praises the greenest tree in winter, [[rune-poems/norwegian-rune-poem/16]] and the Icelandic poem thinks of a bent bow. [[rune-poems/icelandic-rune-poem/16]]
  meaning: Modern readers draw on the tree itself, which is evergreen, poisonous, springy enough for bows and able to live for many centuries. Eihwaz is read as endurance, and as the kind of change in which one thing ends so that another can grow. Many identify its upright line with Yggdrasil, joining the worlds above and below, although the Eddas call that tree an ash. In a reading it is taken to advise holding firm and thinking of the long term.
  symmetryNote: Eihwaz has a hook at each end, pointing opposite ways, so that root and crown swap without altering the sign. Readers accordingly give it a single meaning.
  reading: A bow is useful because it bends and does not break. Consider where you could give a little without leaving your ground. Recall something hard that you have already come through, and what held you up then. That root is still there for you to use.
  birthReading: Eihwaz, the yew, stands across the turn of the year, from 28 December to 12 January. Modern readers give it to people with deep roots and long sight, who stay green when others wilt and do not shy from serious subjects. You may have seemed old for your age as a child. Keep some spring in the wood, for endurance can harden into stubbornness.
  poemPassageIds:
    - rune-poems/old-english-rune-poem/13
    - rune-poems/norwegian-rune-poem/16
    - rune-poems/icelandic-rune-poem/16
  relatedRuneIds: [anglosaxon-eoh]
  linkedIds: [runes, yggdrasil, ullr]
  source: The three rune poems; Caistor-by-Norwich astragalus

- id: elder-perthro
  script: elder
  glyph: ᛈ
  name: Perthro
  altNames: [Perþō, Pertho, Perth, Peorð, Peorth]
  transliteration: p
  sound: p as in pot
  aett: 2
  group: Hagal’s ætt
  nameMeaning: Unknown
  keywords: Chance, mystery, play
  history: |
    The fourteenth rune wrote p, a rare sound in early Germanic, and it is seldom found outside copies of the rune row itself. One of these is on the Kylver stone from Gotland, of about AD 400, where it stands before the yew rune instead of after it. Scandinavian carvers came to use the b-rune in its place.
    Nobody knows what its name meant. The form perþō is reconstructed from Old English peorð and from pertra, the name given to the Gothic letter p in a manuscript of about 800. Neither is known as an ordinary word.
    The only clue is a damaged stanza of the Old English poem, which says that peorð is always play and laughter where warriors sit happily together in the beer hall. [[rune-poems/old-english-rune-poem/14]] A board game, a gaming piece and a pear tree have all been proposed. The dice cup of modern rune books is one more guess.
  meaning: Modern readers have made the gap in our knowledge into the meaning. Seeing a cup tipped on its side, they take Perthro as the rune of luck, secrets and whatever has not yet been revealed, and often link it with the Norns and with the casting of lots. It is also read more lightly, following the poem, as games and good company, and the pleasure of not knowing how things will fall.
  reversedMeaning: "With its mouth turned the other way, Perthro is read today as a cup that will not pour: an answer withheld, a surprise that falls flat, or too much trust in luck. Readers advise leaving the secret alone and working with known facts."
  reading: You cannot see every piece on the board, and you can still make a good move. Decide what you would be content to stake, and leave the rest to chance. Make time for a game or an evening with friends, with no purpose but laughter.
  reversedReading: You may be shaking the cup again because you did not like the first throw. Set the question aside for a day. List what you know for certain, act on that alone, and let other people tell you their news when they are ready.
  birthReading: "The days from 13 to 27 January belong to Perthro, the rune whose name no one can translate. Fittingly, its people are described today as hard to sum up: curious, playful, good with a secret and quick to spot a pattern. You may be more at ease with uncertainty than most. Trust your hunches enough to test them, and show your hand now and then."
  poemPassageIds:
    - rune-poems/old-english-rune-poem/14
  relatedRuneIds: [anglosaxon-peord]
  linkedIds: [runes, norns, wyrd]
  source: Old English Rune Poem; Kylver stone (G 88); Salzburg-Vienna Alcuin manuscript

- id: elder-algiz
  script: elder
  glyph: ᛉ
  name: Algiz
  altNames: [Elhaz, Eolh, Eolhx, Algir]
  transliteration: z
  sound: z as in zeal, later close to r
  aett: 2
  group: Hagal’s ætt
  nameMeaning: Elk (uncertain)
  keywords: Protection, watchfulness, shelter
  history: |
    The fifteenth rune wrote z, a sound that never began a word but ended a great many, as in the name Hlewagastiz on the golden horn of Gallehus. In Scandinavia the sound drifted towards r, and the rune, turned upside down, lived on under the name ýr, “yew”.
    Its first name is lost. Algiz, “elk”, is a scholars’ guess from the Old English name eolhx. The English no longer needed a z, and used the sign for the Latin letter x. Their poem describes elk-sedge, a fen plant that grimly wounds anyone who grabs it. [[rune-poems/old-english-rune-poem/15]]
    The Viking Age m-rune has the same branching shape, but is a different letter. The use of the sign as a “life rune”, and upside down as a “death rune”, comes from German nationalist writers of the twentieth century and was taken up by the Nazis. It has no basis in the old inscriptions.
  meaning: Algiz is the best-loved protective sign of modern rune work. Readers see in it an elk’s antlers, a spread hand or a person standing with raised arms, and they recall the sedge that defends itself just by growing. It is taken to mean shelter, alertness and help from something greater than yourself. People wear it or draw it over a door, and in a reading it suggests trusting your instincts about what is safe.
  reversedMeaning: "Modern readers take an inverted Algiz as a lowered guard: saying yes too readily, ignoring an instinct, or looking after everyone but yourself. It is a reminder to check your boundaries, and in a reading it is no omen of death or injury."
  reading: An elk grazes calmly because it lifts its head from time to time. Look round at what is in your care, yourself included, and do one practical thing to keep it safe. Then relax into the shelter that you have, and offer a corner to someone else.
  reversedReading: "Notice where you have agreed to more than you meant to. You can take back a little ground politely: close a door, silence the phone, or ask for time to think. Who looks out for you? Let that person know how you are."
  birthReading: Algiz watches over birthdays from 28 January to 11 February. In modern rune lore it marks the guardian, the one who senses a change in the room first and counts heads on the way home. People probably feel safe with you without knowing why. Take your turn off watch as well, and trust those you love to meet some weather by themselves.
  poemPassageIds:
    - rune-poems/old-english-rune-poem/15
  relatedRuneIds: [younger-yr, anglosaxon-eolhx]
  linkedIds: [runes, heimdallr, misuse-of-runes, alcis]
  source: Old English Rune Poem; Gallehus horn (DR 12)

- id: elder-sowilo
  script: elder
  glyph: ᛊ
  name: Sowilo
  altNames: [Sōwilō, Sowulo, Sowelu, Sigel, Sól]
  transliteration: s
  sound: s as in sun
  aett: 2
  group: Hagal’s ætt
  nameMeaning: Sun
  keywords: Sunlight, success, clarity
  history: |
    The sixteenth rune ends the second group of eight. It wrote s, and its name is reconstructed as sōwilō, “sun”, a relative of Latin sol. Early carvers made it a zigzag of three, four or even more strokes, facing either way; the three-stroke form won in the end.
    Each poem greets the sun in its own way. For the English poet it is the hope of seamen as they cross the fish’s bath, until their ship brings them to land. [[rune-poems/old-english-rune-poem/16]] The Norwegian poem calls it the radiance of the lands. [[rune-poems/norwegian-rune-poem/11]] In the Icelandic poem it is the shield of the clouds and the deadly grief of ice. [[rune-poems/icelandic-rune-poem/11]]
    None of them connects it with victory. That idea comes from the Austrian occultist Guido von List in the early twentieth century, and led to the doubled rune of the SS. The doubled form is a hate symbol; the single rune is an ordinary letter.
  meaning: Readers today take Sowilo as warmth, health and a clear view of where you are going. Like the sailors in the poem, you steer by it. It is regarded as one of the most encouraging runes, a sign of energy to spare and of efforts coming to light, and is associated with confidence of the open and generous kind. Its one caution is that full sun shows everything, including what you had hoped to overlook.
  symmetryNote: In its three-stroke form Sowilo is the same zigzag after a half turn. It has no reversed meaning, and readers like to say that the sun cannot be stood on its head.
  reading: Say in one sentence what you are steering towards, and check today’s plans against it. Give your best hour to that. If you have done something well, let it be seen without apology, and get out into the daylight while it is there.
  birthReading: Sowilo, the sun, rises over 12 to 26 February, when the northern days are visibly lengthening. Modern readers see a warm, purposeful nature in it, someone whose confidence thaws other people and helps them find their bearings. You may be happiest with a clear goal ahead. Even the sun sets daily, so rest without guilt and let others have their turn to shine.
  poemPassageIds:
    - rune-poems/old-english-rune-poem/16
    - rune-poems/norwegian-rune-poem/11
    - rune-poems/icelandic-rune-poem/11
  relatedRuneIds: [younger-sol, anglosaxon-sigel]
  linkedIds: [runes, sol, sunna, misuse-of-runes]
  source: The three rune poems

- id: elder-tiwaz
  script: elder
  glyph: ᛏ
  name: Tiwaz
  altNames: [Tīwaz, Teiwaz, Tyr, Tir, Tiw]
  transliteration: t
  sound: t as in top
  aett: 3
  group: Týr’s ætt
  nameMeaning: The god Týr
  keywords: Justice, courage, commitment
  history: |
    The seventeenth rune, shaped like an arrow, opens the last group of eight. It wrote t and bears the name of a god, reconstructed as Tīwaz: the Norse Týr and the English Tiw, who is remembered in Tuesday. The Lindholm amulet repeats it three times, and a tree-like sign on the Kylver stone is often read as several t-runes stacked up.
    The Norwegian poem calls Týr the one-handed god, [[rune-poems/norwegian-rune-poem/12]] and the Icelandic poem the wolf’s leftovers. [[rune-poems/icelandic-rune-poem/12]] Snorri tells how he lost the hand, laid in Fenrir’s mouth as a pledge while the gods bound the wolf. [[prose-edda/gylfaginning/25/3]] In the English poem the god has gone, and Tir seems to be a star that keeps faith and never fails. [[rune-poems/old-english-rune-poem/17]]
    Sigrdrífumál tells anyone who wants victory to carve runes on a sword and name Týr twice. [[poetic-edda/sigrdrifumal/6]] The Nazis and later extremists have misused the sign, but most who wear it mean the god.
  meaning: Modern readers think first of the hand in the wolf’s mouth, and take Tiwaz as the rune of doing right at a cost. It stands for justice, kept promises and disciplined courage. From the English stanza they add the guiding star, a fixed point to steer by. In a reading it is thought to favour fair contests and honest dealing, and to ask what you are prepared to give up for a principle.
  reversedMeaning: "Pointing downwards, Tiwaz is read in modern practice as resolve that has slipped: a promise half kept, an unfair arrangement, or sacrifice for a cause that no longer deserves it. It invites a second look at what you are fighting for."
  reading: You probably know already what the fair thing is. Work out what it would cost you, and decide with open eyes whether to pay. Keep one promise today, however small, especially if nobody would notice that you had let it drop.
  reversedReading: Look at a commitment that has grown heavy. Do you still believe in it, or do you only dislike backing down? Either renew it in plain words or ask honestly to be released. Being fair includes being fair to yourself.
  birthReading: Tiwaz, the rune of Týr, points the way for those born from 27 February to 13 March, leap day included. It is read now as the mark of a principled person, who means a promise and will speak up when a rule is bent. Others may steer by you more than you know. Temper justice with mercy, and do not volunteer for every wolf.
  poemPassageIds:
    - rune-poems/old-english-rune-poem/17
    - rune-poems/norwegian-rune-poem/12
    - rune-poems/icelandic-rune-poem/12
  relatedRuneIds: [younger-tyr, anglosaxon-tir]
  linkedIds: [runes, tyr, tiw, fenrir, oaths, misuse-of-runes]
  source: The three rune poems; Sigrdrífumál; Gylfaginning; Lindholm amulet (DR 261); Kylver stone (G 88)

- id: elder-berkano
  script: elder
  glyph: ᛒ
  name: Berkano
  altNames: [Berkanan, Berkana, Beorc, Bjarkan]
  transliteration: b
  sound: b as in birch
  aett: 3
  group: Týr’s ætt
  nameMeaning: Birch
  keywords: Growth, nurture, beginnings
  history: |
    The eighteenth rune wrote b, and is all but identical to the Roman capital B. Its name is reconstructed as berkanan, “birch” or “birch twig”, from Old Norse bjarkan and Old English beorc. When Scandinavia gave up the p-rune, this one did the work of both.
    The Norwegian poem calls birch the branch greenest in leaf, and then remarks that Loki had luck with his deceit. [[rune-poems/norwegian-rune-poem/13]] The Icelandic poem describes a leafy branch, a little tree and youthful wood. [[rune-poems/icelandic-rune-poem/13]] The English stanza is odder. Its tree has no fruit, puts out shoots without seed and touches the sky with its crown, which some scholars think is a better description of a poplar. [[rune-poems/old-english-rune-poem/18]]
    The poems speak only of a tree. None of them mentions a goddess, a mother or a birth, and no birch goddess is recorded in any early source.
  meaning: The birch is among the first trees to colonise bare ground and to come into leaf, and modern readers make Berkano the rune of beginnings and of the care that they need. Many see a pregnant figure in its outline, and link it with motherhood and with Frigg or Iðunn. It is read as family, recovery and quiet growth, and as a sign that something young should be sheltered until it can stand alone. People often choose it to mark a birth or a new home.
  reversedMeaning: A reversed Berkano suggests to modern readers that growth is being cramped, whether by neglect or by too much fussing. It is also linked with small frictions at home. The question that it raises is what conditions the young thing really needs.
  reading: Something new in your life is still at the seedling stage. Give it a little regular care, and do not dig it up to inspect the roots or show it to harsh judges yet. Ask what would help you grow too, and arrange one piece of that.
  reversedReading: If something is not thriving, look at the soil before you blame the plant. It may want more room, more time or less of your attention. Check whether you have been tending everyone else, and take an hour for your own patch.
  birthReading: Berkano, the birch, comes into leaf from 14 to 29 March, around the equinox. Its modern portrait is of an encourager, good with beginners, children and ideas that are not ready yet. Like the tree, you may be far tougher than you look, and able to start again on bare ground. Save some of that care for plans of your own.
  poemPassageIds:
    - rune-poems/old-english-rune-poem/18
    - rune-poems/norwegian-rune-poem/13
    - rune-poems/icelandic-rune-poem/13
  relatedRuneIds: [younger-bjarkan, anglosaxon-beorc]
  linkedIds: [runes, frigg, idunn]
  source: The three rune poems

- id: elder-ehwaz
  script: elder
  glyph: ᛖ
  name: Ehwaz
  altNames: [Ehwo, Eh, Ehwas]
  transliteration: e
  sound: e as in bed
  aett: 3
  group: Týr’s ætt
  nameMeaning: Horse
  keywords: Trust, teamwork, progress
  history: |
    The nineteenth rune looks like a Roman M but wrote the vowel e. Its name is reconstructed as ehwaz, “horse”, an ancient word related to Latin equus and to the name of the Gaulish goddess Epona. It is common in early inscriptions, since so many begin with ek, “I”, as in the formula ek erilaz, in which the carver gives what seems to be a title.
    The Viking Age futhark dropped it and usually wrote the sound with the i-rune, so there is no Norse stanza. The Old English poem calls the horse the joy of princes, proud on its hooves while rich riders talk around it, and always a comfort to the restless. [[rune-poems/old-english-rune-poem/19]]
    Horses mattered in religion too. Tacitus (Germania 10) says that white horses were kept in sacred groves, and that priests and kings took omens from their neighing and snorting. He does not connect this with any letter.
  meaning: "Where Raidho is the journey, modern readers make Ehwaz the bond between horse and rider: two different creatures who go further together because each trusts the other. Some see two horses nose to nose in its shape. It is read as loyalty, cooperation and steady progress, and is often taken to point to a close colleague or partner, or to a move that is best made in company. Some couples take it as their emblem."
  reversedMeaning: "Upside down, Ehwaz is read today as horse and rider at odds: partners moving at different speeds, trust that needs repair, or restlessness with nowhere to go. Readers suggest slackening the reins and finding out what the other party wants."
  reading: Think about who is travelling with you in this. Tell them where you hope to go, and ask how the pace feels from their side. Hand over one thing that you usually keep hold of. Trust is built by small signals, answered reliably.
  reversedReading: If you and someone else keep pulling different ways, stop and dismount for a moment. Ask what they can see that you cannot. And if you are itching for a change, work out what you would be going towards before you saddle up.
  birthReading: Ehwaz, the horse, carries those born from 30 March to 13 April. Readers today describe a loyal and responsive companion, quick to sense a mood and unhappy when stabled too long. You may find that the right partner doubles what you can do. Choose with care whom you carry, and make sure that you have a say in the direction.
  poemPassageIds:
    - rune-poems/old-english-rune-poem/19
  relatedRuneIds: [anglosaxon-eh]
  linkedIds: [runes, sleipnir, grani, epona, hengest-and-horsa]
  source: Old English Rune Poem; Tacitus, Germania 10

- id: elder-mannaz
  script: elder
  glyph: ᛗ
  name: Mannaz
  altNames: [Mann, Man, Maðr, Madr]
  transliteration: m
  sound: m as in man
  aett: 3
  group: Týr’s ætt
  nameMeaning: Human being
  keywords: Humanity, self, community
  history: |
    The twentieth rune wrote m. Its name is reconstructed as mannaz, which meant a human being of either sex. Tacitus (Germania 2) reports that the Germans’ old songs traced their descent from Mannus, son of the earth-born god Tuisto, whose name is the same word. English scribes sometimes wrote the rune as shorthand for “man”. In Scandinavia its two staves were reduced to one, with a pair of raised branches.
    All three poems remember that people die. The English one says that a man in his mirth is dear to his kin, yet each must fail the other when the flesh is given to the earth. [[rune-poems/old-english-rune-poem/20]] The Norwegian one calls man an increase of the soil. [[rune-poems/norwegian-rune-poem/14]] The Icelandic one repeats that, but begins by saying that man is the joy of man. [[rune-poems/icelandic-rune-poem/14]] The same line is in Hávamál, spoken by someone who lost his way alone and felt rich when he met another person. [[poetic-edda/havamal/47]]
  meaning: Modern readers take Mannaz as the self among others. It covers what people have in common, such as reason, memory and a limited span, and the way that we come to know ourselves through company. Some see two figures with linked arms in the sign. In a reading it is thought to call for an honest look at your own part in things, and to point to help from a community.
  reversedMeaning: In modern use Mannaz reversed stands for being cut off, from other people or from a fair view of yourself. It may suggest pride, harsh self-judgement or simply too much time alone. An outside opinion is the remedy usually offered.
  reading: Describe your situation as a fair-minded friend would, leaving out both the excuses and the insults. Then get in touch with someone whose company does you good. Whatever you are facing, other people have faced it, and some of them would be glad to be asked.
  reversedReading: You may have been keeping your own counsel for too long. Test one belief about yourself by asking a person who knows you well. Allow that others are muddling through too, and make one small move towards company, even just a greeting.
  birthReading: "Mannaz, the human being, is the rune for 14 to 28 April. The modern scheme gives it to students of people: thoughtful, sociable and interested in why anyone does anything. You may often be the link between friends who would never otherwise meet. Turn the same tolerant eye on yourself, and keep some opinions that are yours and not the group’s."
  poemPassageIds:
    - rune-poems/old-english-rune-poem/20
    - rune-poems/norwegian-rune-poem/14
    - rune-poems/icelandic-rune-poem/14
  relatedRuneIds: [younger-madr, anglosaxon-mann]
  linkedIds: [runes, mannus, askr-and-embla]
  source: The three rune poems; Hávamál; Tacitus, Germania 2

- id: elder-laguz
  script: elder
  glyph: ᛚ
  name: Laguz
  altNames: [Laukaz, Lagu, Lögr, Logr]
  transliteration: l
  sound: l as in lake
  aett: 3
  group: Týr’s ætt
  nameMeaning: Water (or perhaps leek)
  keywords: Flow, intuition, depth
  history: |
    The twenty-first rune, a stave with one drooping branch, wrote l. Its name is usually reconstructed as laguz, “water”, on which the English and Norse poems agree. The English one is a nervous passenger’s view: the sea seems endless, the waves terrify and the ship ignores its bridle. [[rune-poems/old-english-rune-poem/21]] The Norwegian poem describes a torrent falling from a mountain, [[rune-poems/norwegian-rune-poem/15]] and the Icelandic poem a welling lake, a wide cauldron and the ground of fish. [[rune-poems/icelandic-rune-poem/15]]
    Some scholars argue that the older name was laukaz, “leek”. That word is stamped on a number of gold pendants of the fifth and sixth centuries, apparently as a charm for health or growth, and a bone scraper from Fløksand in Norway reads lina laukaz, “linen, leek”. The plant kept its reputation: Sigrdrífumál advises dropping a leek into a drink to guard against harm. [[poetic-edda/sigrdrifumal/8]]
  meaning: "For modern readers Laguz is everything that water suggests: feeling, dreams, intuition and what lies below the surface of the mind. It is taken to advise going with a current instead of fighting it, and finding a way round an obstacle as a stream does. Those who favour the leek add the idea of quick, green growth. The rune is also associated with sea journeys, and with setting out before you can see the far shore. In a reading it asks what you sense but have not yet put into words."
  reversedMeaning: "Laguz reversed is read nowadays as water that is either stagnant or in flood: feelings held back too long, or running so high that they blur judgement. Readers also take it as a hint that a wish is being mistaken for an intuition."
  reading: Before you reason any further, notice how you feel about the matter, and give the feeling a name. If one way is blocked, look for where things are already moving easily. Spend a little time beside water if you can, and let your thoughts drift.
  reversedReading: Stirred water clears when it is left to stand. If feelings are running high, write them down and put off the decision until you have slept. Then check your hunch against one solid fact, and see whether the two agree.
  birthReading: Laguz, water, flows through the half-month from 29 April to 13 May. Its people are pictured today as imaginative and adaptable, picking up what others feel before a word is said. You may get your way as a river does, by persistence and by going round. A river needs banks, so learn which moods are yours and which you have only absorbed.
  poemPassageIds:
    - rune-poems/old-english-rune-poem/21
    - rune-poems/norwegian-rune-poem/15
    - rune-poems/icelandic-rune-poem/15
  relatedRuneIds: [younger-logr, anglosaxon-lagu]
  linkedIds: [runes, njordr, aegir, ran]
  source: The three rune poems; Sigrdrífumál; Fløksand scraper

- id: elder-ingwaz
  script: elder
  glyph: ᛜ
  name: Ingwaz
  altNames: [Inguz, Ing, Yngvi]
  transliteration: ŋ
  sound: ng as in finger
  aett: 3
  group: Týr’s ætt
  nameMeaning: The god Ing
  keywords: Potential, rest, completion
  history: |
    The twenty-second rune wrote ng. That sound never began a word, so the name contains it instead. In early rune rows it is a small square, diamond or ring with no stave; the English later extended its sides into a lattice, and the Scandinavians dropped it.
    The name is reconstructed as Ingwaz, a god or divine ancestor. Tacitus (Germania 2) calls the peoples nearest the ocean Ingaevones. In Norse sources Yngvi is a name of Freyr, from whom the Yngling kings claimed descent, and Lokasenna calls him Ingunar-Freyr. [[poetic-edda/lokasenna/43]] Many scholars therefore take Ing and Freyr to be the same god, though no early text says so outright.
    The Old English poem preserves a scrap of his story. Ing was first seen among the East Danes, until he went away over the wave with his wagon running after him. [[rune-poems/old-english-rune-poem/22]] The wagon has often been compared with that of the goddess Nerthus in Germania 40.
  meaning: "Modern readers see a seed in the closed shape of Ingwaz and, through Freyr, connect it with fertility and peace. It is read as energy stored up: a time of rest or hidden development before something is ready to appear. It can also mark the satisfying end of one stage, with the next already forming inside it. Home, contentment and a gentle kind of manhood are common associations."
  symmetryNote: Ingwaz is a closed diamond, alike from above and below. As with a seed in the ground, it does not matter which way up it lies, and no reversed meaning is given.
  reading: Not all progress shows. Let an idea stay underground a little longer, and resist announcing it. Meanwhile finish one thing that is nearly done, so that the ground is clear. Then go home, eat well and count the rest as part of the work.
  birthReading: Ingwaz, the seed, belongs to 14 to 28 May, when northern fields are growing fast. Modern readers describe a grounded, peaceable person who mulls things over in private and then produces them whole. You may make any place feel settled just by living in it. Keep your own pace, but notice when a plan is ripe and only comfort is holding it back.
  poemPassageIds:
    - rune-poems/old-english-rune-poem/22
  relatedRuneIds: [anglosaxon-ing]
  linkedIds: [runes, ing, freyr, nerthus]
  source: Old English Rune Poem; Lokasenna; Tacitus, Germania 2 and 40

- id: elder-dagaz
  script: elder
  glyph: ᛞ
  name: Dagaz
  altNames: [Dæg, Daeg, Dag, Dagr]
  transliteration: d
  sound: d as in day
  aett: 3
  group: Týr’s ætt
  nameMeaning: Day
  keywords: Daybreak, awakening, hope
  history: |
    This rune wrote d, and also the soft sound in English “father”. Its name is reconstructed as dagaz, “day”. Its place in the row varies: the Kylver stone, from about AD 400, has it twenty-third, but the Grumpan bracteate puts it last, and so does the Old English poem among the original twenty-four.
    English scribes sometimes used the rune as shorthand for the word “day”. Scandinavia dropped it before the Viking Age and let the t-rune write d as well, so it has no Norse stanza. The English poem calls day the Lord’s messenger, a glorious light that brings mirth and hope to fortunate and wretched alike. [[rune-poems/old-english-rune-poem/24]]
    In Norse myth Day is a person, though nothing ties him to the rune. Snorri says that he is the son of Night, and rides round the earth on a horse whose mane lights the sky. [[prose-edda/gylfaginning/10/2]] The Valkyrie Sigrdrífa hails him when she wakes. [[poetic-edda/sigrdrifumal/3]]
  meaning: "Modern readers concentrate on the moment of dawn, and take Dagaz as a breakthrough: the point at which you suddenly see what was there all along. Its two matching halves are read as night and day meeting, and so as opposites held in balance. It is counted a hopeful rune, associated with fresh starts, plain dealing and the kind of change that comes from understanding something differently. Some use it as a sign for morning meditation."
  symmetryNote: The two wings of Dagaz mirror each other from side to side and from top to bottom. No way of turning it over makes a different sign, so it is always read upright.
  reading: Look at an old problem as though you had woken up to it for the first time. What is obvious now that was not when you began? Do one thing differently this morning, or tomorrow at first light, without waiting for a better date.
  birthReading: Dagaz, day, fills 14 to 28 June, the time of the longest northern light, and completes the modern runic year. It is said to mark a frank and hopeful nature, able to see both sides and to begin again without a grudge. Your changes may look sudden to others. Be patient with people for whom the dawn comes more slowly.
  poemPassageIds:
    - rune-poems/old-english-rune-poem/24
  relatedRuneIds: [anglosaxon-daeg]
  linkedIds: [runes, dagr, dellingr, skinfaxi]
  source: Old English Rune Poem; Gylfaginning; Sigrdrífumál; Kylver stone (G 88); Grumpan bracteate

- id: elder-othala
  script: elder
  glyph: ᛟ
  name: Othala
  altNames: [Ōþala, Ōþila, Othila, Odal, Ethel]
  transliteration: o
  sound: o as in more
  aett: 3
  group: Týr’s ætt
  nameMeaning: Inherited land
  keywords: Home, heritage, legacy
  history: |
    The last rune on the Kylver stone wrote o. Its name is reconstructed as ōþala or ōþila, “inherited land”. The word survives in the Norwegian odelsrett, a family’s right to keep its farm. The rune begins an inscription of about AD 200 on a scabbard fitting from the Thorsberg bog in Schleswig.
    Scandinavia dropped it before the Viking Age. In England its name became ēþel, “homeland”, and a scribe of Beowulf used the sign as shorthand for that word. The Old English poem says that the homeland is very dear to every man, if he can enjoy what is right and fitting in his own house. [[rune-poems/old-english-rune-poem/23]]
    In the twentieth century SS units used a form with added feet, and white supremacists still use both that and the plain rune. The footed form is not an ancient letter. Most people who use the plain one mean home and family by it.
  meaning: "Modern readers take Othala as what is handed down and cannot be spent like Fehu’s cattle: a home, a language, a craft, a family’s stories and habits. Inclusive Heathens stress that this covers adopted and chosen kin as fully as birth, and has nothing to do with race. In a reading it is thought to raise questions of belonging, of what to keep from the past, and of what you will leave to others."
  reversedMeaning: "Reversed, Othala is taken today to mean an inheritance that does not fit: customs followed without belief, family expectations, or a feeling of having no place. Readers see in it the freedom to sort what you were given and to build differently."
  reading: "Think of something good that was handed to you: a recipe, a skill, a way of treating guests. Use it today, and tell someone where it came from. Then do one small thing to make the place where you live feel more like yours."
  reversedReading: Pick one rule that you live by and ask who gave it to you. If it no longer serves, you can thank them and put it down. Home can be made as well as inherited, so consider who and what you would choose for yours.
  birthReading: Othala, the homestead, is the rune of birthdays from 29 May to 13 June. Modern readers see a keeper in it, the one who has the photographs, knows the stories and lays an extra place at the table. You probably build things to last. Hand on the best of what you were given, let the rest go, and keep the gate open to newcomers.
  poemPassageIds:
    - rune-poems/old-english-rune-poem/23
  relatedRuneIds: [anglosaxon-ethel]
  linkedIds: [runes, beowulf, misuse-of-runes]
  source: Old English Rune Poem; Kylver stone (G 88); Thorsberg chape (DR 7)
