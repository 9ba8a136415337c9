'worklet';

import type { SignalKind } from '@appTypes/Spectrum';
import { CENTER_HZ } from '@utils/FaxFormat';
import { clamp } from '@utils/Numbers';

import { LEVEL_TOLERANCE_HZ, MAX_SHIFT_HZ, MIN_SHIFT_HZ } from './LineProfile';
import type { LineStructure } from './LineStructure';
import { appendToHistory, getMedian } from './Series';
import type { ToneComb } from './ToneComb';

const FAX_SIGNALS: SignalKind[] = [
  'startTone',
  'phasing',
  'picture',
  'stopTone',
];
/** Below one shift, so that black that is in tune is never taken for white. */
const MAX_OFFSET_HZ = 750;
const MEASUREMENT_FRAME_COUNT = 9;
const MIN_AGREEING_COUNT = 3;
const AGREEMENT_HZ = 25;
const SHIFT_HISTORY_LENGTH = 100;
const MIN_SHIFT_COUNT = 8;
const MIN_COST_MARGIN = 2.5;
const CONTINUITY_COST_BONUS = 5;

function selectCarrier(
  { candidates }: ToneComb,
  knownOffsetHz: number | null,
): number | null {
  const [best, second] = candidates
    .map(({ offsetHz, cost }) => {
      const isKnown =
        knownOffsetHz !== null &&
        Math.abs(offsetHz - knownOffsetHz) <= AGREEMENT_HZ;
      return { offsetHz, cost: isKnown ? cost - CONTINUITY_COST_BONUS : cost };
    })
    .sort((first, other) => first.cost - other.cost);
  return second.cost - best.cost >= MIN_COST_MARGIN ? best.offsetHz : null;
}

export function createOffsetEstimator() {
  const measurementsHz: (number | null)[] = [];
  let shiftsHz: number[] = [];
  let knownOffsetHz: number | null = null;

  function measureLineOffset({
    profile,
    modeColor,
  }: LineStructure): number | null {
    if (modeColor !== null && profile.shiftHz !== null) {
      appendToHistory(shiftsHz, profile.shiftHz, SHIFT_HISTORY_LENGTH);
    }
    const shiftHz =
      shiftsHz.length >= MIN_SHIFT_COUNT
        ? clamp(getMedian(shiftsHz), MIN_SHIFT_HZ, MAX_SHIFT_HZ)
        : MIN_SHIFT_HZ;
    const offsetsHz = {
      black: profile.modeHz + shiftHz / 2 - CENTER_HZ,
      white: profile.modeHz - shiftHz / 2 - CENTER_HZ,
    };
    const isKnown = (offsetHz: number) =>
      knownOffsetHz !== null &&
      Math.abs(offsetHz - knownOffsetHz) <= LEVEL_TOLERANCE_HZ;
    if (modeColor !== null) {
      return offsetsHz[modeColor];
    }
    return isKnown(offsetsHz.black) || isKnown(offsetsHz.white)
      ? knownOffsetHz
      : null;
  }

  return (
    signal: SignalKind,
    comb: ToneComb | null,
    lines: LineStructure,
  ): number | null => {
    const measuredHz = comb
      ? selectCarrier(comb, knownOffsetHz)
      : measureLineOffset(lines);
    appendToHistory(measurementsHz, measuredHz, MEASUREMENT_FRAME_COUNT);
    if (!FAX_SIGNALS.includes(signal)) {
      knownOffsetHz = null;
      shiftsHz = lines.modeColor ? shiftsHz.slice(-MIN_SHIFT_COUNT) : [];
      return null;
    }
    const validHz = measurementsHz
      .filter(value => value !== null)
      .filter(value => Math.abs(value) <= MAX_OFFSET_HZ);
    const countAgreeing = (offsetHz: number) =>
      validHz.filter(value => Math.abs(value - offsetHz) <= AGREEMENT_HZ)
        .length;
    const medianHz = getMedian(validHz);
    if (countAgreeing(medianHz) >= MIN_AGREEING_COUNT) {
      knownOffsetHz = medianHz;
    }
    return knownOffsetHz !== null && countAgreeing(knownOffsetHz) > 0
      ? knownOffsetHz
      : null;
  };
}
