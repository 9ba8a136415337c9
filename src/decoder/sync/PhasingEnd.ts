'worklet';

import { computeSum } from '@utils/Statistics';

import type { Mismatch } from './PhasingLineClassifier';

/**
 * Phasing has ended after this many consecutive lines of one kind, or a
 * proportional mix. The lines are then read again as picture, so none is lost.
 */
const END_LINE_COUNTS: Record<Mismatch, number> = {
  picture: 2,
  detailed: 12,
  ambiguous: 16,
  faded: 60,
};

/** `mismatches` has one entry for each line since the last phasing line. */
export function hasPhasingEnded(mismatches: Mismatch[]): boolean {
  return computeSum(mismatches.map(kind => 1 / END_LINE_COUNTS[kind])) >= 1;
}

/** Returns the index in `mismatches` of the first line of the picture. */
export function findPictureStart(mismatches: Mismatch[]): number {
  if (mismatches[0] === 'detailed') {
    // The same marks are in the last line that was taken for phasing.
    return -1;
  }
  // The best split has the faded lines before it and the others after it.
  const scores = [0];
  mismatches.forEach((kind, index) =>
    scores.push(scores[index] + (kind === 'faded' ? 1 : -1)),
  );
  return scores.indexOf(Math.max(...scores));
}
