'worklet';

import { LINE_WIDTH_PIXELS } from '@utils/FaxFormat';
import { wrapSigned } from '@utils/Numbers';
import { computeMedian } from '@utils/Statistics';

import {
  getLinePosition,
  isLineAvailable,
  type LineClock,
  sampleLine,
} from '../LineClock';
import type { SampleHistory } from '../SampleHistory';
import { createLineProfile, type LineProfile } from './LineProfile';
import {
  findPulse,
  getTolerancePixels,
  PHASING_PATTERNS,
  type PhasingPulse,
} from './PhasingPulse';
import { hasPictureDetail } from './PictureDetail';

/** 400 ppm between the assumed and the actual line rate. */
export const MAX_DRIFT_PIXELS_PER_LINE = 0.72;

/** How much evidence a lock takes. */
export interface LockCriteria {
  minLineCount: number;
  maxRelativeWidthError: number;
}

/** After a start tone, phasing is expected: it may be short or widened by echo. */
export const ANNOUNCED_LOCK: LockCriteria = {
  minLineCount: 5,
  maxRelativeWidthError: 0.75,
};
/** Without one, it must outlast a chart's frame and differ from its margin. */
export const UNANNOUNCED_LOCK: LockCriteria = {
  minLineCount: 20,
  maxRelativeWidthError: 0.08,
};

/** Leaves room for a third of the lines to be lost in fades. */
const WINDOW_LINE_COUNT = 30;
/** Fades that coincide in two lines pass for detail now and then. */
const MAX_DETAILED_LINE_FRACTION = 0.25;

export interface PhasingLock {
  /** Line 0 is the first phasing line found, from the picture's edge. */
  clock: LineClock;
  /** The pulses that agreed, oldest first. */
  pulses: PhasingPulse[];
}

interface Candidate {
  lineIndex: number;
  pulse: PhasingPulse;
  hasDetail: boolean;
}

function areAligned(older: Candidate, newer: Candidate): boolean {
  const shift = wrapSigned(
    newer.pulse.edgeColumn - older.pulse.edgeColumn,
    LINE_WIDTH_PIXELS,
  );
  const maxDrift =
    MAX_DRIFT_PIXELS_PER_LINE * (newer.lineIndex - older.lineIndex);
  return (
    older.pulse.pattern === newer.pulse.pattern &&
    Math.abs(shift) <= getTolerancePixels(newer.pulse) + maxDrift
  );
}

function meetsCriteria(group: Candidate[], criteria: LockCriteria): boolean {
  const detailedCount = group.filter(({ hasDetail }) => hasDetail).length;
  const relativeWidth = computeMedian(
    group.map(({ pulse }) => pulse.widthPixels / pulse.pattern.widthPixels),
  );
  return (
    group.length >= criteria.minLineCount &&
    detailedCount <= MAX_DETAILED_LINE_FRACTION * group.length &&
    Math.abs(relativeWidth - 1) <= criteria.maxRelativeWidthError
  );
}

/** Creates a search that reads the lines of `clock` as they become available. */
export function createPhasingSearch(
  brightness: SampleHistory,
  clock: LineClock,
  criteria: LockCriteria,
): () => PhasingLock | null {
  let candidates: Candidate[] = [];
  let previousLine: LineProfile | null = null;
  let nextLineIndex = 0;

  function readCandidates(lineIndex: number): Candidate[] {
    const line = createLineProfile(sampleLine(brightness, clock, lineIndex));
    const found = PHASING_PATTERNS.flatMap(
      pattern => findPulse(line, pattern) ?? [],
    ).map(pulse => ({
      lineIndex,
      pulse,
      hasDetail:
        previousLine !== null && hasPictureDetail(line, previousLine, pulse),
    }));
    previousLine = line;
    return found;
  }

  function createLock(group: Candidate[]): PhasingLock {
    const { lineIndex, pulse } = group[0];
    const edgeLine = lineIndex + pulse.edgeColumn / LINE_WIDTH_PIXELS;
    return {
      clock: { ...clock, startPosition: getLinePosition(clock, edgeLine) },
      pulses: group.map(candidate => candidate.pulse),
    };
  }

  return () => {
    if (!isLineAvailable(brightness, clock, nextLineIndex)) {
      return null;
    }
    const found = readCandidates(nextLineIndex++);
    candidates = [...candidates, ...found].filter(
      ({ lineIndex }) => lineIndex >= nextLineIndex - WINDOW_LINE_COUNT,
    );
    const lockedGroup = found
      .map(newest => candidates.filter(older => areAligned(older, newest)))
      .find(group => meetsCriteria(group, criteria));
    return lockedGroup ? createLock(lockedGroup) : null;
  };
}
