'worklet';

import {
  getLastLines,
  POINTS_PER_LINE,
  type TrackPoint,
} from './FrequencyTrack';
import { measureLineCorrelation } from './LineCorrelation';
import type { LineProfile } from './LineProfile';

/** Even a line of dense text has this much paper in its margins. */
const MIN_PAPER_POINT_COUNT = 5;
/** More than the points that engine rumble disturbs when a phasing pulse fades. */
const MIN_DETAIL_POINT_COUNT = 9;
/** Small print averages to gray, but comes with strokes that reach black. */
const GRAY_SCORE_PER_BLACK_POINT = 5;
/** Noise gives one black point by chance, but rarely two. */
const CONCLUSIVE_BLACK_POINT_COUNT = 2;
/** Three standard deviations of the ratio for noise alone. */
const MIN_EDGE_RESIDUAL_RATIO = 1.2;
/** A quarter of what one black pixel adds, per hertz and relative to the carrier. */
const MIN_EDGE_SIDEBAND_DENSITY = 3e-6;
/** The last two lines must match, which those of a tone after a picture do not. */
const MIN_LATEST_CORRELATION = 1.5;

export function isFreeOfGray({
  grayScore,
  shiftedDownCount,
}: LineProfile): boolean {
  return grayScore < GRAY_SCORE_PER_BLACK_POINT * (shiftedDownCount + 1);
}

function isDarkDetailOnPaper(profile: LineProfile): boolean {
  return (
    profile.steadyModeCount >= MIN_PAPER_POINT_COUNT &&
    profile.steadyModeCount <= POINTS_PER_LINE - MIN_DETAIL_POINT_COUNT &&
    profile.shiftedUpCount <= profile.shiftedDownCount &&
    profile.detailBiasHz < 0
  );
}

/** Thin black lines move the track no more than soft grays do, but add sidebands. */
function hasSharpEdges(track: TrackPoint[]): boolean {
  const steady = { pointCount: 0, residualSum: 0 };
  const unsteady = { pointCount: 0, residualSum: 0 };
  let powerSum = 0;
  track.forEach(({ isSteady, residualDensity, power }) => {
    const totals = isSteady ? steady : unsteady;
    totals.pointCount++;
    totals.residualSum += residualDensity;
    powerSum += power;
  });
  const noiseDensity = steady.residualSum / steady.pointCount;
  const edgeDensity = unsteady.residualSum / unsteady.pointCount;
  return (
    edgeDensity >=
    MIN_EDGE_RESIDUAL_RATIO * noiseDensity +
      (MIN_EDGE_SIDEBAND_DENSITY * powerSum) / track.length
  );
}

/** Tests whether a picture's latest line is black ink on white, so that its mode is white. */
export function isLineChart(
  track: TrackPoint[],
  profile: LineProfile,
): boolean {
  return (
    isDarkDetailOnPaper(profile) &&
    isFreeOfGray(profile) &&
    (profile.shiftedDownCount >= CONCLUSIVE_BLACK_POINT_COUNT ||
      hasSharpEdges(track)) &&
    measureLineCorrelation(getLastLines(track, 2)) >= MIN_LATEST_CORRELATION
  );
}
