method: The English was translated for Runestead by a language model.
collection:
  title: Charms
  englishTitle: Spells for field, wound and fetter
  emblem: herbs-bundle
  textNoun: texts
  introduction: "These are working texts: words to be said over a barren field, a poisoned wound, a prisoner’s bonds or a lame horse. Two come from Anglo-Saxon England and the last pair from Germany. Christian scribes copied them all, and the English ones mix the Mass and the Lord’s Prayer with an appeal to Mother Earth and a memory of Woden. Little else lets us hear the older gods named in the languages of England and Germany. They are given here as history: nothing in them is medical advice."
  about: |-
    The English charms are translated from the Complete Corpus of Anglo-Saxon Poetry at sacred-texts.com, and the Merseburg charms from an unpunctuated transcription of uncertain origin.
    The English was translated for Runestead by a language model. A second model pass checked it against the originals, and the Nine Herbs Charm also against Oswald Cockayne’s translation of 1866. No published translation was available for the others. No scholar has reviewed it.
    Only these charms are included, out of the many that survive.
texts:
  - file: 01-aecerbot.txt
    title: Æcerbot
    englishTitle: The Field Remedy
    altNames: [Aecerbot, Acerbot, For Unfruitful Land, Field Blessing, Land Ceremonies Charm, Erce]
    emblem: plow
    chapterCount: 1
    introduction: These are instructions for healing farmland that has failed or been bewitched. The ritual begins before dawn with four turfs cut from the edges of the land, takes them to church for four masses, and ends with a loaf laid under the first furrow. It needs a priest and is full of Christian prayer, yet it also calls on “Erce, mother of earth” and greets the soil as the mother of men. How much of that is older than the conversion is disputed. The Old English text survives in one eleventh-century copy, in the British Library manuscript Cotton Caligula A. vii.
    edition: Translated from the Old English text in the Complete Corpus of Anglo-Saxon Poetry, at sacred-texts.com.
    verification: No published translation was available to check it against, so a second model pass checked it twice against the original. No scholar has reviewed it.
    textNote: The original is unnumbered, and its division into passages here is the translation’s own. The Latin prayers are translated along with the Old English. No published translation was available for checking.
  - file: 02-nine-herbs-charm.txt
    title: The Nine Herbs Charm
    englishTitle: The Nine Herbs Charm
    altNames: [Nigon Wyrta Galdor, Nine Worts Galdor, Lay of the Nine Herbs, Nine Plants Spell, Lacnunga]
    emblem: herbs-bundle
    chapterCount: 1
    introduction: A healer speaks to the plants one by one, reminding each of its past victories, and then turns them against poisons of every colour. In the middle Woden strikes a serpent into nine pieces with nine twigs, one of only two places where Old English poetry names him; a little later Christ stands over all sickness. A recipe for the salve follows, with directions to sing the charm into the patient’s mouth, ears and wound. It comes from Lacnunga, a collection of remedies copied around the year 1000 (British Library, Harley 585). It is a historical text and not medical advice.
    edition: Translated from the Old English text in the Complete Corpus of Anglo-Saxon Poetry, at sacred-texts.com.
    verification: A second model pass checked it against the original and Oswald Cockayne’s translation of 1866. No scholar has reviewed it.
    textNote: The original is unnumbered, and its division into passages here is the translation’s own. Several lines are corrupt, and not all of the nine plants can be identified.
  - file: 03-merseburg-charms.txt
    title: The Merseburg Charms
    englishTitle: The Merseburg Charms
    altNames: [Merseburger Zaubersprüche, Merseburg Incantations, Merseburg Spells]
    emblem: horse-head
    stanzaCount: 2
    introduction: These two short spells are the only openly pagan poems that survive in Old High German. Each tells of a time when the magic worked and then gives the command itself. In the first, women called Idisi bind an army and loosen a prisoner’s chains. In the second, Wodan heals a horse’s injured foot with the words “bone to bone, blood to blood”, a formula that folk healers in northern Europe were still using many centuries later. They were written into a Christian book in the ninth or tenth century and found in the cathedral library at Merseburg in 1841.
    edition: Translated from an unpunctuated transcription of the Old High German, whose editor is not known.
    verification: No published translation was available to check it against, so a second model pass checked it twice against the original. No scholar has reviewed it.
    textNote: The source is an unpunctuated transcription of uncertain provenance, so the punctuation is the translation’s own. No published translation was available for checking.
