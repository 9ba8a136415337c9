'worklet';

import { clamp } from '@utils/Numbers';

import {
  createSymmetricFilter,
  SYMMETRIC_FILTER_DELAY_SAMPLE_COUNT,
  type SymmetricTaps,
} from './SymmetricFilter';

/** The strongest smoothing: a two-pixel line keeps 70% of its contrast. */
const NOISY = { snrDb: 12, near: 0.27, middle: 0.04, far: -0.02 };
/** 4 dB down at a quarter of the pixel rate, with a null at half of it. */
const TYPICAL = { snrDb: 25, near: 0.29, middle: -0.03, far: -0.04 };
/** Restores the detail that the receiver's filter and the channel filter cut. */
const CLEAN = { snrDb: 34, near: -0.03, middle: -0.05, far: 0 };
const BYPASS_TAPS = { near: 0, middle: 0, far: 0 };
/** Per block: a time constant of 1.4 s, so that sharpness changes gradually. */
const SNR_SMOOTHING_GAIN = 0.05;

export interface VideoFilter {
  delaySampleCount: number;
  processBlock(brightness: Float32Array, snrDb: number | null): void;
  /** Delays `brightness` by `delaySampleCount` without filtering it. */
  bypassBlock(brightness: Float32Array): void;
}

function interpolateTaps(snrDb: number): SymmetricTaps {
  const low = snrDb < TYPICAL.snrDb ? NOISY : TYPICAL;
  const high = snrDb < TYPICAL.snrDb ? TYPICAL : CLEAN;
  const weight = clamp((snrDb - low.snrDb) / (high.snrDb - low.snrDb), 0, 1);
  return {
    near: low.near + weight * (high.near - low.near),
    middle: low.middle + weight * (high.middle - low.middle),
    far: low.far + weight * (high.far - low.far),
  };
}

/**
 * The post-detection filter. A discriminator's noise rises with frequency while
 * a picture's detail falls, so the best bandwidth depends on the SNR.
 */
export function createVideoFilter(): VideoFilter {
  const filterSamples = createSymmetricFilter();
  let smoothedSnrDb = CLEAN.snrDb;

  return {
    delaySampleCount: SYMMETRIC_FILTER_DELAY_SAMPLE_COUNT,
    processBlock(brightness, snrDb) {
      if (snrDb !== null) {
        smoothedSnrDb += SNR_SMOOTHING_GAIN * (snrDb - smoothedSnrDb);
      }
      filterSamples(brightness, interpolateTaps(smoothedSnrDb));
    },
    bypassBlock: brightness => filterSamples(brightness, BYPASS_TAPS),
  };
}
