import { spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { decodePng } from '../../test/Charts';
import { drawLineChart } from '../../test/signal/Pictures';
import { createBroadcast, createSteadyTone } from '../../test/signal/Segments';
import { createWav } from '../../test/signal/Wav';

const directory = mkdtempSync(path.join(tmpdir(), 'offing-decode-'));

afterAll(() => rmSync(directory, { recursive: true }));

function runDecode(bytes, ...options) {
  const inputPath = path.join(directory, 'input.wav');
  writeFileSync(inputPath, bytes);
  const { status, stdout, stderr } = spawnSync(
    'npm',
    ['run', '--silent', 'decode', '--', inputPath, ...options],
    {
      encoding: 'utf8',
    },
  );
  return {
    status,
    stderr,
    outputs: stdout
      .split('\n')
      .filter(Boolean)
      .map(line => JSON.parse(line)),
  };
}

test('writes a PNG and a JSON line for each chart', () => {
  const { outputs } = runDecode(
    createWav(createBroadcast(drawLineChart(30))),
    '--out',
    directory,
  );

  expect(outputs).toMatchObject([
    { file: path.join(directory, '1.png'), endReason: 'stopTone' },
  ]);
  expect(decodePng(readFileSync(outputs[0].file)).height).toBe(
    outputs[0].lineCount,
  );
});

test.each([
  { bitDepth: '8', gains: [0, 1], sampleRateHz: 6000 },
  { bitDepth: '24', gains: [1, -1], sampleRateHz: 44100 },
  { bitDepth: '32f', gains: [1], sampleRateHz: 96000 },
])('decodes 1900 Hz as mid-gray from %j', format => {
  const { outputs } = runDecode(
    createWav([createSteadyTone(1900, 2)], format),
    '--out',
    directory,
    '--manual',
  );

  const { pixels } = decodePng(readFileSync(outputs[0].file));
  const medianLevel = pixels.sort()[pixels.length / 2];
  expect(medianLevel).toBeCloseTo(128, -1);
});

test('--tuning prints one JSON line per frame', () => {
  const { outputs } = runDecode(
    createWav([createSteadyTone(1900, 3)]),
    '--tuning',
  );

  expect(Object.keys(outputs.at(-1))).toEqual([
    'seconds',
    'peakHz',
    'offsetHz',
    'snrDb',
    'signal',
  ]);
  expect(outputs.at(-1).peakHz).toBeCloseTo(1900, 0);
});

test.each([
  ['Not a WAV file', () => Buffer.from('ID3 this is an MP3')],
  ['no audio samples', () => Buffer.alloc(0)],
  [
    'got 4000 Hz',
    () => createWav([createSteadyTone(900, 1)], { sampleRateHz: 4000 }),
  ],
  [
    'got 3 channels',
    () => createWav([createSteadyTone(900, 1)], { gains: [1, 1, 1] }),
  ],
])('refuses a file with the one-line reason "%s"', (reason, createBytes) => {
  const { status, stderr } = runDecode(createBytes(), '--out', directory);

  expect(status).toBe(1);
  expect(stderr.trim().split('\n')).toEqual([expect.stringContaining(reason)]);
});
