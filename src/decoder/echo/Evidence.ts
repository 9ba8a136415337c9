'worklet';

import type { RippleMeasurement } from './Ripple';

/** Less ripple than this leaves no visible ghost. */
export const MIN_RIPPLE = 0.0025;
/** Noise alone rarely reaches this ripple per squared dispersion. */
const NOISE_RIPPLE_RATIO = 0.25;
/** 1.1 s: bridges the blank paper between the features of a line. */
const ECHO_HOLD_UPDATES = 4;
/** 20 s without ripple suspends the filter. */
const IDLE_TIMEOUT_UPDATES = 70;
/** Per update: a time constant of about 1.4 s. */
const SMOOTHING = 0.2;
const ENGAGE_BENEFIT = 0.12;
const RELEASE_BENEFIT = 0.02;

export interface Evidence {
  /** Records an update period without ripple. */
  recordAbsence(): void;
  /** Records the same samples before and after equalization. */
  recordComparison(input: RippleMeasurement, output: RippleMeasurement): void;
  hasEcho(): boolean;
  isEngaged(): boolean;
}

export function createEvidence(): Evidence {
  let updatesSinceRipple = Infinity;
  let benefit = 0;
  let isBeneficial = false;
  return {
    recordAbsence() {
      updatesSinceRipple++;
    },
    recordComparison(input, output) {
      const threshold = MIN_RIPPLE + NOISE_RIPPLE_RATIO * input.dispersion ** 2;
      updatesSinceRipple =
        input.ripple > threshold ? 0 : updatesSinceRipple + 1;
      if (updatesSinceRipple === 0) {
        const reduction =
          (input.dispersion - output.dispersion) /
          Math.max(input.dispersion, output.dispersion);
        benefit += SMOOTHING * (reduction - benefit);
        isBeneficial =
          benefit > (isBeneficial ? RELEASE_BENEFIT : ENGAGE_BENEFIT);
      }
    },
    hasEcho: () => updatesSinceRipple < ECHO_HOLD_UPDATES,
    isEngaged: () => isBeneficial && updatesSinceRipple < IDLE_TIMEOUT_UPDATES,
  };
}
