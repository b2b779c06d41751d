import { EMBLEMS } from './emblems.js';
import { ROUTES } from './routes.js';

function linkToSection(section) {
  return { routeName: ROUTES.entryList, params: { section } };
}

export const LORE_TILES = [
  {
    title: 'Gods',
    subtitle: 'And giants',
    emblem: EMBLEMS.gods,
    color: 'accent',
    ...linkToSection('gods'),
  },
  {
    title: 'Creatures',
    subtitle: 'Beasts, races',
    emblem: EMBLEMS.creatures,
    color: 'anglosaxon',
    ...linkToSection('creatures'),
  },
  {
    title: 'Nine Realms',
    subtitle: 'Climb the tree',
    emblem: EMBLEMS.realms,
    color: 'celtic',
    routeName: ROUTES.realms,
  },
  {
    title: 'Heroes',
    subtitle: 'And voyagers',
    emblem: EMBLEMS.heroes,
    color: 'norse',
    ...linkToSection('heroes'),
  },
  {
    title: 'Artefacts',
    subtitle: 'Arms, treasures',
    emblem: EMBLEMS.artefacts,
    color: 'germanic',
    ...linkToSection('artefacts'),
  },
  {
    title: 'Concepts',
    subtitle: 'Belief and life',
    emblem: EMBLEMS.concepts,
    color: 'wiccan',
    ...linkToSection('concepts'),
  },
  {
    title: 'Names',
    subtitle: 'With meanings',
    emblem: EMBLEMS.names,
    color: 'norse',
    ...linkToSection('names'),
  },
  {
    title: 'Ragnarök',
    subtitle: 'The last battle',
    emblem: EMBLEMS.ragnarok,
    color: 'anglosaxon',
    routeName: ROUTES.ragnarok,
  },
  {
    title: 'Meditation',
    subtitle: 'And prayer',
    emblem: EMBLEMS.meditation,
    color: 'user',
    ...linkToSection('practice'),
  },
  {
    title: 'Favourites',
    subtitle: 'All you starred',
    emblem: EMBLEMS.favourites,
    color: 'accent',
    routeName: ROUTES.favourites,
  },
];

// The key order is the display order.
export const FAVOURITE_GROUP_LABELS = {
  passage: 'Passages',
  chapter: 'Chapters',
  entry: 'Lore',
  rune: 'Runes',
  bindRune: 'Bind runes',
  surname: 'Surnames',
};

// Suggested to someone who has read nothing yet.
export const FIRST_CHAPTER = {
  id: 'poetic-edda/havamal/chapter-1',
  title: 'Hávamál: the words of Óðinn',
};
