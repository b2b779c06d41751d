- id: hel
  type: god
  category: otherNorse
  tradition: norse
  provenance: attested
  isMajor: true
  title: Hel
  altNames: [Hela, Hella]
  pronunciation: HEL
  emblem: crowned-skull
  summary: Loki’s daughter, who rules those dead of sickness and old age
  role: Ruler of the dead
  position: Cast out by Óðinn, and given power over nine worlds
  goal: To lodge the dead who are sent to her, and to keep them
  hall: Éljúðnir, in Niflheimr
  attributes: A body half blue-black, the dish Hunger, the knife Famine
  fate: Her people follow Loki to the battle; her own end is not told
  kin:
    - { relation: Father, name: Loki, entryId: loki }
    - { relation: Mother, name: Angrboða, entryId: angrboda }
    - { relation: Brother, name: Fenrir, entryId: fenrir }
    - { relation: Brother, name: Jörmungandr, entryId: jormungandr }
  linkedIds: [loki, angrboda, niflheimr, baldr, hermodr, thokk, hel-realm, afterlife]
  textLinks:
    - name: Hel
      only: [poetic-edda/grimnismal/31, poetic-edda/fafnismal/21, prose-edda/gylfaginning/34, prose-edda/gylfaginning/49/18, prose-edda/gylfaginning/49/22, prose-edda/skaldskaparmal/12, prose-edda/skaldskaparmal/20, prose-edda/skaldskaparmal/23, volsunga-saga/volsunga-saga/18/12]
  body: |
    Hel is the third child of Loki and the giantess Angrboða, the sister of the wolf Fenrir and the Miðgarðr Serpent. Prophecies warned the gods that great harm would come from the three. [[prose-edda/gylfaginning/34/1]] Óðinn threw her into Niflheimr and gave her power over nine worlds, to find lodging for everyone sent to her: those who die of sickness or old age. [[prose-edda/gylfaginning/34/3]]
    ## A cheerless household
    She is half blue-black and half the colour of flesh, and looks drooping and grim. Her hall is Éljúðnir, her dish is Hunger, her knife Famine and her bed Sickbed. Both her slaves have names that mean “slow to walk”. [[prose-edda/gylfaginning/34/4]] The skull-like half face of modern pictures is not in the sources.
    These details come from Snorri alone, and the poems are vaguer. Grímnismál says that she lives under one of the three roots of Yggdrasil, and Sigurðr tells the dying Fáfnir to lie where Hel can have him. [[poetic-edda/grimnismal/31]] [[poetic-edda/fafnismal/21]] Her realm bears the same name, so it is often impossible to tell whether a poet means the woman or the place. Nor is her house always bleak: when a great guest is expected, the benches are strewn with rings and the mead is ready brewed. [[poetic-edda/baldrs-draumar/6]] [[poetic-edda/baldrs-draumar/7]]
    ## Her terms
    That guest is Baldr, and his death is the one story in which she speaks. Hermóðr found him in the seat of honour in her hall, and begged her to let him ride home. [[prose-edda/gylfaginning/49/17]] She proposed a test of whether he was as well loved as people said. If all things, living and dead, wept for him, he could go; if one refused, he would stay. [[prose-edda/gylfaginning/49/18]] The giantess Þökk refused, saying, “Let Hel keep what she has.” [[prose-edda/gylfaginning/49/22]]
    At Ragnarök all her people will follow Loki to the battlefield, but no source says that she fights, or what becomes of her. [[prose-edda/gylfaginning/51/8]]
  source: Gylfaginning; Grímnismál; Baldrs draumar; Fáfnismál

- id: ran
  type: god
  category: otherNorse
  tradition: norse
  provenance: attested
  title: Rán
  englishName: Ran
  pronunciation: RAHN
  emblem: fishing-net
  summary: Sea goddess who gathers the drowned in her net
  role: The sea, the drowned
  attributes: A net
  kin:
    - { relation: Husband, name: Ægir, entryId: aegir }
    - { relation: Daughters, name: The nine waves, entryId: daughters-of-aegir }
  linkedIds: [aegir, daughters-of-aegir, loki, andvari]
  textLinks:
    - { name: Rán }
  body: |
    Rán is the wife of Ægir and the mother of nine daughters, the waves. She has a net in which she catches everyone who goes into the sea, and her name is the word for robbery. [[prose-edda/skaldskaparmal/41/3]] To drown men is to give them to Rán, and a ship that survives a storm has wrenched itself out of her hand. [[poetic-edda/helgakvida-hjorvardssonar/18]] [[poetic-edda/helgakvida-hundingsbana-1/31]] Loki once borrowed the net to catch the dwarf Andvari, who was swimming in the shape of a pike. [[poetic-edda/reginsmal/0/2]] [[poetic-edda/reginsmal/0/4]]
  source: Skáldskaparmál; Reginsmál; the Helgi poems

- id: kvasir
  type: god
  category: otherNorse
  tradition: norse
  provenance: attested
  title: Kvasir
  pronunciation: KVAH-sir
  emblem: cauldron
  summary: The wisest of beings, whose blood became the mead of poetry
  role: Wisdom, the source of poetry
  linkedIds: [mead-of-poetry, fjalarr-and-galarr, aesir-vanir-war, loki]
  textLinks:
    - { name: Kvasir }
  body: |
    The Æsir and Vanir sealed their truce by spitting into one vat, and from the spittle the gods made Kvasir, who could answer any question. [[prose-edda/skaldskaparmal/5/2]] He travelled the world teaching, until the dwarves Fjalarr and Galarr killed him and mixed his blood with honey to make the mead of poetry. They told the gods that he had choked on his own intelligence. [[prose-edda/skaldskaparmal/5/3]]
    In Gylfaginning he is alive after Baldr’s death, and recognises from a pattern of ash that Loki has been making a net. [[prose-edda/gylfaginning/50/4]] Ynglinga saga 4 differs again, making him the wisest of the Vanir, sent to the Æsir as a hostage.
  source: Skáldskaparmál; Gylfaginning; Ynglinga saga 4

- id: gullveig
  type: god
  category: otherNorse
  tradition: norse
  provenance: attested
  title: Gullveig
  altNames: [Heiðr, Heid]
  pronunciation: GOOL-vayg
  emblem: burning-embers
  summary: The woman burned three times in Óðinn’s hall, who lives still
  role: Seiðr, prophecy
  linkedIds: [aesir-vanir-war, seidr, freyja, volva]
  textLinks:
    - { name: Gullveig }
    - { name: Heiðr, only: [poetic-edda/voluspa/22] }
  body: |
    The seeress of Völuspá remembers the first war in the world, when Gullveig was propped on spears and burned in Óðinn’s hall. Three times she was burned and three times born, and she still lives. [[poetic-edda/voluspa/21]] The next stanza, which seems to be about the same woman, calls her Heiðr, a worker of seiðr who went from house to house. [[poetic-edda/voluspa/22]] Fighting between the Æsir and Vanir follows. [[poetic-edda/voluspa/24]]
    No other source mentions her. Her name begins with the word for gold, and many take her for Freyja, but the poem does not say so.
  source: Völuspá

- id: mani
  type: god
  category: otherNorse
  tradition: norse
  provenance: attested
  title: Máni
  englishName: Mani
  altNames: [Moon]
  pronunciation: MAH-nee
  emblem: moon
  summary: Steersman of the moon and brother of the sun
  role: The moon and its phases
  fate: The moon is caught by a wolf
  kin:
    - { relation: Father, name: Mundilfari }
    - { relation: Sister, name: Sól, entryId: sol }
  linkedIds: [sol, bil, hati, managarmr]
  textLinks:
    - { name: Máni, except: [prose-edda/skaldskaparmal/64] }
  body: |
    In Old Norse the moon is male. Máni, the son of Mundilfari, must circle the sky every day like his sister Sól, so that people can count the years. [[poetic-edda/vafthrudnismal/23]] He steers the moon, controls its waxing and waning, and keeps with him two children whom he took from the earth, Bil and Hjúki. [[prose-edda/gylfaginning/11/4]] The wolf Hati is hunting him and will catch him, although in the same chapter Snorri says that Mánagarmr will swallow the moon. [[prose-edda/gylfaginning/12/2]] [[prose-edda/gylfaginning/12/4]]
  source: Vafþrúðnismál; Gylfaginning

- id: dagr
  type: god
  category: otherNorse
  tradition: norse
  provenance: attested
  title: Dagr
  englishName: Dag
  altNames: [Day]
  emblem: heraldic-sun
  summary: Day, the bright son of Night
  role: The day
  attributes: The horse Skinfaxi, a chariot
  kin:
    - { relation: Father, name: Dellingr, entryId: dellingr }
    - { relation: Mother, name: Nótt, entryId: nott }
    - { relation: Half-sister, name: Jörð, entryId: jord }
  linkedIds: [nott, dellingr, skinfaxi, sigrdrifa]
  textLinks:
    - { name: Dagr, only: [prose-edda/gylfaginning/10] }
    - { name: Day, only: [poetic-edda/vafthrudnismal/25, poetic-edda/sigrdrifumal/3, prose-edda/skaldskaparmal/32/1] }
  body: |
    Dagr is Day, the son of dark Nótt, but bright and beautiful like the family of his father Dellingr. [[prose-edda/gylfaginning/10/1]] The All-Father gave him a horse and chariot and sent him to ride round the earth behind his mother. The mane of that horse, Skinfaxi, lights all the air and land. [[prose-edda/gylfaginning/10/2]] When the Valkyrie Sigrdrífa is woken from her enchanted sleep, her prayer begins, “Hail, Day!” [[poetic-edda/sigrdrifumal/3]] The Dagr who kills Helgi Hundingsbani is a human namesake. [[poetic-edda/helgakvida-hundingsbana-2/27/1]]
  source: Gylfaginning; Sigrdrífumál

- id: nott
  type: god
  category: otherNorse
  tradition: norse
  provenance: attested
  title: Nótt
  englishName: Nott
  altNames: [Night]
  emblem: night-sky
  summary: Night, a giant’s daughter and the mother of Earth and Day
  role: The night
  attributes: The horse Hrímfaxi, a chariot
  kin:
    - { relation: Father, name: Nörfi, entryId: norfi }
    - { relation: Husband, name: Dellingr, entryId: dellingr }
    - { relation: Son, name: Dagr, entryId: dagr }
    - { relation: Daughter, name: Jörð, entryId: jord }
    - { relation: Son, name: Auðr }
  linkedIds: [norfi, jord, dagr, dellingr, hrimfaxi]
  textLinks:
    - { name: Nótt }
    - { name: Night, only: [poetic-edda/vafthrudnismal/25, poetic-edda/sigrdrifumal/3, prose-edda/skaldskaparmal/32/1] }
  body: |
    Nótt, the daughter of the giant Nörfi, is black and dark like all her family. She married three times, bearing Auðr to Naglfari, Jörð to Ánarr and Dagr to Dellingr. [[prose-edda/gylfaginning/10/1]] She rides across the sky ahead of her son, and the morning dew falls from the bit of her horse Hrímfaxi. [[prose-edda/gylfaginning/10/2]] Each race has its own word for the night: the giants say “unlight”, the elves “joy of sleep” and the dwarves “dream-goddess”. [[poetic-edda/alvissmal/30]]
  source: Gylfaginning; Alvíssmál

- id: dellingr
  type: god
  category: otherNorse
  tradition: norse
  provenance: attested
  title: Dellingr
  englishName: Delling
  emblem: sunrise
  summary: Father of Day and last husband of Night
  role: Father of Day
  kin:
    - { relation: Wife, name: Nótt, entryId: nott }
    - { relation: Son, name: Dagr, entryId: dagr }
  linkedIds: [nott, dagr]
  textLinks:
    - { name: Dellingr, except: [poetic-edda/fjolsvinnsmal] }
  body: |
    Vafþrúðnismál names Dellingr as the father of Day. [[poetic-edda/vafthrudnismal/25]] Snorri adds that he belonged to the Æsir and was the third husband of Nótt. [[prose-edda/gylfaginning/10/1]] In Hávamál a dwarf chants a spell “before Dellingr’s doors”, which may mean at daybreak. [[poetic-edda/havamal/160]] His name probably means “the shining one”, and he is often taken for the dawn, though no source says so outright.
  source: Vafþrúðnismál; Gylfaginning; Hávamál

- id: skirnir
  type: god
  category: otherNorse
  tradition: norse
  provenance: attested
  title: Skírnir
  englishName: Skirnir
  pronunciation: SKEER-nir
  emblem: wood-stick
  summary: Freyr’s messenger, who won Gerðr with a curse
  role: Servant and messenger of Freyr
  attributes: Freyr’s sword and horse, a taming wand
  linkedIds: [freyr, gerdr, sword-of-freyr, gleipnir]
  textLinks:
    - { name: Skírnir }
  body: |
    Skírnir grew up with Freyr and serves him, but says that he is neither an elf nor one of the Æsir or Vanir. [[poetic-edda/skirnismal/5]] [[poetic-edda/skirnismal/18]] With his master’s horse and sword he rode through fire to woo Gerðr. [[poetic-edda/skirnismal/9]] [[poetic-edda/skirnismal/17]] When gifts and threats failed, he struck her with a wand and cursed her, in words and runes, with madness, longing and a three-headed ogre for a husband, until she gave way. [[poetic-edda/skirnismal/26]] [[poetic-edda/skirnismal/31]] [[poetic-edda/skirnismal/36]] It was also Skírnir whom Óðinn sent down to the dwarves to have the fetter Gleipnir made. [[prose-edda/gylfaginning/34/8]]
  source: Skírnismál; Gylfaginning

- id: byggvir
  type: god
  category: otherNorse
  tradition: norse
  provenance: attested
  title: Byggvir
  emblem: grain
  summary: Freyr’s small, boastful servant, probably the spirit of barley
  role: Servant of Freyr
  kin:
    - { relation: Wife, name: Beyla, entryId: beyla }
  linkedIds: [freyr, beyla, loki]
  textLinks:
    - { name: Byggvir }
  body: |
    Byggvir attends Freyr at Ægir’s feast, and declares that if he were as well born as his master he would grind Loki finer than marrow. [[poetic-edda/lokasenna/0/2]] [[poetic-edda/lokasenna/43]] Loki asks what that little thing is, always chattering under the millstones, and says that it hides in the straw when men fight. [[poetic-edda/lokasenna/44]] [[poetic-edda/lokasenna/46]] The name seems to come from bygg, “barley”, which would explain both the mill and his pride at seeing the gods drink ale. [[poetic-edda/lokasenna/45]]
  source: Lokasenna

- id: beyla
  type: god
  category: otherNorse
  tradition: norse
  provenance: attested
  title: Beyla
  emblem: cow
  summary: Freyr’s serving woman, who hears Þórr coming
  role: Servant of Freyr
  kin:
    - { relation: Husband, name: Byggvir, entryId: byggvir }
  linkedIds: [byggvir, freyr, loki, thor]
  textLinks:
    - { name: Beyla }
  body: |
    Beyla, a servant of Freyr and the wife of Byggvir, is known only from Lokasenna. [[poetic-edda/lokasenna/0/2]] She has one stanza, in which she notices the mountains shaking and warns that Þórr is on his way to silence the slanderer. [[poetic-edda/lokasenna/55]] Loki calls her a filthy dairymaid, but she is right. [[poetic-edda/lokasenna/56]] [[poetic-edda/lokasenna/56/1]] Her name has been linked with words for cow, bean and bee, none with certainty.
  source: Lokasenna

- id: thjalfi
  type: god
  category: otherNorse
  tradition: norse
  provenance: attested
  title: Þjálfi
  englishName: Thjalfi
  altNames: [Thialfi, Tjalfi]
  pronunciation: THYAHL-vee
  emblem: wingfoot
  summary: Þórr’s servant, the fastest of runners
  role: Servant and companion of Þórr
  kin:
    - { relation: Sister, name: Röskva, entryId: roskva }
  linkedIds: [thor, roskva, utgarda-loki, hrungnir, mokkurkalfi]
  textLinks:
    - { name: Þjálfi }
  body: |
    Þjálfi was a farmer’s son who split a thigh bone for its marrow when Þórr shared his goats for supper. The goat came back to life lame, and the boy and his sister Röskva were taken as servants in settlement. [[prose-edda/gylfaginning/44/6]] [[prose-edda/gylfaginning/44/7]] [[prose-edda/gylfaginning/44/9]] He is the fastest of men, and lost his races at the court of Útgarða-Loki only because he was running against thought. [[prose-edda/gylfaginning/45/1]] [[prose-edda/gylfaginning/47/5]]
    Before the duel with Hrungnir he tricked the giant into standing on his shield, and then himself brought down the clay giant Mökkurkálfi. [[prose-edda/skaldskaparmal/24/10]] [[prose-edda/skaldskaparmal/24/11]] [[prose-edda/skaldskaparmal/24/12]]
  source: Gylfaginning; Skáldskaparmál

- id: roskva
  type: god
  category: otherNorse
  tradition: norse
  provenance: attested
  title: Röskva
  englishName: Roskva
  emblem: goat
  summary: A farmer’s daughter taken into Þórr’s service
  role: Servant of Þórr
  kin:
    - { relation: Brother, name: Þjálfi, entryId: thjalfi }
  linkedIds: [thjalfi, thor, tanngnjostr-and-tanngrisnir]
  textLinks:
    - { name: Röskva }
  body: |
    Röskva paid for her brother’s mistake. After Þjálfi lamed one of the goats of Þórr, the god took both children from their terrified parents, and they have followed him ever since. [[prose-edda/gylfaginning/44/9]] She crosses the sea with him to Jötunheimr, but is given no words and no contest there. [[prose-edda/gylfaginning/45/1]] The poet Eilífr already knew of her, for he calls Þjálfi “Röskva’s brother”. [[prose-edda/skaldskaparmal/11/4]]
  source: Gylfaginning; Skáldskaparmál

- id: narfi
  type: god
  category: otherNorse
  tradition: norse
  provenance: attested
  title: Narfi
  altNames: [Nari, Narvi]
  emblem: crossed-chains
  summary: Son of Loki and Sigyn, destroyed so that his father could be bound
  role: Victim of Loki’s punishment
  kin:
    - { relation: Father, name: Loki, entryId: loki }
    - { relation: Mother, name: Sigyn, entryId: sigyn }
    - { relation: Brother, name: Váli, entryId: vali-lokason }
  linkedIds: [loki, sigyn, vali-lokason, norfi]
  textLinks:
    - { name: Narfi, only: [prose-edda/gylfaginning/33, prose-edda/gylfaginning/50, poetic-edda/lokasenna] }
    - { name: Nari, only: [prose-edda/gylfaginning/33, prose-edda/gylfaginning/50, prose-edda/skaldskaparmal/23, poetic-edda/lokasenna] }
  body: |
    Narfi, or Nari, is the son of Loki and Sigyn. [[prose-edda/gylfaginning/33/2]] In Snorri’s account he is torn apart by his brother, and the gods tie their father down with his guts, which turn to iron. [[prose-edda/gylfaginning/50/8]] The prose at the end of Lokasenna differs: there Narfi becomes the wolf, and the guts are another son’s. [[poetic-edda/lokasenna/65/1]] Neither version accuses him of any wrong. The giant who fathered Night, Nörfi, is also called Narfi. [[prose-edda/gylfaginning/10/1]]
  source: Gylfaginning; Lokasenna

- id: vali-lokason
  type: god
  category: otherNorse
  tradition: norse
  provenance: attested
  title: Váli, son of Loki
  altNames: [Vali Lokason]
  emblem: wolf-howl
  summary: Loki’s son, whom the gods turned into a wolf
  role: Instrument of the gods’ revenge on Loki
  kin:
    - { relation: Father, name: Loki, entryId: loki }
    - { relation: Brother, name: Narfi, entryId: narfi }
  linkedIds: [loki, narfi, vali]
  textLinks:
    - { name: Váli, only: [prose-edda/gylfaginning/50, poetic-edda/lokasenna/65/1] }
  body: |
    When the gods had caught Loki, they seized two of his sons and changed one, Váli, into a wolf, who ripped his brother Narfi to pieces. [[prose-edda/gylfaginning/50/8]] Nothing is said of him afterwards. In this app’s text of Lokasenna the guts that bind Loki are Váli’s, but that is an editor’s change: the manuscript has Nari. [[poetic-edda/lokasenna/65/1]] A half-stanza found in one manuscript of Völuspá connects a Váli with fetters of gut, without saying whose son he is. [[poetic-edda/voluspa/34]] Some scholars think that it means Óðinn’s son, the avenger of Baldr, and that this second Váli arose from a misreading.
  source: Gylfaginning; Völuspá; Lokasenna

- id: thorgerdr-holgabrudr
  type: god
  category: otherNorse
  tradition: norse
  provenance: attested
  title: Þorgerðr Hölgabrúðr
  englishName: Thorgerd Holgabrud
  altNames: [Þorgerðr Hörgabrúðr, Thorgerdr]
  emblem: arrow-cluster
  summary: Guardian goddess of Earl Hákon, who fought with hail and arrows
  role: Protection, victory in battle
  kin:
    - { relation: Father, name: Hölgi }
    - { relation: Sister, name: Irpa }
  linkedIds: [blot, disir, sacred-places]
  textLinks:
    - { name: Þorgerðr, only: [prose-edda/skaldskaparmal/55] }
  body: |
    Snorri says that Þorgerðr was the daughter of King Hölgi, after whom Hálogaland in northern Norway is named, although her byname means “Hölgi’s Bride”. Both received sacrifices, and his mound was built in layers of treasure and earth. [[prose-edda/skaldskaparmal/55/1]]
    The sagas make her the patron of Earl Hákon. In Jómsvíkinga saga he sacrifices his seven-year-old son to her during a sea battle, and she comes with her sister Irpa in a hailstorm, an arrow flying from every finger. Njáls saga puts her image in a temple beside those of Irpa and Þórr. Both sagas were written long after the conversion.
  source: Skáldskaparmál; Jómsvíkinga saga; Njáls saga
