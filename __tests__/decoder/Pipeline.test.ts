import fc from 'fast-check';

import { createPipeline } from '@decoder/Pipeline';
import { LINE_SECONDS } from '@utils/FaxFormat';

import {
  decodeAudio,
  type DecodeResult,
  measurePictureError,
} from '../../test/signal/DecodeAudio';
import { drawLineChart } from '../../test/signal/Pictures';
import {
  RECEPTION_RATE_HZ,
  receiveSegments,
  summarizeCharts,
} from '../../test/signal/Reception';
import {
  createBroadcast,
  createPhasing,
  createPictureSegment,
} from '../../test/signal/Segments';
import { synthesizeAudio } from '../../test/signal/Transmitter';

const picture = drawLineChart(20);
const broadcast = createBroadcast(picture, createPhasing(12));

function selectDecoderEvents({ events }: DecodeResult) {
  return events.filter(event => event.type !== 'spectrum');
}

test('gives identical decoder events for any buffer size', () => {
  const samples = synthesizeAudio(broadcast, {
    sampleRateHz: 48000,
    snrDb: 15,
  });
  const decode = (bufferSampleCount: number) =>
    selectDecoderEvents(
      decodeAudio(samples, { inputRateHz: 48000, bufferSampleCount }),
    );
  const expected = decode(4800);

  fc.assert(
    fc.property(fc.integer({ min: 100, max: 200000 }), bufferSampleCount => {
      expect(decode(bufferSampleCount)).toEqual(expected);
    }),
    { numRuns: 3 },
  );
});

test('gives identical lines for buffers of one sample', () => {
  const samples = synthesizeAudio([createPictureSegment(picture.slice(0, 1))], {
    sampleRateHz: 48000,
  });
  const [actual, expected] = [1, 4800].map(
    bufferSampleCount =>
      decodeAudio(samples, {
        inputRateHz: 48000,
        mode: 'manual',
        bufferSampleCount,
      }).charts[0].lines,
  );

  expect(actual).toHaveLength(1);
  expect(actual).toEqual(expected);
});

test('gives the same picture at -60 and -3 dBFS', () => {
  const [quiet, loud] = [-60, -3].map(
    levelDbfs =>
      receiveSegments(broadcast, { levelDbfs, snrDb: 15 }).charts[0].lines,
  );

  expect(quiet).toHaveLength(loud.length);
  expect(measurePictureError(quiet, loud)).toBeLessThan(1e-4);
});

test.each([8000, 11025, 22050, 44100, 48000])(
  'decodes at a sample rate of %d Hz',
  sampleRateHz => {
    const samples = synthesizeAudio(
      [createPictureSegment(picture.slice(0, 6))],
      { sampleRateHz: 48000 },
    );

    const { charts } = decodeAudio(samples, {
      inputRateHz: 48000,
      sampleRateHz,
      mode: 'manual',
    });

    expect(measurePictureError(charts[0].lines, picture)).toBeLessThan(0.03);
  },
);

test.each([NaN, Infinity, 1e30, 0])(
  'recovers from a second of samples equal to %d',
  value => {
    const { charts } = receiveSegments([createPictureSegment(picture)], {
      decoder: { mode: 'manual' },
      disturbAudio: samples =>
        samples.fill(value, RECEPTION_RATE_HZ, 2 * RECEPTION_RATE_HZ),
    });

    expect(
      measurePictureError(charts[0].lines.slice(6), picture.slice(6)),
    ).toBeLessThan(0.05);
  },
);

test('emits only spectrum frames while idle', () => {
  const pipeline = createPipeline();
  pipeline({ type: 'open', inputRateHz: 8000, sampleRateHz: 8000 });

  const events = pipeline({
    type: 'audio',
    samples: synthesizeAudio(broadcast, { sampleRateHz: 8000 }),
  });

  expect(new Set(events.map(event => event.type))).toEqual(
    new Set(['spectrum']),
  );
});

test('ends the current chart before a second start', () => {
  const pipeline = createPipeline();
  pipeline({ type: 'open', inputRateHz: 8000, sampleRateHz: 8000 });
  pipeline({ type: 'start', mode: 'manual', clockErrorPpm: 0 });
  pipeline({ type: 'audio', samples: new Float32Array(16000) });

  const events = pipeline({ type: 'start', mode: 'auto', clockErrorPpm: 0 });

  expect(events).toContainEqual({
    type: 'chartEnded',
    endReason: 'user',
    lineCount: 4,
  });
});

test('can be opened again after a reception', () => {
  const decoder = { pipeline: createPipeline() };
  receiveSegments(broadcast, { decoder });

  const result = receiveSegments(broadcast, { decoder });

  expect(summarizeCharts(result)).toEqual([
    { endReason: 'stopTone', lineCount: 20 },
  ]);
});

test('emits each line within 1.5 s of its first sample', () => {
  const { events } = decodeAudio(
    synthesizeAudio([createPictureSegment(picture)], {
      sampleRateHz: 48000,
      snrDb: 8,
    }),
    { inputRateHz: 48000, mode: 'manual' },
  );

  let seconds = 0;
  const latenciesSeconds: number[] = [];
  for (const event of events) {
    if (event.type === 'spectrum') {
      seconds = event.frame.seconds;
    } else if (event.type === 'line') {
      latenciesSeconds.push(seconds - latenciesSeconds.length * LINE_SECONDS);
    }
  }
  expect(latenciesSeconds).toHaveLength(picture.length);
  expect(Math.max(...latenciesSeconds)).toBeLessThan(1.5);
});
