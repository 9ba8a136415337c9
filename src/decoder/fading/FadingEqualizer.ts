'worklet';

import {
  BLOCK_SAMPLE_COUNT,
  createBasebandBlock,
  type BasebandStage,
} from '../Baseband';
import { applyCrossfade } from '../echo/Crossfade';
import { appendBlock, copyBlock, getBlockView } from '../SlidingWindow';
import {
  createMultipathEstimator,
  type MultipathEstimator,
} from './MultipathEstimator';
import {
  createTaperedFrame,
  FRAME_SAMPLE_COUNT,
  TAPER_SAMPLE_COUNT,
} from './TaperedFrame';
import { equalizeFrame } from './TwoPathChannel';

/** Taken from the start of the taper, where it is still close to 1. */
const CROSSFADE_SAMPLE_COUNT = 32;

/** Merges two sky paths that fade independently into one steady path. */
export function createFadingEqualizer(): BasebandStage {
  const samples = createBasebandBlock(FRAME_SAMPLE_COUNT);
  const equalized = createBasebandBlock(FRAME_SAMPLE_COUNT);
  const overlap = createBasebandBlock(CROSSFADE_SAMPLE_COUNT);
  const frame = createTaperedFrame();
  let estimateChannel: MultipathEstimator | null = null;
  let isEngaged = false;

  return {
    delaySampleCount: TAPER_SAMPLE_COUNT,
    getImpairments: () => (isEngaged ? ['fading'] : []),
    processBlock(block, { state }) {
      appendBlock(samples, block);
      estimateChannel =
        state === 'listening'
          ? null
          : (estimateChannel ?? createMultipathEstimator(frame));
      const channel = estimateChannel?.(samples) ?? null;
      if (channel !== null) {
        equalizeFrame(
          frame,
          channel,

          equalized,
        );
      }
      const wasEngaged = isEngaged;
      isEngaged = channel !== null;
      const output = isEngaged ? equalized : samples;
      copyBlock(
        getBlockView(output, TAPER_SAMPLE_COUNT, BLOCK_SAMPLE_COUNT),
        block,
      );
      if (isEngaged || wasEngaged) {
        applyCrossfade(overlap, block);
      }
      copyBlock(
        getBlockView(
          output,
          TAPER_SAMPLE_COUNT + BLOCK_SAMPLE_COUNT,
          CROSSFADE_SAMPLE_COUNT,
        ),
        overlap,
      );
    },
  };
}
