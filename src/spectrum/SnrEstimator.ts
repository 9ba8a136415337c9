'worklet';

import { clamp } from '@utils/Numbers';
import {
  appendToHistory,
  computeMedian,
  computeQuantile,
} from '@utils/Statistics';

import { convertPowerToDb } from './Decibels';
import { getLastLines, type TrackPoint } from './FrequencyTrack';
import { BIN_HZ, FRAMES_PER_LINE, sumBands } from './PowerSpectrum';
import type { SignalEvidence } from './SignalEvidence';
import { CLEAR_PEAK_PROMINENCE, sumPowers } from './SpectralPeaks';

const NOISE_BANDWIDTH_HZ = 2500;
/** Beyond these, estimator noise and window leakage dominate. */
const MIN_SNR_DB = -10;
const MAX_SNR_DB = 40;
const MEDIAN_LINE_COUNT = 4;

const TEMPORAL_LINE_COUNT = 4;
/** Even dense text leaves this fraction of the track points free of sidebands. */
const MIN_QUIET_FRACTION = 0.08;
/** A point over this multiple of the mean of the lower ones holds sidebands. */
const MAX_QUIET_RATIO = 1.65;
/** For noise alone, the truncated mean is this fraction of the true mean. */
const TRUNCATED_MEAN_BIAS = 0.78;

/** Any receiver filter that passes a fax also passes this band. */
const FLOOR_MIN_HZ = 1250;
const FLOOR_MAX_HZ = 2500;
const FLOOR_BAND_BIN_COUNT = 6;
const FLOOR_QUANTILE = 0.25;
/** For noise alone, that quantile is this fraction of the mean. */
const FLOOR_QUANTILE_BIAS = 0.88;

/** A fax at any reported offset; below this, only peaks count, to exclude rumble. */
const SIGNAL_MIN_HZ = 750;
const SIGNAL_MAX_HZ = 3050;
const SIGNAL_BAND_BIN_COUNT = 33;

/** Measures the noise density between a picture's edges, where it has no sidebands. */
function measureTemporalFloor(track: TrackPoint[]): number {
  const sorted = new Float64Array(
    getLastLines(track, TEMPORAL_LINE_COUNT).map(
      point => point.residualDensity,
    ),
  ).sort();
  const minCount = MIN_QUIET_FRACTION * sorted.length;
  let sum = 0;
  let count = 0;
  while (
    count < minCount ||
    (count < sorted.length && sorted[count] < (MAX_QUIET_RATIO * sum) / count)
  ) {
    sum += sorted[count++];
  }
  return sum / count / TRUNCATED_MEAN_BIAS;
}

/** Measures the noise density between the components of a tone or a comb. */
function measureSpectralFloor(powers: Float32Array): number {
  const bandPowers = sumBands(
    powers,
    FLOOR_MIN_HZ,
    FLOOR_MAX_HZ,
    FLOOR_BAND_BIN_COUNT,
  );
  return (
    computeQuantile(bandPowers, FLOOR_QUANTILE) /
    FLOOR_QUANTILE_BIAS /
    (FLOOR_BAND_BIN_COUNT * BIN_HZ)
  );
}

/** Subtracts the noise band by band, as the receiver's filter may remove some bands. */
function measureSignalPower(
  { powers, peaks }: SignalEvidence,
  noiseDensity: number,
): number {
  const bandNoisePower = noiseDensity * SIGNAL_BAND_BIN_COUNT * BIN_HZ;
  return sumBands(
    powers,
    SIGNAL_MIN_HZ,
    SIGNAL_MAX_HZ,
    SIGNAL_BAND_BIN_COUNT,
  ).reduce(
    (sum, bandPower) => sum + Math.max(0, bandPower - bandNoisePower),
    sumPowers(
      peaks.filter(
        peak =>
          peak.frequencyHz < SIGNAL_MIN_HZ &&
          peak.prominence >= CLEAR_PEAK_PROMINENCE,
      ),
    ),
  );
}

function measureSnr(evidence: SignalEvidence): number {
  // The signal can only raise either floor, so the lower one is the noise.
  const noiseDensity = Math.min(
    measureTemporalFloor(evidence.track),
    measureSpectralFloor(evidence.powers),
  );
  const signalDb = convertPowerToDb(measureSignalPower(evidence, noiseDensity));
  return clamp(
    signalDb - convertPowerToDb(noiseDensity * NOISE_BANDWIDTH_HZ),
    MIN_SNR_DB,
    MAX_SNR_DB,
  );
}

/** Creates an SNR estimate in dB that updates once a line; `hasSignal` false resets it. */
export function createSnrEstimator(): (
  evidence: SignalEvidence,
  hasSignal: boolean,
) => number | null {
  let historyDb: number[] = [];
  let frameCount = 0;

  return (evidence, hasSignal) => {
    if (!hasSignal) {
      historyDb = [];
      frameCount = 0;
      return null;
    }
    if (frameCount++ % FRAMES_PER_LINE === 0) {
      appendToHistory(historyDb, measureSnr(evidence), MEDIAN_LINE_COUNT);
    }
    return computeMedian(historyDb);
  };
}
