- id: imbolc
  tradition: celtic
  provenance: attested
  title: Imbolc
  altNames: [Imbolg, Óimelc, Lá Fhéile Bríde, St Brigid’s Day]
  emblem: sheep
  rule: fixed:02-01
  southernRule: fixed:08-01
  durationDays: 1
  feastGroup: imbolc
  summary: The Gaelic start of spring, and St Brigid’s Day
  description: |
    Imbolc is one of the four quarter days of early Ireland. The medieval tale Tochmarc Emire names it as the beginning of spring, when the ewes are milked, and an early verse on the four feasts speaks of washing the hands, feet and head. Little more is known of it before Christianity.
    The day has long belonged to St Brigid of Kildare, who shares her name with a goddess; how much else they share is debated. In customs recorded from the eighteenth century onwards, families wove crosses of rushes on the eve, made a bed for the saint, and left out a cloth for her to bless as she passed.
  suggestion: Weave a Brigid’s cross from rushes or paper straws and hang it over the door. Leave a ribbon or scarf on the windowsill on the eve, and have something made with milk or butter for supper.
  linkedIds: [brigid]
  source: Tochmarc Emire; early Irish quatrains on the four feasts; Irish folk custom

- id: beltane
  tradition: celtic
  provenance: attested
  title: Bealtaine
  altNames: [Beltane, Beltaine, Bealltainn, May Day]
  emblem: celebration-fire
  rule: fixed:05-01
  southernRule: fixed:11-01
  durationDays: 1
  feastGroup: may-day
  summary: The Gaelic start of summer, between two fires
  description: |
    Bealtaine opened the summer, when cattle went out to the far pastures. Cormac’s Glossary, from about 900, says that druids made two fires with great incantations, and that cattle were driven between them as a guard against disease. Farmers in Ireland and Scotland were still doing much the same in the nineteenth century.
    Later custom treated the eve and the morning as a time when luck could be stolen. People strewed yellow flowers on the doorstep, decorated a May bush, washed in the dew and refused to give away fire or butter. The second half of the name is usually taken as “fire”; a link with the god Belenus is uncertain.
  suggestion: Put yellow flowers at your door on the eve, and go out early for the dew. Set two candles safely apart and walk between them, naming what you want kept safe this summer.
  linkedIds: [druids, aos-si, belenus]
  source: Sanas Cormaic; Tochmarc Emire; Irish and Scottish folk custom

- id: lughnasadh
  tradition: celtic
  provenance: attested
  title: Lughnasadh
  altNames: [Lúnasa, Lughnasa, Lugnasad, Brón Trogain]
  emblem: berries-bowl
  rule: fixed:08-01
  southernRule: fixed:02-01
  durationDays: 1
  feastGroup: first-harvest
  summary: Lugh’s assembly at the start of the harvest
  description: |
    The name means the assembly of Lugh, and Cormac’s Glossary, from about 900, explains it as games that he held at the beginning of autumn. Medieval tradition says that he founded them in memory of his foster-mother Tailtiu, who died after clearing a plain for farming. The fair of Tailtiu, at Teltown in County Meath, was a real and important gathering, with horse races and royal business. Tochmarc Emire calls the day Brón Trogain.
    In recent centuries people kept a Sunday near this date by climbing hills, picking bilberries, dancing and eating the first of the new crop. Máire MacNeill’s study of 1962 argued that these outings were survivals of the old feast.
  suggestion: Climb a hill with friends and a picnic, and pick berries if you know them well. Hold a race or a contest of skill, and remember someone whose hard work cleared the ground for you.
  linkedIds: [lugh, tailtiu]
  source: Sanas Cormaic; Tochmarc Emire; Metrical Dindshenchas; Máire MacNeill, The Festival of Lughnasa (1962)

- id: samhain-eve
  tradition: celtic
  provenance: attested
  title: Oíche Shamhna (Samhain Eve)
  altNames: [Samhain Eve, Halloween, Oidhche Shamhna, Hop-tu-Naa]
  emblem: lantern-flame
  rule: fixed:10-31
  southernRule: fixed:04-30
  durationDays: 1
  feastGroup: samhain-eve
  summary: The night when the fairy mounds stand open
  description: |
    Gaelic feasts begin on the evening before, and this is the most famous eve of all. In medieval Irish tales it is when the Otherworld breaks in. The Boyhood Deeds of Fionn says that the fairy mounds were always open at Samhain, and in The Adventure of Nera a man follows a phantom army into one on this night.
    The familiar customs are recorded much later, mostly from the eighteenth century on, by which time they were mingled with All Hallows. People went from house to house in disguise, carved turnip lanterns, and foretold marriages with nuts and apples. On the Isle of Man the night is Hop-tu-Naa. Emigrants carried it to America as Halloween.
  suggestion: Carve a lantern, from a turnip if you have the wrists for it. Share apples, nuts and a fruit loaf with a ring hidden inside, warning the eaters first, and tell a ghost story in the dark.
  linkedIds: [aos-si, puca, fionn]
  source: Macgnímartha Finn; Echtra Nerai; Irish, Scottish and Manx folk custom

- id: samhain
  tradition: celtic
  provenance: attested
  title: Samhain
  altNames: [Samain, Samhuinn, Sauin]
  emblem: fire-bowl
  rule: fixed:11-01
  southernRule: fixed:05-01
  durationDays: 1
  summary: Summer’s end and the Gaelic start of winter
  description: |
    Samhain is the quarter day on which winter began. The medieval tale Tochmarc Emire describes it as the time when summer goes to its rest. The herds were home and the harvest stored, and the stories make it the season of royal gatherings: The Wasting Sickness of Cú Chulainn says that the men of Ulster met for three days before it, three days after it and the day itself, for games and feasting.
    These texts were written by Christians, and say little that is reliable about heathen rites. The idea that Samhain was the Celtic new year is an inference by scholars of the late nineteenth century, and no early source calls it a feast of the dead.
  suggestion: Bring the year’s outdoor work to a close, and gather your people for a long meal. Let each tell the best thing that they did this summer, as the Ulstermen boasted of their victories.
  linkedIds: [cu-chulainn, dagda, morrigan, aos-si]
  source: Tochmarc Emire; Serglige Con Culainn

- id: calan-mai
  tradition: celtic
  provenance: folk
  title: Calan Mai
  altNames: [Calan Haf, Welsh May Day]
  emblem: vine-flower
  rule: fixed:05-01
  durationDays: 1
  feastGroup: may-day
  summary: The Welsh May Day, with hawthorn and carols
  description: |
    Calan Mai, also called Calan Haf, was the first day of the Welsh summer, when herds moved up to the hill pastures. Its eve was one of three “spirit nights” in the year. Medieval tales already treat it as uncanny: Teyrnon’s mare loses her foal every May Eve in the First Branch of the Mabinogi, and in Culhwch and Olwen, Gwyn ap Nudd must fight his rival each May Day until Doomsday.
    The customs are recorded mainly from the eighteenth and nineteenth centuries. People decked the outside of their houses with hawthorn, sang May carols from door to door and danced round a birch pole. Bonfires were lit in the south.
  suggestion: Decorate the outside of your door with greenery, and sing to a neighbour or send them a song. Read the tale of Pwyll and Rhiannon, in which a lost child is found on May Eve.
  linkedIds: [gwyn-ap-nudd, rhiannon, culhwch, red-dragon]
  source: Mabinogi, First Branch; Culhwch ac Olwen; Welsh folk custom

- id: calan-gaeaf
  tradition: celtic
  provenance: folk
  title: Calan Gaeaf
  altNames: [Nos Galan Gaeaf, Hollantide]
  emblem: boar
  rule: fixed:11-01
  durationDays: 1
  summary: The Welsh first day of winter
  description: |
    The name means the first day of winter, and is found in medieval Welsh poetry and law. Farm servants’ terms ended about now, and the eve, Nos Galan Gaeaf, was the most feared of the spirit nights, when ghosts were said to sit on every stile.
    Accounts from the eighteenth and nineteenth centuries describe hilltop bonfires into which each person threw a marked stone; to find yours again next morning was a good sign. As the flames died, everyone ran home shouting that the tailless black sow, the Hwch Ddu Gwta, would take the hindmost. Indoors there was apple bobbing and a mash of nine ingredients.
  suggestion: Make a mash of nine things, such as potato, carrot, turnip, parsnip, leek, peas, milk, salt and pepper. Mark a pebble for each person, leave them round a lantern, and find them all again by daylight.
  linkedIds: [annwn, cwn-annwn, tylwyth-teg]
  source: Welsh folk custom

- id: dwynwen
  tradition: celtic
  provenance: folk
  title: Dydd Santes Dwynwen
  altNames: [St Dwynwen’s Day]
  emblem: hearts
  rule: fixed:01-25
  durationDays: 1
  summary: The day of the Welsh patron saint of lovers
  description: |
    Dwynwen is a Christian saint, said to have lived in the fifth century and to have been a daughter of King Brychan. Her church on the tidal island of Llanddwyn, off Anglesey, drew pilgrims in the Middle Ages, and in the fourteenth century the poet Dafydd ap Gwilym asked her to carry his love messages. Later visitors read their prospects from the movements of fish or eels in her well.
    The usual story, in which her suitor Maelon is turned to ice and she prays for him to be thawed and for all true lovers, is recorded late. Sending cards on her day began in the 1960s.
  suggestion: Write a few lines to someone you love, in verse if you dare; “dw i’n dy garu di” is Welsh for “I love you”. Spare a kind word as well for a friend who has been unlucky in love.
  source: Dafydd ap Gwilym; Welsh tradition

- id: cailleach
  tradition: celtic
  provenance: folk
  title: Latha na Caillich
  altNames: [Là na Caillich, Cailleach’s Day, Auld Wife’s Day]
  emblem: frostfire
  rule: fixed:03-25
  durationDays: 1
  summary: The old woman of winter gives up her fight
  description: |
    In Scottish Gaelic folklore the Cailleach, the Old Woman, spends early spring beating down the new grass with her wand and sending storms to hold back the year. At last the growth is too much for her. She flings the wand away under a holly tree, where nothing has grown since, and gives up until next winter.
    Folklorists of the nineteenth and twentieth centuries attach this to 25 March, which was also Lady Day, the old date of the equinox and, until 1600, the Scottish New Year. The references are brief and describe weather lore, with no festival. Keeping it as a holy day is a recent practice.
  suggestion: Go out and see how far the grass has got in spite of her. Thank winter for the rest that it gave, throw a dead stick under a bush, and sow something hardy.
  linkedIds: [cailleach, brigid]
  source: Scottish Gaelic folklore; F. Marian McNeill, The Silver Bough

- id: manannan-rushes
  tradition: celtic
  provenance: folk
  title: Rushes for Manannán
  altNames: [Manannan’s rent, Manx Midsummer Eve]
  emblem: reed
  rule: fixed:06-23
  durationDays: 1
  summary: The Isle of Man pays its rent to the sea god
  description: |
    Manx tradition remembers Manannán as the island’s first ruler, a wizard who hid it from enemies in a mist. The only rent that he asked was a bundle of green rushes from each landholder, paid on Midsummer Eve. Some carried theirs to the top of the hill of South Barrule.
    The story is told in the Manx Traditionary Ballad, thought to have been composed in about the sixteenth century. Whether it preserves a real pre-Christian offering cannot be shown. Rushes are still strewn on the processional way on Tynwald Day, and some islanders climb South Barrule with a bundle on this evening, or on the eve of Old Midsummer in July.
  suggestion: Pay a token rent for the place where you live. Carry a few rushes or grasses to a hilltop or the shore, leave them with your thanks, and bring away any litter that you find.
  linkedIds: [manannan, lir]
  source: Manx Traditionary Ballad; Culture Vannin

- id: tynwald
  tradition: celtic
  provenance: folk
  title: Tynwald Day
  altNames: [Laa Tinvaal, Old Midsummer Day]
  emblem: stone-throne
  rule: working_day:07-05
  durationDays: 1
  summary: The Manx open-air assembly at Old Midsummer
  description: |
    Once a year the parliament of the Isle of Man meets in the open at St John’s, on a stepped mound, where the new laws are proclaimed in Manx and English and anyone with a grievance may present a petition. The path is strewn with rushes, people wear sprigs of mugwort, and there is a fair.
    The name comes from the Norse for “assembly field”, like Iceland’s Þingvellir, and the custom goes back to the island’s Norse kings, though the ceremony is first described in the early fifteenth century. It was held on Midsummer Day, which became 5 July when the calendar changed in 1753. When that is a Saturday or Sunday, the ceremony moves to the Monday.
  suggestion: Wear a sprig of mugwort or another wayside herb. Find out about one new law or local decision that affects you, and if you have a grievance, put it in writing to someone who can act.
  linkedIds: [thing, manannan]
  source: Manx custom; Tynwald

- id: reek-sunday
  tradition: celtic
  provenance: folk
  title: Reek Sunday
  altNames: [Domhnach na Cruaiche, Garland Sunday, Domhnach Chrom Dubh]
  emblem: mountaintop
  rule: last_weekday:07:sunday
  durationDays: 1
  summary: The pilgrimage up Croagh Patrick
  description: |
    On the last Sunday of July thousands of people climb Croagh Patrick in County Mayo, known as the Reek, some of them barefoot. It is a Catholic pilgrimage in honour of St Patrick, who is said to have fasted on the summit for forty days, and Mass is said at the top.
    The Annals of Ulster mention pilgrims fasting on the mountain in 1113, though that was on St Patrick’s own feast in March. The summer climb is one of many Irish hill gatherings at the start of harvest, and the folklorist Máire MacNeill argued that they descend from Lughnasadh. That is widely accepted, but no early text makes the link.
  suggestion: Walk up the highest ground that you can safely manage, in good boots, with someone or something in mind. Keep silence for part of the way, and share your food at the top.
  linkedIds: [lugh]
  source: Annals of Ulster; Máire MacNeill, The Festival of Lughnasa (1962)

- id: wren-day
  tradition: celtic
  provenance: folk
  title: Wren Day
  altNames: [Lá an Dreoilín, Hunt the Wren, St Stephen’s Day]
  emblem: nest-birds
  rule: fixed:12-26
  durationDays: 1
  summary: Masks and music for the king of the birds
  description: |
    On St Stephen’s Day in Ireland and the Isle of Man, boys used to hunt a wren and carry it from house to house on a decorated bush, singing for money to bury it. The song hails it as the king of all birds, a title that it won in the fable by riding on the eagle’s back and flying a little higher at the last.
    The custom is recorded from about the end of the seventeenth century. Druid origins are often claimed, without evidence. No bird is harmed now, but musicians in straw suits and masks still parade in Dingle, and Manx people dance round a ribboned wren pole.
  suggestion: Put out food and water for the small birds, and listen for a wren, which sings even in midwinter. Then call on the neighbours with a tune, in disguise if possible, and collect for a good cause.
  source: Irish and Manx folk custom

- id: alban-eilir
  tradition: celtic
  provenance: modern
  title: Alban Eilir
  altNames: [Alban Eiler, Light of the Earth]
  emblem: seedling
  rule: equinox:march
  southernRule: equinox:september
  durationDays: 1
  feastGroup: spring-equinox
  summary: The spring equinox of the Druid revival
  description: |
    Alban Eilir is one of four names for the solstices and equinoxes that come from Iolo Morganwg, a Welsh stonemason, poet and gifted forger who lived from 1747 to 1826. He presented them as the lore of the ancient bards, and they were printed from his papers in Barddas in 1862. No medieval source has them.
    One passage of Barddas even makes this one the beginning of the year. Modern Druids often call it the Light of the Earth, and mark it with ceremonies of balance and sowing. The Druid Order has long held a public one on Tower Hill in London.
  suggestion: Sow a few seeds in a pot, and give each a purpose of your own to grow alongside it. Stand outside at dawn or dusk and consider what in your life needs bringing into balance.
  linkedIds: [modern-druidry, wheel-of-the-year]
  source: Iolo Morganwg, Barddas (1862); modern Druid practice

- id: alban-hefin
  tradition: celtic
  provenance: modern
  title: Alban Hefin
  altNames: [Alban Hevin, Alban Heruin, Light of Summer]
  emblem: heraldic-sun
  rule: solstice:june
  southernRule: solstice:december
  durationDays: 1
  feastGroup: midsummer
  summary: The summer solstice of the Druid revival
  description: |
    On 21 June 1792 the Welsh poet Iolo Morganwg laid out a circle of stones on Primrose Hill in London and held the first Gorsedd of Bards. He claimed to be continuing the rites of the ancient druids, but had devised them himself, along with this name for the summer solstice. His Gorsedd lives on in the National Eisteddfod of Wales.
    The day is now the best-known Druid festival, thanks to the gatherings at Stonehenge, which revival Druids have attended since the early twentieth century. The monument is aligned on the solstices, but it was built some two thousand years before the first mention of druids.
  suggestion: Greet the sunrise, or stand in the open at noon. Lay a ring of pebbles as Iolo did, step inside, and speak a poem aloud, your own if you have one.
  linkedIds: [modern-druidry, druids, wheel-of-the-year]
  source: Iolo Morganwg, Barddas (1862); modern Druid practice

- id: alban-elfed
  tradition: celtic
  provenance: modern
  title: Alban Elfed
  altNames: [Alban Elved, Alban Elued, Light of the Water]
  emblem: acorn
  rule: equinox:september
  southernRule: equinox:march
  durationDays: 1
  feastGroup: autumn-equinox
  summary: The autumn equinox of the Druid revival
  description: |
    In the bardic system that Iolo Morganwg invented around 1800, the autumn equinox is Alban Elfed. He held that bards should meet at the four stations of the sun, in the open air and in full daylight. There is no evidence that the ancient Celts kept an equinox feast.
    Modern Druids, who often call it the Light of the Water, treat it as a thanksgiving for the harvest and a turning towards the dark half of the year. They associate it with the west and with evening. A public ceremony is held on Primrose Hill in London.
  suggestion: Walk to a river, lake or shore at sunset. Go over what the year has brought you so far, give thanks for it, and gather an acorn or some other seed to plant.
  linkedIds: [modern-druidry, wheel-of-the-year]
  source: Iolo Morganwg, Barddas (1862); modern Druid practice

- id: alban-arthan
  tradition: celtic
  provenance: modern
  title: Alban Arthan
  altNames: [Alban Arthuan, Light of Arthur, Light of Winter]
  emblem: pine-tree
  rule: solstice:december
  southernRule: solstice:june
  durationDays: 1
  feastGroup: midwinter
  summary: The winter solstice of the Druid revival
  description: |
    The name comes from the writings of Iolo Morganwg, around 1800. Later Druids have read it as the Light of Arthur, and picture the king reborn with the sun. Both the name and that reading are modern.
    Ceremonies often use mistletoe, because Pliny describes druids in Gaul cutting it from an oak with a golden sickle, although he does not say that they did so at midwinter. People in Ireland certainly watched this solstice long before there were Celts: the passage tomb of Newgrange, built in about 3200 BC, is aligned so that the rising sun shines into its chamber.
  suggestion: Put out every light and sit for a few minutes in the full dark. Then kindle one flame and light the others from it. Next morning, find out how far the sunrise reaches into your home.
  linkedIds: [modern-druidry, druids, wheel-of-the-year]
  source: Iolo Morganwg, Barddas (1862); Pliny, Natural History 16.95; modern Druid practice
