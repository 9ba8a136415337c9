import type { Timer } from '@appTypes/Timer';
import { createDraftTimer } from '@services/timers/TimerRecord';

/** By default: daily at 12:30 UTC, 5 minutes of lead, auto mode for 20 minutes. */
export function createTimer(overrides: Partial<Timer> = {}): Timer {
  return {
    ...createDraftTimer(),
    label: 'Surface analysis',
    timeOfDay: '12:30',
    clock: 'utc',
    ...overrides,
  };
}

export function createOnceTimer(
  onceDate: string,
  overrides: Partial<Timer> = {},
): Timer {
  return createTimer({ days: [], onceDate, ...overrides });
}
