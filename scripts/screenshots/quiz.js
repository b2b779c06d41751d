import { pressButton, scrollPage } from '../browser/pageActions.js';
import { finishQuiz } from '../browser/quizActions.js';

export const scenes = [
  {
    parameters: { sample: 'reading' },
    async run(page, capture) {
      await pressButton(page, 'Quiz');
      await capture('topics');
      await pressButton(page, /^Runes quiz/);
      await capture('question');
      await page.getByRole('radio').first().click();
      await capture('answered');
      await pressButton(page, 'Back');
      await capture('leave');
      await pressButton(page, 'Keep playing');
      await pressButton(page, 'Next question');
      await finishQuiz(page, 2);
      await capture('results');
      await scrollPage(page, 500);
      await capture('missed');
    },
  },
];
