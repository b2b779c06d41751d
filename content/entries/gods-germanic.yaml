- id: woden
  type: god
  category: english
  tradition: anglosaxon
  provenance: attested
  title: Woden
  altNames: [Wōden]
  pronunciation: WOH-den
  emblem: robe
  summary: Ancestor of English kings, who struck an adder into nine pieces
  role: Healing magic, royal ancestry
  linkedIds: [odin, wodan, hengest-and-horsa, thunor, frige]
  textLinks:
    - { name: Woden }
  body: |
    Woden is the English counterpart of Óðinn, and Wednesday is his day. Only one scrap of story about him survives in Old English: in the Nine Herbs Charm he takes nine “twigs of glory” and strikes an adder so that it flies into nine pieces. [[charms/nine-herbs-charm/1/9]]
    Bede (Ecclesiastical History 1.15) says that the royal families of many provinces traced their descent from him, as did Hengest and Horsa. The Christian poem Maxims I is curt: Woden made idols, but the Almighty made the heavens. His name survives in Wansdyke and Wednesbury. No Old English text gives him the one eye or the ravens of the Norse god.
  source: Nine Herbs Charm; Bede, Ecclesiastical History 1.15; Maxims I; place names

- id: thunor
  type: god
  category: english
  tradition: anglosaxon
  provenance: attested
  title: Thunor
  altNames: [Þunor, Thunaer]
  pronunciation: THOO-nor
  emblem: lightning-storm
  summary: The English thunder god, remembered in Thursday and in place names
  role: Thunder
  linkedIds: [thor, donar, woden, sacred-places]
  body: |
    Thunor is simply the Old English word for thunder, and the same name as Þórr and Donar. When the English took over the Roman week, he was given Jupiter’s day: Þunresdæg, Thursday.
    No myth about him was written down, so the best evidence is the map. Thundersley in Essex is his grove or clearing, and Thunderfield in Surrey his open land. Such names cluster in the Saxon south and in Kent. The goats, the chariot and the feud with the giants belong to Norse sources, and we cannot tell how much of them the English knew.
  source: Old English weekday names; English place names

- id: tiw
  type: god
  category: english
  tradition: anglosaxon
  provenance: attested
  title: Tiw
  altNames: [Tīw, Tig, Tiu, Tiwaz]
  pronunciation: TEE-oo
  emblem: polar-star
  summary: The god of Tuesday, whom English scribes matched with Mars
  role: War, to judge from his match with Mars
  linkedIds: [tyr, woden, runes]
  body: |
    Tiw bears the same name as the Norse Týr, from an ancient word for “god”. Early English word lists, such as the Épinal Glossary, use it to translate Mars, and the Roman day of Mars became Tiwesdæg, Tuesday. Tysoe in Warwickshire is usually explained as his spur of land.
    The t-rune once carried his name. In the Old English Rune Poem it is called Tir and seems to be a star, which keeps faith with princes and holds its course above the mists of night. [[rune-poems/old-english-rune-poem/17]] No English source tells of a wolf or a lost hand.
  source: Épinal Glossary; Old English Rune Poem 17; weekday and place names

- id: frige
  type: god
  category: english
  tradition: anglosaxon
  provenance: attested
  title: Frige
  altNames: [Frīg, Frig, Friia, Frija]
  pronunciation: FREE-yeh
  emblem: three-keys
  summary: The goddess of Friday, known in England by little but her name
  role: Love, to judge from her match with Venus
  linkedIds: [frigg, woden, wodan]
  body: |
    Old English Frigedæg, our Friday, translates the Roman day of Venus, and it is almost all the English evidence for this goddess. Her name is the same as that of the Norse Frigg and goes back to a word for “beloved”.
    Her German counterpart, Friia, chants over a lame foal in the second Merseburg Charm. [[charms/merseburg-charms/2]] That the English thought of her as Woden’s wife is a reasonable guess from Norse and Lombard stories, but no pagan English source survives to say so.
  source: Old English weekday names; Merseburg Charms 2; Origo gentis Langobardorum 1

- id: eostre
  type: god
  category: english
  tradition: anglosaxon
  provenance: attested
  title: Ēostre
  englishName: Eostre
  altNames: [Eastre, Ostara]
  pronunciation: AY-oh-streh
  emblem: sunrise
  summary: The goddess whose month gave Easter its English name
  role: Honoured with feasts in the April month
  linkedIds: [hretha, matronae, wheel-of-the-year]
  body: |
    Everything known of Ēostre comes from one passage. Bede, writing in 725 (De temporum ratione 15), says that the month answering to April was once called Eosturmonath after a goddess in whose honour feasts were held, and that the English now used her name for the Christian festival.
    The name is related to “east”, so she is often taken for a goddess of dawn. Some scholars have suspected Bede of guessing; others compare the Matronae Austriahenae, named on Roman-period altars found at Morken-Harff in the Rhineland. The German form Ostara is Jacob Grimm’s reconstruction (Deutsche Mythologie, 1835). No early source connects her with eggs or hares.
  source: Bede, De temporum ratione 15; Grimm, Deutsche Mythologie

- id: hretha
  type: god
  category: english
  tradition: anglosaxon
  provenance: attested
  title: Hretha
  altNames: [Rheda, Hrēþe, Hreda]
  pronunciation: HRAY-thah
  emblem: windy-stripes
  summary: A goddess of the March month, named only by Bede
  role: Received sacrifices in the March month
  linkedIds: [eostre, blot]
  body: |
    Bede (De temporum ratione 15) says that Hrethmonath, roughly March, took its name from a goddess to whom the English sacrificed at that season. He writes her name in Latin as Rheda, and tells us nothing more.
    It has been connected with Old English words for “glory”, “fierce” and “swift”. The warrior maiden or spirit of the March winds found in modern Pagan writing grows from those guesses and from her place in the calendar.
  source: Bede, De temporum ratione 15

- id: ing
  type: god
  category: english
  tradition: anglosaxon
  provenance: attested
  title: Ing
  altNames: [Ingui, Ingwaz]
  emblem: cartwheel
  summary: A god or hero who crossed the waves with his wagon behind him
  role: Divine ancestor or hero of the Danes
  linkedIds: [freyr, nerthus, mannus, runes]
  textLinks:
    - { name: Ing, only: [rune-poems/old-english-rune-poem] }
  body: |
    One stanza of the Old English Rune Poem holds his whole story. Ing was first seen among the East Danes, until he went away over the wave and his wagon ran after him. [[rune-poems/old-english-rune-poem/22]] The poet calls him a hero, not a god.
    Beowulf (lines 1044 and 1319) calls the Danes Ingwine, “friends of Ing”, and Tacitus (Germania 2) places a people called the Ingaevones nearest the ocean. Because Freyr is also called Yngvi, many scholars take the two for one god, and the wagon recalls that of Nerthus. Both links are inferences.
  source: Old English Rune Poem 22; Beowulf 1044, 1319; Tacitus, Germania 2

- id: seaxneat
  type: god
  category: english
  tradition: anglosaxon
  provenance: attested
  title: Seaxnēat
  englishName: Seaxneat
  altNames: [Saxnot, Saxnōt, Seaxnet]
  pronunciation: SAKS-nay-at
  emblem: broad-dagger
  summary: God of the Saxons and forefather of the kings of Essex
  role: Ancestor of the East Saxon kings
  linkedIds: [woden, donar, wodan, conversion]
  body: |
    Most English royal houses traced their line to Woden. The genealogy of the East Saxon kings goes back to Seaxnēat instead, and only later copies make him Woden’s son.
    He was known across the sea as well. The Old Saxon Baptismal Vow, from about the time of Charlemagne, makes the convert renounce three gods by name: Thunaer, Woden and Saxnot. The name may mean “companion of the Saxons” or “knife-companion”, from the seax, a single-edged blade. Scholars have tried to identify him with Týr or with Freyr, but no story survives to settle it.
  source: East Saxon royal genealogy; Old Saxon Baptismal Vow

- id: erce
  type: god
  category: english
  tradition: anglosaxon
  provenance: attested
  title: Erce
  altNames: [Mother of Earth]
  pronunciation: AIR-cheh
  emblem: plow
  summary: The “mother of earth” called on in a charm for barren fields
  role: Growth of crops, if she is a goddess at all
  linkedIds: [jord, nerthus, galdr]
  textLinks:
    - { name: Erce }
  body: |
    “Erce, Erce, Erce, mother of earth” begins a verse in the Æcerbot, an Old English rite for mending fields that will not grow. [[charms/aecerbot/1/12]] It is spoken once seed has been laid on the plough. [[charms/aecerbot/1/11]] As the first furrow is cut, the earth itself is greeted as “mother of men”. [[charms/aecerbot/1/16]] [[charms/aecerbot/1/17]]
    The rite as we have it is Christian, with four masses sung over turfs from the field. [[charms/aecerbot/1/4]] Erce may be the name of a forgotten goddess, or only a solemn cry whose meaning is lost. Nothing outside this charm decides the question.
  source: Æcerbot

- id: nerthus
  type: god
  category: continental
  tradition: germanic
  provenance: attested
  title: Nerthus
  altNames: [Terra Mater, Mother Earth, Hertha]
  pronunciation: NAIR-thoos
  emblem: cow
  summary: Earth goddess whose veiled wagon brought peace wherever it went
  role: Earth, peace
  hall: A grove on an island in the ocean
  attributes: A covered wagon drawn by cows
  linkedIds: [njordr, jord, ing, sacred-places]
  body: |
    Tacitus (Germania 40, written in AD 98) says that seven northern peoples, the Angles among them, worshipped Nerthus, “that is, Mother Earth”. In an island grove stood a wagon draped with a cloth, which only her priest might touch. When he sensed that she was present, he followed as cows drew her through the land. Wherever she came there was holiday: no one went to war, and all iron was shut away.
    Afterwards the wagon, the cloth and the goddess herself were washed in a hidden lake, which then swallowed the slaves who had washed them. Her name matches that of the Norse god Njörðr. Why one is female and the other male is unexplained.
  source: Tacitus, Germania 40

- id: donar
  type: god
  category: continental
  tradition: germanic
  provenance: attested
  title: Donar
  altNames: [Thunaer, Thonar, Donar’s Oak]
  pronunciation: DOH-nar
  emblem: lightning-tree
  summary: Thunder god of the German lands, linked with the oak that Boniface felled
  role: Thunder
  linkedIds: [thor, thunor, wodan, conversion]
  body: |
    Donar is the southern counterpart of Þórr, and German Donnerstag is his day. His name is scratched in runes, as Wigiþonar, on a brooch of about the sixth century from Nordendorf in Bavaria. Saxon converts renounced him as Thunaer in the Old Saxon Baptismal Vow.
    Willibald (Life of Boniface 6) tells how the missionary took an axe to a huge oak at Geismar in Hesse, in about 723. A blast from above split it in four, and he built a chapel to Saint Peter from the timber. Willibald’s Latin calls it the oak of Jupiter, which is usually understood to mean Donar.
  source: Nordendorf brooch I; Old Saxon Baptismal Vow; Willibald, Life of Boniface 6

- id: wodan
  type: god
  category: continental
  tradition: germanic
  provenance: attested
  title: Wodan
  altNames: [Wuotan, Wotan, Godan, Uuodan]
  pronunciation: VOH-dahn
  emblem: cloaked-figure-on-horseback
  summary: Healer of a lame foal and giver of victory to the Lombards
  role: Spells, victory
  linkedIds: [odin, woden, sinthgunt, sunna, donar]
  textLinks:
    - { name: Wodan }
  body: |
    Wodan is Óðinn as the peoples of the Continent knew him. In the second Merseburg Charm he goes to the wood with Phol and chants over a foal’s wrenched foot “as he well knew how”: bone to bone, blood to blood. [[charms/merseburg-charms/2]]
    The Lombards called him Godan. Their origin story (Origo gentis Langobardorum 1) says that he promised victory to the army he saw first at sunrise. His wife Frea turned his bed to face the east, where the women of her favoured side stood with their hair round their faces. “Who are these long-beards?” he asked, and having given them a name he had to give them the victory. He is probably the Mercury whom Tacitus (Germania 9) says the Germans worshipped most.
  source: Merseburg Charms 2; Origo gentis Langobardorum 1; Tacitus, Germania 9

- id: matronae
  type: god
  category: continental
  tradition: germanic
  provenance: attested
  title: Matronae
  englishName: The Mothers
  altNames: [Matres, Matrons, Aufaniae, Austriahenae]
  pronunciation: mah-TROH-nye
  emblem: fruit-bowl
  summary: Mother goddesses, carved in threes on altars of the Roman Rhineland
  role: Plenty, protection of families and places
  attributes: Baskets of fruit, great round headdresses
  linkedIds: [disir, norns, eostre, nehalennia, yule]
  body: |
    More than a thousand stones from the first centuries AD are dedicated to the Matronae or Matres, “the Mothers”, in the Rhineland, Gaul, northern Italy and Britain. On the Rhineland altars, such as those of the Aufaniae at Bonn, three women sit side by side with fruit in their laps. The outer two wear huge round headdresses, while the one between them has her hair loose.
    Their local titles are partly Germanic and partly Celtic, and many seem to name a place or a kindred. No myth survives. Scholars compare them with the Norse dísir, and with the English midwinter “night of the mothers” in Bede (De temporum ratione 15).
  source: Roman votive altars from Bonn, Pesch and Morken-Harff; Bede, De temporum ratione 15

- id: nehalennia
  type: god
  category: continental
  tradition: germanic
  provenance: attested
  title: Nehalennia
  pronunciation: nay-hah-LEN-ee-ah
  emblem: sitting-dog
  summary: Guardian of North Sea traders, whose altars came back out of the sea
  role: Safe sea crossings, trade, plenty
  attributes: A dog, a basket of fruit, a ship’s prow or rudder
  linkedIds: [matronae, njordr]
  body: |
    In January 1647 a storm uncovered dozens of carved stones on the beach at Domburg in Zeeland, and with them the name of a forgotten goddess. In 1970 a fisherman netted pieces of more near Colijnsplaat, where some two hundred altars were eventually raised.
    They date from the second and third centuries AD. Nehalennia usually sits in a short cape, with fruit beside her and a dog at her feet. The Latin inscriptions record vows paid by shippers and merchants, some of them trading with Britain, in thanks for cargoes kept safe. Whether her name is Germanic or Celtic is disputed, and no text tells a story of her.
  source: Altars from Domburg and Colijnsplaat; Rijksmuseum van Oudheden, Leiden

- id: tuisto
  type: god
  category: continental
  tradition: germanic
  provenance: attested
  title: Tuisto
  altNames: [Tuisco]
  pronunciation: too-ISS-toh
  emblem: ground-sprout
  summary: The earth-born god with whom the Germans began their history
  role: First ancestor
  kin:
    - { relation: Son, name: Mannus, entryId: mannus }
  linkedIds: [mannus, ymir, buri]
  body: |
    Tacitus (Germania 2) reports that the Germans had no history but their ancient songs, and that in these they celebrated Tuisto, a god born from the earth, and his son Mannus.
    The name is usually connected with the word “two”, and so may mean a twofold being. That has led scholars to compare him with Ymir, who produced offspring without a mate. [[prose-edda/gylfaginning/5/9]] The songs themselves are lost.
  source: Tacitus, Germania 2; Gylfaginning 5

- id: mannus
  type: god
  category: continental
  tradition: germanic
  provenance: attested
  title: Mannus
  pronunciation: MAHN-oos
  emblem: three-leaves
  summary: Son of Tuisto and forefather of three groups of peoples
  role: Founding ancestor
  kin:
    - { relation: Father, name: Tuisto, entryId: tuisto }
  linkedIds: [tuisto, ing, askr-and-embla]
  body: |
    His name is the word “man”, in its old sense of a human being. According to Tacitus (Germania 2), Mannus was the son of Tuisto and had three sons of his own. After them were named the Ingaevones by the ocean, the Herminones in the interior and the Istaevones, who made up the rest.
    Tacitus adds that some people counted more sons and more tribes, as the remoteness of the past allowed. He does not name the three, though the first is often thought to be Ing.
  source: Tacitus, Germania 2

- id: tamfana
  type: god
  category: continental
  tradition: germanic
  provenance: attested
  title: Tamfana
  altNames: [Tanfana]
  pronunciation: TAHM-fah-nah
  emblem: broken-pottery
  summary: A deity whose famous sanctuary the Romans levelled in AD 14
  role: Worshipped in the land of the Marsi
  linkedIds: [baduhenna, sacred-places]
  body: |
    In AD 14 the Roman general Germanicus fell on the villages of the Marsi, east of the Rhine, while they slept after a night of festival. Tacitus (Annals 1.50–51) says that he laid waste the country for fifty miles, and razed the most famous sanctuary of those peoples, which they called that of Tamfana.
    Nothing else is reliably recorded. The name is generally taken for that of a goddess, but its meaning is unknown, and the site has never been found.
  source: Tacitus, Annals 1.50–51

- id: baduhenna
  type: god
  category: continental
  tradition: germanic
  provenance: attested
  title: Baduhenna
  pronunciation: bah-doo-HEN-ah
  emblem: forest
  summary: Frisian goddess at whose grove nine hundred Romans fell
  role: Probably battle
  linkedIds: [tamfana, fosite, sacred-places]
  body: |
    When the Frisians rose against Roman tribute in AD 28, deserters brought word that nine hundred Romans had fought on into a second day and been cut down at a grove called Baduhenna’s. So says Tacitus (Annals 4.73), the only ancient writer to mention her.
    The first part of the name seems to be a Germanic word for battle, and the ending resembles the titles of the Rhineland mother goddesses. On that evidence alone she is taken for a goddess of war.
  source: Tacitus, Annals 4.72–73

- id: sinthgunt
  type: god
  category: continental
  tradition: germanic
  provenance: attested
  title: Sinthgunt
  altNames: [Sinhtgunt]
  pronunciation: SINT-goont
  emblem: falling-star
  summary: Sister of the sun, and first to chant over the injured foal
  role: Healing spells
  kin:
    - { relation: Sister, name: Sunna, entryId: sunna }
  linkedIds: [sunna, wodan, galdr]
  textLinks:
    - { name: Sinthgunt }
  body: |
    Sinthgunt appears once, in the Old High German second Merseburg Charm. When Balder’s foal wrenches its foot, she is the first to chant over it, and Sunna is named as her sister. [[charms/merseburg-charms/2]]
    The name may join words for “journey” and “battle”. Because her sister is the sun, she has been explained as the moon or a star, though the moon is male in Germanic tradition. She has no known Norse counterpart.
  source: Merseburg Charms 2

- id: sunna
  type: god
  category: continental
  tradition: germanic
  provenance: attested
  title: Sunna
  altNames: [Sunne]
  pronunciation: SOON-ah
  emblem: heraldic-sun
  summary: The sun as a goddess, named in an Old High German healing charm
  role: The sun
  kin:
    - { relation: Sister, name: Sinthgunt, entryId: sinthgunt }
  linkedIds: [sol, sinthgunt, wodan]
  textLinks:
    - { name: Sunna, only: [charms] }
  body: |
    Sunna is the ordinary Old High German word for the sun, a feminine noun. In the second Merseburg Charm, written down in the tenth century or thereabouts, she is a person, the sister of Sinthgunt. [[charms/merseburg-charms/2]] The wording leaves it unclear whether she joins in the chanting or is only named to identify her sister.
    The Norse called the sun goddess Sól, but they knew this name too: the dwarf Alvíss says that Sunna is what the gods call the sun. [[poetic-edda/alvissmal/16]]
  source: Merseburg Charms 2; Alvíssmál 16

- id: fosite
  type: god
  category: continental
  tradition: germanic
  provenance: attested
  title: Fosite
  altNames: [Fosete, Foseti]
  pronunciation: FOH-see-teh
  emblem: well
  summary: Frisian god of a holy island, where water was drawn in silence
  role: Lord of a sacred island and its spring
  hall: Fositesland
  linkedIds: [forseti, baduhenna, conversion, sacred-places]
  body: |
    Alcuin (Life of Willibrord 10–11) describes an island between the Frisians and the Danes, called Fositesland after the god whose shrines stood there. No one dared touch its cattle, or draw from its spring except in silence. Driven ashore by a storm, the missionary Willibrord baptised three people in the spring and had cattle killed for food. King Radbod cast lots for three days to choose who should die, and one of the party was put to death.
    Adam of Bremen (History 4.3) later identified the island with Heligoland. Fosite is often equated with the Norse Forseti, but the case rests chiefly on the likeness of the names.
  source: Alcuin, Life of Willibrord 10–11; Adam of Bremen, History of the Archbishops of Hamburg-Bremen 4.3

- id: alcis
  type: god
  category: continental
  tradition: germanic
  provenance: attested
  title: Alcis
  altNames: [Alci]
  pronunciation: AHL-kees
  emblem: gemini
  summary: Two young brother gods, worshipped in a grove without images
  role: Divine brothers
  linkedIds: [hengest-and-horsa, sacred-places]
  body: |
    Among the Naharvali, a people usually placed in what is now southern Poland, there was a grove of ancient holiness, whose priest dressed as a woman. Tacitus (Germania 43) says that its gods were called the Alcis, and that in Roman terms they were Castor and Pollux. They had no images, and were worshipped as brothers and as young men.
    Their name may be related to “elk”, or to a word for protection. Scholars set them beside other pairs of divine twins, and sometimes beside Hengest and Horsa.
  source: Tacitus, Germania 43
