method: These are retellings, not translations, written for Runestead by a language model.
collection:
  title: Retold Tales
  englishTitle: Irish, Welsh and Anglo-Saxon stories
  altNames: [Celtic myths, Mabinogion, Irish sagas]
  emblem: triquetra
  textNoun: tales
  introduction: Twelve stories from the neighbours of the Norse, each short enough for one sitting. Five come from Ireland, four from Wales and three from Anglo-Saxon England. All were written down by Christians, some of them many centuries after the old gods had lost their worshippers, so they are literature and not a record of pagan belief. They are retold here in new words, following the plots of the manuscripts and leaving out the additions of modern storytellers. Like their sources, several contain cruelty and violent death.
  about: These are retellings, not translations. They were written for Runestead by a language model, from its knowledge of the original works, with selected details checked against published summaries and translations. The plots follow the sources named with each tale, but the stories are shortened, the dialogue is paraphrased, and small touches of description and comment are the reteller’s own. Names take their most familiar spellings. Do not quote them as the words of the medieval texts. No scholar has reviewed them.
texts:
  - file: 01-second-battle-of-mag-tuired.txt
    title: The Second Battle of Mag Tuired
    englishTitle: Lugh against Balor
    altNames: [Cath Maige Tuired, Moytura]
    group: Irish retelling
    emblem: sling
    chapterCount: 1
    introduction: This is the central story of Irish mythology, the war between the Tuatha Dé Danann and the Fomorians. It is also a lesson in kingship, setting the miserly Bres against the many-skilled Lugh. Nearly all the Irish gods have a part in it. The saga seems to have been put together in the eleventh or twelfth century from material as old as the ninth, and its sea-borne oppressors owe something to the Vikings. The battlefield, Moytura in English, is placed near Lough Arrow in County Sligo.
    edition: Retells Cath Maige Tuired, preserved in one sixteenth-century manuscript, British Library, Harley 5280.
    verification: No scholar has reviewed it.
    textNote: Leaves out the four treasures, the conception of Bres, the killing of Miach, the Dagda’s dealings with the satirist Cridenbel and in the Fomorian camp, the recovery of his harp, and most of the verse.
  - file: 02-hound-of-culann.txt
    title: The Hound of Culann
    englishTitle: How Cú Chulainn got his name
    altNames: [Táin Bó Cúailnge, Cuchulainn, Setanta]
    group: Irish retelling
    emblem: hound
    chapterCount: 1
    introduction: The great Irish epic, The Cattle Raid of Cooley, tells how one youth held Ulster against the armies of Queen Medb. Early in the campaign it pauses while Ulster exiles in her camp describe his childhood, so that she may know what she is facing. These boyhood deeds are comic and alarming by turns. The best known explains why a boy called Sétanta came to bear the name of a dog. Fidchell, which the king is playing, was a board game whose rules are lost.
    edition: Retells two of the boyhood deeds in Táin Bó Cúailnge, chiefly as in the twelfth-century Book of Leinster, with details from the older version in Lebor na hUidre.
    verification: No scholar has reviewed it.
    textNote: Leaves out the other boyhood deeds, including the day he took up arms, and does not distinguish the exiles who narrate. In the older version he kills the hound with his bare hands, and the ball is given as an alternative.
  - file: 03-deirdre.txt
    title: Deirdre
    englishTitle: The exile of the sons of Uisliu
    altNames: [Longes mac nUislenn, Derdriu, Deirdre of the Sorrows]
    group: Irish retelling
    emblem: heart-drop
    chapterCount: 1
    introduction: Deirdre’s story has been told in Ireland and Scotland for more than a thousand years, and has grown softer with time. This is the oldest version, from the eighth or ninth century, which is brief and merciless. Its heroine chooses her own lover and forces his hand, and its king is a man who breaks his word. The tale served as a prelude to The Cattle Raid of Cooley, explaining why some of Ulster’s best warriors fought on the other side. It ends with a suicide.
    edition: Retells Longes mac nUislenn, preserved in the twelfth-century Book of Leinster, the Yellow Book of Lecan and British Library, Egerton 1782.
    verification: No scholar has reviewed it.
    textNote: Cathbad’s prophecies and Deirdre’s two laments are poems in the original and are only summarised. The sureties’ revenge is shortened, and the reflection in the last paragraph is the reteller’s. Derdriu and Noísiu are given their later spellings.
  - file: 04-fionn-and-the-salmon.txt
    title: Fionn and the Salmon
    englishTitle: The boyhood of Fionn mac Cumhaill
    altNames: [Macgnímartha Finn, Salmon of Knowledge, Finn McCool]
    group: Irish retelling
    emblem: salmon
    chapterCount: 1
    introduction: Fionn mac Cumhaill was a seer and a poet as well as a warrior, and this story tells how he came by his knowledge. It follows The Boyhood Deeds of Fionn, a work of about the twelfth century, in which the famous salmon takes up only a few lines of a hunted childhood. The burnt thumb has close parallels elsewhere. The Welsh Gwion gains wisdom in the same way from a cauldron, and the Norse Sigurðr from the roasting heart of a dragon.
    edition: Retells Macgnímartha Finn, preserved in a fifteenth-century manuscript, Bodleian Library, Laud Misc. 610.
    verification: No scholar has reviewed it.
    textNote: Leaves out Fionn’s time with the travelling craftsmen, his killing of the boys who turned on him, and his later adventures at the fairy mounds. The poem on summer is summarised. The hazelnuts of wisdom in many retellings come from other texts.
  - file: 05-children-of-lir.txt
    title: The Children of Lir
    englishTitle: Nine hundred years as swans
    altNames: [Oidheadh Chloinne Lir, Fionnuala]
    group: Irish retelling
    emblem: swan
    chapterCount: 1
    introduction: One of the Three Sorrows of Storytelling, this is perhaps the best loved of all Irish tales, and among the youngest of those about the Tuatha Dé Danann. It was probably composed near the end of the Middle Ages, and is Christian through and through. Four children of the old gods suffer through the centuries until a saint’s bell releases them. Its places are real ones, Lough Derravaragh in Westmeath, the strait between Antrim and Kintyre, and the island of Inishglora off the coast of Mayo.
    edition: Retells Oidheadh Chloinne Lir, an Early Modern Irish tale that survives only in post-medieval copies, such as National Library of Scotland, Adv. 72.1.38.
    verification: No scholar has reviewed it.
    textNote: Leaves out Fionnuala’s many poems, the swans’ meeting with the sons of Bodb, their friend Aibhric, who recorded their story, and their profession of faith on the frozen sea.
  - file: 06-pwyll-and-rhiannon.txt
    title: Pwyll and Rhiannon
    englishTitle: The rider who could not be caught
    altNames: [First Branch of the Mabinogi, Pwyll Pendefig Dyfed]
    group: Welsh retelling
    emblem: horse-head
    chapterCount: 1
    introduction: The Four Branches of the Mabinogi are the masterpiece of medieval Welsh prose, composed by an unknown author, probably in the eleventh or twelfth century. The First Branch is set in Dyfed, in the south-west, and its court of Arberth is usually identified with Narberth. Marvels happen there in broad daylight and are discussed with perfect manners. At its centre is Rhiannon, who is cleverer than everyone around her, and whom many scholars take to be a horse goddess remembered as a queen.
    edition: Retells the First Branch of the Mabinogi, preserved in the White Book of Rhydderch (about 1350) and the Red Book of Hergest (about 1400).
    verification: No scholar has reviewed it.
    textNote: Leaves out the opening episode, in which Pwyll changes places with Arawn, king of Annwn, and the closing account of Pryderi’s fostering, conquests and marriage.
  - file: 07-branwen.txt
    title: Branwen
    englishTitle: The ruin of two islands
    altNames: [Second Branch of the Mabinogi, Branwen ferch Llŷr, Bendigeidfran]
    group: Welsh retelling
    emblem: finch
    chapterCount: 1
    introduction: The Second Branch of the Mabinogi is the darkest of the four. A marriage meant to join Britain and Ireland is poisoned by one man’s spite, and every attempt to make amends leads to something worse. The Island of the Mighty is Britain, and its giant king is called Bendigeidfran in the Welsh. The cauldron that revives the dead and the head that goes on talking may be very old motifs. The tale includes cruelty to animals and the killing of a child.
    edition: Retells the Second Branch of the Mabinogi, preserved in the White Book of Rhydderch (about 1350) and the Red Book of Hergest (about 1400).
    verification: No scholar has reviewed it.
    textNote: Leaves out the cauldron’s history and the iron house, the peaceable brother Nisien, Caswallon’s seizure of Britain, and the five women who repeople Ireland.
  - file: 08-lleu-and-blodeuwedd.txt
    title: Lleu and Blodeuwedd
    englishTitle: The wife made of flowers
    altNames: [Fourth Branch of the Mabinogi, Math fab Mathonwy]
    group: Welsh retelling
    emblem: barn-owl
    chapterCount: 1
    introduction: The Fourth Branch of the Mabinogi belongs to Gwynedd, in the north-west of Wales, and to a family of magicians, the children of Dôn. Its second half follows a boy whose mother denies him a name, weapons and a wife, and the uncle who gets round each ban by enchantment. The last of his solutions has a will of her own. Lleu’s name corresponds to that of the Irish god Lugh, but here he is a mortal lord, and a fatally trusting husband.
    edition: Retells the second half of the Fourth Branch of the Mabinogi, preserved in the White Book of Rhydderch (about 1350) and the Red Book of Hergest (about 1400).
    verification: No scholar has reviewed it.
    textNote: Leaves out the first half of the branch, with the theft of Pryderi’s pigs, the rape of Goewin and the punishment of Gwydion and his brother. Dylan’s death and the words of Gwydion’s three verses are also omitted.
  - file: 09-taliesin.txt
    title: Taliesin
    englishTitle: Three drops from the cauldron
    altNames: [Hanes Taliesin, Ystoria Taliesin, Gwion Bach, Ceridwen]
    group: Welsh retelling
    emblem: bubbling-bowl
    chapterCount: 1
    introduction: Taliesin was the name of a British court poet of the sixth century. Later Welsh tradition turned him into the spirit of poetry itself, who had lived in every age and every shape. Medieval poems allude to his legend, but the full story was not written out until the sixteenth century. It begins as a wonder tale and ends as a satire on pompous bards. It is not one of the Mabinogi, although Lady Charlotte Guest made it famous by printing it with them.
    edition: Retells Hanes Taliesin in the later form that Lady Charlotte Guest published in 1849. The earliest copy, in Elis Gruffydd’s sixteenth-century chronicle (National Library of Wales, MS 5276D), differs in details.
    verification: No scholar has reviewed it.
    textNote: The many poems are omitted or summarised, and the horse race is shortened. In Elis Gruffydd’s version Gwion pushes Ceridwen’s son aside to catch the drops, and the child is found at the start of winter.
  - file: 10-beowulf-and-grendel.txt
    title: Beowulf and Grendel
    englishTitle: The fight in Heorot
    group: Anglo-Saxon retelling
    emblem: grasping-claws
    chapterCount: 1
    introduction: Beowulf is the longest poem in Old English, at 3,182 lines, and its date of composition is fiercely disputed. Although it was made in England, it is set in the Denmark and southern Sweden of the sixth century, among royal families that Norse legend also remembers. Its Christian poet looks back on pagan ancestors with admiration and pity. This is the first of the hero’s three great fights. Weland, who made his mail shirt, is the smith whom the Poetic Edda calls Völundr.
    edition: Retells Beowulf, lines 64 to about 1250, preserved in one manuscript of about 1000, the Nowell Codex (British Library, Cotton Vitellius A XV).
    verification: No scholar has reviewed it.
    textNote: Leaves out the funeral of Scyld, most of the speeches, and the songs of Sigemund and Finnsburg. It stops before the revenge of Grendel’s mother and the fight beneath the mere.
  - file: 11-beowulf-and-the-dragon.txt
    title: Beowulf and the Dragon
    englishTitle: The old king’s last fight
    group: Anglo-Saxon retelling
    emblem: dragon-breath
    chapterCount: 1
    introduction: The last third of Beowulf passes over fifty years in a few lines. The young man who killed Grendel and Grendel’s mother is now an old king without an heir, and his people’s enemies are waiting for him to die. The poem becomes an elegy, as much about loyalty and the uselessness of gold as about a monster. Its fire-breathing dragon, roused by the theft of a single cup, is an ancestor of many later ones, among them Smaug in Tolkien’s The Hobbit.
    edition: Retells Beowulf, lines 2200 to 3182, preserved in one manuscript of about 1000, the Nowell Codex (British Library, Cotton Vitellius A XV).
    verification: No scholar has reviewed it.
    textNote: Leaves out the long accounts of the Swedish wars, Hygelac’s death and King Hrethel’s grief, and the curse on the gold. The manuscript is damaged where it describes the thief and the mourning woman, and the retelling follows the usual restorations.
  - file: 12-caedmon.txt
    title: Cædmon
    englishTitle: The cowherd who could not sing
    altNames: [Caedmon, Cædmon’s Hymn, Bede]
    group: Anglo-Saxon retelling
    emblem: harp
    chapterCount: 1
    introduction: Cædmon is the first English poet whose name is known. He lived at Whitby under the abbess Hild, who died in 680, and Bede told his story some fifty years later. It is a Christian miracle tale, but it gives a rare glimpse of the older custom of passing the harp at a feast, and marks the moment when the verse of Germanic heroes was turned to a new faith. Only the nine lines of his first song can be confidently called his.
    edition: Retells Bede’s Ecclesiastical History of the English People, book 4, chapter 24, finished in 731. Two eighth-century copies, the Moore Bede and the St Petersburg Bede, add the hymn in Old English.
    verification: No scholar has reviewed it.
    textNote: Leaves out Bede’s remarks on the poems’ moral effect and on the difficulty of translating verse. Bede says only that the cattle were in Cædmon’s care that night; calling him a cowherd is traditional. The closing sentence is the reteller’s.
