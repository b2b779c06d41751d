// test/environment.cjs defines this.
const { setProcessTimeZone } = globalThis;

const MAIN_TIME_ZONES = ['America/Los_Angeles', 'Europe/Oslo', 'Pacific/Auckland'];

/** Runs the tests of defineTests(timeZone) with the process in that time zone. */
export function describeInTimeZone(timeZone, defineTests) {
  describe(`in ${timeZone}`, () => {
    beforeAll(() => setProcessTimeZone(timeZone));
    afterAll(() => setProcessTimeZone());
    defineTests(timeZone);
  });
}

export function describeInMainTimeZones(defineTests) {
  MAIN_TIME_ZONES.forEach((timeZone) => describeInTimeZone(timeZone, defineTests));
}
