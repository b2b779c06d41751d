- id: dagda
  type: god
  category: irish
  tradition: celtic
  provenance: attested
  isMajor: true
  title: Dagda
  englishName: The Dagda
  altNames: [Daghdha, Dagdae, Eochaid Ollathair, Ruad Rofhessa, The Good God]
  pronunciation: DAHG-duh
  emblem: wood-club
  summary: The “good god” of Ireland, huge in power and in appetite
  role: Plenty, druidry, power over life and death
  position: Father figure and for a time king of the Tuatha Dé Danann
  goal: To free his people from the Fomorians
  hall: Brug na Bóinne, until his son takes it
  attributes: Club, cauldron, harp
  kin:
    - { relation: Father, name: Elatha }
    - { relation: Brother, name: Ogma, entryId: ogma }
    - { relation: Son, name: Aengus, entryId: aengus }
    - { relation: Daughter, name: Brigid, entryId: brigid }
  linkedIds: [cauldron-of-the-dagda, morrigan, boann, aengus, bres, lugh, fomorians, tuatha-de-danann]
  textLinks:
    - { name: Dagda }
  body: |
    The Dagda’s name means “the good god”, in the sense of being good at things. In Cath Maige Tuired (The Second Battle of Mag Tuired, §81), the sorcerer, the cupbearer and the druid of the Tuatha Dé Danann each promise a wonder against the enemy, and he answers that he will do all of it himself. Tochmarc Étaíne (The Wooing of Étaín, §1) calls him Eochaid Ollathair, “great father”, and says that he governed the weather and the harvest.
    ## Ramparts and porridge
    Cath Maige Tuired treats him with rough humour. Under the mean king Bres he digs ramparts like a labourer (§25). Before the battle he lies with the Morrígan at the river Unshin, and she promises her help (§§84–85). Then Lugh sends him to delay the Fomorians, who pour a monstrous porridge into a hole in the ground and order him to eat it or die. He scrapes the hole clean and waddles off in a tunic too short for him, dragging a wheeled fork that would be a load for eight men (§§88–93).
    ## Club, cauldron and harp
    No company leaves his cauldron unsatisfied (§6). His stolen harp flies from the wall at his call, killing nine men on the way, and he plays his enemies into tears, laughter and sleep (§§163–164). Mesca Ulad (The Intoxication of the Ulstermen) gives him a club that kills with one end and restores life with the other.
    ## King and father
    By Boann he is the father of Aengus, who talks him out of his own home in De Gabáil in tSída (The Taking of the Mound). Lebor Gabála Érenn (The Book of Invasions), whose Christian authors turned the gods into mortal rulers, gives him a reign of eighty years and has him die at last of a wound that Cethlenn dealt him at Mag Tuired. All these texts were written centuries after Ireland’s conversion, and none records how he was worshipped.
  source: Cath Maige Tuired; Tochmarc Étaíne; Mesca Ulad; De Gabáil in tSída; Lebor Gabála Érenn

- id: lugh
  type: god
  category: irish
  tradition: celtic
  provenance: attested
  isMajor: true
  title: Lugh
  altNames: [Lug, Lú, Lugh Lámhfhada, Lugh of the Long Arm, Samildánach]
  pronunciation: LOO
  emblem: sun-spear
  summary: Master of every art, who kills Balor and frees Ireland
  role: Skill, kingship, victory
  position: War leader and later king of the Tuatha Dé Danann
  goal: To break the power of the Fomorians
  hall: Tara
  attributes: Spear, sling
  kin:
    - { relation: Father, name: Cian }
    - { relation: Mother, name: Ethne }
    - { relation: Grandfather, name: Balor, entryId: balor }
    - { relation: Grandfather, name: Dian Cécht, entryId: dian-cecht }
    - { relation: Foster mother, name: Tailtiu, entryId: tailtiu }
    - { relation: Son, name: Cú Chulainn, entryId: cu-chulainn }
  linkedIds: [balor, nuada, bres, tailtiu, cu-chulainn, spear-of-lugh, lleu, fomorians]
  textLinks:
    - { name: Lugh }
  body: |
    Lugh, spelt Lug in the older texts, belongs by birth to both sides of the war of the gods. Cath Maige Tuired (The Second Battle of Mag Tuired, §8) makes him the son of Cian of the Tuatha Dé Danann and of Ethne, daughter of the Fomorian Balor. His bynames are Lámfada, “long arm”, and Samildánach, “skilled in many arts together”.
    ## At the door of Tara
    No one enters Tara without an art. The young stranger offers himself as builder, smith, champion, harper, poet, sorcerer, physician and more, and each time the doorkeeper says that they have one already. Lugh asks whether they have one man who is all of these. King Nuada lets him in, and gives up his own seat to him for thirteen days (§§53–74).
    In the battle with the Fomorians he slips away from the guardians set to keep him safe and drives Balor’s deadly eye through his head with a sling stone (§135). He spares Bres in return for advice on when to plough, sow and reap (§§149–161).
    ## Father and king
    In Táin Bó Cúailnge (The Cattle Raid of Cooley) he comes from the fairy mounds to the exhausted Cú Chulainn, names himself as his father and heals him during a sleep of three days. In Baile in Scáil (The Phantom’s Frenzy) he sits enthroned beside the Sovereignty of Ireland and foretells the kings of Tara. Lebor Gabála Érenn (The Book of Invasions) gives him a reign of forty years, ended by Mac Cuill, and says that he founded the games of Lughnasadh in memory of his foster mother, Tailtiu.
    ## Beyond the tales
    His name is usually connected with the Welsh Lleu, with the Lugoves of inscriptions in Spain and Switzerland, and with Lugdunum, now Lyon, though some scholars doubt that one god lies behind them all. The medieval tales praise his shining face, but the idea that he was a sun god is a theory of the nineteenth century.
  source: Cath Maige Tuired; Táin Bó Cúailnge; Baile in Scáil; Lebor Gabála Érenn

- id: morrigan
  type: god
  category: irish
  tradition: celtic
  provenance: attested
  isMajor: true
  title: Morrígan
  englishName: The Morrígan
  altNames: [Morrigan, Mórrígan, Morrígu, Morrigu, Mór-Ríoghain, Anand]
  pronunciation: MOR-ree-gun
  emblem: wing-cloak
  summary: Shape-shifting goddess of war, who foretells victory and slaughter
  role: War, prophecy, terror
  position: Foremost of the war goddesses of the Tuatha Dé Danann
  goal: To stir up battle and proclaim its outcome
  hall: The cave of Crúachan
  attributes: The shapes of a black bird, an eel, a wolf and a heifer
  kin:
    - { relation: Mother, name: Ernmas }
    - { relation: Sister, name: Badb, entryId: badb }
    - { relation: Sister, name: Macha, entryId: macha }
  linkedIds: [dagda, badb, macha, cu-chulainn, donn-cuailnge, tuatha-de-danann]
  textLinks:
    - { name: Morrígan }
  body: |
    The Morrígan’s name is explained either as “phantom queen” or as “great queen”. Lebor Gabála Érenn (The Book of Invasions) makes her a daughter of Ernmas and sister of Badb and Macha, and says in one passage that her own name was Anand. The three overlap so much that scribes sometimes put one for another. She fights less with weapons than with words, magic and fear.
    ## At Mag Tuired
    In Cath Maige Tuired (The Second Battle of Mag Tuired, §§84–85) the Dagda finds her near Samhain washing in the river Unshin, one foot on each side of the water and nine tresses loose on her head. They lie together, and she promises to take from the Fomorian king Indech the blood of his heart. Her chant drives the Tuatha Dé Danann on to victory (§137). Afterwards she carries the news to the hills and waters of Ireland, sings of peace, and then foretells a world with flowerless summers, milkless cattle and false judges (§§166–167).
    ## Against Cú Chulainn
    In Táin Bó Regamna (The Cattle Raid of Regamain) Cú Chulainn meets her as a red woman in a chariot drawn by a one-legged horse; when he springs at her, there is only a black bird on a branch. In the first recension of Táin Bó Cúailnge (The Cattle Raid of Cooley) she offers him her love and is rebuffed. She attacks him at the ford as an eel, a she-wolf and a hornless red heifer, and he wounds her in each shape. Then she appears as an old woman milking a cow, and he heals her unawares by blessing her for three drinks of milk.
    ## Then and now
    The Dindshenchas, the medieval lore of place names, has her come from the cave of Crúachan in its poem on Odras. Many modern Pagans honour her as a goddess of sovereignty and courage. The picture of her as maiden, mother and crone is modern, and her name is unrelated to that of Morgan le Fay.
  source: Cath Maige Tuired; Táin Bó Cúailnge; Táin Bó Regamna; Lebor Gabála Érenn; Dindshenchas

- id: brigid
  type: god
  category: irish
  tradition: celtic
  provenance: attested
  isMajor: true
  title: Brigid
  altNames: [Brigit, Bríg, Brighid, Bríd, Bride, Bridget]
  pronunciation: BRIJ-id, or BREED in modern Irish
  emblem: fire-bowl
  summary: Goddess of poets, with sisters of healing and smithcraft
  role: Poetry, healing, smithcraft
  position: Daughter of the Dagda and patron of poets
  goal: To watch over poets
  attributes: Two oxen, the king of boars and the king of wethers
  kin:
    - { relation: Father, name: Dagda, entryId: dagda }
    - { relation: Husband, name: Bres, entryId: bres }
    - { relation: Son, name: Rúadán }
  linkedIds: [dagda, bres, goibniu, tuatha-de-danann, wheel-of-the-year]
  textLinks:
    - { name: Brigid }
  body: |
    Brigid is among the best loved of Irish goddesses, yet the medieval evidence for her would fit on a page. The fullest notice is in Sanas Cormaic (Cormac’s Glossary, about 900), under Brigit. It calls her a poet, daughter of the Dagda, and the goddess whom poets worshipped because her care of them was so great. She had two sisters of the same name, one a healer and one a smith. The name means “the exalted one”, like that of Brigantia, who had altars in the north of Roman Britain.
    ## The first keening
    In Cath Maige Tuired (The Second Battle of Mag Tuired, §§124–125) the Dagda’s daughter is called Bríg, and has a son, Rúadán, by Bres. The Fomorians send him to murder the smith Goibniu, who pulls the spear from his own wound and kills him with it. Bríg comes and laments her son, first shrieking and then weeping, and that was the first keening heard in Ireland. The same passage credits her with inventing a whistle for signalling at night. Lebor Gabála Érenn (The Book of Invasions) adds that she owned two oxen, Fea and Femen, with Triath, king of boars, and Cirb, king of wethers.
    ## Goddess and saint
    Saint Brigid of Kildare, whose Life was written by Cogitosus in the seventh century, has her feast on 1 February, the old quarter day of Imbolc. Many scholars think that the saint took over something of the goddess, but how much is disputed, and no medieval text ties the goddess to that day. The undying fire that Gerald of Wales describes at Kildare in the 1180s (Topography of Ireland, book 2) was tended by the saint’s nuns.
    The rush crosses, the holy wells and the cloth left out overnight for a blessing are folk customs of the saint. Modern Pagans draw on both figures, and honour Brigid at Imbolc as a goddess of flame, spring and inspiration.
  source: Sanas Cormaic; Cath Maige Tuired; Lebor Gabála Érenn; Gerald of Wales, Topography of Ireland

- id: manannan
  type: god
  category: irish
  tradition: celtic
  provenance: attested
  isMajor: true
  title: Manannán
  altNames: [Manannán mac Lir, Manannan, Mannan, Oirbsen]
  pronunciation: MAN-an-awn
  emblem: big-wave
  summary: God of the sea and lord of the islands beyond it
  role: The sea, the Otherworld, illusion
  position: King of the Land of Promise
  hall: Emain Ablach, in the Land of Promise
  attributes: Sea chariot, cloak, silver branch, cup of truth
  kin:
    - { relation: Father, name: Lir, entryId: lir }
    - { relation: Wife, name: Fand }
    - { relation: Son, name: Mongán }
  linkedIds: [lir, mag-mell, cu-chulainn, lugh, manawydan, tuatha-de-danann]
  body: |
    Manannán mac Lir is “son of the sea”, and his name is bound up with that of the Isle of Man. Sanas Cormaic (Cormac’s Glossary, about 900) explains him away as a famous merchant of that island, the best pilot in the west, who could read the weather in the sky. For that reason, it says, the Irish and the Britons called him god of the sea.
    ## The flowering sea
    In Immram Brain (The Voyage of Bran), of about the eighth century, he drives a chariot over the waves towards Bran’s boat. What Bran takes for open water, he sings, is to him the flowery plain of Mag Mell; the leaping salmon are calves and lambs, and the boat is passing over the top of a fruiting wood. He is on his way to Ireland to father the marvellous Mongán.
    In Echtra Cormaic (The Adventure of Cormac) he lures the king of Tara to the Land of Promise with a silver branch bearing three golden apples, and sends him home with a cup that breaks at three lies and is made whole by three truths. In Serglige Con Culainn (The Wasting Sickness of Cú Chulainn) his wife Fand loves the hero. Manannán takes her back, and shakes his cloak between the two so that they may never meet again.
    ## Giver of gifts
    Later tales bring him among the Tuatha Dé Danann. In Altram Tige Dá Medar (The Fosterage of the House of Two Milk Vessels) he shares out the fairy mounds and gives their people invisibility, a feast that keeps off age, and pigs that can be killed and yet live again. Oidheadh Chloinne Tuireann (The Fate of the Children of Tuireann) equips Lugh with his horse, his armour and his sword, the Answerer.
    ## In folklore
    Manx tradition remembers him as the island’s first ruler, who hid it in mist and was paid a rent of rushes at midsummer. The Welsh Manawydan has a matching name but a very different story.
  source: Immram Brain; Sanas Cormaic; Echtra Cormaic; Serglige Con Culainn; Altram Tige Dá Medar; Oidheadh Chloinne Tuireann

- id: nuada
  type: god
  category: irish
  tradition: celtic
  provenance: attested
  title: Nuada
  altNames: [Núadu, Nuadha, Nuada Airgetlám, Nuada of the Silver Hand]
  pronunciation: NOO-uh-thuh
  emblem: metal-hand
  summary: The king with the silver hand
  role: Kingship
  attributes: Silver hand, sword
  linkedIds: [dian-cecht, bres, lugh, balor, sword-of-nuada, nodens, fir-bolg]
  textLinks:
    - { name: Nuada }
  body: |
    Nuada is king of the Tuatha Dé Danann when they come to Ireland. In Cath Maige Tuired, Sreng of the Fir Bolg cuts off his hand in battle, and Dian Cécht makes him one of silver that moves like any other (§11); the Irish word can mean either hand or arm. A maimed man cannot be king, so Bres takes his place (§14).
    Healed by Miach (§33) and restored to the throne, Nuada has the wisdom to hand the war to Lugh (§74). He falls to Balor in the battle that follows (§133). His name is the Irish counterpart of Nodens, a god worshipped in Roman Britain.
  source: Cath Maige Tuired

- id: danu
  type: god
  category: irish
  tradition: celtic
  provenance: reconstructed
  title: Danu
  altNames: [Danann, Danand, Donand, Dana, Anu, Ana]
  pronunciation: DAN-oo
  emblem: hills
  summary: Supposed mother of the Irish gods, under a name that scholars rebuilt
  role: Mother of the gods, by modern inference
  linkedIds: [tuatha-de-danann, don, morrigan]
  body: |
    No medieval text contains the form Danu. Modern scholars worked it out from the name Tuatha Dé Danann, “the peoples of the goddess Danann”, which itself appears late: earlier writers say simply Tuatha Dé. Lebor Gabála Érenn knows a Danand or Donand, mother of three gods named Brian, Iuchar and Iucharba, but tells no real story about her.
    Sanas Cormaic, about 900, calls a goddess Anu or Ana the mother of the Irish gods, and says that two hills in Kerry, the Paps of Anu, are named after her. Whether Anu and Danann were first one figure is disputed. The great earth or river mother of modern books rests on comparison with the Welsh Dôn and with names in other languages.
  source: Lebor Gabála Érenn; Sanas Cormaic

- id: aengus
  type: god
  category: irish
  tradition: celtic
  provenance: attested
  title: Aengus
  altNames: [Óengus, Aonghus, Angus, Aengus Óg, Mac Óc]
  pronunciation: AYN-gus
  emblem: swan
  summary: The Young Son, who dreams of a girl and follows her as a swan
  role: Youth, cunning, help to lovers
  hall: Brug na Bóinne (Newgrange)
  kin:
    - { relation: Father, name: Dagda, entryId: dagda }
    - { relation: Mother, name: Boann, entryId: boann }
    - { relation: Foster father, name: Midir, entryId: midir }
  linkedIds: [dagda, boann, midir, etain, mabon]
  body: |
    Aengus, the Mac Óc or “young son”, is the child of the Dagda and Boann. Tochmarc Étaíne (part 1) says that his father made nine months pass as one day to hide the affair, and that Midir fostered him. He wins Brug na Bóinne by asking for it for a day and a night, and then arguing that all time is made of day and night. The loser is Elcmar in that tale, but the Dagda in De Gabáil in tSída.
    In Aislinge Óenguso (The Dream of Aengus) he sickens for a girl seen in his sleep. She is Cáer Ibormeith, who spends every other year as a swan, and he takes that shape to join her. In the later Pursuit of Diarmaid and Gráinne he shields the runaway lovers. “God of love” is a modern label.
  source: Tochmarc Étaíne; De Gabáil in tSída; Aislinge Óenguso; Tóraigheacht Dhiarmada agus Ghráinne

- id: boann
  type: god
  category: irish
  tradition: celtic
  provenance: attested
  title: Boann
  altNames: [Bóand, Boand, Bóinn, Boyne]
  pronunciation: BOH-an
  emblem: river
  summary: Goddess of the Boyne, who dared a forbidden well
  role: The river Boyne
  kin:
    - { relation: Husband, name: Nechtan or Elcmar }
    - { relation: Son, name: Aengus, entryId: aengus }
  linkedIds: [aengus, dagda, salmon-of-knowledge]
  body: |
    Boann is the river Boyne in person. Her name is usually explained as “white cow”, and Ptolemy recorded it for the river, as Buvinda, in the second century.
    The Dindshenchas of Boand tells how her husband Nechtan had a secret well, which no one but he and his cupbearers could look into without their eyes bursting. She walked three times round it in defiance. Three waves broke from it and took a foot, a hand and an eye, and the water chased her to the sea and drowned her, making the river as it went. In Tochmarc Étaíne (§1) she is the wife of Elcmar instead, and bears Aengus to the Dagda.
  source: Dindshenchas; Tochmarc Étaíne; Ptolemy, Geography 2.2

- id: dian-cecht
  type: god
  category: irish
  tradition: celtic
  provenance: attested
  title: Dian Cécht
  altNames: [Dian Cecht, Diancecht, Dían Cécht]
  pronunciation: DEE-an KAYKHT
  emblem: pestle-mortar
  summary: Physician of the gods, who could not bear to be outdone
  role: Healing
  kin:
    - { relation: Son, name: Miach }
    - { relation: Son, name: Cian }
    - { relation: Daughter, name: Airmed, entryId: airmed }
    - { relation: Grandson, name: Lugh, entryId: lugh }
  linkedIds: [nuada, airmed, goibniu, lugh]
  textLinks:
    - { name: Dian Cécht }
  body: |
    Dian Cécht is the physician of the Tuatha Dé Danann. In Cath Maige Tuired he fits Nuada with a silver hand (§11). When his son Miach does better and restores the hand of flesh, he strikes him on the head with a sword. Miach heals three blows, and the fourth kills him (§§33–34). During the great battle Dian Cécht and his children chant over the well Sláine, and the mortally wounded who are thrown into it come out whole (§123).
    His fame outlasted the conversion. Sanas Cormaic calls him a god of health, an early Irish law tract on wounds is named The Judgements of Dian Cécht, and a charm in a manuscript at St Gall relies on the salve that he left to his family.
  source: Cath Maige Tuired; Sanas Cormaic; Bretha Déin Chécht; St Gall incantations

- id: goibniu
  type: god
  category: irish
  tradition: celtic
  provenance: attested
  title: Goibniu
  altNames: [Goibhniu, Goibnenn, Gaibhne]
  pronunciation: GOV-nyoo
  emblem: anvil-impact
  summary: The divine smith, whose spears never miss
  role: Smithcraft, the feast of immortality
  linkedIds: [brigid, dian-cecht, lugh, tuatha-de-danann]
  textLinks:
    - { name: Goibniu }
  body: |
    Goibniu, whose name comes from the word for a smith, arms the Tuatha Dé Danann. In Cath Maige Tuired he promises Lugh that no spearhead of his making will miss, and that no one it pierces will live (§97). He forges each in three strokes, while Luchta makes the shafts and Credne the rivets (§122). Wounded by Rúadán, the son of Brigid, he pulls out the spear and throws it back through him (§125).
    Altram Tige Dá Medar speaks of the Feast of Goibniu, which keeps the gods from age and death, and a charm at St Gall invokes him to draw out a thorn. His Welsh counterpart is Gofannon. The master builder of later Irish folk tales, the Gobán Saor, is thought to owe something to him.
  source: Cath Maige Tuired; Altram Tige Dá Medar; St Gall incantations

- id: ogma
  type: god
  category: irish
  tradition: celtic
  provenance: attested
  title: Ogma
  altNames: [Oghma, Ogmae, Ogma Grianainech]
  pronunciation: OG-muh
  emblem: menhir
  summary: Champion of the gods and inventor of ogham
  role: Strength, eloquence, writing
  kin:
    - { relation: Father, name: Elatha }
    - { relation: Brother, name: Dagda, entryId: dagda }
  linkedIds: [ogham, lugh, bres, dagda]
  textLinks:
    - { name: Ogma }
  body: |
    Ogma is the strong man of the Tuatha Dé Danann. In Cath Maige Tuired, Bres sets him to carrying firewood (§25), and he later tests Lugh by hurling a huge flagstone through the wall at Tara (§72). The tale has him fall in the battle, yet shows him afterwards finding Orna, a sword that recites its own deeds (§162).
    The medieval Ogam Tract says that he was skilled in speech and poetry, and invented ogham as a secret for the learned: its father was Ogma, and its mother his hand or knife. He is often compared with the Gaulish Ogmios, whom Lucian (Heracles 1–6) describes as an aged strong man leading willing followers by chains that run from his tongue to their ears. The link between the names is debated.
  source: Cath Maige Tuired; The Ogam Tract; Lucian, Heracles

- id: macha
  type: god
  category: irish
  tradition: celtic
  provenance: attested
  title: Macha
  altNames: [Macha Mong Ruad]
  pronunciation: MAH-khuh
  emblem: horseshoe
  summary: She outran the king’s horses and cursed the men of Ulster
  role: War, horses, the land of Ulster
  kin:
    - { relation: Mother, name: Ernmas }
    - { relation: Sister, name: Morrígan, entryId: morrigan }
    - { relation: Sister, name: Badb, entryId: badb }
  linkedIds: [morrigan, badb, balor, cu-chulainn]
  body: |
    Several women of Irish legend are called Macha, and scholars generally see one goddess behind them. Lebor Gabála Érenn names a wife of the settler Nemed, and a daughter of Ernmas, sister to the Morrígan, whom Balor kills (also Cath Maige Tuired §133). The Dindshenchas of Emain Macha adds a red-haired queen who marks out that fortress with her brooch.
    The best known appears in Noínden Ulad (The Debility of the Ulstermen). Her husband boasts that she can outrun the king’s horses, and she is forced to race although in labour. She wins, bears twins at the finish and curses the men of Ulster to be as weak as a woman in childbed in their hour of need. That is why Cú Chulainn must defend the province alone. Armagh, Ard Macha, keeps her name.
  source: Noínden Ulad; Lebor Gabála Érenn; Dindshenchas; Cath Maige Tuired

- id: badb
  type: god
  category: irish
  tradition: celtic
  provenance: attested
  title: Badb
  altNames: [Badhbh, Bodb, Badb Catha]
  pronunciation: BATHV, later BIVE
  emblem: bird-claw
  summary: The battle crow, who shrieks over armies
  role: Battle frenzy, omens of death
  kin:
    - { relation: Mother, name: Ernmas }
    - { relation: Sister, name: Morrígan, entryId: morrigan }
    - { relation: Sister, name: Macha, entryId: macha }
  linkedIds: [morrigan, macha, banshee]
  body: |
    Badb is both the name of a war goddess and a word for the hooded crow that feeds on the slain. Lebor Gabála Érenn lists her with Macha and the Morrígan as a daughter of Ernmas. In Togail Bruidne Da Derga (The Destruction of Da Derga’s Hostel) a hideous seeress at the door gives Badb as one of her many names, and foretells that nothing of King Conaire will leave the house except what birds carry off in their claws. In Bruiden Da Choca she is a red woman at a ford, washing the chariot gear of a doomed king.
    A Roman-age inscription from Savoy is usually restored to give a related name, Cathubodua, “battle crow”. In the later folklore of south-east Ireland, badhb is a name for the banshee.
  source: Lebor Gabála Érenn; Togail Bruidne Da Derga; Bruiden Da Choca

- id: eriu
  type: god
  category: irish
  tradition: celtic
  provenance: attested
  title: Ériu
  altNames: [Eriu, Éire, Erin]
  pronunciation: AY-ryoo
  emblem: shamrock
  summary: The goddess whose name Ireland bears
  role: The land and its sovereignty
  kin:
    - { relation: Sister, name: Banba }
    - { relation: Sister, name: Fódla }
    - { relation: Husband, name: Mac Gréine }
  linkedIds: [donn, bres, tuatha-de-danann]
  textLinks:
    - { name: Ériu }
  body: |
    Ériu is Ireland itself: her name became Éire, and gave English the first part of “Ireland”. In Lebor Gabála Érenn the invading sons of Míl meet three queens of the Tuatha Dé Danann in turn, Banba, Fódla and Ériu, and each asks that the island be named after her. Ériu greets them at Uisnech and prophesies that the land will be theirs for ever. The poet Amairgen promises that hers shall be its chief name. Donn answers her rudely, and she tells him that neither he nor his children will enjoy it.
    In Cath Maige Tuired (§§15–23) Ériu daughter of Delbáeth is the mother of Bres, by a stranger who comes over the sea in a silver vessel.
  source: Lebor Gabála Érenn; Cath Maige Tuired

- id: lir
  type: god
  category: irish
  tradition: celtic
  provenance: attested
  title: Lir
  altNames: [Ler, Lear, Children of Lir]
  pronunciation: LEER
  emblem: waves
  summary: A name for the sea, and the father of four swan children
  role: The sea, by inference from his name
  hall: Síd Fionnachaidh
  kin:
    - { relation: Son, name: Manannán, entryId: manannan }
    - { relation: Daughter, name: Fionnuala }
    - { relation: Sons, name: "Aodh, Fiachra and Conn" }
  linkedIds: [manannan, tuatha-de-danann, bran-the-blessed]
  textLinks:
    - { name: Lir }
  body: |
    Ler is an Old Irish word for the sea, and Lir is its genitive, “of the sea”. In the early texts it occurs chiefly in the name of Manannán mac Lir, which may at first have meant no more than “son of the sea”. A sea god Lir is inferred from that name, and has no early myth.
    A Lir of Síd Fionnachaidh is a lord of the Tuatha Dé Danann in Acallam na Senórach and in the late medieval Oidheadh Chloinne Lir (The Fate of the Children of Lir), where his wife Aoife turns his four children into swans for nine hundred years. That tale gives him no power over the sea, and it is uncertain whether he was meant to be Manannán’s father.
  source: Sanas Cormaic; Acallam na Senórach; Oidheadh Chloinne Lir

- id: midir
  type: god
  category: irish
  tradition: celtic
  provenance: attested
  title: Midir
  altNames: [Midhir, Mider]
  pronunciation: MITH-ir
  emblem: empty-chessboard
  summary: Lord of a fairy mound, who plays a king for his wife
  role: Otherworld lord and lover
  hall: Brí Léith
  kin:
    - { relation: Wife, name: Fúamnach }
    - { relation: Wife, name: Étaín, entryId: etain }
    - { relation: Foster son, name: Aengus, entryId: aengus }
  linkedIds: [etain, aengus, aos-si]
  body: |
    Midir rules the mound of Brí Léith, in what is now County Longford. In Tochmarc Étaíne (The Wooing of Étaín, part 1) he fosters Aengus and marries Étaín, only to lose her to the spells of his first wife.
    A thousand years later he finds her reborn as the queen of Eochaid Airem (part 3). He challenges the king at the board game fidchell and loses on purpose, paying with fifty horses and with such labours as a causeway over a bog. Then he wins a game for an unnamed stake, and asks to embrace and kiss Étaín. Eochaid rings Tara with warriors, but Midir appears in the hall, takes her in his arm and rises through the roof. The watchers see two swans circling overhead.
  source: Tochmarc Étaíne

- id: etain
  type: god
  category: irish
  tradition: celtic
  provenance: attested
  title: Étaín
  altNames: [Etain, Éadaoin, Edain, Étaín Echraide]
  pronunciation: AY-deen
  emblem: butterfly
  summary: The loveliest woman in Ireland, turned into a fly and born again
  role: Beauty, rebirth
  kin:
    - { relation: Husband, name: Midir, entryId: midir }
    - { relation: Mortal husband, name: Eochaid Airem }
  linkedIds: [midir, aengus]
  body: |
    In Tochmarc Étaíne (The Wooing of Étaín, part 1), Midir’s jealous wife Fúamnach strikes Étaín with a rowan rod and turns her into a pool of water. The water becomes a worm, and the worm a great purple fly, sweet in scent and song. Blown about by a magic wind, she is sheltered for a time by Aengus in a crystal bower. At last she falls into a woman’s cup, is swallowed and is born again, 1,012 years after her first birth, remembering nothing. She marries the king of Tara, from whom Midir wins her back (part 3).
    The tale never calls her a goddess. That she was one, of sovereignty, horses or the sun, is a modern inference, and the butterfly of many retellings is a fly in the Irish.
  source: Tochmarc Étaíne

- id: aine
  type: god
  category: irish
  tradition: celtic
  provenance: attested
  title: Áine
  altNames: [Aine, Áine Chlíach, Áne]
  pronunciation: AWN-yuh
  emblem: primitive-torch
  summary: Lady of the hill of Knockainey, honoured with midsummer torches
  role: Otherworld queen in Munster
  hall: Cnoc Áine (Knockainey)
  kin:
    - { relation: Father, name: Éogabul }
  linkedIds: [aos-si, tuatha-de-danann]
  body: |
    Áine belongs to the hill of Knockainey in County Limerick. In the medieval Cath Maige Mucrama (§§3–5) she comes out of it one Samhain night with her father Éogabul, the king of the mound. He is killed with a spear, and King Ailill of Munster rapes her. She strips the flesh from his ear, so that he is called Ólomm, “bare ear”, ever after, and she swears revenge.
    Much later folklore makes her the mother of the poet earl Gerald FitzGerald, who lives on beneath Lough Gur. In the nineteenth century local people carried burning bunches of straw round her hill on St John’s Eve, and then through their fields and herds for luck. Her standing as a goddess of sovereignty, summer or the sun is a modern inference from these traditions.
  source: Cath Maige Mucrama; County Limerick folklore

- id: cailleach
  type: god
  category: irish
  tradition: celtic
  provenance: folk
  title: Cailleach
  englishName: The Cailleach
  altNames: [Cailleach Bhéarra, Hag of Beara, Old Woman of Beare, Beira]
  pronunciation: KAL-yukh
  emblem: snowflake-1
  summary: The ancient hag of Gaelic folklore, maker of hills and storms
  role: Old age, wild country, winter weather
  linkedIds: [brigid, aos-si]
  body: |
    Cailleach means “veiled one”, and so a nun or an old woman. In The Lament of the Old Woman of Beare, an Irish poem of about the ninth or tenth century, she once drank with kings and now feels her life ebb like the tide. Its prose preface says that she passed through seven periods of youth, while her husbands died of age.
    The rest is folklore, recorded far later in Ireland and Scotland. She drops cairns and hills from her apron, herds deer, raises the storms of early spring and gives her name to the last sheaf of harvest. Beira, Queen of Winter, who imprisons the maiden Bride, comes from Donald Mackenzie’s retelling of 1917. That the Cailleach was once a goddess is a modern inference.
  source: The Lament of the Old Woman of Beare; Irish and Scottish folklore

- id: donn
  type: god
  category: irish
  tradition: celtic
  provenance: attested
  title: Donn
  altNames: [Éber Donn, Donn Fírinne]
  pronunciation: DON
  emblem: cowled
  summary: The dark ancestor, to whose house the dead go
  role: Host of the dead
  hall: Tech Duinn
  kin:
    - { relation: Father, name: Míl }
    - { relation: Brother, name: Amairgen }
  linkedIds: [tech-duinn, eriu]
  body: |
    Donn, “the dark one”, is a mortal in Lebor Gabála Érenn: a son of Míl, and a leader of the Gaels who come to take Ireland. He slights Ériu, threatens to put the whole land to the sword, and drowns off the south-west coast. A ninth-century poem ascribed to Máel Muru of Othain gives his last wish, that all his descendants should come to his house, Tech Duinn, when they die. In Togail Bruidne Da Derga three red riders, omens of a king’s death, say that they ride Donn’s horses and are dead although alive.
    From such hints scholars infer an older god of the dead. In later County Limerick folklore, Donn Fírinne lives in the hill of Knockfierna, gathers the rain clouds and rides out on a white horse.
  source: Lebor Gabála Érenn; Máel Muru of Othain; Togail Bruidne Da Derga; County Limerick folklore

- id: balor
  type: god
  category: irish
  tradition: celtic
  provenance: attested
  title: Balor
  altNames: [Balar, Balor of the Evil Eye, Balor Birugderc]
  pronunciation: BAL-or
  emblem: burning-eye
  summary: Fomorian king whose opened eye undoes an army
  role: Champion of the Fomorians
  attributes: The destroying eye
  kin:
    - { relation: Daughter, name: Ethne }
    - { relation: Grandson, name: Lugh, entryId: lugh }
  linkedIds: [lugh, nuada, macha, fomorians]
  textLinks:
    - { name: Balor }
  body: |
    Balor, grandson of Nét, is king of the Hebrides and champion of the Fomorians in Cath Maige Tuired (§50). His eye was poisoned by the fumes of a brew that his father’s druids were making. It is opened only in battle, when four men raise the lid by a ring, and no army that looks at it can resist. He kills Nuada and Macha (§133), but his grandson Lugh slings a stone that drives the eye out through the back of his head, so that it gazes on his own host (§135).
    The prophecy that his grandson will kill him, and the tower on Tory Island where he shuts up his daughter, belong to folk tales written down in the nineteenth century. The saga gives him no such motive, and does not call him a god.
  source: Cath Maige Tuired; Donegal folklore

- id: bres
  type: god
  category: irish
  tradition: celtic
  provenance: attested
  title: Bres
  altNames: [Eochu Bres, Bress, Breas]
  pronunciation: BRESS
  emblem: sharp-crown
  summary: The beautiful, miserly king brought down by a poem
  role: The unjust king
  kin:
    - { relation: Father, name: Elatha }
    - { relation: Mother, name: Ériu, entryId: eriu }
    - { relation: Wife, name: Brigid, entryId: brigid }
    - { relation: Son, name: Rúadán }
  linkedIds: [nuada, lugh, eriu, dagda, ogma, fomorians]
  textLinks:
    - { name: Bres }
  body: |
    In Cath Maige Tuired, Bres is the son of Ériu of the Tuatha Dé Danann and Elatha, a king of the Fomorians (§§15–23). Chosen to replace the maimed Nuada, he lets his father’s people tax Ireland and puts the Dagda and Ogma to menial work (§25). His guests go home with ungreased knives and no ale on their breath (§36). When the poet Coirpre is given three dry cakes in a dark hut, he answers with the first satire made in Ireland, and the king’s fortune withers (§39).
    Bres raises a Fomorian army to regain his throne, and loses. He buys his life from Lugh by advising that ploughing, sowing and reaping be done on a Tuesday (§§149–161). The Dindshenchas of Carn Uí Néit has him die of drinking bog water served as milk.
  source: Cath Maige Tuired; Dindshenchas

- id: airmed
  type: god
  category: irish
  tradition: celtic
  provenance: attested
  title: Airmed
  altNames: [Airmid, Airmedh]
  pronunciation: AR-vith
  emblem: herbs-bundle
  summary: The healer who sorted the herbs from her brother’s grave
  role: Healing herbs
  kin:
    - { relation: Father, name: Dian Cécht, entryId: dian-cecht }
    - { relation: Brother, name: Miach }
  linkedIds: [dian-cecht, tuatha-de-danann]
  textLinks:
    - { name: Airmed }
  body: |
    Airmed has two scenes in Cath Maige Tuired. After her father Dian Cécht kills her brother Miach, 365 herbs grow from the grave, as many as his joints and sinews. She spreads her cloak and sorts them by their powers, but her father jumbles them, and so no one knows all their virtues unless taught by the Holy Spirit (§35). Later she is one of the four who chant over the healing well during the battle (§123).
    Modern Pagans and herbalists honour her as a goddess of herb lore on the strength of these few lines.
  source: Cath Maige Tuired

- id: tailtiu
  type: god
  category: irish
  tradition: celtic
  provenance: attested
  title: Tailtiu
  altNames: [Tailltiu, Tailte, Taillte]
  pronunciation: TAL-tyoo
  emblem: sickle
  summary: Lugh’s foster mother, who cleared a forest and is mourned at Lughnasadh
  role: Cleared land, the harvest assembly
  kin:
    - { relation: Father, name: Mag Mór }
    - { relation: Husband, name: Eochaid mac Eirc }
    - { relation: Foster son, name: Lugh, entryId: lugh }
  linkedIds: [lugh, fir-bolg, wheel-of-the-year]
  body: |
    Lebor Gabála Érenn makes Tailtiu the daughter of a king of Spain, the wife of the last king of the Fir Bolg and the foster mother of Lugh. She clears a great wood, and within a year it is a plain flowering with clover. The Dindshenchas poem on her says that the labour broke her heart, and that as she died she asked for funeral games. Lugh held them every year at Lughnasadh, the beginning of August.
    The assembly itself is historical: the annals record it at Teltown in County Meath, which bears her name, under the kings of Tara. She may have been invented to explain the place name, and her role as an earth or harvest goddess is a modern inference.
  source: Lebor Gabála Érenn; Dindshenchas
