import { FlashList } from '@shopify/flash-list';
import { act, screen } from '@testing-library/react-native';

import { NOTE_PAGE_SIZE } from '../../../src/constants/journal.js';
import { createDatabasesWithNotes } from '../../support/personalData.js';
import {
  fillField,
  flushEffects,
  openSearchResult,
  openTab,
  pressButton,
  pressControl,
  renderApp,
} from '../../support/renderApp.js';

const NOTES = [
  { title: 'Toast to Þórr', tags: ['ritual'], createdAt: '2027-01-10T12:00:00.000Z' },
  {
    title: 'Two ravens',
    tags: ['dream'],
    body: 'On the boathouse',
    createdAt: '2026-12-05T12:00:00.000Z',
  },
];

async function openJournal(notes = NOTES) {
  const services = await renderApp({ databases: await createDatabasesWithNotes(notes) });
  await openTab('Journal');
  return services;
}

test('groups notes under their months', async () => {
  await openJournal();

  const headings = await screen.findAllByRole('heading', { name: /20\d\d$/ });
  expect(headings.map((heading) => heading.props.children)).toEqual([
    'January 2027',
    'December 2026',
  ]);
});

test('announces a note with its date, tags, moon and rune', async () => {
  await openJournal();

  expect(await screen.findByRole('button', { name: /^Toast/ })).toHaveAccessibleName(
    'Toast to Þórr, Sunday 10 January 2027, #ritual, Waxing crescent, Sowilo',
  );
});

test('searches without regard to case or accents', async () => {
  await openJournal();

  await fillField('Search your journal', ' THOR ');

  expect(screen.getByText('Toast to Þórr')).toBeOnTheScreen();
  expect(screen.queryByText('Two ravens')).toBeNull();
});

test('filters by tag', async () => {
  await openJournal();

  await pressControl('radio', 'Tag dream');

  expect(screen.getByText('Two ravens')).toBeOnTheScreen();
  expect(screen.queryByText('Toast to Þórr')).toBeNull();
});

test('offers every entry again when nothing matches', async () => {
  await openJournal();
  await fillField('Search your journal', 'dragon');
  expect(screen.getByText('No matches')).toBeOnTheScreen();

  await pressButton('Show all entries');

  expect(await screen.findByText('Two ravens')).toBeOnTheScreen();
});

test('loads more notes at the end of the first page', async () => {
  await openJournal(Array.from({ length: NOTE_PAGE_SIZE + 5 }, () => ({ title: 'Entry' })));
  const getList = () => screen.UNSAFE_getByType(FlashList).props;
  const countNotes = () => getList().data.filter((row) => row.note).length;
  expect(countNotes()).toBe(NOTE_PAGE_SIZE);

  act(() => getList().onEndReached());
  await flushEffects();

  expect(countNotes()).toBe(NOTE_PAGE_SIZE + 5);
});

test('says once that an export is the way to a new phone', async () => {
  const services = await openJournal();
  expect(await screen.findByText(/An export is the way/)).toBeOnTheScreen();
  await pressButton('Got it');

  screen.unmount();
  await renderApp(services);
  await openTab('Journal');

  expect(await screen.findByText('Two ravens')).toBeOnTheScreen();
  expect(screen.queryByText(/An export is the way/)).toBeNull();
});

test('opens a note from the global search', async () => {
  await renderApp({ databases: await createDatabasesWithNotes(NOTES) });

  await openSearchResult('boathouse ravens', /^Two ravens/);

  expect(await screen.findByLabelText('Entry text')).toHaveDisplayValue('On the boathouse');
});
