'worklet';

import type { BasebandBlock } from './Baseband';

/** 144 lines: more than the phasing logic ever looks back. A power of two. */
const CAPACITY_SAMPLE_COUNT = 262144;

/**
 * A ring buffer addressed by position: baseband samples since the decoder
 * started. A position is the same instant in every history, whatever the delay
 * of the stages before it.
 */
export interface SampleHistory {
  /** `samples` must be one whole block, so that it never wraps. */
  appendBlock(samples: Float32Array): void;
  /** The position after the newest sample. */
  getEndPosition(): number;
  /** Returns a copy; `startPosition` must be an integer. */
  readSamples(startPosition: number, sampleCount: number): Float32Array;
}

export interface BasebandHistory {
  real: SampleHistory;
  imaginary: SampleHistory;
}

export function createSampleHistory(delaySampleCount: number): SampleHistory {
  const ring = new Float32Array(CAPACITY_SAMPLE_COUNT);
  const indexMask = CAPACITY_SAMPLE_COUNT - 1;
  let appendedCount = 0;

  return {
    appendBlock(samples) {
      ring.set(samples, appendedCount & indexMask);
      appendedCount += samples.length;
    },
    getEndPosition: () => appendedCount - delaySampleCount,
    readSamples(startPosition, sampleCount) {
      const startIndex = (startPosition + delaySampleCount) & indexMask;
      const head = ring.subarray(startIndex, startIndex + sampleCount);
      const samples = new Float32Array(sampleCount);
      samples.set(head);
      samples.set(ring.subarray(0, sampleCount - head.length), head.length);
      return samples;
    },
  };
}

export function readBaseband(
  { real, imaginary }: BasebandHistory,
  startPosition: number,
  sampleCount: number,
): BasebandBlock {
  return {
    real: real.readSamples(startPosition, sampleCount),
    imaginary: imaginary.readSamples(startPosition, sampleCount),
  };
}
