'worklet';

import { DEVIATION_HZ, PIXEL_RATE_HZ } from '@utils/FaxFormat';
import { computeSum } from '@utils/Statistics';

import { mixDown } from '../Mixer';
import type { BasebandHistory } from '../SampleHistory';

/** How fast the phase of white runs away from the phase of black. */
const RADIANS_PER_SAMPLE = (4 * Math.PI * DEVIATION_HZ) / PIXEL_RATE_HZ;
/** The measured position repeats with this period: 2.26 pixels. */
export const COHERENT_PERIOD_SAMPLES = Math.PI / RADIANS_PER_SAMPLE;
/** Short enough for a tone that is 40 Hz from where it is expected. */
const WINDOW_SAMPLE_COUNT = 40;
/** Keeps the transition itself out of the windows. */
const GUARD_SAMPLE_COUNT = 4;

/** Returns the phase of a tone in one window, extrapolated to `position`. */
function measureTonePhase(
  baseband: BasebandHistory,
  position: number,
  windowOffset: number,
  frequencyHz: number,
): number {
  const start = position + windowOffset;
  const window = {
    real: baseband.real.readSamples(start, WINDOW_SAMPLE_COUNT),
    imaginary: baseband.imaginary.readSamples(start, WINDOW_SAMPLE_COUNT),
  };
  mixDown(
    window,
    frequencyHz,
    (2 * Math.PI * frequencyHz * windowOffset) / PIXEL_RATE_HZ,
  );
  return Math.atan2(computeSum(window.imaginary), computeSum(window.real));
}

/** FM is phase-continuous: a transition is where its two tones are in phase. */
function measureTransition(
  baseband: BasebandHistory,
  coarsePosition: number,
  direction: 1 | -1,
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
 * Times the midpoint of a rise and a fall from the carrier phase, ten times more
 * precisely in noise than their brightness allows; a tuning error cancels
 * between the two. The result is only known modulo `COHERENT_PERIOD_SAMPLES`
 * and includes a constant of the channel, so it serves for the line rate alone.
 */
export function measureCoherentPosition(
  baseband: BasebandHistory,
  risePosition: number,
  fallPosition: number,
  offsetHz: number,
): number {
  return (
    (measureTransition(baseband, risePosition, 1, offsetHz) +
      measureTransition(baseband, fallPosition, -1, offsetHz)) /
    2
  );
}
