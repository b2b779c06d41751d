export const TRADITION_LABELS = {
  norse: 'Norse',
  anglosaxon: 'Anglo-Saxon',
  germanic: 'Germanic',
  celtic: 'Celtic',
  wiccan: 'Wiccan',
};

export const PROVENANCE_LABELS = {
  attested: 'Attested',
  reconstructed: 'Reconstructed',
  folk: 'Folk custom',
  modernDate: 'Attested feast, modern date',
  modern: 'Modern',
};

export const ENTRY_TYPE_LABELS = {
  god: 'God',
  creature: 'Creature',
  hero: 'Hero',
  realm: 'Realm',
  artefact: 'Artefact',
  concept: 'Concept',
  meditation: 'Meditation',
  prayer: 'Prayer',
  name: 'Name',
};

// The key order is the display order.
export const CATEGORY_LABELS_BY_TYPE = {
  god: {
    aesir: 'Æsir',
    asynjur: 'Ásynjur',
    vanir: 'Vanir',
    norn: 'Norns',
    valkyrie: 'Valkyries',
    giant: 'Giants',
    otherNorse: 'Other powers',
    irish: 'Irish',
    welsh: 'Welsh',
    gaulish: 'Gaulish and British',
    english: 'Old English',
    continental: 'Continental',
  },
  creature: { beast: 'Beasts', being: 'Beings', race: 'Races', group: 'Groups' },
  hero: {
    volsung: 'Völsung legend',
    legend: 'Northern legend',
    voyager: 'Vínland voyagers',
    irish: 'Irish',
    welsh: 'Welsh',
    english: 'Old English',
  },
  realm: {
    nineRealms: 'Nine realms',
    hall: 'Halls',
    landmark: 'Landmarks',
    otherworld: 'Otherworlds',
  },
  artefact: { weapon: 'Weapons', treasure: 'Treasures', vessel: 'Ships and vessels' },
  concept: { myth: 'Myth', ritual: 'Rite and magic', society: 'Life and poetry', revival: 'Today' },
  meditation: { meditation: 'Meditations' },
  prayer: { prayer: 'Prayers', rite: 'Rites' },
  name: { female: 'Female', male: 'Male' },
};

export const QUIZ_TOPICS = ['runes', 'gods', 'creatures', 'realms'];
