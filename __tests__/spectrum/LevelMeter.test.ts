import { createLevelMeter } from '@spectrum/LevelMeter';
import { clamp } from '@utils/Numbers';

import { createSteadyTone } from '../../test/signal/Segments';
import { synthesizeAudio } from '../../test/signal/Transmitter';

function synthesizeFrame(levelDbfs: number): Float32Array {
  const samples = synthesizeAudio([createSteadyTone(1900, 0.1)], {
    sampleRateHz: 48000,
    levelDbfs,
  });
  return samples.map(sample => clamp(sample, -1, 1));
}

function readLevels(levelsDbfs: number[]) {
  const meter = createLevelMeter();
  return levelsDbfs.map(levelDbfs => {
    meter.addSamples(synthesizeFrame(levelDbfs));
    return meter.readLevel();
  });
}

function readStatuses(levelsDbfs: number[]) {
  return readLevels(levelsDbfs).map(reading => reading.levelStatus);
}

test('measures the level relative to a full-scale sine wave', () => {
  expect(readLevels([-30])[0].levelDbfs).toBeCloseTo(-30, 0);
});

test.each([
  ['tooQuiet', -70],
  ['good', -50],
  ['good', -3],
  ['tooLoud', 3],
])('reports %s at %i dBFS', (expected, levelDbfs) => {
  expect(readStatuses([levelDbfs])).toEqual([expected]);
});

test('keeps its status while the level is between the two quiet thresholds', () => {
  expect(readStatuses([-58, -62, -58, -54])).toEqual([
    'good',
    'tooQuiet',
    'tooQuiet',
    'good',
  ]);
});

test('holds tooLoud for a second after clipping', () => {
  const statuses = readStatuses([3, ...new Array<number>(12).fill(-20)]);

  expect(statuses.indexOf('good')).toBe(10);
});

test('gives the same reading for any buffer size', () => {
  const samples = synthesizeFrame(-30);
  const meter = createLevelMeter();
  for (let start = 0; start < samples.length; start += 7) {
    meter.addSamples(samples.subarray(start, start + 7));
  }

  expect([meter.readLevel()]).toEqual(readLevels([-30]));
});

test('keeps the level finite when a sample is NaN', () => {
  const meter = createLevelMeter();
  meter.addSamples(Float32Array.of(NaN));

  expect(Number.isFinite(meter.readLevel().levelDbfs)).toBe(true);
});
