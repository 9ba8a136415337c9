'worklet';

import { PIXEL_RATE_HZ } from '@utils/FaxFormat';

import type { BasebandBlock } from './Baseband';

/**
 * Shifts `block` down by `frequencyHz` in place. Returns the oscillator phase,
 * in radians, to pass as `startPhase` for the next block.
 */
export function mixDown(
  { real, imaginary }: BasebandBlock,
  frequencyHz: number,
  startPhase: number,
): number {
  const sampleCount = real.length;
  const phaseStep = (2 * Math.PI * frequencyHz) / PIXEL_RATE_HZ;
  const stepCosine = Math.cos(phaseStep);
  const stepSine = Math.sin(phaseStep);
  let cosine = Math.cos(startPhase);
  let sine = Math.sin(startPhase);
  for (let index = 0; index < sampleCount; index++) {
    const inputReal = real[index];
    const inputImaginary = imaginary[index];
    real[index] = inputReal * cosine + inputImaginary * sine;
    imaginary[index] = inputImaginary * cosine - inputReal * sine;
    const nextCosine = cosine * stepCosine - sine * stepSine;
    sine = cosine * stepSine + sine * stepCosine;
    cosine = nextCosine;
  }
  return (startPhase + sampleCount * phaseStep) % (2 * Math.PI);
}
