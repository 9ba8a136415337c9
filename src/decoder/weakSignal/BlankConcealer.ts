'worklet';

import { LINE_WIDTH_PIXELS } from '@utils/FaxFormat';

import { BLOCK_SAMPLE_COUNT, type BasebandBlock } from '../Baseband';
import { appendValues } from '../SlidingWindow';

/**
 * Copies the line above into the pixels whose samples the static blanker set
 * to zero. `window` holds the block's samples between two equal margins.
 */
export type BlankConcealer = (
  window: BasebandBlock,
  brightness: Float32Array,
) => void;

export function createBlankConcealer(): BlankConcealer {
  const lineAbove = new Float32Array(LINE_WIDTH_PIXELS + BLOCK_SAMPLE_COUNT);

  return ({ real, imaginary }, brightness) => {
    // Stored before concealment, so that a silence cannot repeat a line.
    appendValues(lineAbove, brightness);
    const pixelCount = brightness.length;
    const marginSampleCount = (real.length - pixelCount) / 2;
    for (let index = -1; index < pixelCount; index++) {
      const sampleIndex = marginSampleCount + index;
      if (real[sampleIndex] === 0 && imaginary[sampleIndex] === 0) {
        // A sample takes part in two phase steps.
        const first = Math.max(index, 0);
        const second = Math.min(index + 1, pixelCount - 1);
        brightness[first] = lineAbove[first];
        brightness[second] = lineAbove[second];
      }
    }
  };
}
