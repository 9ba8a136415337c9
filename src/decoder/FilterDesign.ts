'worklet';

import { computeSum } from '@utils/Statistics';

export interface LowPassShape {
  /** The -6 dB frequency, in cycles per sample. */
  cutoff: number;
  tapCount: number;
  /** Kaiser window parameter: higher trades transition width for attenuation. */
  beta: number;
}

export interface PolyphaseShape {
  rateHz: number;
  cutoffHz: number;
  transitionHz: number;
}

/** Enough terms of the power series for 1e-6 accuracy up to an argument of 5. */
const BESSEL_TERM_COUNT = 12;
/** Kaiser's values for 54 dB of stopband attenuation. */
const POLYPHASE_BETA = 5;
const POLYPHASE_LENGTH_FACTOR = 3.2;
/** Keeps the error of rounding to the nearest phase below the stopband level. */
export const PHASE_COUNT = 256;

function computeBesselI0(argument: number): number {
  let term = 1;
  let sum = 1;
  for (let order = 1; order <= BESSEL_TERM_COUNT; order++) {
    const factor = argument / (2 * order);
    term *= factor * factor;
    sum += term;
  }
  return sum;
}

/**
 * Returns Kaiser-windowed sinc taps with unit DC gain, centered on the
 * fractional tap index `center`.
 */
export function designLowPass(
  { cutoff, tapCount, beta }: LowPassShape,
  center: number,
): Float64Array {
  const taps = new Float64Array(tapCount).map((_tap, index) => {
    const angle = 2 * Math.PI * cutoff * (index - center);
    const radius = (2 * (index - center)) / tapCount;
    const sinc = angle === 0 ? 1 : Math.sin(angle) / angle;
    return sinc * computeBesselI0(beta * Math.sqrt(1 - radius * radius));
  });
  const gain = computeSum(taps);
  return taps.map(tap => tap / gain);
}

/**
 * Returns low-pass filters of an even length n whose centers step evenly from
 * tap n / 2 - 1 to tap n / 2. Each tap is multiplied by `getModulation` of its
 * lag behind the center.
 */
export function designPolyphaseBank(
  { rateHz, cutoffHz, transitionHz }: PolyphaseShape,
  getModulation: (lagSeconds: number) => number = () => 1,
): Float64Array[] {
  const tapCount =
    2 * Math.ceil((POLYPHASE_LENGTH_FACTOR * rateHz) / transitionHz / 2);
  const shape = { cutoff: cutoffHz / rateHz, tapCount, beta: POLYPHASE_BETA };
  return Array.from({ length: PHASE_COUNT + 1 }, (_taps, phase) => {
    const center = tapCount / 2 - 1 + phase / PHASE_COUNT;
    return designLowPass(shape, center).map(
      (tap, index) => tap * getModulation((center - index) / rateHz),
    );
  });
}
