'worklet';

import type { AlignmentSegment } from '@appTypes/FaxImage';
import { getAlignmentShift } from '@picture/LineShift';
import { appendToHistory } from '@utils/Statistics';

import { findProfileChange, isDiscontinuity } from './JumpCandidates';
import { verifyJump, type Jump } from './JumpVerification';
import {
  appendLine,
  createLineHistory,
  HISTORY_LINE_COUNT,
  type LineHistory,
} from './LineHistory';
import { shiftLine } from '@picture/ShiftLine';
import { findTextJump } from './TextJumps';
import { findCompletedTextRow, type TextRow } from './TextRows';

/** A discontinuity is verified once this many lines follow it. */
const DISCONTINUITY_DELAY_LINES = 8;
/** Solid verticals show in a short profile; dashed or faint ones need a long one. */
const PROFILE_WINDOWS = [
  { lineCount: 32, intervalLines: 8 },
  { lineCount: 96, intervalLines: 25 },
];
/** Bounds the cost of a call while earlier lines are scanned again. */
const MAX_SCANNED_LINES_PER_CALL = 16;
/** The left margin is taken from this many recent rows. */
const MAX_TEXT_ROW_COUNT = 12;
/** A jump and one revision of it. */
const MAX_JUMPS_PER_LINE = 2;

export interface JumpDetector {
  /** Returns a jump that `alignment` lacks; it may be many lines old. */
  addLine(pixels: Uint8Array, alignment: AlignmentSegment[]): Jump | null;
  /** Scans again the recent lines whose alignment changed from `firstLine` on. */
  rescanFrom(firstLine: number): void;
}

function findJump(history: LineHistory): Jump | null {
  const { firstLine, endLine } = history;
  const delayedLine = endLine - 1 - DISCONTINUITY_DELAY_LINES;
  const candidateLines = [
    isDiscontinuity(history, delayedLine) ? delayedLine : null,
  ];
  for (const { lineCount, intervalLines } of PROFILE_WINDOWS) {
    if (endLine - firstLine > lineCount && endLine % intervalLines === 0) {
      candidateLines.push(findProfileChange(history, lineCount));
    }
  }
  for (const lineIndex of candidateLines) {
    const jump = lineIndex !== null && verifyJump(history, lineIndex);
    if (jump) {
      return jump;
    }
  }
  return null;
}

/** `isPhased` is true when phasing put the page's edge at column 0. */
export function createJumpDetector(isPhased: boolean): JumpDetector {
  const recentLines: Uint8Array[] = [];
  const jumpLines: number[] = [];
  let lineCount = 0;
  let history = createLineHistory(0);
  let textRows: TextRow[] = [];

  /** Stops a short and a long profile from overruling each other forever. */
  function isLineSettled(lineIndex: number): boolean {
    const nearbyLines = jumpLines.filter(
      line => Math.abs(line - lineIndex) <= 1,
    );
    return nearbyLines.length >= MAX_JUMPS_PER_LINE;
  }

  function scanTextRows(): Jump | null {
    const row = isPhased ? findCompletedTextRow(history) : null;
    if (row === null) {
      return null;
    }
    appendToHistory(textRows, row, MAX_TEXT_ROW_COUNT);
    return findTextJump(textRows);
  }

  function rescanFrom(firstLine: number): void {
    const oldestLine = Math.max(0, lineCount + 1 - HISTORY_LINE_COUNT);
    if (firstLine > Math.max(history.firstLine, oldestLine)) {
      history.endLine = firstLine;
    } else {
      history = createLineHistory(oldestLine);
    }
    textRows = textRows.filter(row => row.firstLine < firstLine);
  }

  return {
    addLine(pixels, alignment) {
      recentLines[lineCount++ % HISTORY_LINE_COUNT] = pixels;
      const endLine = Math.min(
        lineCount,
        history.endLine + MAX_SCANNED_LINES_PER_CALL,
      );
      while (history.endLine < endLine) {
        const line = recentLines[history.endLine % HISTORY_LINE_COUNT];
        const shiftPixels = getAlignmentShift(alignment, history.endLine);
        appendLine(history, shiftLine(line, shiftPixels));
        const jump = findJump(history) ?? scanTextRows();
        if (jump && !isLineSettled(jump.firstLine)) {
          appendToHistory(jumpLines, jump.firstLine, HISTORY_LINE_COUNT);
          return jump;
        }
      }
      return null;
    },
    rescanFrom,
  };
}
