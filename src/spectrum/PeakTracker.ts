'worklet';

import { convertPowerToDb } from './Decibels';
import { getTonePower } from './PowerSpectrum';
import { appendToHistory, getMean, getMedian } from './Series';
import type { SpectralPeak } from './SpectralPeaks';

/** 12 dB, which noise does not reach even when a cabin's echo colors it. */
const MIN_NEW_PEAK_PROMINENCE = 16;
/** Another peak takes over at 3 dB, so equal sidebands do not alternate. */
const TAKEOVER_POWER_RATIO = 2;
const SAME_PEAK_HZ = 40;
const FREQUENCY_FRAME_COUNT = 15;
const MIN_FRAME_COUNT = 3;
const MIN_DEADBAND_HZ = 0.5;
const STEADINESS_FRAME_COUNT = 8;
/** Keying or modulation changes the level by about 5 dB a frame; fading by less. */
const MAX_STEADY_CHANGE_DB = 1.5;

export interface TrackedPeak {
  frequencyHz: number;
  /** True when the level is constant, as for an unmodulated carrier. */
  isSteady: boolean;
}

export function createPeakTracker() {
  let frequenciesHz: number[] = [];
  let levelsDb: number[] = [];
  let reportedHz = 0;

  function selectPeak(peaks: SpectralPeak[]): SpectralPeak | undefined {
    const latestHz = frequenciesHz[frequenciesHz.length - 1];
    const tracked = peaks.find(
      peak => Math.abs(peak.frequencyHz - latestHz) <= SAME_PEAK_HZ,
    );
    const strongest = peaks.find(
      peak => peak.prominence >= MIN_NEW_PEAK_PROMINENCE,
    );
    if (
      tracked &&
      TAKEOVER_POWER_RATIO * tracked.power >= (strongest?.power ?? 0)
    ) {
      return tracked;
    }
    frequenciesHz = [];
    levelsDb = [];
    return strongest;
  }

  let missingCount = Infinity;
  return (
    peaks: SpectralPeak[],
    periodogram: Float32Array,
  ): TrackedPeak | null => {
    const peak = selectPeak(peaks);
    if (peak) {
      appendToHistory(frequenciesHz, peak.frequencyHz, FREQUENCY_FRAME_COUNT);
      appendToHistory(
        levelsDb,
        convertPowerToDb(getTonePower(periodogram, peak.frequencyHz)),
        STEADINESS_FRAME_COUNT,
      );
    }
    if (frequenciesHz.length < MIN_FRAME_COUNT) {
      return ++missingCount <= 5
        ? { frequencyHz: reportedHz, isSteady: false }
        : null;
    }
    missingCount = 0;
    const medianHz = getMedian(frequenciesHz);
    const scatterHz = getMedian(
      frequenciesHz.map(value => Math.abs(value - medianHz)),
    );
    if (
      Math.abs(medianHz - reportedHz) >
      Math.max(MIN_DEADBAND_HZ, Math.min(10, 3 * scatterHz))
    ) {
      reportedHz = medianHz;
    }
    const changesDb = levelsDb
      .slice(1)
      .map((levelDb, index) => Math.abs(levelDb - levelsDb[index]));
    return {
      frequencyHz: reportedHz,
      isSteady: getMean(changesDb) <= MAX_STEADY_CHANGE_DB,
    };
  };
}
