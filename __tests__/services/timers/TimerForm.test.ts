import fc from 'fast-check';

import {
  convertToFormValues,
  timerFormSchema,
  typedTimeSchema,
  type TimerFormValues,
} from '@services/timers/TimerForm';

import { timeOfDayArbitrary } from '../../../test/timers/Arbitraries';
import { createTimer } from '../../../test/timers/TimerFactory';
import { setTimeZone } from '../../../test/timers/TimeZones';

beforeEach(() => jest.setSystemTime(new Date('2027-01-08T12:00Z')));

function parseForm(changes: Partial<TimerFormValues>) {
  return timerFormSchema.safeParse({
    ...convertToFormValues(createTimer()),
    ...changes,
  });
}

test.each(['7:05', '07:05', '0705', '705', '7.05', '7,05', ' 705 '])(
  'reads %j as 07:05',
  text => {
    expect(typedTimeSchema.parse(text)).toBe('07:05');
  },
);

test('reads any time typed as four digits', () => {
  fc.assert(
    fc.property(timeOfDayArbitrary, time => {
      expect(typedTimeSchema.parse(time.replace(':', ''))).toBe(time);
    }),
  );
});

test.each(['', '7', '75', '7:5', '2400', '1260', '07050', '7:05pm', '-705'])(
  'refuses the time %j',
  timeOfDay => {
    expect(parseForm({ timeOfDay }).error?.issues).toMatchObject([
      { path: ['timeOfDay'], message: expect.stringMatching(/24-hour time/) },
    ]);
  },
);

test.each<[Partial<TimerFormValues>, string, RegExp]>([
  [{ label: 'x'.repeat(41) }, 'label', /at most 40/],
  [{ days: [] }, 'days', /at least one day/],
  [{ isOnce: true, timeOfDay: '1159' }, 'timeOfDay', /time has passed/],
  [{ isOnce: true, timeOfDay: '1203' }, 'timeOfDay', /lead time of 5 min/],
  [{ isOnce: true, onceDate: '2027-01-07' }, 'onceDate', /date has passed/],
])('refuses %j at the field %s', (changes, field, message) => {
  expect(parseForm(changes).error?.issues).toMatchObject([
    { path: [field], message: expect.stringMatching(message) },
  ]);
});

test('a once timer stores no repeat days', () => {
  expect(parseForm({ isOnce: true }).data).toMatchObject({
    days: [],
    onceDate: '2027-01-08',
  });
});

test.each([
  ['utc', '2027-01-08'],
  ['local', '2027-01-09'],
] as const)('the date starts as today on the %s clock', (clock, expected) => {
  setTimeZone('Pacific/Kiritimati');

  expect(convertToFormValues(createTimer({ clock })).onceDate).toBe(expected);
});
