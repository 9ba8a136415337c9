'worklet';

import type { RippleMeasurement } from './Ripple';

/** An echo about 25 dB down, which leaves no visible ghost. */
const MIN_RIPPLE = 0.0015;
/** 1.5 standard errors of the ripple of noise, per squared deviation. */
const NOISE_RIPPLE_RATIO = 0.07;
/** Rates noise at 10 dB SNR like an echo about 18 dB down. */
const NOISE_DISTORTION_WEIGHT = 1.5;
/**
 * FM at about 3 dB SNR. A wrong estimate can turn ripple into noise, so an
 * output that deviates more shows no benefit.
 */
const MAX_OUTPUT_DEVIATION = 0.33;

export function hasEcho({ ripple, deviation }: RippleMeasurement): boolean {
  return ripple > MIN_RIPPLE + NOISE_RIPPLE_RATIO * deviation ** 2;
}

/**
 * The correct inverse can add noise. The cube lets it do so until the noise
 * nears the FM threshold, where it begins to do more harm than echo.
 */
function estimateDistortion({ ripple, deviation }: RippleMeasurement): number {
  return (
    Math.max(ripple, MIN_RIPPLE / 2) + NOISE_DISTORTION_WEIGHT * deviation ** 3
  );
}

/** Returns the share of the distortion that equalizing removed, -1 to 1. */
export function computeBenefit(
  input: RippleMeasurement,
  output: RippleMeasurement,
): number {
  const before = estimateDistortion(input);
  const after = estimateDistortion(output);
  const benefit = (before - after) / Math.max(before, after);
  return output.deviation > MAX_OUTPUT_DEVIATION
    ? Math.min(benefit, 0)
    : benefit;
}
