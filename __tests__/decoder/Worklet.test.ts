import type { Pipeline } from '@appTypes/Pipeline';
import { createPipeline } from '@decoder/Pipeline';

import { createWorkletRuntime } from '../../test/device/IsolatedRuntime';
import { decodeAudio } from '../../test/signal/DecodeAudio';
import {
  addStaticCrashes,
  addWhistle,
  dropSamples,
  mixSignals,
} from '../../test/signal/Disturbances';
import { drawLineChart } from '../../test/signal/Pictures';
import {
  createBroadcast,
  createDeadAir,
  createPhasing,
  createPictureSegment,
} from '../../test/signal/Segments';
import { synthesizeAudio } from '../../test/signal/Transmitter';

const sampleRateHz = 11025;

function decodeBothWays(samples: Float32Array, mode: 'auto' | 'manual') {
  const runtime = createWorkletRuntime({ initializer: createPipeline });
  const rebuiltPipeline = runtime.rebuildWorklet(createPipeline)() as Pipeline;
  const [actual, expected] = [rebuiltPipeline, createPipeline()].map(pipeline =>
    structuredClone(
      decodeAudio(samples, { inputRateHz: sampleRateHz, mode, pipeline })
        .events,
    ),
  );
  const activities = expected.flatMap<string>(event =>
    event.type === 'impairments' ? event.impairments : event.type,
  );
  return { actual, expected, activities: [...new Set(activities)] };
}

test('the serialized worklet gives identical events for an impaired broadcast', () => {
  const broadcast = synthesizeAudio(
    createBroadcast(drawLineChart(70), createPhasing(36)),
    {
      sampleRateHz,
      snrDb: 14,
      offsetHz: 90,
      echoes: [{ delaySeconds: 0.0117, gain: 0.45 }],
    },
  );
  const disturbed = addStaticCrashes(
    addWhistle(broadcast, { sampleRateHz, frequencyHz: 1830, levelDbfs: -24 }),
    { sampleRateHz, crashesPerSecond: 3 },
  );

  const { actual, expected, activities } = decodeBothWays(
    dropSamples(disturbed, 42 * sampleRateHz, 900),
    'auto',
  );

  expect(activities).toEqual(
    expect.arrayContaining([
      'alignment',
      'clockMeasured',
      'echo',
      'mistuning',
      'noise',
      'static',
      'whistle',
    ]),
  );
  expect(actual).toEqual(expected);
});

test('the serialized worklet gives identical events for two fading paths', () => {
  const picture = createPictureSegment(drawLineChart(30));
  const samples = mixSignals(
    synthesizeAudio([picture], { sampleRateHz, snrDb: 25 }),
    synthesizeAudio([createDeadAir(0.0011), picture], {
      sampleRateHz,
      levelDbfs: -23,
      offsetHz: 0.3,
    }),
  );

  const { actual, expected, activities } = decodeBothWays(samples, 'manual');

  expect(activities).toContain('fading');
  expect(actual).toEqual(expected);
});
