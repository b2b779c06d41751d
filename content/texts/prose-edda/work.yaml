method: The English was translated for Runestead by a language model.
collection:
  title: Prose Edda
  englishTitle: Snorri Sturluson’s handbook for poets
  altNames: [Snorra Edda, Younger Edda]
  emblem: tree-roots
  textNoun: parts
  introduction: Around 1220 the Icelandic chieftain Snorri Sturluson wrote a handbook to keep the old art of poetry alive. Its images depended on myths that a Christian country was forgetting, so he retold the myths too, and in doing so left the only connected account of them that we have. The Prologue explains the gods as kings from Troy. Gylfaginning tells their story from creation to Ragnarök. Skáldskaparmál explains the language of poets, with more tales and hundreds of quoted verses, and Háttatal displays the metres. Begin with Gylfaginning, and remember that its author wrote two centuries after Iceland’s conversion.
  about: |-
    Translated from the Old Norse text edited by Guðni Jónsson, as transcribed at heimskringla.no. The chapter headings are Runestead’s own.
    The English was translated for Runestead by a language model. A second model pass checked it against the original and Arthur Gilchrist Brodeur’s translation of 1916, which lacks Háttatal. No scholar has reviewed it.
    This edition names the poems Haustlöng and Þórsdrápa without quoting them whole, and leaves out the closing verse lists of names.
texts:
  - file: 01-prologue.txt
    title: Prologus
    englishTitle: Prologue
    altNames: [Formáli, Prologue to the Prose Edda, Snorri’s Prologue]
    emblem: trojan-horse
    chapterCount: 5
    introduction: "How could a Christian Icelander write a book about heathen gods? The Prologue supplies the answer. After Noah’s flood, it says, people forgot their creator and had to reason about the world from what they could see. The Æsir were no gods but gifted men and women from Troy, who followed Óðinn north, brought peace and good harvests, and founded the royal houses of Scandinavia. This is medieval learning rather than heathen belief, and it often disagrees with the myths that follow: here Þórr is Óðinn’s distant ancestor, not his son. It also introduces Gylfi, the Swedish king who questions the Æsir in Gylfaginning. The Prose Edda is attributed to Snorri Sturluson and dated to about 1220; whether he wrote the Prologue himself is debated."
    edition: Translated from the Old Norse text edited by Guðni Jónsson (Edda Snorra Sturlusonar), as transcribed at heimskringla.no.
    verification: A second model pass checked it against the original and Arthur Gilchrist Brodeur’s translation of 1916. No scholar has reviewed it.
    textNote: The manuscripts differ considerably in the Prologue, and other editions divide it into chapters differently. The five chapters here are Guðni Jónsson’s; the headings are new.
  - file: 02-gylfaginning.txt
    title: Gylfaginning
    shortTitle: Gylf.
    englishTitle: The Tricking of Gylfi
    altNames: [The Deluding of Gylfi, The Beguiling of Gylfi, The Fooling of Gylfi]
    emblem: stone-throne
    chapterCount: 54
    introduction: A Swedish king goes in disguise to learn the secret of the Æsir’s power, and finds three figures on three thrones who will answer whatever he asks. Their replies run from the void before creation to the green earth that rises after Ragnarök. Along the way come the world tree, the gods and goddesses one by one, the binding of Fenrir, Þórr’s humiliation in the hall of Útgarða-Loki and the death of Baldr. This is the fullest account of Norse mythology to survive from the Middle Ages, and the best place to begin. Snorri Sturluson wrote it in Iceland about 1220, two centuries after the conversion, quoting Völuspá, Grímnismál and Vafþrúðnismál as his evidence. He was a Christian making order out of old poems, so some of the tidiness is his own.
    edition: Translated from the Old Norse text edited by Guðni Jónsson (Edda Snorra Sturlusonar), as transcribed at heimskringla.no.
    verification: A second model pass checked it against the original and Arthur Gilchrist Brodeur’s translation of 1916. No scholar has reviewed it.
    textNote: Chapter numbers are Guðni Jónsson’s and can differ slightly in other editions; the headings are new. The twelfth and thirty-second quoted verses, and the last two lines of verse in chapter 52, have no number in this edition. Snorri’s quotations often differ in wording from the same stanzas in the Poetic Edda.
  - file: 03-skaldskaparmal.txt
    title: Skáldskaparmál
    shortTitle: Skáld.
    englishTitle: The Language of Poetry
    altNames: [Skaldskaparmal, Poetic Diction, The Poesy of Skalds, Bragaræður]
    emblem: beer-horn
    chapterCount: 89
    introduction: "Why is gold called Sif’s hair, or poetry Kvasir’s blood? Snorri Sturluson wrote this part of his Edda in thirteenth-century Iceland so that young poets could still understand such kennings. It opens at a feast in Ásgarðr, where Bragi tells Ægir how Iðunn was stolen and how Óðinn won the mead of poetry, and grows into a handbook of names for gods, gold, battle, ships and kings. Some of the best Norse stories are told along the way: Þórr’s duel with Hrungnir, the forging of Mjölnir, and the cursed gold of Sigurðr. Snorri proves his points with hundreds of verses, many preserved nowhere else. For the stories, begin with chapters 1–6, 24–26, 43, 46–54 and 62."
    edition: Translated from the Old Norse text edited by Guðni Jónsson (Edda Snorra Sturlusonar), as transcribed at heimskringla.no.
    verification: A second model pass checked it against the original and Arthur Gilchrist Brodeur’s translation of 1916. No scholar has reviewed it.
    textNote: "This edition names but does not quote the long passages from Haustlöng and Þórsdrápa, omits the Ragnarsdrápa stanzas on Hildr, gives only the first stanza of Gróttasöngr and lacks the closing verse lists of names (þulur). Its 89 chapters are numbered differently from other editions: Brodeur’s translation has 74."
  - file: 04-hattatal.txt
    title: Háttatal
    englishTitle: The List of Metres
    altNames: [Hattatal, List of Verse Forms, Enumeration of Metres, Tally of Metres]
    emblem: quill-ink
    stanzaCount: 102
    introduction: The last part of the Prose Edda is both a thank-you present and a textbook. Home in Iceland after a visit to Norway, Snorri Sturluson composed three linked poems, probably in 1222 or 1223, for his hosts, the young King Hákon and Earl Skúli. They praise battles, ships, feasts and gifts of gold, and nearly every stanza displays a different metre or device. A commentary, which opens as questions and answers, explains alliteration, rhyme and kennings and gives the forms their names. Much of the vocabulary still used for Norse verse comes from here. The sound effects cannot survive translation, so the Old Norse is quoted where the argument depends on it. Begin with the first eight stanzas for the rules, or the last eight for the metres of the Eddic poems.
    edition: Translated from the Old Norse text edited by Guðni Jónsson (Edda Snorra Sturlusonar), as transcribed at heimskringla.no.
    verification: No published translation was available to check it against, so a second model pass checked it twice against the original. No scholar has reviewed it.
    textNote: Parts of two lines in stanza 94 are lost, and a line repeated by mistake in stanza 85 of the source is left out. The edition’s three parts are each divided here into two sections, and the English senses of the metre names are approximate. No published translation was available for checking; the notes mark the doubtful lines.
