import { utc } from '@date-fns/utc';
import { addDays, addWeeks } from 'date-fns';
import fc from 'fast-check';

import type { TimerNotification } from '@appTypes/Device';
import type { Clock } from '@appTypes/Timer';
import { planNotifications } from '@services/timers/NotificationPlan';
import { listOccurrences } from '@services/timers/Occurrences';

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

const IOS = { name: 'iOS', maxPendingCount: 64, repeatClock: 'local' } as const;
const ANDROID = {
  name: 'Android',
  maxPendingCount: 50,
  repeatClock: 'utc',
} as const;
const NOW = new Date('2027-03-01T10:00Z');

/** Returns the timestamps at which the system fires while the app stays closed. */
function simulateSystem(
  plan: TimerNotification[],
  repeatClock: Clock,
  end: Date,
) {
  const options = { in: repeatClock === 'utc' ? utc : undefined };
  return plan
    .flatMap(({ fireAt, repeat }) =>
      Array.from({ length: repeat === 'none' ? 1 : 50 }, (_, index) =>
        addDays(
          fireAt,
          index * (repeat === 'weekly' ? 7 : 1),
          options,
        ).getTime(),
      ),
    )
    .filter(timestamp => timestamp < end.getTime())
    .sort();
}

function createEightDailyTimers() {
  return Array.from({ length: 8 }, (_, index) =>
    createTimer({ timeOfDay: `1${index}:00` }),
  );
}

describe.each([IOS, ANDROID])('on $name', system => {
  /** Runs `assertTimes` on generated timers over six weeks with the app closed. */
  function checkSixWeeks(
    assertTimes: (fired: number[], expected: number[]) => void,
  ) {
    fc.assert(
      fc.property(repeatingTimerArbitrary, instantArbitrary, (timer, now) => {
        const end = addWeeks(now, 6);
        const plan = planNotifications([timer], system, now);
        assertTimes(
          simulateSystem(plan, system.repeatClock, end),
          listOccurrences(timer, now, 6)
            .filter(({ fireAt }) => fireAt < end)
            .map(({ fireAt }) => fireAt.getTime()),
        );
      }),
      { numRuns: 40 },
    );
  }

  test.each(ZONES)('no occurrence is missed in six weeks in %s', zone => {
    setTimeZone(zone);

    checkSixWeeks((fired, expected) =>
      expect(fired).toEqual(expect.arrayContaining(expected)),
    );
  });

  test('nothing else fires in a zone without daylight saving', () => {
    setTimeZone('Asia/Kathmandu');

    checkSixWeeks((fired, expected) => expect(fired).toEqual(expected));
  });
});

test('eight daily timers need eight notifications', () => {
  const plan = planNotifications(createEightDailyTimers(), ANDROID, NOW);

  expect(plan.map(({ repeat }) => repeat)).toEqual(Array(8).fill('daily'));
});

describe('before a daylight-saving change', () => {
  beforeEach(() => setTimeZone('America/New_York'));

  test('corrections stop at the system’s limit', () => {
    expect(planNotifications(createEightDailyTimers(), IOS, NOW)).toHaveLength(
      64,
    );
  });

  test('corrections do not displace a later once timer', () => {
    const onceTimer = createOnceTimer('2027-12-24');

    const plan = planNotifications(
      [...createEightDailyTimers(), onceTimer],
      IOS,
      NOW,
    );

    expect(plan.at(-1)?.payload.timerId).toBe(onceTimer.id);
  });

  test('a time that tonight’s change skips is not the one that repeats', () => {
    const timer = createTimer({ timeOfDay: '02:30', clock: 'local' });

    const plan = planNotifications(
      [timer],
      IOS,
      new Date('2027-03-13T20:00-05:00'),
    );

    expect(plan).toMatchObject([
      { repeat: 'none', fireAt: new Date('2027-03-14T03:25-04:00') },
      { repeat: 'daily', fireAt: new Date('2027-03-15T02:25-04:00') },
    ]);
  });
});

test('a notification names the timer and its broadcast', () => {
  expect(planNotifications([createTimer()], ANDROID, NOW)).toMatchObject([
    {
      title: 'Surface analysis',
      body: 'Broadcast at 12:30 UTC. Tap to start listening.',
    },
  ]);
});
