'worklet';

import { appendToHistory, computeMean } from '@utils/Statistics';

import { convertPowerToDb } from './Decibels';
import { getTonePower } from './PowerSpectrum';

const FRAME_COUNT = 7;
/** Keying or modulation changes the level by about 5 dB a frame; fading by less. */
const MAX_MEAN_CHANGE_DB = 1.5;

/** Creates a test of whether the level at `peakHz` is constant over the last frames. */
export function createSteadyToneDetector(): (
  periodogram: Float32Array,
  peakHz: number | null,
) => boolean {
  const periodograms: Float32Array[] = [];

  return (periodogram, peakHz) => {
    appendToHistory(periodograms, periodogram, FRAME_COUNT);
    if (peakHz === null || periodograms.length < FRAME_COUNT) {
      return false;
    }
    const levelsDb = periodograms.map(powers =>
      convertPowerToDb(getTonePower(powers, peakHz)),
    );
    const changesDb = levelsDb
      .slice(1)
      .map((levelDb, index) => Math.abs(levelDb - levelsDb[index]));
    return computeMean(changesDb) <= MAX_MEAN_CHANGE_DB;
  };
}
