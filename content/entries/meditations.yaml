- id: meditation-world-tree
  type: meditation
  category: meditation
  tradition: norse
  provenance: modern
  title: The world tree
  emblem: beech
  summary: A grounding from root to crown, for days when you feel scattered
  linkedIds: [yggdrasil, urdarbrunnr, ratatoskr]
  body: |
    A good first meditation. Sit, stand or lie in any way that suits your body, with your eyes closed or lowered, and let your breath go at its own pace. The picture comes from Völuspá, where the great ash stands for ever green above a well. [[poetic-edda/voluspa/19]] You can stop whenever you like.
  steps:
    - heading: Ground
      text: Notice where your body meets what is holding it up. Let that place take a little more of your weight. For the next few minutes you have a tree’s work to do, which is to stay.
      pauseSeconds: 30
    - heading: Roots
      text: Imagine three roots going down from you, through the floor, past pipes and old foundations, into clay. They are in no hurry. When they meet a stone they go round it and hold on.
      pauseSeconds: 45
    - heading: Water
      text: Far down, one root finds a spring. The water is cold and very clear. With each breath that comes in, let a little of it rise, as sap does, without any effort from you.
      pauseSeconds: 45
    - heading: Trunk
      text: Feel the length of your back. Every year you have lived is in there as a ring, the wide wet years and the narrow dry ones. All of them are wood now, and all bear weight.
      pauseSeconds: 45
    - heading: Squirrel
      text: A squirrel runs up and down this tree with urgent, unkind news. You may know his voice. When a thought comes chattering past, feel its small claws on the bark, and let it run on.
      pauseSeconds: 60
    - heading: Crown
      text: Let your shoulders widen into boughs, and the boughs into twigs too many to count. Wind moves through them. The top of you can sway a long way, because the bottom of you is so still.
      pauseSeconds: 60
    - heading: Return
      text: Dew gathers on your leaves and falls on valleys you will never see. Now grow small again, to the size of a person. Move your fingers, look about the room, and keep the roots.
      pauseSeconds: 20
  source: Written for Runestead by a language model

- id: meditation-two-ravens
  type: meditation
  category: meditation
  tradition: norse
  provenance: modern
  title: Calling the ravens home
  emblem: two-feathers
  summary: An evening review, with Thought on one shoulder and Memory on the other
  linkedIds: [huginn, muninn, odin]
  body: |
    Óðinn’s ravens, whose names are usually read as Thought and Memory, fly over the world each day and come back to tell him what they saw. Use this at the end of work or before bed, when your mind is still out flying. Keep paper nearby if you like.
  steps:
    - text: Sit as if on a high seat at dusk, with the whole day spread below you like a country. Two black specks are still out over it. You need not chase them. They know the way.
      pauseSeconds: 30
    - heading: Thought lands
      text: The first comes in fast and settles on your left shoulder, feathers all awry. This is Thought, who has been to tomorrow and back forty times. Let him say everything, and do not argue.
      pauseSeconds: 60
    - text: Ask him which one thing really needs you in the morning. Wait until he has picked it out from the rest. Write it down if that helps, and tell him that it has been heard.
      pauseSeconds: 40
    - heading: Memory lands
      text: The second is slower, and lands on your right. Memory carries things in her beak. Let her lay the day out in order, from the moment you woke, like pebbles along a wall.
      pauseSeconds: 75
    - text: If one of the pebbles is sharp, look at it only as long as you wish. Say to yourself, that happened, and it is evening now. Let her put it back among the others.
      pauseSeconds: 30
    - text: Ravens like bright things, and she has kept one back. It may be a taste, a face, or light on a wet road, something you barely noticed at the time. Hold out your hand.
      pauseSeconds: 45
    - heading: Roost
      text: Both birds shake out their feathers and tuck their heads away. Let your shoulders sink under the warm weight. The country below goes dark, farm by farm, and gets on without you until morning.
      pauseSeconds: 45
  source: Written for Runestead by a language model

- id: meditation-watchman
  type: meditation
  category: meditation
  tradition: norse
  provenance: modern
  title: Hearing the grass grow
  emblem: high-grass
  summary: A listening practice that widens, circle by circle, to the edge of the sky
  linkedIds: [heimdallr, bifrost]
  body: |
    Snorri says that Heimdallr, the gods’ watchman, can hear grass growing on the earth and wool on sheep. This practice needs no pictures and no quiet: a bus or a waiting room will do. If hearing is not your way, follow the same circles with sight or touch.
  steps:
    - text: Take up your post. You are at the end of the bridge on an ordinary day, with no enemy in sight and the horn on its peg. Your only task is to notice what arrives.
      pauseSeconds: 20
    - heading: The nearest circle
      text: Begin with the sounds that you make yourself. There is air passing in and out, a swallow, cloth shifting on your shoulder. They have been going on all day with no one to hear them.
      pauseSeconds: 40
    - heading: The room
      text: Widen the circle to the walls, or to a stone’s throw if you are outside. Something hums and something ticks. Leave off their names, and notice whether each is rough or smooth, steady or broken.
      pauseSeconds: 60
    - heading: The neighbourhood
      text: Go out beyond the walls. Wheels, birds, a door, a voice. Each is some creature in the middle of its own day. Let them all cross the bridge without being asked their business.
      pauseSeconds: 60
    - heading: The rim
      text: Find the farthest sound that you can, and then listen just beyond it. Out there rain is falling on the sea, and wool is lengthening on a hillside of sheep. Lean gently towards that.
      pauseSeconds: 75
    - heading: All at once
      text: Now let the circles run together, near and far, with you in the middle. Notice how each sound comes out of quiet and goes back into it, and how the quiet is never used up.
      pauseSeconds: 75
    - text: Choose one close, homely sound and follow it back to where you sit. The watch is over, and you have nothing to report except that the world is there, and busy growing.
      pauseSeconds: 15
  source: Written for Runestead by a language model

- id: meditation-three-at-the-well
  type: meditation
  category: meditation
  tradition: norse
  provenance: modern
  title: Three questions at the well
  emblem: well
  summary: Bring a decision to the Norns and look at it from three sides
  linkedIds: [norns, urdr, verdandi, skuld, wyrd]
  body: |
    For a choice that you keep turning over. The names of the three Norns suggest what has become, what is becoming and what shall be. [[poetic-edda/voluspa/20]] Here they tell no fortunes, and only ask questions. Choose one matter before you start, and do not worry if no answer comes today.
  steps:
    - text: Follow a path down between enormous roots to a pool. Three women are working there, with their sleeves rolled and white clay to the elbow. One nods at a flat stone. Sit, and put your question in a single sentence.
      pauseSeconds: 40
    - heading: Urðr asks
      text: The first does not look up. “What has already happened?” she says. “Tell me only what is so, and leave out what should have been.” Give her the facts, one at a time.
      pauseSeconds: 75
    - text: She drops each one into the water, and you watch it settle on the bottom. “Those are mine now,” she says. “You can stand on them, but you can stop trying to lift them.”
      pauseSeconds: 30
    - heading: Verðandi asks
      text: The second has a wet thread running through her fingers. “What is moving now?” she says. “What are you already doing about this, and what do you already know that you have not said?”
      pauseSeconds: 75
    - heading: Skuld asks
      text: The third holds a slip of wood with nothing cut on it. “What is owed?” she says. “To others, and to the person you will be next winter. Count both, and do not pay what you never borrowed.”
      pauseSeconds: 75
    - heading: The slip of wood
      text: She hands it to you. It is very small, with room for one step and no more. It might be to ask, to wait, to refuse or to begin. See what you would cut there.
      pauseSeconds: 60
    - text: Thank them, though they have already gone back to tending the tree. Climb the path with the slip in your pocket, marked or blank. Feel the seat beneath you, and open your eyes.
      pauseSeconds: 20
  source: Written for Runestead by a language model

- id: meditation-noatun
  type: meditation
  category: meditation
  tradition: norse
  provenance: modern
  title: The harbour at night
  emblem: drakkar
  summary: Put a ship to bed, piece by piece, and yourself with it
  linkedIds: [njordr, noatun, longships]
  body: |
    A slow unwinding for bedtime, set in the harbour of Njörðr, who rules the wind and calms the sea. [[prose-edda/gylfaginning/23/1]] Lie down and dim the screen. Pass over any part of the body that you would rather leave alone. There is no need to reach the end.
  steps:
    - text: You are a wooden ship, and you have been at sea since morning. Now you have rounded the headland, and the swell drops away. Ahead is flat water, with one lamp standing in it.
      pauseSeconds: 30
    - heading: The sail
      text: The sail comes down first. Let your forehead go slack, and the small ropes round your eyes, and the knot of your jaw. The wool lies in damp folds, with no more wind to catch.
      pauseSeconds: 45
    - heading: The oars
      text: The oars are drawn in and laid along the benches, dripping. Let your arms lie like that, from shoulder to fingertip. They have pulled enough. Whatever distance is left belongs to another day.
      pauseSeconds: 45
    - heading: The cargo
      text: Quiet people come aboard and carry off the barrels and bales. Each has your mark on it and will be kept dry until you want it. Feel your chest and belly ride higher in the water.
      pauseSeconds: 60
    - heading: The keel
      text: Now the long keel, from the back of your neck to your heels. The water fits it exactly and holds up every inch. You have never once had to help the sea do this.
      pauseSeconds: 60
    - heading: The rope
      text: An old man with bare, clean feet walks down the jetty and makes you fast. He has tied this knot every night since there were ships. He rests a hand on your prow, and goes in.
      pauseSeconds: 45
    - text: A small wave comes, and lifts you, and sets you down. Some time later there is another. Swans drift by with their heads under their wings. Lifted, and set down. Lifted, and set down.
      pauseSeconds: 90
  source: Written for Runestead by a language model

- id: meditation-one-rune
  type: meditation
  category: meditation
  tradition: norse
  provenance: modern
  title: Sitting with one rune
  emblem: stone-tablet
  summary: Get to know a single rune by eye, hand and voice
  linkedIds: [runes, galdr]
  body: |
    Choose a rune, or use the one that you drew today, and have its shape and name in front of you. Contemplating runes is a modern practice, but the old verbs are a good guide: Hávamál asks whether you know how to carve, read, colour and test them. [[poetic-edda/havamal/144]]
  steps:
    - heading: Look
      text: See it as if no one had told you that it was a letter. Count its strokes. Notice where they meet, which way it faces, and whether it seems to stand, lean, reach or shelter.
      pauseSeconds: 40
    - heading: Carve
      text: With one fingertip, draw it slowly on your palm or your knee. Imagine the grain of birch wood, the slight resistance, the pale curl lifting away. Draw it three times, in the same order.
      pauseSeconds: 40
    - heading: Colour
      text: Close your eyes and find the shape still there. Rub a colour into the cuts, red ochre or soot or whatever comes. If the picture fades, let the feeling on your skin stand in for it.
      pauseSeconds: 40
    - heading: Sound
      text: Say its name, aloud or inwardly, at an easy pitch. Then try the first sound by itself. Someone a thousand years ago made the same shape with their mouth, while learning to spell a friend’s name.
      pauseSeconds: 30
    - heading: Read
      text: Most runes are named for plain things, such as cattle, hail, ice or the sun. Recall a time when you met this one’s thing, or something like it. Where were you, and what was the weather?
      pauseSeconds: 75
    - heading: Test
      text: Now lay it beside your life as it is this week. Ask where it fits, and be just as interested in where it does not. You are allowed to find that it has nothing to say.
      pauseSeconds: 60
    - heading: Put away
      text: Brush your palm clean with the other hand. Keep one word from these minutes, your own and not a book’s. Watch for the shape today in branches, railings and cracks in the pavement.
      pauseSeconds: 15
  source: Written for Runestead by a language model

- id: meditation-sparrow
  type: meditation
  category: meditation
  tradition: anglosaxon
  provenance: modern
  title: The sparrow in the hall
  emblem: finch
  summary: One bright moment between two doors, slowed down until you can see it
  linkedIds: [wyrd, conversion]
  body: |
    In Bede’s Ecclesiastical History (2.13), a counsellor of King Edwin likens a human life to a sparrow flying through a warm hall in winter. He was arguing for the new faith; this meditation simply stays with his picture. It touches gently on mortality, so choose a day when you feel steady.
  steps:
    - text: It is a winter night in the north, with sleet blowing over the hills. You weigh about as much as a few coins. Ahead, low in the darkness, there is a crack of yellow light.
      pauseSeconds: 25
    - text: You are through the door. The wind stops as if cut with a knife. Warm air rises under your wings, smelling of smoke, wet dog and bread. Let time slow until one wingbeat lasts a minute.
      pauseSeconds: 40
    - text: Look down. These are your own people along the benches, everyone who happens to be alive when you are. Find a few faces. One is laughing with a full mouth, and one is nearly asleep.
      pauseSeconds: 60
    - text: Now you are over the fire, in the very middle of the hall. This is today. Feel the actual warmth in your actual body, wherever it is, under your arms or between your hands.
      pauseSeconds: 60
    - text: There is another door at the far end. No one at the tables knows what lies beyond it, though they have many songs on the subject. Glance at it, as at any door, and look back at the room.
      pauseSeconds: 30
    - text: Since you are passing through, what would you be sorry not to have noticed? Choose one thing in your life, as ordinary as you like, and give it the whole of your small bright eye.
      pauseSeconds: 75
    - text: A child looks up and sees you, and is delighted. Come back now to your own weight and your own room. You are still in the hall, the fire is lit, and there is someone you could sit beside.
      pauseSeconds: 25
  source: Written for Runestead by a language model

- id: meditation-that-passed
  type: meditation
  category: meditation
  tradition: anglosaxon
  provenance: modern
  title: That passed, and so may this
  emblem: sun-cloud
  summary: An old poet’s refrain, to lean on in a hard season
  linkedIds: [wyrd, volundr]
  body: |
    The Old English poem Deor lists famous troubles, and ends each with the same line: that passed, and so may this. Here you make your own verses. Pick memories that you can handle comfortably, and stop if it becomes too much. Hard times are also a good reason to talk to someone.
  steps:
    - text: A poet who has lost his place sits down beside you. He does not tell you to cheer up. He tunes six strings, slowly, and waits until you are as comfortable as you can get.
      pauseSeconds: 30
    - heading: First verse
      text: Begin with weather. Remember being cold and soaked, a long way from the door, and then the dry clothes afterwards. Say it with him, under your breath. That passed, and so may this.
      pauseSeconds: 40
    - heading: Second verse
      text: Remember something that you dreaded when you were small, which filled the whole sky for a week. Try to recall what you ate on the day after it was over. That passed, and so may this.
      pauseSeconds: 50
    - heading: Third verse
      text: Remember a later trouble, now behind you. Notice what got you through, whether it was a friend, a habit or plain stubbornness. It may have left a mark. Still, that passed, and so may this.
      pauseSeconds: 60
    - heading: Fourth verse
      text: Think of strangers, in every century, awake at the same hour with the same ache. One of them wrote this line on calfskin, and it has come all this way. That passed, and so may this.
      pauseSeconds: 45
    - heading: Your verse
      text: Now name what is hard today, in a few plain words. The poet says may, and promises nothing. Some things end, and some only change their weight. When you are ready, give it the refrain.
      pauseSeconds: 75
    - text: He lays his palm across the strings. Notice the breath that has just gone, and the next one arriving by itself. Think of one small kindness to do yourself within the hour, and go and do it.
      pauseSeconds: 20
  source: Written for Runestead by a language model

- id: meditation-waybread
  type: meditation
  category: meditation
  tradition: anglosaxon
  provenance: modern
  title: A walk with the weeds
  emblem: dandelion-flower
  summary: An eyes-open meditation among the plants that grow underfoot
  linkedIds: [woden, galdr, landvaettir]
  body: |
    The Nine Herbs Charm speaks respectfully to plantain, a wayside weed that carts have creaked over. [[charms/nine-herbs-charm/1/2]] Take this one outdoors, on foot or on wheels, somewhere away from traffic. Stop moving before you read each step. Look, but do not pick or taste.
  steps:
    - heading: Set out
      text: Go at half your usual pace, as if you had come to inspect the path and had all day to do it. Notice the ground changing beneath you, hard to soft, level to sloping.
      pauseSeconds: 60
    - heading: Look low
      text: Attend to the edges, where the wall meets the pavement or the gate meets the mud. Count how many kinds of green are living there that nobody planted. You do not need their names.
      pauseSeconds: 75
    - heading: Stop
      text: Choose one plant and stay with it. See how the leaves are arranged to share the light, and where they have been torn, chewed or trodden on. Find the newest leaf, right at the centre.
      pauseSeconds: 60
    - heading: Greet it
      text: The old healer told each herb its own story. Do the same, silently. Over you boots have gone, over you bins have been dragged, over you the frost has stood, and here you are.
      pauseSeconds: 40
    - heading: Take your turn
      text: Now let it say the same to you. What has rolled over you this year? Hear it listed without pity or fuss, by one who knows the work, and ending the same way. Here you are.
      pauseSeconds: 60
    - heading: Go on
      text: Give the plant a name of your own, and mark the spot so that you can look in on it again. Go home at any pace you like, through what turns out to be a crowd of neighbours.
      pauseSeconds: 45
  source: Written for Runestead by a language model

- id: meditation-hazel-pool
  type: meditation
  category: meditation
  tradition: celtic
  provenance: modern
  title: The hazel pool
  emblem: circling-fish
  summary: Wait beside the water for an idea that will not be chased
  linkedIds: [salmon-of-knowledge, boann, fionn]
  body: |
    Irish tradition tells of a well where hazels of wisdom drop their nuts to the salmon. Come here before making something, or when you are stuck. The pauses are long on purpose: the poet in the old story waited seven years for his fish.
  steps:
    - text: Follow a river upstream until it is a brook, and the brook until you could step across it. Push through the last branches. Here is a round pool, with nine hazel trees leaning over it.
      pauseSeconds: 30
    - text: Your arrival has stirred up the mud. There is no way to press it down again, and every attempt makes more. Sit on the moss with your hands in your lap, and let it sink.
      pauseSeconds: 75
    - text: Think once of the thing that you are trying to make or understand. Hang it on a branch above the water, among the nuts in their frilled green collars. It will drop when it is ripe.
      pauseSeconds: 40
    - text: Somewhere a nut falls. Watch the ring spread to the bank, and the reflected leaves put themselves together again. Treat each thought that comes in the same way, a small sound, a ring, then the pool.
      pauseSeconds: 90
    - text: What you took for a long stone moves its tail. The salmon has been here all along, speckled and old, holding still against the spring. Look a little to one side of it, and keep it company.
      pauseSeconds: 90
    - text: If it rises, notice what it brings, even if that is only a word or a colour. If it stays down, you have still seen where it lives. Either way, dip your thumb in the water.
      pauseSeconds: 45
    - text: Go back down the brook as it widens into the day. Open your eyes, and before you speak to anyone, give your work five minutes. Begin with whatever is nearest, however small it seems.
      pauseSeconds: 15
  source: Written for Runestead by a language model

- id: meditation-brigids-forge
  type: meditation
  category: meditation
  tradition: celtic
  provenance: modern
  title: At Brigid’s forge
  emblem: anvil-impact
  summary: Take your anger to the smith and make something useful of it
  linkedIds: [brigid, goibniu]
  body: |
    Cormac’s Glossary tells of three sisters called Brigid: a poet, a healer and a smith. This is a visit to the third, for when you are angry and do not want to waste it or be ruled by it. The fire is imaginary. If the feeling grows too strong, open your eyes and move about.
  steps:
    - heading: The iron
      text: You come in out of the rain with something heavy and jagged under your coat. The smith holds out her hand for it. “Good iron,” she says. “Where did you get it?” Tell her briefly.
      pauseSeconds: 45
    - heading: The heat
      text: She lays it in the coals. Find where the heat sits in your body, in the face or throat or fists. Here it has a stone hearth round it, and can be as hot as it is.
      pauseSeconds: 40
    - heading: The bellows
      text: She gives you the bellows. “Slow and even,” she says, “or you will burn it.” Let your ordinary breathing do the work, and watch the metal go from black to cherry to a steady orange.
      pauseSeconds: 60
    - heading: The scale
      text: At the first blow, grey flakes jump off. Those are the speeches you have rehearsed, and the words always and never. What stays on the anvil is the thing you care about. See what it is.
      pauseSeconds: 60
    - heading: The shape
      text: “I make no blades today,” she says. “I can do you a latch, to keep something out. A hinge, to open something. Or a nail, to mend it.” Choose, and watch her draw it out.
      pauseSeconds: 60
    - heading: The trough
      text: It goes into the water with a long hiss. Let your breath go out with the steam, and your hands come open. Listen to the rain on the roof while the last heat leaves it.
      pauseSeconds: 45
    - heading: The door
      text: She drops it into your palm, cool and smaller than what you brought. In your own life it may be one calm sentence, or one thing done. Decide when you will use it, and step outside.
      pauseSeconds: 30
  source: Written for Runestead by a language model

- id: meditation-land-sea-sky
  type: meditation
  category: meditation
  tradition: celtic
  provenance: modern
  title: Land, sea and sky
  emblem: sea-cliff
  summary: Three minutes to find your place among three things that hold
  linkedIds: [modern-druidry, manannan]
  body: |
    In the Táin, King Conchobar swears by the sky above, the earth beneath and the sea around, and many modern Celtic Pagans begin their rites with the same three. This short centring goes out through them and back again. Try it before an interview, a journey or a difficult call.
  steps:
    - heading: Land beneath
      text: Press down a little, with your feet or whatever touches the ground. Under the floor is soil, and under the soil is rock, for miles. It has not given way. Say inwardly, the land is beneath me.
      pauseSeconds: 25
    - heading: Sea around
      text: Whichever way you face, if you went far enough you would come to the shore. The tide is moving there now, on time. It has not burst its bounds. Say, the sea is around me.
      pauseSeconds: 25
    - heading: Sky above
      text: Let the top of your head grow light. Above the roof is cloud, and above the cloud it is clear, with the stars in their places even at noon. It has not fallen. Say, the sky is above me.
      pauseSeconds: 25
    - heading: Sky within
      text: Some of that sky is coming in at your nose this moment, cool, and going out warmer. Yesterday it was over another country. Follow three breaths, just as they come, and give each one back.
      pauseSeconds: 30
    - heading: Sea within
      text: Some of that sea is in you, salt and warm, going round its own coasts. Rest a hand on your chest or wrist. Whether the tide there is quick or slow, it knows its business.
      pauseSeconds: 30
    - heading: Land within
      text: Some of that rock is in you too, built into jaw and spine and heel. Let your bones do the holding up. Three things stand firm, and you are made of all three. Now go in.
      pauseSeconds: 25
  source: Written for Runestead by a language model

- id: meditation-four-quarters
  type: meditation
  category: meditation
  tradition: wiccan
  provenance: modern
  title: The circle and the quarters
  emblem: magic-swirl
  summary: Draw a boundary, and meet air, fire, water and earth through the senses
  linkedIds: [wicca]
  body: |
    Wiccans begin a rite by casting a circle and greeting an element at each compass point. This quiet version needs only a cup of water and a stone, or anything solid. Turn to face each quarter, or turn in your mind, and change the directions if your tradition or landscape asks for it.
  steps:
    - heading: The circle
      text: Imagine drawing a line round yourself, an arm’s length out, the way the sun goes. It shines like a snail’s track. Everything that wants something from you can wait, quite safely, on the other side.
      pauseSeconds: 30
    - heading: East, air
      text: Move one hand slowly and feel the air slip between your fingers. It is dawn in this quarter, with a window just opened. Ask yourself what you would think if you were thinking it for the first time.
      pauseSeconds: 50
    - heading: South, fire
      text: Rub your palms together, then rest them on your cheeks. That warmth was sunlight once, and then it was your breakfast. It is noon here. Ask yourself what you want, before asking whether it is sensible.
      pauseSeconds: 50
    - heading: West, water
      text: Take a sip from the cup and follow it down. It has been cloud, glacier and other people’s tears. It is dusk here. Ask yourself what you are feeling, and let it find its own level.
      pauseSeconds: 50
    - heading: North, earth
      text: Pick up the stone. Learn its weight, its cold, the one rough place. It is midnight in this quarter, and everything is resting. Ask your body what it needs, and believe the first plain answer.
      pauseSeconds: 50
    - heading: The centre
      text: Sit where the four roads meet. Notice which quarter you have been living in lately, and which you have hardly visited. Let a little of that neglected weather blow in towards the middle.
      pauseSeconds: 60
    - heading: Opening
      text: Thank earth, water, fire and air, going back the way you came. Gather up the shining line like wool and keep it for next time. Finish the water, and set the stone where you will see it.
      pauseSeconds: 20
  source: Written for Runestead by a language model

- id: meditation-moon
  type: meditation
  category: meditation
  tradition: wiccan
  provenance: modern
  title: A month of the moon
  emblem: moon
  summary: Follow the moon from dark to full and back, and find your own phase
  linkedIds: [wicca, mani]
  body: |
    For a new or full moon, or any night when you feel that you ought to be shining and are not. Sit by a window if you can, though cloud makes no difference. Rest your hands in your lap, one cupped in the other, and let them open and close with the phases.
  steps:
    - heading: Dark
      text: Begin with your hands closed and no moon at all. Nothing is expected of her tonight, and the faintest stars have their turn. Rest in the part of your life that no one is looking at.
      pauseSeconds: 50
    - heading: Crescent
      text: Open your hands a crack. Low in the west after sunset there is a paring of light. Think of something in you that is only just beginning, too thin to show anyone, and nod to it.
      pauseSeconds: 45
    - heading: Waxing
      text: Open them halfway. She is lopsided now, and a little larger every night, and nobody writes songs about this stage. Think of something that you are in the middle of. It is further on than it was.
      pauseSeconds: 45
    - heading: Full
      text: Let your palms lie wide, and fill. The fields are white and the gatepost has a shadow. She shows every scar she has, and people come outdoors to admire her. Name what is already complete.
      pauseSeconds: 75
    - heading: Waning
      text: Let your fingers begin to curl. She rises later, keeps company with bakers and nurses, and gives back a little each night. Ask what you have finished with, and let it run out between your fingers.
      pauseSeconds: 60
    - heading: Dark again
      text: Close your hands. Through all of this the moon herself has not lost a single stone. Only the light moved. Feel the whole round weight of yourself, the lit part and the rest.
      pauseSeconds: 60
    - text: Now let your hands find the phase that you are really in tonight, whatever the calendar says. Stay there for a moment without correcting it. Then stretch your fingers, and look up.
      pauseSeconds: 30
  source: Written for Runestead by a language model

- id: meditation-samhain-table
  type: meditation
  category: meditation
  tradition: wiccan
  provenance: modern
  title: A place at the table
  emblem: wooden-chair
  summary: A quiet supper with someone you have lost, for Samhain or an anniversary
  linkedIds: [wheel-of-the-year, wicca]
  body: |
    Many modern witches lay a place for the dead at Samhain. Here you do it in imagination. Your guest may be a relative, a friend, a teacher or an animal, and no one comes unless you ask them. If the loss is recent, have someone living nearby, and stop whenever you wish.
  steps:
    - text: Picture a kitchen at the end of October, with the window black and something simmering. You are the host here. The door opens only from your side, and only to those whom you would be glad to see.
      pauseSeconds: 30
    - text: Lay two places. Choose the cup that they would have chosen, and put out what they really liked, however plain or odd. Take your time over it. Your hands remember more than you thought.
      pauseSeconds: 50
    - text: Say their name, the one that you used, and lift the latch. You may not see a face. It may be only a step, a smell of wool or soap, a way of settling into a chair.
      pauseSeconds: 50
    - text: Give them the news. Tell them who has grown, what broke and what you finally learned to do. Include the small thing that you saved up because no one else would find it funny.
      pauseSeconds: 90
    - text: If something was left unsaid, there is room for it now. It can be thanks, or sorry, or that hurt, or all three. If nothing comes, it is enough to pass the bread.
      pauseSeconds: 75
    - text: Sit together without talking, as you can with someone you know well. Notice one thing of theirs that you carry, a phrase or a gesture or a way of folding towels. It is in good use.
      pauseSeconds: 60
    - text: Walk them to the door and say goodnight. Close it gently. Then feel the real floor under you, and name three things in the room. Have something to eat or drink, for you belong with the living.
      pauseSeconds: 30
  source: Written for Runestead by a language model
