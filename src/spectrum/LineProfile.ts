'worklet';

import { computeMean, computeMedian } from '@utils/Statistics';

import { LEVEL_TOLERANCE_HZ, type TrackPoint } from './FrequencyTrack';

/** Stations shift by 800 Hz or, like Pinneberg, by up to 850 Hz. */
export const MIN_SHIFT_HZ = 800;
export const MAX_SHIFT_HZ = 850;
/** The first point after an edge is inexact by about this much. */
const SHIFT_TOLERANCE_HZ = 50;
/** From the third point of a run, both windows of a phase advance lie in it. */
const MIN_SHIFT_RUN_LENGTH = 3;
/** Thin lines displace a point by up to half of the track's point rate. */
const STEADY_GRAY = { minDistanceHz: 70, weight: 3 };
/** Small print displaces single points further, so they are weaker evidence. */
const UNSTEADY_GRAY = { minDistanceHz: 250, weight: 1 };

/** How the track points of one line are distributed over frequency. */
export interface LineProfile {
  /** The most frequent level: the paper of a chart, or the background of phasing. */
  modeHz: number;
  steadyModeCount: number;
  /** A weighted count of the points neither near the mode nor one shift from it. */
  grayScore: number;
  /** The line's mean centroid less that at the mode; negative for dark detail. */
  detailBiasHz: number;
  /** Points one shift from the mode. */
  shiftedDownCount: number;
  shiftedUpCount: number;
  /** The distance from the mode of each exactly measured shifted point. */
  shiftsHz: number[];
}

export function isFaxShift(distanceHz: number): boolean {
  return (
    distanceHz >= MIN_SHIFT_HZ - SHIFT_TOLERANCE_HZ &&
    distanceHz <= MAX_SHIFT_HZ + SHIFT_TOLERANCE_HZ
  );
}

function findMode(frequenciesHz: number[]): number {
  const sorted = new Float64Array(frequenciesHz).sort();
  let densestStart = 0;
  let densestCount = 0;
  for (let end = 0; end < frequenciesHz.length; end++) {
    if (sorted[end] - sorted[end - densestCount] <= LEVEL_TOLERANCE_HZ) {
      densestStart = end - densestCount;
      densestCount++;
    }
  }
  return sorted[densestStart + (densestCount >> 1)];
}

function computeGrayScore(line: TrackPoint[], modeHz: number): number {
  return line.reduce((score, { frequencyHz, isSteady }) => {
    const distanceHz = Math.abs(frequencyHz - modeHz);
    const { minDistanceHz, weight } = isSteady ? STEADY_GRAY : UNSTEADY_GRAY;
    return distanceHz > minDistanceHz && !isFaxShift(distanceHz)
      ? score + weight
      : score;
  }, 0);
}

function countShiftedPoints(line: TrackPoint[], modeHz: number) {
  const shiftsHz: number[] = [];
  let shiftedDownCount = 0;
  let shiftedUpCount = 0;
  let runLength = 0;
  line.forEach(({ frequencyHz, isSteady }) => {
    const distanceHz = Math.abs(frequencyHz - modeHz);
    if (!isFaxShift(distanceHz)) {
      runLength = 0;
      return;
    }
    runLength++;
    if (frequencyHz < modeHz) {
      shiftedDownCount++;
    } else {
      shiftedUpCount++;
    }
    if (isSteady && runLength >= MIN_SHIFT_RUN_LENGTH) {
      shiftsHz.push(distanceHz);
    }
  });
  return { shiftedDownCount, shiftedUpCount, shiftsHz };
}

function computeMeanCentroid(points: TrackPoint[]): number {
  return computeMean(points.map(point => point.centroidHz));
}

export function measureLineProfile(line: TrackPoint[]): LineProfile {
  const coarseModeHz = findMode(line.map(point => point.frequencyHz));
  const modePoints = line.filter(
    point => Math.abs(point.frequencyHz - coarseModeHz) <= LEVEL_TOLERANCE_HZ,
  );
  return {
    modeHz: computeMedian(modePoints.map(point => point.frequencyHz)),
    steadyModeCount: modePoints.filter(point => point.isSteady).length,
    grayScore: computeGrayScore(line, coarseModeHz),
    detailBiasHz: computeMeanCentroid(line) - computeMeanCentroid(modePoints),
    ...countShiftedPoints(line, coarseModeHz),
  };
}
