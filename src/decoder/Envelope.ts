'worklet';

import { MIN_POWER } from '@spectrum/Decibels';

import type { BasebandBlock } from './Baseband';

export interface Envelope {
  meanPower: number;
  /**
   * Variance of the power over its squared mean: 0 for clean FM, whatever the
   * picture, and 1 for Gaussian noise.
   */
  dispersion: number;
}

export function measureEnvelope({ real, imaginary }: BasebandBlock): Envelope {
  const sampleCount = real.length;
  let powerSum = 0;
  let squaredPowerSum = 0;
  for (let index = 0; index < sampleCount; index++) {
    const sampleReal = real[index];
    const sampleImaginary = imaginary[index];
    const power = sampleReal * sampleReal + sampleImaginary * sampleImaginary;
    powerSum += power;
    squaredPowerSum += power * power;
  }
  const meanPower = powerSum / sampleCount + MIN_POWER;
  const dispersion = squaredPowerSum / sampleCount / meanPower ** 2 - 1;
  return { meanPower, dispersion: Math.max(0, dispersion) };
}
