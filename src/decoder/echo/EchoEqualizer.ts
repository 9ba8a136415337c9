'worklet';

import {
  BLOCK_SAMPLE_COUNT,
  type BasebandStage,
  createBasebandBlock,
  type SignalContext,
} from '../Baseband';
import { appendBlock, copyBlock, getBlockView } from '../SlidingWindow';
import { applyCrossfade } from './Crossfade';
import {
  createFrame,
  HOP_SAMPLE_COUNT,
  LOOKAHEAD_SAMPLE_COUNT,
  OVERLAP_SAMPLE_COUNT,
} from './Frame';
import { createFrameEqualizer } from './FrameEqualizer';

/** Removes loudspeaker coloring and cabin echo, learned from the signal. */
export function createEchoEqualizer(): BasebandStage {
  const equalizer = createFrameEqualizer();
  const input = createFrame();
  const output = createBasebandBlock(HOP_SAMPLE_COUNT);
  const overlap = createBasebandBlock(OVERLAP_SAMPLE_COUNT);
  let outputIndex = 0;

  function processHop(context: SignalContext): void {
    const wasEngaged = equalizer.isEngaged();
    const frame = equalizer.processFrame(input, context);
    copyBlock(frame.hop, output);
    if (wasEngaged || equalizer.isEngaged()) {
      applyCrossfade(overlap, output);
    }
    copyBlock(frame.overlap, overlap);
  }

  return {
    delaySampleCount:
      LOOKAHEAD_SAMPLE_COUNT + HOP_SAMPLE_COUNT - BLOCK_SAMPLE_COUNT,
    getImpairments: () => (equalizer.isEngaged() ? ['echo'] : []),
    processBlock(block, context) {
      appendBlock(input.samples, block);
      outputIndex = (outputIndex + BLOCK_SAMPLE_COUNT) % HOP_SAMPLE_COUNT;
      if (outputIndex === 0) {
        processHop(context);
      }
      copyBlock(getBlockView(output, outputIndex, BLOCK_SAMPLE_COUNT), block);
    },
  };
}
