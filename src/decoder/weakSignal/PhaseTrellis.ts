'worklet';

/**
 * Forward-backward over (carrier phase, picture state).
 *
 * Phase is counted in bins by which the carrier lags the white tone: a white
 * sample adds 0 bins, a black sample 4, and a sample on an edge 1, 2 or 3.
 *
 *   from      to (bins added)
 *   white     white (0), falling (1), black (2)
 *   falling   black (3), or white (1) for a faint line
 *   black     black (4), rising (3), white (2)
 *   rising    white (1), or black (3) for a faint gap
 */
export interface Trellis {
  phaseCount: number;
  /** Input: `phaseCount` likelihoods for each sample. */
  likelihoods: Float32Array;
  /** Input: for each sample, the prior probability of leaving white or black. */
  fallProbabilities: Float32Array;
  riseProbabilities: Float32Array;
}

/** For each picture state, one weight per phase bin, row after row. */
export interface StateWeights {
  white: Float32Array;
  falling: Float32Array;
  black: Float32Array;
  rising: Float32Array;
}

export const BINS_PER_BLACK_SAMPLE = 4;

/** Edges do not align with the samples, so most span two of them. */
export const SLOW_EDGE_FRACTION = 0.6;
/** An edge may turn back halfway, which keeps lines thinner than a pixel. */
export const REVERSAL_PROBABILITY = 0.15;
/** A slip of one bin either way follows fading and small frequency errors. */
export const SLIP_PROBABILITY = 0.02;

export function createStateWeights(length: number): StateWeights {
  return {
    white: new Float32Array(length).fill(1),
    falling: new Float32Array(length).fill(1),
    black: new Float32Array(length).fill(1),
    rising: new Float32Array(length).fill(1),
  };
}
