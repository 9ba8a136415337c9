'worklet';

import { computeMedian, computeRobustSigma } from '@utils/Statistics';

import {
  correlateEdges,
  getCorrelationGain,
  getMeanResidual,
  matchEdges,
  shiftEdges,
} from './EdgeMatching';
import type { Edges } from './Edges';
import { getLineEdges, getProfileEdges, type LineHistory } from './LineHistory';

/** The hypothesis that `profile` moved by `shiftPixels` at line `lineIndex`. */
export interface ShiftCandidate {
  history: LineHistory;
  lineIndex: number;
  profile: Edges;
  shiftPixels: number;
}

/** Taller than a row of labels, and longer than one sky path usually dominates. */
const TRANSIENT_LINE_COUNT = 32;
const MIN_SUSTAINED_LINE_COUNT = 12;
const MIN_SUSTAINED_CORRELATION_GAIN = 0.2;
/** The most evidence against a shift, as a fraction of the evidence for it. */
const MAX_CONTRADICTION_RATIO = 0.05;
/** A small shift must be this many times the scatter of the lines around it. */
const MIN_SHIFT_TO_JITTER_RATIO = 16;
/** Keeps the rounding of line shifts, and other steps under 3 px, from counting. */
const MIN_JITTER_PIXELS = 0.15;

/** Tests whether the shift outlasts a row of labels spaced like the meridians. */
export function isShiftSustained({
  history,
  lineIndex,
  profile,
  shiftPixels,
}: ShiftCandidate): boolean {
  const firstLine = lineIndex + TRANSIENT_LINE_COUNT;
  if (history.endLine - firstLine < MIN_SUSTAINED_LINE_COUNT) {
    return false;
  }
  const lower = getProfileEdges(history, firstLine, history.endLine);
  const gain = getCorrelationGain({ upper: profile, lower }, shiftPixels);
  return gain >= MIN_SUSTAINED_CORRELATION_GAIN;
}

/** Returns the scatter in pixels of the lines from `firstLine` on about their mean. */
function measureJitter(history: LineHistory, firstLine: number): number {
  const profile = getProfileEdges(
    history,
    firstLine,
    firstLine + TRANSIENT_LINE_COUNT,
  );
  const offsets = Array.from({ length: TRANSIENT_LINE_COUNT }, (_, index) =>
    getMeanResidual(
      matchEdges(profile, getLineEdges(history, firstLine + index)),
    ),
  );
  const median = computeMedian(offsets);
  return computeRobustSigma(offsets.map(offset => offset - median));
}

/** Tests whether the lines shift in one step, unlike in fading or slant. */
export function isShiftConsistent({
  history,
  lineIndex,
  profile,
  shiftPixels,
}: ShiftCandidate): boolean {
  const firstLine = lineIndex - TRANSIENT_LINE_COUNT;
  if (
    firstLine < history.firstLine ||
    lineIndex + TRANSIENT_LINE_COUNT > history.endLine
  ) {
    return false;
  }
  const displaced = shiftEdges(profile, -shiftPixels);
  let support = 0;
  let contradiction = 0;
  for (let line = firstLine; line < history.endLine; line++) {
    const edges = getLineEdges(history, line);
    const gain =
      correlateEdges(displaced, edges) - correlateEdges(profile, edges);
    const evidence = line < lineIndex ? -gain : gain;
    support += Math.max(0, evidence);
    contradiction += Math.max(0, -evidence);
  }
  const jitter = Math.max(
    MIN_JITTER_PIXELS,
    measureJitter(history, firstLine),
    measureJitter(history, lineIndex),
  );
  return (
    contradiction <= MAX_CONTRADICTION_RATIO * support &&
    Math.abs(shiftPixels) >= MIN_SHIFT_TO_JITTER_RATIO * jitter
  );
}
