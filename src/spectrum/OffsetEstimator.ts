'worklet';

import type { SignalKind } from '@appTypes/Spectrum';
import { CENTER_HZ } from '@utils/FaxFormat';
import { appendToHistory } from '@utils/Series';

import {
  type FrequencyReference,
  VOTE_FRAME_COUNT,
  voteOnCenter,
} from './CenterVote';
import { findCombCarrier } from './CombCarrier';
import { LEVEL_TOLERANCE_HZ, POINTS_PER_LINE } from './FrequencyTrack';
import { createShiftEstimator } from './ShiftEstimator';
import type { SignalEvidence } from './SignalEvidence';

const FAX_SIGNALS: SignalKind[] = [
  'startTone',
  'phasing',
  'picture',
  'stopTone',
];
/** Below one shift, so that black that is in tune is never taken for white. */
const MAX_OFFSET_HZ = 750;
/** An offset that the signal stops confirming is withdrawn within a second. */
const CONFIRMATION_TIMEOUT_FRAME_COUNT = 6;
/** Echo and dense ink bias a mode that has fewer steady points than this. */
const RELIABLE_MODE_POINT_COUNT = 16;

function findReference(
  { powers, peaks, comb, lines }: SignalEvidence,
  centerHz: number | null,
): FrequencyReference | null {
  if (comb) {
    const carrierHz = findCombCarrier(powers, comb, centerHz);
    return carrierHz === null
      ? null
      : { frequencyHz: carrierHz, role: 'carrier' };
  }
  const { modeHz, steadyModeCount } = lines.profile;
  const isReliable =
    steadyModeCount >= RELIABLE_MODE_POINT_COUNT ||
    peaks.some(
      peak => Math.abs(peak.frequencyHz - modeHz) <= LEVEL_TOLERANCE_HZ,
    );
  return isReliable ? { frequencyHz: modeHz, role: lines.modeColor } : null;
}

/** Creates an estimate of the mistuning in Hz, which is null when unknown. */
export function createOffsetEstimator(): (
  evidence: SignalEvidence,
  signal: SignalKind,
) => number | null {
  const references: (FrequencyReference | null)[] = [];
  let estimateShift = createShiftEstimator();
  let centerHz: number | null = null;
  let validFrameCount = 0;

  /** Blank paper or a margin cannot give a center, but shows that it has not moved. */
  function isCenterConfirmed(
    { peaks, comb, lines }: SignalEvidence,
    shiftHz: number,
  ): boolean {
    const isBlackOrWhite = (frequencyHz: number) =>
      centerHz !== null &&
      Math.abs(Math.abs(frequencyHz - centerHz) - shiftHz / 2) <=
        LEVEL_TOLERANCE_HZ;
    const { modeHz, steadyModeCount } = lines.profile;
    if (validFrameCount === 0) {
      return (
        !comb && isBlackOrWhite(modeHz) && steadyModeCount > POINTS_PER_LINE / 2
      );
    }
    return (
      !comb &&
      (isBlackOrWhite(modeHz) ||
        peaks.some(peak => isBlackOrWhite(peak.frequencyHz)))
    );
  }

  return (evidence, signal) => {
    const isFax = FAX_SIGNALS.includes(signal);
    if (!isFax && !evidence.lines.kind) {
      centerHz = null;
      estimateShift = createShiftEstimator();
    }
    const shiftHz = estimateShift(evidence.lines);
    appendToHistory(
      references,
      findReference(evidence, centerHz),
      VOTE_FRAME_COUNT,
    );
    const votedHz = voteOnCenter(references, shiftHz, centerHz);
    const isMeasured =
      votedHz !== null && Math.abs(votedHz - CENTER_HZ) <= MAX_OFFSET_HZ;
    if (isMeasured) {
      centerHz = votedHz;
    }
    validFrameCount =
      isMeasured || isCenterConfirmed(evidence, shiftHz)
        ? CONFIRMATION_TIMEOUT_FRAME_COUNT
        : Math.max(0, validFrameCount - 1);
    return isFax && centerHz !== null && validFrameCount > 0
      ? centerHz - CENTER_HZ
      : null;
  };
}
