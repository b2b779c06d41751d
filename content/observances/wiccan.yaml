- id: sabbat-samhain
  tradition: wiccan
  provenance: modern
  title: Samhain (sabbat)
  altNames: [Hallowe’en, November Eve, Hallows]
  emblem: cauldron
  rule: fixed:10-31
  southernRule: fixed:04-30
  durationDays: 1
  feastGroup: samhain-eve
  summary: The witches’ new year and feast of the dead
  description: |
    For many Wiccans this is the most solemn of the eight sabbats, when the year ends and the veil between the living and the dead is said to be thin. Covens name those who have died, invite them to the circle and practise divination. In the Wiccan story of the year, the God now rules the underworld and the Goddess is honoured as the Crone.
    The sabbat took shape in England in the 1950s, in the circle of Gerald Gardner, who called it Hallowe’en or November Eve. Its name and date come from the Gaelic start of winter, while its care for the dead owes much to the Christian All Saints and All Souls.
  suggestion: Lay an extra place at supper for your dead, and eat part of the meal in silence. Afterwards write down something that you are finished with, and tear it up to begin the new year.
  linkedIds: [wicca, wheel-of-the-year]
  source: Modern Wiccan practice; Ronald Hutton, The Stations of the Sun (1996)

- id: sabbat-yule
  tradition: wiccan
  provenance: modern
  title: Yule (sabbat)
  altNames: [Midwinter, Winter solstice]
  emblem: candlebright
  rule: solstice:december
  southernRule: solstice:june
  durationDays: 1
  feastGroup: midwinter
  summary: The sun is reborn on the longest night
  description: |
    At the winter solstice Wiccans celebrate the rebirth of the sun, often told as the Goddess giving birth to the God. Homes are decked with evergreens, a log or candles are lit, and some keep watch until dawn. Many covens act out a contest in which the Oak King of the waxing year defeats the Holly King, a theme developed from Robert Graves’s The White Goddess of 1948.
    The solstices and equinoxes became full Wiccan festivals in the late 1950s. The name is borrowed from the Norse and English midwinter feast, and most of the customs from later Christmas tradition; the Yule log is first recorded in Britain in the seventeenth century.
  suggestion: Bring in holly, ivy or pine, and set candles on a log. Light them at dusk with a wish for the growing year, and save a piece of the log for next winter.
  linkedIds: [wicca, wheel-of-the-year, yule]
  source: Modern Wiccan practice; Ronald Hutton, The Stations of the Sun (1996)

- id: sabbat-imbolc
  tradition: wiccan
  provenance: modern
  title: Imbolc (sabbat)
  altNames: [Candlemas, February Eve, Oimelc]
  emblem: candle-flame
  rule: fixed:02-01
  southernRule: fixed:08-01
  durationDays: 1
  feastGroup: imbolc
  summary: Candles and cleansing at the first stir of spring
  description: |
    Wiccans keep Imbolc on 1 or 2 February as a festival of returning light. The Goddess is pictured as recovering from the birth of the sun, or as the Maiden, and is very often honoured under the name of Brigid, patron of poetry, healing and smithcraft. Circles are swept, many candles are lit, and it is a favourite time for initiations and dedications.
    The first Wiccans of the 1950s called it Candlemas or February Eve, and the Irish name became usual later. The sabbat blends the Gaelic quarter day and the folk customs of St Brigid with the lights of the Christian feast on 2 February.
  suggestion: Sweep one room thoroughly, from the back to the door. At sunset light a candle or lamp in every window for a few minutes, and promise yourself to one study or craft for the year.
  linkedIds: [wicca, wheel-of-the-year, brigid]
  source: Modern Wiccan practice; Ronald Hutton, The Stations of the Sun (1996)

- id: ostara
  tradition: wiccan
  provenance: modern
  title: Ostara
  altNames: [Spring equinox, Vernal equinox]
  emblem: nest-eggs
  rule: equinox:march
  southernRule: equinox:september
  durationDays: 1
  feastGroup: spring-equinox
  summary: The sabbat of balance and new growth
  description: |
    At the spring equinox Wiccans celebrate light overtaking darkness, and the Goddess and God as young and growing. Altars carry seeds, flowers, painted eggs and images of hares, the last two borrowed from the folk customs of Easter.
    Early Wiccans simply called it the Spring Equinox. The American writer Aidan Kelly attached the present name in 1974. It goes back to Jacob Grimm, who in 1835 proposed a German goddess Ostara as the counterpart of the English Ēostre. She in turn is known from one passage of Bede, who places her feasts in a month answering to April and says nothing of the equinox.
  suggestion: Dye some eggs with onion skins or red cabbage, first drawing on each in wax a sign of something that you hope will hatch. Share them at breakfast, and start some seeds on a windowsill.
  linkedIds: [wicca, wheel-of-the-year, eostre]
  source: Aidan Kelly’s account of his 1974 calendar; Jacob Grimm, Deutsche Mythologie (1835); Bede, De temporum ratione 15

- id: sabbat-beltane
  tradition: wiccan
  provenance: modern
  title: Beltane (sabbat)
  altNames: [May Eve, May Day, Beltaine]
  emblem: flower-twirl
  rule: fixed:05-01
  southernRule: fixed:11-01
  durationDays: 1
  feastGroup: may-day
  summary: The sabbat of love, flowers and fire
  description: |
    Beltane stands opposite Samhain on the Wheel of the Year, and celebrates life as that sabbat honours death. Wiccans tell it as the union of the Goddess and the God. They wear garlands, dance round a maypole and leap a fire for luck, and many couples choose it for a handfasting. Celebrations often begin on the evening of 30 April.
    The festival dates in this form from the 1950s, when it was usually called May Eve. It takes its name and its fires from the Gaelic start of summer, and its pole and May Queen from English May Day. The maypole is medieval, but its plaited ribbons are Victorian.
  suggestion: Make a garland or plait three ribbons while thinking of what you want to bind into your life. Give flowers to someone you love, and dance to at least one song, outdoors if you can.
  linkedIds: [wicca, wheel-of-the-year]
  source: Modern Wiccan practice; Ronald Hutton, The Stations of the Sun (1996)

- id: litha
  tradition: wiccan
  provenance: modern
  title: Litha
  altNames: [Midsummer, Summer solstice]
  emblem: sunflower
  rule: solstice:june
  southernRule: solstice:december
  durationDays: 1
  feastGroup: midsummer
  summary: The sabbat of the sun at its height
  description: |
    Wiccans honour the sun at its greatest strength on the longest day, knowing that it now begins to decline. In covens that tell the story of the two kings, the Holly King overcomes the Oak King and takes the waning half of the year. People light fires, gather herbs and stay up for the sunrise, following European customs of St John’s Eve.
    The name was given to the sabbat by Aidan Kelly in 1974. He took it from Bede, for whom Litha was the Old English name of the two months answering to June and July, and not of a festival. Many Wiccans still just say Midsummer.
  suggestion: Pick herbs in the morning and tie them in a bunch to dry for winter. At noon, stand in the sun and name what is at its best in your life, so that you enjoy it while it is here.
  linkedIds: [wicca, wheel-of-the-year]
  source: Aidan Kelly’s account of his 1974 calendar; Bede, De temporum ratione 15

- id: sabbat-lughnasadh
  tradition: wiccan
  provenance: modern
  title: Lughnasadh (sabbat)
  altNames: [Lammas, August Eve, Lughnasa]
  emblem: grain
  rule: fixed:08-01
  southernRule: fixed:02-01
  durationDays: 1
  feastGroup: first-harvest
  summary: The sabbat of the first harvest and the grain
  description: |
    This is the first of the three Wiccan harvest festivals, the one for grain. The God is seen in the ripe corn, cut down so that people may eat and living on in the seed. Covens bake bread, sometimes in the shape of a man, plait corn dollies and sing the ballad of John Barleycorn.
    Wiccans have kept it since the 1950s, and use two names that come from different feasts: the Irish Lughnasadh and the English Christian Lammas. The dying corn god owes more to James Frazer’s The Golden Bough than to either. In the Irish sources Lugh founds the festival for his foster-mother, and is not its victim.
  suggestion: Knead and bake a loaf in any shape that you like. As you share it, say what you have had to give up for this year’s harvest, and keep a few seeds to sow in spring.
  linkedIds: [wicca, wheel-of-the-year, lugh]
  source: Modern Wiccan practice; Ronald Hutton, The Stations of the Sun (1996)

- id: mabon
  tradition: wiccan
  provenance: modern
  title: Mabon
  altNames: [Autumn equinox, Harvest Home]
  emblem: shiny-apple
  rule: equinox:september
  southernRule: equinox:march
  durationDays: 1
  feastGroup: autumn-equinox
  summary: The sabbat of thanksgiving and the fruit harvest
  description: |
    The autumn equinox is the second Wiccan harvest, of apples, grapes and nuts. It is kept as a thanksgiving, with a shared meal and gifts of food, and as a moment of balance before the nights grow longer than the days and the God goes down into the dark.
    The name dates only from 1974, when Aidan Kelly borrowed it from Mabon son of Modron, a prisoner freed by Arthur’s men in the Welsh tale Culhwch and Olwen. Kelly saw a parallel with the Greek Persephone, but nothing in Welsh tradition connects Mabon with the equinox. Many British Wiccans prefer to say Autumn Equinox.
  suggestion: Cut an apple crosswise to find the five-pointed star inside, and name five things for which you are grateful. Cook with the rest of the bag, and give away some of what you make.
  linkedIds: [wicca, wheel-of-the-year, mabon]
  source: Aidan Kelly’s account of his 1974 calendar; Culhwch ac Olwen
