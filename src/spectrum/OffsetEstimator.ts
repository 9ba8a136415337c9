'worklet';

import type { SignalKind } from '@appTypes/Spectrum';
import { CENTER_HZ } from '@utils/FaxFormat';
import { appendToHistory } from '@utils/Statistics';

import {
  type FrequencyReference,
  VOTE_FRAME_COUNT,
  voteOnCenter,
} from './CenterVote';
import { findCombCarrier } from './CombCarrier';
import {
  getLastLines,
  LEVEL_TOLERANCE_HZ,
  type TrackPoint,
} from './FrequencyTrack';
import { isFaxShift } from './LineProfile';
import { createShiftEstimator } from './ShiftEstimator';
import type { SignalEvidence } from './SignalEvidence';

const FAX_SIGNALS: SignalKind[] = [
  'startTone',
  'phasing',
  'picture',
  'stopTone',
];
/** Below one shift, so that black that is in tune is never taken for white. */
const MAX_OFFSET_HZ = 750;
/** An offset that the signal stops confirming is withdrawn in about a second. */
const CONFIRMATION_TIMEOUT_FRAME_COUNT = 6;
/** The echo of dense ink can pull the mode this far toward a cabin resonance. */
const MAX_MODE_BIAS_HZ = 70;
/** It cannot when the line is largely paper, or its paper is free of ringing. */
const SPARSE_LINE_POINT_COUNT = 30;
const MIN_EXACT_PAIR_COUNT = 4;
const MIN_EXACT_PAIR_FRACTION = 0.4;
/** A level nearer than this to black or white is drift rather than a gray. */
const MIN_GRAY_DISTANCE_HZ = 20;
/** Tighter than a level's tolerance, as a single point is enough to match. */
const POINT_TOLERANCE_HZ = 5;
/** More points than match a level by chance in one line. */
const MIN_CONFIRMING_POINT_COUNT = 3;
/** More points than a gray picture has at one level. */
const MIN_RESUMING_POINT_COUNT = 25;

interface Tuning {
  centerHz: number;
  shiftHz: number;
  isPrecise: boolean;
}

function findReference(
  { powers, comb, lines }: SignalEvidence,
  centerHz: number | null,
): FrequencyReference | null {
  if (!comb) {
    return { frequencyHz: lines.profile.modeHz, role: lines.modeColor };
  }
  const carrierHz = findCombCarrier(powers, comb, centerHz);
  return carrierHz === null
    ? null
    : { frequencyHz: carrierHz, role: 'carrier' };
}

function isFreeOfEchoBias({ comb, lines }: SignalEvidence): boolean {
  const { steadyModeCount, exactPairCount } = lines.profile;
  return (
    comb !== null ||
    steadyModeCount >= SPARSE_LINE_POINT_COUNT ||
    exactPairCount >=
      Math.max(MIN_EXACT_PAIR_COUNT, MIN_EXACT_PAIR_FRACTION * steadyModeCount)
  );
}

/** Returns the distance from `frequencyHz` to the nearer of black and white. */
function getLevelError(
  frequencyHz: number,
  { centerHz, shiftHz }: Tuning,
): number {
  return Math.abs(Math.abs(frequencyHz - centerHz) - shiftHz / 2);
}

function countPointsAtLevels(track: TrackPoint[], tuning: Tuning): number {
  return getLastLines(track, 1).filter(
    point =>
      point.isSteady &&
      getLevelError(point.frequencyHz, tuning) <= POINT_TOLERANCE_HZ,
  ).length;
}

/** Tests whether the picture, rather than the dial, explains the change to `next`. */
function isPictureArtifact(
  current: Tuning,
  next: Tuning,
  { peaks, track }: SignalEvidence,
): boolean {
  const dropHz = current.centerHz - next.centerHz;
  if (
    current.isPrecise &&
    !next.isPrecise &&
    Math.abs(dropHz) <= MAX_MODE_BIAS_HZ
  ) {
    return true;
  }
  if (isFaxShift(dropHz)) {
    // Black was taken for white if white still has its peak.
    return peaks.some(
      ({ frequencyHz }) =>
        frequencyHz > current.centerHz &&
        getLevelError(frequencyHz, current) <= MIN_GRAY_DISTANCE_HZ,
    );
  }
  // A gray line lowers the mode, but leaves the margins where they were.
  return (
    dropHz >= MIN_GRAY_DISTANCE_HZ && countPointsAtLevels(track, current) > 0
  );
}

/** Blank paper or a margin cannot give a center, but shows that it has not moved. */
function isConfirmed(
  tuning: Tuning,
  { peaks, comb, track, lines }: SignalEvidence,
  hasTimedOut: boolean,
): boolean {
  if (comb) {
    return false;
  }
  if (hasTimedOut) {
    return countPointsAtLevels(track, tuning) >= MIN_RESUMING_POINT_COUNT;
  }
  const levelsHz = [
    lines.profile.modeHz,
    ...peaks.map(peak => peak.frequencyHz),
  ];
  return (
    levelsHz.some(
      levelHz => getLevelError(levelHz, tuning) <= LEVEL_TOLERANCE_HZ,
    ) || countPointsAtLevels(track, tuning) >= MIN_CONFIRMING_POINT_COUNT
  );
}

/** Creates an estimate of the mistuning in Hz, which is null when unknown. */
export function createOffsetEstimator(): (
  evidence: SignalEvidence,
  signal: SignalKind,
) => number | null {
  const references: (FrequencyReference | null)[] = [];
  let estimateShift = createShiftEstimator();
  let tuning: Tuning | null = null;
  let framesUntilTimeout = 0;

  function measureTuning(evidence: SignalEvidence): Tuning | null {
    const previousCenterHz = tuning?.centerHz ?? null;
    const shiftHz = estimateShift(evidence);
    appendToHistory(
      references,
      findReference(evidence, previousCenterHz),
      VOTE_FRAME_COUNT,
    );
    const centerHz = voteOnCenter(references, shiftHz, previousCenterHz);
    if (centerHz === null || Math.abs(centerHz - CENTER_HZ) > MAX_OFFSET_HZ) {
      return null;
    }
    const measured = {
      centerHz,
      shiftHz,
      isPrecise: isFreeOfEchoBias(evidence),
    };
    if (
      !tuning ||
      evidence.comb ||
      !isPictureArtifact(tuning, measured, evidence)
    ) {
      return measured;
    }
    return Math.abs(centerHz - tuning.centerHz) <= POINT_TOLERANCE_HZ
      ? tuning
      : null;
  }

  return (evidence, signal) => {
    const isFax = FAX_SIGNALS.includes(signal);
    if (!isFax && !evidence.lines.kind) {
      tuning = null;
      estimateShift = createShiftEstimator();
    }
    const measured = measureTuning(evidence);
    tuning = measured ?? tuning;
    if (!tuning) {
      return null;
    }
    framesUntilTimeout =
      measured || isConfirmed(tuning, evidence, framesUntilTimeout === 0)
        ? CONFIRMATION_TIMEOUT_FRAME_COUNT
        : Math.max(0, framesUntilTimeout - 1);
    return isFax && framesUntilTimeout > 0 ? tuning.centerHz - CENTER_HZ : null;
  };
}
