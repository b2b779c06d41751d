import { screen } from '@testing-library/react-native';

import { createFakeClock } from '../../fakes/clock.js';
import { getSelectedDay, openCalendar } from '../../support/calendarActions.js';
import { openSearchResult, pressButton, pressControl, renderApp } from '../../support/renderApp.js';
import { describeInTimeZone } from '../../support/timeZones.js';

async function openYule() {
  await renderApp();
  await openSearchResult('yule', /^Yule, Norse,/);
}

describeInTimeZone('Europe/Oslo', () => {
  test.each([
    ['next date', '22 December 2027'],
    ['provenance', 'Attested feast, modern date'],
    ['date rule', 'The day of the December solstice, in your time zone'],
    ['source', /^Hákonar saga góða;/],
  ])('shows an observance’s %s', async (_fact, expectedText) => {
    await openYule();

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('offers no way to edit or delete an observance', async () => {
    await openYule();

    expect(screen.queryByRole('button', { name: /^(Edit|Delete) event/ })).toBeNull();
  });

  test('shares one reminder between the versions of a feast', async () => {
    const { notifications } = await renderApp();
    await openSearchResult('yule', /^Yule, Norse,/);

    await pressControl('switch', 'Remind me');
    await pressButton('Alban Arthan, Celtic · Modern');

    expect(screen.getByRole('switch', { name: 'Remind me' })).toBeChecked();
    expect(notifications.scheduled).toHaveLength(1);
  });

  test('links to the same feast in another tradition', async () => {
    await openYule();

    await pressButton('Alban Arthan, Celtic · Modern');

    expect(screen.getByRole('heading', { name: 'Alban Arthan' })).toBeOnTheScreen();
  });

  test('starts a note that links back to the event', async () => {
    await openYule();

    await pressButton('Write a note');

    expect(screen.getByRole('button', { name: /Yule/ })).toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).toBeOnTheScreen();
  });

  test('shows the date that was tapped, even if it has passed', async () => {
    await openCalendar({ clock: createFakeClock('2027-03-10T12:00') });
    await pressButton('Previous month');

    await pressButton(/^Imbolc, Celtic/);

    expect(screen.getByText('1 February 2027')).toBeOnTheScreen();
  });

  test('hides a muted observance until it is unmuted in the settings', async () => {
    await openCalendar({ clock: createFakeClock('2027-01-25T12:00') });
    await pressButton(/^Dydd Santes Dwynwen, Celtic/);

    await pressControl('switch', 'Mute this observance');
    expect(screen.getByRole('switch', { name: 'Remind me' })).toBeDisabled();
    await pressButton('Back');
    expect(getSelectedDay().queryByText('Dydd Santes Dwynwen')).toBeNull();

    await pressButton('Calendar settings');
    await pressButton('Unmute Dydd Santes Dwynwen');
    await pressButton('Back');
    expect(getSelectedDay().getByText('Dydd Santes Dwynwen')).toBeOnTheScreen();
  });
});
