import type { SignalKind } from '@appTypes/Spectrum';
import { BLOCK_SAMPLE_COUNT, type BasebandBlock } from '@decoder/Baseband';
import { createEchoEqualizer } from '@decoder/echo/EchoEqualizer';
import { createFrontEnd } from '@decoder/FrontEnd';
import { createDiscriminator } from '@decoder/Discriminator';
import { LINE_WIDTH_PIXELS, MAX_GRAY_LEVEL } from '@utils/FaxFormat';

import { drawPicture } from './Pictures';
import type { Picture } from './Segments';

const DECODER_RATE_HZ = 11025;

export interface EqualizerResult {
  /** The discriminator's picture without the echo equalizer. */
  plain: Picture;
  equalized: Picture;
  isEngagedAtEnd: boolean;
}

function demodulateLines(
  blocks: BasebandBlock[],
  delaySampleCount: number,
  lineCount: number,
): Picture {
  const discriminateBlock = createDiscriminator();
  const brightness = new Float32Array(blocks.length * BLOCK_SAMPLE_COUNT);
  blocks.forEach((block, index) =>
    discriminateBlock(block, brightness.subarray(index * BLOCK_SAMPLE_COUNT)),
  );
  // The pixel between two samples is known only at the second of them.
  const pixels = brightness.subarray(delaySampleCount + 1);
  return drawPicture(
    lineCount,
    (column, lineIndex) =>
      MAX_GRAY_LEVEL * pixels[lineIndex * LINE_WIDTH_PIXELS + column],
  );
}

/** Demodulates `samples` with and without the echo equalizer, and no other stage. */
export function equalizeAudio(
  samples: Float32Array,
  sampleRateHz: number,
  signal: SignalKind = 'picture',
): EqualizerResult {
  const blocks = createFrontEnd(sampleRateHz, DECODER_RATE_HZ).processAudio(
    samples,
  );
  const equalizer = createEchoEqualizer();
  const pixelCount =
    blocks.length * BLOCK_SAMPLE_COUNT - equalizer.delaySampleCount - 1;
  const lineCount = Math.floor(pixelCount / LINE_WIDTH_PIXELS);
  const plain = demodulateLines(blocks, 0, lineCount);
  for (const block of blocks) {
    equalizer.processBlock(block, {
      state: 'receiving',
      signal,
      snrDb: null,
      offsetHz: 0,
    });
  }
  return {
    plain,
    equalized: demodulateLines(blocks, equalizer.delaySampleCount, lineCount),
    isEngagedAtEnd: equalizer.getImpairments().includes('echo'),
  };
}
