'worklet';

import { CENTER_HZ, PIXEL_RATE_HZ } from '@utils/FaxFormat';
import { wrapSigned } from '@utils/Numbers';

import {
  BLOCK_SAMPLE_COUNT,
  type BasebandBlock,
  createBasebandBlock,
} from '../Baseband';
import { getBlockView } from '../SlidingWindow';

/** 0.57 s: the inverse of a cabin rings for longer than the cabin itself. */
export const FRAME_SAMPLE_COUNT = 2048;
/** The distance between consecutive frames: 0.14 s. */
export const HOP_SAMPLE_COUNT = 2 * BLOCK_SAMPLE_COUNT;
/** Where echoes outweigh the direct path, the inverse needs future samples. */
export const LOOKAHEAD_SAMPLE_COUNT = 640;
export const OVERLAP_SAMPLE_COUNT = 64;

/** `FRAME_SAMPLE_COUNT` complex FFT bins. */
export type Spectrum = BasebandBlock;

/** `FRAME_SAMPLE_COUNT` samples, and views of their parts. */
export interface Frame {
  samples: BasebandBlock;
  /** The part that this frame contributes to the output. */
  hop: BasebandBlock;
  /** The part after `hop`, from which the next frame is crossfaded. */
  overlap: BasebandBlock;
  /** The part that is measured: `hop` and half a hop on either side. */
  center: BasebandBlock;
}

export function createFrame(): Frame {
  const samples = createBasebandBlock(FRAME_SAMPLE_COUNT);
  const hopEndIndex = FRAME_SAMPLE_COUNT - LOOKAHEAD_SAMPLE_COUNT;
  const hopStartIndex = hopEndIndex - HOP_SAMPLE_COUNT;
  const centerStartIndex = hopStartIndex - HOP_SAMPLE_COUNT / 2;
  return {
    samples,
    hop: getBlockView(samples, hopStartIndex, HOP_SAMPLE_COUNT),
    overlap: getBlockView(samples, hopEndIndex, OVERLAP_SAMPLE_COUNT),
    center: getBlockView(samples, centerStartIndex, 2 * HOP_SAMPLE_COUNT),
  };
}

/** Tabulates a function of the audio frequency for each FFT bin. */
export function createBinTable(
  getValue: (audioHz: number) => number,
): number[] {
  return Array.from({ length: FRAME_SAMPLE_COUNT }, (_value, bin) =>
    getValue(
      CENTER_HZ + wrapSigned(bin / FRAME_SAMPLE_COUNT, 1) * PIXEL_RATE_HZ,
    ),
  );
}
