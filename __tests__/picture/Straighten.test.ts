import type { AlignmentSegment } from '@appTypes/FaxImage';
import { LineBuffer } from '@picture/LineBuffer';
import { findStraightening } from '@picture/Straighten';
import { runInSlices } from '@utils/TimeSlicing';

import {
  addPixelNoise,
  displacePicture,
  drawStrokes,
  setMargin,
} from '../../test/signal/Misalignment';
import { drawLineChart } from '../../test/signal/Pictures';
import type { Picture } from '../../test/signal/Segments';

const chart = drawLineChart(400);
const blankPage = drawStrokes(400, () => []);

function straightenPicture(
  picture: Picture,
  alignment: AlignmentSegment[] = [],
) {
  const lines = new LineBuffer();
  picture.forEach(line => lines.appendLine(line));
  return runInSlices(findStraightening(lines, picture.length, alignment));
}

test.each([-990, -12.5, 164])(
  'finds a slant of %d in a noisy chart',
  async slantPerKLines => {
    const slanted = displacePicture(
      chart,
      lineIndex => (lineIndex * slantPerKLines) / 1000,
    );
    const corrections = await straightenPicture(addPixelNoise(slanted, 80));
    expect(corrections?.slantPerKLines).toBeCloseTo(slantPerKLines, 0);
  },
);

test.each([
  ['black', 0],
  ['white', 255],
])('puts the center of a %s margin at the edge', async (_name, grayLevel) => {
  const picture = displacePicture(setMargin(chart, grayLevel), () => 702);
  expect(await straightenPicture(picture)).toEqual({
    startColumn: 702,
    slantPerKLines: 0,
  });
});

test('adds nothing to an automatic alignment that is already right', async () => {
  const picture = displacePicture(chart, lineIndex => 500 + 0.2 * lineIndex);
  const alignment = [{ firstLine: 0, offsetPixels: 500, slantPerKLines: 200 }];
  expect(await straightenPicture(picture, alignment)).toEqual({
    startColumn: 0,
    slantPerKLines: 0,
  });
});

test.each<[string, Picture]>([
  ['no lines', []],
  ['20 lines', chart.slice(0, 20)],
  ['blank paper', blankPage],
  ['noise', addPixelNoise(blankPage, 400)],
  [
    'a lone slanted line',
    drawStrokes(400, lineIndex => [700 + 0.3 * lineIndex]),
  ],
])('returns null for %s', async (_name, picture) => {
  expect(await straightenPicture(picture)).toBeNull();
});
