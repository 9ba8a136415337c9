import { LINE_WIDTH_PIXELS } from '@utils/FaxFormat';

import {
  drawLineChart,
  drawPicture,
  drawSatellitePicture,
} from '../../test/signal/Pictures';
import { createRandom } from '../../test/signal/Random';
import { receiveSegments, summarizeCharts } from '../../test/signal/Reception';
import {
  createBroadcast,
  createDeadAir,
  createPhasing,
  createPictureSegment,
  createSteadyTone,
  type Picture,
  type Segment,
} from '../../test/signal/Segments';

const chart = drawLineChart(6);

function isInMargin(column: number, widthPixels: number): boolean {
  return Math.min(column, LINE_WIDTH_PIXELS - 1 - column) < widthPixels / 2;
}

function drawHatching(periodPixels: number, marginPixels: number): Picture {
  return drawPicture(24, column =>
    isInMargin(column, marginPixels) || column % periodPixels < periodPixels / 2
      ? 255
      : 0,
  );
}

/** Characters with a stem at a fixed pitch and random strokes beside it. */
function drawText(pitchPixels: number): Picture {
  const random = createRandom(1);
  return drawPicture(24, (column, lineIndex) => {
    const position = column % pitchPixels;
    const isInk =
      position < 2 ||
      (position < pitchPixels - 2 && random.nextUniform() < 0.3);
    return isInk && lineIndex % 12 < 9 && !isInMargin(column, 80) ? 0 : 255;
  });
}

function createTeleprinter(baud: number, shiftHz: number): Segment {
  const random = createRandom(baud);
  const bits = Array.from({ length: 20 * baud }, () =>
    Math.round(random.nextUniform()),
  );
  return {
    durationSeconds: 20,
    getBrightness: seconds =>
      0.5 + ((bits[Math.floor(seconds * baud)] - 0.5) * shiftHz) / 800,
  };
}

describe.each<[string, Picture]>([
  ['hatching of 12 pixels across the whole line', drawHatching(12, 0)],
  ['hatching of 8 pixels across the whole line', drawHatching(8, 0)],
  ['hatching at the start tone rate inside a margin', drawHatching(12.06, 70)],
  ['hatching at the stop tone rate inside a margin', drawHatching(8.04, 70)],
  ['text with a pitch of 12 pixels', drawText(12)],
  ['text with a pitch of 8 pixels', drawText(8)],
  [
    'a thick frame',
    drawPicture(16, column => (isInMargin(column, 90) ? 255 : 0)),
  ],
  [
    'a dark satellite picture with a white margin',
    drawSatellitePicture(40).map(line =>
      line.map((level, column) => (isInMargin(column, 90) ? 255 : level / 4)),
    ),
  ],
])('%s', (_name, content) => {
  const picture = [...chart, ...content, ...chart];

  test('does not start a chart', () => {
    const { states } = receiveSegments([createPictureSegment(picture)], {
      snrDb: 25,
    });

    expect(states).toEqual(['listening', 'idle']);
  });

  test('does not end a chart', () => {
    const result = receiveSegments(createBroadcast(picture, createPhasing(8)), {
      snrDb: 25,
    });

    expect(summarizeCharts(result)).toEqual([
      { endReason: 'stopTone', lineCount: picture.length },
    ]);
  });
});

test.each<[string, Segment]>([
  ['noise', createDeadAir(120)],
  ['a bare carrier', createSteadyTone(1900, 20)],
  ['a 50 baud teleprinter', createTeleprinter(50, 450)],
  ['a 100 baud teleprinter', createTeleprinter(100, 170)],
  ['a 600 baud modem', createTeleprinter(600, 850)],
])('%s does not start a chart', (_name, segment) => {
  expect(receiveSegments([segment], { snrDb: 15 }).states).toEqual([
    'listening',
    'idle',
  ]);
});
