'worklet';

import { LINE_WIDTH_PIXELS } from '@utils/FaxFormat';
import { wrapSigned } from '@utils/Numbers';
import { computeMedian } from '@utils/Statistics';

import type { SignalHistories } from '../Demodulator';
import { getLinePosition, isLineAvailable, sampleLine } from '../LineClock';
import {
  type ClockEstimate,
  EDGE_LINE_COUNT,
  estimateClock,
  type LineTiming,
} from './ClockEstimator';
import { createCoherentTimer } from './CoherentTiming';
import { getEchoDelay, mayHaveEcho } from './EchoDelay';
import { createLineProfile } from './LineProfile';
import { findPictureStart, hasPhasingEnded } from './PhasingEnd';
import {
  createPhasingLineClassifier,
  type Mismatch,
} from './PhasingLineClassifier';
import { getTolerancePixels, type PhasingPulse } from './PhasingPulse';
import { MAX_DRIFT_PIXELS_PER_LINE, type PhasingLock } from './PhasingSearch';

/** A pulse that has moved is followed once this many lines agree on it. */
const JUMP_LINE_COUNT = 3;
/** The share of a pulse's position error by which the next line is moved. */
const TRACKING_GAIN = 0.4;
/** The histories still hold this many phasing lines when its end is certain. */
const TIMED_LINE_COUNT = 80;

/**
 * Reads the lines that have become available. Once phasing has ended, returns
 * the clock whose line 0 is the first line of the picture.
 */
export type PhasingTracker = (
  offsetHz: number,
  lastCarrierPosition: number,
) => ClockEstimate | null;

export function createPhasingTracker(
  { baseband, plainBrightness }: SignalHistories,
  lock: PhasingLock,
): PhasingTracker {
  const { pattern } = lock.pulses[0];
  const classifyLine = createPhasingLineClassifier(lock.pulses);
  const clock = { ...lock.clock };
  const runs: LineTiming[][] = [[]];
  let jumpedLines: { edgeColumn: number; timing: LineTiming }[] = [];
  let mismatches: Mismatch[] = [];
  let lineIndex = 0;

  /** Returns false while the pulse is away from the edge and not yet confirmed. */
  function followPulse(pulse: PhasingPulse): boolean {
    const { edgeColumn, widthPixels } = pulse;
    const position = getLinePosition(clock, lineIndex + 0.5) + edgeColumn;
    const timing = {
      lineIndex,
      position,
      widthPixels,
      echoDelay: getEchoDelay(pattern, widthPixels),
    };
    const tolerance = getTolerancePixels(pulse);
    const maxDrift = MAX_DRIFT_PIXELS_PER_LINE * mismatches.length;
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

  function processLine(lastCarrierPosition: number): void {
    const pixels = sampleLine(plainBrightness, clock, lineIndex);
    const hasCarrier =
      lastCarrierPosition >= getLinePosition(clock, lineIndex + 0.5);
    const verdict = classifyLine(createLineProfile(pixels), hasCarrier);
    if (verdict.kind !== 'phasing') {
      mismatches.push(verdict.kind);
    } else if (followPulse(verdict.pulse)) {
      jumpedLines = [];
      mismatches = [];
    } else {
      mismatches.push('ambiguous');
    }
    lineIndex++;
  }

  function measureEdgeDelay(run: LineTiming[]): number {
    const latest = run.slice(-EDGE_LINE_COUNT);
    const hasEcho =
      latest.length > 0 &&
      mayHaveEcho(
        baseband,
        getLinePosition(clock, latest[latest.length - 1].lineIndex),
      );
    return hasEcho
      ? getEchoDelay(
          pattern,
          computeMedian(latest.map(timing => timing.widthPixels)),
        )
      : 0;
  }

  function estimatePictureClock(offsetHz: number): ClockEstimate {
    const phasingLineCount = lineIndex - mismatches.length;
    const timedRuns = runs
      .map(run =>
        run.filter(
          timing => timing.lineIndex >= phasingLineCount - TIMED_LINE_COUNT,
        ),
      )
      .filter(run => run.length > 0);
    const timeLine = createCoherentTimer(baseband, pattern, offsetHz);
    const estimate =
      timedRuns.length > 0
        ? estimateClock(timedRuns, clock.samplesPerLine, timeLine)
        : { clock, isRateTrusted: false };
    const startPosition =
      getLinePosition(
        estimate.clock,
        phasingLineCount + findPictureStart(mismatches),
      ) - measureEdgeDelay(runs[runs.length - 1]);
    return { ...estimate, clock: { ...estimate.clock, startPosition } };
  }

  return (offsetHz, lastCarrierPosition) => {
    while (isLineAvailable(plainBrightness, clock, lineIndex)) {
      processLine(lastCarrierPosition);
    }
    return hasPhasingEnded(mismatches) ? estimatePictureClock(offsetHz) : null;
  };
}
