import { z } from 'zod';

import type { FaxImage } from '@appTypes/FaxImage';
import { DEFAULT_RENDER_OPTIONS } from '@picture/Render';
import { formatLocalTime } from '@utils/Dates';
import {
  INDEX_OF_COOPERATION,
  LINE_WIDTH_PIXELS,
  LINES_PER_MINUTE,
  MAX_GRAY_LEVEL,
  MAX_LINE_COUNT,
} from '@utils/FaxFormat';

import { getRawFileName } from './ChartFileNames';

const recordSchema: z.ZodType<FaxImage> = z.object({
  id: z.string(),
  status: z.enum(['unsaved', 'saved', 'deleted']),
  createdAt: z.iso.datetime(),
  finishedAt: z.iso.datetime().nullable(),
  title: z.string(),
  mode: z.enum(['manual', 'auto']),
  lpm: z.number(),
  ioc: z.number(),
  lineWidth: z.number(),
  lineCount: z.int().min(0).max(MAX_LINE_COUNT),
  rawFileUri: z.string(),
  pngUri: z.string().nullable(),
  thumbUri: z.string().nullable(),
  alignment: z.array(
    z.object({
      firstLine: z.number(),
      offsetPixels: z.number(),
      slantPerKLines: z.number(),
    }),
  ),
  startColumn: z.number(),
  slantPerKLines: z.number(),
  bwEnabled: z.boolean(),
  bwThreshold: z.number().min(0).max(MAX_GRAY_LEVEL),
  inverted: z.boolean(),
  rotationDegrees: z.literal([0, 90, 180, 270]),
  endReason: z
    .enum([
      'stopTone',
      'user',
      'maxLines',
      'timer',
      'interrupted',
      'nextChart',
      'signalLost',
    ])
    .nullable(),
  needsAlignment: z.boolean(),
  timerId: z.string().nullable(),
  frequencyNote: z.string(),
});

/** Returns null for a damaged record. */
export function parseRecord(json: unknown): FaxImage | null {
  try {
    return recordSchema.parse(JSON.parse(String(json)));
  } catch {
    return null;
  }
}

export function createRecord(id: string, createdAt: Date): FaxImage {
  return {
    ...DEFAULT_RENDER_OPTIONS,
    id,
    status: 'unsaved',
    createdAt: createdAt.toISOString(),
    finishedAt: null,
    title: `Fax ${formatLocalTime(createdAt, 'yyyy-MM-dd HH:mm')}`,
    mode: 'auto',
    lpm: LINES_PER_MINUTE,
    ioc: INDEX_OF_COOPERATION,
    lineWidth: LINE_WIDTH_PIXELS,
    lineCount: 0,
    rawFileUri: getRawFileName(id),
    pngUri: null,
    thumbUri: null,
    endReason: null,
    needsAlignment: false,
    timerId: null,
    frequencyNote: '',
  };
}
