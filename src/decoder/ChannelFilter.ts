'worklet';

import { PIXEL_RATE_HZ } from '@utils/FaxFormat';

import type { BasebandBlock } from './Baseband';
import { designLowPass } from './FilterDesign';
import {
  createSymmetricFilter,
  SYMMETRIC_FILTER_DELAY_SAMPLE_COUNT,
} from './SymmetricFilter';

/**
 * Flat within 0.5 dB from 1100 to 2700 Hz of audio. The skirts are gentle
 * because the FM sidebands beyond the passband carry the small print.
 */
const SHAPE = { cutoff: 1200 / PIXEL_RATE_HZ, tapCount: 7, beta: 2 };

export interface ChannelFilter {
  delaySampleCount: number;
  processBlock(block: BasebandBlock): void;
}

/** The band-pass before the discriminator, which is a low-pass at baseband. */
export function createChannelFilter(): ChannelFilter {
  const delaySampleCount = SYMMETRIC_FILTER_DELAY_SAMPLE_COUNT;
  const [far, middle, near] = designLowPass(SHAPE, delaySampleCount);
  const taps = { near, middle, far };
  const filterReal = createSymmetricFilter();
  const filterImaginary = createSymmetricFilter();

  return {
    delaySampleCount,
    processBlock({ real, imaginary }) {
      filterReal(real, taps);
      filterImaginary(imaginary, taps);
    },
  };
}
