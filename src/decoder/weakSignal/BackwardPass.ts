'worklet';

import {
  BINS_PER_BLACK_SAMPLE,
  createStateWeights,
  REVERSAL_PROBABILITY,
  SLIP_PROBABILITY,
  SLOW_EDGE_FRACTION,
  type StateWeights,
  type Trellis,
} from './PhaseTrellis';

/** Phase bins with less of the forward weight are skipped, for speed. */
const PRUNING_FRACTION = 1e-3;
/** Keeps every sum positive when all remaining paths are impossible. */
const PRUNED_WEIGHT = 1e-15;

/** Writes each sample's posterior mean darkness: 0 for white, 1 for black. */
export function runBackwardPass(
  trellis: Trellis,
  forward: StateWeights,
  rowSums: Float32Array,
  darkness: Float32Array,
): void {
  const { phaseCount, likelihoods, fallProbabilities, riseProbabilities } =
    trellis;
  const slip = SLIP_PROBABILITY;
  const reversal = REVERSAL_PROBABILITY;
  const lastPhase = phaseCount - 1;
  // Weights of the states after and before the sample, likelihoods included.
  let after = createStateWeights(phaseCount);
  let before = createStateWeights(phaseCount);
  let scale = 1;
  for (let index = fallProbabilities.length - 1; index > 0; index--) {
    const { white: whiteAfter, black: blackAfter } = after;
    const stayWhite = 1 - fallProbabilities[index];
    const slowFall = SLOW_EDGE_FRACTION * fallProbabilities[index];
    const fastFall = 1 - stayWhite - slowFall;
    const stayBlack = 1 - riseProbabilities[index];
    const slowRise = SLOW_EDGE_FRACTION * riseProbabilities[index];
    const fastRise = 1 - stayBlack - slowRise;
    const minForwardWeight = PRUNING_FRACTION * rowSums[index];
    const rowStart = index * phaseCount;
    let sum = 0;
    let posteriorSum = 0;
    let binSum = 0;
    for (let phase = 0; phase < phaseCount; phase++) {
      const cell = rowStart + phase;
      const white = forward.white[cell];
      const black = forward.black[cell];
      if (white + black < minForwardWeight) {
        before.white[phase] = before.falling[phase] = PRUNED_WEIGHT;
        before.black[phase] = before.rising[phase] = PRUNED_WEIGHT;
        continue;
      }
      const falling = forward.falling[cell];
      const rising = forward.rising[cell];
      const minus1 = (phase > 0 ? phase : phaseCount) - 1;
      const plus1 = phase < lastPhase ? phase + 1 : 0;
      const plus2 = plus1 < lastPhase ? plus1 + 1 : 0;
      const plus3 = plus2 < lastPhase ? plus2 + 1 : 0;
      const plus4 = plus3 < lastPhase ? plus3 + 1 : 0;
      const plus5 = plus4 < lastPhase ? plus4 + 1 : 0;

      const edgeToWhite = whiteAfter[plus1];
      const edgeToBlack = blackAfter[plus3];
      const whiteSlipBack = whiteAfter[minus1];
      const blackSlipAhead = blackAfter[plus5];
      const whiteToWhite =
        stayWhite * whiteAfter[phase] + slip * (whiteSlipBack + edgeToWhite);
      const whiteToFalling = slowFall * after.falling[plus1];
      const whiteToBlack = fastFall * blackAfter[plus2];
      const blackToBlack =
        stayBlack * blackAfter[plus4] + slip * (edgeToBlack + blackSlipAhead);
      const blackToRising = slowRise * after.rising[plus3];
      const blackToWhite = fastRise * whiteAfter[plus2];

      // Posterior weights of this sample adding 0 to 4 bins.
      const weight0 = white * whiteToWhite;
      const weight1 =
        white * whiteToFalling + (rising + reversal * falling) * edgeToWhite;
      const weight2 = white * whiteToBlack + black * blackToWhite;
      const weight3 =
        black * blackToRising + (falling + reversal * rising) * edgeToBlack;
      const weight4 = black * blackToBlack;
      posteriorSum += weight0 + weight1 + weight2 + weight3 + weight4;
      binSum += weight1 + 2 * weight2 + 3 * weight3 + 4 * weight4;
      // Slips count as darkness, or they would absorb a faint line.
      binSum +=
        slip *
        (white * (edgeToWhite - whiteSlipBack) +
          black * (blackSlipAhead - edgeToBlack));

      const likelihood = scale * likelihoods[cell - phaseCount];
      const fromWhite =
        likelihood * (whiteToWhite + whiteToFalling + whiteToBlack);
      const fromBlack =
        likelihood * (blackToBlack + blackToRising + blackToWhite);
      before.white[phase] = fromWhite;
      before.black[phase] = fromBlack;
      before.falling[phase] =
        likelihood * (edgeToBlack + reversal * edgeToWhite);
      before.rising[phase] =
        likelihood * (edgeToWhite + reversal * edgeToBlack);
      sum += fromWhite + fromBlack;
    }
    darkness[index] = binSum / (BINS_PER_BLACK_SAMPLE * posteriorSum);
    scale = 1 / sum;
    const reused = after;
    after = before;
    before = reused;
  }
}
