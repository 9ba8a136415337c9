import { LINE_WIDTH_PIXELS } from '@utils/FaxFormat';
import { computeMean } from '@utils/Statistics';

import { drawPicture } from './Pictures';
import type { Picture } from './Segments';

/** Rows of 3 by 5 cells. The digits 0, 6 and 9 differ from 8 in one cell. */
const GLYPHS = [
  '### #.# #.# #.# ###',
  '.#. ##. .#. .#. ###',
  '### ..# ### #.. ###',
  '### ..# ### ..# ###',
  '#.# #.# ### ..# ..#',
  '### #.. ### ..# ###',
  '### #.. ### #.# ###',
  '### ..# ..# ..# ..#',
  '### #.# ### #.# ###',
  '### #.# ### ..# ###',
].map(glyph => glyph.split(' '));
const CELL_PIXELS = 3;
const DIGIT_PITCH_PIXELS = 45;
const DIGIT_LINE_COUNT = 5 * CELL_PIXELS;
export const DIGITS = '0123456789'.repeat(4);

function getGlyphGrayLevel(
  digit: number,
  column: number,
  lineIndex: number,
): number {
  const row = GLYPHS[digit][Math.floor(lineIndex / CELL_PIXELS)];
  return row[Math.floor(column / CELL_PIXELS) - 1] === '#' ? 0 : 255;
}

/** Draws `DIGITS` in one row, as small as the labels of a chart. */
export function drawDigits(): Picture {
  return drawPicture(DIGIT_LINE_COUNT, (column, lineIndex) => {
    const digit = Math.floor(column / DIGIT_PITCH_PIXELS) % GLYPHS.length;
    return getGlyphGrayLevel(digit, column % DIGIT_PITCH_PIXELS, lineIndex);
  });
}

/** Reads the row of `drawDigits` from the top of `lines`, by least squared error. */
export function readDigits(lines: Picture): string {
  return Array.from(DIGITS, (_digit, position) => {
    const startColumn = position * DIGIT_PITCH_PIXELS;
    const rows = lines
      .slice(0, DIGIT_LINE_COUNT)
      .map(line => [
        ...line.subarray(startColumn, startColumn + DIGIT_PITCH_PIXELS),
      ]);
    const errors = GLYPHS.map((_glyph, digit) =>
      computeMean(
        rows.flatMap((row, lineIndex) =>
          row.map(
            (pixel, column) =>
              (pixel - getGlyphGrayLevel(digit, column, lineIndex)) ** 2,
          ),
        ),
      ),
    );
    return errors.indexOf(Math.min(...errors));
  }).join('');
}

/** Draws sloping lines, `widthPixels` wide, on white paper. */
export function drawIsobars(
  lineCount: number,
  widthPixels: number,
  grayLevel = 0,
): Picture {
  const spacingPixels = LINE_WIDTH_PIXELS / 27;
  return drawPicture(lineCount, (column, lineIndex) =>
    (column + (lineIndex >> 1)) % spacingPixels < widthPixels ? grayLevel : 255,
  );
}

/** Softens the edges along each line, as a station's scanner does. */
export function blurPicture(picture: Picture): Picture {
  return drawPicture(picture.length, (column, lineIndex) => {
    const line = picture[lineIndex];
    const center = line[column];
    return (
      ((line[column - 1] ?? center) +
        2 * center +
        (line[column + 1] ?? center)) /
      4
    );
  });
}

/** Returns the mean of `actual` over the pixels where `expected` is `grayLevel`. */
export function measureGrayLevel(
  actual: Picture,
  expected: Picture,
  grayLevel: number,
): number {
  return computeMean(
    actual
      .slice(0, expected.length)
      .flatMap((line, lineIndex) =>
        [...line].filter(
          (_pixel, column) => expected[lineIndex][column] === grayLevel,
        ),
      ),
  );
}

/** Returns the largest bias of five gray levels between dark sea and bright cloud. */
export function measureGrayBias(actual: Picture, expected: Picture): number {
  return Math.max(
    ...[70, 100, 130, 160, 190].map(grayLevel =>
      Math.abs(measureGrayLevel(actual, expected, grayLevel) - grayLevel),
    ),
  );
}
