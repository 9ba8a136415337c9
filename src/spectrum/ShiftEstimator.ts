'worklet';

import { computeMean } from '@utils/Statistics';

import { isFaxShift, MAX_SHIFT_HZ, MIN_SHIFT_HZ } from './LineProfile';
import type { SignalEvidence } from './SignalEvidence';

/** Echo moves a short pulse by up to 20 Hz, so a smaller excess is not believed. */
const MIN_WIDE_SHIFT_HZ = 825;
const MIN_WIDE_FRACTION = 0.7;
/** Text gives an occasional chance run, so wide runs must be frequent or many. */
const MIN_WIDE_FRAME_FRACTION = 0.25;
const CONCLUSIVE_WIDE_FRAME_COUNT = 100;

/** Prefers the track, which echo disturbs less; short black runs only give a peak. */
function measureShift({ lines, peaks }: SignalEvidence): number | undefined {
  const { modeHz, shiftsHz } = lines.profile;
  return shiftsHz.length > 0
    ? computeMean(shiftsHz)
    : peaks.map(peak => Math.abs(peak.frequencyHz - modeHz)).find(isFaxShift);
}

/** Creates an estimate of one station's distance from black to white, in Hz. */
export function createShiftEstimator(): (evidence: SignalEvidence) => number {
  let frameCount = 0;
  let measuredCount = 0;
  let wideCount = 0;
  let wideSumHz = 0;

  function addFrame(shiftHz: number | undefined): void {
    frameCount++;
    if (shiftHz === undefined) {
      return;
    }
    measuredCount++;
    if (shiftHz >= MIN_WIDE_SHIFT_HZ) {
      wideCount++;
      wideSumHz += shiftHz;
    }
  }

  return evidence => {
    if (evidence.lines.modeColor) {
      addFrame(measureShift(evidence));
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
