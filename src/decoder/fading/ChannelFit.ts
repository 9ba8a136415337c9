'worklet';

import type { BasebandBlock } from '../Baseband';
import {
  addScaledPair,
  applyObservation,
  computeExplainedPower,
  computeOtherFraction,
  reverseGains,
  type GainEstimate,
  type PathPair,
} from './PathGains';
import { setSource, type TaperedFrame } from './TaperedFrame';
import { equalizeFrame, observePaths } from './TwoPathChannel';

export interface Fit extends GainEstimate {
  residualPower: number;
}

export interface FitContext {
  frame: TaperedFrame;
  receivedPower: number;
  noisePower: number;
  delaySampleCount: number;
  delayResponse: BasebandBlock;
  prior: GainEstimate;
}

/** Errors in the source estimate are correlated, so a frame counts for fewer. */
const INDEPENDENT_SAMPLE_COUNT = 170;
/** An iteration covers under half the distance, so the first step is extended. */
const OVER_RELAXATION_FACTOR = 2.7;
/** Keeps the inverse filter's gain bounded on a signal without noise. */
const MIN_RESIDUAL_FRACTION = 0.001;

/** Fits the gains to the frame's current source estimate. */
export function fitGains({
  frame,
  receivedPower,
  noisePower,
  delayResponse,
  prior,
}: FitContext): Fit {
  const observation = observePaths(frame, delayResponse);
  const estimate = applyObservation(
    prior,
    observation,
    noisePower / INDEPENDENT_SAMPLE_COUNT,
  );
  const residualPower = Math.max(
    receivedPower - computeExplainedPower(observation, estimate.gains),
    MIN_RESIDUAL_FRACTION * receivedPower,
  );
  return { ...estimate, residualPower };
}

/** Equalizes with `gains`, takes the limited result as the source, and refits. */
function refineGains(context: FitContext, gains: PathPair): Fit {
  const { frame, delayResponse, noisePower } = context;
  equalizeFrame(frame, { gains, delayResponse, noisePower }, frame.source);
  const meanDelay = computeOtherFraction(gains) * context.delaySampleCount;
  setSource(frame, frame.source, Math.round(meanDelay));
  return fitGains(context);
}

/** Finds the gains for which the equalized frame has a constant envelope. */
export function fitChannel(context: FitContext): Fit {
  const { gains } = context.prior;
  const step = addScaledPair(refineGains(context, gains).gains, gains, -1);
  return refineGains(
    context,
    addScaledPair(gains, step, OVER_RELAXATION_FACTOR),
  );
}

export function fitReversedChannel(context: FitContext, gains: PathPair): Fit {
  const prior = { ...context.prior, gains: reverseGains(context.prior.gains) };
  return refineGains({ ...context, prior }, reverseGains(gains));
}
