'worklet';

import { PIXEL_RATE_HZ } from '@utils/FaxFormat';

import type { BasebandBlock } from '../Baseband';
import { designPolyphaseBank } from '../FilterDesign';
import { MAX_AUDIO_HZ } from './AudioRateConverter';
import { createResampler } from './Resampler';

/** The lower edge of a sideband receiver's audio. */
const MIN_AUDIO_HZ = 300;
const AUDIO_CENTER_HZ = (MIN_AUDIO_HZ + MAX_AUDIO_HZ) / 2;
/** The widest transition that keeps the edges of the audio band within 0.3 dB. */
const TRANSITION_HZ = 1200;

/**
 * Creates a complex band-pass (a Hilbert pair) that keeps the positive audio
 * frequencies, and computes its output only at the pixel rate.
 */
export function createAnalyticFilter(
  rateHz: number,
): (samples: Float32Array) => BasebandBlock {
  const [filterReal, filterImaginary] = [Math.cos, Math.sin].map(wave => {
    const bank = designPolyphaseBank(
      { rateHz, cutoffHz: PIXEL_RATE_HZ / 2, transitionHz: TRANSITION_HZ },
      // The factor 2 gives a full-scale sine wave the magnitude 1.
      lagSeconds => 2 * wave(2 * Math.PI * AUDIO_CENTER_HZ * lagSeconds),
    );
    return createResampler(rateHz, PIXEL_RATE_HZ, bank);
  });
  return samples => ({
    real: filterReal(samples),
    imaginary: filterImaginary(samples),
  });
}
