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
/** Frequencies this close are one level: twice a point's scatter at 0 dB SNR. */
export const LEVEL_TOLERANCE_HZ = 12;
/** Clipping gives a thin line the same weight as a full edge or a static crash. */
const MAX_DETAIL_HZ = 50;
/** A high-pass of about 15 Hz: slow changes would correlate by chance. */
const BASELINE_GAIN = 0.5;

/** 770 to 3030 Hz: black and white at any reported offset, above engine rumble. */
const CARRIER_START_BIN = 6;
const CARRIER_END_BIN = 27;
/** 880 Hz: a mean is more sensitive to rumble than a maximum is. */
const CENTROID_START_BIN = 7;
/** 1220 to 2580 Hz, which a receiver filter that passes a fax also passes. */
const RESIDUAL_START_BIN = 10;
const RESIDUAL_END_BIN = 23;
/** Window leakage is below -41 dB at this distance from the carrier. */
const RESIDUAL_GUARD_BIN_COUNT = 4;

export interface TrackPoint {
  /** The frequency and power of the strongest component. */
  frequencyHz: number;
  power: number;
  /** Whether `frequencyHz` is at the level of the previous point. */
  isSteady: boolean;
  /** The weighted mean frequency, which follows the mean brightness. */
  centroidHz: number;
  /** `centroidHz`, high-pass filtered and clipped. */
  detailHz: number;
  /** The power per hertz in the fax band, away from `frequencyHz`. */
  residualDensity: number;
}

export interface FrequencyTracker {
  processBlock(block: BasebandBlock): void;
  /** Discards all but the last `lineCount` lines and returns those, oldest first. */
  trimTrack(lineCount: number): TrackPoint[];
}

export function getLastLines(
  track: TrackPoint[],
  lineCount: number,
): TrackPoint[] {
  return track.slice(-lineCount * POINTS_PER_LINE);
}

/** Refines the interpolated peak at `bin` by its phase advance over one hop. */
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

/** Weights by squared power, which suppresses the bins that hold only noise. */
function measureCentroid(powers: Float32Array): number {
  let totalWeight = Number.MIN_VALUE;
  let moment = 0;
  for (let bin = CENTROID_START_BIN; bin < CARRIER_END_BIN; bin++) {
    const weight = powers[bin] * powers[bin];
    totalWeight += weight;
    moment += bin * weight;
  }
  return FIRST_BIN_HZ + (TRACK_BIN_HZ * moment) / totalWeight;
}

function measureResidualDensity(
  powers: Float32Array,
  carrierBin: number,
): number {
  const lowerBin = carrierBin - RESIDUAL_GUARD_BIN_COUNT;
  const upperBin = carrierBin + RESIDUAL_GUARD_BIN_COUNT;
  let power = 0;
  let binCount = 0;
  for (let bin = RESIDUAL_START_BIN; bin < RESIDUAL_END_BIN; bin++) {
    if (bin <= lowerBin || bin >= upperBin) {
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
  const previousSpectrum = createBasebandBlock(WINDOW_SIZE);
  let track: TrackPoint[] = [];
  let previousHz = CENTER_HZ;
  let baselineHz = CENTER_HZ;

  function addPoint(spectrum: ShortTimeSpectrum): void {
    const { powers } = spectrum;
    const bin = findStrongestBin(powers, CARRIER_START_BIN, CARRIER_END_BIN);
    const frequencyHz = measureFrequency(spectrum, previousSpectrum, bin);
    const centroidHz = measureCentroid(powers);
    track.push({
      frequencyHz,
      power: powers[bin - 1] + powers[bin] + powers[bin + 1],
      isSteady: Math.abs(frequencyHz - previousHz) <= LEVEL_TOLERANCE_HZ,
      centroidHz,
      detailHz: clamp(centroidHz - baselineHz, -MAX_DETAIL_HZ, MAX_DETAIL_HZ),
      residualDensity: measureResidualDensity(powers, bin),
    });
    previousHz = frequencyHz;
    baselineHz += BASELINE_GAIN * (centroidHz - baselineHz);
    previousSpectrum.real.set(spectrum.real);
    previousSpectrum.imaginary.set(spectrum.imaginary);
  }

  return {
    processBlock: createShortTimeFourier(
      WINDOW_SIZE,
      HOP_SAMPLE_COUNT,
      addPoint,
    ),
    trimTrack(lineCount) {
      track = getLastLines(track, lineCount);
      return track;
    },
  };
}
