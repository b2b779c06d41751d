- id: prayer-hail-day
  type: prayer
  category: prayer
  tradition: norse
  provenance: attested
  title: Sigrdrífa’s greeting to the day
  altNames: [Hail Day, Sigrdrifa’s prayer]
  emblem: sunrise
  summary: The Valkyrie’s first words of blessing on waking from enchanted sleep
  linkedIds: [sigrdrifa, dagr, nott, jord]
  body: |
    Woken by Sigurðr, the Valkyrie takes a horn of mead and greets the world. [[poetic-edda/sigrdrifumal/2/1]] This is one of very few prayers to the old gods in Norse poetry. Many Heathens say it on rising or to open a rite. The “two” are herself and Sigurðr; think of anyone whose day you share.
  steps:
    - { passageId: poetic-edda/sigrdrifumal/3 }
    - { passageId: poetic-edda/sigrdrifumal/4 }
  source: Sigrdrífumál 3–4

- id: prayer-mother-of-earth
  type: prayer
  category: prayer
  tradition: anglosaxon
  provenance: attested
  title: To the mother of earth
  altNames: [Æcerbot, Field remedy]
  emblem: plow
  summary: An Old English blessing for seed and the first furrow
  linkedIds: [erce, jord]
  body: |
    These verses come from the Æcerbot, a day-long rite for failing fields. It is a Christian text that may preserve older words, and it is given here with its Christian phrases intact. Say the first part over your seed and the second as you break the soil, in a field or a window box.
  steps:
    - { heading: Over the seed, passageId: charms/aecerbot/1/12 }
    - { passageId: charms/aecerbot/1/13 }
    - { heading: At the first furrow, passageId: charms/aecerbot/1/17 }
  source: Æcerbot

- id: prayer-bone-to-bone
  type: prayer
  category: prayer
  tradition: germanic
  provenance: attested
  title: Bone to bone
  altNames: [Second Merseburg Charm]
  emblem: horseshoe
  summary: The second Merseburg Charm, in which the gods mend a lame foal
  linkedIds: [wodan, sinthgunt, sunna, galdr]
  body: |
    This Old High German charm tells how the gods once healed a horse, and then repeats their words. Today people say it as a wish for an injured friend or animal, slowing down for the last lines. Offer it as a good wish alongside the care of a doctor or vet.
  steps:
    - { passageId: charms/merseburg-charms/2 }
  source: Merseburg Charms 2

- id: prayer-borgnys-blessing
  type: prayer
  category: prayer
  tradition: norse
  provenance: attested
  title: Borgný’s blessing on a helper
  emblem: glowing-hands
  summary: A mother’s thanks to the woman who saw her through childbirth
  linkedIds: [frigg, freyja, galdr]
  body: |
    Oddrún has chanted over Borgný through a dangerous labour, and twins are born. These are the mother’s first words afterwards. [[poetic-edda/oddrunargratr/8]] Say them for a midwife, a nurse or anyone who came when you needed them, or copy them into a letter of thanks.
  steps:
    - { passageId: poetic-edda/oddrunargratr/9 }
  source: Oddrúnargrátr 9

- id: prayer-groas-protections
  type: prayer
  category: prayer
  tradition: norse
  provenance: attested
  title: Gróa’s protections
  emblem: stone-path
  summary: A mother’s spells for a child setting out on a hard road
  linkedIds: [svipdagr, galdr, urdr]
  body: |
    Svipdagr wakes his dead mother and begs her for spells to keep him safe. [[poetic-edda/grogaldr/5]] These are the first four of her nine, with her parting words. The poem survives only in late paper copies. Read them over someone who is leaving home, changing “mother” and “son” as you need.
  steps:
    - { heading: Against dread, passageId: poetic-edda/grogaldr/6 }
    - { heading: On a joyless road, passageId: poetic-edda/grogaldr/7 }
    - { heading: At the river, passageId: poetic-edda/grogaldr/8 }
    - { heading: Among enemies, passageId: poetic-edda/grogaldr/9 }
    - { heading: At parting, passageId: poetic-edda/grogaldr/15 }
    - { passageId: poetic-edda/grogaldr/16 }
  source: Grógaldr 6–9, 15–16

- id: prayer-odin
  type: prayer
  category: prayer
  tradition: norse
  provenance: modern
  title: To Óðinn, before study
  emblem: quill-ink
  summary: A bargain with the god who paid for everything he knows
  linkedIds: [odin, mimisbrunnr, mead-of-poetry]
  body: |
    For the start of a course, an examination or a piece of writing. Óðinn gave an eye for one drink from the well of wisdom, [[prose-edda/gylfaginning/15/3]] so this prayer is put as a trade. Decide beforehand how much time you are offering, and then keep your side.
  steps:
    - heading: The call
      text: |
        Old man in the wet hat,
        asker of one more question,
        you never had anything for nothing,
        and I have not come to beg.
    - heading: The offer
      text: |
        Here is what I bring to the well:
        this hour, with the door shut;
        my fondness for being right;
        my fear of looking a fool.
    - heading: The asking
      text: |
        Give me for them one mouthful.
        Give me the itch to turn the page,
        the nerve to say “I do not follow”,
        the word that fits like a haft in the hand.
    - heading: The handshake
      text: |
        And what I learn I will not bury in a mountain.
        I will carry it home, as you did,
        and spill some on the way.
  source: Written for Runestead by a language model

- id: prayer-thor
  type: prayer
  category: prayer
  tradition: norse
  provenance: modern
  title: To Þórr, for strength
  emblem: lightning-branches
  summary: A short, loud prayer for a day that looks too heavy
  linkedIds: [thor, mjolnir, megingjord]
  body: |
    Say this while you lace your boots or fasten your coat, before hard work or something that frightens you. It is built on alliteration, like the old verse, and is best spoken briskly, leaning on the beats. Close your fist on the last line.
  steps:
    - text: |
        Goat-driver, gate-warden,
        good friend to farmers,
        wader of waters
        while other gods ride:
    - text: |
        the load is a large one,
        my luck has been little.
        I ask for no easing.
        Take the other end.
    - text: |
        Buckle your belt on me,
        brace me at the back.
        Make me slow to strike
        and stubborn to shift,
        a wall for the weary,
        a roof in the rain.
    - text: |
        And when work is over,
        a wash and a welcome,
        bread and a big laugh.
        Þórr, here we go.
  source: Written for Runestead by a language model

- id: prayer-freyja
  type: prayer
  category: prayer
  tradition: norse
  provenance: modern
  title: To Freyja, at the mirror
  emblem: gem-pendant
  summary: For knowing your worth, in love or out of it
  linkedIds: [freyja, brisingamen, odr]
  body: |
    Freyja refuses to be traded to a giant, and weeps gold for the husband she misses. Speak to her when your heart or your confidence has taken a knock. Say it while putting on a necklace, a ring or anything that makes you feel like yourself.
  steps:
    - text: |
        Lady, they wanted to swap you for a hammer,
        and you said no so that the benches shook.
        Lend me that no.
    - text: |
        Lady, you saw the necklace, and you wanted it,
        and you wear it in front of everyone.
        Lend me that yes.
    - text: |
        Lady, you went through strange countries weeping,
        and wherever it fell, it was gold.
        Let me not be ashamed of having loved.
    - text: |
        Now I fasten the clasp.
        Let me go out as your cats go,
        at home in my skin,
        coming when I choose,
        and certain of my right to the sunny place.
  source: Written for Runestead by a language model

- id: prayer-frigg
  type: prayer
  category: prayer
  tradition: norse
  provenance: modern
  title: To Frigg, for a home
  emblem: three-keys
  summary: A house blessing, carried from the door to the bed
  linkedIds: [frigg, fensalir, syn, hospitality]
  body: |
    For moving in, or for making a fresh start where you already live. Carry your keys from place to place, and touch each thing as you speak to it. One rented room is as much a hall as any, and a household of one is a household.
  steps:
    - heading: At the door
      text: |
        Frigg, keeper of keys, learn this one.
        May it turn easily for the tired.
        May what means us harm forget the address.
    - heading: Where you cook
      text: |
        Here may there be onions, and oil, and salt,
        and enough in the pan to stretch to one more.
    - heading: At the tap
      text: |
        Lady of the marsh halls, keep the water sweet.
        May the worst of each day run off here.
    - heading: Where you sit
      text: |
        You who know all fates and keep your counsel,
        teach this room when to speak.
        May quarrels here be short, and no one be afraid.
    - heading: At the bed
      text: |
        You asked fire and iron to spare your child.
        Go round once more tonight, for all who sleep here,
        and ask the small things too.
  source: Written for Runestead by a language model

- id: prayer-table-grace
  type: prayer
  category: prayer
  tradition: norse
  provenance: modern
  title: Grace before a meal
  emblem: bread
  summary: Eight rhyming lines of thanks that a child can learn
  linkedIds: [freyr, jord, sol, byggvir]
  body: |
    A table grace that ends with the old wish for a good harvest and peace, for which toasts were drunk to Njörðr and Freyr (Hákonar saga góða 14). One person can say the verses and everyone the last line. It takes about as long as soup takes to cool.
  steps:
    - text: |
        Thanks to Sól, who warmed the ground,
        to Þórr, who rolled the rain around,
        to Jörð, who held the seed in bed,
        to Freyr, who made it raise its head.
    - text: |
        Thanks to the lives that feed our own,
        the backs that bent where this was grown,
        the hands that carried, cooked and poured.
        May all who hunger find a board.
    - heading: Together
      text: Good harvest, and peace.
  source: Written for Runestead by a language model

- id: prayer-njordr
  type: prayer
  category: prayer
  tradition: norse
  provenance: modern
  title: To Njörðr, for a traveller
  emblem: anchor
  summary: For the one who stays behind to say, with a verse for the homecoming
  linkedIds: [njordr, noatun, nehalennia]
  body: |
    Snorri says that Njörðr is the god to call on for voyages. [[prose-edda/gylfaginning/23/1]] Say the first two parts when someone sets off, by any kind of transport, and put a coin on the windowsill. Keep the last part until they are back, and then give the coin away.
  steps:
    - heading: When they leave
      text: |
        Njörðr, someone of mine is on the way somewhere.
        You will know them: they have packed too much
        and left one thing on the table.
    - text: |
        Give them a dull journey.
        Give them a wakeful pilot, a dry road,
        a kind stranger at the place where they must change.
        You who could not bear nine nights from your own shore,
        keep a little homesickness alight in them,
        just enough to steer by.
    - heading: When they return
      text: |
        Shoes in the hall. A bag in everyone’s way.
        Harbour-keeper, I asked, and here they are.
        This coin goes to someone still far from home.
  source: Written for Runestead by a language model

- id: prayer-eir
  type: prayer
  category: prayer
  tradition: norse
  provenance: modern
  title: To Eir, in the waiting room
  emblem: herbs-bundle
  summary: A silent prayer for someone who is ill, and for those who treat them
  linkedIds: [eir]
  body: |
    Snorri calls Eir the best of healers. [[prose-edda/gylfaginning/35/2]] This prayer is for the hours when others are doing the work and you can only wait. It needs no gesture and can be said silently, for another person or for yourself. If it is too long, the last line is enough.
  steps:
    - text: Eir, I know almost nothing about you, except that you are good at this. I know about as much of the people behind that door.
    - text: Be in their hands, which are washed so often. Be in the second look at the chart. If they have been on their feet since before light, be the cup of tea that someone brings them.
    - text: Be with the one I am waiting for. Let them be called by their name. Let them be warm enough. Where there can be mending, let it come, and where there is pain, let it be noticed quickly.
    - text: As for me, help me to hear what is said and to ask what I need to ask. I cannot do the whole night. Sit in the next chair while I do this minute.
    - text: Eir, be near.
  source: Written for Runestead by a language model

- id: prayer-tyr
  type: prayer
  category: prayer
  tradition: norse
  provenance: modern
  title: To Týr, before a hard truth
  emblem: hand
  summary: Five lines counted on the fingers, for doing right when it will cost you
  linkedIds: [tyr, fenrir, oaths]
  body: |
    When no other god would put a hand in the wolf’s mouth, Týr did, and lost it. [[prose-edda/gylfaginning/34/16]] Use this before owning up, speaking out or keeping an expensive promise. Start with a closed hand and open one finger for each line, or simply count to five.
  steps:
    - heading: One
      text: Týr, let me see the thing as it is, teeth and all.
    - heading: Two
      text: Let me own my part in it, as you had fed the wolf.
    - heading: Three
      text: Let me count the cost once, honestly, and then stop counting.
    - heading: Four
      text: Let me be fair, even to the one I must stand against.
    - heading: Five
      text: When everyone is looking at everyone else, let me not wait to be asked.
    - heading: The open hand
      text: There. It is shaking, and I am holding it out.
  source: Written for Runestead by a language model

- id: prayer-for-the-dead
  type: prayer
  category: prayer
  tradition: norse
  provenance: modern
  title: A farewell for the dead
  emblem: stone-bridge
  summary: Directions for the last road, to read at a funeral or a graveside
  linkedIds: [hel, modgudr, afterlife]
  body: |
    The road to Hel runs downwards and northwards, over a bridge covered with gold, whose keeper asks each traveller’s name. [[prose-edda/gylfaginning/49/14]] [[prose-edda/gylfaginning/49/15]] [[prose-edda/gylfaginning/49/16]] This farewell imagines it as a gentle road. Begin by saying the name of the one who has died, and leave silence wherever you need it.
  steps:
    - text: |
        Go down and go north. You cannot miss the way;
        it has been worn smooth by everyone.
        Leave the pain here. Leave the unanswered letters.
        We will see to all that.
    - text: |
        When you hear the river, look for the gold on the bridge.
        The girl there will ask who you are and who your people are.
        Tell her that we are your people.
        Tell her that there were a great many things we meant to say.
    - heading: Here anyone may speak a memory
      text: Tell her this about yourself, in case you are too modest.
      pauseSeconds: 60
    - text: |
        Hel, who have never turned anyone away,
        here is one we would have kept.
        Move up along the bench. Find them a cup.
        Let someone they have missed look round and see them.
    - text: |
        We go back now, up and south, to the loud world.
        We will say your name there, at tables, for years.
  source: Written for Runestead by a language model

- id: prayer-ancestors
  type: prayer
  category: prayer
  tradition: anglosaxon
  provenance: modern
  title: For Mothers’ Night
  emblem: candles
  summary: A midwinter litany for those who raised us, by birth or by choice
  linkedIds: [yule, matronae, disir]
  body: |
    Bede names a midwinter “night of the mothers” and mentions all-night ceremonies, but does not describe them. This modern litany honours forebears of every kind: kin, fosterers, teachers and friends. One voice reads and the rest answer. You need not invite anyone who did you harm.
  steps:
    - text: |
        You who got up first and broke the ice on the bucket:
        come in to the warm.
        You who said that you had already eaten:
        come in to the warm.
    - text: |
        You who crossed water with a child and one pot:
        come in to the warm.
        You who took in a child that was not your own, and it was your own:
        come in to the warm.
    - text: |
        You who bore no one, and taught us all we know:
        come in to the warm.
        You whose names were never written, in any language:
        come in to the warm.
    - heading: Name your own
      text: And you, whom we knew.
      pauseSeconds: 45
    - text: |
        Look: we got through another year.
        What was good in you, we will hand on.
        What hurt you, we will try to let end with us.
        Sit down, mothers. Tonight we will do the dishes.
  source: Written for Runestead by a language model

- id: prayer-thunor
  type: prayer
  category: prayer
  tradition: anglosaxon
  provenance: modern
  title: A riddle for the rain
  emblem: raining
  summary: Praise of Thunor in the manner of an Old English riddle
  linkedIds: [thunor]
  body: |
    The riddles of the Exeter Book let a thing describe itself and then demand its name. This new one is for a storm, heard from safely indoors, or for the first rain after a drought. One person reads the riddle, and children may like to shout the answer.
  steps:
    - heading: The riddle
      text: |
        I have no feet, and I tramp over the shire.
        I have no cart, and you hear the wheels.
        I show my face first and knock afterwards.
        The dog knows me an hour before you do.
    - text: |
        I am the oak’s dread and the barley’s darling.
        I shout at the hill and it smells the sweeter.
        One day in seven you have me in your mouth.
        Say what I am called.
    - heading: The answer
      text: |
        Thunor! We know you, and you are welcome.
        Fill the butt and spare the roof.
        Go gently by those who are still on the road,
        and leave the air washed behind you.
  source: Written for Runestead by a language model

- id: prayer-eostre
  type: prayer
  category: prayer
  tradition: anglosaxon
  provenance: modern
  title: To Ēostre, in spring
  emblem: sprout
  summary: A letter to a goddess of whom we know only the name
  linkedIds: [eostre, wheel-of-the-year]
  body: |
    Bede gives us her name, her month and the fact that there were feasts. This prayer makes no claim to know more. Read it at an east-facing window on a spring morning, whenever spring comes where you live, and add the signs that you have seen yourself.
  steps:
    - text: |
        Dear Ēostre,
        we have lost your stories.
        A monk kept your name for us, pressed in a book about dates,
        and it has not quite lost its colour.
    - text: |
        But someone has been at the blackthorn.
        Someone has left frogspawn in the ditch,
        and moved the morning back to six o’clock,
        and told the blackbird.
    - heading: Add what you have noticed
      text: We think that it was you. We have other evidence.
      pauseSeconds: 30
    - text: |
        If you are passing, there is a corner of me
        where the snow has not gone yet.
        No need to knock. I have left the window open.
        Yours, as every year, astonished.
  source: Written for Runestead by a language model

- id: prayer-woden
  type: prayer
  category: prayer
  tradition: anglosaxon
  provenance: modern
  title: Against a worry
  emblem: snake
  summary: A counting-down charm that breaks a worry into pieces, as Woden broke the adder
  linkedIds: [woden, galdr]
  body: |
    In the Nine Herbs Charm, Woden strikes an adder into nine pieces. [[charms/nine-herbs-charm/1/9]] Another Old English charm counts an affliction down from nine to none. This new one borrows both ideas, for a thought that keeps circling. Speak more quietly with each line.
  steps:
    - text: |
        A worry came crawling. It coiled on my pillow.
        Woden, take up your nine bright twigs.
        It was one and was long. Now it is nine and is little.
    - text: |
        Of nine, one was never true, and that leaves eight.
        Of eight, one is over, and that leaves seven.
        Of seven, one is someone else’s, and that leaves six.
        Of six, one is only tiredness, and that leaves five.
    - text: |
        Of five, one may never come, and that leaves four.
        Of four, one I have met before, and that leaves three.
        Of three, one I can ask for help with, and that leaves two.
        Of two, one is for the morning, and that leaves one.
    - text: |
        And you, little last one, short as a bootlace,
        go out in the grass.
        There is nothing for you in this house.
  source: Written for Runestead by a language model

- id: prayer-brigid
  type: prayer
  category: prayer
  tradition: celtic
  provenance: modern
  title: Welcoming Brigid
  emblem: doorway
  summary: A call and answer across the threshold, for the eve of Imbolc
  linkedIds: [brigid, wheel-of-the-year]
  body: |
    In Irish folk custom, someone knocks on Saint Brigid’s Eve and the household welcomes her in. These new words suit the goddess, the saint or both. One person stands outside the door and the others answer from within. If you are alone, read both parts and open the door all the same.
  steps:
    - heading: Inside
      text: Who is that out there, at the thin end of winter?
    - heading: Outside
      text: |
        A woman with mud on her hem and a lamb in her coat,
        with a burn on her wrist and a verse in her head.
    - heading: Inside
      text: The house is not ready, and we are not at our best.
    - heading: Outside
      text: |
        I never yet came to one that was.
        Have you anything broken? I have brought my hammer.
        Have you anything sore? I have brought well water.
        Have you anything you cannot say? I have brought the words.
    - heading: Inside, opening the door
      text: |
        We have all three.
        Come in, Brigid, and a hundred welcomes.
        Hang your cloak on the first of the light,
        and stay until the grass grows.
  source: Written for Runestead by a language model

- id: prayer-lugh
  type: prayer
  category: prayer
  tradition: celtic
  provenance: modern
  title: To Lugh, for good work
  emblem: sun-spear
  summary: A prayer in triads to the master of every craft
  linkedIds: [lugh, tailtiu]
  body: |
    Lugh was let into Tara because no one else there had all the arts at once (Cath Maige Tuired). This prayer uses the triad, a favourite form of Irish and Welsh wisdom. Say it with your tools laid out, at Lughnasadh, on a first day or before an interview.
  steps:
    - text: |
        Three things I bring you, Lugh of the long arm:
        a skill half learned,
        a tool worn to my hand,
        a morning not yet spoiled.
    - text: |
        Three things keep from me:
        the hurry that makes two jobs of one,
        the envy that blunts my own edge,
        the polishing that is only fear of finishing.
    - text: |
        Three things grant me:
        a joint that fits where no one will see it,
        a fair price, asked without mumbling,
        someone to teach it to.
    - text: |
        And when the doorkeeper says, “We have one of those already”,
        three things let me do as you did:
        stand easy,
        name what I can do,
        and ask if they have anyone who is all of it together.
  source: Written for Runestead by a language model

- id: prayer-manannan
  type: prayer
  category: prayer
  tradition: celtic
  provenance: modern
  title: Manannán’s cloak
  emblem: fog
  summary: An encircling prayer for protection when the way ahead is unclear
  linkedIds: [manannan, mag-mell]
  body: |
    Gaelic prayers often ask for protection on every side in turn. This new one calls on the sea god, who in The Voyage of Bran sees a flowery plain where sailors see only waves. Use it at times of change. Draw a coat or blanket round you as you speak.
  steps:
    - text: |
        Mist of Manannán before me,
        that I need see no more than the next oar’s length.
        Mist of Manannán behind me,
        that what is done with may lose my track.
    - text: |
        His grey horses on my right hand,
        his grey horses on my left,
        his deep water under me, bearing,
        his soft rain over me, asking nothing.
    - text: |
        Son of the sea, where I see only waves,
        you are driving through clover.
        I cannot see it yet. I will take your word,
        and row.
    - text: |
        Your cloak about me on the ebb,
        your cloak about me on the flood,
        until the keel speaks on the shingle
        of a place I shall be glad of.
  source: Written for Runestead by a language model

- id: prayer-rhiannon
  type: prayer
  category: prayer
  tradition: celtic
  provenance: modern
  title: Rhiannon’s lullaby
  emblem: nest-birds
  summary: A bedtime song of the white horse and the three birds
  linkedIds: [rhiannon, birds-of-rhiannon]
  body: |
    In the Mabinogi no rider can overtake Rhiannon’s slow-pacing horse, but she stops as soon as she is asked. In Culhwch and Olwen her birds sing the living to sleep. Say or sing this to a child, or to yourself, to any tune that rocks.
  steps:
    - text: |
        Slow goes the white horse, slow on the hill,
        the faster you follow, the farther off still.
        So lie down, my rider, and let the reins fall.
        She stops for the asking. You need only call.
    - text: |
        Rhiannon, Rhiannon, wait by the tree,
        and send us your three birds from over the sea:
        one for the day that is over and through,
        one for tomorrow, and one just for you.
    - text: |
        Far on the water and near as your ear,
        they sing, and a night is as wide as a year.
        The gate’s on the latch and the foal’s in the hay,
        and slow goes the white horse, the whole of the way.
  source: Written for Runestead by a language model

- id: prayer-full-moon
  type: prayer
  category: prayer
  tradition: wiccan
  provenance: modern
  title: To the Lady at full moon
  emblem: night-sky
  summary: An esbat prayer, spoken over a bowl of water
  linkedIds: [wicca]
  body: |
    For an esbat, the Wiccan meeting at the full moon, alone or in company. Set a bowl of clean water where it can catch the moon, or the sky where the moon would be. Afterwards give the water to a plant.
  steps:
    - heading: Looking up
      text: |
        Lady, you lift the whole Atlantic
        and do not wake the gulls.
        You look in at the palace and the night bus
        with the same face.
    - heading: Looking into the bowl
      text: |
        And you fit in this,
        which I got from the kitchen.
        So I will not say that I am too small
        or too plain a thing to hold you.
    - heading: Touching the water
      text: |
        See, I break you, and you gather.
        I break you, and you gather.
        Teach me that.
      pauseSeconds: 30
    - heading: Touching your forehead
      text: |
        Silver on my thinking, silver on my sleep,
        silver on everyone awake tonight who would rather not be.
        Blessed be.
  source: Written for Runestead by a language model

- id: prayer-turning-wheel
  type: prayer
  category: prayer
  tradition: wiccan
  provenance: modern
  title: Chant of the turning wheel
  emblem: cartwheel
  summary: A couplet for each of the eight sabbats, ending where it begins
  linkedIds: [wheel-of-the-year, wicca]
  body: |
    A chant for any sabbat, in either hemisphere. Start at the festival that you are keeping, go all the way round and finish with the same couplet, then say the refrain. In a group, pass the couplets round the circle over a steady clap or drum.
  steps:
    - heading: Samhain and Yule
      text: |
        Leaf to mould and breath to frost,
        lay a plate for all we’ve lost.
        Longest night and smallest spark,
        sun is stirring in the dark.
    - heading: Imbolc and Ostara
      text: |
        Snowdrop, ewe’s milk, dripping eaves,
        sweep the step of last year’s leaves.
        Dark and daylight, weight for weight,
        green comes shoving at the gate.
    - heading: Beltane and Litha
      text: |
        Hawthorn white and ribbon red,
        who could keep a sober head?
        Sun stands still and bees are loud,
        hay lies down without a cloud.
    - heading: Lughnasadh and Mabon
      text: |
        Barley bows to meet the blade,
        bless the field when bread is made.
        Apple, bramble, evening chill,
        share the basket, eat your fill.
    - heading: Refrain
      text: |
        Lady, Lord, and root, and rain,
        all that goes comes round again.
  source: Written for Runestead by a language model

- id: prayer-handfasting
  type: prayer
  category: prayer
  tradition: wiccan
  provenance: modern
  title: A handfasting blessing
  emblem: linked-rings
  summary: Four turns of the cord, for any people joining their lives
  linkedIds: [wicca, oaths]
  body: |
    For a wedding, an anniversary or a renewal of vows. A friend reads, laying a cord loosely round the joined hands once for each element. The rite in this form is modern, and does not by itself make a legal marriage. Slip the cord off with the knot still in it.
  steps:
    - heading: The first turn
      text: By air, may you never run out of things to tell each other. May you hear the same story forty times, and notice what is different in the telling.
    - heading: The second turn
      text: By fire, may you look up across a crowded room, years from now, and think, who is that? And may whichever of you is warmer put up with the other’s feet.
    - heading: The third turn
      text: By water, may you find the way round what you cannot move. When one of you weeps, may the other not rush to mend it, but get into the boat.
    - heading: The fourth turn
      text: By earth, may you have a great many ordinary Tuesdays. May you plant something slow, and be there to complain of its shade.
    - heading: The knot
      text: This is only string. You could be out of it in a moment, and every morning you will be free to choose. May the Lady and the Lord, and all of us here, see you choose each other gladly.
    - heading: Everyone
      text: So may it be.
  source: Written for Runestead by a language model

- id: rite-blot
  type: prayer
  category: rite
  tradition: norse
  provenance: modern
  title: A simple blót
  altNames: [Blot ritual, Offering rite]
  emblem: pouring-chalice
  summary: An outline for making an offering, alone or with friends
  linkedIds: [blot, heathenry, landvaettir]
  body: |
    A modern outline, loosely based on the feast in Hákonar saga góða 14. It takes about fifteen minutes, and anyone may lead or join it. You need a cup, a bowl, a leafy twig, some bread and a drink; juice or water is as good as mead. No flame is needed. If you light a candle, stay with it and put it out at the end.
  steps:
    - heading: Prepare
      text: Decide whom you are honouring, and why. Wash your hands, and set the things on a table or a flat stone. Tell newcomers what will happen, and that they are welcome just to watch.
    - heading: Mark the place
      text: |
        Go once round the space, and say:
        From here to here, let there be peace.
        Spirits of this place, you were here before us.
        We come as guests, and will leave it as we found it.
    - heading: Greet the powers
      passageId: poetic-edda/sigrdrifumal/4
    - heading: Invite
      text: |
        Call the one you are honouring by name, and recall a deed of theirs. Then say:
        We have kept you the best seat.
        If it pleases you, come and share what we have.
      pauseSeconds: 20
    - heading: Give thanks
      text: Say what the season has brought you, in your own words, and be particular. If you have something to ask, ask it afterwards, and briefly.
      pauseSeconds: 45
    - heading: Offer
      text: |
        Lift the bread and the cup, put some of each in the bowl, and say:
        This was rain, and then it was work, and then it was ours.
        Now it is yours.
    - heading: Share
      text: |
        Everyone drinks a toast, from their own cup if they prefer. Dip the twig in the bowl and lightly sprinkle those who wish it, saying:
        Good seasons to you, and peace.
      pauseSeconds: 30
    - heading: Pour out
      text: |
        Pour the drink on bare earth, now or later. Compost the bread, and leave nothing that could harm an animal. Say:
        The gift is given. Our thanks to all who came, seen and unseen.
        Go well, and come again.
    - heading: Eat
      text: Clear up, and sit down to a meal together, or to a good one by yourself. In the old accounts the feast is the greater part of the rite.
  source: Written for Runestead by a language model

- id: rite-sumbel
  type: prayer
  category: rite
  tradition: germanic
  provenance: modern
  title: A sumbel in three rounds
  altNames: [Symbel ritual, Toasting rite]
  emblem: beer-horn
  summary: An outline for an evening of toasts, memories and promises
  linkedIds: [sumbel, oaths, hospitality, heathenry]
  body: |
    The three rounds are a modern custom, inspired by the hall scenes of Beowulf and the sagas. Sit where everyone can see each other, and choose a host. Always offer a drink without alcohol, and separate cups for those who want them. A sip is enough, raising the horn counts as drinking, and anyone may pass without giving a reason.
  steps:
    - heading: Open
      text: |
        The host fills the horn, and says:
        The door is shut and the benches are full.
        Whoever holds this has the hall’s ear.
        Let what is said here be true, and what is private stay here.
    - heading: The old advice
      passageId: poetic-edda/havamal/19
    - heading: First round, the gods
      text: The horn goes round. Each person toasts a god, a spirit or something that they hold sacred, and says why in a sentence or two. Guests of another faith, or of none, toast in their own way. All answer “Hail!”, or in Old English “Wes hal!”
    - heading: Second round, the remembered
      text: Each person names someone who has gone before, whether kin, friend or hero, and tells one thing that they did. Leave a short silence after each name. Tears and laughter are both in order.
    - heading: Third round, ourselves
      text: Boast of something that you have done, praise someone present, give a gift or offer a song. Small victories count. Getting through a bad winter is a deed.
    - heading: If someone would make an oath
      text: Clear it with the host beforehand, and swear it sober. Say what you will do, by when, and how you will make amends if you fail. The company may question it, or decline to witness it. No one is ever pressed to swear.
    - heading: Close
      text: |
        The host pours what is left into a bowl, to be given to the earth, and says:
        The words are in the well, and the well will keep them.
        We sat down as many, and we rise as friends.
        Now let us see that everyone gets safely home.
  source: Written for Runestead by a language model
