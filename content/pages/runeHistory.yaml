timeline:
  title: Nineteen centuries
  introduction: Runes were a working alphabet for over a thousand years, and changed as speech did.
  note: Dates are approximate. For more, see Michael Barnes, Runes, a Handbook, and R. I. Page, An Introduction to English Runes.
  items:
    - date: 2nd century
      title: The first runes
      emblem: comb
      script: elder
      body: The earliest securely dated runes are names and single words on weapons and belongings from Denmark and Norway. Their inventors knew a Mediterranean alphabet, most likely the Roman one, but gave the letters new names and a new order. A stone found at Svingerud in Norway in 2021 may be older still.
      runes: ᚺᚨᚱᛃᚨ
      caption: harja, on a comb of about 160
    - date: About 400
      title: The row of 24
      emblem: stone-tablet
      script: elder
      body: A slab from a grave at Kylver on Gotland bears the oldest known listing of the whole row. We call it the futhark after its first six sounds. Only a few hundred inscriptions in this Elder Futhark survive, and most are very short.
      runes: ᚠᚢᚦᚨᚱᚲᚷᚹ᛫ᚺᚾᛁᛃᛇᛈᛉᛊ᛫ᛏᛒᛖᛗᛚᛜᛞᛟ
      caption: The Elder Futhark in its three ættir
    - date: 5th to 9th century
      title: England adds runes
      emblem: jewel-crown
      script: anglosaxon
      body: Old English and Old Frisian developed new vowels, and their carvers made new runes to write them. The fourth rune came to stand for o, so this row is called the futhorc. The Church took it up readily, on stone crosses and on the coffin made for St Cuthbert in 698.
      runes: ᚩ ᚪ ᚫ ᚣ ᛠ
      caption: Runes for o, a, æ, y and ea
    - date: 8th century
      title: Scandinavia cuts to 16
      emblem: drakkar
      script: younger
      body: Norse was gaining sounds too, but its carvers went the other way and dropped eight runes. One sign now served for k and g, another for t and d. This Younger Futhark, in its long-branch and short-twig styles, is what the Vikings wrote.
      runes: ᚠᚢᚦᚬᚱᚴ᛫ᚼᚾᛁᛅᛋ᛫ᛏᛒᛘᛚᛦ
      caption: The long-branch row
    - date: 950 to 1100
      title: The age of runestones
      emblem: rune-stone
      script: younger
      body: Raising a stone for dead kin became a fashion, first in Denmark and then in Sweden, where more than a thousand survive in Uppland alone. Many were painted, and many are Christian, with a cross and a prayer for the soul.
      runes: ᚱᛅᛁᛋᛏᛁ᛫ᛋᛏᛅᛁᚾ
      caption: raisti stain, “raised the stone”
    - date: 12th to 14th century
      title: Runes of the towns
      emblem: wood-stick
      script: younger
      body: Dots and new forms gave medieval runes a sign for almost every Latin letter, and the two scripts were used side by side. Some 670 inscriptions dug up at Bryggen in Bergen include name tags, business letters, prayers and a note that reads “Gyða says that you should go home”.
    - date: 16th to 19th century
      title: Scholars and farmers
      emblem: scroll-quill
      script: younger
      body: As runes fell out of use, Johannes Bureus in Sweden and Ole Worm in Denmark began to record the stones. Country people kept runic calendar staves, and in Dalarna a mixture of runes and Latin letters lasted until about 1900.
    - date: 20th century
      title: Invention and misuse
      emblem: broken-tablet
      script: elder
      body: The Austrian occultist Guido von List published his own row of 18 runes in 1908, with meanings that he invented, and the Nazis later turned several runes into emblems. Some hate groups still misuse them, and many modern heathens work to oppose that.
    - date: Today
      title: A second life
      emblem: sprout
      script: elder
      body: Tolkien put runes on the map in The Hobbit in 1937, and Ralph Blum made rune readings popular in 1982. Runes joined Unicode in 1999. The Bluetooth logo is a bind rune of the initials of King Haraldr Bluetooth.

chart:
  title: From 24 to 16 and 33
  introduction: The same row shrank in Scandinavia and grew in England. Tap any rune to read about it.
  note: The Old English rune poem has 29 runes, and manuscript lists bring the row to 33. One more, Cealc, is found only on the Ruthwell Cross.
  items:
    - { elder: [fehu], younger: [fe], anglosaxon: [feoh] }
    - elder: [uruz]
      younger: [ur]
      anglosaxon: [ur, yr]
      note: In England a mark inside the u-rune made a rune for y.
    - { elder: [thurisaz], younger: [thurs], anglosaxon: [thorn] }
    - elder: [ansuz]
      younger: [oss]
      anglosaxon: [os, ac, aesc]
      note: One English vowel became three. Æsc kept the old shape, and Ōs its place in the row.
    - { elder: [raidho], younger: [reid], anglosaxon: [rad] }
    - elder: [kenaz]
      younger: [kaun]
      anglosaxon: [cen, calc]
      note: Northumbrian carvers added Calc for the hard k.
    - elder: [gebo]
      anglosaxon: [gyfu, gar]
      note: The Norse wrote g with Kaun. In England, Gār marked the hard g.
    - elder: [wunjo]
      anglosaxon: [wynn]
      note: The Norse wrote w with Úr.
    - { elder: [hagalaz], younger: [hagall], anglosaxon: [haegl] }
    - { elder: [nauthiz], younger: [naudr], anglosaxon: [nyd] }
    - { elder: [isa], younger: [iss], anglosaxon: [is] }
    - elder: [jera]
      younger: [ar]
      anglosaxon: [ger, ior]
      note: The Norse name lost its j, so the rune came to write a.
    - { elder: [eihwaz], anglosaxon: [eoh] }
    - elder: [perthro]
      anglosaxon: [peord]
      note: The Norse wrote p with Bjarkan.
    - elder: [algiz]
      younger: [yr]
      anglosaxon: [eolhx]
      note: The z sound became a kind of r in Norse. English had lost it, and used the rune for x.
    - { elder: [sowilo], younger: [sol], anglosaxon: [sigel] }
    - { elder: [tiwaz], younger: [tyr], anglosaxon: [tir] }
    - { elder: [berkano], younger: [bjarkan], anglosaxon: [beorc] }
    - elder: [ehwaz]
      anglosaxon: [eh]
      note: The Norse mostly wrote e with Íss.
    - { elder: [mannaz], younger: [madr], anglosaxon: [mann] }
    - { elder: [laguz], younger: [logr], anglosaxon: [lagu] }
    - { elder: [ingwaz], anglosaxon: [ing] }
    - elder: [dagaz]
      anglosaxon: [daeg]
      note: The Norse wrote d with Týr.
    - elder: [othala]
      anglosaxon: [ethel]
      note: The Norse wrote o with Úr. In England the sound shifted to œ, along with the name.
    - anglosaxon: [ear, cweord, stan]
      note: These have no Elder ancestor. Cweorð and Stān are known only from manuscripts.

inscriptions:
  title: Six voices
  introduction: What people really carved, from a name on a comb to the boast of a king.
  note: The runes are shown in standard shapes, with a divider between words. Carvers used several kinds of divider, or none. A capital R is the Norse sound that came from older z.
  items:
    - title: The Vimose comb
      origin: Funen, Denmark, about 160
      emblem: comb
      script: elder
      runes: ᚺᚨᚱᛃᚨ
      transliteration: harja
      meaning: Harja
      note: One of the oldest datable inscriptions, from a bog where war gear was sacrificed. It is probably a man’s name, related to the word for an army.
    - title: The golden horn of Gallehus
      origin: Jutland, Denmark, about 400
      emblem: hunting-horn
      script: elder
      runes: ᛖᚲ᛫ᚺᛚᛖᚹᚨᚷᚨᛊᛏᛁᛉ᛫ᚺᛟᛚᛏᛁᛃᚨᛉ᛫ᚺᛟᚱᚾᚨ᛫ᛏᚨᚹᛁᛞᛟ
      transliteration: ek hlewagastiz holtijaz horna tawido
      meaning: I, Hlewagastiz of Holt, made the horn.
      note: A maker’s signature, and an early line of alliterative verse. Holtijaz may also mean “son of Holt”. The horn was stolen and melted down in 1802, and is known from drawings.
    - title: The Franks Casket
      origin: Northumbria, early 8th century
      emblem: locked-chest
      script: anglosaxon
      runes: ᚠᛁᛋᚳ᛫ᚠᛚᚩᛞᚢ᛫ᚪᚻᚩᚠ᛫ᚩᚾ᛫ᚠᛖᚱᚷᛖᚾᛒᛖᚱᛁᚷ
      transliteration: fisc flodu ahof on fergenberig
      meaning: The flood lifted the fish on to the cliff-bank.
      note: The start of a riddle about what the box is made of. The answer is carved beside it, hronæs ban, “whale’s bone”.
    - title: The Ruthwell Cross
      origin: Dumfriesshire, 8th century
      emblem: gothic-cross
      script: anglosaxon
      runes: ᛣᚱᛁᛋᛏ᛫ᚹᚫᛋ᛫ᚩᚾ᛫ᚱᚩᛞᛁ
      transliteration: krist wæs on rodi
      meaning: Christ was on the cross.
      note: The cross itself is speaking, in verses that appear again in the Old English poem The Dream of the Rood. Some scholars think that the runes were added after the cross was raised.
    - title: The Rök stone
      origin: Östergötland, Sweden, about 800
      emblem: menhir
      script: younger
      runes: ᛆᚠᛐ᛫ᚢᛆᛙᚢᚦ᛫ᛌᛐᚭᚿᛐᛆ᛫ᚱᚢᚿᛆᛧ᛫ᚦᛆᛧ
      transliteration: aft uamuþ stąnta runaR þaR
      meaning: In memory of Vámóðr stand these runes.
      note: The opening of the longest runic inscription on stone, cut mostly in short-twig runes by Varinn for his dead son.
    - title: The great Jelling stone
      origin: Jutland, Denmark, about 965
      emblem: crown
      script: younger
      runes: ᚼᛅᚱᛅᛚᛏᚱ᛫ᚴᚢᚾᚢᚴᛦ᛫ᛒᛅᚦ᛫ᚴᛅᚢᚱᚢᛅ᛫ᚴᚢᛒᛚ᛫ᚦᛅᚢᛋᛁ᛫ᛅᚠᛏ᛫ᚴᚢᚱᛘ᛫ᚠᛅᚦᚢᚱ᛫ᛋᛁᚾ
      transliteration: haraltr kunukR baþ kaurua kubl þausi aft kurm faþur sin
      meaning: King Haraldr ordered these monuments made in memory of Gormr, his father.
      note: It goes on to name his mother, and to say that he won all Denmark and Norway and made the Danes Christian. With no rune for g or o, Gorm is spelt kurm.
