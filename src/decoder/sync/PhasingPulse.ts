'worklet';

import { LINE_WIDTH_PIXELS, MAX_GRAY_LEVEL } from '@utils/FaxFormat';
import { wrapSigned } from '@utils/Numbers';
import { computeDotProduct, computeMean, computeSum } from '@utils/Statistics';

import { CELL_COUNT, CELL_PIXEL_COUNT, type LineProfile } from './LineProfile';

export interface PhasingPattern {
  /** 1 for a white pulse on black, -1 for a black pulse on white. */
  polarity: 1 | -1;
  widthPixels: number;
  /** Where the picture's edge lies, from 0 at the pulse's start to 1 at its end. */
  edgeFraction: number;
}

export const PHASING_PATTERNS: PhasingPattern[] = [
  { polarity: 1, widthPixels: 0.05 * LINE_WIDTH_PIXELS, edgeFraction: 0.5 },
  { polarity: -1, widthPixels: 0.05 * LINE_WIDTH_PIXELS, edgeFraction: 0.5 },
  { polarity: 1, widthPixels: 0.5 * LINE_WIDTH_PIXELS, edgeFraction: 0 },
];

export interface PulseGeometry {
  pattern: PhasingPattern;
  /** The picture's edge, within half a line of column 0. */
  edgeColumn: number;
  widthPixels: number;
}

export interface PhasingPulse extends PulseGeometry {
  line: LineProfile;
  backgroundLevel: number;
}

/** Noise alone reaches 0.3 at its best column; a pulse at 0 dB SNR gives 0.6. */
const MIN_CORRELATION = 0.4;
/** Half of what a pulse keeps at 0 dB SNR. */
const MIN_CONTRAST = 0.22;
/** Less than half a pulse, so that the two searches never overlap. */
const TRANSITION_SEARCH_PIXELS = 40;
/** Covers the rise time of a transition behind a receiver's filter. */
const TRANSITION_RADIUS_PIXELS = 3;
/** Sky paths differ by up to 2 ms, which is 7 pixels. */
const MULTIPATH_TOLERANCE_PIXELS = 7;
const TOLERANCE_PIXELS_PER_ROUGHNESS = 20;

/** Returns the error to allow in the pulse's position and width. */
export function getTolerancePixels({ line }: PhasingPulse): number {
  return (
    MULTIPATH_TOLERANCE_PIXELS + TOLERANCE_PIXELS_PER_ROUGHNESS * line.roughness
  );
}

/** Slides the pattern around the line, a cell at a time. */
function matchPattern(
  cellLevels: Float32Array,
  { polarity, widthPixels }: PhasingPattern,
) {
  const pulseCellCount = Math.round(widthPixels / CELL_PIXEL_COUNT);
  let windowSum = computeSum(cellLevels.subarray(0, pulseCellCount));
  let bestSum = windowSum;
  let startCell = 0;
  for (let cell = 1; cell < CELL_COUNT; cell++) {
    windowSum +=
      cellLevels[(cell + pulseCellCount - 1) % CELL_COUNT] -
      cellLevels[cell - 1];
    if (polarity * (windowSum - bestSum) > 0) {
      bestSum = windowSum;
      startCell = cell;
    }
  }
  const duty = pulseCellCount / CELL_COUNT;
  const mean = computeMean(cellLevels);
  const variance =
    computeDotProduct(cellLevels, cellLevels) / CELL_COUNT - mean ** 2;
  const pulseLevel = bestSum / pulseCellCount;
  const backgroundLevel = (mean - duty * pulseLevel) / (1 - duty);
  const contrast = polarity * (pulseLevel - backgroundLevel);
  const correlation = contrast * Math.sqrt((duty * (1 - duty)) / variance);
  return contrast >= MIN_CONTRAST && correlation >= MIN_CORRELATION
    ? { startColumn: startCell * CELL_PIXEL_COUNT, pulseLevel, backgroundLevel }
    : null;
}

/** Returns the fractional column at which `fromLevel` changes to `toLevel`. */
function findTransition(
  pixels: Uint8Array,
  coarseColumn: number,
  fromLevel: number,
  toLevel: number,
): number {
  const radius = TRANSITION_RADIUS_PIXELS;
  const firstColumn = Math.round(coarseColumn) - TRANSITION_SEARCH_PIXELS;
  const progress = new Float32Array(2 * TRANSITION_SEARCH_PIXELS);
  // The most likely step is where the sum about the middle level is lowest.
  let sum = 0;
  let lowestSum = Infinity;
  let stepIndex = radius;
  for (let index = 0; index < progress.length; index++) {
    if (
      sum < lowestSum &&
      index >= radius &&
      index <= progress.length - radius
    ) {
      lowestSum = sum;
      stepIndex = index;
    }
    const column =
      (firstColumn + index + LINE_WIDTH_PIXELS) % LINE_WIDTH_PIXELS;
    progress[index] =
      (pixels[column] / MAX_GRAY_LEVEL - fromLevel) / (toLevel - fromLevel);
    sum += progress[index] - 0.5;
  }
  const area = computeSum(
    progress.subarray(stepIndex - radius, stepIndex + radius),
  );
  return firstColumn + stepIndex + radius - area;
}

/** Finds a pulse of `pattern` anywhere in `line`, which is taken as circular. */
export function findPulse(
  line: LineProfile,
  pattern: PhasingPattern,
): PhasingPulse | null {
  const match = matchPattern(line.cellLevels, pattern);
  if (!match) {
    return null;
  }
  const { startColumn, backgroundLevel, pulseLevel } = match;
  const endColumn = startColumn + pattern.widthPixels;
  const start = findTransition(
    line.pixels,
    startColumn,
    backgroundLevel,
    pulseLevel,
  );
  const end = findTransition(
    line.pixels,
    endColumn,
    pulseLevel,
    backgroundLevel,
  );
  const widthPixels = end - start;
  const edgeColumn = wrapSigned(
    start + pattern.edgeFraction * widthPixels,
    LINE_WIDTH_PIXELS,
  );
  return { pattern, line, edgeColumn, widthPixels, backgroundLevel };
}
