import type { SignalKind, SpectrumFrame } from '@appTypes/Spectrum';

import {
  analyzeAudio,
  analyzeSegments,
  selectFramesFrom,
} from '../../test/signal/AnalyzeAudio';
import { createCabinEchoes } from '../../test/signal/Cabin';
import { addStaticCrashes, addWhistle } from '../../test/signal/Disturbances';
import {
  createRandomKeying,
  synthesizeVoice,
} from '../../test/signal/OtherTraffic';
import {
  drawLineChart,
  drawSatellitePicture,
} from '../../test/signal/Pictures';
import {
  addEngineRumble,
  applyReceiverFilter,
} from '../../test/signal/Receiver';
import {
  createDeadAir,
  createPhasing,
  createPictureSegment,
  createStartTone,
  createSteadyTone,
  createStopTone,
  type Segment,
} from '../../test/signal/Segments';
import { synthesizeAudio } from '../../test/signal/Transmitter';

const sampleRateHz = 11025;
const chart = createPictureSegment(drawLineChart(10, 2));

function listSignalChanges(
  frames: SpectrumFrame[],
  startSeconds = 3,
): SignalKind[] {
  const signals = selectFramesFrom(frames, startSeconds).map(
    frame => frame.signal,
  );
  return signals.filter((signal, index) => signal !== signals[index - 1]);
}

test('reports nothing for silence', () => {
  expect(listSignalChanges(analyzeSegments([createDeadAir(4)]))).toEqual([
    'nothing',
  ]);
});

test.each<[SignalKind, string, Segment]>([
  ['tone', 'a carrier', createSteadyTone(1900, 5)],
  ['startTone', 'the start tone', createStartTone()],
  ['phasing', 'a white pulse', createPhasing(10, 'whitePulse')],
  ['phasing', 'a black pulse', createPhasing(10, 'blackPulse')],
  ['phasing', 'half-and-half lines', createPhasing(10, 'halfAndHalf')],
  ['picture', 'a line chart', chart],
  [
    'picture',
    'a satellite picture',
    createPictureSegment(drawSatellitePicture(10)),
  ],
  ['stopTone', 'the stop tone', createStopTone()],
  [
    'other',
    'a teleprinter with a fax-like shift',
    createRandomKeying([1475, 2325], 50, 12),
  ],
  [
    'other',
    'a narrow-shift teleprinter',
    createRandomKeying([2130, 2300], 100, 6),
  ],
  ['other', 'Morse', createRandomKeying([2200, null], 15, 6)],
])('reports %s for %s', (expected, _name, segment) => {
  expect(listSignalChanges(analyzeSegments([segment], { snrDb: 10 }))).toEqual([
    expected,
  ]);
});

test('reports other for voice', () => {
  const frames = analyzeAudio(synthesizeVoice(10, sampleRateHz), sampleRateHz);

  expect(listSignalChanges(frames, 4)).toEqual(['other']);
});

describe.each<[string, (noise: Float32Array) => Float32Array]>([
  [
    'filtered noise',
    noise =>
      applyReceiverFilter(noise, { sampleRateHz, minHz: 1200, maxHz: 2600 }),
  ],
  [
    'engine rumble',
    noise => addEngineRumble(noise, { sampleRateHz, levelDbfs: -10 }),
  ],
  [
    'static',
    noise => addStaticCrashes(noise, { sampleRateHz, crashesPerSecond: 6 }),
  ],
])('%s in a cabin', (_name, applyDisturbance) => {
  const noise = synthesizeAudio([createDeadAir(6)], {
    sampleRateHz,
    snrDb: 10,
    echoes: createCabinEchoes(6),
  });
  const frames = analyzeAudio(applyDisturbance(noise), sampleRateHz);

  test('is reported as noise', () => {
    expect(listSignalChanges(frames, 0)).toEqual(['noise']);
  });

  test('has no peak', () => {
    expect(frames.filter(frame => frame.peakHz !== null)).toEqual([]);
  });
});

test('follows the parts of a broadcast without flicker', () => {
  const segments = [
    createStartTone(2),
    createPhasing(8),
    chart,
    createStopTone(2),
    createDeadAir(4),
  ];

  expect(
    listSignalChanges(analyzeSegments(segments, { snrDb: 10 }), 1),
  ).toEqual(['startTone', 'phasing', 'picture', 'stopTone', 'noise']);
});

test('keeps reporting a picture through blank paper', () => {
  const frames = analyzeSegments([chart, createSteadyTone(2300, 10)], {
    snrDb: 10,
  });

  expect(listSignalChanges(frames)).toEqual(['picture']);
});

test('recognizes the start tone despite a whistle that forms a 450 Hz comb with it', () => {
  const startTone = synthesizeAudio([createStartTone()], {
    sampleRateHz,
    snrDb: 20,
  });
  const samples = addWhistle(startTone, {
    sampleRateHz,
    frequencyHz: 1750,
    levelDbfs: -23,
  });

  expect(listSignalChanges(analyzeAudio(samples, sampleRateHz))).toEqual([
    'startTone',
  ]);
});
