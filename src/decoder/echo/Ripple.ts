'worklet';

import { computeMedian } from '@utils/Statistics';

import type { BasebandBlock } from '../Baseband';

/**
 * Two periods of the 800 Hz beat between black and white. At this lag the
 * envelope of an echoed signal correlates with itself; that of noise does not.
 */
const RIPPLE_LAG_SAMPLES = 9;
/** Coprime with the periods of that beat and of the start and stop tones. */
const MEDIAN_STRIDE_SAMPLES = 17;

/** Statistics of the amplitude's relative deviation from its typical value. */
export interface RippleMeasurement {
  /** Mean absolute deviation: 0 for clean FM, about 0.4 for noise alone. */
  dispersion: number;
  /** Autocovariance at `RIPPLE_LAG_SAMPLES`: the variance that echo causes. */
  ripple: number;
}

/** Returns a median, which a static crash does not move. */
function estimateTypicalPower({ real, imaginary }: BasebandBlock): number {
  const powers: number[] = [];
  for (let index = 0; index < real.length; index += MEDIAN_STRIDE_SAMPLES) {
    powers.push(
      real[index] * real[index] + imaginary[index] * imaginary[index],
    );
  }
  return computeMedian(powers) + Number.MIN_VALUE;
}

export function measureRipple(block: BasebandBlock): RippleMeasurement {
  const { real, imaginary } = block;
  const lag = RIPPLE_LAG_SAMPLES;
  const length = real.length;
  const typicalPower = estimateTypicalPower(block);
  let sum = 0;
  let absoluteSum = 0;
  let productSum = 0;
  for (let first = 0; first < lag; first++) {
    let previous = 0;
    for (let index = first; index < length; index += lag) {
      const inPhase = real[index];
      const quadrature = imaginary[index];
      const power = inPhase * inPhase + quadrature * quadrature;
      const deviation = (power - typicalPower) / (power + typicalPower);
      sum += deviation;
      absoluteSum += deviation < 0 ? -deviation : deviation;
      productSum += deviation * previous;
      previous = deviation;
    }
  }
  return {
    dispersion: absoluteSum / length,
    ripple: productSum / length - (sum / length) ** 2,
  };
}
