'worklet';

import type { AlignmentSegment } from '@appTypes/FaxImage';
import { getAlignmentShift } from '@picture/LineShift';

import { findProfileChange, isDiscontinuity } from './JumpCandidates';
import {
  MIN_RELIABLE_PROFILE_LINE_COUNT,
  verifyJump,
  type Jump,
} from './JumpVerification';
import {
  appendLine,
  createLineHistory,
  HISTORY_LINE_COUNT,
  type LineHistory,
} from './LineHistory';
import { shiftLine } from './ShiftLine';

/** A discontinuity is verified once this many lines follow it. */
const DISCONTINUITY_DELAY_LINES = 8;
/** Solid verticals show in a short profile; dashed or faint ones need a long one. */
const PROFILE_WINDOWS = [
  { lineCount: MIN_RELIABLE_PROFILE_LINE_COUNT, intervalLines: 8 },
  { lineCount: 96, intervalLines: 25 },
];
/** Bounds the cost of a call while earlier lines are scanned again. */
const MAX_SCANNED_LINES_PER_CALL = 16;
/** Less than the lines kept, which also serve the rewind after a jump. */
const RESCAN_LINE_COUNT = 224;

export interface JumpDetector {
  /** Returns a jump that `alignment` lacks; it may be many lines old. */
  addLine(pixels: Uint8Array, alignment: AlignmentSegment[]): Jump | null;
  /** Scans the recent lines again: an uncorrected slant can hide a jump. */
  restartScan(): void;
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

export function createJumpDetector(): JumpDetector {
  const recentLines: Uint8Array[] = [];
  let lineCount = 0;
  let history = createLineHistory(0);

  return {
    addLine(pixels, alignment) {
      recentLines[lineCount++ % HISTORY_LINE_COUNT] = pixels;
      const endLine = Math.min(
        lineCount,
        history.endLine + MAX_SCANNED_LINES_PER_CALL,
      );
      while (history.endLine < endLine) {
        const line = recentLines[history.endLine % HISTORY_LINE_COUNT];
        appendLine(
          history,
          shiftLine(line, getAlignmentShift(alignment, history.endLine)),
        );
        const jump = findJump(history);
        if (jump) {
          // The displaced lines are scanned again with the new alignment.
          history.endLine = jump.firstLine;
          return jump;
        }
      }
      return null;
    },
    restartScan() {
      history = createLineHistory(Math.max(0, lineCount - RESCAN_LINE_COUNT));
    },
  };
}
