'worklet';

import { POLARITIES, type Edge, type EdgeRow } from './Edges';

/** Width of a histogram bin, in pixels per line. */
export const SLOPE_BIN_WIDTH = 0.01;

/** Distances between paired bands; unequal steps avoid aliasing with a grid. */
const PAIR_DISTANCES_BANDS = [6, 7, 9, 12, 13];
const HISTORY_BAND_COUNT = Math.max(...PAIR_DISTANCES_BANDS);

/** A coarse histogram of the slopes between edges of nearby bands. */
export interface SlopeVotes {
  addBand(band: EdgeRow): void;
  /** Returns the slopes of the `peakCount` highest peaks. */
  getPeakSlopes(peakCount: number): number[];
}

export function createSlopeVotes(maxSlope: number): SlopeVotes {
  const centerBin = Math.ceil(maxSlope / SLOPE_BIN_WIDTH) + 1;
  const votes = new Uint32Array(2 * centerBin + 1);
  let history: EdgeRow[] = [];

  function addPairs(upper: Edge[], lower: Edge[], distanceLines: number) {
    const maxPixels = maxSlope * distanceLines;
    const binsPerPixel = 1 / (SLOPE_BIN_WIDTH * distanceLines);
    let first = 0;
    for (const { column } of upper) {
      while (first < lower.length && lower[first].column < column - maxPixels) {
        first++;
      }
      for (
        let index = first;
        index < lower.length && lower[index].column <= column + maxPixels;
        index++
      ) {
        votes[
          ((lower[index].column - column) * binsPerPixel + centerBin + 0.5) | 0
        ]++;
      }
    }
  }

  return {
    addBand(band) {
      history.forEach((upper, index) => {
        if (PAIR_DISTANCES_BANDS.includes(index + 1)) {
          const distanceLines = band.lineIndex - upper.lineIndex;
          for (const polarity of POLARITIES) {
            addPairs(
              upper.edges[polarity],
              band.edges[polarity],
              distanceLines,
            );
          }
        }
      });
      history = [band, ...history].slice(0, HISTORY_BAND_COUNT);
    },
    getPeakSlopes(peakCount) {
      const peakBins: number[] = [];
      for (let bin = 1; bin < votes.length - 1; bin++) {
        if (votes[bin] > votes[bin - 1] && votes[bin] >= votes[bin + 1]) {
          peakBins.push(bin);
        }
      }
      return peakBins
        .sort((first, second) => votes[second] - votes[first])
        .slice(0, peakCount)
        .map(bin => (bin - centerBin) * SLOPE_BIN_WIDTH);
    },
  };
}
