'worklet';

import type { BasebandBlock } from '../Baseband';
import { measureEnvelope } from '../Envelope';
import { createDelayProfile } from './DelayProfile';
import { computeOtherFraction } from './PathGains';
import {
  createPathTracker,
  swapReferencePath,
  trackPaths,
  type PathTracker,
} from './PathTracker';
import { setReceived, setSource, type TaperedFrame } from './TaperedFrame';
import { computeDelayResponse, type TwoPathChannel } from './TwoPathChannel';

/**
 * Returns the channel of a frame's `samples` while two paths explain the signal
 * clearly better than one, and otherwise null.
 */
export type MultipathEstimator = (
  samples: BasebandBlock,
) => TwoPathChannel | null;

const PROFILE_INTERVAL_FRAME_COUNT = 4;
/** Until it shows a margin, the costly tracker runs a third of the time. */
const TRIAL_FRAME_COUNT = 16;
const TRIAL_INTERVAL_FRAME_COUNT = 48;
/** A steadier envelope holds no second path above about -20 dB. */
const MIN_DISPERSION = 0.02;
/** Noise reaches one of these two limits at a time, never both. */
const MIN_RIPPLE_FRACTION = 0.03;
const MIN_POWER_FRACTION = 0.0015;
/** Another lag must beat the tracked delay by this factor to replace it. */
const DELAY_RESTART_RATIO = 1.2;
const DELAY_CAPTURE_SAMPLE_COUNT = 2;

/** Of the margin that engages the stage. */
const RELEASE_MARGIN_FRACTION = 0.35;
/** A time constant of 14 s bridges blank lines, which show no margin. */
const EVIDENCE_GAIN = 0.005;
/** Noise alone rarely gives one frame this margin. */
const DECISIVE_MARGIN = 0.3;
/** After 3 s without such a frame the second path may be gone. */
const DECISION_TIMEOUT_FRAME_COUNT = 42;

/** `engageMargin` is the least mean of `PathTracker.fitMargin` that is trusted. */
export function createMultipathEstimator(
  frame: TaperedFrame,
  engageMargin: number,
): MultipathEstimator {
  const releaseMargin = RELEASE_MARGIN_FRACTION * engageMargin;
  const profile = createDelayProfile();
  let tracker: PathTracker | null = null;
  let frameIndex = 0;
  let decisiveFrameIndex = 0;
  let meanMargin = 0;
  /** Positive when the other path has been the stronger one. */
  let otherPathLead = 0;
  let isEngaged = false;

  function searchForPath(): void {
    const { rippleFractions, powerFractions } = profile;
    const lag = profile.findPeakLag();
    if (
      rippleFractions[lag] < MIN_RIPPLE_FRACTION ||
      powerFractions[lag] < MIN_POWER_FRACTION
    ) {
      tracker = isEngaged ? tracker : null;
    } else if (tracker === null) {
      tracker = createPathTracker(frame, lag);
    } else {
      const trackedLag = Math.round(Math.abs(tracker.delaySampleCount));
      if (
        Math.abs(lag - trackedLag) > DELAY_CAPTURE_SAMPLE_COUNT &&
        rippleFractions[lag] > DELAY_RESTART_RATIO * rippleFractions[trackedLag]
      ) {
        tracker.delaySampleCount = Math.sign(tracker.delaySampleCount) * lag;
      }
    }
  }

  function updateEngagement(activeTracker: PathTracker): void {
    const { gains } = activeTracker.fit;
    meanMargin += EVIDENCE_GAIN * (activeTracker.fitMargin - meanMargin);
    otherPathLead +=
      EVIDENCE_GAIN * (computeOtherFraction(gains) - 0.5 - otherPathLead);
    const wasEngaged = isEngaged;
    isEngaged = meanMargin > (wasEngaged ? releaseMargin : engageMargin);
    // The stronger path has set the picture's timing so far, and keeps it.
    if (isEngaged && !wasEngaged && otherPathLead > 0) {
      swapReferencePath(activeTracker);
      otherPathLead = -otherPathLead;
    }
  }

  return samples => {
    frameIndex++;
    const isProfileDue =
      frameIndex % PROFILE_INTERVAL_FRAME_COUNT === 0 &&
      (tracker !== null ||
        measureEnvelope(samples).dispersion > MIN_DISPERSION);
    const isTrackerDue =
      meanMargin > releaseMargin ||
      frameIndex % TRIAL_INTERVAL_FRAME_COUNT < TRIAL_FRAME_COUNT;
    if (isProfileDue || (isTrackerDue && tracker !== null)) {
      setReceived(frame, samples);
    }
    if (isProfileDue) {
      setSource(frame, samples, 0);
      profile.addFrame(frame);
      searchForPath();
    }
    if (tracker === null || !isTrackerDue) {
      return null;
    }
    trackPaths(tracker, frame);
    updateEngagement(tracker);
    if (Math.abs(tracker.fitMargin) > DECISIVE_MARGIN) {
      decisiveFrameIndex = frameIndex;
    }
    if (
      !isEngaged ||
      frameIndex - decisiveFrameIndex > DECISION_TIMEOUT_FRAME_COUNT
    ) {
      return null;
    }
    return {
      gains: tracker.fit.gains,
      noisePower: tracker.noisePower,
      delayResponse: computeDelayResponse(tracker.delaySampleCount),
    };
  };
}
