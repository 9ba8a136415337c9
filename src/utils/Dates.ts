import { utc } from '@date-fns/utc';
import { format, isThisYear, isToday, isYesterday } from 'date-fns';

type DateInput = Date | string | number;

export function formatLocalTime(date: DateInput): string {
  return format(date, 'HH:mm');
}

export function formatUtcTime(date: DateInput): string {
  return `${format(date, 'HH:mm', { in: utc })} UTC`;
}

/** Schedules are published in UTC, so it is shown beside local time. */
export function formatLocalAndUtcTime(date: DateInput): string {
  return `${formatLocalTime(date)} · ${formatUtcTime(date)}`;
}

export function formatDay(date: DateInput): string {
  if (isToday(date)) {
    return 'Today';
  }
  if (isYesterday(date)) {
    return 'Yesterday';
  }
  return format(date, isThisYear(date) ? 'EEE d MMM' : 'EEE d MMM yyyy');
}

export function formatMinutesAndSeconds(durationSeconds: number): string {
  return format(durationSeconds * 1000, 'm:ss', { in: utc });
}
