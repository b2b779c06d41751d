import { screen } from '@testing-library/react-native';

import { getContentDatabase } from './databases.js';
import { pressButton, pressControl } from './renderApp.js';
import { listDetails } from '../../src/utils/database/queryDetails.js';

let questionsPromise;

function listQuizQuestions() {
  questionsPromise ??= listDetails(getContentDatabase(), 'SELECT details FROM quiz_question');
  return questionsPromise;
}

export async function startQuiz(topicLabel) {
  await pressButton('Quiz');
  await pressButton(new RegExp(`^${topicLabel} quiz`));
}

/** Answers the question on screen, and resolves to it. */
export async function answerQuestion({ isCorrect }) {
  const headings = (await screen.findAllByRole('heading')).map((heading) => heading.props.children);
  const question = (await listQuizQuestions()).find((candidate) =>
    headings.includes(candidate.question),
  );
  await pressControl('radio', isCorrect ? question.answer : question.wrongAnswers[0]);
  return question;
}

/** Answers the first correctCount of the ten questions correctly, opens the results, and resolves to the questions. */
export async function playQuiz(correctCount) {
  const questions = [];
  for (let index = 0; index < 10; index += 1) {
    questions.push(await answerQuestion({ isCorrect: index < correctCount }));
    await pressButton(/^(Next question|See results)$/);
  }
  return questions;
}
