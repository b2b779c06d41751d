method: The English was translated for Runestead by a language model.
texts:
  - file: 01-krakumal.txt
    title: Krákumál
    englishTitle: The Death Song of Ragnarr Loðbrók
    altNames: [Krakumal, Lay of Kraka, Loðbrókarkviða, Death Song of Ragnar Lodbrok, Ragnar Lothbrok]
    emblem: sand-snake
    stanzaCount: 29
    introduction: "King Ella of Northumbria has thrown Ragnarr Loðbrók into a pit of snakes. As they bite, Ragnarr counts over his battles, from the serpent he killed to win Þóra to raids in the Baltic, Ireland and the Scottish isles, opening stanza after stanza with the same boast. Then he turns to fate, to the revenge his sons will take and to the ale waiting in Óðinn’s hall, and he dies laughing. The poem is not the work of a ninth-century Viking: it is usually dated to the twelfth century, and may come from Orkney. Its title seems to refer to Kráka, another name of Ragnarr’s wife Áslaug. Printed with a Latin version in 1636, it did much to form the modern picture of the Viking who scorns death."
    edition: Translated from the Old Norse text in Fornaldarsögur Norðurlanda, as transcribed by the Perseus Project (CC BY-SA 3.0 US).
    verification: A second model pass checked it against the original and Hugh Blair’s extracts of 1763. For stanzas 1 and 9 to 21 no published translation was available, so those were checked twice against the original. No scholar has reviewed it.
    textNote: Stanzas 23 and 29 have eight lines in this edition, and the rest have ten. Five probable misprints in the source, in stanzas 2, 14, 15, 16 and 26, are translated as corrected. Many of the people and places named cannot be identified.
