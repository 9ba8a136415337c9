import { compareAsc } from 'date-fns';
import { daysInWeek, minutesInDay, minutesInHour } from 'date-fns/constants';
import uuid from 'react-native-uuid';

import type {
  NotificationScheduler,
  TimerNotification,
} from '@appTypes/Device';
import type { Clock, Timer } from '@appTypes/Timer';
import { wrapUnsigned } from '@utils/Numbers';

import { listOccurrences } from './Occurrences';
import { convertToPhoneTime } from '@utils/PhoneTimeZone';
import { formatTimeOfDay, getTimerName } from './TimerLabels';

/** How far ahead daylight-saving changes are covered; longer than an ocean passage. */
const HORIZON_WEEKS = 13;

interface Trigger extends Pick<TimerNotification, 'id' | 'fireAt' | 'repeat'> {
  timer: Timer;
  /** Covers an occurrence that a repeating trigger misses, if capacity remains. */
  isCorrection: boolean;
}

/** The weekdays that one trigger covers. A once timer has a single empty series. */
function splitIntoSeries({ days, onceDate }: Timer): number[][] {
  return onceDate || days.length === daysInWeek
    ? [days]
    : days.map(day => [day]);
}

/** Counts the pending notifications that `timers` need, without corrections. */
export function countRequiredNotifications(timers: Timer[]): number {
  return timers.filter(timer => timer.enabled).flatMap(splitIntoSeries).length;
}

function getMinuteOfDay(date: Date, clock: Clock): number {
  if (clock === 'utc') {
    return date.getUTCHours() * minutesInHour + date.getUTCMinutes();
  }
  const phoneTime = convertToPhoneTime(date);
  return phoneTime.getHours() * minutesInHour + phoneTime.getMinutes();
}

/** False if a daylight-saving change skips the time or falls inside the lead time. */
function isRegularFireTime(timer: Timer, fireAt: Date): boolean {
  const [hours, minutes] = timer.timeOfDay.split(':').map(Number);
  const regularMinute = hours * minutesInHour + minutes - timer.leadMinutes;
  return (
    getMinuteOfDay(fireAt, timer.clock) ===
    wrapUnsigned(regularMinute, minutesInDay)
  );
}

function createSingleTrigger(timer: Timer, fireAt: Date): Trigger {
  return {
    id: `${timer.id}:${fireAt.getTime()}`,
    fireAt,
    repeat: 'none',
    timer,
    isCorrection: timer.onceDate === null,
  };
}

function planSeries(
  timer: Timer,
  days: number[],
  repeatClock: Clock,
  now: Date,
): Trigger[] {
  const fireTimes = listOccurrences({ ...timer, days }, now, HORIZON_WEEKS).map(
    occurrence => occurrence.fireAt,
  );
  if (timer.onceDate) {
    return fireTimes.map(fireAt => createSingleTrigger(timer, fireAt));
  }

  const [firstFireAt] = fireTimes.filter(fireAt =>
    isRegularFireTime(timer, fireAt),
  );
  const repeatMinute = getMinuteOfDay(firstFireAt, repeatClock);
  const missedFireTimes = fireTimes.filter(
    fireAt =>
      fireAt < firstFireAt ||
      getMinuteOfDay(fireAt, repeatClock) !== repeatMinute,
  );
  return [
    {
      id: `${timer.id}:days-${days.join('')}`,
      fireAt: firstFireAt,
      repeat: days.length === daysInWeek ? 'daily' : 'weekly',
      timer,
      isCorrection: false,
    },
    ...missedFireTimes.map(fireAt => createSingleTrigger(timer, fireAt)),
  ];
}

/** The text names no date and one clock, so that it stays true on each repeat. */
function createNotification(trigger: Trigger): TimerNotification {
  const { id, fireAt, repeat, timer } = trigger;
  const instruction =
    timer.action === 'notifyAuto'
      ? 'Tap to start listening.'
      : 'Time to tune the radio.';
  return {
    id,
    title: getTimerName(timer),
    body: `Broadcast at ${formatTimeOfDay(timer)}. ${instruction}`,
    fireAt,
    repeat,
    payload: { timerId: timer.id, token: uuid.v4() },
  };
}

function compareFireTimes(first: Trigger, second: Trigger): number {
  return compareAsc(first.fireAt, second.fireAt);
}

/** Returns the notifications that should be pending, earliest first. */
export function planNotifications(
  timers: Timer[],
  system: Pick<NotificationScheduler, 'maxPendingCount' | 'repeatClock'>,
  now: Date,
): TimerNotification[] {
  const triggers = timers
    .filter(timer => timer.enabled)
    .flatMap(timer =>
      splitIntoSeries(timer).flatMap(days =>
        planSeries(timer, days, system.repeatClock, now),
      ),
    )
    .sort(compareFireTimes);
  const required = triggers.filter(trigger => !trigger.isCorrection);
  const corrections = triggers.filter(trigger => trigger.isCorrection);
  return [...required, ...corrections]
    .slice(0, system.maxPendingCount)
    .sort(compareFireTimes)
    .map(createNotification);
}
