'worklet';

import type { SlantEstimator } from './SlantEstimator';
import { isSignificantChange, type SlopeEstimate } from './SlopeConsensus';
import type { SlopeSearch } from './SlopeSearch';
import { SUFFICIENT_SPAN_LINES } from './StraightEdges';

const MIN_SEARCH_INTERVAL_LINES = 32;
/** A search's step count grows with the chart, so its interval does too. */
const SEARCH_INTERVAL_CHART_FRACTION = 1 / 8;
/** A slope seen over a short span expires at this multiple of the line count. */
const SHORT_SPAN_EXPIRY_FACTOR = 3;

/** Runs at most one search step for the newest line, and returns the slope to apply. */
export type SlantTracker = (lineCount: number) => number;

export function createSlantTracker(estimator: SlantEstimator): SlantTracker {
  let search: SlopeSearch | null = null;
  let nextSearchLineCount = MIN_SEARCH_INTERVAL_LINES;
  let expiryLineCount = Infinity;
  let slope = 0;

  function applyEstimate(estimate: SlopeEstimate, lineCount: number): void {
    expiryLineCount =
      estimate.spanLines < SUFFICIENT_SPAN_LINES
        ? SHORT_SPAN_EXPIRY_FACTOR * lineCount
        : Infinity;
    if (isSignificantChange(slope, estimate)) {
      slope = isSignificantChange(0, estimate) ? estimate.slope : 0;
    }
  }

  return lineCount => {
    if (search === null && lineCount >= nextSearchLineCount) {
      search = estimator.startSearch();
      nextSearchLineCount += Math.max(
        MIN_SEARCH_INTERVAL_LINES,
        SEARCH_INTERVAL_CHART_FRACTION * lineCount,
      );
    }
    if (search !== null && !search.runStep()) {
      const estimate = search.getEstimate();
      search = null;
      if (estimate !== null) {
        applyEstimate(estimate, lineCount);
      } else if (lineCount > expiryLineCount) {
        slope = 0;
      }
    }
    return slope;
  };
}
