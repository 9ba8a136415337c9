'worklet';

import { findStrongestBin } from '@spectrum/PowerSpectrum';
import { DEVIATION_HZ } from '@utils/FaxFormat';

import type { BasebandBlock } from '../Baseband';
import { createPeriodogram, findPeakHz } from '../Periodogram';

/** Long enough to measure a steady tone to about 10 Hz at 0 dB SNR. */
export const SEGMENT_SAMPLE_COUNT = 32;

export interface Segment {
  /** `mixed` holds no steady tone: picture detail, or noise alone. */
  kind: 'black' | 'white' | 'gray' | 'mixed';
  /** Baseband frequency of the strongest tone. */
  peakHz: number;
}

/** `signalFraction` is the signal's part of the total power. */
export type SegmentClassifier = (
  block: BasebandBlock,
  signalFraction: number,
) => Segment[];

const BIN_COUNT = 2 * SEGMENT_SAMPLE_COUNT;
/** About 560 Hz each side of the center: every gray level, and no rumble. */
const START_BIN = BIN_COUNT / 2 - 10;
const END_BIN = BIN_COUNT / 2 + 11;
/** A steady tone holds at least this much of the signal's power... */
const MIN_SIGNAL_COHERENCE = 0.7;
/** ...and more of the total power than noise alone is likely to give. */
const MIN_TOTAL_COHERENCE = 0.27;
/** Covers a station's shift error and the residual mistuning. */
const LEVEL_TOLERANCE_HZ = 70;

function classifyTone(peakHz: number): Segment['kind'] {
  if (Math.abs(Math.abs(peakHz) - DEVIATION_HZ) > LEVEL_TOLERANCE_HZ) {
    return 'gray';
  }
  return peakHz > 0 ? 'white' : 'black';
}

export function createSegmentClassifier(): SegmentClassifier {
  const taper = new Array<number>(SEGMENT_SAMPLE_COUNT).fill(1);
  const computePeriodogram = createPeriodogram(taper, BIN_COUNT);

  return (block, signalFraction) => {
    const minCoherence = Math.max(
      MIN_TOTAL_COHERENCE,
      MIN_SIGNAL_COHERENCE * signalFraction,
    );
    const segments: Segment[] = [];
    for (
      let index = 0;
      index < block.real.length;
      index += SEGMENT_SAMPLE_COUNT
    ) {
      const powers = computePeriodogram(block, index);
      const peakBin = findStrongestBin(powers, START_BIN, END_BIN);
      const coherence = (powers[peakBin] * BIN_COUNT) / SEGMENT_SAMPLE_COUNT;
      const peakHz = findPeakHz(powers, peakBin);
      const kind = coherence > minCoherence ? classifyTone(peakHz) : 'mixed';
      segments.push({ kind, peakHz });
    }
    return segments;
  };
}
