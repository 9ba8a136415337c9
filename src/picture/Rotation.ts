import type { RotationDegrees } from '@appTypes/FaxImage';
import type { SlicedTask } from '@utils/TimeSlicing';

import { createGrayImage, getRow, type GrayImage } from './GrayImage';

export interface Size {
  width: number;
  height: number;
}

export const NEXT_ROTATION = { 0: 90, 90: 180, 180: 270, 270: 0 } as const;

export function getRotatedSize(size: Size, degrees: RotationDegrees): Size {
  return degrees % 180 === 0
    ? { width: size.width, height: size.height }
    : { width: size.height, height: size.width };
}

/** Rotates clockwise. */
export function* rotateImage(
  source: GrayImage,
  degrees: RotationDegrees,
): SlicedTask<GrayImage> {
  if (degrees === 0) {
    return source;
  }
  const { width, height } = getRotatedSize(source, degrees);
  const target = createGrayImage(width, height);
  const targetPixels = target.pixels;
  // Target index of source pixel (0, 0), and its change per source column and row.
  const { origin, columnStep, rowStep } = {
    90: { origin: width - 1, columnStep: width, rowStep: -1 },
    180: { origin: width * height - 1, columnStep: -1, rowStep: -width },
    270: { origin: width * (height - 1), columnStep: -width, rowStep: 1 },
  }[degrees];

  const columnCount = source.width;
  for (let rowIndex = 0; rowIndex < source.height; rowIndex++) {
    const row = getRow(source, rowIndex);
    const rowOrigin = origin + rowIndex * rowStep;
    for (let column = 0; column < columnCount; column++) {
      targetPixels[rowOrigin + column * columnStep] = row[column];
    }
    yield;
  }
  return target;
}
