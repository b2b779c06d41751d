- id: rhiannon
  type: god
  category: welsh
  tradition: celtic
  provenance: attested
  isMajor: true
  title: Rhiannon
  altNames: [Riannon, Rigantona]
  pronunciation: hree-AN-on
  emblem: dove
  summary: The rider no one can overtake, wronged queen of Dyfed
  role: Queen from the Otherworld, linked with horses and birds
  position: Lady of Dyfed in the First and Third Branches of the Mabinogi
  goal: To marry the man of her own choice
  hall: Arberth, in Dyfed
  attributes: Pale horse, bag that cannot be filled, singing birds
  kin:
    - { relation: Father, name: Hyfaidd the Old }
    - { relation: First husband, name: Pwyll, entryId: pwyll }
    - { relation: Second husband, name: Manawydan, entryId: manawydan }
    - { relation: Son, name: Pryderi }
  linkedIds: [pwyll, manawydan, birds-of-rhiannon, epona]
  textLinks:
    - { name: Rhiannon }
  body: |
    Rhiannon rides into the First Branch of the Mabinogi dressed in gold silk, on a tall pale horse that seems to amble and yet cannot be caught. She stops when Pwyll, lord of Dyfed, at last thinks to ask her, and remarks that it would have been better for his horse if he had asked sooner. She has come to choose him over a suitor she does not want. When he carelessly gives her away at their own wedding feast, it is she who devises the trick, a bag that no food can fill, which traps his rival Gwawl.
    ## The false charge
    In the same branch her son vanishes on the night of his birth. The women who should have been watching smear her with the blood of puppies and swear that she destroyed him. Her penance is to sit for seven years by the mounting block at Arberth, telling her story to strangers and offering to carry them to the court on her back. It ends early when Teyrnon, who found the baby on the night he saved his foal from a monstrous claw, brings the boy home. Her cry of relief gives him his name, Pryderi, “care”.
    ## The empty land
    In the Third Branch she is a widow and marries Manawydan. She follows Pryderi into an enchanted fort, sticks fast to a golden bowl and vanishes with him. Until her husband frees them she is made to wear the collars of asses that have been hauling hay. Her birds sing over the sea at Harlech in the Second Branch, and Culhwch and Olwen says that they wake the dead and lull the living to sleep.
    ## Was she a goddess?
    The medieval tales never say so. Scholars derive her name from a reconstructed Rigantona, “great, or divine, queen”, and compare the horses that surround her with those of the Gaulish Epona. The inference is widely accepted, and modern Pagans honour her as a goddess, but there is no evidence of an ancient cult.
  source: The Mabinogi, First, Second and Third Branches; Culhwch and Olwen

- id: arawn
  type: god
  category: welsh
  tradition: celtic
  provenance: attested
  title: Arawn
  pronunciation: AR-own, rhyming with “town”
  emblem: hunting-horn
  summary: Huntsman king of Annwn, who trades places with a mortal
  role: A king of the Otherworld
  hall: Annwn
  attributes: Grey horse, white hounds with red ears
  linkedIds: [annwn, pwyll, cwn-annwn, gwydion]
  textLinks:
    - { name: Arawn }
  body: |
    In the First Branch of the Mabinogi, Arawn is a king of Annwn who hunts in grey, with shining white, red-eared hounds. Pwyll insults him by driving the pack from its kill. To make amends he must live for a year in Arawn’s shape and then fight his rival Hafgan, giving one blow only, since a second would revive him. Arawn meanwhile rules Dyfed better than it was ever ruled. The two become firm friends, and the Fourth Branch says that the first pigs in the island were Arawn’s gift.
    The tale shows a courteous living king in a splendid country. The “god of the dead” found in modern books is an inference that it does not support.
  source: The Mabinogi, First and Fourth Branches

- id: bran-the-blessed
  type: god
  category: welsh
  tradition: celtic
  provenance: attested
  title: Brân the Blessed
  altNames: [Bran, Brân, Bendigeidfran, Bran the Blessed]
  pronunciation: BRAHN
  emblem: crown
  summary: Giant king of Britain, whose severed head guards the island
  role: King and protector of Britain
  attributes: Cauldron of rebirth
  kin:
    - { relation: Father, name: Llŷr }
    - { relation: Sister, name: Branwen, entryId: branwen }
    - { relation: Brother, name: Manawydan, entryId: manawydan }
  linkedIds: [branwen, manawydan, birds-of-rhiannon]
  textLinks:
    - { name: Brân }
  body: |
    Brân, “crow” or “raven”, is called Bendigeidfran in the Second Branch of the Mabinogi. He is king of Britain, and too large for any house or ship. To avenge his sister Branwen he wades to Ireland, and lies down across a river so that his army can cross on his back. Wounded in the foot by a poisoned spear, he orders the seven survivors to cut off his head. It keeps them cheerful company for eighty-seven years, and is then buried in London’s White Hill, facing France.
    Welsh Triad 37, in its Red Book version, says that it kept invaders away until Arthur dug it up, wanting no defence but his own. That Brân was once a god is a modern inference, and the link with the ravens of the Tower of London is modern too.
  source: The Mabinogi, Second Branch; Welsh Triads

- id: branwen
  type: god
  category: welsh
  tradition: celtic
  provenance: attested
  title: Branwen
  altNames: [Branwen ferch Llŷr, Bronwen]
  pronunciation: BRAN-wen
  emblem: finch
  summary: The wronged queen who sends a starling over the sea
  role: Queen of Ireland, given in marriage to make peace
  kin:
    - { relation: Father, name: Llŷr }
    - { relation: Brother, name: Brân the Blessed, entryId: bran-the-blessed }
    - { relation: Brother, name: Manawydan, entryId: manawydan }
    - { relation: Husband, name: Matholwch }
    - { relation: Son, name: Gwern }
  linkedIds: [bran-the-blessed, manawydan]
  textLinks:
    - { name: Branwen }
  body: |
    In the Second Branch of the Mabinogi, Branwen, sister of Brân the Blessed, marries Matholwch, king of Ireland. Her half-brother Efnysien maims the bridegroom’s horses, and she is later made to pay for it: she is sent to the kitchen, where the butcher strikes her every day. She rears a starling, teaches it to speak and sends it to her brother with a letter. The war that follows kills her son and almost everyone else. Back in Anglesey she cries that two good islands have been laid waste because of her, and her heart breaks.
    A Bronze Age mound beside the river Alaw is known as her grave, Bedd Branwen. She is wholly human in the tale; the “goddess of love” is a modern idea.
  source: The Mabinogi, Second Branch

- id: manawydan
  type: god
  category: welsh
  tradition: celtic
  provenance: attested
  title: Manawydan
  altNames: [Manawyddan, Manawydan fab Llŷr]
  pronunciation: man-ah-WUD-an
  emblem: seated-mouse
  summary: The patient craftsman who frees Dyfed by threatening to hang a mouse
  role: Counsel, craft, patience
  kin:
    - { relation: Father, name: Llŷr }
    - { relation: Brother, name: Brân the Blessed, entryId: bran-the-blessed }
    - { relation: Sister, name: Branwen, entryId: branwen }
    - { relation: Wife, name: Rhiannon, entryId: rhiannon }
  linkedIds: [rhiannon, bran-the-blessed, manannan]
  textLinks:
    - { name: Manawydan }
  body: |
    Manawydan is one of the seven who come back from Ireland in the Second Branch of the Mabinogi. In the Third he marries Rhiannon, and when a mist empties Dyfed he earns a living in England by making saddles, shields and shoes, moving on each time rather than fight his jealous rivals. Later an army of mice strips his wheat. He catches one and solemnly builds it a gallows, refusing the ransoms of a clerk, a priest and a bishop. The mouse is the pregnant wife of the enchanter Llwyd, who must lift the spell and release Rhiannon and Pryderi.
    His name answers to that of the Irish Manannán, and his divinity is inferred from the likeness. The Welsh tales give him no power over the sea.
  source: The Mabinogi, Second and Third Branches

- id: arianrhod
  type: god
  category: welsh
  tradition: celtic
  provenance: attested
  title: Arianrhod
  altNames: [Aranrhod, Arianrod]
  pronunciation: ar-YAN-hrod
  emblem: star-swirl
  summary: The mother who denies her son a name, weapons and a wife
  role: Lady of a sea fortress, layer of destinies
  hall: Caer Arianrhod
  kin:
    - { relation: Mother, name: Dôn, entryId: don }
    - { relation: Brother, name: Gwydion, entryId: gwydion }
    - { relation: Son, name: Lleu, entryId: lleu }
    - { relation: Son, name: Dylan }
  linkedIds: [lleu, gwydion, math, don]
  textLinks:
    - { name: Arianrhod }
  body: |
    In the Fourth Branch of the Mabinogi, where she is called Aranrhod, she is made to step over the wand of Math to prove that she is a virgin. She drops a sturdy boy, Dylan, who takes to the sea, and a small something that Gwydion hides in a chest. Shamed, she swears that this second child shall have no name or weapons unless she gives them, and no wife of any race on earth. He becomes Lleu in spite of her.
    A reef off the coast of Gwynedd is called Caer Arianrhod, and so, in later Welsh, is the constellation of the Northern Crown. Her name is often read as “silver wheel”. The goddess of the moon and of rebirth is a modern creation, which owes much to Robert Graves’s The White Goddess (1948).
  source: The Mabinogi, Fourth Branch

- id: gwydion
  type: god
  category: welsh
  tradition: celtic
  provenance: attested
  title: Gwydion
  altNames: [Gwydion fab Dôn, Gwydyon]
  pronunciation: GWID-yon
  emblem: wizard-staff
  summary: Magician, trickster and the best storyteller in the world
  role: Illusion, storytelling
  kin:
    - { relation: Mother, name: Dôn, entryId: don }
    - { relation: Uncle, name: Math, entryId: math }
    - { relation: Sister, name: Arianrhod, entryId: arianrhod }
    - { relation: Nephew, name: Lleu, entryId: lleu }
  linkedIds: [math, lleu, arianrhod, blodeuwedd, don]
  textLinks:
    - { name: Gwydion }
  body: |
    Gwydion drives the plot of the Fourth Branch of the Mabinogi. He cheats Pryderi of his pigs with horses and hounds conjured for a day, starting a war so that his brother Gilfaethwy can rape the maiden Goewin, and then kills Pryderi by strength and magic. Math punishes the brothers by making them breed together for three years as deer, wild pigs and wolves.
    Afterwards he is a devoted guardian to Lleu. He tricks Arianrhod into naming and arming the boy, helps to make Blodeuwedd, and sings him down from an oak when he has become a wounded eagle. In the poem Cad Goddau, in the Book of Taliesin, he enchants trees into an army. Later Welsh calls the Milky Way Caer Gwydion. The texts present a wizard; the god is a modern inference.
  source: The Mabinogi, Fourth Branch; Book of Taliesin

- id: lleu
  type: god
  category: welsh
  tradition: celtic
  provenance: attested
  title: Lleu
  altNames: [Lleu Llaw Gyffes, Llew, Llew Llaw Gyffes]
  pronunciation: HLAY
  emblem: eagle-head
  summary: The fair one with the skilful hand, almost impossible to kill
  role: Skill, lordship
  hall: Mur Castell, in Ardudwy
  kin:
    - { relation: Mother, name: Arianrhod, entryId: arianrhod }
    - { relation: Uncle, name: Gwydion, entryId: gwydion }
    - { relation: Wife, name: Blodeuwedd, entryId: blodeuwedd }
  linkedIds: [arianrhod, gwydion, blodeuwedd, math, lugh]
  textLinks:
    - { name: Lleu }
  body: |
    Lleu Llaw Gyffes gets his name in the Fourth Branch of the Mabinogi, when his mother Arianrhod sees him hit a wren in the leg and exclaims at the fair one’s skilful hand. He cannot be killed indoors or out, on horseback or on foot, and only by a spear that has been a year in the making. His wife Blodeuwedd coaxes the secret from him, and her lover Gronw strikes. Lleu flies off as an eagle, until Gwydion finds and restores him. He then kills Gronw with a cast that passes through a stone, and becomes lord of Gwynedd.
    The tale treats him as a nobleman. Scholars infer a god behind him because his name corresponds to that of the Irish Lugh.
  source: The Mabinogi, Fourth Branch

- id: blodeuwedd
  type: god
  category: welsh
  tradition: celtic
  provenance: attested
  title: Blodeuwedd
  altNames: [Blodeuedd, Flower-face]
  pronunciation: blod-AY-weth
  emblem: barn-owl
  summary: The woman made of flowers and turned into an owl
  role: The conjured bride
  kin:
    - { relation: Husband, name: Lleu, entryId: lleu }
    - { relation: Lover, name: Gronw Pebr }
  linkedIds: [lleu, gwydion, math]
  textLinks:
    - { name: Blodeuwedd }
    - { name: Blodeuedd }
  body: |
    Because Lleu may have no human wife, Math and Gwydion make him one from the flowers of oak, broom and meadowsweet. The Fourth Branch of the Mabinogi names her Blodeuedd, “flowers”. While her husband is away she falls in love with Gronw Pebr, lord of Penllyn, and together they plot his death. Gwydion overtakes her as she flees and turns her into an owl, which dares not show its face by day and is hated by all other birds. From then on she is Blodeuwedd, “flower face”.
    Nothing medieval makes her divine. Her place as a goddess of spring is modern, as is the sympathy of many writers for a wife who was never asked.
  source: The Mabinogi, Fourth Branch

- id: math
  type: god
  category: welsh
  tradition: celtic
  provenance: attested
  title: Math
  altNames: [Math fab Mathonwy, Math son of Mathonwy]
  pronunciation: MAHTH
  emblem: crystal-wand
  summary: Wizard lord of Gwynedd, who hears every whisper on the wind
  role: Magic, judgement
  hall: Caer Dathyl
  attributes: Wand
  kin:
    - { relation: Sister, name: Dôn, entryId: don }
    - { relation: Nephew, name: Gwydion, entryId: gwydion }
    - { relation: Wife, name: Goewin }
  linkedIds: [gwydion, arianrhod, lleu, blodeuwedd]
  textLinks:
    - { name: Math, only: [retold-tales] }
  body: |
    Math son of Mathonwy rules Gwynedd in the Fourth Branch of the Mabinogi, which is known by his name. Except in time of war he cannot live unless his feet rest in a virgin’s lap, and he hears any whisper that the wind catches. When his footholder Goewin is raped through the scheming of Gwydion, he marries her, gives her authority over his realm, and turns his two guilty nephews into beasts for three years. His wand also tests Arianrhod, and he joins in making a wife of flowers for Lleu.
    The tale never explains his strange condition. It presents him as a mortal enchanter, and only modern interpreters have called him a god.
  source: The Mabinogi, Fourth Branch

- id: don
  type: god
  category: welsh
  tradition: celtic
  provenance: attested
  title: Dôn
  altNames: [Don, Children of Dôn]
  pronunciation: DOHN
  emblem: tree-branch
  summary: Mother of the magicians of Gwynedd, known only through her children
  role: Ancestral mother
  kin:
    - { relation: Brother, name: Math, entryId: math }
    - { relation: Son, name: Gwydion, entryId: gwydion }
    - { relation: Daughter, name: Arianrhod, entryId: arianrhod }
    - { relation: Sons, name: "Gilfaethwy, Gofannon and Amaethon" }
  linkedIds: [gwydion, arianrhod, math, danu]
  textLinks:
    - { name: Dôn }
  body: |
    Dôn never appears in person. The Fourth Branch of the Mabinogi implies that she is the sister of Math, and names Gwydion, Gilfaethwy and Arianrhod as her children. Culhwch and Olwen mentions two other sons, Gofannon and Amaethon, whose names mark them as a smith and a ploughman.
    Since this looks like a family of gods, scholars infer that she was a mother goddess. She has long been equated with the Irish Danu, but the connection between the two names is disputed.
  source: The Mabinogi, Fourth Branch; Culhwch and Olwen

- id: ceridwen
  type: god
  category: welsh
  tradition: celtic
  provenance: attested
  title: Ceridwen
  altNames: [Cerridwen, Caridwen, Kerritwen]
  pronunciation: keh-RID-wen
  emblem: bubbling-bowl
  summary: The enchantress whose cauldron brews poetic inspiration
  role: Inspiration, transformation
  hall: Penllyn, by Bala Lake
  attributes: Cauldron
  kin:
    - { relation: Husband, name: Tegid Foel }
    - { relation: Son, name: Morfran }
    - { relation: Daughter, name: Creirwy }
    - { relation: Son by rebirth, name: Taliesin, entryId: taliesin }
  linkedIds: [taliesin, modern-druidry, wicca]
  textLinks:
    - { name: Ceridwen }
  body: |
    Medieval Welsh poets treat Ceridwen as a source of awen, poetic inspiration. The Black Book of Carmarthen names her, and the Book of Taliesin speaks of her cauldron. Her story, Hanes Taliesin, survives only in copies of the sixteenth century and later. There she brews wisdom for a year and a day for her ugly son, but the three potent drops fall on the servant boy Gwion. She hunts him from shape to shape, swallows him as a grain of wheat, and bears him again as Taliesin.
    In these sources she is a sorceress and a kind of muse. Antiquaries, above all Edward Davies in 1809, promoted her to a great goddess of the Britons, and as a goddess she is now honoured in Wicca and modern Druidry.
  source: Black Book of Carmarthen; Book of Taliesin; Hanes Taliesin

- id: mabon
  type: god
  category: welsh
  tradition: celtic
  provenance: attested
  title: Mabon
  altNames: [Mabon ap Modron, Mabon fab Modron, Maponos, Maponus]
  pronunciation: MAB-on
  emblem: breaking-chain
  summary: The son stolen from his mother at three nights old
  role: Youth, hunting
  kin:
    - { relation: Mother, name: Modron }
  linkedIds: [culhwch, twrch-trwyth, aengus, wheel-of-the-year]
  body: |
    In Culhwch and Olwen, the boar Twrch Trwyth cannot be hunted without Mabon son of Modron, who was taken from his mother when three nights old. Arthur’s men ask the oldest animals in turn: a blackbird, a stag, an owl, an eagle and the salmon of Llyn Llyw. The salmon carries Cai and Gwrhyr to the wall at Gloucester behind which he is lamenting. Once freed, he snatches a razor from between the boar’s ears.
    The tale does not call him a god, but his name continues that of Maponos, “divine son”, who was equated with Apollo on Roman altars in northern Britain, and Modron continues Matrona, “divine mother”. He has no old connection with the autumn equinox, which the American Pagan Aidan Kelly named after him in the 1970s.
  source: Culhwch and Olwen; Roman inscriptions at Corbridge and Ribchester

- id: gwyn-ap-nudd
  type: god
  category: welsh
  tradition: celtic
  provenance: attested
  title: Gwyn ap Nudd
  altNames: [Gwynn ap Nudd, Gwyn fab Nudd, Gwyn]
  pronunciation: GWIN ap NEETH
  emblem: hound
  summary: Warrior and huntsman of Annwn, later king of the fairies
  role: Hunting, the Otherworld, witness of the slain
  attributes: The hound Dormach
  kin:
    - { relation: Father, name: Nudd }
  linkedIds: [annwn, cwn-annwn, tylwyth-teg, twrch-trwyth, nodens]
  body: |
    Culhwch and Olwen says that God put the fury of the demons of Annwn into Gwyn ap Nudd, lest the world be destroyed. He is needed for the hunting of Twrch Trwyth, and must fight Gwythyr for the maiden Creiddylad every May Day until Doomsday. In a poem in the Black Book of Carmarthen he tells how he has been present where the warriors of Britain fell.
    The sixteenth-century Life of St Collen makes him king of Annwn and of the fairies, with a castle on Glastonbury Tor that vanishes under holy water. Later folklore has him lead the spectral hounds. His divinity is a modern inference, helped by the fact that his father’s name descends from that of the god Nodens.
  source: Culhwch and Olwen; Black Book of Carmarthen; Buchedd Collen
