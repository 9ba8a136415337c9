import { utc } from '@date-fns/utc';
import { addMinutes, format, startOfMinute } from 'date-fns';
import fc from 'fast-check';

import type { Timer } from '@appTypes/Timer';
import { findNextOccurrence, getRunEnd } from '@services/timers/Occurrences';

import {
  instantArbitrary,
  repeatingTimerArbitrary,
  ZONES,
} from '../../../test/timers/Arbitraries';
import {
  createOnceTimer,
  createTimer,
} from '../../../test/timers/TimerFactory';
import { setTimeZone } from '../../../test/timers/TimeZones';

function getNextFireTime(timer: Timer, now: string) {
  return findNextOccurrence(timer, new Date(now))?.fireAt;
}

describe.each(ZONES)('in %s', zone => {
  beforeEach(() => setTimeZone(zone));

  test('a repeating timer fires after now, within a week and an hour', () => {
    fc.assert(
      fc.property(repeatingTimerArbitrary, instantArbitrary, (timer, now) => {
        const { fireAt } = findNextOccurrence(timer, now)!;
        const hoursAhead = (fireAt.getTime() - now.getTime()) / 3_600_000;

        expect(hoursAhead).toBeGreaterThan(0);
        expect(hoursAhead).toBeLessThanOrEqual(7 * 24 + 1);
      }),
    );
  });

  test('a timer set from a coming broadcast finds that date and time', () => {
    fc.assert(
      fc.property(
        repeatingTimerArbitrary,
        instantArbitrary,
        fc.integer({ min: 90, max: 6 * 24 * 60 }),
        (template, now, minutesAhead) => {
          const readClock = (date: Date) =>
            template.clock === 'utc' ? utc(date) : date;
          const expected = readClock(
            startOfMinute(addMinutes(now, minutesAhead)),
          );
          const timer = {
            ...template,
            timeOfDay: format(expected, 'HH:mm'),
            days: [expected.getDay()],
          };

          const { broadcastAt } = findNextOccurrence(timer, now)!;

          expect(format(readClock(broadcastAt), 'Pp')).toBe(
            format(expected, 'Pp'),
          );
        },
      ),
    );
  });
});

test('a lead time across midnight fires on the day before the chosen day', () => {
  const monday = createTimer({
    timeOfDay: '00:05',
    days: [1],
    leadMinutes: 15,
  });

  expect(getNextFireTime(monday, '2027-01-08T12:00Z')).toEqual(
    new Date('2027-01-10T23:50Z'),
  );
});

test('a once timer has no occurrence from its fire time on', () => {
  const timer = createOnceTimer('2027-01-08');

  expect(getNextFireTime(timer, '2027-01-08T12:25Z')).toBeUndefined();
});

describe('at a daylight-saving change', () => {
  beforeEach(() => setTimeZone('America/New_York'));

  test('a skipped time fires an hour later by the clock', () => {
    const timer = createTimer({ timeOfDay: '02:30', clock: 'local' });

    expect(getNextFireTime(timer, '2027-03-14T00:00-05:00')).toEqual(
      new Date('2027-03-14T03:25-04:00'),
    );
  });

  test('a repeated time fires only the first time', () => {
    const timer = createTimer({ timeOfDay: '01:30', clock: 'local' });

    expect(getNextFireTime(timer, '2027-11-07T01:26-04:00')).toEqual(
      new Date('2027-11-08T01:25-05:00'),
    );
  });
});

test.each([
  ['at the notification', '12:25', '12:50'],
  ['within the lead time', '12:29', '12:50'],
  ['after the broadcast began', '12:37', '12:57'],
])(
  'a 20-minute run for 12:30 opened %s (%s) ends at %s',
  (_, opened, expected) => {
    expect(getRunEnd(createTimer(), new Date(`2027-01-08T${opened}Z`))).toEqual(
      new Date(`2027-01-08T${expected}Z`),
    );
  },
);
