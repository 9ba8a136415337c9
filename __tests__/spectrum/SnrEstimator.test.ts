import {
  analyzeAudio,
  analyzeSegments,
  measureMaxError,
  selectFramesFrom,
} from '../../test/signal/AnalyzeAudio';
import { drawLineChart } from '../../test/signal/Pictures';
import {
  addEngineRumble,
  applyReceiverFilter,
} from '../../test/signal/Receiver';
import {
  createDeadAir,
  createPhasing,
  createPictureSegment,
  createStartTone,
  type Segment,
} from '../../test/signal/Segments';
import { synthesizeAudio } from '../../test/signal/Transmitter';

const sampleRateHz = 11025;
const chart = createPictureSegment(drawLineChart(10, 2));

function measureSnrError(samples: Float32Array, expectedDb: number): number {
  return measureMaxError(
    selectFramesFrom(analyzeAudio(samples, sampleRateHz), 3),
    'snrDb',
    expectedDb,
  );
}

test.each<[string, number, Segment]>([
  ['the start tone', 0, createStartTone()],
  ['the start tone', 10, createStartTone()],
  ['phasing', 0, createPhasing(10)],
  ['phasing', 25, createPhasing(10)],
  ['a line chart', 0, chart],
  ['a line chart', 25, chart],
])('measures %s at %i dB within 2 dB', (_name, snrDb, segment) => {
  const samples = synthesizeAudio([segment], { sampleRateHz, snrDb });

  expect(measureSnrError(samples, snrDb)).toBeLessThan(2);
});

test("does not take a narrow filter's stopband for the noise floor", () => {
  const samples = synthesizeAudio([chart], { sampleRateHz, snrDb: 10 });
  const filtered = applyReceiverFilter(samples, {
    sampleRateHz,
    minHz: 1100,
    maxHz: 2600,
  });

  expect(measureSnrError(filtered, 10)).toBeLessThan(2);
});

test('does not count engine rumble as signal or noise', () => {
  const samples = synthesizeAudio([chart], {
    sampleRateHz,
    snrDb: 10,
    levelDbfs: -20,
  });
  const withRumble = addEngineRumble(samples, { sampleRateHz, levelDbfs: -14 });

  expect(measureSnrError(withRumble, 10)).toBeLessThan(2);
});

test('gives no SNR for noise alone', () => {
  const frames = analyzeSegments([createDeadAir(5)], { snrDb: 10 });

  expect(frames.filter(frame => frame.snrDb !== null)).toEqual([]);
});
