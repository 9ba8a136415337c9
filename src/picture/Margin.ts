import { LINE_WIDTH_PIXELS } from '@utils/FaxFormat';
import { computeQuantile } from '@utils/Statistics';
import type { SlicedTask } from '@utils/TimeSlicing';

/** Pixels are averaged in square cells to reduce noise; 3 divides 1809. */
const CELL_SIZE_PIXELS = 3;
const CELL_COUNT = LINE_WIDTH_PIXELS / CELL_SIZE_PIXELS;
const MAX_CELL_ROW_COUNT = 300;
/** A uniform column's variance lies this close to the lowest, relative to a typical one's. */
const UNIFORM_VARIANCE_FRACTION = 0.1;
/** Leaves room for noise, which clipping turns into a lighter black. */
const MAX_BLACK_GRAY_LEVEL = 48;
const MIN_MARGIN_CELL_COUNT = 5;

interface ColumnStatistics {
  mean: number;
  variance: number;
}

function* measureColumns(
  lineCount: number,
  getLine: (lineIndex: number) => Uint8Array,
): SlicedTask<ColumnStatistics[]> {
  const size = CELL_SIZE_PIXELS;
  const stride = Math.max(size, Math.ceil(lineCount / MAX_CELL_ROW_COUNT));
  const sums = new Float64Array(CELL_COUNT);
  const squareSums = new Float64Array(CELL_COUNT);
  let rowCount = 0;
  for (let top = 0; top + size <= lineCount; top += stride, rowCount++) {
    const cells = new Uint16Array(CELL_COUNT);
    for (let lineIndex = top; lineIndex < top + size; lineIndex++) {
      const pixels = getLine(lineIndex);
      for (let column = pixels.length - 1; column >= 0; column--) {
        cells[(column / size) | 0] += pixels[column];
      }
    }
    for (let cell = 0; cell < CELL_COUNT; cell++) {
      const level = cells[cell] / (size * size);
      sums[cell] += level;
      squareSums[cell] += level * level;
    }
    yield;
  }
  return Array.from(sums, (sum, cell) => ({
    mean: sum / rowCount,
    variance: squareSums[cell] / rowCount - (sum / rowCount) ** 2,
  }));
}

/** Returns the center column of the longest circular run of margin cells. */
function findRunCenter(isMargin: boolean[]): number | null {
  const longest = { end: 0, length: 0 };
  let length = 0;
  for (let cell = 0; cell < 2 * CELL_COUNT; cell++) {
    length = isMargin[cell % CELL_COUNT] ? length + 1 : 0;
    if (length > longest.length) {
      longest.end = cell + 1;
      longest.length = length;
    }
  }
  if (longest.length < MIN_MARGIN_CELL_COUNT || longest.length >= CELL_COUNT) {
    return null;
  }
  const center = (longest.end - longest.length / 2) * CELL_SIZE_PIXELS;
  return Math.round(center) % LINE_WIDTH_PIXELS;
}

/**
 * Finds the center of an upright chart's margin: the widest run of columns that
 * stay black down the page or, failing that, that stay uniform.
 */
export function* findMarginCenter(
  lineCount: number,
  getLine: (lineIndex: number) => Uint8Array,
): SlicedTask<number | null> {
  const columns = yield* measureColumns(lineCount, getLine);
  const variances = columns.map(column => column.variance);
  // Noise and full-width rules add the same variance to every column.
  const floor = computeQuantile(variances, MIN_MARGIN_CELL_COUNT / CELL_COUNT);
  const maxVariance =
    floor +
    UNIFORM_VARIANCE_FRACTION * (computeQuantile(variances, 0.75) - floor);
  const isUniform = variances.map(variance => variance <= maxVariance);
  const isBlack = columns.map(({ mean }) => mean <= MAX_BLACK_GRAY_LEVEL);
  return findRunCenter(isBlack) ?? findRunCenter(isUniform);
}
