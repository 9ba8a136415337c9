'worklet';

import type { AlignmentSegment, Corrections } from '@appTypes/FaxImage';
import { LINE_WIDTH_PIXELS } from '@utils/FaxFormat';
import { wrapUnsigned } from '@utils/Numbers';

/** Just over a half, so that the shader's 32-bit floats round ties identically. */
const ROUNDING_BIAS_PIXELS = 0.50005;

/** Returns the automatic shift of a line, in fractional pixels. */
export function getAlignmentShift(
  alignment: AlignmentSegment[],
  lineIndex: number,
): number {
  for (let index = alignment.length - 1; index >= 0; index--) {
    const { firstLine, offsetPixels, slantPerKLines } = alignment[index];
    if (firstLine <= lineIndex) {
      return offsetPixels + ((lineIndex - firstLine) * slantPerKLines) / 1000;
    }
  }
  return 0;
}

/** Returns the total shift of a line, biased so that `Math.floor` rounds it. */
export function getUnroundedLineShift(
  alignment: AlignmentSegment[],
  corrections: Corrections,
  lineIndex: number,
): number {
  return (
    getAlignmentShift(alignment, lineIndex) +
    corrections.startColumn +
    (lineIndex * corrections.slantPerKLines) / 1000 +
    ROUNDING_BIAS_PIXELS
  );
}

/**
 * Returns the raw column shown at the left edge of a line. The shift is a whole
 * number of pixels because interpolation would blur one-pixel isobars.
 */
export function getLineShift(
  options: Corrections & { alignment: AlignmentSegment[] },
  lineIndex: number,
): number {
  const shift = getUnroundedLineShift(options.alignment, options, lineIndex);
  return wrapUnsigned(Math.floor(shift), LINE_WIDTH_PIXELS);
}
