'worklet';

import { WINDOW_BANDWIDTH_BINS } from '@spectrum/ShortTimeFourier';
import { DEVIATION_HZ } from '@utils/FaxFormat';
import { appendToHistory } from '@utils/Statistics';

import { BLOCK_SAMPLE_COUNT, type BasebandBlock } from '../Baseband';
import { createPeriodogram, findPeakHz, getBinHz } from '../Periodogram';

/**
 * Returns the baseband frequency of the strongest steady carrier that may be a
 * whistle, or null. `offsetHz` locates the fax's own black and white tones.
 */
export type CarrierSearch = (
  block: BasebandBlock,
  offsetHz: number,
) => number | null;

const FRAME_COUNT = 6;
/** A steady carrier's lowest power over the frames, relative to its highest. */
const MIN_STEADINESS = 0.35;
/** -23 dB: a weaker carrier leaves no visible pattern. */
const MIN_POWER_FRACTION = 0.005;
/** A stronger carrier may be the fax itself, sending a flat gray. */
const DOMINANT_POWER_FRACTION = 0.4;
/** Covers a station's shift error and the residual mistuning. */
const FAX_TONE_TOLERANCE_HZ = 70;
/** A dominant carrier is a whistle only beside this much black and white. */
const MIN_FAX_TONE_POWER_FRACTION = 0.05;

function isFaxTone(frequencyHz: number, offsetHz: number): boolean {
  const distanceHz = Math.abs(frequencyHz - offsetHz) - DEVIATION_HZ;
  return Math.abs(distanceHz) < FAX_TONE_TOLERANCE_HZ;
}

function measureFaxTonePower(powers: Float32Array, offsetHz: number): number {
  return powers.reduce(
    (sum, power, bin) =>
      isFaxTone(getBinHz(bin, powers.length), offsetHz) ? sum + power : sum,
    0,
  );
}

/** Returns the bins of the local maxima above `minPower`, strongest first. */
function listPeakBins(powers: Float32Array, minPower: number): number[] {
  const bins: number[] = [];
  for (let bin = 1; bin < powers.length - 1; bin++) {
    const power = powers[bin];
    if (
      power > minPower &&
      power > powers[bin - 1] &&
      power >= powers[bin + 1]
    ) {
      bins.push(bin);
    }
  }
  return bins.sort((first, second) => powers[second] - powers[first]);
}

export function createCarrierSearch(): CarrierSearch {
  const hannWindow = Array.from(
    { length: BLOCK_SAMPLE_COUNT },
    (_weight, index) => Math.sin((Math.PI * index) / BLOCK_SAMPLE_COUNT) ** 2,
  );
  const computePeriodogram = createPeriodogram(hannWindow, BLOCK_SAMPLE_COUNT);
  const frames: Float32Array[] = [];

  function isCandidate(powers: Float32Array, bin: number, offsetHz: number) {
    const binPowers = frames.map(frame => frame[bin]);
    const maxPower = Math.max(...binPowers);
    return (
      Math.min(...binPowers) > MIN_STEADINESS * maxPower &&
      !isFaxTone(findPeakHz(powers, bin), offsetHz) &&
      (WINDOW_BANDWIDTH_BINS * maxPower < DOMINANT_POWER_FRACTION ||
        measureFaxTonePower(powers, offsetHz) > MIN_FAX_TONE_POWER_FRACTION)
    );
  }

  return (block, offsetHz) => {
    const powers = computePeriodogram(block, 0);
    appendToHistory(frames, powers, FRAME_COUNT);
    if (frames.length < FRAME_COUNT) {
      return null;
    }
    const peakBin = listPeakBins(
      powers,
      MIN_POWER_FRACTION / WINDOW_BANDWIDTH_BINS,
    ).find(bin => isCandidate(powers, bin, offsetHz));
    return peakBin === undefined ? null : findPeakHz(powers, peakBin);
  };
}
