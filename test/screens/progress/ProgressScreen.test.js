import { screen } from '@testing-library/react-native';

import { awardXp } from '../../../src/utils/database/xpRepository.js';
import { createFakeDatabases } from '../../fakes/databases.js';
import { openEmptyUserDatabase } from '../../support/databases.js';
import { pressButton, renderApp } from '../../support/renderApp.js';

async function renderWithAward(award, settings) {
  const databases = createFakeDatabases();
  await awardXp(
    await openEmptyUserDatabase(databases.userConnection),
    award,
    new Date('2027-01-10T12:00'),
  );
  await renderApp({ databases, settings });
}

test('shows XP by source', async () => {
  await renderWithAward({ reason: 'quizAnswer', refKey: 'attempt', count: 7 });

  await pressButton(/^Your progress/);

  expect(await screen.findByText('14 XP')).toBeOnTheScreen();
});

test('shows the chapters read in each work', async () => {
  await renderWithAward({ reason: 'chapterRead', refKey: 'volsunga-saga/volsunga-saga/chapter-3' });

  await pressButton(/^Your progress/);

  expect(await screen.findByText('1 of 42')).toBeOnTheScreen();
});

test('shows the level-up banner', async () => {
  await renderWithAward({ reason: 'quizAnswer', refKey: 'attempt', count: 24 });

  await pressButton(/^Rune of the Day/);

  expect(await screen.findByRole('heading', { name: 'Level 2 · Wanderer' })).toBeOnTheScreen();
});

test('shows no level-up banner while XP is hidden', async () => {
  await renderWithAward(
    { reason: 'quizAnswer', refKey: 'attempt', count: 24 },
    { isXpHidden: true },
  );

  await pressButton(/^Rune of the Day/);

  expect(screen.queryByText(/Level 2|XP/)).toBeNull();
});
