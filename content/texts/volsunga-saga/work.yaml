method: The English was translated for Runestead by a language model.
texts:
  - file: 01-volsunga-saga.txt
    title: Völsunga saga
    shortTitle: Völs.
    englishTitle: The Saga of the Völsungs
    altNames: [Volsunga Saga, Volsung Saga, Saga of the Volsungs, The Story of the Volsungs, Sigurd the Dragon Slayer]
    emblem: spiked-dragon-head
    chapterCount: 42
    introduction: Óðinn drives a sword into a tree, and only Sigmundr can draw it out. Broken in battle and forged again, it passes to his son Sigurðr, who kills the dragon Fáfnir, takes a cursed hoard and swears to marry Brynhildr. A drink makes him forget her, and the betrayal that follows destroys him, her and the family of his wife Guðrún. An unknown Icelander wrote the saga in the thirteenth century, largely by retelling the heroic poems of the Edda as one story, among them poems now lost. It survives in a single medieval manuscript, from about 1400. Wagner drew on it for the Ring, and Tolkien retold it in verse.
    edition: Translated from the Old Norse text edited by Guðni Jónsson and Bjarni Vilhjálmsson, as transcribed at heimskringla.no.
    verification: A second model pass checked it against the original and the translation of 1870 by Eiríkr Magnússon and William Morris. No scholar has reviewed it.
    textNote: This edition has 42 chapters and does not number the verses it quotes; other editions divide the chapters differently. Magnússon and Morris (1870) insert an Eddic poem as their chapter 31, so their chapters 32 to 43 are 31 to 42 here. Where the saga quotes a stanza in different words from the Poetic Edda, the translation follows the saga.
