import uuid from 'react-native-uuid';
import { z } from 'zod';

import type { Timer } from '@appTypes/Timer';

const MAX_LABEL_LENGTH = 40;
export const LEAD_MINUTES_RANGE = { min: 0, max: 15 };
export const MAX_MINUTES_RANGE = { min: 5, max: 30 };

/** The rules that the editor and the stored record share. */
export const timerSettingsSchema = z.object({
  label: z
    .string()
    .trim()
    .max(MAX_LABEL_LENGTH, `Use at most ${MAX_LABEL_LENGTH} characters.`),
  timeOfDay: z.iso.time({ precision: z.TimePrecision.Minute }),
  clock: z.enum(['local', 'utc']),
  days: z
    .array(z.int().min(0).max(6))
    .transform(days => [...new Set(days)].sort()),
  onceDate: z.iso.date().nullable(),
  leadMinutes: z.int().min(LEAD_MINUTES_RANGE.min).max(LEAD_MINUTES_RANGE.max),
  action: z.enum(['notify', 'notifyAuto']),
  maxMinutes: z.int().min(MAX_MINUTES_RANGE.min).max(MAX_MINUTES_RANGE.max),
});

const recordSchema: z.ZodType<Timer> = timerSettingsSchema
  .extend({
    id: z.string(),
    enabled: z.boolean(),
    nextFireAt: z.iso.datetime().nullable(),
    notificationId: z.string().nullable(),
  })
  .refine(({ days, onceDate }) => onceDate !== null || days.length > 0);

/** Returns null for a damaged record. */
export function parseTimer(json: unknown): Timer | null {
  try {
    return recordSchema.parse(JSON.parse(String(json)));
  } catch {
    return null;
  }
}

/** Returns the editor's starting point for a new timer; the user enters the time. */
export function createDraftTimer(): Timer {
  return {
    id: uuid.v4(),
    label: '',
    timeOfDay: '',
    clock: 'local',
    days: [0, 1, 2, 3, 4, 5, 6],
    onceDate: null,
    leadMinutes: 5,
    action: 'notifyAuto',
    maxMinutes: 20,
    enabled: true,
    nextFireAt: null,
    notificationId: null,
  };
}
