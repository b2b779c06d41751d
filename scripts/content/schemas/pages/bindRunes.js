import { array } from 'yup';

import {
  MAX_BIND_RUNE_NAME_LENGTH,
  MAX_LAYER_COUNT,
  MIN_LAYER_COUNT,
} from '../../../../src/constants/bindRune.js';
import { ELDER_FUTHARK } from '../../../../src/constants/elderFuthark.js';
import { arrangeLayers } from '../../../../src/utils/runes/bindRuneLayers.js';
import { compileProse } from '../../lore/compileProse.js';
import { defineRecord, idField, requiredText } from '../fields.js';

const formulaRuneSchema = defineRecord({
  runeId: requiredText.oneOf(ELDER_FUTHARK.map((rune) => rune.id)),
  reason: requiredText,
});

const formulaSchema = defineRecord({
  id: idField,
  name: requiredText.max(MAX_BIND_RUNE_NAME_LENGTH),
  intention: requiredText,
  runes: array(formulaRuneSchema).required().min(MIN_LAYER_COUNT).max(MAX_LAYER_COUNT),
});

export const schema = defineRecord({
  history: requiredText,
  formulas: array(formulaSchema).required(),
});

function compileFormula(formula) {
  return { ...formula, layers: arrangeLayers(formula.runes.map((rune) => rune.runeId)) };
}

export function compilePage({ history, formulas }, context) {
  return {
    historyParagraphs: compileProse(history, context).paragraphs,
    formulas: formulas.map(compileFormula),
  };
}
