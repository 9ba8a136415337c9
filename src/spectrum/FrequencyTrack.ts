'worklet';

import { type BasebandBlock, createBasebandBlock } from '@decoder/Baseband';
import { CENTER_HZ, LINE_WIDTH_PIXELS, PIXEL_RATE_HZ } from '@utils/FaxFormat';
import { clamp, wrapSigned } from '@utils/Numbers';

import { findStrongestBin, interpolatePeakBin } from './PowerSpectrum';
import {
  createShortTimeFourier,
  FIRST_BIN_HZ,
  type ShortTimeSpectrum,
} from './ShortTimeFourier';

/** 9 ms: long enough to find the carrier at 0 dB SNR, shorter than a phasing pulse. */
const WINDOW_SIZE = 32;
/** A divisor of the line width, so that points align from line to line. */
const HOP_SAMPLE_COUNT = 27;
export const POINTS_PER_LINE = LINE_WIDTH_PIXELS / HOP_SAMPLE_COUNT;
const POINT_RATE_HZ = PIXEL_RATE_HZ / HOP_SAMPLE_COUNT;
const TRACK_BIN_HZ = PIXEL_RATE_HZ / WINDOW_SIZE;
/** Clipping gives a thin line's small step the weight of a full edge. */
const MAX_STEP_HZ = 40;
/** Points this close are at one level: twice their scatter at 0 dB SNR. */
export const LEVEL_TOLERANCE_HZ = 12;

/** 770 to 3030 Hz: black and white at any reported offset, above engine rumble. */
const CARRIER_START_BIN = 6;
const CARRIER_END_BIN = 27;
/** 1330 to 2470 Hz, which any receiver filter that passes a fax also passes. */
const NOISE_START_BIN = 11;
const NOISE_END_BIN = 22;
/** Window leakage is below -41 dB at this distance from the carrier. */
const NOISE_GUARD_BIN_COUNT = 4;

/** Equally long series of `POINTS_PER_LINE` points a line, oldest first. */
export interface FrequencyTrack {
  /** The frequency of the strongest component. */
  frequenciesHz: number[];
  /** The change from the previous point, clipped to `MAX_STEP_HZ`. */
  stepsHz: number[];
  /** The power per hertz in the fax band, away from that component. */
  residualDensities: number[];
}

export interface FrequencyTracker {
  processBlock(block: BasebandBlock): void;
  /** Discards all but the last `lineCount` lines, and returns those. */
  trimTrack(lineCount: number): FrequencyTrack;
}

/** Refines the interpolated peak by its phase advance over one hop. */
function measureFrequency(
  { real, imaginary, powers }: ShortTimeSpectrum,
  previous: BasebandBlock,
  bin: number,
): number {
  const coarseHz =
    FIRST_BIN_HZ + TRACK_BIN_HZ * interpolatePeakBin(powers, bin);
  const phaseAdvance = Math.atan2(
    imaginary[bin] * previous.real[bin] - real[bin] * previous.imaginary[bin],
    real[bin] * previous.real[bin] + imaginary[bin] * previous.imaginary[bin],
  );
  const aliasedHz = CENTER_HZ + (POINT_RATE_HZ * phaseAdvance) / (2 * Math.PI);
  return coarseHz + wrapSigned(aliasedHz - coarseHz, POINT_RATE_HZ);
}

function measureResidualDensity(
  powers: Float32Array,
  carrierBin: number,
): number {
  let power = 0;
  let binCount = 0;
  for (let bin = NOISE_START_BIN; bin < NOISE_END_BIN; bin++) {
    if (
      bin <= carrierBin - NOISE_GUARD_BIN_COUNT ||
      bin >= carrierBin + NOISE_GUARD_BIN_COUNT
    ) {
      power += powers[bin];
      binCount++;
    }
  }
  return power / (binCount * TRACK_BIN_HZ);
}

/**
 * Creates an FM demodulator of low time resolution. Unlike a discriminator, it
 * is not biased by noise, a weaker carrier or the loudspeaker's response.
 */
export function createFrequencyTracker(): FrequencyTracker {
  const previous = createBasebandBlock(WINDOW_SIZE);
  let previousHz = CENTER_HZ;
  let frequenciesHz: number[] = [];
  let stepsHz: number[] = [];
  let residualDensities: number[] = [];

  function addPoint(spectrum: ShortTimeSpectrum): void {
    const bin = findStrongestBin(
      spectrum.powers,
      CARRIER_START_BIN,
      CARRIER_END_BIN,
    );
    const frequencyHz = measureFrequency(spectrum, previous, bin);
    frequenciesHz.push(frequencyHz);
    stepsHz.push(clamp(frequencyHz - previousHz, -MAX_STEP_HZ, MAX_STEP_HZ));
    residualDensities.push(measureResidualDensity(spectrum.powers, bin));
    previousHz = frequencyHz;
    previous.real.set(spectrum.real);
    previous.imaginary.set(spectrum.imaginary);
  }

  return {
    processBlock: createShortTimeFourier(
      WINDOW_SIZE,
      HOP_SAMPLE_COUNT,
      addPoint,
    ),
    trimTrack(lineCount) {
      frequenciesHz = frequenciesHz.slice(-lineCount * POINTS_PER_LINE);
      stepsHz = stepsHz.slice(-lineCount * POINTS_PER_LINE);
      residualDensities = residualDensities.slice(-lineCount * POINTS_PER_LINE);
      return { frequenciesHz, stepsHz, residualDensities };
    },
  };
}
