'worklet';

import { designPolyphaseBank, PHASE_COUNT } from '../FilterDesign';
import { createPolyphaseInput } from './PolyphaseInput';
import { createSplineDecimator } from './SplineDecimator';

/** The upper edge of a sideband receiver's audio. */
const MAX_AUDIO_HZ = 3000;
/** Below this output rate the spline rejects aliases too weakly. */
const MIN_SPLINE_RATE_HZ = 11025;
/** Bounds the filter length for rates that barely hold the audio band. */
const MIN_TRANSITION_HZ = 600;

/**
 * Output sample 0 is simultaneous with input sample 0, and the output does not
 * depend on how the input is split into buffers.
 */
export type Resampler = (samples: Float32Array) => Float32Array;

function createPolyphaseResampler(
  inputRateHz: number,
  outputRateHz: number,
): Resampler {
  if (inputRateHz === outputRateHz) {
    return samples => samples;
  }
  const lowerRateHz = Math.min(inputRateHz, outputRateHz);
  const bank = designPolyphaseBank({
    rateHz: inputRateHz,
    cutoffHz: lowerRateHz / 2,
    transitionHz: Math.max(MIN_TRANSITION_HZ, lowerRateHz - 2 * MAX_AUDIO_HZ),
  });
  const readInput = createPolyphaseInput(
    inputRateHz,
    outputRateHz,
    bank[0].length,
  );

  return samples => {
    const tapCount = bank[0].length;
    const { input, startPosition, outputCount } = readInput(samples);
    const output = new Float32Array(outputCount);
    for (let index = 0; index < outputCount; index++) {
      const exactStart = (startPosition + index * inputRateHz) / outputRateHz;
      const start = exactStart | 0;
      const taps = bank[((exactStart - start) * PHASE_COUNT + 0.5) | 0];
      let sum = 0;
      for (let tap = 0; tap < tapCount; tap++) {
        sum += taps[tap] * input[start + tap];
      }
      output[index] = sum;
    }
    return output;
  };
}

/** Converts between any two rates, preserving audio up to `MAX_AUDIO_HZ`. */
export function createResampler(
  inputRateHz: number,
  outputRateHz: number,
): Resampler {
  const splineRateHz = Math.max(outputRateHz, MIN_SPLINE_RATE_HZ);
  if (inputRateHz < 2 * splineRateHz) {
    return createPolyphaseResampler(inputRateHz, outputRateHz);
  }
  const decimateAudio = createSplineDecimator(inputRateHz, splineRateHz);
  const resampleAudio = createPolyphaseResampler(splineRateHz, outputRateHz);
  return samples => resampleAudio(decimateAudio(samples));
}
