/**
 * Prints the spectrum analyzer's worst-case figures on seeded signals. Like the
 * app, it feeds 48 kHz audio to the pipeline at each sample rate setting.
 * Infinity means that some trial ended without a value.
 */
import type { SpectrumFrame } from '@appTypes/Spectrum';
import { SAMPLE_RATES_HZ } from '@services/SettingsService';

import {
  analyzeAudio,
  measureMaxError,
  selectFramesFrom,
} from '../../test/signal/AnalyzeAudio';
import { createCabinEchoes } from '../../test/signal/Cabin';
import { drawLineChart } from '../../test/signal/Pictures';
import {
  addEngineRumble,
  applyReceiverFilter,
} from '../../test/signal/Receiver';
import {
  createPhasing,
  createPictureSegment,
  createStartTone,
  createSteadyTone,
  type Segment,
} from '../../test/signal/Segments';
import { type Channel, createTransmitter } from '../../test/signal/Transmitter';

const INPUT_RATE_HZ = 48000;
const SETTLING_SECONDS = 3;
const DIAL_TURN_SECONDS = 3.3;
const OFFSET_TOLERANCE_HZ = 10;
const PREAMBLE_SEGMENTS = [
  createStartTone(5),
  createPhasing(10, 'whitePulse'),
  createPhasing(10, 'blackPulse'),
  createPhasing(10, 'halfAndHalf'),
];
const CHART_SEGMENTS = [1, 2].map(seed =>
  createPictureSegment(drawLineChart(10, seed)),
);
const FAX_SEGMENTS = [...PREAMBLE_SEGMENTS, ...CHART_SEGMENTS];

interface Conditions extends Partial<Channel> {
  passband?: { minHz: number; maxHz: number };
  rumbleDbfs?: number;
  /** The offset from `DIAL_TURN_SECONDS` on. */
  finalOffsetHz?: number;
}

/** The worst value of each figure, by sample rate. */
const figures: Record<string, Record<number, number>> = {};
let nextSeed = 1;

function synthesizeTrial(
  segment: Segment,
  conditions: Conditions,
): Float32Array {
  const sampleRateHz = INPUT_RATE_HZ;
  const {
    passband = { minHz: 300, maxHz: 2800 },
    rumbleDbfs,
    finalOffsetHz,
    ...channel
  } = conditions;
  const transmitter = createTransmitter([segment], {
    sampleRateHz,
    seed: nextSeed++,
    snrDb: 10,
    ...channel,
  });
  const samples = new Float32Array(transmitter.totalSampleCount);
  const turnIndex = Math.round(DIAL_TURN_SECONDS * sampleRateHz);
  samples.set(transmitter.readSamples(turnIndex));
  if (finalOffsetHz !== undefined) {
    transmitter.updateChannel({ offsetHz: finalOffsetHz });
  }
  samples.set(transmitter.readSamples(samples.length - turnIndex), turnIndex);
  const filtered = applyReceiverFilter(samples, { sampleRateHz, ...passband });
  return rumbleDbfs === undefined
    ? filtered
    : addEngineRumble(filtered, { sampleRateHz, levelDbfs: rumbleDbfs });
}

function measureFigure(
  name: string,
  conditions: Conditions,
  measureTrial: (frames: SpectrumFrame[]) => number,
  segments = FAX_SEGMENTS,
): void {
  const row = (figures[name] ??= {});
  for (const segment of segments) {
    const samples = synthesizeTrial(segment, conditions);
    for (const sampleRateHz of SAMPLE_RATES_HZ) {
      const value = measureTrial(
        analyzeAudio(samples, INPUT_RATE_HZ, sampleRateHz),
      );
      row[sampleRateHz] = Math.max(
        row[sampleRateHz] ?? 0,
        Number(value.toFixed(1)),
      );
    }
  }
}

function measureSettledError(
  field: 'peakHz' | 'offsetHz' | 'snrDb',
  expected: number,
) {
  return (frames: SpectrumFrame[]) =>
    measureMaxError(
      selectFramesFrom(frames, SETTLING_SECONDS),
      field,
      expected,
    );
}

/** Returns the time from which the offset stays within tolerance. */
function measureLockSeconds(frames: SpectrumFrame[], offsetHz: number): number {
  const firstLocked = frames.find(
    (_frame, index) =>
      measureMaxError(frames.slice(index), 'offsetHz', offsetHz) <=
      OFFSET_TOLERANCE_HZ,
  );
  return firstLocked?.seconds ?? Infinity;
}

for (let toneHz = 300; toneHz <= 2600; toneHz += 57.5) {
  measureFigure(
    'Peak error, 10 dB (Hz)',
    {},
    measureSettledError('peakHz', toneHz),
    [createSteadyTone(toneHz, 4)],
  );
}

for (const offsetHz of [-400, -170, 0, 90, 400]) {
  const measureError = measureSettledError('offsetHz', offsetHz);
  measureFigure(
    'Offset error to ±400 Hz, 10 dB (Hz)',
    { offsetHz },
    measureError,
  );
  const wideShift = { offsetHz, deviationHz: 425 };
  measureFigure(
    '±425 Hz shift, tone and phasing (Hz)',
    wideShift,
    measureError,
    PREAMBLE_SEGMENTS,
  );
  measureFigure(
    '±425 Hz shift, chart alone (Hz)',
    wideShift,
    measureError,
    CHART_SEGMENTS,
  );
  measureFigure('Time to ±10 Hz (s)', { offsetHz }, frames =>
    measureLockSeconds(frames, offsetHz),
  );
}

for (const [offsetHz, finalOffsetHz] of [
  [200, 0],
  [0, 30],
  [-100, -180],
  [300, 0],
  [400, -400],
]) {
  measureFigure(
    `Time to follow a dial turn of ${Math.abs(finalOffsetHz - offsetHz)} Hz (s)`,
    { offsetHz, finalOffsetHz },
    frames => measureLockSeconds(frames, finalOffsetHz) - DIAL_TURN_SECONDS,
  );
}

for (const offsetHz of [-700, -550, 550, 700]) {
  measureFigure(
    'Frames without the direction, to ±700 Hz',
    { offsetHz },
    frames =>
      selectFramesFrom(frames, SETTLING_SECONDS).filter(
        frame => (frame.offsetHz ?? 0) * offsetHz <= 0,
      ).length,
  );
}

for (let offsetHz = -700; offsetHz <= 700; offsetHz += 200) {
  measureFigure(
    'Frames in the wrong direction, cabin echo',
    { offsetHz, echoes: createCabinEchoes(2, nextSeed) },
    frames =>
      frames.filter(frame => (frame.offsetHz ?? 0) * offsetHz < 0).length,
  );
}

for (let snrDb = 0; snrDb <= 25; snrDb += 5) {
  const measureError = measureSettledError('snrDb', snrDb);
  measureFigure('SNR error, 300-2800 Hz (dB)', { snrDb }, measureError);
  measureFigure(
    'SNR error, 1100-2600 Hz (dB)',
    { snrDb, passband: { minHz: 1100, maxHz: 2600 } },
    measureError,
  );
  measureFigure(
    'SNR error, rumble as loud as the signal (dB)',
    { snrDb, rumbleDbfs: -20 },
    measureError,
  );
}

console.table(figures);
