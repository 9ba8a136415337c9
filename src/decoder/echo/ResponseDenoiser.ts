'worklet';

import type { Fft } from '@utils/Fft';
import { computeMean, computeSum } from '@utils/Statistics';

import type { BasebandBlock } from '../Baseband';
import type { Spectrum } from './Frame';

/** 166 ms, in which a cabin's reverberation decays by about 50 dB. */
const ECHO_TAP_COUNT = 600;
/**
 * Band limiting spreads the direct path over earlier taps. Allowing only a few
 * holds it near tap 0, which bounds the sideways drift of the picture.
 */
const PRECURSOR_TAP_COUNT = 2;
/** Each tap's power is averaged with this many neighbors on either side. */
const SMOOTHING_RADIUS_TAPS = 7;
/** No echo is this late, so these taps hold estimation noise alone. */
const NOISE_START_TAP = 1400;
const NOISE_TAP_COUNT = 512;

/** Negative taps lie at the end of the frame. */
function listTapPowers(
  { real, imaginary }: BasebandBlock,
  startTap: number,
  tapCount: number,
): number[] {
  const frameLength = real.length;
  const powers: number[] = [];
  for (let offset = 0; offset < tapCount; offset++) {
    const index = (startTap + offset + frameLength) % frameLength;
    powers[offset] =
      real[index] * real[index] + imaginary[index] * imaginary[index];
  }
  return powers;
}

/** Returns a Wiener gain for each tap from `-PRECURSOR_TAP_COUNT` on. */
function computeTapGains(taps: BasebandBlock): number[] {
  const windowLength = 2 * SMOOTHING_RADIUS_TAPS + 1;
  const gainCount = PRECURSOR_TAP_COUNT + ECHO_TAP_COUNT;
  const noiseSum =
    windowLength *
    computeMean(listTapPowers(taps, NOISE_START_TAP, NOISE_TAP_COUNT));
  const powers = listTapPowers(
    taps,
    -PRECURSOR_TAP_COUNT - SMOOTHING_RADIUS_TAPS,
    gainCount + windowLength,
  );
  const gains: number[] = [];
  let powerSum = computeSum(powers.slice(0, windowLength));
  for (let index = 0; index < gainCount; index++) {
    gains[index] = powerSum > noiseSum ? 1 - noiseSum / powerSum : 0;
    powerSum += powers[index + windowLength] - powers[index];
  }
  return gains;
}

/**
 * Returns a function that replaces a frequency response with that of a
 * plausible cabin: causal, short, and without the taps that are mostly noise.
 */
export function createResponseDenoiser(fft: Fft): (response: Spectrum) => void {
  return response => {
    const { real, imaginary } = response;
    const frameLength = real.length;
    fft(imaginary, real);
    computeTapGains(response).forEach((gain, offset) => {
      const index = (offset - PRECURSOR_TAP_COUNT + frameLength) % frameLength;
      real[index] *= gain / frameLength;
      imaginary[index] *= gain / frameLength;
    });
    real.fill(0, ECHO_TAP_COUNT, -PRECURSOR_TAP_COUNT);
    imaginary.fill(0, ECHO_TAP_COUNT, -PRECURSOR_TAP_COUNT);
    fft(real, imaginary);
  };
}
