- id: mjolnir
  type: artefact
  category: weapon
  tradition: norse
  provenance: attested
  isMajor: true
  title: Mjölnir
  englishName: Mjolnir
  altNames: [Mjöllnir, Mjollnir, Thor’s Hammer]
  pronunciation: MYURL-neer
  emblem: hammer-drop
  summary: Þórr’s hammer, which kills giants and hallows brides and the dead
  role: Weapon and instrument of blessing
  position: Judged by the gods the best of all their treasures
  attributes: Never fails, never misses, returns to the hand; short in the handle
  origin: Forged by the dwarf Sindri (Eitri), with Brokkr at the bellows
  fate: Passes to Þórr’s sons, Móði and Magni
  linkedIds: [thor, brokkr-and-eitri, thrymr, hrungnir, megingjord, loki, modi, magni]
  textLinks:
    - { name: Mjölnir }
  body: |
    Mjölnir was made to win a bet with Loki. The dwarf Sindri laid iron in the forge and warned his brother Brokkr that the work would be useless if the bellows stopped. A fly bit Brokkr’s eyelids until the blood blinded him, and for an instant he let go. [[prose-edda/skaldskaparmal/43/4]]
    The hammer that came out would never fail, however hard Þórr struck. Thrown, it would never miss, and would always find its way back to his hand. It could be small enough to keep inside his shirt. Its one flaw was a rather short handle. [[prose-edda/skaldskaparmal/43/8]] The gods judged it the best of all treasures and their greatest defence against the frost giants. [[prose-edda/skaldskaparmal/43/9]] To grip it Þórr needs a pair of iron gloves. [[prose-edda/gylfaginning/21/5]] No source says that only the worthy can lift it: that idea comes from modern comics.
    ## To kill
    Giants know it when it is raised, for it has smashed the skulls of many of their kin. [[prose-edda/gylfaginning/21/4]] It met Hrungnir’s whetstone in mid-air, broke it and flew on to shatter his stone head. [[prose-edda/skaldskaparmal/24/11]] [[prose-edda/skaldskaparmal/24/12]] Even the blows that Útgarða-Loki turned aside left three square valleys in a mountain. [[prose-edda/gylfaginning/47/4]] When Þrymr stole it and hid it eight leagues underground, the gods were so desperate that Þórr went to fetch it dressed as a bride. [[poetic-edda/thrymskvida/8]] [[poetic-edda/thrymskvida/19]]
    ## To hallow
    That trick worked because the hammer also blesses. Þrymr himself ordered it laid in the bride’s lap to hallow the marriage. [[poetic-edda/thrymskvida/30]] Þórr raises it over the skins of his slaughtered goats and they stand up alive. [[prose-edda/gylfaginning/44/7]] He hallows Baldr’s pyre with it. [[prose-edda/gylfaginning/49/12]] It will outlast its owner, for Móði and Magni will have it after Ragnarök. [[poetic-edda/vafthrudnismal/51]]
    Small hammers of iron and silver were worn as pendants in the Viking Age. A tenth-century example found on the Danish island of Lolland carries runes that read “this is a hammer”. Today the pendant is the usual emblem of Heathens.
  source: Skáldskaparmál; Gylfaginning; Þrymskviða; Vafþrúðnismál

- id: gungnir
  type: artefact
  category: weapon
  tradition: norse
  provenance: attested
  title: Gungnir
  altNames: [Odin’s Spear]
  emblem: barbed-spear
  summary: Óðinn’s spear, which never stops in its thrust
  origin: Made by the dwarves called Ívaldi’s sons
  fate: Carried by Óðinn as he rides against Fenrir
  linkedIds: [odin, sons-of-ivaldi, fenrir, aesir-vanir-war]
  textLinks:
    - { name: Gungnir }
  body: |
    Gungnir was one of three treasures that Loki brought from the dwarves after cutting off Sif’s hair. He gave it to Óðinn, explaining that it never stopped in its thrust. [[prose-edda/skaldskaparmal/43/1]] [[prose-edda/skaldskaparmal/43/6]] Runes are carved on its point. [[poetic-edda/sigrdrifumal/17]] The god will carry it when he rides out in his gold helmet to meet Fenrir. [[prose-edda/gylfaginning/51/10]]
    A spear marks Óðinn’s presence elsewhere too, although it is not named. He is wounded with one as he hangs on the tree, and he raises one to break the sword of Sigmundr. [[poetic-edda/havamal/138]] [[volsunga-saga/volsunga-saga/11/7]]
  source: Skáldskaparmál; Gylfaginning; Sigrdrífumál

- id: gramr
  type: artefact
  category: weapon
  tradition: norse
  provenance: attested
  title: Gramr
  englishName: Gram
  altNames: [Sigurd’s Sword, Balmung, Nothung]
  emblem: ancient-sword
  summary: The sword broken by Óðinn and reforged to kill Fáfnir
  origin: Thrust into the tree Barnstokkr by Óðinn; reforged by Reginn
  linkedIds: [sigurdr, sigmundr, reginn, fafnir, odin, hjordis]
  textLinks:
    - { name: Gramr, except: [prose-edda/skaldskaparmal/80, prose-edda/hattatal] }
  body: |
    In Völsunga saga a one-eyed stranger drives a sword into the tree in King Völsungr’s hall, and only Sigmundr can draw it out. [[volsunga-saga/volsunga-saga/3/3]] [[volsunga-saga/volsunga-saga/3/5]] In his last battle it breaks on the same stranger’s spear. [[volsunga-saga/volsunga-saga/11/7]] The dying king tells his wife to keep the pieces for their unborn son. [[volsunga-saga/volsunga-saga/12/3]]
    Reginn forges them anew for Sigurðr. [[volsunga-saga/volsunga-saga/15/3]] The blade splits an anvil, and parts a tuft of wool drifting down the Rhine. [[poetic-edda/reginsmal/14/1]] It kills Fáfnir, and later lies in the bed between Sigurðr and Brynhildr. Mortally wounded, the hero throws it after his murderer and cuts him in two. [[prose-edda/skaldskaparmal/47/6]] [[prose-edda/skaldskaparmal/48/4]] [[prose-edda/skaldskaparmal/49/4]]
  source: Völsunga saga; Reginsmál; Skáldskaparmál

- id: sword-of-freyr
  type: artefact
  category: weapon
  tradition: norse
  provenance: attested
  title: Freyr’s sword
  altNames: [Sword of Frey]
  emblem: relic-blade
  summary: The sword that fights by itself, given away for love
  fate: Freyr falls to Surtr for lack of it
  linkedIds: [freyr, skirnir, gerdr, surtr, beli]
  body: |
    Freyr owned a sword that would fight by itself, if the one who held it was wise. Sick with longing for Gerðr, he gave it to Skírnir, who asked for it before riding to woo her for him. [[poetic-edda/skirnismal/8]] [[poetic-edda/skirnismal/9]] Afterwards he had to kill Beli with a stag’s antler. [[prose-edda/gylfaginning/37/7]]
    Loki taunts him that he will not know how to fight when Múspell’s sons come. [[poetic-edda/lokasenna/42]] So it proves: the want of that sword will be his death when he faces Surtr. [[prose-edda/gylfaginning/51/10]] The Eddas give it no name, and do not say where it went.
  source: Skírnismál; Lokasenna; Gylfaginning

- id: mistletoe
  type: artefact
  category: weapon
  tradition: norse
  provenance: attested
  title: Mistletoe
  altNames: [Mistilteinn, Mistiltein]
  emblem: elderberry
  summary: The one plant that never swore to spare Baldr
  origin: Grew to the west of Valhöll
  linkedIds: [baldr, hodr, loki, frigg, death-of-baldr]
  body: |
    Frigg took oaths from fire, water, metals, stones, trees, sicknesses and beasts that they would not harm Baldr. [[prose-edda/gylfaginning/49/2]] She passed over one shoot growing west of Valhöll, because she thought it too young. [[prose-edda/gylfaginning/49/5]] Loki tore it up and put it in the hand of the blind Höðr, and it flew through Baldr and killed him. [[prose-edda/gylfaginning/49/6]] [[prose-edda/gylfaginning/49/7]]
    Völuspá describes it standing high above the fields, slender and very lovely, before it became a dart of grief. [[poetic-edda/voluspa/31]] [[poetic-edda/voluspa/32]] Kissing under the mistletoe is a much later English custom, and the tale that Frigg began it is in no medieval source.
  source: Völuspá; Gylfaginning

- id: gleipnir
  type: artefact
  category: treasure
  tradition: norse
  provenance: attested
  title: Gleipnir
  emblem: knot
  summary: The silk-soft fetter, made of impossible things, that holds Fenrir
  origin: Made by dwarves in Svartálfaheimr
  fate: Snaps, with every other bond
  linkedIds: [fenrir, tyr, dwarves, skirnir, nidavellir]
  textLinks:
    - { name: Gleipnir }
  body: |
    After Fenrir had broken two strong fetters, Skírnir was sent down to the dwarves for a third. [[prose-edda/gylfaginning/34/5]] [[prose-edda/gylfaginning/34/7]] They made it of six things: the noise of the cat, the beard of the woman, the roots of the mountain, the sinews of the bear, the breath of the fish and the spittle of the bird. [[prose-edda/gylfaginning/34/8]] For proof, Gylfi is asked to notice that women have no beards, cats run silently and mountains lack roots. [[prose-edda/gylfaginning/34/9]]
    Gleipnir was as smooth and soft as a silk ribbon, and hardened as the wolf kicked. [[prose-edda/gylfaginning/34/11]] [[prose-edda/gylfaginning/34/16]] It cost Týr his hand, and it will hold until Ragnarök. [[prose-edda/gylfaginning/34/16]] [[prose-edda/gylfaginning/34/18]]
  source: Gylfaginning

- id: draupnir
  type: artefact
  category: treasure
  tradition: norse
  provenance: attested
  title: Draupnir
  emblem: linked-rings
  summary: Óðinn’s gold ring, which drips eight more every ninth night
  origin: Forged by the dwarf Sindri (Eitri), with Brokkr at the bellows
  linkedIds: [odin, baldr, brokkr-and-eitri, hermodr, skirnir]
  textLinks:
    - { name: Draupnir, except: [poetic-edda/voluspa/15, prose-edda/gylfaginning/14/11] }
  body: |
    Every ninth night eight gold rings as heavy as itself drip from Draupnir, “the dripper”. The dwarf Brokkr presented it to Óðinn. [[prose-edda/skaldskaparmal/43/7]] The god laid it on the pyre of Baldr, who sent it back from the world of the dead with Hermóðr as a keepsake. [[prose-edda/gylfaginning/49/13]] [[prose-edda/gylfaginning/49/19]]
    Skírnir offers Gerðr a ring with the same power and the same history, without naming it or saying how he came by it. She answers that she has gold enough. [[poetic-edda/skirnismal/21]] [[poetic-edda/skirnismal/22]] Poets called gold Draupnir’s drop. [[prose-edda/skaldskaparmal/40/1]]
  source: Skáldskaparmál; Gylfaginning; Skírnismál

- id: brisingamen
  type: artefact
  category: treasure
  tradition: norse
  provenance: attested
  title: Brísingamen
  englishName: Brisingamen
  altNames: [Freyja’s Necklace, Necklace of the Brísings]
  emblem: gem-necklace
  summary: Freyja’s necklace, stolen by Loki and borrowed by Þórr
  origin: Not told in the Eddas; the late Sörla þáttr has four dwarves make Freyja a necklace
  linkedIds: [freyja, loki, heimdallr, thor]
  textLinks:
    - { name: Brísingamen }
  body: |
    The Brísingamen is the necklace of Freyja. [[prose-edda/gylfaginning/35/3]] It bursts apart when she snorts with rage at being asked to marry a giant, and Þórr then wears it as part of his bridal disguise. [[poetic-edda/thrymskvida/13]] [[poetic-edda/thrymskvida/19]] In a myth now mostly lost, Loki stole it, and Heimdallr contended with him for it at Singasteinn, both in the shape of seals. [[prose-edda/skaldskaparmal/15/2]] [[prose-edda/skaldskaparmal/23/2]]
    Sörla þáttr, a Christian tale of the fourteenth century, says that she bought a necklace from four dwarves by spending a night with each, but does not give it this name. Who the Brísings were is unknown.
  source: Þrymskviða; Skáldskaparmál; Gylfaginning; Sörla þáttr

- id: gjallarhorn
  type: artefact
  category: treasure
  tradition: norse
  provenance: attested
  title: Gjallarhorn
  altNames: [Heimdall’s Horn]
  emblem: mighty-horn
  summary: Heimdallr’s horn, whose blast is heard in all the worlds
  fate: Blown by Heimdallr to wake the gods for the last battle
  linkedIds: [heimdallr, mimir, mimisbrunnr, ragnarok]
  textLinks:
    - { name: Gjallarhorn }
  body: |
    The watchman of the gods has a trumpet called Gjallarhorn, “the ringing horn”, that can be heard in all the worlds. [[prose-edda/gylfaginning/27/2]] When the enemy gathers, Heimdallr will stand up and blow it with all his might, and the gods will wake and meet in assembly. [[prose-edda/gylfaginning/51/9]] Völuspá sees him with the horn held high, as fate catches fire. [[poetic-edda/voluspa/46]]
    Snorri gives the same name to the horn from which Mímir drinks at his well. [[prose-edda/gylfaginning/15/3]] He does not say whether they are one horn or two.
  source: Völuspá; Gylfaginning

- id: andvaranautr
  type: artefact
  category: treasure
  tradition: norse
  provenance: attested
  title: Andvaranautr
  englishName: Andvari’s ring
  altNames: [Andvaranaut]
  emblem: ring
  summary: The ring cursed to bring death to each of its owners
  origin: Taken by Loki from the dwarf Andvari
  linkedIds: [andvari, otr, fafnir, sigurdr, brynhildr, gudrun]
  textLinks:
    - { name: Andvaranautr }
  body: |
    Andvari begged to keep one small ring, from which he could breed wealth again. When Loki took it, he declared that it would be the death of everyone who owned it. [[prose-edda/skaldskaparmal/46/6]] It covered the last whisker of Otr, and passed with the hoard to Fáfnir and then to Sigurðr. [[poetic-edda/reginsmal/5/1]] [[prose-edda/skaldskaparmal/47/10]]
    It betrays the secret of Brynhildr’s wooing. Snorri has Sigurðr, disguised as Gunnarr, give it to her, and Guðrún point it out on her hand. [[prose-edda/skaldskaparmal/48/5]] [[prose-edda/skaldskaparmal/49/3]] In Völsunga saga he takes it from her, and Guðrún produces it. [[volsunga-saga/volsunga-saga/27/9]] [[volsunga-saga/volsunga-saga/28/2]] Guðrún later sends it to Högni as a warning, knotted with a wolf’s hair. [[poetic-edda/drap-niflunga/1/2]]
  source: Skáldskaparmál; Reginsmál; Völsunga saga; Dráp Niflunga

- id: megingjord
  type: artefact
  category: treasure
  tradition: norse
  provenance: attested
  title: Megingjörð
  englishName: Belt of strength
  altNames: [Megingjarðar, Megingjord, Thor’s Belt]
  emblem: belt-armor
  summary: The belt that doubles Þórr’s divine might
  linkedIds: [thor, mjolnir, gridr, geirrodr]
  textLinks:
    - { name: belt of strength, except: [prose-edda/skaldskaparmal/26/4, prose-edda/skaldskaparmal/26/5] }
  body: |
    Þórr has three treasures: his hammer, his iron gloves and a belt of strength. When he buckles it around him, his divine might doubles. [[prose-edda/gylfaginning/21/4]] [[prose-edda/gylfaginning/21/5]] He puts it on when he finds the enormous Skrýmir asleep in the forest, and even so lacks the nerve to strike. [[prose-edda/gylfaginning/45/4]]
    Loki once brought him to the giant Geirröðr with none of the three. On the way the giantess Gríðr lent him a belt of her own, and he waded the river Vimur with Loki clinging on beneath it. [[prose-edda/skaldskaparmal/26/1]] [[prose-edda/skaldskaparmal/26/4]] [[prose-edda/skaldskaparmal/26/5]] The Eddas do not say who made either belt.
  source: Gylfaginning; Skáldskaparmál

- id: apples-of-idunn
  type: artefact
  category: treasure
  tradition: norse
  provenance: attested
  title: Iðunn’s apples
  englishName: Apples of Idun
  altNames: [Apples of Youth, Golden Apples]
  emblem: shiny-apple
  summary: The fruit that makes the ageing gods young again
  fate: Keep the gods young until Ragnarök
  linkedIds: [idunn, thjazi, loki, aesir]
  body: |
    Iðunn keeps in a casket the apples that the gods must bite when they grow old, and so they will stay young until Ragnarök. [[prose-edda/gylfaginning/26/1]] Loki once lured her into a wood by claiming to have found other apples worth comparing with hers, and Þjazi carried her off. [[prose-edda/skaldskaparmal/2/5]] The gods soon turned grey, and forced Loki to fetch her back. [[prose-edda/skaldskaparmal/3/1]]
    Snorri does not call the fruit golden, or mention a tree. The eleven apples of gold that Skírnir offers to Gerðr may be the same, but the poem does not say so. [[poetic-edda/skirnismal/19]]
  source: Gylfaginning; Skáldskaparmál; Skírnismál

- id: mead-of-poetry
  type: artefact
  category: treasure
  tradition: norse
  provenance: attested
  title: Mead of poetry
  altNames: [Óðrerir, Odrerir, Suttungr’s Mead, Kvasir’s Blood, Skáldamjöðr]
  emblem: beer-horn
  summary: The drink, brewed from blood and honey, that makes a poet
  origin: Brewed from Kvasir’s blood by the dwarves Fjalarr and Galarr
  linkedIds: [odin, kvasir, fjalarr-and-galarr, suttungr, gunnlod, baugi, skalds]
  textLinks:
    - { name: Óðrerir }
    - { name: Suttungr’s mead }
  body: |
    Whoever drinks this mead becomes a poet or a scholar. Two dwarves brewed it from honey and the blood of Kvasir, in the cauldron Óðrerir and the vats Són and Boðn. [[prose-edda/skaldskaparmal/5/3]] They gave it up to the giant Suttungr, who set his daughter Gunnlöð to guard it inside a mountain. [[prose-edda/skaldskaparmal/5/6]] [[prose-edda/skaldskaparmal/6/4]]
    Óðinn crawled in as a snake, lay with her for three nights, emptied all three vessels in three drinks and fled as an eagle. [[prose-edda/skaldskaparmal/6/4]] [[prose-edda/skaldskaparmal/6/5]] Most he spat into the gods’ vats. A little went out backwards, and that is the share of bad poets. [[prose-edda/skaldskaparmal/6/6]] Hávamál adds that he left Gunnlöð in tears. [[poetic-edda/havamal/110]]
  source: Skáldskaparmál; Hávamál

- id: hlidskjalf
  type: artefact
  category: treasure
  tradition: norse
  provenance: attested
  title: Hliðskjálf
  englishName: Hlidskjalf
  altNames: [Odin’s Throne, High Seat, Valaskjálf]
  emblem: stone-throne
  summary: Óðinn’s high seat, from which all the worlds can be seen
  linkedIds: [odin, frigg, freyr, gerdr, asgardr]
  textLinks:
    - { name: Hliðskjálf }
  body: |
    From Hliðskjálf, Óðinn sees over all the worlds and understands everything he sees. [[prose-edda/gylfaginning/9/3]] Snorri calls it both a place and a seat, and sets it in the silver-roofed hall Valaskjálf. [[prose-edda/gylfaginning/17/4]] It was from there that the god spotted Loki’s hiding place. [[prose-edda/gylfaginning/50/3]]
    Others use it too. Frigg sits there with her husband, arguing over their foster sons. [[poetic-edda/grimnismal/0/4]] Freyr once sat down in it, looked into Jötunheimr and saw Gerðr. [[poetic-edda/skirnismal/0/1]] Snorri regards the lovesickness that followed as a punishment for his presumption. [[prose-edda/gylfaginning/37/2]]
  source: Gylfaginning; Grímnismál; Skírnismál

- id: grotti
  type: artefact
  category: treasure
  tradition: norse
  provenance: attested
  title: Grótti
  englishName: Grotti
  altNames: [Fróði’s Mill, Frodi’s Mill]
  emblem: stone-wheel
  summary: The mill that ground gold, then war, then the salt in the sea
  origin: Rolled out of the mountain by Fenja and Menja; given to Fróði by Hengikjöptr
  linkedIds: [frodi, fenja, menja]
  textLinks:
    - { name: Grótti }
  body: |
    Grótti ground out whatever was asked of it, but its stones were too big for anyone in Denmark to turn. [[prose-edda/skaldskaparmal/52/4]] King Fróði bought two strong slave women, Fenja and Menja, and had them grind gold, peace and happiness, with no more rest than the cuckoo keeps silent. [[prose-edda/skaldskaparmal/52/3]] [[prose-edda/skaldskaparmal/52/5]] They were of giant stock, and they ground out an army that killed him. [[poetic-edda/grottasongr/9]] [[poetic-edda/grottasongr/10]] [[prose-edda/skaldskaparmal/52/7]]
    In the poem their fury splits the stone. [[poetic-edda/grottasongr/23]] In the prose the victor, Mýsingr, takes the mill aboard and has them grind salt until the ship sinks, and that is how the sea became salt. [[prose-edda/skaldskaparmal/52/8]]
  source: Gróttasöngr; Skáldskaparmál

- id: aegishjalmr
  type: artefact
  category: treasure
  tradition: norse
  provenance: attested
  title: Ægishjálmr
  englishName: Helm of terror
  altNames: [Helm of Awe, Aegishjalmur, Ægishjálmur]
  emblem: barbute
  summary: The helmet of Fáfnir, feared by every living thing
  origin: Belonged to Hreiðmarr, and was taken by his son Fáfnir
  linkedIds: [fafnir, sigurdr, vegvisir]
  textLinks:
    - { name: helm of terror }
  body: |
    Fáfnir took from his murdered father a helmet that frightens all living things who see it. [[prose-edda/skaldskaparmal/47/2]] Wearing it, he thought himself stronger than everyone. Sigurðr, having just stabbed him, replies that the helm of terror protects no one where angry men must fight. [[poetic-edda/fafnismal/16]] [[poetic-edda/fafnismal/17]] He carries it off with the gold all the same. [[poetic-edda/fafnismal/44/1]]
    The eight-armed sign now known as the Helm of Awe shares the name but comes from Icelandic books of magic, written centuries after the Viking Age. There is no evidence that Vikings painted or wore it.
  source: Fáfnismál; Reginsmál; Skáldskaparmál

- id: skidbladnir
  type: artefact
  category: vessel
  tradition: norse
  provenance: attested
  title: Skíðblaðnir
  englishName: Skidbladnir
  altNames: [Skithblathnir]
  emblem: drakkar
  summary: Freyr’s ship, which always has a fair wind and folds into a pouch
  origin: Built by the dwarves called Ívaldi’s sons
  linkedIds: [freyr, sons-of-ivaldi, naglfar, longships]
  textLinks:
    - { name: Skíðblaðnir }
  body: |
    Skíðblaðnir is the best of ships, built by dwarves for Freyr. [[poetic-edda/grimnismal/43]] It has room for all the Æsir with their weapons, and as soon as the sail is hoisted it has a fair wind, wherever it is bound. Yet it is made of so many pieces, and so artfully, that it can be folded like a cloth and kept in a pouch. [[prose-edda/gylfaginning/43/2]]
    No surviving myth describes a voyage in it. In Ynglinga saga, Snorri makes Óðinn its owner.
  source: Grímnismál; Gylfaginning; Ynglinga saga

- id: naglfar
  type: artefact
  category: vessel
  tradition: norse
  provenance: attested
  title: Naglfar
  altNames: [Nail Ship]
  emblem: drakkar-dragon
  summary: The ship of dead men’s nails that is launched at Ragnarök
  origin: Made from the uncut nails of the dead
  fate: Floats free on the flood, steered by Hrymr
  linkedIds: [hrymr, loki, jormungandr, sons-of-muspell, ragnarok]
  textLinks:
    - { name: Naglfar }
  body: |
    Naglfar is the biggest of ships, and belongs to Múspell. [[prose-edda/gylfaginning/43/2]] It is made from the nails of the dead. Anyone who dies with uncut nails adds to its material, Snorri warns, and gods and men would both like it to be a long time in the making. It will float on the flood that the Miðgarðr Serpent raises, with the giant Hrymr at the helm. [[prose-edda/gylfaginning/51/5]]
    Völuspá says only that Naglfar breaks loose. [[poetic-edda/voluspa/50]] The next stanza has Loki steering a ship from the east, which may or may not be the same one. [[poetic-edda/voluspa/51]]
  source: Völuspá; Gylfaginning

- id: hringhorni
  type: artefact
  category: vessel
  tradition: norse
  provenance: attested
  title: Hringhorni
  altNames: [Baldr’s Ship]
  emblem: pyre
  summary: Baldr’s great ship, which became his funeral pyre
  linkedIds: [baldr, hyrrokkin, nanna, draupnir, ship-burial]
  textLinks:
    - { name: Hringhorni }
  body: |
    Hringhorni, Baldr’s ship, was the greatest of all ships. The gods meant to launch it and build his pyre on board, but could not move it, and had to send for the giantess Hyrrokkin. [[prose-edda/gylfaginning/49/10]] She shoved it out at the first heave, so that fire flew from the rollers and all the lands shook. [[prose-edda/gylfaginning/49/11]]
    Baldr was burned on it with his wife Nanna, whose heart had burst with grief, and with his horse and the ring Draupnir. [[prose-edda/gylfaginning/49/12]] [[prose-edda/gylfaginning/49/13]] The name probably refers to a ring on the prow.
  source: Gylfaginning
