'worklet';

import { MIN_POWER } from '@spectrum/Decibels';
import { PIXEL_RATE_HZ } from '@utils/FaxFormat';

import type { BasebandBlock } from '../Baseband';

/** A carrier's complex value at the next sample, and its radians per sample. */
export interface Carrier {
  real: number;
  imaginary: number;
  phaseStep: number;
}

/** An update every 18 ms with these gains follows a drift of a few Hz a second. */
const UPDATE_SAMPLE_COUNT = 64;
const PHASOR_GAIN = 0.5;
const FREQUENCY_GAIN = 0.15;

export function getCarrierPower({ real, imaginary }: Carrier): number {
  return real * real + imaginary * imaginary + MIN_POWER;
}

/** Measures the carrier at `frequencyHz`, as of the first sample of `block`. */
export function measureCarrier(
  { real, imaginary }: BasebandBlock,
  frequencyHz: number,
): Carrier {
  const sampleCount = real.length;
  const phaseStep = (2 * Math.PI * frequencyHz) / PIXEL_RATE_HZ;
  let sumReal = 0;
  let sumImaginary = 0;
  for (let index = 0; index < sampleCount; index++) {
    const cosine = Math.cos(phaseStep * index);
    const sine = Math.sin(phaseStep * index);
    sumReal += real[index] * cosine + imaginary[index] * sine;
    sumImaginary += imaginary[index] * cosine - real[index] * sine;
  }
  return {
    real: sumReal / sampleCount,
    imaginary: sumImaginary / sampleCount,
    phaseStep,
  };
}

/** Applies an error, given as a fraction of the carrier, to a second-order loop. */
function correctCarrier(
  carrier: Carrier,
  errorReal: number,
  errorImaginary: number,
): void {
  const { real, imaginary } = carrier;
  const factorReal = 1 + PHASOR_GAIN * errorReal;
  const factorImaginary = PHASOR_GAIN * errorImaginary;
  carrier.real = real * factorReal - imaginary * factorImaginary;
  carrier.imaginary = real * factorImaginary + imaginary * factorReal;
  carrier.phaseStep +=
    (FREQUENCY_GAIN * Math.atan2(factorImaginary, factorReal)) /
    UPDATE_SAMPLE_COUNT;
}

/**
 * The error is the correlation of the carrier with the remainder's deviation
 * from its mean magnitude. FM has no such deviation, so unlike a notch filter
 * the loop takes nothing from the fax, even at the carrier's own frequency.
 */
function subtractInterval(
  { real, imaginary }: BasebandBlock,
  startIndex: number,
  carrier: Carrier,
): void {
  const { sqrt } = Math;
  const stepCosine = Math.cos(carrier.phaseStep);
  const stepSine = Math.sin(carrier.phaseStep);
  const endIndex = startIndex + UPDATE_SAMPLE_COUNT;
  let { real: carrierReal, imaginary: carrierImaginary } = carrier;
  let sumReal = 0;
  let sumImaginary = 0;
  let limitedSumReal = 0;
  let limitedSumImaginary = 0;
  let magnitudeSum = 0;
  let sampleCount = 0;
  for (let index = startIndex; index < endIndex; index++) {
    const isBlanked = real[index] === 0 && imaginary[index] === 0;
    if (!isBlanked) {
      const remainderReal = real[index] - carrierReal;
      const remainderImaginary = imaginary[index] - carrierImaginary;
      const magnitude = sqrt(
        remainderReal * remainderReal +
          remainderImaginary * remainderImaginary +
          MIN_POWER,
      );
      const productReal =
        remainderReal * carrierReal + remainderImaginary * carrierImaginary;
      const productImaginary =
        remainderImaginary * carrierReal - remainderReal * carrierImaginary;
      sumReal += productReal;
      sumImaginary += productImaginary;
      limitedSumReal += productReal / magnitude;
      limitedSumImaginary += productImaginary / magnitude;
      magnitudeSum += magnitude;
      sampleCount++;
      real[index] = remainderReal;
      imaginary[index] = remainderImaginary;
    }
    const nextReal = carrierReal * stepCosine - carrierImaginary * stepSine;
    carrierImaginary = carrierReal * stepSine + carrierImaginary * stepCosine;
    carrierReal = nextReal;
  }
  carrier.real = carrierReal;
  carrier.imaginary = carrierImaginary;

  const meanMagnitude = magnitudeSum / Math.max(1, sampleCount);
  const carrierEnergy = UPDATE_SAMPLE_COUNT * getCarrierPower(carrier);
  correctCarrier(
    carrier,
    (sumReal - meanMagnitude * limitedSumReal) / carrierEnergy,
    (sumImaginary - meanMagnitude * limitedSumImaginary) / carrierEnergy,
  );
}

/** Subtracts `carrier` from `block` in place, and advances it to the next block. */
export function subtractCarrier(block: BasebandBlock, carrier: Carrier): void {
  for (let index = 0; index < block.real.length; index += UPDATE_SAMPLE_COUNT) {
    subtractInterval(block, index, carrier);
  }
}
