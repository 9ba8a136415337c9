'worklet';

import { LINE_WIDTH_PIXELS, MAX_GRAY_LEVEL } from '@utils/FaxFormat';

import { designLowPass } from './FilterDesign';
import type { SampleHistory } from './SampleHistory';

/** Where lines fall in the sample histories. Both values keep their fractions. */
export interface LineClock {
  startPosition: number;
  samplesPerLine: number;
}

/** Within 0.5 dB up to a third of the pixel rate, at any fractional delay. */
const INTERPOLATOR = { cutoff: 0.5, tapCount: 6, beta: 2.5 };
/** Pixels that share one fractional delay: at 300 ppm it is off by 0.03 at most. */
const RUN_PIXEL_COUNT = 201;

export function convertPpmToSamplesPerLine(clockErrorPpm: number): number {
  return LINE_WIDTH_PIXELS * (1 + clockErrorPpm / 1e6);
}

export function convertSamplesPerLineToPpm(samplesPerLine: number): number {
  return (samplesPerLine / LINE_WIDTH_PIXELS - 1) * 1e6;
}

/** `lineIndex` may be fractional. */
export function getLinePosition(clock: LineClock, lineIndex: number): number {
  return clock.startPosition + lineIndex * clock.samplesPerLine;
}

/** Interpolates the gray levels of one line from a brightness history. */
export function sampleLine(
  brightness: SampleHistory,
  clock: LineClock,
  lineIndex: number,
): Uint8Array {
  const { tapCount } = INTERPOLATOR;
  const pixels = new Uint8ClampedArray(LINE_WIDTH_PIXELS);
  for (let column = 0; column < LINE_WIDTH_PIXELS; column += RUN_PIXEL_COUNT) {
    const lineFraction = (column + RUN_PIXEL_COUNT / 2) / LINE_WIDTH_PIXELS;
    const runPosition =
      getLinePosition(clock, lineIndex + lineFraction) - RUN_PIXEL_COUNT / 2;
    const readPosition = Math.floor(runPosition) - (tapCount / 2 - 1);
    const taps = designLowPass(INTERPOLATOR, runPosition - readPosition);
    const samples = brightness.readSamples(
      readPosition,
      RUN_PIXEL_COUNT + tapCount,
    );
    for (let index = 0; index < RUN_PIXEL_COUNT; index++) {
      let sum = 0;
      for (let tap = 0; tap < tapCount; tap++) {
        sum += taps[tap] * samples[index + tap];
      }
      pixels[column + index] = MAX_GRAY_LEVEL * sum;
    }
  }
  return new Uint8Array(pixels.buffer);
}

/** Whether `brightness` holds every sample that `sampleLine` reads. */
export function isLineAvailable(
  brightness: SampleHistory,
  clock: LineClock,
  lineIndex: number,
): boolean {
  return (
    getLinePosition(clock, lineIndex + 1) + INTERPOLATOR.tapCount <=
    brightness.getEndPosition()
  );
}
