import { runInThisContext } from 'node:vm';

/** Jest hands tests a copy of `process`, on which `TZ` has no effect. */
const { env }: NodeJS.Process = runInThisContext('process');
const originalZone = new Intl.DateTimeFormat().resolvedOptions().timeZone;

afterEach(() => {
  env.TZ = originalZone;
});

/** Sets the zone of `Date` and `Intl` until the end of the test. */
export function setTimeZone(zone: string): void {
  env.TZ = zone;
}

/** As under Hermes after a change of zone: `Intl` follows and `Date` does not. */
export function mockIntlTimeZone(timeZone: string): jest.SpyInstance {
  const { DateTimeFormat } = Intl;
  return jest
    .spyOn(Intl, 'DateTimeFormat')
    .mockImplementation(
      (locale, options) => new DateTimeFormat(locale, { timeZone, ...options }),
    );
}
