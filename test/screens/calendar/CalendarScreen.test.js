import { act, screen, within } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { createFakeClock } from '../../fakes/clock.js';
import { getSelectedDay, openCalendar, selectDay } from '../../support/calendarActions.js';
import {
  changeAppState,
  flushEffects,
  pressButton,
  pressControl,
} from '../../support/renderApp.js';
import { describeInTimeZone } from '../../support/timeZones.js';

async function swipeGrid(translationX) {
  act(() =>
    fireGestureHandler(getByGestureTestId('month-swipe'), [{ translationX: 0 }, { translationX }]),
  );
  await flushEffects();
}

describeInTimeZone('Europe/Oslo', () => {
  test('describes a day in the grid by its traditional date, moon and events', async () => {
    await openCalendar();

    expect(
      screen.getByRole('button', { name: '22 January 2027, Friday, 1 Þorri, Full moon, 2 events' }),
    ).toBeOnTheScreen();
  });

  test('shows the month’s lore and the next observance on a day without events', async () => {
    await openCalendar();

    expect(getSelectedDay().getByText('Mánadagr, 11 January')).toBeOnTheScreen();
    expect(getSelectedDay().getByText(/^20 Mörsugr · Waxing crescent/)).toBeOnTheScreen();
    expect(getSelectedDay().getByText(/ram month/)).toBeOnTheScreen();
    expect(getSelectedDay().getByText('Jól (full moon), 22 January')).toBeOnTheScreen();
  });

  test('counts down to upcoming events', async () => {
    await openCalendar();

    expect(
      within(screen.getByTestId('upcoming')).getByText('In 14 days · 25 Jan · Celtic'),
    ).toBeOnTheScreen();
  });

  test.each([
    ['Anglo-Saxon', 'Ærra Gēola and Æfterra Gēola', /^In 725 the monk Bede/],
    ['Celtic', 'Riuros and Anagantios', /no conversion is authoritative/],
  ])('switches to the %s months and explains them', async (systemName, monthNames, explanation) => {
    await openCalendar();

    await pressControl('radio', systemName);
    await pressButton(`About ${monthNames}`);

    expect(screen.getByText(explanation)).toBeOnTheScreen();
  });

  test('changes month on a swipe', async () => {
    await openCalendar();

    await swipeGrid(-120);

    expect(screen.getByText('February 2027')).toBeOnTheScreen();
  });

  test('keeps the month on a short drag', async () => {
    await openCalendar();

    await swipeGrid(-20);

    expect(screen.getByText('January 2027')).toBeOnTheScreen();
  });

  test('jumps to another year and back to today', async () => {
    await openCalendar();

    await pressButton(/choose a month$/);
    await pressButton('Ten years later');
    await pressControl('radio', 'May 2037');
    expect(getSelectedDay().getByText('Frjádagr, 1 May')).toBeOnTheScreen();

    await pressButton('Go to today');
    expect(screen.getByRole('button', { name: /^11 January 2027, Monday, today/ })).toBeSelected();
  });

  test('stops at the last month that it can compute', async () => {
    await openCalendar({ clock: createFakeClock('2100-12-05T12:00') });

    expect(screen.getByRole('button', { name: 'Next month' })).toBeDisabled();
  });

  test('follows today when the app resumes on another day', async () => {
    const { clock } = await openCalendar();

    clock.setCurrentTime('2027-02-01T08:00');
    await changeAppState('active');

    expect(getSelectedDay().getByText('Imbolc')).toBeOnTheScreen();
  });

  test('hides a tradition that is switched off', async () => {
    await openCalendar();

    await pressButton('Calendar settings');
    await pressControl('switch', 'Celtic');
    await pressButton('Back');

    expect(screen.queryByText('Dydd Santes Dwynwen')).toBeNull();
  });

  test('starts the week on the chosen day', async () => {
    await openCalendar();

    await pressButton('Calendar settings');
    await pressControl('radio', 'Sunday');
    await pressButton('Back');

    const weekdayNames = screen.getAllByText(/^(Sun|Mán)$/, { includeHiddenElements: true });
    expect(weekdayNames[0]).toHaveTextContent('Sun');
  });
});

describeInTimeZone('America/New_York', () => {
  test('selects 21 December 2027 when it is tapped, not the 20th', async () => {
    await openCalendar({ clock: createFakeClock('2027-12-01T12:00') });

    await selectDay('21 December 2027');

    expect(getSelectedDay().getByText('Týsdagr, 21 December')).toBeOnTheScreen();
  });
});

describeInTimeZone('Asia/Amman', () => {
  test('shows 27 March 2020, which has no midnight, once and selects it', async () => {
    await openCalendar({ clock: createFakeClock('2020-03-10T12:00') });

    await selectDay('27 March 2020');

    expect(screen.getAllByRole('button', { name: /^\d+ March 2020,/ })).toHaveLength(31);
    expect(getSelectedDay().getByText('Frjádagr, 27 March')).toBeOnTheScreen();
  });
});

describeInTimeZone('Australia/Sydney', () => {
  test('puts Yule on 22 June 2027 and mirrors the waning moon in the southern hemisphere', async () => {
    await openCalendar({
      clock: createFakeClock('2027-06-22T12:00'),
      settings: { hemisphere: 'south' },
    });

    expect(getSelectedDay().getByText('Yule')).toBeOnTheScreen();
    expect(getSelectedDay().getByText(/Waning gibbous/)).toBeOnTheScreen();
    expect(
      getSelectedDay().getByTestId('moon-lit-right', { includeHiddenElements: true }),
    ).toBeOnTheScreen();
  });
});
