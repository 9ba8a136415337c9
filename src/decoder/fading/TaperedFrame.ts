'worklet';

import { MIN_POWER } from '@spectrum/Decibels';
import { createFft, type Fft } from '@utils/Fft';
import { computeDotProduct } from '@utils/Statistics';

import {
  BLOCK_SAMPLE_COUNT,
  createBasebandBlock,
  type BasebandBlock,
} from '../Baseband';

/** A frame is one block between two cosine tapers. */
export const FRAME_SAMPLE_COUNT = 2 * BLOCK_SAMPLE_COUNT;
export const TAPER_SAMPLE_COUNT = BLOCK_SAMPLE_COUNT / 2;

export interface TaperedFrame {
  transform: Fft;
  taper: Float32Array;
  /** Converts a sum over the bins of a spectrum to a mean over the samples. */
  binScale: number;
  /** Spectrum of the input. */
  received: BasebandBlock;
  /** Spectrum of the current unit-magnitude estimate of the transmitted signal. */
  source: BasebandBlock;
}

export function createTaperedFrame(): TaperedFrame {
  const taper = new Float32Array(FRAME_SAMPLE_COUNT).map((_weight, index) => {
    const edgeDistance = Math.min(index, FRAME_SAMPLE_COUNT - index);
    const progress = Math.min(edgeDistance / TAPER_SAMPLE_COUNT, 1);
    return Math.sin((Math.PI / 2) * progress) ** 2;
  });
  return {
    transform: createFft(FRAME_SAMPLE_COUNT),
    taper,
    binScale: 1 / (FRAME_SAMPLE_COUNT * computeDotProduct(taper, taper)),
    received: createBasebandBlock(FRAME_SAMPLE_COUNT),
    source: createBasebandBlock(FRAME_SAMPLE_COUNT),
  };
}

export function setReceived(
  { taper, transform, received: { real, imaginary } }: TaperedFrame,
  { real: inputReal, imaginary: inputImaginary }: BasebandBlock,
): void {
  const sampleCount = taper.length;
  for (let index = 0; index < sampleCount; index++) {
    const weight = taper[index];
    real[index] = weight * inputReal[index];
    imaginary[index] = weight * inputImaginary[index];
  }
  transform(real, imaginary);
}

export function measureReceivedPower({
  received: { real, imaginary },
  binScale,
}: TaperedFrame): number {
  const energy =
    computeDotProduct(real, real) + computeDotProduct(imaginary, imaginary);
  return binScale * energy + MIN_POWER;
}

/**
 * Limits the input, which may be `source` itself, to unit magnitude. Its taper
 * is early by `advanceSampleCount`, the delay that the channel will add.
 */
export function setSource(
  { taper, transform, source: { real, imaginary } }: TaperedFrame,
  { real: inputReal, imaginary: inputImaginary }: BasebandBlock,
  advanceSampleCount: number,
): void {
  const { sqrt } = Math;
  const sampleCount = taper.length;
  for (let index = 0; index < sampleCount; index++) {
    const sampleReal = inputReal[index];
    const sampleImaginary = inputImaginary[index];
    const power = sampleReal * sampleReal + sampleImaginary * sampleImaginary;
    const taperIndex = (index + advanceSampleCount) & (sampleCount - 1);
    const weight = power > 0 ? taper[taperIndex] / sqrt(power) : 0;
    real[index] = weight * sampleReal;
    imaginary[index] = weight * sampleImaginary;
  }
  transform(real, imaginary);
}
