'worklet';

import type { SignalKind } from '@appTypes/Spectrum';
import { appendToHistory } from '@utils/Series';

import { LEVEL_TOLERANCE_HZ } from './FrequencyTrack';
import { isFaxShift } from './LineProfile';
import type { Activity, SignalEvidence } from './SignalEvidence';
import { FRAME_RATE_HZ } from './TraceFormat';

/** A kind ends after 2.5 s unobserved, by when a following picture is recognized. */
const HISTORY_FRAME_COUNT = 25;
const ENTRY_FRAME_COUNT = 4;
/** Phasing looks like a steady tone until three lines have arrived. */
const TONE_ENTRY_FRAME_COUNT = 10;
/** Blank paper is a steady tone; text bulletins have up to a minute of it. */
const MAX_BLANK_FRAME_COUNT = 60 * FRAME_RATE_HZ;
/** A selective fade can remove the phasing pulse for some seconds. */
const MAX_PULSELESS_FRAME_COUNT = 4 * FRAME_RATE_HZ;
const MIN_BACKGROUND_POINT_COUNT = 4;
/** A margin is a short pulse, unlike the black of half-and-half phasing. */
const MAX_MARGIN_POINT_COUNT = 15;

function classifyFrame(
  { comb, lines }: SignalEvidence,
  activity: Activity,
  isSteadyTone: boolean,
): SignalKind {
  if (activity !== 'signal') {
    return activity;
  }
  return comb?.kind ?? lines.kind ?? (isSteadyTone ? 'tone' : 'other');
}

/** Tests whether a `current` signal, or the one after it, can briefly look like `observed`. */
function canResemble(current: SignalKind, observed: SignalKind): boolean {
  return observed === 'tone'
    ? current !== 'stopTone'
    : observed === 'phasing' && current === 'picture';
}

/** Chooses the kind to report from the per-frame `observations`, oldest first. */
function debounceKind(
  current: SignalKind,
  observations: SignalKind[],
): SignalKind {
  const latest = observations[observations.length - 1];
  const isCurrentObserved =
    current !== 'noise' &&
    current !== 'nothing' &&
    observations.includes(current);

  const entryFrameCount =
    latest === 'tone' ? TONE_ENTRY_FRAME_COUNT : ENTRY_FRAME_COUNT;
  const mayEnter =
    latest !== 'noise' &&
    latest !== 'other' &&
    !(isCurrentObserved && canResemble(current, latest));
  if (
    mayEnter &&
    observations.slice(-entryFrameCount).every(kind => kind === latest)
  ) {
    return latest;
  }
  if (isCurrentObserved) {
    return current;
  }
  // Voice and Morse have pauses, so `other` must recur rather than persist.
  const isOtherRecurring =
    observations.slice(0, ENTRY_FRAME_COUNT).includes('other') &&
    observations.slice(-ENTRY_FRAME_COUNT).includes('other');
  if (isOtherRecurring) {
    return 'other';
  }
  return latest === 'noise' || current === 'nothing' ? 'noise' : current;
}

export function createSignalClassifier() {
  const observations = new Array<SignalKind>(HISTORY_FRAME_COUNT).fill(
    'nothing',
  );
  let current: SignalKind = 'nothing';
  let backgroundHz = 0;
  let unstructuredFrameCount = 0;

  /** Resolves a frame without detail by the background level seen before it. */
  function applyContext(
    observed: SignalKind,
    { lines }: SignalEvidence,
  ): SignalKind {
    const { modeHz, steadyModeCount, shiftedDownCount } = lines.profile;
    if (steadyModeCount < MIN_BACKGROUND_POINT_COUNT) {
      return observed;
    }
    const isSameBackground =
      Math.abs(modeHz - backgroundHz) <= LEVEL_TOLERANCE_HZ;
    if (
      current === 'picture' &&
      isSameBackground &&
      unstructuredFrameCount < MAX_BLANK_FRAME_COUNT
    ) {
      return 'picture';
    }
    if (
      current === 'phasing' &&
      isFaxShift(modeHz - backgroundHz) &&
      shiftedDownCount <= MAX_MARGIN_POINT_COUNT
    ) {
      return 'picture';
    }
    if (
      current === 'phasing' &&
      isSameBackground &&
      unstructuredFrameCount < MAX_PULSELESS_FRAME_COUNT
    ) {
      return lines.kind ?? 'phasing';
    }
    return observed;
  }

  return (
    evidence: SignalEvidence,
    activity: Activity,
    isSteadyTone: boolean,
  ): SignalKind => {
    const observed = classifyFrame(evidence, activity, isSteadyTone);
    unstructuredFrameCount =
      observed === current ? 0 : unstructuredFrameCount + 1;
    appendToHistory(
      observations,
      evidence.comb ? observed : applyContext(observed, evidence),
      HISTORY_FRAME_COUNT,
    );
    const next = debounceKind(current, observations);
    if (
      next !== current ||
      (evidence.lines.modeColor &&
        observations[HISTORY_FRAME_COUNT - 1] === current)
    ) {
      backgroundHz = evidence.lines.profile.modeHz;
    }
    current = next;
    return current;
  };
}
