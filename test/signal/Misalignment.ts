import { LINE_WIDTH_PIXELS } from '@utils/FaxFormat';
import { wrapSigned, wrapUnsigned } from '@utils/Numbers';

import { drawPicture } from './Pictures';
import { createRandom } from './Random';
import type { Picture } from './Segments';

/** Returns the pixels by which a line is displaced to the right. */
export type GetShift = (lineIndex: number) => number;

export function displacePicture(picture: Picture, getShift: GetShift): Picture {
  const width = LINE_WIDTH_PIXELS;
  return picture.map((line, lineIndex) => {
    const offset = wrapUnsigned(-getShift(lineIndex), width);
    const whole = Math.floor(offset);
    const fraction = offset - whole;
    return line.map(
      (_pixel, column) =>
        (1 - fraction) * line[(column + whole) % width] +
        fraction * line[(column + whole + 1) % width],
    );
  });
}

/** Adds uniform noise of ±`amplitude` gray levels. */
export function addPixelNoise(picture: Picture, amplitude: number): Picture {
  const { nextUniform } = createRandom(1);
  return picture.map(
    line =>
      new Uint8Array(
        new Uint8ClampedArray(line).map(
          level => level + nextUniform(-amplitude, amplitude),
        ),
      ),
  );
}

/** Returns the largest circular difference between two shifts over the lines. */
export function getMaxShiftError(
  lineCount: number,
  getActual: GetShift,
  getExpected: GetShift,
): number {
  const errors = Array.from({ length: lineCount }, (_line, lineIndex) =>
    wrapSigned(
      getActual(lineIndex) - getExpected(lineIndex),
      LINE_WIDTH_PIXELS,
    ),
  );
  return Math.max(...errors.map(Math.abs));
}

/** Draws antialiased black strokes on white, given their centers in each line. */
export function drawStrokes(
  lineCount: number,
  getCenters: (lineIndex: number) => number[],
): Picture {
  return Array.from({ length: lineCount }, (_line, lineIndex) => {
    const line = new Uint8ClampedArray(LINE_WIDTH_PIXELS).fill(255);
    for (const center of getCenters(lineIndex)) {
      for (let column = Math.ceil(center - 2); column < center + 2; column++) {
        line[column] -= 255 * (2 - Math.abs(column - center));
      }
    }
    return new Uint8Array(line);
  });
}

/** Replaces 40 pixels at both ends of each line with `grayLevel`. */
export function setMargin(picture: Picture, grayLevel: number): Picture {
  return picture.map(line =>
    line.slice().fill(grayLevel, 0, 40).fill(grayLevel, -40),
  );
}

export const TEXT_ROW_PITCH_LINES = 48;

/** Draws a row of 30 random monospaced glyphs, 24 lines tall, at each start column. */
export function drawTextPage(startColumns: number[]): Picture {
  const random = createRandom(1);
  // A glyph is a bit mask of 4 × 3 cells whose first cell is always inked.
  const rows = startColumns.map(() =>
    Array.from({ length: 30 }, () => random.nextUniform(0, 4096) | 1),
  );
  return drawPicture(
    rows.length * TEXT_ROW_PITCH_LINES,
    (column, lineIndex) => {
      const rowIndex = (lineIndex / TEXT_ROW_PITCH_LINES) | 0;
      const x = column - startColumns[rowIndex];
      const y = lineIndex % TEXT_ROW_PITCH_LINES;
      if (x < 0 || x >= 30 * 36 || x % 36 >= 24 || y >= 24) {
        return 255;
      }
      const cellIndex = 4 * (y >> 3) + (((x % 36) / 6) | 0);
      return (rows[rowIndex][(x / 36) | 0] >> cellIndex) & 1 ? 0 : 255;
    },
  );
}
