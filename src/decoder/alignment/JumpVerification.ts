'worklet';

import {
  areSeparateStrokes,
  correlateEdges,
  matchEdges,
  shiftEdges,
  sumScores,
  type EdgeMatch,
} from './EdgeMatching';
import {
  getLineEdges,
  getLinePair,
  getProfilePair,
  type EdgePair,
  type LineHistory,
} from './LineHistory';
import { findBestShift } from './ShiftSearch';
import { getSum } from './Statistics';

/** From `firstLine` on, the picture lies `shiftPixels` further to the right. */
export interface Jump {
  firstLine: number;
  shiftPixels: number;
}

/** Long enough for dashed meridians to outweigh labels and arrows. */
export const PROFILE_LINE_COUNT = 120;
/** A shorter profile may hold nothing but one row of text or labels. */
export const MIN_RELIABLE_PROFILE_LINE_COUNT = 32;
/** Few enough for an uncorrected slant not to add to the jump's size. */
const ADJACENT_PROFILE_LINE_COUNT = 4;

/**
 * How far the sum of the profiles' and the lines' correlation (0 to 2) must
 * exceed that at zero shift (`gain`) and at every other shift (`prominence`).
 * Meridians are periodic, so even a perfect match has little prominence.
 */
const ACCEPTANCE_THRESHOLDS = [
  { gain: 0.45, prominence: 0.2 },
  { gain: 0.8, prominence: 0.12 },
];
/** Where profiles can mislead, the lines alone must gain this much. */
const MIN_LINE_CORRELATION_GAIN = 0.2;

/** Slant and fading move a profile by less than this. */
export const MAX_DRIFT_PIXELS = 12;
/** One stroke that ends where another begins is not a jump. */
const MIN_OTHER_STROKES_SCORE_FRACTION = 0.15;

function matchPair(pair: EdgePair, shiftPixels: number): EdgeMatch[] {
  return matchEdges(pair.upper, shiftEdges(pair.lower, shiftPixels));
}

/** Returns the correlation at `shiftPixels` minus that at zero shift. */
export function getCorrelationGain(pair: EdgePair, shiftPixels: number) {
  return (
    sumScores(matchPair(pair, shiftPixels)) -
    correlateEdges(pair.upper, pair.lower)
  );
}

function hasSeparateStrokes(matches: EdgeMatch[]): boolean {
  const strongest = matches.reduce((best, match) =>
    match.score > best.score ? match : best,
  );
  const others = matches.filter(match =>
    areSeparateStrokes(match.column, strongest.column),
  );
  return (
    sumScores(others) >= MIN_OTHER_STROKES_SCORE_FRACTION * sumScores(matches)
  );
}

function getMinLineGain(
  history: LineHistory,
  lineIndex: number,
  shiftPixels: number,
): number {
  if (Math.abs(shiftPixels) <= MAX_DRIFT_PIXELS) {
    // Two short profiles of a slanted chart match at a small shift.
    return lineIndex - history.firstLine < MIN_RELIABLE_PROFILE_LINE_COUNT
      ? Infinity
      : MIN_LINE_CORRELATION_GAIN;
  }
  return history.endLine - lineIndex < MIN_RELIABLE_PROFILE_LINE_COUNT
    ? MIN_LINE_CORRELATION_GAIN
    : 0;
}

function getMeanResidual(matches: EdgeMatch[]): number {
  const weighted = matches.map(match => match.score * match.residualPixels);
  return matches.length === 0 ? 0 : getSum(weighted) / sumScores(matches);
}

/**
 * Decides whether samples were lost during line `lineIndex`, on two independent
 * kinds of evidence: the vertical structure in the column profiles above and
 * below it, and the strokes that continue from the line above to the line below.
 */
export function verifyJump(
  history: LineHistory,
  lineIndex: number,
): Jump | null {
  if (
    Math.min(lineIndex - history.firstLine, history.endLine - lineIndex) <=
    ADJACENT_PROFILE_LINE_COUNT
  ) {
    return null;
  }
  const profiles = getProfilePair(history, lineIndex, PROFILE_LINE_COUNT);
  const lines = getLinePair(history, lineIndex);
  const { shiftPixels, prominence } = findBestShift([profiles, lines]);
  const profileMatches = matchPair(profiles, shiftPixels);
  const lineGain = getCorrelationGain(lines, shiftPixels);
  const gain = lineGain + getCorrelationGain(profiles, shiftPixels);
  const isJump =
    ACCEPTANCE_THRESHOLDS.some(
      min => gain >= min.gain && prominence >= min.prominence,
    ) &&
    lineGain >= getMinLineGain(history, lineIndex, shiftPixels) &&
    hasSeparateStrokes([...profileMatches, ...matchPair(lines, shiftPixels)]);
  if (!isJump) {
    return null;
  }

  const middle = getLineEdges(history, lineIndex);
  const isMiddleDisplaced =
    correlateEdges(middle, lines.lower) >= correlateEdges(middle, lines.upper);
  const adjacent = getProfilePair(
    history,
    lineIndex,
    ADJACENT_PROFILE_LINE_COUNT,
  );
  return {
    firstLine: isMiddleDisplaced ? lineIndex : lineIndex + 1,
    shiftPixels:
      shiftPixels +
      getMeanResidual([...profileMatches, ...matchPair(adjacent, shiftPixels)]),
  };
}
