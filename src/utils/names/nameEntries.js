import { NAME_CATEGORIES } from '../../constants/patronymics.js';

/** Picks a name that suits role, which is a key of NAME_CATEGORIES, and is not one of excludedNames. */
export function pickName(entries, { role, excludedNames, randomNumber }) {
  const candidates = entries.filter(
    ({ category, title }) => category === NAME_CATEGORIES[role] && !excludedNames.includes(title),
  );
  return candidates[Math.floor(randomNumber * candidates.length)].title;
}

/** Finds the entry with this Old Norse or English spelling. One that suits role is preferred. */
function findNameEntry(entries, name, role) {
  const matches = entries.filter(
    ({ title, englishName }) => title === name || englishName === name,
  );
  return matches.find(({ category }) => category === NAME_CATEGORIES[role]) ?? matches[0];
}

/** The entries for the given name and the parent's name, where they exist. */
export function listSurnameEntries(entries, { givenName, childType, parentName, parentType }) {
  const givenEntry = findNameEntry(entries, givenName, childType);
  const parentEntry = findNameEntry(entries, parentName, parentType);
  return [...new Set([givenEntry, parentEntry])].filter(Boolean);
}

/** The genitive depends on the parent's sex, so a mismatch gives a wrong surname. Returns null if none is known. */
export function findParentTypeWarning(entries, { parentName, parentType }) {
  const entry = findNameEntry(entries, parentName, parentType);
  if (!entry || entry.category === NAME_CATEGORIES[parentType]) {
    return null;
  }
  return parentType === 'father'
    ? `${parentName} is a woman’s name in Old Norse. Choose Mother for its proper form.`
    : `${parentName} is a man’s name in Old Norse. Choose Father for its proper form.`;
}
