'worklet';

import { MIN_POWER } from '@spectrum/Decibels';

import type { BasebandBlock } from '../Baseband';

export interface AmplitudeStatistics {
  mean: number;
  /** The variance over the squared mean. */
  relativeVariance: number;
}

/**
 * Scales each sample to magnitude 1, in place. Returns the statistics of the
 * former magnitudes under `weights`, which must sum to 1.
 */
export function limitAmplitude(
  { real, imaginary }: BasebandBlock,
  weights: number[],
): AmplitudeStatistics {
  const { sqrt } = Math;
  const minPower = MIN_POWER;
  const sampleCount = real.length;
  let mean = 0;
  let meanPower = 0;
  for (let index = 0; index < sampleCount; index++) {
    const sampleReal = real[index];
    const sampleImaginary = imaginary[index];
    const power =
      sampleReal * sampleReal + sampleImaginary * sampleImaginary + minPower;
    const magnitude = sqrt(power);
    const weight = weights[index];
    real[index] = sampleReal / magnitude;
    imaginary[index] = sampleImaginary / magnitude;
    mean += weight * magnitude;
    meanPower += weight * power;
  }
  return { mean, relativeVariance: meanPower / mean ** 2 - 1 };
}
