'worklet';

import { convertPowerToDb } from './Decibels';
import { type FrequencyTrack, POINTS_PER_LINE } from './FrequencyTrack';
import { BIN_HZ, getBandPower, getNearestBin, sumBins } from './PowerSpectrum';
import { appendToHistory, getMedian, getQuantile } from './Series';

const NOISE_BANDWIDTH_HZ = 2500;

function measureTemporalFloor(track: FrequencyTrack): number {
  const densities = track.residualDensities.slice(-3 * POINTS_PER_LINE);
  const sorted = new Float64Array(densities).sort();
  let sum = 0;
  let count = 0;
  while (
    count < sorted.length &&
    (count < 0.06 * sorted.length || sorted[count] * count < 1.8 * sum)
  ) {
    sum += sorted[count++];
  }
  return sum / count / 0.75;
}

function measureSpectralFloor(powers: Float32Array): number {
  const bandPowers: number[] = [];
  for (let bin = getNearestBin(1250); bin < getNearestBin(2500); bin += 8) {
    bandPowers.push(sumBins(powers, bin, bin + 8));
  }
  return getQuantile(bandPowers, 0.25) / (8 * BIN_HZ) / 0.85;
}

export function createSnrEstimator() {
  const historyDb: number[] = [];
  return (powers: Float32Array, track: FrequencyTrack): number => {
    const density = Math.min(
      measureTemporalFloor(track),
      measureSpectralFloor(powers),
    );
    const signalPower = Math.max(
      getBandPower(powers, 750, 3050) - density * 2100,
      250 * density,
    );
    appendToHistory(
      historyDb,
      convertPowerToDb(signalPower) -
        convertPowerToDb(density * NOISE_BANDWIDTH_HZ),
      11,
    );
    return getMedian(historyDb);
  };
}
