'worklet';

import { convertPowerToDb, MIN_POWER } from '@spectrum/Decibels';
import { PIXEL_RATE_HZ } from '@utils/FaxFormat';
import { createFft } from '@utils/Fft';

import { createBasebandBlock, type BasebandBlock } from './Baseband';

/**
 * Returns each bin's fraction of the power of the samples from `startIndex`,
 * in order of frequency, with 0 Hz in the middle.
 */
export type Periodogram = (
  block: BasebandBlock,
  startIndex: number,
) => Float32Array;

/** `taper` weights the samples, which are zero-padded to `binCount`. */
export function createPeriodogram(
  taper: number[],
  binCount: number,
): Periodogram {
  const transform = createFft(binCount);
  const spectrum = createBasebandBlock(binCount);
  // Alternating signs move 0 Hz to the middle bin.
  const weights = taper.map((weight, index) => (index % 2 ? -weight : weight));

  return ({ real: inputReal, imaginary: inputImaginary }, startIndex) => {
    const { real, imaginary } = spectrum;
    const sampleCount = weights.length;
    let energy = MIN_POWER;
    for (let index = 0; index < sampleCount; index++) {
      const sampleReal = weights[index] * inputReal[startIndex + index];
      const sampleImaginary =
        weights[index] * inputImaginary[startIndex + index];
      real[index] = sampleReal;
      imaginary[index] = sampleImaginary;
      energy += sampleReal * sampleReal + sampleImaginary * sampleImaginary;
    }
    real.fill(0, sampleCount);
    imaginary.fill(0, sampleCount);
    transform(real, imaginary);
    const scale = 1 / (binCount * energy);
    const powers = new Float32Array(binCount);
    for (let bin = 0; bin < binCount; bin++) {
      powers[bin] =
        scale * (real[bin] * real[bin] + imaginary[bin] * imaginary[bin]);
    }
    return powers;
  };
}

export function getBinHz(bin: number, binCount: number): number {
  return (bin / binCount - 0.5) * PIXEL_RATE_HZ;
}

/** Refines the local maximum at `bin` by parabolic interpolation in decibels. */
export function findPeakHz(powers: Float32Array, bin: number): number {
  const lowerDb = convertPowerToDb(powers[bin - 1]);
  const upperDb = convertPowerToDb(powers[bin + 1]);
  const curvature = 2 * convertPowerToDb(powers[bin]) - lowerDb - upperDb;
  const offsetBins = curvature > 0 ? (upperDb - lowerDb) / (2 * curvature) : 0;
  return getBinHz(bin + offsetBins, powers.length);
}
