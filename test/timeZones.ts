/**
 * A test file that uses these helpers starts with a docblock that sets its Jest environment to
 * ./test/timeZoneEnvironment.js. Local dates must be created inside the test.
 */
declare function setProcessTimeZone(timeZone: string): void;

const TIME_ZONES = ['Europe/Paris', 'America/Los_Angeles', 'Pacific/Auckland'];

/** Sets the IANA `timeZone` until the current test ends. */
export function setTimeZone(timeZone: string): void {
  setProcessTimeZone(timeZone);
}

/** Defines the same tests in Paris, Los Angeles and Auckland. */
export function describeInTimeZones(defineTests: () => void): void {
  describe.each(TIME_ZONES)('in %s', (timeZone) => {
    beforeEach(() => setTimeZone(timeZone));
    defineTests();
  });
}
