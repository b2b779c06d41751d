- id: tuatha-de-danann
  type: creature
  category: race
  tradition: celtic
  provenance: attested
  title: Tuatha Dé Danann
  altNames: [Tuath Dé, Tuatha De Danann, People of Danu]
  pronunciation: TOO-ah-hah jay DAN-an
  emblem: triquetra
  summary: The old gods of Ireland, remembered as a people skilled in every art
  role: Divine rulers of Ireland before the Gaels
  origin: The northern islands of the world
  linkedIds: [dagda, lugh, nuada, danu, fomorians, fir-bolg, aos-si, lia-fail]
  textLinks:
    - { name: Tuatha Dé Danann }
  body: |
    Cath Maige Tuired (sections 1–10) says that they learned magic in four cities in the northern islands of the world, and brought a treasure from each: a stone, a spear, a sword and a cauldron. On reaching Ireland they burned their boats. They won the land from the Fir Bolg, and later, led by Lugh, defended it against the Fomorians.
    In Lebor Gabála Érenn they are defeated in their turn by the sons of Míl, ancestors of the Gaels, and Mesca Ulad tells how they went into the hills and mounds. The Christian authors wavered over whether they were humans, demons or something else. The oldest texts call them simply Tuath Dé, “the god-people”; Danann was added later.
  source: Cath Maige Tuired 1–10; Lebor Gabála Érenn; Mesca Ulad

- id: fomorians
  type: creature
  category: race
  tradition: celtic
  provenance: attested
  title: Fomorians
  altNames: [Fomoire, Fomóraig, Fomori]
  pronunciation: foh-MOR-ee-anz
  emblem: cyclops
  summary: Raiders from over the sea, enemies and in-laws of the Irish gods
  role: Oppressors and takers of tribute
  linkedIds: [balor, bres, lugh, tuatha-de-danann, giants]
  textLinks:
    - { name: Fomorians }
  body: |
    The Fomorians trouble one wave of Ireland’s settlers after another. In Lebor Gabála Érenn those who fight Partholón have one arm and one leg each, and every Samhain the people of Nemed must hand over two thirds of their corn, milk and children.
    They are not always monstrous. In Cath Maige Tuired (sections 8 and 14–21) their king Elatha is a golden-haired beauty who fathers Bres on a woman of the Tuatha Dé Danann, and Lugh himself is a grandson of their champion Balor. Their power is broken at the second battle of Mag Tuired, when Lugh’s sling stone drives Balor’s deadly eye through his head (133–138).
  source: Lebor Gabála Érenn; Cath Maige Tuired

- id: fir-bolg
  type: creature
  category: race
  tradition: celtic
  provenance: attested
  title: Fir Bolg
  altNames: [Firbolg, Men of Bags]
  pronunciation: feer BOL-ug
  emblem: swap-bag
  summary: Escaped slaves who gave Ireland its provinces and its first kings
  role: Rulers of Ireland before the Tuatha Dé Danann
  origin: Descendants of Nemed, returned from Greece
  linkedIds: [tuatha-de-danann, nuada, tailtiu, fomorians]
  textLinks:
    - { name: Fir Bolg }
  body: |
    Lebor Gabála Érenn says that these descendants of Nemed were enslaved in Greece and made to carry soil in bags onto bare rock. That is its explanation of their name, “men of bags”, though modern scholars doubt it. They escaped to Ireland, where five brothers divided the island into five provinces and founded its kingship. Under their last king, Eochaid son of Erc, no rain fell but only dew, and no year lacked a harvest.
    The Tuatha Dé Danann overthrew them at the first battle of Mag Tuired, where their warrior Sreng struck off Nuada’s hand. The survivors fled to the islands (Cath Maige Tuired, sections 10–13).
  source: Lebor Gabála Érenn; Cath Maige Tuired 10–13

- id: aos-si
  type: creature
  category: race
  tradition: celtic
  provenance: attested
  title: Aos sí
  englishName: People of the mounds
  altNames: [Aes síde, Sidhe, Sídhe, Daoine sídhe, Good People, Fairies]
  pronunciation: ees SHEE
  emblem: dolmen
  summary: The hidden people who live inside Ireland’s hills and ancient mounds
  role: Otherworld neighbours
  linkedIds: [tuatha-de-danann, banshee, puca, tylwyth-teg, tir-na-nog]
  body: |
    A síd is a hollow hill, and the aos sí are those who live there. The idea is old: in Tírechán’s seventh-century account of Saint Patrick (Collectanea 26), two princesses who meet clerics at a well take them for men of the síd. In De Gabáil in tSída the Dagda shares out the mounds among the gods, and The Adventure of Nera says that they stand open at Samhain.
    Later folklore, gathered in books such as Yeats’s Fairy and Folk Tales of the Irish Peasantry (1888), calls them the Good People, out of caution. They reward courtesy, steal children and brides, and punish anyone who damages their forts or thorn trees.
  source: Tírechán, Collectanea 26; De Gabáil in tSída; Echtra Nerai; Yeats, Fairy and Folk Tales of the Irish Peasantry

- id: banshee
  type: creature
  category: being
  tradition: celtic
  provenance: folk
  title: Banshee
  altNames: [Bean sí, Bean sídhe, Bean chaointe]
  pronunciation: BAN-shee
  emblem: comb
  summary: The Otherworld woman whose cry foretells a death in the family
  role: Messenger and mourner of death
  linkedIds: [aos-si, badb, fylgjur]
  body: |
    Bean sí means “woman of the mound”. In Irish folklore she is heard lamenting near the house when a member of an old family is about to die, traditionally one with an Ó or a Mac in the name. She does not cause the death; she mourns it. Those who see her often describe a woman combing her long hair, and anyone who picks up the comb had better hand it back with the tongs.
    Lady Fanshawe’s Memoirs describe such a visitor at an Irish window in the mid seventeenth century. Patricia Lysaght’s The Banshee (1986) surveys the oral tradition, and notes that in the south-east her name derives from that of the war goddess Badb.
  source: Irish folklore; Lysaght, The Banshee; Memoirs of Lady Fanshawe

- id: puca
  type: creature
  category: being
  tradition: celtic
  provenance: folk
  title: Púca
  englishName: Pooka
  altNames: [Phooka, Pwca, Puca]
  pronunciation: POO-kah
  emblem: goat
  summary: A shape-shifter who gives late travellers the ride of their lives
  role: Night trickster
  linkedIds: [aos-si, kelpie, tylwyth-teg]
  body: |
    The púca of Irish folklore comes as a black horse, a goat or an eagle. His favourite sport is to get a late walker onto his back, gallop over bog and cliff all night, and throw the rider off shaken but alive. Crofton Croker printed such tales in Fairy Legends and Traditions of the South of Ireland (1825).
    Yeats (Fairy and Folk Tales of the Irish Peasantry, 1888) says that November Day is sacred to him, and suggests that he was the talking horse of one tale, which foretold the coming year at that season. Children were warned off late blackberries because the púca had fouled them. The Welsh pwca and the English Puck share his name.
  source: Irish folklore; Croker, Fairy Legends; Yeats, Fairy and Folk Tales of the Irish Peasantry

- id: selkie
  type: creature
  category: race
  tradition: celtic
  provenance: folk
  title: Selkie
  altNames: [Silkie, Selchie, Seal folk]
  pronunciation: SEL-kee
  emblem: waves
  summary: A seal in the sea, and a human on land once the skin is shed
  role: Seal people of the northern coasts
  linkedIds: [merrow, kelpie]
  body: |
    Selkie is a Scots word for a seal. In the folklore of Orkney and Shetland, some seals come ashore, slip off their skins and dance. Samuel Hibbert (A Description of the Shetland Islands, 1822) tells of a man of Unst who hid one of the skins and married its owner. Years later one of their children found it, and she went straight back to the sea.
    In the ballad The Great Silkie of Sule Skerry (Child 113), a seal man claims his son from a human mother and foretells that a gunner will shoot them both. The lore is Norse as much as Celtic: the stolen skin is known in Ireland, the Faroes and Iceland too.
  source: Orkney and Shetland folklore; Hibbert, A Description of the Shetland Islands; Child Ballad 113

- id: kelpie
  type: creature
  category: beast
  tradition: celtic
  provenance: folk
  title: Kelpie
  altNames: [Water horse, Water kelpie, Each-uisge]
  pronunciation: KEL-pee
  emblem: river
  summary: The Scottish water horse that waits by the ford for a rider
  role: Drowner of travellers
  linkedIds: [puca, nicor, afanc, selkie]
  body: |
    A handsome horse stands by the river, quiet and ready to be ridden. Whoever mounts it is carried into the deepest pool. The kelpie of Scottish folklore can also pass as a man, and anyone who gets a bridle on it can force it to haul stone, as it complains in John Jamieson’s poem Water Kelpie, printed in Scott’s Minstrelsy of the Scottish Border.
    The word appears in a Kirkcudbright place name in 1674, and Burns has water-kelpies haunting the ford in Address to the Deil (1786). Some folklorists keep the name for river spirits, as distinct from the Gaelic each-uisge of the lochs.
  source: Scottish folklore; Burns, Address to the Deil; Scott, Minstrelsy of the Scottish Border; Dictionary of the Older Scottish Tongue

- id: merrow
  type: creature
  category: race
  tradition: celtic
  provenance: folk
  title: Merrow
  altNames: [Murúch, Irish mermaid]
  pronunciation: MERR-oh
  emblem: scallop
  summary: The Irish mermaid, who cannot go home without her cap
  role: People of the sea
  linkedIds: [selkie, aos-si, manannan]
  body: |
    The merrow of Irish folklore needs a little enchanted cap to travel under the sea. In The Lady of Gollerus, one of Crofton Croker’s Fairy Legends (1828), Dick Fitzgerald finds a merrow combing her green hair on the Kerry shore, snatches the cap and marries her. One day she comes upon it behind a fishing net. She means only to visit her family, but once it is on her head she forgets her husband and children.
    The red-nosed, brandy-loving male merrow of The Soul Cages, in the same collection, is less traditional: Thomas Keightley later admitted making up that story from a German legend.
  source: Irish folklore; Croker, Fairy Legends and Traditions of the South of Ireland; Keightley, The Fairy Mythology

- id: salmon-of-knowledge
  type: creature
  category: beast
  tradition: celtic
  provenance: attested
  title: Salmon of Knowledge
  altNames: [Bradán Feasa, Salmon of Wisdom, Salmon of Fec]
  emblem: salmon
  summary: The fish of the Boyne whose wisdom passed to Fionn through a burnt thumb
  role: Bearer of all knowledge
  origin: Fec’s Pool on the river Boyne
  linkedIds: [fionn, boann, taliesin, sigurdr]
  textLinks:
    - { name: Salmon of Knowledge }
  body: |
    The poet Finn Éces watched the Boyne for seven years, because it was foretold that once he ate the salmon of Fec’s Pool nothing would be unknown to him. When it was caught he gave it to his pupil to cook, with orders to eat none of it. The boy burned his thumb on the fish and put it in his mouth, and the poet saw that the prophecy had been meant for him. So Fionn gained his wisdom, says The Boyhood Deeds of Fionn.
    The Dindshenchas of the Shannon tells of a well where hazels of wisdom drop their nuts to the salmon below. Modern retellings usually join the two stories. Taliesin and Sigurðr also gain knowledge by sucking a scalded finger.
  source: Macgnímartha Finn (The Boyhood Deeds of Fionn); Dindshenchas of Sinann

- id: donn-cuailnge
  type: creature
  category: beast
  tradition: celtic
  provenance: attested
  title: Donn Cúailnge
  englishName: Brown Bull of Cooley
  altNames: [Donn Cuailnge, Brown Bull]
  pronunciation: DON KOO-al-nyeh
  emblem: bull
  summary: The great bull for whose sake Connacht went to war with Ulster
  role: Prize of the Cattle Raid of Cooley
  origin: A swineherd of the Otherworld, reborn as a bull
  linkedIds: [medb, cu-chulainn, morrigan]
  textLinks:
    - { name: Donn Cúailnge }
  body: |
    In the Book of Leinster version of Táin Bó Cúailnge, Queen Medb finds that her wealth falls short of her husband’s by one bull, the white-horned Finnbennach. Its only match is the Donn, on whose back fifty boys can play. When a loan is refused, she invades Ulster to take him.
    At the end the two bulls meet and fight across Ireland. The Donn goes home with the remains of his rival on his horns, and there his heart bursts. The Quarrel of the Two Swineherds explains the hatred: they were once herdsmen of the fairy mounds, who fought in shape after shape until, as worms, they were swallowed by two cows.
  source: Táin Bó Cúailnge; De Chophur in Dá Muccida (The Quarrel of the Two Swineherds)

- id: twrch-trwyth
  type: creature
  category: beast
  tradition: celtic
  provenance: attested
  title: Twrch Trwyth
  altNames: [Troynt, Troit]
  pronunciation: toorkh TROO-ith
  emblem: boar-tusks
  summary: The enchanted boar that Arthur hunted from Ireland to Cornwall
  role: Quarry of the greatest hunt in Welsh story
  origin: A king, turned into a boar for his sins
  linkedIds: [culhwch, mabon, gwyn-ap-nudd]
  textLinks:
    - { name: Twrch Trwyth }
  body: |
    In Culhwch and Olwen, the giant Ysbaddaden will not be groomed for his daughter’s wedding except with the comb and shears that lie between this boar’s ears. Arthur finds him in Ireland with seven young pigs, and explains that he is a king whom God transformed for his sins.
    The boar swims to Wales and kills Arthur’s men all across the south. In the Severn, Mabon snatches a razor from him and another rider the shears. The comb is won only in Cornwall, and then he is driven into the sea; no one knows where he went. The hunt is already mentioned among the marvels attached to the ninth-century Historia Brittonum (73).
  source: Culhwch and Olwen; Historia Brittonum 73

- id: cwn-annwn
  type: creature
  category: beast
  tradition: celtic
  provenance: attested
  title: Cŵn Annwn
  englishName: Hounds of Annwn
  altNames: [Cwn Annwn, Cŵn Annwfn]
  pronunciation: koon AN-oon
  emblem: hound
  summary: The shining white, red-eared hounds of the Welsh Otherworld
  role: Hunting pack of the Otherworld
  origin: Annwn
  linkedIds: [arawn, annwn, pwyll, gwyn-ap-nudd]
  textLinks:
    - { name: Cŵn Annwn }
  body: |
    At the start of the First Branch of the Mabinogi, Pwyll sees a strange pack pull down a stag. Their coats are a dazzling white and their ears as brilliantly red. He drives them off to feed his own dogs, and so insults their master, Arawn, king of Annwn.
    The name Cŵn Annwn belongs to later folklore, in which the hounds hunt through the night sky and to hear them foretells a death. Wirt Sikes (British Goblins, 1880) records the belief that their cry grows softer as they come nearer, and is loudest when they are far away.
  source: First Branch of the Mabinogi; Sikes, British Goblins

- id: afanc
  type: creature
  category: beast
  tradition: celtic
  provenance: folk
  title: Afanc
  altNames: [Addanc, Avanc]
  pronunciation: AV-ank
  emblem: beaver
  summary: A Welsh lake monster, dragged from its pool by oxen
  role: Monster of lakes and river pools
  linkedIds: [kelpie, nicor, cath-palug]
  body: |
    Afanc is the Welsh word for a beaver, but the creature of legend is something worse. A letter of 1693 from Edward Lhuyd’s papers, translated in John Rhŷs’s Celtic Folklore (1901), gives the folk tale of a pool on the river Conwy. A girl coaxed the afanc out, and it was chained as it slept with its head on her knees. Oxen hauled it over the mountains to a lake below Snowdon, straining so hard that one of them lost an eye.
    An older relative appears in the medieval romance Peredur: the addanc, which kills from behind a pillar in its cave, until the hero comes with a stone that makes him invisible.
  source: Welsh folklore; Rhŷs, Celtic Folklore, chapter 2; Peredur son of Efrog

- id: red-dragon
  type: creature
  category: beast
  tradition: celtic
  provenance: attested
  title: Red Dragon
  altNames: [Y Ddraig Goch, Welsh dragon]
  emblem: double-dragon
  summary: The dragon of the Britons, found fighting beneath Vortigern’s fortress
  role: Emblem of the Britons, and now of Wales
  linkedIds: [hengest-and-horsa, beowulfs-dragon]
  body: |
    The ninth-century Historia Brittonum (40–42) tells how King Vortigern’s building materials vanished each night from his fortress in Snowdonia. His wizards advised sprinkling the site with the blood of a fatherless boy. Instead the boy, Ambrosius or Emrys, showed them a hidden pool with two serpents in it, one red and one white. The red was weaker at first but drove the other out, and so, he said, would the Britons drive out the English.
    Geoffrey of Monmouth gave the boy’s part to Merlin. The tale Lludd and Llefelys explains how the dragons came there: they were made drunk on mead and buried at Dinas Emrys. The red one now stands on the flag of Wales.
  source: Historia Brittonum 40–42; Geoffrey of Monmouth, History of the Kings of Britain; Lludd and Llefelys

- id: birds-of-rhiannon
  type: creature
  category: beast
  tradition: celtic
  provenance: attested
  title: Birds of Rhiannon
  altNames: [Adar Rhiannon]
  emblem: dove
  summary: Three birds whose song wakes the dead and lulls the living to sleep
  role: Singers from the Otherworld
  linkedIds: [rhiannon, bran-the-blessed, branwen, culhwch]
  textLinks:
    - { name: birds of Rhiannon }
    - { name: Birds of Rhiannon }
  body: |
    Among the impossible things that the giant demands in Culhwch and Olwen are the birds of Rhiannon, which wake the dead and lull the living to sleep. The tale never says how they were fetched.
    We hear them in the Second Branch of the Mabinogi. Seven survivors of the war in Ireland sit down to feast at Harlech with their king’s severed head, and three birds begin a song beside which all other songs are harsh. The birds are far out over the sea, yet as clear as if they were close by. The feast lasts seven years.
  source: Culhwch and Olwen; Second Branch of the Mabinogi

- id: cath-palug
  type: creature
  category: beast
  tradition: celtic
  provenance: attested
  title: Cath Palug
  englishName: Palug’s Cat
  altNames: [Cath Paluc, Chapalu]
  pronunciation: kahth PAL-ig
  emblem: cat
  summary: The kitten saved from the sea that grew up to ravage Anglesey
  role: Man-eating cat
  origin: Born of the sow Henwen
  linkedIds: [twrch-trwyth, afanc]
  body: |
    The Welsh Triads (26) say that the sow Henwen wandered through Wales giving birth to wheat, barley and bees, a wolf cub and an eagle, and last of all a kitten. Her swineherd threw it into the Menai Strait. The sons of Palug reared it on Anglesey, to their own harm, for it became one of the island’s three great plagues.
    In the poem Pa gur, in the Black Book of Carmarthen, Arthur’s companion Cai goes to Anglesey to face it. Nine score warriors used to fall as its food, says the poet, and there the manuscript breaks off. French romance knew the beast as Chapalu.
  source: Trioedd Ynys Prydein 26; Pa gur

- id: tylwyth-teg
  type: creature
  category: race
  tradition: celtic
  provenance: folk
  title: Tylwyth Teg
  englishName: The Fair Family
  altNames: [Bendith y Mamau, Fair Folk, Welsh fairies]
  pronunciation: TUL-with TAYG
  emblem: mushrooms-cluster
  summary: The fairies of Wales, dancers in rings and leavers of changelings
  role: Hidden people of lakes and hills
  linkedIds: [aos-si, gwyn-ap-nudd, annwn, aelfe]
  body: |
    Welsh folklore calls the fairies the Fair Family, or Bendith y Mamau, “the mothers’ blessing”. In the tales collected by Wirt Sikes (British Goblins, 1880) and John Rhŷs (Celtic Folklore, 1901), they dance in rings where a year passes like minutes, leave changelings in cradles, and give money that stops coming once its source is told. A fairy wife may stay until her husband strikes her with iron.
    Gerald of Wales (Journey through Wales 1.8) heard of such a people in the twelfth century, though he does not use the name. A boy called Elidyr visited their sunless country, stole a golden ball, and never found the way in again.
  source: Welsh folklore; Sikes, British Goblins; Rhŷs, Celtic Folklore; Gerald of Wales, Journey through Wales 1.8
