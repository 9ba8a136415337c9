/** Row-major 8-bit gray levels. */
export interface GrayImage {
  width: number;
  height: number;
  pixels: Uint8Array;
}

export function createGrayImage(width: number, height: number): GrayImage {
  return { width, height, pixels: new Uint8Array(width * height) };
}

/** Returns a view of the row, not a copy. */
export function getRow(image: GrayImage, rowIndex: number): Uint8Array {
  const start = rowIndex * image.width;
  return image.pixels.subarray(start, start + image.width);
}
