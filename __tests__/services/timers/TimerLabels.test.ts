import { formatCountdown, formatRepeat } from '@services/timers/TimerLabels';

import {
  createOnceTimer,
  createTimer,
} from '../../../test/timers/TimerFactory';

test.each([
  [0.2, 'in 1 min'],
  [60, 'in 1 h'],
  [130, 'in 2 h 10 min'],
  [24 * 60 + 5, 'in 1 d'],
  [75 * 60 + 5, 'in 3 d 3 h'],
])('formats %d minutes as %j', (minutes, expected) => {
  expect(formatCountdown(new Date(minutes * 60_000), new Date(0))).toBe(
    expected,
  );
});

test.each([
  ['Every day', createTimer()],
  ['Mon Wed Sun', createTimer({ days: [0, 1, 3] })],
  ['Once, Sat 9 Jan', createOnceTimer('2027-01-09')],
])('formats the repeat %j', (expected, timer) => {
  expect(formatRepeat(timer)).toBe(expected);
});
