import {
  addDays,
  addMinutes,
  eachDayOfInterval,
  parseISO,
  subMinutes,
} from 'date-fns';
import { daysInWeek } from 'date-fns/constants';

import type { TimerSchedule, TimerSettings } from '@appTypes/Timer';

import { convertToInstant } from '@utils/PhoneTimeZone';

export interface Occurrence {
  broadcastAt: Date;
  /** `leadMinutes` before `broadcastAt`, which can be on the previous day. */
  fireAt: Date;
}

/** Only the calendar date of `day` is used, and it is read on `clock`. */
export function getBroadcastTime(
  { timeOfDay, clock }: Pick<TimerSchedule, 'timeOfDay' | 'clock'>,
  day: Date,
): Date {
  const [hours, minutes] = timeOfDay.split(':').map(Number);
  const date = [day.getFullYear(), day.getMonth(), day.getDate()] as const;
  return clock === 'utc'
    ? new Date(Date.UTC(...date, hours, minutes))
    : convertToInstant(new Date(...date, hours, minutes));
}

function listBroadcastDays(
  { days, onceDate }: TimerSchedule,
  now: Date,
  weekCount: number,
): Date[] {
  if (onceDate) {
    return [parseISO(onceDate)];
  }
  // The UTC date is up to one day from the local date, and the lead time can
  // move a notification to the day before its broadcast.
  return eachDayOfInterval({
    start: addDays(now, -1),
    end: addDays(now, weekCount * daysInWeek + 2),
  }).filter(day => days.includes(day.getDay()));
}

/** Lists, in order, the occurrences that fire after `now`, for at least `weekCount` weeks. */
export function listOccurrences(
  schedule: TimerSchedule,
  now: Date,
  weekCount: number,
): Occurrence[] {
  return listBroadcastDays(schedule, now, weekCount)
    .map(day => getBroadcastTime(schedule, day))
    .map(broadcastAt => ({
      broadcastAt,
      fireAt: subMinutes(broadcastAt, schedule.leadMinutes),
    }))
    .filter(({ fireAt }) => fireAt > now);
}

/** Returns undefined for a once timer whose fire time has passed. */
export function findNextOccurrence(
  schedule: TimerSchedule,
  now: Date,
): Occurrence | undefined {
  return listOccurrences(schedule, now, 1)[0];
}

/** `maxMinutes` counts from the broadcast, or from `openedAt` if that is later. */
export function getRunEnd(timer: TimerSettings, openedAt: Date): Date {
  const nextBroadcast = findNextOccurrence(
    timer,
    subMinutes(openedAt, timer.leadMinutes),
  );
  const isWithinLeadTime = nextBroadcast && nextBroadcast.fireAt <= openedAt;
  return addMinutes(
    isWithinLeadTime ? nextBroadcast.broadcastAt : openedAt,
    timer.maxMinutes,
  );
}
