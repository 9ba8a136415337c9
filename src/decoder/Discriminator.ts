'worklet';

import { DEVIATION_HZ, PIXEL_RATE_HZ } from '@utils/FaxFormat';

import type { BasebandBlock } from './Baseband';

const BRIGHTNESS_PER_RADIAN = PIXEL_RATE_HZ / (4 * Math.PI * DEVIATION_HZ);

/**
 * Writes the phase step from sample i - 1 to sample i into `brightness[i]`,
 * scaled so that black is 0 and white is 1. The result is not clamped.
 */
export type Discriminator = (
  block: BasebandBlock,
  brightness: Float32Array,
) => void;

export function createDiscriminator(): Discriminator {
  let lastReal = 0;
  let lastImaginary = 0;

  return ({ real, imaginary }, brightness) => {
    const { atan2 } = Math;
    const sampleCount = real.length;
    let previousReal = lastReal;
    let previousImaginary = lastImaginary;
    for (let index = 0; index < sampleCount; index++) {
      const currentReal = real[index];
      const currentImaginary = imaginary[index];
      const phaseStep = atan2(
        currentImaginary * previousReal - currentReal * previousImaginary,
        currentReal * previousReal + currentImaginary * previousImaginary,
      );
      brightness[index] = 0.5 + phaseStep * BRIGHTNESS_PER_RADIAN;
      previousReal = currentReal;
      previousImaginary = currentImaginary;
    }
    lastReal = previousReal;
    lastImaginary = previousImaginary;
  };
}
