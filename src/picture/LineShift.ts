'worklet';

import type { AlignmentSegment, Corrections } from '@appTypes/FaxImage';
import { LINE_WIDTH_PIXELS } from '@utils/FaxFormat';
import { wrapUnsigned } from '@utils/Numbers';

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

/**
 * Returns the raw column shown at the left edge of a line. The shift is a whole
 * number of pixels because interpolation would blur one-pixel isobars.
 */
export function getLineShift(
  options: Corrections & { alignment: AlignmentSegment[] },
  lineIndex: number,
): number {
  const shift =
    getAlignmentShift(options.alignment, lineIndex) +
    options.startColumn +
    (lineIndex * options.slantPerKLines) / 1000;
  return wrapUnsigned(Math.round(shift), LINE_WIDTH_PIXELS);
}
