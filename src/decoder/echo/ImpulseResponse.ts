'worklet';

import { FRAME_SAMPLE_COUNT, type Frame } from './Frame';

/** 166 ms, in which a cabin's reverberation decays by about 50 dB. */
const ECHO_TAP_COUNT = 600;
/** Band limiting spreads the direct path over a few earlier taps. */
const PRECURSOR_TAP_COUNT = 4;
/** Each tap's power is averaged with this many neighbors on either side. */
const SMOOTHING_RADIUS_TAPS = 7;
/** No echo is this late, so these taps hold estimation noise alone. */
const NOISE_START_TAP = 1024;
const NOISE_END_TAP = 1998;
const SHRINK = 1;

function sumPower({ real, imaginary }: Frame, start: number, end: number) {
  const mask = FRAME_SAMPLE_COUNT - 1;
  let sum = 0;
  for (let tap = start; tap < end; tap++) {
    const index = tap & mask;
    sum += real[index] * real[index] + imaginary[index] * imaginary[index];
  }
  return sum;
}

/**
 * Zeroes the taps that a cabin cannot have, attenuates the others by their
 * share of estimation noise, and normalizes the result to unit energy.
 */
export function denoiseImpulseResponse(taps: Frame): void {
  const mask = FRAME_SAMPLE_COUNT - 1;
  const radius = SMOOTHING_RADIUS_TAPS;
  const noiseSum =
    (SHRINK *
      (sumPower(taps, NOISE_START_TAP, NOISE_END_TAP) * (2 * radius + 1))) /
    (NOISE_END_TAP - NOISE_START_TAP);
  const gains = new Float32Array(FRAME_SAMPLE_COUNT);
  for (let tap = -PRECURSOR_TAP_COUNT; tap < ECHO_TAP_COUNT; tap++) {
    const sum = sumPower(taps, tap - radius, tap + radius + 1);
    gains[tap & mask] = sum > noiseSum ? 1 - noiseSum / sum : 0;
  }
  const scale =
    1 / Math.sqrt(sumPower(taps, -PRECURSOR_TAP_COUNT, ECHO_TAP_COUNT));
  for (let index = 0; index <= mask; index++) {
    taps.real[index] *= scale * gains[index];
    taps.imaginary[index] *= scale * gains[index];
  }
}
