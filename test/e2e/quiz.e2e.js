import { testInBrowser } from './testInBrowser.js';
import { pressButton, waitForText } from '../../scripts/browser/pageActions.js';
import { finishQuiz } from '../../scripts/browser/quizActions.js';

testInBrowser('keeps the best score of a finished quiz after a relaunch', async (page) => {
  await pressButton(page, 'Quiz');
  await pressButton(page, /^Mixed quiz/);
  await finishQuiz(page);
  await pressButton(page, 'Other topics');
  await waitForText(page, /^Best \d+\/10$/);

  await page.reload();
  await pressButton(page, 'Quiz');

  await waitForText(page, /^Best \d+\/10$/);
});
