'worklet';

import { LINE_WIDTH_PIXELS, PIXEL_RATE_HZ } from '@utils/FaxFormat';
import { wrapSigned } from '@utils/Numbers';
import { appendToHistory } from '@utils/Statistics';

import { BLOCK_SAMPLE_COUNT } from '../Baseband';
import { TONE_CELL_SAMPLE_COUNT, type ToneReading } from './ToneMeter';

export const BLOCK_SECONDS = BLOCK_SAMPLE_COUNT / PIXEL_RATE_HZ;
/** A run survives a fade of this length. */
const MAX_GAP_SECONDS = 1.2;
/** More than the strength of text, so that text seldom keeps a run going. */
const GAP_BLOCK_PENALTY = 0.35;
/** Three seconds of blocks. */
const FREQUENCY_ERROR_COUNT = 42;
const COLUMN_BIN_COUNT = Math.floor(LINE_WIDTH_PIXELS / TONE_CELL_SAMPLE_COUNT);

/** Consecutive blocks that mostly hold a tone's frequency. */
export interface ToneRun {
  startPosition: number;
  blockCount: number;
  /** Blocks since the last two in a row with the tone; one alone may be noise. */
  gapBlockCount: number;
  /** The strengths of the blocks with the tone, less a penalty for the others. */
  score: number;
  /** Null after a block without the tone. */
  lastPhase: number | null;
  frequencyErrorsHz: number[];
  columnStrengthSums: Float64Array;
  columnCellCounts: Float64Array;
}

export function createToneRun(startPosition: number): ToneRun {
  return {
    startPosition,
    blockCount: 0,
    gapBlockCount: 0,
    score: 0,
    lastPhase: null,
    frequencyErrorsHz: [],
    columnStrengthSums: new Float64Array(COLUMN_BIN_COUNT),
    columnCellCounts: new Float64Array(COLUMN_BIN_COUNT),
  };
}

function addColumnStrengths(run: ToneRun, reading: ToneReading): void {
  reading.cellStrengths.forEach((strength, cell) => {
    const column =
      (run.blockCount * BLOCK_SAMPLE_COUNT + cell * TONE_CELL_SAMPLE_COUNT) %
      LINE_WIDTH_PIXELS;
    const bin = Math.floor((column * COLUMN_BIN_COUNT) / LINE_WIDTH_PIXELS);
    run.columnStrengthSums[bin] += strength;
    run.columnCellCounts[bin]++;
  });
}

export function extendToneRun(run: ToneRun, reading: ToneReading): void {
  run.gapBlockCount++;
  if (reading.hasTone) {
    if (run.lastPhase !== null) {
      const errorHz =
        wrapSigned(reading.phase - run.lastPhase, 1) / BLOCK_SECONDS;
      appendToHistory(run.frequencyErrorsHz, errorHz, FREQUENCY_ERROR_COUNT);
      run.gapBlockCount = 0;
    }
    run.score += reading.strength;
    run.lastPhase = reading.phase;
  } else {
    run.score -= GAP_BLOCK_PENALTY;
    run.lastPhase = null;
  }
  addColumnStrengths(run, reading);
  run.blockCount++;
}

export function hasRunEnded(run: ToneRun): boolean {
  return run.score < 0 || run.gapBlockCount * BLOCK_SECONDS > MAX_GAP_SECONDS;
}
