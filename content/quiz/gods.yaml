- id: gods-001
  topic: gods
  question: What did Óðinn pledge for one drink from Mímir’s well?
  answer: An eye
  wrongAnswers: [His right hand, His spear, His horse]
  explanation: Völuspá knows where the pledge lies hidden, and says that Mímir drinks mead from it every morning.
  link: odin

- id: gods-002
  topic: gods
  question: For how many nights did Óðinn hang on the windy tree?
  answer: Nine
  wrongAnswers: [Three, Seven, Twelve]
  explanation: In Hávamál he is wounded with a spear and given “myself to myself”.
  link: odin

- id: gods-003
  topic: gods
  question: On what alone does Óðinn live, according to Grímnismál?
  answer: Wine
  wrongAnswers: [Milk, Honey, Pork]
  explanation: The same stanza has him feeding his two wolves.
  link: odin

- id: gods-004
  topic: gods
  question: In Völsunga saga, what does a one-eyed stranger do to Sigmundr in battle?
  answer: Shatters his sword
  wrongAnswers: [Heals his wounds, Steals his horse, Blinds him]
  explanation: The stranger is Óðinn, who earlier in the saga had brought him that very weapon.
  link: odin

- id: gods-005
  topic: gods
  question: Who will swallow Óðinn at Ragnarök?
  answer: Fenrir
  wrongAnswers: [Garmr, Níðhöggr, Jörmungandr]
  explanation: Gylfaginning has him ride to that fight at the head of the gods, in a gold helmet.
  link: odin

- id: gods-006
  topic: gods
  question: What does the name Þórr mean?
  answer: Thunder
  wrongAnswers: [Hammer, Strength, Protector]
  explanation: The Eddas make him the son of Óðinn and the earth, and Snorri calls him the strongest of all.
  link: thor

- id: gods-007
  topic: gods
  question: What does Þórr wear to grip the shaft of Mjölnir?
  answer: Iron gloves
  wrongAnswers: [Bearskin mittens, Leather straps, Silver bands]
  explanation: Gylfaginning counts them among his three treasures, with the hammer and the belt of strength.
  link: thor

- id: gods-008
  topic: gods
  question: What did Þórr eat, besides an ox, while posing as a bride?
  answer: Eight salmon
  wrongAnswers: [Two roast goats, Twelve loaves, A whole wild boar]
  explanation: In Þrymskviða the startled groom has never seen a bride take bigger bites.
  link: thor

- id: gods-009
  topic: gods
  question: What has been lodged in Þórr’s head since his duel with Hrungnir?
  answer: A piece of whetstone
  wrongAnswers: [An arrowhead, A giant’s tooth, A shield splinter]
  explanation: Skáldskaparmál says that the giant’s weapon met the hammer in mid-air and broke.
  link: thor

- id: gods-010
  topic: gods
  question: What bait did Þórr use when he fished for the Miðgarðr Serpent?
  answer: An ox’s head
  wrongAnswers: [A goat’s hind leg, A whale’s tongue, A boar’s heart]
  explanation: Snorri sends him out in the boat of the giant Hymir.
  link: thor

- id: gods-011
  topic: gods
  question: How far will Þórr walk after his last fight before he falls dead?
  answer: Nine paces
  wrongAnswers: [Three paces, One league, A hundred paces]
  explanation: Gylfaginning explains that it is the serpent’s venom that kills him.
  link: thor

- id: gods-012
  topic: gods
  question: Where did Þórr’s image stand in the temple at Uppsala, according to Adam of Bremen?
  answer: In the middle seat
  wrongAnswers: [Beside the door, Behind a curtain, On the gable of the roof]
  explanation: Adam adds that the god was thought to govern thunder, wind, rain and crops.
  link: thor

- id: gods-013
  topic: gods
  question: What does a hungry voyager in Eiríks saga rauða call Þórr?
  answer: The Redbeard
  wrongAnswers: [The Greybeard, The Goat Lord, The Whale Bringer]
  explanation: The saga’s speaker boasts that this patron has seldom failed him.
  link: thor

- id: gods-014
  topic: gods
  question: Which plant did Frigg pass over when she took oaths to protect Baldr?
  answer: Mistletoe
  wrongAnswers: [Holly, Hawthorn, Ivy]
  explanation: In Gylfaginning she thinks it too young to be asked.
  link: baldr

- id: gods-015
  topic: gods
  question: The whitest of all plants is likened to which part of Baldr?
  answer: His eyelash
  wrongAnswers: [His hand, His shoulder, His teeth]
  explanation: Snorri says that the god is so fair that light shines from him.
  link: baldr

- id: gods-016
  topic: gods
  question: What first warned the gods that Baldr was in danger?
  answer: His dreams
  wrongAnswers: [A raven’s cry, A solar eclipse, A cast of lots]
  explanation: In Baldrs draumar Óðinn rides down to ask a dead seeress what they mean.
  link: baldr

- id: gods-017
  topic: gods
  question: Which treasure was laid on Baldr’s funeral pyre?
  answer: Draupnir
  wrongAnswers: [Gungnir, Brísingamen, Gjallarhorn]
  explanation: Gylfaginning says that his horse was burned with him too.
  link: baldr

- id: gods-018
  topic: gods
  question: Which historian tells of Balderus, a fighting demigod killed by a rival in love?
  answer: Saxo Grammaticus
  wrongAnswers: [Adam of Bremen, Paul the Deacon, Ari the Learned]
  explanation: Book 3 of the Gesta Danorum makes the killer a human hero, Hotherus.
  link: baldr

- id: gods-019
  topic: gods
  question: What did Týr lose when Fenrir was bound?
  answer: His hand
  wrongAnswers: [His left eye, His sword, His voice]
  explanation: Gylfaginning says that all the gods laughed when the band held, except Týr.
  link: tyr

- id: gods-020
  topic: gods
  question: Which part of the body is called the “wolf-joint”?
  answer: The wrist
  wrongAnswers: [The ankle, The elbow, The knee]
  explanation: Snorri traces the word to the spot where Fenrir’s jaws closed.
  link: tyr

- id: gods-021
  topic: gods
  question: Whom does Týr fight at Ragnarök?
  answer: Garmr
  wrongAnswers: [Fenrir, Surtr, Loki]
  explanation: Each kills the other, in a duel that only Snorri records.
  link: tyr

- id: gods-022
  topic: gods
  question: Which giant does Týr call his father in one Eddic poem?
  answer: Hymir
  wrongAnswers: [Þrymr, Þjazi, Suttungr]
  explanation: So says Hymiskviða, although Snorri makes him a son of Óðinn.
  link: tyr

- id: gods-023
  topic: gods
  question: Who alone dared to feed the young Fenrir?
  answer: Týr
  wrongAnswers: [Þórr, Víðarr, Freyr]
  explanation: Gylfaginning says that the gods raised the wolf at home.
  link: tyr

- id: gods-024
  topic: gods
  question: What are Heimdallr’s teeth made of?
  answer: Gold
  wrongAnswers: [Iron, Silver, Stone]
  explanation: Snorri also calls him the white god.
  link: heimdallr

- id: gods-025
  topic: gods
  question: Which god can hear the wool growing on sheep?
  answer: Heimdallr
  wrongAnswers: [Víðarr, Forseti, Hermóðr]
  explanation: Gylfaginning adds that he needs less sleep than a bird.
  link: heimdallr

- id: gods-026
  topic: gods
  question: How many mothers does Heimdallr claim?
  answer: Nine
  wrongAnswers: [Three, Seven, Twelve]
  explanation: They are sisters, according to two lines of a lost poem that Snorri quotes.
  link: heimdallr

- id: gods-027
  topic: gods
  question: Under what name does Heimdallr father the first slave, farmer and earl?
  answer: Rígr
  wrongAnswers: [Grímnir, Gangleri, Hárbarðr]
  explanation: Only the prose introduction to Rígsþula says who the traveller really is.
  link: heimdallr

- id: gods-028
  topic: gods
  question: In what shape did Heimdallr and Loki contend for the Brísingamen?
  answer: Seals
  wrongAnswers: [Eagles, Wolves, Ravens]
  explanation: Skáldskaparmál sets the struggle at a place called Singasteinn.
  link: heimdallr

- id: gods-029
  topic: gods
  question: Whose idea was it to dress Þórr as a bride?
  answer: Heimdallr’s
  wrongAnswers: [Loki’s, Freyja’s, Óðinn’s]
  explanation: In Þrymskviða the plan comes from a god who sees the future well.
  link: heimdallr

- id: gods-030
  topic: gods
  question: What will Heimdallr blow to wake the gods at Ragnarök?
  answer: Gjallarhorn
  wrongAnswers: [Hringhorni, Grótti, Óðrerir]
  explanation: Gylfaginning has him stand up and sound it with all his might.
  link: heimdallr

- id: gods-031
  topic: gods
  question: With which god did Loki once mingle his blood?
  answer: Óðinn
  wrongAnswers: [Þórr, Hænir, Heimdallr]
  explanation: He brings up the old bond in Lokasenna to get a seat at the feast.
  link: loki

- id: gods-032
  topic: gods
  question: What was done to Loki after he lost a wager with a dwarf?
  answer: His lips were sewn shut
  wrongAnswers: [His head was shaved, His ears were cropped, His tongue was split]
  explanation: Skáldskaparmál tells how the same wager brought the gods Mjölnir.
  link: loki

- id: gods-033
  topic: gods
  question: In what shape did Loki hide in a waterfall?
  answer: A salmon
  wrongAnswers: [A sea otter, A grey seal, A water snake]
  explanation: In Gylfaginning the gods catch him with a net copied from his own invention.
  link: loki

- id: gods-034
  topic: gods
  question: With what was Loki tied across three stones?
  answer: His son’s guts
  wrongAnswers: [A silken ribbon, A chain of gold, Roots of the ash]
  explanation: Snorri says that the bonds turned to iron.
  link: loki

- id: gods-035
  topic: gods
  question: What happens whenever venom strikes the bound Loki?
  answer: The earth quakes
  wrongAnswers: [The tide turns, Lightning flashes, The moon darkens]
  explanation: Gylfaginning explains that he writhes each time the basin is taken away to be emptied.
  link: loki

- id: gods-036
  topic: gods
  question: Which god and Loki will be the death of each other?
  answer: Heimdallr
  wrongAnswers: [Víðarr, Freyr, Hermóðr]
  explanation: The pairing comes from Snorri’s account of Ragnarök in Gylfaginning.
  link: loki

- id: gods-037
  topic: gods
  question: Which god has runes carved on his tongue?
  answer: Bragi
  wrongAnswers: [Ullr, Forseti, Hænir]
  explanation: The detail is in Sigrdrífumál, and suits the god who knows most about poetry.
  link: bragi

- id: gods-038
  topic: gods
  question: What does Loki call Bragi at Ægir’s feast?
  answer: A bench ornament
  wrongAnswers: [A dairymaid, An old ferryman, A barley husk]
  explanation: In Lokasenna the quarrel begins when Bragi refuses him a seat.
  link: bragi

- id: gods-039
  topic: gods
  question: Why was Höðr standing at the edge of the ring while the gods threw things at Baldr?
  answer: He was blind
  wrongAnswers: [He was lame in one leg, He was too young, He was an outlaw]
  explanation: This is Snorri’s account, and the Eddic poems never mention the handicap.
  link: hodr

- id: gods-040
  topic: gods
  question: What is Víðarr’s great shoe made of?
  answer: Leather trimmings
  wrongAnswers: [Dead men’s nails, A serpent’s skin, Woven horsehair]
  explanation: Snorri advises anyone who wants to help the gods to throw away the scraps from toe and heel.
  link: vidarr

- id: gods-041
  topic: gods
  question: Which of Óðinn’s sons is known as the silent god?
  answer: Víðarr
  wrongAnswers: [Váli, Baldr, Bragi]
  explanation: Gylfaginning rates him almost as strong as Þórr.
  link: vidarr

- id: gods-042
  topic: gods
  question: How old was Váli when he avenged Baldr?
  answer: One night
  wrongAnswers: [Nine nights, Three winters, Twelve winters]
  explanation: Baldrs draumar says that he would neither wash his hands nor comb his hair until it was done.
  link: vali

- id: gods-043
  topic: gods
  question: Which god is unmatched with a bow and on skis?
  answer: Ullr
  wrongAnswers: [Týr, Bragi, Njörðr]
  explanation: Snorri recommends calling on him in single combat.
  link: ullr

- id: gods-044
  topic: gods
  question: What do poets mean by “Ullr’s ship”?
  answer: A shield
  wrongAnswers: [A sledge, A bow, A coffin]
  explanation: Skáldskaparmál records the kenning, but the story behind it is forgotten.
  link: ullr

- id: gods-045
  topic: gods
  question: Which god sends everyone who brings him a dispute away reconciled?
  answer: Forseti
  wrongAnswers: [Týr, Heimdallr, Bragi]
  explanation: Snorri makes him the son of Baldr and Nanna.
  link: forseti

- id: gods-046
  topic: gods
  question: What would Hænir say whenever Mímir was not there to advise him?
  answer: “Let others decide”
  wrongAnswers: [“Ask me tomorrow”, “So it is fated”, '“Would you know more?”']
  explanation: Ynglinga saga 4 tells how the Vanir had made him a chief.
  link: haenir

- id: gods-047
  topic: gods
  question: In Völuspá, who joins Óðinn and Hænir in giving life to the first people?
  answer: Lóðurr
  wrongAnswers: [Mímir, Njörðr, Kvasir]
  explanation: Snorri leaves him out and credits the sons of Borr.
  link: lodurr

- id: gods-048
  topic: gods
  question: Who are Óðinn’s two brothers?
  answer: Vili and Vé
  wrongAnswers: [Móði and Magni, Váli and Víðarr, Iði and Gangr]
  explanation: Gylfaginning names all three as the sons of Borr and Bestla.
  link: borr

- id: gods-049
  topic: gods
  question: How did Búri, the grandfather of Óðinn, come into the world?
  answer: He was licked out of a stone
  wrongAnswers: [He hatched from an egg, He grew under a giant’s arm, He was cut from driftwood]
  explanation: Gylfaginning says that it took three days, beginning with his hair.
  link: buri

- id: gods-050
  topic: gods
  question: Who rode to Hel to offer a ransom for Baldr?
  answer: Hermóðr
  wrongAnswers: [Skírnir, Heimdallr, Víðarr]
  explanation: In Gylfaginning he rides nine nights through valleys too dark to see in.
  link: hermodr

- id: gods-051
  topic: gods
  question: Who will have Mjölnir after Ragnarök?
  answer: Móði and Magni
  wrongAnswers: [Víðarr and Váli, Baldr and Höðr, Ullr and Þrúðr]
  explanation: Vafþrúðnismál promises the hammer to these two sons of Þórr.
  link: modi

- id: gods-052
  topic: gods
  question: Who lifted the dead Hrungnir’s leg off Þórr’s neck?
  answer: Magni
  wrongAnswers: [Óðinn, Týr, Þjálfi]
  explanation: Skáldskaparmál says that he was three nights old, and sorry to have missed the fight.
  link: magni

- id: gods-053
  topic: gods
  question: Who is Freyja’s wandering husband?
  answer: Óðr
  wrongAnswers: [Ullr, Hænir, Bragi]
  explanation: Snorri says that she has searched for him among unknown peoples.
  link: odr

- id: gods-054
  topic: gods
  question: How did Óðinn preserve Mímir’s severed head?
  answer: With herbs and spells
  wrongAnswers: [In a block of ice, In a cask of mead, With salt and smoke]
  explanation: Ynglinga saga 4 blames the beheading on the Vanir, who felt cheated in an exchange of hostages.
  link: mimir

- id: gods-055
  topic: gods
  question: Which goddess knows all fates, though she does not tell them?
  answer: Frigg
  wrongAnswers: [Sif, Iðunn, Skaði]
  explanation: Freyja says so of her in Lokasenna, in answer to Loki’s abuse.
  link: frigg

- id: gods-056
  topic: gods
  question: In what disguise did Loki learn Frigg’s secret about Baldr?
  answer: As a woman
  wrongAnswers: [As a falcon, As a blind beggar, As a little boy]
  explanation: Gylfaginning has him come calling at her own home.
  link: frigg

- id: gods-057
  topic: gods
  question: What ordeal did Óðinn suffer after making a bet with Frigg?
  answer: Eight nights between two fires
  wrongAnswers: [A winter chained to a mill, Nine days under the sea, A year as a swineherd in rags]
  explanation: The prose of Grímnismál says that she had warned his host against a visiting sorcerer.
  link: frigg

- id: gods-058
  topic: gods
  question: What does Iðunn keep that makes the gods young again?
  answer: Apples
  wrongAnswers: [Honey, Pearls, Hazelnuts]
  explanation: Gylfaginning says that she stores them in a casket.
  link: idunn

- id: gods-059
  topic: gods
  question: Into what did Loki turn Iðunn to fly her home?
  answer: A nut
  wrongAnswers: [A feather, A mouse, A ring]
  explanation: In Skáldskaparmál he carries her in his claws, with an eagle close behind.
  link: idunn

- id: gods-060
  topic: gods
  question: Who is Iðunn’s husband?
  answer: Bragi
  wrongAnswers: [Ullr, Forseti, Heimdallr]
  explanation: In Lokasenna she begs him not to trade insults with Loki.
  link: idunn

- id: gods-061
  topic: gods
  question: By what alone was Skaði allowed to choose a husband?
  answer: His feet
  wrongAnswers: [His voice, His hands, His shadow]
  explanation: Skáldskaparmál says that she was sure she had picked Baldr, and got Njörðr.
  link: skadi

- id: gods-062
  topic: gods
  question: What did Skaði demand of the gods, thinking it impossible?
  answer: That they make her laugh
  wrongAnswers: [That they outrun her on skis, That they guess her name, That they raise her father]
  explanation: Snorri tells how Loki managed it with a cord and a goat.
  link: skadi

- id: gods-063
  topic: gods
  question: Who fastened the venomous snake above Loki’s face?
  answer: Skaði
  wrongAnswers: [Frigg, Sif, Freyja]
  explanation: In Lokasenna he has just boasted of his part in her father’s killing.
  link: skadi

- id: gods-064
  topic: gods
  question: What do poets mean by “Sif’s hair”?
  answer: Gold
  wrongAnswers: [Rain, Flax, Sunlight]
  explanation: Skáldskaparmál explains that dwarves made her a new head of it after Loki cropped her.
  link: sif

- id: gods-065
  topic: gods
  question: Which god is the son of Sif and the stepson of Þórr?
  answer: Ullr
  wrongAnswers: [Magni, Forseti, Meili]
  explanation: Snorri never names his father.
  link: sif

- id: gods-066
  topic: gods
  question: What brightened all the worlds when Freyr first saw Gerðr?
  answer: Her arms
  wrongAnswers: [Her golden hair, Her necklace, Her smile]
  explanation: In Gylfaginning she is raising them to open a door.
  link: gerdr

- id: gods-067
  topic: gods
  question: What finally makes Gerðr agree to meet Freyr in Skírnismál?
  answer: A long curse
  wrongAnswers: [Golden apples, A magic ring, A love song]
  explanation: Snorri leaves the threats out when he retells the poem.
  link: gerdr

- id: gods-068
  topic: gods
  question: How did Baldr’s wife Nanna die?
  answer: Her heart burst
  wrongAnswers: [She drowned, She fell on a sword, A snake bit her]
  explanation: Gylfaginning says that she was burned on the ship beside him.
  link: nanna

- id: gods-069
  topic: gods
  question: Who holds a basin over the bound Loki?
  answer: Sigyn
  wrongAnswers: [Angrboða, Laufey, Hel]
  explanation: Völuspá says that she sits there with little joy in her husband.
  link: sigyn

- id: gods-070
  topic: gods
  question: Who were the four oxen that drew Gefjun’s plough?
  answer: Her own sons
  wrongAnswers: [Her brothers, Four dwarves, Bewitched kings]
  explanation: Gylfaginning opens with the story, and says that their father was a giant.
  link: gefjun

- id: gods-071
  topic: gods
  question: Which goddess drinks with Óðinn from golden cups every day?
  answer: Sága
  wrongAnswers: [Eir, Fulla, Gefjun]
  explanation: Grímnismál sets the scene at Sökkvabekkr, under the sound of cool waves.
  link: saga

- id: gods-072
  topic: gods
  question: Which goddess does Snorri call the best of healers?
  answer: Eir
  wrongAnswers: [Syn, Hlín, Sjöfn]
  explanation: She comes third in Gylfaginning’s list, and her name means “help” or “mercy”.
  link: eir

- id: gods-073
  topic: gods
  question: Who carries Frigg’s casket and looks after her shoes?
  answer: Fulla
  wrongAnswers: [Gná, Hlín, Snotra]
  explanation: Snorri describes a virgin with loose hair under a gold band.
  link: fulla

- id: gods-074
  topic: gods
  question: What is Hlín’s task, according to Snorri?
  answer: Guarding those Frigg would save
  wrongAnswers: [Brewing ale for the gods’ feasts, Waking the sun each morning, Leading the dead to their seats]
  explanation: In Völuspá, though, the name seems to mean Frigg herself.
  link: hlin

- id: gods-075
  topic: gods
  question: Who is Þórr’s mother?
  answer: Jörð
  wrongAnswers: [Frigg, Rindr, Gríðr]
  explanation: Völuspá calls her Hlóðyn and Fjörgyn.
  link: jord

- id: gods-076
  topic: gods
  question: Who bore Óðinn the son who would avenge Baldr?
  answer: Rindr
  wrongAnswers: [Frigg, Gunnlöð, Jörð]
  explanation: In Baldrs draumar a dead seeress foretells the birth in the western halls.
  link: rindr

- id: gods-077
  topic: gods
  question: Why did the gods set Mundilfari’s two children in the sky?
  answer: To punish his arrogance
  wrongAnswers: [To reward his loyalty, To hide them from the giants, To settle a wager]
  explanation: Gylfaginning says that he had thought them lovely enough to name Sun and Moon.
  link: sol

- id: gods-078
  topic: gods
  question: What will the sun do before the wolf destroys her?
  answer: Bear a daughter
  wrongAnswers: [Marry the moon, Hide in a well, Scorch the world tree]
  explanation: Vafþrúðnismál promises that her roads will still be ridden when the gods are dead.
  link: sol

- id: gods-079
  topic: gods
  question: What were Bil and Hjúki carrying when Máni took them from the earth?
  answer: A tub on a pole
  wrongAnswers: [A bundle of thorns, A lantern, A net full of fish]
  explanation: Snorri says that the two can be seen from below, perhaps as the markings on the moon.
  link: bil

- id: gods-080
  topic: gods
  question: Which goddess rides through the air on Frigg’s errands?
  answer: Gná
  wrongAnswers: [Vár, Lofn, Sága]
  explanation: In a verse quoted by Snorri she insists that she is not flying, only gliding.
  link: gna

- id: gods-081
  topic: gods
  question: Whom does the goddess Lofn especially help?
  answer: Couples forbidden to marry
  wrongAnswers: [Women in childbirth, Sailors out of sight of land, Orphaned children]
  explanation: Gylfaginning says that she gets leave for them from the All-Father or Frigg.
  link: lofn

- id: gods-082
  topic: gods
  question: Which goddess punishes those who break their private promises?
  answer: Vár
  wrongAnswers: [Eir, Sága, Fulla]
  explanation: In Þrymskviða a marriage is to be hallowed by her hand.
  link: var

- id: gods-083
  topic: gods
  question: What does the goddess Syn guard?
  answer: The doors of the hall
  wrongAnswers: [The gods’ cattle, The mead vats, The graves of heroes]
  explanation: Snorri adds that she acts for the defence at assemblies.
  link: syn

- id: gods-084
  topic: gods
  question: Who is the daughter of Þórr and Sif?
  answer: Þrúðr
  wrongAnswers: [Hnoss, Röskva, Nanna]
  explanation: A verse in Skáldskaparmál calls Hrungnir her thief, which hints at a lost story.
  link: thrudr

- id: gods-085
  topic: gods
  question: Which god should be called on for voyages and fishing?
  answer: Njörðr
  wrongAnswers: [Ullr, Heimdallr, Forseti]
  explanation: Gylfaginning says that he rules the wind’s course and calms sea and fire.
  link: njordr

- id: gods-086
  topic: gods
  question: Whom did the Æsir hand over in exchange for Njörðr?
  answer: Hænir
  wrongAnswers: [Höðr, Hermóðr, Lóðurr]
  explanation: Snorri says that the swap was part of the peace with the Vanir.
  link: njordr

- id: gods-087
  topic: gods
  question: What sound could Njörðr not bear in the mountains?
  answer: Wolves howling
  wrongAnswers: [Glaciers cracking, Eagles screaming, Wind in the pines]
  explanation: In the verse that Gylfaginning quotes, he much prefers the song of swans.
  link: njordr

- id: gods-088
  topic: gods
  question: What does the name Freyr mean?
  answer: Lord
  wrongAnswers: [Sower, Friend, Shining]
  explanation: Snorri gives him rule over rain, sunshine and all that grows.
  link: freyr

- id: gods-089
  topic: gods
  question: Why will Freyr be without his sword at Ragnarök?
  answer: He gave it to his servant
  wrongAnswers: [Loki stole it, It broke on a giant’s skull, He lost it at a board game]
  explanation: In Skírnismál it is the price of having Gerðr wooed for him.
  link: freyr

- id: gods-090
  topic: gods
  question: With what did Freyr kill Beli?
  answer: A stag’s antler
  wrongAnswers: [A boar’s tusk, A ploughshare, A ship’s anchor]
  explanation: High remarks in Gylfaginning that he could have done it with his hand.
  link: beli

- id: gods-091
  topic: gods
  question: Who defeats Freyr at Ragnarök?
  answer: Surtr
  wrongAnswers: [Hrymr, Garmr, Loki]
  explanation: Snorri says that the god falls only after a hard struggle.
  link: freyr

- id: gods-092
  topic: gods
  question: What can be done with Freyr’s ship Skíðblaðnir?
  answer: It can be folded like a cloth
  wrongAnswers: [It can dive under the sea, It can be asked for advice, It can be turned into a hall]
  explanation: Gylfaginning adds that it always has a fair wind.
  link: freyr

- id: gods-093
  topic: gods
  question: Which royal family does Snorri trace back to Freyr?
  answer: The Ynglings
  wrongAnswers: [The Völsungs, The Skjöldungs, The Niflungs]
  explanation: Ynglinga saga turns him into an early king of Sweden whose death was kept secret.
  link: freyr

- id: gods-094
  topic: gods
  question: What does Freyja weep?
  answer: Red gold
  wrongAnswers: [Pearls, Sweet mead, Blood]
  explanation: Snorri says that the tears are for her absent husband.
  link: freyja

- id: gods-095
  topic: gods
  question: What share of the slain does Freyja choose each day?
  answer: Half
  wrongAnswers: [A third, A ninth, A tenth]
  explanation: Grímnismál gives the rest to Óðinn.
  link: freyja

- id: gods-096
  topic: gods
  question: What burst when Freyja was told to dress as a giant’s bride?
  answer: Her necklace
  wrongAnswers: [Her girdle, Her drinking horn, Her mirror]
  explanation: In Þrymskviða she snorts so furiously that the hall shakes.
  link: freyja

- id: gods-097
  topic: gods
  question: Who first taught the Æsir the magic called seiðr?
  answer: Freyja
  wrongAnswers: [Frigg, Mímir, Loki]
  explanation: The statement, in Ynglinga saga 4, is one reason why many identify her with Gullveig.
  link: freyja

- id: gods-098
  topic: gods
  question: Who is Freyja’s father?
  answer: Njörðr
  wrongAnswers: [Óðinn, Ægir, Þjazi]
  explanation: In Lokasenna he defends her, seeing little harm in a woman having a lover.
  link: freyja

- id: gods-099
  topic: gods
  question: What does Loki borrow from Freyja in Þrymskviða?
  answer: Her feather cloak
  wrongAnswers: [Her chariot, Her golden boar, Her distaff]
  explanation: The poem sends him off in it to look for the missing hammer.
  link: freyja

- id: gods-100
  topic: gods
  question: Whose name became a word for anything lovely and precious?
  answer: Hnoss
  wrongAnswers: [Fulla, Sigyn, Nanna]
  explanation: Snorri says that she is Freyja’s daughter.
  link: hnoss

- id: gods-101
  topic: gods
  question: Which of the dead are sent to Hel, according to Snorri?
  answer: Those who die sick or old
  wrongAnswers: [Those who drown at sea, Those who fall in battle, Those who die as virgins]
  explanation: Gylfaginning says that she must find lodging for everyone who comes.
  link: hel

- id: gods-102
  topic: gods
  question: What is Hel’s dish called?
  answer: Hunger
  wrongAnswers: [Despair, Hoarfrost, Silence]
  explanation: Her knife, Snorri goes on, is Famine.
  link: hel

- id: gods-103
  topic: gods
  question: How does Snorri describe Hel’s appearance?
  answer: Half blue-black, half flesh-coloured
  wrongAnswers: ['Half woman, half scaly serpent', 'White as snow, with burning red eyes', A bare skeleton under a long grey hood]
  explanation: The skull-like half face of modern pictures is not in Gylfaginning or any other source.
  link: hel

- id: gods-104
  topic: gods
  question: On what condition would Hel release Baldr?
  answer: If all things wept for him
  wrongAnswers: [If a god took his place, If Loki confessed, If she were given Mjölnir]
  explanation: In Gylfaginning she calls it a test of whether he is as well loved as people say.
  link: hel

- id: gods-105
  topic: gods
  question: With what does Rán catch those who go into the sea?
  answer: A net
  wrongAnswers: [A hook, Her hair, A song]
  explanation: Loki borrows it in Reginsmál to catch a dwarf.
  link: ran

- id: gods-106
  topic: gods
  question: From what was the wise Kvasir made?
  answer: Spittle
  wrongAnswers: [Sea foam, Clay, Tears]
  explanation: Skáldskaparmál says that the Æsir and Vanir all contributed, to seal their truce.
  link: kvasir

- id: gods-107
  topic: gods
  question: Who was burned three times and three times born?
  answer: Gullveig
  wrongAnswers: [Angrboða, Gunnlöð, Hyrrokkin]
  explanation: Völuspá links her ordeal with the first war in the world.
  link: gullveig

- id: gods-108
  topic: gods
  question: What does Máni steer?
  answer: The moon
  wrongAnswers: [The sun, The north wind, The ship of the dead]
  explanation: Vafþrúðnismál says that he circles the sky so that people can count the years.
  link: mani

- id: gods-109
  topic: gods
  question: Who is the mother of Dagr, the day?
  answer: Nótt
  wrongAnswers: [Sól, Jörð, Frigg]
  explanation: In Gylfaginning she is dark like her giant kin, while her son takes after his bright father.
  link: nott

- id: gods-110
  topic: gods
  question: What do the elves call the night in Alvíssmál?
  answer: Joy of sleep
  wrongAnswers: [Unlight, Dream-goddess, Star-cloak]
  explanation: The poem gives each race its own word, and the giants’ is “unlight”.
  link: nott

- id: gods-111
  topic: gods
  question: Whom did Óðinn send to the dwarves to have Gleipnir made?
  answer: Skírnir
  wrongAnswers: [Loki, Hermóðr, Þjálfi]
  explanation: Gylfaginning identifies him as Freyr’s messenger.
  link: skirnir

- id: gods-112
  topic: gods
  question: The name of Freyr’s little servant Byggvir seems to come from the word for what?
  answer: Barley
  wrongAnswers: [Bee, Butter, Builder]
  explanation: That would explain why Lokasenna has him chattering under the millstones.
  link: byggvir

- id: gods-113
  topic: gods
  question: What did Þjálfi do that made him Þórr’s servant?
  answer: Split a goat’s thigh bone
  wrongAnswers: [Tried to lift the hammer, Beat the god in a race, Drank from the god’s own horn]
  explanation: Snorri says that he wanted the marrow, and the animal came back to life lame.
  link: thjalfi

- id: gods-114
  topic: gods
  question: Against what was Þjálfi really racing at Útgarða-Loki’s court?
  answer: Thought
  wrongAnswers: [The wind, Time, Lightning]
  explanation: In Gylfaginning even the fastest of men loses every heat.
  link: thjalfi

- id: gods-115
  topic: gods
  question: Who is Þjálfi’s sister?
  answer: Röskva
  wrongAnswers: [Beyla, Þrúðr, Gjálp]
  explanation: Gylfaginning has her follow Þórr to the giants’ land, but gives her no contest there.
  link: roskva

- id: gods-116
  topic: gods
  question: Into what did the gods change Loki’s son Váli?
  answer: A wolf
  wrongAnswers: [A stone, A seal, A serpent]
  explanation: Snorri says that he then tore his brother Narfi to pieces.
  link: vali-lokason

- id: gods-117
  topic: gods
  question: Which ruler had Þorgerðr Hölgabrúðr as his patron?
  answer: Earl Hákon
  wrongAnswers: [Haraldr Fairhair, King Gylfi, Eiríkr the Red]
  explanation: In Jómsvíkinga saga she comes to his aid in a hailstorm, an arrow flying from every finger.
  link: thorgerdr-holgabrudr

- id: gods-118
  topic: gods
  question: What do the frost giants call Ymir?
  answer: Aurgelmir
  wrongAnswers: [Bergelmir, Þrúðgelmir, Hrímgrímnir]
  explanation: Only Snorri says outright that the two names belong to one being.
  link: ymir

- id: gods-119
  topic: gods
  question: What grew under Ymir’s left arm as he slept?
  answer: A man and a woman
  wrongAnswers: [An ash and an elm, A wolf and a raven, The first four dwarves]
  explanation: Gylfaginning adds that one of his legs fathered a son with the other.
  link: ymir

- id: gods-120
  topic: gods
  question: What weapon does Surtr carry?
  answer: A flaming sword
  wrongAnswers: [A stone club, A whip of fire, A red-hot hammer]
  explanation: Snorri seats him on the border of his burning country until the world’s end.
  link: surtr

- id: gods-121
  topic: gods
  question: What lit Ægir’s hall in place of fire?
  answer: Gold
  wrongAnswers: [Amber, Swords, Pearls]
  explanation: Skáldskaparmál uses the story to explain the kenning “Ægir’s fire”.
  link: aegir

- id: gods-122
  topic: gods
  question: What did Ægir say he needed before he could feast the gods?
  answer: A big enough cauldron
  wrongAnswers: [Honey from Ásgarðr, A longer table, A herd of black oxen]
  explanation: In Hymiskviða the request is his revenge for being ordered about by Þórr.
  link: aegir

- id: gods-123
  topic: gods
  question: Why did Loki kill Ægir’s servant Fimafengr?
  answer: He hated hearing him praised
  wrongAnswers: [He had been served last, He had been caught stealing, He mistook him for a giant]
  explanation: The killing is told in the prose that opens Lokasenna.
  link: aegir

- id: gods-124
  topic: gods
  question: Which giant survived the flood of Ymir’s blood?
  answer: Bergelmir
  wrongAnswers: [Þrúðgelmir, Bölþorn, Hrungnir]
  explanation: Snorri traces all later frost giants to him and his wife.
  link: bergelmir

- id: gods-125
  topic: gods
  question: Who steers the ship Naglfar in Snorri’s account of Ragnarök?
  answer: Hrymr
  wrongAnswers: [Surtr, Hymir, Þrymr]
  explanation: In Völuspá he drives from the east with his shield raised.
  link: hrymr

- id: gods-126
  topic: gods
  question: What became of Þjazi’s eyes?
  answer: They were made into stars
  wrongAnswers: [They were set in a shield, They were sunk in a well, They were fed to the ravens]
  explanation: Snorri credits Óðinn, but Þórr claims the deed in Hárbarðsljóð.
  link: thjazi

- id: gods-127
  topic: gods
  question: How did the gods stop Þjazi when he flew after Loki?
  answer: They set his feathers alight
  wrongAnswers: [They threw a net over him, They shot him through the wing, They raised a storm of hail]
  explanation: Skáldskaparmál says that they had heaps of wood shavings ready.
  link: thjazi

- id: gods-128
  topic: gods
  question: What did Þrymr demand for the return of Þórr’s hammer?
  answer: Freyja as his wife
  wrongAnswers: [The sun and the moon, Iðunn’s apples, A seat among the gods]
  explanation: In Þrymskviða he has hidden it eight leagues beneath the earth.
  link: thrymr

- id: gods-129
  topic: gods
  question: What finally broke Hymir’s unbreakable goblet?
  answer: His own skull
  wrongAnswers: [Þórr’s hammer, A stone pillar, Boiling ale]
  explanation: The same giant, Hymiskviða says, can shatter a pillar with a glance.
  link: hymir

- id: gods-130
  topic: gods
  question: What was odd about Hrungnir’s heart?
  answer: It was three-cornered stone
  wrongAnswers: [It was hidden in an egg, It had come from a mare, It was a lump of unmelting ice]
  explanation: Skáldskaparmál gives him a head and a shield of the same material.
  link: hrungnir

- id: gods-131
  topic: gods
  question: Why did Hrungnir stand on his shield?
  answer: He expected an attack from below
  wrongAnswers: [He had to cross a river of fire, He wanted to look even taller, He was sinking into a bog]
  explanation: Snorri says that it was Þjálfi who put the idea into his head.
  link: hrungnir

- id: gods-132
  topic: gods
  question: What did the giant Geirröðr throw at Þórr?
  answer: Glowing iron
  wrongAnswers: [A millstone, A whale’s rib, A boiling cauldron]
  explanation: In Skáldskaparmál the god catches it and sends it back through pillar, giant and wall.
  link: geirrodr

- id: gods-133
  topic: gods
  question: Who gets the mead that Óðinn let out backwards as he fled from Suttungr?
  answer: Bad poets
  wrongAnswers: [The dwarves, Hardened drinkers, Lawspeakers]
  explanation: Snorri says that both god and giant were flying as eagles at the time.
  link: suttungr

- id: gods-134
  topic: gods
  question: Who guarded the mead of poetry inside the mountain?
  answer: Gunnlöð
  wrongAnswers: [Gríðr, Hyndla, Angrboða]
  explanation: Óðinn admits in Hávamál that he gave her a poor reward for her whole heart.
  link: gunnlod

- id: gods-135
  topic: gods
  question: With what question does Óðinn defeat Vafþrúðnir?
  answer: What he said in his dead son’s ear
  wrongAnswers: [Where the wind comes from, How the first giant had his children, Who will survive the Great Winter]
  explanation: In Vafþrúðnismál the two have wagered their heads on their wisdom.
  link: vafthrudnir

- id: gods-136
  topic: gods
  question: Who was really wrestling Þórr when a woman forced him down to one knee?
  answer: Old age
  wrongAnswers: [Death itself, Starvation, The earth]
  explanation: Útgarða-Loki explains it in Gylfaginning, once his guests are safely outside the walls.
  link: utgarda-loki

- id: gods-137
  topic: gods
  question: Why could Þórr not empty Útgarða-Loki’s drinking horn?
  answer: Its tip lay in the ocean
  wrongAnswers: [It was refilled by dwarves, The ale was frozen solid, It was full of molten lead]
  explanation: Snorri makes the god’s three draughts the cause of the ebb tide.
  link: utgarda-loki

- id: gods-138
  topic: gods
  question: In what did Þórr and his companions sleep, on the way to Útgarðr?
  answer: A giant’s glove
  wrongAnswers: [A giant’s boot, A whale’s skull, An eagle’s nest]
  explanation: Its owner gives his name in Gylfaginning as Skrýmir.
  link: utgarda-loki

- id: gods-139
  topic: gods
  question: Who is the mother of Fenrir, Jörmungandr and Hel?
  answer: Angrboða
  wrongAnswers: [Aurboða, Sigyn, Hyrrokkin]
  explanation: Snorri calls her a giantess, and her name means something like “she who announces grief”.
  link: angrboda

- id: gods-140
  topic: gods
  question: Who is Loki’s father?
  answer: Fárbauti
  wrongAnswers: [Bölþorn, Býleistr, Mundilfari]
  explanation: A verse by Úlfr Uggason shows that the tradition is older than Snorri.
  link: farbauti

- id: gods-141
  topic: gods
  question: What is unusual about the way Loki is regularly named?
  answer: He is called his mother’s son
  wrongAnswers: [He is called after his horse, He is never named by daylight, He takes the name of his own wife]
  explanation: In Lokasenna he even calls himself the son of Laufey, and no source explains why.
  link: laufey

- id: gods-142
  topic: gods
  question: Under what name did Óðinn do the work of nine men for Baugi?
  answer: Bölverkr
  wrongAnswers: [Gagnráðr, Grímnir, Vegtamr]
  explanation: His price in Skáldskaparmál is a single drink of Suttungr’s mead.
  link: baugi

- id: gods-143
  topic: gods
  question: How did the giant Gillingr die?
  answer: He drowned
  wrongAnswers: [He was burned, He was beheaded, He turned to stone]
  explanation: Skáldskaparmál says that two dwarves took him rowing and struck a reef.
  link: gillingr

- id: gods-144
  topic: gods
  question: Who is Óðinn’s mother?
  answer: Bestla
  wrongAnswers: [Laufey, Jörð, Auðhumla]
  explanation: Gylfaginning makes her a giant’s daughter, so the chief god is half a giant.
  link: bestla

- id: gods-145
  topic: gods
  question: Who lent Þórr a belt, gloves and a staff on his way to Geirröðr?
  answer: Gríðr
  wrongAnswers: [Gerðr, Skaði, Járnsaxa]
  explanation: Snorri identifies this helpful giantess as the mother of Víðarr.
  link: gridr

- id: gods-146
  topic: gods
  question: Why did Þórr’s chair rise towards the roof at Geirröðr’s?
  answer: Two giantesses were under it
  wrongAnswers: [A tree was growing through it, The floor was flooding, Loki was hauling on a hidden rope]
  explanation: In Skáldskaparmál he pushes against the rafters with a staff and breaks their backs.
  link: greip

- id: gods-147
  topic: gods
  question: Which giantess bore Þórr his son Magni?
  answer: Járnsaxa
  wrongAnswers: [Hyrrokkin, Gjálp, Angrboða]
  explanation: Skáldskaparmál says that poets may call Sif her rival.
  link: jarnsaxa

- id: gods-148
  topic: gods
  question: Why did the gods send for the giantess Hyrrokkin?
  answer: To launch Baldr’s ship
  wrongAnswers: [To build their wall, To read a dream, To wrestle with Þórr]
  explanation: In Gylfaginning she arrives on a wolf, with a viper for reins.
  link: hyrrokkin

- id: gods-149
  topic: gods
  question: What does Freyja want Hyndla to recite?
  answer: Óttarr’s ancestry
  wrongAnswers: [A healing charm, The names of the dwarves, The fate of the gods]
  explanation: In Hyndluljóð he has a wager to win and an inheritance at stake.
  link: hyndla

- id: gods-150
  topic: gods
  question: What did Fenja and Menja grind until a ship sank under it?
  answer: Salt
  wrongAnswers: [Silver, Flour, Gravel]
  explanation: Skáldskaparmál tells the story to explain the taste of the sea.
  link: fenja

- id: gods-151
  topic: gods
  question: What name did the giantess who would not weep for Baldr give?
  answer: Þökk
  wrongAnswers: [Elli, Greip, Menja]
  explanation: The name means “thanks”, and Snorri says that people suppose she was Loki.
  link: thokk

- id: gods-152
  topic: gods
  question: Whose father is Vindsvalr?
  answer: Winter’s
  wrongAnswers: [Summer’s, Night’s, The moon’s]
  explanation: The answer comes from Vafþrúðnismál, where Óðinn asks about the seasons.
  link: vindsvalr

- id: gods-153
  topic: gods
  question: How did Ölvaldi’s sons measure out their father’s gold?
  answer: In mouthfuls
  wrongAnswers: [In helmets, By the shipload, In ox hides]
  explanation: That, says Skáldskaparmál, is why poets call gold the speech of giants.
  link: olvaldi

- id: gods-154
  topic: gods
  question: What is Eggþér doing as the signs of Ragnarök gather?
  answer: Playing his harp
  wrongAnswers: [Sharpening an axe, Digging a grave, Counting his herd]
  explanation: Völuspá seats him on a mound, and never says why he is so cheerful.
  link: eggther

- id: gods-155
  topic: gods
  question: What happened to the giantess Hrímgerðr when she was kept talking until day?
  answer: She turned to stone
  wrongAnswers: [She melted away, She lost her voice, She was netted and bound]
  explanation: Helgakviða Hjörvarðssonar leaves her standing as a laughable harbour mark.
  link: hrimgerdr

- id: gods-156
  topic: gods
  question: How did Logi beat Loki in an eating contest?
  answer: He ate the bones and trough too
  wrongAnswers: [He hid the meat in a leather bag, He ate with three mouths, He put Loki to sleep]
  explanation: In Gylfaginning he turns out to be wildfire.
  link: logi

- id: gods-157
  topic: gods
  question: How many heads had Þrívaldi, whom Þórr killed?
  answer: Nine
  wrongAnswers: [Three, Six, Twelve]
  explanation: A verse of Bragi the Old in Skáldskaparmál gives the number, but the story is lost.
  link: thrivaldi

- id: gods-158
  topic: gods
  question: What is Óðinn’s spear called?
  answer: Gungnir
  wrongAnswers: [Gramr, Gleipnir, Draupnir]
  explanation: Skáldskaparmál counts it among the treasures that Loki got from the dwarves.
  link: gungnir

- id: gods-159
  topic: gods
  question: What is the one flaw in Mjölnir?
  answer: Its handle is short
  wrongAnswers: [Its head is cracked, It rusts in rain, It cannot strike at night]
  explanation: Snorri blames a fly that stung the dwarf at the bellows.
  link: mjolnir

- id: gods-160
  topic: gods
  question: What drips from Draupnir every ninth night?
  answer: Eight gold rings
  wrongAnswers: [Three drops of mead, A single pearl, Nine silver coins]
  explanation: Skáldskaparmál says that each is as heavy as the original.
  link: draupnir

- id: gods-161
  topic: gods
  question: What does the Dagda’s name mean?
  answer: The good god
  wrongAnswers: [The old king, The club bearer, The red one]
  explanation: Cath Maige Tuired shows the sense when he offers to do all the others’ wonders himself.
  link: dagda

- id: gods-162
  topic: gods
  question: What do the Fomorians order the Dagda to eat or die?
  answer: Porridge
  wrongAnswers: [Raw horse, Live eels, Salted herring]
  explanation: In Cath Maige Tuired they pour it into a hole in the ground, which he scrapes clean.
  link: dagda

- id: gods-163
  topic: gods
  question: Which stolen possession flies from the wall at the Dagda’s call?
  answer: His harp
  wrongAnswers: [His great club, His cauldron, His cloak]
  explanation: Cath Maige Tuired says that it kills nine men on the way.
  link: dagda

- id: gods-164
  topic: gods
  question: Why is Lugh finally let into Tara?
  answer: He has all the arts at once
  wrongAnswers: [He brings Balor’s head, He solves a riddle, He is the king’s lost son]
  explanation: In Cath Maige Tuired the doorkeeper already has a smith, a harper and each of the rest.
  link: lugh

- id: gods-165
  topic: gods
  question: Which hero does Lugh claim as his son?
  answer: Cú Chulainn
  wrongAnswers: [Fionn, Oisín, Diarmaid]
  explanation: In Táin Bó Cúailnge he heals the exhausted fighter during a sleep of three days.
  link: lugh

- id: gods-166
  topic: gods
  question: Who attacks Cú Chulainn as an eel, a she-wolf and a heifer?
  answer: The Morrígan
  wrongAnswers: [Medb, Scáthach, Boann]
  explanation: In the Táin he later heals her unawares, by blessing her for three drinks of milk.
  link: morrigan

- id: gods-167
  topic: gods
  question: Who worshipped Brigid above all, according to Cormac’s Glossary?
  answer: Poets
  wrongAnswers: [Sailors, Hunters, Shepherds]
  explanation: The glossary gives her two sisters of the same name, a healer and a smith.
  link: brigid

- id: gods-168
  topic: gods
  question: What was first heard in Ireland when Bríg’s son Rúadán died?
  answer: Keening
  wrongAnswers: [Thunder, A satire, Harp music]
  explanation: Cath Maige Tuired also credits her with a whistle for signalling at night.
  link: brigid

- id: gods-169
  topic: gods
  question: What breaks the cup that Manannán gives to King Cormac?
  answer: Three lies
  wrongAnswers: [Sea water, A curse, Sour wine]
  explanation: In Echtra Cormaic it can be made whole again by as many truths.
  link: manannan

- id: gods-170
  topic: gods
  question: Of what was Nuada’s artificial hand made?
  answer: Silver
  wrongAnswers: [Gold, Bronze, Yew wood]
  explanation: Cath Maige Tuired says that it moved like any other.
  link: nuada

- id: gods-171
  topic: gods
  question: What shape does Aengus take to join the girl of his dream?
  answer: A swan
  wrongAnswers: [A stag, A salmon, A hare]
  explanation: In Aislinge Óenguso, Cáer spends every other year in that form.
  link: aengus

- id: gods-172
  topic: gods
  question: Why does Dian Cécht kill his son Miach?
  answer: Miach was the better healer
  wrongAnswers: [Miach had poisoned a well, Miach had stolen his wife, Miach had mocked the king]
  explanation: In Cath Maige Tuired the son mends three sword blows before the fourth finishes him.
  link: dian-cecht

- id: gods-173
  topic: gods
  question: Who is the smith of the Tuatha Dé Danann?
  answer: Goibniu
  wrongAnswers: [Ogma, Midir, Dian Cécht]
  explanation: Cath Maige Tuired has him forge each spearhead in three strokes.
  link: goibniu

- id: gods-174
  topic: gods
  question: What is Macha forced to do while in labour?
  answer: Race the king’s horses
  wrongAnswers: [Plough a stony field, Swim across the Boyne, Fight a champion]
  explanation: In Noínden Ulad she wins, bears twins and curses the men of Ulster.
  link: macha

- id: gods-175
  topic: gods
  question: Which of three queens is promised that hers will be Ireland’s chief name?
  answer: Ériu
  wrongAnswers: [Banba, Fódla, Macha]
  explanation: The poet Amairgen gives his word in Lebor Gabála Érenn.
  link: eriu

- id: gods-176
  topic: gods
  question: At what does Midir lose on purpose, in order to win Étaín back?
  answer: A board game
  wrongAnswers: [A horse race, Wrestling, A riddle contest]
  explanation: In Tochmarc Étaíne he carries her off through the roof of Tara.
  link: midir

- id: gods-177
  topic: gods
  question: How many men does it take to raise Balor’s eyelid?
  answer: Four
  wrongAnswers: [Two, Seven, Twelve]
  explanation: Cath Maige Tuired says that no army which looks at the eye can resist.
  link: balor

- id: gods-178
  topic: gods
  question: What grows from the grave of Airmed’s brother?
  answer: 365 herbs
  wrongAnswers: [Nine hazels, A red rowan, Seven kinds of corn]
  explanation: In Cath Maige Tuired she sorts them on her cloak, until her father jumbles them.
  link: airmed

- id: gods-179
  topic: gods
  question: In whose memory did Lugh found the games of Lughnasadh?
  answer: Tailtiu
  wrongAnswers: [Ethne, Nuada, Brigid]
  explanation: Lebor Gabála Érenn makes her his foster mother, who cleared a great wood.
  link: tailtiu

- id: gods-180
  topic: gods
  question: How does Pwyll at last get Rhiannon to stop her horse?
  answer: He asks her
  wrongAnswers: [He blocks the road, He seizes the reins, He shoots it]
  explanation: In the First Branch of the Mabinogi she remarks that his own horse would have been glad of it sooner.
  link: rhiannon

- id: gods-181
  topic: gods
  question: What keeps Brân’s seven followers company for eighty-seven years?
  answer: His head
  wrongAnswers: [His hound, His ghost, His raven]
  explanation: The Second Branch of the Mabinogi ends its travels with a burial in London, facing France.
  link: bran-the-blessed

- id: gods-182
  topic: gods
  question: Which bird carries Branwen’s letter to her brother?
  answer: A starling
  wrongAnswers: [A raven, A wren, A sparrowhawk]
  explanation: In the Second Branch she rears it while banished to an Irish kitchen.
  link: branwen

- id: gods-183
  topic: gods
  question: What does Manawydan solemnly prepare to hang?
  answer: A mouse
  wrongAnswers: [A toad, A crow, A cat]
  explanation: The Third Branch reveals the thief to be an enchanter’s wife.
  link: manawydan

- id: gods-184
  topic: gods
  question: Into what does Gwydion turn Blodeuwedd?
  answer: An owl
  wrongAnswers: [A white sow, A mountain hare, A thorn bush]
  explanation: The Fourth Branch says that she had been made from oak, broom and meadowsweet.
  link: blodeuwedd

- id: gods-185
  topic: gods
  question: Where must Math keep his feet, except in time of war?
  answer: In a virgin’s lap
  wrongAnswers: [In running water, On his own soil, On a wolfskin]
  explanation: The Mabinogi never explains this strange condition.
  link: math

- id: gods-186
  topic: gods
  question: In what form is Gwion when Ceridwen swallows him?
  answer: A grain of wheat
  wrongAnswers: [A drop of rain, A small fish, A hazelnut in its shell]
  explanation: In Hanes Taliesin she then bears him again, as the great poet.
  link: ceridwen

- id: gods-187
  topic: gods
  question: What hangs from Cernunnos’s antlers on the Pillar of the Boatmen?
  answer: Torcs
  wrongAnswers: [Snakes, Bells, Apples]
  explanation: That Paris monument is the only one that securely joins his name to an image.
  link: cernunnos

- id: gods-188
  topic: gods
  question: With which animal is the Gaulish goddess Epona shown?
  answer: The horse
  wrongAnswers: [The bear, The crane, The boar]
  explanation: Apuleius describes her little shrine in a stable, decked with roses.
  link: epona

- id: gods-189
  topic: gods
  question: With which Roman goddess was Sulis of Bath identified?
  answer: Minerva
  wrongAnswers: [Diana, Venus, Juno]
  explanation: Solinus says that the fire in her temple never went out.
  link: sulis

- id: gods-190
  topic: gods
  question: Which author wrote a note on the name Nodens for an excavation report?
  answer: J. R. R. Tolkien
  wrongAnswers: [C. S. Lewis, Robert Graves, W. B. Yeats]
  explanation: The Lydney report of 1932 prints his explanation, “the catcher”.
  link: nodens

- id: gods-191
  topic: gods
  question: What does Woden strike in the Nine Herbs Charm?
  answer: An adder
  wrongAnswers: [An elf, A boar, A wolf]
  explanation: It flies into nine pieces, in the only Old English story about him.
  link: woden

- id: gods-192
  topic: gods
  question: Which Roman god’s weekday did the English give to Thunor?
  answer: Jupiter’s
  wrongAnswers: [Mars’s, Mercury’s, Saturn’s]
  explanation: Old English Þunresdæg became our Thursday.
  link: thunor

- id: gods-193
  topic: gods
  question: Which English god do early word lists use to translate Mars?
  answer: Tiw
  wrongAnswers: [Woden, Ing, Seaxnēat]
  explanation: The Épinal Glossary is one such list, and Tuesday keeps the same equation.
  link: tiw

- id: gods-194
  topic: gods
  question: Which day of the week is named after Woden’s presumed wife?
  answer: Friday
  wrongAnswers: [Monday, Saturday, Sunday]
  explanation: Old English Frigedæg translates the Roman day of Venus.
  link: frige

- id: gods-195
  topic: gods
  question: Who is the only early writer to mention the goddess Ēostre?
  answer: Bede
  wrongAnswers: [Tacitus, Alcuin, Gildas]
  explanation: De temporum ratione says that April was once her month, and has nothing about eggs or hares.
  link: eostre

- id: gods-196
  topic: gods
  question: Which English kings traced their line to Seaxnēat?
  answer: The East Saxons
  wrongAnswers: [The Mercians, The Northumbrians, The East Angles]
  explanation: The Old Saxon Baptismal Vow shows that he was known across the sea as Saxnot.
  link: seaxneat

- id: gods-197
  topic: gods
  question: What drew the wagon of Nerthus through the land?
  answer: Cows
  wrongAnswers: [Stags, White mares, Boars]
  explanation: Tacitus, in Germania 40, says that all iron was shut away wherever she came.
  link: nerthus

- id: gods-198
  topic: gods
  question: What does Wodan heal in the second Merseburg Charm?
  answer: A foal’s foot
  wrongAnswers: [A king’s eye, A hawk’s wing, A child’s fever]
  explanation: The charm joins bone to bone and blood to blood.
  link: wodan

- id: gods-199
  topic: gods
  question: Who set up altars to Nehalennia on the Dutch coast?
  answer: Shippers and merchants
  wrongAnswers: [Midwives and nurses, Retired gladiators, Miners and smiths]
  explanation: Their Latin inscriptions give thanks for cargoes kept safe.
  link: nehalennia
