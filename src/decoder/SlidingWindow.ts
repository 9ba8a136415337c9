'worklet';

import type { BasebandBlock } from './Baseband';

/** Drops the oldest values of `window` and writes `values` at its end. */
export function appendValues(window: Float32Array, values: Float32Array): void {
  window.set(window.subarray(values.length));
  window.set(values, window.length - values.length);
}

export function appendBlock(window: BasebandBlock, block: BasebandBlock): void {
  appendValues(window.real, block.real);
  appendValues(window.imaginary, block.imaginary);
}

/** Returns a view that shares its memory with `block`. */
export function getBlockView(
  block: BasebandBlock,
  startIndex: number,
  sampleCount: number,
): BasebandBlock {
  return {
    real: block.real.subarray(startIndex, startIndex + sampleCount),
    imaginary: block.imaginary.subarray(startIndex, startIndex + sampleCount),
  };
}

export function copyBlock(source: BasebandBlock, target: BasebandBlock): void {
  target.real.set(source.real);
  target.imaginary.set(source.imaginary);
}
