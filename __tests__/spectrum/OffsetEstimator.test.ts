import type { SpectrumFrame } from '@appTypes/Spectrum';

import {
  analyzeAudio,
  analyzeSegments,
  measureMaxError,
  selectFramesFrom,
} from '../../test/signal/AnalyzeAudio';
import { createCabinEchoes } from '../../test/signal/Cabin';
import { createRandomKeying } from '../../test/signal/OtherTraffic';
import {
  drawLineChart,
  drawPicture,
  drawSatellitePicture,
} from '../../test/signal/Pictures';
import {
  createPhasing,
  createPictureSegment,
  createStartTone,
  createSteadyTone,
  createStopTone,
  type Segment,
} from '../../test/signal/Segments';
import { createTransmitter } from '../../test/signal/Transmitter';

const sampleRateHz = 11025;
const chartLines = drawLineChart(10, 2);
const chart = createPictureSegment(chartLines);
const satelliteLines = drawSatellitePicture(12);

function measureOffsetError(
  frames: SpectrumFrame[],
  expectedHz: number,
  startSeconds = 3,
): number {
  return measureMaxError(
    selectFramesFrom(frames, startSeconds),
    'offsetHz',
    expectedHz,
  );
}

function listOffsets(frames: SpectrumFrame[]): number[] {
  return frames.flatMap(frame => frame.offsetHz ?? []);
}

describe.each<[string, Segment]>([
  ['the start tone', createStartTone()],
  ['the stop tone', createStopTone()],
  ['white-pulse phasing', createPhasing(10, 'whitePulse')],
  ['black-pulse phasing', createPhasing(10, 'blackPulse')],
  ['half-and-half phasing', createPhasing(10, 'halfAndHalf')],
  ['a line chart', chart],
])('on %s', (_name, segment) => {
  test.each([-700, 400])('measures an offset of %i Hz within 3 s', offsetHz => {
    const frames = analyzeSegments([segment], { offsetHz, snrDb: 10 });

    expect(measureOffsetError(frames, offsetHz)).toBeLessThan(10);
  });

  test.each([0, -300])(
    'follows the dial from 300 to %i Hz within a second',
    offsetHz => {
      const transmitter = createTransmitter([segment], {
        sampleRateHz,
        snrDb: 10,
        offsetHz: 300,
      });
      const samples = new Float32Array(5 * sampleRateHz);
      samples.set(transmitter.readSamples(3 * sampleRateHz));
      transmitter.updateChannel({ offsetHz });
      samples.set(transmitter.readSamples(2 * sampleRateHz), 3 * sampleRateHz);

      expect(
        measureOffsetError(analyzeAudio(samples, sampleRateHz), offsetHz, 4),
      ).toBeLessThan(10);
    },
  );
});

test('measures the start tone and phasing within 3 Hz at 0 dB SNR', () => {
  const frames = analyzeSegments([createStartTone(2), createPhasing(10)], {
    offsetHz: -120,
    snrDb: 0,
  });

  expect(measureOffsetError(frames, -120, 1)).toBeLessThan(3);
});

test('does not take a shift of ±425 Hz for an offset', () => {
  const frames = analyzeSegments([createPhasing(10), chart], {
    deviationHz: 425,
    snrDb: 15,
  });

  expect(measureOffsetError(frames, 0)).toBeLessThan(10);
});

test.each([0, 128, 240])(
  'ignores a horizontal line of gray level %i',
  grayLevel => {
    const line = chartLines[9].map(level => Math.min(level, grayLevel));
    const frames = analyzeSegments(
      [createPictureSegment([...chartLines, line, ...chartLines.slice(6)])],
      { offsetHz: 200, snrDb: 20 },
    );

    expect(
      listOffsets(frames).filter(offsetHz => Math.abs(offsetHz - 200) > 10),
    ).toEqual([]);
  },
);

test.each([-60, 60])(
  'gives only the direction of %i Hz through cabin echo',
  offsetHz => {
    const segments = [createStartTone(1.5), createPhasing(6), chart];
    const frames = analyzeSegments(segments, {
      offsetHz,
      snrDb: 20,
      echoes: createCabinEchoes(2),
    });

    expect(new Set(listOffsets(frames).map(Math.sign))).toEqual(
      new Set([Math.sign(offsetHz)]),
    );
  },
);

test('holds the offset through blank paper', () => {
  const frames = analyzeSegments([chart, createSteadyTone(2300, 6)], {
    offsetHz: 90,
    snrDb: 10,
  });

  expect(measureOffsetError(frames, 90)).toBeLessThan(10);
});

test('withdraws the offset when a bare tone replaces the chart', () => {
  const frames = analyzeSegments([chart, createSteadyTone(2100, 3)], {
    snrDb: 10,
  });

  expect(listOffsets(selectFramesFrom(frames, 6.3))).toEqual([]);
});

test.each<[string, Segment]>([
  ['a bare tone', createSteadyTone(2200, 5)],
  ['a teleprinter', createRandomKeying([1575, 2425], 75, 8)],
  ['a satellite picture', createPictureSegment(satelliteLines)],
  [
    'a low-contrast gray picture',
    createPictureSegment(
      satelliteLines.map(line => line.map(level => 160 + level / 4)),
    ),
  ],
  [
    'flat gray with a black margin',
    createPictureSegment(drawPicture(12, column => (column < 90 ? 0 : 170))),
  ],
])('gives no offset for %s', (_name, segment) => {
  expect(listOffsets(analyzeSegments([segment], { snrDb: 20 }))).toEqual([]);
});
