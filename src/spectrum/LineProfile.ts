'worklet';

import { type FrequencyTrack, POINTS_PER_LINE } from './FrequencyTrack';
import { getMean } from './Series';

/** Stations shift by 800 Hz or, like Pinneberg, by up to 850 Hz. */
export const MIN_SHIFT_HZ = 800;
export const MAX_SHIFT_HZ = 850;
const SHIFT_TOLERANCE_HZ = 50;
/** About twice the scatter of the frequency track at 0 dB SNR. */
export const LEVEL_TOLERANCE_HZ = 12;
/** Thin lines displace a point by up to half of the track's point rate. */
const GRAY_DISTANCE_HZ = 70;

/** How the points of the latest line are distributed over frequency. */
export interface LineProfile {
  /** The most frequent value: the paper of a chart, or the background of phasing. */
  modeHz: number;
  /** Points at the mode, whose predecessor is too. */
  steadyModeCount: number;
  /** Steady points that are neither near the mode nor one shift from it. */
  steadyGrayCount: number;
  /** Points over `GRAY_DISTANCE_HZ` from the mode. */
  belowCount: number;
  aboveCount: number;
  /** Points one shift from the mode. */
  shiftedDownCount: number;
  shiftedUpCount: number;
  /** Null without a long enough run at the other level. */
  shiftHz: number | null;
}

function findMode(frequenciesHz: number[]): number {
  const sorted = new Float64Array(frequenciesHz).sort();
  let densestStart = 0;
  let densestCount = 0;
  for (let start = 0; start + densestCount < sorted.length; start++) {
    while (sorted[start + densestCount] - sorted[start] <= LEVEL_TOLERANCE_HZ) {
      densestStart = start;
      densestCount++;
    }
  }
  const coarseHz = sorted[densestStart + (densestCount >> 1)];
  return getMean(
    frequenciesHz.filter(
      frequencyHz => Math.abs(frequencyHz - coarseHz) <= LEVEL_TOLERANCE_HZ,
    ),
  );
}

export function measureLineProfile(track: FrequencyTrack): LineProfile {
  const frequenciesHz = track.frequenciesHz.slice(-POINTS_PER_LINE);
  const stepsHz = track.stepsHz.slice(-POINTS_PER_LINE);
  const profile: LineProfile = {
    modeHz: findMode(frequenciesHz),
    steadyModeCount: 0,
    steadyGrayCount: 0,
    belowCount: 0,
    aboveCount: 0,
    shiftedDownCount: 0,
    shiftedUpCount: 0,
    shiftHz: null,
  };
  const shiftsHz: number[] = [];
  let shiftedRunLength = 0;
  frequenciesHz.forEach((frequencyHz, index) => {
    const distanceHz = Math.abs(frequencyHz - profile.modeHz);
    const isBelow = frequencyHz < profile.modeHz;
    const isSteady = Math.abs(stepsHz[index]) <= LEVEL_TOLERANCE_HZ;
    const isShifted =
      distanceHz >= MIN_SHIFT_HZ - SHIFT_TOLERANCE_HZ &&
      distanceHz <= MAX_SHIFT_HZ + SHIFT_TOLERANCE_HZ;
    shiftedRunLength = isShifted ? shiftedRunLength + 1 : 0;
    if (distanceHz > GRAY_DISTANCE_HZ) {
      profile[isBelow ? 'belowCount' : 'aboveCount']++;
    }
    if (isShifted) {
      profile[isBelow ? 'shiftedDownCount' : 'shiftedUpCount']++;
      if (isSteady && shiftedRunLength >= 3) {
        shiftsHz.push(distanceHz);
      }
    } else if (isSteady && distanceHz <= LEVEL_TOLERANCE_HZ) {
      profile.steadyModeCount++;
    } else if (isSteady && distanceHz > GRAY_DISTANCE_HZ) {
      profile.steadyGrayCount++;
    }
  });
  profile.shiftHz = shiftsHz.length > 0 ? getMean(shiftsHz) : null;
  return profile;
}
