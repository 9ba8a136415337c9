'worklet';

import { LINE_WIDTH_PIXELS } from '@utils/FaxFormat';
import { wrapSigned, wrapUnsigned } from '@utils/Numbers';
import { computeSum } from '@utils/Statistics';

import type { SignalHistories } from '../Demodulator';
import { getLinePosition, isLineAvailable, sampleLine } from '../LineClock';
import {
  type ClockEstimate,
  estimateClock,
  type LineTiming,
} from './ClockEstimator';
import { measureCoherentPosition } from './CoherentTiming';
import { createLineProfile } from './LineProfile';
import {
  createPhasingLineClassifier,
  type Mismatch,
} from './PhasingLineClassifier';
import { getTolerancePixels, type PhasingPulse } from './PhasingPulse';
import { MAX_DRIFT_PIXELS_PER_LINE, type PhasingLock } from './PhasingSearch';

/**
 * Phasing has ended after this many consecutive lines of one kind, or a
 * proportional mix. The lines are then read again as picture, so none is lost.
 */
const END_LINE_COUNTS: Record<Mismatch, number> = {
  picture: 2,
  ambiguous: 16,
  faded: 60,
};
/** A pulse that has moved is followed once this many lines agree on it. */
const JUMP_LINE_COUNT = 3;
/** The share of a pulse's position error by which the next line is moved. */
const TRACKING_GAIN = 0.4;

/**
 * Reads the lines that have become available. Once phasing has ended, returns
 * the clock whose line 0 is the first line of the picture.
 */
export type PhasingTracker = (
  offsetHz: number,
  lastCarrierPosition: number,
) => ClockEstimate | null;

/** Finds the split that best puts the faded lines before all the others. */
function countLeadingFadedLines(mismatches: Mismatch[]): number {
  const scores = [0];
  mismatches.forEach((kind, index) => {
    scores.push(scores[index] + (kind === 'faded' ? 1 : -1));
  });
  return scores.indexOf(Math.max(...scores));
}

export function createPhasingTracker(
  { baseband, plainBrightness }: SignalHistories,
  lock: PhasingLock,
): PhasingTracker {
  const classifyLine = createPhasingLineClassifier(lock.pulses);
  const clock = { ...lock.clock };
  const runs: LineTiming[][] = [[]];
  let jumpedLines: { edgeColumn: number; timing: LineTiming }[] = [];
  let lineIndex = 0;
  let phasingLineCount = 0;
  /** One entry for each line since the last phasing line. */
  let mismatches: Mismatch[] = [];

  function measureTiming(pulse: PhasingPulse, offsetHz: number): LineTiming {
    const { pattern, widthPixels } = pulse;
    const edgePosition = getLinePosition(clock, lineIndex) + pulse.edgeColumn;
    const startColumn = -pattern.edgeFraction * widthPixels;
    const start =
      edgePosition + wrapUnsigned(startColumn, clock.samplesPerLine);
    const end = edgePosition + startColumn + widthPixels;
    const [rise, fall] = pattern.polarity > 0 ? [start, end] : [end, start];
    return {
      lineIndex,
      widthPixels,
      position: edgePosition + clock.samplesPerLine / 2,
      coherentPosition: measureCoherentPosition(baseband, rise, fall, offsetHz),
    };
  }

  /** Returns false while the pulse is away from the edge and not yet confirmed. */
  function followPulse(pulse: PhasingPulse, offsetHz: number): boolean {
    const { edgeColumn } = pulse;
    const timing = measureTiming(pulse, offsetHz);
    const tolerance = getTolerancePixels(pulse);
    const maxDrift = MAX_DRIFT_PIXELS_PER_LINE * (lineIndex - phasingLineCount);
    if (Math.abs(edgeColumn) <= tolerance + maxDrift) {
      runs[runs.length - 1].push(timing);
      clock.startPosition += TRACKING_GAIN * edgeColumn;
      return true;
    }
    jumpedLines = [...jumpedLines, { edgeColumn, timing }].filter(
      other =>
        Math.abs(
          wrapSigned(other.edgeColumn - edgeColumn, LINE_WIDTH_PIXELS),
        ) <= tolerance,
    );
    if (jumpedLines.length < JUMP_LINE_COUNT) {
      return false;
    }
    runs.push(jumpedLines.map(line => line.timing));
    clock.startPosition += edgeColumn;
    return true;
  }

  function processLine(offsetHz: number, lastCarrierPosition: number): void {
    const pixels = sampleLine(plainBrightness, clock, lineIndex);
    const hasCarrier =
      lastCarrierPosition >= getLinePosition(clock, lineIndex + 0.5);
    const verdict = classifyLine(createLineProfile(pixels), hasCarrier);
    if (verdict.kind === 'phasing' && followPulse(verdict.pulse, offsetHz)) {
      phasingLineCount = lineIndex + 1;
      jumpedLines = [];
      mismatches = [];
    } else {
      mismatches.push(verdict.kind === 'phasing' ? 'ambiguous' : verdict.kind);
    }
    lineIndex++;
  }

  function estimatePictureClock(): ClockEstimate {
    const measuredRuns = runs.filter(run => run.length > 0);
    const estimate =
      measuredRuns.length > 0
        ? estimateClock(measuredRuns, clock.samplesPerLine)
        : { clock, isTrusted: false };

    const startPosition = getLinePosition(
      estimate.clock,
      phasingLineCount + countLeadingFadedLines(mismatches),
    );
    return { ...estimate, clock: { ...estimate.clock, startPosition } };
  }

  return (offsetHz, lastCarrierPosition) => {
    while (isLineAvailable(plainBrightness, clock, lineIndex)) {
      processLine(offsetHz, lastCarrierPosition);
    }
    const endEvidence = computeSum(
      mismatches.map(kind => 1 / END_LINE_COUNTS[kind]),
    );
    return endEvidence >= 1 ? estimatePictureClock() : null;
  };
}
