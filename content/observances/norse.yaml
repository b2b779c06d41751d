- id: yule
  tradition: norse
  provenance: modernDate
  title: Yule
  altNames: [Jól, Jul, Winter solstice]
  emblem: fireplace
  rule: solstice:december
  southernRule: solstice:june
  durationDays: 1
  feastGroup: midwinter
  summary: The midwinter feast, kept today at the solstice
  description: |
    Yule is a truly old feast, but keeping it on the solstice is a modern choice. Snorri, writing in the thirteenth century, says in Hákonar saga góða that heathen Yule began on midwinter night and lasted three nights, until King Hákon moved it to match Christmas. Midwinter in the old reckoning fell in January, some weeks after the shortest day.
    Above all it was a time for ale. Hákon’s law required every man to brew for it, and to keep the holiday while the ale lasted. In Greenland, Eiríkr the Red grew gloomy at the thought of giving his guests a poor Yule, until Karlsefni offered him the malt and grain from his ship. [[eiriks-saga-rauda/eiriks-saga-rauda/7/9]] Many Heathens now begin at the solstice and celebrate for twelve nights.
  suggestion: "Light a candle at dusk on the longest night and share the best meal that you can manage. Raise three toasts: one to the gods or the year ahead, one to those who have died, and one to the people at your table."
  linkedIds: [yule, blot, sumbel, odin, eirikr]
  source: Hákonar saga góða; Eiríks saga rauða 7

- id: midsummer
  tradition: norse
  provenance: modernDate
  title: Midsummer
  altNames: [Midsommar, Sankthans, Jonsok, Summer solstice]
  emblem: sun
  rule: solstice:june
  southernRule: solstice:december
  durationDays: 1
  feastGroup: midsummer
  summary: Fires and greenery on the longest day
  description: |
    Midsummer is one of the great holidays of the modern north. Danes and Norwegians light bonfires on St John’s Eve, 23 June, and Swedes dance round a pole dressed with leaves and flowers. These customs are recorded from Christian times, and how much older they may be is not known.
    The evidence for a heathen feast is thin. Midsummer is not among the three yearly sacrifices that Snorri lists in Ynglinga saga, and the day that Icelanders called midsummer fell about a month later. Modern Heathens keep it at the solstice itself, often in honour of Sól or Baldr. No medieval source connects Baldr with the day.
  suggestion: Stay outdoors for as much of the daylight as you can. Gather a few common flowers for the table, eat outside with friends, and watch the sun go down. Light a fire only where it is safe and allowed.
  linkedIds: [sol, baldr, heathenry]
  source: Scandinavian folk custom; Ynglinga saga 8

- id: jol-lunar
  tradition: norse
  provenance: reconstructed
  title: Jól (full moon)
  altNames: [Jol, Lunar Yule, Midwinter blót, Hökunótt]
  emblem: beer-horn
  rule: lunation_full_moon:1
  durationDays: 3
  summary: Three nights of Yule by the old moon reckoning
  description: |
    Ynglinga saga says that a sacrifice was held at midwinter for the growth of the crops, and Hákonar saga góða that heathen Yule lasted three nights. The same saga describes the sacrificial feasts of the farmers of Trøndelag, without naming a season: they brought food and ale to the temple, boiled the meat of the sacrifices, and drank to Óðinn for victory and to Njörðr and Freyr for good harvests and peace. Both accounts were written some two centuries after the conversion.
    Neither mentions the moon. The Swedish scholar Andreas Nordberg argued in 2006, from later traditions of a “Yule moon”, that the feast fell at the full moon following the first new moon after the winter solstice. That puts it in January or very early February. It is a reconstruction, which a growing number of Heathens follow.
  suggestion: "Spread the feast over three evenings: one for your household, one for friends and one for remembering the dead. On the first, step outside to look at the full moon, and pour out a little of your drink for a good year."
  linkedIds: [yule, blot, odin, freyr, njordr]
  source: Ynglinga saga 8; Hákonar saga góða; Andreas Nordberg, Jul, disting och förkyrklig tideräkning (2006)

- id: disting
  tradition: norse
  provenance: reconstructed
  title: Dísablót and Disting at Uppsala
  altNames: [Disting, Dísaþing, Disablot]
  emblem: viking-longhouse
  rule: lunation_full_moon:3
  durationDays: 7
  summary: The Swedes’ great sacrifice, assembly and market
  description: |
    Snorri says in Óláfs saga helga that in heathen times the chief sacrifice of the Swedes was held at Uppsala in the month of Gói, for peace and for their king’s victory. People came from the whole realm, and there was an assembly and a market that lasted a week. Under Christianity the market was moved to Candlemas and cut to three days.
    Medieval Swedish law calls the gathering the Disting, “assembly of the dísir”, after the female powers who watched over families. Uppsala still has a winter fair of that name. The date given here follows Andreas Nordberg’s reconstruction, the third full moon of the lunar year, which falls near the spring equinox. Many modern groups keep it in early February instead.
  suggestion: Combine the three parts of the old gathering. Honour the women who came before you, settle one outstanding debt or disagreement, and buy something from a local market or maker.
  linkedIds: [disir, blot, thing, sacred-places]
  source: Óláfs saga helga 77; Law of Uppland; Andreas Nordberg, Jul, disting och förkyrklig tideräkning (2006)

- id: sigrblot
  tradition: norse
  provenance: reconstructed
  title: Sigrblót
  altNames: [Sigrblot, Sigurblót, Victory blót]
  emblem: drakkar
  rule: lunation_full_moon:4
  durationDays: 1
  summary: The victory sacrifice at the start of summer
  description: |
    According to Ynglinga saga, Óðinn laid down three sacrifices for the year: one towards winter, one at midwinter and a third at the coming of summer, which was a sacrifice for victory. Summer was the season for sailing, trading and war, so this was the time to ask for success.
    That one sentence, written by Snorri in the thirteenth century, is nearly all that is known. He describes no rites and gives no exact day. Placing the feast on the fourth full moon of the lunar year, usually in April, is a modern reconstruction based on Andreas Nordberg’s work. Other Heathens keep it on the Icelandic First Day of Summer.
  suggestion: Name the one undertaking that you most want to succeed before winter. Say it aloud over a drink, pour some out as an offering, and take the first practical step before the moon begins to wane.
  linkedIds: [blot, odin, longships]
  source: Ynglinga saga 8; Andreas Nordberg, Jul, disting och förkyrklig tideräkning (2006)

- id: winter-nights-lunar
  tradition: norse
  provenance: reconstructed
  title: Winter Nights (full moon)
  altNames: [Vetrnætr, Winternights]
  emblem: moon
  rule: lunation_full_moon:-3
  durationDays: 1
  feastGroup: winter-full-moon
  summary: The sacrifice for a good year, by the moon
  description: |
    The first of the three sacrifices in Ynglinga saga was held as winter approached, and was made for a good year. The harvest was in, the animals that could not be fed until spring were being slaughtered, and there was more fresh meat and ale than at any other season.
    Icelanders fixed Winter Nights by counting weeks. Some modern Heathens think that before that calendar the feast followed the moon, and keep it at the third full moon from the end of the lunar year, in October or early November. No Norse source says so. The best support is English: Bede wrote in 725 that his people had begun winter at a full moon of this season.
  suggestion: Take stock for the winter by moonlight or candlelight. Put something by in the cupboard, give something to a food bank, and say what you are thankful for from the summer that has ended.
  linkedIds: [blot, freyr, disir]
  source: Ynglinga saga 8; Bede, De temporum ratione 15

- id: first-day-of-summer
  tradition: norse
  provenance: attested
  title: Sumardagurinn fyrsti
  altNames: [First Day of Summer, Harpa]
  emblem: flowers
  rule: misseri:harpa+0
  durationDays: 1
  summary: Iceland’s First Day of Summer, with gifts
  description: |
    The old Icelandic year had only two seasons, and the medieval law book Grágás lays down that summer begins on a Thursday. It still does, on the Thursday from 19 to 25 April, which opens the month of Harpa. The day is a public holiday, with parades and children’s games, quite often in sleet.
    Summer gifts are recorded in Iceland from the sixteenth century, well before Christmas presents became usual there. Folk belief holds that it is a good sign if summer and winter “freeze together”, with a frost on the night before, and people would leave a dish of water outside to find out.
  suggestion: Give someone a small summer gift, ideally something to use outdoors, and wish them “gleðilegt sumar”, a happy summer. Put a saucer of water out the night before to see whether the seasons freeze together.
  linkedIds: [viking-life]
  source: Grágás; Icelandic almanac; Svante Janson, The Icelandic Calendar (2011)

- id: fardagar
  tradition: norse
  provenance: attested
  title: Fardagar
  altNames: [Moving days, Flitting days]
  emblem: cartwheel
  rule: misseri:harpa+42
  durationDays: 4
  summary: The four moving days, when tenants changed farms
  description: |
    When six weeks of summer had passed, Icelanders had four days, Thursday to Sunday, in which to move house. Tenancies ended and began then, and households took to the tracks with their animals and goods. The moving days appear in the medieval laws and often serve as a date in the sagas. They remained part of farming life into the twentieth century.
    They were a legal term and not a religious feast, but they mattered enough to divide the year. Snorri’s Edda says that spring lasts from the equinox until the moving days, and summer from then until the next equinox. [[prose-edda/skaldskaparmal/78/3]]
  suggestion: Use the four days to move something, if only the furniture. Clear out what you would not bother to carry to a new farm, return what you have borrowed, and welcome anyone who has lately moved in nearby.
  linkedIds: [viking-life]
  source: Grágás; Skáldskaparmál; Icelandic almanac

- id: althing
  tradition: norse
  provenance: attested
  title: Opening of the Alþingi
  altNames: [Althing, Althingi, General Assembly]
  emblem: scales
  rule: misseri:harpa+70
  durationDays: 14
  summary: Iceland’s two-week assembly at Þingvellir
  description: |
    From about 930 Icelanders met every summer at Þingvellir to make law and judge cases. The law book Grágás required the chieftains to arrive on the Thursday when ten weeks of summer had passed, before the sun left the plain. Ari’s Íslendingabók, written in the early twelfth century, says that this date was fixed the year before Iceland accepted Christianity; until then people had come a week earlier.
    The assembly lasted about two weeks. The lawspeaker recited the law, getting through all of it in three summers, while people camped in turf-walled booths, traded, swapped news and arranged marriages. Iceland’s parliament still bears the name.
  suggestion: Hold a small assembly of your own household or circle. Let everyone speak in turn, settle one matter that has been left hanging, and say the agreement aloud so that all remember it the same way.
  linkedIds: [thing, conversion, oaths]
  source: Íslendingabók 7; Grágás

- id: aukanaetur
  tradition: norse
  provenance: attested
  title: Aukanætur
  altNames: [Aukanaetur, Added nights]
  emblem: hourglass
  rule: misseri:harpa+90
  durationDays: 4
  summary: Four extra nights that belong to no month
  description: |
    Twelve months of thirty nights make only 360, so the Icelandic calendar adds four nights just before midsummer, Wednesday to Saturday. They bring the year to exactly 52 weeks, which is why every month always starts on the same weekday. The rule is in the medieval law book Grágás.
    A year of 364 days is still too short. Íslendingabók tells how people in the tenth century noticed summer slipping back towards spring, and how Þorsteinn surtr proposed adding a week every seventh summer. That leap week, sumarauki, now follows the extra nights every five or six years as a rule. No feast is recorded for these days.
  suggestion: Treat these as spare days, outside the ordinary count. Give an hour of each to something for which there is never time, or catch up on one task that has slowly drifted out of season.
  linkedIds: [viking-life]
  source: Grágás; Íslendingabók 4; Svante Janson, The Icelandic Calendar (2011)

- id: midsumar
  tradition: norse
  provenance: attested
  title: Miðsumar
  altNames: [Midsumar, Icelandic midsummer, Heyannir]
  emblem: scythe
  rule: misseri:heyannir+0
  durationDays: 1
  summary: Icelandic midsummer and the month of haymaking
  description: |
    In the Icelandic calendar midsummer is not the solstice. It is the middle of the summer half-year, a Sunday in late July, about a month after the longest day. The medieval law book Grágás counts three months and four nights to it from the first day of summer, and three more months from it to winter. The sagas use it as a date, but describe no midsummer feast in Iceland.
    It opens the month of Heyannir, “hay-work”. Hay was the crop on which Iceland lived, since it decided how many animals could be kept through the winter, and everyone who could hold a scythe or a rake was out in the fields.
  suggestion: Half the summer is gone, so look at what you meant to do with it. Pick the job that depends on good weather and do it now, or cut and dry some herbs for the winter.
  linkedIds: [viking-life]
  source: Grágás; Grettis saga; Icelandic almanac

- id: haustblot
  tradition: norse
  provenance: modernDate
  title: Haustblót
  altNames: [Haustblot, Autumn blót, Höstblot]
  emblem: grain-bundle
  rule: equinox:september
  southernRule: equinox:march
  durationDays: 1
  feastGroup: autumn-equinox
  summary: An autumn sacrifice, now kept at the equinox
  description: |
    Haustblót simply means “autumn sacrifice”. Egils saga, written in the thirteenth century, mentions a crowded one at Gaular in western Norway, where a young man named Ölvir saw an earl’s daughter and fell in love with her. Such gatherings were evidently social occasions as much as religious ones.
    The saga gives no date beyond the season, and it may well mean the same feast as Winter Nights, in October. No Norse source records a sacrifice at the autumn equinox. Modern Heathens have placed it there as a harvest thanksgiving, and commonly honour Freyr, Sif or the spirits of the land.
  suggestion: Cook a meal from what is in season where you live, and invite someone new to share it. Set the first portion aside as thanks, and name the things that have ripened for you this year.
  linkedIds: [blot, freyr, sif, landvaettir]
  source: Egils saga 2

- id: veturnaetur
  tradition: norse
  provenance: attested
  title: Vetrnætr
  altNames: [Winter Nights, Veturnætur, Vetrnaetr]
  emblem: falling-leaf
  rule: misseri:gormanudur-2
  durationDays: 2
  summary: Winter Nights, the feast that welcomed winter
  description: |
    The nights on which summer gave way to winter are among the best-recorded feasts in the sagas, a favourite time for inviting guests and holding weddings. Gísla saga tells how Þorgrímr planned an autumn feast at Winter Nights to welcome winter and sacrifice to Freyr. The hall was hung with tapestries, and there was a great deal of drinking.
    The sagas were written in the thirteenth century and later, about events of the tenth, but they agree well on the season. In the Icelandic almanac the name belongs to the Thursday and Friday before the first day of winter, in late October.
  suggestion: Welcome winter as you would a guest. Clean the house, bring out the blankets and lamps, and ask friends to supper. Drink a toast to Freyr, or to peace and plenty in the dark months.
  linkedIds: [freyr, blot, hospitality]
  source: Gísla saga 15; Icelandic almanac

- id: disablot-autumn
  tradition: norse
  provenance: attested
  title: Dísablót at Winter Nights
  altNames: [Disablot, Dísablót]
  emblem: candles
  rule: misseri:gormanudur-2
  durationDays: 1
  summary: A feast for the dísir, the family’s guardians
  description: |
    The dísir were female powers attached to a family or a place, who could protect it or turn against it. Víga-Glúms saga describes a feast in Norway at Winter Nights at which a sacrifice was made to them, and says that everyone was expected to take part. Egils saga has another dísablót, with heavy drinking and King Eiríkr and Queen Gunnhildr as guests, but does not give the day.
    Both sagas date from the thirteenth century, and neither explains the rite itself. In Sweden the dísir were honoured towards spring instead. Modern Heathens often understand them as their foremothers, and keep the night in their memory.
  suggestion: Set out photographs or keepsakes of the women who shaped you, whether kin or not. Cook something that one of them used to make, say their names, and tell a story about each.
  linkedIds: [disir, blot, fylgjur]
  source: Víga-Glúms saga 6; Egils saga 44

- id: first-day-of-winter
  tradition: norse
  provenance: attested
  title: Fyrsti vetrardagur
  altNames: [First Day of Winter, Gormánuður]
  emblem: snowflake-1
  rule: misseri:gormanudur+0
  durationDays: 1
  summary: The first day of the Icelandic winter
  description: |
    The medieval law book Grágás says that winter shall begin on a Saturday and last six months of thirty nights. The day falls in late October and is still printed in the Icelandic almanac, although, unlike the first day of summer, it is not a public holiday.
    It opens Gormánuður, the slaughter month, when the flocks had come down from the hills and meat was smoked or laid in sour whey to last until spring. Winter was the half of the year by which time was counted: people gave their age, and that of their animals, as so many winters.
  suggestion: Make a big pot of lamb or root vegetable soup, as many Icelanders do on this day. Work out your age in winters, and choose a book or a craft for the long evenings.
  linkedIds: [viking-life]
  source: Grágás; Icelandic almanac; Svante Janson, The Icelandic Calendar (2011)

- id: alfablot
  tradition: norse
  provenance: modernDate
  title: Álfablót
  altNames: [Alfablot, Elf blót]
  emblem: wooden-door
  rule: misseri:gormanudur+0
  durationDays: 1
  summary: A private household sacrifice to the elves
  description: |
    This rite is known from someone who was shut out of it. In about 1019 the Christian poet Sigvatr Þórðarson travelled from Norway into Sweden on the king’s business, and looked for a bed for the night. At one farm he was told that the place was holy. At the next, a woman drove him off like a wolf, saying that she feared Óðinn’s anger and that they were holding a sacrifice to the elves indoors.
    His verses are rare first-hand evidence of heathen worship, but he never saw what went on. The journey is placed in late autumn; the exact day given here is a modern choice. Some scholars connect the elves with a farm’s dead ancestors.
  suggestion: Keep this evening for your own household. Shut the door, put the phones away, and set out a little food or drink for the spirits of the place and those who lived there before you.
  linkedIds: [elves, blot, landvaettir, skalds]
  source: Sigvatr Þórðarson, Austrfararvísur

- id: thorrablot
  tradition: norse
  provenance: attested
  title: Bóndadagur and Þorrablót
  altNames: [Thorrablot, Bondadagur, Husband’s Day, Thorri]
  emblem: ram-profile
  rule: misseri:thorri+0
  durationDays: 1
  summary: Iceland greets Þorri, the month of deep winter
  description: |
    The month of Þorri begins on a Friday in late January. Orkneyinga saga, from about 1200, explains the name with a legend of a King Þorri who held a sacrifice every midwinter, called Þorrablót. No early source links it with Þórr.
    The first day is Bóndadagur, the day of the man of the house. Jón Árnason’s folklore collection of 1864 says that he was supposed to rise first and hop round the farm in his shirt, with one leg in his trousers, to bid Þorri welcome. The present Þorrablót is a nineteenth-century revival. Its platters of smoked lamb, soured meats and fermented shark became the fashion in the twentieth century.
  suggestion: Make a fuss of a man who matters to you. Then defy the weather with a table of smoked, pickled and dried foods, dark rye bread and comic speeches. Hopping round the house is optional.
  linkedIds: [blot, viking-life]
  source: Orkneyinga saga 1; Jón Árnason, Íslenzkar þjóðsögur og æfintýri (1864); Icelandic almanac

- id: thorrathraell
  tradition: norse
  provenance: folk
  title: Þorraþræll
  altNames: [Thorrathraell, Þorri’s slave]
  emblem: snowing
  rule: misseri:goa-1
  durationDays: 1
  summary: The last day of Þorri, with a name for storms
  description: |
    The last day of the month of Þorri, always a Saturday, is called “Þorri’s slave”. It had a bad name for weather among Icelandic farmers and fishermen. Since the first day of the month belonged to respectable householders, this one was jokingly assigned in some districts to bachelors, or to men who had fathered children outside marriage.
    These are customs of recent centuries, with no sign of a heathen feast behind them. Most Icelanders now know the word as the title of a nineteenth-century poem by Kristján Jónsson, which begins “Nú er frost á Fróni”, “Now there is frost in Iceland”, and is a favourite song of the season.
  suggestion: You have got through the hardest month of the old year. Sing something loud, finish up the winter leftovers, and call on a friend or neighbour who lives alone.
  linkedIds: [viking-life]
  source: Icelandic almanac; Icelandic folklore

- id: konudagur
  tradition: norse
  provenance: folk
  title: Konudagur
  altNames: [Woman’s Day, Wife’s Day, Góa]
  emblem: rose
  rule: misseri:goa+0
  durationDays: 1
  summary: Women’s Day, the first of the month of Góa
  description: |
    The month of Góa begins on a Sunday in late February, and its first day belongs to the woman of the house. The month’s name is medieval: in the legend that opens Orkneyinga saga, Gói is the daughter of King Þorri. Later folklore made the two of them husband and wife.
    Jón Árnason’s collection of 1864 says that housewives were to get up before anyone else, go lightly dressed three times round the farm, and invite Góa indoors with a verse. Bad weather at the start of the month was thought to promise better later. Today Icelanders mark the day by giving women flowers and cake, a custom of the twentieth century.
  suggestion: Bring coffee, flowers or breakfast to a woman who keeps things going, and take over her chores for the day. Open the front door for a moment in the morning and welcome in the lengthening light.
  linkedIds: [women-in-the-viking-age]
  source: Jón Árnason, Íslenzkar þjóðsögur og æfintýri (1864); Orkneyinga saga 1; Icelandic almanac

- id: gouthraell
  tradition: norse
  provenance: folk
  title: Góuþræll
  altNames: [Gouthraell, Góa’s slave]
  emblem: whirlwind
  rule: misseri:einmanudur-1
  durationDays: 1
  summary: The last day of Góa, when the wind was watched
  description: |
    “Góa’s slave” is the last day of the month of Góa, a Monday close to the spring equinox. Icelanders distrusted it. They expected unsettled weather, with the wind going right round the compass, and told stories of storms that had caught boats at sea on that day.
    In the east of the country it was teasingly given to unmarried women, or to those who had been the subject of gossip, as a counterpart to the housewife’s day at the start of the month. All of this is folklore collected in modern times, and no rite belongs to it. One month of winter, Einmánuður, still remains.
  suggestion: Be your own weather prophet. Note the wind and the sky in the morning, at noon and at dusk, and write down your forecast for the spring. Check in a month to see how you did.
  linkedIds: [viking-life]
  source: Icelandic almanac; Árbók Hins íslenzka fornleifafélags (1990)

- id: sumarmal
  tradition: norse
  provenance: attested
  title: Sumarmál
  altNames: [Sumarmal]
  emblem: sprout
  rule: misseri:harpa-5
  durationDays: 5
  summary: The last five days of winter
  description: |
    Sumarmál is the “summer term”, the point at which the winter half of the year runs out. The sagas use the word as an everyday date, much as they use Winter Nights at the other end of the season, for the time when winter guests moved on and ships were made ready.
    In the Icelandic almanac it has a precise sense: the five days from Saturday to Wednesday before the First Day of Summer, left over when twenty-five full weeks of winter have passed. It is a calendar term and not a feast in itself, though Ynglinga saga places a sacrifice for victory at the coming of summer.
  suggestion: Spend these five days getting ready to launch. Finish a winter project, mend your boots or your bicycle, and thank whoever gave you company and shelter through the dark months.
  linkedIds: [viking-life, longships]
  source: Færeyinga saga; Ynglinga saga 8; Icelandic almanac

- id: primstav-summer
  tradition: norse
  provenance: folk
  title: Summer Day (primstav)
  altNames: [Sommermål, Første sommerdag]
  emblem: linden-leaf
  rule: fixed:04-14
  durationDays: 1
  summary: Norway’s calendar stick turns to its summer side
  description: |
    For centuries Norwegian farms kept track of the year with a primstav, a flat wooden stick with a notch for each day and carved signs for the feasts. One face showed summer and the other winter. On 14 April it was turned to the summer side, where the day is often marked with a tree in leaf.
    The surviving sticks date from the end of the Middle Ages onwards, and most of their signs are for saints’ days; this one was the feast of St Tiburtius. The division of the year into two halves is older than the Church calendar. It was a customary day for servants to change their place.
  suggestion: "Turn something over to its summer side: the mattress, the wardrobe or your daily routine. Look for the first tree coming into leaf near your home, and note the date to compare next year."
  linkedIds: [viking-life]
  source: Norwegian calendar sticks

- id: primstav-winter
  tradition: norse
  provenance: folk
  title: Winter Day (primstav)
  altNames: [Vinternatt, Første vinterdag]
  emblem: wood-stick
  rule: fixed:10-14
  durationDays: 1
  summary: "The mitten on the calendar stick: winter begins"
  description: |
    On 14 October the Norwegian primstav, or calendar stick, was turned to its winter face. The usual sign for the day is a mitten. In the Church calendar it was the feast of St Callistus, but country people called it Winter Night, keeping the old Norse name for the start of the season.
    By now the crops were to be under cover and the farm ready for snow, and the day’s weather was watched as a sign of the winter to come. The sticks that survive are all from Christian times, mostly the seventeenth century and later, so they show folk custom and not heathen ritual.
  suggestion: Find your gloves, and mend or replace them before they are needed. Pass a spare warm coat to someone who can use it, and do one job that will make your home snug for the cold.
  linkedIds: [viking-life]
  source: Norwegian calendar sticks

- id: walpurgis
  tradition: norse
  provenance: folk
  title: Walpurgis Night
  altNames: [Valborg, Valborgsmässoafton, Walpurgisnacht]
  emblem: campfire
  rule: fixed:04-30
  durationDays: 1
  summary: Bonfires and spring songs on the eve of May
  description: |
    The night is named after St Walpurga, an English nun of the eighth century who became an abbess in Germany, and whose feast was kept on 1 May. German folklore of the early modern period made its eve the night when witches flew to the Brocken in the Harz mountains.
    In Sweden it is Valborg, when crowds gather round bonfires and choirs sing in the spring. The fires are recorded from the eighteenth century, and are said to have frightened off predators as the cattle were let out to graze. It is often called a Viking festival, but no medieval Norse source mentions it. Some Heathens have adopted it as a night for Freyja.
  suggestion: Clear away the winter’s dead wood and clutter. Join a public bonfire or light a candle, and sing something about spring with other people, however badly and whatever the weather.
  linkedIds: [freyja, heathenry]
  source: German and Swedish folk custom

- id: threttandinn
  tradition: norse
  provenance: folk
  title: Þrettándinn
  altNames: [Threttandinn, The Thirteenth, Twelfth Night]
  emblem: celebration-fire
  rule: fixed:01-06
  durationDays: 1
  feastGroup: twelfth-day
  summary: Elf bonfires on the last night of Icelandic Yule
  description: |
    Icelandic Christmas lasts thirteen days, and “the Thirteenth” is the end of it. The date is the Church’s Epiphany, but folklore made it one of the uncanny nights of the year. Cows were said to talk, seals to shed their skins and walk ashore, and the hidden people to move house. Much the same was told of New Year’s Eve.
    These tales were collected in the nineteenth century, which is also when the public elf dances began. Towns still light bonfires, with singing, fireworks and a costumed elf king and queen, and the last of the thirteen Yule Lads goes home to the mountains.
  suggestion: See the season out properly. Take down the decorations, burn the last candle ends and eat the last of the treats. Leave a light in the window for a while, for any hidden folk who are moving house.
  linkedIds: [elves, yule]
  source: Icelandic folklore; Jón Árnason, Íslenzkar þjóðsögur og æfintýri
