- id: younger-fe
  script: younger
  glyph: ᚠ
  shortTwigGlyph: ᚠ
  name: Fé
  altNames: [Fe]
  transliteration: f
  sound: f as in fee, or v between vowels
  aett: 1
  group: Freyr’s ætt
  nameMeaning: Wealth
  keywords: Wealth, gold, rivalry
  history: |
    The first rune came through from the older futhark unchanged, and is the same in the long-branch and short-twig rows. Its name meant both livestock and money. The Norwegian poem says that wealth causes strife among kin, and sets beside it a wolf growing up in the forest. [[rune-poems/norwegian-rune-poem/1]] The Icelandic poem agrees, and adds two kennings for gold: the beacon of the flood-tide and the path of the serpent. [[rune-poems/icelandic-rune-poem/1]]
  meaning: Modern readers use it like Fehu, for money and livelihood, but often follow the Norse poems in asking what a gain may cost in goodwill within a family.
  poemPassageIds:
    - rune-poems/norwegian-rune-poem/1
    - rune-poems/icelandic-rune-poem/1
  relatedRuneIds: [elder-fehu, anglosaxon-feoh]
  linkedIds: [runes, fafnir, andvaranautr]
  source: Norwegian Rune Poem; Icelandic Rune Poem; Viking Age inscriptions

- id: younger-ur
  script: younger
  glyph: ᚢ
  shortTwigGlyph: ᚢ
  name: Úr
  altNames: [Ur]
  transliteration: u
  sound: u as in rule; also o, y, ø and w
  aett: 1
  group: Freyr’s ætt
  nameMeaning: Drizzle, or slag
  keywords: Drizzle, dross, refining
  history: |
    With only sixteen runes to go round, this one had to write most of the rounded vowels, and w as well. On the great Jelling stone it supplies both vowels of kunukR, “king”. The two poems disagree about its name. In Norway it is the slag that comes from bad iron, [[rune-poems/norwegian-rune-poem/2]] and in Iceland it is drizzle, which clouds weep and herdsmen hate. [[rune-poems/icelandic-rune-poem/2]]
  meaning: Some modern readers keep the wild ox of the older rune. Others work from the rain and the slag, and read it as cleansing, or as getting rid of what weakens you.
  poemPassageIds:
    - rune-poems/norwegian-rune-poem/2
    - rune-poems/icelandic-rune-poem/2
  relatedRuneIds: [elder-uruz, anglosaxon-ur]
  linkedIds: [runes]
  source: Norwegian Rune Poem; Icelandic Rune Poem; Viking Age inscriptions

- id: younger-thurs
  script: younger
  glyph: ᚦ
  shortTwigGlyph: ᚦ
  name: Þurs
  altNames: [Thurs, Thuris]
  transliteration: þ
  sound: th as in thorn or in this
  aett: 1
  group: Freyr’s ætt
  nameMeaning: Ogre, giant
  keywords: Giants, harm, hostile force
  history: |
    This rune wrote both th sounds, and begins the name of Þórr on the stones that ask him to hallow their runes. Its own name is a word for his enemies. Both poems say that the ogre brings suffering to women, [[rune-poems/norwegian-rune-poem/3]] and the Icelandic one makes him a crag-dweller and the husband of a giantess. [[rune-poems/icelandic-rune-poem/3]] Skírnir threatens to carve it when he curses Gerðr. [[poetic-edda/skirnismal/36]]
  meaning: It is read today as a raw, disruptive force, or as a sharp defence against one. Because of the curse in Skírnismál, many practitioners use it sparingly.
  poemPassageIds:
    - rune-poems/norwegian-rune-poem/3
    - rune-poems/icelandic-rune-poem/3
  relatedRuneIds: [elder-thurisaz, anglosaxon-thorn]
  linkedIds: [runes, giants, skirnir, gerdr]
  source: Norwegian Rune Poem; Icelandic Rune Poem; Viking Age inscriptions

- id: younger-oss
  script: younger
  glyph: ᚬ
  shortTwigGlyph: ᚭ
  name: Óss
  altNames: [Oss, Áss, Ass]
  transliteration: ą
  sound: nasal a as in French blanc, later o
  aett: 1
  group: Freyr’s ætt
  nameMeaning: God, or river mouth
  keywords: Óðinn, speech, passage
  history: |
    The old a-rune was named “god”, a word that had lost an n and kept a nasal vowel, so in the Viking Age the rune wrote nasal a. During the eleventh century it came to stand for o. The Icelandic poem takes the name as Óðinn, lord of Ásgarðr and Valhöll. [[rune-poems/icelandic-rune-poem/4]] The Norwegian poem understands another word óss, the river mouth through which most journeys pass. [[rune-poems/norwegian-rune-poem/4]]
  meaning: Modern users treat it as Óðinn’s rune, standing for eloquence and inspiration. The river mouth gives a second reading, as an opening through which things arrive and depart.
  poemPassageIds:
    - rune-poems/norwegian-rune-poem/4
    - rune-poems/icelandic-rune-poem/4
  relatedRuneIds: [elder-ansuz, anglosaxon-os, anglosaxon-ac, anglosaxon-aesc]
  linkedIds: [runes, odin, aesir]
  source: Norwegian Rune Poem; Icelandic Rune Poem; Viking Age inscriptions

- id: younger-reid
  script: younger
  glyph: ᚱ
  shortTwigGlyph: ᚱ
  name: Reið
  altNames: [Reid, Reidh, Ræið]
  transliteration: r
  sound: r, rolled as in Scots
  aett: 1
  group: Freyr’s ætt
  nameMeaning: Riding
  keywords: Riding, travel, effort
  history: |
    The r-rune kept its old shape and name. It is one of the commonest on memorial stones, where it begins the verb in the standard formula “raised this stone”. The Norwegian poem says that riding is worst for the horses, and pairs that with Reginn forging the best of swords. [[rune-poems/norwegian-rune-poem/5]] The Icelandic poem sums it up as bliss for the sitter, a swift journey and toil for the horse. [[rune-poems/icelandic-rune-poem/5]]
  meaning: Today it is a traveller’s sign, used for journeys and for getting under way. Readers who know the poems also ask who is bearing the weight of your progress.
  poemPassageIds:
    - rune-poems/norwegian-rune-poem/5
    - rune-poems/icelandic-rune-poem/5
  relatedRuneIds: [elder-raidho, anglosaxon-rad]
  linkedIds: [runes, reginn]
  source: Norwegian Rune Poem; Icelandic Rune Poem; Viking Age inscriptions

- id: younger-kaun
  script: younger
  glyph: ᚴ
  shortTwigGlyph: ᚴ
  name: Kaun
  altNames: [Kaunn]
  transliteration: k
  sound: k as in keep; also g and ng
  aett: 1
  group: Freyr’s ætt
  nameMeaning: Sore, boil
  keywords: Sore, vulnerability, healing
  history: |
    The small angle of the older futhark has here become a full stave with one branch. It wrote both k and g, so that King Gormr is kurmR on the older Jelling stone; from about 1000 a dot could be added to show g. The name means a sore. The Norwegian poem calls it the curse of children, [[rune-poems/norwegian-rune-poem/6]] and the Icelandic one the house of rotting flesh. [[rune-poems/icelandic-rune-poem/6]]
  meaning: Modern readers who use the Norse row take it as a sore point that needs attention and care. Many simply borrow the brighter English meaning, the torch.
  poemPassageIds:
    - rune-poems/norwegian-rune-poem/6
    - rune-poems/icelandic-rune-poem/6
  relatedRuneIds: [elder-kenaz, anglosaxon-cen]
  linkedIds: [runes]
  source: Norwegian Rune Poem; Icelandic Rune Poem; Viking Age inscriptions

- id: younger-hagall
  script: younger
  glyph: ᚼ
  shortTwigGlyph: ᚽ
  name: Hagall
  altNames: [Hagal, Hagl]
  transliteration: h
  sound: h as in hail
  aett: 2
  group: Hagal’s ætt
  nameMeaning: Hail
  keywords: Hail, cold, sudden change
  history: |
    The h-rune heads the second group, which is named after it. Its two old staves were reduced to one, crossed by a small x in the long-branch row and by a single short stroke in the short-twig row. The Norwegian poem calls hail the coldest of grains, and then declares that Christ shaped the ancient world. [[rune-poems/norwegian-rune-poem/7]] The Icelandic poem calls it the sickness of snakes, a kenning for winter. [[rune-poems/icelandic-rune-poem/7]]
  meaning: Its six-armed form reminds modern readers of a snow crystal. They take it as a sudden upset that passes, and sometimes as the seed of a new pattern.
  poemPassageIds:
    - rune-poems/norwegian-rune-poem/7
    - rune-poems/icelandic-rune-poem/7
  relatedRuneIds: [elder-hagalaz, anglosaxon-haegl]
  linkedIds: [runes]
  source: Norwegian Rune Poem; Icelandic Rune Poem; Viking Age inscriptions

- id: younger-naudr
  script: younger
  glyph: ᚾ
  shortTwigGlyph: ᚿ
  name: Nauðr
  altNames: [Naudr, Nauð, Naud]
  transliteration: n
  sound: n as in need
  aett: 2
  group: Hagal’s ætt
  nameMeaning: Need, hardship
  keywords: Need, toil, few choices
  history: |
    This rune wrote n, though carvers usually left it out before a related consonant, so that “land” could be spelt lat. Its stroke slopes down to the right, which tells it apart from the a-rune. The Norwegian poem says that need leaves scant choices, [[rune-poems/norwegian-rune-poem/8]] and the Icelandic poem calls it a slave woman’s longing. [[rune-poems/icelandic-rune-poem/8]] Sigrdrífa advises marking it on a fingernail against betrayal. [[poetic-edda/sigrdrifumal/7]]
  meaning: In present-day readings it marks a tight place and the grit that gets you through. Some draw it on a nail as a protective sign, in imitation of the Eddic verse.
  poemPassageIds:
    - rune-poems/norwegian-rune-poem/8
    - rune-poems/icelandic-rune-poem/8
  relatedRuneIds: [elder-nauthiz, anglosaxon-nyd]
  linkedIds: [runes, sigrdrifa]
  source: Norwegian Rune Poem; Icelandic Rune Poem; Viking Age inscriptions

- id: younger-iss
  script: younger
  glyph: ᛁ
  shortTwigGlyph: ᛁ
  name: Íss
  altNames: [Iss, Is]
  transliteration: i
  sound: i as in machine; also e and j
  aett: 2
  group: Hagal’s ætt
  nameMeaning: Ice
  keywords: Ice, stillness, crossing
  history: |
    A bare stave, this rune took over much of the work of the lost e-rune and j-rune as well as writing i. Late in the Viking Age a dot in the middle could mark it as e. The Norwegian poem calls ice a broad bridge, as frozen lakes and rivers were for winter travellers. [[rune-poems/norwegian-rune-poem/9]] The Icelandic poem makes it the bark of the river and the roof of the wave. [[rune-poems/icelandic-rune-poem/9]]
  meaning: "It is now read as a pause or a freeze in affairs. The image of the bridge adds a hopeful side: a hard season can open a route that was not there before."
  poemPassageIds:
    - rune-poems/norwegian-rune-poem/9
    - rune-poems/icelandic-rune-poem/9
  relatedRuneIds: [elder-isa, anglosaxon-is]
  linkedIds: [runes, niflheimr]
  source: Norwegian Rune Poem; Icelandic Rune Poem; Viking Age inscriptions

- id: younger-ar
  script: younger
  glyph: ᛅ
  shortTwigGlyph: ᛆ
  name: Ár
  altNames: [Ar]
  transliteration: a
  sound: a as in father; also æ
  aett: 2
  group: Hagal’s ætt
  nameMeaning: Good year, plenty
  keywords: Plenty, harvest, good seasons
  history: |
    This is the old j-rune with a new sound and a simpler shape. When Norse dropped the j from the start of its word for “year”, the rune followed its name and came to write a. The word meant a good season, the thing for which sacrifices were made. Both poems call it a blessing to men; the Norwegian one remembers open-handed King Fróði, [[rune-poems/norwegian-rune-poem/10]] and the Icelandic one a ripe field. [[rune-poems/icelandic-rune-poem/10]]
  meaning: Modern Heathens use it as a sign of prosperity earned in due season, often together with the old wish “til árs ok friðar”, for a good year and peace.
  poemPassageIds:
    - rune-poems/norwegian-rune-poem/10
    - rune-poems/icelandic-rune-poem/10
  relatedRuneIds: [elder-jera, anglosaxon-ger]
  linkedIds: [runes, frodi, freyr]
  source: Norwegian Rune Poem; Icelandic Rune Poem; Viking Age inscriptions

- id: younger-sol
  script: younger
  glyph: ᛋ
  shortTwigGlyph: ᛌ
  name: Sól
  altNames: [Sol]
  transliteration: s
  sound: s as in sun
  aett: 2
  group: Hagal’s ætt
  nameMeaning: Sun
  keywords: Sun, radiance, thaw
  history: |
    The s-rune closes the second group. In the long-branch row it is an upright zigzag, while short-twig carvers cut it down to half a stave. Its name is also that of the goddess of the sun. The Norwegian poem calls the sun the radiance of the lands, and its Christian author bows to what is holy. [[rune-poems/norwegian-rune-poem/11]] The Icelandic poem calls it the shield of the clouds and the grief of ice. [[rune-poems/icelandic-rune-poem/11]]
  meaning: Readers today take it as light, warmth and the melting of difficulties, and use it to honour the goddess Sól. It is used singly, as the doubled form is a Nazi emblem.
  poemPassageIds:
    - rune-poems/norwegian-rune-poem/11
    - rune-poems/icelandic-rune-poem/11
  relatedRuneIds: [elder-sowilo, anglosaxon-sigel]
  linkedIds: [runes, sol, misuse-of-runes]
  source: Norwegian Rune Poem; Icelandic Rune Poem; Viking Age inscriptions

- id: younger-tyr
  script: younger
  glyph: ᛏ
  shortTwigGlyph: ᛐ
  name: Týr
  altNames: [Tyr]
  transliteration: t
  sound: t as in top; also d and nd
  aett: 3
  group: Týr’s ætt
  nameMeaning: The god Týr
  keywords: Courage, pledges, law
  history: |
    The rune that heads the last group wrote both t and d, so King Haraldr is haraltr on his stone at Jelling. The short-twig form keeps only the left half of the arrowhead. Both poems identify the god by his missing hand, [[rune-poems/norwegian-rune-poem/12]] and the Icelandic one also calls him the wolf’s leftovers and the lord of temples, and equates him with Mars. [[rune-poems/icelandic-rune-poem/12]]
  meaning: It serves modern Heathens as the god’s own sign, worn or carved for courage, for a fair hearing and as a witness to promises that may be costly to keep.
  poemPassageIds:
    - rune-poems/norwegian-rune-poem/12
    - rune-poems/icelandic-rune-poem/12
  relatedRuneIds: [elder-tiwaz, anglosaxon-tir]
  linkedIds: [runes, tyr, fenrir]
  source: Norwegian Rune Poem; Icelandic Rune Poem; Viking Age inscriptions

- id: younger-bjarkan
  script: younger
  glyph: ᛒ
  shortTwigGlyph: ᛓ
  name: Bjarkan
  altNames: [Biarkan]
  transliteration: b
  sound: b as in birch; also p and mb
  aett: 3
  group: Týr’s ætt
  nameMeaning: Birch twig
  keywords: Birch, new leaf, youth
  history: |
    This rune wrote p as well as b, and could include a preceding m: the word kumbl, “monument”, is spelt kubl at Jelling. Its name is a derivative of björk, “birch”, hardly known except as the name of the rune. The Norwegian poem calls it the branch greenest in leaf. [[rune-poems/norwegian-rune-poem/13]] The Icelandic poem describes a little, youthful tree, although its Latin gloss means a fir. [[rune-poems/icelandic-rune-poem/13]]
  meaning: Modern practice connects it with spring, children and fresh starts, and with the cleansing birch whisk of the sauna. It is a common choice for naming gifts.
  poemPassageIds:
    - rune-poems/norwegian-rune-poem/13
    - rune-poems/icelandic-rune-poem/13
  relatedRuneIds: [elder-berkano, anglosaxon-beorc]
  linkedIds: [runes]
  source: Norwegian Rune Poem; Icelandic Rune Poem; Viking Age inscriptions

- id: younger-madr
  script: younger
  glyph: ᛘ
  shortTwigGlyph: ᛙ
  name: Maðr
  altNames: [Madr, Madhr]
  transliteration: m
  sound: m as in man
  aett: 3
  group: Týr’s ætt
  nameMeaning: Human being
  keywords: People, company, mortality
  history: |
    The m-rune lost one of its two staves and ended as a stem with raised branches, easily confused with the older futhark’s z-rune. Medieval Icelandic scribes used it as shorthand for maðr, “person”. The Norwegian poem calls man an increase of the soil, [[rune-poems/norwegian-rune-poem/14]] and the Icelandic poem adds that he is the joy of man and the adorner of ships. [[rune-poems/icelandic-rune-poem/14]]
  meaning: It is read now as friendship and shared humanity, with a reminder that life is short. Many see in it a person standing with uplifted arms.
  poemPassageIds:
    - rune-poems/norwegian-rune-poem/14
    - rune-poems/icelandic-rune-poem/14
  relatedRuneIds: [elder-mannaz, anglosaxon-mann]
  linkedIds: [runes, askr-and-embla]
  source: Norwegian Rune Poem; Icelandic Rune Poem; Viking Age inscriptions

- id: younger-logr
  script: younger
  glyph: ᛚ
  shortTwigGlyph: ᛚ
  name: Lögr
  altNames: [Logr, Laukr]
  transliteration: l
  sound: l as in lake
  aett: 3
  group: Týr’s ætt
  nameMeaning: Water
  keywords: Water, torrent, the sea
  history: |
    The l-rune is unchanged from the older futhark and alike in both Viking Age rows. Its name could mean the sea, a lake or any liquid. Each poem pictures it differently: the Norwegian has a torrent falling from a mountain, [[rune-poems/norwegian-rune-poem/15]] while the Icelandic has a welling lake, a wide cauldron and the ground on which fish travel. [[rune-poems/icelandic-rune-poem/15]]
  meaning: Modern readers give it the emotions and the imagination, sometimes calm and sometimes in spate. It is also carved as a charm for those who work or travel on water.
  poemPassageIds:
    - rune-poems/norwegian-rune-poem/15
    - rune-poems/icelandic-rune-poem/15
  relatedRuneIds: [elder-laguz, anglosaxon-lagu]
  linkedIds: [runes, aegir, ran, njordr]
  source: Norwegian Rune Poem; Icelandic Rune Poem; Viking Age inscriptions

- id: younger-yr
  script: younger
  glyph: ᛦ
  shortTwigGlyph: ᛧ
  name: Ýr
  altNames: [Yr]
  transliteration: R
  sound: a buzzing r at the end of words, later y
  aett: 3
  group: Týr’s ætt
  nameMeaning: Yew, bow
  keywords: Yew, bow, resilience
  history: |
    The last rune is the older z-rune turned upside down. It wrote a sound between z and r, transcribed R, which ends many Norse words. When that merged with ordinary r, the rune was reused for the vowel y. The Norwegian poem describes the yew, greenest of trees in winter, [[rune-poems/norwegian-rune-poem/16]] and the Icelandic poem the bent bow made from it. [[rune-poems/icelandic-rune-poem/16]] Its use as a “death rune” is a twentieth-century invention.
  meaning: Present-day readers take it as toughness, skill and good aim, and often link it with the archer god Ullr, whose home is called Yew Dales.
  poemPassageIds:
    - rune-poems/norwegian-rune-poem/16
    - rune-poems/icelandic-rune-poem/16
  relatedRuneIds: [elder-algiz, anglosaxon-eolhx, anglosaxon-yr]
  linkedIds: [runes, ullr, misuse-of-runes]
  source: Norwegian Rune Poem; Icelandic Rune Poem; Viking Age inscriptions
