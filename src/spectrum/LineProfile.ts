'worklet';

import { computeMean } from '@utils/Statistics';

import {
  type FrequencyTrack,
  LEVEL_TOLERANCE_HZ,
  POINTS_PER_LINE,
} from './FrequencyTrack';

/** Stations shift by 800 Hz or, like Pinneberg, by up to 850 Hz. */
export const MIN_SHIFT_HZ = 800;
export const MAX_SHIFT_HZ = 850;
/** The first point after an edge is inexact by about this much. */
const SHIFT_TOLERANCE_HZ = 50;
/** From the third point of a run, both windows of a phase advance lie in it. */
const MIN_SHIFT_RUN_LENGTH = 3;
/** A one-pixel line displaces a point by 30 Hz. */
const DISPLACEMENT_HZ = 20;
/** Thin lines displace a point by up to half of the track's point rate. */
const GRAY_DISTANCE_HZ = 70;

/**
 * How the track points of the latest line are distributed over frequency.
 * A steady point is at the level of its predecessor.
 */
export interface LineProfile {
  /** The most frequent level: the paper of a chart, or the background of phasing. */
  modeHz: number;
  steadyCount: number;
  steadyModeCount: number;
  /** Steady points that are neither near the mode nor one shift from it. */
  steadyGrayCount: number;
  belowModeCount: number;
  aboveModeCount: number;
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
  for (let end = 0; end < sorted.length; end++) {
    if (sorted[end] - sorted[end - densestCount] <= LEVEL_TOLERANCE_HZ) {
      densestStart = end - densestCount;
      densestCount++;
    }
  }
  const coarseHz = sorted[densestStart + (densestCount >> 1)];
  return computeMean(
    frequenciesHz.filter(
      frequencyHz => Math.abs(frequencyHz - coarseHz) <= LEVEL_TOLERANCE_HZ,
    ),
  );
}

function countPoint(
  profile: LineProfile,
  deviationHz: number,
  isSteady: boolean,
): void {
  const distanceHz = Math.abs(deviationHz);
  if (deviationHz > DISPLACEMENT_HZ) {
    profile.aboveModeCount++;
    profile.shiftedUpCount += isFaxShift(distanceHz) ? 1 : 0;
  } else if (deviationHz < -DISPLACEMENT_HZ) {
    profile.belowModeCount++;
    profile.shiftedDownCount += isFaxShift(distanceHz) ? 1 : 0;
  }
  if (!isSteady) {
    return;
  }
  profile.steadyCount++;
  if (distanceHz <= LEVEL_TOLERANCE_HZ) {
    profile.steadyModeCount++;
  } else if (distanceHz > GRAY_DISTANCE_HZ && !isFaxShift(distanceHz)) {
    profile.steadyGrayCount++;
  }
}

export function measureLineProfile(track: FrequencyTrack): LineProfile {
  const frequenciesHz = track.frequenciesHz.slice(-POINTS_PER_LINE);
  const stepsHz = track.stepsHz.slice(-POINTS_PER_LINE);
  const profile: LineProfile = {
    modeHz: findMode(frequenciesHz),
    steadyCount: 0,
    steadyModeCount: 0,
    steadyGrayCount: 0,
    belowModeCount: 0,
    aboveModeCount: 0,
    shiftedDownCount: 0,
    shiftedUpCount: 0,
    shiftsHz: [],
  };
  let shiftedRunLength = 0;
  for (let index = 0; index < frequenciesHz.length; index++) {
    const deviationHz = frequenciesHz[index] - profile.modeHz;
    const isSteady = Math.abs(stepsHz[index]) <= LEVEL_TOLERANCE_HZ;
    countPoint(profile, deviationHz, isSteady);
    shiftedRunLength = isFaxShift(Math.abs(deviationHz))
      ? shiftedRunLength + 1
      : 0;
    if (isSteady && shiftedRunLength >= MIN_SHIFT_RUN_LENGTH) {
      profile.shiftsHz.push(Math.abs(deviationHz));
    }
  }
  return profile;
}
