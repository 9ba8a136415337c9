'worklet';

import { PIXEL_RATE_HZ } from '@utils/FaxFormat';

import { type BasebandBlock, createBasebandBlock } from '../Baseband';
import { designPolyphaseBank, PHASE_COUNT } from '../FilterDesign';
import { createPolyphaseInput } from './PolyphaseInput';

/** The middle of a sideband receiver's audio, 300 to 3000 Hz. */
const AUDIO_CENTER_HZ = 1650;
/**
 * About the center: the shortest filter that is flat within 0.5 dB over the
 * audio band and rejects the mirror image of everything above 950 Hz.
 */
const SHAPE = { cutoffHz: 1850, transitionHz: 1500 };

/**
 * Creates a complex band-pass (a Hilbert pair) that keeps the positive audio
 * frequencies, and computes its output only at the pixel rate.
 */
export function createAnalyticFilter(
  rateHz: number,
): (samples: Float32Array) => BasebandBlock {
  const [realBank, imaginaryBank] = [Math.cos, Math.sin].map(wave =>
    designPolyphaseBank(
      { ...SHAPE, rateHz },
      // The factor 2 gives a full-scale sine wave the magnitude 1.
      lagSeconds => 2 * wave(2 * Math.PI * AUDIO_CENTER_HZ * lagSeconds),
    ),
  );
  const readInput = createPolyphaseInput(
    rateHz,
    PIXEL_RATE_HZ,
    realBank[0].length,
  );

  return samples => {
    const tapCount = realBank[0].length;
    const { input, startPosition, outputCount } = readInput(samples);
    const { real, imaginary } = createBasebandBlock(outputCount);
    for (let index = 0; index < outputCount; index++) {
      const exactStart = (startPosition + index * rateHz) / PIXEL_RATE_HZ;
      const start = exactStart | 0;
      const phase = ((exactStart - start) * PHASE_COUNT + 0.5) | 0;
      const realTaps = realBank[phase];
      const imaginaryTaps = imaginaryBank[phase];
      let realSum = 0;
      let imaginarySum = 0;
      for (let tap = 0; tap < tapCount; tap++) {
        const sample = input[start + tap];
        realSum += realTaps[tap] * sample;
        imaginarySum += imaginaryTaps[tap] * sample;
      }
      real[index] = realSum;
      imaginary[index] = imaginarySum;
    }
    return { real, imaginary };
  };
}
