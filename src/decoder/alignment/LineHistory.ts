'worklet';

import { LINE_WIDTH_PIXELS } from '@utils/FaxFormat';

import { normalizeEdges, type EdgePair } from './EdgeMatching';
import { findEdges, type Edges } from './Edges';

/** The most lines whose sum fits the 16 bits of `columnSums`. */
export const HISTORY_LINE_COUNT = 256;
/** A line with one or two strokes is weak evidence. */
const LINE_ENERGY_FLOOR = 1.5;
/** A profile with only residual noise is no evidence. */
const PROFILE_ENERGY_FLOOR = 0.001;

/** The aligned lines [firstLine, endLine), in ring buffers. */
export interface LineHistory {
  firstLine: number;
  endLine: number;
  lineEdges: Edges[];
  /** The sum of each column over all lines before a line, modulo 65536. */
  columnSums: Uint16Array[];
}

export function createLineHistory(firstLine: number): LineHistory {
  const zeros = new Uint16Array(LINE_WIDTH_PIXELS);
  return {
    firstLine,
    endLine: firstLine,
    lineEdges: new Array<Edges>(HISTORY_LINE_COUNT),
    columnSums: new Array<Uint16Array>(HISTORY_LINE_COUNT).fill(zeros),
  };
}

export function appendLine(history: LineHistory, pixels: Uint8Array): void {
  const slot = history.endLine % HISTORY_LINE_COUNT;
  const sums = history.columnSums[slot].slice();
  for (let column = sums.length - 1; column >= 0; column--) {
    sums[column] += pixels[column];
  }
  history.lineEdges[slot] = normalizeEdges(
    findEdges(pixels),
    LINE_ENERGY_FLOOR,
  );
  history.endLine++;
  history.columnSums[history.endLine % HISTORY_LINE_COUNT] = sums;
  history.firstLine = Math.max(
    history.firstLine,
    history.endLine + 1 - HISTORY_LINE_COUNT,
  );
}

export function getLineEdges(history: LineHistory, lineIndex: number): Edges {
  return history.lineEdges[lineIndex % HISTORY_LINE_COUNT];
}

/** Returns the edges of a column profile: the mean of lines [firstLine, endLine). */
export function getProfileEdges(
  history: LineHistory,
  firstLine: number,
  endLine: number,
): Edges {
  const firstSums = history.columnSums[firstLine % HISTORY_LINE_COUNT];
  const endSums = history.columnSums[endLine % HISTORY_LINE_COUNT];
  const lineCount = endLine - firstLine;
  const profile = new Float32Array(LINE_WIDTH_PIXELS);
  for (let column = profile.length - 1; column >= 0; column--) {
    profile[column] =
      ((endSums[column] - firstSums[column]) & 0xffff) / lineCount;
  }
  return normalizeEdges(findEdges(profile), PROFILE_ENERGY_FLOOR);
}

/** Returns the lines on either side of `lineIndex`. */
export function getLinePair(history: LineHistory, lineIndex: number): EdgePair {
  return {
    upper: getLineEdges(history, lineIndex - 1),
    lower: getLineEdges(history, lineIndex + 1),
  };
}

/** Returns the profiles of up to `lineCount` lines on either side of `lineIndex`. */
export function getProfilePair(
  history: LineHistory,
  lineIndex: number,
  lineCount: number,
): EdgePair {
  const firstLine = Math.max(history.firstLine, lineIndex - lineCount);
  const endLine = Math.min(history.endLine, lineIndex + 1 + lineCount);
  return {
    upper: getProfileEdges(history, firstLine, lineIndex),
    lower: getProfileEdges(history, lineIndex + 1, endLine),
  };
}
