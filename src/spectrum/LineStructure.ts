'worklet';

import { DEVIATION_HZ } from '@utils/FaxFormat';

import { type FrequencyTrack, POINTS_PER_LINE } from './FrequencyTrack';
import { hasShortPeriod, measureLineCorrelation } from './LineCorrelation';
import {
  isFaxShift,
  type LineProfile,
  measureLineProfile,
} from './LineProfile';
import { hasPhasingPattern } from './PhasingPattern';
import type { SpectralPeak } from './SpectralPeaks';

/** Five standard deviations of the line correlation of other signals. */
const MIN_CORRELATION = 6.5;
/** Less is needed once the profile is that of a chart, or a picture is under way. */
const MIN_CHART_CORRELATION = 4.3;
const MIN_CONTINUED_CORRELATION = 3.5;
/** The last two lines must match too, which a tone after a picture does not. */
const MIN_LATEST_CORRELATION = 1;
/** A teleprinter spends about half of its time at each level; a chart, under 20% at black. */
const MAX_CHART_BLACK_COUNT = 0.2 * POINTS_PER_LINE;
/** Even a line of dense text has this much paper in its margins. */
const MIN_PAPER_POINT_COUNT = 6;
/** More than the points that engine rumble captures when a phasing pulse fades. */
const MIN_INK_POINT_COUNT = 5;
/** Hatching, text and a whistle each give some steady gray points. */
const MAX_GRAY_TO_PAPER_RATIO = 0.2;

export interface LineStructure {
  /** Null when the signal does not repeat at the line rate. */
  kind: 'phasing' | 'picture' | null;
  /** The color that `profile.modeHz` stands for; null when it may be a gray. */
  modeColor: 'black' | 'white' | null;
  profile: LineProfile;
}

function isInkOnPaper(profile: LineProfile): boolean {
  const hasBlack = profile.shiftedDownCount > 0;
  const maxGrayCount = hasBlack
    ? MAX_GRAY_TO_PAPER_RATIO * profile.steadyModeCount
    : 0;
  return (
    profile.steadyModeCount >= MIN_PAPER_POINT_COUNT &&
    profile.steadyGrayCount <= maxGrayCount &&
    profile.shiftedUpCount <= profile.shiftedDownCount &&
    profile.belowModeCount >=
      Math.max(MIN_INK_POINT_COUNT, 2 * profile.aboveModeCount)
  );
}

function findPhasingBackground(
  track: FrequencyTrack,
  profile: LineProfile,
  peaks: SpectralPeak[],
): LineStructure['modeColor'] {
  if (
    profile.shiftedUpCount > 1 &&
    hasPhasingPattern(track, profile.modeHz + DEVIATION_HZ)
  ) {
    return 'black';
  }
  // Rumble can pass for a black pulse, but is neither steady nor a spectral peak.
  const hasBlackLevel =
    profile.shiftsHz.length > 0 ||
    peaks.some(peak => isFaxShift(profile.modeHz - peak.frequencyHz));
  if (
    hasBlackLevel &&
    profile.shiftedDownCount > 1 &&
    hasPhasingPattern(track, profile.modeHz - DEVIATION_HZ)
  ) {
    return 'white';
  }
  return null;
}

/** Looks for phasing or a picture in `track`; `wasPicture` adds hysteresis. */
export function analyzeLineStructure(
  track: FrequencyTrack,
  peaks: SpectralPeak[],
  wasPicture: boolean,
): LineStructure {
  const profile = measureLineProfile(track);
  const phasingBackground = findPhasingBackground(track, profile, peaks);
  if (phasingBackground) {
    return { kind: 'phasing', modeColor: phasingBackground, profile };
  }
  const latestStepsHz = track.stepsHz.slice(-2 * POINTS_PER_LINE);
  const isChart =
    isInkOnPaper(profile) &&
    measureLineCorrelation(latestStepsHz) >= MIN_LATEST_CORRELATION;
  const minCorrelation =
    isChart && profile.shiftedDownCount <= MAX_CHART_BLACK_COUNT
      ? MIN_CHART_CORRELATION
      : MIN_CORRELATION;
  const correlation = measureLineCorrelation(track.stepsHz);
  const isPicture = wasPicture
    ? correlation >= MIN_CONTINUED_CORRELATION
    : correlation >= minCorrelation && !hasShortPeriod(track.stepsHz);
  return {
    kind: isPicture ? 'picture' : null,
    modeColor: isPicture && isChart ? 'white' : null,
    profile,
  };
}
