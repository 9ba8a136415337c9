'worklet';

import { LINE_WIDTH_PIXELS, MAX_GRAY_LEVEL } from '@utils/FaxFormat';
import { computeMean } from '@utils/Statistics';

/** A divisor of the line width, and a tenth of a phasing pulse. */
export const CELL_PIXEL_COUNT = 9;
export const CELL_COUNT = LINE_WIDTH_PIXELS / CELL_PIXEL_COUNT;

/** A line reduced for the phasing search. Levels run from 0 to 1. */
export interface LineProfile {
  pixels: Uint8Array;
  cellLevels: Float32Array;
  meanLevel: number;
  /** Mean step between neighboring pixels: 0.05 at 20 dB SNR, 0.3 at 0 dB. */
  roughness: number;
}

export function measureRoughness(pixels: Uint8Array): number {
  const pixelCount = pixels.length;
  let stepSum = 0;
  for (let column = 1; column < pixelCount; column++) {
    const step = pixels[column] - pixels[column - 1];
    stepSum += step < 0 ? -step : step;
  }
  return stepSum / ((pixelCount - 1) * MAX_GRAY_LEVEL);
}

export function createLineProfile(pixels: Uint8Array): LineProfile {
  const cellLevels = new Float32Array(CELL_COUNT);
  for (let cell = 0; cell < CELL_COUNT; cell++) {
    const endColumn = (cell + 1) * CELL_PIXEL_COUNT;
    let pixelSum = 0;
    for (let column = cell * CELL_PIXEL_COUNT; column < endColumn; column++) {
      pixelSum += pixels[column];
    }
    cellLevels[cell] = pixelSum / (CELL_PIXEL_COUNT * MAX_GRAY_LEVEL);
  }
  return {
    pixels,
    cellLevels,
    meanLevel: computeMean(cellLevels),
    roughness: measureRoughness(pixels),
  };
}
