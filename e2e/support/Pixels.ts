import type { Locator } from '@playwright/test';

import { getRow } from '@picture/GrayImage';
import { LINE_WIDTH_PIXELS } from '@utils/FaxFormat';

import { decodePng } from '../../test/Charts';

/** Returns the screen's gray levels `offsetY` points below the center of `target`. */
export async function readScreenRow(target: Locator, offsetY = 0) {
  const image = decodePng(await target.screenshot());
  return [...getRow(image, Math.floor(image.height / 2) + offsetY)];
}

/** Returns the center of the dark pixels of a row, in chart columns at fit zoom. */
export async function findStripeColumn(target: Locator, offsetY = 0) {
  const row = await readScreenRow(target, offsetY);
  const isDark = (level: number) => level < 100;
  const center = (row.findIndex(isDark) + row.findLastIndex(isDark) + 1) / 2;
  return (center * LINE_WIDTH_PIXELS) / row.length;
}
