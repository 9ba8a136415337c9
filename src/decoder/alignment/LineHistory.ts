'worklet';

import { shiftLine } from './ShiftLine';
import { LINE_WIDTH_PIXELS } from '@utils/FaxFormat';

import { normalizeEdges } from './EdgeMatching';
import { findEdges, type Edges } from './Edges';

/** The most lines whose sum fits the 16 bits of `columnSums`. */
export const HISTORY_LINE_COUNT = 256;
const LINE_ENERGY_FLOOR = 1.5;
const PROFILE_ENERGY_FLOOR = 0.001;

/** The latest lines, with the alignment known so far applied. */
export interface LineHistory {
  addLine(pixels: Uint8Array, shiftPixels: number): void;
  /** Shifts the lines from `firstLine` on further by `shiftPixels`. */
  shiftLines(firstLine: number, shiftPixels: number): void;
  getLineEdges(lineIndex: number): Edges;
  /** Returns the edges of the column profile: the mean of [firstLine, endLine). */
  getProfileEdges(firstLine: number, endLine: number): Edges;
}

interface Entry {
  pixels: Uint8Array;
  shiftPixels: number;
  edges: Edges;
  /** The running sum of each column up to this line, modulo 65536. */
  columnSums: Uint16Array;
}

export function createLineHistory(): LineHistory {
  const entries: Entry[] = [];
  let lineCount = 0;

  function getEntry(lineIndex: number): Entry {
    return entries[lineIndex % HISTORY_LINE_COUNT];
  }

  function getSumsBefore(lineIndex: number): Uint16Array {
    return lineIndex === 0
      ? new Uint16Array(LINE_WIDTH_PIXELS)
      : getEntry(lineIndex - 1).columnSums;
  }

  function setLine(lineIndex: number, pixels: Uint8Array, shiftPixels: number) {
    const shifted = shiftLine(pixels, shiftPixels);
    const columnSums = getSumsBefore(lineIndex).slice();
    for (let column = shifted.length - 1; column >= 0; column--) {
      columnSums[column] += shifted[column];
    }
    entries[lineIndex % HISTORY_LINE_COUNT] = {
      pixels,
      shiftPixels,
      edges: normalizeEdges(findEdges(shifted), LINE_ENERGY_FLOOR),
      columnSums,
    };
  }

  return {
    addLine: (pixels, shiftPixels) => setLine(lineCount++, pixels, shiftPixels),
    shiftLines(firstLine, shiftPixels) {
      for (let lineIndex = firstLine; lineIndex < lineCount; lineIndex++) {
        const entry = getEntry(lineIndex);
        setLine(lineIndex, entry.pixels, entry.shiftPixels + shiftPixels);
      }
    },
    getLineEdges: lineIndex => getEntry(lineIndex).edges,
    getProfileEdges(firstLine, endLine) {
      const firstSums = getSumsBefore(firstLine);
      const endSums = getSumsBefore(endLine);
      const profile = new Float32Array(LINE_WIDTH_PIXELS);
      for (let column = profile.length - 1; column >= 0; column--) {
        const sum = (endSums[column] - firstSums[column]) & 0xffff;
        profile[column] = sum / (endLine - firstLine);
      }
      return normalizeEdges(findEdges(profile), PROFILE_ENERGY_FLOOR);
    },
  };
}
