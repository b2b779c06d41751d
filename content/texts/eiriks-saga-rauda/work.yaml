method: The English was translated for Runestead by a language model.
texts:
  - file: 01-eiriks-saga-rauda.txt
    title: Eiríks saga rauða
    shortTitle: Eiríks s.
    englishTitle: The Saga of Eiríkr the Red
    altNames: [Erik the Red, Saga of Erik the Red, Eirik the Red’s Saga, Eric the Red, Eiriks saga rauda, Þorfinns saga karlsefnis, Vinland saga]
    emblem: drakkar
    chapterCount: 14
    introduction: Outlawed from Iceland, Eiríkr the Red settles a country that he names Greenland to attract followers. His son Leifr stumbles on a land of wild wheat and grapes, and Þorfinnr Karlsefni leads an expedition to settle it, until conflict with the people already there drives him home. The thread through it all is Guðríðr, who sings for a seeress, speaks with her dead husband and bears a son in the new land. Chapter 4 is the fullest description of a seeress at work in the sagas. Written in thirteenth-century Iceland about events around 1000, the saga survives in Hauksbók and Skálholtsbók. Excavations at L’Anse aux Meadows in Newfoundland have confirmed that Norse voyagers reached North America.
    edition: Translated from the normalised Old Norse text at heimskringla.no, as reproduced by the Icelandic Saga Database.
    verification: A second model pass checked it against the original and John Sephton’s translation of 1880. No scholar has reviewed it.
    textNote: The name of Vífill’s wife is missing in chapter 1, and the edition brackets the last paragraph of chapter 2. Chapters 1 to 9 agree with Sephton’s translation, 10 and 11 are his 10 to 13, and 12 to 14 are his 14 to 16; his text differs from this one in places.
