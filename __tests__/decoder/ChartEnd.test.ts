import { createPipeline } from '@decoder/Pipeline';
import { WHITE_HZ } from '@utils/FaxFormat';

import { collectCharts } from '../../test/signal/DecodeAudio';
import { drawLineChart } from '../../test/signal/Pictures';
import { receiveSegments, summarizeCharts } from '../../test/signal/Reception';
import {
  createDeadAir,
  createPhasing,
  createPictureSegment,
  createStartTone,
  createSteadyTone,
  createStopTone,
  type Segment,
} from '../../test/signal/Segments';
import { createTransmitter } from '../../test/signal/Transmitter';

const picture = createPictureSegment(drawLineChart(20));
const unfinishedChart = [createStartTone(), createPhasing(10), picture];

function receiveCharts(segments: Segment[]) {
  return summarizeCharts(receiveSegments(segments, { snrDb: 25 }));
}

test.each([0, 12])(
  'the next start tone, %d s later, ends one chart and begins another',
  seconds => {
    expect(
      receiveCharts([
        ...unfinishedChart,
        createDeadAir(seconds),
        ...unfinishedChart,
        createStopTone(),
      ]),
    ).toEqual([
      { endReason: 'nextChart', lineCount: 20 },
      { endReason: 'stopTone', lineCount: 20 },
    ]);
  },
);

test('two minutes without the station end the chart without the noise', () => {
  expect(receiveCharts([...unfinishedChart, createDeadAir(122)])).toEqual([
    { endReason: 'signalLost', lineCount: 20 },
  ]);
});

test('a fade of 30 s does not end the chart', () => {
  expect(
    receiveCharts([
      ...unfinishedChart,
      createDeadAir(30),
      picture,
      createStopTone(),
    ]),
  ).toEqual([{ endReason: 'stopTone', lineCount: 100 }]);
});

test('more than two minutes of blank paper do not end the chart', () => {
  expect(
    receiveCharts([
      ...unfinishedChart,
      createSteadyTone(WHITE_HZ, 130),
      createStopTone(),
    ]),
  ).toEqual([{ endReason: 'stopTone', lineCount: 280 }]);
});

test('a station that leaves during phasing gives no lines', () => {
  expect(
    receiveCharts([createStartTone(), createPhasing(30), createDeadAir(50)]),
  ).toEqual([{ endReason: 'interrupted', lineCount: 0 }]);
});

test('join receives the rest of a picture, up to its stop tone', () => {
  const sampleRateHz = 8000;
  const transmitter = createTransmitter([picture, createStopTone()], {
    sampleRateHz,
  });
  const pipeline = createPipeline();
  pipeline({ type: 'open', inputRateHz: sampleRateHz, sampleRateHz });
  pipeline({ type: 'start', mode: 'auto', clockErrorPpm: 0 });
  pipeline({
    type: 'audio',
    samples: transmitter.readSamples(4 * sampleRateHz),
  });

  const [chart] = collectCharts([
    ...pipeline({ type: 'join' }),
    ...pipeline({
      type: 'audio',
      samples: transmitter.readSamples(11 * sampleRateHz),
    }),
  ]);

  expect(chart).toMatchObject({ endReason: 'stopTone', needsAlignment: true });
  expect(chart.lines.length).toBeGreaterThanOrEqual(12);
});
