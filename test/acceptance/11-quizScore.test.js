import { screen } from '@testing-library/react-native';

import { getTotalXp } from '../../src/utils/database/xpRepository.js';
import { playQuiz, startQuiz } from '../support/playQuiz.js';
import { renderApp } from '../support/renderApp.js';

test('check 11: seven right answers in a mixed quiz show 7/10 and +14 XP', async () => {
  const { databases } = await renderApp();
  await startQuiz('Mixed');

  await playQuiz(7);

  expect(screen.getByText('7/10')).toBeOnTheScreen();
  expect(await screen.findByText('+14 XP')).toBeOnTheScreen();
  expect(await getTotalXp(databases.userConnection)).toBe(14);
});
