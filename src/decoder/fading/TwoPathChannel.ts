'worklet';

import { createBasebandBlock, type BasebandBlock } from '../Baseband';
import { scaleComplex } from './Complex';
import {
  computeTotalPower,
  type Observation,
  type PathPair,
} from './PathGains';
import { FRAME_SAMPLE_COUNT, type TaperedFrame } from './TaperedFrame';

/** A fit's residual lacks the part of the noise that lies along the phase. */
const TOTAL_NOISE_FACTOR = 1.7;

/** Returns the frequency response of a delay, which may be fractional or negative. */
export function computeDelayResponse(delaySampleCount: number): BasebandBlock {
  const binCount = FRAME_SAMPLE_COUNT;
  const { real, imaginary } = createBasebandBlock(binCount);
  const step = (-2 * Math.PI * delaySampleCount) / FRAME_SAMPLE_COUNT;
  const stepCosine = Math.cos(step);
  const stepSine = Math.sin(step);
  let cosine = 1;
  let sine = 0;
  for (let bin = 0; bin <= binCount / 2; bin++) {
    const negativeBin = -bin & (binCount - 1);
    real[bin] = cosine;
    imaginary[bin] = sine;
    real[negativeBin] = cosine;
    imaginary[negativeBin] = -sine;
    const nextCosine = cosine * stepCosine - sine * stepSine;
    sine = cosine * stepSine + sine * stepCosine;
    cosine = nextCosine;
  }
  return { real, imaginary };
}

export interface TwoPathChannel {
  gains: PathPair;
  /** Of the other path relative to the reference path. */
  delayResponse: BasebandBlock;
  /** Limits the inverse filter's gain in the channel's nulls. */
  noisePower: number;
}

/** Writes the Wiener estimate of the transmitted samples, at the input's level. */
export function equalizeFrame(
  { received, transform }: TaperedFrame,
  { gains, delayResponse, noisePower }: TwoPathChannel,
  { real, imaginary }: BasebandBlock,
): void {
  const { real: receivedReal, imaginary: receivedImaginary } = received;
  const { real: cosines, imaginary: sines } = delayResponse;
  const { real: referenceReal, imaginary: referenceImaginary } =
    gains.reference;
  const { real: otherReal, imaginary: otherImaginary } = gains.other;
  const binCount = real.length;
  const outputScale = Math.sqrt(computeTotalPower(gains)) / binCount;
  const regularization = TOTAL_NOISE_FACTOR * noisePower;
  for (let bin = 0; bin < binCount; bin++) {
    const cosine = cosines[bin];
    const sine = sines[bin];
    const gainReal = referenceReal + otherReal * cosine - otherImaginary * sine;
    const gainImaginary =
      referenceImaginary + otherReal * sine + otherImaginary * cosine;
    const weight =
      outputScale /
      (gainReal * gainReal + gainImaginary * gainImaginary + regularization);
    const binReal = weight * receivedReal[bin];
    const binImaginary = weight * receivedImaginary[bin];
    real[bin] = binReal * gainReal + binImaginary * gainImaginary;
    imaginary[bin] = binImaginary * gainReal - binReal * gainImaginary;
  }
  transform(imaginary, real);
}

/** Correlates the frame's source, as each path delays it, with the received signal. */
export function observePaths(
  { received, source, binScale }: TaperedFrame,
  { real: cosines, imaginary: sines }: BasebandBlock,
): Observation {
  const { real: receivedReal, imaginary: receivedImaginary } = received;
  const { real: sourceReal, imaginary: sourceImaginary } = source;
  const binCount = cosines.length;
  let powerSum = 0;
  let crossReal = 0;
  let crossImaginary = 0;
  let referenceReal = 0;
  let referenceImaginary = 0;
  let otherReal = 0;
  let otherImaginary = 0;
  for (let bin = 0; bin < binCount; bin++) {
    const real = sourceReal[bin];
    const imaginary = sourceImaginary[bin];
    const binReal = receivedReal[bin];
    const binImaginary = receivedImaginary[bin];
    const cosine = cosines[bin];
    const sine = sines[bin];
    const power = real * real + imaginary * imaginary;
    const productReal = binReal * real + binImaginary * imaginary;
    const productImaginary = binImaginary * real - binReal * imaginary;
    powerSum += power;
    crossReal += power * cosine;
    crossImaginary += power * sine;
    referenceReal += productReal;
    referenceImaginary += productImaginary;
    otherReal += productReal * cosine + productImaginary * sine;
    otherImaginary += productImaginary * cosine - productReal * sine;
  }
  const toMean = (real: number, imaginary: number) =>
    scaleComplex({ real, imaginary }, binScale);
  return {
    gram: {
      diagonal: binScale * powerSum,
      cross: toMean(crossReal, crossImaginary),
    },
    correlations: {
      reference: toMean(referenceReal, referenceImaginary),
      other: toMean(otherReal, otherImaginary),
    },
  };
}
