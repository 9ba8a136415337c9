'worklet';

import { computeDotProduct, computeMean } from '@utils/Statistics';

import { CELL_COUNT, CELL_PIXEL_COUNT, type LineProfile } from './LineProfile';
import type { PulseGeometry } from './PhasingPulse';

/** A cabin's echo disturbs the 75 ms after each transition of the pulse. */
const ECHO_CELL_COUNT = 30;
/** Keeps the next pulse out when it moves between the two lines. */
const GUARD_CELL_COUNT = 3;
/** The variance that three thin marks add to a line. */
const MIN_DETAIL_VARIANCE = 0.0012;
/** In standard errors of the covariance of two independent lines. */
const MIN_SIGNIFICANCE = 2.5;

/** Returns the cells outside the pulse, less their mean. */
function readBackground(line: LineProfile, pulse: PulseGeometry): Float32Array {
  const { edgeColumn, widthPixels, pattern } = pulse;
  const endColumn = edgeColumn + (1 - pattern.edgeFraction) * widthPixels;
  const firstCell = Math.ceil(endColumn / CELL_PIXEL_COUNT) + ECHO_CELL_COUNT;
  const excludedCellCount =
    Math.ceil(widthPixels / CELL_PIXEL_COUNT) +
    ECHO_CELL_COUNT +
    GUARD_CELL_COUNT;
  const levels = new Float32Array(CELL_COUNT - excludedCellCount).map(
    (_level, index) =>
      line.cellLevels[(firstCell + index + CELL_COUNT) % CELL_COUNT],
  );
  const mean = computeMean(levels);
  return levels.map(level => level - mean);
}

/**
 * Whether `line` has marks that continue from `previousLine`. This
 * tells a picture with a margin bar from phasing with noise, static or fades,
 * which do not repeat from line to line.
 */
export function hasPictureDetail(
  line: LineProfile,
  previousLine: LineProfile,
  pulse: PulseGeometry,
): boolean {
  const current = readBackground(line, pulse);
  const previous = readBackground(previousLine, pulse);
  const cellCount = current.length;
  const covariance = computeDotProduct(current, previous) / cellCount;
  const standardError = Math.sqrt(
    (computeDotProduct(current, current) *
      computeDotProduct(previous, previous)) /
      cellCount ** 3,
  );
  return (
    covariance > Math.max(MIN_DETAIL_VARIANCE, MIN_SIGNIFICANCE * standardError)
  );
}
