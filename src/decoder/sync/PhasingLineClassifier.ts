'worklet';

import { computeMedian } from '@utils/Statistics';

import type { LineProfile } from './LineProfile';
import {
  findPulse,
  getTolerancePixels,
  type PhasingPulse,
} from './PhasingPulse';
import { hasPictureDetail } from './PictureDetail';

/** The reference follows the tuning and the echo equalizer as they settle. */
const REFERENCE_PULSE_COUNT = 15;
/** On a quiet signal; noise moves a level toward gray by about its roughness. */
const LEVEL_TOLERANCE = 0.1;
/** A line that is this much rougher than the reference may be in a fade. */
const FADE_ROUGHNESS_INCREASE = 0.06;
/** Noise turns a line mid-gray at most, never the opposite color. */
const OPPOSITE_COLOR_MARGIN = 0.15;

export type PhasingVerdict =
  | { kind: 'phasing'; pulse: PhasingPulse }
  | { kind: 'picture' }
  /** Either a picture that resembles phasing, or phasing that is disturbed. */
  | { kind: 'ambiguous' };

function summarizePulses(pulses: PhasingPulse[]) {
  return {
    widthPixels: computeMedian(pulses.map(pulse => pulse.widthPixels)),
    backgroundLevel: computeMedian(pulses.map(pulse => pulse.backgroundLevel)),
    roughness: computeMedian(pulses.map(pulse => pulse.line.roughness)),
  };
}

/** Creates a classifier that compares each line with the phasing before it. */
export function createPhasingLineClassifier(
  lockPulses: PhasingPulse[],
): (line: LineProfile) => PhasingVerdict {
  const { pattern } = lockPulses[0];
  let pulses = lockPulses;
  let reference = summarizePulses(pulses);
  let previousLine: LineProfile | null = null;

  function matchesReference(pulse: PhasingPulse): boolean {
    const widthErrorIncrease =
      Math.abs(pulse.widthPixels - pattern.widthPixels) -
      Math.abs(reference.widthPixels - pattern.widthPixels);
    const levelError =
      pattern.polarity * (pulse.backgroundLevel - reference.backgroundLevel);
    return (
      widthErrorIncrease <= getTolerancePixels(pulse) &&
      levelError <= LEVEL_TOLERANCE + pulse.line.roughness &&
      !(previousLine && hasPictureDetail(pulse, previousLine))
    );
  }

  function isClearlyPicture(
    line: LineProfile,
    pulse: PhasingPulse | null,
  ): boolean {
    const isQuiet =
      line.roughness < reference.roughness + FADE_ROUGHNESS_INCREASE;
    const hasOppositeColor =
      pattern.polarity * (computeMedian(line.cellLevels) - 0.5) >
      OPPOSITE_COLOR_MARGIN;
    return pulse === null && (isQuiet || hasOppositeColor);
  }

  return line => {
    const pulse = findPulse(line, pattern);
    const isPhasing = pulse !== null && matchesReference(pulse);
    previousLine = line;
    if (!isPhasing) {
      return { kind: isClearlyPicture(line, pulse) ? 'picture' : 'ambiguous' };
    }
    pulses = [...pulses, pulse].slice(-REFERENCE_PULSE_COUNT);
    reference = summarizePulses(pulses);
    return { kind: 'phasing', pulse };
  };
}
