'worklet';

import {
  BLOCK_SAMPLE_COUNT,
  createBasebandBlock,
  type BasebandStage,
  type CleaningStage,
  type SignalContext,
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
import { equalizeFrame, type TwoPathChannel } from './TwoPathChannel';

/** Taken from the start of the taper, where it is still close to 1. */
const CROSSFADE_SAMPLE_COUNT = 32;

/**
 * A fit that cannot tell which path arrives first would move lines sideways.
 * Noise gives a mean margin near 0, two sky paths 0.05 to 0.6 as the picture
 * has more detail, and what the echo equalizer leaves of a cabin up to 0.15.
 */
const ENGAGE_MARGIN = 0.035;
const ENGAGE_MARGIN_WITH_ECHO = 0.18;

/** Merges two sky paths that fade independently into one steady path. */
export function createFadingEqualizer(
  echoEqualizer: CleaningStage,
): BasebandStage {
  const samples = createBasebandBlock(FRAME_SAMPLE_COUNT);
  const equalized = createBasebandBlock(FRAME_SAMPLE_COUNT);
  const overlap = createBasebandBlock(CROSSFADE_SAMPLE_COUNT);
  const frame = createTaperedFrame();
  let estimateChannel: MultipathEstimator | null = null;
  let hadEcho = false;
  let isEngaged = false;

  function findChannel({ state }: SignalContext): TwoPathChannel | null {
    // Phasing has too few edges to fix the delay, and its timing must not move.
    if (state !== 'receiving') {
      estimateChannel = null;
      return null;
    }
    // The echo equalizer changes the channel when it engages or releases.
    const hasEcho = echoEqualizer.getImpairments().length > 0;
    if (estimateChannel === null || hasEcho !== hadEcho) {
      estimateChannel = createMultipathEstimator(
        frame,
        hasEcho ? ENGAGE_MARGIN_WITH_ECHO : ENGAGE_MARGIN,
      );
      hadEcho = hasEcho;
    }
    return estimateChannel(samples);
  }

  return {
    delaySampleCount: TAPER_SAMPLE_COUNT,
    getImpairments: () => (isEngaged ? ['fading'] : []),
    processBlock(block, context) {
      appendBlock(samples, block);
      const channel = findChannel(context);
      if (channel !== null) {
        equalizeFrame(frame, channel, equalized);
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
