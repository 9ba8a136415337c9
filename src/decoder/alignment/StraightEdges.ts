'worklet';

import { computeMedian } from '@utils/Statistics';

import { fitCommonSlope, type Point } from '../sync/SlopeFit';
import { clusterEdges } from './EdgeProjection';
import { POLARITIES, type EdgeRow } from './Edges';

/** An edge that follows a straight line down the page. */
export interface StraightEdge {
  /** Where the fitted line crosses line 0. */
  column: number;
  /** In pixels per line, like every slope in this directory. */
  slope: number;
  slopeStandardError: number;
  spanLines: number;
  /** The number of rows that contain the edge, each weighted by how well it fits. */
  score: number;
}

/** More rows than a glyph covers, or than noise aligns by chance. */
const MIN_ROW_COUNT = 8;
/** Excludes symbols that happen to line up in a long chart. */
const MIN_ROW_FRACTION = 0.15;
/** A frame or a margin runs down most of the page; an isobar curves away. */
const MIN_SPAN_FRACTION = 0.75;
/** No isobar is straight for this long, so it suffices on a longer page. */
export const SUFFICIENT_SPAN_LINES = 300;
/** A row this far from the fitted line counts half. */
const HALF_SCORE_RESIDUAL_PIXELS = 1;

function getPointSpan(points: Point[]): number {
  return points[points.length - 1].x - points[0].x;
}

function fitStraightEdge(
  points: Point[],
  projectionSlope: number,
): StraightEdge {
  const { slope, standardError } = fitCommonSlope([points]);
  const intercepts = points.map(({ x, y }) => y - slope * x);
  const column = computeMedian(intercepts);
  let score = 0;
  for (const intercept of intercepts) {
    score += 1 / (1 + ((intercept - column) / HALF_SCORE_RESIDUAL_PIXELS) ** 2);
  }
  return {
    column,
    slope: projectionSlope + slope,
    slopeStandardError: standardError,
    spanLines: getPointSpan(points),
    score,
  };
}

export function getSpanLines(rows: EdgeRow[]): number {
  return rows[rows.length - 1].lineIndex - rows[0].lineIndex;
}

/** Finds the long straight edges whose slope is close to `slope`. */
export function findStraightEdges(
  rows: EdgeRow[],
  slope: number,
): StraightEdge[] {
  const minRowCount = Math.max(
    MIN_ROW_COUNT,
    Math.ceil(MIN_ROW_FRACTION * rows.length),
  );
  const minSpanLines = Math.min(
    MIN_SPAN_FRACTION * getSpanLines(rows),
    SUFFICIENT_SPAN_LINES,
  );
  return POLARITIES.flatMap(polarity =>
    clusterEdges(rows, polarity, slope, minRowCount),
  )
    .filter(points => getPointSpan(points) >= minSpanLines)
    .map(points => fitStraightEdge(points, slope));
}
