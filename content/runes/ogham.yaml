- id: ogham-beith
  script: ogham
  glyph: ᚁ
  name: Beith
  altNames: [Beithe, Beth]
  transliteration: b
  sound: b as in birch
  group: Aicme Beithe
  nameMeaning: Birch
  keywords: Beginnings, cleansing, renewal
  history: |
    The first letter is one stroke to the right of the stem line, or below it on the page. Its name really is a tree, the birch. The word oghams, three Old Irish lists of riddling phrases for the letters, call it “withered foot with fine hair” and “greyest of skin”. The medieval Ogam Tract says that the first message ever written was seven of these strokes on a birch rod, warning Lugh that his wife would be carried off.
  meaning: Modern ogham readers take it as a fresh start and a clearing out of the old. Robert Graves made it the first month of his invented tree calendar in 1948.
  relatedRuneIds: [ogham-peith]
  linkedIds: [ogham, ogma, lugh]
  source: Bríatharogaim; Auraicept na n-Éces; Damian McManus, A Guide to Ogam (1991)

- id: ogham-luis
  script: ogham
  glyph: ᚂ
  name: Luis
  transliteration: l
  sound: l as in lake
  group: Aicme Beithe
  nameMeaning: Flame or herb (later rowan)
  keywords: Protection, insight, vitality
  history: |
    Two strokes to the right of the line write l. The name comes either from luise, “flame”, or from lus, “herb”, and the Old Irish riddling phrases for the letter support both: one is “lustre of the eye”, and others are “friend of cattle” and “sustenance of cattle”. Medieval commentators, who wanted every letter to be a tree, explained it as the rowan.
  meaning: Today it is the rowan letter, and draws on that tree’s place in folklore as a guard against enchantment. It is read as protection and clear judgement.
  linkedIds: [ogham]
  source: Bríatharogaim; Auraicept na n-Éces; Damian McManus, A Guide to Ogam (1991)

- id: ogham-fearn
  script: ogham
  glyph: ᚃ
  name: Fearn
  altNames: [Fern]
  transliteration: f
  sound: f as in fern, earlier w
  group: Aicme Beithe
  nameMeaning: Alder
  keywords: Shield, support, courage
  history: |
    Three strokes to the right of the line make the third letter. On the early stones it wrote a w sound, transcribed V, which later became f in Irish. The name means alder, like Welsh gwern. Its Old Irish kennings refer to things made from the wood: “vanguard of the warrior band” is a shield, and “container of milk” a pail.
  meaning: Modern readers see it as a shield and a firm footing, since alder lasts well in water. Following Robert Graves, many link it with the Welsh giant Brân.
  linkedIds: [ogham, bran-the-blessed]
  source: Bríatharogaim; Auraicept na n-Éces; Damian McManus, A Guide to Ogam (1991)

- id: ogham-sail
  script: ogham
  glyph: ᚄ
  name: Sail
  altNames: [Saille]
  transliteration: s
  sound: s as in sun
  group: Aicme Beithe
  nameMeaning: Willow
  keywords: Intuition, flexibility, feeling
  history: |
    Four strokes to the right of the line write s. The name is the Irish word for willow, related to Latin salix and English “sallow”. One of the old word oghams calls it “pallor of the lifeless”, probably for the colour of its leaves. The other two, “sustenance of bees” and “beginning of honey”, recall that its catkins are among the first food of spring.
  meaning: It is now associated with water, the moon and dreams, and is read as advice to bend with events and to trust what you feel.
  linkedIds: [ogham]
  source: Bríatharogaim; Auraicept na n-Éces; Damian McManus, A Guide to Ogam (1991)

- id: ogham-nion
  script: ogham
  glyph: ᚅ
  name: Nion
  altNames: [Nin, Nuin]
  transliteration: n
  sound: n as in need
  group: Aicme Beithe
  nameMeaning: Fork or loft (later ash)
  keywords: Connection, peace, weaving
  history: |
    Five strokes to the right complete the first group. The name probably meant a fork, and was also used for letters in general. Its kennings, “establishing of peace” and “boast of women”, were explained by medieval scholars as part of a weaver’s loom. They assigned it to the ash tree. The alphabet’s own Irish name, beith-luis-nin, includes it.
  meaning: "Modern practice treats it as the ash, and reads it as the links between things: how one action is woven into a larger pattern."
  linkedIds: [ogham]
  source: Bríatharogaim; Auraicept na n-Éces; Damian McManus, A Guide to Ogam (1991)

- id: ogham-uath
  script: ogham
  glyph: ᚆ
  name: Uath
  altNames: [Úath, hÚath, Huath]
  transliteration: h
  sound: h in manuscripts; first value uncertain
  group: Aicme hÚatha
  nameMeaning: Fear, horror (later hawthorn)
  keywords: Caution, thresholds, testing
  history: |
    One stroke to the left of the line opens the second group. Manuscripts give it the value h, but it is not found in the early inscriptions, and its original sound may have been y. The name means fear. The word oghams call it “assembly of packs of hounds”, “blanching of faces” and “most difficult at night”. Commentators made it the hawthorn, on account of the thorns.
  meaning: Readers today connect it with the lone fairy thorn that farmers will not cut, and take it as a call to pause, show respect and face what frightens you.
  linkedIds: [ogham, aos-si]
  source: Bríatharogaim; Auraicept na n-Éces; Damian McManus, A Guide to Ogam (1991)

- id: ogham-dair
  script: ogham
  glyph: ᚇ
  name: Dair
  altNames: [Duir]
  transliteration: d
  sound: d as in door
  group: Aicme hÚatha
  nameMeaning: Oak
  keywords: Strength, shelter, endurance
  history: |
    Two strokes to the left of the line write d. The name is the ordinary word for oak, found in place names such as Kildare and Derry, and early Irish law ranked the tree among the nobles of the wood. The Old Irish kennings honour it as the “most exalted tree”, and also as the material of the craftsman’s work.
  meaning: In modern use it means steady strength and the ability to shelter others. It is a favourite emblem of Druid groups, and holds midsummer in Graves’s tree calendar.
  linkedIds: [ogham, druids]
  source: Bríatharogaim; Auraicept na n-Éces; Damian McManus, A Guide to Ogam (1991)

- id: ogham-tinne
  script: ogham
  glyph: ᚈ
  name: Tinne
  transliteration: t
  sound: t as in top
  group: Aicme hÚatha
  nameMeaning: Bar of metal (later holly)
  keywords: Challenge, skill, tempering
  history: |
    Three strokes to the left of the line write t. The name means a bar or ingot of metal, and the word oghams bear that out, calling it “marrow of charcoal”, “one of three parts of a weapon” and “one of three parts of a wheel”. Medieval glossators took the last to mean holly wood, and so the letter got its tree.
  meaning: Most modern readers use the holly, and read it as a challenge met with spirit. Those who prefer the ingot speak of being tempered and of mastering a craft.
  linkedIds: [ogham, goibniu]
  source: Bríatharogaim; Auraicept na n-Éces; Damian McManus, A Guide to Ogam (1991)

- id: ogham-coll
  script: ogham
  glyph: ᚉ
  name: Coll
  transliteration: c
  sound: k as in keep
  group: Aicme hÚatha
  nameMeaning: Hazel
  keywords: Wisdom, poetry, inspiration
  history: |
    Four strokes to the left of the line write c, always hard. The name means hazel, like Welsh collen, and the kennings are affectionate: “fairest tree”, “friend of nutshells” and “sweetest tree”. In medieval Irish legend, hazels of wisdom drop their nuts into a well at the source of a great river, where salmon eat them.
  meaning: It is the letter of knowledge and poetic inspiration for modern readers, who take it as encouragement to study, and to get to the kernel of a matter.
  relatedRuneIds: [ogham-eamhancholl]
  linkedIds: [ogham, salmon-of-knowledge, boann]
  source: Bríatharogaim; Auraicept na n-Éces; Damian McManus, A Guide to Ogam (1991)

- id: ogham-ceirt
  script: ogham
  glyph: ᚊ
  name: Ceirt
  altNames: [Cert, Quert, Queirt]
  transliteration: q
  sound: kw as in queen
  group: Aicme hÚatha
  nameMeaning: Bush, or rag (later apple)
  keywords: Choice, beauty, refuge
  history: |
    Five strokes to the left wrote kw, transcribed Q. It is very common on the stones, in the word MAQI, “of the son”, but the sound later merged with c. The name is related to Welsh perth, “bush”. The word oghams understood it as a word for a rag, calling it “dregs of clothing”, and later commentators assigned it to the apple tree.
  meaning: Modern readers follow the apple, with its stories of Otherworld islands, and take the letter as love, health or a choice between good things.
  linkedIds: [ogham]
  source: Bríatharogaim; Auraicept na n-Éces; Damian McManus, A Guide to Ogam (1991)

- id: ogham-muin
  script: ogham
  glyph: ᚋ
  name: Muin
  transliteration: m
  sound: m as in man
  group: Aicme Muine
  nameMeaning: Neck (later vine)
  keywords: Voice, effort, harvest
  history: |
    One long stroke slanting across the line begins the third group and writes m. Irish had several words muin, meaning the neck or upper back, a trick, and love, and the kennings seem to play on them. “Strongest in exertion” and “path of the voice” both suit the neck. The medieval tree lists made it the vine, which is not native to Ireland.
  meaning: Today it is read as the vine or the bramble, and stands for gathering in, celebration and the loosened tongue that speaks the truth.
  linkedIds: [ogham]
  source: Bríatharogaim; Auraicept na n-Éces; Damian McManus, A Guide to Ogam (1991)

- id: ogham-gort
  script: ogham
  glyph: ᚌ
  name: Gort
  transliteration: g
  sound: g as in go
  group: Aicme Muine
  nameMeaning: Field (later ivy)
  keywords: Growth, persistence, nourishment
  history: |
    Two strokes across the line write g. The name is a common Irish word for a field, related to Welsh garth and Latin hortus, and still frequent in place names. The old kennings are plainly agricultural: “sweetest grass”, “suitable place for cows” and “sating of multitudes”. The link with ivy was made by medieval commentators.
  meaning: As ivy it is now read as tenacity and growth by a winding route. Readers who go back to the field take it as fertile ground that repays tending.
  linkedIds: [ogham]
  source: Bríatharogaim; Auraicept na n-Éces; Damian McManus, A Guide to Ogam (1991)

- id: ogham-ngeadal
  script: ogham
  glyph: ᚍ
  name: Ngéadal
  altNames: [nGéadal, Gétal, Ngetal]
  transliteration: ng
  sound: ng in manuscripts; earlier probably gw
  group: Aicme Muine
  nameMeaning: Wounding (later reed or broom)
  keywords: Healing, wounds, remedy
  history: |
    Three strokes across the line are given the value ng in manuscripts, but the letter probably first wrote gw, a sound that Irish lost. It has no certain use on the early stones. The name seems to be an old word for wounding or slaying. Its kennings are “beginning of slaying”, “raiment of physicians” and “sustenance of a leech”, that is, a doctor. Glossators made it broom or fern.
  meaning: Modern books usually call it the reed, following Robert Graves. It is read as healing and setting things in order, or as direct and well-aimed action.
  linkedIds: [ogham, dian-cecht]
  source: Bríatharogaim; Auraicept na n-Éces; Damian McManus, A Guide to Ogam (1991)

- id: ogham-straif
  script: ogham
  glyph: ᚎ
  name: Straif
  altNames: [Straiph, Sraib]
  transliteration: z
  sound: z in manuscripts; earlier perhaps st or sw
  group: Aicme Muine
  nameMeaning: Sulphur (later blackthorn)
  keywords: Hardship, change, secrets
  history: |
    Four strokes across the line wrote a sound that had merged with s before the manuscripts were written, perhaps st or sw. Scribes gave it the spare Latin value z. The name means sulphur, and the word oghams call it “strongest reddening”, “increase of secrets” and “seeking of clouds”. In the tree lists it became the blackthorn.
  meaning: Readers today take the blackthorn as a hard turn of events that cannot be avoided, and point out that its sloes sweeten after the frost.
  linkedIds: [ogham]
  source: Bríatharogaim; Auraicept na n-Éces; Damian McManus, A Guide to Ogam (1991)

- id: ogham-ruis
  script: ogham
  glyph: ᚏ
  name: Ruis
  transliteration: r
  sound: r as in run
  group: Aicme Muine
  nameMeaning: Redness (later elder)
  keywords: Endings, passion, maturity
  history: |
    Five strokes across the line end the third group and write r. The name comes from a word for red, and all three Old Irish kennings describe a face: “most intense blushing”, “reddening of faces” and “glow of anger”. Medieval scholars attached it to the elder tree, whose berries give a red juice.
  meaning: As the elder it is the last month of Graves’s tree calendar, and is read as an ending with a beginning in it. Some readers add shame or anger that needs airing.
  linkedIds: [ogham]
  source: Bríatharogaim; Auraicept na n-Éces; Damian McManus, A Guide to Ogam (1991)

- id: ogham-ailm
  script: ogham
  glyph: ᚐ
  name: Ailm
  altNames: [Ailim]
  transliteration: a
  sound: a as in father
  group: Aicme Ailme
  nameMeaning: Uncertain (later pine or fir)
  keywords: Perspective, wonder, first breath
  history: |
    The vowels are notches or short strokes on the line itself, and one notch is a. The meaning of the name is uncertain, though it was explained as a pine or fir. The kennings ignore trees and describe the sound “ah”. It is the “loudest groan”, and the beginning of an answer or of a call.
  meaning: Modern readers picture a tall fir and take it as the long view. The cross in a circle sold as an “ailm” symbol is a modern design and not this letter.
  linkedIds: [ogham]
  source: Bríatharogaim; Auraicept na n-Éces; Damian McManus, A Guide to Ogam (1991)

- id: ogham-onn
  script: ogham
  glyph: ᚑ
  name: Onn
  altNames: [Ohn]
  transliteration: o
  sound: o as in more
  group: Aicme Ailme
  nameMeaning: Ash tree (later furze)
  keywords: Movement, gathering, energy
  history: |
    Two notches write o. The name is the old Irish word for the ash tree, matching Welsh onn. It fell out of everyday use, and medieval commentators, who had already given the ash to another letter, explained this one as furze. Its kennings, such as “wounder of horses” and “smoothest of craftsmanship”, suit things made of ash wood.
  meaning: It is generally read now as gorse, which flowers nearly all year and draws the bees, and so as hope and the gathering of what you need.
  relatedRuneIds: [ogham-or]
  linkedIds: [ogham]
  source: Bríatharogaim; Auraicept na n-Éces; Damian McManus, A Guide to Ogam (1991)

- id: ogham-ur
  script: ogham
  glyph: ᚒ
  name: Úr
  altNames: [Ur, Úir, Ura]
  transliteration: u
  sound: u as in rule
  group: Aicme Ailme
  nameMeaning: Earth, soil (later heather)
  keywords: Earth, belonging, healing
  history: |
    Three notches write u. The name is the word for earth or clay, and the word oghams follow the soil through its uses: it is “in cold dwellings”, the “propagation of plants” and the “shroud of a lifeless one”. The medieval scholars who turned the alphabet into a wood assigned this letter to heather.
  meaning: Modern readers mostly use the heather, for luck, love and restoring solitude. Others take the older sense, and read it as the ground that feeds and receives us.
  relatedRuneIds: [ogham-uilleann]
  linkedIds: [ogham]
  source: Bríatharogaim; Auraicept na n-Éces; Damian McManus, A Guide to Ogam (1991)

- id: ogham-eadhadh
  script: ogham
  glyph: ᚓ
  name: Eadhadh
  altNames: [Edad, Eadha, Edhadh]
  transliteration: e
  sound: e as in bed
  group: Aicme Ailme
  nameMeaning: Unknown (later aspen)
  keywords: Discernment, nerve, sensitivity
  history: |
    Four notches write e. The name has no known meaning, and may have been made up as a rhyming partner for that of the next letter. Its kennings are obscure too, and include “discerning tree” and “exchange of friends”. Medieval glosses identify it with the aspen, whose Irish name, crithach, means the trembling one.
  meaning: From the aspen’s shaking leaves, today’s readers take it as fear that can be lived through, and as a fine ear for what is in the wind.
  relatedRuneIds: [ogham-eabhadh]
  linkedIds: [ogham]
  source: Bríatharogaim; Auraicept na n-Éces; Damian McManus, A Guide to Ogam (1991)

- id: ogham-iodhadh
  script: ogham
  glyph: ᚔ
  name: Iodhadh
  altNames: [Idad, Idho, Ioho]
  transliteration: i
  sound: i as in machine
  group: Aicme Ailme
  nameMeaning: Unknown (later yew)
  keywords: Age, memory, continuity
  history: |
    Five notches write i, the last of the original twenty letters. It ends a great many words on the stones, because names there are given in the possessive form. The letter’s name is not an ordinary word, but may be a reshaping of an old one for the yew. The kennings “oldest tree” and “fairest of the ancients” point the same way.
  meaning: In modern readings the yew stands for ancestors, great age and what continues through every ending. It is often taken to mark the close of a cycle.
  relatedRuneIds: [ogham-ifin]
  linkedIds: [ogham]
  source: Bríatharogaim; Auraicept na n-Éces; Damian McManus, A Guide to Ogam (1991)

- id: ogham-eabhadh
  script: ogham
  glyph: ᚕ
  name: Éabhadh
  altNames: [Ébad, Eabhadh, Ebad, Koad]
  transliteration: ea
  sound: e or ea; on early stones also k
  group: Forfeda
  nameMeaning: Unknown (later aspen)
  keywords: Salmon, wisdom, the grove
  history: |
    This cross on the stem line is the first of the forfeda, or extra letters, and the only one at all common on the early stones. There it writes either e or a k sound, notably in the word KOI, probably “here”. Manuscripts use it for ea. The kennings “fair-swimming letter” and “fairest fish” point to a word for salmon, though a gloss makes it the aspen.
  meaning: Many modern sets leave out the extra letters. Where it is used, it is read as the salmon of wisdom or, under the name Koad, as a sacred grove.
  relatedRuneIds: [ogham-eadhadh]
  linkedIds: [ogham, salmon-of-knowledge]
  source: Bríatharogaim; Auraicept na n-Éces; Damian McManus, A Guide to Ogam (1991)

- id: ogham-or
  script: ogham
  glyph: ᚖ
  name: Ór
  altNames: [Or, Óir, Oir]
  transliteration: oi
  sound: oi, or long o
  group: Forfeda
  nameMeaning: Gold
  keywords: Gold, worth, delight
  history: |
    The second extra letter is a ring or diamond on the line. It belongs to the learned ogham of the manuscripts more than to the early stones, and is given the value oi. The name is the Irish word for gold, borrowed from Latin aurum, and its kennings are “most venerable substance” and “splendour of form”. A medieval gloss assigns it the spindle tree or ivy.
  meaning: Modern readers who include it take it as prosperity and true worth or, from the spindle tree, as the satisfaction of finishing a piece of work.
  relatedRuneIds: [ogham-onn]
  linkedIds: [ogham]
  source: Bríatharogaim; Auraicept na n-Éces; Damian McManus, A Guide to Ogam (1991)

- id: ogham-uilleann
  script: ogham
  glyph: ᚗ
  name: Uilleann
  altNames: [Uilen, Uillend, Uilleand]
  transliteration: ui
  sound: ui, or long u
  group: Forfeda
  nameMeaning: Elbow
  keywords: Bend, flexibility, seeking
  history: |
    The third extra letter is drawn as a hook or curl on one side of the line, and was given the value ui. Its name means elbow, the same word as in the Irish uilleann pipes, and suits its bent shape. One kenning is simply “great elbow”. Another, “fragrant tree”, goes with the medieval gloss that makes it honeysuckle.
  meaning: In present-day use it is usually the honeysuckle, read as following a scent to something hidden. The elbow suggests a change of direction to some readers.
  relatedRuneIds: [ogham-ur]
  linkedIds: [ogham]
  source: Bríatharogaim; Auraicept na n-Éces; Damian McManus, A Guide to Ogam (1991)

- id: ogham-ifin
  script: ogham
  glyph: ᚘ
  name: Ifín
  altNames: [Ifin, Iphín, Pín]
  transliteration: ia
  sound: ia or io; earlier p
  group: Forfeda
  nameMeaning: Uncertain (gooseberry or thorn)
  keywords: Sweetness, taste, discovery
  history: |
    This lattice of crossed strokes was first called pín and wrote p, a sound that the earliest Irish lacked and later needed for Latin loanwords. When grammarians made all the extra letters into diphthongs, it was renamed and given a new value. The kennings are “sweetest tree” and “most wonderful taste”, and a gloss explains it as the gooseberry or a thorn.
  meaning: It is little used in divination. Those who do include it read the gooseberry as sweetness found among prickles, and some books give it to the pine or beech.
  relatedRuneIds: [ogham-peith, ogham-iodhadh]
  linkedIds: [ogham]
  source: Bríatharogaim; Auraicept na n-Éces; Damian McManus, A Guide to Ogam (1991)

- id: ogham-eamhancholl
  script: ogham
  glyph: ᚙ
  name: Eamhancholl
  altNames: [Emancholl, Eamhancoll]
  transliteration: ae
  sound: ae; earlier ch as in loch
  group: Forfeda
  nameMeaning: Twin of hazel
  keywords: Doubling, weariness, release
  history: |
    The name means “twinned coll” and describes the sign, in which the four strokes of the letter c are crossed by four more. It seems first to have written ch, and was later used for x and for the diphthong ae. Its kennings have nothing to do with plants. They describe a sound, the groan of someone who is sick or tired.
  meaning: Modern books disagree about it, offering the witch hazel, the beech or the sea. Readers who start from the kennings take it as a sign to rest and seek care.
  relatedRuneIds: [ogham-coll]
  linkedIds: [ogham]
  source: Bríatharogaim; Auraicept na n-Éces; Damian McManus, A Guide to Ogam (1991)

- id: ogham-peith
  script: ogham
  glyph: ᚚ
  name: Peith
  altNames: [Peithe, Peithbog, Beithe bog]
  transliteration: p
  sound: p as in pot
  group: Forfeda
  nameMeaning: Soft beith
  keywords: Late addition, soft b
  history: |
    This is the latest of the letters, a single stroke lying parallel to the stem line. It was added in the manuscript tradition to write p, after the earlier p-letter had been turned into a vowel sign. Its name is modelled on beith, and it is also called “soft beith”, since p was thought of as a softened b. It has no word oghams.
  meaning: It has no traditional meaning and is missing from most modern sets. A few writers, following Robert Graves, connect it with the dwarf elder or guelder rose.
  relatedRuneIds: [ogham-beith, ogham-ifin]
  linkedIds: [ogham]
  source: Bríatharogaim; Auraicept na n-Éces; Damian McManus, A Guide to Ogam (1991)
