import CRC32 from 'crc-32';
import { Deflate, Z_RLE } from 'pako';

import type { SlicedTask } from '@utils/TimeSlicing';

import { getRow, type GrayImage } from './GrayImage';

const SIGNATURE = Uint8Array.of(0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a);
const HEADER_SIZE_BYTES = 13;
const BIT_DEPTH = 8;

/** A chunk is its data's length, its type, the data, and a CRC of the last two. */
function createChunk(type: string, data: Uint8Array): Uint8Array {
  const chunk = new Uint8Array(data.length + 12);
  const view = new DataView(chunk.buffer);
  view.setUint32(0, data.length);
  chunk.set(
    Array.from(type, character => character.charCodeAt(0)),
    4,
  );
  chunk.set(data, 8);
  view.setInt32(chunk.length - 4, CRC32.buf(chunk.subarray(4, -4)));
  return chunk;
}

/** The fields left at zero select grayscale without interlacing. */
function createHeaderChunk({ width, height }: GrayImage): Uint8Array {
  const header = new DataView(new ArrayBuffer(HEADER_SIZE_BYTES));
  header.setUint32(0, width);
  header.setUint32(4, height);
  header.setUint8(8, BIT_DEPTH);
  return createChunk('IHDR', new Uint8Array(header.buffer));
}

/** Returns the PNG file as consecutive parts of at most 64 kB of data each. */
export function* encodePng(image: GrayImage): SlicedTask<Uint8Array[]> {
  const parts = [SIGNATURE, createHeaderChunk(image)];
  // Charts repeat only in runs of one level; a full match search is slower.
  const deflater = new Deflate({ strategy: Z_RLE, chunkSize: 65536 });
  deflater.onData = data => parts.push(createChunk('IDAT', data));

  // The first byte of a scanline is its filter type; 0 is no filter.
  const scanline = new Uint8Array(1 + image.width);
  for (let rowIndex = 0; rowIndex < image.height; rowIndex++) {
    scanline.set(getRow(image, rowIndex), 1);
    deflater.push(scanline, rowIndex === image.height - 1);
    yield;
  }
  return [...parts, createChunk('IEND', new Uint8Array(0))];
}
