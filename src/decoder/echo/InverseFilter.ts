'worklet';

import { CENTER_HZ } from '@utils/FaxFormat';
import { clamp } from '@utils/Numbers';

import { FRAME_SAMPLE_COUNT, type Frame, getAudioFrequencyHz } from './Frame';

/** Engine rumble lies below the fax and would dominate the envelope. */
const STOPBAND_EDGE_HZ = 500;
const PASSBAND_EDGE_HZ = 900;
/** Limits the gain in a null of the channel to 14 dB. */
const REGULARIZATION = 0.01;
/** Beyond this distance from the center, gain amplifies mostly noise. */
const SIGNAL_HALF_BANDWIDTH_HZ = 900;

export function createPassbandGains(): Float32Array {
  return new Float32Array(FRAME_SAMPLE_COUNT).map((_gain, bin) =>
    clamp(
      (getAudioFrequencyHz(bin) - STOPBAND_EDGE_HZ) /
        (PASSBAND_EDGE_HZ - STOPBAND_EDGE_HZ),
      0,
      1,
    ),
  );
}

/**
 * Returns a function that divides `spectrum` by `response` into `quotient`,
 * regularized, and scaled for the unscaled inverse FFT.
 */
export function createInverseFilter() {
  const passbandGains = createPassbandGains();
  const regularizations = passbandGains.map((_gain, bin) => {
    const distance =
      (getAudioFrequencyHz(bin) - CENTER_HZ) / SIGNAL_HALF_BANDWIDTH_HZ;
    return REGULARIZATION * (1 + distance ** 4);
  });
  return (spectrum: Frame, response: Frame, quotient: Frame) => {
    const size = FRAME_SAMPLE_COUNT;
    for (let bin = 0; bin < size; bin++) {
      const real = response.real[bin];
      const imaginary = response.imaginary[bin];
      const scale =
        passbandGains[bin] /
        (size * (real * real + imaginary * imaginary + regularizations[bin]));
      quotient.real[bin] =
        scale *
        (spectrum.real[bin] * real + spectrum.imaginary[bin] * imaginary);
      quotient.imaginary[bin] =
        scale *
        (spectrum.imaginary[bin] * real - spectrum.real[bin] * imaginary);
    }
  };
}
