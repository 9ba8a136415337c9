import { utc } from '@date-fns/utc';
import { differenceInCalendarDays, format, isSameYear } from 'date-fns';

import { convertToPhoneTime } from './PhoneTimeZone';

type DateInput = Date | string | number;

export function formatLocalTime(date: DateInput, pattern = 'HH:mm'): string {
  return format(convertToPhoneTime(new Date(date)), pattern);
}

export function formatUtcTime(date: DateInput): string {
  return `${format(date, 'HH:mm', { in: utc })} UTC`;
}

/** Schedules are published in UTC, so it is shown beside local time. */
export function formatLocalAndUtcTime(date: DateInput): string {
  return `${formatLocalTime(date)} · ${formatUtcTime(date)}`;
}

export function formatDay(date: DateInput): string {
  const day = convertToPhoneTime(new Date(date));
  const today = convertToPhoneTime(new Date());
  const ageDays = differenceInCalendarDays(today, day);
  if (ageDays === 0) {
    return 'Today';
  }
  if (ageDays === 1) {
    return 'Yesterday';
  }
  return format(day, isSameYear(day, today) ? 'EEE d MMM' : 'EEE d MMM yyyy');
}

export function formatMinutesAndSeconds(durationSeconds: number): string {
  return format(durationSeconds * 1000, 'm:ss', { in: utc });
}
