'worklet';

import { clamp } from '@utils/Numbers';

/** A memory of about four comparisons. */
const BENEFIT_SMOOTHING_FACTOR = 0.25;
/** Fading alone averages 0.1, with bursts of 0.6; a cabin sustains 0.5 to 0.9. */
const ENGAGE_BENEFIT = 0.3;
/** Below the scatter of an estimate that changes nothing. */
const RESTART_BENEFIT = -0.1;
/** In a cabin, about eight comparisons accumulate this much. */
const ENGAGE_CONFIDENCE = 2.5;
/** Low enough that no burst of benefit during fading can engage the filter. */
export const MIN_CONFIDENCE = -7;
/** Lets an estimate outlast a fade of about 2.5 s. */
const MAX_CONFIDENCE = 5;
/** An estimate that does not help after this many updates rarely does later. */
const MIN_STALLED_UPDATE_COUNT = 24;
/** About 20 s of blank paper or dead air disengage the filter. */
const MAX_ECHO_FREE_COUNT = 70;

/** What is known of the effect of the current channel estimate. */
export interface Evidence {
  /** The smoothed result of `computeBenefit`. */
  benefit: number;
  /** The bounded cumulative sum of the benefits beyond `ENGAGE_BENEFIT`. */
  confidence: number;
  isEngaged: boolean;
  /** Consecutive measured frames without echo. */
  echoFreeCount: number;
}

export function createEvidence(confidence: number): Evidence {
  return { benefit: 0, confidence, isEngaged: false, echoFreeCount: 0 };
}

export function addComparison(evidence: Evidence, benefit: number): void {
  evidence.echoFreeCount = 0;
  evidence.benefit += BENEFIT_SMOOTHING_FACTOR * (benefit - evidence.benefit);
  evidence.confidence = clamp(
    evidence.confidence + benefit - ENGAGE_BENEFIT,
    MIN_CONFIDENCE,
    MAX_CONFIDENCE,
  );
  if (
    evidence.benefit > ENGAGE_BENEFIT &&
    evidence.confidence > ENGAGE_CONFIDENCE
  ) {
    evidence.isEngaged = true;
  }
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
