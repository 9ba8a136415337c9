'worklet';

import { LINE_WIDTH_PIXELS } from '@utils/FaxFormat';
import { wrapSigned, wrapUnsigned } from '@utils/Numbers';

import { POLARITIES, type Edge, type Edges } from './Edges';

/** Edges closer than this may be the two sides of one drawn line. */
const MAX_STROKE_WIDTH_PIXELS = 20;
/** A match's score falls linearly to zero at this distance. */
const MATCH_RADIUS_PIXELS = 3;

/** Normalized edges from above and below a possible jump. */
export interface EdgePair {
  upper: Edges;
  lower: Edges;
}

export interface EdgeMatch {
  column: number;
  /** The lower edge's column minus the upper edge's. */
  residualPixels: number;
  score: number;
}

export function areSeparateStrokes(column: number, other: number): boolean {
  const distance = Math.abs(wrapSigned(column - other, LINE_WIDTH_PIXELS));
  return distance > MAX_STROKE_WIDTH_PIXELS;
}

/** Subtracts `shiftPixels` from every column, wrapping around the line. */
export function shiftEdges(edges: Edges, shiftPixels: number): Edges {
  const shift = wrapUnsigned(shiftPixels, LINE_WIDTH_PIXELS);
  return edges.map(list => {
    const unwrapped: Edge[] = [];
    const wrapped: Edge[] = [];
    for (const { column, weight } of list) {
      if (column >= shift) {
        unwrapped.push({ column: column - shift, weight });
      } else {
        wrapped.push({ column: column - shift + LINE_WIDTH_PIXELS, weight });
      }
    }
    return unwrapped.concat(wrapped);
  });
}

/**
 * Scales the weights so that correlations lie in [0, 1]. Edges whose energy is
 * only `energyFloor` correlate with themselves at 0.5: they are weak evidence.
 */
export function normalizeEdges(edges: Edges, energyFloor: number): Edges {
  let energy = energyFloor;
  for (const { weight } of edges.flat()) {
    energy += weight * weight;
  }
  const scale = 1 / Math.sqrt(energy);
  return edges.map(list =>
    list.map(({ column, weight }) => ({ column, weight: weight * scale })),
  );
}

/** Pairs the edges of equal polarity that lie at nearly the same column. */
export function matchEdges(upper: Edges, lower: Edges): EdgeMatch[] {
  const radius = MATCH_RADIUS_PIXELS;
  const matches: EdgeMatch[] = [];
  for (const polarity of POLARITIES) {
    const list = lower[polarity];
    let index = 0;
    for (const { column, weight } of upper[polarity]) {
      while (index < list.length && list[index].column <= column - radius) {
        index++;
      }
      if (index < list.length && list[index].column < column + radius) {
        const residualPixels = list[index].column - column;
        const closeness = 1 - Math.abs(residualPixels) / radius;
        const score = closeness * weight * list[index].weight;
        matches.push({ column, residualPixels, score });
      }
    }
  }
  return matches;
}

export function sumScores(matches: EdgeMatch[]): number {
  return matches.reduce((sum, match) => sum + match.score, 0);
}

/** Returns the correlation of two sets of normalized edges at zero shift. */
export function correlateEdges(upper: Edges, lower: Edges): number {
  return sumScores(matchEdges(upper, lower));
}

export function matchPair(pair: EdgePair, shiftPixels: number): EdgeMatch[] {
  return matchEdges(pair.upper, shiftEdges(pair.lower, shiftPixels));
}

/** Returns the correlation at `shiftPixels` minus that at zero shift. */
export function getCorrelationGain(pair: EdgePair, shiftPixels: number) {
  return (
    sumScores(matchPair(pair, shiftPixels)) -
    correlateEdges(pair.upper, pair.lower)
  );
}

/** Returns the score-weighted mean residual; 0 without matches. */
export function getMeanResidual(matches: EdgeMatch[]): number {
  const weightedSum = matches.reduce(
    (sum, match) => sum + match.score * match.residualPixels,
    0,
  );
  return weightedSum / (sumScores(matches) + Number.EPSILON);
}
