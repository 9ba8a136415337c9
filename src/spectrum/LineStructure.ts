'worklet';

import { DEVIATION_HZ } from '@utils/FaxFormat';

import { type FrequencyTrack, POINTS_PER_LINE } from './FrequencyTrack';
import { hasShortPeriod, measureLineCorrelation } from './LineCorrelation';
import { type LineProfile, measureLineProfile } from './LineProfile';
import { hasPhasingPattern } from './PhasingPattern';

const MIN_PICTURE_CORRELATION = 6.5;
const MIN_CHART_CORRELATION = 4.5;
const MIN_LATEST_CORRELATION = 1;
const MIN_PAPER_POINT_COUNT = 8;

export interface LineStructure {
  kind: 'phasing' | 'picture' | null;
  profile: LineProfile;
  modeColor: 'black' | 'white' | null;
  correlation: number;
}

function isInkOnPaper(profile: LineProfile): boolean {
  const maxGrayCount =
    profile.shiftedDownCount > 0 ? 0.2 * profile.steadyModeCount : 0;
  return (
    profile.steadyModeCount >= MIN_PAPER_POINT_COUNT &&
    profile.steadyGrayCount <= maxGrayCount &&
    profile.shiftedUpCount <= profile.shiftedDownCount &&
    profile.aboveCount <= profile.belowCount + 2
  );
}

export function analyzeLineStructure(
  track: FrequencyTrack,
  isPicture: boolean,
): LineStructure {
  const profile = measureLineProfile(track);
  const correlation = measureLineCorrelation(track.stepsHz);
  const { modeHz, shiftedDownCount, shiftedUpCount } = profile;
  if (shiftedUpCount >= 2 && hasPhasingPattern(track, modeHz + DEVIATION_HZ)) {
    return { kind: 'phasing', profile, modeColor: 'black', correlation };
  }
  if (
    shiftedDownCount >= 2 &&
    hasPhasingPattern(track, modeHz - DEVIATION_HZ)
  ) {
    return { kind: 'phasing', profile, modeColor: 'white', correlation };
  }
  const isChart =
    isInkOnPaper(profile) &&
    measureLineCorrelation(track.stepsHz.slice(-2 * POINTS_PER_LINE)) >=
      MIN_LATEST_CORRELATION;
  const isMostlyPaper =
    isChart && profile.aboveCount + profile.belowCount <= POINTS_PER_LINE / 4;
  const isPeriodic =
    correlation >=
      (isPicture
        ? 3.5
        : isMostlyPaper
          ? MIN_CHART_CORRELATION
          : MIN_PICTURE_CORRELATION) &&
    (isPicture || !hasShortPeriod(track.stepsHz));
  return {
    kind: isPeriodic ? 'picture' : null,
    profile,
    modeColor: isChart ? 'white' : null,
    correlation,
  };
}
