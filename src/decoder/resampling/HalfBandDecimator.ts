'worklet';

import { concatenateSamples } from './PolyphaseInput';

/**
 * Taps at distances 1, 3 and 5 from the center of an 11-tap equiripple
 * half-band filter: flat to 0.13 and 53 dB down from 0.37 of the input rate.
 */
const NEAR_TAP = 0.3023;
const MIDDLE_TAP = -0.0652;
const FAR_TAP = 0.014;
const RADIUS = 5;

/** Halves the sample rate at a fraction of the cost of the general resampler. */
export function createHalfBandDecimator(): (
  samples: Float32Array,
) => Float32Array {
  let pending: Float32Array = new Float32Array(RADIUS);

  return samples => {
    const input = concatenateSamples(pending, samples);
    const outputCount = Math.max(0, Math.ceil(input.length / 2) - RADIUS);
    const output = new Float32Array(outputCount);
    // The delay line is held in locals, which Hermes reads faster than arrays.
    let farBefore = input[0];
    let middleBefore = input[2];
    let nearBefore = input[4];
    let nearAfter = input[6];
    let middleAfter = input[8];
    for (
      let index = 0, center = RADIUS;
      index < outputCount;
      index++, center += 2
    ) {
      const farAfter = input[center + RADIUS];
      output[index] =
        0.5 * input[center] +
        NEAR_TAP * (nearBefore + nearAfter) +
        MIDDLE_TAP * (middleBefore + middleAfter) +
        FAR_TAP * (farBefore + farAfter);
      farBefore = middleBefore;
      middleBefore = nearBefore;
      nearBefore = nearAfter;
      nearAfter = middleAfter;
      middleAfter = farAfter;
    }
    pending = input.subarray(2 * outputCount);
    return output;
  };
}
