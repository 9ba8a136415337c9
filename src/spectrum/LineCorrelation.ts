'worklet';

import { POINTS_PER_LINE, type TrackPoint } from './FrequencyTrack';

/** Detail much weaker than this, such as hum on a tone, scores little. */
const DETAIL_FLOOR_HZ = 4;
/** Periods of up to 0.36 s cover the characters and idle patterns of teleprinters. */
const MIN_SHORT_LAG = 2;
const MAX_SHORT_LAG = 48;
/** Below 1, as a short period is rarely a whole number of points. */
const SHORT_PERIOD_RATIO = 0.7;

/**
 * Returns the t-statistic of the correlation between `track` and itself one
 * line earlier. Its standard deviation is about 1.3 for an unrelated signal.
 */
export function measureLineCorrelation(track: TrackPoint[]): number {
  const lag = POINTS_PER_LINE;
  const length = track.length;
  let sum = 0;
  let sumOfSquares = DETAIL_FLOOR_HZ ** 4 * length;
  for (let index = lag; index < length; index++) {
    const product = track[index].detailHz * track[index - lag].detailHz;
    sum += product;
    sumOfSquares += product * product;
  }
  return sum / Math.sqrt(sumOfSquares);
}

function sumLagProducts(track: TrackPoint[], lag: number): number {
  const length = track.length;
  let sum = 0;
  for (let index = POINTS_PER_LINE; index < length; index++) {
    sum += track[index].detailHz * track[index - lag].detailHz;
  }
  return sum;
}

/** Detects a repeating pattern whose period merely divides the line period. */
export function hasShortPeriod(track: TrackPoint[]): boolean {
  const threshold = SHORT_PERIOD_RATIO * sumLagProducts(track, POINTS_PER_LINE);
  for (let lag = MIN_SHORT_LAG; lag <= MAX_SHORT_LAG; lag++) {
    if (sumLagProducts(track, lag) >= threshold) {
      return true;
    }
  }
  return false;
}
