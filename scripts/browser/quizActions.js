import { pressButton, waitForText } from './pageActions.js';

/** Chooses the first option of every question from firstNumber on, and opens the results. */
export async function finishQuiz(page, firstNumber = 1) {
  for (let number = firstNumber; number <= 10; number += 1) {
    await waitForText(page, `Question ${number} of 10`);
    await page.getByRole('radio').first().click();
    await pressButton(page, /^(Next question|See results)$/);
  }
}
