import { LINE_WIDTH_PIXELS } from '@utils/FaxFormat';
import { clamp, wrapSigned } from '@utils/Numbers';

import { createRandom } from './Random';
import type { Picture } from './Segments';

const MARGIN_PIXELS = 30;
const MERIDIAN_SPACING_PIXELS = 293;

export function drawPicture(
  lineCount: number,
  getGrayLevel: (column: number, lineIndex: number) => number,
): Picture {
  return Array.from({ length: lineCount }, (_line, lineIndex) =>
    new Uint8Array(LINE_WIDTH_PIXELS).map((_pixel, column) =>
      clamp(Math.round(getGrayLevel(column, lineIndex)), 0, 255),
    ),
  );
}

/** Returns a smooth random field with values of about -1 to 1. */
function createField(seed: number, wavelengthsPixels: number[]) {
  const random = createRandom(seed);
  const waves = wavelengthsPixels.map(wavelength => {
    const direction = random.nextUniform(0, 2 * Math.PI);
    return {
      columnRate: (2 * Math.PI * Math.cos(direction)) / wavelength,
      lineRate: (2 * Math.PI * Math.sin(direction)) / wavelength,
      phase: random.nextUniform(0, 2 * Math.PI),
    };
  });
  return (column: number, lineIndex: number) => {
    let sum = 0;
    for (const { columnRate, lineRate, phase } of waves) {
      sum += Math.sin(column * columnRate + lineIndex * lineRate + phase);
    }
    return sum / Math.sqrt(2 * waves.length);
  };
}

/** Contours and vertical meridians on white, with a black margin. */
export function drawLineChart(lineCount: number, seed = 1): Picture {
  const getPressure = createField(seed, [900, 610, 430, 290]);
  return drawPicture(lineCount, (column, lineIndex) => {
    const isMargin =
      column < MARGIN_PIXELS || column >= LINE_WIDTH_PIXELS - MARGIN_PIXELS;
    const isMeridian = column % MERIDIAN_SPACING_PIXELS < 3;
    const isContour =
      Math.abs(wrapSigned(5 * getPressure(column, lineIndex), 1)) < 0.06;
    return isMargin || isMeridian || isContour ? 0 : 255;
  });
}

/** Cloud-like continuous grays. */
export function drawSatellitePicture(lineCount: number, seed = 1): Picture {
  const getCloud = createField(seed, [700, 410, 230, 130, 70, 37, 19]);
  return drawPicture(
    lineCount,
    (column, lineIndex) => 120 + 100 * getCloud(column, lineIndex),
  );
}
