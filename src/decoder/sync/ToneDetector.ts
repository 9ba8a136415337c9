'worklet';

import { LINE_WIDTH_PIXELS, PIXEL_RATE_HZ } from '@utils/FaxFormat';
import { wrapSigned, wrapUnsigned } from '@utils/Numbers';
import { computeMedian, computeSum } from '@utils/Statistics';

import { BLOCK_SAMPLE_COUNT } from '../Baseband';
import {
  createToneMeter,
  TONE_CELL_SAMPLE_COUNT,
  type ToneReading,
} from './ToneMeter';

const BLOCK_SECONDS = BLOCK_SAMPLE_COUNT / PIXEL_RATE_HZ;
/** Noise exceeds this in under 1% of blocks; a tone at 0 dB SNR reads 0.45. */
const MIN_STRENGTH = 0.2;
/** A run survives a fade of this length. */
const MAX_GAP_SECONDS = 1.2;
/** The share of a run's blocks that must hold the tone. */
const MIN_DUTY = 0.6;
/** Allows for the blocks at both ends of a tone, which hold only part of it. */
const DURATION_ALLOWANCE = 0.92;
const COLUMN_BIN_COUNT = Math.floor(LINE_WIDTH_PIXELS / TONE_CELL_SAMPLE_COUNT);
/** Relative to the mean strength. Hatching reads near 0 in a picture's margin. */
const MIN_COLUMN_STRENGTH = 0.4;
/** Hatching with a period of 12 or 8 pixels is 1.5 or 2.25 Hz off the tones. */
const EXACT_FREQUENCY_ERROR_HZ = 1;
/** Transmitters may be 1% off; the estimate needs a little more. */
const MAX_RELATIVE_FREQUENCY_ERROR = 0.012;
/** Stations send 5 s, so a longer run that is off frequency is hatching. */
const MAX_INEXACT_TONE_SECONDS = 5.6;

/** Consecutive blocks that mostly hold the tone. */
interface ToneRun {
  startPosition: number;
  blockCount: number;
  toneBlockCount: number;
  /** Blocks without the tone at the end of the run. */
  gapBlockCount: number;
  frequencyErrorsHz: number[];
  columnStrengthSums: Float64Array;
  columnCellCounts: Float64Array;
  isReported: boolean;
}

export interface ToneDetector {
  /** Returns, once per tone of at least `minSeconds`, the position of its onset. */
  processBlock(
    brightness: Float32Array,
    startPosition: number,
    minSeconds: number,
  ): number | null;
  /** Whether a tone that has been reported is still on the air. */
  isActive(): boolean;
}

function createRun(startPosition: number): ToneRun {
  return {
    startPosition,
    blockCount: 0,
    toneBlockCount: 0,
    gapBlockCount: 0,
    frequencyErrorsHz: [],
    columnStrengthSums: new Float64Array(COLUMN_BIN_COUNT),
    columnCellCounts: new Float64Array(COLUMN_BIN_COUNT),
    isReported: false,
  };
}

function addColumnStrengths(run: ToneRun, reading: ToneReading): void {
  reading.cellStrengths.forEach((strength, cell) => {
    const offset =
      run.blockCount * BLOCK_SAMPLE_COUNT + cell * TONE_CELL_SAMPLE_COUNT;
    const lineFraction = wrapUnsigned(offset / LINE_WIDTH_PIXELS, 1);
    const bin = Math.floor(lineFraction * COLUMN_BIN_COUNT);
    run.columnStrengthSums[bin] += strength;
    run.columnCellCounts[bin]++;
  });
}

/** A tone fills whole lines; hatching and text leave some columns out. */
function coversAllColumns(run: ToneRun): boolean {
  const meanStrength =
    computeSum(run.columnStrengthSums) / computeSum(run.columnCellCounts);
  return run.columnStrengthSums.every(
    (sum, bin) =>
      sum >= MIN_COLUMN_STRENGTH * meanStrength * run.columnCellCounts[bin],
  );
}

function hasEnded(run: ToneRun): boolean {
  return (
    run.gapBlockCount * BLOCK_SECONDS > MAX_GAP_SECONDS ||
    run.toneBlockCount < run.blockCount / 2
  );
}

function isTone(run: ToneRun, toneHz: number, minSeconds: number): boolean {
  const spanBlockCount = run.blockCount - run.gapBlockCount;
  const spanSeconds = spanBlockCount * BLOCK_SECONDS;
  if (
    spanSeconds < DURATION_ALLOWANCE * minSeconds ||
    run.toneBlockCount < MIN_DUTY * spanBlockCount ||
    !coversAllColumns(run)
  ) {
    return false;
  }
  const errorHz = Math.abs(computeMedian(run.frequencyErrorsHz));
  const hasToneDuration =
    hasEnded(run) && spanSeconds <= MAX_INEXACT_TONE_SECONDS;
  return hasToneDuration
    ? errorHz <= MAX_RELATIVE_FREQUENCY_ERROR * toneHz
    : errorHz <= EXACT_FREQUENCY_ERROR_HZ;
}

export function createToneDetector(toneHz: number): ToneDetector {
  const measureTone = createToneMeter(toneHz);
  const maxErrorCount = Math.ceil(MAX_INEXACT_TONE_SECONDS / BLOCK_SECONDS);
  let run: ToneRun | null = null;
  let previousPhase = 0;

  function extendRun(current: ToneRun, reading: ToneReading): void {
    const hasTone = reading.strength >= MIN_STRENGTH;
    if (hasTone && current.blockCount > 0 && current.gapBlockCount === 0) {
      const cycles = wrapSigned(
        (reading.phase - previousPhase) / (2 * Math.PI),
        1,
      );
      current.frequencyErrorsHz = [
        ...current.frequencyErrorsHz,
        cycles / BLOCK_SECONDS,
      ].slice(-maxErrorCount);
    }
    previousPhase = reading.phase;
    addColumnStrengths(current, reading);
    current.blockCount++;
    current.toneBlockCount += hasTone ? 1 : 0;
    current.gapBlockCount = hasTone ? 0 : current.gapBlockCount + 1;
  }

  function processBlock(
    brightness: Float32Array,
    startPosition: number,
    minSeconds: number,
  ): number | null {
    const reading = measureTone(brightness, startPosition);
    if (run === null || hasEnded(run)) {
      run = reading.strength >= MIN_STRENGTH ? createRun(startPosition) : null;
    }
    if (run === null) {
      return null;
    }
    extendRun(run, reading);
    if (run.isReported || !isTone(run, toneHz, minSeconds)) {
      return null;
    }
    run.isReported = true;
    return run.startPosition;
  }

  return {
    processBlock,
    isActive: () => run !== null && run.isReported && run.gapBlockCount === 0,
  };
}
