'worklet';

import { START_TONE_HZ, STOP_TONE_HZ } from '@utils/FaxFormat';
import { wrapSigned } from '@utils/Numbers';

import {
  CLEAR_PEAK_PROMINENCE,
  type SpectralPeak,
  sumPowers,
} from './SpectralPeaks';

const TONES = [
  { kind: 'startTone', spacingHz: START_TONE_HZ },
  { kind: 'stopTone', spacingHz: STOP_TONE_HZ },
] as const;
/** Peaks are measured to about 1 Hz at 0 dB SNR. */
const SPACING_TOLERANCE_HZ = 3;
/** Leaves room for a whistle that is stronger than the whole comb. */
const MIN_COMB_POWER_FRACTION = 0.3;
/** The third component is within 25 dB of the first, even in a selective fade. */
const MIN_THIRD_COMPONENT_RATIO = 0.003;
/** The strongest peak may be a whistle, so the next one is tried too. */
const ANCHOR_PEAK_COUNT = 2;

/** The evenly spaced spectral components of a start or stop tone. */
export interface ToneComb {
  kind: 'startTone' | 'stopTone';
  spacingHz: number;
  /** Strongest first. */
  components: SpectralPeak[];
}

function isPlausibleComb(
  { components, spacingHz }: ToneComb,
  totalPeakPower: number,
): boolean {
  if (components.length < 3) {
    return false;
  }
  const [first, second, third] = components;
  const orders = [first, second, third].map(({ frequencyHz }) =>
    Math.round((frequencyHz - first.frequencyHz) / spacingHz),
  );
  const hasAdjacentPair = orders.some(order => orders.includes(order + 1));
  return (
    hasAdjacentPair &&
    second.prominence >= CLEAR_PEAK_PROMINENCE &&
    third.power >= MIN_THIRD_COMPONENT_RATIO * first.power &&
    sumPowers(components) >= MIN_COMB_POWER_FRACTION * totalPeakPower
  );
}

/** Returns the comb that explains the most of `peaks`, if there is one. */
export function findToneComb(peaks: SpectralPeak[]): ToneComb | null {
  const totalPeakPower = sumPowers(peaks);
  let best: ToneComb | null = null;
  for (const anchor of peaks.slice(0, ANCHOR_PEAK_COUNT)) {
    for (const { kind, spacingHz } of TONES) {
      const components = peaks.filter(
        ({ frequencyHz }) =>
          Math.abs(wrapSigned(frequencyHz - anchor.frequencyHz, spacingHz)) <=
          SPACING_TOLERANCE_HZ,
      );
      const comb = { kind, spacingHz, components };
      if (
        isPlausibleComb(comb, totalPeakPower) &&
        components.length > (best?.components.length ?? 0)
      ) {
        best = comb;
      }
    }
  }
  return best;
}
