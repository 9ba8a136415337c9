'worklet';

import {
  BLOCK_SAMPLE_COUNT,
  type BasebandStage,
  createBasebandBlock,
} from '../Baseband';
import { createChannelModel } from './ChannelModel';
import { applyCrossfade } from './Crossfade';
import { measureRipple } from './Ripple';
import { MIN_RIPPLE, createEvidence } from './Evidence';
import { FRAME_SAMPLE_COUNT, copySamples, createView } from './Frame';

const BLOCKS_PER_HOP = 2;
const HOP_SAMPLE_COUNT = BLOCKS_PER_HOP * BLOCK_SAMPLE_COUNT;
/** Where echoes outweigh the direct path, the inverse needs future samples. */
const LOOKAHEAD_SAMPLE_COUNT = 640;
const HOP_START_INDEX =
  FRAME_SAMPLE_COUNT - LOOKAHEAD_SAMPLE_COUNT - HOP_SAMPLE_COUNT;
const CROSSFADE_SAMPLE_COUNT = 64;
/** Consecutive frames overlap too much for each to be worth an update. */
const HOPS_PER_UPDATE = 2;

function createFrameBuffer() {
  const frame = createBasebandBlock(FRAME_SAMPLE_COUNT);
  return {
    frame,
    center: createView(
      frame,
      HOP_START_INDEX - HOP_SAMPLE_COUNT / 2,
      HOPS_PER_UPDATE * HOP_SAMPLE_COUNT,
    ),
    hop: createView(frame, HOP_START_INDEX, HOP_SAMPLE_COUNT),
    overlap: createView(
      frame,
      HOP_START_INDEX + HOP_SAMPLE_COUNT,
      CROSSFADE_SAMPLE_COUNT,
    ),
  };
}

/** Removes loudspeaker coloring and cabin echo, learned from the signal. */
export function createEchoEqualizer(): BasebandStage {
  const model = createChannelModel();
  const evidence = createEvidence();
  const input = createFrameBuffer();
  const equalized = createFrameBuffer();
  const highPassed = createFrameBuffer();
  const keptCount = FRAME_SAMPLE_COUNT - BLOCK_SAMPLE_COUNT;
  const keptInput = createView(input.frame, BLOCK_SAMPLE_COUNT, keptCount);
  const newestInput = createView(input.frame, keptCount, BLOCK_SAMPLE_COUNT);
  const output = createBasebandBlock(HOP_SAMPLE_COUNT);
  const overlap = createBasebandBlock(CROSSFADE_SAMPLE_COUNT);
  let blockCount = 0;

  function updateModel(): void {
    if (
      !evidence.isEngaged() &&
      !evidence.hasEcho() &&
      measureRipple(input.center).ripple < MIN_RIPPLE
    ) {
      evidence.recordAbsence();
      return;
    }
    model.equalizeFrame(input.frame, equalized.frame);
    model.highPassFrame(highPassed.frame);
    evidence.recordComparison(
      measureRipple(highPassed.center),
      measureRipple(equalized.center),
    );
    if (evidence.hasEcho()) {
      model.adaptToFrame(equalized.frame);
    }
  }

  function processHop(isUpdateDue: boolean): void {
    const wasEngaged = evidence.isEngaged();
    if (isUpdateDue) {
      updateModel();
    } else if (wasEngaged) {
      model.equalizeFrame(input.frame, equalized.frame);
    }
    const source = evidence.isEngaged() ? equalized : input;
    copySamples(source.hop, output);
    if (wasEngaged || evidence.isEngaged()) {
      applyCrossfade(overlap, output);
    }
    copySamples(source.overlap, overlap);
  }

  return {
    delaySampleCount:
      LOOKAHEAD_SAMPLE_COUNT + HOP_SAMPLE_COUNT - BLOCK_SAMPLE_COUNT,
    getImpairments: () => (evidence.isEngaged() ? ['echo'] : []),
    processBlock(block) {
      copySamples(keptInput, input.frame);
      copySamples(block, newestInput);
      const blockIndex = ++blockCount % BLOCKS_PER_HOP;
      if (blockIndex === 0) {
        processHop(blockCount % (BLOCKS_PER_HOP * HOPS_PER_UPDATE) === 0);
      }
      copySamples(
        createView(output, blockIndex * BLOCK_SAMPLE_COUNT, BLOCK_SAMPLE_COUNT),
        block,
      );
    },
  };
}
