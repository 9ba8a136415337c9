import { z } from 'zod';

import { CENTER_HZ } from '@utils/FaxFormat';

/** Long wave to the top of short wave. */
const MIN_FREQUENCY_KHZ = 100;
const MAX_FREQUENCY_KHZ = 30000;

const FREQUENCY_PATTERN = /^(\d[\d.,]*?)[.,]?(khz|k|mhz|m|hz)?$/;
/** Digits grouped in threes, with an optional fraction: 12,750 or 12.750,0. */
const GROUPED_PATTERN = /^\d{1,3}([.,])\d{3}(\1\d{3})*((?!\1)[.,]\d+)?$/;

/** Returns NaN for text that is not a frequency. */
function parseKilohertz(text: string): number {
  const match = FREQUENCY_PATTERN.exec(text.replace(/\s/g, '').toLowerCase());
  if (!match) {
    return NaN;
  }
  const [, digits, unit = ''] = match;
  const isMegahertz = unit.startsWith('m');
  // "7.880" is 7880 kHz whether its point groups digits or marks megahertz.
  const separator = isMegahertz ? null : GROUPED_PATTERN.exec(digits)?.[1];
  const ungrouped = separator ? digits.split(separator).join('') : digits;
  const value = Number(ungrouped.replace(',', '.'));
  if (unit === 'hz') {
    return value / 1000;
  }
  const impliesMegahertz = unit === '' && value <= MAX_FREQUENCY_KHZ / 1000;
  return isMegahertz || impliesMegahertz ? value * 1000 : value;
}

/** Reads a typed frequency as kilohertz; empty text clears it. */
export const listedFrequencySchema = z
  .string()
  .transform(text => (text.trim() ? parseKilohertz(text) : null))
  .pipe(
    z
      .number('Type the frequency like 7880 or 7.88 MHz.')
      .min(MIN_FREQUENCY_KHZ, 'That is below the fax bands (100 kHz and up).')
      .max(MAX_FREQUENCY_KHZ, 'That is above the fax bands (up to 30 MHz).')
      .transform(frequencyKhz => Number(frequencyKhz.toFixed(2)))
      .nullable(),
  );

/** Schedules list the center of the signal; a USB dial shows the carrier. */
export function getDialFrequency(listedFrequencyKhz: number): number {
  return listedFrequencyKhz - CENTER_HZ / 1000;
}

export function formatFrequency(frequencyKhz: number): string {
  return `${frequencyKhz.toFixed(2).replace(/0$/, '')} kHz`;
}
