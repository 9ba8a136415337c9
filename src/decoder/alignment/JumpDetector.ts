'worklet';

import { correlateEdges, shiftEdges } from './EdgeMatching';
import { getProfilePair, testJump, type Jump } from './JumpTest';
import { createLineHistory, type LineHistory } from './LineHistory';
import { findBestShift } from './ShiftSearch';

/** A break is tested once this many lines follow it. */
const BREAK_DELAY_LINES = 8;
/** Below this, neighboring lines are blank or noise. */
const MIN_NEIGHBOR_CORRELATION = 0.25;
/** A break lowers the correlation across it below this part of that beside it. */
const MAX_BREAK_CORRELATION_RATIO = 0.5;
const PROFILE_LINE_COUNTS = [32, 96];
const PROFILE_STEP_COUNT = 4;
const MAX_CHANGED_PROFILE_CORRELATION = 0.35;
const MIN_SHIFTED_PROFILE_CORRELATION = 0.35;

export interface JumpDetector {
  /** `slope` is the slant known so far. The jump may be many lines old. */
  addLine(pixels: Uint8Array, slope: number): Jump | null;
}

/** Tests for a jump where the lines above and below stop resembling each other. */
function findLineBreak(history: LineHistory, endLine: number): Jump | null {
  const lineIndex = endLine - 1 - BREAK_DELAY_LINES;
  if (lineIndex < 2) {
    return null;
  }
  const [top, above, below, bottom] = [-2, -1, 1, 2].map(offset =>
    history.getLineEdges(lineIndex + offset),
  );
  const minCorrelation = Math.max(
    MIN_NEIGHBOR_CORRELATION,
    correlateEdges(above, below) / MAX_BREAK_CORRELATION_RATIO,
  );
  const isBreak =
    minCorrelation < 1 &&
    correlateEdges(top, above) > minCorrelation &&
    correlateEdges(below, bottom) > minCorrelation;
  return isBreak ? testJump(history, lineIndex, endLine) : null;
}

/** Tests for a jump if the profile of the last `lineCount` lines has moved. */
function findProfileShift(
  history: LineHistory,
  endLine: number,
  lineCount: number,
): Jump | null {
  const stepLines = lineCount / PROFILE_STEP_COUNT;
  if (endLine % stepLines !== 0 || endLine <= lineCount) {
    return null;
  }
  const profiles = getProfilePair(history, endLine - lineCount, endLine);
  if (
    correlateEdges(profiles.upper, profiles.lower) >
    MAX_CHANGED_PROFILE_CORRELATION
  ) {
    return null;
  }
  const peak = findBestShift([profiles]);
  if (peak.correlation < MIN_SHIFTED_PROFILE_CORRELATION) {
    return null;
  }
  const displaced = shiftEdges(profiles.upper, -peak.shiftPixels);
  let best = { lineIndex: 0, gain: 0 };
  let gain = 0;
  for (
    let lineIndex = endLine - 2;
    lineIndex > Math.max(0, endLine - 132);
    lineIndex--
  ) {
    const edges = history.getLineEdges(lineIndex);
    gain +=
      correlateEdges(displaced, edges) - correlateEdges(profiles.upper, edges);
    if (gain > best.gain) {
      best = { lineIndex, gain };
    }
  }
  return best.gain > 0 ? testJump(history, best.lineIndex, endLine) : null;
}

export function createJumpDetector(): JumpDetector {
  const history = createLineHistory();
  let endLine = 0;
  let shiftPixels = 0;

  return {
    addLine(pixels, slope) {
      shiftPixels += slope;
      history.addLine(pixels, shiftPixels);
      endLine++;
      let jump = findLineBreak(history, endLine);
      for (const lineCount of PROFILE_LINE_COUNTS) {
        jump = jump ?? findProfileShift(history, endLine, lineCount);
      }
      if (jump) {
        shiftPixels += jump.shiftPixels;
        history.shiftLines(jump.firstLine, jump.shiftPixels);
      }
      return jump;
    },
  };
}
