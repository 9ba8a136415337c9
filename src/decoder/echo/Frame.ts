'worklet';

import { CENTER_HZ, PIXEL_RATE_HZ } from '@utils/FaxFormat';
import { wrapSigned } from '@utils/Numbers';

import type { BasebandBlock } from '../Baseband';

/** 0.57 s: the inverse of a cabin rings for longer than the cabin itself. */
export const FRAME_SAMPLE_COUNT = 2048;

/** `FRAME_SAMPLE_COUNT` complex samples, filter taps or frequency bins. */
export type Frame = BasebandBlock;

export function getAudioFrequencyHz(bin: number): number {
  return CENTER_HZ + wrapSigned(bin / FRAME_SAMPLE_COUNT, 1) * PIXEL_RATE_HZ;
}

/** Returns a view that shares its samples with `block`. */
export function createView(
  block: BasebandBlock,
  start: number,
  sampleCount: number,
): BasebandBlock {
  return {
    real: block.real.subarray(start, start + sampleCount),
    imaginary: block.imaginary.subarray(start, start + sampleCount),
  };
}

export function copySamples(
  source: BasebandBlock,
  target: BasebandBlock,
): void {
  target.real.set(source.real);
  target.imaginary.set(source.imaginary);
}
