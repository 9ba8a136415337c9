'worklet';

import { computeMedian } from '@utils/Statistics';

import type { BasebandBlock } from '../Baseband';

/**
 * About a period of the 800 Hz beat between black and white. At this lag the
 * envelope of an echoed signal correlates with itself; that of noise does not.
 */
const LAG_SAMPLE_COUNT = 5;
/** Not a multiple of the period of that beat, or of the start or stop tone. */
const MEDIAN_STRIDE_SAMPLE_COUNT = 23;

/** Statistics of the amplitude's relative deviation from its median. */
export interface RippleMeasurement {
  /** Mean absolute value: 0 for clean FM, about 0.43 for noise alone. */
  deviation: number;
  /** Autocovariance at `LAG_SAMPLE_COUNT`: the variance that echo causes. */
  ripple: number;
}

function estimateMedianPower({ real, imaginary }: BasebandBlock): number {
  const powers: number[] = [];
  for (
    let index = 0;
    index < real.length;
    index += MEDIAN_STRIDE_SAMPLE_COUNT
  ) {
    powers.push(
      real[index] * real[index] + imaginary[index] * imaginary[index],
    );
  }
  return computeMedian(powers);
}

export function measureRipple(block: BasebandBlock): RippleMeasurement {
  const { real, imaginary } = block;
  const lag = LAG_SAMPLE_COUNT;
  const sampleCount = real.length;
  const medianPower = estimateMedianPower(block);
  let sum = 0;
  let absoluteSum = 0;
  let productSum = 0;
  for (let startIndex = 0; startIndex < lag; startIndex++) {
    let previous = 0;
    for (let index = startIndex; index < sampleCount; index += lag) {
      const sampleReal = real[index];
      const sampleImaginary = imaginary[index];
      const power = sampleReal * sampleReal + sampleImaginary * sampleImaginary;
      // Bounded by 1, and 0 where blanked, so that static crashes count little.
      const deviation =
        power === 0 ? 0 : (power - medianPower) / (power + medianPower);
      sum += deviation;
      absoluteSum += deviation < 0 ? -deviation : deviation;
      productSum += deviation * previous;
      previous = deviation;
    }
  }
  return {
    deviation: absoluteSum / sampleCount,
    ripple: productSum / sampleCount - (sum / sampleCount) ** 2,
  };
}
