'worklet';

import type { SignalKind } from '@appTypes/Spectrum';
import { clamp } from '@utils/Numbers';
import { appendToHistory, computeMedian } from '@utils/Statistics';

/** Beyond this, the receiver's own filter cuts off the white tone. */
const MAX_OFFSET_HZ = 500;
/** In a picture, a larger offset is more likely gray that is taken for paper. */
const MAX_PICTURE_OFFSET_HZ = 350;
/** Two seconds of spectrum frames: the median ignores one second of outliers. */
const MEDIAN_ESTIMATE_COUNT = 21;
const MIN_ESTIMATE_COUNT = 3;
/** A larger error is a turned dial, not estimation noise, and is removed at once. */
const RETUNE_ERROR_HZ = 25;
/** A time constant of five seconds: jitter would show as horizontal bands. */
const MIN_SMOOTHING_GAIN = 0.02;

export interface TuningTracker {
  addEstimate(estimateHz: number, signal: SignalKind): void;
  getOffsetHz(): number;
}

/**
 * Smooths the spectrum analyzer's offset estimates. The analyzer reads the
 * signal before the tuning mixer, so there is no feedback loop to diverge.
 */
export function createTuningTracker(): TuningTracker {
  const estimatesHz: number[] = [];
  let offsetHz = 0;
  let averagedCount = 0;

  function addEstimate(estimateHz: number, signal: SignalKind): void {
    if (signal === 'picture' && Math.abs(estimateHz) > MAX_PICTURE_OFFSET_HZ) {
      return;
    }
    appendToHistory(estimatesHz, estimateHz, MEDIAN_ESTIMATE_COUNT);
    if (estimatesHz.length < MIN_ESTIMATE_COUNT) {
      return;
    }
    const errorHz = computeMedian(estimatesHz) - offsetHz;
    averagedCount = Math.abs(errorHz) > RETUNE_ERROR_HZ ? 1 : averagedCount + 1;
    offsetHz += errorHz * Math.max(MIN_SMOOTHING_GAIN, 1 / averagedCount);
  }

  return {
    addEstimate,
    getOffsetHz: () => clamp(offsetHz, -MAX_OFFSET_HZ, MAX_OFFSET_HZ),
  };
}
