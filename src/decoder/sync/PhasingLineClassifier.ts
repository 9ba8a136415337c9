'worklet';

import {
  appendToHistory,
  computeMedian,
  computeQuantile,
} from '@utils/Statistics';

import { type LineProfile, measureRoughness } from './LineProfile';
import {
  findPulse,
  getTolerancePixels,
  type PhasingPulse,
} from './PhasingPulse';
import { hasPictureDetail } from './PictureDetail';

/** The reference follows the tuning and the echo equalizer as they settle. */
const REFERENCE_PULSE_COUNT = 15;
/** Widths may vary as much as they have so far, rare outliers aside. */
const WIDTH_ERROR_QUANTILE = 0.8;
/** On a quiet signal; noise adds a shift toward gray that grows with roughness. */
const LEVEL_TOLERANCE = 0.1;
const LEVEL_SHIFT_PER_ROUGHNESS = 1.3;
/** Noise turns a line mid-gray at most, never the opposite color. */
const OPPOSITE_COLOR_MARGIN = 0.15;
/** These columns lie inside the pulse in every pattern. */
const PULSE_INTERIOR_COLUMNS = [2, 40] as const;
/** Three standard deviations of the roughness of those columns at 0 dB SNR. */
const FADE_ROUGHNESS_DIFFERENCE = 0.12;

/** Why a line was not accepted as phasing. */
export type Mismatch =
  /** Its gray level rules phasing out. */
  | 'picture'
  /** It shares marks with the line before it. */
  | 'detailed'
  /** It has no detail, and a fade has hit one or both of its tones. */
  | 'faded'
  /** Either a picture that resembles phasing, or phasing that is disturbed. */
  | 'ambiguous';

export type PhasingVerdict =
  { kind: 'phasing'; pulse: PhasingPulse } | { kind: Mismatch };

function getWidthError({ widthPixels, pattern }: PhasingPulse): number {
  return Math.abs(widthPixels - pattern.widthPixels);
}

function summarizePulses(pulses: PhasingPulse[]) {
  return {
    pattern: pulses[0].pattern,
    edgeColumn: 0,
    widthPixels: computeMedian(pulses.map(pulse => pulse.widthPixels)),
    backgroundLevel: computeMedian(pulses.map(pulse => pulse.backgroundLevel)),
    widthError: computeQuantile(
      pulses.map(getWidthError),
      WIDTH_ERROR_QUANTILE,
    ),
    meanLevel: computeMedian(pulses.map(pulse => pulse.line.meanLevel)),
  };
}

function isSelectivelyFaded(line: LineProfile): boolean {
  const pulseRoughness = measureRoughness(
    line.pixels.subarray(...PULSE_INTERIOR_COLUMNS),
  );
  return Math.abs(pulseRoughness - line.roughness) > FADE_ROUGHNESS_DIFFERENCE;
}

/**
 * Creates a classifier that compares each line with the phasing before it.
 * The lines must begin at the picture's edge.
 */
export function createPhasingLineClassifier(
  lockPulses: PhasingPulse[],
): (line: LineProfile, hasCarrier: boolean) => PhasingVerdict {
  const { pattern } = lockPulses[0];
  const pulses = lockPulses.slice(-REFERENCE_PULSE_COUNT);
  let reference = summarizePulses(pulses);
  let previousLine: LineProfile | null = null;

  function getLevelTolerance({ roughness }: LineProfile): number {
    return LEVEL_TOLERANCE + LEVEL_SHIFT_PER_ROUGHNESS * roughness;
  }

  function matchesReference(pulse: PhasingPulse): boolean {
    const contrastLoss =
      pattern.polarity * (pulse.backgroundLevel - reference.backgroundLevel);
    return (
      getWidthError(pulse) <=
        reference.widthError + getTolerancePixels(pulse) &&
      contrastLoss <= getLevelTolerance(pulse.line)
    );
  }

  function hasPictureLevel(line: LineProfile, hasCarrier: boolean): boolean {
    const hasOppositeColor =
      pattern.polarity * (line.meanLevel - 0.5) > OPPOSITE_COLOR_MARGIN;
    const levelChange = Math.abs(line.meanLevel - reference.meanLevel);
    return (
      hasOppositeColor || (hasCarrier && levelChange > getLevelTolerance(line))
    );
  }

  function classifyLine(
    line: LineProfile,
    pulse: PhasingPulse | null,
    hasCarrier: boolean,
  ): PhasingVerdict {
    if (!pulse && hasPictureLevel(line, hasCarrier)) {
      return { kind: 'picture' };
    }
    if (
      previousLine &&
      hasPictureDetail(line, previousLine, pulse ?? reference)
    ) {
      return { kind: 'detailed' };
    }
    if (pulse && matchesReference(pulse)) {
      return { kind: 'phasing', pulse };
    }
    return {
      kind: !hasCarrier || isSelectivelyFaded(line) ? 'faded' : 'ambiguous',
    };
  }

  return (line, hasCarrier) => {
    const pulse = findPulse(line, pattern);
    const verdict = classifyLine(line, pulse, hasCarrier);
    previousLine = line;
    if (pulse) {
      appendToHistory(pulses, pulse, REFERENCE_PULSE_COUNT);
    }
    // A match shows that the rejected lines before it were phasing too.
    if (verdict.kind === 'phasing') {
      reference = summarizePulses(pulses);
    }
    return verdict;
  };
}
