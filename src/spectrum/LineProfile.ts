'worklet';

import { computeMedian } from '@utils/Statistics';

import { LEVEL_TOLERANCE_HZ, type TrackPoint } from './FrequencyTrack';

/** Stations shift by 800 Hz or, like Pinneberg, by up to 850 Hz. */
export const MIN_SHIFT_HZ = 800;
export const MAX_SHIFT_HZ = 850;
/** The first point after an edge is inexact by about this much. */
const SHIFT_TOLERANCE_HZ = 50;
/** From the third point of a run, both windows of a phase advance lie in it. */
const MIN_SHIFT_RUN_LENGTH = 3;
/** Without echo, paper stays this close to the mode at 10 dB SNR. */
const EXACT_TOLERANCE_HZ = 3;
/** Thin lines displace a point by up to half of the track's point rate. */
const STEADY_GRAY = { minDistanceHz: 70, weight: 3 };
/** Small print displaces single points further, so they are weaker evidence. */
const UNSTEADY_GRAY = { minDistanceHz: 250, weight: 1 };

interface ModeStatistics {
  /** The most frequent level: the paper of a chart, or the background of phasing. */
  modeHz: number;
  steadyModeCount: number;
  /** Adjacent pairs of points within `EXACT_TOLERANCE_HZ` of the mode. */
  exactPairCount: number;
  /** The line's mean centroid less that at the mode; negative for dark detail. */
  detailBiasHz: number;
}

interface DetailStatistics {
  /** A weighted count of the points neither near the mode nor one shift from it. */
  grayScore: number;
  /** Points one shift from the mode. */
  shiftedDownCount: number;
  shiftedUpCount: number;
  /** The distance from the mode of each exactly measured shifted point. */
  shiftsHz: number[];
}

/** How the track points of one line are distributed over frequency. */
export type LineProfile = ModeStatistics & DetailStatistics;

export function isFaxShift(distanceHz: number): boolean {
  return (
    distanceHz >= MIN_SHIFT_HZ - SHIFT_TOLERANCE_HZ &&
    distanceHz <= MAX_SHIFT_HZ + SHIFT_TOLERANCE_HZ
  );
}

/** Returns the points around the densest cluster of frequencies in `line`. */
function selectModePoints(line: TrackPoint[]): TrackPoint[] {
  const sorted = new Float64Array(line.map(point => point.frequencyHz)).sort();
  let densestStart = 0;
  let densestCount = 0;
  for (let end = 0; end < line.length; end++) {
    if (sorted[end] - sorted[end - densestCount] <= LEVEL_TOLERANCE_HZ) {
      densestStart = end - densestCount;
      densestCount++;
    }
  }
  const clusterHz = sorted[densestStart + (densestCount >> 1)];
  return line.filter(
    point => Math.abs(point.frequencyHz - clusterHz) <= LEVEL_TOLERANCE_HZ,
  );
}

function countExactPairs(line: TrackPoint[], modeHz: number): number {
  const minHz = modeHz - EXACT_TOLERANCE_HZ;
  const maxHz = modeHz + EXACT_TOLERANCE_HZ;
  let pairCount = 0;
  let wasExact = false;
  for (let index = 0; index < line.length; index++) {
    const { frequencyHz } = line[index];
    const isExact = frequencyHz >= minHz && frequencyHz <= maxHz;
    if (isExact && wasExact) {
      pairCount++;
    }
    wasExact = isExact;
  }
  return pairCount;
}

function computeMeanCentroid(points: TrackPoint[]): number {
  return (
    points.reduce((sum, point) => sum + point.centroidHz, 0) / points.length
  );
}

function measureDetail(line: TrackPoint[], modeHz: number): DetailStatistics {
  const detail: DetailStatistics = {
    grayScore: 0,
    shiftedDownCount: 0,
    shiftedUpCount: 0,
    shiftsHz: [],
  };
  let shiftedRunLength = 0;
  for (let index = 0; index < line.length; index++) {
    const { frequencyHz, isSteady } = line[index];
    const distanceHz = Math.abs(frequencyHz - modeHz);
    if (isFaxShift(distanceHz)) {
      shiftedRunLength++;
      detail[frequencyHz < modeHz ? 'shiftedDownCount' : 'shiftedUpCount']++;
    } else {
      shiftedRunLength = 0;
      const { minDistanceHz, weight } = isSteady ? STEADY_GRAY : UNSTEADY_GRAY;
      detail.grayScore += distanceHz > minDistanceHz ? weight : 0;
    }
    if (isSteady && shiftedRunLength >= MIN_SHIFT_RUN_LENGTH) {
      detail.shiftsHz.push(distanceHz);
    }
  }
  return detail;
}

export function measureLineProfile(line: TrackPoint[]): LineProfile {
  const modePoints = selectModePoints(line);
  const modeHz = computeMedian(modePoints.map(point => point.frequencyHz));
  return {
    modeHz,
    steadyModeCount: modePoints.filter(point => point.isSteady).length,
    exactPairCount: countExactPairs(line, modeHz),
    detailBiasHz: computeMeanCentroid(line) - computeMeanCentroid(modePoints),
    ...measureDetail(line, modeHz),
  };
}
