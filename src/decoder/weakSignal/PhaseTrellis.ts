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

interface StateWeights {
  white: Float32Array;
  falling: Float32Array;
  black: Float32Array;
  rising: Float32Array;
}

export const BINS_PER_BLACK_SAMPLE = 4;

/** Edges do not align with the samples, so most span two of them. */
const SLOW_EDGE_FRACTION = 0.6;
/** An edge may turn back halfway, which keeps lines thinner than a pixel. */
const REVERSAL_PROBABILITY = 0.05;
/** A slip of one bin either way follows fading and small frequency errors. */
const SLIP_PROBABILITY = 0.02;

function createStateWeights(length: number): StateWeights {
  return {
    white: new Float32Array(length),
    falling: new Float32Array(length),
    black: new Float32Array(length),
    rising: new Float32Array(length),
  };
}

function fillUniform(weights: StateWeights, phaseCount: number): void {
  Object.values(weights).forEach(values => values.fill(1, 0, phaseCount));
}

/** Row i of `forward` becomes the weights of the states before sample i. */
function runForwardPass(trellis: Trellis, forward: StateWeights): void {
  const { phaseCount, likelihoods, fallProbabilities, riseProbabilities } =
    trellis;
  const { white, falling, black, rising } = forward;
  const slip = SLIP_PROBABILITY;
  const reversal = REVERSAL_PROBABILITY;
  fillUniform(forward, phaseCount);
  let scale = 1;
  for (let index = 0; index < fallProbabilities.length - 1; index++) {
    const fall = fallProbabilities[index];
    const rise = riseProbabilities[index];
    const slowFall = SLOW_EDGE_FRACTION * fall;
    const slowRise = SLOW_EDGE_FRACTION * rise;
    const rowEnd = (index + 1) * phaseCount;
    // Cells 1 to 5 bins before `cell`, wrapped within the row.
    let minus1 = rowEnd - 1;
    let minus2 = rowEnd - 2;
    let minus3 = rowEnd - 3;
    let minus4 = rowEnd - 4;
    let minus5 = rowEnd - 5;
    let sum = 0;
    for (let cell = rowEnd - phaseCount; cell < rowEnd; cell++) {
      const plus1 = cell + 1 < rowEnd ? cell + 1 : rowEnd - phaseCount;
      const likelihood = scale * likelihoods[cell];
      const toWhite =
        (1 - fall) * white[cell] +
        slip * (white[minus1] + white[plus1]) +
        (rise - slowRise) * black[minus2] +
        rising[minus1] +
        reversal * falling[minus1];
      const toBlack =
        (1 - rise) * black[minus4] +
        slip * (black[minus3] + black[minus5]) +
        (fall - slowFall) * white[minus2] +
        falling[minus3] +
        reversal * rising[minus3];
      const nextCell = cell + phaseCount;
      white[nextCell] = likelihood * toWhite;
      black[nextCell] = likelihood * toBlack;
      falling[nextCell] = likelihood * slowFall * white[minus1];
      rising[nextCell] = likelihood * slowRise * black[minus3];
      sum += likelihood * (toWhite + toBlack);
      minus5 = minus4;
      minus4 = minus3;
      minus3 = minus2;
      minus2 = minus1;
      minus1 = cell;
    }
    scale = 1 / sum;
  }
}

/** Combines `forward` with the backward weights into each sample's mean ink. */
function runBackwardPass(
  trellis: Trellis,
  forward: StateWeights,
  ink: Float32Array,
): void {
  const { phaseCount, likelihoods, fallProbabilities, riseProbabilities } =
    trellis;
  const { white, falling, black, rising } = forward;
  const slip = SLIP_PROBABILITY;
  const reversal = REVERSAL_PROBABILITY;
  // Weights of the states after and before the sample, likelihoods included.
  let after = createStateWeights(phaseCount);
  let before = createStateWeights(phaseCount);
  fillUniform(after, phaseCount);
  let scale = 1;
  for (let index = fallProbabilities.length - 1; index > 0; index--) {
    const {
      white: whiteAfter,
      falling: fallingAfter,
      black: blackAfter,
      rising: risingAfter,
    } = after;
    const fall = fallProbabilities[index];
    const rise = riseProbabilities[index];
    const slowFall = SLOW_EDGE_FRACTION * fall;
    const slowRise = SLOW_EDGE_FRACTION * rise;
    let minus1 = phaseCount - 1;
    let plus1 = 1;
    let plus2 = 2;
    let plus3 = 3;
    let plus4 = 4;
    let sum = 0;
    let posteriorSum = 0;
    let binSum = 0;
    for (let phase = 0; phase < phaseCount; phase++) {
      const plus5 = plus4 + 1 < phaseCount ? plus4 + 1 : 0;
      const whiteToWhite =
        (1 - fall) * whiteAfter[phase] +
        slip * (whiteAfter[minus1] + whiteAfter[plus1]);
      const whiteToFalling = slowFall * fallingAfter[plus1];
      const whiteToBlack = (fall - slowFall) * blackAfter[plus2];
      const blackToBlack =
        (1 - rise) * blackAfter[plus4] +
        slip * (blackAfter[plus3] + blackAfter[plus5]);
      const blackToRising = slowRise * risingAfter[plus3];
      const blackToWhite = (rise - slowRise) * whiteAfter[plus2];
      const edgeToWhite = whiteAfter[plus1];
      const edgeToBlack = blackAfter[plus3];
      const fromWhite = whiteToWhite + whiteToFalling + whiteToBlack;
      const fromBlack = blackToBlack + blackToRising + blackToWhite;

      // Posterior weights of this sample adding 0 to 4 bins.
      const cell = index * phaseCount + phase;
      const weight0 = white[cell] * whiteToWhite;
      const weight1 =
        white[cell] * whiteToFalling +
        (rising[cell] + reversal * falling[cell]) * edgeToWhite;
      const weight2 = white[cell] * whiteToBlack + black[cell] * blackToWhite;
      const weight3 =
        black[cell] * blackToRising +
        (falling[cell] + reversal * rising[cell]) * edgeToBlack;
      const weight4 = black[cell] * blackToBlack;
      posteriorSum += weight0 + weight1 + weight2 + weight3 + weight4;
      binSum += weight1 + 2 * weight2 + 3 * weight3 + 4 * weight4;

      const likelihood = scale * likelihoods[cell - phaseCount];
      before.white[phase] = likelihood * fromWhite;
      before.black[phase] = likelihood * fromBlack;
      before.falling[phase] =
        likelihood * (edgeToBlack + reversal * edgeToWhite);
      before.rising[phase] =
        likelihood * (edgeToWhite + reversal * edgeToBlack);
      sum += likelihood * (fromWhite + fromBlack);
      minus1 = phase;
      plus1 = plus2;
      plus2 = plus3;
      plus3 = plus4;
      plus4 = plus5;
    }
    ink[index] = binSum / (BINS_PER_BLACK_SAMPLE * posteriorSum);
    scale = 1 / sum;
    const reused = after;
    after = before;
    before = reused;
  }
}

/** Writes each sample's posterior mean ink: 0 for white, 1 for black. */
export type TrellisSolver = (trellis: Trellis, ink: Float32Array) => void;

/** `cellCount` is the largest product of sample count and phase count. */
export function createTrellisSolver(cellCount: number): TrellisSolver {
  const forward = createStateWeights(cellCount);
  return (trellis, ink) => {
    runForwardPass(trellis, forward);
    runBackwardPass(trellis, forward, ink);
  };
}
