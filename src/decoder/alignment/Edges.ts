'worklet';

import { LINE_WIDTH_PIXELS, MAX_GRAY_LEVEL } from '@utils/FaxFormat';
import { clamp } from '@utils/Numbers';

export interface Edge {
  column: number;
  /** The squared contrast: 1 for a sharp step between black and white. */
  weight: number;
}

/** Rising (dark to light) and falling edges, each sorted by column. */
export type Edges = Edge[][];

export const POLARITIES = [0, 1];

/** The edges of one line, or of the mean of a few consecutive lines. */
export interface EdgeRow {
  lineIndex: number;
  edges: Edges;
}

/** A step is the sum of two pixels minus the sum of the two before them. */
const KERNEL_WIDTH_PIXELS = 4;
const MAX_STEP_GRAY_LEVELS = 2 * MAX_GRAY_LEVEL;
/** Low enough for the grid lines of a satellite picture. */
const MIN_THRESHOLD_GRAY_LEVELS = 40;
/** Low enough for a thin isobar, however busy or noisy the line is. */
const MAX_THRESHOLD_GRAY_LEVELS = 200;
/** About three standard deviations of the step in Gaussian noise. */
const THRESHOLD_TO_MEAN_STEP_RATIO = 3.6;
const THRESHOLD_STRIDE_PIXELS = 9;

function getStepThreshold(pixels: Uint8Array | Float32Array): number {
  const stride = THRESHOLD_STRIDE_PIXELS;
  let stepSum = 0;
  for (let start = 0; start < pixels.length; start += stride) {
    stepSum += Math.abs(
      pixels[start + 3] + pixels[start + 2] - pixels[start + 1] - pixels[start],
    );
  }
  return clamp(
    (THRESHOLD_TO_MEAN_STEP_RATIO * stepSum * stride) / pixels.length,
    MIN_THRESHOLD_GRAY_LEVELS,
    MAX_THRESHOLD_GRAY_LEVELS,
  );
}

/** Finds the extrema of the horizontal gradient; the line is circular. */
export function findEdges(pixels: Uint8Array | Float32Array): Edges {
  const width = LINE_WIDTH_PIXELS;
  const threshold = getStepThreshold(pixels);
  const edges: Edges = [[], []];
  // The kernel slides through locals, so each pixel is loaded once.
  let first = 0;
  let second = 0;
  let third = 0;
  let previousStep = 0;
  let step = 0;
  for (let column = -KERNEL_WIDTH_PIXELS - 1; column < width; column++) {
    const fourth = pixels[(column + 2 + width) % width];
    const nextStep = fourth + third - second - first;
    if (step > threshold || step < -threshold) {
      const rise = step - previousStep;
      const fall = step - nextStep;
      if (rise * step > 0 && fall * step >= 0 && column >= 0) {
        edges[step > 0 ? 0 : 1].push({
          column: column + rise / (rise + fall),
          weight: (step / MAX_STEP_GRAY_LEVELS) ** 2,
        });
      }
    }
    first = second;
    second = third;
    third = fourth;
    previousStep = step;
    step = nextStep;
  }
  return edges;
}
