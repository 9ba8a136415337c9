'worklet';

import { LINE_WIDTH_PIXELS } from '@utils/FaxFormat';
import { wrapUnsigned } from '@utils/Numbers';

import { matchEdges, sumScores, type EdgeMatch } from './EdgeMatching';
import type { Edges } from './Edges';
import { getLineEdges, getProfileEdges, type LineHistory } from './LineHistory';

/** A run of inked lines between blank ones. */
export interface TextRow {
  firstLine: number;
  edges: Edges;
  /** The first ink after the row's widest gap. */
  startColumn: number;
  /** Whether the ink runs off the right edge and continues at the left. */
  isWrapped: boolean;
}

/** Long enough for a jump inside the row to have been corrected already. */
const SEPARATOR_LINE_COUNT = 10;
const MIN_ROW_LINE_COUNT = 10;
const MAX_ROW_LINE_COUNT = 64;
/** Noise on blank paper correlates less than this from line to line. */
const MIN_INK_CORRELATION = 0.2;
/** Noise edges that match by chance score less than this part of a glyph's. */
const MIN_INK_SCORE_RATIO = 0.3;
/** Ignores the last lines of a row when a jump has displaced only those. */
const MIN_INK_MATCH_COUNT = 3;
/** Wider than a space between words, narrower than both page margins. */
const MAX_WORD_GAP_PIXELS = 48;

function matchLineAbove(history: LineHistory, lineIndex: number): EdgeMatch[] {
  return matchEdges(
    getLineEdges(history, lineIndex - 1),
    getLineEdges(history, lineIndex),
  );
}

function isInked(history: LineHistory, lineIndex: number): boolean {
  return (
    lineIndex > history.firstLine &&
    sumScores(matchLineAbove(history, lineIndex)) > MIN_INK_CORRELATION
  );
}

/** Returns the first line of the inked run that includes `lastLine`. */
function findRowTop(history: LineHistory, lastLine: number): number {
  let top = lastLine;
  for (
    let lineIndex = lastLine;
    lineIndex > top - SEPARATOR_LINE_COUNT;
    lineIndex--
  ) {
    if (isInked(history, lineIndex)) {
      top = lineIndex - 1;
    }
  }
  return top;
}

function isRowBottom(history: LineHistory, lastLine: number): boolean {
  for (let lineIndex = history.endLine - 1; lineIndex > lastLine; lineIndex--) {
    if (isInked(history, lineIndex)) {
      return false;
    }
  }
  return isInked(history, lastLine);
}

/** Uses single lines, because the row's profile loses a glyph without a stem. */
function getInkColumns(
  history: LineHistory,
  top: number,
  endLine: number,
): number[] {
  const matchCounts = new Uint8Array(LINE_WIDTH_PIXELS);
  for (let lineIndex = top + 1; lineIndex < endLine; lineIndex++) {
    const matches = isInked(history, lineIndex)
      ? matchLineAbove(history, lineIndex)
      : [];
    const maxScore = Math.max(...matches.map(match => match.score));
    matches
      .filter(match => match.score >= MIN_INK_SCORE_RATIO * maxScore)
      .forEach(match => matchCounts[Math.floor(match.column)]++);
  }
  return Array.from(matchCounts.keys()).filter(
    column => matchCounts[column] >= MIN_INK_MATCH_COUNT,
  );
}

/** Returns the row whose separator the newest line of `history` completes. */
export function findCompletedTextRow(history: LineHistory): TextRow | null {
  const endLine = history.endLine - SEPARATOR_LINE_COUNT;
  if (!isRowBottom(history, endLine - 1)) {
    return null;
  }
  const top = findRowTop(history, endLine - 1);
  if (
    endLine - top < MIN_ROW_LINE_COUNT ||
    endLine - top > MAX_ROW_LINE_COUNT
  ) {
    return null;
  }
  const columns = getInkColumns(history, top, endLine);
  if (columns.length === 0) {
    return null;
  }
  const gapsBefore = columns.map((column, index) =>
    wrapUnsigned(
      column - columns[wrapUnsigned(index - 1, columns.length)],
      LINE_WIDTH_PIXELS,
    ),
  );
  const widestGap = Math.max(...gapsBefore);
  return {
    // The faint top of a glyph does not count as inked.
    firstLine: top - SEPARATOR_LINE_COUNT / 2,
    edges: getProfileEdges(history, top, endLine),
    startColumn: columns[gapsBefore.indexOf(widestGap)],
    isWrapped:
      gapsBefore[0] <= MAX_WORD_GAP_PIXELS &&
      widestGap > 2 * MAX_WORD_GAP_PIXELS,
  };
}
