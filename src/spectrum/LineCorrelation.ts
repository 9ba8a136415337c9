'worklet';

import { POINTS_PER_LINE } from './FrequencyTrack';

/** Steps much smaller than this, such as those of hum on a tone, score little. */
const STEP_FLOOR_HZ = 8;
/** A period of up to 0.36 s covers the idle patterns of teleprinters. */
const MAX_SHORT_LAG = 48;
const MIN_SHORT_LAG = 2;
const SHORT_PERIOD_RATIO = 0.9;

/**
 * Returns the t-statistic of the correlation between `stepsHz` and itself one
 * line earlier. Its standard deviation is about 1.3 for anything but a fax.
 */
export function measureLineCorrelation(stepsHz: number[]): number {
  const lag = POINTS_PER_LINE;
  const length = stepsHz.length;
  let sum = 0;
  let sumOfSquares = STEP_FLOOR_HZ ** 4 * (length + 1);
  for (let index = lag; index < length; index++) {
    const product = stepsHz[index] * stepsHz[index - lag];
    sum += product;
    sumOfSquares += product * product;
  }
  return sum / Math.sqrt(sumOfSquares);
}

function sumLagProducts(stepsHz: number[], lag: number): number {
  const length = stepsHz.length;
  let sum = 0;
  for (let index = POINTS_PER_LINE; index < length; index++) {
    sum += stepsHz[index] * stepsHz[index - lag];
  }
  return sum;
}

/** Detects a repeating pattern whose period merely divides the line period. */
export function hasShortPeriod(stepsHz: number[]): boolean {
  const threshold =
    SHORT_PERIOD_RATIO * sumLagProducts(stepsHz, POINTS_PER_LINE);
  for (let lag = MIN_SHORT_LAG; lag <= MAX_SHORT_LAG; lag++) {
    if (sumLagProducts(stepsHz, lag) >= threshold) {
      return true;
    }
  }
  return false;
}
