- id: sigurdr
  type: hero
  category: volsung
  tradition: norse
  provenance: attested
  isMajor: true
  title: Sigurðr
  englishName: Sigurd
  altNames: [Sigurth, Siegfried, Fáfnisbani, Sigurd the Dragon-Slayer]
  pronunciation: SIG-urth-r
  emblem: dragon-shield
  summary: Killer of the dragon Fáfnir, betrayed by his own sworn brothers
  role: Dragon-slayer, warrior king
  position: Foremost of the Völsungs
  goal: To avenge his father and win Fáfnir’s gold
  attributes: The sword Gramr, the horse Grani, the speech of birds
  kin:
    - { relation: Father, name: Sigmundr, entryId: sigmundr }
    - { relation: Mother, name: Hjördís, entryId: hjordis }
    - { relation: Foster-father, name: Reginn, entryId: reginn }
    - { relation: Wife, name: Guðrún, entryId: gudrun }
    - { relation: Daughter by Guðrún, name: Svanhildr, entryId: svanhildr }
    - { relation: Daughter by Brynhildr, name: Áslaug, entryId: aslaug }
  linkedIds: [fafnir, reginn, gramr, grani, brynhildr, gudrun, gunnarr, grimhildr]
  textLinks:
    - { name: Sigurðr, only: [poetic-edda, volsunga-saga, prose-edda/skaldskaparmal/47, prose-edda/skaldskaparmal/48, prose-edda/skaldskaparmal/49, prose-edda/skaldskaparmal/50, prose-edda/skaldskaparmal/51/1, prose-edda/skaldskaparmal/72/8, prose-edda/skaldskaparmal/80/14, prose-edda/hattatal/35/1, prose-edda/hattatal/94] }
  body: |
    In the old lore, says the Poetic Edda, everyone calls Sigurðr greater than all other men. [[poetic-edda/fra-dauda-sinfjotla/1/6]] He was born after his father Sigmundr fell in battle, and grew up at the court of King Hjálprekr. [[volsunga-saga/volsunga-saga/12/3]] [[volsunga-saga/volsunga-saga/13/1]] Óðinn helped him choose the horse Grani, and his foster-father Reginn forged the pieces of his father’s sword into Gramr, which could split an anvil. [[volsunga-saga/volsunga-saga/13/7]] [[volsunga-saga/volsunga-saga/15/3]] [[volsunga-saga/volsunga-saga/15/4]] Reginn wanted a dragon killed, but Sigurðr insisted on avenging his father first. [[poetic-edda/reginsmal/15]]
    ## The dragon
    He dug a pit in the track by which Fáfnir crawled to water, and stabbed him to the heart from below. [[poetic-edda/fafnismal/0/1]] The dying serpent warned that the gold would be his death. [[poetic-edda/fafnismal/20]] While roasting the heart, Sigurðr burnt his finger and put it in his mouth, and at once he understood the birds. [[poetic-edda/fafnismal/31/1]] They were saying that Reginn meant to betray him, so he cut off the smith’s head and loaded the hoard on Grani. [[poetic-edda/fafnismal/33]] [[poetic-edda/fafnismal/39/1]] [[poetic-edda/fafnismal/44/1]]
    ## Two women
    On Hindarfjall he woke a sleeping Valkyrie. In Völsunga saga she is Brynhildr, and they swear to marry. [[volsunga-saga/volsunga-saga/20/2]] [[volsunga-saga/volsunga-saga/21/5]] But at King Gjúki’s court Grímhildr gave him a drink that wiped out the memory, and he married her daughter Guðrún. [[volsunga-saga/volsunga-saga/26/4]] [[volsunga-saga/volsunga-saga/26/7]] Then he took on the appearance of his sworn brother Gunnarr, rode through the flames round Brynhildr’s hall and won her for the other man. For three nights he lay beside her with a naked sword between them. [[volsunga-saga/volsunga-saga/27/3]] [[volsunga-saga/volsunga-saga/27/8]]
    ## The killing
    When she learned the truth, Brynhildr demanded his death. [[volsunga-saga/volsunga-saga/30/1]] Gunnarr’s brother Guttormr, who had sworn no oaths, twice shrank from his eyes, and the third time ran him through as he slept. Sigurðr threw Gramr after him and cut him in two. [[volsunga-saga/volsunga-saga/30/4]] [[volsunga-saga/volsunga-saga/30/8]] [[volsunga-saga/volsunga-saga/30/9]] The compiler of the Edda knew other versions, in which he dies outdoors, in a forest or after riding to the assembly. All agree that he was betrayed by men he trusted. [[poetic-edda/brot-af-sigurdarkvidu/20/1]]
    His story was being carved on Swedish runestones in the eleventh century, and he is the Siegfried of the German Nibelungenlied.
  source: Völsunga saga; Reginsmál; Fáfnismál; Brot af Sigurðarkviðu; Frá dauða Sinfjötla

- id: brynhildr
  type: hero
  category: volsung
  tradition: norse
  provenance: attested
  isMajor: true
  title: Brynhildr
  englishName: Brynhild
  altNames: [Brunhild, Brünnhilde, Brunhilde]
  pronunciation: BRIN-hild-r
  emblem: fire-ring
  summary: The shield-maiden tricked into the wrong marriage, who had Sigurðr killed
  role: Valkyrie, shield-maiden, queen
  position: Daughter of King Buðli and wife of King Gunnarr
  goal: To keep her vow to marry only a man without fear
  hall: A hall ringed with flickering flame
  attributes: Helmet and mail coat, foresight, skill at tapestry
  kin:
    - { relation: Father, name: Buðli }
    - { relation: Brother, name: Atli, entryId: atli }
    - { relation: Husband, name: Gunnarr, entryId: gunnarr }
    - { relation: Beloved, name: Sigurðr, entryId: sigurdr }
    - { relation: Daughter, name: Áslaug, entryId: aslaug }
  linkedIds: [sigurdr, gunnarr, gudrun, sigrdrifa, andvaranautr, aslaug, odin, valkyries]
  textLinks:
    - { name: Brynhildr }
    - { name: Hildr, only: [poetic-edda/helreid-brynhildar/6, prose-edda/skaldskaparmal/48/1] }
  body: |
    Her name means “Hildr of the mail coat”, and the saga says that she earned it by going to war while her sister stayed at home with her needlework. [[volsunga-saga/volsunga-saga/23/1]] Snorri calls her a Valkyrie. [[prose-edda/skaldskaparmal/48/1]] By her own account she gave victory to a young king and sent an old one to Hel, and Óðinn was furious. He shut her in with shields and fire, to sleep until a man came who did not know how to be afraid. [[poetic-edda/helreid-brynhildar/9]] [[poetic-edda/helreid-brynhildar/10]] [[poetic-edda/helreid-brynhildar/11]] Another poem tells this of Sigrdrífa, and whether the two were one from the start is disputed.
    ## The wrong husband
    In Völsunga saga she and Sigurðr exchange oaths and have a daughter, Áslaug. [[volsunga-saga/volsunga-saga/21/5]] [[volsunga-saga/volsunga-saga/27/10]] Then he is made to forget her. The man who rides through her flames calls himself Gunnarr, and she accepts him because she has vowed to take whoever does it. [[volsunga-saga/volsunga-saga/27/6]] [[volsunga-saga/volsunga-saga/27/8]]
    The truth comes out in a river. Brynhildr wades further out than Guðrún, claiming the greater husband. Guðrún answers that it was Sigurðr who crossed the fire, and shows the ring Andvaranautr, which he took from Brynhildr’s hand. She turns as pale as the dead. [[volsunga-saga/volsunga-saga/28/1]] [[volsunga-saga/volsunga-saga/28/2]] Sigurðr offers to leave his wife for her, and she replies that she does not want him, or any other. [[volsunga-saga/volsunga-saga/29/17]] She tells Gunnarr that he will lose everything unless he kills Sigurðr and his son. [[volsunga-saga/volsunga-saga/30/1]]
    ## Laughter and the pyre
    When she hears Guðrún’s cry she laughs, just once, with all her heart. [[poetic-edda/sigurdarkvida-in-skamma/30]] Then she weeps over what she asked for, and tells the killers that Sigurðr kept faith with them, with a sword laid in the bed. [[poetic-edda/brot-af-sigurdarkvidu/15]] [[poetic-edda/brot-af-sigurdarkvidu/19]] [[poetic-edda/brot-af-sigurdarkvidu/20]] She puts on a golden mail coat and stabs herself. [[poetic-edda/sigurdarkvida-in-skamma/47]] Her last request is to be burned beside him, with the blade between them once more. [[poetic-edda/sigurdarkvida-in-skamma/65]] [[poetic-edda/sigurdarkvida-in-skamma/67]]
    Even that does not silence her. On the road to Hel a giantess blocks her wagon and blames her for everything. Brynhildr tells her own side, declares that she and Sigurðr will be together, and orders the creature to sink. [[poetic-edda/helreid-brynhildar/4]] [[poetic-edda/helreid-brynhildar/15]]
  source: Völsunga saga; Sigurðarkviða in skamma; Helreið Brynhildar; Brot af Sigurðarkviðu; Skáldskaparmál

- id: gudrun
  type: hero
  category: volsung
  tradition: norse
  provenance: attested
  isMajor: true
  title: Guðrún
  englishName: Gudrun
  altNames: [Guthrun, Kriemhild]
  pronunciation: GUTH-roon
  emblem: shattered-heart
  summary: Sigurðr’s widow, who avenged her brothers and outlived nearly all she loved
  role: Queen, mourner, avenger
  position: Daughter of King Gjúki, married to three kings
  goal: Vengeance for her brothers, and then for her daughter
  attributes: Runes, tapestry, the speech of birds
  kin:
    - { relation: Mother, name: Grímhildr, entryId: grimhildr }
    - { relation: Brother, name: Gunnarr, entryId: gunnarr }
    - { relation: Brother, name: Högni, entryId: hogni }
    - { relation: First husband, name: Sigurðr, entryId: sigurdr }
    - { relation: Second husband, name: Atli, entryId: atli }
    - { relation: Third husband, name: Jónakr }
    - { relation: Daughter, name: Svanhildr, entryId: svanhildr }
    - { relation: Son, name: Hamðir, entryId: hamdir }
  linkedIds: [sigurdr, brynhildr, atli, gunnarr, hogni, grimhildr, svanhildr, hamdir]
  textLinks:
    - { name: Guðrún }
  body: |
    “Three fires I have known, three hearths I have known,” says Guðrún at the end, and of her three husbands Sigurðr alone was better to her than all. [[poetic-edda/gudrunarhvot/10]] Her quarrel with Brynhildr set off his murder, and her own brothers arranged it. [[prose-edda/skaldskaparmal/49/3]] [[prose-edda/skaldskaparmal/49/4]] She fell asleep at his side and woke swimming in his blood. [[poetic-edda/sigurdarkvida-in-skamma/24]] Sitting over the body she could not weep, however other women tried to move her with their own sorrows. Only when her sister swept back the sheet did the tears come, and the geese screamed in the yard. [[poetic-edda/gudrunarkvida-1/3]] [[poetic-edda/gudrunarkvida-1/12]] [[poetic-edda/gudrunarkvida-1/13]] [[poetic-edda/gudrunarkvida-1/16]]
    ## Atli’s queen
    She spent three and a half years in Denmark, weaving. [[volsunga-saga/volsunga-saga/32/3]] [[volsunga-saga/volsunga-saga/32/4]] Then her mother Grímhildr gave her a drink that made her forget her wrongs, and pressed her into marrying Atli. [[volsunga-saga/volsunga-saga/32/8]] [[volsunga-saga/volsunga-saga/32/13]] When he invited Gunnarr and Högni to visit, she sent them warning runes and a ring with a wolf’s hair knotted round it. [[poetic-edda/drap-niflunga/1/2]] They came anyway. In the saga she puts on mail and fights beside them. [[volsunga-saga/volsunga-saga/36/4]]
    After they were put to death she killed her two sons by Atli, and told him at the feast that he had been chewing their hearts with honey. [[poetic-edda/atlakvida/36]] She stabbed him in his bed and burned the hall. [[poetic-edda/atlakvida/41]] [[poetic-edda/atlakvida/42]] Never again, says the poet, will a bride go like that in mail to avenge her brothers. [[poetic-edda/atlakvida/43]] Her German counterpart, Kriemhild in the Nibelungenlied, does the opposite, and destroys her brothers to avenge her first husband.
    ## The sea will not have her
    Guðrún walked into the sea and could not sink. She drifted to the land of King Jónakr, married him and bore more sons. [[poetic-edda/gudrunarhvot/0/1]] When Svanhildr, the child she loved best, was trampled to death, she goaded Hamðir and Sörli into a vengeance from which they knew they would not return. [[poetic-edda/gudrunarhvot/2]] [[poetic-edda/gudrunarhvot/15]] [[poetic-edda/hamdismal/10]] She stands alone, she says, like an aspen in the wood. [[poetic-edda/hamdismal/5]] In her last speech she calls on Sigurðr to ride from Hel and fetch her, and orders a pyre of oak to thaw the sorrows round her heart. [[poetic-edda/gudrunarhvot/19]] [[poetic-edda/gudrunarhvot/20]]
  source: Guðrúnarkviða I; Atlakviða; Guðrúnarhvöt; Hamðismál; Völsunga saga; Skáldskaparmál

- id: sigmundr
  type: hero
  category: volsung
  tradition: norse
  provenance: attested
  title: Sigmundr
  englishName: Sigmund
  altNames: [Siegmund, Sigemund]
  emblem: sword-in-stone
  summary: The Völsung who drew Óðinn’s sword from the tree, and saw Óðinn break it
  role: Outlaw, avenger, king
  attributes: Óðinn’s sword, immunity to poison
  kin:
    - { relation: Father, name: Völsungr, entryId: volsungr }
    - { relation: Twin sister, name: Signý, entryId: signy }
    - { relation: Wife, name: Hjördís, entryId: hjordis }
    - { relation: Son, name: Sinfjötli, entryId: sinfjotli }
    - { relation: Son, name: Helgi Hundingsbani, entryId: helgi-hundingsbani }
    - { relation: Son, name: Sigurðr, entryId: sigurdr }
  linkedIds: [volsungr, signy, sinfjotli, hjordis, sigurdr, gramr, odin]
  textLinks:
    - name: Sigmundr
      only: [poetic-edda, volsunga-saga, prose-edda/skaldskaparmal/47/4, prose-edda/skaldskaparmal/51/1]
      except: [poetic-edda/gudrunarkvida-2/28, volsunga-saga/volsunga-saga/26/8, volsunga-saga/volsunga-saga/32/12]
  body: |
    At his sister Signý’s wedding, a one-eyed stranger thrust a sword into the tree in the hall, and only Sigmundr could draw it out. [[volsunga-saga/volsunga-saga/3/3]] [[volsunga-saga/volsunga-saga/3/5]] His refusal to sell it to the bridegroom, Siggeirr, led to the deaths of his father and nine brothers. [[volsunga-saga/volsunga-saga/3/6]] [[volsunga-saga/volsunga-saga/5/6]] [[volsunga-saga/volsunga-saga/5/10]] He survived by biting the tongue of the she-wolf that came to eat him, hid for years in the forest, and at last burned Siggeirr’s hall with Sinfjötli. [[volsunga-saga/volsunga-saga/5/11]] [[volsunga-saga/volsunga-saga/8/16]]
    In old age he met the one-eyed man again, in battle, and the sword broke on his spear. [[volsunga-saga/volsunga-saga/11/7]] Sigmundr would not be healed, since Óðinn no longer wanted him to fight. He told Hjördís to keep the pieces for their unborn son. [[volsunga-saga/volsunga-saga/12/2]] [[volsunga-saga/volsunga-saga/12/3]]
  source: Völsunga saga

- id: signy
  type: hero
  category: volsung
  tradition: norse
  provenance: attested
  title: Signý
  englishName: Signy
  emblem: burning-embers
  summary: Völsungr’s daughter, who gave up everything to avenge him
  role: Queen, avenger of her father
  kin:
    - { relation: Father, name: Völsungr, entryId: volsungr }
    - { relation: Twin brother, name: Sigmundr, entryId: sigmundr }
    - { relation: Husband, name: Siggeirr }
    - { relation: Son, name: Sinfjötli, entryId: sinfjotli }
  linkedIds: [volsungr, sigmundr, sinfjotli, seidr]
  textLinks:
    - { name: Signý }
  body: |
    Signý foresaw misery in her marriage to King Siggeirr, and her father would not listen. [[volsunga-saga/volsunga-saga/4/2]] [[volsunga-saga/volsunga-saga/4/3]] After Siggeirr killed him, she saved her twin Sigmundr and hid him in the forest. [[volsunga-saga/volsunga-saga/5/10]] [[volsunga-saga/volsunga-saga/6/2]] She sent him two of her sons as helpers, and had them killed when they proved timid. [[volsunga-saga/volsunga-saga/6/5]] [[volsunga-saga/volsunga-saga/6/6]] Then she exchanged shapes with a sorceress and slept with her brother, so as to bear a child who was Völsung on both sides: Sinfjötli. [[volsunga-saga/volsunga-saga/7/1]] [[volsunga-saga/volsunga-saga/7/3]] [[volsunga-saga/volsunga-saga/7/4]]
    With the hall ablaze at last, she told Sigmundr what she had done, and said that she could not go on living. She kissed them both and walked into the fire, to die willingly with the man she had married against her will. [[volsunga-saga/volsunga-saga/8/17]] [[volsunga-saga/volsunga-saga/8/18]]
  source: Völsunga saga

- id: sinfjotli
  type: hero
  category: volsung
  tradition: norse
  provenance: attested
  title: Sinfjötli
  englishName: Sinfjotli
  altNames: [Fitela]
  emblem: werewolf
  summary: Son of Sigmundr and Signý, bred for vengeance and killed by poison
  role: Avenger, wolf in the forest, master of insults
  kin:
    - { relation: Father, name: Sigmundr, entryId: sigmundr }
    - { relation: Mother, name: Signý, entryId: signy }
    - { relation: Half-brother, name: Helgi Hundingsbani, entryId: helgi-hundingsbani }
  linkedIds: [sigmundr, signy, helgi-hundingsbani, odin]
  textLinks:
    - { name: Sinfjötli }
  body: |
    As a boy Sinfjötli did not flinch when his mother Signý sewed his sleeves to his arms, and finding something alive in the flour, he kneaded it into the bread. It was a venomous snake. [[volsunga-saga/volsunga-saga/7/5]] [[volsunga-saga/volsunga-saga/7/6]] [[volsunga-saga/volsunga-saga/7/7]] He and Sigmundr ran wild in wolfskins, sawed their way out of a mound in which they had been buried alive, and avenged Völsungr. [[volsunga-saga/volsunga-saga/8/2]] [[volsunga-saga/volsunga-saga/8/14]] [[volsunga-saga/volsunga-saga/8/16]]
    He later killed the brother of his stepmother Borghildr, who served him poisoned ale. Twice Sigmundr drank it for him. The third time he said, “Let your moustache strain it, son!” [[poetic-edda/fra-dauda-sinfjotla/1/1]] [[poetic-edda/fra-dauda-sinfjotla/1/3]] A ferryman, generally taken for Óðinn, took the body aboard and vanished. [[poetic-edda/fra-dauda-sinfjotla/1/4]]
  source: Völsunga saga; Frá dauða Sinfjötla

- id: volsungr
  type: hero
  category: volsung
  tradition: norse
  provenance: attested
  title: Völsungr
  englishName: Volsung
  altNames: [Völsung, Wæls]
  emblem: oak
  summary: The king who vowed before birth never to flee, and gave the Völsungs their name
  role: King of Hunland, founder of the Völsungs
  hall: A hall built round the tree Barnstokkr
  kin:
    - { relation: Father, name: Rerir }
    - { relation: Wife, name: Hljóð }
    - { relation: Son, name: Sigmundr, entryId: sigmundr }
    - { relation: Daughter, name: Signý, entryId: signy }
  linkedIds: [sigmundr, signy, odin, sigurdr]
  textLinks:
    - { name: Völsungr, except: [poetic-edda/reginsmal/18, volsunga-saga/volsunga-saga/17/4] }
  body: |
    Völsungr, a great-grandson of Óðinn, was conceived after the god sent his childless parents an apple. [[volsunga-saga/volsunga-saga/1/1]] [[volsunga-saga/volsunga-saga/1/5]] [[volsunga-saga/volsunga-saga/2/3]] His mother carried him for six years and had him cut from her, and he kissed her before she died. [[volsunga-saga/volsunga-saga/2/6]] He married the giant’s daughter who had brought the apple, and they had ten sons and a daughter, among them the twins Sigmundr and Signý. [[volsunga-saga/volsunga-saga/2/8]] [[volsunga-saga/volsunga-saga/2/9]] A living tree grew up through the roof of his hall. [[volsunga-saga/volsunga-saga/2/10]]
    Warned that his son-in-law Siggeirr had an army waiting, he refused to turn back, having vowed in the womb to flee neither fire nor iron. [[volsunga-saga/volsunga-saga/5/3]] He went through the enemy’s ranks eight times before he fell. [[volsunga-saga/volsunga-saga/5/6]]
  source: Völsunga saga

- id: helgi-hundingsbani
  type: hero
  category: volsung
  tradition: norse
  provenance: attested
  title: Helgi Hundingsbani
  englishName: Helgi Hunding’s Bane
  altNames: [Helgi, Helgi Hundingsbane]
  emblem: cavalry
  summary: Sigmundr’s son, loved by a Valkyrie, who rode back from Valhöll for one night
  role: Sea-king, killer of Hundingr
  kin:
    - { relation: Father, name: Sigmundr, entryId: sigmundr }
    - { relation: Mother, name: Borghildr }
    - { relation: Wife, name: Sigrún, entryId: sigrun }
    - { relation: Half-brother, name: Sinfjötli, entryId: sinfjotli }
  linkedIds: [sigrun, sigmundr, sinfjotli, helgi-hjorvardsson, norns, valholl, odin]
  textLinks:
    - name: Helgi
      only: [poetic-edda/helgakvida-hundingsbana-1, poetic-edda/helgakvida-hundingsbana-2, poetic-edda/fra-dauda-sinfjotla, volsunga-saga]
      exceptPhrases: ['Helgi, champion of the Haddingjar']
  body: |
    The Norns came at Helgi’s birth and fastened the golden cords of his fate in the sky. [[poetic-edda/helgakvida-hundingsbana-1/2]] [[poetic-edda/helgakvida-hundingsbana-1/3]] At fifteen he struck down King Hundingr, from whom he has his byname. [[poetic-edda/helgakvida-hundingsbana-1/10]] He won the Valkyrie Sigrún in a battle at Frekasteinn that cost her most of her kinsmen. [[poetic-edda/helgakvida-hundingsbana-2/18]] [[poetic-edda/helgakvida-hundingsbana-2/20]] Her surviving brother Dagr sacrificed to Óðinn, borrowed the god’s spear and ran him through. [[poetic-edda/helgakvida-hundingsbana-2/27/1]]
    In Valhöll, Óðinn invited him to share his rule, and Helgi set his old enemy to feeding the pigs. [[poetic-edda/helgakvida-hundingsbana-2/37/1]] [[poetic-edda/helgakvida-hundingsbana-2/38]] He rode back once to his burial mound, his hair thick with frost, to lie in Sigrún’s arms, and left before the cock could wake the warriors. [[poetic-edda/helgakvida-hundingsbana-2/43]] [[poetic-edda/helgakvida-hundingsbana-2/48]]
  source: Helgakviða Hundingsbana I and II

- id: gunnarr
  type: hero
  category: volsung
  tradition: norse
  provenance: attested
  title: Gunnarr
  englishName: Gunnar
  altNames: [Gunther, Gundahar]
  emblem: lyre
  summary: The king who broke his oath to Sigurðr and died harping in a snake pit
  role: King of the Gjúkungs
  attributes: The horse Goti, a harp
  kin:
    - { relation: Father, name: Gjúki }
    - { relation: Mother, name: Grímhildr, entryId: grimhildr }
    - { relation: Brother, name: Högni, entryId: hogni }
    - { relation: Sister, name: Guðrún, entryId: gudrun }
    - { relation: Wife, name: Brynhildr, entryId: brynhildr }
  linkedIds: [sigurdr, brynhildr, hogni, gudrun, atli]
  textLinks:
    - { name: Gunnarr, except: [poetic-edda/hyndluljod/22, prose-edda/hattatal] }
  body: |
    No horse would carry Gunnarr through the fire to Brynhildr, so Sigurðr rode it in his shape. [[volsunga-saga/volsunga-saga/27/2]] [[volsunga-saga/volsunga-saga/27/3]] Rather than lose her, and with an eye on the gold, he later had his sworn brother killed. [[poetic-edda/sigurdarkvida-in-skamma/15]] [[poetic-edda/sigurdarkvida-in-skamma/16]] [[poetic-edda/sigurdarkvida-in-skamma/20]]
    He dies better than he lived. Captured by Atli and invited to buy his life, he first demanded to see Högni’s heart. Now that he alone knew where the hoard lay, he said, the Rhine would keep it. [[poetic-edda/atlakvida/21]] [[poetic-edda/atlakvida/27]] In the snake pit he played a harp with his toes until all the snakes slept but one. [[volsunga-saga/volsunga-saga/37/10]] Behind him stands Gundahar, a king of the Burgundians who was killed with the help of Huns in about 437.
  source: Atlakviða; Sigurðarkviða in skamma; Völsunga saga

- id: hogni
  type: hero
  category: volsung
  tradition: norse
  provenance: attested
  title: Högni
  englishName: Hogni
  altNames: [Hagen]
  emblem: crowned-heart
  summary: Gunnarr’s brother, who laughed while his heart was cut out
  role: Warrior, his brother’s counsellor
  attributes: The horse Hölkvir
  kin:
    - { relation: Father, name: Gjúki }
    - { relation: Brother, name: Gunnarr, entryId: gunnarr }
    - { relation: Sister, name: Guðrún, entryId: gudrun }
    - { relation: Wife, name: Kostbera }
  linkedIds: [gunnarr, gudrun, atli, sigurdr]
  textLinks:
    - name: Högni
      only: [poetic-edda, volsunga-saga, prose-edda/skaldskaparmal/48, prose-edda/skaldskaparmal/49, prose-edda/skaldskaparmal/50, prose-edda/skaldskaparmal/72/8]
      except: [poetic-edda/helgakvida-hundingsbana-1, poetic-edda/helgakvida-hundingsbana-2, volsunga-saga/volsunga-saga/9]
  body: |
    Högni gives good advice and stands by Gunnarr when it is ignored. He argued against breaking their oaths to Sigurðr. [[poetic-edda/sigurdarkvida-in-skamma/17]] He read the wolf’s hair on Guðrún’s ring as a warning against visiting Atli, and went all the same. [[poetic-edda/atlakvida/8]] [[volsunga-saga/volsunga-saga/33/11]] There he cut down seven men and thrust an eighth into the fire. [[poetic-edda/atlakvida/19]] In Atlamál he even pleads for the terrified cook who is to die in his place. [[poetic-edda/atlamal/64]]
    He laughed as they cut to his heart. Gunnarr knew it at once, because it hardly trembled on the dish. [[poetic-edda/atlakvida/24]] [[poetic-edda/atlakvida/25]] The kings called Högni who are the fathers of Sigrún and of Hildr are other men.
  source: Atlakviða; Atlamál; Sigurðarkviða in skamma; Völsunga saga

- id: atli
  type: hero
  category: volsung
  tradition: norse
  provenance: attested
  title: Atli
  englishName: Attila
  altNames: [Etzel]
  emblem: throne-king
  summary: King of the Huns, who killed Guðrún’s brothers for their gold
  role: King of the Huns
  attributes: The horse Glaumr
  kin:
    - { relation: Father, name: Buðli }
    - { relation: Sister, name: Brynhildr, entryId: brynhildr }
    - { relation: Wife, name: Guðrún, entryId: gudrun }
    - { relation: Sons, name: Erpr and Eitill }
  linkedIds: [gudrun, gunnarr, hogni, brynhildr]
  textLinks:
    - { name: Atli, except: [poetic-edda/helgakvida-hundingsbana-1, poetic-edda/helgakvida-hjorvardssonar] }
  body: |
    Atli blamed Gunnarr and Högni for the death of his sister Brynhildr, and was given their sister Guðrún to settle the quarrel. [[poetic-edda/drap-niflunga/1/1]] Wanting the dragon’s gold as well, he invited them to a feast with promises of many gifts. [[volsunga-saga/volsunga-saga/33/4]] He had one cut open and the other thrown to the snakes, and learned nothing. [[poetic-edda/atlakvida/24]] [[poetic-edda/atlakvida/31]] Guðrún fed him the hearts of their sons, and killed him in bed when he had drunk himself senseless. [[poetic-edda/atlakvida/36]] [[poetic-edda/atlakvida/40]] [[poetic-edda/atlakvida/41]]
    He is the legendary shadow of Attila, who died in 453. The historian Jordanes reports that the real king choked on his own blood after drinking heavily on a wedding night.
  source: Atlakviða; Dráp Niflunga; Völsunga saga; Jordanes, Getica

- id: grimhildr
  type: hero
  category: volsung
  tradition: norse
  provenance: attested
  title: Grímhildr
  englishName: Grimhild
  emblem: potion-ball
  summary: The sorceress queen whose drinks of forgetfulness ruined her own family
  role: Queen, sorceress, matchmaker
  attributes: Drinks that take away memory
  kin:
    - { relation: Husband, name: Gjúki }
    - { relation: Son, name: Gunnarr, entryId: gunnarr }
    - { relation: Son, name: Högni, entryId: hogni }
    - { relation: Daughter, name: Guðrún, entryId: gudrun }
  linkedIds: [gudrun, gunnarr, sigurdr, brynhildr, atli]
  textLinks:
    - { name: Grímhildr }
  body: |
    Grímhildr the Sorceress, wife of King Gjúki, saw what an asset Sigurðr and his gold would be, and handed him a horn that took away all memory of Brynhildr. [[volsunga-saga/volsunga-saga/26/3]] [[volsunga-saga/volsunga-saga/26/4]] She then urged Gunnarr to woo the forgotten woman, and it was she who taught the two men to exchange appearances. [[volsunga-saga/volsunga-saga/26/8]] [[volsunga-saga/volsunga-saga/27/3]] Brynhildr calls her the whole source of the evil. [[volsunga-saga/volsunga-saga/28/9]]
    After the murder she brought Guðrún a second potion, cold and bitter, before marrying her to Atli. [[poetic-edda/gudrunarkvida-2/21]] Her daughter foretold that the match would destroy Gunnarr and Högni. Grímhildr wept to hear it, but the wedding went ahead. [[poetic-edda/gudrunarkvida-2/31]] [[poetic-edda/gudrunarkvida-2/32]] [[poetic-edda/gudrunarkvida-2/34]]
  source: Völsunga saga; Guðrúnarkviða II

- id: reginn
  type: hero
  category: volsung
  tradition: norse
  provenance: attested
  title: Reginn
  englishName: Regin
  emblem: anvil
  summary: The smith who raised Sigurðr as a weapon against his own brother
  role: Smith, foster-father of Sigurðr
  kin:
    - { relation: Father, name: Hreiðmarr }
    - { relation: Brother, name: Fáfnir, entryId: fafnir }
    - { relation: Brother, name: Otr, entryId: otr }
    - { relation: Foster-son, name: Sigurðr, entryId: sigurdr }
  linkedIds: [sigurdr, fafnir, otr, gramr]
  textLinks:
    - { name: Reginn, except: [poetic-edda/voluspa] }
  body: |
    Reginn was the most skilful of men with his hands, a dwarf in height, clever, fierce and versed in magic. [[poetic-edda/reginsmal/0/1]] When the gods paid for killing his brother Otr, his other brother Fáfnir murdered their father and kept all the gold. [[poetic-edda/reginsmal/9/1]] [[poetic-edda/reginsmal/11/1]] Snorri has the two commit the murder together. [[prose-edda/skaldskaparmal/47/1]]
    He fostered Sigurðr, made him the sword Gramr and urged him against Fáfnir, who was now a serpent. [[poetic-edda/reginsmal/14/1]] He kept out of sight during the fight, then drank the blood and lay down to sleep while the boy cooked the heart for him. [[poetic-edda/fafnismal/22/1]] [[poetic-edda/fafnismal/26/1]] [[poetic-edda/fafnismal/27]] Birds gave away his plan of betrayal, and he lost his head. [[poetic-edda/fafnismal/33]] [[poetic-edda/fafnismal/39/1]]
  source: Reginsmál; Fáfnismál; Skáldskaparmál

- id: svanhildr
  type: hero
  category: volsung
  tradition: norse
  provenance: attested
  title: Svanhildr
  englishName: Svanhild
  altNames: [Swanhild, Sunilda]
  emblem: sunbeams
  summary: Daughter of Sigurðr and Guðrún, trampled to death by horses
  role: Bride of Jörmunrekkr
  attributes: Her father’s piercing eyes
  kin:
    - { relation: Father, name: Sigurðr, entryId: sigurdr }
    - { relation: Mother, name: Guðrún, entryId: gudrun }
    - { relation: Husband, name: Jörmunrekkr, entryId: jormunrekkr }
    - { relation: Half-brother, name: Hamðir, entryId: hamdir }
  linkedIds: [gudrun, sigurdr, jormunrekkr, hamdir]
  textLinks:
    - { name: Svanhildr }
  body: |
    To her mother Guðrún, Svanhildr was like a ray of the sun in the hall. [[poetic-edda/gudrunarhvot/15]] Old King Jörmunrekkr sent his son Randvér to fetch her as his bride. On the voyage the counsellor Bikki suggested that she would suit the young man better, and on landing he denounced them both. [[volsunga-saga/volsunga-saga/40/3]] [[volsunga-saga/volsunga-saga/40/4]]
    She was tied in a gateway and horses were driven at her, but she had the eyes of Sigurðr, and the animals dared not trample her until a bag was pulled over her head. [[volsunga-saga/volsunga-saga/39/1]] [[volsunga-saga/volsunga-saga/40/6]] In Snorri’s version the king’s hunting party rides her down as she sits bleaching her hair. [[prose-edda/skaldskaparmal/50/8]]
  source: Völsunga saga; Guðrúnarhvöt; Skáldskaparmál

- id: jormunrekkr
  type: hero
  category: volsung
  tradition: norse
  provenance: attested
  title: Jörmunrekkr
  englishName: Ermanaric
  altNames: [Jormunrek, Eormanric]
  emblem: throne-king
  summary: The Gothic king who killed his son and his bride, and lost his hands and feet
  role: King of the Goths
  kin:
    - { relation: Wife, name: Svanhildr, entryId: svanhildr }
    - { relation: Son, name: Randvér }
  linkedIds: [svanhildr, hamdir, gudrun]
  textLinks:
    - { name: Jörmunrekkr }
  body: |
    On the word of his counsellor Bikki, Jörmunrekkr had his son Randvér hanged and his bride Svanhildr trampled. [[poetic-edda/gudrunarhvot/0/2]] From the gallows Randvér sent him a plucked hawk, and the king understood that he had crippled his own kingdom. [[prose-edda/skaldskaparmal/50/7]] He laughed over his wine on hearing that her brothers had come, and was soon looking at his hands and feet in the fire. [[poetic-edda/hamdismal/20]] [[poetic-edda/hamdismal/24]]
    The real Ermanaric ruled the Goths in the fourth century. By the sixth, Jordanes was already telling how he had a woman named Sunilda killed with horses, and was wounded by her brothers Sarus and Ammius.
  source: Hamðismál; Guðrúnarhvöt; Skáldskaparmál; Jordanes, Getica

- id: hamdir
  type: hero
  category: volsung
  tradition: norse
  provenance: attested
  title: Hamðir
  englishName: Hamdir
  altNames: [Hamther]
  emblem: mail-shirt
  summary: Guðrún’s son, who rode with Sörli to avenge their sister and was stoned to death
  role: Avenger of Svanhildr
  attributes: Armour that iron cannot bite
  kin:
    - { relation: Father, name: Jónakr }
    - { relation: Mother, name: Guðrún, entryId: gudrun }
    - { relation: Brothers, name: Sörli and Erpr }
    - { relation: Half-sister, name: Svanhildr, entryId: svanhildr }
  linkedIds: [gudrun, svanhildr, jormunrekkr]
  textLinks:
    - { name: Hamðir }
  body: |
    Goaded by Guðrún, Hamðir and his brother Sörli set out to avenge Svanhildr on Jörmunrekkr, in armour that iron would not bite. [[prose-edda/skaldskaparmal/50/9]] On the road their brother Erpr offered to help them as one foot helps the other. They saw no sense in it, and killed him. [[poetic-edda/hamdismal/13]] [[poetic-edda/hamdismal/15]]
    They cut off the king’s hands and feet, but he still had a mouth with which to order them stoned. [[poetic-edda/hamdismal/24]] [[poetic-edda/hamdismal/25]] “The head would be off now if Erpr were alive,” says Hamðir. [[poetic-edda/hamdismal/28]] In the saga the advice to use stones comes from a tall old man with one eye. [[volsunga-saga/volsunga-saga/42/5]] [[volsunga-saga/volsunga-saga/42/6]] Poets call a mail coat Hamðir’s tunic. [[prose-edda/skaldskaparmal/61/6]]
  source: Hamðismál; Skáldskaparmál; Völsunga saga

- id: hjordis
  type: hero
  category: volsung
  tradition: norse
  provenance: attested
  title: Hjördís
  englishName: Hjordis
  altNames: [Hiordis]
  emblem: shattered-sword
  summary: Sigurðr’s mother, who saved the pieces of his father’s sword
  role: Queen, keeper of the broken sword
  kin:
    - { relation: Father, name: Eylimi }
    - { relation: First husband, name: Sigmundr, entryId: sigmundr }
    - { relation: Second husband, name: Álfr }
    - { relation: Son, name: Sigurðr, entryId: sigurdr }
  linkedIds: [sigmundr, sigurdr, gramr]
  textLinks:
    - { name: Hjördís }
  body: |
    Allowed to choose between two kings, Hjördís took Sigmundr, who was old but the more famous. [[volsunga-saga/volsunga-saga/11/3]] The loser came back with an army. That night she found her husband dying among the slain, and he told her to keep the pieces of his sword for the son she was carrying. [[volsunga-saga/volsunga-saga/12/2]] [[volsunga-saga/volsunga-saga/12/3]]
    When strange ships appeared she changed clothes with her slave woman. [[volsunga-saga/volsunga-saga/12/4]] Their leader Álfr found her out by asking how she knew when dawn was near. Her gold ring grew cold, she said, and he promised to marry her. [[volsunga-saga/volsunga-saga/12/10]] [[volsunga-saga/volsunga-saga/12/11]] Years later she handed the fragments of Gramr to Sigurðr. [[volsunga-saga/volsunga-saga/15/2]]
  source: Völsunga saga

- id: ragnarr
  type: hero
  category: legend
  tradition: norse
  provenance: attested
  isMajor: true
  title: Ragnarr Loðbrók
  englishName: Ragnar Lothbrok
  altNames: [Ragnarr, Ragnar Lodbrok, Ragnarr Shaggy-Breeches]
  pronunciation: RAG-nar LOTH-brohk
  emblem: sand-snake
  summary: The legendary Viking king who died laughing in a snake pit
  role: Raider, king, serpent-killer
  position: Legendary king, father of famous Viking leaders
  goal: To be outdone by no other king
  attributes: Shaggy breeches, proof against venom
  kin:
    - { relation: Father, name: Sigurðr hringr }
    - { relation: Wife, name: Þóra }
    - { relation: Wife, name: Áslaug, entryId: aslaug }
    - { relation: Sons, name: 'Ívarr the Boneless, Björn Ironside, Sigurðr Snake-in-the-Eye and others' }
  linkedIds: [aslaug, odin, valholl, disir, thorfinnr-karlsefni, skalds]
  textLinks:
    - { name: Ragnarr }
    - { name: Loðbrók }
  body: |
    Ragnarr begins with one serpent and ends among many. In Krákumál, the death song put into his mouth, he recalls how he speared a great snake in Gautland and won Þóra, and has been called Loðbrók ever since. [[krakumal/krakumal/1]] The name means “shaggy breeches”, and his saga, Ragnars saga loðbrókar, explains it by the clothes that protected him in the fight. There he goes on to marry Áslaug, the daughter of Sigurðr and Brynhildr.
    ## The snake pit
    The saga says that he attacked England with only two ships, and was captured by King Ella and thrown to the snakes. The piglets would grunt, he remarks, if they knew what the old boar was suffering.
    Krákumál is what he sings as they bite. Stanza after stanza opens “We hewed with the sword”, and the battles run from the mouth of the Dvina to Ireland and Anglesey. [[krakumal/krakumal/3]] [[krakumal/krakumal/16]] [[krakumal/krakumal/21]] He counts fifty-one in all, and says that he never expected any king to be greater. [[krakumal/krakumal/28]] Nor did he think that Ella would be the end of him, but few get past what the Norns decree. [[krakumal/krakumal/24]] With a snake settled in his heart, he trusts that his sons will not let the matter rest. [[krakumal/krakumal/27]] The dísir whom Óðinn has sent are calling him home to drink ale with the gods, and his last words are “I shall die laughing”. [[krakumal/krakumal/29]]
    ## Was he real?
    A Viking leader called Reginherus, which is the same name, sacked Paris in 845 and was paid 7,000 pounds of silver to leave. Ella was a real king of Northumbria, killed fighting a Viking army at York in 867. But no record of that time connects the two men or mentions a snake pit, and Krákumál is generally dated some three hundred years later. The Ragnarr of legend is probably several people rolled into one.
    Medieval Icelanders had no such doubts. Snorri says that Bragi the Old composed a praise poem for him, and quotes from it. [[prose-edda/skaldskaparmal/51/3]] Eiríks saga traces the Vínland voyager Þorfinnr Karlsefni back to him through Björn Ironside. [[eiriks-saga-rauda/eiriks-saga-rauda/7/1]] [[eiriks-saga-rauda/eiriks-saga-rauda/7/2]]
  source: Krákumál; Ragnars saga loðbrókar; Skáldskaparmál; Eiríks saga rauða

- id: volundr
  type: hero
  category: legend
  tradition: norse
  provenance: attested
  isMajor: true
  title: Völundr
  englishName: Wayland the Smith
  altNames: [Volund, Weland, Wayland, Wieland]
  pronunciation: VUR-lund-r
  emblem: sword-smithing
  summary: The master smith who was lamed by a king, took a terrible revenge and flew away
  role: Smith, hunter, avenger
  position: Son of the king of the Finns, called prince of elves
  goal: Revenge on King Níðuðr
  hall: Úlfdalir, and then a smithy on the islet Sævarstöð
  attributes: Seven hundred rings, a sword of his own forging, flight
  kin:
    - { relation: Wife, name: Hervör Alvitr, entryId: hervor-alvitr }
    - { relation: Brothers, name: Egill and Slagfiðr }
  linkedIds: [hervor-alvitr, olrun, hladgudr, elves, beowulf]
  textLinks:
    - { name: Völundr }
    - { name: Weland }
  body: |
    Völundr is the most skilful craftsman in the old stories. [[poetic-edda/volundarkvida/0/3]] The prose that opens his poem makes him a son of the king of the Finns, which usually means the Sámi, while the verse calls him prince of elves. [[poetic-edda/volundarkvida/0/1]] [[poetic-edda/volundarkvida/10]] He and his two brothers married swan maidens, who in time flew away. The others went in search of their wives. Völundr stayed alone in Úlfdalir, waiting for Hervör Alvitr and making rings until he had seven hundred. [[poetic-edda/volundarkvida/4]] [[poetic-edda/volundarkvida/5]] [[poetic-edda/volundarkvida/7]]
    ## The captive
    King Níðuðr had him bound as he slept, took his sword, and gave one of the rings to his own daughter Böðvildr. [[poetic-edda/volundarkvida/11]] [[poetic-edda/volundarkvida/16/1]] The queen noticed that the prisoner had the eyes of a glittering snake. On her advice the sinews behind his knees were cut, and he was put on an islet to forge treasures. [[poetic-edda/volundarkvida/17]] [[poetic-edda/volundarkvida/17/1]]
    ## The revenge
    The king’s two young sons came to look at the gold, and he told them to come back alone. He cut off their heads as they gazed into the chest. [[poetic-edda/volundarkvida/22]] [[poetic-edda/volundarkvida/23]] He cased their skulls in silver for their father, and made jewels of their eyes for their mother and brooches of their teeth for their sister. [[poetic-edda/volundarkvida/24]] [[poetic-edda/volundarkvida/25]] When Böðvildr brought the ring to be mended, he overcame her with beer and raped her. [[poetic-edda/volundarkvida/28]] [[poetic-edda/volundarkvida/41]]
    Then he rose laughing into the air, and the poem never explains how. [[poetic-edda/volundarkvida/29]] He made the king swear not to harm the woman who was carrying his child, and told him everything from out of reach. [[poetic-edda/volundarkvida/33]] [[poetic-edda/volundarkvida/37]] The last word belongs to Böðvildr, who says that she had no power at all to resist him. [[poetic-edda/volundarkvida/41]]
    ## Weland in England
    The English knew him well. He stands in his smithy, above a headless body, on the whalebone Franks Casket of the early eighth century. The poem Deor opens with his captivity, and Beowulf wears a mail coat of his making. A Neolithic tomb on the Ridgeway in Oxfordshire was already called Wayland’s Smithy in a charter dated 955.
  source: Völundarkviða; Deor; Beowulf; the Franks Casket

- id: aslaug
  type: hero
  category: legend
  tradition: norse
  provenance: attested
  title: Áslaug
  englishName: Aslaug
  altNames: [Kráka, Kraka, Randalín]
  emblem: fishing-net
  summary: Daughter of Sigurðr and Brynhildr, hidden in a harp, who married Ragnarr
  role: Queen, mother of Ragnarr’s sons
  kin:
    - { relation: Father, name: Sigurðr, entryId: sigurdr }
    - { relation: Mother, name: Brynhildr, entryId: brynhildr }
    - { relation: Husband, name: Ragnarr Loðbrók, entryId: ragnarr }
  linkedIds: [sigurdr, brynhildr, ragnarr]
  textLinks:
    - { name: Áslaug }
  body: |
    Brynhildr left her daughter by Sigurðr to be brought up by Heimir. [[volsunga-saga/volsunga-saga/27/10]] Snorri says that great families descend from her, but the Poetic Edda never mentions her. [[prose-edda/skaldskaparmal/51/1]]
    Her story is in Ragnars saga loðbrókar. Heimir carries the child about inside a harp until a Norwegian couple murder him and raise her as Kráka, “Crow”. Ragnarr tests her by bidding her come neither dressed nor naked, neither fed nor fasting, neither alone nor in company. She arrives in a net, having bitten an onion, with a dog. She later proves her birth by bearing a son with the mark of a snake in his eye. Dying, Ragnarr says that he found his boys a mother who gave them firm hearts. [[krakumal/krakumal/26]]
  source: Ragnars saga loðbrókar; Völsunga saga; Skáldskaparmál; Krákumál

- id: hrolfr-kraki
  type: hero
  category: legend
  tradition: norse
  provenance: attested
  title: Hrólfr kraki
  englishName: Hrolf Kraki
  altNames: [Rolf Krake, Hrothulf]
  emblem: coins-pile
  summary: The open-handed Danish king who sowed gold to slow his pursuers
  role: King of Denmark
  hall: Hleiðra (Lejre), in Zealand
  attributes: Twelve berserks
  kin:
    - { relation: Mother, name: Yrsa }
    - { relation: Stepfather, name: Aðils of Uppsala }
  linkedIds: [berserks, kennings, frodi]
  textLinks:
    - { name: Hrólfr, only: [prose-edda/skaldskaparmal/53, prose-edda/skaldskaparmal/54] }
    - { name: Kraki }
  body: |
    Snorri ranks Hrólfr first among ancient kings for generosity, courage and humility. [[prose-edda/skaldskaparmal/53/1]] A poor boy, disappointed by his slight build, called him a kraki, a thin pole. The king accepted the name and, since the boy had no naming gift to give, gave him a gold ring instead. [[prose-edda/skaldskaparmal/53/2]] [[prose-edda/skaldskaparmal/53/3]]
    At Uppsala his stepfather Aðils had the fires piled up until the visitors’ clothes burned. Hrólfr and his berserks leapt over the flames. [[prose-edda/skaldskaparmal/54/6]] [[prose-edda/skaldskaparmal/54/8]] [[prose-edda/skaldskaparmal/54/10]] Chased across the plain, he scattered gold on the road, and when even Aðils stooped for a ring, he said that he had made the mightiest of the Swedes bend like a swine. [[prose-edda/skaldskaparmal/54/11]] [[prose-edda/skaldskaparmal/54/12]] So gold is “Kraki’s seed”. [[prose-edda/skaldskaparmal/54/13]]
  source: Skáldskaparmál

- id: helgi-hjorvardsson
  type: hero
  category: legend
  tradition: norse
  provenance: attested
  title: Helgi Hjörvarðsson
  englishName: Helgi Hjorvardsson
  emblem: rune-sword
  summary: The silent prince who was named by a Valkyrie and forgave his brother’s vow
  role: Warrior king, beloved of Sváva
  attributes: A sword with a snake along its edge
  kin:
    - { relation: Father, name: King Hjörvarðr }
    - { relation: Mother, name: Sigrlinn }
    - { relation: Half-brother, name: Heðinn }
    - { relation: Betrothed, name: Sváva, entryId: svava }
  linkedIds: [svava, hrimgerdr, helgi-hundingsbani, yule, fylgjur]
  textLinks:
    - { name: Helgi, only: [poetic-edda/helgakvida-hjorvardssonar] }
    - { name: Helgi Hjörvarðsson }
  body: |
    He was big, handsome and silent, and no name would stick to him until the Valkyrie Sváva called him Helgi. He would not accept it, he said, unless he had her too. [[poetic-edda/helgakvida-hjorvardssonar/5/3]] [[poetic-edda/helgakvida-hjorvardssonar/7]] With the sword to which she directed him he avenged his mother’s father, and he also killed the giant Hati, father of Hrímgerðr. [[poetic-edda/helgakvida-hjorvardssonar/11/1]] [[poetic-edda/helgakvida-hjorvardssonar/11/2]]
    One Yule his brother Heðinn, cursed by a troll woman, vowed on the sacrificial boar to have Sváva, and went to Helgi in remorse. [[poetic-edda/helgakvida-hjorvardssonar/30/2]] [[poetic-edda/helgakvida-hjorvardssonar/30/3]] Helgi told him not to blame himself, for he had a battle in three nights and doubted that he would return. [[poetic-edda/helgakvida-hjorvardssonar/33]] He was right. The lovers are said to have been born again. [[poetic-edda/helgakvida-hjorvardssonar/35/1]] [[poetic-edda/helgakvida-hjorvardssonar/43/1]]
  source: Helgakviða Hjörvarðssonar

- id: frodi
  type: hero
  category: legend
  tradition: norse
  provenance: attested
  title: Fróði
  englishName: Frodi
  altNames: [Frothi, Frotho]
  emblem: crown-coin
  summary: The Danish king of a golden age of peace, undone by his own greed
  role: King of Denmark
  hall: Hleiðr (Lejre), in Zealand
  attributes: The mill Grótti
  kin:
    - { relation: Father, name: Friðleifr }
    - { relation: Grandfather, name: Skjöldr }
  linkedIds: [fenja, menja, grotti, odin]
  textLinks:
    - { name: Fróði, only: [poetic-edda/grottasongr, poetic-edda/helgakvida-hundingsbana-1/13, prose-edda/skaldskaparmal/44/8, prose-edda/skaldskaparmal/52, prose-edda/hattatal/43, rune-poems/norwegian-rune-poem] }
  body: |
    Snorri makes Fróði a great-grandson of Óðinn, reigning when Augustus brought peace to the world and Christ was born. [[prose-edda/skaldskaparmal/52/1]] In the north the credit went to Fróði. No man harmed another, even on meeting his father’s killer, and a gold ring lay untouched for a long time on an open heath. [[prose-edda/skaldskaparmal/52/2]]
    His wealth was ground from the mill Grótti by two slaves, Fenja and Menja, whom he would hardly allow to sleep. [[prose-edda/skaldskaparmal/52/5]] They ground out an army instead. The sea-king Mýsingr came that night and killed him, and that was the end of Fróði’s Peace. [[prose-edda/skaldskaparmal/52/7]] The Norwegian rune poem still remembers him as open-handed, under the rune of a good year. [[rune-poems/norwegian-rune-poem/10]]
  source: Skáldskaparmál; Gróttasöngr; the Norwegian rune poem

- id: gylfi
  type: hero
  category: legend
  tradition: norse
  provenance: attested
  title: Gylfi
  altNames: [Gangleri]
  emblem: cowled
  summary: The Swedish king in disguise whose questions draw out the Norse myths
  role: King of Sweden, questioner of the Æsir
  linkedIds: [gefjun, asgardr, eddas, odin]
  textLinks:
    - { name: Gylfi, only: [prose-edda/prologue, prose-edda/gylfaginning] }
    - { name: Gangleri, only: [prose-edda/gylfaginning], except: [prose-edda/gylfaginning/20/5] }
  body: |
    King Gylfi promised a wandering woman as much land as four oxen could plough in a day and a night. She was Gefjun, and she dragged away Zealand. [[prose-edda/gylfaginning/1/1]] [[prose-edda/gylfaginning/1/2]] Curious about the power of the Æsir, he set out for Ásgarðr as an old man, calling himself Gangleri. They saw him coming and prepared illusions. [[prose-edda/gylfaginning/2/1]] [[prose-edda/gylfaginning/2/2]] [[prose-edda/gylfaginning/2/4]]
    His questions to three figures on high seats, High, Just-as-High and Third, make up Gylfaginning, “the tricking of Gylfi”. [[prose-edda/gylfaginning/2/8]] When they have told him everything from the creation to the world’s rebirth, he hears great crashes and finds himself on an empty plain. He goes home and tells what he has heard, and so the stories are passed on. [[prose-edda/gylfaginning/54/1]]
  source: Gylfaginning

- id: svipdagr
  type: hero
  category: legend
  tradition: norse
  provenance: attested
  title: Svipdagr
  englishName: Svipdag
  emblem: open-gate
  summary: The young man who woke his dead mother for spells and went to win Menglöð
  role: Wooer of Menglöð
  attributes: Nine protective spells
  kin:
    - { relation: Father, name: Sólbjartr }
    - { relation: Mother, name: Gróa }
    - { relation: Bride, name: Menglöð }
  linkedIds: [galdr, vidofnir, urdr]
  textLinks:
    - { name: Svipdagr, only: [poetic-edda/fjolsvinnsmal, poetic-edda/grogaldr] }
  body: |
    Sent by his stepmother on an impossible journey to Menglöð, a young man wakes his mother Gróa in her burial mound. [[poetic-edda/grogaldr/1]] [[poetic-edda/grogaldr/3]] She chants nine spells over him, against such dangers as rivers, fetters, frost and a dead Christian woman. [[poetic-edda/grogaldr/8]] [[poetic-edda/grogaldr/10]] [[poetic-edda/grogaldr/12]] [[poetic-edda/grogaldr/13]] [[poetic-edda/grogaldr/14]]
    In a second poem, usually read as the sequel, a traveller gives a false name at a stronghold ringed with flame. [[poetic-edda/fjolsvinnsmal/1]] [[poetic-edda/fjolsvinnsmal/6]] Question by question he learns from the watchman that there is no way in, and that no man may sleep in Menglöð’s arms except Svipdagr. [[poetic-edda/fjolsvinnsmal/42]] He says who he is. The dogs welcome him, the house opens of itself, and she tells him that she has waited day after day. [[poetic-edda/fjolsvinnsmal/43]] [[poetic-edda/fjolsvinnsmal/44]] [[poetic-edda/fjolsvinnsmal/49]]
  source: Grógaldr; Fjölsvinnsmál

- id: leifr
  type: hero
  category: voyager
  tradition: norse
  provenance: attested
  isMajor: true
  title: Leifr Eiríksson
  englishName: Leif Erikson
  altNames: [Leifr the Lucky, Leif the Lucky, Leif Ericson, Leif Eriksson]
  pronunciation: LAYV-r AY-reeks-son
  emblem: drakkar
  summary: The Greenlander credited with finding Vínland in about the year 1000
  role: Seafarer, explorer, missionary
  position: Son of Greenland’s founder, and King Óláfr Tryggvason’s envoy
  goal: To bring Christianity to Greenland
  hall: Brattahlíð, in Greenland
  attributes: Luck, generosity
  kin:
    - { relation: Father, name: Eiríkr the Red, entryId: eirikr }
    - { relation: Mother, name: Þjóðhildr }
    - { relation: Brothers, name: Þorsteinn and Þorvaldr }
    - { relation: Half-sister, name: Freydís, entryId: freydis }
    - { relation: Son, name: Þorgils }
  linkedIds: [eirikr, vinland, thorfinnr-karlsefni, freydis, conversion, sagas]
  textLinks:
    - { name: Leifr, only: [eiriks-saga-rauda] }
  body: |
    Leifr was a son of Eiríkr the Red and Þjóðhildr. [[eiriks-saga-rauda/eiriks-saga-rauda/5/1]] Sailing from Greenland to Norway, he was blown to the Hebrides, where he fell for a well-born woman named Þórgunna, who knew a good deal of magic. [[eiriks-saga-rauda/eiriks-saga-rauda/5/2]] He would not take her with him, although she told him that she was pregnant. He gave her a gold ring, a cloak and a belt of walrus ivory, and later acknowledged their son. [[eiriks-saga-rauda/eiriks-saga-rauda/5/3]] [[eiriks-saga-rauda/eiriks-saga-rauda/5/5]] [[eiriks-saga-rauda/eiriks-saga-rauda/5/6]]
    ## Found by accident
    In Norway, King Óláfr Tryggvason told him to go home and preach Christianity. Leifr thought that would be hard, and the king answered that he would bring good luck to it. [[eiriks-saga-rauda/eiriks-saga-rauda/5/8]] [[eiriks-saga-rauda/eiriks-saga-rauda/5/9]] On the way back he was long at sea, and came upon lands that he had not known were there, with self-sown wheat, grapevines and timber large enough for building. [[eiriks-saga-rauda/eiriks-saga-rauda/5/10]] The saga gives this discovery of Vínland a single paragraph.
    He also rescued some people from a wreck, and ever afterwards he was called Leifr the Lucky. [[eiriks-saga-rauda/eiriks-saga-rauda/5/11]] His mother took the new faith at once and built a church, while his father held back. [[eiriks-saga-rauda/eiriks-saga-rauda/5/13]] In this saga Leifr never sails west again, and the attempt to settle is left to Þorfinnr Karlsefni. [[eiriks-saga-rauda/eiriks-saga-rauda/8/1]]
    ## Or found on purpose
    Grænlendinga saga, the Saga of the Greenlanders, tells it differently. There a merchant, Bjarni Herjólfsson, sights the unknown coasts first and does not land. Leifr buys his ship and sets out with thirty-five men. He names Helluland and Markland, builds houses further on and winters there, and calls the country Vínland after a German in his crew, Tyrkir, finds grapes.
    Both sagas were written some two centuries or more after the events, but the voyages were real. In the 1960s Helge and Anne Stine Ingstad excavated Norse buildings at L’Anse aux Meadows, on the northern tip of Newfoundland. Tree rings show that wood was cut there with metal blades in the year 1021. Nothing found at the site can say whether Leifr himself lived in it.
  source: Eiríks saga rauða; Grænlendinga saga

- id: eirikr
  type: hero
  category: voyager
  tradition: norse
  provenance: attested
  title: Eiríkr the Red
  englishName: Erik the Red
  altNames: [Eiríkr rauði, Eric the Red, Eirik]
  emblem: icebergs
  summary: The outlaw who explored Greenland and named it to attract settlers
  role: Founder of Norse Greenland
  hall: Brattahlíð, in Eiríksfjörðr
  kin:
    - { relation: Father, name: Þorvaldr }
    - { relation: Wife, name: Þjóðhildr }
    - { relation: Son, name: Leifr Eiríksson, entryId: leifr }
    - { relation: Daughter, name: Freydís, entryId: freydis }
  linkedIds: [leifr, freydis, gudridr, vinland, conversion]
  textLinks:
    - { name: Eiríkr, only: [eiriks-saga-rauda] }
  body: |
    Eiríkr left Norway with his father because of some killings, and was outlawed in Iceland after more, the last in a quarrel over borrowed bench-beams. [[eiriks-saga-rauda/eiriks-saga-rauda/2/1]] [[eiriks-saga-rauda/eiriks-saga-rauda/2/4]] [[eiriks-saga-rauda/eiriks-saga-rauda/2/6]] He spent three winters exploring a land that had been sighted to the west. [[eiriks-saga-rauda/eiriks-saga-rauda/2/7]] [[eiriks-saga-rauda/eiriks-saga-rauda/2/10]] He called it Greenland, saying that people would be keener to go if it had a good name. [[eiriks-saga-rauda/eiriks-saga-rauda/2/12]] In about 985 twenty-five ships set out and fourteen arrived, and he made his home at Brattahlíð. [[eiriks-saga-rauda/eiriks-saga-rauda/2/13]]
    He was slow to give up his own religion when his son Leifr brought Christianity, and was much displeased when his converted wife stopped sleeping with him. [[eiriks-saga-rauda/eiriks-saga-rauda/5/13]] His one attempt to reach Vínland was beaten back by the sea. [[eiriks-saga-rauda/eiriks-saga-rauda/5/14]] [[eiriks-saga-rauda/eiriks-saga-rauda/5/16]]
  source: Eiríks saga rauða

- id: thorfinnr-karlsefni
  type: hero
  category: voyager
  tradition: norse
  provenance: attested
  title: Þorfinnr Karlsefni
  englishName: Thorfinn Karlsefni
  altNames: [Karlsefni]
  emblem: drakkar-dragon
  summary: The Icelandic merchant who tried for three winters to settle Vínland
  role: Merchant, leader of the Vínland expedition
  hall: Reynines, in Iceland
  kin:
    - { relation: Father, name: Þórðr Horse-Head }
    - { relation: Wife, name: Guðríðr, entryId: gudridr }
    - { relation: Sons, name: Snorri and Þorbjörn }
  linkedIds: [gudridr, vinland, eirikr, freydis, leifr]
  textLinks:
    - { name: Þorfinnr Karlsefni }
    - { name: Karlsefni }
    - { name: Þorfinnr, only: [eiriks-saga-rauda/eiriks-saga-rauda/7] }
  body: |
    Karlsefni, “the makings of a man”, came to Greenland as a trader, supplied the malt for Eiríkr’s Yule feast and married Guðríðr. [[eiriks-saga-rauda/eiriks-saga-rauda/7/2]] [[eiriks-saga-rauda/eiriks-saga-rauda/7/9]] [[eiriks-saga-rauda/eiriks-saga-rauda/7/10]] He then sailed for Vínland with a hundred and forty people, past Helluland and Markland to a lagoon with wild wheat and vines. [[eiriks-saga-rauda/eiriks-saga-rauda/8/4]] [[eiriks-saga-rauda/eiriks-saga-rauda/8/5]] [[eiriks-saga-rauda/eiriks-saga-rauda/10/2]]
    The inhabitants, whom the saga calls Skrælings, traded furs for red cloth until a bull frightened them off, and came back to fight. [[eiriks-saga-rauda/eiriks-saga-rauda/11/2]] [[eiriks-saga-rauda/eiriks-saga-rauda/11/4]] [[eiriks-saga-rauda/eiriks-saga-rauda/11/5]] The settlers concluded that, good as the land was, they would always live in fear of those who were already there. [[eiriks-saga-rauda/eiriks-saga-rauda/11/13]] They withdrew north, killing five sleeping men, and after a third winter sailed home, seizing two boys on the way. [[eiriks-saga-rauda/eiriks-saga-rauda/11/14]] [[eiriks-saga-rauda/eiriks-saga-rauda/12/6]] [[eiriks-saga-rauda/eiriks-saga-rauda/12/7]]
  source: Eiríks saga rauða

- id: gudridr
  type: hero
  category: voyager
  tradition: norse
  provenance: attested
  title: Guðríðr
  englishName: Gudrid
  altNames: [Guðríðr Þorbjarnardóttir, Gudrid the Far-Traveller]
  emblem: boat-horizon
  summary: The Icelander who sang for a seeress and bore a son in Vínland
  role: Traveller, ancestor of bishops
  kin:
    - { relation: Father, name: Þorbjörn Vífilsson }
    - { relation: Husband, name: Þorsteinn Eiríksson }
    - { relation: Later husband, name: Þorfinnr Karlsefni, entryId: thorfinnr-karlsefni }
    - { relation: Sons, name: Snorri and Þorbjörn }
  linkedIds: [thorbjorg, thorfinnr-karlsefni, eirikr, vinland, seidr]
  textLinks:
    - { name: Guðríðr }
  body: |
    Eiríks saga is as much her story as anyone’s. The granddaughter of a freed bondsman, Guðríðr reached Greenland on a voyage that killed half the company. [[eiriks-saga-rauda/eiriks-saga-rauda/1/7]] [[eiriks-saga-rauda/eiriks-saga-rauda/3/2]] [[eiriks-saga-rauda/eiriks-saga-rauda/3/20]] Though a Christian, she was the only woman on the farm who knew the song that the seeress Þorbjörg needed, and was rewarded with a prophecy of shining descendants. [[eiriks-saga-rauda/eiriks-saga-rauda/4/11]] [[eiriks-saga-rauda/eiriks-saga-rauda/4/16]]
    Her husband Þorsteinn died of sickness, then sat up to tell her that she had a great destiny. [[eiriks-saga-rauda/eiriks-saga-rauda/6/9]] [[eiriks-saga-rauda/eiriks-saga-rauda/6/14]] She married Þorfinnr Karlsefni and sailed with him to Vínland, where their son Snorri was born, by tradition the first child of European parents born in the Americas outside Greenland. [[eiriks-saga-rauda/eiriks-saga-rauda/7/10]] [[eiriks-saga-rauda/eiriks-saga-rauda/12/6]] They settled in Iceland, and three bishops descended from them. [[eiriks-saga-rauda/eiriks-saga-rauda/14/1]] [[eiriks-saga-rauda/eiriks-saga-rauda/14/2]]
  source: Eiríks saga rauða

- id: freydis
  type: hero
  category: voyager
  tradition: norse
  provenance: attested
  title: Freydís
  englishName: Freydis
  altNames: [Freydís Eiríksdóttir]
  emblem: sword-brandish
  summary: Eiríkr’s daughter, a heroine in one saga and a murderer in the other
  role: Vínland voyager
  kin:
    - { relation: Father, name: Eiríkr the Red, entryId: eirikr }
    - { relation: Half-brother, name: Leifr Eiríksson, entryId: leifr }
    - { relation: Husband, name: Þorvarðr }
  linkedIds: [eirikr, leifr, thorfinnr-karlsefni, vinland]
  textLinks:
    - { name: Freydís }
  body: |
    Freydís, an illegitimate daughter of Eiríkr the Red, went to Vínland on Karlsefni’s expedition. [[eiriks-saga-rauda/eiriks-saga-rauda/8/2]] When the men fled from an attack, she shouted that with a weapon she would fight better than any of them. [[eiriks-saga-rauda/eiriks-saga-rauda/11/8]] Pregnant and falling behind, she picked up a dead man’s sword, bared her breast and slapped it with the blade. The attackers ran to their boats. [[eiriks-saga-rauda/eiriks-saga-rauda/11/9]] [[eiriks-saga-rauda/eiriks-saga-rauda/11/10]]
    Grænlendinga saga knows nothing of this. There she leads a voyage of her own with two Icelandic brothers, Helgi and Finnbogi, and lies to her husband to have them and their men killed. When no one will touch the five women of their party, she does it herself with an axe.
  source: Eiríks saga rauða; Grænlendinga saga

- id: thorbjorg
  type: hero
  category: voyager
  tradition: norse
  provenance: attested
  title: Þorbjörg
  englishName: Thorbjorg
  altNames: [The Little Seeress, Þorbjörg lítilvölva]
  emblem: wizard-staff
  summary: The Little Seeress of Greenland, the most fully described völva in the sagas
  role: Seeress
  attributes: A dark blue cloak, catskin gloves, a brass-mounted staff, a pouch of charms
  linkedIds: [volva, seidr, gudridr]
  textLinks:
    - { name: Þorbjörg, only: [eiriks-saga-rauda/eiriks-saga-rauda/4] }
  body: |
    Þorbjörg, the last survivor of a family of prophesying sisters, was invited to a Greenland farm to say when a famine would end. [[eiriks-saga-rauda/eiriks-saga-rauda/4/2]] [[eiriks-saga-rauda/eiriks-saga-rauda/4/3]] She came in a dark blue cloak set with stones, a black lambskin hood and catskin gloves, carrying a staff. [[eiriks-saga-rauda/eiriks-saga-rauda/4/5]] [[eiriks-saga-rauda/eiriks-saga-rauda/4/6]] She was given a cushion of hens’ feathers, and a meal of goat’s-milk porridge and the hearts of every kind of animal there. [[eiriks-saga-rauda/eiriks-saga-rauda/4/4]] [[eiriks-saga-rauda/eiriks-saga-rauda/4/8]]
    Next day she sat on a platform to perform seiðr, with the women in a ring and Guðríðr singing to draw the spirits. [[eiriks-saga-rauda/eiriks-saga-rauda/4/13]] [[eiriks-saga-rauda/eiriks-saga-rauda/4/14]] She promised better times by spring, and little that she said failed. [[eiriks-saga-rauda/eiriks-saga-rauda/4/15]] [[eiriks-saga-rauda/eiriks-saga-rauda/4/17]] The account is by a Christian writing over two centuries later, and its accuracy is debated.
  source: Eiríks saga rauða
