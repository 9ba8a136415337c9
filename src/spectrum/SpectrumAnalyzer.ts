'worklet';

import type { SpectrumFrame } from '@appTypes/Spectrum';
import { type BasebandBlock, createBasebandBlock } from '@decoder/Baseband';
import { CENTER_HZ, PIXEL_RATE_HZ } from '@utils/FaxFormat';
import { createFft } from '@utils/Fft';

import { convertPowerToDb } from './Decibels';
import { createLevelMeter } from './LevelMeter';
import {
  FRAME_RATE_HZ,
  TRACE_MIN_HZ,
  TRACE_POINT_COUNT,
  TRACE_STEP_HZ,
} from './TraceFormat';

const FFT_SIZE = 512;
const BIN_HZ = PIXEL_RATE_HZ / FFT_SIZE;
const MIN_PEAK_PROMINENCE_DB = 12;

export interface SpectrumAnalyzer {
  /** Measures the level and clipping of a raw microphone buffer. */
  measureInput(samples: Float32Array): void;
  /** Returns a frame when one ends within `block`, which is not modified. */
  processBlock(block: BasebandBlock): SpectrumFrame | null;
}

export function createSpectrumAnalyzer(): SpectrumAnalyzer {
  const levelMeter = createLevelMeter();
  const fft = createFft(FFT_SIZE);
  const history = createBasebandBlock(FFT_SIZE);
  const powers = new Float32Array(TRACE_POINT_COUNT);
  let sampleCount = 0;
  let frameCount = 0;

  function applyWindow(sample: number, index: number): number {
    return (
      (sample * (1 - Math.cos((2 * Math.PI * index) / FFT_SIZE))) / FFT_SIZE
    );
  }

  function createFrame(): SpectrumFrame {
    const real = history.real.map(applyWindow);
    const imaginary = history.imaginary.map(applyWindow);
    fft(real, imaginary);
    for (let index = 0; index < TRACE_POINT_COUNT; index++) {
      const basebandHz = TRACE_MIN_HZ + index * TRACE_STEP_HZ - CENTER_HZ;
      const bin = (Math.round(basebandHz / BIN_HZ) + FFT_SIZE) % FFT_SIZE;
      powers[index] +=
        0.3 * (real[bin] ** 2 + imaginary[bin] ** 2 - powers[index]);
    }
    const traceDb = powers.map(convertPowerToDb);
    const peakDb = Math.max(...traceDb);
    const medianDb = traceDb.slice().sort()[TRACE_POINT_COUNT >> 1];
    const meanDb = convertPowerToDb(
      powers.reduce((sum, power) => sum + power) / TRACE_POINT_COUNT,
    );
    const hasPeak = peakDb - medianDb > MIN_PEAK_PROMINENCE_DB;
    return {
      seconds: frameCount / FRAME_RATE_HZ,
      traceDb,
      peakHz: hasPeak
        ? TRACE_MIN_HZ + traceDb.indexOf(peakDb) * TRACE_STEP_HZ
        : null,
      offsetHz: null,
      snrDb: hasPeak ? meanDb - medianDb : null,
      signal: hasPeak ? 'picture' : 'noise',
      ...levelMeter.readLevel(),
    };
  }

  function processBlock(block: BasebandBlock): SpectrumFrame | null {
    const length = block.real.length;
    history.real.copyWithin(0, length).set(block.real, FFT_SIZE - length);
    history.imaginary
      .copyWithin(0, length)
      .set(block.imaginary, FFT_SIZE - length);
    sampleCount += length;
    if (sampleCount * FRAME_RATE_HZ < (frameCount + 1) * PIXEL_RATE_HZ) {
      return null;
    }
    frameCount++;
    return createFrame();
  }

  return { measureInput: levelMeter.addSamples, processBlock };
}
