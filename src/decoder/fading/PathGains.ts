'worklet';

import { MIN_POWER } from '@spectrum/Decibels';

import {
  addComplex,
  computePower,
  conjugateComplex,
  multiplyComplex,
  scaleComplex,
  type Complex,
} from './Complex';

/** One value for the reference path, which sets the timing, and one for the other. */
export interface PathPair {
  reference: Complex;
  other: Complex;
}

/** The Hermitian matrix [[diagonal, cross], [conjugate(cross), diagonal]]. */
export interface PathMatrix {
  diagonal: number;
  cross: Complex;
}

/** A Gaussian estimate of the two path gains. */
export interface GainEstimate {
  gains: PathPair;
  covariance: PathMatrix;
}

/** The normal equations of one frame: `gram` times the gains is `correlations`. */
export interface Observation {
  gram: PathMatrix;
  correlations: PathPair;
}

function invertMatrix({ diagonal, cross }: PathMatrix): PathMatrix {
  const determinant = diagonal * diagonal - computePower(cross);
  return {
    diagonal: diagonal / determinant,
    cross: scaleComplex(cross, -1 / determinant),
  };
}

function applyMatrix(
  { diagonal, cross }: PathMatrix,
  { reference, other }: PathPair,
): PathPair {
  return {
    reference: addComplex(
      scaleComplex(reference, diagonal),
      multiplyComplex(cross, other),
    ),
    other: addComplex(
      multiplyComplex(conjugateComplex(cross), reference),
      scaleComplex(other, diagonal),
    ),
  };
}

/** Returns `first` plus `factor` times `second`. */
export function addScaledPair(
  first: PathPair,
  second: PathPair,
  factor: number,
): PathPair {
  return {
    reference: addComplex(
      first.reference,
      scaleComplex(second.reference, factor),
    ),
    other: addComplex(first.other, scaleComplex(second.other, factor)),
  };
}

/** The Kalman measurement update, in information form. */
export function applyObservation(
  prior: GainEstimate,
  { gram, correlations }: Observation,
  observationVariance: number,
): GainEstimate {
  const weight = 1 / observationVariance;
  const information = invertMatrix(prior.covariance);
  const covariance = invertMatrix({
    diagonal: information.diagonal + weight * gram.diagonal,
    cross: addComplex(information.cross, scaleComplex(gram.cross, weight)),
  });
  const weightedGains = addScaledPair(
    applyMatrix(information, prior.gains),
    correlations,
    weight,
  );
  return { gains: applyMatrix(covariance, weightedGains), covariance };
}

/** Returns the received power that `gains` explain. */
export function computeExplainedPower(
  { gram, correlations }: Observation,
  gains: PathPair,
): number {
  const { reference, other } = addScaledPair(
    applyMatrix(gram, gains),
    correlations,
    -2,
  );
  return -(
    multiplyComplex(conjugateComplex(gains.reference), reference).real +
    multiplyComplex(conjugateComplex(gains.other), other).real
  );
}

/** Returns the time-reversed channel, which has the same magnitude response. */
export function reverseGains({ reference, other }: PathPair): PathPair {
  return {
    reference: conjugateComplex(other),
    other: conjugateComplex(reference),
  };
}

export function computeTotalPower({ reference, other }: PathPair): number {
  return computePower(reference) + computePower(other) + MIN_POWER;
}

export function computeOtherFraction(gains: PathPair): number {
  return computePower(gains.other) / computeTotalPower(gains);
}
