'worklet';

import { POLARITIES, type Edge, type EdgeRow } from './Edges';

/** Width of a histogram bin, in pixels per line. */
export const SLOPE_BIN_WIDTH = 0.01;

/** Distances between paired bands; unequal steps avoid aliasing with a grid. */
const PAIR_DISTANCES_BANDS = [6, 7, 9, 12, 13];
const PEAK_COUNT = 4;
const HISTORY_BAND_COUNT = Math.max(...PAIR_DISTANCES_BANDS);

/** A coarse histogram of the slopes between edges of nearby bands. */
export interface SlopeVotes {
  addBand(band: EdgeRow): void;
  /** Returns the slopes of the highest peaks; none without votes. */
  getCandidateSlopes(): number[];
}

/** Returns the local maxima of the smoothed histogram, highest first. */
function findPeakBins(votes: Uint32Array): number[] {
  const heights = votes.map(
    (count, bin) => (votes[bin - 1] ?? 0) + 2 * count + (votes[bin + 1] ?? 0),
  );
  return Array.from(heights.keys())
    .filter(
      bin =>
        heights[bin] > heights[bin - 1] && heights[bin] >= heights[bin + 1],
    )
    .sort((first, second) => heights[second] - heights[first]);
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
    getCandidateSlopes() {
      const peakBins = findPeakBins(votes).slice(0, PEAK_COUNT);
      // Vertical edges win a tie, so they are searched for even without a peak.
      if (
        peakBins.length > 0 &&
        peakBins.every(bin => Math.abs(bin - centerBin) > 1)
      ) {
        peakBins.push(centerBin);
      }
      return peakBins.map(bin => (bin - centerBin) * SLOPE_BIN_WIDTH);
    },
  };
}
