import { pressButton, scrollPage } from '../browser/pageActions.js';
import { finishQuiz } from '../browser/quizActions.js';

export const scenes = [
  {
    parameters: { sample: 'reading' },
    async run(page, captureState) {
      await pressButton(page, 'Quiz');
      await captureState('topics');
      await pressButton(page, /^Runes quiz/);
      await captureState('question');
      await page.getByRole('radio').first().click();
      await captureState('answered');
      await pressButton(page, 'Back');
      await captureState('leave');
      await pressButton(page, 'Keep playing');
      await pressButton(page, 'Next question');
      await finishQuiz(page, 2);
      await captureState('results');
      await scrollPage(page, 500);
      await captureState('missed');
    },
  },
];
