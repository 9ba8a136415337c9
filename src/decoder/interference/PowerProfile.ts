'worklet';

import type { BasebandBlock } from '../Baseband';

/** Smoothed power of each sample of a window. */
export interface PowerProfile {
  total: Float32Array;
  /** Outside the fax band, scaled so that white noise matches `total`. */
  outOfBand: Float32Array;
}

/**
 * Symmetric 5-tap band-stop filter with unit noise gain. Its zeros, 230 and
 * 490 Hz each side of the center, reject every gray level by 35 dB or more.
 */
const CENTER_TAP = 0.687;
const INNER_TAP = -0.49;
const OUTER_TAP = 0.155;

/** The total must resolve the shortest crashes, about 4 samples. */
const TOTAL_SMOOTHING_GAIN = 0.7;
/** The narrower out-of-band signal fluctuates more, so it is averaged longer. */
const OUT_OF_BAND_SMOOTHING_GAIN = 0.5;

/** Zero-phase smoothing: a one-pole filter run forward, then backward. */
function smoothInPlace(values: Float32Array, gain: number): void {
  const valueCount = values.length;
  let average = values[0];
  for (let index = 0; index < valueCount; index++) {
    average += gain * (values[index] - average);
    values[index] = average;
  }
  for (let index = valueCount - 1; index >= 0; index--) {
    average += gain * (values[index] - average);
    values[index] = average;
  }
}

function addComponentPower(
  component: Float32Array,
  { total, outOfBand }: PowerProfile,
): void {
  const endIndex = component.length - 2;
  for (let index = 2; index < endIndex; index++) {
    const sample = component[index];
    const filtered =
      CENTER_TAP * sample +
      INNER_TAP * (component[index - 1] + component[index + 1]) +
      OUTER_TAP * (component[index - 2] + component[index + 2]);
    total[index] += sample * sample;
    outOfBand[index] += filtered * filtered;
  }
}

/** Fills `profile`; a few samples at each end of `window` read too low. */
export function measurePowerProfile(
  window: BasebandBlock,
  profile: PowerProfile,
): void {
  profile.total.fill(0);
  profile.outOfBand.fill(0);
  addComponentPower(window.real, profile);
  addComponentPower(window.imaginary, profile);
  smoothInPlace(profile.total, TOTAL_SMOOTHING_GAIN);
  smoothInPlace(profile.outOfBand, OUT_OF_BAND_SMOOTHING_GAIN);
}
