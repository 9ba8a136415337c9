import type { AlignmentSegment, Corrections } from '@appTypes/FaxImage';
import { shiftLine } from './ShiftLine';
import {
  BAND_LINE_COUNT,
  createSlantEstimator,
} from '@decoder/alignment/SlantEstimator';
import { isSignificantChange } from '@decoder/alignment/SlopeConsensus';
import { clamp } from '@utils/Numbers';
import type { SlicedTask } from '@utils/TimeSlicing';

import type { LineBuffer } from './LineBuffer';
import { getAlignmentShift } from './LineShift';
import { findMarginCenter } from './Margin';

export const MAX_SLANT_PER_K_LINES = 1000;
/** Bands are spread over the chart, so its length does not affect the cost. */
const MAX_BAND_COUNT = 160;

/**
 * Finds the corrections that, on top of `alignment`, make the chart upright and
 * put its margin at the edges. Returns null if the picture does not show its
 * slant; `startColumn` is 0 if it shows its slant but no margin.
 */
export function* findStraightening(
  lines: LineBuffer,
  lineCount: number,
  alignment: AlignmentSegment[],
): SlicedTask<Corrections | null> {
  const getShiftedLine = (lineIndex: number, slope: number) =>
    shiftLine(
      lines.getLine(lineIndex),
      getAlignmentShift(alignment, lineIndex) + slope * lineIndex,
    );

  const maxSlope = MAX_SLANT_PER_K_LINES / 1000;
  const estimator = createSlantEstimator(
    maxSlope,
    Math.max(BAND_LINE_COUNT, Math.ceil(lineCount / MAX_BAND_COUNT)),
  );
  for (let lineIndex = 0; lineIndex < lineCount; lineIndex++) {
    estimator.addLine(getShiftedLine(lineIndex, 0));
    yield;
  }
  const search = estimator.startSearch();
  while (search.runStep()) {
    yield;
  }
  const estimate = search.getEstimate();
  if (estimate === null) {
    return null;
  }

  const slope = isSignificantChange(0, estimate)
    ? clamp(estimate.slope, -maxSlope, maxSlope)
    : 0;
  const marginCenter = yield* findMarginCenter(lineCount, lineIndex =>
    getShiftedLine(lineIndex, slope),
  );
  return {
    startColumn: marginCenter ?? 0,
    slantPerKLines: Number((1000 * slope).toFixed(1)),
  };
}
