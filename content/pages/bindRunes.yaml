history: |
  Carvers really did join runes. From the earliest inscriptions to the Middle Ages, two neighbouring letters sometimes share one stave, much as æ joins a and e. Most of these bind runes are simply a way of writing, and they are rare on Viking Age stones.
  The poems do speak of runes carved for a purpose: Sigrdrífa teaches victory runes for a sword and surf runes for a ship. [[poetic-edda/sigrdrifumal/6]] [[poetic-edda/sigrdrifumal/10]] She names Týr and Nauðr, but describes no combined sign. [[poetic-edda/sigrdrifumal/7]] Combining runes by their meanings into a personal sign is largely a modern practice, and the formulas here were composed for Runestead.
formulas:
  - id: safe-journey
    name: Safe journey
    intention: For setting out, and for coming home again.
    runes:
      - runeId: elder-algiz
        reason: Read today as a raised, sheltering hand, it keeps watch from the top of the stave.
      - runeId: elder-raidho
        reason: "Its name means “riding”: this is the road itself."

  - id: courage
    name: Courage
    intention: For the day when the right thing is also the hard thing.
    runes:
      - runeId: elder-tiwaz
        reason: It bears the name of Týr, who laid his hand in the wolf’s mouth and knew what it would cost.
      - runeId: elder-uruz
        reason: The aurochs lends the strength to see a decision through.

  - id: love
    name: Love
    intention: For a bond in which both people give and both are glad.
    runes:
      - runeId: elder-gebo
        reason: “Gift”, two equal strokes that lean on each other, stands for a fair exchange.
      - runeId: elder-wunjo
        reason: “Joy” is what the two of you hope to find in each other’s company.

  - id: prosperity
    name: Prosperity
    intention: For steady work that brings in enough to share.
    runes:
      - runeId: elder-fehu
        reason: Cattle were wealth that grew when it was well tended.
      - runeId: elder-jera
        reason: The good year is a reminder that a harvest comes in its own season.

  - id: protection
    name: Protection
    intention: For holding a boundary without going looking for a fight.
    runes:
      - runeId: elder-algiz
        reason: The English poem’s elk-sedge wounds whoever grabs it, and is left in peace.
      - runeId: elder-thurisaz
        reason: Called “thorn” in England, it is the hedge round what you value.
      - runeId: elder-nauthiz
        reason: Sigrdrífa tells Sigurðr to mark “need” on his nail as a guard against betrayal.

  - id: wisdom
    name: Wisdom
    intention: For study, and for knowing what to do with what you learn.
    runes:
      - runeId: elder-ansuz
        reason: The god’s rune, which the Icelandic poem gives to Óðinn, stands for good counsel.
      - runeId: elder-kenaz
        reason: The torch shows one part of a subject clearly at a time.
      - runeId: elder-mannaz
        reason: “Human being” is there because most of what we know comes from other people.

  - id: renewal
    name: Renewal
    intention: For a time of rest and slowly returning strength.
    runes:
      - runeId: elder-laguz
        reason: Water finds its way round what it cannot move.
      - runeId: elder-berkano
        reason: The birch is among the first trees to grow back on cleared ground.
      - runeId: elder-uruz
        reason: The wild ox is the vigour that you are working towards.

  - id: new-beginning
    name: New beginning
    intention: For a first day, a new home or a fresh attempt.
    runes:
      - runeId: elder-ingwaz
        reason: Modern readers see a seed in it, complete and not yet opened.
      - runeId: elder-dagaz
        reason: “Day” marks the moment when the dark gives way.

  - id: hearth-and-home
    name: Hearth and home
    intention: For a household where everyone feels welcome.
    runes:
      - runeId: elder-othala
        reason: “Inherited land” is the home that you look after and hand on.
      - runeId: elder-wunjo
        reason: The English poem finds joy in having few sorrows and a good place to live.
      - runeId: elder-kenaz
        reason: The torch burns indoors, where people sit together.

  - id: inspiration
    name: Inspiration
    intention: For making something that was not there before.
    runes:
      - runeId: elder-ansuz
        reason: Óðinn won the mead of poetry, so his rune is the spark of an idea.
      - runeId: elder-laguz
        reason: Water stands for letting the work flow before you judge it.
      - runeId: elder-kenaz
        reason: Read today as the fire of the workshop, it is the craft that gives an idea a shape.
      - runeId: elder-ingwaz
        reason: The seed asks for time out of sight while the piece ripens.

  - id: friendship
    name: Friendship
    intention: For the people whom you would cross a mountain to visit.
    runes:
      - runeId: elder-ehwaz
        reason: Horse and rider go far because each trusts the other.
      - runeId: elder-wunjo
        reason: Gladness is the reason for making the trip.
      - runeId: elder-gebo
        reason: Hávamál advises friends to exchange gifts and to visit often.

  - id: endurance
    name: Endurance
    intention: For a long winter, of whatever kind.
    runes:
      - runeId: elder-eihwaz
        reason: The yew stays green through the cold and holds fast by its roots.
      - runeId: elder-nauthiz
        reason: “Need” names the hardship honestly.
      - runeId: elder-dagaz
        reason: Daylight is at the foot of the stave because even the longest night has an end.
