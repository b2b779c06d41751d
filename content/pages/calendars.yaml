norse:
  title: The Old Icelandic calendar
  provenance: attested
  method:
    - "The Icelandic year had two halves, summer and winter, and was counted in whole weeks, so each month always starts on the same weekday. Summer begins on the Thursday from 19 to 25 April, the first day of Harpa."
    - "All twelve months have 30 days. Four added nights in July, halfway through the summer, make up 52 weeks, and every five or six years a leap week keeps the calendar in step with the sun. The moon plays no part."
    - "The system goes back to the tenth century. Runestead follows the rules that the Icelandic almanac uses today, for every year. Month names varied, and some are recorded only after the Middle Ages."
  source: "Svante Janson, “The Icelandic calendar” (2011); Íslendingabók 4; Skáldskaparmál"
  months:
    - name: Harpa
      meaning: Cuckoo month
      emblem: sprout
      description: The first month of summer, when the year’s outdoor work began. Snorri calls it cuckoo month and seed time. The name Harpa is first recorded in the seventeenth century, and its meaning is unknown.
    - name: Skerpla
      meaning: Egg time
      emblem: nest-eggs
      description: "Seabirds’ eggs were gathered, and lambs were penned away from the ewes: Snorri’s names are egg time and lamb-fold time. Skerpla is a later name of uncertain meaning."
    - name: Sólmánuðr
      meaning: Sun month
      emblem: sun
      description: The month of the longest days. Snorri also calls it shieling month, because the livestock went up to the summer pastures. The Alþingi met at this season.
    - name: Aukanætr
      meaning: Added nights
      emblem: sunrise
      description: Four days that belong to no month. Twelve months of 30 days make 360, and these bring the year to exactly 52 weeks.
    - name: Sumarauki
      meaning: Summer addition
      emblem: sundial
      description: The leap week. Ari the Learned tells how Þorsteinn surtr proposed it at the Alþingi in the tenth century, when people saw that summer was slipping back into spring.
    - name: Heyannir
      meaning: Haymaking
      emblem: scythe
      description: Every hand was needed for mowing, raking and drying. The size of the hay crop decided how many animals a farm could keep through the winter.
    - name: Tvímánuðr
      meaning: Two-month
      emblem: wheat
      description: Snorri calls this the corn-cutting month. Its usual name may mean that two months of summer were left.
    - name: Haustmánuðr
      meaning: Autumn month
      emblem: sheep
      description: The last month of summer, when the sheep were brought down from the hills. It ends with the Winter Nights, a time of feasts and weddings in the sagas.
    - name: Gormánuðr
      meaning: Slaughter month
      emblem: cauldron
      description: The first month of winter, named for the half-digested fodder in a slaughtered animal. Beasts that the hay would not feed were killed, and the meat was put by.
    - name: Ýlir
      meaning: Yule month
      emblem: pine-tree
      description: The days shrink to their shortest. The name is related to Yule and to Bede’s Giuli. Snorri calls this the frost month.
    - name: Mörsugr
      meaning: Fat-sucker
      emblem: ram-profile
      description: The depth of winter, when people and animals lived on their reserves. Snorri calls it ram month, for the rams were put to the ewes.
    - name: Þorri
      meaning: Midwinter month
      emblem: snowflake-2
      description: The second half of winter begins, and with it the hardest weather. Orkneyinga saga makes Þorri an ancient king who held a sacrifice each midwinter. The meaning of the name is uncertain.
    - name: Gói
      meaning: Late winter
      emblem: snowing
      description: In Orkneyinga saga, Gói is the daughter of Þorri, who vanishes during his feast. Snorri says that the Swedes held their great sacrifice at Uppsala in this month. What the name means is not known for certain.
    - name: Einmánuðr
      meaning: One-month
      emblem: drakkar
      description: The last month of winter, and perhaps named for that. Hay and stores ran low as people waited for the first day of summer.

anglosaxon:
  title: Bede’s lunar months
  provenance: reconstructed
  method:
    - "In 725 the monk Bede recorded the months of the heathen English. They followed the moon, and some years had a thirteenth month in summer. He does not say how those years were chosen, so any dates are a reconstruction."
    - "Here the year opens with the first new moon after the December solstice. Each month starts on the date, in Universal Time, that falls 36 hours after the new moon, about when the crescent can first be seen. A year with thirteen new moons adds Þrilīþa."
    - "Bede gives the names in Latin spelling, and calls both midwinter months Giuli and both midsummer months Lida. The forms shown are later Old English."
  source: "Bede, De temporum ratione 15; dates after the reconstruction by Byron Pendason"
  months:
    - name: Æfterra Gēola
      meaning: After Yule
      emblem: candle-light
      description: The second of the two Yule months. Bede says that they took their name from the sun’s turning, since one came before it and the other after.
    - name: Solmōnaþ
      meaning: Month of cakes
      emblem: bread
      description: Bede says that the English offered cakes to their gods in this month. Elsewhere the word sol means mud, which also suits the season.
    - name: Hrēþmōnaþ
      meaning: Hrēþe’s month
      emblem: windy-stripes
      description: Named, Bede says, for the goddess Hrēþe, who received sacrifices at this time. Nothing else is recorded of her.
    - name: Ēosturmōnaþ
      meaning: Ēostre’s month
      emblem: sunrise
      description: Feasts were held for the goddess Ēostre, and her month later gave its name to Easter. Bede is the only early writer to mention her.
    - name: Þrimilcemōnaþ
      meaning: Three milkings
      emblem: cow
      description: The grass was so rich that cattle were milked three times a day. Such, says Bede, was once the fertility of Britain, or of the land from which the English came.
    - name: Ærra Līþa
      meaning: First Līþa
      emblem: drakkar
      description: "Bede explains Līþa as gentle, or fit for sailing: the breezes were mild, and people took to the calm sea."
    - name: Æfterra Līþa
      meaning: Second Līþa
      emblem: sun
      description: The second of the two mild months of high summer, and a season of haymaking. In a long year, a third follows it.
    - name: Þrilīþa
      meaning: Third Līþa
      emblem: sundial
      description: The added month that keeps the moons in step with the seasons. Bede uses the word for the whole year, which then had three months called Līþa.
    - name: Wēodmōnaþ
      meaning: Weed month
      emblem: high-grass
      description: Named for the weeds, which Bede says grow most thickly now. The grain harvest began, and the Church later marked its first loaves at Lammas.
    - name: Hāligmōnaþ
      meaning: Holy month
      emblem: wheat
      description: Bede calls this the month of sacred rites and says no more. It falls at the end of the harvest, so they may have been rites of thanks.
    - name: Winterfylleþ
      meaning: Winter full moon
      emblem: moon
      description: The English knew two seasons, summer and winter. Bede says that winter began at the full moon of this month.
    - name: Blōtmōnaþ
      meaning: Sacrifice month
      emblem: bull
      description: The cattle that were to be slaughtered before winter were dedicated to the gods, Bede says.
    - name: Ærra Gēola
      meaning: Before Yule
      emblem: pine-tree
      description: The month that leads to the shortest day. Bede says that the year began on 25 December, with Mothers’ Night, and suspects that it was named for ceremonies held through the night.

celtic:
  title: The Coligny months
  provenance: reconstructed
  method:
    - "These names come from a bronze tablet of about the second century AD, found in pieces at Coligny in France in 1897. Written in Gaulish, it sets out five years of lunar months, 62 in all. Months of 30 days are mostly marked MAT, “good” or “complete”, and the others ANM, its opposite."
    - "Scholars disagree on the season in which its year began and on the phase of the moon that opened a month, so no conversion is authoritative. The meanings of most names are uncertain too."
    - "Runestead follows one modern convention. Samonios starts at the first new moon on or after 1 October, in Universal Time, and each new moon starts the next month. A thirteenth is intercalary."
  source: "The Coligny tablet; dates after the convention of the Celtic Witan Church"
  months:
    - name: Samonios
      meaning: First month
      emblem: triquetra
      description: The name contains the Gaulish word for summer. Some read it as “summer’s end” and compare Irish Samhain; others place the month at midsummer. The tablet marks “three nights of Samonios” in its second half.
    - name: Dumannios
      meaning: Second month
      emblem: incense
      description: A month of 29 days on the tablet. The name has been compared with words for smoke, which might point to burnt offerings or to mist.
    - name: Riuros
      meaning: Third month
      emblem: snowflake-2
      description: A month of 30 days, marked as good. Its name has been linked both with an Irish word for “stout” and with Celtic words for frost.
    - name: Anagantios
      meaning: Fourth month
      emblem: hut
      description: One reading of the name is “not travelling”, a time for staying at home. It is a guess from the form of the word; the tablet explains nothing.
    - name: Ogronios
      meaning: Fifth month
      emblem: windy-stripes
      description: "One of the clearer names: it is generally connected with the Celtic word for cold, as in Welsh oer."
    - name: Cutios
      meaning: Sixth month
      emblem: raining
      description: The last month of the first half of the year, with 30 days. The name is unexplained; a month called Kooutios in Greece may or may not be related.
    - name: Giamonios
      meaning: Seventh month
      emblem: sprout
      description: The second half of the year opens here, opposite Samonios. The name contains the Gaulish word for winter. If the year began in autumn, it may mean “winter’s end”.
    - name: Simivisonnios
      meaning: Eighth month
      emblem: sunrise
      description: A month of 30 days, marked as good. The name may begin with a word for “half”, and has been read as “half of spring”.
    - name: Equos
      meaning: Ninth month
      emblem: horse-head
      description: "The name looks like a word for horse, though the usual Gaulish form is epos. It is the odd month out: it can have 30 days and is still marked ANM."
    - name: Elembivios
      meaning: Tenth month
      emblem: deer
      description: Probably named for the deer, as a month was in several Greek calendars. The tablet gives it 29 days.
    - name: Edrinios
      meaning: Eleventh month
      emblem: flame
      description: A month of 30 days, also spelt Aedrinios. The name may come from a word for fire or heat.
    - name: Cantlos
      meaning: Twelfth month
      emblem: lyre
      description: The last ordinary month, with 29 days. Its name resembles Celtic words for song, such as Welsh cathl.
    - name: Intercalary
      meaning: Added month
      emblem: sundial
      description: Twelve moons fall eleven days short of a year, so the tablet adds a month every two and a half years. Runestead puts it at the end of any year with thirteen new moons.
