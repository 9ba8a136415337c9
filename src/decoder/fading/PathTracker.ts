'worklet';

import { clamp } from '@utils/Numbers';

import {
  fitChannel,
  fitGains,
  fitReversedChannel,
  type Fit,
  type FitContext,
} from './ChannelFit';
import { conjugateComplex } from './Complex';
import { MAX_DELAY_SAMPLE_COUNT } from './DelayProfile';
import { computeOtherFraction } from './PathGains';
import { measureReceivedPower, type TaperedFrame } from './TaperedFrame';
import { computeDelayResponse } from './TwoPathChannel';

export interface PathTracker {
  fit: Fit;
  /** Log-ratio of the time-reversed channel's residual to the tracked one's. */
  fitMargin: number;
  /** Of the other path; negative when it arrives before the reference path. */
  delaySampleCount: number;
  /** Mean second difference of the relative residual over the delay probes. */
  delayCurvature: number;
  noisePower: number;
  meanPower: number;
  frameCount: number;
}

/** Each gain's change per frame, as a fraction of the mean power. */
const PROCESS_VARIANCE = 0.006;
const AVERAGING_GAIN = 0.05;
/** A poor fit also raises the residual, so the noise estimate rises slowly. */
const NOISE_RISE_GAIN = 0.1;
const NOISE_FALL_GAIN = 0.3;
/** Scaled by the paths' imbalance: they exchange rank only while about equal. */
const REVERSAL_MARGIN = 0.04;

/** The delay changes over minutes, so it takes small, infrequent steps. */
const DELAY_INTERVAL_FRAME_COUNT = 4;
const MAX_DELAY_STEP_SAMPLE_COUNT = 0.1;
const DELAY_PROBE_SAMPLE_COUNT = 0.25;
const MIN_DELAY_SAMPLE_COUNT = 1;

export function createPathTracker(
  frame: TaperedFrame,
  delaySampleCount: number,
): PathTracker {
  const zero = { real: 0, imaginary: 0 };
  const power = measureReceivedPower(frame);
  return {
    fit: {
      gains: { reference: { ...zero, real: Math.sqrt(power) }, other: zero },
      covariance: { diagonal: power, cross: zero },
      residualPower: power,
    },
    fitMargin: 0,
    delaySampleCount,
    delayCurvature: 1,
    noisePower: power,
    meanPower: power,
    frameCount: 0,
  };
}

/** Makes the other path the reference; the channel itself stays the same. */
export function swapReferencePath(tracker: PathTracker): void {
  const { gains, covariance } = tracker.fit;
  tracker.fit.gains = { reference: gains.other, other: gains.reference };
  covariance.cross = conjugateComplex(covariance.cross);
  tracker.delaySampleCount *= -1;
}

/** A Newton step on the residual, from probes each side of the current delay. */
function refineDelay(tracker: PathTracker, context: FitContext): void {
  const sign = Math.sign(tracker.delaySampleCount);
  const magnitude = Math.abs(tracker.delaySampleCount);
  const [shorter, longer] = [-1, 1].map(direction => {
    const delay = sign * (magnitude + direction * DELAY_PROBE_SAMPLE_COUNT);
    const delayResponse = computeDelayResponse(delay);
    const { residualPower } = fitGains({ ...context, delayResponse });
    return residualPower / tracker.fit.residualPower;
  });
  const curvature = Math.abs(shorter + longer - 2);
  tracker.delayCurvature +=
    AVERAGING_GAIN * (curvature - tracker.delayCurvature);
  const step = clamp(
    (DELAY_PROBE_SAMPLE_COUNT * (shorter - longer)) /
      (2 * tracker.delayCurvature + Number.EPSILON),
    -MAX_DELAY_STEP_SAMPLE_COUNT,
    MAX_DELAY_STEP_SAMPLE_COUNT,
  );
  tracker.delaySampleCount =
    sign *
    clamp(magnitude + step, MIN_DELAY_SAMPLE_COUNT, MAX_DELAY_SAMPLE_COUNT);
}

/** Iteration cannot cross from a channel to its time reverse, so both are tried. */
function testReversal(tracker: PathTracker, context: FitContext): void {
  const { gains, residualPower } = tracker.fit;
  const reversed = fitReversedChannel(context, gains);
  tracker.fitMargin = Math.log(reversed.residualPower / residualPower);
  const imbalance = Math.abs(2 * computeOtherFraction(gains) - 1);
  if (tracker.fitMargin < -REVERSAL_MARGIN * imbalance) {
    tracker.fit = reversed;
  }
}

export function trackPaths(tracker: PathTracker, frame: TaperedFrame): void {
  const receivedPower = measureReceivedPower(frame);
  tracker.meanPower += AVERAGING_GAIN * (receivedPower - tracker.meanPower);
  tracker.fit.covariance.diagonal += PROCESS_VARIANCE * tracker.meanPower;
  const context: FitContext = {
    frame,
    receivedPower,
    noisePower: tracker.noisePower,
    delaySampleCount: tracker.delaySampleCount,
    delayResponse: computeDelayResponse(tracker.delaySampleCount),
    prior: tracker.fit,
  };
  tracker.fit = fitChannel(context);
  if (++tracker.frameCount % DELAY_INTERVAL_FRAME_COUNT === 0) {
    refineDelay(tracker, context);
  }
  testReversal(tracker, context);
  const noiseChange = tracker.fit.residualPower - tracker.noisePower;
  tracker.noisePower +=
    (noiseChange < 0 ? NOISE_FALL_GAIN : NOISE_RISE_GAIN) * noiseChange;
}
