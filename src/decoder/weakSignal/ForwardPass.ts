'worklet';

import {
  REVERSAL_PROBABILITY,
  SLIP_PROBABILITY,
  SLOW_EDGE_FRACTION,
  type StateWeights,
  type Trellis,
} from './PhaseTrellis';

/**
 * Writes the weights of the states before sample i into row i of `forward`.
 * Row 0 is the prior. The transitions are unrolled because this loop and the
 * backward one are most of the decoder's cost on a weak signal.
 */
export function runForwardPass(
  trellis: Trellis,
  forward: StateWeights,
  rowSums: Float32Array,
): void {
  const { phaseCount, likelihoods, fallProbabilities, riseProbabilities } =
    trellis;
  const { white, falling, black, rising } = forward;
  const slip = SLIP_PROBABILITY;
  const reversal = REVERSAL_PROBABILITY;
  Object.values(forward).forEach(weights => weights.fill(1, 0, phaseCount));
  rowSums[0] = 1;
  for (let index = 0; index < fallProbabilities.length - 1; index++) {
    const stayWhite = 1 - fallProbabilities[index];
    const slowFall = SLOW_EDGE_FRACTION * fallProbabilities[index];
    const fastFall = 1 - stayWhite - slowFall;
    const stayBlack = 1 - riseProbabilities[index];
    const slowRise = SLOW_EDGE_FRACTION * riseProbabilities[index];
    const fastRise = 1 - stayBlack - slowRise;
    const scale = 1 / rowSums[index];
    const rowStart = index * phaseCount;
    const rowEnd = rowStart + phaseCount;
    // Weights 0 to 5 bins before the current cell, wrapped within the row.
    let white0 = white[rowStart];
    let white1 = white[rowEnd - 1];
    let white2 = white[rowEnd - 2];
    let black2 = black[rowEnd - 2];
    let black3 = black[rowEnd - 3];
    let black4 = black[rowEnd - 4];
    let black5 = black[rowEnd - 5];
    let cell1 = rowEnd - 1;
    let cell2 = rowEnd - 2;
    let cell3 = rowEnd - 3;
    let sum = 0;
    for (let cell = rowStart; cell < rowEnd; cell++) {
      const whiteAhead = white[cell + 1 < rowEnd ? cell + 1 : rowStart];
      const likelihood = scale * likelihoods[cell];
      const toWhite =
        likelihood *
        (stayWhite * white0 +
          slip * (white1 + whiteAhead) +
          fastRise * black2 +
          rising[cell1] +
          reversal * falling[cell1]);
      const toBlack =
        likelihood *
        (stayBlack * black4 +
          slip * (black3 + black5) +
          fastFall * white2 +
          falling[cell3] +
          reversal * rising[cell3]);
      const nextRowCell = cell + phaseCount;
      white[nextRowCell] = toWhite;
      black[nextRowCell] = toBlack;
      falling[nextRowCell] = likelihood * slowFall * white1;
      rising[nextRowCell] = likelihood * slowRise * black3;
      sum += toWhite + toBlack;
      white2 = white1;
      white1 = white0;
      white0 = whiteAhead;
      black5 = black4;
      black4 = black3;
      black3 = black2;
      black2 = black[cell1];
      cell3 = cell2;
      cell2 = cell1;
      cell1 = cell;
    }
    rowSums[index + 1] = sum;
  }
}
