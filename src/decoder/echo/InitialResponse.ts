'worklet';

import { WHITE_HZ } from '@utils/FaxFormat';

import { createBasebandBlock } from '../Baseband';
import { createBinTable, FRAME_SAMPLE_COUNT, type Spectrum } from './Frame';

/** About the width of a null in a cabin with 0.2 s of reverberation. */
const NOTCH_HALF_WIDTH_HZ = 25;
const FLAT = { real: 0, imaginary: 0 };

/**
 * The complex depth of a notch at the white tone, for successive attempts.
 * Most cabins are learned from a flat response. One whose echo cancels the
 * paper's tone is too far from flat, and needs a closer first guess.
 */
const NOTCH_DEPTHS = [
  FLAT,
  FLAT,
  FLAT,
  { real: 0.7, imaginary: 0 },
  { real: 0.7, imaginary: 0.5 },
  { real: 0.7, imaginary: -0.5 },
  { real: 1.4, imaginary: 0 },
];

/** `failureCount` is the number of estimates abandoned since the last useful one. */
export function createInitialResponse(
  failureCount: number,
  offsetHz: number,
): Spectrum {
  const depth = NOTCH_DEPTHS[failureCount % NOTCH_DEPTHS.length];
  const response = createBasebandBlock(FRAME_SAMPLE_COUNT);
  const distances = createBinTable(
    audioHz => (audioHz - WHITE_HZ - offsetHz) / NOTCH_HALF_WIDTH_HZ,
  );
  // A causal one-pole notch: 1 - depth / (1 + i * distance).
  distances.forEach((distance, bin) => {
    const scale = 1 / (1 + distance * distance);
    response.real[bin] = 1 - scale * (depth.real + depth.imaginary * distance);
    response.imaginary[bin] = scale * (depth.real * distance - depth.imaginary);
  });
  return response;
}
