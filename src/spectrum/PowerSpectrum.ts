'worklet';

import { LINE_SECONDS, PIXEL_RATE_HZ } from '@utils/FaxFormat';
import { appendToHistory } from '@utils/Statistics';

import { MIN_POWER } from './Decibels';
import { FIRST_BIN_HZ } from './ShortTimeFourier';
import { FRAME_RATE_HZ } from './TraceFormat';

/** A 142 ms window: adjacent frames overlap, and a bin is 7 Hz wide. */
export const SPECTRUM_SIZE = 512;
export const BIN_HZ = PIXEL_RATE_HZ / SPECTRUM_SIZE;
/** Averaging over exactly one fax line keeps a chart's spectrum from pulsing. */
export const FRAMES_PER_LINE = FRAME_RATE_HZ * LINE_SECONDS;

function getNearestBin(frequencyHz: number): number {
  return Math.round((frequencyHz - FIRST_BIN_HZ) / BIN_HZ);
}

/** Sums `powers` from `startBin` up to, but not including, `endBin`. */
export function sumBins(
  powers: Float32Array,
  startBin: number,
  endBin: number,
): number {
  let sum = 0;
  for (let bin = startBin; bin < endBin; bin++) {
    sum += powers[bin];
  }
  return sum;
}

export function findStrongestBin(
  powers: Float32Array,
  startBin: number,
  endBin: number,
): number {
  let strongestBin = startBin;
  let maxPower = 0;
  for (let bin = startBin; bin < endBin; bin++) {
    if (powers[bin] > maxPower) {
      maxPower = powers[bin];
      strongestBin = bin;
    }
  }
  return strongestBin;
}

/** Returns the fractional bin of a tone near `bin`; exact for a Hann window. */
export function interpolatePeakBin(powers: Float32Array, bin: number): number {
  const lower = Math.sqrt(powers[bin - 1]);
  const upper = Math.sqrt(powers[bin + 1]);
  const center = Math.sqrt(powers[bin] + MIN_POWER);
  return bin + (2 * (upper - lower)) / (lower + 2 * center + upper);
}

export function getBandPower(
  powers: Float32Array,
  minHz: number,
  maxHz: number,
): number {
  return sumBins(powers, getNearestBin(minHz), getNearestBin(maxHz));
}

/** Returns the power of each band of `bandBinCount` bins from `minHz` to `maxHz`. */
export function sumBands(
  powers: Float32Array,
  minHz: number,
  maxHz: number,
  bandBinCount: number,
): number[] {
  const endBin = getNearestBin(maxHz);
  const bandPowers: number[] = [];
  for (let bin = getNearestBin(minHz); bin < endBin; bin += bandBinCount) {
    bandPowers.push(sumBins(powers, bin, bin + bandBinCount));
  }
  return bandPowers;
}

/** Returns the power in the three bins that hold a tone at `frequencyHz`. */
export function getTonePower(
  powers: Float32Array,
  frequencyHz: number,
): number {
  const bin = getNearestBin(frequencyHz);
  return sumBins(powers, bin - 1, bin + 2);
}

/** Creates a moving average over the last `FRAMES_PER_LINE` periodograms. */
export function createSpectrumAverager(): (
  powers: Float32Array,
) => Float32Array {
  const history = new Array<Float32Array>(FRAMES_PER_LINE).fill(
    new Float32Array(SPECTRUM_SIZE),
  );

  return powers => {
    appendToHistory(history, powers, FRAMES_PER_LINE);
    // One pass over all five costs a third of what five passes do under Hermes.
    const [first, second, third, fourth, fifth] = history;
    const size = powers.length;
    const average = new Float32Array(size);
    for (let bin = 0; bin < size; bin++) {
      average[bin] =
        (first[bin] + second[bin] + third[bin] + fourth[bin] + fifth[bin]) /
        FRAMES_PER_LINE;
    }
    return average;
  };
}
