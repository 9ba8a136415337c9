'worklet';

import type { SignalKind } from '@appTypes/Spectrum';
import { appendToHistory } from '@utils/Statistics';

/** A kind ends after 2.5 s unobserved, by when a following picture is recognized. */
const HISTORY_FRAME_COUNT = 25;
/** Longer than a chance match lasts in voice or noise. */
const ENTRY_FRAME_COUNT = 4;
/** Longer than a Morse dash or a vowel. */
const TONE_ENTRY_FRAME_COUNT = 10;

export function isSignalPresent(kind: SignalKind): boolean {
  return kind !== 'nothing' && kind !== 'noise';
}

/** Tests whether a `current` signal, or the one after it, can briefly look like `observed`. */
function canResemble(current: SignalKind, observed: SignalKind): boolean {
  if (observed === 'tone') {
    return current !== 'stopTone';
  }
  return observed === 'phasing' && current === 'picture';
}

function selectKind(
  current: SignalKind,
  observations: SignalKind[],
): SignalKind {
  const latest = observations[observations.length - 1];
  const isCurrentOngoing =
    isSignalPresent(current) && observations.includes(current);
  const entryFrameCount =
    latest === 'tone' ? TONE_ENTRY_FRAME_COUNT : ENTRY_FRAME_COUNT;
  const isLatestRecognized =
    latest !== 'noise' &&
    latest !== 'other' &&
    observations.slice(-entryFrameCount).every(kind => kind === latest);
  if (
    isLatestRecognized &&
    !(isCurrentOngoing && canResemble(current, latest))
  ) {
    return latest;
  }
  if (isCurrentOngoing) {
    return current;
  }
  // Voice and Morse have pauses, so `other` must recur rather than persist.
  if (
    observations.slice(0, ENTRY_FRAME_COUNT).some(isSignalPresent) &&
    observations.slice(-ENTRY_FRAME_COUNT).some(isSignalPresent)
  ) {
    return 'other';
  }
  return latest === 'noise' || current === 'nothing' ? 'noise' : current;
}

/** Creates a filter that turns each frame's `observed` kind into a stable one. */
export function createSignalDebouncer(): (observed: SignalKind) => SignalKind {
  const observations = new Array<SignalKind>(HISTORY_FRAME_COUNT).fill(
    'nothing',
  );
  let current: SignalKind = 'nothing';

  return observed => {
    appendToHistory(observations, observed, HISTORY_FRAME_COUNT);
    current = selectKind(current, observations);
    return current;
  };
}
