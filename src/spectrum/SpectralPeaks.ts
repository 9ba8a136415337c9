'worklet';

import { clamp } from '@utils/Numbers';

import { MIN_POWER } from './Decibels';
import {
  BIN_HZ,
  findStrongestBin,
  interpolatePeakBin,
  sumBands,
  sumBins,
} from './PowerSpectrum';
import { FIRST_BIN_HZ } from './ShortTimeFourier';

/** A band is 57 Hz wide and holds at most one peak. */
const BAND_BIN_COUNT = 8;
/** With three bands of floor at each end, peaks are found from 260 to 3030 Hz. */
const FLOOR_MAX_HZ = 3200;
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

/** Returns the median of each three adjacent `values`. */
function computeMediansOfThree(values: number[]): number[] {
  const medians: number[] = [];
  for (let index = 2; index < values.length; index++) {
    const first = values[index - 2];
    const second = values[index - 1];
    medians.push(
      first < second
        ? clamp(values[index], first, second)
        : clamp(values[index], second, first),
    );
  }
  return medians;
}

/** Returns the peak in `band`, if it is prominent and the highest within a band's width. */
function findBandPeak(
  powers: Float32Array,
  band: number,
  floorPower: number,
): SpectralPeak | null {
  const startBin = band * BAND_BIN_COUNT;
  const bin = findStrongestBin(powers, startBin, startBin + BAND_BIN_COUNT);
  const prominence = (BAND_BIN_COUNT * powers[bin]) / floorPower;
  if (
    prominence < MIN_PROMINENCE ||
    bin !== findStrongestBin(powers, bin - BAND_BIN_COUNT, bin + BAND_BIN_COUNT)
  ) {
    return null;
  }
  return {
    frequencyHz: FIRST_BIN_HZ + BIN_HZ * interpolatePeakBin(powers, bin),
    power: sumBins(powers, bin - 1, bin + 2),
    prominence,
  };
}

/** Returns the narrow peaks of `powers`, strongest first. */
export function findSpectralPeaks(powers: Float32Array): SpectralPeak[] {
  const bandPowers = sumBands(
    powers,
    FIRST_BIN_HZ,
    FLOOR_MAX_HZ,
    BAND_BIN_COUNT,
  );
  const floors = computeMediansOfThree(bandPowers);
  const peaks: SpectralPeak[] = [];
  for (let band = 3; band + 1 < floors.length; band++) {
    // The higher side counts, so that a slope or a passband edge is not a peak.
    const floorPower = Math.max(floors[band - 3], floors[band + 1], MIN_POWER);
    const peak =
      bandPowers[band] > floorPower && findBandPeak(powers, band, floorPower);
    if (peak) {
      peaks.push(peak);
    }
  }
  return peaks.sort((first, second) => second.power - first.power);
}
