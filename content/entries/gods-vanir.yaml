- id: njordr
  type: god
  category: vanir
  tradition: norse
  provenance: attested
  isMajor: true
  title: Njörðr
  englishName: Njord
  altNames: [Njorth, Niord, Njordr]
  pronunciation: NYUR-thr (th as in “this”)
  emblem: anchor
  summary: God of seafaring and wealth, father of Freyr and Freyja
  role: Wind, seafaring, fishing, wealth
  position: One of the Vanir, living among the Æsir as a hostage
  goal: To stand as the pledge of peace between Æsir and Vanir
  hall: Nóatún
  attributes: Beautiful feet, great riches
  fate: Goes home to the Vanir at the doom of the world
  kin:
    - { relation: Wife, name: Skaði, entryId: skadi }
    - { relation: Son, name: Freyr, entryId: freyr }
    - { relation: Daughter, name: Freyja, entryId: freyja }
  linkedIds: [noatun, vanaheimr, haenir, skadi, freyr, freyja, nerthus, aesir-vanir-war]
  textLinks:
    - { name: Njörðr, except: [prose-edda/hattatal] }
  body: |
    Njörðr rules the course of the wind and calms sea and fire. He is the god to call on for voyages and fishing, and he is so rich that he can give land or goods to those who ask. [[prose-edda/gylfaginning/23/1]] His home is Nóatún, “ship enclosure”, where Grímnismál calls him a lord of men in whom there is no harm. [[poetic-edda/grimnismal/16]] The poet Egill credits him and Freyr with a friend’s wealth. [[prose-edda/skaldskaparmal/14/2]]
    ## The hostage
    He rules temples and altars by the hundred, yet he was not born to the Æsir. [[poetic-edda/vafthrudnismal/38]] He grew up in Vanaheimr, and was handed over in exchange for Hænir when the two families of gods made peace. [[prose-edda/gylfaginning/23/2]] Loki taunts him with this, adding that Hymir’s daughters used his mouth as a piss trough. Njörðr replies that his comfort is a son whom no one hates. [[poetic-edda/lokasenna/34]] [[poetic-edda/lokasenna/35]]
    That son, Loki retorts, was fathered on his own sister. [[poetic-edda/lokasenna/36]] Ynglinga saga 4 agrees that she was the mother of Freyr and Freyja, and explains that such marriages were lawful among the Vanir. Gylfaginning names no mother, and places their birth after his marriage to a giant’s daughter. [[prose-edda/gylfaginning/24/1]]
    ## The sea and the mountain
    That marriage began with a mistake. Skaði, allowed to see only the gods’ feet, chose his in the belief that they were Baldr’s. [[prose-edda/skaldskaparmal/3/4]] Neither could bear the other’s home. After nine nights in her mountains he complained that the howling of wolves was ugly beside the song of swans, and in the end she returned there without him. [[prose-edda/gylfaginning/23/4]] [[prose-edda/gylfaginning/23/7]]
    His name corresponds to that of Nerthus, a goddess described by Tacitus in Germania 40, more than a thousand years before Snorri. How a goddess and a god came to share it is still debated. No source gives him a fight at Ragnarök. Vafþrúðnismál says that at the doom of the world he will go home to the wise Vanir. [[poetic-edda/vafthrudnismal/39]]
  source: Gylfaginning; Skáldskaparmál; Vafþrúðnismál; Lokasenna; Ynglinga saga 4; Tacitus, Germania 40

- id: freyr
  type: god
  category: vanir
  tradition: norse
  provenance: attested
  isMajor: true
  title: Freyr
  englishName: Frey
  altNames: [Yngvi-Freyr, Ingunar-Freyr, Yngvi, Fricco]
  pronunciation: FRAYR
  emblem: wheat
  summary: God of harvests and peace, who gave away his sword for love
  role: Sunshine, rain, harvests, peace, prosperity
  position: One of the Vanir, yet called the most glorious of the Æsir
  goal: To win Gerðr, whatever it costs
  hall: Álfheimr
  attributes: The boar Gullinbursti, the ship Skíðblaðnir, a sword that fights by itself
  fate: Falls to Surtr, for lack of the sword that he gave away
  kin:
    - { relation: Father, name: Njörðr, entryId: njordr }
    - { relation: Sister, name: Freyja, entryId: freyja }
    - { relation: Wife, name: Gerðr, entryId: gerdr }
  ragnarokOpponentIds: [surtr]
  linkedIds: [alfheimr, skidbladnir, gullinbursti, gerdr, skirnir, beli, surtr, sword-of-freyr]
  textLinks:
    - { name: Freyr, except: [krakumal, prose-edda/skaldskaparmal/59/7] }
    - { name: Ingunar-Freyr }
  body: |
    Freyr, whose name means “lord”, is the son of Njörðr and the brother of Freyja. He rules the rain and the sunshine, and with them all that grows, and he is the god to ask for harvests, peace and prosperity. [[prose-edda/gylfaginning/24/1]] Týr says of him that he makes no girl or wife weep, and frees everyone from fetters. [[poetic-edda/lokasenna/37]]
    The gods gave him Álfheimr as a present for his first tooth. [[poetic-edda/grimnismal/5]] Dwarves made him the ship Skíðblaðnir, which always has a fair wind and folds up like a cloth, and the boar Gullinbursti, whose bristles light the darkest night. [[prose-edda/gylfaginning/43/2]] [[prose-edda/skaldskaparmal/43/7]] [[prose-edda/skaldskaparmal/14/5]]
    ## The sword and the bride
    One day he sat in Óðinn’s high seat, looked north and saw Gerðr, a giant’s daughter. Snorri treats what followed as a punishment for his presumption: he could not speak, sleep or drink for longing. [[prose-edda/gylfaginning/37/1]] [[prose-edda/gylfaginning/37/2]] His servant Skírnir agreed to woo her, at the price of Freyr’s horse and the sword that fights by itself. [[poetic-edda/skirnismal/8]] [[poetic-edda/skirnismal/9]] Gifts failed and curses succeeded. Told that he must wait nine nights, the god could only ask how he was to bear three. [[poetic-edda/skirnismal/41]] [[poetic-edda/skirnismal/42]]
    Without the sword he had to kill Beli with a stag’s antler. [[prose-edda/gylfaginning/37/7]] Loki reminds him of the worse day coming, when Múspell’s sons ride and he has nothing to fight with. [[poetic-edda/lokasenna/42]] At Ragnarök he will face Surtr and fall after a hard struggle. [[prose-edda/gylfaginning/51/10]]
    ## Lord of the Swedes
    Adam of Bremen describes an image at Uppsala of a god he calls Fricco, generally taken to be Freyr. It had a huge phallus; the god gave peace and pleasure, and received sacrifices at weddings. Ynglinga saga turns him into an early king of Sweden and the ancestor of the Ynglings. His death was kept secret, it says, and the people went on pouring their tribute into his mound.
  source: Gylfaginning; Skírnismál; Lokasenna; Skáldskaparmál; Ynglinga saga; Adam of Bremen, book 4

- id: freyja
  type: god
  category: vanir
  tradition: norse
  provenance: attested
  isMajor: true
  title: Freyja
  englishName: Freya
  altNames: [Freja, Freyia, Vanadís, Mardöll, Hörn, Gefn, Sýr]
  pronunciation: FRAY-yah
  emblem: falcon-moon
  summary: Goddess of love and magic, who chooses half of the slain
  role: Love, gold, seiðr, the slain
  position: One of the Vanir; the noblest goddess alongside Frigg
  goal: To find her lost husband, Óðr
  hall: Sessrúmnir, in Fólkvangr
  attributes: The Brísingamen, a feather cloak, a chariot drawn by two cats, the boar Hildisvíni
  kin:
    - { relation: Father, name: Njörðr, entryId: njordr }
    - { relation: Brother, name: Freyr, entryId: freyr }
    - { relation: Husband, name: Óðr, entryId: odr }
    - { relation: Daughter, name: Hnoss, entryId: hnoss }
  linkedIds: [folkvangr, brisingamen, freyjas-cats, odr, thrymr, hyndla, seidr, gullveig]
  textLinks:
    - { name: Freyja }
    - { name: Mardöll }
    - { name: Vanadís }
    - { name: Gefn, only: [prose-edda/gylfaginning/35, prose-edda/skaldskaparmal/44] }
    - { name: Hörn, only: [prose-edda/gylfaginning/35, prose-edda/skaldskaparmal/44] }
  body: |
    Freyja, “the Lady”, is the daughter of Njörðr and the most glorious of the goddesses. [[prose-edda/gylfaginning/24/1]] [[prose-edda/gylfaginning/24/2]] She drives a chariot drawn by two cats, is fond of love songs, and is the readiest to hear when people call on her, above all in matters of love. [[prose-edda/gylfaginning/24/4]] She is also a goddess of the dead. Every day she chooses half of the slain for Fólkvangr, and the other half belong to Óðinn. [[poetic-edda/grimnismal/14]]
    ## Tears of gold
    She owns the necklace Brísingamen, and a feather cloak that she lends to Loki when he needs to fly. [[prose-edda/gylfaginning/35/3]] [[poetic-edda/thrymskvida/3]] [[poetic-edda/thrymskvida/5]] Her husband Óðr went away on long journeys, and she weeps for him in red gold. She has many names because she took new ones as she searched for him among strange peoples. [[prose-edda/gylfaginning/35/3]] Loki claims that every god and elf in the hall has been her lover, her brother included. She calls him a liar, while her father sees little harm in a woman having a lover. [[poetic-edda/lokasenna/30]] [[poetic-edda/lokasenna/31]] [[poetic-edda/lokasenna/32]] [[poetic-edda/lokasenna/33]]
    ## The bride the giants never get
    The builder of the gods’ stronghold demanded her as his wages, and the drunken Hrungnir threatened to carry her off; she alone dared to pour his ale. [[prose-edda/gylfaginning/42/2]] [[prose-edda/skaldskaparmal/24/3]] When Þrymr named her as the price of Þórr’s hammer and she was told to put on bridal linen, she snorted so furiously that the hall shook and her necklace burst. [[poetic-edda/thrymskvida/13]] Þórr had to wear the dress himself.
    ## Mistress of seiðr
    Ynglinga saga 4 says that she first taught the Æsir the magic called seiðr, which is one reason why many identify her with the sorceress Gullveig. She looks after her own worshippers. Óttarr reddened an altar for her with the blood of oxen, and she rides by night to make the giantess Hyndla recite the ancestry that will win him his inheritance. [[poetic-edda/hyndluljod/1]] [[poetic-edda/hyndluljod/9]] [[poetic-edda/hyndluljod/10]] The Eddas do not say what becomes of her at Ragnarök.
  source: Gylfaginning; Grímnismál; Þrymskviða; Lokasenna; Hyndluljóð; Ynglinga saga 4

- id: hnoss
  type: god
  category: vanir
  tradition: norse
  provenance: attested
  title: Hnoss
  emblem: gems
  summary: Freyja’s daughter, whose name means “treasure”
  role: Beauty, precious things
  kin:
    - { relation: Mother, name: Freyja, entryId: freyja }
    - { relation: Father, name: Óðr, entryId: odr }
  linkedIds: [freyja, odr, kennings]
  textLinks:
    - { name: Hnoss }
  body: |
    Hnoss, the daughter of Freyja and Óðr, is so beautiful that anything lovely and precious is called a hnoss after her. [[prose-edda/gylfaginning/35/3]] She has no myth, but she gave poets a fine riddle. Einarr Skúlason, thanking a king for an axe decorated with gold, calls it “Freyr’s niece” and says that “Gefn’s girl” has been led to the poet’s bed. [[prose-edda/skaldskaparmal/44/8]] [[prose-edda/skaldskaparmal/44/12]] Both phrases mean Hnoss, and so simply “a treasure”.
  source: Gylfaginning; Skáldskaparmál
