'worklet';

import { computeMean } from '@utils/Statistics';

import { MAX_SHIFT_HZ, MIN_SHIFT_HZ } from './LineProfile';
import type { LineStructure } from './LineStructure';

/** Echo moves a short pulse by up to 20 Hz, so a smaller excess is not believed. */
const MIN_WIDE_SHIFT_HZ = 825;
const MIN_WIDE_FRACTION = 0.7;
/** Text gives an occasional chance run, so wide runs must be frequent or many. */
const MIN_WIDE_FRAME_FRACTION = 0.25;
const CONCLUSIVE_WIDE_FRAME_COUNT = 100;

/** Creates an estimate of one station's distance from black to white, in Hz. */
export function createShiftEstimator(): (lines: LineStructure) => number {
  let frameCount = 0;
  let measuredCount = 0;
  let wideCount = 0;
  let wideSumHz = 0;

  return ({ modeColor, profile }) => {
    if (modeColor) {
      frameCount++;
    }
    if (modeColor && profile.shiftsHz.length > 0) {
      const shiftHz = computeMean(profile.shiftsHz);
      measuredCount++;
      if (shiftHz >= MIN_WIDE_SHIFT_HZ) {
        wideCount++;
        wideSumHz += shiftHz;
      }
    }
    const isWide =
      wideCount > MIN_WIDE_FRACTION * measuredCount &&
      wideCount >
        Math.min(
          MIN_WIDE_FRAME_FRACTION * frameCount,
          CONCLUSIVE_WIDE_FRAME_COUNT,
        );
    return isWide
      ? Math.min(wideSumHz / wideCount, MAX_SHIFT_HZ)
      : MIN_SHIFT_HZ;
  };
}
