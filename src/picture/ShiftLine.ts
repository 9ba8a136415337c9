'worklet';

import { wrapUnsigned } from '@utils/Numbers';

/** Returns a copy of the line that starts at the column nearest `shiftPixels`. */
export function shiftLine(pixels: Uint8Array, shiftPixels: number): Uint8Array {
  const shift = wrapUnsigned(Math.round(shiftPixels), pixels.length);
  const shifted = new Uint8Array(pixels.length);
  shifted.set(pixels.subarray(shift));
  shifted.set(pixels.subarray(0, shift), pixels.length - shift);
  return shifted;
}
