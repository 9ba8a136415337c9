import type { PipelineCommand } from '@appTypes/Pipeline';
import { createPipeline } from '@decoder/Pipeline';
import { createPipelineRunner } from '@device/PipelineRunner';

import { addStaticCrashes, addWhistle } from '../../test/signal/Disturbances';
import { drawLineChart } from '../../test/signal/Pictures';
import { createBroadcast, createPhasing } from '../../test/signal/Segments';
import { synthesizeAudio } from '../../test/signal/Transmitter';

jest.mock('react-native-worklets', () =>
  jest.requireActual('../../test/device/IsolatedRuntime'),
);

const sampleRateHz = 48000;

/** Impaired, so that the optional stages run too. */
function synthesizeImpairedBroadcast(): Float32Array {
  const samples = synthesizeAudio(
    createBroadcast(drawLineChart(50), createPhasing(20)),
    {
      sampleRateHz,
      snrDb: 14,
      offsetHz: 90,
      echoes: [{ delaySeconds: 0.003, gain: 0.45 }],
    },
  );
  return addStaticCrashes(
    addWhistle(samples, { sampleRateHz, frequencyHz: 1830, levelDbfs: -24 }),
    { sampleRateHz, crashesPerSecond: 3 },
  );
}

test('the worklet runtime emits the same events as a direct call', async () => {
  const commands: PipelineCommand[] = [
    { type: 'open', inputRateHz: sampleRateHz, sampleRateHz: 11025 },
    { type: 'start', mode: 'auto', clockErrorPpm: 0 },
    { type: 'audio', samples: synthesizeImpairedBroadcast() },
    { type: 'stop', endReason: 'user' },
  ];
  const runner = createPipelineRunner();

  const results = await Promise.all(commands.map(runner.runCommand));

  const expectedEvents = structuredClone(commands.flatMap(createPipeline()));
  expect(expectedEvents.map(event => event.type)).toContain('line');
  expect(results.flat()).toEqual(expectedEvents);
});
