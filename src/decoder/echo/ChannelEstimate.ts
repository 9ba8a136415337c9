'worklet';

import { FRAME_SAMPLE_COUNT, type Spectrum } from './Frame';
import { type Residual, WINDOW_ENERGY } from './Residual';

/** A memory of about 10 updates. */
const FORGETTING_FACTOR = 0.9;
/** The limiter reveals only the amplitude half of the remaining echo. */
const STEP_SIZE = 2;
/** Bins with less than this share of the mean excitation adapt more slowly. */
const EXCITATION_FLOOR_FRACTION = 0.25;
/** Bounds the weight of a noiseless frame to that of one at about 22 dB SNR. */
const MIN_AMPLITUDE_VARIANCE = 0.003;

/** The path from the transmitter to the microphone. */
export interface ChannelEstimate {
  response: Spectrum;
  /** Per bin, the weighted reference power that `response` is based on. */
  excitations: Float32Array;
  meanExcitation: number;
  updateCount: number;
}

export function createChannelEstimate(response: Spectrum): ChannelEstimate {
  return {
    response,
    excitations: new Float32Array(FRAME_SAMPLE_COUNT),
    meanExcitation: 0,
    updateCount: 0,
  };
}

/** Takes one recursive least squares step in each bin. */
export function updateChannelEstimate(
  estimate: ChannelEstimate,
  { reference, error, amplitudeVariance }: Residual,
): void {
  const { real, imaginary } = estimate.response;
  const { excitations } = estimate;
  const binCount = real.length;
  const forgettingFactor = FORGETTING_FACTOR;
  // Fades, crashes and dropped buffers raise the variance and so count little.
  const weight = 1 / (amplitudeVariance + MIN_AMPLITUDE_VARIANCE);
  estimate.meanExcitation =
    forgettingFactor * estimate.meanExcitation + weight * WINDOW_ENERGY;
  estimate.updateCount++;
  const excitationFloor = EXCITATION_FLOOR_FRACTION * estimate.meanExcitation;
  const weightedStepSize = STEP_SIZE * weight;

  for (let bin = 0; bin < binCount; bin++) {
    const referenceReal = reference.real[bin];
    const referenceImaginary = reference.imaginary[bin];
    const errorReal = error.real[bin];
    const errorImaginary = error.imaginary[bin];
    const power =
      referenceReal * referenceReal + referenceImaginary * referenceImaginary;
    const excitation = forgettingFactor * excitations[bin] + weight * power;
    const step = weightedStepSize / (excitation + excitationFloor);
    excitations[bin] = excitation;
    real[bin] +=
      step * (errorReal * referenceReal + errorImaginary * referenceImaginary);
    imaginary[bin] +=
      step * (errorImaginary * referenceReal - errorReal * referenceImaginary);
  }
}
