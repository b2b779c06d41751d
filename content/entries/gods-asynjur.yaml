- id: frigg
  type: god
  category: asynjur
  tradition: norse
  provenance: attested
  isMajor: true
  title: Frigg
  altNames: [Frigga, Frig]
  pronunciation: FRIG
  emblem: queen-crown
  summary: Queen of the gods, who knows all fates and tells none
  role: Foreknowledge, marriage, motherhood
  position: Highest of the Ásynjur
  goal: To keep her son Baldr from harm
  hall: Fensalir
  attributes: A falcon shape, a casket carried by Fulla
  fate: Suffers her second grief when Óðinn falls; her own end is not told
  kin:
    - { relation: Father, name: Fjörgynn }
    - { relation: Husband, name: Óðinn, entryId: odin }
    - { relation: Son, name: Baldr, entryId: baldr }
    - { relation: Daughter-in-law, name: Nanna, entryId: nanna }
  linkedIds: [odin, fensalir, fulla, gna, hlin, baldr, freyja, frige]
  textLinks:
    - { name: Frigg, except: [prose-edda/prologue] }
  body: |
    Frigg is the wife of Óðinn and the highest of the goddesses, with a splendid home at Fensalir. [[prose-edda/gylfaginning/35/2]] She knows all fates, though she does not tell them. [[poetic-edda/lokasenna/29]] Others carry out her wishes: Fulla shares her secrets, Gná rides on her errands and Hlín guards the people she wants to save. [[prose-edda/gylfaginning/35/2]] [[prose-edda/gylfaginning/35/6]] [[prose-edda/gylfaginning/35/7]] Friday is named after her English counterpart, Frige.
    ## A match for Óðinn
    He asks her advice before visiting the giant Vafþrúðnir. She would rather keep him at home, but sends him off with a blessing. [[poetic-edda/vafthrudnismal/1]] [[poetic-edda/vafthrudnismal/2]] [[poetic-edda/vafthrudnismal/4]] She can also outwit him. When he boasted that his foster-son had done better than hers, she called his favourite a torturer of guests and made a bet on it. Then she sent the man a warning against a visiting sorcerer, and Óðinn spent eight nights between two fires. [[poetic-edda/grimnismal/0/4]] [[poetic-edda/grimnismal/0/5]] [[poetic-edda/grimnismal/0/6]] Loki’s charge against her is that she slept with her husband’s two brothers. [[poetic-edda/lokasenna/26]]
    People turned to her over children. She hears the prayer of a childless king and queen in Völsunga saga, and a woman just delivered of twins blesses her helper in the names of Frigg and Freyja. [[volsunga-saga/volsunga-saga/2/3]] [[poetic-edda/oddrunargratr/8]] [[poetic-edda/oddrunargratr/9]] The two goddesses are easily confused, and each owns a falcon shape, but the Eddas treat them as separate. [[prose-edda/skaldskaparmal/27/1]] [[prose-edda/skaldskaparmal/3/1]]
    ## Two griefs
    When Baldr dreamed of danger, she took oaths from all kinds of things not to hurt him. [[prose-edda/gylfaginning/49/2]] She thought the mistletoe too young to ask, and she told this to a woman who came calling, who was Loki in disguise. [[prose-edda/gylfaginning/49/4]] [[prose-edda/gylfaginning/49/5]] After the killing, it was she who spoke up among the stunned gods, promising all her love to whoever would ride to Hel. [[prose-edda/gylfaginning/49/9]] Völuspá says simply that she wept in Fensalir. [[poetic-edda/voluspa/33]] A second grief awaits her, when Óðinn goes to fight the wolf. [[poetic-edda/voluspa/53]]
  source: Gylfaginning; Völuspá; Grímnismál; Vafþrúðnismál; Lokasenna; Völsunga saga

- id: idunn
  type: god
  category: asynjur
  tradition: norse
  provenance: attested
  isMajor: true
  title: Iðunn
  englishName: Idun
  altNames: [Idunn, Iduna, Idunna, Ithun]
  pronunciation: ITH-oon (th as in “this”)
  emblem: shiny-apple
  summary: Keeper of the apples that make the gods young again
  role: Youth, renewal
  position: The goddess on whom the youth of all the gods depends
  goal: To keep the apples safe for the gods
  attributes: A casket of apples
  kin:
    - { relation: Husband, name: Bragi, entryId: bragi }
  linkedIds: [apples-of-idunn, bragi, loki, thjazi, thrymheimr, skadi]
  textLinks:
    - { name: Iðunn }
  body: |
    The Norse gods grow old. Iðunn, the wife of Bragi, keeps in her casket the apples that they must bite to become young again, and so it will go on until Ragnarök. [[prose-edda/gylfaginning/26/1]] When Gylfi remarks that a great deal rests on her care and good faith, his host laughs and admits that it once came close to disaster. [[prose-edda/gylfaginning/26/2]] [[prose-edda/gylfaginning/26/3]]
    ## The theft
    The giant Þjazi, in the shape of an eagle, dragged Loki over rocks and trees until he swore to bring Iðunn out of Ásgarðr. [[prose-edda/skaldskaparmal/2/3]] [[prose-edda/skaldskaparmal/2/4]] Loki told her that he had found some wonderful apples in a wood, and that she should bring her own to compare. The eagle seized her there and carried her to Þrymheimr. [[prose-edda/skaldskaparmal/2/5]]
    The gods soon turned grey. They worked out who had last been seen with her, and threatened him with death or torture. [[prose-edda/skaldskaparmal/3/1]] Loki borrowed Freyja’s falcon shape, found Iðunn alone while the giant was out at sea, turned her into a nut and flew home with her in his claws. [[prose-edda/skaldskaparmal/3/2]] Þjazi gave chase, but the gods lit a fire of wood shavings that caught his feathers, and killed him inside their gates. [[prose-edda/skaldskaparmal/3/3]] That killing brought his daughter Skaði to Ásgarðr in arms. [[prose-edda/skaldskaparmal/3/4]] The tale is far older than Snorri, who notes that Þjóðólfr of Hvinir told it in the poem Haustlöng. [[prose-edda/skaldskaparmal/30/1]]
    ## The peacemaker
    She speaks in only one Eddic poem, Lokasenna, where she begs her husband not to trade insults with Loki. [[poetic-edda/lokasenna/16]] Loki turns on her and says that she has laid her bright arms around her brother’s killer. [[poetic-edda/lokasenna/17]] Neither the brother nor the killer is known from any other source. She does not rise to it, and answers that she is only calming Bragi, who is flushed with beer. [[poetic-edda/lokasenna/18]]
  source: Gylfaginning; Skáldskaparmál; Lokasenna

- id: skadi
  type: god
  category: asynjur
  tradition: norse
  provenance: attested
  isMajor: true
  title: Skaði
  englishName: Skadi
  altNames: [Skathi, Skade, Öndurdís]
  pronunciation: SKAH-thee (th as in “this”)
  emblem: high-shot
  summary: Giant’s daughter who hunts on skis and married among the gods
  role: Skiing, hunting, the mountains
  position: A giantess by birth, counted among the Ásynjur
  goal: To have redress for her father, and to live in his mountains
  hall: Þrymheimr
  attributes: Skis, bow
  kin:
    - { relation: Father, name: Þjazi, entryId: thjazi }
    - { relation: Husband, name: Njörðr, entryId: njordr }
    - { relation: Grandfather, name: Ölvaldi, entryId: olvaldi }
  linkedIds: [thjazi, njordr, baldr, loki, thrymheimr, noatun]
  textLinks:
    - { name: Skaði, except: [volsunga-saga] }
  body: |
    Skaði travels the mountains on skis and shoots game with a bow, and so she is called the ski god or ski lady. [[prose-edda/gylfaginning/23/7]] She was born a giant’s daughter, yet Snorri lists her among the goddesses, and Grímnismál calls her the shining bride of the gods. [[prose-edda/skaldskaparmal/41/1]] [[poetic-edda/grimnismal/11]]
    ## A husband chosen by his feet
    When the gods killed her father Þjazi, she took helmet, mail coat and weapons and went to Ásgarðr to avenge him. They offered her a husband instead, provided that she chose by the feet alone. She picked the most beautiful pair, sure that they belonged to Baldr, and got Njörðr. [[prose-edda/skaldskaparmal/3/4]] She had also demanded that the gods make her laugh, thinking it impossible. Loki managed it by tying his testicles to a goat’s beard for a tug of war. [[prose-edda/skaldskaparmal/3/5]] Óðinn then made two stars of her father’s eyes, a deed that Þórr elsewhere claims as his own. [[prose-edda/skaldskaparmal/4/1]] [[poetic-edda/harbardsljod/19]]
    ## Wolves and gulls
    She wanted to live at Þrymheimr in the mountains, and her husband at Nóatún by the sea, so they tried nine nights in each. [[prose-edda/gylfaginning/23/3]] He hated the howling of wolves; she could not sleep for the gull that woke her every morning. [[prose-edda/gylfaginning/23/4]] [[prose-edda/gylfaginning/23/6]] She went back to the heights. [[prose-edda/gylfaginning/23/7]] Ynglinga saga 8 says that she afterwards married Óðinn and bore him many sons, among them Sæmingr, from whom Earl Hákon of Norway traced his descent.
    ## Cold counsel
    At Ægir’s feast Loki boasts that he was first and last at her father’s killing. She promises that cold counsel will always come to him from her sanctuaries and fields, words which suggest that she had worshippers. [[poetic-edda/lokasenna/50]] [[poetic-edda/lokasenna/51]] She keeps the promise. When Loki is bound, it is Skaði who fastens the venomous snake above his face. [[prose-edda/gylfaginning/50/9]]
    The Skaði in the first chapter of Völsunga saga is a man. [[volsunga-saga/volsunga-saga/1/1]]
  source: Skáldskaparmál; Gylfaginning; Lokasenna; Grímnismál; Ynglinga saga 8

- id: sif
  type: god
  category: asynjur
  tradition: norse
  provenance: attested
  title: Sif
  pronunciation: SIV
  emblem: wheat
  summary: Þórr’s wife, whose hair is living gold
  role: Goddess with the golden hair
  attributes: Hair of gold, made by dwarves
  kin:
    - { relation: Husband, name: Þórr, entryId: thor }
    - { relation: Son, name: Ullr, entryId: ullr }
    - { relation: Daughter, name: Þrúðr, entryId: thrudr }
  linkedIds: [thor, ullr, thrudr, loki, sons-of-ivaldi]
  textLinks:
    - { name: Sif, except: [prose-edda/prologue, prose-edda/skaldskaparmal/58/6] }
  body: |
    Sif is the wife of Þórr and the mother of Ullr and Þrúðr. [[prose-edda/skaldskaparmal/29/1]] Loki once cut off all her hair, and saved his bones only by having dwarves make her a new head of it in gold, which took root and grew. That is why poets call gold “Sif’s hair”. [[prose-edda/skaldskaparmal/43/1]] [[prose-edda/skaldskaparmal/43/6]]
    At Ægir’s feast she pours mead for Loki in the hope of being spared, and he announces that he has been her lover. [[poetic-edda/lokasenna/53]] [[poetic-edda/lokasenna/54]] Her hair is often said to stand for ripe corn, but that is a modern reading which no medieval source gives.
  source: Skáldskaparmál; Lokasenna

- id: gerdr
  type: god
  category: asynjur
  tradition: norse
  provenance: attested
  title: Gerðr
  englishName: Gerd
  altNames: [Gerda, Gerth]
  pronunciation: GAIR-thr (th as in “this”)
  emblem: sunbeams
  summary: Giantess with shining arms, for whom Freyr gave up his sword
  role: Bride of Freyr
  kin:
    - { relation: Father, name: Gymir, entryId: gymir }
    - { relation: Mother, name: Aurboða, entryId: aurboda }
    - { relation: Husband, name: Freyr, entryId: freyr }
  linkedIds: [freyr, skirnir, gymir, aurboda]
  textLinks:
    - { name: Gerðr, except: [prose-edda/skaldskaparmal/27] }
  body: |
    When Gerðr, the daughter of Gymir and Aurboða, raised her arms to open a door, their light brightened all the worlds, and Freyr saw her. [[prose-edda/gylfaginning/37/1]] In Skírnismál she refuses the golden apples and the ring that Skírnir brings, and tells him, with a sword before her, that she will never submit to force. [[poetic-edda/skirnismal/20]] [[poetic-edda/skirnismal/22]] [[poetic-edda/skirnismal/24]] Only his long curse makes her agree to meet Freyr in the grove Barri after nine nights. [[poetic-edda/skirnismal/36]] [[poetic-edda/skirnismal/39]]
    Snorri leaves out the threats, and seats her among the goddesses. [[prose-edda/gylfaginning/37/5]] [[prose-edda/skaldskaparmal/1/2]]
  source: Skírnismál; Gylfaginning; Skáldskaparmál

- id: nanna
  type: god
  category: asynjur
  tradition: norse
  provenance: attested
  title: Nanna
  emblem: broken-heart
  summary: Baldr’s wife, who died of grief at his funeral
  role: Wife of Baldr
  kin:
    - { relation: Father, name: Nepr }
    - { relation: Husband, name: Baldr, entryId: baldr }
    - { relation: Son, name: Forseti, entryId: forseti }
  linkedIds: [baldr, forseti, hermodr, frigg, fulla]
  textLinks:
    - { name: Nanna, only: [prose-edda] }
  body: |
    Nanna, the daughter of Nepr, is the wife of Baldr and the mother of Forseti. [[prose-edda/gylfaginning/32/1]] When she saw her husband’s body carried onto the ship, her heart burst, and she was burned with him. [[prose-edda/gylfaginning/49/12]] From among the dead she sent gifts home with Hermóðr: a linen cloth for Frigg and a gold ring for Fulla. [[prose-edda/gylfaginning/49/19]] In Saxo’s Gesta Danorum, book 3, she is a mortal woman who prefers Baldr’s rival Hotherus.
  source: Gylfaginning; Saxo, Gesta Danorum 3

- id: sigyn
  type: god
  category: asynjur
  tradition: norse
  provenance: attested
  title: Sigyn
  pronunciation: SIG-in
  emblem: chalice-drops
  summary: Loki’s wife, who holds a basin between him and the venom
  role: Loki’s companion in his punishment
  attributes: A basin
  kin:
    - { relation: Husband, name: Loki, entryId: loki }
    - { relation: Son, name: Narfi, entryId: narfi }
  linkedIds: [loki, narfi, skadi]
  textLinks:
    - { name: Sigyn }
  body: |
    Sigyn is one of the Ásynjur, the wife of Loki and the mother of Narfi. [[prose-edda/skaldskaparmal/1/2]] [[prose-edda/gylfaginning/33/2]] After the gods bound her husband with their son’s guts, she stayed beside him, holding a basin under the snake that drips on his face. Each time she leaves to empty it, the venom strikes him and the earth quakes. [[prose-edda/gylfaginning/50/8]] [[prose-edda/gylfaginning/50/9]] The sources give her no words. Völuspá says only that she sits there, and has little joy in him. [[poetic-edda/voluspa/35]]
  source: Gylfaginning; Völuspá; Skáldskaparmál

- id: gefjun
  type: god
  category: asynjur
  tradition: norse
  provenance: attested
  title: Gefjun
  englishName: Gefion
  altNames: [Gefjon]
  pronunciation: GEV-yoon
  emblem: plow
  summary: The goddess who ploughed Zealand out of Sweden
  role: Ploughing, foreknowledge, women who die virgins
  attributes: A plough and four oxen
  linkedIds: [gylfi, odin, loki]
  textLinks:
    - { name: Gefjun }
  body: |
    King Gylfi promised a wandering woman as much land as four oxen could plough in a day and a night. She was Gefjun, and the oxen were her own sons by a giant. [[prose-edda/gylfaginning/1/1]] They tore the land loose and dragged it out to sea, where it became Zealand, leaving a lake behind in Sweden. [[prose-edda/gylfaginning/1/2]]
    Later in the same book she is called a virgin, served by those who die virgins, and the contradiction is left standing. [[prose-edda/gylfaginning/35/2]] Loki says that she gave herself to a boy for a jewel, and Óðinn warns him that she knows the world’s fate as well as he does himself. [[poetic-edda/lokasenna/20]] [[poetic-edda/lokasenna/21]]
  source: Gylfaginning; Lokasenna

- id: saga
  type: god
  category: asynjur
  tradition: norse
  provenance: attested
  title: Sága
  englishName: Saga
  emblem: jeweled-chalice
  summary: The goddess who drinks with Óðinn under the cool waves
  role: Óðinn’s drinking companion
  hall: Sökkvabekkr
  linkedIds: [odin, frigg]
  textLinks:
    - { name: Sága, except: [poetic-edda/helgakvida-hundingsbana-1] }
  body: |
    Cool waves resound over Sökkvabekkr, where Sága and Óðinn drink gladly from golden cups every day. [[poetic-edda/grimnismal/7]] Snorri ranks her second among the goddesses, but adds only that her home is a great place. [[prose-edda/gylfaginning/35/2]] Her name may mean “one who sees”, and some scholars take her for Frigg under another name. The idea that she is a goddess of history or storytelling is modern.
  source: Grímnismál; Gylfaginning

- id: eir
  type: god
  category: asynjur
  tradition: norse
  provenance: attested
  title: Eir
  pronunciation: AYR
  emblem: herbs-bundle
  summary: The best of healers
  role: Healing
  linkedIds: [frigg, svipdagr]
  textLinks:
    - { name: Eir, except: [poetic-edda/fjolsvinnsmal/28] }
  body: |
    Snorri places Eir third among the goddesses and describes her in a single phrase: she is the best of healers. [[prose-edda/gylfaginning/35/2]] Her name means “help” or “mercy”. In Fjölsvinnsmál an Eir, perhaps the same one, sits among the girls at Menglöð’s knees, by a hill that cures the sick. [[poetic-edda/fjolsvinnsmal/36]] [[poetic-edda/fjolsvinnsmal/38]] These girls rescue people who sacrifice to them, however great the danger. [[poetic-edda/fjolsvinnsmal/40]]
  source: Gylfaginning; Fjölsvinnsmál

- id: fulla
  type: god
  category: asynjur
  tradition: norse
  provenance: attested
  title: Fulla
  altNames: [Volla]
  emblem: locked-chest
  summary: Frigg’s confidante and the keeper of her casket
  role: Attendant and confidante of Frigg
  attributes: A gold headband, Frigg’s casket
  linkedIds: [frigg, nanna, sinthgunt]
  textLinks:
    - { name: Fulla }
  body: |
    Fulla is a virgin who wears her hair loose under a gold band. She carries the casket of Frigg, looks after her shoes and shares her secrets. [[prose-edda/gylfaginning/35/2]] It was she who took King Geirröðr the warning that made him seize the disguised Óðinn. [[poetic-edda/grimnismal/0/5]] Nanna remembered her even in death, and sent her a finger ring. [[prose-edda/gylfaginning/49/19]] The Volla who chants over a lamed foal in the Second Merseburg Charm is usually thought to be the same goddess. [[charms/merseburg-charms/2]]
  source: Gylfaginning; Grímnismál; Second Merseburg Charm

- id: hlin
  type: god
  category: asynjur
  tradition: norse
  provenance: attested
  title: Hlín
  englishName: Hlin
  emblem: round-shield
  summary: Protector of those whom Frigg wants to save
  role: Protection
  linkedIds: [frigg, odin]
  textLinks:
    - { name: Hlín }
  body: |
    According to Snorri, Hlín is appointed to watch over the people whom Frigg wishes to keep from danger, and he connects her name with a verb for finding shelter. [[prose-edda/gylfaginning/35/6]] In Völuspá, however, the death of Óðinn is “Hlín’s second grief”, and there the name seems to mean Frigg herself. [[poetic-edda/voluspa/53]] Snorri may have made two goddesses out of one.
  source: Gylfaginning; Völuspá

- id: jord
  type: god
  category: asynjur
  tradition: norse
  provenance: attested
  title: Jörð
  englishName: Jord
  altNames: [Jorth, Fjörgyn, Hlóðyn, Earth]
  pronunciation: YURTH (th as in “this”)
  emblem: hills
  summary: The earth herself, mother of Þórr
  role: The earth
  kin:
    - { relation: Mother, name: Nótt, entryId: nott }
    - { relation: Father, name: Ánarr }
    - { relation: Lover, name: Óðinn, entryId: odin }
    - { relation: Son, name: Þórr, entryId: thor }
    - { relation: Half-brother, name: Dagr, entryId: dagr }
  linkedIds: [thor, odin, nott, erce, nerthus]
  textLinks:
    - { name: Jörð }
    - { name: Hlóðyn }
    - { name: Fjörgyn, only: [poetic-edda] }
  body: |
    Jörð is the ordinary word for the earth, and also the mother of Þórr, counted among the goddesses. [[prose-edda/gylfaginning/36/3]] Völuspá calls her Hlóðyn and Fjörgyn. [[poetic-edda/voluspa/56]] Snorri gives two accounts of her birth: in one she is both the daughter and the wife of Óðinn, and in the other the child of Nótt and Ánarr. [[prose-edda/gylfaginning/9/4]] [[prose-edda/gylfaginning/10/1]] She takes no active part in any myth, but poets could call any land Óðinn’s bride or Frigg’s rival. [[prose-edda/skaldskaparmal/32/1]]
  source: Gylfaginning; Skáldskaparmál; Völuspá

- id: rindr
  type: god
  category: asynjur
  tradition: norse
  provenance: attested
  title: Rindr
  englishName: Rind
  altNames: [Rinda]
  emblem: frozen-orb
  summary: Mother of Baldr’s avenger, whom Óðinn won by sorcery
  role: Mother of Váli
  kin:
    - { relation: Son, name: Váli, entryId: vali }
  linkedIds: [vali, odin, baldr, seidr]
  textLinks:
    - { name: Rindr }
  body: |
    It was foretold that Rindr would bear Váli, the avenger of Baldr, in the western halls. [[poetic-edda/baldrs-draumar/11]] Snorri counts her among the goddesses. [[prose-edda/gylfaginning/36/3]] How Óðinn came to father the child is told in one line by the poet Kormákr: he won her by seiðr. [[prose-edda/skaldskaparmal/9/15]] Saxo’s Gesta Danorum, book 3, has a longer and uglier version, in which the princess Rinda refuses him repeatedly, and he drives her mad and rapes her while posing as a healer.
  source: Baldrs draumar; Gylfaginning; Skáldskaparmál; Saxo, Gesta Danorum 3

- id: sol
  type: god
  category: asynjur
  tradition: norse
  provenance: attested
  title: Sól
  englishName: Sol
  altNames: [Sun, Álfröðull]
  pronunciation: SOHL
  emblem: sun
  summary: Driver of the sun’s chariot, with a wolf at her back
  role: The sun
  attributes: A chariot drawn by Árvakr and Alsviðr
  fate: Swallowed by a wolf; her daughter takes her road
  kin:
    - { relation: Father, name: Mundilfari }
    - { relation: Brother, name: Máni, entryId: mani }
    - { relation: Husband, name: Glenr }
  linkedIds: [mani, arvakr-and-alsvidr, skoll, fenrir, sunna]
  textLinks:
    - { name: Sól, except: [rune-poems] }
    - { name: Álfröðull, only: [poetic-edda/vafthrudnismal, prose-edda/gylfaginning] }
  body: |
    Mundilfari thought his children so lovely that he named them Sól and Máni, Sun and Moon. The gods punished his arrogance by setting both in the sky, where Sól drives the horses of the sun’s chariot. [[prose-edda/gylfaginning/11/2]] She hurries because the wolf Sköll is close behind, and one day he will catch her. [[prose-edda/gylfaginning/12/1]] [[prose-edda/gylfaginning/12/2]] Vafþrúðnismál names Fenrir as her destroyer, and promises that she will first bear a daughter to ride her roads when the gods are dead. [[poetic-edda/vafthrudnismal/47]]
  source: Gylfaginning; Vafþrúðnismál

- id: bil
  type: god
  category: asynjur
  tradition: norse
  provenance: attested
  title: Bil
  emblem: full-wood-bucket-handle
  summary: A girl taken up by the moon as she carried water
  role: Companion of the moon
  kin:
    - { relation: Father, name: Viðfinnr }
    - { relation: Brother, name: Hjúki }
  linkedIds: [mani, sol]
  textLinks:
    - { name: Bil, only: [prose-edda/gylfaginning] }
  body: |
    Bil and her brother Hjúki were walking from the well Byrgir, with a tub on a pole across their shoulders, when Máni took them from the earth. They go with him still, and Snorri says that they can be seen from below, which may refer to the markings on the moon. [[prose-edda/gylfaginning/11/4]] He later counts her among the goddesses, along with Sól. [[prose-edda/gylfaginning/35/11]]
  source: Gylfaginning

- id: gna
  type: god
  category: asynjur
  tradition: norse
  provenance: attested
  title: Gná
  englishName: Gna
  emblem: feathered-wing
  summary: Frigg’s messenger, who rides over air and sea
  role: Messenger of Frigg
  attributes: The horse Hófvarpnir
  linkedIds: [frigg, hofvarpnir, vanir]
  textLinks:
    - { name: Gná }
  body: |
    Frigg sends Gná on errands into the various worlds, on the horse Hófvarpnir, who runs over air and sea. [[prose-edda/gylfaginning/35/7]] Some of the Vanir once saw her pass overhead, and one asked what was flying there. She answered that she was not flying, only gliding through the air, and gave her horse’s pedigree. [[prose-edda/gylfaginning/35/8]] [[prose-edda/gylfaginning/35/10]] The poem from which Snorri took the exchange is lost.
  source: Gylfaginning

- id: lofn
  type: god
  category: asynjur
  tradition: norse
  provenance: attested
  title: Lofn
  emblem: linked-rings
  summary: Gentle goddess who wins permission for forbidden matches
  role: Forbidden love, permission
  linkedIds: [frigg, sjofn, var]
  textLinks:
    - { name: Lofn, only: [prose-edda/gylfaginning] }
  body: |
    Lofn is the goddess for couples who have been told no. She is so gentle, and so good to call on, that she gets leave from the All-Father or Frigg for women and men to come together even when it has been forbidden. Snorri derives the word lof, meaning both “permission” and “praise”, from her name. [[prose-edda/gylfaginning/35/4]] Poets otherwise use her only in kennings for a woman. [[prose-edda/skaldskaparmal/76/25]]
  source: Gylfaginning; Skáldskaparmál

- id: sjofn
  type: god
  category: asynjur
  tradition: norse
  provenance: attested
  title: Sjöfn
  englishName: Sjofn
  emblem: shining-heart
  summary: The goddess who turns minds to love
  role: Love, affection
  linkedIds: [lofn, freyja]
  textLinks:
    - { name: Sjöfn }
  body: |
    Sjöfn, seventh in Snorri’s list of goddesses, takes great care to turn the minds of women and men to love. He says that love is called sjafni after her. [[prose-edda/gylfaginning/35/4]] No Eddic poem mentions her and no myth survives, so it is hard to tell whether she was worshipped or whether he worked out her character from the word.
  source: Gylfaginning

- id: var
  type: god
  category: asynjur
  tradition: norse
  provenance: attested
  title: Vár
  englishName: Var
  emblem: ring
  summary: Witness of the vows between women and men
  role: Oaths, marriage vows
  linkedIds: [oaths, thrymr, mjolnir, lofn]
  textLinks:
    - { name: Vár, only: [prose-edda/gylfaginning, poetic-edda/thrymskvida] }
  body: |
    Vár listens to oaths and to the private promises that women and men make to each other, and she takes vengeance on those who break them. [[prose-edda/gylfaginning/35/5]] She is invoked at the most famous wedding in the Eddas. Þrymr, believing that he is marrying Freyja, orders Mjölnir to be laid in the bride’s lap and the couple to be hallowed “by the hand of Vár”. [[poetic-edda/thrymskvida/30]]
  source: Gylfaginning; Þrymskviða

- id: vor
  type: god
  category: asynjur
  tradition: norse
  provenance: attested
  title: Vör
  englishName: Vor
  emblem: semi-closed-eye
  summary: The enquiring goddess from whom nothing can be hidden
  role: Awareness, finding things out
  linkedIds: [var, snotra]
  textLinks:
    - { name: Vör }
  body: |
    Vör is so wise and so enquiring that nothing can be kept from her. Her name means “aware”, and Snorri quotes a saying that a woman becomes vör of something when she finds it out. [[prose-edda/gylfaginning/35/5]] That is all he has to tell. She comes directly after Vár in his list, and the two are easily mistaken for each other.
  source: Gylfaginning

- id: syn
  type: god
  category: asynjur
  tradition: norse
  provenance: attested
  title: Syn
  emblem: wooden-door
  summary: Doorkeeper of the hall and goddess of denial at law
  role: Guarding doors, defence in lawsuits
  linkedIds: [thing, forseti]
  textLinks:
    - { name: Syn, only: [prose-edda/gylfaginning] }
  body: |
    Syn guards the doors of the hall and shuts them against anyone who should not come in. At assemblies she acts for the defence in cases that she wants to disprove. Her name is the word for a denial, and Snorri says that syn is “put up” whenever someone denies a thing. [[prose-edda/gylfaginning/35/6]]
  source: Gylfaginning

- id: snotra
  type: god
  category: asynjur
  tradition: norse
  provenance: attested
  title: Snotra
  emblem: candle-flame
  summary: Goddess of good sense and good manners
  role: Prudence, courtesy
  linkedIds: [vor, frigg]
  textLinks:
    - { name: Snotra }
  body: |
    Snotra is wise and well mannered, and Snorri says that a woman or man who behaves with moderation is called snotr after her. [[prose-edda/gylfaginning/35/7]] The borrowing more probably ran the other way, since snotr is an ordinary adjective meaning “wise”. She is absent from the Eddic poems, and some scholars suspect that Snorri invented her.
  source: Gylfaginning

- id: thrudr
  type: god
  category: asynjur
  tradition: norse
  provenance: attested
  title: Þrúðr
  englishName: Thrud
  altNames: [Thrudr, Thruth]
  pronunciation: THROO-thr
  emblem: lightning-shield
  summary: Daughter of Þórr and Sif, whose name means “strength”
  role: Daughter of Þórr
  kin:
    - { relation: Father, name: Þórr, entryId: thor }
    - { relation: Mother, name: Sif, entryId: sif }
  linkedIds: [thor, sif, hrungnir, alviss, valkyries]
  textLinks:
    - { name: Þrúðr, only: [prose-edda/skaldskaparmal/11, prose-edda/skaldskaparmal/29, prose-edda/skaldskaparmal/61/15] }
  body: |
    Þrúðr is the daughter of Þórr and Sif. [[prose-edda/skaldskaparmal/11/1]] [[prose-edda/skaldskaparmal/29/1]] The poet Bragi the Old calls the giant Hrungnir “Þrúðr’s thief”, which points to an abduction story now lost. [[prose-edda/skaldskaparmal/61/15]] She may also be the unnamed girl whom the dwarf Alvíss comes to marry, and whom Þórr refuses to give up. [[poetic-edda/alvissmal/2]] A Þrúðr serves ale among the Valkyries in Valhöll, but no source says whether she is the same. [[poetic-edda/grimnismal/36]]
  source: Skáldskaparmál; Alvíssmál; Grímnismál
