'worklet';

import { PIXEL_RATE_HZ } from '@utils/FaxFormat';
import { clamp } from '@utils/Numbers';

import type { BasebandBlock } from '../Baseband';
import { runBackwardPass } from './BackwardPass';
import { runForwardPass } from './ForwardPass';
import {
  BINS_PER_BLACK_SAMPLE,
  createStateWeights,
  type Trellis,
} from './PhaseTrellis';

export interface SignalModel {
  blackHz: number;
  whiteHz: number;
  signalPower: number;
  noisePower: number;
}

/**
 * Returns each sample's darkness, 0 for white to 1 for black, valid until the next
 * call. `darknessAbove` is the darkness one line earlier.
 */
export type DarknessEstimator = (
  window: BasebandBlock,
  darknessAbove: Float32Array,
  model: SignalModel,
) => Float32Array;

/** Black adds a whole number of bins at shifts of about 720 to 900 Hz. */
const MIN_PHASE_COUNT = 16;
const MAX_PHASE_COUNT = 20;
/** Limits one sample's evidence, so that a click or an echo cannot force a line. */
const MAX_CONCENTRATION = 10;
/** Filtered noise fills only part of the baseband, so samples are not independent. */
const INDEPENDENT_SAMPLE_FRACTION = 0.6;

/** Edge priors under white and under black in the line above. */
const FALL_UNDER_WHITE = 0.008;
const FALL_UNDER_BLACK = 0.4;
const RISE_UNDER_WHITE = 0.3;
const RISE_UNDER_BLACK = 0.06;

/** Each phase bin's likelihood is a von Mises density about the sample's lag. */
function fillLikelihoods(
  { phaseCount, likelihoods }: Trellis,
  { real, imaginary }: BasebandBlock,
  { whiteHz, signalPower, noisePower }: SignalModel,
): void {
  const { atan2, cos, exp, sqrt } = Math;
  const whiteStep = (2 * Math.PI * whiteHz) / PIXEL_RATE_HZ;
  const binAngle = (2 * Math.PI) / phaseCount;
  const recurrenceFactor = 2 * cos(binAngle);
  const gain =
    (INDEPENDENT_SAMPLE_FRACTION * 2 * Math.sqrt(signalPower)) / noisePower;
  for (let index = 0; index < real.length; index++) {
    const sampleReal = real[index];
    const sampleImaginary = imaginary[index];
    const lag = whiteStep * index - atan2(sampleImaginary, sampleReal);
    const unlimited =
      gain * sqrt(sampleReal * sampleReal + sampleImaginary * sampleImaginary);
    const concentration =
      unlimited < MAX_CONCENTRATION ? unlimited : MAX_CONCENTRATION;
    // The Chebyshev recurrence steps the cosine from bin to bin.
    let previous = concentration * cos(lag + binAngle);
    let current = concentration * cos(lag);
    const rowEnd = (index + 1) * phaseCount;
    for (let cell = rowEnd - phaseCount; cell < rowEnd; cell++) {
      likelihoods[cell] = exp(current);
      const next = recurrenceFactor * current - previous;
      previous = current;
      current = next;
    }
  }
}

function fillEdgePriors(
  { fallProbabilities, riseProbabilities }: Trellis,
  darknessAbove: Float32Array,
): void {
  for (let index = 0; index < fallProbabilities.length; index++) {
    const darkness = clamp(
      (darknessAbove[index] +
        2 * darknessAbove[index + 1] +
        darknessAbove[index + 2]) /
        4,
      0,
      1,
    );
    fallProbabilities[index] =
      FALL_UNDER_WHITE + (FALL_UNDER_BLACK - FALL_UNDER_WHITE) * darkness;
    riseProbabilities[index] =
      RISE_UNDER_WHITE + (RISE_UNDER_BLACK - RISE_UNDER_WHITE) * darkness;
  }
}

export function createDarknessEstimator(
  sampleCount: number,
): DarknessEstimator {
  const forward = createStateWeights(sampleCount * MAX_PHASE_COUNT);
  const rowSums = new Float32Array(sampleCount);
  const trellis: Trellis = {
    phaseCount: MAX_PHASE_COUNT,
    likelihoods: new Float32Array(sampleCount * MAX_PHASE_COUNT),
    fallProbabilities: new Float32Array(sampleCount),
    riseProbabilities: new Float32Array(sampleCount),
  };
  const darkness = new Float32Array(sampleCount);

  return (window, darknessAbove, model) => {
    const shiftHz = model.whiteHz - model.blackHz;
    trellis.phaseCount = clamp(
      Math.round((BINS_PER_BLACK_SAMPLE * PIXEL_RATE_HZ) / shiftHz),
      MIN_PHASE_COUNT,
      MAX_PHASE_COUNT,
    );
    fillLikelihoods(trellis, window, model);
    fillEdgePriors(trellis, darknessAbove);
    runForwardPass(trellis, forward, rowSums);
    runBackwardPass(trellis, forward, rowSums, darkness);
    return darkness;
  };
}
