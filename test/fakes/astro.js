import { computeAstroDates } from '../../src/utils/calendar/astro.js';

/** fixedDays maps a kind of season to the "MM-DD" on whose local noon it falls every year. */
export function createFakeAstro(fixedDays = {}) {
  return {
    computeAstroDates: jest.fn((year) =>
      computeAstroDates(year).map(({ kind, instant }) => ({
        kind,
        instant: fixedDays[kind] ? new Date(`${year}-${fixedDays[kind]}T12:00`) : instant,
      })),
    ),
  };
}

export function createFailingAstro() {
  return {
    computeAstroDates(year) {
      throw new Error(`computeAstroDates is set to fail, received year ${year}`);
    },
  };
}
