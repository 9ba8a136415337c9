'worklet';

import type { BasebandBlock } from '../Baseband';

function measurePhaseDifference(from: BasebandBlock, to: BasebandBlock) {
  let real = 0;
  let imaginary = 0;
  for (let index = 0; index < from.real.length; index++) {
    const fromReal = from.real[index];
    const fromImaginary = from.imaginary[index];
    real += to.real[index] * fromReal + to.imaginary[index] * fromImaginary;
    imaginary +=
      to.imaginary[index] * fromReal - to.real[index] * fromImaginary;
  }
  return Math.atan2(imaginary, real);
}

/**
 * Blends `from` into the first samples of `to`, in place. The phase of both
 * turns gradually too, because a phase step would be drawn as a dot.
 */
export function applyCrossfade(from: BasebandBlock, to: BasebandBlock): void {
  const difference = measurePhaseDifference(from, to);
  const length = from.real.length;
  for (let index = 0; index < length; index++) {
    const progress = index / length;
    const fromCosine = (1 - progress) * Math.cos(progress * difference);
    const fromSine = (1 - progress) * Math.sin(progress * difference);
    const toCosine = progress * Math.cos((progress - 1) * difference);
    const toSine = progress * Math.sin((progress - 1) * difference);
    const real = to.real[index];
    const imaginary = to.imaginary[index];
    to.real[index] =
      from.real[index] * fromCosine -
      from.imaginary[index] * fromSine +
      real * toCosine -
      imaginary * toSine;
    to.imaginary[index] =
      from.real[index] * fromSine +
      from.imaginary[index] * fromCosine +
      real * toSine +
      imaginary * toCosine;
  }
}
