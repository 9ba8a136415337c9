'worklet';

import { LINE_WIDTH_PIXELS } from '@utils/FaxFormat';

import { BLOCK_SAMPLE_COUNT, type BasebandBlock } from '../Baseband';
import { appendValues } from '../SlidingWindow';
import { createDarknessEstimator, type SignalModel } from './DarknessEstimator';
import { SEGMENT_SAMPLE_COUNT, type Segment } from './SegmentClassifier';

/** The trellis finds the phase within this many samples each side of a block. */
export const MARGIN_SAMPLE_COUNT = 20;
export const WINDOW_SAMPLE_COUNT = BLOCK_SAMPLE_COUNT + 2 * MARGIN_SAMPLE_COUNT;
/** This many gray segments in a row start a gray area, one segment early. */
export const LOOKAHEAD_SEGMENT_COUNT = 2;

const SEGMENTS_PER_BLOCK = BLOCK_SAMPLE_COUNT / SEGMENT_SAMPLE_COUNT;
/** Restores the edge slope that the trellis's coarse phase bins remove. */
const SMOOTHING_TAP = 0.15;

export interface LineChartDecoder {
  /**
   * Replaces `brightness`, except in gray areas. `recentKinds` extends
   * `LOOKAHEAD_SEGMENT_COUNT` segments beyond the block.
   */
  decodeBlock(
    window: BasebandBlock,
    model: SignalModel,
    recentKinds: Segment['kind'][],
    brightness: Float32Array,
  ): void;
  reset(): void;
}

function writeSegment(
  darkness: Float32Array,
  segmentIndex: number,
  brightness: Float32Array,
): void {
  const endIndex = (segmentIndex + 1) * SEGMENT_SAMPLE_COUNT;
  for (let index = endIndex - SEGMENT_SAMPLE_COUNT; index < endIndex; index++) {
    const darknessIndex = index + MARGIN_SAMPLE_COUNT;
    brightness[index] =
      1 -
      (1 - 2 * SMOOTHING_TAP) * darkness[darknessIndex] -
      SMOOTHING_TAP *
        (darkness[darknessIndex - 1] + darkness[darknessIndex + 1]);
  }
}

export function createLineChartDecoder(): LineChartDecoder {
  const estimateDarkness = createDarknessEstimator(WINDOW_SAMPLE_COUNT);
  const darknessAbove = new Float32Array(
    MARGIN_SAMPLE_COUNT + LINE_WIDTH_PIXELS,
  );
  let isInGrayArea = false;

  return {
    decodeBlock(window, model, recentKinds, brightness) {
      const darkness = estimateDarkness(window, darknessAbove, model);
      appendValues(
        darknessAbove,
        darkness.subarray(MARGIN_SAMPLE_COUNT, -MARGIN_SAMPLE_COUNT),
      );
      const kinds = recentKinds.slice(
        -SEGMENTS_PER_BLOCK - LOOKAHEAD_SEGMENT_COUNT,
      );
      for (let index = 0; index < SEGMENTS_PER_BLOCK; index++) {
        const [kind, ...nextKinds] = kinds.slice(
          index,
          index + 1 + LOOKAHEAD_SEGMENT_COUNT,
        );
        isInGrayArea =
          nextKinds.every(nextKind => nextKind === 'gray') ||
          (isInGrayArea && kind !== 'black' && kind !== 'white');
        if (!isInGrayArea) {
          writeSegment(darkness, index, brightness);
        }
      }
    },
    reset() {
      darknessAbove.fill(0);
      isInGrayArea = false;
    },
  };
}
