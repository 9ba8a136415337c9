/** The phone's time zone, or UTC. */
export type Clock = 'local' | 'utc';

export type TimerAction = 'notify' | 'notifyAuto';

/** When a timer fires. `timeOfDay`, `days` and `onceDate` refer to `clock`. */
export interface TimerSchedule {
  /** The start of the broadcast, as HH:MM. */
  timeOfDay: string;
  clock: Clock;
  /** Weekdays of the broadcast, with 0 for Sunday. Empty for a once timer. */
  days: number[];
  /** YYYY-MM-DD, or null for a repeating timer. */
  onceDate: string | null;
  leadMinutes: number;
}

/** The values that the user edits. */
export interface TimerSettings extends TimerSchedule {
  label: string;
  action: TimerAction;
  maxMinutes: number;
}

export interface Timer extends TimerSettings {
  id: string;
  enabled: boolean;
  /** As of the last reconciliation. Null while the timer is disabled. */
  nextFireAt: string | null;
  /** The notification due at `nextFireAt`, or null if none is scheduled. */
  notificationId: string | null;
}
