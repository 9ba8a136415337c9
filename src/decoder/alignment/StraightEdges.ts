'worklet';

import { clusterEdges, type EdgeCluster } from './EdgeProjection';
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
const SUFFICIENT_SPAN_LINES = 300;
/** A row this far from the fitted line counts half. */
const HALF_SCORE_RESIDUAL_PIXELS = 0.8;

function fitStraightEdge(
  { lineIndexes, columns }: EdgeCluster,
  projectionSlope: number,
): StraightEdge {
  const { intercept, slope, slopeStandardError } = fitLine(
    lineIndexes,
    columns,
  );
  let score = 0;
  for (let index = 0; index < columns.length; index++) {
    const residual = columns[index] - intercept - slope * lineIndexes[index];
    score += 1 / (1 + (residual / HALF_SCORE_RESIDUAL_PIXELS) ** 2);
  }
  return {
    column: intercept,
    slope: projectionSlope + slope,
    slopeStandardError,
    spanLines: lineIndexes[lineIndexes.length - 1] - lineIndexes[0],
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
  const minRowCount = Math.max(MIN_ROW_COUNT, MIN_ROW_FRACTION * rows.length);
  const minSpanLines = Math.min(
    MIN_SPAN_FRACTION * getSpanLines(rows),
    SUFFICIENT_SPAN_LINES,
  );
  return POLARITIES.flatMap(polarity =>
    clusterEdges(rows, polarity, slope, minRowCount),
  )
    .map(cluster => fitStraightEdge(cluster, slope))
    .filter(edge => edge.spanLines >= minSpanLines);
}
