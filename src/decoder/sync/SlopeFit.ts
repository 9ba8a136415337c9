'worklet';

import { clamp } from '@utils/Numbers';
import {
  computeDotProduct,
  computeMean,
  computeRobustSigma,
} from '@utils/Statistics';

export interface Point {
  x: number;
  y: number;
}

export interface SlopeFit {
  slope: number;
  /** Infinite when there are too few points to tell. */
  standardError: number;
}

const MIN_DEGREES_OF_FREEDOM = 3;
const OUTLIER_SIGMAS = 3.5;
/** Residuals that alternate, as a transmitter's rounding does, largely cancel. */
const MIN_RESIDUAL_CORRELATION = -0.6;
/** Keeps the error finite when the residuals are one smooth curve. */
const MAX_RESIDUAL_CORRELATION = 0.97;

function centerPoints(points: Point[]): Point[] {
  const meanX = computeMean(points.map(({ x }) => x));
  const meanY = computeMean(points.map(({ y }) => y));
  return points.map(({ x, y }) => ({ x: x - meanX, y: y - meanY }));
}

function fitLeastSquares(groups: Point[][]): SlopeFit {
  const points = groups.flatMap(centerPoints);
  const degreesOfFreedom = points.length - groups.length - 1;
  if (degreesOfFreedom < MIN_DEGREES_OF_FREEDOM) {
    return { slope: 0, standardError: Infinity };
  }
  const xValues = points.map(({ x }) => x);
  const yValues = points.map(({ y }) => y);
  const xSquareSum = computeDotProduct(xValues, xValues);
  const slope = computeDotProduct(xValues, yValues) / xSquareSum;
  const residuals = points.map(({ x, y }) => y - slope * x);
  const residualSquareSum = computeDotProduct(residuals, residuals);
  // Fading moves neighboring lines together, so they count as fewer points.
  const correlation = clamp(
    computeDotProduct(residuals.slice(1), residuals) /
      (residualSquareSum + Number.EPSILON),
    MIN_RESIDUAL_CORRELATION,
    MAX_RESIDUAL_CORRELATION,
  );
  const variance =
    (residualSquareSum / degreesOfFreedom) *
    ((1 + correlation) / (1 - correlation));
  return { slope, standardError: Math.sqrt(variance / xSquareSum) };
}

/** Fits parallel lines, one through each group of points, ignoring outliers. */
export function fitCommonSlope(groups: Point[][]): SlopeFit {
  const { slope } = fitLeastSquares(groups);
  const centeredGroups = groups.map(centerPoints);
  const getResidual = ({ x, y }: Point) => y - slope * x;
  const maxResidual =
    OUTLIER_SIGMAS * computeRobustSigma(centeredGroups.flat().map(getResidual));
  return fitLeastSquares(
    centeredGroups.map(points =>
      points.filter(point => Math.abs(getResidual(point)) <= maxResidual),
    ),
  );
}
