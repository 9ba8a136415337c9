'worklet';

import { computeSum } from '@utils/Statistics';

import { areSeparateStrokes } from './EdgeMatching';
import type { StraightEdge } from './StraightEdges';

export interface SlopeEstimate {
  /** In pixels per line. */
  slope: number;
  standardError: number;
  /** The number of lines over which the slope was observed. */
  spanLines: number;
}

/** More rows than the straight part of a typical isobar covers. */
const MIN_SUPPORT_ROW_COUNT = 15;
/** Edges are parallel if they diverge by less than this over their span. */
const MAX_DIVERGENCE_PIXELS = 1;
/** Noise or fading alone does not make an edge diverge by this much. */
const MIN_CONFLICT_DIVERGENCE_PIXELS = 4;
/** A slope with this fraction of the best support makes the best ambiguous. */
const AMBIGUOUS_SUPPORT_RATIO = 0.7;
/** Vertical edges with this fraction of the best support overrule the best. */
const VERTICAL_SUPPORT_RATIO = 0.5;
/** Lines move by whole pixels, so a smaller correction only adds a step. */
const MIN_CORRECTION_PIXELS = 0.7;
const MIN_CORRECTION_STANDARD_ERRORS = 2;

/** Proportional to the inverse variance of the slope of an unbroken edge. */
function getWeight(edge: StraightEdge): number {
  return edge.score ** 3;
}

function sumWeights(edges: StraightEdge[]): number {
  return computeSum(edges.map(getWeight));
}

/** Returns the pixels by which `edge` leaves `slope`, beyond its own uncertainty. */
function getDivergence(edge: StraightEdge, slope: number): number {
  const difference = Math.abs(edge.slope - slope) - edge.slopeStandardError;
  return difference * edge.spanLines;
}

function selectParallel(edges: StraightEdge[], slope: number): StraightEdge[] {
  return edges.filter(
    edge => getDivergence(edge, slope) <= MAX_DIVERGENCE_PIXELS,
  );
}

/**
 * Counts the rows of the first of `parallelEdges` that other strokes confirm. A
 * lone line scores zero, and many parallel meridians no more than one margin.
 */
function getSupport(parallelEdges: StraightEdge[]): number {
  if (parallelEdges.length === 0) {
    return 0;
  }
  const [strongest] = parallelEdges;
  const otherStrokes = parallelEdges.filter(edge =>
    areSeparateStrokes(edge.column, strongest.column),
  );
  return Math.min(
    strongest.score,
    computeSum(otherStrokes.map(edge => edge.score)),
  );
}

/** Returns the set of parallel edges with the most support. */
function findBestGroup(edges: StraightEdge[]): StraightEdge[] {
  return edges
    .map(edge => selectParallel(edges, edge.slope))
    .reduce(
      (best, group) => (getSupport(group) > getSupport(best) ? group : best),
      [],
    );
}

function averageSlopes(parallelEdges: StraightEdge[]): SlopeEstimate {
  const [strongest] = parallelEdges;
  const weightedSum = computeSum(
    parallelEdges.map(edge => getWeight(edge) * edge.slope),
  );
  return {
    slope: weightedSum / sumWeights(parallelEdges),
    // Fading moves all edges together, so averaging does not reduce the error.
    standardError: strongest.slopeStandardError,
    spanLines: strongest.spanLines,
  };
}

/**
 * Returns the slope that separate straight edges share, or null if there is
 * none or more than one. Vertical edges win a tie: the chart is then straight.
 */
export function findSlopeConsensus(
  straightEdges: StraightEdge[],
): SlopeEstimate | null {
  const edges = [...straightEdges].sort(
    (first, second) => getWeight(second) - getWeight(first),
  );
  const best = findBestGroup(edges);
  const support = getSupport(best);
  if (support < MIN_SUPPORT_ROW_COUNT) {
    return null;
  }
  const estimate = averageSlopes(best);
  const conflicting = edges.filter(
    edge =>
      getDivergence(edge, estimate.slope) > MIN_CONFLICT_DIVERGENCE_PIXELS,
  );
  // No allowance for uncertainty here: a wavy isobar must not pass as vertical.
  const vertical = conflicting.filter(
    edge => Math.abs(edge.slope) * edge.spanLines <= MAX_DIVERGENCE_PIXELS,
  );
  if (getSupport(vertical) >= VERTICAL_SUPPORT_RATIO * support) {
    return averageSlopes(vertical);
  }
  const secondSupport = getSupport(findBestGroup(conflicting));
  return secondSupport >= AMBIGUOUS_SUPPORT_RATIO * support ? null : estimate;
}

export function isSignificantChange(
  slope: number,
  estimate: SlopeEstimate,
): boolean {
  const change = Math.abs(estimate.slope - slope);
  return (
    change * estimate.spanLines > MIN_CORRECTION_PIXELS &&
    change > MIN_CORRECTION_STANDARD_ERRORS * estimate.standardError
  );
}
