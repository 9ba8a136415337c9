'worklet';

import { countCoincidences } from './EdgeProjection';
import type { EdgeRow } from './Edges';
import { findSlopeConsensus, type SlopeEstimate } from './SlopeConsensus';
import { SLOPE_BIN_WIDTH } from './SlopeVotes';
import {
  findStraightEdges,
  getSpanLines,
  type StraightEdge,
} from './StraightEdges';

/** Drift over all rows between neighboring trial slopes. */
const TRIAL_STEP_PIXELS = 1.5;
/** A short chart has few votes, so its candidates are less accurate. */
const MIN_TRIAL_RADIUS_STEPS = 2;

/** A search in steps of about a millisecond; a worklet cannot use a generator. */
export interface SlopeSearch {
  /** Returns false when no step is left. */
  runStep(): boolean;
  /** Returns null unless the finished search found one unambiguous slope. */
  getEstimate(): SlopeEstimate | null;
}

/** Refines each of `candidateSlopes` to the sharpest projection of `rows`. */
export function createSlopeSearch(
  rows: EdgeRow[],
  candidateSlopes: number[],
): SlopeSearch {
  const steps: (() => void)[] = [];
  const straightEdges: StraightEdge[] = [];

  function scheduleCandidate(candidateSlope: number) {
    const spacing = TRIAL_STEP_PIXELS / getSpanLines(rows);
    const radius = Math.max(
      MIN_TRIAL_RADIUS_STEPS,
      Math.ceil(SLOPE_BIN_WIDTH / spacing),
    );
    let best = { slope: candidateSlope, pairCount: 0 };
    // Hermes shares a loop variable between closures, so `slope` is a parameter.
    function scheduleTrial(slope: number) {
      steps.push(() => {
        const pairCount = countCoincidences(rows, slope);
        if (pairCount > best.pairCount) {
          best = { slope, pairCount };
        }
      });
    }
    for (let index = -radius; index <= radius; index++) {
      scheduleTrial(candidateSlope + index * spacing);
    }
    steps.push(() =>
      straightEdges.push(...findStraightEdges(rows, best.slope)),
    );
  }

  candidateSlopes.forEach(scheduleCandidate);
  return {
    runStep() {
      steps.shift()?.();
      return steps.length > 0;
    },
    getEstimate: () => findSlopeConsensus(straightEdges),
  };
}
