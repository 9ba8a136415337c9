import { createTuningTracker } from '@decoder/TuningTracker';
import { BLACK_HZ, WHITE_HZ } from '@utils/FaxFormat';

import {
  drawLineChart,
  drawSatellitePicture,
} from '../../test/signal/Pictures';
import { getMeanGrayLevel, receiveSegments } from '../../test/signal/Reception';
import {
  createBroadcast,
  createPhasing,
  createPictureSegment,
  type Picture,
  type Segment,
} from '../../test/signal/Segments';

/** 12 Hz of residual offset. */
const MAX_GRAY_LEVEL_ERROR = 4;
const satellitePicture = drawSatellitePicture(30);
const manualMode = { mode: 'manual' } as const;

function measureGrayLevelError(actual: Picture, expected: Picture): number {
  return Math.abs(
    getMeanGrayLevel(actual.slice(-10)) - getMeanGrayLevel(expected.slice(-10)),
  );
}

function addDrift(segment: Segment, hzPerSecond: number): Segment {
  return {
    ...segment,
    getBrightness: seconds =>
      (segment.getBrightness(seconds) ?? 0) +
      (hzPerSecond * seconds) / (WHITE_HZ - BLACK_HZ),
  };
}

function trackEstimates(estimatesHz: number[]): number {
  const tracker = createTuningTracker();
  estimatesHz.forEach(estimateHz => tracker.addEstimate(estimateHz, 'phasing'));
  return tracker.getOffsetHz();
}

test.each([-300, 300])(
  'removes an offset of %d Hz from a gray picture',
  offsetHz => {
    const { charts } = receiveSegments(
      createBroadcast(satellitePicture, createPhasing(20)),
      { offsetHz, snrDb: 25 },
    );

    expect(
      measureGrayLevelError(charts[0].lines, satellitePicture),
    ).toBeLessThan(MAX_GRAY_LEVEL_ERROR);
  },
);

test('reports that it corrects mistuning', () => {
  const { events } = receiveSegments([createPhasing(20)], { offsetHz: 150 });

  expect(events).toContainEqual({
    type: 'impairments',
    impairments: ['mistuning'],
  });
});

test('follows slow drift in manual mode', () => {
  const picture = drawLineChart(160);

  const { charts } = receiveSegments(
    [addDrift(createPictureSegment(picture), -1)],
    {
      offsetHz: -100,
      snrDb: 35,
      decoder: manualMode,
    },
  );

  expect(measureGrayLevelError(charts[0].lines, picture)).toBeLessThan(
    MAX_GRAY_LEVEL_ERROR,
  );
});

test('does not take a dark gray picture for mistuning', () => {
  const picture = satellitePicture.map(line =>
    line.map(level => 40 + level / 4),
  );

  const { charts } = receiveSegments([createPictureSegment(picture)], {
    snrDb: 25,
    decoder: manualMode,
  });

  expect(measureGrayLevelError(charts[0].lines, picture)).toBeLessThan(1);
});

test('ignores a burst of wrong estimates', () => {
  expect(trackEstimates([...Array(30).fill(80), ...Array(8).fill(-300)])).toBe(
    80,
  );
});

test('follows a turned dial within 12 estimates', () => {
  expect(trackEstimates([...Array(30).fill(200), ...Array(12).fill(0)])).toBe(
    0,
  );
});

test('never corrects by more than 500 Hz', () => {
  expect(trackEstimates(Array(30).fill(750))).toBe(500);
});
