'worklet';

import {
  areSeparateStrokes,
  correlateEdges,
  getCorrelationGain,
  getMeanResidual,
  matchPair,
  sumScores,
  type EdgeMatch,
} from './EdgeMatching';
import {
  getLineEdges,
  getLinePair,
  getProfilePair,
  type LineHistory,
} from './LineHistory';
import { isShiftConsistent, isShiftSustained } from './ShiftPersistence';
import { findBestShift } from './ShiftSearch';

/** From `firstLine` on, the picture lies `shiftPixels` further to the right. */
export interface Jump {
  firstLine: number;
  shiftPixels: number;
}

/** Long enough for dashed meridians to outweigh labels and arrows. */
export const PROFILE_LINE_COUNT = 120;
/** Few enough for an uncorrected slant not to add to the jump's size. */
const ADJACENT_PROFILE_LINE_COUNT = 4;

/**
 * How far the sum of the profiles' and the lines' correlation (0 to 2) must
 * exceed that at zero shift (`gain`) and at every other shift (`prominence`).
 * Meridians are periodic, so even a perfect match has little prominence.
 * `spread` rejects one stroke that ends where another begins.
 */
const ACCEPTANCE_THRESHOLDS = [
  { gain: 0.45, prominence: 0.2, spread: 0.25 },
  { gain: 0.8, prominence: 0.12, spread: 0.15 },
];
/** The gain at which the lines alone confirm a shift; a bare margin bar gives 0.19. */
const MIN_CONFIRMING_GAIN = 0.17;

/** Slant and fading move a profile by less than this. */
export const MAX_DRIFT_PIXELS = 12;

/** Returns the fraction of the score that lies outside the strongest stroke. */
function getSpread(matches: EdgeMatch[]): number {
  const [strongest] = [...matches].sort(
    (first, second) => second.score - first.score,
  );
  const others = matches.filter(match =>
    areSeparateStrokes(match.column, strongest.column),
  );
  return sumScores(others) / (sumScores(matches) + Number.EPSILON);
}

/** Refines `shiftPixels`, and assigns the broken line to the side it resembles. */
function measureJump(
  history: LineHistory,
  lineIndex: number,
  shiftPixels: number,
  profileMatches: EdgeMatch[],
): Jump {
  const { upper, lower } = getLinePair(history, lineIndex);
  const broken = getLineEdges(history, lineIndex);
  const isDisplaced =
    correlateEdges(broken, lower) >= correlateEdges(broken, upper);
  const adjacent = getProfilePair(
    history,
    lineIndex,
    ADJACENT_PROFILE_LINE_COUNT,
  );
  const matches = [...profileMatches, ...matchPair(adjacent, shiftPixels)];
  return {
    firstLine: isDisplaced ? lineIndex : lineIndex + 1,
    shiftPixels: shiftPixels + getMeanResidual(matches),
  };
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
  const upperLineCount = lineIndex - history.firstLine;
  if (
    Math.min(upperLineCount, history.endLine - lineIndex) <=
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
  const doLinesConfirm = lineGain >= MIN_CONFIRMING_GAIN;
  const candidate = {
    history,
    lineIndex,
    profile: profiles.upper,
    shiftPixels,
  };
  const isConfirmed =
    Math.abs(shiftPixels) > MAX_DRIFT_PIXELS
      ? doLinesConfirm || (lineGain >= 0 && isShiftSustained(candidate))
      : doLinesConfirm && isShiftConsistent(candidate);
  const spread = getSpread([
    ...profileMatches,
    ...matchPair(lines, shiftPixels),
  ]);
  const isDistinct = ACCEPTANCE_THRESHOLDS.some(
    min =>
      gain >= min.gain && prominence >= min.prominence && spread >= min.spread,
  );
  return isConfirmed && isDistinct
    ? measureJump(history, lineIndex, shiftPixels, profileMatches)
    : null;
}
