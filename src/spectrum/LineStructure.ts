'worklet';

import type { SignalKind } from '@appTypes/Spectrum';

import {
  getLastLines,
  POINTS_PER_LINE,
  type TrackPoint,
} from './FrequencyTrack';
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
/** A teleprinter's start and stop bits can recur at the line rate, and score up to 10. */
const MIN_KEYED_CORRELATION = 11.5;
/** Less is needed while a picture is under way. */
const MIN_CONTINUED_CORRELATION = 4;
/** The last two lines must match too, which a tone after a picture does not. */
const MIN_LATEST_CORRELATION = 1.5;
/** A teleprinter dwells at a second level, at least 170 Hz away; a chart rarely does. */
const MIN_KEYED_DISTANCE_HZ = 150;
const MIN_KEYED_FRACTION = 0.12;
/** Even a line of dense text has this much paper in its margins. */
const MIN_PAPER_POINT_COUNT = 5;
/** More than the points that engine rumble disturbs when a phasing pulse fades. */
const MIN_DETAIL_POINT_COUNT = 9;
/** Small print averages to gray, but comes with strokes that reach black. */
const GRAY_SCORE_PER_BLACK_POINT = 5;
/** Half-and-half phasing, less the points that noise and echo disturb. */
const MIN_BACKGROUND_POINT_COUNT = 16;

type Color = 'black' | 'white';

export interface LineStructure {
  /** Null when the signal does not repeat at the line rate. */
  kind: 'phasing' | 'picture' | null;
  /** The color that `profile.modeHz` stands for; null when it may be a gray. */
  modeColor: Color | null;
  profile: LineProfile;
}

function isInkOnPaper(profile: LineProfile): boolean {
  return (
    profile.steadyModeCount >= MIN_PAPER_POINT_COUNT &&
    profile.steadyModeCount <= POINTS_PER_LINE - MIN_DETAIL_POINT_COUNT &&
    profile.grayScore <
      GRAY_SCORE_PER_BLACK_POINT * (profile.shiftedDownCount + 1) &&
    profile.shiftedUpCount <= profile.shiftedDownCount &&
    profile.detailBiasHz < 0
  );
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
  const direction = Math.sign(shiftedUpCount - shiftedDownCount);
  // Rumble gives points shifted down too, but neither steady ones nor a peak.
  const hasPulseLevel =
    (direction > 0 && shiftedUpCount > 1) ||
    shiftsHz.length > 0 ||
    peaks.some(peak => isFaxShift(direction * (peak.frequencyHz - modeHz)));
  if (
    direction === 0 ||
    !hasPulseLevel ||
    steadyModeCount < MIN_BACKGROUND_POINT_COUNT
  ) {
    return null;
  }
  return direction > 0 ? 'black' : 'white';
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
  modeHz: number,
  previousSignal: SignalKind,
): boolean {
  const correlation = measureLineCorrelation(track);
  if (previousSignal === 'picture') {
    return correlation >= MIN_CONTINUED_CORRELATION;
  }
  if (correlation < MIN_CORRELATION) {
    return false;
  }
  const mayBeTeleprinter =
    previousSignal !== 'phasing' &&
    correlation < MIN_KEYED_CORRELATION &&
    isKeyed(track, modeHz);
  return !mayBeTeleprinter && !hasShortPeriod(track);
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
  const isChart =
    isInkOnPaper(profile) &&
    measureLineCorrelation(getLastLines(track, 2)) >= MIN_LATEST_CORRELATION;
  if (isPicture(track, profile.modeHz, previousSignal)) {
    return { kind: 'picture', modeColor: isChart ? 'white' : null, profile };
  }
  // A large turn of the dial breaks the phasing pattern for two lines.
  const isPhasingLine =
    previousSignal === 'phasing' &&
    profile.grayScore < GRAY_SCORE_PER_BLACK_POINT;
  return { kind: null, modeColor: isPhasingLine ? background : null, profile };
}
