'worklet';

import type { SignalKind } from '@appTypes/Spectrum';

import { LEVEL_TOLERANCE_HZ } from './FrequencyTrack';
import { isFaxShift } from './LineProfile';
import type { LineStructure } from './LineStructure';
import { createSignalDebouncer } from './SignalDebouncer';
import type { Activity, SignalEvidence } from './SignalEvidence';
import { FRAME_RATE_HZ } from './TraceFormat';

/** Blank paper is a steady tone; a text bulletin can have a minute of it. */
const BLANK_PAPER_TIMEOUT_FRAME_COUNT = 60 * FRAME_RATE_HZ;
/** A selective fade can remove the phasing pulse for some seconds. */
const MISSING_PULSE_TIMEOUT_FRAME_COUNT = 4 * FRAME_RATE_HZ;
/** More steady points at one level than noise has. */
const MIN_BACKGROUND_POINT_COUNT = 4;
/** More points than a pulse or a margin has, with its echo. */
const MAX_PULSE_POINT_COUNT = 12;
/** Two thirds of a line; a chart's detail usually leaves fewer points steady. */
const MIN_PLAIN_LINE_POINT_COUNT = 45;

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

function hasBackground(
  { profile }: LineStructure,
  backgroundHz: number,
): boolean {
  return (
    profile.steadyModeCount >= MIN_BACKGROUND_POINT_COUNT &&
    Math.abs(profile.modeHz - backgroundHz) <= LEVEL_TOLERANCE_HZ
  );
}

function isPaperAboveBlack(
  { profile }: LineStructure,
  blackHz: number,
): boolean {
  return (
    isFaxShift(profile.modeHz - blackHz) &&
    profile.steadyModeCount > MAX_PULSE_POINT_COUNT &&
    profile.shiftedDownCount <= MAX_PULSE_POINT_COUNT
  );
}

export function createSignalClassifier(): (
  evidence: SignalEvidence,
  activity: Activity,
  isSteadyTone: boolean,
) => SignalKind {
  const debounceKind = createSignalDebouncer();
  let current: SignalKind = 'nothing';
  let backgroundHz = 0;
  let unobservedFrameCount = 0;

  /** Recognizes a fax with little detail by the background level seen before. */
  function inferFromBackground(lines: LineStructure): SignalKind | null {
    if (current === 'phasing' && isPaperAboveBlack(lines, backgroundHz)) {
      return 'picture';
    }
    if (!hasBackground(lines, backgroundHz)) {
      return null;
    }
    const isBlankPaper =
      current === 'picture' &&
      lines.modeColor !== 'black' &&
      unobservedFrameCount < BLANK_PAPER_TIMEOUT_FRAME_COUNT;
    const isFadedPhasing =
      current === 'phasing' &&
      (lines.kind !== 'picture' ||
        lines.profile.steadyModeCount >= MIN_PLAIN_LINE_POINT_COUNT) &&
      unobservedFrameCount < MISSING_PULSE_TIMEOUT_FRAME_COUNT;
    return isBlankPaper || isFadedPhasing ? current : null;
  }

  return (evidence, activity, isSteadyTone) => {
    const { comb, lines } = evidence;
    const observed = classifyFrame(evidence, activity, isSteadyTone);
    unobservedFrameCount = observed === current ? 0 : unobservedFrameCount + 1;
    const inferred = comb ? observed : (inferFromBackground(lines) ?? observed);
    const next = debounceKind(inferred);
    if (next !== current || (inferred === current && lines.modeColor)) {
      backgroundHz = lines.profile.modeHz;
    }
    current = next;
    return current;
  };
}
