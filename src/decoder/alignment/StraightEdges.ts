'worklet';

import {
  clusterEdges,
  countCoincidences,
  type EdgeCluster,
} from './EdgeProjection';
import { POLARITIES, type EdgeRow } from './Edges';
import { fitLine } from './Statistics';

/** An edge that follows a straight line down the page. */
export interface StraightEdge {
  /** Where the fitted line crosses line 0. */
  column: number;
  /** In pixels per line, like every slope in this directory. */
  slope: number;
  slopeStandardError: number;
  spanLines: number;
  rowCount: number;
}

/** More rows than a glyph covers, or than noise aligns by chance. */
const MIN_ROW_COUNT = 8;
/** Excludes symbols that happen to line up in a long chart. */
const MIN_ROW_FRACTION = 0.15;
/** Drift over all rows between neighboring slopes of the search. */
const SEARCH_STEP_PIXELS = 1.5;

function findSharpestSlope(rows: EdgeRow[], center: number, radius: number) {
  const spanLines = rows[rows.length - 1].lineIndex - rows[0].lineIndex;
  const step = SEARCH_STEP_PIXELS / spanLines;
  const stepCount = Math.ceil(radius / step);
  let best = { slope: center, pairCount: 0 };
  for (let index = -stepCount; index <= stepCount; index++) {
    const slope = center + index * step;
    const pairCount = countCoincidences(rows, slope);
    if (pairCount > best.pairCount) {
      best = { slope, pairCount };
    }
  }
  return best.slope;
}

function fitStraightEdge(
  { lineIndexes, columns }: EdgeCluster,
  projectionSlope: number,
): StraightEdge {
  const fit = fitLine(lineIndexes, columns);
  return {
    column: fit.intercept,
    slope: projectionSlope + fit.slope,
    slopeStandardError: fit.slopeStandardError,
    spanLines: lineIndexes[lineIndexes.length - 1] - lineIndexes[0],
    rowCount: lineIndexes.length,
  };
}

/** Finds the straight edges of the dominant slope within `radius` of `center`. */
export function findStraightEdges(
  rows: EdgeRow[],
  center: number,
  radius: number,
): StraightEdge[] {
  if (rows.length < MIN_ROW_COUNT) {
    return [];
  }
  const slope = findSharpestSlope(rows, center, radius);
  const minRowCount = Math.max(MIN_ROW_COUNT, MIN_ROW_FRACTION * rows.length);
  return POLARITIES.flatMap(polarity =>
    clusterEdges(rows, polarity, slope, minRowCount),
  ).map(cluster => fitStraightEdge(cluster, slope));
}
