'worklet';

import {
  BLOCK_SAMPLE_COUNT,
  type BasebandBlock,
  createBasebandBlock,
} from '@decoder/Baseband';
import { appendBlock } from '@decoder/SlidingWindow';
import { CENTER_HZ, PIXEL_RATE_HZ } from '@utils/FaxFormat';
import { createFft } from '@utils/Fft';

/** The audio frequency of bin 0; bins ascend from it. */
export const FIRST_BIN_HZ = CENTER_HZ - PIXEL_RATE_HZ / 2;
/** Equivalent noise bandwidth of the Hann window. */
export const WINDOW_BANDWIDTH_BINS = 1.5;

/** The arrays are overwritten by the next transform. */
export interface ShortTimeSpectrum {
  real: Float32Array;
  imaginary: Float32Array;
  /** These sum to the signal's power, which is 1 for a full-scale sine wave. */
  powers: Float32Array;
}

/** The alternating sign moves the lowest baseband frequency to bin 0. */
function createHannWindow(size: number): Float32Array {
  const scale = 1 / (size * Math.sqrt(WINDOW_BANDWIDTH_BINS));
  return new Float32Array(size).map(
    (_weight, index) =>
      (-1) ** index * scale * (1 - Math.cos((2 * Math.PI * index) / size)),
  );
}

function applyWindow(
  input: BasebandBlock,
  startIndex: number,
  weights: Float32Array,
  { real, imaginary }: ShortTimeSpectrum,
): void {
  const { real: inputReal, imaginary: inputImaginary } = input;
  const size = weights.length;
  for (let index = 0; index < size; index++) {
    const weight = weights[index];
    real[index] = weight * inputReal[startIndex + index];
    imaginary[index] = weight * inputImaginary[startIndex + index];
  }
}

function computePowers({ real, imaginary, powers }: ShortTimeSpectrum): void {
  const size = powers.length;
  for (let bin = 0; bin < size; bin++) {
    const binReal = real[bin];
    const binImaginary = imaginary[bin];
    powers[bin] = binReal * binReal + binImaginary * binImaginary;
  }
}

/**
 * Creates a block consumer that transforms the latest `size` samples after each
 * `hopSampleCount` samples, which may be fractional.
 */
export function createShortTimeFourier(
  size: number,
  hopSampleCount: number,
  onSpectrum: (spectrum: ShortTimeSpectrum) => void,
): (block: BasebandBlock) => void {
  const fft = createFft(size);
  const weights = createHannWindow(size);
  const history = createBasebandBlock(size + BLOCK_SAMPLE_COUNT);
  const spectrum = {
    real: new Float32Array(size),
    imaginary: new Float32Array(size),
    powers: new Float32Array(size),
  };
  let position = hopSampleCount;

  return block => {
    appendBlock(history, block);
    for (; position <= BLOCK_SAMPLE_COUNT; position += hopSampleCount) {
      applyWindow(history, Math.round(position), weights, spectrum);
      fft(spectrum.real, spectrum.imaginary);
      computePowers(spectrum);
      onSpectrum(spectrum);
    }
    position -= BLOCK_SAMPLE_COUNT;
  };
}
