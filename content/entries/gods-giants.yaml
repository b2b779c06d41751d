- id: ymir
  type: god
  category: giant
  tradition: norse
  provenance: attested
  isMajor: true
  title: Ymir
  altNames: [Aurgelmir, Ymer]
  pronunciation: EE-mir
  emblem: ice-golem
  summary: The first giant, from whose body the gods made the world
  role: First living being, ancestor of the giants
  position: Older than the gods, and not counted as one of them
  attributes: Flesh that became the earth, blood the sea, skull the sky
  origin: Quickened from melting rime in Ginnungagap
  kin:
    - { relation: Son, name: Þrúðgelmir, entryId: thrudgelmir }
    - { relation: Grandson, name: Bergelmir, entryId: bergelmir }
  linkedIds: [creation, ginnungagap, audhumla, bergelmir, odin, midgardr, vafthrudnir, four-dwarves]
  textLinks:
    - { name: Ymir }
    - { name: Aurgelmir }
  body: |
    Before there was earth or sky there was Ymir. Snorri tells how venomous rivers hardened into ice, and rime piled up in the void of Ginnungagap. [[prose-edda/gylfaginning/5/2]] Where the rime met the heat from the south it began to drip, and the drops came alive in the shape of a man. The frost giants call him Aurgelmir. [[prose-edda/gylfaginning/5/4]] That is the name Vafþrúðnir uses for the giant who grew from drops of venom, and he adds that this is why the whole race is so fierce. [[poetic-edda/vafthrudnismal/30]] [[poetic-edda/vafthrudnismal/31]] Only Snorri says outright that the two names belong to one being.
    ## A father without a wife
    Ymir bred in his sleep. He sweated, a man and a woman grew under his left arm, and one of his legs fathered a son with the other. [[prose-edda/gylfaginning/5/9]] In the poem that son has six heads. [[poetic-edda/vafthrudnismal/33]] For food Ymir had four rivers of milk from the cow Auðhumla, who had also formed from the dripping rime. [[prose-edda/gylfaginning/6/1]] Asked whether such a being is a god, High says by no means: he is evil, and so are all his kin. [[prose-edda/gylfaginning/5/9]]
    ## The body of the world
    Óðinn and his two brothers, the sons of Borr, killed him. No reason is given. The blood drowned all the frost giants except Bergelmir and his household. [[prose-edda/gylfaginning/7/2]] The brothers carried the corpse to the middle of the void and took it apart. The flesh became the earth, the blood the sea and lakes, the bones crags, and the teeth stones and scree. [[prose-edda/gylfaginning/8/2]] They raised the skull as the sky, with a dwarf under each of its four corners. [[prose-edda/gylfaginning/8/4]] Grímnismál adds that trees came from his hair, Miðgarðr from his eyelashes and the clouds from his brain. [[poetic-edda/grimnismal/40]] [[poetic-edda/grimnismal/41]] Even the dwarves, Snorri says, began as maggots in his flesh. [[prose-edda/gylfaginning/14/4]]
    Poets never forgot what the world was made of. For Arnórr the Earls’ Poet, a king goes aboard his ship “under Ymir’s old skull”, and another poet hears Ymir’s blood roaring on a sandbank. [[prose-edda/skaldskaparmal/31/2]] [[prose-edda/skaldskaparmal/33/2]]
  source: Gylfaginning; Vafþrúðnismál; Grímnismál; Skáldskaparmál

- id: surtr
  type: god
  category: giant
  tradition: norse
  provenance: attested
  isMajor: true
  title: Surtr
  englishName: Surt
  altNames: [Surtur]
  pronunciation: SOORT-r
  emblem: fire-silhouette
  summary: Guardian of the land of fire, who will burn the world at Ragnarök
  role: Fire, the end of the world
  position: Rides at the head of the sons of Múspell
  goal: To defeat the gods and burn the whole world
  hall: The border of Múspell, in the south
  attributes: A flaming sword, brighter than the sun
  fate: Kills Freyr and flings fire over the earth; no source tells of his own end
  ragnarokOpponentIds: [freyr]
  linkedIds: [ragnarok, freyr, muspellsheimr, sons-of-muspell, bifrost, vigridr, skirnir, vidofnir]
  textLinks:
    - { name: Surtr }
  body: |
    Surtr, “the black one”, appears at the very start of Snorri’s story of the world and then waits for its end. In the south lies Múspell, so bright and hot that no stranger can cross it. Surtr sits on its border with a flaming sword, defending the country until the day when he will go out to defeat all the gods. [[prose-edda/gylfaginning/4/4]] Nothing is told of his parents or his birth.
    ## The last battle
    The seeress of Völuspá sees him come from the south with “the ruin of branches”, which is fire. Cliffs crash together, troll women reel and the sky splits. [[poetic-edda/voluspa/52]] In Snorri’s telling the sons of Múspell ride out through the gap, Surtr first, with fire before and behind him and a sword that outshines the sun. Bifröst breaks under them. [[prose-edda/gylfaginning/51/7]]
    Two poems speak of Ragnarök simply as the meeting of Surtr and the gods, though they disagree about the ground. One names the plain Vígríðr, a hundred leagues each way, and the other an island called Óskópnir. [[poetic-edda/vafthrudnismal/18]] [[poetic-edda/fafnismal/14]] [[poetic-edda/fafnismal/15]] His opponent is Freyr, who falls after a hard fight because he lacks the good sword that he gave to Skírnir. [[prose-edda/gylfaginning/51/10]] When the duels are over, Surtr flings fire over the earth and burns the whole world. [[prose-edda/gylfaginning/51/13]]
    ## What the fire spares
    The blaze does not last for ever. When Surtr’s flame goes out, Víðarr and Váli will live in the gods’ sanctuaries. [[poetic-edda/vafthrudnismal/51]] Two people will have lain hidden from it in Hoddmímir’s wood, and their children will fill the world. [[prose-edda/gylfaginning/53/5]] What becomes of Surtr himself is never said.
    One obscure stanza pairs him with Sinmara, who is often taken for his wife, although the poem does not call her that. [[poetic-edda/fjolsvinnsmal/18]] Icelanders have put his name on their volcanic ground: on the lava cave Surtshellir, and on Surtsey, the island that rose from the sea in an eruption beginning in 1963.
  source: Gylfaginning; Völuspá; Vafþrúðnismál; Fáfnismál; Fjölsvinnsmál

- id: aegir
  type: god
  category: giant
  tradition: norse
  provenance: attested
  isMajor: true
  title: Ægir
  englishName: Aegir
  altNames: [Hlér, Gymir, Egir]
  pronunciation: AG-ir
  emblem: wave-strike
  summary: Giant of the sea, who brews ale for the gods and hosts their feasts
  role: The sea, brewing, hospitality
  position: A giant, yet host and guest of the Æsir
  hall: On the island Hlésey
  attributes: A cauldron a league deep, gold that lights his hall
  kin:
    - { relation: Wife, name: Rán, entryId: ran }
    - { relation: Daughters, name: The nine waves, entryId: daughters-of-aegir }
  linkedIds: [ran, daughters-of-aegir, hymir, thor, tyr, loki, bragi, kennings]
  textLinks:
    - { name: Ægir }
    - { name: Hlér }
    - { name: Gymir, only: [poetic-edda/lokasenna/0/1, prose-edda/skaldskaparmal/33, prose-edda/skaldskaparmal/76] }
  body: |
    Ægir is the sea. His name is a poetic word for the ocean, and so are his two other names, Hlér and Gymir. [[prose-edda/skaldskaparmal/33/6]] [[prose-edda/skaldskaparmal/76/1]] The wind and fire are called his brothers. [[prose-edda/skaldskaparmal/35/1]] [[prose-edda/skaldskaparmal/36/1]] His wife Rán has a net in which she catches everyone who goes into the water, and their nine daughters are the waves. [[prose-edda/skaldskaparmal/41/3]] [[prose-edda/skaldskaparmal/76/20]] The poet Refr pictures a ship being drawn into Ægir’s jaws, where the wave breaks. [[prose-edda/skaldskaparmal/33/5]]
    ## Brewer to the gods
    In the stories he is mostly seen indoors, as a host, and he did not choose the job. Þórr looked him in the eye and told him that he would often be making a feast for the Æsir. [[poetic-edda/hymiskvida/2]] Wanting revenge, the giant asked for a cauldron in which he could brew for them all, and the gods could not find one anywhere. [[poetic-edda/hymiskvida/3]] [[poetic-edda/hymiskvida/4]] Týr knew that Hymir owned one a league deep. [[poetic-edda/hymiskvida/5]] Þórr brought it back, so that the gods could drink their fill at Ægir’s. [[poetic-edda/hymiskvida/39]]
    His hall was a place of truce, where the ale served itself and shining gold took the place of firelight. [[poetic-edda/lokasenna/0/2]] That, Snorri explains, is why poets call gold Ægir’s fire. [[prose-edda/skaldskaparmal/41/4]] The most famous feast went badly. Loki could not bear to hear the servants praised, and killed one of them, Fimafengr. [[poetic-edda/lokasenna/0/3]] He came back to insult the company one by one, and kept his last words for the host: Ægir would never hold a feast again, and might flame take all he owned. [[poetic-edda/lokasenna/65]]
    ## The guest who asks questions
    Skáldskaparmál introduces him differently, as a man skilled in magic who lives on Hlésey, now the Danish island of Læsø, and pays a visit to Ásgarðr. [[prose-edda/skaldskaparmal/1/1]] He is seated next to Bragi, who tells him stories over the mead. [[prose-edda/skaldskaparmal/1/3]] When Ægir asks where poetry came from, the answer is the fullest account that we have of the mead of poetry. [[prose-edda/skaldskaparmal/5/1]] No source gives him a part in Ragnarök.
  source: Skáldskaparmál; Hymiskviða; Lokasenna

- id: bergelmir
  type: god
  category: giant
  tradition: norse
  provenance: attested
  title: Bergelmir
  emblem: wood-canoe
  summary: The giant who survived the flood of Ymir’s blood
  role: Second founder of the frost giants
  kin:
    - { relation: Father, name: Þrúðgelmir, entryId: thrudgelmir }
    - { relation: Grandfather, name: Aurgelmir (Ymir), entryId: ymir }
  linkedIds: [ymir, thrudgelmir, vafthrudnir, frost-giants]
  textLinks:
    - { name: Bergelmir }
  body: |
    Bergelmir was born countless winters before the earth was shaped, the son of Þrúðgelmir. [[poetic-edda/vafthrudnismal/29]] The earliest thing that Vafþrúðnir can remember is seeing him laid on a lúðr, a wooden frame that may be a cradle, a coffin or the stand of a mill. [[poetic-edda/vafthrudnismal/35]]
    The poem mentions no flood, but Snorri supplies one. When Ymir was killed, the frost giants drowned in his blood. Bergelmir climbed onto the frame with his wife and was saved, and all later frost giants descend from the pair. [[prose-edda/gylfaginning/7/2]]
  source: Vafþrúðnismál; Gylfaginning

- id: thrudgelmir
  type: god
  category: giant
  tradition: norse
  provenance: attested
  title: Þrúðgelmir
  englishName: Thrudgelmir
  emblem: frozen-block
  summary: Son of the first giant and father of Bergelmir
  role: Forefather of the giants
  kin:
    - { relation: Father, name: Aurgelmir (Ymir), entryId: ymir }
    - { relation: Son, name: Bergelmir, entryId: bergelmir }
  linkedIds: [ymir, bergelmir, vafthrudnir]
  textLinks:
    - { name: Þrúðgelmir }
  body: |
    Þrúðgelmir is the middle link in the oldest family tree of the giants. Vafþrúðnir names him as the father of Bergelmir, whose grandfather was Aurgelmir, the giant whom Snorri calls Ymir. [[poetic-edda/vafthrudnismal/29]] A few stanzas later Aurgelmir’s legs produce a son with six heads, but the poem does not say whether that son is Þrúðgelmir. [[poetic-edda/vafthrudnismal/33]]
  source: Vafþrúðnismál

- id: hrymr
  type: god
  category: giant
  tradition: norse
  provenance: attested
  title: Hrymr
  englishName: Hrym
  emblem: drakkar-dragon
  summary: The giant who comes from the east at Ragnarök with the frost giants
  role: Leader of the frost giants at Ragnarök
  fate: Comes to Vígríðr with all the frost giants; his end is not told
  linkedIds: [ragnarok, naglfar, vigridr, frost-giants, loki]
  textLinks:
    - { name: Hrymr }
  body: |
    Hrymr has no story before Ragnarök. In Völuspá he drives from the east with his shield raised, as the great serpent lashes the waves and Naglfar breaks loose. [[poetic-edda/voluspa/50]] Snorri makes him the steersman of that ship, and brings him to the plain of Vígríðr with all the frost giants. [[prose-edda/gylfaginning/51/5]] [[prose-edda/gylfaginning/51/8]] The poem gives him no helm to hold: the only steersman that it names is Loki. [[poetic-edda/voluspa/51]]
  source: Völuspá; Gylfaginning

- id: thjazi
  type: god
  category: giant
  tradition: norse
  provenance: attested
  title: Þjazi
  englishName: Thjazi
  altNames: [Thiazi, Thjassi, Thiassi]
  emblem: eagle-emblem
  summary: The giant in eagle shape who carried off Iðunn and her apples
  role: Shape-shifter, abductor of Iðunn
  hall: Þrymheimr
  attributes: An eagle’s shape
  kin:
    - { relation: Father, name: Ölvaldi, entryId: olvaldi }
    - { relation: Daughter, name: Skaði, entryId: skadi }
    - { relation: Brothers, name: Iði and Gangr }
  linkedIds: [idunn, loki, skadi, thrymheimr, apples-of-idunn, olvaldi]
  textLinks:
    - { name: Þjazi }
  body: |
    In the shape of an eagle, Þjazi dragged Loki over rocks and trees until he swore to bring Iðunn and her apples out of Ásgarðr. [[prose-edda/skaldskaparmal/2/3]] [[prose-edda/skaldskaparmal/2/4]] The giant flew off with her to Þrymheimr, and the gods grew grey. [[prose-edda/skaldskaparmal/2/5]] [[prose-edda/skaldskaparmal/3/1]] Loki stole her back, with the eagle close behind. The Æsir lit heaps of wood shavings, the fire caught in Þjazi’s feathers, and they killed him inside their gates. [[prose-edda/skaldskaparmal/3/3]]
    His daughter Skaði came in arms to avenge him, and as part of her compensation Óðinn made two stars of his eyes. [[prose-edda/skaldskaparmal/3/4]] [[prose-edda/skaldskaparmal/4/1]] In Hárbarðsljóð it is Þórr who claims both the killing and the stars. [[poetic-edda/harbardsljod/19]]
  source: Skáldskaparmál; Hárbarðsljóð

- id: thrymr
  type: god
  category: giant
  tradition: norse
  provenance: attested
  title: Þrymr
  englishName: Thrym
  emblem: jeweled-chalice
  summary: Lord of the ogres, who hid Þórr’s hammer and demanded Freyja for it
  role: Thief of Mjölnir
  attributes: Gold-horned cows, black oxen, hounds with gold collars
  linkedIds: [thor, mjolnir, freyja, loki]
  textLinks:
    - { name: Þrymr }
  body: |
    Loki finds Þrymr sitting on a mound, twisting gold collars for his hounds. [[poetic-edda/thrymskvida/6]] He has hidden Þórr’s hammer eight leagues beneath the earth, and will return it only for Freyja as his wife. [[poetic-edda/thrymskvida/8]] She is the one thing, he says, that he lacks. [[poetic-edda/thrymskvida/23]]
    The bride who arrives is Þórr in a veil. She eats an ox and eight salmon, and the eyes behind the linen send the groom leaping the length of the hall. [[poetic-edda/thrymskvida/24]] [[poetic-edda/thrymskvida/27]] Þrymr believes every excuse and has Mjölnir laid in her lap to hallow the marriage. He is the first to die. [[poetic-edda/thrymskvida/30]] [[poetic-edda/thrymskvida/31]] Snorri does not tell the story.
  source: Þrymskviða

- id: hymir
  type: god
  category: giant
  tradition: norse
  provenance: attested
  title: Hymir
  emblem: fishing-hook
  summary: Owner of the great cauldron, who rowed out with Þórr to fish
  role: Fisherman, keeper of the great cauldron
  hall: East of Élivágar, at the end of the sky
  attributes: A cauldron a league deep, a very hard skull
  kin:
    - { relation: Son (in Hymiskviða), name: Týr, entryId: tyr }
  linkedIds: [thor, tyr, aegir, jormungandr]
  textLinks:
    - { name: Hymir }
  body: |
    In Hymiskviða, Týr calls Hymir his father, and knows that he owns a cauldron big enough for Ægir’s brewing. [[poetic-edda/hymiskvida/5]] The giant comes home with icicles clinking in his beard, and his glance shatters a pillar. [[poetic-edda/hymiskvida/10]] [[poetic-edda/hymiskvida/12]] Out fishing he pulls up two whales at once, while Þórr hooks the Miðgarðr Serpent. [[poetic-edda/hymiskvida/21]] [[poetic-edda/hymiskvida/23]] His unbreakable goblet splits when it is thrown at his own skull. [[poetic-edda/hymiskvida/30]] [[poetic-edda/hymiskvida/31]] When the gods leave with the cauldron he follows with a many-headed army, and Þórr kills them all. [[poetic-edda/hymiskvida/35]] [[poetic-edda/hymiskvida/36]]
    Snorri tells only the fishing trip. There Hymir turns pale, cuts the line with his bait knife, and is punched overboard. [[prose-edda/gylfaginning/48/9]] [[prose-edda/gylfaginning/48/10]]
  source: Hymiskviða; Gylfaginning

- id: hrungnir
  type: god
  category: giant
  tradition: norse
  provenance: attested
  title: Hrungnir
  emblem: rock-golem
  summary: Strongest of the giants, with a stone heart, killed in a duel with Þórr
  role: Champion of the giants
  attributes: Heart, head and shield of stone, a whetstone, the horse Gullfaxi
  linkedIds: [thor, gullfaxi, mokkurkalfi, thjalfi, magni, mjolnir]
  textLinks:
    - { name: Hrungnir, except: [poetic-edda/sigrdrifumal] }
  body: |
    Hrungnir chased Óðinn on his horse Gullfaxi in such a rage that he rode in through the gods’ gates. [[prose-edda/skaldskaparmal/24/2]] Given drink, he boasted that he would carry off Valhöll and kill everyone but Freyja and Sif. [[prose-edda/skaldskaparmal/24/3]] Then he challenged Þórr to a duel. [[prose-edda/skaldskaparmal/24/6]]
    His three-cornered heart, his head and his shield were all of stone. [[prose-edda/skaldskaparmal/24/9]] Þjálfi told him that the attack would come from below, so he stood on the shield. His whetstone met Mjölnir in the air and broke, and one piece lodged in Þórr’s head, while the hammer smashed the giant’s skull to crumbs. [[prose-edda/skaldskaparmal/24/10]] [[prose-edda/skaldskaparmal/24/11]] [[prose-edda/skaldskaparmal/24/12]] Only Magni, three nights old, could lift the dead leg from his father’s neck. [[prose-edda/skaldskaparmal/24/14]]
  source: Skáldskaparmál

- id: geirrodr
  type: god
  category: giant
  tradition: norse
  provenance: attested
  title: Geirröðr
  englishName: Geirrod
  altNames: [Geirröd, Geirroth]
  emblem: pincers
  summary: The giant who starved Loki and threw glowing iron at Þórr
  role: Captor of Loki, enemy of Þórr
  kin:
    - { relation: Daughter, name: Gjálp, entryId: gjalp }
    - { relation: Daughter, name: Greip, entryId: greip }
  linkedIds: [thor, loki, gridr, gjalp, greip]
  textLinks:
    - { name: Geirröðr, only: [prose-edda/skaldskaparmal] }
  body: |
    Geirröðr caught Loki at his window in falcon shape and starved him in a chest for three months. Loki bought his life by swearing to bring Þórr there without his hammer or his belt of strength. [[prose-edda/skaldskaparmal/26/2]] [[prose-edda/skaldskaparmal/26/3]] But Gríðr lent the god other gear on the way. [[prose-edda/skaldskaparmal/26/4]] When the giant picked up a lump of glowing iron with tongs and threw it, Þórr caught it in iron gloves. Geirröðr ran behind an iron pillar, and the lump went through pillar, giant and wall. [[prose-edda/skaldskaparmal/26/9]]
    The King Geirröðr who tortures Óðinn between two fires in Grímnismál is a different figure, and human. [[poetic-edda/grimnismal/0/6]]
  source: Skáldskaparmál

- id: suttungr
  type: god
  category: giant
  tradition: norse
  provenance: attested
  title: Suttungr
  englishName: Suttung
  emblem: mountain-cave
  summary: The giant who kept the mead of poetry inside a mountain
  role: Owner of the mead of poetry
  attributes: An eagle’s shape, the mead stored at Hnitbjörg
  kin:
    - { relation: Father, name: Gillingr, entryId: gillingr }
    - { relation: Brother, name: Baugi, entryId: baugi }
    - { relation: Daughter, name: Gunnlöð, entryId: gunnlod }
  linkedIds: [mead-of-poetry, gunnlod, baugi, gillingr, odin, fjalarr-and-galarr]
  textLinks:
    - { name: Suttungr }
  body: |
    After two dwarves caused the death of his father Gillingr, Suttungr set them on a skerry that the tide covers. They bought their lives with the mead of poetry, which he stored at Hnitbjörg in the care of his daughter Gunnlöð. [[prose-edda/skaldskaparmal/5/6]] He would not part with a drop, even when his brother Baugi asked. [[prose-edda/skaldskaparmal/6/3]]
    Óðinn drank it all and fled as an eagle. Suttungr put on his own eagle shape and came so close that the god let some of the mead out backwards: the share of bad poets. [[prose-edda/skaldskaparmal/6/6]] Hávamál sides with the giant for once, and says that he was cheated by one who had sworn on the ring. [[poetic-edda/havamal/110]]
  source: Skáldskaparmál; Hávamál

- id: gunnlod
  type: god
  category: giant
  tradition: norse
  provenance: attested
  title: Gunnlöð
  englishName: Gunnlod
  altNames: [Gunnloth]
  emblem: pouring-chalice
  summary: Guardian of the mead of poetry, whom Óðinn left in tears
  role: Guardian of the mead of poetry
  hall: Hnitbjörg
  kin:
    - { relation: Father, name: Suttungr, entryId: suttungr }
  linkedIds: [suttungr, odin, mead-of-poetry]
  textLinks:
    - { name: Gunnlöð }
  body: |
    Suttungr set his daughter Gunnlöð to guard the mead of poetry. [[prose-edda/skaldskaparmal/5/6]] Óðinn crawled into the mountain as a snake and lay with her for three nights. She allowed him three drinks, and with each he emptied one of the three vessels. [[prose-edda/skaldskaparmal/6/4]] [[prose-edda/skaldskaparmal/6/5]]
    In Hávamál the god tells it himself, and not to his own credit. She gave him the precious drink on her golden chair, and he gave her a poor reward for her whole heart. [[poetic-edda/havamal/105]] Without that good woman, he doubts that he would ever have got out of the giants’ courts. [[poetic-edda/havamal/108]] He left her weeping. [[poetic-edda/havamal/110]]
  source: Hávamál; Skáldskaparmál

- id: vafthrudnir
  type: god
  category: giant
  tradition: norse
  provenance: attested
  title: Vafþrúðnir
  englishName: Vafthrudnir
  altNames: [Vafthruthnir]
  emblem: wisdom
  summary: The all-wise giant who staked his head against Óðinn’s in a contest of lore
  role: Keeper of ancient lore
  kin:
    - { relation: Son, name: Ímr }
  linkedIds: [odin, frigg, ymir, ragnarok, baldr]
  textLinks:
    - { name: Vafþrúðnir }
  body: |
    Frigg thinks no giant as powerful as Vafþrúðnir, and would rather Óðinn stayed at home. [[poetic-edda/vafthrudnismal/2]] He goes anyway, under the name Gagnráðr, and the two wager their heads on their wisdom. [[poetic-edda/vafthrudnismal/8]] [[poetic-edda/vafthrudnismal/19]] The giant has been to nine worlds, and can answer on everything from the making of the earth out of Ymir to his guest’s own death at Ragnarök. [[poetic-edda/vafthrudnismal/21]] [[poetic-edda/vafthrudnismal/43]] [[poetic-edda/vafthrudnismal/53]]
    Then comes a question that only the asker can answer: what did Óðinn say in his son’s ear before the pyre? [[poetic-edda/vafthrudnismal/54]] Vafþrúðnir sees who is sitting beside him, and admits that he has been speaking with a doomed mouth. The poem stops there. [[poetic-edda/vafthrudnismal/55]]
  source: Vafþrúðnismál

- id: utgarda-loki
  type: god
  category: giant
  tradition: norse
  provenance: attested
  title: Útgarða-Loki
  englishName: Utgard-Loki
  altNames: [Skrýmir, Skrymir, Utgardaloki]
  emblem: castle
  summary: King of Útgarðr, who defeated Þórr with illusions
  role: Illusion, rigged contests
  hall: Útgarðr
  linkedIds: [utgardr, thor, loki, thjalfi, logi, jormungandr]
  textLinks:
    - { name: Útgarða-Loki }
    - { name: Skrýmir }
  body: |
    Þórr first meets him in a forest as Skrýmir, a man so large that the travellers have slept in his glove. [[prose-edda/gylfaginning/45/5]] [[prose-edda/gylfaginning/47/3]] In his stronghold Útgarða-Loki sets contests, and the visitors lose them all. Only outside the walls does he explain. Loki ate against wildfire, and Þjálfi raced against thought. [[prose-edda/gylfaginning/47/5]] The horn that Þórr could not empty had its tip in the ocean, the cat that he could not lift was the Miðgarðr Serpent, and the woman who forced him to one knee was old age. [[prose-edda/gylfaginning/47/6]] [[prose-edda/gylfaginning/47/7]] [[prose-edda/gylfaginning/47/8]]
    Þórr swings his hammer, but king and stronghold have vanished. [[prose-edda/gylfaginning/47/10]] Despite the name, Snorri treats him as a different being from Loki, who is one of his guests.
  source: Gylfaginning

- id: gymir
  type: god
  category: giant
  tradition: norse
  provenance: attested
  title: Gymir
  emblem: stakes-fence
  summary: The wealthy giant whose daughter Gerðr became Freyr’s wife
  role: Father of Gerðr
  hall: Gymir’s courts, in Jötunheimr
  kin:
    - { relation: Wife, name: Aurboða, entryId: aurboda }
    - { relation: Daughter, name: Gerðr, entryId: gerdr }
  linkedIds: [gerdr, aurboda, freyr, skirnir, aegir]
  textLinks:
    - { name: Gymir, only: [poetic-edda/skirnismal, poetic-edda/lokasenna/42, poetic-edda/hyndluljod, prose-edda/gylfaginning/37] }
  body: |
    Gymir is the husband of Aurboða and the father of Gerðr, whom Freyr saw and longed for. [[prose-edda/gylfaginning/37/1]] He never appears in person. Skírnir finds savage dogs tied at the gate in his courts, and Gerðr refuses a gold ring because she has her father’s wealth to spend. [[poetic-edda/skirnismal/10/1]] [[poetic-edda/skirnismal/22]]
    Gymir is also a name of the sea giant Ægir. [[poetic-edda/lokasenna/0/1]] No source says that Gerðr’s father is the same being, and their wives have different names.
  source: Skírnismál; Gylfaginning; Lokasenna

- id: angrboda
  type: god
  category: giant
  tradition: norse
  provenance: attested
  title: Angrboða
  englishName: Angrboda
  altNames: [Angerboda, Angrbotha]
  emblem: wolf-howl
  summary: Mother of Fenrir, the Miðgarðr Serpent and Hel
  role: Mother of monsters
  kin:
    - { relation: Mate, name: Loki, entryId: loki }
    - { relation: Son, name: Fenrir, entryId: fenrir }
    - { relation: Son, name: Jörmungandr, entryId: jormungandr }
    - { relation: Daughter, name: Hel, entryId: hel }
  linkedIds: [loki, fenrir, jormungandr, hel]
  textLinks:
    - { name: Angrboða }
  body: |
    Angrboða, whose name means something like “she who announces grief”, is a giantess of Jötunheimr. Snorri says that she had three children by Loki: the wolf Fenrir, Jörmungandr and Hel. The gods expected great evil of them, first because of the mother and worse still because of the father. [[prose-edda/gylfaginning/34/1]] In the Poetic Edda she is named once, as the mother of the wolf. [[poetic-edda/hyndluljod/42]] Nothing else is told of her, not even what she did when the children were taken.
  source: Gylfaginning; Hyndluljóð

- id: farbauti
  type: god
  category: giant
  tradition: norse
  provenance: attested
  title: Fárbauti
  englishName: Farbauti
  emblem: lightning-flame
  summary: The giant who fathered Loki
  role: Father of Loki
  kin:
    - { relation: Mate, name: Laufey, entryId: laufey }
    - { relation: Son, name: Loki, entryId: loki }
  linkedIds: [loki, laufey]
  textLinks:
    - { name: Fárbauti, except: [rune-poems] }
  body: |
    Fárbauti is the giant whom Snorri names as the father of Loki, by Laufey. [[prose-edda/gylfaginning/33/1]] The tradition is older than Snorri, for the poet Úlfr Uggason already calls Loki “Fárbauti’s monstrously sly son”. [[prose-edda/skaldskaparmal/23/3]] The name is usually understood as “dangerous striker”. The idea that he is lightning, which strikes leaves and begets fire, is a modern guess from that name, and no myth about him survives.
  source: Gylfaginning; Skáldskaparmál

- id: laufey
  type: god
  category: giant
  tradition: norse
  provenance: attested
  title: Laufey
  altNames: [Nál]
  emblem: linden-leaf
  summary: The mother of Loki, who is known as her son and seldom as his father’s
  role: Mother of Loki
  kin:
    - { relation: Mate, name: Fárbauti, entryId: farbauti }
    - { relation: Son, name: Loki, entryId: loki }
  linkedIds: [loki, farbauti]
  textLinks:
    - { name: Laufey }
    - { name: Nál }
  body: |
    Laufey, also called Nál, is the mother of Loki, whose brothers are Býleistr and Helblindi. [[prose-edda/gylfaginning/33/1]] Most Norse names point to the father, but Loki is regularly “Laufey’s son”, even in his own mouth. [[poetic-edda/thrymskvida/18]] [[poetic-edda/lokasenna/52]] No source explains why. She is usually listed among the giants because of Fárbauti, yet no myth says what kind of being she is, and some scholars think that she was a goddess.
  source: Gylfaginning; Þrymskviða; Lokasenna

- id: baugi
  type: god
  category: giant
  tradition: norse
  provenance: attested
  title: Baugi
  emblem: scythe
  summary: Suttungr’s brother, who hired Óðinn for a summer and drilled into the mountain
  role: Farmer, Óðinn’s unwilling helper
  kin:
    - { relation: Brother, name: Suttungr, entryId: suttungr }
  linkedIds: [suttungr, odin, mead-of-poetry]
  textLinks:
    - { name: Baugi }
  body: |
    Baugi’s nine slaves cut each other’s throats with their scythes while scrambling for a whetstone that Óðinn had tossed in the air. [[prose-edda/skaldskaparmal/6/1]] That night a stranger called Bölverkr offered to do the work of all nine, for one drink of the mead that belonged to Baugi’s brother Suttungr. [[prose-edda/skaldskaparmal/6/2]] When the wage was refused, Baugi agreed to bore into the mountain with the auger Rati. He lied about being through, was caught out, and finished the hole. As his workman slid into it in the shape of a snake, Baugi stabbed after him and missed. [[prose-edda/skaldskaparmal/6/4]]
  source: Skáldskaparmál

- id: gillingr
  type: god
  category: giant
  tradition: norse
  provenance: attested
  title: Gillingr
  englishName: Gilling
  emblem: ship-wreck
  summary: The giant whose drowning cost two dwarves the mead of poetry
  role: Victim of Fjalarr and Galarr
  kin:
    - { relation: Son, name: Suttungr, entryId: suttungr }
  linkedIds: [suttungr, fjalarr-and-galarr, mead-of-poetry]
  textLinks:
    - { name: Gillingr }
  body: |
    The dwarves Fjalarr and Galarr invited Gillingr and his wife to stay, and took him rowing. They ran the boat onto a reef, and the giant, who could not swim, drowned. [[prose-edda/skaldskaparmal/5/4]] Sick of his widow’s howling, they dropped a millstone on her head. [[prose-edda/skaldskaparmal/5/5]] His son Suttungr took the mead of poetry from them as compensation, and so a poet can call his own verse “the payment for Gillingr”. [[prose-edda/skaldskaparmal/5/6]] [[prose-edda/skaldskaparmal/10/8]]
  source: Skáldskaparmál

- id: bestla
  type: god
  category: giant
  tradition: norse
  provenance: attested
  title: Bestla
  emblem: tree-roots
  summary: The giant’s daughter who bore Óðinn, Vili and Vé
  role: Mother of Óðinn
  kin:
    - { relation: Father, name: Bölþorn, entryId: bolthorn }
    - { relation: Husband, name: Borr, entryId: borr }
    - { relation: Son, name: Óðinn, entryId: odin }
    - { relation: Son, name: Vili, entryId: vili }
    - { relation: Son, name: Vé, entryId: ve }
  linkedIds: [bolthorn, borr, odin, vili, ve]
  textLinks:
    - { name: Bestla }
  body: |
    Bestla, daughter of the giant Bölþorn, married Borr, and their sons were Óðinn, Vili and Vé. [[prose-edda/gylfaginning/6/3]] The chief of the gods is therefore half a giant by birth, and a poet can call him simply “Bestla’s son”. [[prose-edda/skaldskaparmal/9/29]] She is named in passing in Hávamál too, but no source records a word or a deed of hers. [[poetic-edda/havamal/140]]
  source: Gylfaginning; Hávamál; Skáldskaparmál

- id: bolthorn
  type: god
  category: giant
  tradition: norse
  provenance: attested
  title: Bölþorn
  englishName: Bolthorn
  altNames: [Bölþórr, Bolthor]
  emblem: thorny-vine
  summary: Óðinn’s giant grandfather, whose son taught him nine mighty songs
  role: Grandfather of Óðinn
  kin:
    - { relation: Daughter, name: Bestla, entryId: bestla }
    - { relation: Grandson, name: Óðinn, entryId: odin }
  linkedIds: [bestla, odin, mimir]
  textLinks:
    - { name: Bölþorn }
  body: |
    Bölþorn, “thorn of harm”, is the giant father of Bestla, and so the grandfather of Óðinn. [[prose-edda/gylfaginning/6/3]] In Hávamál the god says that he learned nine mighty songs from Bölþorn’s famous son, who would be his own mother’s brother. [[poetic-edda/havamal/140]] Famous or not, the uncle is left unnamed. Some scholars suggest Mímir, but no text confirms it.
  source: Gylfaginning; Hávamál

- id: gridr
  type: god
  category: giant
  tradition: norse
  provenance: attested
  title: Gríðr
  englishName: Grid
  altNames: [Gridr, Grith]
  emblem: wood-stick
  summary: Mother of Víðarr, who armed Þórr when he had no hammer
  role: Helper of Þórr
  attributes: A belt of strength, iron gloves, the staff Gríðr’s Rod
  kin:
    - { relation: Son, name: Víðarr, entryId: vidarr }
  linkedIds: [vidarr, thor, geirrodr]
  textLinks:
    - { name: Gríðr }
  body: |
    The giantess Gríðr is the mother of Víðarr the Silent. Þórr stayed a night with her on his way to Geirröðr, having left his weapons behind. She told him the truth about his host, and lent him her own belt of strength, iron gloves and staff. [[prose-edda/skaldskaparmal/26/4]] He needed all three, starting with the river Vimur, where he braced himself on Gríðr’s Rod. [[prose-edda/skaldskaparmal/26/5]] In kennings her name serves for any giantess, so that “Gríðr’s horse” is a wolf. [[prose-edda/skaldskaparmal/61/21]]
  source: Skáldskaparmál

- id: gjalp
  type: god
  category: giant
  tradition: norse
  provenance: attested
  title: Gjálp
  englishName: Gjalp
  emblem: river
  summary: Geirröðr’s daughter, who made a river rise against Þórr
  role: Raiser of the river Vimur
  kin:
    - { relation: Father, name: Geirröðr, entryId: geirrodr }
    - { relation: Sister, name: Greip, entryId: greip }
  linkedIds: [geirrodr, greip, thor, heimdallr]
  textLinks:
    - { name: Gjálp, only: [prose-edda/skaldskaparmal] }
  body: |
    When the river Vimur rose over his shoulders, Þórr looked upstream and saw why. Gjálp, daughter of Geirröðr, was standing in a ravine with a foot on each bank, making it swell. Remarking that a river must be stopped at its source, he threw a great stone, and did not miss. [[prose-edda/skaldskaparmal/26/7]] Later he broke her back. [[prose-edda/skaldskaparmal/26/8]] The poet Vetrliði praises him for standing over the dead Gjálp. [[prose-edda/skaldskaparmal/11/18]] A Gjálp also heads the list of nine mothers in Hyndluljóð, whose son is taken to be Heimdallr. [[poetic-edda/hyndluljod/38]]
  source: Skáldskaparmál; Hyndluljóð

- id: greip
  type: god
  category: giant
  tradition: norse
  provenance: attested
  title: Greip
  emblem: wooden-chair
  summary: Geirröðr’s daughter, crushed beneath Þórr’s chair
  role: Enemy of Þórr
  kin:
    - { relation: Father, name: Geirröðr, entryId: geirrodr }
    - { relation: Sister, name: Gjálp, entryId: gjalp }
  linkedIds: [geirrodr, gjalp, thor, gridr]
  textLinks:
    - { name: Greip, only: [prose-edda/skaldskaparmal] }
  body: |
    At Geirröðr’s, Þórr was lodged in a goat shed with a single chair, and when he sat down it began to rise towards the roof. He set Gríðr’s staff against the rafters and pushed. There was a crack and a scream: Greip and her sister Gjálp had been underneath, and both their backs were broken. [[prose-edda/skaldskaparmal/26/8]] The same two names stand side by side among the nine giant mothers in Hyndluljóð, though nothing shows that these are the same women. [[poetic-edda/hyndluljod/38]]
  source: Skáldskaparmál; Hyndluljóð

- id: jarnsaxa
  type: god
  category: giant
  tradition: norse
  provenance: attested
  title: Járnsaxa
  englishName: Jarnsaxa
  emblem: bowie-knife
  summary: The giantess who bore Þórr’s son Magni
  role: Mother of Magni
  kin:
    - { relation: Lover, name: Þórr, entryId: thor }
    - { relation: Son, name: Magni, entryId: magni }
  linkedIds: [thor, magni, sif]
  textLinks:
    - { name: Járnsaxa, only: [prose-edda/skaldskaparmal] }
  body: |
    Þórr, the killer of giantesses, had a son by one: Járnsaxa, whose name joins the words for iron and a short sword, is the mother of Magni. [[prose-edda/skaldskaparmal/24/14]] Poets may therefore call Sif her rival. [[prose-edda/skaldskaparmal/29/1]] When Þórr gave the boy a fine horse, Óðinn complained that it should have gone to him and not to a giantess’s son. [[prose-edda/skaldskaparmal/24/15]] Hyndluljóð gives the same name to the last of nine giants’ daughters who together bore one god. [[poetic-edda/hyndluljod/38]]
  source: Skáldskaparmál; Hyndluljóð

- id: hyrrokkin
  type: god
  category: giant
  tradition: norse
  provenance: attested
  title: Hyrrokkin
  emblem: direwolf
  summary: The wolf-riding giantess who launched Baldr’s funeral ship
  role: Launcher of Hringhorni
  attributes: A wolf for a mount, a viper for reins
  linkedIds: [baldr, hringhorni, thor, death-of-baldr, berserks]
  textLinks:
    - { name: Hyrrokkin }
  body: |
    The gods could not shift Baldr’s ship Hringhorni for his funeral, so they sent to Jötunheimr for Hyrrokkin. She came on a wolf, with a viper for reins, and four berserks could not hold her mount without throwing it down. [[prose-edda/gylfaginning/49/10]] She launched the ship at the first heave, so hard that fire flew from the rollers and all the lands shook. Þórr would have smashed her head if the other gods had not begged for her. [[prose-edda/gylfaginning/49/11]] The poet Þorbjörn knew another ending, for he lists her among those whom Þórr killed. [[prose-edda/skaldskaparmal/11/19]]
  source: Gylfaginning; Skáldskaparmál

- id: hyndla
  type: god
  category: giant
  tradition: norse
  provenance: attested
  title: Hyndla
  emblem: cave-entrance
  summary: The cave-dwelling giantess who recites a man’s whole ancestry for Freyja
  role: Keeper of genealogies
  hall: A cave
  linkedIds: [freyja, hildisvini, heidrun]
  textLinks:
    - { name: Hyndla }
  body: |
    Freyja wakes Hyndla in her cave, calls her sister and proposes a ride to Valhöll. [[poetic-edda/hyndluljod/1]] What she really wants is a family tree for her worshipper Óttarr, who has a wager to win and an inheritance at stake. [[poetic-edda/hyndluljod/9]] Hyndla sees at once that the goddess’s boar is the man himself. [[poetic-edda/hyndluljod/6]] She reels off his forebears all the same, with the refrain “All these are your family, foolish Óttarr!” [[poetic-edda/hyndluljod/16]]
    Asked for the ale of memory as well, she compares Freyja to the nanny goat Heiðrún. [[poetic-edda/hyndluljod/46]] [[poetic-edda/hyndluljod/47]] Ringed with fire, she yields the drink with a curse, which Freyja turns aside. [[poetic-edda/hyndluljod/50]] [[poetic-edda/hyndluljod/51]]
  source: Hyndluljóð

- id: fenja
  type: god
  category: giant
  tradition: norse
  provenance: attested
  title: Fenja
  altNames: [Fenia]
  emblem: stone-wheel
  summary: One of two enslaved giantesses who ground gold, and then war, for King Fróði
  role: Grinder at the mill Grótti
  linkedIds: [menja, frodi, grotti]
  textLinks:
    - { name: Fenja }
  body: |
    King Fróði bought Fenja and Menja as slaves in Sweden because they were big and strong, and set them to turn Grótti, a mill that ground out whatever was asked of it. [[prose-edda/skaldskaparmal/52/3]] [[prose-edda/skaldskaparmal/52/4]] He demanded gold, and let them rest no longer than a cuckoo keeps silent. [[prose-edda/skaldskaparmal/52/5]] So they ground out an army, which killed him. Their new master wanted salt, and would not let them stop until his ship sank, which is why the sea is salty. [[prose-edda/skaldskaparmal/52/7]] [[prose-edda/skaldskaparmal/52/8]] Poets call gold “Fenja’s labour” or “Fenja’s meal”. [[prose-edda/skaldskaparmal/56/2]] [[prose-edda/hattatal/43]]
  source: Gróttasöngr; Skáldskaparmál; Háttatal

- id: menja
  type: god
  category: giant
  tradition: norse
  provenance: attested
  title: Menja
  altNames: [Menia]
  emblem: grain
  summary: Fenja’s companion at the mill, a warrior of giant birth sold as a slave
  role: Singer of the mill song
  linkedIds: [fenja, frodi, grotti, hrungnir, thjazi]
  textLinks:
    - { name: Menja }
  body: |
    In Gróttasöngr it is Menja who strikes up the song at the mill, wishing Fróði riches to sit on and down to sleep on. [[poetic-edda/grottasongr/4]] [[poetic-edda/grottasongr/5]] The tune changes when he refuses her and Fenja rest. He chose them for strength and looks, they sing, and never asked about their family. [[poetic-edda/grottasongr/8]] They come of mountain giants, and name Hrungnir and Þjazi in their boast. [[poetic-edda/grottasongr/9]] They grew up nine winters below the earth, and have toppled a prince in battle. [[poetic-edda/grottasongr/11]] [[poetic-edda/grottasongr/14]] At last they grind in a giant’s rage until the frame collapses and the stone bursts in two. [[poetic-edda/grottasongr/23]]
  source: Gróttasöngr

- id: beli
  type: god
  category: giant
  tradition: norse
  provenance: attested
  title: Beli
  emblem: stag-head
  summary: The opponent whom Freyr killed with a stag’s antler
  role: Enemy of Freyr
  linkedIds: [freyr, sword-of-freyr, gerdr]
  textLinks:
    - { name: Beli }
  body: |
    Freyr had given away his sword to win Gerðr, so when he fought Beli he killed him with a stag’s antler. [[prose-edda/gylfaginning/37/7]] High makes light of it: the god could have done it with his hand. [[prose-edda/gylfaginning/37/9]] Yet the fight was famous enough for Völuspá to call Freyr “Beli’s bright slayer”. [[poetic-edda/voluspa/53]] Its cause is lost, and Beli is only presumed to be a giant. Gerðr fears a visit from her brother’s killer, which has led some to make him that brother. [[poetic-edda/skirnismal/16]]
  source: Gylfaginning; Völuspá; Skírnismál

- id: aurboda
  type: god
  category: giant
  tradition: norse
  provenance: attested
  title: Aurboða
  englishName: Aurboda
  emblem: mountains
  summary: A mountain giantess, the mother of Gerðr
  role: Mother of Gerðr
  kin:
    - { relation: Husband, name: Gymir, entryId: gymir }
    - { relation: Daughter, name: Gerðr, entryId: gerdr }
  linkedIds: [gymir, gerdr, freyr]
  textLinks:
    - { name: Aurboða, except: [poetic-edda/fjolsvinnsmal] }
  body: |
    Aurboða comes of the mountain giants and is married to Gymir. Their daughter is Gerðr, the most beautiful of all women. [[prose-edda/gylfaginning/37/1]] Hyndluljóð agrees on the parents, and says that the daughter married Freyr. [[poetic-edda/hyndluljod/32]] One of the girls who sit at Menglöð’s knees in Fjölsvinnsmál is also called Aurboða, but she may share no more than the name. [[poetic-edda/fjolsvinnsmal/38]]
  source: Gylfaginning; Hyndluljóð; Fjölsvinnsmál

- id: thokk
  type: god
  category: giant
  tradition: norse
  provenance: attested
  title: Þökk
  englishName: Thokk
  altNames: [Thökk, Thok]
  emblem: hood
  summary: The giantess who would not weep for Baldr, thought to be Loki in disguise
  role: The one refusal that kept Baldr dead
  linkedIds: [baldr, loki, hel, death-of-baldr]
  textLinks:
    - { name: Þökk }
  body: |
    Hel agreed to release Baldr if everything in the world wept for him, and everything did: people, animals, earth, stones, trees and metals. [[prose-edda/gylfaginning/49/18]] [[prose-edda/gylfaginning/49/20]] On their way home the messengers found a giantess in a cave, who gave her name as Þökk, “thanks”. [[prose-edda/gylfaginning/49/21]] She would weep dry tears, she said. Baldr had given her no joy alive or dead, so let Hel keep what she had. [[prose-edda/gylfaginning/49/22]] People suppose, Snorri adds, that she was Loki. [[prose-edda/gylfaginning/49/23]]
  source: Gylfaginning

- id: vindsvalr
  type: god
  category: giant
  tradition: norse
  provenance: attested
  title: Vindsvalr
  englishName: Vindsval
  altNames: [Vindlóni]
  emblem: snowing
  summary: The father of Winter
  role: Source of winter’s cold
  kin:
    - { relation: Father, name: Vásaðr }
    - { relation: Son, name: Winter }
  linkedIds: [vafthrudnir, kennings]
  textLinks:
    - { name: Vindsvalr }
    - { name: Vindlóni }
  body: |
    Asked where the seasons came from, Vafþrúðnir answers that Vindsvalr, “wind-cold”, is the father of Winter, and Svásuðr of Summer. [[poetic-edda/vafthrudnismal/27]] Snorri gives him a second name, Vindlóni, and a father, Vásaðr. The men of that family were grim and cold-hearted, he says, and Winter has their temper. [[prose-edda/gylfaginning/19/3]] A poet who speaks of “the son of Vindsvalr” means the cold half of the year. [[prose-edda/skaldskaparmal/37/1]]
  source: Vafþrúðnismál; Gylfaginning; Skáldskaparmál

- id: olvaldi
  type: god
  category: giant
  tradition: norse
  provenance: attested
  title: Ölvaldi
  englishName: Olvaldi
  altNames: [Alvaldi, Allvaldi]
  emblem: gold-nuggets
  summary: Þjazi’s father, whose sons shared out his gold by the mouthful
  role: A giant rich in gold
  kin:
    - { relation: Son, name: Þjazi, entryId: thjazi }
    - { relation: Sons, name: Iði and Gangr }
    - { relation: Granddaughter, name: Skaði, entryId: skadi }
  linkedIds: [thjazi, skadi, kennings]
  textLinks:
    - { name: Ölvaldi }
    - { name: Alvaldi }
  body: |
    Ölvaldi was very rich in gold. When he died, his sons Þjazi, Iði and Gangr needed a fair measure, so each took the same number of mouthfuls. [[prose-edda/skaldskaparmal/4/2]] That is why poets call gold the speech, words or talk of these giants, a disguise that Ægir thinks well made when Bragi explains it. [[prose-edda/skaldskaparmal/4/3]] In Hárbarðsljóð the father’s name is Alvaldi. [[poetic-edda/harbardsljod/19]]
  source: Skáldskaparmál; Hárbarðsljóð

- id: eggther
  type: god
  category: giant
  tradition: norse
  provenance: attested
  title: Eggþér
  englishName: Eggther
  altNames: [Eggthér, Egdir]
  emblem: harp
  summary: The giantess’s herdsman, who plays his harp as Ragnarök draws near
  role: Herdsman and harper
  attributes: A harp
  linkedIds: [ragnarok, gullinkambi]
  textLinks:
    - { name: Eggþér }
  body: |
    As the signs of Ragnarök gather, the seeress of Völuspá notices someone who is cheerful. Eggþér, the giantess’s herdsman, sits on a mound striking his harp, while a bright red cock called Fjalarr crows above him in the gallows wood. [[poetic-edda/voluspa/42]] The Eddas give him this one stanza. They do not say who the giantess is, what he herds or why he is so pleased.
  source: Völuspá

- id: hrimgerdr
  type: god
  category: giant
  tradition: norse
  provenance: attested
  title: Hrímgerðr
  englishName: Hrimgerd
  altNames: [Hrimgerth]
  emblem: menhir
  summary: The giant’s daughter who traded insults until dawn turned her to stone
  role: Drowner of seamen
  kin:
    - { relation: Father, name: The giant Hati }
  linkedIds: [helgi-hjorvardsson, svava, trolls]
  textLinks:
    - { name: Hrímgerðr }
  body: |
    After Helgi Hjörvarðsson killed her father, the giant Hati, Hrímgerðr hailed his ships by night. [[poetic-edda/helgakvida-hjorvardssonar/11/2]] She swapped obscenities with the watchman, boasted of men she had drowned, and asked for one night beside Helgi as compensation. [[poetic-edda/helgakvida-hjorvardssonar/19]] [[poetic-edda/helgakvida-hjorvardssonar/20]] [[poetic-edda/helgakvida-hjorvardssonar/24]] Only the foremost of three times nine riding girls, she complained, had stopped her killing the crew. [[poetic-edda/helgakvida-hjorvardssonar/26]] [[poetic-edda/helgakvida-hjorvardssonar/28]]
    The men were keeping her talking. Day came, and she was left standing in the shape of a stone, a laughable harbour mark. [[poetic-edda/helgakvida-hjorvardssonar/30]]
  source: Helgakviða Hjörvarðssonar

- id: hrimgrimnir
  type: god
  category: giant
  tradition: norse
  provenance: attested
  title: Hrímgrímnir
  englishName: Hrimgrimnir
  emblem: ogre
  summary: The ogre with whom Skírnir threatens Gerðr as a husband
  role: The bridegroom in a curse
  hall: Below the corpse gates
  linkedIds: [skirnir, gerdr, frost-giants]
  textLinks:
    - { name: Hrímgrímnir }
  body: |
    Hrímgrímnir, roughly “frost-masked”, exists for us only as a threat. At the height of his curse, Skírnir tells Gerðr that this is the ogre who will have her, down below the corpse gates, where slaves will serve her goats’ piss at the roots of the tree. [[poetic-edda/skirnismal/35]] Two stanzas later she gives in and offers Freyr’s messenger a cup of mead. [[poetic-edda/skirnismal/37]]
  source: Skírnismál

- id: norfi
  type: god
  category: giant
  tradition: norse
  provenance: attested
  title: Nörfi
  englishName: Norfi
  altNames: [Nörr, Narfi, Nörvi]
  emblem: night-sky
  summary: The giant whose daughter is Night
  role: Father of Nótt
  kin:
    - { relation: Daughter, name: Nótt, entryId: nott }
    - { relation: Grandson, name: Dagr, entryId: dagr }
    - { relation: Granddaughter, name: Jörð, entryId: jord }
  linkedIds: [nott, dagr, jord]
  textLinks:
    - { name: Nörfi }
    - { name: Nörr }
    - { name: Narfi, only: [prose-edda/gylfaginning/10/1] }
  body: |
    Nörfi, or Narfi, is a giant of Jötunheimr, and his daughter Nótt, Night, is black and dark like the rest of his family. Through her marriages he is the grandfather of both Jörð, the earth, and Dagr, the day. [[prose-edda/gylfaginning/10/1]] Two poems call Night’s father Nörr. [[poetic-edda/vafthrudnismal/25]] [[poetic-edda/alvissmal/29]] He should not be confused with the Narfi who is a son of Loki.
  source: Gylfaginning; Vafþrúðnismál; Alvíssmál

- id: thrivaldi
  type: god
  category: giant
  tradition: norse
  provenance: attested
  title: Þrívaldi
  englishName: Thrivaldi
  emblem: hydra
  summary: A nine-headed giant killed by Þórr
  role: Enemy of Þórr
  attributes: Nine heads
  linkedIds: [thor, kennings]
  textLinks:
    - { name: Þrívaldi }
  body: |
    “Slayer of Þrívaldi” is one of the kennings that Snorri recommends for Þórr, alongside his victories over Hrungnir and Geirröðr. [[prose-edda/skaldskaparmal/11/1]] Bragi the Old hails the god as the one who split this giant’s nine heads, and Vetrliði says that he battered him. [[prose-edda/skaldskaparmal/11/12]] [[prose-edda/skaldskaparmal/11/18]] The poets’ listeners evidently knew the story, but no telling of it has come down to us.
  source: Skáldskaparmál

- id: logi
  type: god
  category: giant
  tradition: norse
  provenance: attested
  title: Logi
  emblem: wildfires
  summary: Wildfire in the shape of a man, who out-ate Loki
  role: Fire
  linkedIds: [utgarda-loki, loki, utgardr]
  textLinks:
    - { name: Logi, only: [prose-edda/gylfaginning] }
  body: |
    When Loki boasted that no one could eat faster, Útgarða-Loki called Logi from the bench. [[prose-edda/gylfaginning/46/4]] They started at opposite ends of a trough of meat and met in the middle. Loki had stripped the bones, but Logi had eaten meat, bones and trough. [[prose-edda/gylfaginning/46/5]] His name means “flame”, and the next day the king admitted that he was wildfire. [[prose-edda/gylfaginning/47/5]] The likeness of the two names has encouraged the modern idea of Loki as a fire god, although in this story fire beats him.
  source: Gylfaginning
