'worklet';

import { LINE_WIDTH_PIXELS } from '@utils/FaxFormat';
import { wrapSigned } from '@utils/Numbers';
import { computeSum } from '@utils/Statistics';

import { correlateEdges, shiftEdges } from './EdgeMatching';
import type { Jump } from './JumpVerification';
import type { TextRow } from './TextRows';

/** How much later than a wide glyph a narrow one starts; under half a character. */
const MAX_SIDE_BEARING_PIXELS = 14;

function haveSameStart(row: TextRow, other: TextRow): boolean {
  return (
    Math.abs(row.startColumn - other.startColumn) <= MAX_SIDE_BEARING_PIXELS
  );
}

/** Returns a start column shared by two or more rows and half of all `rows`. */
function findLeftMargin(rows: TextRow[]): number | undefined {
  const minRowCount = Math.max(2, rows.length / 2);
  return rows.find(
    row =>
      rows.filter(other => haveSameStart(row, other)).length >= minRowCount,
  )?.startColumn;
}

/** Returns the shift near `estimate` that puts `row` on the others' character grid. */
function refineShift(
  row: TextRow,
  others: TextRow[],
  estimate: number,
): number {
  const radius = MAX_SIDE_BEARING_PIXELS;
  let best = { shift: estimate, correlation: 0 };
  for (let shift = estimate - radius; shift <= estimate + radius; shift++) {
    const shifted = shiftEdges(row.edges, shift);
    const correlation = computeSum(
      others.map(other => correlateEdges(other.edges, shifted)),
    );
    if (correlation > best.correlation) {
      best = { shift, correlation };
    }
  }
  return best.shift;
}

/**
 * Finds a jump on the blank paper between rows of left-aligned text. A row may
 * start anywhere by design, so only one that wraps around the edge proves a jump.
 */
export function findTextJump(rows: TextRow[]): Jump | null {
  const lastRow = rows[rows.length - 1];
  let firstIndex = rows.length - 1;
  while (firstIndex > 0 && haveSameStart(rows[firstIndex - 1], lastRow)) {
    firstIndex--;
  }
  const earlierRows = rows.slice(0, firstIndex);
  if (!lastRow.isWrapped || earlierRows.some(row => row.isWrapped)) {
    return null;
  }
  const leftMargin = findLeftMargin(earlierRows) ?? lastRow.startColumn;
  const estimate = wrapSigned(
    lastRow.startColumn - leftMargin,
    LINE_WIDTH_PIXELS,
  );
  if (Math.abs(estimate) <= MAX_SIDE_BEARING_PIXELS) {
    return null;
  }
  return {
    firstLine: rows[firstIndex].firstLine,
    shiftPixels: refineShift(lastRow, earlierRows, estimate),
  };
}
