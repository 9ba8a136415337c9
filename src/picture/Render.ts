import type { RenderOptions } from '@appTypes/FaxImage';
import { LINE_WIDTH_PIXELS, MAX_GRAY_LEVEL } from '@utils/FaxFormat';
import type { SlicedTask } from '@utils/TimeSlicing';

import { createGrayImage, getRow, type GrayImage } from './GrayImage';
import type { LineBuffer } from './LineBuffer';
import { getLineShift } from './LineShift';
import { rotateImage } from './Rotation';
import { shiftLine } from './ShiftLine';

export const DEFAULT_RENDER_OPTIONS: RenderOptions = {
  alignment: [],
  startColumn: 0,
  slantPerKLines: 0,
  bwEnabled: false,
  bwThreshold: 128,
  inverted: false,
  rotationDegrees: 0,
};

/** Returns the displayed gray level for each raw gray level. */
function createLevelTable(options: RenderOptions): Uint8Array {
  return new Uint8Array(MAX_GRAY_LEVEL + 1).map((_, rawLevel) => {
    const level = options.inverted ? MAX_GRAY_LEVEL - rawLevel : rawLevel;
    if (options.bwEnabled) {
      return level >= options.bwThreshold ? MAX_GRAY_LEVEL : 0;
    }
    return level;
  });
}

function mapLevels(row: Uint8Array, levelTable: Uint8Array): void {
  const columnCount = row.length;
  for (let column = 0; column < columnCount; column++) {
    row[column] = levelTable[row[column]];
  }
}

/** Renders the first `lineCount` raw lines as the app shows them. */
export function* renderChart(
  lines: LineBuffer,
  lineCount: number,
  options: RenderOptions,
): SlicedTask<GrayImage> {
  const image = createGrayImage(LINE_WIDTH_PIXELS, lineCount);
  const levelTable = createLevelTable(options);
  for (let lineIndex = 0; lineIndex < lineCount; lineIndex++) {
    const shift = getLineShift(options, lineIndex);
    const row = getRow(image, lineIndex);
    row.set(shiftLine(lines.getLine(lineIndex), shift));
    if (options.bwEnabled || options.inverted) {
      mapLevels(row, levelTable);
    }
    yield;
  }
  return yield* rotateImage(image, options.rotationDegrees);
}
