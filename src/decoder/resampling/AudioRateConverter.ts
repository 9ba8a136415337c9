'worklet';

import { designPolyphaseBank } from '../FilterDesign';
import { createHalfBandDecimator } from './HalfBandDecimator';
import { createResampler, type RateConverter } from './Resampler';

/** The upper edge of a sideband receiver's audio. */
export const MAX_AUDIO_HZ = 3000;
/** Below this output rate the half-band filter's aliases reach the audio band. */
const MIN_HALVED_RATE_HZ = 11025;
/** Bounds the filter length for rates that barely hold the audio band. */
const MIN_TRANSITION_HZ = 600;

/** Converts between any two rates, preserving audio up to `MAX_AUDIO_HZ`. */
export function createAudioRateConverter(
  inputRateHz: number,
  outputRateHz: number,
): RateConverter {
  const converters: RateConverter[] = [];
  let rateHz = inputRateHz;
  while (rateHz / 2 >= Math.max(outputRateHz, MIN_HALVED_RATE_HZ)) {
    converters.push(createHalfBandDecimator());
    rateHz /= 2;
  }
  if (rateHz !== outputRateHz) {
    const lowerRateHz = Math.min(rateHz, outputRateHz);
    const bank = designPolyphaseBank({
      rateHz,
      cutoffHz: lowerRateHz / 2,
      transitionHz: Math.max(MIN_TRANSITION_HZ, lowerRateHz - 2 * MAX_AUDIO_HZ),
    });
    converters.push(createResampler(rateHz, outputRateHz, bank));
  }
  return samples =>
    converters.reduce((converted, convert) => convert(converted), samples);
}
