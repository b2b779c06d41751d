method: The English was translated for Runestead by a language model.
collection:
  title: Rune Poems
  englishTitle: A verse for every rune
  emblem: rune-stone
  textNoun: poems
  introduction: "Every rune had a name, and every name was an ordinary word: wealth, hail, need, the sun. Three medieval poems, from England, Norway and Iceland, go through the row and give each name a stanza, half riddle and half proverb. They probably served as aids to memory. They are the main evidence for what the names meant, and so the root of nearly every modern reading of the runes. All three were written down by Christians, centuries after the Elder Futhark fell out of use, and none of them speaks of divination."
  about: |-
    Translated from the texts edited by Bruce Dickins in Runic and Heroic Poems of the Old Teutonic Peoples (1915).
    The English was translated for Runestead by a language model. A second model pass checked it against the original and Dickins’s own translation. No scholar has reviewed it.
    No stanza is omitted. Each poem has its own note on its text.
texts:
  - file: 01-old-english-rune-poem.txt
    title: The Old English Rune Poem
    shortTitle: English poem
    englishTitle: The Old English Rune Poem
    altNames: [Anglo-Saxon Rune Poem, Futhorc poem]
    emblem: rune-stone
    stanzaCount: 29
    introduction: Every rune had a name, and this poem gives a short, riddle-like stanza to each of twenty-nine runes of the English row, from wealth to the grave. Between them come hail and harvest, trees and horses, the terror of the sea and a glimpse of the mysterious Ing. The poet was a Christian, and says nothing about divination. It is the only rune poem to cover the eight old runes that the Scandinavians dropped. The one manuscript was burnt in the Cotton Library fire of 1731, so everything depends on the copy that George Hickes had printed in 1705.
    edition: Translated from the text edited by Bruce Dickins in Runic and Heroic Poems of the Old Teutonic Peoples (1915).
    verification: A second model pass checked it against the original and Dickins’s own translation. No scholar has reviewed it.
    textNote: The text is Bruce Dickins’s of 1915. The translation adds the sense of each rune’s name after it, where that is known, and gives the name in stanza 8 as Wynn for the edition’s inflected Wenne.
  - file: 02-norwegian-rune-poem.txt
    title: The Norwegian Rune Poem
    shortTitle: Norwegian poem
    englishTitle: The Norwegian Rune Poem
    altNames: [Old Norwegian Rune Poem, Norwegian Runic Poem, Younger Futhark poem]
    emblem: pine-tree
    stanzaCount: 16
    introduction: Sixteen couplets, rhymed in the original, run through the sixteen runes of the Younger Futhark, the alphabet of the Viking Age. The first line of each says something about the rune’s name. The second usually seems to wander off, to a wolf in the forest, a reindeer on the snow or a smith at his bellows, and scholars still argue over whether the halves are connected. Christ appears alongside Týr and Loki. The poem is usually dated to about the thirteenth century and is known from seventeenth-century copies of a lost manuscript.
    edition: Translated from the text edited by Bruce Dickins in Runic and Heroic Poems of the Old Teutonic Peoples (1915).
    verification: A second model pass checked it against the original and Dickins’s own translation. No scholar has reviewed it.
    textNote: The text is Bruce Dickins’s of 1915. The translation gives the rune names in normalised Old Norse (Reið for Ræið, Íss for Ís) and adds the sense of each after it.
  - file: 03-icelandic-rune-poem.txt
    title: The Icelandic Rune Poem
    shortTitle: Icelandic poem
    englishTitle: The Icelandic Rune Poem
    altNames: [Old Icelandic Rune Poem, Icelandic Runic Poem, Þrídeilur]
    emblem: smoking-volcano
    stanzaCount: 16
    introduction: Ice is the river’s bark, drizzle is the weeping of clouds, and Týr is what the wolf left over. This poem defines each of the sixteen runes of the Younger Futhark with three compact phrases, many of them kennings, so it doubles as a first lesson in how Norse poets thought. Each stanza closes with a Latin gloss and a poetic word for a king. It shares several phrases with the Norwegian poem but keeps more of the old mythology. The earliest manuscripts date from around 1500 or later, and they differ a good deal from one another.
    edition: Translated from the text edited by Bruce Dickins in Runic and Heroic Poems of the Old Teutonic Peoples (1915).
    verification: A second model pass checked it against the original and Dickins’s own translation. No scholar has reviewed it.
    textNote: The text is Bruce Dickins’s of 1915. The translation adds the sense of each rune’s name after it. The Latin gloss and the word for a ruler that end each stanza are translated, with the originals in the notes.
