- id: cu-chulainn
  type: hero
  category: irish
  tradition: celtic
  provenance: attested
  isMajor: true
  title: Cú Chulainn
  altNames: [Cuchulainn, Cuchulain, Cúchulainn, Sétanta, Setanta, Hound of Ulster]
  pronunciation: koo KHUL-in
  emblem: spear-hook
  summary: The Hound of Ulster, who chose a short life and lasting fame
  role: Champion and defender of Ulster
  position: Foremost warrior of King Conchobar
  goal: Fame that will outlive him
  hall: Dún Delga, on the plain of Muirthemne
  attributes: The gae bolga, chariot, battle distortion
  kin:
    - { relation: Divine father, name: Lugh, entryId: lugh }
    - { relation: Mortal father, name: Súaltam }
    - { relation: Mother, name: Deichtine }
    - { relation: Wife, name: Emer }
    - { relation: Son, name: Connla }
  linkedIds: [lugh, scathach, medb, morrigan, macha, donn-cuailnge]
  textLinks:
    - { name: Cú Chulainn }
    - { name: Sétanta }
  body: |
    Cú Chulainn is the central hero of the Ulster tales. Compert Con Culainn (The Conception of Cú Chulainn) gives him the god Lugh for a father, as well as the mortal Súaltam, and names him Sétanta. In the boyhood deeds recounted in Táin Bó Cúailnge (The Cattle Raid of Cooley), he kills the guard dog of the smith Culann and offers to take its place, so becoming “Culann’s Hound”. At seven he hears that whoever takes up arms that day will be famous and short-lived, and goes straight to the king for weapons.
    ## The defence of Ulster
    In Tochmarc Emire (The Wooing of Emer) he trains overseas with the warrior woman Scáthach. His special weapon is the gae bolga, a spear that enters as one wound and opens into many barbs. When Medb invades in the Táin, the men of Ulster lie helpless under the curse of Macha, and at seventeen he holds off her army through the winter by single combats at the fords. The hardest is against his foster brother Fer Diad, whom he kills and bitterly laments.
    In his battle fury, the ríastrad or “distortion”, his body twists round inside its skin, one eye sinks into his head and the other bulges out, and a spout of dark blood rises from his skull.
    ## Two deaths
    In Aided Óenfhir Aífe (The Death of Aífe’s Only Son) a boy comes ashore and will not give his name. Cú Chulainn kills him for the honour of Ulster, although Emer has warned him that it is his own son.
    The tale of his own death, in the Book of Leinster, has his enemies trap him between two prohibitions: he may neither pass a hearth without eating nor eat dog. Weakened, and struck with his own spear by Lugaid, he ties himself to a pillar stone so as to die standing. No one dares approach until a bird settles on his shoulder. Oliver Sheppard’s bronze of the scene stands in Dublin’s General Post Office as a memorial of the 1916 Rising.
  source: Táin Bó Cúailnge; Compert Con Culainn; Tochmarc Emire; Aided Óenfhir Aífe; The Death of Cú Chulainn

- id: fionn
  type: hero
  category: irish
  tradition: celtic
  provenance: attested
  isMajor: true
  title: Fionn mac Cumhaill
  englishName: Finn McCool
  altNames: [Fionn, Finn, Find, Finn mac Cumaill, Demne, Fingal]
  pronunciation: FYUN mak KOO-il
  emblem: deer-head
  summary: Hunter, poet and seer, captain of the Fianna
  role: Warrior, hunter and seer
  position: Leader of the Fianna in the time of King Cormac
  goal: To win back his father’s place and guard Ireland
  hall: Almu, the Hill of Allen
  attributes: Thumb of knowledge, the hounds Bran and Sceolang
  kin:
    - { relation: Father, name: Cumhall }
    - { relation: Mother, name: Muirne }
    - { relation: Son, name: Oisín, entryId: oisin }
    - { relation: Grandson, name: Oscar }
  linkedIds: [oisin, salmon-of-knowledge, aengus, taliesin]
  textLinks:
    - { name: Fionn }
  body: |
    Fionn, “the fair one”, leads the Fianna, bands of warriors who live by hunting and fighting on the edges of settled life. Medieval scholars placed him in the third century, but there is no evidence that he lived. Stories about him have been told in Ireland and Gaelic Scotland for over a thousand years.
    ## The thumb of knowledge
    In Macgnímartha Finn (The Boyhood Deeds of Fionn), of about the twelfth century, he is born after his father’s death in battle and reared secretly in the forest by two women. While cooking a salmon from the Boyne for his teacher, he burns his thumb and sucks it, and gains the knowledge that the old poet had awaited for seven years. An older anecdote explains the gift differently: he trapped his finger in the door of a fairy mound.
    Acallam na Senórach (The Colloquy of the Ancients, about 1200) tells how he won his command. Every Samhain, Aillén came from the mounds, lulled Tara to sleep with music and burnt it with his breath. The boy Fionn kept awake with the help of a magic spear and killed him. In the same work his old companion Caílte tells Saint Patrick that if the fallen leaves were gold and the white waves silver, Fionn would have given them all away.
    ## The jealous old man
    The later Tóraigheacht Dhiarmada agus Ghráinne (The Pursuit of Diarmaid and Gráinne) shows a darker side. His promised bride runs off with Diarmaid, who is sheltered by Aengus. Years afterwards Diarmaid lies gored by a boar, and a drink from Fionn’s hands would heal him. Twice Fionn lets the water run through his fingers, and the third time he comes too late.
    ## Afterlife
    The annals have him killed at Áth Brea on the Boyne. Later folklore says that he only sleeps in a cave, or turns him into the giant who built the Giant’s Causeway. James Macpherson remade him as Fingal in the 1760s.
  source: Macgnímartha Finn; Acallam na Senórach; Tóraigheacht Dhiarmada agus Ghráinne; Annals of the Four Masters

- id: medb
  type: hero
  category: irish
  tradition: celtic
  provenance: attested
  title: Medb
  englishName: Maeve
  altNames: [Meadhbh, Méabh, Queen Maeve]
  pronunciation: METHV, later MAYV
  emblem: queen-crown
  summary: Queen of Connacht, who goes to war for a bull
  role: Queen and war leader
  hall: Crúachan
  kin:
    - { relation: Father, name: Eochaid Feidlech }
    - { relation: Husband, name: Ailill }
    - { relation: Daughter, name: Finnabair }
  linkedIds: [cu-chulainn, donn-cuailnge]
  textLinks:
    - { name: Medb }
  body: |
    Medb demands a husband without meanness, jealousy or fear. In the Book of Leinster version of Táin Bó Cúailnge, she and Ailill compare their wealth in bed, and she proves poorer by one bull. She leads the armies of Ireland into Ulster to seize its equal, the Donn Cúailnge, and bribes champion after champion to face Cú Chulainn. Aided Meidbe (The Death of Medb) has her killed while bathing, by a piece of cheese from her nephew’s sling.
    Her name is related to “mead”, and she marries one king after another, so many scholars infer that she was once a goddess of sovereignty. The sagas treat her as a mortal. Local tradition buries her under the great cairn on Knocknarea in Sligo, which is in fact Neolithic.
  source: Táin Bó Cúailnge; Aided Meidbe

- id: deirdre
  type: hero
  category: irish
  tradition: celtic
  provenance: attested
  title: Deirdre
  altNames: [Derdriu, Deirdriu, Deirdre of the Sorrows]
  pronunciation: DAIR-druh
  emblem: heart-drop
  summary: Raised to be a king’s wife, she chose her own love and exile
  role: Tragic heroine of the Ulster tales
  kin:
    - { relation: Father, name: Fedlimid }
    - { relation: Lover, name: Naoise }
  linkedIds: [medb, cu-chulainn]
  textLinks:
    - { name: Deirdre }
  body: |
    In Longes mac nUislenn (The Exile of the Sons of Uisliu), of the eighth or ninth century, Deirdre screams in the womb, and the druid Cathbad foretells the slaughter that her beauty will bring. King Conchobar has her reared in secret for himself, but she shames the young Naoise into carrying her off. Lured home from Scotland by a safe conduct, he and his brothers are murdered. For a year she does not smile; then, told that she must be shared with his killer, she dashes her head against a rock.
    The betrayal drives Fergus over to Medb, which explains why Ulstermen march against Ulster in the Táin. A later version, Oidheadh Chloinne Uisnigh, lets her die at her lover’s grave. Yeats and Synge both made plays of her story.
  source: Longes mac nUislenn; Oidheadh Chloinne Uisnigh

- id: oisin
  type: hero
  category: irish
  tradition: celtic
  provenance: attested
  title: Oisín
  altNames: [Oisin, Ossian, Usheen]
  pronunciation: USH-een
  emblem: deer
  summary: Poet of the Fianna, who outlived his world
  role: Warrior and poet
  kin:
    - { relation: Father, name: Fionn mac Cumhaill, entryId: fionn }
    - { relation: Son, name: Oscar }
  linkedIds: [fionn, tir-na-nog]
  body: |
    Oisín, “little deer”, is the son of Fionn mac Cumhaill; tradition says that his mother came in the shape of a doe. In Acallam na Senórach, about 1200, he and Caílte survive the ruin of the Fianna and live on to meet Saint Patrick. Later ballads, such as those of Duanaire Finn, make him a bitter old man who prefers the cry of hounds to the saint’s bells.
    His famous ride to Tír na nÓg with golden-haired Niamh is told in a poem of about 1750, ascribed to Mícheál Coimín. He returns after three hundred years, touches the soil of Ireland and is at once old and blind. The “Ossian” poems that James Macpherson published in the 1760s were largely Macpherson’s own work.
  source: Acallam na Senórach; Duanaire Finn; Laoi Oisín i dTír na nÓg

- id: scathach
  type: hero
  category: irish
  tradition: celtic
  provenance: attested
  title: Scáthach
  altNames: [Scathach, Sgàthach]
  pronunciation: SKAH-hukh
  emblem: spear-hook
  summary: The warrior woman who trained Cú Chulainn
  role: Teacher of arms and prophet
  kin:
    - { relation: Daughter, name: Úathach }
  linkedIds: [cu-chulainn]
  body: |
    Scáthach, “the shadowy one”, teaches feats of arms in a stronghold beyond the sea. In Tochmarc Emire (The Wooing of Emer), Cú Chulainn is sent to her by Emer’s father, who hopes that he will not return. He crosses a bridge that throws off those who step on it, and at sword point makes her promise to train him. He defeats her enemy Aífe for her, and she foretells his lonely stand against the cattle raid. According to Táin Bó Cúailnge, Fer Diad was her pupil too, but only Cú Chulainn learnt the use of the gae bolga.
    Later tradition places her on Skye, at the ruined castle of Dún Sgàthaich. The medieval tales do not call her a goddess, as some modern books do.
  source: Tochmarc Emire; Táin Bó Cúailnge

- id: pwyll
  type: hero
  category: welsh
  tradition: celtic
  provenance: attested
  title: Pwyll
  altNames: [Pwyll Pendefig Dyfed, Pwyll Pen Annwn, Pwyll Prince of Dyfed]
  pronunciation: POO-ihl
  emblem: crenel-crown
  summary: Lord of Dyfed, who ruled the Otherworld for a year
  role: Lord of the seven cantrefs of Dyfed
  hall: Arberth
  kin:
    - { relation: Wife, name: Rhiannon, entryId: rhiannon }
    - { relation: Son, name: Pryderi }
  linkedIds: [rhiannon, arawn, annwn]
  textLinks:
    - { name: Pwyll }
  body: |
    Pwyll’s name means “good sense”, a quality that he acquires slowly in the First Branch of the Mabinogi. Having offended Arawn on the hunting field, he takes that king’s shape and place for a year, sleeps every night beside the queen without touching her, and fells Arawn’s enemy Hafgan with a single blow. For this he is called Pen Annwn, Head of Annwn.
    From the mound of Arberth he later sees Rhiannon ride by. He nearly loses her by promising a stranger anything he asks, and wins her back by following her instructions. When she is accused of killing their son he refuses to divorce her, though he lets her do penance. He is also named, with Pryderi, in the poem Preiddeu Annwn.
  source: The Mabinogi, First Branch; Preiddeu Annwn

- id: taliesin
  type: hero
  category: welsh
  tradition: celtic
  provenance: attested
  title: Taliesin
  altNames: [Gwion Bach, Taliessin, Taliesin Ben Beirdd]
  pronunciation: tal-YES-in
  emblem: lyre
  summary: Chief of bards, a real poet who became a shape-shifting legend
  role: Poet and prophet
  kin:
    - { relation: Mother by rebirth, name: Ceridwen, entryId: ceridwen }
    - { relation: Patron, name: Elffin }
  linkedIds: [ceridwen, annwn, fionn]
  textLinks:
    - { name: Taliesin }
    - { name: Gwion }
  body: |
    The ninth-century Historia Brittonum (chapter 62) lists Taliesin among the famous British poets of the sixth century. About a dozen poems in the fourteenth-century Book of Taliesin, most in praise of Urien of Rheged, may go back to him, though their date is debated. In others a legendary Taliesin speaks, who has been a sword, a raindrop and an eagle, and has sailed with Arthur to Annwn. The Second Branch of the Mabinogi counts him among the seven survivors of the war in Ireland.
    Hanes Taliesin, first written out in the sixteenth century, tells how the boy Gwion tasted the brew of Ceridwen, was swallowed by her and born again. Found in a fish weir and named “radiant brow”, he grew up to silence the bards of King Maelgwn.
  source: Historia Brittonum; Book of Taliesin; The Mabinogi, Second Branch; Hanes Taliesin

- id: culhwch
  type: hero
  category: welsh
  tradition: celtic
  provenance: attested
  title: Culhwch
  altNames: [Kilhwch, Kulhwch, Culhwch and Olwen]
  pronunciation: KIL-hookh
  emblem: comb
  summary: Arthur’s cousin, who must win a giant’s daughter
  role: Suitor of Olwen
  kin:
    - { relation: Father, name: Cilydd }
    - { relation: Mother, name: Goleuddydd }
    - { relation: Cousin, name: Arthur }
    - { relation: Wife, name: Olwen }
  linkedIds: [twrch-trwyth, mabon, gwyn-ap-nudd]
  body: |
    Culhwch is the nominal hero of Culhwch and Olwen, often counted the oldest Arthurian prose tale and usually dated to the eleventh or twelfth century. He is born in a pig run, and his stepmother lays on him the destiny that he shall have no wife but Olwen, in whose footsteps white clover springs up. Her father, the giant Ysbaddaden, must die when she marries, and so sets some forty impossible tasks.
    Culhwch answers each time that it will be easy, and leaves the work to his cousin Arthur. Arthur’s men free Mabon and hunt the boar Twrch Trwyth from Ireland to Cornwall for the comb and shears between its ears. The giant is shaved to the bone and beheaded, and Culhwch has his bride.
  source: Culhwch and Olwen
