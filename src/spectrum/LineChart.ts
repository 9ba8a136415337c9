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
const MIN_DETAIL_POINT_COUNT = 6;
/** Small print averages to gray, but comes with strokes that reach black. */
const GRAY_SCORE_PER_BLACK_POINT = 5;
/** Noise gives one black point by chance, but rarely two. */
const CONCLUSIVE_BLACK_POINT_COUNT = 2;
/** One black pixel lowers a point's centroid by about this much. */
const MIN_EDGE_DETAIL_HZ = 20;
/** Noise that lowers the centroid raises the residual too, but by less. */
const MIN_EDGE_RESIDUAL_RATIO = 1.5;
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

function isDetailOnPaper(profile: LineProfile): boolean {
  return (
    profile.steadyModeCount >= MIN_PAPER_POINT_COUNT &&
    profile.steadyModeCount <= POINTS_PER_LINE - MIN_DETAIL_POINT_COUNT &&
    2 * profile.shiftedUpCount <= profile.shiftedDownCount
  );
}

/** Thin black lines move the track no more than soft grays do, but add sidebands. */
function hasSharpEdges(track: TrackPoint[]): boolean {
  const edges = { pointCount: 0, residualSum: 0 };
  const paper = { pointCount: 0, residualSum: 0 };
  let powerSum = 0;
  track.forEach(({ detailHz, residualDensity, power }) => {
    const totals = detailHz <= -MIN_EDGE_DETAIL_HZ ? edges : paper;
    totals.pointCount++;
    totals.residualSum += residualDensity;
    powerSum += power;
  });
  const noiseDensity = paper.residualSum / paper.pointCount;
  const minSidebandDensity =
    (MIN_EDGE_SIDEBAND_DENSITY * powerSum) / track.length;
  return (
    edges.residualSum / edges.pointCount >=
    MIN_EDGE_RESIDUAL_RATIO * noiseDensity + minSidebandDensity
  );
}

function hasBlackInk(track: TrackPoint[], profile: LineProfile): boolean {
  // Black below the centroid's band leaves no bias, but a run of it is steady, unlike rumble.
  const isDetailDark = profile.detailBiasHz < 0 || profile.shiftsHz.length > 0;
  return (
    isDetailDark &&
    (profile.shiftedDownCount >= CONCLUSIVE_BLACK_POINT_COUNT ||
      hasSharpEdges(track))
  );
}

/** Tests whether a picture's latest line is black ink on white, so that its mode is white. */
export function isLineChart(
  track: TrackPoint[],
  profile: LineProfile,
): boolean {
  return (
    isDetailOnPaper(profile) &&
    isFreeOfGray(profile) &&
    hasBlackInk(track, profile) &&
    measureLineCorrelation(getLastLines(track, 2)) >= MIN_LATEST_CORRELATION
  );
}
