import type { SlicedTask } from '@utils/TimeSlicing';

import { createGrayImage, getRow, type GrayImage } from './GrayImage';

/** 1809 pixels become 302, enough for a 96 pt thumbnail on a 3x screen. */
const BLOCK_SIZE_PIXELS = 6;

/** Fills `targetRow` with the block means of the source rows from `top`. */
function averageBlocks(source: GrayImage, top: number, targetRow: Uint8Array) {
  const { width, height, pixels } = source;
  const bottom = Math.min(top + BLOCK_SIZE_PIXELS, height);
  for (let blockIndex = 0; blockIndex < targetRow.length; blockIndex++) {
    const left = blockIndex * BLOCK_SIZE_PIXELS;
    const right = Math.min(left + BLOCK_SIZE_PIXELS, width);
    let sum = 0;
    for (let rowIndex = top; rowIndex < bottom; rowIndex++) {
      const end = rowIndex * width + right;
      for (let index = rowIndex * width + left; index < end; index++) {
        sum += pixels[index];
      }
    }
    targetRow[blockIndex] = sum / ((bottom - top) * (right - left));
  }
}

export function* createThumbnail(source: GrayImage): SlicedTask<GrayImage> {
  const thumbnail = createGrayImage(
    Math.ceil(source.width / BLOCK_SIZE_PIXELS),
    Math.ceil(source.height / BLOCK_SIZE_PIXELS),
  );
  for (let rowIndex = 0; rowIndex < thumbnail.height; rowIndex++) {
    const top = rowIndex * BLOCK_SIZE_PIXELS;
    averageBlocks(source, top, getRow(thumbnail, rowIndex));
    yield;
  }
  return thumbnail;
}
