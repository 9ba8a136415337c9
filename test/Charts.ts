import { PNG } from 'pngjs';

import type { FaxImage } from '@appTypes/FaxImage';
import { LineBuffer } from '@picture/LineBuffer';
import type { Chart } from '@services/library/Chart';
import type { Services } from '@services/Services';

import { drawPicture } from './signal/Pictures';
import type { Picture } from './signal/Segments';

/** A picture in which any shift or flip changes most pixels. */
export function drawPattern(lineCount: number): Picture {
  return drawPicture(
    lineCount,
    (column, lineIndex) => (7 * column + 31 * lineIndex + (column >> 8)) % 256,
  );
}

export function createLineBuffer(picture: Picture): LineBuffer {
  const lines = new LineBuffer();
  picture.forEach(line => lines.appendLine(line));
  return lines;
}

/** Concatenates rows into a string, which Jest compares far faster than arrays. */
export function serializePixels(rows: Uint8Array[]): string {
  return Buffer.concat(rows).toString('base64');
}

export function getRawLines(chart: Chart): Picture {
  return Array.from({ length: chart.state.lineCount }, (_, lineIndex) =>
    chart.lines.getLine(lineIndex),
  );
}

/** Decodes with an independent library, which also verifies the checksums. */
export function decodePng(bytes: Uint8Array) {
  const { width, height, data } = PNG.sync.read(Buffer.from(bytes));
  const pixels = new Uint8Array(width * height).map(
    (_, index) => data[4 * index],
  );
  return { width, height, pixels };
}

/** Returns a chart that is still arriving. */
export function beginChart(
  { library }: Services,
  picture: Picture,
  details: Partial<FaxImage> = {},
): Chart {
  const chart = library.beginChart(details);
  picture.forEach(line => library.appendLine(chart, line));
  return chart;
}

/** Receives a chart to its stop tone, with auto save on. */
export async function receiveChart(
  services: Services,
  picture = drawPattern(24),
  details: Partial<FaxImage> = {},
): Promise<Chart> {
  const chart = beginChart(services, picture, details);
  const end = {
    endReason: details.endReason ?? 'stopTone',
    lineCount: picture.length,
  };
  await services.library.finishChart(chart, end, true);
  return chart;
}
