import { measurePictureError } from '../../test/signal/PictureError';
import { drawLineChart } from '../../test/signal/Pictures';
import {
  getMeanGrayLevel,
  receiveSegments,
  summarizeCharts,
} from '../../test/signal/Reception';
import {
  createPictureSegment,
  createStartTone,
  createSteadyTone,
  createStopTone,
} from '../../test/signal/Segments';

const decoder = { mode: 'manual' } as const;

test('gives 20 lines for 10 s of audio', () => {
  const result = receiveSegments([createSteadyTone(1500, 10)], { decoder });

  expect(summarizeCharts(result)).toEqual([
    { endReason: 'interrupted', lineCount: 20 },
  ]);
});

test.each([
  [1300, 0],
  [1500, 0],
  [1700, 64],
  [1900, 127.5],
  [2300, 255],
  [2450, 255],
])('maps a steady %d Hz to gray level %d', (frequencyHz, grayLevel) => {
  const { charts } = receiveSegments([createSteadyTone(frequencyHz, 10)], {
    decoder,
  });

  expect(Math.abs(getMeanGrayLevel(charts[0].lines) - grayLevel)).toBeLessThan(
    1,
  );
});

test('ignores start and stop tones', () => {
  const { states } = receiveSegments([createStartTone(), createStopTone()], {
    decoder,
  });

  expect(states).toEqual(['receiving', 'idle']);
});

test('samples lines at the given clock error', () => {
  const picture = drawLineChart(30);

  const { charts } = receiveSegments([createPictureSegment(picture)], {
    clockErrorPpm: 250,
    decoder: { ...decoder, clockErrorPpm: 250 },
  });

  expect(measurePictureError(charts[0].rawLines, picture)).toBeLessThan(0.05);
});
