'worklet';

import { LINE_WIDTH_PIXELS } from '@utils/FaxFormat';
import { wrapSigned } from '@utils/Numbers';

import type { EdgePair } from './EdgeMatching';
import { POLARITIES } from './Edges';

export interface ShiftPeak {
  shiftPixels: number;
  correlation: number;
  /** The excess over the second highest peak; low for a periodic pattern. */
  prominence: number;
}

/** Sloping isobars spread a correlation peak over this many pixels each way. */
const PEAK_RADIUS_PIXELS = 6;

function addVotes(votes: Float32Array, { upper, lower }: EdgePair): void {
  const width = votes.length;
  for (const polarity of POLARITIES) {
    const list = lower[polarity];
    for (const { column, weight } of upper[polarity]) {
      const offset = width + 0.5 - column;
      for (let index = list.length - 1; index >= 0; index--) {
        const edge = list[index];
        votes[((edge.column + offset) | 0) % width] += weight * edge.weight;
      }
    }
  }
}

/** Finds the maximum of `votes` smoothed with the kernel of `matchEdges`. */
function findPeak(votes: Float32Array) {
  const width = votes.length;
  const peak = { bin: 0, correlation: 0 };
  for (let bin = 0; bin < width; bin++) {
    if (votes[bin] > 0) {
      const near = votes[(bin + 1) % width] + votes[(bin - 1 + width) % width];
      const far = votes[(bin + 2) % width] + votes[(bin - 2 + width) % width];
      const correlation = votes[bin] + (2 * near + far) / 3;
      if (correlation > peak.correlation) {
        peak.bin = bin;
        peak.correlation = correlation;
      }
    }
  }
  return peak;
}

/** Finds the circular shift that maximizes the summed correlation of `pairs`. */
export function findBestShift(pairs: EdgePair[]): ShiftPeak {
  const width = LINE_WIDTH_PIXELS;
  const votes = new Float32Array(width);
  pairs.forEach(pair => addVotes(votes, pair));
  const peak = findPeak(votes);
  for (let bin = -PEAK_RADIUS_PIXELS; bin <= PEAK_RADIUS_PIXELS; bin++) {
    votes[(peak.bin + bin + width) % width] = 0;
  }
  return {
    shiftPixels: wrapSigned(peak.bin, width),
    correlation: peak.correlation,
    prominence: peak.correlation - findPeak(votes).correlation,
  };
}
