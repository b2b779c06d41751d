import { string } from 'yup';

import { defineRecord, idField, requiredText, textList } from './fields.js';
import { QUIZ_TOPICS } from '../../../src/constants/lore.js';

export const quizQuestionSchema = defineRecord({
  id: idField,
  topic: requiredText.oneOf(QUIZ_TOPICS),
  question: requiredText,
  glyph: string(),
  answer: requiredText,
  wrongAnswers: textList.required().length(3),
  explanation: requiredText,
  link: requiredText,
}).test(
  'distinctOptions',
  '${path}: answer and wrongAnswers must be four different values',
  ({ answer, wrongAnswers = [] }) => new Set([answer, ...wrongAnswers]).size === 4,
);
