'worklet';

import { PIXEL_RATE_HZ } from '@utils/FaxFormat';

import type { BasebandStage } from './Baseband';

/** Smaller offsets are removed too, but are not worth reporting: 8 gray levels. */
const REPORTED_OFFSET_HZ = 25;

/** Shifts the signal down by `context.offsetHz`, with continuous phase. */
export function createTuningMixer(): BasebandStage {
  let phase = 0;
  let isMistuned = false;

  return {
    delaySampleCount: 0,
    getImpairments: () => (isMistuned ? ['mistuning'] : []),
    processBlock({ real, imaginary }, { offsetHz }) {
      const sampleCount = real.length;
      const phaseStep = (-2 * Math.PI * offsetHz) / PIXEL_RATE_HZ;
      const stepCosine = Math.cos(phaseStep);
      const stepSine = Math.sin(phaseStep);
      let cosine = Math.cos(phase);
      let sine = Math.sin(phase);
      for (let index = 0; index < sampleCount; index++) {
        const inputReal = real[index];
        const inputImaginary = imaginary[index];
        real[index] = inputReal * cosine - inputImaginary * sine;
        imaginary[index] = inputReal * sine + inputImaginary * cosine;
        const nextCosine = cosine * stepCosine - sine * stepSine;
        sine = cosine * stepSine + sine * stepCosine;
        cosine = nextCosine;
      }
      phase = (phase + sampleCount * phaseStep) % (2 * Math.PI);
      isMistuned = Math.abs(offsetHz) >= REPORTED_OFFSET_HZ;
    },
  };
}
