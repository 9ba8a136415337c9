'worklet';

import {
  computeMedian,
  computeRobustSigma,
  computeSum,
} from '@utils/Statistics';

import { createToneMeter, type ToneInput } from './ToneMeter';
import {
  BLOCK_SECONDS,
  createToneRun,
  extendToneRun,
  hasRunEnded,
  type ToneRun,
} from './ToneRun';

/** Allows for the blocks at both ends of a tone, which hold only part of it. */
export const DURATION_ALLOWANCE = 0.92;
/** Relative to the mean strength. Hatching reads near 0 in a picture's margin. */
const MIN_COLUMN_STRENGTH = 0.4;
/** Between blocks: 0.5 Hz for a tone at 0 dB SNR, 5 Hz for picture detail. */
const MAX_FREQUENCY_SPREAD_HZ = 1.3;
/** Hatching with a period of 12 or 8 pixels is 1.5 or 2.25 Hz off the tones. */
const MAX_EXACT_ERROR_HZ = 1;
/**
 * A transmitter may be 1% off frequency. Such a tone is told from hatching and
 * text by its strength and, once it has ended, by the usual length of 5 s.
 */
const INEXACT_TONE = {
  maxRelativeError: 0.012,
  minStrength: 0.4,
  maxSeconds: 5.6,
};

export interface ToneDetector {
  /** Returns, once per tone of at least `minSeconds`, the position of its onset. */
  processBlock(input: ToneInput, minSeconds: number): number | null;
  /** Whether a tone that has been reported is still on the air. */
  isActive(): boolean;
}

function getDurationSeconds(run: ToneRun): number {
  return (run.blockCount - run.gapBlockCount) * BLOCK_SECONDS;
}

function getMeanStrength(run: ToneRun): number {
  return computeSum(run.columnStrengthSums) / computeSum(run.columnCellCounts);
}

/** A tone fills whole lines; hatching and text leave some columns out. */
function coversAllColumns(run: ToneRun): boolean {
  const minStrength = MIN_COLUMN_STRENGTH * getMeanStrength(run);
  return run.columnStrengthSums.every(
    (sum, bin) => sum >= minStrength * run.columnCellCounts[bin],
  );
}

function hasToneFrequency(run: ToneRun, toneHz: number): boolean {
  const errorHz = computeMedian(run.frequencyErrorsHz);
  const spreadHz = computeRobustSigma(
    run.frequencyErrorsHz.map(valueHz => valueHz - errorHz),
  );
  const mayBeInexact =
    hasRunEnded(run) &&
    getDurationSeconds(run) <= INEXACT_TONE.maxSeconds &&
    getMeanStrength(run) >= INEXACT_TONE.minStrength;
  const maxErrorHz = mayBeInexact
    ? INEXACT_TONE.maxRelativeError * toneHz
    : MAX_EXACT_ERROR_HZ;
  return spreadHz <= MAX_FREQUENCY_SPREAD_HZ && Math.abs(errorHz) <= maxErrorHz;
}

export function createToneDetector(toneHz: number): ToneDetector {
  const measureTone = createToneMeter(toneHz);
  let run: ToneRun | null = null;
  let isReported = false;

  function processBlock(input: ToneInput, minSeconds: number): number | null {
    const reading = measureTone(input);
    if (run === null || hasRunEnded(run)) {
      run = reading.hasTone ? createToneRun(input.startPosition) : null;
      isReported = false;
    }
    if (run === null) {
      return null;
    }
    extendToneRun(run, reading);
    if (isReported) {
      return null;
    }
    isReported =
      getDurationSeconds(run) >= DURATION_ALLOWANCE * minSeconds &&
      coversAllColumns(run) &&
      hasToneFrequency(run, toneHz);
    return isReported ? run.startPosition : null;
  }

  return {
    processBlock,
    isActive: () => isReported && run?.gapBlockCount === 0,
  };
}
