import { utc } from '@date-fns/utc';
import { formatISO } from 'date-fns';
import { z } from 'zod';

import type { Clock, TimerSettings } from '@appTypes/Timer';

import { findNextOccurrence } from './Occurrences';
import { convertToPhoneTime } from '@utils/PhoneTimeZone';
import { timerSettingsSchema } from './TimerRecord';

/** A number pad has no colon, and its decimal separator depends on the locale. */
const TIME_PATTERN = /^([01]?\d|2[0-3])[:.,]?([0-5]\d)$/;

/** Converts 7:05, 7.05, 705 and 0705 to 07:05. */
export const typedTimeSchema = z
  .string()
  .trim()
  .regex(TIME_PATTERN, 'Type a 24-hour time, like 0705 or 19:30.')
  .transform(text =>
    text.replace(TIME_PATTERN, '$1:$2').padStart('HH:MM'.length, '0'),
  );

/** Holds both `days` and `onceDate`, so that switching `isOnce` loses neither. */
const fieldsSchema = timerSettingsSchema.extend({
  timeOfDay: typedTimeSchema,
  isOnce: z.boolean(),
  onceDate: z.iso.date(),
});

export type TimerFormValues = z.input<typeof fieldsSchema>;

/** Returns the current date on `clock` as YYYY-MM-DD. */
export function getCurrentDate(clock: Clock): string {
  const now = new Date();
  const clockTime = clock === 'utc' ? utc(now) : convertToPhoneTime(now);
  return formatISO(clockTime, { representation: 'date' });
}

/** Explains why `settings` would never fire; returns null if it would. */
function findScheduleIssue(settings: TimerSettings) {
  const now = new Date();
  if (findNextOccurrence(settings, now)) {
    return null;
  }
  if (settings.onceDate === null) {
    return { path: ['days'], message: 'Choose at least one day.' };
  }
  if (settings.onceDate < getCurrentDate(settings.clock)) {
    return {
      path: ['onceDate'],
      message: 'This timer’s date has passed. Choose a new one.',
    };
  }
  const isBroadcastAhead = findNextOccurrence(
    { ...settings, leadMinutes: 0 },
    now,
  );
  return {
    path: ['timeOfDay'],
    message: isBroadcastAhead
      ? `Too soon for a lead time of ${settings.leadMinutes} min. Shorten it below.`
      : 'That time has passed. Choose a later time or date.',
  };
}

export function convertToSettings({
  isOnce,
  ...values
}: TimerFormValues): TimerSettings {
  return isOnce ? { ...values, days: [] } : { ...values, onceDate: null };
}

export function convertToFormValues(settings: TimerSettings): TimerFormValues {
  return {
    ...settings,
    isOnce: settings.onceDate !== null,
    onceDate: settings.onceDate ?? getCurrentDate(settings.clock),
  };
}

export const timerFormSchema = fieldsSchema.transform((values, context) => {
  const settings = convertToSettings(values);
  const issue = findScheduleIssue(settings);
  if (issue) {
    context.addIssue({ code: 'custom', ...issue });
  }
  return settings;
});
