import { differenceInMinutes, format, parseISO } from 'date-fns';
import { daysInWeek, minutesInDay, minutesInHour } from 'date-fns/constants';

import type { Clock, TimerSchedule, TimerSettings } from '@appTypes/Timer';
import { formatLocalTime, formatUtcTime } from '@utils/Dates';

/** In display order; `day` is the value of `Date.getDay`. */
export const WEEKDAYS = [
  { day: 1, shortName: 'Mon', name: 'Monday' },
  { day: 2, shortName: 'Tue', name: 'Tuesday' },
  { day: 3, shortName: 'Wed', name: 'Wednesday' },
  { day: 4, shortName: 'Thu', name: 'Thursday' },
  { day: 5, shortName: 'Fri', name: 'Friday' },
  { day: 6, shortName: 'Sat', name: 'Saturday' },
  { day: 0, shortName: 'Sun', name: 'Sunday' },
];

export function getTimerName({ label }: TimerSettings): string {
  return label || 'Weather fax';
}

export function formatTimeOfDay({ timeOfDay, clock }: TimerSchedule): string {
  return clock === 'utc' ? `${timeOfDay} UTC` : timeOfDay;
}

/** Formats `date` on the clock that the timer is not set in. */
export function formatOtherClockTime(date: Date, clock: Clock): string {
  return clock === 'utc'
    ? `${formatLocalTime(date)} local`
    : formatUtcTime(date);
}

/** For example "Fri 07:00 · 12:00 UTC". */
export function formatFireTime(fireAt: Date): string {
  return `${formatLocalTime(fireAt, 'EEE HH:mm')} · ${formatUtcTime(fireAt)}`;
}

export function formatRepeat({ days, onceDate }: TimerSchedule): string {
  if (onceDate) {
    return `Once, ${format(parseISO(onceDate), 'EEE d MMM')}`;
  }
  if (days.length === daysInWeek) {
    return 'Every day';
  }
  return WEEKDAYS.filter(({ day }) => days.includes(day))
    .map(({ shortName }) => shortName)
    .join(' ');
}

/** For example "in 2 h 10 min". From one day on, minutes are omitted. */
export function formatCountdown(date: Date, now: Date): string {
  const total = differenceInMinutes(date, now, { roundingMethod: 'ceil' });
  const days = Math.floor(total / minutesInDay);
  const parts = [
    { unit: 'd', count: days },
    { unit: 'h', count: Math.floor((total % minutesInDay) / minutesInHour) },
    { unit: 'min', count: days > 0 ? 0 : total % minutesInHour },
  ]
    .filter(({ count }) => count > 0)
    .map(({ count, unit }) => `${count} ${unit}`);
  return `in ${parts.join(' ')}`;
}
