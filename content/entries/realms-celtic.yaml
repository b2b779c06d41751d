- id: tir-na-nog
  type: realm
  category: otherworld
  tradition: celtic
  provenance: folk
  title: Tír na nÓg
  englishName: Land of Youth
  altNames: [Tir na nOg, Tír na hÓige, Land of the Young]
  pronunciation: TEER nuh NOHG
  emblem: apple-seeds
  summary: The land over the western sea where no one grows old
  linkedIds: [oisin, mag-mell, manannan]
  body: |
    Tír na nÓg, “the land of the young”, is now the best-known name for the Irish Otherworld. The idea is old: Immram Brain (The Voyage of Bran), of about the eighth century, describes islands without grief, sickness or death. But the early tales prefer other names, such as the Land of the Living, the Land of Women, the Land of Promise and Mag Mell.
    This name owes its fame to later folklore, and to a poem of about 1750 ascribed to Mícheál Coimín. There Niamh carries Oisín over the waves on a white horse to a country of honey, wine and ever-fruiting trees, where three centuries slip by unnoticed. It is a place to which the living are invited, and the stories do not make it a heaven for the dead.
  source: Laoi Oisín i dTír na nÓg; Immram Brain; Irish folklore

- id: annwn
  type: realm
  category: otherworld
  tradition: celtic
  provenance: attested
  title: Annwn
  altNames: [Annwfn, Annwfyn, Annwyn]
  pronunciation: AN-oon
  emblem: elven-castle
  summary: The Welsh Otherworld, a kingdom of feasts and perilous treasure
  linkedIds: [arawn, pwyll, gwyn-ap-nudd, cwn-annwn, taliesin]
  textLinks:
    - { name: Annwn }
  body: |
    Annwn, in older spelling Annwfn, is explained as “the very deep” or “the un-world”. In the First Branch of the Mabinogi, Pwyll simply rides there from Dyfed, and finds in the court of Arawn the finest buildings, food and company that he has ever seen.
    In Preiddeu Annwn (The Spoils of Annwn), a poem in the Book of Taliesin, it is reached by sea. Arthur sails with three shiploads of men to its fortresses, one of them of glass, and only seven return. There the Head of Annwn has a pearl-rimmed cauldron, kindled by the breath of nine maidens, which will not boil a coward’s food. Culhwch and Olwen speaks of its demons, held in check through Gwyn ap Nudd, and later Welsh writers could use the word for hell.
  source: The Mabinogi, First Branch; Preiddeu Annwn; Culhwch and Olwen

- id: mag-mell
  type: realm
  category: otherworld
  tradition: celtic
  provenance: attested
  title: Mag Mell
  englishName: Plain of Delights
  altNames: [Magh Meall, Moy Mell]
  pronunciation: MAHG MEL
  emblem: fruit-tree
  summary: The deathless plain of early Irish tales, over or under the water
  linkedIds: [manannan, tir-na-nog, cu-chulainn]
  body: |
    Mag Mell, “the plain of delights”, is one of the oldest names of the Irish Otherworld. In Echtrae Chonnlai (The Adventure of Connla), of about the eighth century, a woman whom only the king’s son can see calls him there, to a life without death or sin. She throws him an apple that feeds him for a month and never shrinks, and in the end he leaps into her crystal boat.
    The tales do not agree on where it lies. In Immram Brain, Manannán drives across it where mortals see only the sea. In Echtra Láegairi the hero dives into a lake to reach it. Nor is it always peaceful: in Serglige Con Culainn, Cú Chulainn is summoned there to fight in its wars.
  source: Echtrae Chonnlai; Immram Brain; Echtra Láegairi; Serglige Con Culainn

- id: tech-duinn
  type: realm
  category: otherworld
  tradition: celtic
  provenance: attested
  title: Tech Duinn
  englishName: House of Donn
  altNames: [Teach Duinn, Tech nDuinn, Bull Rock]
  pronunciation: TYEKH DIN
  emblem: sea-cliff
  summary: The rock off south-west Ireland where the dead gather
  linkedIds: [donn, mag-mell]
  body: |
    Tech Duinn, “the house of Donn”, is named in Lebor Gabála Érenn after the ancestor of the Gaels who drowned there as they came to take Ireland. The tale Airne Fíngein (Fíngen’s Vigil) calls it the meeting place of the dead. The Dindshenchas reports it as a belief of the heathen that the souls of sinners visit it and bless Donn before they go to hell, while the righteous see it only from afar. These brief Christian notices are among the few hints of where the pagan Irish thought the dead went.
    It is traditionally identified with Bull Rock, off Dursey Island at the tip of the Beara peninsula, where the sea runs through a natural tunnel like a doorway.
  source: Lebor Gabála Érenn; Airne Fíngein; Dindshenchas
