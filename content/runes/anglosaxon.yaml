- id: anglosaxon-feoh
  script: anglosaxon
  glyph: ᚠ
  name: Feoh
  transliteration: f
  sound: f as in fee, or v between vowels
  group: The rune poem’s 29
  nameMeaning: Wealth
  keywords: Wealth, comfort, sharing
  history: |
    The first rune of the English row has the shape and sound that it had on the Continent. On the front of the Franks Casket, a whalebone box of the early eighth century, it begins the words for “fish” and “flood” in a verse about the stranded whale. The poem calls wealth a comfort to everyone, but says that a man must share it freely if he wants glory before the Lord. [[rune-poems/old-english-rune-poem/1]]
  meaning: Modern readers of the futhorc stress the second half of the stanza, and take Feoh as money that does good only when it is passed on.
  poemPassageIds:
    - rune-poems/old-english-rune-poem/1
  relatedRuneIds: [elder-fehu, younger-fe]
  linkedIds: [runes]
  source: Old English Rune Poem; R. I. Page, An Introduction to English Runes

- id: anglosaxon-ur
  script: anglosaxon
  glyph: ᚢ
  name: Ūr
  altNames: [Ur]
  transliteration: u
  sound: u as in rule
  group: The rune poem’s 29
  nameMeaning: Aurochs
  keywords: Courage, wildness, resolve
  history: |
    This rune wrote u. The wild ox had died out in Britain long before the English arrived, so the poet can have known it only by report, or from imported drinking horns like those buried at Sutton Hoo. He describes it well all the same, as a single-minded, great-horned beast that walks the moors and fights with courage. [[rune-poems/old-english-rune-poem/2]]
  meaning: It is read today as boldness and physical vigour, and as the determination to stand your ground in open country with nobody to back you.
  poemPassageIds:
    - rune-poems/old-english-rune-poem/2
  relatedRuneIds: [elder-uruz, younger-ur, anglosaxon-yr]
  linkedIds: [runes]
  source: Old English Rune Poem; R. I. Page, An Introduction to English Runes

- id: anglosaxon-thorn
  script: anglosaxon
  glyph: ᚦ
  name: Þorn
  altNames: [Thorn]
  transliteration: þ
  sound: th as in thorn or in this
  group: The rune poem’s 29
  nameMeaning: Thorn
  keywords: Thorn, sharpness, caution
  history: |
    The English named this rune after the thorn, where the Norse named it after an ogre. Scribes adopted it into ordinary handwriting, and it lasted through the Middle Ages; the y of “ye olde” is a worn-down thorn. The poem says that it is cruelly sharp, bad for any warrior to grasp and harsh to anyone who lies down among thorns. [[rune-poems/old-english-rune-poem/3]]
  meaning: Modern users take it as a warning to handle a matter carefully, or as a hedge that protects. Some Anglo-Saxon Heathens also connect it with Thunor.
  poemPassageIds:
    - rune-poems/old-english-rune-poem/3
  relatedRuneIds: [elder-thurisaz, younger-thurs]
  linkedIds: [runes, thunor]
  source: Old English Rune Poem; R. I. Page, An Introduction to English Runes

- id: anglosaxon-os
  script: anglosaxon
  glyph: ᚩ
  name: Ōs
  altNames: [Os]
  transliteration: o
  sound: o as in more
  group: The rune poem’s 29
  nameMeaning: God, or mouth
  keywords: Speech, counsel, eloquence
  history: |
    In early English the old name ansuz became ōs, and a new form of the rune, with bent twigs, was made for the new vowel. It is already found on the fifth-century Undley pendant. The word meant a heathen god and survives in names such as Oswald. The poet seems to take it as Latin os, “mouth”, calling it the origin of all speech and the comfort of the wise. [[rune-poems/old-english-rune-poem/4]]
  meaning: Many modern readers hear both senses at once, and treat it as the rune of Woden and of storytelling, teaching and the well-chosen word.
  poemPassageIds:
    - rune-poems/old-english-rune-poem/4
  relatedRuneIds: [elder-ansuz, younger-oss, anglosaxon-ac, anglosaxon-aesc]
  linkedIds: [runes, woden]
  source: Old English Rune Poem; R. I. Page, An Introduction to English Runes

- id: anglosaxon-rad
  script: anglosaxon
  glyph: ᚱ
  name: Rād
  altNames: [Rad]
  transliteration: r
  sound: r, probably rolled
  group: The rune poem’s 29
  nameMeaning: Riding
  keywords: Riding, the road, experience
  history: |
    This rune wrote r, and its name is the ancestor of “road”, though it then meant the act of riding. On the Ruthwell Cross it begins rodi, “on the rood”, in the line that says Christ was on the cross. The stanza is a dry joke: riding is easy for a warrior sitting in the hall, and very strenuous for one on a powerful horse with miles to cover. [[rune-poems/old-english-rune-poem/5]]
  meaning: In readings it now stands for travel, and for the difference between talking about a thing and doing it. It is taken as advice to get into the saddle.
  poemPassageIds:
    - rune-poems/old-english-rune-poem/5
  relatedRuneIds: [elder-raidho, younger-reid]
  linkedIds: [runes]
  source: Old English Rune Poem; R. I. Page, An Introduction to English Runes

- id: anglosaxon-cen
  script: anglosaxon
  glyph: ᚳ
  name: Cēn
  altNames: [Cen]
  transliteration: c
  sound: k as in keep, or ch as in church
  group: The rune poem’s 29
  nameMeaning: Torch
  keywords: Torchlight, warmth, learning
  history: |
    The English form of the k-rune has a full stave with a branch running down from it. It wrote both the hard sound and the new ch that had grown out of it. The poet Cynewulf used it for the first letter of his name in the runic signatures that he wove into his verse. The word cēn is known only as the rune’s name, and its sense comes from the poem’s bright flame burning where princes rest. [[rune-poems/old-english-rune-poem/6]]
  meaning: Modern readers see in it the light of the hall, and so study, craft and the kind of understanding that comes in safe and friendly surroundings.
  poemPassageIds:
    - rune-poems/old-english-rune-poem/6
  relatedRuneIds: [elder-kenaz, younger-kaun, anglosaxon-calc, anglosaxon-cealc]
  linkedIds: [runes]
  source: Old English Rune Poem; R. I. Page, An Introduction to English Runes

- id: anglosaxon-gyfu
  script: anglosaxon
  glyph: ᚷ
  name: Gyfu
  altNames: [Giefu, Gifu]
  transliteration: g
  sound: g as in give, or y as in yes
  group: The rune poem’s 29
  nameMeaning: Gift
  keywords: Generosity, honour, support
  history: |
    The English kept the cross-shaped g-rune that Scandinavia abandoned. Like the letter g in Old English books, it wrote both a hard sound and a soft one. Giving was what held a lord and his followers together, and the poem calls it an ornament, a support and an honour. It ends by remembering the exile, for whom a gift is help and food when he has nothing else. [[rune-poems/old-english-rune-poem/7]]
  meaning: Today it signifies hospitality and the bonds made by giving. Readers often point to the exile in the stanza, and ask who nearby is in need.
  poemPassageIds:
    - rune-poems/old-english-rune-poem/7
  relatedRuneIds: [elder-gebo, anglosaxon-gar]
  linkedIds: [runes, hospitality]
  source: Old English Rune Poem; R. I. Page, An Introduction to English Runes

- id: anglosaxon-wynn
  script: anglosaxon
  glyph: ᚹ
  name: Wynn
  altNames: [Wyn, Wen]
  transliteration: w
  sound: w as in win
  group: The rune poem’s 29
  nameMeaning: Joy
  keywords: Joy, comfort, security
  history: |
    Latin had no separate letter for w, so English scribes borrowed this rune, and it is on nearly every page of Old English that survives. It gave way to the doubled u after the Norman Conquest. Cynewulf lets it stand for the word “joy” in his signatures. The poem says that joy is his who knows little of sorrow, and has prosperity and the plenty of towns. [[rune-poems/old-english-rune-poem/8]]
  meaning: "It is read now as plain well-being: having enough, being among friends and being free of trouble for the moment, with a nudge to appreciate it."
  poemPassageIds:
    - rune-poems/old-english-rune-poem/8
  relatedRuneIds: [elder-wunjo]
  linkedIds: [runes]
  source: Old English Rune Poem; R. I. Page, An Introduction to English Runes

- id: anglosaxon-haegl
  script: anglosaxon
  glyph: ᚻ
  name: Hægl
  altNames: [Haegl]
  transliteration: h
  sound: h as in hail, or ch as in loch
  group: The rune poem’s 29
  nameMeaning: Hail
  keywords: Hail, turbulence, thaw
  history: |
    The earliest English inscriptions give the h-rune one crossbar, as in Scandinavia. The two-barred form, shared with the Continent, is found on St Cuthbert’s coffin of 698 and is usual from then on. The poem’s stanza is a small weather report: hail is the whitest of grains, which whirls down from the sky, is tossed by the wind and then turns to water. [[rune-poems/old-english-rune-poem/9]]
  meaning: Modern readers take it as a squall in your affairs. Since the English stanza mentions no damage, they tend to stress how quickly the trouble melts away.
  poemPassageIds:
    - rune-poems/old-english-rune-poem/9
  relatedRuneIds: [elder-hagalaz, younger-hagall]
  linkedIds: [runes]
  source: Old English Rune Poem; R. I. Page, An Introduction to English Runes

- id: anglosaxon-nyd
  script: anglosaxon
  glyph: ᚾ
  name: Nȳd
  altNames: [Nyd, Nied, Ned]
  transliteration: n
  sound: n as in need
  group: The rune poem’s 29
  nameMeaning: Need
  keywords: Need, pressure, timely warning
  history: |
    The n-rune is the same in England as elsewhere, a stave with one slanting stroke across it. Its name covered hardship, compulsion and duty. The poem describes the feeling exactly, as a tightness about the chest, and then takes a turn that the Norse poems do not: need often becomes a help and a healing, if people listen to it in time. [[rune-poems/old-english-rune-poem/10]]
  meaning: It is understood today as a difficulty that carries useful information. Readers advise attending to the first signs of strain instead of waiting for a crisis.
  poemPassageIds:
    - rune-poems/old-english-rune-poem/10
  relatedRuneIds: [elder-nauthiz, younger-naudr]
  linkedIds: [runes]
  source: Old English Rune Poem; R. I. Page, An Introduction to English Runes

- id: anglosaxon-is
  script: anglosaxon
  glyph: ᛁ
  name: Īs
  altNames: [Is]
  transliteration: i
  sound: i as in machine
  group: The rune poem’s 29
  nameMeaning: Ice
  keywords: Ice, beauty, careful footing
  history: |
    A single upright stroke, this rune wrote i in England as it did wherever runes were used. Its name has come down to us as “ice”, with only the vowel changed. The stanza is among the most admired in the poem. Ice is bitterly cold and slippery, yet it glistens like glass and jewels, a floor made by frost and beautiful to see. [[rune-poems/old-english-rune-poem/11]]
  meaning: Modern readings make it a time of waiting, or something attractive that offers poor footing. It is also used as a focus for stilling the mind.
  poemPassageIds:
    - rune-poems/old-english-rune-poem/11
  relatedRuneIds: [elder-isa, younger-iss]
  linkedIds: [runes]
  source: Old English Rune Poem; R. I. Page, An Introduction to English Runes

- id: anglosaxon-ger
  script: anglosaxon
  glyph: ᛄ
  name: Gēr
  altNames: [Ger, Gear]
  transliteration: j
  sound: y as in year
  group: The rune poem’s 29
  nameMeaning: Year, harvest
  keywords: Harvest, hope, plenty for all
  history: |
    This rune wrote the sound at the start of “year”, which is also its name. The form shown here, a stave through a ring or diamond, belongs mainly to manuscripts; inscriptions generally use a star-like form instead. The poem makes it the hope of men, when God lets the soil give its bright fruits to the great and the needy alike. [[rune-poems/old-english-rune-poem/12]]
  meaning: Readers now take it as the reward of a full cycle of work, and as a reminder that a good harvest is meant to feed everybody.
  poemPassageIds:
    - rune-poems/old-english-rune-poem/12
  relatedRuneIds: [elder-jera, younger-ar, anglosaxon-ior]
  linkedIds: [runes]
  source: Old English Rune Poem; R. I. Page, An Introduction to English Runes

- id: anglosaxon-eoh
  script: anglosaxon
  glyph: ᛇ
  name: Ēoh
  altNames: [Eoh, Ih]
  transliteration: ï
  sound: i as in machine, or ch as in German ich
  group: The rune poem’s 29
  nameMeaning: Yew
  keywords: Yew, steadfastness, hidden fire
  history: |
    English carvers were unsure what to do with this inherited rune, and used it sometimes as a vowel and sometimes as a consonant. On the Ruthwell Cross it writes the rough sound in the middle of the word for “almighty”. The poem describes the yew as a tree with rough bark, hard and firmly rooted, a keeper of fire and a joy on the family land. [[rune-poems/old-english-rune-poem/13]]
  meaning: It stands in modern use for reliability under a rough exterior. The old yews of English churchyards have also given it a link with memory and ancestors.
  poemPassageIds:
    - rune-poems/old-english-rune-poem/13
  relatedRuneIds: [elder-eihwaz]
  linkedIds: [runes]
  source: Old English Rune Poem; R. I. Page, An Introduction to English Runes

- id: anglosaxon-peord
  script: anglosaxon
  glyph: ᛈ
  name: Peorð
  altNames: [Peorth, Peord]
  transliteration: p
  sound: p as in pot
  group: The rune poem’s 29
  nameMeaning: Unknown
  keywords: Play, laughter, company
  history: |
    The English kept the p-rune in real use, and it appears on seventh-century coins in the name Pada. Its own name occurs nowhere as an ordinary word, so its meaning has to be guessed from a stanza with a gap in it. Whatever peorð was, it meant play and laughter for proud warriors sitting together in the beer hall. [[rune-poems/old-english-rune-poem/14]] A board game is a common suggestion.
  meaning: Modern readers of the English row usually take it as recreation and good fellowship, with an element of luck, as in any game worth playing.
  poemPassageIds:
    - rune-poems/old-english-rune-poem/14
  relatedRuneIds: [elder-perthro, anglosaxon-cweord]
  linkedIds: [runes, sumbel]
  source: Old English Rune Poem; R. I. Page, An Introduction to English Runes

- id: anglosaxon-eolhx
  script: anglosaxon
  glyph: ᛉ
  name: Eolhx
  altNames: [Eolh, Eolh-secg, Ilcs]
  transliteration: x
  sound: x as in axe
  group: The rune poem’s 29
  nameMeaning: Elk-sedge
  keywords: Sedge, self-defence, keeping clear
  history: |
    The sound that this rune first wrote had vanished from English, so scholars gave it the job of the Latin letter x. It has that value on St Cuthbert’s coffin, in an abbreviation of the name of Christ. Manuscripts garble its name. The poem understands it as elk-sedge, which grows in the fen and bloodies anyone who grabs it. [[rune-poems/old-english-rune-poem/15]]
  meaning: It is used today as a sign of protection, of a quiet kind that harms nobody who leaves it alone. Readers also take it as advice not to snatch.
  poemPassageIds:
    - rune-poems/old-english-rune-poem/15
  relatedRuneIds: [elder-algiz, younger-yr]
  linkedIds: [runes]
  source: Old English Rune Poem; R. I. Page, An Introduction to English Runes

- id: anglosaxon-sigel
  script: anglosaxon
  glyph: ᛋ
  name: Sigel
  altNames: [Sigil, Sygel]
  transliteration: s
  sound: s as in sun, or z between vowels
  group: The rune poem’s 29
  nameMeaning: Sun
  keywords: Sun, guidance, safe arrival
  history: |
    The s-rune is usually an upright zigzag in England, though a form like a tick on a stave is also found, as on St Cuthbert’s coffin. Its name is a poetic word for the sun. The poem sees it from the deck of a ship, as the constant hope of seamen crossing the fish’s bath until their sea-stallion brings them to land. [[rune-poems/old-english-rune-poem/16]]
  meaning: Modern readers take it as hope and a sense of direction in the middle of a long undertaking, with a promise that there is land ahead.
  poemPassageIds:
    - rune-poems/old-english-rune-poem/16
  relatedRuneIds: [elder-sowilo, younger-sol]
  linkedIds: [runes, sunna]
  source: Old English Rune Poem; R. I. Page, An Introduction to English Runes

- id: anglosaxon-tir
  script: anglosaxon
  glyph: ᛏ
  name: Tīr
  altNames: [Tir, Tiw, Ti]
  transliteration: t
  sound: t as in top
  group: The rune poem’s 29
  nameMeaning: Glory; earlier the god Tiw
  keywords: Guiding star, faith, constancy
  history: |
    The t-rune once bore the name of the god Tiw, and signs like it are stamped or cut on some early English cremation urns, perhaps in his honour. In the Christian poem the name has become tīr, a word for glory. It is described as a sign that keeps faith with princes and holds its course above the mists of night, apparently a star or constellation. [[rune-poems/old-english-rune-poem/17]]
  meaning: Today it is often identified with the Pole Star, and read as loyalty to a principle. Anglo-Saxon Heathens use it as the sign of Tiw.
  poemPassageIds:
    - rune-poems/old-english-rune-poem/17
  relatedRuneIds: [elder-tiwaz, younger-tyr]
  linkedIds: [runes, tiw]
  source: Old English Rune Poem; R. I. Page, An Introduction to English Runes

- id: anglosaxon-beorc
  script: anglosaxon
  glyph: ᛒ
  name: Beorc
  altNames: [Berc]
  transliteration: b
  sound: b as in birch
  group: The rune poem’s 29
  nameMeaning: Birch
  keywords: Shoots, beauty, renewal
  history: |
    This rune wrote b, and begins the name Beagnoþ on a long knife from the Thames that is inlaid with a whole futhorc of twenty-eight letters. The name means birch, but the poem’s tree bears no fruit, sends up shoots without seed and touches the sky with its crown. [[rune-poems/old-english-rune-poem/18]] Some scholars think that the poet had a poplar in mind, since poplars spread by suckers.
  meaning: It is read nowadays as renewal and healing, and, from the tree that needs no seed, as creativity that finds its own way to spread.
  poemPassageIds:
    - rune-poems/old-english-rune-poem/18
  relatedRuneIds: [elder-berkano, younger-bjarkan]
  linkedIds: [runes]
  source: Old English Rune Poem; R. I. Page, An Introduction to English Runes

- id: anglosaxon-eh
  script: anglosaxon
  glyph: ᛖ
  name: Eh
  altNames: [Eoh]
  transliteration: e
  sound: e as in bed
  group: The rune poem’s 29
  nameMeaning: Horse
  keywords: Horse, pride, freedom to move
  history: |
    The English kept the e-rune, shaped like a Roman M, after Scandinavia had given it up. Its name is an old poetic word for a warhorse. The poem shows the animal as a status symbol, stepping proudly while rich men on horseback exchange words around it, and adds that for the restless a horse is always a comfort. [[rune-poems/old-english-rune-poem/19]]
  meaning: Modern users read it as partnership and mobility, and sometimes as permission to ease a restless mood by getting out and going somewhere.
  poemPassageIds:
    - rune-poems/old-english-rune-poem/19
  relatedRuneIds: [elder-ehwaz]
  linkedIds: [runes, hengest-and-horsa]
  source: Old English Rune Poem; R. I. Page, An Introduction to English Runes

- id: anglosaxon-mann
  script: anglosaxon
  glyph: ᛗ
  name: Mann
  altNames: [Man, Mon]
  transliteration: m
  sound: m as in man
  group: The rune poem’s 29
  nameMeaning: Human being
  keywords: Kinship, mirth, mortality
  history: |
    The m-rune kept its two staves in England, and is easy to mistake for the d-rune. Its name meant a person of either sex, and scribes sometimes wrote the rune in place of the word, as in the poem The Ruin. Its stanza is sombre. A man in his mirth is dear to his kin, but each must fail the other, because the Lord commits the poor flesh to the earth. [[rune-poems/old-english-rune-poem/20]]
  meaning: In current practice it stands for human ties and human limits, and is taken as a prompt to value people while you have them.
  poemPassageIds:
    - rune-poems/old-english-rune-poem/20
  relatedRuneIds: [elder-mannaz, younger-madr]
  linkedIds: [runes]
  source: Old English Rune Poem; R. I. Page, An Introduction to English Runes

- id: anglosaxon-lagu
  script: anglosaxon
  glyph: ᛚ
  name: Lagu
  transliteration: l
  sound: l as in lake
  group: The rune poem’s 29
  nameMeaning: Water, sea
  keywords: Sea, venture, uncertainty
  history: |
    This rune wrote l, and its name is a poetic word for the sea or any body of water. Cynewulf uses it in that sense in his runic signatures. The poem gives a landsman’s view of a voyage. The water seems to go on for ever, the boat is unsteady, the waves are terrifying and the sea-stallion pays no attention to its bridle. [[rune-poems/old-english-rune-poem/21]]
  meaning: Modern readers take it as deep feeling, or as a passage through circumstances that you cannot steer, in which the task is to stay afloat.
  poemPassageIds:
    - rune-poems/old-english-rune-poem/21
  relatedRuneIds: [elder-laguz, younger-logr]
  linkedIds: [runes]
  source: Old English Rune Poem; R. I. Page, An Introduction to English Runes

- id: anglosaxon-ing
  script: anglosaxon
  glyph: ᛝ
  name: Ing
  transliteration: ŋ
  sound: ng as in finger
  group: The rune poem’s 29
  nameMeaning: The god or hero Ing
  keywords: Arrival, departure, fertility
  history: |
    The English form of the ng-rune is a full-height lattice, like one x on top of another. Its stanza is the only English account of Ing. He was first seen among the East Danes, and later went away over the wave with his wagon running after him. [[rune-poems/old-english-rune-poem/22]] Beowulf calls the Danes Ingwine, “friends of Ing”, and he is often identified with the Norse Yngvi-Freyr.
  meaning: Anglo-Saxon Heathens use it as the sign of Ing, honoured as a god of peace and harvest. In readings it suggests a good influence that comes and moves on.
  poemPassageIds:
    - rune-poems/old-english-rune-poem/22
  relatedRuneIds: [elder-ingwaz]
  linkedIds: [runes, ing, freyr]
  source: Old English Rune Poem; R. I. Page, An Introduction to English Runes

- id: anglosaxon-ethel
  script: anglosaxon
  glyph: ᛟ
  name: Ēðel
  altNames: [Ethel, Eþel, Œþel, Oethel]
  transliteration: œ
  sound: œ as in French peu, later e
  group: The rune poem’s 29
  nameMeaning: Homeland, estate
  keywords: Home, rights, belonging
  history: |
    This is the old o-rune. As the first vowel of its name shifted in English, the rune came to write œ, and a new sign took over o. It stands for the word “homeland” three times in the manuscript of Beowulf. The poem says that home is very dear to every man, if he can enjoy what is right and fitting there in lasting plenty. [[rune-poems/old-english-rune-poem/23]]
  meaning: It is read today as home and the peace to enjoy it. Racist groups have misused the sign, but the stanza says that home is dear to every man.
  poemPassageIds:
    - rune-poems/old-english-rune-poem/23
  relatedRuneIds: [elder-othala]
  linkedIds: [runes, beowulf, misuse-of-runes]
  source: Old English Rune Poem; R. I. Page, An Introduction to English Runes

- id: anglosaxon-daeg
  script: anglosaxon
  glyph: ᛞ
  name: Dæg
  altNames: [Daeg]
  transliteration: d
  sound: d as in day
  group: The rune poem’s 29
  nameMeaning: Day
  keywords: Daylight, hope, common good
  history: |
    The d-rune is two staves joined by a cross. A tenth-century priest, Aldred, often wrote it for the word “day” in his English glosses to Latin service books. In the poem it is twenty-fourth, the last of the inherited runes. Day is the Lord’s messenger and the Creator’s glorious light, bringing mirth and hope to the fortunate and the wretched, and of use to all. [[rune-poems/old-english-rune-poem/24]]
  meaning: Modern readers take it as clarity and a fresh chance, and note that daylight is the one kind of wealth that is handed to everybody equally.
  poemPassageIds:
    - rune-poems/old-english-rune-poem/24
  relatedRuneIds: [elder-dagaz]
  linkedIds: [runes]
  source: Old English Rune Poem; R. I. Page, An Introduction to English Runes

- id: anglosaxon-ac
  script: anglosaxon
  glyph: ᚪ
  name: Āc
  altNames: [Ac]
  transliteration: a
  sound: a as in father
  group: The rune poem’s 29
  nameMeaning: Oak
  keywords: Oak, provision, trustworthiness
  history: |
    This is one of the first new runes, made from the old a-rune and shared with the Frisians. It wrote the back a, once the old sign had moved on to æ. Its stanza is nearly a riddle. The oak is fodder for flesh, since acorns fatten pigs, and it also travels over the gannet’s bath as a ship, where the ocean tests whether it keeps faith. [[rune-poems/old-english-rune-poem/25]]
  meaning: Those who read with the futhorc take it as slow-grown strength and many-sided usefulness, and as a test that will show whether something is soundly built.
  poemPassageIds:
    - rune-poems/old-english-rune-poem/25
  relatedRuneIds: [elder-ansuz, younger-oss, anglosaxon-os, anglosaxon-aesc]
  linkedIds: [runes]
  source: Old English Rune Poem; R. I. Page, An Introduction to English Runes

- id: anglosaxon-aesc
  script: anglosaxon
  glyph: ᚫ
  name: Æsc
  altNames: [Aesc, Ash]
  transliteration: æ
  sound: a as in ash
  group: The rune poem’s 29
  nameMeaning: Ash tree
  keywords: Ash, firmness, resistance
  history: |
    This rune has the exact shape of the older ansuz, but a new name and the fronted vowel that English had developed. The letter æ is still called ash after it. The poem praises a very tall tree, firm on its footing, that holds its ground though many men attack it. [[rune-poems/old-english-rune-poem/26]] There is a pun here, because æsc also meant a spear with an ash shaft.
  meaning: It is read now as standing firm under pressure. Some connect it with the Norse world tree, although no English source mentions such a tree.
  poemPassageIds:
    - rune-poems/old-english-rune-poem/26
  relatedRuneIds: [elder-ansuz, younger-oss, anglosaxon-os, anglosaxon-ac]
  linkedIds: [runes, yggdrasil]
  source: Old English Rune Poem; R. I. Page, An Introduction to English Runes

- id: anglosaxon-yr
  script: anglosaxon
  glyph: ᚣ
  name: Ȳr
  altNames: [Yr]
  transliteration: y
  sound: y as in French tu
  group: The rune poem’s 29
  nameMeaning: Bow (uncertain)
  keywords: Equipment, skill, readiness
  history: |
    English developed a new vowel out of u, and carvers wrote it by putting a small stroke inside the u-rune. It is the second letter of Cynewulf’s name in his runic signatures. The poem calls ȳr a piece of war gear, a joy to noblemen, which looks fine on a horse and is reliable on a journey. [[rune-poems/old-english-rune-poem/27]] A bow is the usual guess, from the Norse rune name; a saddle and an axe have also been proposed.
  meaning: Modern readers generally accept the bow, and take the rune as practised skill and the value of good tools kept ready for use.
  poemPassageIds:
    - rune-poems/old-english-rune-poem/27
  relatedRuneIds: [anglosaxon-ur, younger-yr]
  linkedIds: [runes]
  source: Old English Rune Poem; R. I. Page, An Introduction to English Runes

- id: anglosaxon-ior
  script: anglosaxon
  glyph: ᛡ
  name: Īor
  altNames: [Ior, Iar]
  transliteration: io
  sound: io, a glide from i to o
  group: The rune poem’s 29
  nameMeaning: A river creature (uncertain)
  keywords: Two worlds, adaptability, ease
  history: |
    In inscriptions this star-like sign is simply the usual form of the j-rune. Manuscript lists treat it as a separate letter, with the value io and a name that is otherwise unknown. The poem says that it is a river fish which nevertheless feeds on land, and lives happily in a fine home surrounded by water. [[rune-poems/old-english-rune-poem/28]] The eel and the beaver have both been suggested.
  meaning: It is read today as being at home in two elements, such as two places or callings. Some link it with the Norse world serpent, which the poem does not support.
  poemPassageIds:
    - rune-poems/old-english-rune-poem/28
  relatedRuneIds: [anglosaxon-ger]
  linkedIds: [runes]
  source: Old English Rune Poem; R. I. Page, An Introduction to English Runes

- id: anglosaxon-ear
  script: anglosaxon
  glyph: ᛠ
  name: Ēar
  altNames: [Ear]
  transliteration: ea
  sound: ea, a glide from the a of ash
  group: The rune poem’s 29
  nameMeaning: Earth, grave
  keywords: Earth, endings, rest
  history: |
    This added rune wrote a common Old English diphthong, and was in real use: it occurs on the Ruthwell Cross and in the name Beagnoþ on the Thames knife. Its name probably means earth. The poet saved it for the end, and made it the grave, where the body cools and takes the soil as its bedmate, and where fruits fall, joys depart and pledges fail. [[rune-poems/old-english-rune-poem/29]]
  meaning: Modern readers take it as the natural end of something and the need to let it rest. Like the Death card in tarot, it is not treated as a literal prediction.
  poemPassageIds:
    - rune-poems/old-english-rune-poem/29
  linkedIds: [runes, afterlife]
  source: Old English Rune Poem; R. I. Page, An Introduction to English Runes

- id: anglosaxon-cweord
  script: anglosaxon
  glyph: ᛢ
  name: Cweorð
  altNames: [Cweorth, Cweord]
  transliteration: q
  sound: kw as in queen
  group: Later additions
  nameMeaning: Unknown
  keywords: Manuscript rune, q, riddle
  history: |
    This rune is found only in manuscript lists and in no inscription. Scholars who were matching runes to the Latin alphabet needed something for q, a letter that English carvers did without. The name has no known meaning, and looks like a rhyme made up to follow peorð, as q follows p. There is no stanza for it in the rune poem.
  meaning: Some modern books call it a fire rune and read it as a funeral pyre or a purifying flame. That meaning has no medieval source.
  relatedRuneIds: [anglosaxon-peord]
  linkedIds: [runes]
  source: Manuscript rune lists; R. I. Page, An Introduction to English Runes

- id: anglosaxon-calc
  script: anglosaxon
  glyph: ᛣ
  name: Calc
  altNames: [Kalk]
  transliteration: k
  sound: k as in keep
  group: Later additions
  nameMeaning: Chalk, chalice or sandal (uncertain)
  keywords: Cup, hard k, northern rune
  history: |
    When the sound of the old c-rune split into k and ch, northern carvers added a second branch to it to mark the hard k. The new rune appears on the eighth-century Ruthwell Cross, where it begins the name of Christ. Its own name comes from manuscripts and could mean chalk, a chalice or a sandal. The rune poem has no verse to settle the matter.
  meaning: Modern readers usually choose the chalice, seeing an upturned cup in the shape, and take it as an offering made or something completed.
  relatedRuneIds: [anglosaxon-cen, anglosaxon-cealc]
  linkedIds: [runes]
  source: Ruthwell Cross; manuscript rune lists; R. I. Page, An Introduction to English Runes

- id: anglosaxon-stan
  script: anglosaxon
  glyph: ᛥ
  name: Stān
  altNames: [Stan]
  transliteration: st
  sound: st as in stone
  group: Later additions
  nameMeaning: Stone
  keywords: Stone, solidity, obstacle
  history: |
    Stān is the ordinary Old English word for a stone, and the rune is given the value st. It is known from manuscript lists, and no English carver is known to have used it; inscriptions write s and t separately. It may be a learned invention, made to fill out the row. The rune poem does not include it.
  meaning: In modern sets it is read from its name, as a foundation, a boundary marker or a rock in the path. No older interpretation is recorded.
  linkedIds: [runes]
  source: Manuscript rune lists; R. I. Page, An Introduction to English Runes

- id: anglosaxon-gar
  script: anglosaxon
  glyph: ᚸ
  name: Gār
  altNames: [Gar]
  transliteration: ḡ
  sound: g as in go
  group: Later additions
  nameMeaning: Spear
  keywords: Spear, hard g, aim
  history: |
    This rune is an elaborated form of the g-rune, devised to mark the hard g once the old sign had come to write a y sound as well. It is used on the Ruthwell Cross, in the word for God among others. The name, “spear”, survives in “garlic” and in names such as Edgar. It has no stanza in the rune poem.
  meaning: Modern readers associate it with the spear of Woden or Óðinn. Some set it apart from the other runes, as a centre point or a sign that the answer is withheld.
  relatedRuneIds: [anglosaxon-gyfu]
  linkedIds: [runes, woden, gungnir]
  source: Ruthwell Cross; manuscript rune lists; R. I. Page, An Introduction to English Runes

- id: anglosaxon-cealc
  script: anglosaxon
  glyph: ᛤ
  name: Cealc
  altNames: [Double calc]
  transliteration: k̄
  sound: k as in king
  group: Later additions
  nameMeaning: No recorded name; Cealc is a modern label
  keywords: Ruthwell Cross, fronted k
  history: |
    This sign is known only from the Ruthwell Cross in Dumfriesshire, which carries lines of a poem on the Crucifixion. It looks like a doubled calc, and seems to mark a k made further forward in the mouth, as in the word for “king”. No manuscript lists it or names it. Cealc is the label under which it is encoded for computers.
  meaning: It has no established meaning in modern divination, and most rune sets leave it out. Its interest lies in showing how closely one designer listened to speech.
  relatedRuneIds: [anglosaxon-cen, anglosaxon-calc]
  linkedIds: [runes]
  source: Ruthwell Cross; R. I. Page, An Introduction to English Runes
