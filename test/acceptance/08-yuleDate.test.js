import { createFailingAstro, createFakeAstro } from '../fakes/astro.js';
import { getSelectedDay, openCalendar, selectDay } from '../support/calendarActions.js';
import { pressButton, pressControl } from '../support/renderApp.js';
import { describeInTimeZone } from '../support/timeZones.js';

async function openDecember(options) {
  await openCalendar(options);
  await pressButton(/choose a month$/);
  await pressControl('radio', 'December 2027');
}

afterEach(() => jest.restoreAllMocks());

describeInTimeZone('Europe/Oslo', () => {
  test('check 8: Yule falls on the computed solstice in the time zone of the device', async () => {
    await openDecember();

    await selectDay('22 December 2027');

    expect(
      getSelectedDay().getByRole('button', { name: /^Yule, Norse(?!.*approximate)/ }),
    ).toBeOnTheScreen();
  });

  test('check 8: Yule follows the date that the astro module returns', async () => {
    await openDecember({ astro: createFakeAstro({ decSolstice: '12-19' }) });

    await selectDay('19 December 2027');

    expect(getSelectedDay().getByText('Yule')).toBeOnTheScreen();
  });

  test('check 8: Yule shows 21 December, marked approximate, when the computation throws', async () => {
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    await openDecember({ astro: createFailingAstro() });

    await selectDay('21 December 2027');

    expect(
      getSelectedDay().getByRole('button', { name: /^Yule, .*approximate/ }),
    ).toBeOnTheScreen();
  });
});
