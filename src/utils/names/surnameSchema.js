import { object, string } from 'yup';

import { normalizeName } from './normalizeName.js';
import {
  CHILD_TYPE_LABELS,
  MAX_NAME_LETTER_COUNT,
  PARENT_TYPE_LABELS,
} from '../../constants/patronymics.js';
import { splitCharacters } from '../text/splitCharacters.js';

const LETTER = /^\p{L}/u;
const SEPARATOR = /^[ ’-]$/;

function findNameError(name) {
  const characters = splitCharacters(name);
  const letterCount = characters.filter((character) => LETTER.test(character)).length;
  const invalidCharacter = characters.find(
    (character) => !LETTER.test(character) && !SEPARATOR.test(character),
  );
  if (invalidCharacter) {
    return `Use letters only: “${invalidCharacter}” is not a letter.`;
  }
  if (letterCount > MAX_NAME_LETTER_COUNT) {
    return `Use at most ${MAX_NAME_LETTER_COUNT} letters. This name has ${letterCount}.`;
  }
  return /^[’-]|[’-]$/.test(name) ? 'Start and end the name with a letter.' : null;
}

function defineName(requiredMessage) {
  return string()
    .transform(normalizeName)
    .required(requiredMessage)
    .test('name', (name, { createError }) => {
      const message = findNameError(name ?? '');
      return message ? createError({ message }) : true;
    });
}

export const surnameSchema = object({
  givenName: defineName('Enter a given name.'),
  parentName: defineName('Enter a parent’s name.'),
  parentType: string().required().oneOf(Object.keys(PARENT_TYPE_LABELS)),
  childType: string().required().oneOf(Object.keys(CHILD_TYPE_LABELS)),
});
