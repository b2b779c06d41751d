- id: modraniht
  tradition: anglosaxon
  provenance: attested
  title: Mōdraniht
  altNames: [Modraniht, Modranicht, Mothers’ Night]
  emblem: candle-light
  rule: fixed:12-24
  durationDays: 1
  summary: Mothers’ Night, the eve of the heathen new year
  description: |
    The monk Bede wrote in 725 that the heathen English began their year on 25 December, and called the night that Christians now held so sacred “mothers’ night”. He supposed that this was because of ceremonies that they stayed up all night to perform. That sentence is the only record, and he does not say who the mothers were or what was done.
    Many scholars compare the Matronae, mother goddesses often shown in threes on altars in the Roman Rhineland, and the Norse dísir. Bede’s date is in the Julian calendar and is kept here on the same nominal day. Many modern Heathens use the eve of the solstice instead.
  suggestion: Sit up late with a candle for the mothers of your family, by birth or by choice. Name them as far back as you can, and ring one who is living to ask for a story.
  linkedIds: [matronae, disir, yule]
  source: Bede, De temporum ratione 15

- id: geola
  tradition: anglosaxon
  provenance: attested
  title: Gēola
  altNames: [Geola, Geol, Giuli, Anglo-Saxon new year]
  emblem: log
  rule: fixed:12-25
  durationDays: 1
  summary: Old English Yule and the start of the year
  description: |
    Bede, writing in 725, says that the English year once began on 25 December. The months on either side shared one name, Giuli, and he explains that they took it from the day when the sun turns back and begins to increase. In later Old English they are the earlier and the later Gēola, and the word survives as Yule.
    The date was the traditional winter solstice of the Roman calendar, as well as Christmas. Bede describes no customs for the day itself, so what the heathen English ate, drank or offered is unknown. After the conversion Gēol became a name for Christmas, though people more often said “midwinter”.
  suggestion: Treat today as a new year’s morning. Note where the sun rises or sets from your window, so that you can watch it move, and greet your household with the Old English “wes hāl”, be well.
  linkedIds: [yule]
  source: Bede, De temporum ratione 15

- id: twelfth-day
  tradition: anglosaxon
  provenance: attested
  title: Twelfth Day
  altNames: [Twelfta dæg, Epiphany, Twelfth Night]
  emblem: candle-holder
  rule: fixed:01-06
  durationDays: 1
  feastGroup: twelfth-day
  summary: The close of the twelve days of midwinter
  description: |
    This is a Christian feast, the Epiphany, under its English name. The Menologium, an Old English calendar poem probably of the late tenth century, notes that people in Britain call it Twelfth Day, and keeps it in memory of Christ’s baptism. A century earlier, King Alfred’s laws had given free men the twelve days of Yule as a holiday.
    The twelve-day season comes from the Church, and there is no evidence that the heathen English counted one. The cakes, mock kings and wassailing of apple trees that later belonged to Twelfth Night are all first recorded long after the Norman Conquest.
  suggestion: Give the holiday a proper ending. Share a cake and some warm spiced cider or apple juice, take the greenery out to the compost, and lay your tools ready for the return to work.
  linkedIds: [yule]
  source: Menologium; Laws of Alfred 43

- id: solmonath-cakes
  tradition: anglosaxon
  provenance: modernDate
  title: Cakes of Solmōnaþ
  altNames: [Solmonath, Month of cakes]
  emblem: bread
  rule: lunation_full_moon:2
  durationDays: 1
  summary: Cakes for the gods in the muddy month
  description: |
    Bede says that Solmōnaþ, roughly February, could be called the month of cakes, because the English used to offer cakes to their gods in it. He was writing in 725, about a century after the conversion of his own Northumbria, and he names neither the gods nor the day.
    His explanation is puzzling, since no Old English word sol meaning “cake” is known. The ordinary sense is “mud”, which suits the season well. Some have compared the loaf laid under the first furrow in a much later field charm. [[charms/aecerbot/1/18]] Keeping the offering at the month’s full moon is a modern convention.
  suggestion: Bake something plain, such as oatcakes or small barley loaves. Put the first one outside on the bare earth, or crumble it for the birds, and share the rest while they are warm.
  linkedIds: [erce, blot]
  source: Bede, De temporum ratione 15; Æcerbot

- id: aecerbot
  tradition: anglosaxon
  provenance: modern
  title: Charming of the Plough
  altNames: [Æcerbot, Aecerbot, Charming of the Plow]
  emblem: plow
  rule: fixed:02-02
  durationDays: 1
  summary: A blessing on tools and soil before sowing
  description: |
    This modern feast draws on the Æcerbot, a remedy for poor or bewitched fields written down in the eleventh century. Four turfs are cut before dawn and carried to church to have masses sung over them. [[charms/aecerbot/1/1]] [[charms/aecerbot/1/4]] Incense, fennel, soap and salt are put into the beam of the plough, and seed is set on it. [[charms/aecerbot/1/11]] As the first furrow is cut, the earth is greeted as the mother of men. [[charms/aecerbot/1/17]]
    The rite is Christian as it stands, although its call to “Erce, mother of earth” may be older. It was a cure for use when needed, and has no date. Modern Heathens chose early February.
  suggestion: Clean, oil and sharpen the tools that you work with, whether spade or keyboard. Lay them out, say what you hope to grow with them this year, and bury a piece of bread in the soil.
  linkedIds: [erce, galdr]
  source: Æcerbot

- id: lencten
  tradition: anglosaxon
  provenance: attested
  title: Start of spring (lencten)
  altNames: [Lencten, Lent]
  emblem: ground-sprout
  rule: fixed:02-07
  durationDays: 1
  summary: The day when winter leaves, by the old reckoning
  description: |
    Anglo-Saxon churchmen began spring on 7 February, so that the equinox would fall in the middle of the season. The Menologium, a Christian calendar poem probably of the late tenth century, has winter depart five nights after Candlemas. The scheme came from Latin learning; according to Bede, the heathen English had divided the year chiefly into two seasons, summer and winter.
    The Old English name, lencten, is related to “long” and probably refers to the lengthening days. It became so closely tied to the fast before Easter that it survives as Lent, and English had to find another word for the season. No feast marked the day.
  suggestion: "Go looking for evidence that the old calendar is right: snowdrops, catkins, birdsong or light in the sky at teatime. Write down three signs, and the time at which it gets dark."
  source: Menologium; Bede, De temporum ratione 15 and 35

- id: hretha
  tradition: anglosaxon
  provenance: modernDate
  title: Offering to Hrēþe
  altNames: [Hretha, Hreda, Rheda, Hrethmonath]
  emblem: windy-stripes
  rule: lunation_full_moon:3
  durationDays: 1
  summary: For the goddess who gave March its old name
  description: |
    Bede says that Hrēþmōnaþ, roughly March, was named after a goddess, whom he calls Rheda, and that the English sacrificed to her in that month. He wrote this in 725, and nobody else mentions her. There is no myth, image or description of her rites.
    Her name may be related to Old English words for “glory”, “fierce” or “quick”, and modern Heathens often picture her as a warrior who drives out winter, or as the March wind. These are guesses from the name and the season. Bede gives no day for the sacrifice, so the full moon of her month is a modern choice.
  suggestion: Walk somewhere open and let the wind get at you. Pour out a small offering to a goddess of whom only the name is left, and then tackle something that you have put off all winter.
  linkedIds: [hretha, eostre, blot]
  source: Bede, De temporum ratione 15

- id: efenniht
  tradition: anglosaxon
  provenance: attested
  title: Spring equinox (efenniht)
  altNames: [Efenniht, Emniht]
  emblem: sundial
  rule: equinox:march
  southernRule: equinox:september
  durationDays: 1
  feastGroup: spring-equinox
  summary: The “even-night” from which Easter was reckoned
  description: |
    The Old English word for an equinox means “even-night”. It is recorded in Christian calendars and schoolbooks, where it mattered greatly, because Easter is reckoned from the first full moon on or after it. The Menologium, a calendar poem probably of the late tenth century, places it on 21 March, St Benedict’s day, and says that God made the sun and the moon on that same day.
    No source records a heathen English feast at the equinox. Bede’s goddess Ēostre belongs to the following month. The date shown here is the astronomical one, which now usually falls a day before the Church’s.
  suggestion: Check the claim for yourself by noting the times of sunrise and sunset. The sun rises almost due east today, so find a landmark that shows you where east lies from your door.
  linkedIds: [eostre]
  source: Menologium; Bede, De temporum ratione

- id: eostre
  tradition: anglosaxon
  provenance: modernDate
  title: Feast of Ēostre
  altNames: [Eostre, Eastre, Eosturmonath]
  emblem: sunrise
  rule: lunation_full_moon:4
  durationDays: 1
  summary: For the goddess whose name became Easter
  description: |
    Bede wrote in 725 that Ēosturmōnaþ, roughly April, was named after a goddess Ēostre, in whose honour feasts were held in that month, and that the English now called the Christian Paschal season by her name. That is why English says Easter where most European languages use a form of Pascha.
    He is the only witness. Some scholars have doubted him, though others point to related place names and to Rhineland altars for mother goddesses called Austriahenae. Her name is akin to “east” and to words for dawn. Nothing early connects her with eggs or hares, and the full moon date is a modern convention.
  suggestion: Get up in time to face east and watch the dawn. Wash your face in cold water, bring something green or flowering into the house, and make a feast of breakfast.
  linkedIds: [eostre, matronae]
  source: Bede, De temporum ratione 15

- id: sumor
  tradition: anglosaxon
  provenance: attested
  title: Start of summer (sumor)
  altNames: [Sumor, Sumer]
  emblem: daisy
  rule: fixed:05-09
  durationDays: 1
  summary: Summer comes to town, by the old reckoning
  description: |
    Many Anglo-Saxon Church calendars mark 9 May as the first day of summer. The Menologium, a Christian poem on the year probably composed in the late tenth century, says that summer then brings sun-bright days and warm weather to the dwellings of men. The date was learned from Latin books, and it explains why Midsummer falls in June, in the middle of the season.
    No festival is recorded for it. Bede gives a glimpse of what the time meant on the farm: the old name for May was Þrimilce, because the grass was once so rich that cattle were milked three times a day.
  suggestion: Eat your first meal of the year outdoors, with fresh cheese, cream or butter in honour of the three milkings. Find a meadow or a verge and count how many kinds of flower are out.
  source: Menologium; Bede, De temporum ratione 15 and 35

- id: midsumor
  tradition: anglosaxon
  provenance: attested
  title: Midsumor
  altNames: [Midsummer Day, St John’s Day]
  emblem: sunbeams
  rule: fixed:06-24
  durationDays: 1
  summary: Midsummer Day and the feast of St John
  description: |
    For the Christian English, midsummer was 24 June, the birthday of John the Baptist and the traditional solstice of the Roman calendar. Bede reports the teaching that John was born as the light begins to shrink, and Christ as it begins to grow. The Menologium, a calendar poem probably of the late tenth century, records the feast among the days of June.
    Bede calls the months on either side Līþa, “gentle”, since the breezes were mild and people sailed on calm seas, but he mentions no heathen festival. English midsummer bonfires are first clearly recorded after the Conquest. Modern Heathens usually keep the solstice instead.
  suggestion: Make use of the gentle month by getting on or beside the water. Gather a few garden herbs at their strongest and hang them to dry, then stay out until the last light has gone.
  linkedIds: [sunna]
  source: Menologium; Bede, De temporum ratione 15 and 30

- id: lammas
  tradition: anglosaxon
  provenance: attested
  title: Hlāfmæsse (Lammas)
  altNames: [Lammas, Hlafmaesse, Loaf mass]
  emblem: bread
  rule: fixed:08-01
  durationDays: 1
  feastGroup: first-harvest
  summary: Loaf mass, for the first bread of the harvest
  description: |
    Lammas is Old English hlāfmæsse, “loaf mass”, a Christian feast at which bread, it seems from the first ripe grain, was blessed. The name appears in the Anglo-Saxon Chronicle and in the Menologium, a calendar poem probably of the late tenth century. An Old English charm directs that pieces of the hallowed Lammas loaf be crumbled in the four corners of a barn to protect the grain.
    The feast is peculiarly English, and some historians suspect an older first-fruits custom behind it, but none is recorded. It came as a relief, since the weeks before harvest were the hungriest of the year. Later it was a day for rents and fairs.
  suggestion: Bake a loaf, or buy one from a baker who can tell you where the flour was grown. Break it by hand and share it, and give some food to someone whose cupboard is low.
  linkedIds: [erce]
  source: Menologium; Anglo-Saxon Chronicle

- id: haerfest
  tradition: anglosaxon
  provenance: attested
  title: Start of harvest (hærfest)
  altNames: [Hærfest, Haerfest, Harvest]
  emblem: sickle
  rule: fixed:08-07
  durationDays: 1
  summary: The season of reaping begins
  description: |
    In Old English, hærfest was the name of the whole season between summer and winter; “autumn” and “fall” came centuries later. Christian calendars began it on 7 August. The Menologium, a poem on the year probably from the late tenth century, has it arrive six nights after Lammas, bright and laden with fruits.
    The day was a marker for scholars and not a festival, but the season was the hardest work of the year, when tenants owed their lord extra days of reaping. The Old English Rune Poem calls the harvest the hope of men, when the soil gives its fruits to the great and the needy. [[rune-poems/old-english-rune-poem/12]]
  suggestion: Pick something ripe, from a garden, a hedge or a windowsill, and preserve a little for winter. If someone you know has more work than hands just now, give them an hour.
  source: Menologium; Old English Rune Poem

- id: haligmonath
  tradition: anglosaxon
  provenance: modernDate
  title: Rites of Hāligmōnaþ
  altNames: [Haligmonath, Halegmonath, Holy month]
  emblem: wheat
  rule: lunation_full_moon:-4
  durationDays: 1
  summary: The holy month at the end of the harvest
  description: |
    Bede explains Hāligmōnaþ, roughly September, in just a few words: it was the month of sacred rites. The Old English Martyrology, from the ninth century, adds that it was so called because the ancestors of the English, while they were heathen, sacrificed to their idols in it. That may be no more than an inference from Bede.
    Nothing else is known. As the month came at the end of the grain harvest, a thanksgiving is the natural guess, and modern Heathens keep it as one, often borrowing later English customs such as the last sheaf and the harvest supper. The choice of the full moon is theirs.
  suggestion: Hold a harvest supper under the full moon, however small. Put a few ears of grain or some fruit in a place of honour, and thank by name the people whose work has fed you.
  linkedIds: [blot, ing]
  source: Bede, De temporum ratione 15; Old English Martyrology

- id: winterfylleth
  tradition: anglosaxon
  provenance: reconstructed
  title: Winterfylleþ
  altNames: [Winterfylleth, Winterfilleth, Winter full moon]
  emblem: moon
  rule: lunation_full_moon:-3
  durationDays: 1
  feastGroup: winter-full-moon
  summary: The full moon at which winter began
  description: |
    Bede wrote in 725 that the heathen English divided the year into two seasons, giving to summer the six months in which the days are longer than the nights, and the rest to winter. The month in which winter began, roughly October, was Winterfylleþ. He explains the name as “winter” joined to “full moon”, because the season started at that month’s full moon.
    He does not say that the day was a feast, or how it was marked. Which full moon it is in a given year depends on a modern reconstruction of the calendar, since he leaves the rule for leap months unclear.
  suggestion: Watch the full moon rise, and say goodbye to the summer half of the year. Then go in, light the first fire or candle of winter, and begin a long story or book.
  linkedIds: [mani]
  source: Bede, De temporum ratione 15

- id: blotmonath
  tradition: anglosaxon
  provenance: modernDate
  title: Offering of Blōtmōnaþ
  altNames: [Blotmonath, Blodmonath, Month of sacrifice]
  emblem: cow
  rule: lunation_full_moon:-2
  durationDays: 1
  summary: The month when cattle were given to the gods
  description: |
    Blōtmōnaþ, roughly November, means “month of sacrifice”. Bede, writing in 725, says that in it the English dedicated to their gods the cattle that they were about to slaughter. Hay was too scarce to keep every animal through the winter, so the killing was necessary in any case, and the offering made it holy.
    A letter of Pope Gregory from 601, which Bede quotes in his History, also says that the English were used to sacrificing many oxen, and advises letting them go on feasting in honour of God instead. No day is recorded, and the full moon is a modern choice. Many Heathens now remember the dead at this time.
  suggestion: Eat one meal with full attention to the lives and labour that went into it, and waste none. Decide what you cannot afford to carry through the winter, and give it up with thanks.
  linkedIds: [blot]
  source: Bede, De temporum ratione 15; Bede, Ecclesiastical History 1.30
