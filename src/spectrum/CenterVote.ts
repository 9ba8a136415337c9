'worklet';

import { computeMedian } from '@utils/Statistics';

/** The median outvotes one gray line (5 frames), yet follows the dial within a second. */
export const VOTE_FRAME_COUNT = 11;
/** How far a reference may move within those frames while the dial turns. */
const MAX_DRIFT_HZ = 140;
const MIN_IDENTIFIED_FRAME_COUNT = 3;

/** Each role's distance from the center frequency, in shifts. */
const ROLE_POSITIONS = { black: -0.5, carrier: 0, white: 0.5 };

/** The most evident frequency of one frame, and its role in the signal if known. */
export interface FrequencyReference {
  frequencyHz: number;
  role: keyof typeof ROLE_POSITIONS | null;
}

/**
 * Returns the center frequency that the latest of `references` implies, or null
 * unless most of them support it. The others vote for `previousCenterHz`.
 * A level of unknown color is assumed to have the latest one's color.
 */
export function voteOnCenter(
  references: (FrequencyReference | null)[],
  shiftHz: number,
  previousCenterHz: number | null,
): number | null {
  const latest = references[references.length - 1];
  if (!latest?.role) {
    return null;
  }
  const latestRole = latest.role;
  const getCenterHz = ({ frequencyHz, role }: FrequencyReference) =>
    frequencyHz - ROLE_POSITIONS[role ?? latestRole] * shiftHz;
  const latestCenterHz = getCenterHz(latest);
  const supporters = references
    .filter(reference => reference !== null)
    .filter(reference => reference.role !== null || latestRole !== 'carrier')
    .filter(
      reference =>
        Math.abs(getCenterHz(reference) - latestCenterHz) <= MAX_DRIFT_HZ,
    );
  const identifiedCount = supporters.filter(({ role }) => role !== null).length;
  if (
    supporters.length < VOTE_FRAME_COUNT / 2 ||
    identifiedCount < MIN_IDENTIFIED_FRAME_COUNT
  ) {
    return null;
  }
  const votesHz = supporters.map(getCenterHz);
  if (previousCenterHz === null) {
    return computeMedian(votesHz);
  }
  while (votesHz.length < VOTE_FRAME_COUNT) {
    votesHz.push(previousCenterHz);
  }
  // The outer median lets the center move only toward the latest reference.
  return computeMedian([
    previousCenterHz,
    computeMedian(votesHz),
    latestCenterHz,
  ]);
}
