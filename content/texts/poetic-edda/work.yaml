method: The English was translated for Runestead by a language model.
collection:
  title: Poetic Edda
  englishTitle: Poems of gods and heroes
  altNames: [Elder Edda, Eddukvæði, Codex Regius]
  emblem: lyre
  textNoun: poems
  introduction: Nearly everything we know of Norse myth goes back to these poems. Most survive in one small Icelandic book, the Codex Regius, written about 1270, though many were composed and recited long before. No poet is named. The mythological poems run from the making of the world to its burning, by way of riddle contests, insults and a stolen hammer. The heroic poems follow Helgi, Sigurðr the dragon-slayer, Brynhildr and Guðrún through generations of love and revenge. Six more poems in the same style come from other manuscripts. Begin with Völuspá for the whole story, or Þrymskviða for a laugh.
  about: |-
    Twenty-seven pieces follow the edition of Guðni Jónsson, as transcribed at heimskringla.no, and ten follow that of Karl Hildebrand and Hugo Gering. Stanza numbers are those of the edition, and can differ from other books by a stanza or two.
    The English was translated for Runestead by a language model. A second model pass checked it against the original and Henry Adams Bellows’s translation of 1923. No scholar has reviewed it.
    Eight leaves of the Codex Regius are lost, and with them the end of Sigrdrífumál and the start of Brot. Each poem has its own note on its text.
texts:
  - file: 01-voluspa.txt
    title: Völuspá
    englishTitle: The Prophecy of the Seeress
    altNames: [Vsp, Voluspa, Voluspo, The Seeress’s Prophecy, The Wise Woman’s Prophecy, The Sibyl’s Prophecy]
    emblem: vortex
    stanzaCount: 66
    introduction: "Óðinn questions a seeress old enough to have been raised by the first giants, and she tells him everything: how the world was lifted out of emptiness, how the gods fought their first war and broke their oaths, how Baldr dies, and how it all ends in fire and water at Ragnarök. Then she sees the earth rise again, green. She speaks in flashes, to listeners who already knew the stories, so do not worry if much is dark on a first reading. The poem opens the Codex Regius, written in Iceland around 1270, and survives in another version in Hauksbók. It is often dated to about 1000, when Christianity was reaching the north, and Snorri built much of Gylfaginning on it."
    group: Mythological poems
    edition: Translated from the Old Norse text edited by Guðni Jónsson (Eddukvæði), as transcribed at heimskringla.no.
    verification: A second model pass checked it against the original and Henry Adams Bellows’s translation of 1923. No scholar has reviewed it.
    textNote: This edition combines the Codex Regius and Hauksbók versions and takes some readings from Snorri; the short stanzas 34 and 65 come from Hauksbók alone. Editions that follow one manuscript order and number the stanzas differently.
  - file: 02-havamal.txt
    title: Hávamál
    englishTitle: The Sayings of the High One
    altNames: [Havamal, Hovamol, Words of the High One, Sayings of Odin, Gestaþáttr, Loddfáfnismál, Rúnatal, Ljóðatal]
    emblem: raven
    stanzaCount: 164
    introduction: "A traveller arrives at a stranger’s door, cold from the mountain, and the advice begins: look around you, drink moderately, say little, visit your friends, and leave a good name behind. The High One is Óðinn, but most of his wisdom is for ordinary people, and it is dry, wary and often funny. Later he recalls a woman who outwitted him and another whom he betrayed, tells how he hung nine nights on a tree to win the runes, and lists eighteen spells that he will not teach. Hávamál is the longest poem of the Codex Regius, written around 1270, and was probably put together from several older ones. Some of its sayings about women are harsh; stanza 91 is no kinder to men."
    group: Mythological poems
    edition: Translated from the Old Norse text edited by Guðni Jónsson (Eddukvæði), as transcribed at heimskringla.no.
    verification: A second model pass checked it against the original and Henry Adams Bellows’s translation of 1923. No scholar has reviewed it.
    textNote: The first half of stanza 65 is missing. This edition has 164 stanzas and Bellows’s translation has 165, so some numbers differ. The six section headings were added for this translation.
    dailyStanzas: [1, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12, 15, 16, 17, 18, 19, 20, 21, 22, 23, 24, 25, 26, 27, 28, 29, 30, 32, 34, 35, 36, 37, 38, 40, 41, 42, 43, 44, 47, 48, 51, 52, 54, 55, 56, 57, 58, 59, 61, 62, 63, 64, 66, 68, 69, 71, 72, 75, 76, 77, 78, 93, 94, 95, 103, 116, 117, 119, 120, 121, 124, 125, 127, 128, 132, 133, 134, 135, 138, 141]
  - file: 03-vafthrudnismal.txt
    title: Vafþrúðnismál
    shortTitle: Vafþr.
    englishTitle: The Sayings of Vafþrúðnir
    altNames: [Vafthrudnismal, Vafthruthnismol, Lay of Vafthrudnir, Ballad of Vafthruthnir]
    emblem: wisdom
    stanzaCount: 55
    introduction: "Against Frigg’s advice, Óðinn goes under a false name to test the wisest of the giants. Vafþrúðnir asks four questions, finds his guest worth a seat on the bench, and proposes that they play for their heads. Then it is Óðinn’s turn. He begins with the origins of earth, sky, wind and giants, and works steadily towards what he most wants to hear: who will survive Ragnarök, and how he himself will die. His last question is one that nobody else could answer. Because its lore is set out so plainly, the poem is one of the best sources for the Norse picture of the world, and Snorri quotes it often. It is preserved in the Codex Regius."
    group: Mythological poems
    edition: Translated from the Old Norse text edited by Guðni Jónsson (Eddukvæði), as transcribed at heimskringla.no.
    verification: A second model pass checked it against the original and Henry Adams Bellows’s translation of 1923. No scholar has reviewed it.
    textNote: Stanza 27 has lost its second half, and stanza 40 is restored by editors from the answer that follows it.
  - file: 04-grimnismal.txt
    title: Grímnismál
    englishTitle: The Sayings of Grímnir
    altNames: [Grimnismal, Grimnismol, Lay of Grimnir, Ballad of Grimnir]
    emblem: robe
    stanzaCount: 54
    introduction: "A bet with Frigg brings Óðinn in disguise to the hall of his own foster-son, King Geirröðr, who sets him between two fires for eight nights. Only the king’s young son brings him a drink. In return the stranger begins to speak, and what pours out is a map of the gods’ world: their halls one by one, Valhöll with its roof of shields, the ravens Huginn and Muninn, the rivers, and the ash Yggdrasil with the creatures that gnaw it. At last he recites his own names, until the king understands, too late, whom he has been torturing. Much of what Snorri says about Ásgarðr comes from this poem, which survives in the Codex Regius and in the manuscript AM 748 I 4to."
    group: Mythological poems
    edition: Translated from the Old Norse text edited by Guðni Jónsson (Eddukvæði), as transcribed at heimskringla.no.
    verification: A second model pass checked it against the original and Henry Adams Bellows’s translation of 1923. No scholar has reviewed it.
    textNote: The prose at the beginning and end belongs to the medieval text; its heading, “About the sons of King Hrauðungr”, is left out here. Editions divide the list of Óðinn’s names (stanzas 46 to 50) in different ways.
  - file: 05-skirnismal.txt
    title: Skírnismál
    englishTitle: Skírnir’s Journey
    altNames: [För Skírnis, Skirnismal, Skirnismol, Lay of Skirnir, Ballad of Skirnir]
    emblem: shiny-apple
    stanzaCount: 42
    introduction: Freyr sits in Óðinn’s high seat, sees the giant’s daughter Gerðr far away, and falls sick with longing. His servant Skírnir rides through fire to woo her for him, at the price of the god’s horse and sword. She refuses golden apples and a magic ring, and is unmoved by a threat to kill her. Only when Skírnir carves runes and curses her with a life of loneliness, shame and unsatisfied desire does she agree to a meeting. The poem has been read as a myth of the fertility god waking the winter earth, and as a stark story of coercion. Its curse is among the fullest examples of hostile magic in Old Norse. The Codex Regius calls it För Skírnis.
    group: Mythological poems
    edition: Translated from the Old Norse text edited by Guðni Jónsson (Eddukvæði), as transcribed at heimskringla.no.
    verification: A second model pass checked it against the original and Henry Adams Bellows’s translation of 1923. No scholar has reviewed it.
    textNote: A line is missing from stanza 12, and stanza 15 has only its first half.
  - file: 06-harbardsljod.txt
    title: Hárbarðsljóð
    englishTitle: The Song of Hárbarðr
    altNames: [Lay of Harbard, Harbardsljod, Greybeard’s Song, The Poem of Harbarth]
    emblem: wood-canoe
    stanzaCount: 60
    introduction: "Þórr, trudging home from fighting giants, reaches a stretch of water and shouts for the ferry. The ferryman calls himself Hárbarðr, “Greybeard”, and refuses to come. He is Óðinn in disguise, though his son never guesses it. They trade insults and compare careers across the sound: Þórr has killed giants and kept mankind safe, while Hárbarðr has seduced women and started wars. The quicker tongue wins, and Þórr has to walk round. This comedy is a sharp sketch of the difference between the two gods. Its metre is the loosest in the Edda, and often close to plain speech."
    group: Mythological poems
    edition: Translated from the Old Norse text edited by Guðni Jónsson (Eddukvæði), as transcribed at heimskringla.no.
    verification: A second model pass checked it against the original and Henry Adams Bellows’s translation of 1923. No scholar has reviewed it.
    textNote: The poem is complete. Some of its “stanzas” are a single line, and a few words in stanzas 13, 50 and 58 are obscure. The section headings are new.
  - file: 07-hymiskvida.txt
    title: Hymiskviða
    englishTitle: The Lay of Hymir
    altNames: [Hymiskvida, Hymir’s Poem, Thor’s Fishing Trip]
    emblem: fishing-hook
    stanzaCount: 39
    introduction: The gods want the sea giant Ægir to brew for them, and he says that he has no cauldron big enough. Týr knows of one, a league deep, in the hall of the giant Hymir. He and Þórr go to fetch it. Þórr eats two oxen for supper, baits a hook with the head of another, and hauls the Miðgarðr Serpent up to the side of the boat. One more test of strength remains before the cauldron is his. The fishing trip is carved on picture stones of the Viking Age, and the poem tells it with an unusual wealth of kennings.
    group: Mythological poems
    edition: Translated from the Old Norse text edited by Guðni Jónsson (Eddukvæði), as transcribed at heimskringla.no.
    verification: A second model pass checked it against the original and Henry Adams Bellows’s translation of 1923. No scholar has reviewed it.
    textNote: The poem is complete, though stanza 24 is short and may have lost lines. The last lines of stanzas 27 and 39 are obscure, and some editions divide the stanzas differently.
  - file: 08-lokasenna.txt
    title: Lokasenna
    englishTitle: Loki’s Quarrel
    altNames: [Loki’s Flyting, The Flyting of Loki, Loki’s Wrangling, Ægisdrekka]
    emblem: snake-tongue
    stanzaCount: 65
    introduction: Thrown out of Ægir’s feast for killing a servant, Loki walks back in, reminds Óðinn that they are blood brothers, and claims a seat. Then he goes round the hall. Bragi is a coward, Óðinn an unjust judge of battles, Freyja has slept with everyone present; whoever speaks up for the last victim becomes the next. Some of his charges are borne out by other sources, and few are denied. He even boasts of causing Baldr’s death. Only Þórr’s hammer gets him out of the door, and a closing passage of prose tells of his punishment. Scholars disagree over whether this rude, very funny poem was made by a heathen at ease with the gods or by a Christian mocking them. It survives in the Codex Regius.
    group: Mythological poems
    edition: Translated from the Old Norse text edited by Guðni Jónsson (Eddukvæði), as transcribed at heimskringla.no.
    verification: A second model pass checked it against the original and Henry Adams Bellows’s translation of 1923. No scholar has reviewed it.
    textNote: The prose passages belong to the medieval text. In the closing prose this edition names the son whose guts bind Loki as Váli, where other editions have Nari.
  - file: 09-thrymskvida.txt
    title: Þrymskviða
    englishTitle: Þrymr’s Poem
    altNames: [Thrymskvida, Lay of Thrym, Hamarsheimt, The Theft of Thor’s Hammer]
    emblem: thor-hammer
    stanzaCount: 32
    introduction: "Þórr wakes to find his hammer gone. Loki borrows Freyja’s feather cloak and learns that the giant Þrymr has buried it, and will return it only in exchange for Freyja as his wife. She refuses so violently that her necklace bursts, and the gods settle on another plan: Þórr must wear the veil himself, with Loki as his maid. The bride’s appetite nearly gives the game away. Quick, funny and built on repeated lines like a ballad, this is a good first poem to read. It survives in the Codex Regius of about 1270, Snorri does not mention the story, and scholars disagree widely about its age."
    group: Mythological poems
    edition: Translated from the Old Norse text edited by Guðni Jónsson (Eddukvæði), as transcribed at heimskringla.no.
    verification: A second model pass checked it against the original and Henry Adams Bellows’s translation of 1923. No scholar has reviewed it.
    textNote: The poem is complete, in the 32 stanzas of Guðni Jónsson’s edition. Bellows divides some stanzas differently.
  - file: 10-volundarkvida.txt
    title: Völundarkviða
    englishTitle: Völundr’s Poem
    altNames: [Volundarkvida, Lay of Volund, Wayland the Smith, Lay of Weland]
    emblem: anvil
    stanzaCount: 41
    introduction: "Three brothers marry three swan maidens, who in the ninth winter fly away. Völundr, the master smith, waits alone for his wife until King Níðuðr takes his gold, has him hamstrung and sets him to work on an island. His revenge falls on the king’s children: he murders the two boys, makes jewels of their remains and rapes their sister Böðvildr, then rises laughing into the air. The last words are hers. The legend was known across the Germanic world. In England the smith was Weland, later Wayland, who appears in the poem Deor and on the eighth-century Franks Casket. The Codex Regius places the poem among those about the gods."
    group: Mythological poems
    edition: Translated from the Old Norse text edited by Guðni Jónsson (Eddukvæði), as transcribed at heimskringla.no.
    verification: A second model pass checked it against the original and Henry Adams Bellows’s translation of 1923. No scholar has reviewed it.
    textNote: A line is missing in stanza 26, and the editor supplied two lines each in stanzas 4 and 16 and one in stanza 26. Several phrases are obscure, and other editions divide the stanzas differently.
  - file: 11-alvissmal.txt
    title: Alvíssmál
    englishTitle: The Words of All-wise
    altNames: [Alvissmal, Lay of Alvis, Alvíss’s Sayings]
    emblem: stone-stack
    stanzaCount: 35
    introduction: A dwarf named Alvíss, “All-wise”, arrives to collect Þórr’s daughter, who was promised to him while her father was away. For once Þórr does not reach for his hammer. He agrees to the match if the dwarf can say what things are called in every world, and asks about thirteen of them, from earth and sky to barley and ale. Alvíss gives the words used by men, gods, giants, elves and dwarves, and is still showing off when the sun comes up. The story frames a little treasury of poetic vocabulary. It is the last of the mythological poems in the Codex Regius, and Snorri quotes two of its stanzas.
    group: Mythological poems
    edition: Translated from the Old Norse text edited by Guðni Jónsson (Eddukvæði), as transcribed at heimskringla.no.
    verification: A second model pass checked it against the original and Henry Adams Bellows’s translation of 1923. No scholar has reviewed it.
    textNote: The poem is complete in 35 stanzas, with one corrupt line in stanza 11. Many of the names in the dwarf’s lists are rare words, translated here by their likely sense.
  - file: 12-helgakvida-hundingsbana-1.txt
    title: Helgakviða Hundingsbana I
    shortTitle: Helg. Hund. I
    englishTitle: The First Poem of Helgi, Hundingr’s Killer
    altNames: [Helgakvida Hundingsbana I, First Lay of Helgi Hundingsbane, Völsungakviða]
    emblem: drakkar
    stanzaCount: 58
    introduction: The heroic half of the Codex Regius opens with a story of unbroken success. Norns stretch golden threads across the sky on the night Helgi is born, and ravens look forward to the meals he will provide. At fifteen he kills King Hundingr. The Valkyrie Sigrún then asks him to save her from marriage to Höðbroddr, so he gathers a fleet, sails through a storm and wins her in battle at Frekasteinn. Before the fighting, his half-brother Sinfjötli and the enemy’s lookout exchange some of the coarsest insults in the Edda. The style is unusually rich in kennings, close to the praise poetry composed for kings.
    group: Heroic poems
    edition: Translated from the Old Norse text edited by Karl Hildebrand and Hugo Gering (Die Lieder der älteren Edda), as transcribed in the fjarri/poetic_edda project.
    verification: A second model pass checked it against the original and Henry Adams Bellows’s translation of 1923. No scholar has reviewed it.
    textNote: This text follows Hildebrand and Gering, whose stanza numbers can differ from those of modern editions. It has 58 stanzas where most have 56, marks gaps where the editors believed lines were lost, and includes four lines supplied in stanza 21. The section headings were added for this translation.
  - file: 13-helgakvida-hjorvardssonar.txt
    title: Helgakviða Hjörvarðssonar
    shortTitle: Helg. Hjörv.
    englishTitle: The Poem of Helgi, Hjörvarðr’s Son
    altNames: [Helgakvida Hjorvardssonar, Lay of Helgi Hjorvardsson, Hrímgerðarmál, Helgi and Sváva]
    emblem: winged-sword
    stanzaCount: 43
    introduction: A talking bird tells of the loveliest woman alive, and King Hjörvarðr wins her. Their son is silent and nameless until the Valkyrie Sváva calls him Helgi and directs him to a sword. He avenges his grandfather, and with his companion Atli keeps the giantess Hrímgerðr trading insults until dawn turns her to stone. Then his brother Heðinn, cursed by a troll woman, swears at the Yule feast to take Sváva for himself. Helgi, already doomed, forgives him. The Codex Regius joins these episodes with prose, and they may once have been separate poems. This Helgi is not the killer of Hundingr, though the compiler links the two by rebirth.
    group: Heroic poems
    edition: Translated from the Old Norse text edited by Karl Hildebrand and Hugo Gering (Die Lieder der älteren Edda), as transcribed in the fjarri/poetic_edda project.
    verification: A second model pass checked it against the original and Henry Adams Bellows’s translation of 1923. No scholar has reviewed it.
    textNote: This text follows Hildebrand and Gering, whose stanza numbers can differ from those of modern editions. Two lines in stanza 32 were supplied by an editor, and lines that the editors suspected of being later additions are translated without marks.
  - file: 14-helgakvida-hundingsbana-2.txt
    title: Helgakviða Hundingsbana II
    shortTitle: Helg. Hund. II
    englishTitle: The Second Poem of Helgi, Hundingr’s Killer
    altNames: [Helgakvida Hundingsbana II, Second Lay of Helgi Hundingsbane, Völsungakviða in forna, Helgi and Sigrún]
    emblem: tumulus
    stanzaCount: 50
    introduction: This telling of Helgi’s life counts the cost of his victory. He escapes Hundingr’s men disguised as a slave woman, meets the Valkyrie Sigrún and fights to free her from an unwanted marriage, but her father and one of her brothers die in the battle. The surviving brother, Dagr, kills Helgi with Óðinn’s spear. Sigrún curses him, and when the dead Helgi rides back from Valhöll for one night she makes a bed for them both inside his burial mound. The piece is a patchwork of verse and prose, preserved in the Codex Regius, and its closing scenes are among the most admired in Old Norse poetry.
    group: Heroic poems
    edition: Translated from the Old Norse text edited by Karl Hildebrand and Hugo Gering (Die Lieder der älteren Edda), as transcribed in the fjarri/poetic_edda project.
    verification: A second model pass checked it against the original and Henry Adams Bellows’s translation of 1923. No scholar has reviewed it.
    textNote: This text follows Hildebrand and Gering, whose stanza numbers can differ from those of modern editions. The editors mark half of stanza 31 as lost. The quarrel in stanzas 22 to 27 stands after the battle, although it belongs before it in the story.
  - file: 15-fra-dauda-sinfjotla.txt
    title: Frá dauða Sinfjötla
    englishTitle: The Death of Sinfjötli
    altNames: [Fra dauda Sinfjotla, Sinfjötlalok, Of Sinfjotli’s Death]
    emblem: chalice-drops
    chapterCount: 1
    introduction: This short prose passage in the Codex Regius carries the reader from the poems about Helgi to those about Sigurðr, making both heroes sons of Sigmundr. Sinfjötli, the eldest son, has killed his stepmother’s brother, and at the funeral feast she brings him poisoned ale three times. Twice his father, whom no poison can harm, drinks it for him. The third time Sinfjötli drinks. A mysterious ferryman takes the body away, Sigmundr marries again and falls in battle, and Sigurðr grows up at a foreign court. Völsunga saga tells the same events at greater length.
    group: Heroic poems
    edition: Translated from the Old Norse text edited by Karl Hildebrand and Hugo Gering (Die Lieder der älteren Edda), as transcribed in the fjarri/poetic_edda project.
    verification: A second model pass checked it against the original and Henry Adams Bellows’s translation of 1923. No scholar has reviewed it.
    textNote: The piece is wholly prose and follows Hildebrand and Gering; the paragraph breaks were added for this translation. The name of Borghildr’s brother is missing in two places.
  - file: 16-gripisspa.txt
    title: Grípisspá
    englishTitle: Grípir’s Prophecy
    altNames: [Gripisspa, Prophecy of Gripir, Sigurðarkviða Fáfnisbana I]
    emblem: semi-closed-eye
    stanzaCount: 53
    introduction: "The young Sigurðr visits his uncle Grípir, who can see the future, and asks to hear his whole life. Grípir gladly foretells the vengeance for his father, the dragon, the gold and the sleeping Valkyrie, and then tries to stop. Pressed, he tells the rest: the oaths to Brynhildr forgotten, the marriage to Guðrún, the wooing in another man’s shape and the murder by his own brothers-in-law. Sigurðr thanks him and accepts it. The poem is generally thought one of the youngest in the Codex Regius, composed as a summary of the legend. It is a useful map of what follows, including events told on the manuscript’s lost leaves."
    group: Heroic poems
    edition: Translated from the Old Norse text edited by Karl Hildebrand and Hugo Gering (Die Lieder der älteren Edda), as transcribed in the fjarri/poetic_edda project.
    verification: A second model pass checked it against the original and Henry Adams Bellows’s translation of 1923. No scholar has reviewed it.
    textNote: This text follows Hildebrand and Gering, whose stanza numbers can differ from those of modern editions. The poem is complete, but stanzas 41 to 43 and the last two stanzas are ordered differently in other editions.
  - file: 17-reginsmal.txt
    title: Reginsmál
    englishTitle: The Words of Reginn
    altNames: [Reginsmal, Lay of Regin, Sigurðarkviða Fáfnisbana II, Otter’s Ransom]
    emblem: ring
    stanzaCount: 26
    introduction: Here the cursed gold enters the story. The smith Reginn tells his foster-son Sigurðr how Loki killed Reginn’s brother in the shape of an otter, and how the gods paid the ransom with treasure taken from the dwarf Andvari, who laid a curse on it. Another brother, Fáfnir, murdered their father for the hoard and now lies on it as a serpent. Reginn forges the sword Gramr and wants Fáfnir dead, but Sigurðr insists on avenging his own father first. On the voyage a stranger, Óðinn in disguise, teaches him the omens of battle. The Codex Regius mixes prose with stanzas in two metres, and the title is modern.
    group: Heroic poems
    edition: Translated from the Old Norse text edited by Guðni Jónsson (Eddukvæði), as transcribed at heimskringla.no.
    verification: A second model pass checked it against the original and Henry Adams Bellows’s translation of 1923. No scholar has reviewed it.
    textNote: The text follows Guðni Jónsson, in 26 stanzas. Lyngheiðr’s reply, which the source transcription sets apart as prose, is given as the second half of stanza 10.
  - file: 18-fafnismal.txt
    title: Fáfnismál
    englishTitle: The Words of Fáfnir
    altNames: [Fafnismal, Lay of Fafnir, Sigurd and the Dragon]
    emblem: dragon-head
    stanzaCount: 44
    introduction: Sigurðr stabs the serpent Fáfnir from a pit, and the killing is over in a few sentences. The poem is the conversation that follows. The dying Fáfnir asks who his killer is, answers questions about the Norns and the last battle of the gods, and warns that the gold will be Sigurðr’s death. Later, roasting the heart for Reginn, Sigurðr burns his finger, tastes the blood and understands the birds, who tell him that his foster-father means to betray him. The scene was a favourite of carvers, and appears on the Ramsund rock in Sweden and the Hylestad church doorway from Norway. The text is preserved in the Codex Regius.
    group: Heroic poems
    edition: Translated from the Old Norse text edited by Guðni Jónsson (Eddukvæði), as transcribed at heimskringla.no.
    verification: A second model pass checked it against the original and Henry Adams Bellows’s translation of 1923. No scholar has reviewed it.
    textNote: The text follows Guðni Jónsson, in 44 stanzas. Half of stanza 18 is marked as missing, stanza 3 has only three lines, and the last line of stanza 5 is corrupt.
  - file: 19-sigrdrifumal.txt
    title: Sigrdrífumál
    englishTitle: The Words of Sigrdrífa
    altNames: [Sigrdrifumal, Lay of Sigrdrifa, Brynhildarljóð, Sigrdrífa’s Prayer]
    emblem: rune-stone
    stanzaCount: 37
    introduction: On a mountain that seems to be on fire, Sigurðr cuts a sleeping warrior out of her mail. She is Sigrdrífa, a Valkyrie whom Óðinn put to sleep for giving victory to the wrong king. She wakes with a greeting to day, night, the gods and the earth, one of very few passages in the Edda that read as a prayer. Then she teaches him runes for victory, childbirth, seafaring, healing and speech, and gives him eleven pieces of advice. It is the fullest account of rune magic in the Edda, though it seldom says which runes to carve. Völsunga saga identifies her with Brynhildr.
    group: Heroic poems
    edition: Translated from the Old Norse text edited by Guðni Jónsson (Eddukvæði), as transcribed at heimskringla.no.
    verification: A second model pass checked it against the original and Henry Adams Bellows’s translation of 1923. No scholar has reviewed it.
    textNote: The Codex Regius breaks off in stanza 29, where leaves are lost; the rest comes from later paper copies, and the ending is missing. The text follows Guðni Jónsson, whose order of the opening stanzas and prose differs from that of some editions.
  - file: 20-brot-af-sigurdarkvidu.txt
    title: Brot af Sigurðarkviðu
    shortTitle: Brot
    englishTitle: Fragment of a Lay of Sigurðr
    altNames: [Brot, Fragment of a Sigurd Lay, Sigurðarkviða in forna]
    emblem: raven
    stanzaCount: 20
    introduction: "The Codex Regius has lost a gathering of leaves, and when it resumes we are in the middle of a murder plot. Gunnarr believes that Sigurðr, his sworn brother, betrayed him with Brynhildr. Högni doubts it, but the killing goes ahead, south of the Rhine, and a raven foretells what it will cost. Brynhildr laughs when she hears the news. Before dawn she is weeping, and she tells her husband the truth: Sigurðr kept every oath. A closing note by the medieval compiler admits that people could not agree where the hero died."
    group: Heroic poems
    edition: Translated from the Old Norse text edited by Karl Hildebrand and Hugo Gering (Die Lieder der älteren Edda), as transcribed in the fjarri/poetic_edda project.
    verification: A second model pass checked it against the original and Henry Adams Bellows’s translation of 1923. No scholar has reviewed it.
    textNote: The beginning is lost with the missing leaves of the manuscript. Hildebrand and Gering supply the first words and mark a gap in stanza 17, and their order and numbering differ slightly from other editions.
  - file: 21-gudrunarkvida-1.txt
    title: Guðrúnarkviða I
    englishTitle: The First Lay of Guðrún
    altNames: [First Lay of Gudrun, Guðrúnarkviða in fyrsta, Gudrunarkvida I]
    emblem: heart-drop
    stanzaCount: 27
    introduction: "Guðrún sits beside her murdered husband and cannot cry. The women of the court try to help by telling their own losses: husbands, sons, parents drowned at sea, a spell in slavery. Nothing reaches her until her sister Gullrönd pulls the sheet from Sigurðr’s face. Then the tears come, and with them her praise of him and her warning to the brothers who killed him. Brynhildr, who brought the death about, looks on with fire in her eyes. Almost nothing happens in this poem, which is a study of grief from beginning to end."
    group: Heroic poems
    edition: Translated from the Old Norse text edited by Guðni Jónsson (Eddukvæði), as transcribed at heimskringla.no.
    verification: A second model pass checked it against the original and Henry Adams Bellows’s translation of 1923. No scholar has reviewed it.
    textNote: The poem is complete, with the prose that frames it in the manuscript. A few words, such as the one translated “tresses” in stanza 16, are of uncertain meaning.
  - file: 22-sigurdarkvida-in-skamma.txt
    title: Sigurðarkviða in skamma
    shortTitle: Sig. skamma
    englishTitle: The Short Lay of Sigurðr
    altNames: [Short Lay of Sigurd, Sigurðarkviða hin skamma, Sigurdarkvida en skamma]
    emblem: pyre
    stanzaCount: 70
    introduction: Despite its name, this is one of the longest poems in the Edda, and it belongs to Brynhildr more than to Sigurðr. Married to Gunnarr while she loves another woman’s husband, she threatens to leave unless Sigurðr dies. He is stabbed in bed at Guðrún’s side. Brynhildr laughs once, then gives away her gold and turns a sword on herself. As she dies she explains her life, foretells the ruin of everyone around her, and orders a pyre wide enough for herself and Sigurðr, with the blade laid between them as it was before.
    group: Heroic poems
    edition: Translated from the Old Norse text edited by Karl Hildebrand and Hugo Gering (Die Lieder der älteren Edda), as transcribed in the fjarri/poetic_edda project.
    verification: A second model pass checked it against the original and Henry Adams Bellows’s translation of 1923. No scholar has reviewed it.
    textNote: Hildebrand and Gering emend freely, move some lines and mark gaps in stanzas 21, 41, 51, 53, 56 and 65. Their numbering can differ by a stanza or two from modern editions. The section headings are new.
  - file: 23-helreid-brynhildar.txt
    title: Helreið Brynhildar
    shortTitle: Helreið
    englishTitle: Brynhildr’s Ride to Hel
    altNames: [Brynhild’s Hel-Ride, Helreid Brynhildar]
    emblem: chariot
    stanzaCount: 15
    introduction: "Burned in a wagon on her funeral pyre, Brynhildr drives it down the road to Hel in pursuit of Sigurðr. A giantess bars the way and calls her a killer and a chaser of other women’s husbands. Brynhildr answers with the story of her life: how she served as a Valkyrie, gave victory to the wrong king, was put to sleep by Óðinn behind shields and fire, and was tricked into marrying the wrong man. The poem treats her as the same person as the sleeping Valkyrie of Sigrdrífumál. It is also quoted in the tale of Norna-Gestr."
    group: Heroic poems
    edition: Translated from the Old Norse text edited by Guðni Jónsson (Eddukvæði), as transcribed at heimskringla.no.
    verification: A second model pass checked it against the original and Henry Adams Bellows’s translation of 1923. No scholar has reviewed it.
    textNote: This edition adds stanza 7 from lines quoted in the prose of Sigrdrífumál, so it has 15 stanzas where most have 14. Stanza 6 follows stanza 8 in many editions.
  - file: 24-drap-niflunga.txt
    title: Dráp Niflunga
    englishTitle: The Killing of the Niflungs
    altNames: [The Slaying of the Niflungs, Drap Niflunga, The Death of the Niflungs]
    emblem: snake
    chapterCount: 1
    introduction: This short passage of prose is the compiler’s bridge between the poems about Sigurðr and the poems about Atli. It explains how the widowed Guðrún was married to Brynhildr’s brother to settle a feud, how Atli lured her brothers Gunnarr and Högni to his court, and how they died there. It also introduces the wives and children who appear in the poems that follow. Where those poems disagree, as they do over the name of Atli’s messenger, the compiler simply gives both versions.
    group: Heroic poems
    edition: Translated from the Old Norse text edited by Guðni Jónsson (Eddukvæði), as transcribed at heimskringla.no.
    verification: A second model pass checked it against the original and Henry Adams Bellows’s translation of 1923. No scholar has reviewed it.
    textNote: The passage is complete and has no verse. It is one paragraph in the edition and is divided into three here.
  - file: 25-gudrunarkvida-2.txt
    title: Guðrúnarkviða II
    englishTitle: The Second Lay of Guðrún
    altNames: [Second Lay of Gudrun, Guðrúnarkviða in forna, The Old Lay of Guðrún, Guðrúnarkviða önnur]
    emblem: sewing-needle
    stanzaCount: 44
    introduction: At Atli’s court, Guðrún tells the exiled King Þjóðrekr the story of her life. She remembers Sigurðr’s horse coming home without him, her night in the forest beside the body, and the years she spent in Denmark over her embroidery. Then her mother Grímhildr arrived with gold, envoys and a drugged drink, and pressed her into marrying Atli, although Guðrún foresaw what he would do to her brothers. The poem ends in the marriage bed, with Atli describing dreams of butchered saplings, hawks and pups, and his wife explaining them away. The compiler of the Edda calls it the Old Lay of Guðrún.
    group: Heroic poems
    edition: Translated from the Old Norse text edited by Guðni Jónsson (Eddukvæði), as transcribed at heimskringla.no.
    verification: A second model pass checked it against the original and Henry Adams Bellows’s translation of 1923. No scholar has reviewed it.
    textNote: Stanza 17 is defective, stanzas 22, 24 and 43 are partly obscure, and the poem seems to break off unfinished. Other editions divide some stanzas differently.
  - file: 26-gudrunarkvida-3.txt
    title: Guðrúnarkviða III
    englishTitle: The Third Lay of Guðrún
    altNames: [Third Lay of Gudrun, Guðrúnarkviða in þriðja, Gudrunarkvida III]
    emblem: cauldron
    stanzaCount: 11
    introduction: Herkja, a slave who was once Atli’s mistress, tells him that his wife has been sleeping with King Þjóðrekr. Guðrún replies that the two of them only shared their sorrows. With no brothers left to fight for her name, she demands the ordeal, and before seven hundred men she reaches into a boiling cauldron. Then it is her accuser’s turn. The story is told nowhere else in the Edda. Ordeal by boiling water came to the North with Christianity, which suggests that the poem is a comparatively late one.
    group: Heroic poems
    edition: Translated from the Old Norse text edited by Guðni Jónsson (Eddukvæði), as transcribed at heimskringla.no.
    verification: A second model pass checked it against the original and Henry Adams Bellows’s translation of 1923. No scholar has reviewed it.
    textNote: The poem is complete in 11 stanzas. Editors differ over the order and division of stanzas 5 to 8.
  - file: 27-oddrunargratr.txt
    title: Oddrúnargrátr
    englishTitle: Oddrún’s Lament
    altNames: [The Lament of Oddrun, Oddrunargratr, Oddrúnarkviða]
    emblem: harp
    stanzaCount: 34
    introduction: A king’s daughter, Borgný, lies in labour with her secret lover’s children, and no one can deliver them until Oddrún rides in and sings spells over her. The two women have an old quarrel, and it leads Oddrún to tell her own story. She is the sister of Atli and Brynhildr, and she loved Gunnarr. Atli forbade the match and had the lovers spied on. When Gunnarr lay in the snake pit playing his harp, he was playing for her, and she came too late. The poem gives the fall of the Niflungs a new motive, and offers a rare glimpse of childbirth.
    group: Heroic poems
    edition: Translated from the Old Norse text edited by Guðni Jónsson (Eddukvæði), as transcribed at heimskringla.no.
    verification: A second model pass checked it against the original and Henry Adams Bellows’s translation of 1923. No scholar has reviewed it.
    textNote: The stanzas seem to be out of order in the manuscript, and editors arrange and number them differently. The edition’s prose heading is omitted.
  - file: 28-atlakvida.txt
    title: Atlakviða
    englishTitle: The Lay of Atli
    altNames: [Atlakviða in grænlenzka, Atlakvida, Lay of Attila]
    emblem: snake-spiral
    stanzaCount: 43
    introduction: Atli, king of the Huns, invites Gunnarr and Högni to a feast because he wants their gold. They understand their sister’s warning and ride anyway. Högni laughs as his heart is cut out, and Gunnarr takes the secret of the hoard into the snake pit. Then Guðrún avenges them on her husband, her own sons and the whole hall. Behind the legend lie the Huns’ destruction of the Burgundian kingdom in about 437 and the death of Attila in 453. Spare, proud and full of rare words, this is generally thought to be among the oldest poems in the Edda.
    group: Heroic poems
    edition: Translated from the Old Norse text edited by Guðni Jónsson (Eddukvæði), as transcribed at heimskringla.no.
    verification: A second model pass checked it against the original and Henry Adams Bellows’s translation of 1923. No scholar has reviewed it.
    textNote: Stanzas 19, 20, 29 and 35 are defective, and many single words are of uncertain meaning. Other editions divide and number the later stanzas differently. The edition’s prose heading is omitted.
  - file: 29-atlamal.txt
    title: Atlamál
    englishTitle: The Greenlandic Poem of Atli
    altNames: [Atlamál in grænlenzku, Atlamal, The Greenland Ballad of Atli]
    emblem: bear-head
    stanzaCount: 105
    introduction: The longest heroic poem in the Edda retells the story of Atlakviða on the scale of a northern farm. The brothers row across a fjord with three companions, and Atli has only thirty men. There is room for wives who read runes and dream warnings, for a terrified cook, and for Guðrún to throw off her cloak and fight. After her revenge she and the dying Atli go over their marriage, grievance by grievance. The manuscript calls the poem Greenlandic, and the white bear of stanza 18 is often cited in support of that origin.
    group: Heroic poems
    edition: Translated from the Old Norse text edited by Guðni Jónsson (Eddukvæði), as transcribed at heimskringla.no.
    verification: A second model pass checked it against the original and Henry Adams Bellows’s translation of 1923. No scholar has reviewed it.
    textNote: Stanzas 23 and 27, two of Gunnarr’s answers, are missing and are numbered as gaps; stanzas 21 and 101 are defective. Numbering varies between editions, and the section headings are new.
  - file: 30-gudrunarhvot.txt
    title: Guðrúnarhvöt
    englishTitle: The Whetting of Guðrún
    altNames: [Gudrun’s Inciting, Gudrunarhvot, Guðrún’s Incitement]
    emblem: sword-smithing
    stanzaCount: 21
    introduction: "The sea has refused to drown Guðrún, and she has lived to marry a third time. Now she learns that Svanhildr, her daughter by Sigurðr, has been trampled to death on the orders of King Jörmunrekkr. She shames her sons Hamðir and Sörli into riding for revenge, knowing that they will not return. Left alone at the door, she counts her sorrows and ranks them: the hardest, the sorest, the grimmest, the sharpest. At last she calls for a pyre, and for Sigurðr to ride from Hel and fetch her. The opening shares several lines with Hamðismál, which follows the sons instead."
    group: Heroic poems
    edition: Translated from the Old Norse text edited by Guðni Jónsson (Eddukvæði), as transcribed at heimskringla.no.
    verification: A second model pass checked it against the original and Henry Adams Bellows’s translation of 1923. No scholar has reviewed it.
    textNote: Lines are missing in stanzas 11 and 18, and the end of stanza 20 depends on an editorial repair. The edition’s prose heading is omitted.
  - file: 31-hamdismal.txt
    title: Hamðismál
    englishTitle: The Lay of Hamðir
    altNames: [Hamðismál in fornu, Hamdismal, The Ballad of Hamther]
    emblem: stone-pile
    stanzaCount: 31
    introduction: Driven by their mother Guðrún, Hamðir and Sörli ride to avenge their sister on Jörmunrekkr, king of the Goths. On the way they misunderstand their half-brother’s riddling offer of help, and kill him. They cut off the king’s hands and feet, but the man who would have taken the head is dead, and the king can still give an order. The historian Jordanes told a version of this story about the Gothic king Ermanaric in the sixth century. The poem is thought to be one of the oldest in the Edda, and it closes the Codex Regius.
    group: Heroic poems
    edition: Translated from the Old Norse text edited by Guðni Jónsson (Eddukvæði), as transcribed at heimskringla.no.
    verification: A second model pass checked it against the original and Henry Adams Bellows’s translation of 1923. No scholar has reviewed it.
    textNote: "The text is poorly preserved: stanza 22 is defective, and several lines are obscure. Editors differ over the order of stanzas 12 to 14 and over who speaks stanzas 26 to 30."
  - file: 32-baldrs-draumar.txt
    title: Baldrs draumar
    englishTitle: Baldr’s Dreams
    altNames: [Vegtamskviða, Vegtamskvida, Balder’s Dreams, Baldur’s Dreams, Lay of Vegtam]
    emblem: night-sky
    stanzaCount: 14
    introduction: "Baldr is having bad dreams, and the gods want to know why. Óðinn saddles Sleipnir, rides down past a bloodstained dog to the house of Hel and, under a false name, forces a dead seeress out of her grave. She tells him what he least wants to hear: the mead is already brewed for Baldr’s arrival, Höðr will kill him, and a child not yet born will avenge him. Then one strange question gives Óðinn away. The poem shares several lines with Völuspá. It is not in the Codex Regius; its oldest copy is in AM 748 I 4to, an Icelandic manuscript of about 1300."
    group: Other poems
    edition: Translated from the Old Norse text edited by Guðni Jónsson (Eddukvæði), as transcribed at heimskringla.no.
    verification: A second model pass checked it against the original and Henry Adams Bellows’s translation of 1923. No scholar has reviewed it.
    textNote: In stanza 11 the edition lacks a negative before “wash his hands”; the “or” of the next line and the parallel in Völuspá require it. Stanza 13 holds both the seeress’s words and Óðinn’s reply.
  - file: 33-rigsthula.txt
    title: Rígsþula
    englishTitle: The Lay of Rígr
    altNames: [Rigsthula, Rígsmál, Rigsmal, Lay of Rig, List of Rig, Song of Rig]
    emblem: tree-branch
    stanzaCount: 50
    introduction: "A god calling himself Rígr visits three households, eats at each table and sleeps for three nights between husband and wife. Nine months later each woman has a son, and from the three boys come the slaves, the free farmers and the nobles. The poem is frankly snobbish, and it is also full of everyday detail: what people of each rank wore, ate and did with their hands. At the end the earl’s youngest son masters the runes and seems set to become the first king. It survives, without its ending, in Codex Wormianus, a fourteenth-century manuscript of Snorri’s Edda. Its age is much disputed."
    group: Other poems
    edition: Translated from the Old Norse text edited by Guðni Jónsson (Eddukvæði), as transcribed at heimskringla.no.
    verification: A second model pass checked it against the original and Henry Adams Bellows’s translation of 1923. No scholar has reviewed it.
    textNote: The end of the poem is lost after stanza 48, and most of stanza 18 is missing. The editor supplied lines in stanzas 17 to 19 and 47. Stanzas 49 and 50 are fragments that repeat earlier lines.
  - file: 34-hyndluljod.txt
    title: Hyndluljóð
    englishTitle: The Song of Hyndla
    altNames: [Hyndluljod, Hyndluljoth, Lay of Hyndla, Völuspá in skamma, The Short Völuspá, Short Prophecy of the Seeress]
    emblem: boar
    stanzaCount: 51
    introduction: Freyja’s worshipper Óttarr has staked his inheritance on knowing his ancestry better than his rival does. The goddess disguises him as her boar, rides him to the cave of the giantess Hyndla and coaxes her into reciting his family tree, which takes in many of the great houses of northern legend. The visit ends in insults, fire and a curse. Set into the poem is another, the Short Völuspá, which tells of the kinship of gods and giants, of a god with nine mothers, and of how Loki ate a woman’s heart. The whole survives only in Flateyjarbók, an Icelandic manuscript of the late fourteenth century.
    group: Other poems
    edition: Translated from the Old Norse text edited by Karl Hildebrand and Hugo Gering (Die Lieder der älteren Edda), as transcribed in the fjarri/poetic_edda project.
    verification: A second model pass checked it against the original and Henry Adams Bellows’s translation of 1923. No scholar has reviewed it.
    textNote: The text is Hildebrand and Gering’s, which emends and rearranges the manuscript and marks gaps in stanzas 4, 8, 28, 31 and 34. Its stanza division follows Bellows and can differ from modern editions. The Short Völuspá is stanzas 30 to 45.
  - file: 35-grottasongr.txt
    title: Gróttasöngr
    englishTitle: The Song of Grótti
    altNames: [Grottasongr, Gróttasöngur, The Mill Song, Song of the Mill, Lay of Grotti]
    emblem: water-mill
    stanzaCount: 24
    introduction: King Fróði of Denmark owns a hand mill that grinds out whatever is asked of it, and he buys two slave women strong enough to turn it. He never asks who they are, and he never lets them rest. Fenja and Menja begin by singing him wealth and peace. As the night wears on they reveal that they are giantesses who have moved mountains and toppled princes, and they grind out an army to destroy him. The poem is not in the Codex Regius of the Poetic Edda. It survives in manuscripts of Snorri’s Skáldskaparmál, where the story explains why poets call gold “Fróði’s meal”, and also why the sea is salt.
    group: Other poems
    edition: Translated from the Old Norse text edited by Guðni Jónsson (Eddukvæði), as transcribed at heimskringla.no.
    verification: A second model pass checked it against the original and Arthur Gilchrist Brodeur’s translation of 1916. No scholar has reviewed it.
    textNote: The opening prose is Snorri’s, from Skáldskaparmál, and is slightly shorter here than in that work. The poem has no speaker cues, so it is not always clear which of the two women is singing.
  - file: 36-grogaldr.txt
    title: Grógaldr
    englishTitle: Gróa’s Spells
    altNames: [Grogaldr, Gróugaldr, Spell of Groa, Groa’s Chant, Svipdagsmál, Svipdagsmal]
    emblem: tombstone
    stanzaCount: 16
    introduction: "A young man has been set an impossible task by his stepmother: he must find the unreachable Menglöð. He goes to his mother’s burial mound and wakes her, and she stands in its doorway and chants nine spells to guard him against rivers, enemies, fetters, storms, frost and the dead. It is one of the tenderest poems in the collection, and a rare picture of what protective magic was expected to do. It survives only in paper manuscripts of the seventeenth century and later. Editors often join it to Fjölsvinnsmál, where the journey ends, under the modern title Svipdagsmál."
    group: Other poems
    edition: Translated from the Old Norse text edited by Karl Hildebrand and Hugo Gering (Die Lieder der älteren Edda), as transcribed in the fjarri/poetic_edda project.
    verification: A second model pass checked it against the original and Henry Adams Bellows’s translation of 1923. No scholar has reviewed it.
    textNote: The text is Hildebrand and Gering’s, with their emendations. The son is never named in the stanzas; the speaker cues call him Svipdagr after Fjölsvinnsmál.
  - file: 37-fjolsvinnsmal.txt
    title: Fjölsvinnsmál
    englishTitle: The Sayings of Fjölsviðr
    altNames: [Fjolsvinnsmal, Fjölsviðsmál, Lay of Fjolsvith, Svipdagsmál, Svipdagsmal, Lay of Svipdag]
    emblem: medieval-gate
    stanzaCount: 50
    introduction: "A traveller reaches a stronghold ringed with flame, and its watchman, Fjölsviðr, tells him to go home. He gives a false name and starts asking questions: about the gate, the hounds, the great tree and the golden cockerel in its branches. Every answer shows that no one can get in. At last he asks who may sleep in the arms of Menglöð, the lady of the hall, and hears his own name. The poem continues the story begun in Grógaldr and, like it, is known only from paper copies made after the Middle Ages. Many of its names appear nowhere else."
    group: Other poems
    edition: Translated from the Old Norse text edited by Karl Hildebrand and Hugo Gering (Die Lieder der älteren Edda), as transcribed in the fjarri/poetic_edda project.
    verification: A second model pass checked it against the original and Henry Adams Bellows’s translation of 1923. No scholar has reviewed it.
    textNote: The text is Hildebrand and Gering’s, which emends many obscure lines; other editions order some stanzas differently. Stanzas 1 to 50 here are stanzas 17 to 66 of Svipdagsmál in Bellows’s numbering.
