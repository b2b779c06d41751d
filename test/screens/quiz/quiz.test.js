import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { listQuizResults } from '../../../src/utils/database/quizRepository.js';
import { getTotalXp } from '../../../src/utils/database/xpRepository.js';
import { answerQuestion, playQuiz, startQuiz } from '../../support/playQuiz.js';
import { pressButton, pressControl, renderApp } from '../../support/renderApp.js';

async function renderQuiz(options) {
  const services = await renderApp(options);
  await startQuiz('Gods');
  return services.databases.userConnection;
}

test('disables Next question until the question is answered', async () => {
  await renderQuiz();

  expect(screen.getByRole('button', { name: 'Next question' })).toBeDisabled();
});

test('shows the right answer and its explanation after a wrong answer', async () => {
  await renderQuiz();

  const { answer, explanation, wrongAnswers } = await answerQuestion({ isCorrect: false });

  expect(screen.getByRole('radio', { name: `${answer}, right answer` })).not.toBeChecked();
  expect(screen.getByRole('radio', { name: `${wrongAnswers[0]}, wrong answer` })).toBeChecked();
  expect(screen.getByText(explanation)).toBeOnTheScreen();
});

test('does not let an answer be changed', async () => {
  await renderQuiz();
  const { answer } = await answerQuestion({ isCorrect: false });

  await pressControl('radio', `${answer}, right answer`);

  expect(screen.queryByText('Correct')).not.toBeOnTheScreen();
});

test('keeps the question after a visit to its source', async () => {
  await renderQuiz();
  const { explanation } = await answerQuestion({ isCorrect: true });

  await pressButton(/^Read more/);
  await pressButton('Back');

  expect(screen.getByText(explanation)).toBeOnTheScreen();
});

test('continues the quiz when leaving is cancelled', async () => {
  await renderQuiz();
  await answerQuestion({ isCorrect: true });

  await pressButton('Back');
  await pressButton('Keep playing');

  expect(screen.getByText('Correct')).toBeOnTheScreen();
});

test('asks before the hardware back button leaves the quiz', async () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderQuiz();

  act(() => addEventListener.mock.calls.forEach(([, listener]) => listener()));

  expect(screen.getByRole('heading', { name: 'Leave the quiz?' })).toBeOnTheScreen();
});

test('discards the attempt when leaving is confirmed', async () => {
  const connection = await renderQuiz();
  await answerQuestion({ isCorrect: true });

  await pressButton('Back');
  await pressButton('Leave quiz');

  expect(screen.getByRole('heading', { name: 'Test your lore' })).toBeOnTheScreen();
  expect(await listQuizResults(connection)).toEqual([]);
  expect(await getTotalXp(connection)).toBe(0);
});

test('lists each missed question with a link to its source', async () => {
  await renderQuiz();

  const { question, link } = (await playQuiz(9))[9];

  expect(screen.getByText(question)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Read more/ })).toHaveAccessibleName(
    `Read more: ${link.label}`,
  );
});

test('leaves the results without asking and shows the best score', async () => {
  await renderQuiz();
  await playQuiz(8);

  await pressButton('Back');

  expect(screen.getByRole('button', { name: 'Gods quiz, Best 8/10' })).toBeOnTheScreen();
});

test('starts again with a question that was not just asked', async () => {
  await renderQuiz();
  const askedQuestions = await playQuiz(0);

  await pressButton('Play again');

  expect(screen.getByText('Question 1 of 10')).toBeOnTheScreen();
  expect(askedQuestions).not.toContainEqual(await answerQuestion({ isCorrect: true }));
});

test('shows no XP when XP is hidden', async () => {
  await renderQuiz({ settings: { isXpHidden: true } });

  await playQuiz(10);

  expect(screen.getByText('10/10')).toBeOnTheScreen();
  expect(screen.queryByText(/XP/)).not.toBeOnTheScreen();
});

test.each(['quiz_attempt', 'xp_event'])(
  'reports a failed write to %s, and stores the result once on retry',
  async (table) => {
    const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
    const connection = await renderQuiz();
    await connection.execAsync(
      `CREATE TRIGGER reject_insert BEFORE INSERT ON ${table} BEGIN SELECT RAISE(ABORT, 'disk full'); END`,
    );
    await playQuiz(5);
    expect(screen.getByText(/^This result could not be saved/)).toBeOnTheScreen();
    await connection.execAsync('DROP TRIGGER reject_insert');

    await pressButton('Save again');

    expect(screen.getByText('+10 XP')).toBeOnTheScreen();
    expect(await listQuizResults(connection)).toEqual([
      { topic: 'gods', attemptCount: 1, bestCount: 5 },
    ]);
    warn.mockRestore();
  },
);
