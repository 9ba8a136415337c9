'worklet';

import type { SignalKind } from '@appTypes/Spectrum';

import { getLastLines, type TrackPoint } from './FrequencyTrack';
import { isFreeOfGray, isLineChart } from './LineChart';
import { hasShortPeriod, measureLineCorrelation } from './LineCorrelation';
import {
  isFaxShift,
  type LineProfile,
  measureLineProfile,
} from './LineProfile';
import { hasPhasingPattern } from './PhasingPattern';
import type { SpectralPeak } from './SpectralPeaks';

/** Five standard deviations for other signals, and more than one pulse a line gives. */
const MIN_CORRELATION = 6.3;
/** Less is needed while a picture is under way. */
const MIN_CONTINUED_CORRELATION = 4;
/** A teleprinter's start and stop bits can recur at the line rate, and score up to 10. */
const MIN_KEYED_CORRELATION = 11.5;
/** A teleprinter dwells at a second level, at least 170 Hz away; a chart rarely does. */
const MIN_KEYED_DISTANCE_HZ = 150;
const MIN_KEYED_FRACTION = 0.12;
/** A black margin; even an idling teleprinter has twice as many shifted points. */
const MAX_GRID_INK_SCORE = 4;
/** Over half of a phasing line stays at black or white, even at 0 dB SNR. */
const MIN_TWO_LEVEL_POINT_COUNT = 36;

type Color = 'black' | 'white';

export interface LineStructure {
  /** Null when the signal does not repeat at the line rate. */
  kind: 'phasing' | 'picture' | null;
  /** The color that `profile.modeHz` stands for; null when it may be a gray. */
  modeColor: Color | null;
  profile: LineProfile;
}

/** Returns the background color of a line that has a pulse of the other color. */
function findPulseBackground(
  profile: LineProfile,
  peaks: SpectralPeak[],
): Color | null {
  const {
    modeHz,
    steadyModeCount,
    shiftedDownCount,
    shiftedUpCount,
    shiftsHz,
  } = profile;
  const twoLevelCount = steadyModeCount + shiftedDownCount + shiftedUpCount;
  if (
    twoLevelCount < MIN_TWO_LEVEL_POINT_COUNT ||
    shiftedUpCount === shiftedDownCount
  ) {
    return null;
  }
  if (shiftedUpCount > shiftedDownCount) {
    const hasWhitePeak = peaks.some(peak =>
      isFaxShift(peak.frequencyHz - modeHz),
    );
    return hasWhitePeak || shiftedUpCount > 1 ? 'black' : null;
  }
  // Rumble gives points shifted down too, but neither steady ones nor a peak.
  const hasBlackPeak = peaks.some(peak =>
    isFaxShift(modeHz - peak.frequencyHz),
  );
  return hasBlackPeak || shiftsHz.length > 0 ? 'white' : null;
}

function isKeyed(track: TrackPoint[], modeHz: number): boolean {
  const keyedPoints = track.filter(
    point =>
      point.isSteady &&
      Math.abs(point.frequencyHz - modeHz) >= MIN_KEYED_DISTANCE_HZ,
  );
  return keyedPoints.length >= MIN_KEYED_FRACTION * track.length;
}

function isPicture(
  track: TrackPoint[],
  profile: LineProfile,
  previousSignal: SignalKind,
): boolean {
  if (previousSignal === 'picture') {
    // Two lines usually suffice, at a sixth of the cost.
    return [getLastLines(track, 2), track].some(
      points => measureLineCorrelation(points) >= MIN_CONTINUED_CORRELATION,
    );
  }
  const correlation = measureLineCorrelation(track);
  if (correlation < MIN_CORRELATION) {
    return false;
  }
  if (previousSignal === 'phasing') {
    return true;
  }
  if (correlation < MIN_KEYED_CORRELATION && isKeyed(track, profile.modeHz)) {
    return false;
  }
  // Evenly spaced meridians have a short period too.
  const mayBeGrid =
    profile.shiftedDownCount + profile.grayScore <= MAX_GRID_INK_SCORE &&
    isLineChart(track, profile);
  return mayBeGrid || !hasShortPeriod(track);
}

/** Looks for phasing or a picture in `track`; `previousSignal` adds hysteresis. */
export function analyzeLineStructure(
  track: TrackPoint[],
  peaks: SpectralPeak[],
  previousSignal: SignalKind,
): LineStructure {
  const profile = measureLineProfile(getLastLines(track, 1));
  const background = findPulseBackground(profile, peaks);
  if (background && hasPhasingPattern(track, profile.modeHz)) {
    return { kind: 'phasing', modeColor: background, profile };
  }
  const kind = isPicture(track, profile, previousSignal) ? 'picture' : null;
  if (kind && isLineChart(track, profile)) {
    return { kind, modeColor: 'white', profile };
  }
  // A large turn of the dial breaks the phasing pattern for two lines.
  if (background && previousSignal === 'phasing' && isFreeOfGray(profile)) {
    return { kind: null, modeColor: background, profile };
  }
  return { kind, modeColor: null, profile };
}
