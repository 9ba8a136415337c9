'worklet';

import { PIXEL_RATE_HZ } from './FaxFormat';

/** Amplitude of the fundamental of a square wave between 0 and 1. */
const SQUARE_WAVE_FUNDAMENTAL = 2 / Math.PI;

/**
 * Returns the amplitude of the `toneHz` component of `brightness` (Goertzel),
 * where a full black and white square wave is 1.
 */
export function measureToneStrength(
  brightness: Float32Array,
  toneHz: number,
): number {
  const coefficient = 2 * Math.cos((2 * Math.PI * toneHz) / PIXEL_RATE_HZ);
  const sampleCount = brightness.length;
  let last = 0;
  let beforeLast = 0;
  for (let index = 0; index < sampleCount; index++) {
    const current = brightness[index] - 0.5 + coefficient * last - beforeLast;
    beforeLast = last;
    last = current;
  }
  const power = last ** 2 + beforeLast ** 2 - coefficient * last * beforeLast;
  return (2 * Math.sqrt(power)) / sampleCount / SQUARE_WAVE_FUNDAMENTAL;
}
