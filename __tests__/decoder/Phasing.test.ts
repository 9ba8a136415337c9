import { LINE_WIDTH_PIXELS } from '@utils/FaxFormat';

import { dropSamples } from '../../test/signal/Disturbances';
import { measurePictureError } from '../../test/signal/PictureError';
import {
  drawLineChart,
  drawPicture,
  drawSatellitePicture,
} from '../../test/signal/Pictures';
import {
  RECEPTION_RATE_HZ,
  type ReceptionOptions,
  receiveSegments,
} from '../../test/signal/Reception';
import {
  createBroadcast,
  createDeadAir,
  createPhasing,
  createPictureSegment,
  createStartTone,
  createStopTone,
  type PhasingKind,
  type Picture,
  type Segment,
} from '../../test/signal/Segments';

const PHASING_KINDS: PhasingKind[] = [
  'whitePulse',
  'blackPulse',
  'halfAndHalf',
];
const chart = drawLineChart(24);

function addMargin(
  picture: Picture,
  widthPixels: number,
  grayLevel: number,
): Picture {
  return picture.map(line =>
    line
      .slice()
      .fill(grayLevel, 0, widthPixels / 2)
      .fill(grayLevel, LINE_WIDTH_PIXELS - widthPixels / 2),
  );
}

function receiveAfter(
  preamble: Segment[],
  picture: Picture,
  options?: ReceptionOptions,
) {
  return receiveSegments(
    [
      createDeadAir(1.3),
      ...preamble,
      createPictureSegment(picture),
      createStopTone(),
    ],
    options,
  );
}

/** An error below 0.15 needs the right first line and the edge within a pixel. */
function expectWholeAlignedChart(
  preamble: Segment[],
  picture = chart,
  options?: ReceptionOptions,
) {
  const { charts } = receiveAfter(preamble, picture, options);

  expect(charts.map(({ lines }) => lines.length)).toEqual([picture.length]);
  expect(measurePictureError(charts[0].rawLines, picture)).toBeLessThan(0.15);
}

test('a broadcast goes through listening, phasing and receiving', () => {
  const { states } = receiveSegments(createBroadcast(chart));

  expect(states).toEqual([
    'listening',
    'phasing',
    'receiving',
    'listening',
    'idle',
  ]);
});

test('receiving begins within 30 phasing lines', () => {
  const { states } = receiveSegments([createStartTone(), createPhasing(29)]);

  expect(states).toContain('receiving');
});

describe.each(PHASING_KINDS)('%s phasing', kind => {
  test('aligns the chart after a start tone', () => {
    expectWholeAlignedChart([createStartTone(), createPhasing(30, kind)]);
  });

  test('starts a chart without a start tone', () => {
    expectWholeAlignedChart([createPhasing(30, kind)]);
  });
});

test.each([8, 100])('%d phasing lines stay out of the picture', lineCount => {
  expectWholeAlignedChart([createStartTone(), createPhasing(lineCount)]);
});

test('the edge is the center of a pulse of another width', () => {
  const phasingLines = addMargin(
    drawPicture(20, () => 0),
    72,
    255,
  );

  expectWholeAlignedChart([
    createStartTone(),
    createPictureSegment(phasingLines),
  ]);
});

test('phasing continues after a fade of 10 s', () => {
  expectWholeAlignedChart(
    [
      createStartTone(),
      createPhasing(12),
      createDeadAir(10),
      createPhasing(12),
    ],
    chart,
    { snrDb: 30 },
  );
});

test.each([0.004, 0.1, 0.31])(
  'the edge is found again after %d s of phasing is lost',
  seconds => {
    expectWholeAlignedChart([createStartTone(), createPhasing(30)], chart, {
      disturbAudio: samples =>
        dropSamples(
          samples,
          15 * RECEPTION_RATE_HZ,
          Math.round(seconds * RECEPTION_RATE_HZ),
        ),
    });
  },
);

test.each<[string, PhasingKind, Picture]>([
  [
    'blank paper with a margin bar',
    'blackPulse',
    addMargin(
      drawPicture(20, () => 255),
      76,
      0,
    ),
  ],
  ['a margin as wide as the pulse', 'blackPulse', addMargin(chart, 90, 0)],
  [
    'a thick frame',
    'whitePulse',
    addMargin(
      drawPicture(12, () => 0),
      120,
      255,
    ),
  ],
  [
    'a dark satellite picture',
    'whitePulse',
    addMargin(
      drawSatellitePicture(20).map(line => line.map(level => level / 4)),
      90,
      255,
    ),
  ],
])(
  'a picture that begins with %s is not taken for %s phasing',
  (_name, kind, top) => {
    expectWholeAlignedChart(
      [createStartTone(), createPhasing(20, kind)],
      [...top, ...chart],
    );
  },
);

test('without a pulse, the chart starts after the start tone and needs alignment', () => {
  const { charts } = receiveAfter([createStartTone()], drawLineChart(40));

  expect(charts).toMatchObject([
    { needsAlignment: true, lines: { length: 40 } },
  ]);
});

test('a start tone with no station after it gives no chart', () => {
  const { states } = receiveSegments([createStartTone(), createDeadAir(50)], {
    snrDb: 15,
  });

  expect(states).toEqual(['listening', 'phasing', 'listening', 'idle']);
});
