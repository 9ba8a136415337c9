'worklet';

import {
  DEVIATION_HZ,
  LINE_WIDTH_PIXELS,
  PIXEL_RATE_HZ,
} from '@utils/FaxFormat';
import { wrapSigned, wrapUnsigned } from '@utils/Numbers';
import { computeSum } from '@utils/Statistics';

import { mixDown } from '../Mixer';
import { type BasebandHistory, readBaseband } from '../SampleHistory';
import type { PhasingPattern } from './PhasingPulse';
import type { Point } from './SlopeFit';

/** How fast the phase of white runs away from the phase of black. */
const RADIANS_PER_SAMPLE = (4 * Math.PI * DEVIATION_HZ) / PIXEL_RATE_HZ;
/** The measured position repeats with this period: 2.26 pixels. */
const AMBIGUITY_SAMPLES = Math.PI / RADIANS_PER_SAMPLE;
/** Short enough for a tone that is 40 Hz from where it is expected. */
const WINDOW_SAMPLE_COUNT = 40;
/** Keeps the transition itself out of the windows. */
const GUARD_SAMPLE_COUNT = 4;
/** Low enough that one static crash cannot slip the unwrapping by a period. */
const UNWRAP_GAIN = 0.4;

/** Returns the phase of a tone in one window, extrapolated to `position`. */
function measureTonePhase(
  baseband: BasebandHistory,
  position: number,
  windowOffset: number,
  frequencyHz: number,
): number {
  const window = readBaseband(
    baseband,
    position + windowOffset,
    WINDOW_SAMPLE_COUNT,
  );
  mixDown(
    window,
    frequencyHz,
    (2 * Math.PI * frequencyHz * windowOffset) / PIXEL_RATE_HZ,
  );
  return Math.atan2(computeSum(window.imaginary), computeSum(window.real));
}

/**
 * FM is phase-continuous: a transition is where its two tones are in phase.
 * `direction` is 1 from black to white and -1 from white to black.
 */
function measureTransition(
  baseband: BasebandHistory,
  coarsePosition: number,
  direction: number,
  offsetHz: number,
): number {
  const position = Math.round(coarsePosition);
  const phaseBefore = measureTonePhase(
    baseband,
    position,
    -GUARD_SAMPLE_COUNT - WINDOW_SAMPLE_COUNT,
    offsetHz - direction * DEVIATION_HZ,
  );
  const phaseAfter = measureTonePhase(
    baseband,
    position,
    GUARD_SAMPLE_COUNT,
    offsetHz + direction * DEVIATION_HZ,
  );
  return (
    position + (direction * (phaseBefore - phaseAfter)) / RADIANS_PER_SAMPLE
  );
}

/**
 * Times the phasing line that begins near `edgePosition` from the carrier phase,
 * far more precisely in noise than its brightness allows. The result is
 * ambiguous and includes a constant of the channel, so it only gives the rate.
 */
export type CoherentTimer = (edgePosition: number) => number;

export function createCoherentTimer(
  baseband: BasebandHistory,
  { polarity, widthPixels, edgeFraction }: PhasingPattern,
  offsetHz: number,
): CoherentTimer {
  const startColumn = wrapUnsigned(
    -edgeFraction * widthPixels,
    LINE_WIDTH_PIXELS,
  );
  const endColumn = (1 - edgeFraction) * widthPixels;
  // An error in offsetHz cancels between the rise and the fall.
  return edgePosition =>
    (measureTransition(
      baseband,
      edgePosition + startColumn,
      polarity,
      offsetHz,
    ) +
      measureTransition(
        baseband,
        edgePosition + endColumn,
        -polarity,
        offsetHz,
      )) /
    2;
}

/** Resolves the ambiguity of positions (y) by line index (x) with a coarse rate. */
export function unwrapCoherentPositions(
  points: Point[],
  samplesPerLine: number,
): Point[] {
  let intercept = points[0].y - points[0].x * samplesPerLine;
  return points.map(({ x, y }) => {
    const expected = intercept + x * samplesPerLine;
    const error = wrapSigned(y - expected, AMBIGUITY_SAMPLES);
    intercept += UNWRAP_GAIN * error;
    return { x, y: expected + error };
  });
}
