'worklet';

import { PIXEL_RATE_HZ } from '@utils/FaxFormat';
import { computeDotProduct, computeMean } from '@utils/Statistics';

import { BLOCK_SAMPLE_COUNT } from '../Baseband';

/** Short enough to fit in the margin of a picture. */
export const TONE_CELL_SAMPLE_COUNT = 32;
/** Amplitude of the fundamental of a square wave between 0 and 1. */
const SQUARE_WAVE_FUNDAMENTAL = 2 / Math.PI;
/** From mid-gray. Limits the clicks that dominate the noise of a weak signal. */
const MAX_DEVIATION = 0.75;
/** A selective fade leaves this much of a tone; mains hum on a carrier has less. */
const MIN_STRENGTH = 0.08;
/** The tone's share of a block's variance: 0.2 at 0 dB SNR, 0.01 in noise. */
const MIN_PURITY = 0.04;
/** A tone repeats after one period; a harmonic of mains buzz does not. */
const MIN_PERIOD_CORRELATION = 0.02;

/** One block of brightness, prepared once for the meters of both tones. */
export interface ToneInput {
  startPosition: number;
  deviations: Float32Array;
  mean: number;
  variance: number;
}

export interface ToneReading {
  /** Amplitude over the block, where a black and white square wave is 1. */
  strength: number;
  hasTone: boolean;
  /** In cycles; constant from block to block for a tone exactly on frequency. */
  phase: number;
  /** The strength of each cell of the block, in phase with the whole block. */
  cellStrengths: number[];
}

export function prepareToneInput(
  brightness: Float32Array,
  startPosition: number,
): ToneInput {
  const deviations = new Float32Array(BLOCK_SAMPLE_COUNT);
  let sum = 0;
  let squareSum = 0;
  for (let index = 0; index < BLOCK_SAMPLE_COUNT; index++) {
    let deviation = brightness[index] - 0.5;
    if (deviation > MAX_DEVIATION) {
      deviation = MAX_DEVIATION;
    } else if (deviation < -MAX_DEVIATION) {
      deviation = -MAX_DEVIATION;
    }
    deviations[index] = deviation;
    sum += deviation;
    squareSum += deviation * deviation;
  }
  const mean = sum / BLOCK_SAMPLE_COUNT;
  const variance = squareSum / BLOCK_SAMPLE_COUNT - mean ** 2;
  return { startPosition, deviations, mean, variance };
}

/** Returns a block of `wave` with no mean in any cell, so that gray level cannot leak in. */
function createReferenceWave(
  wave: (angle: number) => number,
  toneHz: number,
): Float32Array {
  const scale = 2 / TONE_CELL_SAMPLE_COUNT / SQUARE_WAVE_FUNDAMENTAL;
  const values = new Float32Array(BLOCK_SAMPLE_COUNT).map(
    (_value, index) =>
      scale * wave((2 * Math.PI * toneHz * index) / PIXEL_RATE_HZ),
  );
  return values.map((value, index) => {
    const start = index - (index % TONE_CELL_SAMPLE_COUNT);
    return (
      value -
      computeMean(values.subarray(start, start + TONE_CELL_SAMPLE_COUNT))
    );
  });
}

function measureCorrelation(
  { deviations, mean, variance }: ToneInput,
  lag: number,
): number {
  const later = deviations.subarray(lag);
  return (
    (computeDotProduct(later, deviations) / later.length - mean ** 2) / variance
  );
}

export function createToneMeter(
  toneHz: number,
): (input: ToneInput) => ToneReading {
  const periodSampleCount = Math.round(PIXEL_RATE_HZ / toneHz);
  const cosines = createReferenceWave(Math.cos, toneHz);
  const sines = createReferenceWave(Math.sin, toneHz);

  return input => {
    const { startPosition, deviations, variance } = input;
    const cellReals: number[] = [];
    const cellImaginaries: number[] = [];
    for (
      let start = 0;
      start < BLOCK_SAMPLE_COUNT;
      start += TONE_CELL_SAMPLE_COUNT
    ) {
      const end = start + TONE_CELL_SAMPLE_COUNT;
      let cellReal = 0;
      let cellImaginary = 0;
      for (let index = start; index < end; index++) {
        const deviation = deviations[index];
        cellReal += deviation * cosines[index];
        cellImaginary -= deviation * sines[index];
      }
      cellReals.push(cellReal);
      cellImaginaries.push(cellImaginary);
    }
    const angle = Math.atan2(
      computeMean(cellImaginaries),
      computeMean(cellReals),
    );
    const cosine = Math.cos(angle);
    const sine = Math.sin(angle);
    const cellStrengths = cellReals.map(
      (cellReal, cell) => cellReal * cosine + cellImaginaries[cell] * sine,
    );
    const strength = computeMean(cellStrengths);
    const purity = (strength * SQUARE_WAVE_FUNDAMENTAL) ** 2 / 2 / variance;
    return {
      strength,
      hasTone:
        strength >= MIN_STRENGTH &&
        purity >= MIN_PURITY &&
        measureCorrelation(input, periodSampleCount) >= MIN_PERIOD_CORRELATION,
      phase: angle / (2 * Math.PI) - (toneHz * startPosition) / PIXEL_RATE_HZ,
      cellStrengths,
    };
  };
}
