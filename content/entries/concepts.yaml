- id: creation
  type: concept
  category: myth
  tradition: norse
  provenance: attested
  isMajor: true
  title: The creation
  altNames: [Creation myth, Beginning of the world, Cosmogony]
  pronunciation: kree-AY-shun
  emblem: frostfire
  summary: How ice met fire, and the gods built a world from a giant’s body
  linkedIds: [ginnungagap, ymir, audhumla, buri, odin, midgardr, askr-and-embla, ragnarok]
  body: |
    At first there was no sand, no sea, no earth and no sky, only a yawning gulf, and nowhere any grass. [[poetic-edda/voluspa/3]] The poems give the beginning in flashes like this. The connected story is Snorri’s, written in Christian Iceland in the thirteenth century.
    ## Ice and fire
    In his telling, venomous rivers froze and filled the north of Ginnungagap with rime, while sparks flew in from Múspellsheimr in the south. [[prose-edda/gylfaginning/5/2]] [[prose-edda/gylfaginning/5/3]] Where the heat met the frost it dripped, and the drops quickened into Ymir, first of the frost giants. [[prose-edda/gylfaginning/5/4]] A cow, Auðhumla, formed from the same thaw and fed him with four rivers of milk. [[prose-edda/gylfaginning/6/1]] She licked the salty stones, and in three days uncovered a man, Búri. [[prose-edda/gylfaginning/6/2]] His son Borr married a giant’s daughter, and their sons were Óðinn, Vili and Vé. [[prose-edda/gylfaginning/6/3]]
    ## A world from a body
    The brothers killed Ymir, and his blood drowned all the frost giants but Bergelmir and his household. [[prose-edda/gylfaginning/7/2]] His flesh became the earth, his blood the sea, his bones the mountains, his hair the trees and his skull the sky. [[poetic-edda/grimnismal/40]] From his eyelashes the gods made Miðgarðr for humankind, and from his brain the clouds. [[poetic-edda/grimnismal/41]] They put a dwarf under each corner of the sky, and set the flying sparks in it for lights. [[prose-edda/gylfaginning/8/4]]
    Völuspá tells it more gently, and mentions no killing. Borr’s sons raise up the lands, the sun shines on the stones, and the ground grows green. [[poetic-edda/voluspa/4]] Then the gods name night, morning, midday and evening, so that the years can be counted. [[poetic-edda/voluspa/6]]
    ## The first people
    Three gods find Askr and Embla on the land, feeble and without a fate. [[poetic-edda/voluspa/17]] Óðinn gives them breath, Hænir mind, and Lóðurr blood and healthy colour. [[poetic-edda/voluspa/18]] Snorri credits Borr’s sons instead, and says that the pair were shaped from two logs found on the seashore. [[prose-edda/gylfaginning/9/2]]
  source: Völuspá 3–6, 17–18; Grímnismál 40–41; Gylfaginning 5–9

- id: ragnarok
  type: concept
  category: myth
  tradition: norse
  provenance: attested
  isMajor: true
  title: Ragnarök
  englishName: Ragnarok
  altNames: [Ragnarøkkr, Twilight of the gods, Doom of the gods, End of the world]
  pronunciation: RAG-nah-rurk
  emblem: burning-tree
  summary: The last battle, the burning of the world and the green earth that follows
  linkedIds: [fimbulvetr, fenrir, jormungandr, surtr, vigridr, naglfar, vidarr, lif-and-lifthrasir]
  textLinks:
    - { name: Ragnarök }
  body: |
    Ragnarök means “the fate of the powers”. Snorri and Lokasenna use a slightly different word, ragnarøkkr, which gave us “twilight of the gods”. The gods know that it is coming, and go out to meet it all the same.
    ## The signs
    Brothers kill each other, in an age of axes and swords, wind and wolves. [[poetic-edda/voluspa/45]] Three winters come with no summer between. [[prose-edda/gylfaginning/51/2]] Wolves seize the sun and moon, the mountains fall, every fetter snaps, and Fenrir is loose. [[prose-edda/gylfaginning/51/4]] The Miðgarðr Serpent comes ashore, and the flood floats Naglfar, the ship of dead people’s nails. [[prose-edda/gylfaginning/51/5]] Surtr rides out of the split sky with the sons of Múspell, and Bifröst breaks under them. [[prose-edda/gylfaginning/51/7]] Heimdallr blows his horn, and Óðinn speaks with Mímir’s head. [[poetic-edda/voluspa/46]]
    ## The battle
    The hosts gather on the plain of Vígríðr. [[prose-edda/gylfaginning/51/8]] The wolf swallows Óðinn, and Víðarr avenges him by splitting its jaws. [[poetic-edda/vafthrudnismal/53]] In Völuspá he stabs it to the heart instead. [[poetic-edda/voluspa/55]] Freyr falls to Surtr, for lack of the sword that he gave away. [[prose-edda/gylfaginning/51/10]] Þórr kills the serpent, steps back nine paces and dies of its venom, while Týr and the hound Garmr kill each other. [[prose-edda/gylfaginning/51/11]] So do Heimdallr and Loki, and then Surtr flings fire over the earth. [[prose-edda/gylfaginning/51/13]] Those last two duels are found only in Snorri. The sun blackens, the stars vanish and the land sinks into the sea. [[poetic-edda/voluspa/57]]
    ## Afterwards
    The seeress sees the earth rise a second time, green, with an eagle hunting fish above the waterfalls. [[poetic-edda/voluspa/59]] Fields grow unsown, and Baldr returns to live beside Höðr, who killed him. [[poetic-edda/voluspa/62]] Víðarr and Váli survive, and Móði and Magni inherit Mjölnir. [[poetic-edda/vafthrudnismal/51]] Two humans, Líf and Lífþrasir, have hidden in a wood and lived on the morning dew. [[poetic-edda/vafthrudnismal/45]] In the grass lie the golden gaming pieces that the gods owned at the beginning. [[poetic-edda/voluspa/61]]
    How much this vision owes to the Christian Last Judgement is still debated. No source says that the cycle will repeat.
  source: Völuspá 44–62; Vafþrúðnismál 44–53; Gylfaginning 51–53

- id: aesir-vanir-war
  type: concept
  category: myth
  tradition: norse
  provenance: attested
  title: The Æsir–Vanir war
  altNames: [Aesir-Vanir war, War of the gods, First war]
  emblem: spears
  summary: The first war in the world, which ended with two families of gods joined
  linkedIds: [aesir, vanir, gullveig, kvasir, njordr, haenir, mimir]
  body: |
    Völuspá tells it in riddles. A woman called Gullveig is speared and burned three times in Óðinn’s hall, and still lives. [[poetic-edda/voluspa/21]] The gods debate whether to pay for the damage or share their offerings. [[poetic-edda/voluspa/23]] Óðinn shoots into the enemy army, the wall of the Æsir is broken, and the Vanir trample the plains. [[poetic-edda/voluspa/24]] That Gullveig was one of the Vanir, and the cause of the war, is an inference.
    Snorri is clearer about the peace. Both sides spat into one vat, and from the spittle the gods made wise Kvasir. [[prose-edda/skaldskaparmal/5/2]] Njörðr went to the Æsir as a hostage, in exchange for Hænir. [[prose-edda/gylfaginning/23/2]]
    Ynglinga saga 4 adds that Freyr came with Njörðr, and that Mímir went with Hænir. When the Vanir found that Hænir could decide nothing without his adviser, they cut off Mímir’s head and sent it back.
  source: Völuspá 21–24; Skáldskaparmál 5; Gylfaginning 23; Ynglinga saga 4

- id: death-of-baldr
  type: concept
  category: myth
  tradition: norse
  provenance: attested
  title: The death of Baldr
  altNames: [Death of Balder, Baldur’s death]
  emblem: broken-arrow
  summary: How the best-loved god was killed by the one thing that had sworn no oath
  linkedIds: [baldr, frigg, loki, hodr, mistletoe, hermodr, thokk, vali]
  body: |
    When Baldr dreamed of danger, Frigg took oaths from fire, water, iron, stones and all manner of things that they would spare him. [[prose-edda/gylfaginning/49/2]] The gods made a game of pelting him. [[prose-edda/gylfaginning/49/3]] But Loki, in disguise, learned that she had thought the mistletoe too young to swear. [[prose-edda/gylfaginning/49/5]] He guided the aim of blind Höðr, and Baldr fell dead. [[prose-edda/gylfaginning/49/7]]
    Hermóðr rode to Hel, who agreed to give Baldr up if everything in the world wept for him. [[prose-edda/gylfaginning/49/18]] Everything did, except a giantess named Þökk, who is supposed to have been Loki. [[prose-edda/gylfaginning/49/20]] [[prose-edda/gylfaginning/49/22]] [[prose-edda/gylfaginning/49/23]]
    That is Snorri’s account. Völuspá has the mistletoe, Höðr’s shot and an avenger one night old, but does not say that Höðr was blind or tricked. [[poetic-edda/voluspa/32]] It promises that both will return after Ragnarök. [[poetic-edda/voluspa/62]] In Saxo’s Gesta Danorum (book 3) the two are rivals for Nanna, and Balderus dies by the sword.
  source: Gylfaginning 49; Völuspá 31–33, 62; Saxo, Gesta Danorum 3

- id: nine-realms
  type: concept
  category: myth
  tradition: norse
  provenance: modern
  title: The nine realms
  altNames: [Nine worlds, Níu heimar]
  emblem: tree-roots
  summary: The number nine is ancient, but the familiar list and map are modern
  linkedIds: [yggdrasil, asgardr, midgardr, jotunheimr, vanaheimr, alfheimr, nidavellir, hel-realm]
  body: |
    “I remember nine worlds,” says the seeress. [[poetic-edda/voluspa/2]] The giant Vafþrúðnir has travelled through nine, [[poetic-edda/vafthrudnismal/43]] and Snorri says that Hel was given power over nine. [[prose-edda/gylfaginning/34/3]] But no medieval source lists them.
    The usual list is Ásgarðr, Vanaheimr, Álfheimr, Miðgarðr, Jötunheimr, Niðavellir or Svartálfaheimr, Múspellsheimr, Niflheimr and Hel. Each of those names is in the Eddas. Gathering them into a set of nine and mapping them on the tree is modern work, which goes back to the Icelandic scholar Finnur Magnússon in 1825.
    The sources do not even agree about the roots of Yggdrasil. In Grímnismál, Hel lives under one, the frost giants under the second and human beings under the third. [[poetic-edda/grimnismal/31]] Snorri runs them to the Æsir, the frost giants and Niflheimr. [[prose-edda/gylfaginning/15/2]] Any diagram, including the one in this app, is one reading among several.
  source: Völuspá 2; Vafþrúðnismál 43; Grímnismál 31; Gylfaginning 15, 34; Finnur Magnússon, 1825

- id: wyrd
  type: concept
  category: myth
  tradition: anglosaxon
  provenance: attested
  title: Wyrd
  englishName: Fate
  altNames: [Ørlög, Orlog, Web of Wyrd, Destiny]
  pronunciation: WUERD
  emblem: yarn
  summary: What comes to pass, and how a person should meet it
  linkedIds: [norns, urdr, urdarbrunnr, beowulf]
  body: |
    Old English wyrd comes from the verb “to become”: it is what happens. “Wyrd goes always as it must,” says Beowulf (line 455), yet he also says that it often spares an undoomed man if his courage holds (572–573). The writers who use the word were Christians, and the Old English Boethius (chapter 39) makes it the working out of God’s providence.
    The same word in Norse is Urðr, the name of one of the Norns, who lay down laws and choose lives for humankind. [[poetic-edda/voluspa/20]] At Helgi’s birth they twist the strands of fate and fasten them under the sky. [[poetic-edda/helgakvida-hundingsbana-1/3]] No one lives out the evening once they have given their verdict. [[poetic-edda/hamdismal/30]] What remains to the hero is how he behaves, and the name that he leaves. [[poetic-edda/havamal/76]]
    The idea of a web joining all actions, and the nine-line symbol sold as the “Web of Wyrd”, are modern.
  source: Beowulf 455, 572–573; Old English Boethius 39; Völuspá 20; Helgakviða Hundingsbana I; Hamðismál 30

- id: afterlife
  type: concept
  category: myth
  tradition: norse
  provenance: attested
  title: The afterlife
  altNames: [Death, Life after death, Realms of the dead]
  emblem: tumulus
  summary: Valhöll was only one of many places where the dead might go
  linkedIds: [valholl, folkvangr, hel-realm, ran, gimle, nastrond, draugar, ship-burial]
  body: |
    There was no single doctrine. Óðinn chooses men killed by weapons for Valhöll, [[poetic-edda/grimnismal/8]] but half of the slain are Freyja’s. [[poetic-edda/grimnismal/14]] Snorri sends those who die of sickness or old age to Hel, [[prose-edda/gylfaginning/34/3]] though Baldr goes there after a violent death, and sits in the seat of honour. [[prose-edda/gylfaginning/49/17]] Rán catches in her net those who go into the sea, [[prose-edda/skaldskaparmal/41/3]] and those who die virgins serve Gefjun. [[prose-edda/gylfaginning/35/2]]
    Many of the dead simply stay near home. Gróa can be woken at her burial mound to help her son. [[poetic-edda/grogaldr/1]] In Eyrbyggja saga 11 a shepherd sees the hill Helgafell open, and a drowned chieftain welcomed to the feast inside.
    Reward and punishment appear too: oath-breakers and murderers wade through heavy currents, [[poetic-edda/voluspa/39]] and the faithful live at Gimlé. [[poetic-edda/voluspa/64]] These passages may show Christian influence. Hávamál promises only that the judgement on each dead person never dies. [[poetic-edda/havamal/77]]
  source: Grímnismál; Gylfaginning; Skáldskaparmál; Völuspá; Grógaldr; Hávamál; Eyrbyggja saga 11

- id: fimbulvetr
  type: concept
  category: myth
  tradition: norse
  provenance: attested
  title: Fimbulvetr
  englishName: The Great Winter
  altNames: [Fimbulwinter, Fimbulvinter]
  pronunciation: FIM-bool-vet-r
  emblem: snowing
  summary: Three winters with no summer between, before the world ends
  linkedIds: [ragnarok, lif-and-lifthrasir, vafthrudnir]
  textLinks:
    - { name: Great Winter }
  body: |
    Óðinn asks the giant Vafþrúðnir which humans will be left alive when the famous Great Winter passes. [[poetic-edda/vafthrudnismal/44]] The answer is Líf and Lífþrasir, hidden in Hoddmímir’s wood. [[poetic-edda/vafthrudnismal/45]]
    Snorri makes it the herald of Ragnarök. Snow drives from every direction, the frosts are hard, the winds bite and the sun is of no use. Three such winters come together, and before them three others, filled with wars in which brothers kill each other for greed. [[prose-edda/gylfaginning/51/2]]
    The archaeologists Bo Gräslund and Neil Price (Antiquity, 2012) have argued that the myth remembers the years after AD 536, when a veil of dust, probably volcanic, dimmed the sun and many Scandinavian settlements were abandoned. It is an attractive idea, but it cannot be proved.
  source: Vafþrúðnismál 44–45; Gylfaginning 51; Gräslund and Price, “Twilight of the gods?”

- id: blot
  type: concept
  category: ritual
  tradition: norse
  provenance: attested
  isMajor: true
  title: Blót
  englishName: Sacrifice
  altNames: [Blot, Offering, Dísablót, Álfablót]
  pronunciation: BLOHT
  emblem: pouring-chalice
  summary: The offering and shared feast at the heart of Norse religion
  linkedIds: [sumbel, yule, sacred-places, disir, conversion, heathenry]
  body: |
    A blót was a gift to the gods or other powers, usually of animals, which the givers then ate together. It kept up a relationship, as gifts between people did. “A gift always looks for a return,” says Hávamál, and warns that it is better not to ask than to sacrifice too much. [[poetic-edda/havamal/145]] In Hyndluljóð, Freyja praises Óttarr for building her an altar of stones and reddening it with the blood of oxen. [[poetic-edda/hyndluljod/10]]
    ## What happened
    The fullest description is Snorri’s, in Hákonar saga góða 14. Farmers brought food and ale to the temple. Livestock and horses were killed, and the blood was caught in bowls and sprinkled with twigs over the altars, the walls and the people. The meat was boiled, and toasts were drunk: to Óðinn for victory and the king’s power, to Njörðr and Freyr for good harvests and peace, and to dead kinsfolk. Snorri wrote nearly three centuries after the events, and some details may be borrowed from the Bible.
    Archaeology confirms the feasting. At the hall of Hofstaðir in Iceland, excavators found the skulls of at least 23 cattle, which show that animals were beheaded and their heads displayed.
    ## When and to whom
    Ynglinga saga 8 names three yearly sacrifices: at the start of winter for a good year, at midwinter for growth, and at the start of summer for victory. There were also offerings to the dísir and the elves; the Christian poet Sigvatr complains in Austrfararvísur of being turned away from a farm that was holding an elf-sacrifice. Adam of Bremen (History 4.27), writing from hearsay in the 1070s, says that every nine years men as well as animals were killed at Uppsala and hung in a grove. Bede (De temporum ratione 15) records that the English called November Blodmonath, after the cattle offered then.
    ## Today
    The blót of modern Heathenry is a new rite inspired by these accounts. Most groups offer drink, bread or something made by hand, speak their thanks, pour the gift on the ground and share a meal.
  source: Hávamál 145; Hyndluljóð 10; Hákonar saga góða 14; Ynglinga saga 8; Adam of Bremen 4.27; Bede; Lucas and McGovern, “Bloody slaughter”

- id: seidr
  type: concept
  category: ritual
  tradition: norse
  provenance: attested
  isMajor: true
  title: Seiðr
  altNames: [Seidr, Seid, Seith, Norse magic, Sorcery]
  pronunciation: SAY-thr
  emblem: wizard-staff
  summary: The magic of seeing fate and bending minds, taught by Freyja
  linkedIds: [volva, freyja, odin, thorbjorg, gudridr, gullveig, galdr]
  body: |
    Seiðr was the most powerful and the most distrusted kind of Norse magic. Ynglinga saga (chapters 4 and 7) says that Freyja first taught it to the Æsir, and that it was customary among the Vanir. With it Óðinn could learn people’s fates, send death, bad luck or sickness, and take wit or strength from one person to give to another.
    ## A night in Greenland
    The fullest account is in Eiríks saga rauða. During a famine, a farmer invites the prophetess Þorbjörg to say when it will end. [[eiriks-saga-rauda/eiriks-saga-rauda/4/3]] She needs a woman who knows the songs called Varðlokur. [[eiriks-saga-rauda/eiriks-saga-rauda/4/10]] Only Guðríðr does, and as a Christian she at first refuses. [[eiriks-saga-rauda/eiriks-saga-rauda/4/11]] Then the women form a ring, Þorbjörg sits up on a platform, and Guðríðr sings. [[eiriks-saga-rauda/eiriks-saga-rauda/4/13]] The song draws many spirits, and things that were hidden become plain. [[eiriks-saga-rauda/eiriks-saga-rauda/4/14]] The scene was written in the thirteenth century by a Christian, so it cannot be read as an eyewitness report.
    ## Power and shame
    Elsewhere seiðr does more than foresee. Heiðr works it on people’s minds, [[poetic-edda/voluspa/22]] a sorceress skilled in it exchanges shapes with Signý, [[volsunga-saga/volsunga-saga/7/1]] and a poet says that Óðinn won Rindr by it. [[prose-edda/skaldskaparmal/9/15]]
    For men it carried a stigma. Ynglinga saga 7 says that so much unmanliness went with it that they could not practise it without shame, and that it was taught to priestesses. Loki throws this in Óðinn’s face: he worked seiðr on Sámsey, as seeresses do. [[poetic-edda/lokasenna/24]] Yet the chief of the gods practised it regardless.
    ## What we do not know
    No source gives the words of the songs, or instructions. Scholars have long compared seiðr with the shamanism of the neighbouring Sámi, and disagree about how close the likeness is. The trance and oracle rites that some Heathens call seiðr today are modern creations, built mainly on the Greenland scene, and are practised by people of any gender.
  source: Ynglinga saga 4, 7; Eiríks saga rauða 4; Völuspá 22; Lokasenna 24; Völsunga saga 7; Skáldskaparmál

- id: sumbel
  type: concept
  category: ritual
  tradition: germanic
  provenance: attested
  title: Sumbel
  altNames: [Symbel, Sumbl, Sumble, Bragarfull, Toasting]
  pronunciation: SUM-bel
  emblem: beer-horn
  summary: The formal drinking at which words of thanks and promise were spoken
  linkedIds: [blot, oaths, hospitality, beowulf, heathenry]
  body: |
    Old English symbel and Old Norse sumbl mean a feast, above all its drinking. What was said over the cup counted. In Beowulf (lines 611–641) Queen Wealhtheow carries it first to the king and then round the hall, and when it reaches Beowulf he vows to save her people or die there.
    Norse sources tell of the pledging cup, bragarfull. One Yule eve men laid their hands on a boar and swore over that cup, and Heðinn made a vow that he bitterly regretted. [[poetic-edda/helgakvida-hjorvardssonar/30/3]] In Ynglinga saga 36 an heir drinks it before he takes his father’s seat. Hávamál’s advice is to drink in measure, and say what is needed or be silent. [[poetic-edda/havamal/19]]
    The sumbel of modern Heathens, with three rounds for the gods, for the dead and for boasts or promises, is a twentieth-century arrangement of these materials.
  source: Beowulf 611–641; Helgakviða Hjörvarðssonar; Ynglinga saga 36; Hávamál 19

- id: galdr
  type: concept
  category: ritual
  tradition: norse
  provenance: attested
  title: Galdr
  englishName: Spell-song
  altNames: [Galdor, Galdrar, Charm, Incantation]
  pronunciation: GAL-dr
  emblem: lyre
  summary: Magic that was chanted, to heal, protect, bind or wake the dead
  linkedIds: [seidr, odin, runes, wodan, erce]
  body: |
    The word comes from gala, “to crow” or “to chant”, the verb that also ends “nightingale”. Óðinn is the father of spells, [[poetic-edda/baldrs-draumar/3]] and in Hávamál he lists those that he knows. One saves a burning hall, [[poetic-edda/havamal/152]] and another puts the sea to sleep. [[poetic-edda/havamal/154]] He never gives the words. Women chant too: Oddrún sings biting spells over a woman in labour, [[poetic-edda/oddrunargratr/7]] and dead Gróa stands on an earth-fast stone to sing protection over her son. [[poetic-edda/grogaldr/15]]
    Actual wordings survive from Germany and England. The first Merseburg Charm recalls how mighty women once picked at shackles, then commands the captive to leap free. [[charms/merseburg-charms/1]] The Nine Herbs Charm is to be sung into the patient’s mouth, into both ears and over the wound. [[charms/nine-herbs-charm/1/16]]
    No tunes are recorded. Intoning the names of the runes, often called galdr today, is a modern practice.
  source: Hávamál 146–154; Baldrs draumar; Oddrúnargrátr; Grógaldr; Merseburg Charms; Nine Herbs Charm

- id: volva
  type: concept
  category: ritual
  tradition: norse
  provenance: attested
  title: Völva
  englishName: Seeress
  altNames: [Volva, Vala, Spákona, Prophetess]
  pronunciation: VURL-vah
  emblem: cowled
  summary: The staff-bearing seeress whom farmers and gods alike consulted
  linkedIds: [seidr, thorbjorg, gullveig, odin, women-in-the-viking-age]
  body: |
    The name probably means “staff-bearer”. Þorbjörg, in Eiríks saga rauða, goes from feast to feast in winter, invited by people who want to know their fate or the prospects for the season. [[eiriks-saga-rauda/eiriks-saga-rauda/4/3]] She wears a dark blue cloak set with stones and a hood lined with white catskin, and carries a brass-mounted staff. [[eiriks-saga-rauda/eiriks-saga-rauda/4/5]]
    Even Óðinn needs such women. Völuspá, “the seeress’s prophecy”, is spoken at his wish, [[poetic-edda/voluspa/1]] and to learn the meaning of Baldr’s dreams he raises another from her grave. [[poetic-edda/baldrs-draumar/4]]
    A tenth-century woman buried at the fortress of Fyrkat in Denmark had an iron rod with bronze fittings, silver toe rings and a purse of poisonous henbane seeds. The National Museum of Denmark suggests that she was a seeress. The tradition may be far older: Tacitus (Histories 4.61 and 4.65) describes the prophetess Veleda, who gave her answers from a tower.
  source: Eiríks saga rauða 4; Völuspá; Baldrs draumar; National Museum of Denmark; Tacitus, Histories 4

- id: yule
  type: concept
  category: ritual
  tradition: norse
  provenance: attested
  title: Yule
  altNames: [Jól, Jol, Gēol, Giuli, Midwinter, Mōdraniht]
  emblem: fireplace
  summary: The midwinter feast of ale, vows and sacrifice
  linkedIds: [blot, sumbel, oaths, matronae, wheel-of-the-year]
  textLinks:
    - { name: Yule, except: [eiriks-saga-rauda] }
  body: |
    Hákonar saga góða 13 says that heathen Yule began on midwinter night and lasted three nights, until King Hákon, in the tenth century, moved it to coincide with Christmas. By his law everyone was to brew ale, and keep holiday while it lasted. Midwinter night probably fell in January; holding Yule on the solstice is a modern choice.
    It was a time for vows, sworn with hands laid on a sacrificial boar, [[poetic-edda/helgakvida-hjorvardssonar/30/3]] and for uncanny meetings: on Yule eve Heðinn met a troll woman riding a wolf. [[poetic-edda/helgakvida-hjorvardssonar/30/2]] A poet could call the gods themselves “Yule beings”. [[prose-edda/skaldskaparmal/68/5]]
    In England, Bede (De temporum ratione 15) says that December and January were both called Giuli, and that the year began on 25 December with the “night of the mothers”. The Yule log and the decorated tree are first recorded many centuries later, and cannot be shown to be pagan.
  source: Hákonar saga góða 13; Helgakviða Hjörvarðssonar; Skáldskaparmál; Bede, De temporum ratione 15

- id: sacred-places
  type: concept
  category: ritual
  tradition: germanic
  provenance: attested
  title: Sacred places
  altNames: [Hof, Hörgr, Temple, Grove, Sanctuary, Uppsala]
  emblem: circle-forest
  summary: Groves, stone altars, holy hills and halls where the gods were met
  linkedIds: [blot, nerthus, fosite, donar, landvaettir]
  body: |
    Tacitus (Germania 9) says that the Germans thought it unfitting to shut gods within walls, and consecrated woods and groves instead. Later sources add springs, stones and hills. In Eyrbyggja saga 4, Helgafell in Iceland is so holy that no one may look at it unwashed.
    Norse has the hörgr, an altar of piled stones, [[poetic-edda/hyndluljod/10]] and the hof, a temple, which was often a chieftain’s feasting hall as well. The gods build both when the world is new. [[poetic-edda/voluspa/7]] Violence was forbidden on holy ground: no one could avenge Baldr in the sanctuary where he fell. [[prose-edda/gylfaginning/49/8]]
    Adam of Bremen (History 4.26) describes a temple at Uppsala, decked with gold and housing images of three gods. He never saw it, and it has not been securely identified. But at Uppåkra in southern Sweden archaeologists have found a tall timber cult house, rebuilt on one spot for centuries, with tiny gold-foil figures in its post holes.
  source: Tacitus, Germania 9; Eyrbyggja saga 4; Hyndluljóð; Völuspá; Gylfaginning 49; Adam of Bremen 4.26; excavations at Uppåkra

- id: ship-burial
  type: concept
  category: ritual
  tradition: norse
  provenance: attested
  title: Ship burial
  altNames: [Viking funeral, Boat grave, Oseberg, Sutton Hoo]
  emblem: drakkar
  summary: Sending off the great dead in a ship, under a mound or in flames
  linkedIds: [hringhorni, scyld, afterlife, longships]
  body: |
    Most people had modest graves, but a few were given a ship. At Sutton Hoo in Suffolk, in the early seventh century, one about 27 metres long was buried with a king’s treasure. At Oseberg in Norway, in 834, two women were laid in a carved ship with a wagon, sledges, beds and horses. Others had a ship’s outline set round the grave in stones.
    The Arab envoy Ibn Fadlan (Risala) watched a chief of the Rus burned in his ship on the bank of the Volga in 922. An enslaved girl was abused and killed to go with him.
    The burning ship pushed out to sea belongs to myth and legend. Baldr’s pyre is built on Hringhorni, [[prose-edda/gylfaginning/49/10]] and King Haki sails off in flames in Ynglinga saga 23. Neither story has a flaming arrow. Whether the ship was meant for a voyage to the dead, or was a display of rank, we are not told.
  source: Excavations at Sutton Hoo and Oseberg; Ibn Fadlan, Risala; Gylfaginning 49; Ynglinga saga 23

- id: oaths
  type: concept
  category: ritual
  tradition: norse
  provenance: attested
  title: Oaths
  altNames: [Oath ring, Vows, Blood brothers]
  emblem: torc
  summary: Words sworn on a ring or a weapon, and the price of breaking them
  linkedIds: [var, sumbel, thing, ullr, nastrond]
  body: |
    Without written contracts, much rested on sworn words. Eyrbyggja saga 4 describes a ring kept in the temple, on which all oaths were to be sworn. The custom was real: the Anglo-Saxon Chronicle for 876 says that a Danish army swore peace to King Alfred on “the holy ring”, and then slipped away by night.
    People also swore by the things that their lives depended on. Völundr demands an oath by ship’s side and shield’s rim, horse’s shoulder and sword’s edge. [[poetic-edda/volundarkvida/33]] The goddess Vár hears the promises that women and men make to each other, and punishes those who break them. [[prose-edda/gylfaginning/35/5]]
    Swear no oath unless it is true, Sigrdrífa advises, for cruel branches grow from broken faith. [[poetic-edda/sigrdrifumal/23]] The gods set a poor example. Their vows are trodden down in Völuspá, [[poetic-edda/voluspa/26]] and Hávamál asks how Óðinn can be trusted after his oath on the ring. [[poetic-edda/havamal/110]]
  source: Eyrbyggja saga 4; Anglo-Saxon Chronicle 876; Völundarkviða; Sigrdrífumál; Völuspá; Hávamál; Gylfaginning 35

- id: vegvisir
  type: concept
  category: ritual
  tradition: norse
  provenance: modern
  title: Vegvísir
  englishName: Wayfinder
  altNames: [Vegvisir, Viking compass, Runic compass, Galdrastafur]
  pronunciation: VEG-vee-sir
  emblem: compass
  summary: An Icelandic charm against getting lost, first recorded in 1860
  linkedIds: [aegishjalmr, galdr, runes, longships]
  body: |
    The vegvísir, “way-shower”, is a figure of eight arms, each ending in a different pattern. It is often sold as a Viking compass, but it is neither Viking nor a compass, and its arms are not runes.
    Its earliest dated record is the Huld manuscript (ÍB 383 4to), a collection of signs and alphabets compiled by Geir Vigfússon in Akureyri in 1860, some eight hundred years after the Viking Age ended. A note beside it promises that whoever carries the sign will not lose the way in storms or bad weather, even where the road is unknown.
    It is one of the galdrastafir, the magical staves of Icelandic folk magic, which flourished in Christian times and owe much to European books of magic. The ring of runes often drawn round it is a recent addition. Its real history is a good one: a small charm for getting home, from a country where the weather could kill.
  source: Huld manuscript, ÍB 383 4to (1860)

- id: viking-life
  type: concept
  category: society
  tradition: norse
  provenance: attested
  isMajor: true
  title: Life in the Viking Age
  altNames: [Vikings, Viking Age, Daily life, Norsemen, Thralls]
  pronunciation: VY-king
  emblem: huts-village
  summary: A world of farmers, traders and slaves, of whom only some went raiding
  linkedIds: [longships, thing, hospitality, women-in-the-viking-age, conversion, runes, vinland]
  body: |
    The Viking Age is conventionally dated from the raid on Lindisfarne in 793 to the battle of Stamford Bridge in 1066, both recorded in the Anglo-Saxon Chronicle. A víkingr was a sea raider, not a member of a nation, and most Scandinavians never were one.
    ## The farm
    Most lived by livestock, barley and fish. A household shared one long room of timber or turf, with a fire down the middle and benches along the walls for sitting and sleeping. Summer went on hay and dairying, and spinning and weaving filled the year. Independence was prized: two goats and a poor roof of your own, says Hávamál, are better than begging. [[poetic-edda/havamal/36]] Combs are among the commonest finds, and a man was expected to arrive at the assembly washed and fed, however shabby his clothes. [[poetic-edda/havamal/61]]
    ## Slave, farmer and earl
    Rígsþula, a poem of uncertain date, pictures three ranks. The slave’s children dung the fields, herd goats and dig turf. [[poetic-edda/rigsthula/12]] The free farmer tames oxen, builds barns and drives the plough. [[poetic-edda/rigsthula/22]] The young earl rides, hunts, swims and learns his weapons. [[poetic-edda/rigsthula/35]] The poorest house serves a heavy loaf full of husks, [[poetic-edda/rigsthula/4]] and the richest has pork, roast birds and wine. [[poetic-edda/rigsthula/32]] Slavery was no poetic fiction. Captives were among the chief profits of raiding, and the Annals of Ulster for 871 record a great haul of them brought to Dublin.
    ## The wider world
    Traders met in towns such as Ribe, Hedeby, Birka and Kaupang, and paid in silver by weight. Many tens of thousands of coins from the Islamic world have been dug up in Sweden. Scandinavians served the emperor in Constantinople, ruled in York and Dublin, and settled Iceland from about 870 and Greenland from about 985. Wood cut with their metal tools at L’Anse aux Meadows in Newfoundland has been dated to 1021. Wherever they stayed they mixed with other peoples, and many of Iceland’s first women came from Ireland and Scotland.
    There is no evidence that they fought in horned helmets. That image was spread by nineteenth-century painters and opera costumes.
  source: Rígsþula; Hávamál; Anglo-Saxon Chronicle; Annals of Ulster; excavations at Hedeby, Birka and L’Anse aux Meadows

- id: kennings
  type: concept
  category: society
  tradition: norse
  provenance: attested
  title: Kennings
  altNames: [Kenning, Heiti]
  emblem: knot
  summary: Small riddles of poetry, in which a ship is the horse of the sea
  linkedIds: [skalds, eddas, mead-of-poetry, sif]
  body: |
    A kenning calls a thing by the name of something else, and adds a clue. Fire is “the ruin of branches”, [[poetic-edda/voluspa/52]] and ships are “sail-horses”. [[poetic-edda/sigrdrifumal/10]] English poets made them too: the sea is “the gannet’s bath”. [[rune-poems/old-english-rune-poem/25]]
    They can be nested. Snorri explains that battle is “spear-crash”, so a sword is “fire of the spear-crash”, and that the chain may run longer still. [[prose-edda/hattatal/2/2]] To solve one, start with the innermost pair and work outwards.
    Many need a story. Gold is “Sif’s hair” because Loki cropped her and had to replace it with gold, [[prose-edda/skaldskaparmal/43/1]] and poetry is “Kvasir’s blood” because the mead of poetry was brewed from it. [[prose-edda/skaldskaparmal/5/3]] [[prose-edda/skaldskaparmal/5/7]] Snorri wrote the myths down so that young poets could go on understanding such phrases. [[prose-edda/skaldskaparmal/8/1]] We owe much of Norse mythology to a figure of speech.
  source: Skáldskaparmál; Háttatal 2; Völuspá; Sigrdrífumál; Old English Rune Poem

- id: skalds
  type: concept
  category: society
  tradition: norse
  provenance: attested
  title: Skalds
  altNames: [Skáld, Skaldic poetry, Dróttkvætt, Poets]
  emblem: harp
  summary: Court poets who traded intricate praise for gold
  linkedIds: [kennings, bragi, mead-of-poetry, eddas, sagas]
  body: |
    Eddic poems are anonymous, but the skalds are not: we know their names, their patrons and their quarrels. The earliest whose verse survives is Bragi the Old, usually placed in the ninth century. From the late tenth century most were Icelanders, serving the kings and earls of the North.
    Their favourite form was dróttkvætt, “court metre”, with eight lines, usually of six syllables, bound by alliteration and by rhymes inside the line. [[prose-edda/hattatal/1/1]] [[prose-edda/hattatal/1/7]] They called their craft Óðinn’s gift and the drink of the Æsir. [[prose-edda/skaldskaparmal/6/7]]
    A poem could be worth a life. In Egils saga, Egill composes one overnight in praise of his enemy Eiríkr Bloodaxe, at York, and is allowed to keep his head. Snorri, in the prologue to Heimskringla, trusts such verse as history, since to credit a man to his face with deeds that everyone knew to be false would be mockery, not praise.
  source: Háttatal; Skáldskaparmál; Egils saga; prologue to Heimskringla

- id: eddas
  type: concept
  category: society
  tradition: norse
  provenance: attested
  title: The Eddas
  altNames: [Poetic Edda, Prose Edda, Elder Edda, Younger Edda, Codex Regius, Snorri Sturluson]
  emblem: open-book
  summary: The two Icelandic books that preserve most of Norse mythology
  linkedIds: [kennings, skalds, sagas, gylfi, conversion]
  body: |
    The Poetic Edda is a collection of anonymous poems about gods and heroes. Most survive in one small manuscript, the Codex Regius, written in Iceland in about 1270, from which eight leaves are missing. Bishop Brynjólfur Sveinsson acquired it in 1643 and later sent it to the king of Denmark; it came home in 1971. The poems are older than the book, some probably by centuries, but few can be dated with confidence.
    The Prose Edda is a handbook for poets, written in about 1220 by the chieftain Snorri Sturluson, who was killed in 1241. After a Prologue, Gylfaginning tells the myths, Skáldskaparmál explains poetic language and Háttatal displays the metres. The name Edda first belonged to this book, and its meaning is uncertain.
    Neither is scripture. Both were written down more than two centuries after Iceland became Christian, and Snorri warns his readers not to believe in the heathen gods, even as he asks that the stories not be forgotten. [[prose-edda/skaldskaparmal/8/1]]
  source: Codex Regius, GKS 2365 4to; Skáldskaparmál

- id: sagas
  type: concept
  category: society
  tradition: norse
  provenance: attested
  title: The sagas
  altNames: [Saga, Íslendingasögur, Fornaldarsögur, Heimskringla]
  emblem: book-pile
  summary: Medieval Iceland’s prose tales of settlers, kings and ancient heroes
  linkedIds: [eddas, skalds, thing, sigurdr, eirikr, vinland]
  body: |
    A saga is “something said”: a prose story, usually anonymous, and most often written in Iceland in the thirteenth or fourteenth century.
    The sagas of Icelanders, about forty in all, follow farming families through the feuds and lawsuits of roughly 870 to 1050. Njáls saga, Egils saga and Laxdæla saga are the most famous, and Eiríks saga rauða is one of them. The kings’ sagas, such as those in Snorri’s Heimskringla, tell the history of Norway. The legendary sagas, such as Völsunga saga, go back before the settlement to a world of dragons and Valkyries.
    The style is dry and exact. The narrator seldom says what anyone feels, and a dying man may remark only that broad spears are in fashion (Grettis saga 45). They read like eyewitness reports, but were written centuries after their events, so what they say of pagan custom needs checking against poetry and archaeology.
  source: Sagas of Icelanders; Heimskringla; Völsunga saga; Grettis saga 45

- id: thing
  type: concept
  category: society
  tradition: norse
  provenance: attested
  title: Þing
  englishName: The assembly
  altNames: [Thing, Althing, Alþingi, Þingvellir, Lawspeaker]
  pronunciation: THING
  emblem: stone-pile
  summary: The open-air meeting where free men made law and settled disputes
  linkedIds: [oaths, forseti, conversion, eirikr, viking-life]
  body: |
    At fixed places and seasons, free men met to hear the law, judge cases and do business. Tacitus (Germania 11) already describes such gatherings, where a proposal was approved by clashing spears. The word survives in Tynwald on the Isle of Man and Dingwall in Scotland.
    Iceland’s general assembly, the Alþingi, met each summer at Þingvellir from about 930 (Ari, Íslendingabók 2–3). According to the law book Grágás, the lawspeaker had to recite the whole law over three summers. There was no king and no police, so the winner of a case enforced the verdict himself. The heaviest penalty was outlawry: Eiríkr the Red was outlawed at a local assembly before he sailed in search of Greenland. [[eiriks-saga-rauda/eiriks-saga-rauda/2/6]] It was no democracy, since chieftains dominated it and women and slaves could not sit in judgement.
    The gods govern in the same way, holding court every day at Yggdrasil. [[prose-edda/gylfaginning/15/1]]
  source: Tacitus, Germania 11; Íslendingabók 2–3; Grágás; Eiríks saga rauða 2; Gylfaginning 15

- id: longships
  type: concept
  category: society
  tradition: norse
  provenance: attested
  title: Longships
  altNames: [Longship, Viking ship, Knörr, Knarr, Drakkar, Dragon ship]
  emblem: drakkar
  summary: Light, fast ships of oar and sail that made the Viking Age possible
  linkedIds: [viking-life, ship-burial, skidbladnir, vinland]
  body: |
    Norse ships were clinker-built: thin planks, split from the log, were overlapped and riveted into a shell that flexed with the sea. They had one square sail, usually of wool, and a steering oar on the right, the “steer-board” side.
    The longship was the warship, narrow and shallow enough to run up a beach or a river. Skuldelev 2, raised from Roskilde Fjord in Denmark, was about 30 metres long, had 60 oars and drew only a metre of water. Its tree rings show that it was built near Dublin in about 1042. Settlers and their cattle crossed the Atlantic in the knörr, a deeper, broader cargo ship.
    With no magnetic compass, crews steered by sun, stars, swell, birds and landmarks, and it could go badly. Of twenty-five ships that set out for Greenland one summer, fourteen arrived. [[eiriks-saga-rauda/eiriks-saga-rauda/2/13]] Sigrdrífa recommends carving runes on the prow and the rudder, and burning them into the oar. [[poetic-edda/sigrdrifumal/10]]
  source: Viking Ship Museum, Roskilde; Eiríks saga rauða 2; Sigrdrífumál 10

- id: hospitality
  type: concept
  category: society
  tradition: norse
  provenance: attested
  title: Hospitality
  altNames: [Guest, Guest-right, Gift-giving]
  emblem: wooden-door
  summary: What host and guest owed each other in a land without inns
  linkedIds: [odin, sumbel, viking-life]
  body: |
    Hávamál begins at a doorway, with a stranger coming in. He needs fire for his chilled knees, and food and clothes after crossing the mountain. [[poetic-edda/havamal/3]] He needs water, a towel, a friendly word and a hearing. [[poetic-edda/havamal/4]] A host should never mock a guest or a traveller, [[poetic-edda/havamal/132]] or drive him to the gate, and should treat the poor well. [[poetic-edda/havamal/135]]
    The guest has duties too. He should drink in measure, [[poetic-edda/havamal/19]] and know when to leave, since the loved one becomes loathed if he sits too long on another’s benches. [[poetic-edda/havamal/35]] Friendship is kept alive by repaying gift with gift. [[poetic-edda/havamal/42]]
    A host’s good name hung on it. Eiríkr the Red grew gloomy at the thought of giving his guests a poor Yule, until they offered him malt and grain from their own ship. [[eiriks-saga-rauda/eiriks-saga-rauda/7/8]] [[eiriks-saga-rauda/eiriks-saga-rauda/7/9]] Tacitus (Germania 21) had heard that the Germans thought it a sin to turn anyone from the door.
  source: Hávamál; Eiríks saga rauða 7; Tacitus, Germania 21

- id: women-in-the-viking-age
  type: concept
  category: society
  tradition: norse
  provenance: attested
  title: Women in the Viking Age
  altNames: [Viking women, Shield-maidens, Shieldmaiden]
  emblem: gem-necklace
  summary: Keepers of keys, makers of sails, settlers and, just possibly, warriors
  linkedIds: [gudridr, freydis, volva, valkyries, viking-life]
  body: |
    A free woman ran the household and its stores: the farmer’s bride in Rígsþula comes home hung with keys. [[poetic-edda/rigsthula/23]] Women made the cloth, from shirts to sails. They were not men’s equals in law. Under the Icelandic code Grágás a guardian arranged a woman’s marriage and men conducted her lawsuits, but she could own and inherit property, and divorce was possible. Enslaved women had almost no protection.
    Widows had the most freedom. Auðr the Deep-Minded had a ship built secretly in a forest in Caithness, [[eiriks-saga-rauda/eiriks-saga-rauda/1/5]] sailed to Iceland with twenty free men and claimed a whole district. [[eiriks-saga-rauda/eiriks-saga-rauda/1/6]] On the Dynna stone in Norway, Gunnvör records that she built a bridge in memory of her daughter.
    Shield-maidens appear in legend. [[poetic-edda/atlakvida/42]] In 2017, DNA showed that a person buried at Birka with weapons and two horses (grave Bj 581) was female. Whether she fought, and how unusual she was, is still debated.
  source: Rígsþula; Grágás; Eiríks saga rauða 1; Atlakviða; Dynna stone; Hedenstierna-Jonson and others, 2017

- id: conversion
  type: concept
  category: society
  tradition: norse
  provenance: attested
  title: The conversion
  altNames: [Christianisation, Christianity, Kristnitaka]
  emblem: viking-church
  summary: How the North became Christian, by persuasion, politics and force
  linkedIds: [thing, blot, eddas, leifr, donar, fosite]
  body: |
    It took centuries. Patrick preached in Ireland in the fifth century, and Augustine reached Kent in 597 (Bede, Ecclesiastical History 1.25). Charlemagne converted the Saxons by war. In about 965 Haraldr Bluetooth claimed on the Jelling stone to have made the Danes Christian. Norway was converted, often violently, under Óláfr Tryggvason and Óláfr Haraldsson, and parts of Sweden held out until about 1100.
    Iceland decided by arbitration, in 999 or 1000. Ari (Íslendingabók 7) tells how the heathen lawspeaker Þorgeirr lay under his cloak for a day and a night, then declared that all should be baptised, since to split the law was to split the peace. For a few years people might still sacrifice in secret.
    Families divided. In Greenland, says the saga, Þjóðhildr built a church and would no longer sleep with her heathen husband Eiríkr. [[eiriks-saga-rauda/eiriks-saga-rauda/5/13]] Yet the Church also brought book-writing, and it was Christians who preserved nearly every myth that we have.
  source: Bede, Ecclesiastical History; Jelling stone; Íslendingabók 7; Heimskringla; Eiríks saga rauða 5

- id: runes
  type: concept
  category: society
  tradition: germanic
  provenance: attested
  title: Runes
  altNames: [Futhark, Futhorc, Runic alphabet, Runestones]
  emblem: rune-stone
  summary: The letters of the Germanic peoples, used for memorials, messages and magic
  linkedIds: [odin, sigrdrifa, galdr, ogham, misuse-of-runes]
  body: |
    Runes are an alphabet, in use by the second century AD and probably modelled on Roman or related letters. The Elder Futhark had 24. The English and Frisians added more, while Scandinavians cut the row to 16 around the start of the Viking Age. Vikings therefore wrote in the Younger Futhark.
    Most inscriptions are practical: owners’ names, makers’ marks and memorials. Medieval sticks from Bryggen in Bergen carry business notes, prayers and love messages.
    They could also be magical. Óðinn takes them up, screaming, after nine nights on the tree, [[poetic-edda/havamal/138]] [[poetic-edda/havamal/139]] and Sigrdrífa teaches runes for victory [[poetic-edda/sigrdrifumal/6]] and for childbirth. [[poetic-edda/sigrdrifumal/9]]
    Rune readings are modern. Tacitus (Germania 10) describes lots cut from a tree and marked with signs, but does not call the signs runes. Spreads and reversed meanings are modelled on tarot, and were popularised, along with the blank rune, by Ralph Blum’s Book of Runes (1982).
  source: Runic inscriptions; Hávamál 138–139; Sigrdrífumál; Tacitus, Germania 10; Blum, The Book of Runes

- id: ogham
  type: concept
  category: society
  tradition: celtic
  provenance: attested
  title: Ogham
  altNames: [Ogam, Tree alphabet, Beith-luis-nin]
  pronunciation: OH-um
  emblem: menhir
  summary: Ireland’s first writing, cut in strokes along the edge of a stone
  linkedIds: [ogma, runes, druids, cu-chulainn]
  body: |
    Ogham has twenty original letters in four groups, each letter made of one to five strokes or notches on a line. On monuments the line is the edge of the stone, usually read from the bottom up. About four hundred such stones survive, mostly from the fifth to seventh centuries, in Ireland and in Wales, Cornwall, Devon, Scotland and the Isle of Man. Nearly all give just a name and a descent. The script is unrelated to runes, and its inventors probably knew Latin.
    The medieval Ogam Tract says that Ogma devised it, and that the first message was a warning to Lugh, cut on birch. In Táin Bó Cúailnge, Cú Chulainn halts an army with an ogham message on a hoop of wood.
    Medieval scholars explained all the letter names as trees or plants, though only some really are (McManus, A Guide to Ogam, 1991). The “Celtic tree calendar” was invented by Robert Graves in The White Goddess (1948).
  source: Ogham inscriptions; In Lebor Ogaim; Táin Bó Cúailnge; McManus, A Guide to Ogam; Graves, The White Goddess

- id: druids
  type: concept
  category: society
  tradition: celtic
  provenance: attested
  title: Druids
  altNames: [Druid, Druí, Derwydd]
  emblem: sickle
  summary: The priests, judges and teachers of Gaul, Britain and Ireland
  linkedIds: [modern-druidry, ogham, deirdre, taranis]
  body: |
    The druids left no writings, so we see them through conquerors and later Christians. Caesar (Gallic War 6.13–16) says that in Gaul they oversaw sacrifices, judged disputes and were excused from war and taxes. Pupils spent up to twenty years learning verses by heart, and were taught that the soul passes into another body. He adds that they officiated at human sacrifices and that some Gauls burned people in wicker figures, charges that suited an invader.
    Pliny (Natural History 16.95) is the only source for the white-robed priest who cuts mistletoe from an oak with a golden sickle. Tacitus (Annals 14.30) describes druids calling down curses on the shore of Anglesey as the Romans attacked, in about AD 60.
    In medieval Irish tales they are prophets and magicians at the courts of kings, like Cathbad, who foretells the ruin that Deirdre will bring (The Exile of the Sons of Uisliu). They did not build Stonehenge, which is some two thousand years older than the first mention of them.
  source: Caesar, Gallic War 6.13–16; Pliny, Natural History 16.95; Tacitus, Annals 14.30; Longes mac nUislenn

- id: heathenry
  type: concept
  category: revival
  tradition: norse
  provenance: modern
  isMajor: true
  title: Heathenry
  altNames: [Ásatrú, Asatru, Forn Sed, Fyrnsidu, Norse paganism, Heathenism]
  pronunciation: HEE-then-ree
  emblem: mighty-horn
  summary: The modern religion that honours the Norse and Germanic gods
  linkedIds: [blot, sumbel, landvaettir, eddas, hospitality, misuse-of-runes, wicca]
  body: |
    Heathenry is a modern religion inspired by the pre-Christian beliefs of Scandinavia, England and Germany. It is a revival, not a survival: organised worship of these gods ended in the Middle Ages. Some followers say Ásatrú, “faith in the Æsir”, a word formed in the nineteenth century. Others prefer Forn Sed or Fyrnsidu, “the old custom”.
    ## Beginnings
    Today’s movement arose in several countries around the early 1970s. In Iceland the farmer and poet Sveinbjörn Beinteinsson and a few others founded Ásatrúarfélagið on the first day of summer in 1972. The state recognised it in 1973, so that it could conduct legally binding ceremonies, and it now has several thousand members. There are Heathens across Europe, the Americas and Australasia, in small groups often called kindreds or hearths, and many who practise alone.
    ## Belief and practice
    There is no creed and no central authority. Some Heathens meet the gods as real persons, and others as powers of nature or as poetry. Most also honour their dead and the spirits of the land where they live. The Eddas are read as sources, not as commandments, and people differ over how closely to follow history and how freely to invent.
    The main rites are the blót, an offering, and the sumbel, a round of toasts. Daily practice may be no more than a shelf, a cup and a few words of thanks. For ethics, many turn to Hávamál, with its care for the guest [[poetic-edda/havamal/135]] and its belief that people are each other’s joy. [[poetic-edda/havamal/47]]
    ## Who it is for
    A minority, usually called folkish, would restrict the religion by ancestry, and some such groups are openly racist. That idea descends from nineteenth-century nationalism, not from the old sources, whose gods are themselves of mixed descent: Óðinn’s mother is a giant’s daughter. [[prose-edda/gylfaginning/6/3]] In 2016 many Heathen organisations signed Declaration 127, disowning one such group for discriminating by ethnicity, sexuality and gender identity. It is named after the stanza of Hávamál that tells you to treat any wrong that you see as your own concern. [[poetic-edda/havamal/127]] Inclusive groups welcome anyone, and say so plainly.
  source: Ásatrúarfélagið; Declaration 127; Hávamál; Gylfaginning 6

- id: wicca
  type: concept
  category: revival
  tradition: wiccan
  provenance: modern
  title: Wicca
  altNames: [Witchcraft, The Craft, Wiccan Rede, Gerald Gardner]
  emblem: pentacle
  summary: The modern religion of Pagan witchcraft, born in mid-century England
  linkedIds: [wheel-of-the-year, modern-druidry, heathenry, cernunnos]
  body: |
    Wicca was made public by Gerald Gardner, a retired civil servant, in Witchcraft Today (1954). He said that he had been initiated in 1939 into a surviving coven in the New Forest. Historians, notably Ronald Hutton in The Triumph of the Moon (1999), find no ancient witch religion behind it, and trace its sources to ceremonial magic, Freemasonry, folklore and Romantic poetry. Much of its best-loved liturgy was written or reshaped by Doreen Valiente.
    Most Wiccans honour a Goddess and a God. They cast a circle, call on air, fire, water and earth, and meet at the full moon and at eight seasonal festivals. Some are initiated into covens, and many work alone. Their best-known ethic, the Rede, allows you to do as you will provided that it harms no one.
    The name comes from the Old English word for a male witch. Wicca borrows Celtic and Germanic names freely, but it is a religion of its own.
  source: Gardner, Witchcraft Today; Hutton, The Triumph of the Moon

- id: modern-druidry
  type: concept
  category: revival
  tradition: celtic
  provenance: modern
  title: Modern Druidry
  altNames: [Druidism, Neo-Druidism, OBOD, Awen, Gorsedd]
  emblem: oak-leaf
  summary: A path of nature and poetry, three centuries in the making
  linkedIds: [druids, wheel-of-the-year, taliesin, ceridwen, wicca]
  body: |
    No line of teaching connects today’s Druids with the ancient ones. The revival began with antiquaries such as William Stukeley, whose Stonehenge (1740) wrongly credited them with the stone circles. The Ancient Order of Druids, a fraternal society, followed in 1781. In 1792 the Welsh stonemason and poet Iolo Morganwg held his first Gorsedd of bards on Primrose Hill in London, backing it with “ancient” lore that he had largely written himself. Ronald Hutton tells the story in Blood and Mistletoe (2009).
    Druidry as a nature spirituality grew in the twentieth century. Ross Nichols founded the Order of Bards, Ovates and Druids in 1964. Modern Druids meet in groups called groves, usually out of doors, keep eight seasonal festivals and seek awen, the Welsh word for poetic inspiration. Some are polytheists, some Christians and some of no religion. The Gorsedd of the Welsh National Eisteddfod is a cultural body, not a Pagan one.
  source: Hutton, Blood and Mistletoe; Stukeley, Stonehenge

- id: wheel-of-the-year
  type: concept
  category: revival
  tradition: wiccan
  provenance: modern
  title: Wheel of the Year
  altNames: [Sabbats, Eight festivals, Samhain, Imbolc, Beltane, Lughnasadh, Litha]
  emblem: cartwheel
  summary: Eight seasonal festivals, joined into one cycle in the 1950s
  linkedIds: [wicca, modern-druidry, yule, eostre, mabon, brigid, lugh]
  body: |
    The Wheel has a festival every six or seven weeks. Four are the Gaelic quarter days, which already divide the year in medieval Irish tales such as The Wooing of Emer. We know them as Samhain at the start of November, Imbolc in February, Beltane in May and Lughnasadh in August. Between them come the solstices and equinoxes, called Yule, Ostara, Litha and Mabon.
    No ancient people is known to have kept all eight. The cycle took shape in England in the 1950s, among Gerald Gardner’s witches, and was taken up by Ross Nichols’s Druids. By his own account, the American writer Aidan Kelly attached the names Ostara, Litha and Mabon in 1974. Litha is Bede’s name for the two midsummer months, and Mabon is a figure of Welsh story with no old link to the equinox.
    In the southern hemisphere many Pagans turn the Wheel by six months, so that each festival keeps its season.
  source: Tochmarc Emire; Bede, De temporum ratione 15; Hutton, The Triumph of the Moon; Aidan Kelly’s own account

- id: misuse-of-runes
  type: concept
  category: revival
  tradition: germanic
  provenance: modern
  title: Misuse of the runes
  altNames: [Hate symbols, Extremism, Nazi use of runes]
  emblem: cracked-shield
  summary: How racists borrowed a few runes, and why context matters
  linkedIds: [runes, heathenry]
  body: |
    In the early twentieth century, German and Austrian nationalists invented racial meanings for the runes. The Nazis took some as badges, above all the doubled s-rune of the SS, and neo-Nazis still use versions of Sowilo, Othala, Tiwaz and Algiz. In Germany, section 86a of the Criminal Code forbids public use of the insignia of Nazi and other banned organisations.
    Those meanings have no basis in the inscriptions or the rune poems. Most people who wear or study runes intend nothing of the kind, and the Anti-Defamation League’s database of hate symbols advises judging them in context. If you design with runes, avoid the doubled s-rune and the Othala with added feet.
  source: Anti-Defamation League, Hate on Display; German Criminal Code, section 86a
