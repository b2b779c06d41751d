import { QUIZ_VERDICTS } from '../../constants/quiz.js';

/** answers[i] is the option chosen for questions[i]. Returns { correctCount, missedQuestions, verdict }. */
export function scoreAttempt(questions, answers) {
  const missedQuestions = questions
    .map((question, index) => ({ ...question, chosenAnswer: answers[index] }))
    .filter(({ answer, chosenAnswer }) => answer !== chosenAnswer);
  const correctCount = questions.length - missedQuestions.length;
  const verdict = QUIZ_VERDICTS.find(({ minCorrectCount }) => correctCount >= minCorrectCount);
  return { correctCount, missedQuestions, verdict };
}
