'worklet';

import { LINE_WIDTH_PIXELS } from '@utils/FaxFormat';
import { computeSum } from '@utils/Statistics';

import { shiftEdges } from './EdgeMatching';
import { findEdges, type EdgeRow } from './Edges';
import { createSlopeSearch, type SlopeSearch } from './SlopeSearch';
import { createSlopeVotes } from './SlopeVotes';

/** Averaging more lines would smear an edge at the largest slant. */
export const BAND_LINE_COUNT = 4;
/** Bounds the cost of a search step, and leaves a sparse page more bands. */
const MAX_RETAINED_EDGE_COUNT = 8000;
/** Half of this remains for the busiest chart. */
const MIN_DECIMATED_BAND_COUNT = 80;
/** Fits the 8-bit histograms of the projection. */
const MAX_RETAINED_BAND_COUNT = 200;

export interface SlantEstimator {
  addLine(pixels: Uint8Array): void;
  /** Records that the lines from `firstLine` on are displaced by `shiftPixels`. */
  addJump(firstLine: number, shiftPixels: number): void;
  /** Starts a search over the lines added so far. */
  startSearch(): SlopeSearch;
}

function needsDecimation(bands: EdgeRow[]): boolean {
  const edgeCount = computeSum(
    bands.map(({ edges: [rising, falling] }) => rising.length + falling.length),
  );
  return (
    bands.length >
    (edgeCount > MAX_RETAINED_EDGE_COUNT
      ? MIN_DECIMATED_BAND_COUNT
      : MAX_RETAINED_BAND_COUNT)
  );
}

/**
 * `maxSlope` is the search range, in pixels per line. A band, the mean of
 * `BAND_LINE_COUNT` lines, is sampled every `bandSpacingLines`.
 */
export function createSlantEstimator(
  maxSlope: number,
  bandSpacingLines: number,
): SlantEstimator {
  const votes = createSlopeVotes(maxSlope);
  const bandMean = new Float32Array(LINE_WIDTH_PIXELS);
  let bands: EdgeRow[] = [];
  let retainedSpacingLines = bandSpacingLines;
  let lineCount = 0;
  let totalShiftPixels = 0;

  function accumulateLine(mean: Float32Array, pixels: Uint8Array) {
    const weight = 1 / BAND_LINE_COUNT;
    for (let column = mean.length - 1; column >= 0; column--) {
      mean[column] += weight * pixels[column];
    }
  }

  function finishBand(lineIndex: number) {
    const edges = shiftEdges(findEdges(bandMean), totalShiftPixels);
    const band = { lineIndex, edges };
    bandMean.fill(0);
    votes.addBand(band);
    if (lineIndex % retainedSpacingLines === 0) {
      bands.push(band);
    }
    if (needsDecimation(bands)) {
      bands = bands.filter((_band, index) => index % 2 === 0);
      retainedSpacingLines *= 2;
    }
  }

  return {
    addLine(pixels) {
      const indexInBand = lineCount++ % bandSpacingLines;
      if (indexInBand < BAND_LINE_COUNT) {
        accumulateLine(bandMean, pixels);
      }
      if (indexInBand === BAND_LINE_COUNT - 1) {
        finishBand(lineCount - BAND_LINE_COUNT);
      }
    },
    addJump(firstLine, shiftPixels) {
      totalShiftPixels += shiftPixels;
      for (const band of bands) {
        if (band.lineIndex >= firstLine) {
          band.edges = shiftEdges(band.edges, shiftPixels);
        }
      }
    },
    startSearch: () =>
      createSlopeSearch([...bands], votes.getCandidateSlopes()),
  };
}
