'worklet';

import { clamp } from '@utils/Numbers';

import { createBasebandBlock, type BasebandBlock } from '../Baseband';
import { conjugate } from './Complex';
import { MAX_DELAY_SAMPLE_COUNT } from './DelayProfile';
import {
  addScaledPair,
  applyObservation,
  computeOtherFraction,
  computeResidualPower,
  reverseGains,
  type GainEstimate,
  type PathPair,
} from './PathGains';
import {
  FRAME_SAMPLE_COUNT,
  setSource,
  type TaperedFrame,
} from './TaperedFrame';
import {
  equalizeFrame,
  fillDelayResponse,
  observePaths,
  type TwoPathChannel,
} from './TwoPathChannel';

interface Fit extends GainEstimate {
  residualPower: number;
}

export interface PathTracker {
  fit: Fit;
  /** Of the other path; negative when it arrives before the reference path. */
  delaySampleCount: number;
  delayResponse: BasebandBlock;
  delayCurvature: number;
  noisePower: number;
  meanPower: number;
  /** Log-ratio of the time-reversed channel's residual to the tracked one's. */
  fitMargin: number;
}

/** Each gain's change per frame, as a fraction of the mean power. */
const PROCESS_VARIANCE = 0.006;
/** Errors in the source estimate are correlated, so a frame counts for fewer. */
const INDEPENDENT_SAMPLE_COUNT = 170;
/** Limiting hides the half of the noise that lies along the phase. */
const NOISE_PER_RESIDUAL = 1.5;
const MIN_NOISE_FRACTION = 0.003;
const NOISE_FALL_GAIN = 0.3;
const NOISE_RISE_GAIN = 0.1;
const AVERAGING_GAIN = 0.05;
/** An iteration covers under half the distance, so the first step is extended. */
const OVER_RELAXATION_FACTOR = 2.7;

/** Scaled by the paths' imbalance: they exchange rank only while about equal. */
const REVERSAL_THRESHOLD = 0.04;

const DELAY_PROBE_SAMPLE_COUNT = 0.25;
const DELAY_GAIN = 0.8;
const MAX_DELAY_STEP_SAMPLE_COUNT = 0.1;
const MIN_DELAY_SAMPLE_COUNT = 1;

export function createPathTracker(
  frame: TaperedFrame,
  delaySampleCount: number,
): PathTracker {
  const zero = { real: 0, imaginary: 0 };
  const { receivedPower, onePathResidualPower } = frame;
  const delayResponse = createBasebandBlock(FRAME_SAMPLE_COUNT);
  fillDelayResponse(delayResponse, delaySampleCount);
  return {
    fit: {
      gains: {
        reference: { real: Math.sqrt(receivedPower), imaginary: 0 },
        other: zero,
      },
      covariance: { diagonal: receivedPower, cross: zero },
      residualPower: onePathResidualPower,
    },
    delaySampleCount,
    delayResponse,
    delayCurvature: 1,
    noisePower: onePathResidualPower,
    meanPower: receivedPower,
    fitMargin: 0,
  };
}

export function setDelay(tracker: PathTracker, delaySampleCount: number): void {
  tracker.delaySampleCount = delaySampleCount;
  fillDelayResponse(tracker.delayResponse, delaySampleCount);
}

/** Makes the other path the reference; the channel itself stays the same. */
export function swapReferencePath(tracker: PathTracker): void {
  const { gains, covariance } = tracker.fit;
  tracker.fit.gains = { reference: gains.other, other: gains.reference };
  covariance.cross = conjugate(covariance.cross);
  setDelay(tracker, -tracker.delaySampleCount);
}

export function getChannel(
  { delayResponse, noisePower }: PathTracker,
  { receivedPower }: TaperedFrame,
  gains: PathPair,
): TwoPathChannel {
  return {
    gains,
    delayResponse,
    noisePower:
      NOISE_PER_RESIDUAL * noisePower + MIN_NOISE_FRACTION * receivedPower,
  };
}

/** Fits the gains to the frame's current source estimate. */
function fitGains(
  tracker: PathTracker,
  frame: TaperedFrame,
  prior: GainEstimate,
): Fit {
  const observation = observePaths(frame, tracker.delayResponse);
  const estimate = applyObservation(
    prior,
    observation,
    tracker.noisePower / INDEPENDENT_SAMPLE_COUNT,
  );
  return {
    ...estimate,
    residualPower: computeResidualPower(observation, estimate.gains),
  };
}

function estimateSource(
  tracker: PathTracker,
  frame: TaperedFrame,
  gains: PathPair,
): void {
  equalizeFrame(frame, getChannel(tracker, frame, gains), 1, frame.source);
  setSource(frame, frame.source);
}

/** A Newton step on the residual, from probes each side of the current delay. */
function refineDelay(
  tracker: PathTracker,
  frame: TaperedFrame,
  prior: GainEstimate,
): number {
  const delay = tracker.delaySampleCount;
  const [shorter, longer] = [-1, 1].map(direction => {
    setDelay(
      tracker,
      delay + direction * Math.sign(delay) * DELAY_PROBE_SAMPLE_COUNT,
    );
    return (
      fitGains(tracker, frame, prior).residualPower / tracker.fit.residualPower
    );
  });
  setDelay(tracker, delay);
  tracker.delayCurvature +=
    AVERAGING_GAIN * (Math.abs(shorter + longer - 2) - tracker.delayCurvature);
  const step =
    (DELAY_GAIN * DELAY_PROBE_SAMPLE_COUNT * (shorter - longer)) /
    (2 * tracker.delayCurvature);
  const limitedStep = clamp(
    step,
    -MAX_DELAY_STEP_SAMPLE_COUNT,
    MAX_DELAY_STEP_SAMPLE_COUNT,
  );
  return (
    Math.sign(delay) *
    clamp(
      Math.abs(delay) + limitedStep,
      MIN_DELAY_SAMPLE_COUNT,
      MAX_DELAY_SAMPLE_COUNT,
    )
  );
}

/** Iteration cannot cross from a channel to its time reverse, so both are tried. */
function testReversal(
  tracker: PathTracker,
  frame: TaperedFrame,
  prior: GainEstimate,
): void {
  const { gains, residualPower } = tracker.fit;
  estimateSource(tracker, frame, reverseGains(gains));
  const reversed = fitGains(tracker, frame, {
    ...prior,
    gains: reverseGains(prior.gains),
  });
  tracker.fitMargin = Math.log(reversed.residualPower / residualPower);
  const imbalance = Math.abs(2 * computeOtherFraction(gains) - 1);
  if (tracker.fitMargin < -REVERSAL_THRESHOLD * imbalance) {
    tracker.fit = reversed;
  }
}

/** Updates the channel so that the equalized frame has a constant envelope. */
export function trackPaths(
  tracker: PathTracker,
  frame: TaperedFrame,
  shouldRefineDelay: boolean,
): void {
  tracker.meanPower +=
    AVERAGING_GAIN * (frame.receivedPower - tracker.meanPower);
  const { gains, covariance } = tracker.fit;
  const diagonal = covariance.diagonal + PROCESS_VARIANCE * tracker.meanPower;
  const prior = { gains, covariance: { ...covariance, diagonal } };

  estimateSource(tracker, frame, gains);
  const firstStep = addScaledPair(
    fitGains(tracker, frame, prior).gains,
    gains,
    -1,
  );
  estimateSource(
    tracker,
    frame,
    addScaledPair(gains, firstStep, OVER_RELAXATION_FACTOR),
  );
  tracker.fit = fitGains(tracker, frame, prior);

  const delay = shouldRefineDelay
    ? refineDelay(tracker, frame, prior)
    : tracker.delaySampleCount;
  testReversal(tracker, frame, prior);
  setDelay(tracker, delay);
  const noiseChange = tracker.fit.residualPower - tracker.noisePower;
  tracker.noisePower +=
    (noiseChange < 0 ? NOISE_FALL_GAIN : NOISE_RISE_GAIN) * noiseChange;
}
