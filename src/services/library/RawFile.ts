import type { FileStore } from '@appTypes/Device';
import type { FaxImage } from '@appTypes/FaxImage';
import { LineBuffer, STRIP_LINE_COUNT } from '@picture/LineBuffer';
import { LINE_WIDTH_PIXELS, MAX_LINE_COUNT } from '@utils/FaxFormat';

import type { Chart } from './Chart';

/** Ignores a partial last line, which an interrupted write can leave. */
export async function countStoredLines(
  fileStore: FileStore,
  record: FaxImage,
): Promise<number> {
  const sizeBytes = await fileStore.getFileSize(record.rawFileUri);
  return Math.min(Math.floor(sizeBytes / LINE_WIDTH_PIXELS), MAX_LINE_COUNT);
}

/** Writes at explicit offsets, so that a retry overwrites a partial write. */
export async function writePendingLines(
  fileStore: FileStore,
  chart: Chart,
): Promise<void> {
  while (chart.storedLineCount < chart.state.lineCount) {
    const firstLine = chart.storedLineCount;
    const firstRow = firstLine % STRIP_LINE_COUNT;
    const rowCount = Math.min(
      STRIP_LINE_COUNT - firstRow,
      chart.state.lineCount - firstLine,
    );
    const bytes = chart.lines
      .getStrip(Math.floor(firstLine / STRIP_LINE_COUNT))
      .subarray(
        firstRow * LINE_WIDTH_PIXELS,
        (firstRow + rowCount) * LINE_WIDTH_PIXELS,
      );
    const offset = firstLine * LINE_WIDTH_PIXELS;
    await fileStore.writeBytes(chart.state.rawFileUri, bytes, offset);
    chart.storedLineCount += rowCount;
  }
}

/** Reads one strip at a time. A truncated file gives the lines it still has. */
export async function readLines(
  fileStore: FileStore,
  record: FaxImage,
): Promise<LineBuffer> {
  const storedLineCount = await countStoredLines(fileStore, record);
  const lineCount = Math.min(record.lineCount, storedLineCount);
  const lines = new LineBuffer();
  while (lines.lineCount < lineCount) {
    const rowCount = Math.min(STRIP_LINE_COUNT, lineCount - lines.lineCount);
    const bytes = await fileStore.readBytes(
      record.rawFileUri,
      lines.lineCount * LINE_WIDTH_PIXELS,
      rowCount * LINE_WIDTH_PIXELS,
    );
    for (let rowIndex = 0; rowIndex < rowCount; rowIndex++) {
      const start = rowIndex * LINE_WIDTH_PIXELS;
      lines.appendLine(bytes.subarray(start, start + LINE_WIDTH_PIXELS));
    }
  }
  return lines;
}
