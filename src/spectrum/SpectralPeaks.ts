'worklet';

import { clamp } from '@utils/Numbers';

import { MIN_POWER } from './Decibels';
import {
  BIN_HZ,
  findStrongestBin,
  interpolatePeakBin,
  sumBins,
} from './PowerSpectrum';
import { FIRST_BIN_HZ } from './ShortTimeFourier';

/** A band is 57 Hz wide and holds at most one peak. */
const BAND_BIN_COUNT = 8;
/** The floor is read this far to each side of a peak. */
const FLOOR_BAND_COUNT = 3;
/** With the floor bands at each end, peaks are found from 260 to 3030 Hz. */
const BAND_COUNT = 55;
/** 6 dB, which noise averaged over a fax line rarely reaches. */
const MIN_PROMINENCE = 4;
/** 10 dB, which only noise colored by cabin echo reaches. */
export const CLEAR_PEAK_PROMINENCE = 10;

export interface SpectralPeak {
  frequencyHz: number;
  power: number;
  /** Power ratio of the peak bin to the floor beside it. */
  prominence: number;
}

export function sumPowers(peaks: { power: number }[]): number {
  return peaks.reduce((sum, peak) => sum + peak.power, 0);
}

function getMedianOfThree(values: number[], startIndex: number): number {
  const first = values[startIndex];
  const second = values[startIndex + 1];
  return clamp(
    values[startIndex + 2],
    Math.min(first, second),
    Math.max(first, second),
  );
}

/** Takes the higher side, so that a slope or a passband edge is not a peak. */
function getFloorPower(bandPowers: number[], band: number): number {
  const lowerFloor = getMedianOfThree(bandPowers, band - FLOOR_BAND_COUNT);
  const upperFloor = getMedianOfThree(bandPowers, band + 1);
  return Math.max(lowerFloor, upperFloor, MIN_POWER) / BAND_BIN_COUNT;
}

/** Returns the narrow peaks of `powers`, strongest first. */
export function findSpectralPeaks(powers: Float32Array): SpectralPeak[] {
  const bandPowers: number[] = [];
  for (let band = 0; band < BAND_COUNT; band++) {
    bandPowers.push(
      sumBins(powers, band * BAND_BIN_COUNT, (band + 1) * BAND_BIN_COUNT),
    );
  }
  const peaks: SpectralPeak[] = [];
  for (
    let band = FLOOR_BAND_COUNT;
    band < BAND_COUNT - FLOOR_BAND_COUNT;
    band++
  ) {
    const bin = findStrongestBin(
      powers,
      band * BAND_BIN_COUNT,
      (band + 1) * BAND_BIN_COUNT,
    );
    const prominence = powers[bin] / getFloorPower(bandPowers, band);
    if (
      prominence >= MIN_PROMINENCE &&
      bin ===
        findStrongestBin(powers, bin - BAND_BIN_COUNT, bin + BAND_BIN_COUNT)
    ) {
      peaks.push({
        frequencyHz: FIRST_BIN_HZ + BIN_HZ * interpolatePeakBin(powers, bin),
        power: sumBins(powers, bin - 1, bin + 2),
        prominence,
      });
    }
  }
  return peaks.sort((first, second) => second.power - first.power);
}
