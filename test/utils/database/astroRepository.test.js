import { loadAstroDates } from '../../../src/utils/database/astroRepository.js';
import { createFailingAstro, createFakeAstro } from '../../fakes/astro.js';
import { createFakeClock } from '../../fakes/clock.js';
import { openEmptyUserDatabase } from '../../support/databases.js';

let runtime;

beforeEach(async () => {
  runtime = {
    userDatabase: await openEmptyUserDatabase(),
    services: { astro: createFakeAstro(), clock: createFakeClock('2027-01-11T09:00Z') },
  };
});
afterEach(() => jest.restoreAllMocks());

test('serves a year from the cache for 365 days, then recomputes it', async () => {
  const { astro, clock } = runtime.services;
  const computedDates = await loadAstroDates(runtime, [2027]);

  clock.setCurrentTime('2028-01-11T09:00Z');
  expect(await loadAstroDates(runtime, [2027])).toEqual(computedDates);
  expect(astro.computeAstroDates).toHaveBeenCalledTimes(1);

  clock.setCurrentTime('2028-01-11T09:01Z');
  await loadAstroDates(runtime, [2027]);
  expect(astro.computeAstroDates).toHaveBeenCalledTimes(2);
});

test('does not notify subscribers of a cache write', async () => {
  const listener = jest.fn();
  runtime.userDatabase.subscribe(listener);

  await loadAstroDates(runtime, [2027]);

  expect(listener).not.toHaveBeenCalled();
});

describe('when something fails', () => {
  beforeEach(() => jest.spyOn(console, 'warn').mockImplementation(() => {}));

  test('prefers expired rows to approximate dates', async () => {
    const computedDates = await loadAstroDates(runtime, [2027]);
    runtime.services.clock.setCurrentTime('2029-01-01');
    runtime.services.astro = createFailingAstro();

    expect(await loadAstroDates(runtime, [2027])).toEqual(computedDates);
  });

  test('marks fallback dates as approximate and does not cache them', async () => {
    runtime.services.astro = createFailingAstro();

    const astroDates = await loadAstroDates(runtime, [2027]);

    expect(new Set(astroDates.map(({ isApproximate }) => isApproximate))).toEqual(new Set([true]));
    expect(await runtime.userDatabase.getAllAsync('SELECT * FROM astro_date')).toEqual([]);
  });

  test('returns the computed dates when the cache cannot be written', async () => {
    await runtime.userDatabase.runExclusively((connection) =>
      connection.execAsync('PRAGMA query_only = ON'),
    );

    expect(await loadAstroDates(runtime, [2027])).toContainEqual(
      expect.objectContaining({ kind: 'decSolstice', isApproximate: false }),
    );
  });
});
