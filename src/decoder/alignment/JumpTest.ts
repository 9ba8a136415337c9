'worklet';

import {
  areSeparateStrokes,
  correlateEdges,
  matchEdges,
  shiftEdges,
  sumScores,
  type EdgeMatch,
} from './EdgeMatching';
import type { LineHistory } from './LineHistory';
import { findBestShift, type EdgePair } from './ShiftSearch';
import { getSum } from './Statistics';

/** From `firstLine` on, the picture lies `shiftPixels` further to the right. */
export interface Jump {
  firstLine: number;
  shiftPixels: number;
}

const UPPER_PROFILE_LINE_COUNT = 120;
export const MIN_PROFILE_LINE_COUNT = 32;

export function getProfilePair(
  history: LineHistory,
  lineIndex: number,
  endLine: number,
): EdgePair {
  const firstLine = Math.max(0, lineIndex - UPPER_PROFILE_LINE_COUNT);
  return {
    upper: history.getProfileEdges(firstLine, lineIndex),
    lower: history.getProfileEdges(lineIndex + 1, endLine),
  };
}

function spansSeparateStrokes(matches: EdgeMatch[]): boolean {
  const strongest = matches.reduce((best, match) =>
    match.score > best.score ? match : best,
  );
  const others = matches.filter(match =>
    areSeparateStrokes(match.column, strongest.column),
  );
  return sumScores(others) >= 0.15 * sumScores(matches);
}

export function testJump(
  history: LineHistory,
  lineIndex: number,
  endLine: number,
): Jump | null {
  const profiles = getProfilePair(history, lineIndex, endLine);
  const lines = {
    upper: history.getLineEdges(lineIndex - 1),
    lower: history.getLineEdges(lineIndex + 1),
  };
  const peak = findBestShift([profiles, lines]);
  const [profileMatches, lineMatches] = [profiles, lines].map(
    ({ upper, lower }) =>
      matchEdges(upper, shiftEdges(lower, peak.shiftPixels)),
  );
  const matches = [...profileMatches, ...lineMatches];
  const p = sumScores(profileMatches),
    c = sumScores(lineMatches);
  const p0 = correlateEdges(profiles.upper, profiles.lower),
    c0 = correlateEdges(lines.upper, lines.lower);
  const ok =
    p + c >= 0.65 &&
    p + c - p0 - c0 >= 0.5 &&
    peak.correlation - peak.secondCorrelation >= 0.2 &&
    c - c0 >= (endLine - lineIndex < MIN_PROFILE_LINE_COUNT ? 0.25 : -0.1) &&
    spansSeparateStrokes(matches);
  if (!ok) {
    return null;
  }
  const middle = history.getLineEdges(lineIndex);
  const isMiddleDisplaced =
    correlateEdges(middle, lines.lower) >= correlateEdges(middle, lines.upper);
  return {
    firstLine: isMiddleDisplaced ? lineIndex : lineIndex + 1,
    shiftPixels:
      peak.shiftPixels +
      getSum(matches.map(match => match.score * match.residualPixels)) /
        (p + c),
  };
}
