'worklet';

import { computeMean } from '@utils/Statistics';

import { getLastLines, LEVEL_TOLERANCE_HZ } from './FrequencyTrack';
import { isFaxShift, MAX_SHIFT_HZ, MIN_SHIFT_HZ } from './LineProfile';
import type { SignalEvidence } from './SignalEvidence';

/** Echo moves a short pulse by up to 20 Hz, so a smaller excess is ignored. */
const MIN_WIDE_SHIFT_HZ = 825;
const MIN_WIDE_FRACTION = 0.7;
/** Text gives an occasional chance run, so wide runs must be frequent. */
const MIN_WIDE_FRAME_FRACTION = 0.25;
/** Ten seconds of phasing settle the shift, which is constant for a station. */
const MAX_MEASURED_COUNT = 100;

function measureShift({ lines, peaks, track }: SignalEvidence): number | null {
  const { modeHz, shiftsHz } = lines.profile;
  if (shiftsHz.length > 0) {
    return computeMean(shiftsHz);
  }
  // Shorter runs still give a peak; a track point must agree, or it may be a resonance.
  const shiftedPeak = peaks.find(
    peak =>
      isFaxShift(Math.abs(peak.frequencyHz - modeHz)) &&
      getLastLines(track, 1).some(
        point =>
          Math.abs(point.frequencyHz - peak.frequencyHz) <= LEVEL_TOLERANCE_HZ,
      ),
  );
  return shiftedPeak ? Math.abs(shiftedPeak.frequencyHz - modeHz) : null;
}

/** Creates an estimate of one station's distance from black to white, in Hz. */
export function createShiftEstimator(): (evidence: SignalEvidence) => number {
  let frameCount = 0;
  let measuredCount = 0;
  let wideCount = 0;
  let wideSumHz = 0;

  function addFrame(shiftHz: number | null): void {
    frameCount++;
    if (shiftHz === null) {
      return;
    }
    measuredCount++;
    if (shiftHz >= MIN_WIDE_SHIFT_HZ) {
      wideCount++;
      wideSumHz += shiftHz;
    }
  }

  return evidence => {
    if (evidence.lines.modeColor && measuredCount < MAX_MEASURED_COUNT) {
      addFrame(measureShift(evidence));
    }
    const isWide =
      wideCount > MIN_WIDE_FRACTION * measuredCount &&
      wideCount > MIN_WIDE_FRAME_FRACTION * frameCount;
    return isWide
      ? Math.min(wideSumHz / wideCount, MAX_SHIFT_HZ)
      : MIN_SHIFT_HZ;
  };
}
