'worklet';

import { convertPowerToDb } from './Decibels';
import {
  getLastLines,
  POINTS_PER_LINE,
  type TrackPoint,
} from './FrequencyTrack';
import type { LineStructure } from './LineStructure';
import { getBandPower } from './PowerSpectrum';
import { CLEAR_PEAK_PROMINENCE, type SpectralPeak } from './SpectralPeaks';
import type { ToneComb } from './ToneComb';

/** The front end's passband, with a margin for a tone at its edge. */
const BAND_MIN_HZ = 270;
const BAND_MAX_HZ = 3030;
/** 20 dB below the quietest input that is decoded. */
const SILENCE_DBFS = -80;
/** 15 dB, which noise does not reach even when cabin echo colors it. */
const STRONG_PEAK_PROMINENCE = 32;
/** A voice harmonic is less prominent, but holds much of the band's power. */
const CLEAR_PEAK_POWER_FRACTION = 0.15;
/** The track of noise jumps further than this at three points in four. */
const MAX_CONTINUOUS_STEP_HZ = 130;
const MIN_CONTINUOUS_FRACTION = 0.6;

/** One frame's measurements: the input of the classifier and the estimators. */
export interface SignalEvidence {
  powers: Float32Array;
  peaks: SpectralPeak[];
  comb: ToneComb | null;
  track: TrackPoint[];
  lines: LineStructure;
}

export type Activity = 'nothing' | 'noise' | 'signal';

function isContinuous(line: TrackPoint[]): boolean {
  let continuousCount = 0;
  for (let index = 1; index < line.length; index++) {
    const stepHz = line[index].frequencyHz - line[index - 1].frequencyHz;
    if (Math.abs(stepHz) <= MAX_CONTINUOUS_STEP_HZ) {
      continuousCount++;
    }
  }
  return continuousCount >= MIN_CONTINUOUS_FRACTION * POINTS_PER_LINE;
}

export function detectActivity({
  powers,
  peaks,
  comb,
  track,
  lines,
}: SignalEvidence): Activity {
  const bandPower = getBandPower(powers, BAND_MIN_HZ, BAND_MAX_HZ);
  if (convertPowerToDb(bandPower) < SILENCE_DBFS) {
    return 'nothing';
  }
  const hasPeak = peaks.some(
    ({ prominence, power }) =>
      prominence >= STRONG_PEAK_PROMINENCE ||
      (prominence >= CLEAR_PEAK_PROMINENCE &&
        power >= CLEAR_PEAK_POWER_FRACTION * bandPower),
  );
  const hasSignal =
    hasPeak ||
    comb !== null ||
    lines.kind !== null ||
    isContinuous(getLastLines(track, 1));
  return hasSignal ? 'signal' : 'noise';
}
