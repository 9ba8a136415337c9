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
 * Returns each sample's ink, 0 for white to 1 for black, valid until the next
 * call. `inkAbove` is the ink one line earlier.
 */
export type InkEstimator = (
  window: BasebandBlock,
  inkAbove: Float32Array,
  model: SignalModel,
) => Float32Array;

/** Black adds a whole number of bins at shifts of about 720 to 900 Hz. */
const MIN_PHASE_COUNT = 16;
const MAX_PHASE_COUNT = 20;
/** Limits one sample's evidence, so that a click or an echo cannot force a line. */
const MAX_CONCENTRATION = 10;
/** Filtered noise fills only part of the baseband, so samples are not independent. */
const INDEPENDENT_SAMPLE_FRACTION = 0.6;

/** Edge priors under white paper, and under ink, in the line above. */
const FALL_UNDER_PAPER = 0.008;
const FALL_UNDER_INK = 0.4;
const RISE_UNDER_PAPER = 0.3;
const RISE_UNDER_INK = 0.06;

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
  inkAbove: Float32Array,
): void {
  for (let index = 0; index < fallProbabilities.length; index++) {
    const ink = clamp(
      (inkAbove[index] + 2 * inkAbove[index + 1] + inkAbove[index + 2]) / 4,
      0,
      1,
    );
    fallProbabilities[index] =
      FALL_UNDER_PAPER + (FALL_UNDER_INK - FALL_UNDER_PAPER) * ink;
    riseProbabilities[index] =
      RISE_UNDER_PAPER + (RISE_UNDER_INK - RISE_UNDER_PAPER) * ink;
  }
}

export function createInkEstimator(sampleCount: number): InkEstimator {
  const forward = createStateWeights(sampleCount * MAX_PHASE_COUNT);
  const rowSums = new Float32Array(sampleCount);
  const trellis: Trellis = {
    phaseCount: MAX_PHASE_COUNT,
    likelihoods: new Float32Array(sampleCount * MAX_PHASE_COUNT),
    fallProbabilities: new Float32Array(sampleCount),
    riseProbabilities: new Float32Array(sampleCount),
  };
  const ink = new Float32Array(sampleCount);

  return (window, inkAbove, model) => {
    const shiftHz = model.whiteHz - model.blackHz;
    trellis.phaseCount = clamp(
      Math.round((BINS_PER_BLACK_SAMPLE * PIXEL_RATE_HZ) / shiftHz),
      MIN_PHASE_COUNT,
      MAX_PHASE_COUNT,
    );
    fillLikelihoods(trellis, window, model);
    fillEdgePriors(trellis, inkAbove);
    runForwardPass(trellis, forward, rowSums);
    runBackwardPass(trellis, forward, rowSums, ink);
    return ink;
  };
}
