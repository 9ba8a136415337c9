'worklet';

import { correlateEdges, getCorrelationGain, shiftEdges } from './EdgeMatching';
import type { Edges } from './Edges';
import { PROFILE_LINE_COUNT } from './JumpVerification';
import {
  getLineEdges,
  getLinePair,
  getProfilePair,
  HISTORY_LINE_COUNT,
  type LineHistory,
} from './LineHistory';
import { findBestShift } from './ShiftSearch';

/** Below this, neighboring lines are blank or noise. */
const MIN_NEIGHBOR_CORRELATION = 0.25;
/** Of the correlation across a discontinuity to that on either side of it. */
const MAX_DISCONTINUITY_CORRELATION_RATIO = 0.5;
/** Profiles that correlate this well show the same vertical structure. */
const MATCHING_PROFILE_CORRELATION = 0.35;
/** The oldest candidate whose upper profile is still in the history. */
const MAX_CANDIDATE_AGE_LINES = HISTORY_LINE_COUNT - PROFILE_LINE_COUNT - 1;
/** Lets continuing strokes locate a jump between the dashes of a meridian. */
const CONTINUITY_WEIGHT = 3;

/** Tests whether the lines on either side of `lineIndex` abruptly differ. */
export function isDiscontinuity(history: LineHistory, lineIndex: number) {
  if (lineIndex - 2 < history.firstLine) {
    return false;
  }
  const [top, above, below, bottom] = [-2, -1, 1, 2].map(offset =>
    getLineEdges(history, lineIndex + offset),
  );
  const minCorrelation = Math.max(
    MIN_NEIGHBOR_CORRELATION,
    correlateEdges(above, below) / MAX_DISCONTINUITY_CORRELATION_RATIO,
  );
  return (
    minCorrelation < 1 &&
    correlateEdges(top, above) > minCorrelation &&
    correlateEdges(below, bottom) > minCorrelation
  );
}

/** Returns the line from which `profile` most likely moved by `shiftPixels`. */
function findChangePoint(
  history: LineHistory,
  profile: Edges,
  shiftPixels: number,
): number | null {
  const displaced = shiftEdges(profile, -shiftPixels);
  const firstLine = Math.max(
    history.firstLine + 1,
    history.endLine - MAX_CANDIDATE_AGE_LINES,
  );
  let changePoint: number | null = null;
  let bestScore = 0;
  let profileGain = 0;
  for (
    let lineIndex = history.endLine - 2;
    lineIndex >= firstLine;
    lineIndex--
  ) {
    const edges = getLineEdges(history, lineIndex);
    profileGain +=
      correlateEdges(displaced, edges) - correlateEdges(profile, edges);
    const lineGain = getCorrelationGain(
      getLinePair(history, lineIndex),
      shiftPixels,
    );
    const score = profileGain + CONTINUITY_WEIGHT * lineGain;
    if (score > bestScore) {
      bestScore = score;
      changePoint = lineIndex;
    }
  }
  return changePoint;
}

/** Returns a candidate line if the profile of the last `lineCount` lines has moved. */
export function findProfileChange(
  history: LineHistory,
  lineCount: number,
): number | null {
  const profiles = getProfilePair(
    history,
    history.endLine - lineCount,
    PROFILE_LINE_COUNT,
  );
  if (
    correlateEdges(profiles.upper, profiles.lower) >
    MATCHING_PROFILE_CORRELATION
  ) {
    return null;
  }
  const { shiftPixels, correlation } = findBestShift([profiles]);
  return correlation > MATCHING_PROFILE_CORRELATION
    ? findChangePoint(history, profiles.upper, shiftPixels)
    : null;
}
