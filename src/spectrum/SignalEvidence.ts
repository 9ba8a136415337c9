'worklet';

import { convertPowerToDb } from './Decibels';
import { POINTS_PER_LINE } from './FrequencyTrack';
import type { LineStructure } from './LineStructure';
import { getBandPower } from './PowerSpectrum';
import type { SpectralPeak } from './SpectralPeaks';
import type { ToneComb } from './ToneComb';

/** The front end's passband, with a margin for a tone at its edge. */
const BAND_MIN_HZ = 270;
const BAND_MAX_HZ = 3030;
/** 20 dB below the quietest input that is decoded. */
const SILENCE_DBFS = -80;
/** 15 dB, which noise does not reach even when cabin echo colors it. */
const STRONG_PEAK_PROMINENCE = 32;
/** A voice harmonic is less prominent, but holds much of the band's power. */
export const CLEAR_PEAK_PROMINENCE = 10;
const CLEAR_PEAK_POWER_FRACTION = 0.15;
/** About 5% of the track points of noise are steady. */
const MIN_STEADY_POINT_COUNT = 0.3 * POINTS_PER_LINE;
/** Fast narrow-shift keying has neither, but is far narrower than a receiver's noise. */
const NARROWBAND_HALF_WIDTH_HZ = 200;
const NARROWBAND_POWER_FRACTION = 0.8;

/** What was measured over the last fax line. */
export interface SignalEvidence {
  powers: Float32Array;
  peaks: SpectralPeak[];
  comb: ToneComb | null;
  lines: LineStructure;
}

export type Activity = 'nothing' | 'noise' | 'signal';

export function detectActivity({
  powers,
  peaks,
  comb,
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
        (comb !== null || power >= CLEAR_PEAK_POWER_FRACTION * bandPower)),
  );
  const { modeHz, steadyCount } = lines.profile;
  const powerNearMode = getBandPower(
    powers,
    modeHz - NARROWBAND_HALF_WIDTH_HZ,
    modeHz + NARROWBAND_HALF_WIDTH_HZ,
  );
  const hasCarrier =
    steadyCount >= MIN_STEADY_POINT_COUNT ||
    powerNearMode >= NARROWBAND_POWER_FRACTION * bandPower;
  return hasPeak || hasCarrier || lines.kind !== null ? 'signal' : 'noise';
}
