import type { ToneSensitivity } from '@appTypes/Pipeline';
import { BLACK_HZ } from '@utils/FaxFormat';

import { drawLineChart } from '../../test/signal/Pictures';
import {
  RECEPTION_RATE_HZ,
  type ReceptionOptions,
  receiveSegments,
  summarizeCharts,
} from '../../test/signal/Reception';
import {
  createDeadAir,
  createPhasing,
  createPictureSegment,
  createSquareWave,
  createStartTone,
  createSteadyTone,
  createStopTone,
  type Segment,
} from '../../test/signal/Segments';

const picture = createPictureSegment(drawLineChart(10));

function startsPhasing(tone: Segment, options: ReceptionOptions = {}): boolean {
  const segments = [createDeadAir(1), tone, createDeadAir(2)];
  return receiveSegments(segments, { snrDb: 20, ...options }).states.includes(
    'phasing',
  );
}

function receiveChartEndingIn(tone: Segment) {
  const segments = [
    createStartTone(),
    createPhasing(10),
    picture,
    tone,
    createSteadyTone(BLACK_HZ, 3),
  ];
  return summarizeCharts(receiveSegments(segments, { snrDb: 20 }));
}

describe.each<[ToneSensitivity, number]>([
  ['low', 5],
  ['normal', 3],
  ['high', 2],
])('at %s sensitivity', (toneSensitivity, seconds) => {
  const options = { decoder: { toneSensitivity } };

  test(`a start tone of ${seconds} s starts phasing`, () => {
    expect(startsPhasing(createStartTone(seconds), options)).toBe(true);
  });

  test('a start tone that is 20% shorter does not', () => {
    expect(startsPhasing(createStartTone(0.8 * seconds), options)).toBe(false);
  });
});

test('a start tone with a short fade passes at low sensitivity', () => {
  const isStarted = startsPhasing(createStartTone(), {
    decoder: { toneSensitivity: 'low' },
    disturbAudio: samples =>
      samples.fill(0, 2 * RECEPTION_RATE_HZ, 2.8 * RECEPTION_RATE_HZ),
  });

  expect(isStarted).toBe(true);
});

test.each([-300, 0, 300])(
  'a start tone is found at 0 dB SNR, mistuned by %d Hz',
  offsetHz => {
    expect(startsPhasing(createStartTone(), { snrDb: 0, offsetHz })).toBe(true);
  },
);

test.each([297, 303])('a start tone of %d Hz is accepted', rateHz => {
  expect(startsPhasing(createSquareWave(rateHz, 5))).toBe(true);
});

test.each([100, 150, 280, 450, 675])(
  'a square wave of %d Hz is not a start tone',
  rateHz => {
    expect(startsPhasing(createSquareWave(rateHz, 5))).toBe(false);
  },
);

test('a stop tone of 3 s ends the chart and stays out of it', () => {
  expect(receiveChartEndingIn(createStopTone(3))).toEqual([
    { endReason: 'stopTone', lineCount: 10 },
  ]);
});

test('a stop tone of 2 s does not end the chart', () => {
  expect(receiveChartEndingIn(createStopTone(2))).toMatchObject([
    { endReason: 'interrupted' },
  ]);
});

test('a stop tone that is 1% off frequency ends the chart', () => {
  expect(receiveChartEndingIn(createSquareWave(445.5, 5))).toEqual([
    { endReason: 'stopTone', lineCount: 10 },
  ]);
});
