- id: urdr
  type: god
  category: norn
  tradition: norse
  provenance: attested
  title: Urðr
  englishName: Urd
  altNames: [Urth, Urdr, Urdur]
  emblem: well
  summary: First of the three Norns, after whom the well under Yggdrasil is named
  role: Fate
  hall: A hall under Yggdrasil, beside her well
  linkedIds: [norns, verdandi, skuld, urdarbrunnr, yggdrasil, wyrd, svipdagr]
  textLinks:
    - { name: Urðr, only: [poetic-edda/voluspa/20, poetic-edda/grogaldr, poetic-edda/fjolsvinnsmal, prose-edda/gylfaginning/15/9, prose-edda/skaldskaparmal/61/21] }
  body: |
    Urðr is named first of the three maidens who come from beneath Yggdrasil to lay down laws and choose lives for humankind. [[poetic-edda/voluspa/20]] Her name is itself a word for fate, akin to Old English wyrd. It is related to the verb “to become”, and she is often explained as the past, beside Verðandi and Skuld, though the Eddas never share out time among them.
    The gods have their place of judgement at her well. [[prose-edda/gylfaginning/15/5]] Gróa prays that Urðr’s bolts will guard her son on every side, and Svipdagr himself says that no man can fight against Urðr’s word, even when it is wrongly laid down. [[poetic-edda/grogaldr/7]] [[poetic-edda/fjolsvinnsmal/47]]
  source: Völuspá; Gylfaginning; Grógaldr; Fjölsvinnsmál

- id: verdandi
  type: god
  category: norn
  tradition: norse
  provenance: attested
  title: Verðandi
  englishName: Verdandi
  altNames: [Verthandi]
  emblem: sprout
  summary: The second Norn, whose name means “becoming”
  role: Fate as it unfolds
  hall: A hall under Yggdrasil, beside Urðr’s well
  linkedIds: [norns, urdr, skuld, urdarbrunnr, yggdrasil]
  textLinks:
    - { name: Verðandi }
  body: |
    Verðandi’s name is the present participle of the verb verða, and means “becoming” or “happening”. In Völuspá she and Urðr are named just before the words “they carved on a slip of wood”, and Skuld just after. [[poetic-edda/voluspa/20]] Snorri houses the three in a beautiful hall by the well, where they shape people’s lives. [[prose-edda/gylfaginning/15/9]] The Norns of that place pour water and clay over Yggdrasil daily to keep it from rotting. [[prose-edda/gylfaginning/16/6]] Unlike her two companions, she is never mentioned on her own in the Eddas.
  source: Völuspá; Gylfaginning

- id: skuld
  type: god
  category: norn
  tradition: norse
  provenance: attested
  title: Skuld
  emblem: round-shield
  summary: The youngest Norn, who also rides with the Valkyries
  role: Fate, choosing the slain
  hall: A hall under Yggdrasil, beside Urðr’s well
  attributes: A shield
  linkedIds: [norns, valkyries, urdr, verdandi, gunnr, rota]
  textLinks:
    - { name: Skuld }
  body: |
    Skuld appears twice in Völuspá: once as the third of the maidens who set the fates of men, after Urðr and Verðandi, and once holding a shield at the head of a list of Valkyries. [[poetic-edda/voluspa/20]] [[poetic-edda/voluspa/30]] Snorri takes them to be one figure. The youngest Norn, he says, always rides out with two Valkyries to choose the slain and decide the killings. [[prose-edda/gylfaginning/36/3]] Her name is the ordinary word for a debt, and is related to “shall”, which is why she is commonly linked with the future.
  source: Völuspá; Gylfaginning

- id: sigrdrifa
  type: god
  category: valkyrie
  tradition: norse
  provenance: attested
  title: Sigrdrífa
  englishName: Sigrdrifa
  altNames: [Sigdrifa]
  emblem: rune-stone
  summary: The sleeping Valkyrie who woke to teach Sigurðr the runes
  role: Valkyrie, teacher of runes and counsel
  hall: A wall of shields on Hindarfjall
  linkedIds: [sigurdr, brynhildr, odin, valkyries, runes]
  textLinks:
    - { name: Sigrdrífa }
  body: |
    Sigrdrífa felled a king to whom Óðinn had promised victory, and the god stabbed her with a sleep-thorn and sentenced her to marry. She swore to take no man who could feel fear. [[poetic-edda/sigrdrifumal/4/1]] [[poetic-edda/sigrdrifumal/4/3]] Sigurðr woke her by slitting her mail coat. [[poetic-edda/sigrdrifumal/0/2]] She greeted Day, Night, the gods and the earth, in one of the very few prayers in the Edda. [[poetic-edda/sigrdrifumal/3]] [[poetic-edda/sigrdrifumal/4]] Then she taught him runes for victory, childbirth, the sea and healing, and gave him eleven pieces of advice. [[poetic-edda/sigrdrifumal/6]] [[poetic-edda/sigrdrifumal/9]] [[poetic-edda/sigrdrifumal/10]] [[poetic-edda/sigrdrifumal/11]] [[poetic-edda/sigrdrifumal/37]]
    Völsunga saga tells the same story of Brynhildr, but Grípisspá treats the sleeper and Brynhildr as two women. [[volsunga-saga/volsunga-saga/20/4]] [[poetic-edda/gripisspa/15]] [[poetic-edda/gripisspa/27]]
  source: Sigrdrífumál; Grípisspá; Völsunga saga

- id: sigrun
  type: god
  category: valkyrie
  tradition: norse
  provenance: attested
  title: Sigrún
  englishName: Sigrun
  emblem: tumulus
  summary: The Valkyrie who loved Helgi and lay beside him in his burial mound
  role: Valkyrie, protector of Helgi
  hall: Sevafjöll
  kin:
    - { relation: Father, name: King Högni }
    - { relation: Husband, name: Helgi Hundingsbani, entryId: helgi-hundingsbani }
    - { relation: Brothers, name: Bragi and Dagr }
  linkedIds: [helgi-hundingsbani, svava, kara, valkyries]
  textLinks:
    - { name: Sigrún }
  body: |
    Sigrún, who was Sváva born again, rode through the air and over the sea. [[poetic-edda/helgakvida-hundingsbana-2/4/2]] Promised to Höðbroddr, whom she thought as brave as a kitten, she asked Helgi to fight for her. [[poetic-edda/helgakvida-hundingsbana-1/19]] [[poetic-edda/helgakvida-hundingsbana-1/20]] He won, but killed her father and one brother in doing so. [[poetic-edda/helgakvida-hundingsbana-2/18]] When the other brother, Dagr, killed Helgi, she cursed him: might his ship not sail, his horse not run, and his sword bite no one but himself. [[poetic-edda/helgakvida-hundingsbana-2/30]] [[poetic-edda/helgakvida-hundingsbana-2/31]]
    The dead man came back for one night. He told her that each of her tears fell on his breast as blood, and she made a bed for them both in the mound. [[poetic-edda/helgakvida-hundingsbana-2/44]] [[poetic-edda/helgakvida-hundingsbana-2/46]] Grief soon ended her life. [[poetic-edda/helgakvida-hundingsbana-2/50/1]]
  source: Helgakviða Hundingsbana I and II

- id: svava
  type: god
  category: valkyrie
  tradition: norse
  provenance: attested
  title: Sváva
  englishName: Svava
  altNames: [Sváfa, Svafa]
  emblem: winged-sword
  summary: The Valkyrie who gave a silent prince his name and a sword
  role: Valkyrie, name-giver and guardian
  kin:
    - { relation: Father, name: King Eylimi }
    - { relation: Betrothed, name: Helgi Hjörvarðsson, entryId: helgi-hjorvardsson }
  linkedIds: [helgi-hjorvardsson, sigrun, valkyries, hrimgerdr]
  textLinks:
    - { name: Sváva, except: [poetic-edda/hyndluljod] }
  body: |
    Sváva was the most splendid of nine Valkyries who rode past a nameless youth on a mound. She called him Helgi, and as a naming gift told him where to find the best of forty-six swords. [[poetic-edda/helgakvida-hjorvardssonar/5/3]] [[poetic-edda/helgakvida-hjorvardssonar/6]] [[poetic-edda/helgakvida-hjorvardssonar/8]] She often shielded him in battle, and went on being a Valkyrie after they had exchanged vows. [[poetic-edda/helgakvida-hjorvardssonar/9/1]] [[poetic-edda/helgakvida-hjorvardssonar/30/1]]
    As he lay dying he asked her to love his brother Heðinn. She answered that she had vowed never to embrace a prince of no renown once he was gone. [[poetic-edda/helgakvida-hjorvardssonar/41]] [[poetic-edda/helgakvida-hjorvardssonar/42]] She is said to have been born again as Sigrún. [[poetic-edda/helgakvida-hundingsbana-2/4/2]]
  source: Helgakviða Hjörvarðssonar; Helgakviða Hundingsbana II

- id: kara
  type: god
  category: valkyrie
  tradition: norse
  provenance: attested
  title: Kára
  englishName: Kara
  emblem: whirlwind
  summary: Sigrún reborn, the heroine of a lost poem
  role: Valkyrie
  kin:
    - { relation: Father, name: Hálfdan }
  linkedIds: [sigrun, svava, helgi-hundingsbani, valkyries]
  textLinks:
    - { name: Kára }
  body: |
    Kára is the third life of the Valkyrie who had been Sváva and then Sigrún. A closing note in the Poetic Edda says that she was born again as Hálfdan’s daughter, and her lover as Helgi, champion of the Haddingjar. The writer adds that people once believed in rebirth, though it is now called an old women’s delusion, and refers the reader to a poem called Káruljóð. That poem is lost. [[poetic-edda/helgakvida-hundingsbana-2/50/1]]
  source: Helgakviða Hundingsbana II

- id: hildr
  type: god
  category: valkyrie
  tradition: norse
  provenance: attested
  title: Hildr
  englishName: Hild
  altNames: [Hilda, Hildur]
  emblem: crossed-swords
  summary: “Battle”, the name of a Valkyrie and of a woman who keeps a war alive for ever
  role: Valkyrie, battle in person
  kin:
    - { relation: Father (in the Hjaðning legend), name: King Högni }
  linkedIds: [valkyries, einherjar, brynhildr, ragnarok, kennings]
  textLinks:
    - { name: Hildr, except: [poetic-edda/hyndluljod, poetic-edda/helreid-brynhildar, prose-edda/skaldskaparmal/48, prose-edda/skaldskaparmal/61/22] }
  body: |
    Hildr means “battle”. She rides with the Valkyries in Völuspá and brings ale to the Einherjar in Grímnismál. [[poetic-edda/voluspa/30]] [[poetic-edda/grimnismal/36]] To “wake Hildr” is to start a fight. [[krakumal/krakumal/26]]
    Snorri tells of a Hildr whom King Heðinn carried off. Her father Högni caught up with them in Orkney, and the messages that she carried between the two brought no peace. [[prose-edda/skaldskaparmal/62/2]] [[prose-edda/skaldskaparmal/62/3]] [[prose-edda/skaldskaparmal/62/4]] Each night she wakes the slain by magic, and each day they fight again, and so it will go on until Ragnarök. [[prose-edda/skaldskaparmal/62/6]] [[prose-edda/skaldskaparmal/62/7]] He does not call her a Valkyrie, but in kennings the two are hard to tell apart. Brynhildr also once went by this name. [[poetic-edda/helreid-brynhildar/6]]
  source: Völuspá; Grímnismál; Skáldskaparmál; Krákumál; Helreið Brynhildar

- id: gunnr
  type: god
  category: valkyrie
  tradition: norse
  provenance: attested
  title: Gunnr
  englishName: Gunn
  altNames: [Guðr, Gunnur]
  emblem: sword-clash
  summary: A Valkyrie named “war”, who always rides to choose the slain
  role: Valkyrie, chooser of the slain
  linkedIds: [valkyries, rota, skuld]
  textLinks:
    - { name: Gunnr }
    - { name: Guðr }
  body: |
    Gunnr is a poetic word for war, and one of the six Valkyries whom the seeress sees ready to ride. [[poetic-edda/voluspa/30]] Snorri uses the form Guðr, and says that she, Róta and Skuld always go out to choose the slain. [[prose-edda/gylfaginning/36/3]] Ravens are “the geese of Gunnr’s sisters”. [[poetic-edda/helgakvida-hundingsbana-2/7]] She is on record long before the Eddas were written down: the Rök runestone in Sweden, carved in about 800, speaks of Gunnr’s horse finding food on a battlefield, which is usually read as a wolf.
  source: Völuspá; Gylfaginning; Helgakviða Hundingsbana II; the Rök runestone

- id: gondul
  type: god
  category: valkyrie
  tradition: norse
  provenance: attested
  title: Göndul
  englishName: Gondul
  emblem: spear-feather
  summary: A Valkyrie sent by Óðinn to choose a king for Valhöll
  role: Valkyrie, chooser of kings
  linkedIds: [valkyries, skogul, odin, valholl]
  textLinks:
    - { name: Göndul }
  body: |
    Göndul is counted among Óðinn’s women in Völuspá. [[poetic-edda/voluspa/30]] Eyvindr’s memorial poem for Hákon the Good, a tenth-century king of Norway, opens with the god sending her and Skögul to choose which king should come and live in Valhöll. [[prose-edda/skaldskaparmal/9/9]] Other poets call battle her clash or her wind. [[prose-edda/skaldskaparmal/60/5]] [[prose-edda/skaldskaparmal/60/8]] Her name is often connected with gandr, a word for a magic staff. In the much later Sörla þáttr, a Göndul uses a drink of forgetting to set two kings at war.
  source: Völuspá; Skáldskaparmál; Hákonarmál; Sörla þáttr

- id: skogul
  type: god
  category: valkyrie
  tradition: norse
  provenance: attested
  title: Skögul
  englishName: Skogul
  emblem: winged-shield
  summary: A Valkyrie of both battlefield and hall, much used by the poets
  role: Valkyrie, escort of the slain
  linkedIds: [valkyries, gondul, geirskogul, hildr, valholl]
  textLinks:
    - { name: Skögul }
  body: |
    Only Skögul and Hildr appear in both of the Poetic Edda’s lists of Valkyries, riding out in one and carrying ale in the other. [[poetic-edda/voluspa/30]] [[poetic-edda/grimnismal/36]] She goes with Göndul to fetch King Hákon to Valhöll. [[prose-edda/skaldskaparmal/9/9]] Poets found her name endlessly useful. Battle is Skögul’s din or Skögul’s weather, and a mail coat is her cloak. [[prose-edda/skaldskaparmal/60/2]] [[prose-edda/hattatal/54]] [[krakumal/krakumal/18]]
  source: Völuspá; Grímnismál; Skáldskaparmál; Háttatal; Krákumál

- id: geirskogul
  type: god
  category: valkyrie
  tradition: norse
  provenance: attested
  title: Geirskögul
  englishName: Geirskogul
  emblem: barbed-spear
  summary: “Spear-Skögul”, last of the six Valkyries in Völuspá
  role: Valkyrie
  linkedIds: [valkyries, skogul, gondul]
  textLinks:
    - { name: Geirskögul }
  body: |
    Geirskögul closes the seeress’s count of the Valkyries who have come from far and wide, ready to ride. [[poetic-edda/voluspa/30]] Her name is that of Skögul with the word for a spear in front. The stanza lists the two separately, but in the poem Hákonarmál the dying king uses the longer name when he speaks to Skögul, so they may once have been a single figure.
  source: Völuspá; Hákonarmál

- id: hrist
  type: god
  category: valkyrie
  tradition: norse
  provenance: attested
  title: Hrist
  emblem: beer-horn
  summary: “The shaker”, one of two Valkyries who bring Óðinn his horn
  role: Valkyrie, cupbearer to Óðinn
  linkedIds: [valkyries, mist, odin, valholl]
  textLinks:
    - { name: Hrist }
  body: |
    Held between two fires, Óðinn thinks of his own hall, and says that he wants Hrist and Mist to bring him a horn. [[poetic-edda/grimnismal/36]] Hrist’s name is usually explained as “the shaker”. Poets use it on both sides of a Valkyrie’s work: “Hrist’s storm” is battle, while “the Hrist of mead” is a woman who serves drink. [[prose-edda/hattatal/59]] [[prose-edda/skaldskaparmal/58/7]]
  source: Grímnismál; Skáldskaparmál; Háttatal

- id: mist
  type: god
  category: valkyrie
  tradition: norse
  provenance: attested
  title: Mist
  emblem: fog
  summary: A Valkyrie whose name probably means “cloud” or “mist”
  role: Valkyrie, cupbearer to Óðinn
  linkedIds: [valkyries, hrist, odin]
  textLinks:
    - { name: Mist, only: [poetic-edda/grimnismal, prose-edda/gylfaginning/36, prose-edda/hattatal] }
  body: |
    Mist is paired in rhyme with Hrist as a bearer of Óðinn’s own drinking horn, while eleven others serve his warriors. [[poetic-edda/grimnismal/36]] Her name probably means much what it does in English. Snorri plays on weather when he uses it in his own verse, where “Mist’s frost” grips the rims of shields and “Mist’s rain” beats in showers round a ruler. [[prose-edda/hattatal/61]] [[prose-edda/hattatal/62]]
  source: Grímnismál; Háttatal

- id: skeggjold
  type: god
  category: valkyrie
  tradition: norse
  provenance: attested
  title: Skeggjöld
  englishName: Skeggjold
  emblem: battle-axe
  summary: A Valkyrie whose name means “axe age”
  role: Valkyrie, ale-bearer in Valhöll
  linkedIds: [valkyries, einherjar, ragnarok]
  textLinks:
    - { name: Skeggjöld }
  body: |
    Skeggjöld is the first of the eleven who carry ale to the Einherjar in Grímnismál. [[poetic-edda/grimnismal/36]] Her name is usually read as “axe age”, the same expression that the seeress uses for the time before Ragnarök, when brothers kill each other and shields are split. [[prose-edda/gylfaginning/51/3]] No story is attached to her.
  source: Grímnismál; Gylfaginning

- id: hlokk
  type: god
  category: valkyrie
  tradition: norse
  provenance: attested
  title: Hlökk
  englishName: Hlokk
  emblem: shield-impact
  summary: A Valkyrie of battle’s noise, whose awnings are shields
  role: Valkyrie, ale-bearer in Valhöll
  linkedIds: [valkyries, kennings, valholl]
  textLinks:
    - { name: Hlökk }
  body: |
    Hlökk, whose name is taken to mean “noise” or “battle”, has a single mention in the Poetic Edda, serving ale in Valhöll. [[poetic-edda/grimnismal/36]] She lives on in kennings instead. Her snowstorm is a fight, her awnings and her sails are shields, and her swan is the raven. [[prose-edda/skaldskaparmal/60/4]] [[prose-edda/skaldskaparmal/61/8]] [[prose-edda/skaldskaparmal/61/28]] [[prose-edda/skaldskaparmal/79/4]]
  source: Grímnismál; Skáldskaparmál

- id: herfjotur
  type: god
  category: valkyrie
  tradition: norse
  provenance: attested
  title: Herfjötur
  englishName: Herfjotur
  emblem: manacles
  summary: The Valkyrie named “army-fetter”
  role: Valkyrie, ale-bearer in Valhöll
  linkedIds: [valkyries, einherjar, disir]
  textLinks:
    - { name: Herfjötur }
  body: |
    In Grímnismál, Herfjötur does nothing more alarming than bring ale to the Einherjar. [[poetic-edda/grimnismal/36]] Her name, though, means “army-fetter”, and the sagas use the same word for a sudden paralysis that grips a doomed man as he tries to fight or flee. Scholars compare the women of the first Merseburg charm, who fasten bonds and hinder an army.
  source: Grímnismál; the Merseburg charms

- id: goll
  type: god
  category: valkyrie
  tradition: norse
  provenance: attested
  title: Göll
  englishName: Goll
  emblem: hunting-horn
  summary: A Valkyrie named after the shriek of battle
  role: Valkyrie, ale-bearer in Valhöll
  linkedIds: [valkyries, hlokk, valholl]
  textLinks:
    - { name: Göll }
  body: |
    Göll is one of the women who wait on the dead warriors in Valhöll, where Snorri says that their task is to carry the drink and look after the tableware. [[poetic-edda/grimnismal/36]] [[prose-edda/gylfaginning/36/1]] As a common noun, göll appears in his list of words for noise, between a howl and a din. [[prose-edda/skaldskaparmal/88/2]] Like Hlökk, she seems to be the sound of fighting given a name.
  source: Grímnismál; Gylfaginning; Skáldskaparmál

- id: geironul
  type: god
  category: valkyrie
  tradition: norse
  provenance: attested
  title: Geirönul
  englishName: Geironul
  altNames: [Geirahöð, Geirölul]
  emblem: spear-feather
  summary: A spear Valkyrie whose name the manuscripts cannot agree on
  role: Valkyrie, ale-bearer in Valhöll
  linkedIds: [valkyries, goll]
  textLinks:
    - { name: Geirönul }
    - { name: Geirahöð }
  body: |
    Geirönul shares a line with Göll in Óðinn’s list of ale-bearers. [[poetic-edda/grimnismal/36]] The first part of her name means “spear”, but the second is obscure, and the scribes wrote it in several ways. Where Snorri quotes the stanza, her place is taken by Geirahöð, “battle of spears”. [[prose-edda/gylfaginning/36/2]] Under either name, she has no myth of her own.
  source: Grímnismál; Gylfaginning

- id: randgridr
  type: god
  category: valkyrie
  tradition: norse
  provenance: attested
  title: Randgríðr
  englishName: Randgrid
  altNames: [Randgríð, Randgrith]
  emblem: broken-shield
  summary: A shield Valkyrie who serves ale in Valhöll
  role: Valkyrie, ale-bearer in Valhöll
  linkedIds: [valkyries, radgridr, einherjar]
  textLinks:
    - { name: Randgríðr }
  body: |
    Randgríðr is known from the roll of those who serve the Einherjar, where she stands next to her near-twin Ráðgríðr. [[poetic-edda/grimnismal/36]] Rand means a shield, or its rim. The rest of the name can be taken as either violence or truce, so translators offer both “shield-destroyer” and “shield-truce”, and there is no tale to settle the matter.
  source: Grímnismál

- id: radgridr
  type: god
  category: valkyrie
  tradition: norse
  provenance: attested
  title: Ráðgríðr
  englishName: Radgrid
  altNames: [Ráðgríð, Rathgrith]
  emblem: spears
  summary: A Valkyrie whose name begins with “counsel”
  role: Valkyrie, ale-bearer in Valhöll
  linkedIds: [valkyries, randgridr, reginleif]
  textLinks:
    - { name: Ráðgríðr }
  body: |
    Ráðgríðr comes twelfth of the thirteen names that Óðinn recites in Grímnismál, between Randgríðr and Reginleif, with whom she alliterates. [[poetic-edda/grimnismal/36]] Her name begins with ráð, counsel or decision. That suits Snorri’s comment on the list, that these women choose which men are doomed and decide the victory. [[prose-edda/gylfaginning/36/3]]
  source: Grímnismál; Gylfaginning

- id: reginleif
  type: god
  category: valkyrie
  tradition: norse
  provenance: attested
  title: Reginleif
  emblem: feathered-wing
  summary: The last-named of the Valkyries who serve the Einherjar
  role: Valkyrie, ale-bearer in Valhöll
  linkedIds: [valkyries, einherjar]
  textLinks:
    - { name: Reginleif }
  body: |
    Reginleif has a line to herself at the end of the stanza on the Valkyries who pour for the Einherjar, and Snorri repeats it without adding anything about her. [[poetic-edda/grimnismal/36]] [[prose-edda/gylfaginning/36/2]] Her name joins regin, “the powers”, to a word for what is left or inherited. It is often rendered “heritage of the gods” or “daughter of the gods”.
  source: Grímnismál; Gylfaginning

- id: rota
  type: god
  category: valkyrie
  tradition: norse
  provenance: attested
  title: Róta
  englishName: Rota
  emblem: chain-mail
  summary: One of three who always ride out to decide who falls
  role: Valkyrie, chooser of the slain
  linkedIds: [valkyries, gunnr, skuld]
  textLinks:
    - { name: Róta }
  body: |
    Róta is missing from the Poetic Edda’s lists of Valkyries, yet Snorri singles her out. With Guðr and the Norn Skuld, she always rides to choose the slain and decide the killings. [[prose-edda/gylfaginning/36/3]] He probably did not invent her, for he also quotes the earlier poet Hallfreðr, who on one reading calls mail coats “spear-Róta’s garments, sewn with iron”. [[prose-edda/skaldskaparmal/61/29]]
  source: Gylfaginning; Skáldskaparmál

- id: olrun
  type: god
  category: valkyrie
  tradition: norse
  provenance: attested
  title: Ölrún
  englishName: Olrun
  emblem: two-feathers
  summary: The swan maiden who married Völundr’s brother Egill
  role: Valkyrie, swan maiden
  attributes: A swan skin
  kin:
    - { relation: Father, name: Kjárr of Valland }
    - { relation: Husband, name: Egill }
  linkedIds: [hladgudr, hervor-alvitr, volundr, valkyries]
  textLinks:
    - { name: Ölrún }
  body: |
    Three brothers found three Valkyries spinning flax on a lake shore, with their swan skins beside them. Two were sisters, and the third was Ölrún, daughter of Kjárr of Valland. She married Egill, a brother of the smith Völundr. [[poetic-edda/volundarkvida/0/2]] After seven winters the women flew off in search of battles. [[poetic-edda/volundarkvida/0/3]] Egill set out east on skis to look for her, and the poem never says whether he found her. [[poetic-edda/volundarkvida/4]]
  source: Völundarkviða

- id: hladgudr
  type: god
  category: valkyrie
  tradition: norse
  provenance: attested
  title: Hlaðguðr
  englishName: Hladgud
  altNames: [Svanhvít, Swan-white, Hlathguth]
  emblem: swan
  summary: The swan maiden called Swan-white, wife of Slagfiðr
  role: Valkyrie, swan maiden
  attributes: Swan’s feathers
  kin:
    - { relation: Father, name: King Hlöðvér }
    - { relation: Sister, name: Hervör Alvitr, entryId: hervor-alvitr }
    - { relation: Husband, name: Slagfiðr }
  linkedIds: [hervor-alvitr, olrun, volundr, valkyries]
  textLinks:
    - { name: Hlaðguðr }
    - { name: Svanhvít }
  body: |
    Hlaðguðr, a daughter of King Hlöðvér, usually goes by her byname Svanhvít, “Swan-white”. She became the wife of Völundr’s brother Slagfiðr. [[poetic-edda/volundarkvida/0/2]] The poem shows her trailing swan’s feathers, one of the girls who flew from the south through Mirkwood. [[poetic-edda/volundarkvida/1]] [[poetic-edda/volundarkvida/2]] They stayed seven winters, spent the eighth in longing, and left in the ninth. [[poetic-edda/volundarkvida/3]] Her husband went south after her, and passes out of the story. [[poetic-edda/volundarkvida/4]]
  source: Völundarkviða

- id: hervor-alvitr
  type: god
  category: valkyrie
  tradition: norse
  provenance: attested
  title: Hervör Alvitr
  englishName: Hervor
  altNames: [Alvitr, Hervör the All-wise]
  emblem: swan
  summary: The swan maiden for whom Völundr waited
  role: Valkyrie, swan maiden
  kin:
    - { relation: Father, name: King Hlöðvér }
    - { relation: Sister, name: Hlaðguðr, entryId: hladgudr }
    - { relation: Husband, name: Völundr, entryId: volundr }
  linkedIds: [volundr, hladgudr, olrun, valkyries]
  textLinks:
    - { name: Hervör, only: [poetic-edda/volundarkvida] }
    - { name: Alvitr, only: [poetic-edda/volundarkvida] }
  body: |
    Hervör, sister of Hlaðguðr, married the smith Völundr. Her byname Alvitr may mean “all-wise” or “being from another world”. [[poetic-edda/volundarkvida/0/2]] When she left to fulfil her fate he did not follow, but sat making rings in case she should come home. [[poetic-edda/volundarkvida/3]] [[poetic-edda/volundarkvida/5]] One night he counted them and found one missing, and thought that she had returned. [[poetic-edda/volundarkvida/10]] It had been taken by a king’s men, and he woke in fetters. [[poetic-edda/volundarkvida/8]] [[poetic-edda/volundarkvida/11]] She is not the Hervör of Hervarar saga, who claims a sword from her father’s grave.
  source: Völundarkviða
