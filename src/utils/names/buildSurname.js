import { derivePatronymic } from './buildPatronymic.js';
import { surnameSchema } from './surnameSchema.js';
import { joinTokens, tokenizeText } from '../runes/transliterateText.js';

// Favourites store these ids, so the order and the separator must not change.
const ID_FIELDS = ['givenName', 'parentName', 'parentType', 'childType'];
const ID_SEPARATOR = '/';

/** Returns null for a name with letters that have no runes, such as Cyrillic ones. */
function spellInRunes(fullName) {
  const tokens = tokenizeText(fullName.replace(/’/g, '').replace(/-/g, ' '), 'younger');
  return tokens.some(({ kind }) => kind === 'other') ? null : joinTokens(tokens, 'younger');
}

/** Returns the normalised inputs with their derivation, id, fullName and runes, or null if they are invalid. */
export function buildSurname(rawInputs) {
  if (!surnameSchema.isValidSync(rawInputs)) {
    return null;
  }
  const inputs = surnameSchema.cast(rawInputs);
  const derivation = derivePatronymic(inputs);
  const fullName = `${inputs.givenName} ${derivation.patronymic}`;
  const id = ID_FIELDS.map((field) => inputs[field]).join(ID_SEPARATOR);
  return { ...inputs, ...derivation, id, fullName, runes: spellInRunes(fullName) };
}

/** Returns the result of buildSurname that has this id, or null for a malformed id. */
export function parseSurnameId(surnameId) {
  const values = String(surnameId).split(ID_SEPARATOR);
  if (values.length !== ID_FIELDS.length) {
    return null;
  }
  return buildSurname(Object.fromEntries(ID_FIELDS.map((field, index) => [field, values[index]])));
}
