'worklet';

import { clamp } from '@utils/Numbers';

import type { RippleMeasurement } from './Ripple';

/** An echo about 25 dB down, which leaves no visible ghost. */
const MIN_RIPPLE = 0.0015;
/** 1.5 standard errors of the ripple of noise, per squared deviation. */
const NOISE_RIPPLE_RATIO = 0.07;
/** Rates noise at 10 dB SNR like an echo about 18 dB down. */
const NOISE_DISTORTION_WEIGHT = 1.5;
/** A memory of about four comparisons. */
const BENEFIT_SMOOTHING_FACTOR = 0.25;
/** Fading alone averages 0.1, with bursts of 0.6; a cabin sustains 0.5 to 0.9. */
const ENGAGE_BENEFIT = 0.3;
const RESTART_BENEFIT = -0.1;
/** More than such a burst accumulates. */
const ENGAGE_CONFIDENCE = 2.5;
export const MAX_CONFIDENCE = 7;
/** A new estimate helps within about 8 updates, or rarely at all. */
const MIN_STALLED_UPDATE_COUNT = 24;
/** The filter has converged if it leaves less than this share of the ripple. */
const CONVERGED_RIPPLE_FRACTION = 0.25;
/** About 20 s of blank paper or dead air suspend the filter. */
const MAX_ECHO_FREE_COUNT = 70;

/** What is known of the effect of the current channel estimate. */
export interface Evidence {
  /** The smoothed share of the distortion that equalizing removes, -1 to 1. */
  benefit: number;
  /** The bounded cumulative sum of the benefits beyond `ENGAGE_BENEFIT`. */
  confidence: number;
  isEngaged: boolean;
  isConverged: boolean;
  /** Consecutive measured frames without echo. */
  echoFreeCount: number;
}

export function createEvidence(confidence: number): Evidence {
  return {
    benefit: 0,
    confidence,
    isEngaged: false,
    isConverged: false,
    echoFreeCount: 0,
  };
}

export function hasEcho({ ripple, deviation }: RippleMeasurement): boolean {
  return ripple > MIN_RIPPLE + NOISE_RIPPLE_RATIO * deviation ** 2;
}

/**
 * The correct inverse can add noise. The cube lets it do so until the noise
 * nears the FM threshold, where it begins to do more harm than echo.
 */
function estimateDistortion({ ripple, deviation }: RippleMeasurement): number {
  return (
    Math.max(ripple, MIN_RIPPLE / 2) + NOISE_DISTORTION_WEIGHT * deviation ** 3
  );
}

/** Records the same samples before and after equalization. */
export function addComparison(
  evidence: Evidence,
  input: RippleMeasurement,
  output: RippleMeasurement,
): void {
  const before = estimateDistortion(input);
  const after = estimateDistortion(output);
  const benefit = (before - after) / Math.max(before, after);
  evidence.benefit += BENEFIT_SMOOTHING_FACTOR * (benefit - evidence.benefit);
  evidence.confidence = clamp(
    evidence.confidence + benefit - ENGAGE_BENEFIT,
    -MAX_CONFIDENCE,
    MAX_CONFIDENCE,
  );
  if (
    evidence.benefit > ENGAGE_BENEFIT &&
    evidence.confidence > ENGAGE_CONFIDENCE
  ) {
    evidence.isEngaged = true;
  }
  evidence.isConverged =
    !hasEcho(output) ||
    output.ripple < CONVERGED_RIPPLE_FRACTION * input.ripple;
  evidence.echoFreeCount = 0;
}

export function addEchoFreeFrame(evidence: Evidence): void {
  if (++evidence.echoFreeCount > MAX_ECHO_FREE_COUNT) {
    evidence.confidence = Math.max(evidence.confidence, 0);
    evidence.isEngaged = false;
  }
}

/** True after the phone was moved or the estimate locked onto a wrong channel. */
export function shouldRestart(
  { benefit, confidence }: Evidence,
  updateCount: number,
): boolean {
  const isStalled =
    updateCount >= MIN_STALLED_UPDATE_COUNT &&
    benefit < ENGAGE_BENEFIT &&
    confidence < ENGAGE_CONFIDENCE;
  return isStalled || benefit < RESTART_BENEFIT;
}
