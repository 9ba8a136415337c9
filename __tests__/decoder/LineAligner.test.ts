import fc from 'fast-check';

import type { AlignmentSegment } from '@appTypes/FaxImage';
import { createLineAligner } from '@decoder/alignment/LineAligner';
import { getAlignmentShift } from '@picture/LineShift';
import { LINE_WIDTH_PIXELS, PIXEL_RATE_HZ } from '@utils/FaxFormat';

import { blurPicture } from '../../test/signal/Legibility';
import {
  addPixelNoise,
  displacePicture,
  drawStrokes,
  drawTextPage,
  getMaxShiftError,
  setMargin,
  TEXT_ROW_PITCH_LINES,
  type GetShift,
} from '../../test/signal/Misalignment';
import {
  drawLineChart,
  drawSatellitePicture,
} from '../../test/signal/Pictures';
import { createRandom } from '../../test/signal/Random';
import type { Picture } from '../../test/signal/Segments';

const BUFFER_PIXELS = 0.1 * PIXEL_RATE_HZ;
const MERIDIAN_COLUMNS = [200, 410, 640, 900, 1130, 1390];
const longChart = addPixelNoise(drawLineChart(1200), 80);
const chart = longChart.slice(0, 240);
const blankPage = drawStrokes(240, () => []);

function alignPicture(
  picture: Picture,
  isPhased: boolean,
): AlignmentSegment[][] {
  const aligner = createLineAligner(isPhased);
  return picture
    .map(line => aligner.addLine(line))
    .filter(alignment => alignment !== null);
}

/** Displaces `picture` and returns the largest error that its alignment leaves. */
function getResidualPixels(
  picture: Picture,
  getShift: GetShift,
  { isPhased = true } = {},
): number {
  const alignment =
    alignPicture(displacePicture(picture, getShift), isPhased).pop() ?? [];
  return getMaxShiftError(
    picture.length,
    lineIndex => getAlignmentShift(alignment, lineIndex),
    getShift,
  );
}

function createSlant(clockErrorPpm: number): GetShift {
  return lineIndex => (lineIndex * LINE_WIDTH_PIXELS * clockErrorPpm) / 1e6;
}

function createJump(firstLine: number, lostPixels: number): GetShift {
  return lineIndex => (lineIndex >= firstLine ? -lostPixels : 0);
}

function combineShifts(...shifts: GetShift[]): GetShift {
  return lineIndex =>
    shifts.reduce((sum, getShift) => sum + getShift(lineIndex), 0);
}

function drawMeridians(getSlope: (column: number) => number): Picture {
  return drawStrokes(400, lineIndex =>
    MERIDIAN_COLUMNS.map(column => column + getSlope(column) * lineIndex),
  );
}

describe('slant', () => {
  test.each([-300, 45])('of %d ppm is removed without phasing', ppm => {
    expect(
      getResidualPixels(longChart, createSlant(ppm), { isPhased: false }),
    ).toBeLessThan(1);
  });

  test.each([-30, 2])('of %d ppm that phasing left is removed', ppm => {
    expect(getResidualPixels(longChart, createSlant(ppm))).toBeLessThan(1);
  });

  test('seen only in the first 200 lines of 1000 is withdrawn', () => {
    const picture = drawStrokes(1000, lineIndex =>
      lineIndex < 200 ? [500, 900].map(column => column + 0.1 * lineIndex) : [],
    );
    const slants = alignPicture(picture, false).map(([segment]) =>
      Math.round(segment.slantPerKLines),
    );
    expect(slants).toEqual([100, 0]);
  });

  test('is not mistaken for small jumps in slow fading', () => {
    const fading: GetShift = lineIndex =>
      Math.sin(lineIndex / 3) + Math.sin(lineIndex / 11);
    const picture = displacePicture(
      longChart.slice(0, 480),
      combineShifts(createSlant(35), fading),
    );
    expect(alignPicture(picture, true).pop()).toEqual([
      { firstLine: 0, offsetPixels: 0, slantPerKLines: expect.closeTo(63, -1) },
    ]);
  });

  test('is found from meridians where there is no margin', () => {
    expect(
      getResidualPixels(
        drawMeridians(() => 0),
        createSlant(120),
        { isPhased: false },
      ),
    ).toBeLessThan(1);
  });
});

describe('a straight picture gets no alignment', () => {
  test.each<[string, () => Picture]>([
    ['a line chart', () => chart],
    [
      'a lone slanted line',
      () => drawStrokes(400, lineIndex => [700 + 0.05 * lineIndex]),
    ],
    [
      'converging meridians',
      () => drawMeridians(column => (column - 850) / 3000),
    ],
    [
      'parallel sloping meridians inside a margin',
      () =>
        setMargin(
          drawMeridians(() => 0.05),
          0,
        ),
    ],
    [
      'a stroke that ends where another begins',
      () => drawStrokes(400, lineIndex => [lineIndex < 200 ? 900 : 500]),
    ],
    [
      'indented and outdented text',
      () => drawTextPage([400, 400, 400, 150, 150, 150, 290, 290]),
    ],
    ['a satellite picture', () => drawSatellitePicture(240)],
    ['noise', () => addPixelNoise(blankPage, 400)],
    ['blank paper', () => blankPage],
  ])('%s', (_name, drawTestPicture) => {
    const picture = drawTestPicture();
    expect(alignPicture(picture, true)).toEqual([]);
    expect(alignPicture(picture, false)).toEqual([]);
  });

  test('a chart whose lines alternate between two sky paths', () => {
    const random = createRandom(1);
    const isDelayed = chart.map(() => random.nextUniform() < 0.5);
    const picture = displacePicture(chart, lineIndex =>
      isDelayed[lineIndex >> 2] ? 3.6 : 0,
    );
    expect(alignPicture(picture, true)).toEqual([]);
  });
});

describe('a jump', () => {
  test('of any size is removed from its exact line', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 40, max: 180 }),
        fc.integer({ min: 3, max: LINE_WIDTH_PIXELS - 3 }),
        (firstLine, lostPixels) =>
          getResidualPixels(chart, createJump(firstLine, lostPixels)) < 1,
      ),
      { numRuns: 12, examples: [[100, 3]] },
    );
  });

  test('is told apart from another six lines later', () => {
    const jumps = combineShifts(
      createJump(100, BUFFER_PIXELS),
      createJump(106, BUFFER_PIXELS),
    );
    expect(getResidualPixels(chart, jumps)).toBeLessThan(1);
  });

  test('is found on blank paper from the black margin', () => {
    expect(
      getResidualPixels(
        setMargin(blankPage, 0),
        createJump(100, BUFFER_PIXELS),
      ),
    ).toBeLessThan(1);
  });

  test('is found from a soft margin bar alone within 36 lines', () => {
    const picture = blurPicture(setMargin(blankPage, 25));

    expect(
      getResidualPixels(
        picture,
        createJump(picture.length - 36, BUFFER_PIXELS),
      ),
    ).toBeLessThan(1);
  });

  test('is found after a fade that hides it', () => {
    const picture = displacePicture(chart, createJump(110, BUFFER_PIXELS));
    picture.splice(80, 60, ...addPixelNoise(blankPage.slice(0, 60), 400));
    const [alignment] = alignPicture(picture, true);
    expect(getAlignmentShift(alignment, 140)).toBeCloseTo(-BUFFER_PIXELS, 0);
  });

  test('is found in a chart with a white margin', () => {
    expect(
      getResidualPixels(setMargin(chart, 255), createJump(100, BUFFER_PIXELS)),
    ).toBeLessThan(1);
  });

  test('is found in a satellite picture', () => {
    expect(
      getResidualPixels(
        setMargin(drawSatellitePicture(160), 255),
        createJump(100, BUFFER_PIXELS),
      ),
    ).toBeLessThan(1);
  });

  test('is found when it precedes the first slant estimate', () => {
    const shifts = combineShifts(
      createSlant(200),
      createJump(40, BUFFER_PIXELS),
    );
    expect(
      getResidualPixels(longChart.slice(0, 400), shifts, { isPhased: false }),
    ).toBeLessThan(2);
  });

  test('is found between two rows of text if it wraps them', () => {
    const page = drawTextPage([150, 150, 150, 150, 150]);
    const firstLine = 3 * TEXT_ROW_PITCH_LINES;
    const picture = displacePicture(page, createJump(firstLine, BUFFER_PIXELS));
    const [alignment] = alignPicture(picture, true);
    expect(getAlignmentShift(alignment, firstLine)).toBeCloseTo(
      -BUFFER_PIXELS,
      0,
    );
  });

  test('moves the line clock back once, by the pixels lost', () => {
    const aligner = createLineAligner(true);
    displacePicture(chart, createJump(100, 1200)).forEach(line =>
      aligner.addLine(line),
    );
    expect(aligner.takeClockShift()).toBeCloseTo(-1200, 0);
    expect(aligner.takeClockShift()).toBe(0);
  });
});
