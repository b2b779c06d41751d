- id: odin
  type: god
  category: aesir
  tradition: norse
  provenance: attested
  isMajor: true
  title: Óðinn
  englishName: Odin
  altNames: [Othin, Odinn, Wotan, All-Father, Allfather, Hroptr, Yggr, Grímnir, Hárbarðr, Bölverkr]
  pronunciation: OH-thin (th as in “this”)
  emblem: raven
  summary: One-eyed ruler of the gods, lord of wisdom, poetry and the slain
  role: Wisdom, war, poetry, magic, the dead
  position: Highest and oldest of the Æsir
  goal: To win knowledge, and to gather warriors for Ragnarök
  hall: Valhöll; Valaskjálf, with the high seat Hliðskjálf
  attributes: The spear Gungnir, the ring Draupnir, the horse Sleipnir, two ravens, two wolves
  fate: Swallowed by the wolf Fenrir, and avenged by Víðarr
  kin:
    - { relation: Father, name: Borr, entryId: borr }
    - { relation: Mother, name: Bestla, entryId: bestla }
    - { relation: Brother, name: Vili, entryId: vili }
    - { relation: Brother, name: Vé, entryId: ve }
    - { relation: Wife, name: Frigg, entryId: frigg }
    - { relation: Son, name: Þórr, entryId: thor }
    - { relation: Son, name: Baldr, entryId: baldr }
    - { relation: Son, name: Höðr, entryId: hodr }
    - { relation: Son, name: Víðarr, entryId: vidarr }
    - { relation: Son, name: Váli, entryId: vali }
    - { relation: Blood brother, name: Loki, entryId: loki }
  ragnarokOpponentIds: [fenrir]
  linkedIds: [valholl, ymir, mimir, huginn, muninn, gunnlod, fenrir, vidarr]
  textLinks:
    - { name: Óðinn, except: [prose-edda/prologue] }
    - { name: All-Father }
    - { name: Father of the Slain }
    - { name: Father of Hosts }
    - { name: Father of Victory }
    - { name: Hroptr }
    - { name: Hroptatýr }
    - { name: Yggr }
    - { name: Viðrir }
    - { name: Herjann }
    - { name: Hárbarðr }
    - { name: Gagnráðr }
    - { name: Grímnir, only: [poetic-edda/grimnismal, prose-edda/gylfaginning/20] }
    - { name: Bölverkr, only: [poetic-edda/havamal, poetic-edda/grimnismal, prose-edda/gylfaginning/20, prose-edda/skaldskaparmal/6] }
    - { name: Hnikarr, only: [poetic-edda/grimnismal, poetic-edda/reginsmal, prose-edda/gylfaginning, volsunga-saga/volsunga-saga/17] }
  body: |
    Óðinn is the highest and oldest of the Æsir, and Snorri says that the other gods serve him as children do a father. [[prose-edda/gylfaginning/20/2]] With his brothers he killed the giant Ymir and built the world from the corpse. [[prose-edda/gylfaginning/7/2]] [[prose-edda/gylfaginning/8/2]] He gave the first man and woman their breath. [[poetic-edda/voluspa/18]] Yet he is often on the road, in disguise and under a false name, trying to learn something.
    ## The price of wisdom
    He left an eye as a pledge for one drink from the well of Mímir. [[prose-edda/gylfaginning/15/3]] He hung nine nights on a windy tree, wounded with a spear and given “myself to myself”, until he took up the runes, screaming. [[poetic-edda/havamal/138]] [[poetic-edda/havamal/139]] For the mead of poetry he crawled into a mountain as a snake, lay three nights with Gunnlöð and fled as an eagle. [[prose-edda/skaldskaparmal/6/4]] [[prose-edda/skaldskaparmal/6/5]] He even chanted a dead seeress out of her grave to question her. [[poetic-edda/baldrs-draumar/4]] His ravens Huginn and Muninn fly over the world each day and speak the news into his ears. [[prose-edda/gylfaginning/38/7]]
    ## Father of the Slain
    Those who fall in battle become his chosen sons in Valhöll, although Freyja takes half of the slain. [[prose-edda/gylfaginning/20/4]] [[poetic-edda/grimnismal/14]] He sits among them, gives his food to his two wolves and lives on wine alone. [[prose-edda/gylfaginning/38/5]] Adam of Bremen, writing in the 1070s, says that the Swedes sacrificed to him at Uppsala when war threatened.
    His favour is never safe. In Völsunga saga a one-eyed stranger brings the sword that Sigmundr wins, and years later returns to break it on his spear in the middle of a battle. [[volsunga-saga/volsunga-saga/3/3]] [[volsunga-saga/volsunga-saga/11/7]] Loki accuses him of giving victory to the wrong side and of working seiðr like a seeress. [[poetic-edda/lokasenna/22]] [[poetic-edda/lokasenna/24]] Even Hávamál, spoken largely in his own voice, asks how his pledges can be trusted. [[poetic-edda/havamal/110]]
    ## The wolf
    All this knowledge cannot save him. However many warriors he gathers, they will seem too few when the wolf comes. [[prose-edda/gylfaginning/38/2]] At Ragnarök he will ride first, in a gold helmet, straight at Fenrir, who will swallow him. [[prose-edda/gylfaginning/51/10]] [[prose-edda/gylfaginning/51/11]] His son Víðarr will avenge him. [[poetic-edda/vafthrudnismal/53]]
  source: Gylfaginning; Skáldskaparmál; Völuspá; Hávamál; Grímnismál; Völsunga saga; Adam of Bremen, book 4

- id: thor
  type: god
  category: aesir
  tradition: norse
  provenance: attested
  isMajor: true
  title: Þórr
  englishName: Thor
  altNames: [Thorr, Hlórriði, Ása-Þórr, Öku-Þórr, Vingþórr, Véurr]
  pronunciation: THOHR
  emblem: thor-hammer
  summary: Thunder god and defender of gods and people
  role: Thunder, strength, protection, hallowing
  position: Strongest of the Æsir, and foremost after Óðinn
  goal: To keep the giants out of Miðgarðr and Ásgarðr
  hall: Bilskirnir, in Þrúðvangar
  attributes: Mjölnir, belt of strength, iron gloves, a chariot drawn by two goats
  fate: Kills the Miðgarðr Serpent, walks nine steps and dies of its venom
  kin:
    - { relation: Father, name: Óðinn, entryId: odin }
    - { relation: Mother, name: Jörð, entryId: jord }
    - { relation: Wife, name: Sif, entryId: sif }
    - { relation: Son, name: Magni, entryId: magni }
    - { relation: Son, name: Móði, entryId: modi }
    - { relation: Daughter, name: Þrúðr, entryId: thrudr }
    - { relation: Stepson, name: Ullr, entryId: ullr }
    - { relation: Brother, name: Meili, entryId: meili }
  ragnarokOpponentIds: [jormungandr]
  linkedIds: [mjolnir, bilskirnir, midgardr, hrungnir, thrymr, utgarda-loki, hymir, jormungandr]
  textLinks:
    - { name: Þórr, except: [prose-edda/prologue, prose-edda/gylfaginning/54/2] }
    - { name: Ása-Þórr, except: [prose-edda/gylfaginning/54/2] }
    - { name: Öku-Þórr }
    - { name: Vingþórr }
    - { name: Hlórriði }
    - { name: Véurr }
    - { name: Vingnir, only: [poetic-edda/vafthrudnismal/51, prose-edda/gylfaginning/53/4] }
  body: |
    Þórr, the son of Óðinn and the earth, is the strongest of all gods and men. [[prose-edda/gylfaginning/9/4]] [[prose-edda/gylfaginning/21/2]] His name means “thunder”, and Thursday is his day. He drives a chariot drawn by two goats, and owns the hammer Mjölnir, a belt that doubles his might and iron gloves to grip the shaft. [[prose-edda/gylfaginning/21/4]] [[prose-edda/gylfaginning/21/5]] His hall Bilskirnir has five hundred and forty rooms. [[poetic-edda/grimnismal/24]]
    ## The friend of mankind
    He is often away in the east fighting giants, and he gives his reason himself: if they all lived, there would be no people in Miðgarðr. [[poetic-edda/harbardsljod/23]] The hammer blesses as well as kills. With it he brings his slaughtered goats back to life and hallows Baldr’s pyre. [[prose-edda/gylfaginning/44/7]] [[prose-edda/gylfaginning/49/12]]
    People relied on him. Adam of Bremen says that his image held the middle seat in the temple at Uppsala, and that he was thought to govern thunder, wind, rain and crops. In Eiríks saga rauða a hungry voyager calls him “the Redbeard”, a patron who has seldom failed him. [[eiriks-saga-rauda/eiriks-saga-rauda/8/14]]
    ## Among the giants
    He shattered the stone skull of Hrungnir in a duel, and still has a piece of the giant’s whetstone lodged in his head. [[prose-edda/skaldskaparmal/24/12]] [[prose-edda/skaldskaparmal/25/3]] When Þrymr hid the hammer and demanded Freyja, Þórr went to the wedding dressed as the bride, ate an ox and eight salmon, and killed the groom as soon as the weapon was laid in his lap. [[poetic-edda/thrymskvida/24]] [[poetic-edda/thrymskvida/31]]
    At the court of Útgarða-Loki he failed to drain a horn, lift a cat or throw an old woman. Only afterwards did he learn that the horn reached into the ocean, the cat was the Miðgarðr Serpent and the woman was old age. [[prose-edda/gylfaginning/47/6]] [[prose-edda/gylfaginning/47/7]] [[prose-edda/gylfaginning/47/8]] He can use his wits too: he kept the dwarf Alvíss talking until daylight caught him. [[poetic-edda/alvissmal/35]]
    ## The serpent
    His great enemy is Jörmungandr, the serpent that circles the world. He once hooked it with an ox’s head for bait, but in Snorri’s telling the terrified giant Hymir cut the line. [[prose-edda/gylfaginning/48/7]] [[prose-edda/gylfaginning/48/9]] They will meet again at Ragnarök. Þórr will kill it, walk nine paces and fall dead from its venom, and his sons will inherit the hammer. [[prose-edda/gylfaginning/51/11]] [[poetic-edda/vafthrudnismal/51]]
  source: Gylfaginning; Skáldskaparmál; Þrymskviða; Hárbarðsljóð; Alvíssmál; Adam of Bremen, book 4

- id: baldr
  type: god
  category: aesir
  tradition: norse
  provenance: attested
  isMajor: true
  title: Baldr
  englishName: Balder
  altNames: [Baldur, Baldr the Good]
  pronunciation: BAHL-dr
  emblem: daisy
  summary: The shining god whose death is the greatest grief of the Æsir
  role: Beauty, mercy, fair speech
  position: Óðinn’s second son, praised by everyone
  goal: To escape the death foretold in his dreams
  hall: Breiðablik
  attributes: The ship Hringhorni, the ring Draupnir on his pyre
  fate: Returns from Hel to the new world, together with Höðr
  kin:
    - { relation: Father, name: Óðinn, entryId: odin }
    - { relation: Mother, name: Frigg, entryId: frigg }
    - { relation: Wife, name: Nanna, entryId: nanna }
    - { relation: Son, name: Forseti, entryId: forseti }
    - { relation: Brother, name: Höðr, entryId: hodr }
    - { relation: Brother, name: Hermóðr, entryId: hermodr }
    - { relation: Half-brother, name: Váli, entryId: vali }
  linkedIds: [death-of-baldr, breidablik, frigg, loki, hodr, mistletoe, hringhorni, hermodr]
  textLinks:
    - { name: Baldr, except: [prose-edda/prologue, prose-edda/hattatal, prose-edda/skaldskaparmal/9/6, prose-edda/skaldskaparmal/56/4, prose-edda/skaldskaparmal/70/3] }
  body: |
    Baldr is the best of the gods, says Snorri, so fair that light shines from him. The whitest of all plants is likened to his eyelash. [[prose-edda/gylfaginning/22/2]] He is the wisest and most merciful of the Æsir, and nothing unclean can be in his home, Breiðablik. Yet none of his judgements can stand. [[prose-edda/gylfaginning/22/3]] Almost all that is told of him concerns his death.
    ## The mistletoe
    He began to dream of danger. Óðinn rode down to question a dead seeress, and learned that the mead was already brewed for Baldr among the dead. [[poetic-edda/baldrs-draumar/7]] Frigg took oaths from fire, water, metal, stones, beasts and sicknesses that they would spare her son, and the gods made a game of hurling things at him. [[prose-edda/gylfaginning/49/2]] [[prose-edda/gylfaginning/49/3]] But she had passed over the mistletoe. Loki found this out and guided the aim of the blind god Höðr, and the shot went through Baldr and killed him. [[prose-edda/gylfaginning/49/5]] [[prose-edda/gylfaginning/49/7]] Völuspá names Höðr as the shooter without mentioning a guide, but in Lokasenna Loki boasts that he is the reason Baldr rides home no more. [[poetic-edda/voluspa/32]] [[poetic-edda/lokasenna/28]]
    ## The pyre and the ransom
    The gods burned him on his ship Hringhorni, with his horse, the ring Draupnir and his wife Nanna, whose heart had burst. [[prose-edda/gylfaginning/49/10]] [[prose-edda/gylfaginning/49/12]] [[prose-edda/gylfaginning/49/13]] Óðinn spoke something into his ear, and no one else knows what it was. [[poetic-edda/vafthrudnismal/54]] [[poetic-edda/vafthrudnismal/55]] Hermóðr rode to Hel, who agreed to release Baldr if everything in the world wept for him. Everything did, except one giantess in a cave, thought to have been Loki. [[prose-edda/gylfaginning/49/18]] [[prose-edda/gylfaginning/49/21]] [[prose-edda/gylfaginning/49/23]]
    ## The return
    So he stays among the dead until the world has burned. Then the fields will grow unsown, all harm will be healed, and Baldr will come back to live beside his killer. [[poetic-edda/voluspa/62]]
    The Danish historian Saxo Grammaticus tells a very different story in book 3 of the Gesta Danorum. His Balderus is a fighting demigod, killed by the human hero Hotherus, his rival for Nanna.
  source: Gylfaginning; Völuspá; Baldrs draumar; Lokasenna; Saxo, Gesta Danorum 3

- id: tyr
  type: god
  category: aesir
  tradition: norse
  provenance: attested
  isMajor: true
  title: Týr
  englishName: Tyr
  altNames: [Tiwaz]
  pronunciation: TEWR (ew like French u)
  emblem: hand
  summary: The boldest of the gods, who gave his hand to bind the wolf
  role: Courage, victory in battle
  position: Boldest of the Æsir, and one of their twelve judges
  goal: To see the wolf bound, even at the cost of his hand
  attributes: One hand, the rune that bears his name
  fate: He and the hound Garmr kill each other
  kin:
    - { relation: Father (in Snorri), name: Óðinn, entryId: odin }
    - { relation: Father (in Hymiskviða), name: Hymir, entryId: hymir }
  ragnarokOpponentIds: [garmr]
  linkedIds: [fenrir, gleipnir, hymir, garmr, tiw, oaths]
  textLinks:
    - { name: Týr, except: [eiriks-saga-rauda, prose-edda/hattatal, prose-edda/skaldskaparmal/7, prose-edda/skaldskaparmal/9, prose-edda/skaldskaparmal/61, prose-edda/skaldskaparmal/66] }
  body: |
    Týr is the boldest of the gods and has much say over who wins a battle. A man who never held back was called “Týr-brave”, and the wisest of men “Týr-wise”. [[prose-edda/gylfaginning/25/2]] A warrior who wants victory is told to carve runes on his sword and name Týr twice. [[poetic-edda/sigrdrifumal/6]] Tuesday is his day, named in English after his counterpart Tiw.
    ## The hand in the wolf’s mouth
    When the gods were raising Fenrir at home, only Týr dared to feed him. [[prose-edda/gylfaginning/34/5]] The wolf broke two fetters, and grew suspicious when he was shown the third, Gleipnir, which looked like a silk ribbon. He would wear it only if someone put a hand in his mouth as a pledge of good faith. [[prose-edda/gylfaginning/34/15]] No one offered until Týr held out his right hand. The band held, and all the gods laughed except Týr. [[prose-edda/gylfaginning/34/16]] The wrist has been called the wolf-joint ever since. [[prose-edda/gylfaginning/25/3]]
    Loki throws the loss in his face, and claims to have fathered a son on his wife, who is never named. Týr answers the first taunt evenly: he is short of a hand, but Loki is short of a wolf. [[poetic-edda/lokasenna/38]] [[poetic-edda/lokasenna/39]] [[poetic-edda/lokasenna/40]] The Icelandic Rune Poem calls him “the wolf’s leftovers”. [[rune-poems/icelandic-rune-poem/12]]
    ## An old name
    The sources disagree about his father. Snorri makes him a son of Óðinn, but in Hymiskviða he calls the giant Hymir his father and leads Þórr there to fetch a cauldron. [[prose-edda/skaldskaparmal/16/1]] [[poetic-edda/hymiskvida/5]] His name is also simply a word for “god”, so that Victory-Týr and Týr of the Hanged both mean Óðinn. [[prose-edda/skaldskaparmal/7/3]] Modern writers often call him a god of law and justice. That is an interpretation: Snorri says that he is not called a peacemaker. [[prose-edda/gylfaginning/25/3]]
    At Ragnarök he does not face the wolf that maimed him. He fights the hound Garmr, and each kills the other, in a duel that only Snorri records. [[prose-edda/gylfaginning/51/11]]
  source: Gylfaginning; Skáldskaparmál; Lokasenna; Hymiskviða; Sigrdrífumál; Icelandic Rune Poem

- id: heimdallr
  type: god
  category: aesir
  tradition: norse
  provenance: attested
  isMajor: true
  title: Heimdallr
  englishName: Heimdall
  altNames: [Heimdal, Rígr, Hallinskíði, Gullintanni, Vindlér]
  pronunciation: HAYM-dahl-r
  emblem: hunting-horn
  summary: Watchman of the gods, born of nine mothers
  role: Watchman of the gods, father of the ranks of people
  position: Sentry of the Æsir at the end of heaven
  goal: To guard Bifröst and wake the gods when the enemy comes
  hall: Himinbjörg
  attributes: Gjallarhorn, the horse Gulltoppr, golden teeth
  fate: Sounds the alarm; then he and Loki kill each other
  kin:
    - { relation: Father, name: Óðinn, entryId: odin }
    - { relation: Mothers, name: Nine sisters }
  ragnarokOpponentIds: [loki]
  linkedIds: [himinbjorg, bifrost, gjallarhorn, gulltoppr, loki, brisingamen, ragnarok]
  textLinks:
    - { name: Heimdallr }
    - { name: Rígr, only: [poetic-edda/rigsthula], except: [poetic-edda/rigsthula/45] }
  body: |
    Heimdallr, the white god, lives at Himinbjörg at the end of heaven and guards Bifröst against the mountain giants. His teeth are gold, and his horse is Gulltoppr. [[prose-edda/gylfaginning/27/1]] He needs less sleep than a bird, sees a hundred leagues by night or day, and hears the grass growing in the ground and the wool on sheep. [[prose-edda/gylfaginning/27/2]] Grímnismál pictures him drinking good mead in a comfortable house, while Loki sneers that he has been given an ugly life, for ever awake with a muddy back. [[poetic-edda/grimnismal/13]] [[poetic-edda/lokasenna/48]]
    ## Nine mothers, many sons
    Two lines of a lost poem about him survive, and in them he declares that he is the son of nine sisters. [[prose-edda/gylfaginning/27/5]] Hyndluljóð names nine giantesses who bore one child at the edge of the earth, and that child is usually taken to be him. [[poetic-edda/hyndluljod/37]] [[poetic-edda/hyndluljod/38]] Snorri gives Óðinn as his father. [[prose-edda/skaldskaparmal/15/2]]
    Völuspá opens by calling its audience the greater and lesser sons of Heimdallr. [[poetic-edda/voluspa/1]] Rígsþula may explain why. Its prose introduction says that he travelled under the name Rígr, and in the poem Rígr lodges with three couples and fathers the first slave, farmer and earl. [[poetic-edda/rigsthula/0/1]] [[poetic-edda/rigsthula/7]] [[poetic-edda/rigsthula/21]] [[poetic-edda/rigsthula/34]]
    ## Loki’s enemy
    Much of his story is lost. He once contended with Loki for the Brísingamen at a place called Singasteinn, both of them in the shape of seals. [[prose-edda/skaldskaparmal/15/2]] He is said to have been struck through with a man’s head, but no source tells how. [[prose-edda/skaldskaparmal/15/1]] He sees the future well, and it was his idea to dress Þórr as a bride to recover the stolen hammer. [[poetic-edda/thrymskvida/15]]
    His long watch ends at Ragnarök, when he will stand up and blow Gjallarhorn with all his might to wake the gods. [[prose-edda/gylfaginning/51/9]] Snorri adds that he will then meet Loki for the last time, and that neither will survive. [[prose-edda/gylfaginning/51/13]]
  source: Gylfaginning; Skáldskaparmál; Völuspá; Rígsþula; Hyndluljóð; Þrymskviða

- id: loki
  type: god
  category: aesir
  tradition: norse
  provenance: attested
  isMajor: true
  title: Loki
  altNames: [Loptr, Hveðrungr, Loke]
  pronunciation: LOK-ee
  emblem: snake-tongue
  summary: Shape-shifting trickster, the gods’ companion and their undoing
  role: Cunning, deceit, shape-shifting
  position: A giant’s son, counted among the Æsir
  goal: To save his own skin, and in the end to bring down the gods
  attributes: Shoes that run over air and sea, the first fishing net
  fate: Breaks free and joins the gods’ enemies; he and Heimdallr kill each other
  kin:
    - { relation: Father, name: Fárbauti, entryId: farbauti }
    - { relation: Mother, name: Laufey, entryId: laufey }
    - { relation: Wife, name: Sigyn, entryId: sigyn }
    - { relation: Lover, name: Angrboða, entryId: angrboda }
    - { relation: Son, name: Fenrir, entryId: fenrir }
    - { relation: Son, name: Jörmungandr, entryId: jormungandr }
    - { relation: Daughter, name: Hel, entryId: hel }
    - { relation: Son, name: Narfi, entryId: narfi }
    - { relation: Son, name: Váli, entryId: vali-lokason }
    - { relation: Foal, name: Sleipnir, entryId: sleipnir }
    - { relation: Blood brother, name: Óðinn, entryId: odin }
  ragnarokOpponentIds: [heimdallr]
  linkedIds: [angrboda, sleipnir, sif, mjolnir, idunn, baldr, sigyn, heimdallr]
  textLinks:
    - { name: Loki, except: [poetic-edda/fjolsvinnsmal/34] }
    - { name: Loptr }
    - { name: Hveðrungr, only: [poetic-edda/voluspa, prose-edda/gylfaginning] }
  body: |
    Loki is the son of the giant Fárbauti, yet he is counted among the Æsir, and he reminds Óðinn that the two of them once mingled their blood. [[prose-edda/gylfaginning/33/1]] [[poetic-edda/lokasenna/9]] Snorri calls him handsome, evil and changeable: he was always getting the gods into trouble, and he often got them out. [[prose-edda/gylfaginning/33/2]] With the giantess Angrboða he fathered the wolf Fenrir, the Miðgarðr Serpent and Hel. [[prose-edda/gylfaginning/34/1]]
    ## Trouble and treasure
    When a builder was about to win Freyja, the sun and the moon as his wages, Loki lured away the man’s stallion in the shape of a mare, and later gave birth to Sleipnir. [[prose-edda/gylfaginning/42/7]] [[prose-edda/gylfaginning/42/9]] He cut off the hair of Sif out of spite, and his efforts to make amends brought the gods their best treasures, Mjölnir among them. He lost a wager in the process and had his lips sewn shut. [[prose-edda/skaldskaparmal/43/1]] [[prose-edda/skaldskaparmal/43/9]] [[prose-edda/skaldskaparmal/43/10]] He betrayed Iðunn to a giant, then flew off as a falcon to steal her back. [[prose-edda/skaldskaparmal/2/5]] [[prose-edda/skaldskaparmal/3/2]] When Þórr had to pose as a bride, Loki went along as the quick-witted maid. [[poetic-edda/thrymskvida/20]] [[poetic-edda/thrymskvida/26]]
    ## The bound god
    One deed he did not undo. In Snorri’s account he contrived the killing of Baldr, and he was believed to be the giantess whose refusal to weep kept Baldr among the dead. [[prose-edda/gylfaginning/49/7]] [[prose-edda/gylfaginning/49/23]] He fled and hid in a waterfall as a salmon, but the gods caught him with a net copied from his own invention. [[prose-edda/gylfaginning/50/2]] [[prose-edda/gylfaginning/50/4]] [[prose-edda/gylfaginning/50/7]] In Lokasenna the capture follows a feast at which he has insulted the gods one by one. [[poetic-edda/lokasenna/65/1]]
    He lies tied across three stones with the guts of his son, under a snake that drips venom. His wife Sigyn catches it in a basin, and whenever she goes to empty it his writhing shakes the earth. [[prose-edda/gylfaginning/50/8]] [[prose-edda/gylfaginning/50/9]]
    ## Loose at last
    At Ragnarök he will steer the ship that brings Múspell’s people over the sea. [[poetic-edda/voluspa/51]] Snorri says that all Hel’s people will follow him, and that he and Heimdallr will be the death of each other. [[prose-edda/gylfaginning/51/8]] [[prose-edda/gylfaginning/51/13]]
  source: Gylfaginning; Skáldskaparmál; Lokasenna; Þrymskviða; Völuspá

- id: bragi
  type: god
  category: aesir
  tradition: norse
  provenance: attested
  title: Bragi
  altNames: [Brage]
  pronunciation: BRAH-ghee
  emblem: harp
  summary: Long-bearded god of poetry and eloquence
  role: Poetry, eloquence
  kin:
    - { relation: Father, name: Óðinn, entryId: odin }
    - { relation: Wife, name: Iðunn, entryId: idunn }
  linkedIds: [idunn, aegir, loki, mead-of-poetry, skalds]
  textLinks:
    - name: Bragi
      only: [poetic-edda/lokasenna, poetic-edda/sigrdrifumal, prose-edda/gylfaginning/26, prose-edda/skaldskaparmal/1, prose-edda/skaldskaparmal/4, prose-edda/skaldskaparmal/5, prose-edda/skaldskaparmal/6, prose-edda/skaldskaparmal/7, prose-edda/skaldskaparmal/9/14, prose-edda/skaldskaparmal/17, prose-edda/skaldskaparmal/24, prose-edda/skaldskaparmal/26, prose-edda/skaldskaparmal/30, prose-edda/skaldskaparmal/41/1, volsunga-saga/volsunga-saga/20]
  body: |
    Bragi, the husband of Iðunn, knows more about poetry than anyone, and Snorri says that the art is called bragr after him. [[prose-edda/gylfaginning/26/1]] He is the long-bearded god, and runes are carved on his tongue. [[prose-edda/skaldskaparmal/17/1]] [[poetic-edda/sigrdrifumal/16]] In Skáldskaparmál it is he who sits beside Ægir and tells the stories of the gods. [[prose-edda/skaldskaparmal/1/3]] He comes off worse in Lokasenna, where he refuses Loki a seat and is mocked as a “bench ornament”. [[poetic-edda/lokasenna/8]] [[poetic-edda/lokasenna/15]]
    Snorri also quotes a human poet, Bragi the Old. [[prose-edda/gylfaginning/1/2]] Many scholars suspect that the god grew out of that poet’s fame.
  source: Gylfaginning; Skáldskaparmál; Lokasenna; Sigrdrífumál

- id: hodr
  type: god
  category: aesir
  tradition: norse
  provenance: attested
  title: Höðr
  englishName: Hod
  altNames: [Hodr, Hoder, Hodur, Hoth]
  pronunciation: HUH-thr (th as in “this”)
  emblem: blindfold
  summary: The blind god who shot his brother Baldr
  role: Baldr’s unwitting killer
  fate: Returns from Hel and lives in the new world with Baldr
  kin:
    - { relation: Father, name: Óðinn, entryId: odin }
    - { relation: Brother, name: Baldr, entryId: baldr }
  linkedIds: [baldr, loki, vali, mistletoe, death-of-baldr]
  textLinks:
    - { name: Höðr, except: [prose-edda/hattatal, prose-edda/skaldskaparmal/70/4] }
  body: |
    Höðr is strong and blind, and the gods could wish that he never had to be named. [[prose-edda/gylfaginning/28/1]] He was standing at the edge of the ring while the others threw things at Baldr for sport, until Loki handed him the mistletoe and told him where to aim. [[prose-edda/gylfaginning/49/6]] [[prose-edda/gylfaginning/49/7]] The Eddic poems mention neither his blindness nor the trick at the game. They say that he made the shot, and that Váli was born to kill him for it. [[poetic-edda/voluspa/32]] [[poetic-edda/baldrs-draumar/11]] After Ragnarök he and his victim will share their father’s old ground. [[poetic-edda/voluspa/62]]
    In Saxo’s Gesta Danorum, book 3, he is Hotherus, a mortal warrior who can see perfectly well.
  source: Gylfaginning; Völuspá; Baldrs draumar; Saxo, Gesta Danorum 3

- id: vidarr
  type: god
  category: aesir
  tradition: norse
  provenance: attested
  title: Víðarr
  englishName: Vidar
  altNames: [Vithar, Vidarr]
  pronunciation: VEE-thar (th as in “this”)
  emblem: fur-boot
  summary: The silent god who will avenge Óðinn on the wolf
  role: Vengeance, strength, silence
  attributes: A thick shoe
  fate: Kills Fenrir and survives into the new world
  kin:
    - { relation: Father, name: Óðinn, entryId: odin }
    - { relation: Mother, name: Gríðr, entryId: gridr }
  ragnarokOpponentIds: [fenrir]
  linkedIds: [odin, gridr, fenrir, vali, ragnarok]
  textLinks:
    - { name: Víðarr }
  body: |
    Víðarr, the son of Óðinn and the giantess Gríðr, is silent and almost as strong as Þórr. [[prose-edda/skaldskaparmal/18/1]] [[prose-edda/skaldskaparmal/26/4]] [[prose-edda/gylfaginning/29/1]] He waits in a land of brushwood and tall grass for the day when he must avenge his father. [[poetic-edda/grimnismal/17]]
    In Völuspá he drives a sword into the heart of Fenrir. [[poetic-edda/voluspa/55]] In Snorri’s account he plants a foot in the wolf’s lower jaw and rips its mouth apart. His shoe is made of all the scraps that people have ever trimmed from their toe and heel leather, so anyone who wants to help the gods should throw those away. [[prose-edda/gylfaginning/51/12]] He and Váli will outlive the fire. [[poetic-edda/vafthrudnismal/51]]
  source: Gylfaginning; Skáldskaparmál; Völuspá; Vafþrúðnismál; Grímnismál

- id: vali
  type: god
  category: aesir
  tradition: norse
  provenance: attested
  title: Váli
  englishName: Vali
  altNames: [Áli]
  pronunciation: VAH-lee
  emblem: broadhead-arrow
  summary: Óðinn’s son, who avenged Baldr when one night old
  role: Baldr’s avenger
  fate: Survives, and lives in the gods’ sanctuaries with Víðarr
  kin:
    - { relation: Father, name: Óðinn, entryId: odin }
    - { relation: Mother, name: Rindr, entryId: rindr }
    - { relation: Half-brother, name: Baldr, entryId: baldr }
  linkedIds: [rindr, baldr, hodr, vidarr, vali-lokason]
  textLinks:
    - name: Váli
      only: [poetic-edda/vafthrudnismal, poetic-edda/baldrs-draumar, poetic-edda/hyndluljod/30, prose-edda/gylfaginning/30, prose-edda/gylfaginning/36, prose-edda/gylfaginning/53, prose-edda/skaldskaparmal/1, prose-edda/skaldskaparmal/19, prose-edda/skaldskaparmal/20]
    - { name: Áli, only: [prose-edda/gylfaginning/30] }
  body: |
    Váli was born for one task. A dead seeress told Óðinn that Rindr would bear him a son in the western halls, who would kill at one night old, and would neither wash his hands nor comb his hair until he had carried Baldr’s enemy to the pyre. [[poetic-edda/baldrs-draumar/11]] That enemy was his own half-brother Höðr. [[prose-edda/skaldskaparmal/19/1]] [[prose-edda/skaldskaparmal/20/1]]
    Snorri, who also calls him Áli, says that he is bold in battle and a very lucky shot. [[prose-edda/gylfaginning/30/1]] Neither sea nor flame will harm him at Ragnarök, and he will live with Víðarr where Ásgarðr stood. [[prose-edda/gylfaginning/53/2]] A son of Loki and a dwarf have the same name. [[prose-edda/gylfaginning/50/8]] [[prose-edda/gylfaginning/14/9]]
  source: Baldrs draumar; Gylfaginning; Skáldskaparmál

- id: ullr
  type: god
  category: aesir
  tradition: norse
  provenance: attested
  title: Ullr
  englishName: Ull
  altNames: [Uller, Ullur]
  pronunciation: OOL-r
  emblem: bow-arrow
  summary: Archer and skier among the gods, invoked in single combat
  role: Archery, skiing, hunting, duels
  hall: Ýdalir
  attributes: Bow, skis, shield, a ring for oaths
  kin:
    - { relation: Mother, name: Sif, entryId: sif }
    - { relation: Stepfather, name: Þórr, entryId: thor }
  linkedIds: [sif, thor, skadi, oaths]
  textLinks:
    - { name: Ullr, except: [prose-edda/skaldskaparmal/10/3, prose-edda/skaldskaparmal/54/14] }
  body: |
    No one can match Ullr with a bow or on skis, and he is the god to call on in single combat. He is the son of Sif and the stepson of Þórr; his father is not named. [[prose-edda/gylfaginning/31/1]] His home is Ýdalir, “yew dales”. [[poetic-edda/grimnismal/5]]
    The Eddas tell no story about him, but there are hints that he once mattered greatly. Óðinn promises “the favour of Ullr and of all the gods”, and Atli is said to have sworn by Ullr’s ring. [[poetic-edda/grimnismal/42]] [[poetic-edda/atlakvida/30]] Many places in Norway and Sweden are named after him. Poets call a shield his ship, for a reason now forgotten. [[prose-edda/skaldskaparmal/61/1]]
  source: Gylfaginning; Skáldskaparmál; Grímnismál; Atlakviða

- id: forseti
  type: god
  category: aesir
  tradition: norse
  provenance: attested
  title: Forseti
  altNames: [Forsete]
  pronunciation: FOR-set-ee
  emblem: scales
  summary: Baldr’s son, who settles every dispute
  role: Judgement, reconciliation
  hall: Glitnir
  kin:
    - { relation: Father, name: Baldr, entryId: baldr }
    - { relation: Mother, name: Nanna, entryId: nanna }
  linkedIds: [baldr, nanna, glitnir, fosite, thing]
  textLinks:
    - { name: Forseti }
  body: |
    Forseti spends most of his days in Glitnir, a hall with gold pillars and a silver roof, where he “puts all disputes to sleep”. [[poetic-edda/grimnismal/15]] Snorri makes him the son of Baldr and Nanna, and says that everyone who brings him a hard case goes away reconciled. [[prose-edda/gylfaginning/32/1]] No myth about him survives. His name means “one who presides”, and he is often compared with the Frisian god Fosite, though the connection is disputed.
  source: Grímnismál; Gylfaginning

- id: haenir
  type: god
  category: aesir
  tradition: norse
  provenance: attested
  title: Hænir
  englishName: Hoenir
  altNames: [Honir, Haenir]
  pronunciation: HIGH-nir
  emblem: heron
  summary: Óðinn’s travelling companion, sent as a hostage to the Vanir
  role: Giver of mind, hostage, caster of lots
  fate: Survives to choose the lots in the new world
  linkedIds: [odin, loki, mimir, njordr, askr-and-embla, aesir-vanir-war]
  textLinks:
    - { name: Hænir }
  body: |
    Hænir gave the first man and woman their minds. [[poetic-edda/voluspa/18]] He travels with Óðinn and Loki when they meet the giant Þjazi and when Otr is killed, but he does little on either journey. [[prose-edda/skaldskaparmal/2/1]] [[poetic-edda/reginsmal/0/2]] His titles are puzzles: the swift god, the long leg, the mud king. [[prose-edda/skaldskaparmal/22/1]]
    The gods sent him to the Vanir in exchange for Njörðr. [[prose-edda/gylfaginning/23/2]] Ynglinga saga 4 says that he was made a chief there, but that without Mímir beside him he would only answer, “Let others decide.” He reappears after Ragnarök, choosing the wooden lots that tell the future. [[poetic-edda/voluspa/63]]
  source: Völuspá; Gylfaginning; Skáldskaparmál; Reginsmál; Ynglinga saga 4

- id: lodurr
  type: god
  category: aesir
  tradition: norse
  provenance: attested
  title: Lóðurr
  englishName: Lodur
  altNames: [Lothur]
  emblem: drop
  summary: Obscure god who gave the first people blood and colour
  role: Giver of blood and healthy colour
  linkedIds: [odin, haenir, askr-and-embla, loki]
  textLinks:
    - { name: Lóðurr }
  body: |
    Lóðurr appears once in the Eddas. With Óðinn and Hænir he finds Askr and Embla lying lifeless, and he gives them healthy colour and something called lá, perhaps blood or warmth. [[poetic-edda/voluspa/17]] [[poetic-edda/voluspa/18]] Snorri leaves him out and credits the sons of Borr. [[prose-edda/gylfaginning/9/2]] Scholars have tried to identify him with Loki, Freyr, Vili or Vé, but none of these guesses has won general agreement.
  source: Völuspá; Gylfaginning

- id: vili
  type: god
  category: aesir
  tradition: norse
  provenance: attested
  title: Vili
  altNames: [Vílir]
  emblem: wind-hole
  summary: Óðinn’s brother and partner in making the world
  role: One of the three creators
  kin:
    - { relation: Father, name: Borr, entryId: borr }
    - { relation: Mother, name: Bestla, entryId: bestla }
    - { relation: Brother, name: Óðinn, entryId: odin }
    - { relation: Brother, name: Vé, entryId: ve }
  linkedIds: [odin, ve, ymir, askr-and-embla, creation]
  textLinks:
    - { name: Vili }
    - { name: Vílir }
  body: |
    Vili, whose name means “will”, is the second son of Borr and Bestla. [[prose-edda/gylfaginning/6/3]] He joined Óðinn and Vé in killing Ymir and making the earth from his body. [[prose-edda/gylfaginning/7/2]] [[prose-edda/gylfaginning/8/2]] When the brothers shaped people from two logs, the second of them gave wit and movement, though Snorri does not name him at that point. [[prose-edda/gylfaginning/9/2]] The poet Egill Skalla-Grímsson uses a form of the name when he calls Óðinn “Vílir’s brother”. [[prose-edda/skaldskaparmal/9/18]]
  source: Gylfaginning; Skáldskaparmál

- id: ve
  type: god
  category: aesir
  tradition: norse
  provenance: attested
  title: Vé
  englishName: Ve
  emblem: fire-shrine
  summary: Third son of Borr, whose name means “sanctuary”
  role: Maker of the world, with his brothers
  kin:
    - { relation: Father, name: Borr, entryId: borr }
    - { relation: Mother, name: Bestla, entryId: bestla }
    - { relation: Brother, name: Óðinn, entryId: odin }
    - { relation: Brother, name: Vili, entryId: vili }
  linkedIds: [odin, vili, frigg, creation]
  textLinks:
    - { name: Vé }
  body: |
    Vé is named last of the three brothers who made the world, and his name is the word for a holy place. [[prose-edda/gylfaginning/6/3]] If Snorri keeps the same order at the making of mankind, his gifts were a face, speech, hearing and sight. [[prose-edda/gylfaginning/9/2]]
    Loki accuses Frigg of having taken both Vé and Vili into her arms. [[poetic-edda/lokasenna/26]] Ynglinga saga 3 supplies a story: Óðinn was away so long that his brothers divided his property and shared his wife, until he came home.
  source: Gylfaginning; Lokasenna; Ynglinga saga 3

- id: borr
  type: god
  category: aesir
  tradition: norse
  provenance: attested
  title: Borr
  englishName: Bor
  altNames: [Burr, Bur]
  emblem: stone-throne
  summary: Son of Búri and father of Óðinn
  role: Father of the creator gods
  kin:
    - { relation: Father, name: Búri, entryId: buri }
    - { relation: Wife, name: Bestla, entryId: bestla }
    - { relation: Son, name: Óðinn, entryId: odin }
    - { relation: Son, name: Vili, entryId: vili }
    - { relation: Son, name: Vé, entryId: ve }
  linkedIds: [buri, bestla, odin, creation]
  textLinks:
    - { name: Borr }
  body: |
    Borr, the son of Búri, married Bestla, a giant’s daughter, and fathered Óðinn, Vili and Vé. [[prose-edda/gylfaginning/6/3]] The gods therefore have giant blood almost from the start. He is remembered only through his children: Völuspá says that “Borr’s sons” raised up the lands and shaped Miðgarðr. [[poetic-edda/voluspa/4]] No source names his mother or says what became of him.
  source: Gylfaginning; Völuspá

- id: buri
  type: god
  category: aesir
  tradition: norse
  provenance: attested
  title: Búri
  englishName: Buri
  emblem: ice-bolt
  summary: Forefather of the gods, licked out of the salty rime by a cow
  role: First ancestor of the gods
  kin:
    - { relation: Son, name: Borr, entryId: borr }
    - { relation: Grandson, name: Óðinn, entryId: odin }
  linkedIds: [audhumla, borr, odin, creation]
  textLinks:
    - { name: Búri }
  body: |
    The cow Auðhumla fed by licking salty stones of rime. On the first evening a man’s hair showed in the stone, on the second day his head, and on the third the whole of him: Búri, handsome, big and strong. [[prose-edda/gylfaginning/6/2]] He fathered Borr, though we are not told how or with whom. [[prose-edda/gylfaginning/6/3]] Only Snorri has the story, but he quotes a poet who calls Óðinn “Búri’s heir”. [[prose-edda/skaldskaparmal/9/30]]
  source: Gylfaginning; Skáldskaparmál

- id: hermodr
  type: god
  category: aesir
  tradition: norse
  provenance: attested
  title: Hermóðr
  englishName: Hermod
  altNames: [Hermoth]
  pronunciation: HAIR-moh-thr (th as in “this”)
  emblem: cloaked-figure-on-horseback
  summary: The god who rode to Hel to ask for Baldr’s return
  role: Envoy to the dead
  kin:
    - { relation: Father, name: Óðinn, entryId: odin }
    - { relation: Brother, name: Baldr, entryId: baldr }
  linkedIds: [baldr, sleipnir, modgudr, hel, death-of-baldr]
  textLinks:
    - { name: Hermóðr, only: [prose-edda/gylfaginning, prose-edda/skaldskaparmal/9/14] }
  body: |
    When Frigg asked who would ride to the dead and offer a ransom for Baldr, Óðinn’s son Hermóðr took Sleipnir and went. [[prose-edda/gylfaginning/49/9]] He rode nine nights through valleys too dark to see in, was questioned by Móðguðr at the bridge over Gjöll, and leapt the last gate. [[prose-edda/gylfaginning/49/14]] [[prose-edda/gylfaginning/49/15]] [[prose-edda/gylfaginning/49/17]] He brought back the terms set by Hel, and the ring Draupnir as a keepsake for his father. [[prose-edda/gylfaginning/49/18]] [[prose-edda/gylfaginning/49/19]]
    In one poem he is sent with Bragi to welcome a fallen king to Óðinn’s hall. [[prose-edda/skaldskaparmal/9/14]] The Hermóðr who receives a helmet and mail coat in Hyndluljóð may be a human hero. [[poetic-edda/hyndluljod/2]]
  source: Gylfaginning; Skáldskaparmál; Hyndluljóð

- id: modi
  type: god
  category: aesir
  tradition: norse
  provenance: attested
  title: Móði
  englishName: Modi
  altNames: [Mothi]
  emblem: lightning-storm
  summary: Son of Þórr and joint heir to his hammer
  role: Heir to Mjölnir
  fate: Survives, and shares Mjölnir with Magni
  kin:
    - { relation: Father, name: Þórr, entryId: thor }
    - { relation: Brother, name: Magni, entryId: magni }
  linkedIds: [thor, magni, mjolnir, ragnarok]
  textLinks:
    - { name: Móði, except: [prose-edda/hattatal, prose-edda/skaldskaparmal/67] }
  body: |
    Móði is a son of Þórr, and his name comes from a word for wrath or courage. [[prose-edda/skaldskaparmal/11/1]] His mother is not named, and he has no adventure of his own, though Hymiskviða calls the thunder god “Móði’s father”. [[poetic-edda/hymiskvida/34]] His time comes after Ragnarök, when he and Magni will have Mjölnir and join the other survivors on Iðavöllr. [[poetic-edda/vafthrudnismal/51]] [[prose-edda/gylfaginning/53/2]]
  source: Vafþrúðnismál; Hymiskviða; Gylfaginning; Skáldskaparmál

- id: magni
  type: god
  category: aesir
  tradition: norse
  provenance: attested
  title: Magni
  emblem: thor-fist
  summary: Þórr’s son, stronger at three nights old than all the Æsir
  role: Strength
  attributes: The horse Gullfaxi
  fate: Survives, and inherits Mjölnir with Móði
  kin:
    - { relation: Father, name: Þórr, entryId: thor }
    - { relation: Mother, name: Járnsaxa, entryId: jarnsaxa }
    - { relation: Brother, name: Móði, entryId: modi }
  linkedIds: [thor, jarnsaxa, hrungnir, gullfaxi, modi, mjolnir]
  textLinks:
    - { name: Magni }
  body: |
    When Hrungnir fell dead with one leg across Þórr’s neck, none of the gods could shift it. [[prose-edda/skaldskaparmal/24/13]] Then came Magni, Þórr’s son by Járnsaxa, three nights old. He flung the leg aside and said that it was a shame he had come so late, since he could have killed the giant with his fist. [[prose-edda/skaldskaparmal/24/14]] His father gave him the giant’s horse Gullfaxi, to Óðinn’s annoyance. [[prose-edda/skaldskaparmal/24/15]] His name means “the strong”, and Mjölnir will pass to him and Móði. [[poetic-edda/vafthrudnismal/51]]
  source: Skáldskaparmál; Vafþrúðnismál

- id: meili
  type: god
  category: aesir
  tradition: norse
  provenance: attested
  title: Meili
  emblem: trail
  summary: A brother of Þórr, known only by name
  role: Brother of Þórr
  kin:
    - { relation: Brother, name: Þórr, entryId: thor }
  linkedIds: [thor, odin]
  textLinks:
    - { name: Meili }
  body: |
    Announcing himself to a rude ferryman, Þórr says that he is Óðinn’s son, Meili’s brother and Magni’s father. [[poetic-edda/harbardsljod/9]] The poet Þjóðólfr of Hvinir uses the same description as the god drives to battle: “rage swelled in Meili’s brother”. [[prose-edda/skaldskaparmal/31/5]] Listeners were evidently expected to know who Meili was, but no story about him has come down to us.
  source: Hárbarðsljóð; Skáldskaparmál

- id: odr
  type: god
  category: aesir
  tradition: norse
  provenance: attested
  title: Óðr
  englishName: Od
  altNames: [Odr, Odur]
  emblem: mountain-road
  summary: Freyja’s wandering husband, for whom she weeps gold
  role: Absent husband of Freyja
  kin:
    - { relation: Wife, name: Freyja, entryId: freyja }
    - { relation: Daughter, name: Hnoss, entryId: hnoss }
  linkedIds: [freyja, hnoss, odin]
  textLinks:
    - { name: Óðr }
  body: |
    Óðr married Freyja, fathered Hnoss and went away on long journeys. His wife weeps tears of red gold for him and has searched for him among unknown peoples. [[prose-edda/gylfaginning/35/3]] Why he left is never explained, but the marriage was known to the poet of Völuspá, who calls her “Óðr’s girl”. [[poetic-edda/voluspa/25]] His name, meaning “mind” or “frenzy”, is the word from which the name Óðinn is formed, and many scholars think that the two were once the same god.
  source: Gylfaginning; Völuspá

- id: mimir
  type: god
  category: aesir
  tradition: norse
  provenance: attested
  title: Mímir
  englishName: Mimir
  altNames: [Mímr, Mim]
  pronunciation: MEE-mir
  emblem: well
  summary: Keeper of the well of wisdom, whose severed head advises Óðinn
  role: Wisdom, counsel
  attributes: His well, the horn Gjallarhorn
  linkedIds: [mimisbrunnr, odin, haenir, gjallarhorn, aesir-vanir-war]
  textLinks:
    - { name: Mímir }
    - { name: Mímr }
  body: |
    Mímir owns the well of wisdom under the root of Yggdrasil that runs towards the frost giants, and drinks from it out of Gjallarhorn. Óðinn had to pledge an eye for a single drink. [[prose-edda/gylfaginning/15/3]]
    Elsewhere he is only a head, which speaks true runes and talks with Óðinn as Ragnarök begins. [[poetic-edda/sigrdrifumal/14]] [[poetic-edda/voluspa/46]] Ynglinga saga 4 explains that the Æsir sent him to the Vanir with Hænir. Feeling cheated in the exchange, the Vanir beheaded him, and Óðinn preserved the head with herbs and spells. The sources never reconcile the two pictures, and some readers take the keeper of the well for a giant.
  source: Gylfaginning; Völuspá; Sigrdrífumál; Ynglinga saga 4
