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
export const TAPER_SAMPLE_COUNT = BLOCK_SAMPLE_COUNT / 2;
export const FRAME_SAMPLE_COUNT = BLOCK_SAMPLE_COUNT + 2 * TAPER_SAMPLE_COUNT;

export interface TaperedFrame {
  transform: Fft;
  taper: Float32Array;
  /** Converts a sum over the bins of a spectrum to a mean over the samples. */
  binScale: number;
  /** Spectrum of the input. */
  received: BasebandBlock;
  /** Spectrum of the current unit-magnitude estimate of the transmitted signal. */
  source: BasebandBlock;
  receivedPower: number;
  /** The power that a single path of constant gain leaves unexplained. */
  onePathResidualPower: number;
}

export function createTaperedFrame(): TaperedFrame {
  const taper = new Float32Array(FRAME_SAMPLE_COUNT).map((_weight, index) => {
    const distance = Math.min(
      index,
      FRAME_SAMPLE_COUNT - index,
      TAPER_SAMPLE_COUNT,
    );
    return Math.sin((Math.PI * distance) / (2 * TAPER_SAMPLE_COUNT)) ** 2;
  });
  return {
    transform: createFft(FRAME_SAMPLE_COUNT),
    taper,
    binScale: 1 / (FRAME_SAMPLE_COUNT * computeDotProduct(taper, taper)),
    received: createBasebandBlock(FRAME_SAMPLE_COUNT),
    source: createBasebandBlock(FRAME_SAMPLE_COUNT),
    receivedPower: 0,
    onePathResidualPower: 0,
  };
}

export function setReceived(frame: TaperedFrame, samples: BasebandBlock): void {
  const { sqrt } = Math;
  const { taper } = frame;
  const { real: inputReal, imaginary: inputImaginary } = samples;
  const { real, imaginary } = frame.received;
  let powerSum = 0;
  let magnitudeSum = 0;
  let unblankedWeightSum = MIN_POWER;
  for (let index = 0; index < FRAME_SAMPLE_COUNT; index++) {
    const weight = taper[index];
    const sampleReal = weight * inputReal[index];
    const sampleImaginary = weight * inputImaginary[index];
    const power = sampleReal * sampleReal + sampleImaginary * sampleImaginary;
    real[index] = sampleReal;
    imaginary[index] = sampleImaginary;
    powerSum += power;
    magnitudeSum += weight * sqrt(power);
    unblankedWeightSum += power > 0 ? weight * weight : 0;
  }
  frame.transform(real, imaginary);
  const sampleScale = FRAME_SAMPLE_COUNT * frame.binScale;
  frame.receivedPower = sampleScale * powerSum + MIN_POWER;
  frame.onePathResidualPower =
    frame.receivedPower -
    (sampleScale * magnitudeSum ** 2) / unblankedWeightSum;
}

/** Limits `samples`, which may be `frame.source` itself, to unit magnitude. */
export function setSource(frame: TaperedFrame, samples: BasebandBlock): void {
  const { sqrt } = Math;
  const { taper } = frame;
  const { real: inputReal, imaginary: inputImaginary } = samples;
  const { real, imaginary } = frame.source;
  const minPower = MIN_POWER;
  for (let index = 0; index < FRAME_SAMPLE_COUNT; index++) {
    const sampleReal = inputReal[index];
    const sampleImaginary = inputImaginary[index];
    const power = sampleReal * sampleReal + sampleImaginary * sampleImaginary;
    const weight = taper[index] / sqrt(power + minPower);
    real[index] = weight * sampleReal;
    imaginary[index] = weight * sampleImaginary;
  }
  frame.transform(real, imaginary);
}
