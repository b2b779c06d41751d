import { EMBLEMS } from './emblems.js';
import { CATEGORY_LABELS_BY_TYPE, TRADITION_LABELS } from './lore.js';

export const RUNIC_TRADITIONS = ['norse', 'anglosaxon', 'germanic'];

// The key order is the display order.
export const ENTRY_FACT_LABELS = {
  role: 'Role',
  position: 'Position',
  goal: 'Goal',
  origin: 'Origin',
  hall: 'Hall',
  attributes: 'Attributes',
  fate: 'Fate',
};

export const DUEL_FATES = {
  wins: { label: 'Wins', color: 'success' },
  falls: { label: 'Falls', color: 'textSecondary' },
};

// Theme tokens.
export const NAME_COLORS = { female: 'accent', male: 'norse' };

// Old Norse dictionaries file accented vowels with the plain ones, and put Þ, Æ and Ö last.
const NAME_INITIALS = [...'ABDEFGHIJKLMNOPRSTUVYÞÆÖ'];

const INITIAL_FACET = {
  field: 'initial',
  allLabel: 'All letters',
  labels: Object.fromEntries(NAME_INITIALS.map((initial) => [initial, initial])),
};
const TRADITION_FACET = {
  field: 'tradition',
  allLabel: 'All traditions',
  labels: TRADITION_LABELS,
};

function defineSection(title, emblem, types) {
  const labels = Object.assign({}, ...types.map((type) => CATEGORY_LABELS_BY_TYPE[type]));
  const categoryFacet = { field: 'category', allLabel: 'All kinds', labels };
  return { title, emblem, types, facets: [TRADITION_FACET, categoryFacet] };
}

// Each facet is a row of filter chips. The last one also supplies the list's headings.
export const ENTRY_SECTIONS = {
  gods: defineSection('Gods', EMBLEMS.gods, ['god']),
  creatures: defineSection('Creatures', EMBLEMS.creatures, ['creature']),
  heroes: defineSection('Heroes', EMBLEMS.heroes, ['hero']),
  realms: defineSection('Realms and places', EMBLEMS.realms, ['realm']),
  artefacts: defineSection('Artefacts', EMBLEMS.artefacts, ['artefact']),
  concepts: defineSection('Concepts', EMBLEMS.concepts, ['concept']),
  practice: defineSection('Meditation and Prayer', EMBLEMS.meditation, ['meditation', 'prayer']),
  names: {
    title: 'Old Norse names',
    emblem: EMBLEMS.names,
    types: ['name'],
    facets: [
      { field: 'category', allLabel: 'All names', labels: CATEGORY_LABELS_BY_TYPE.name },
      INITIAL_FACET,
    ],
  },
};

export const PLURAL_RELATIONS = {
  Son: 'Sons',
  Daughter: 'Daughters',
  Brother: 'Brothers',
  Sister: 'Sisters',
  Wife: 'Wives',
  Husband: 'Husbands',
  Grandson: 'Grandsons',
  'Half-brother': 'Half-brothers',
};
