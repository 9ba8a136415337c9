'worklet';

import type { BasebandStage } from './Baseband';
import { mixDown } from './Mixer';

/** Smaller offsets, under 10 gray levels, are removed without being reported. */
const REPORT_ENTRY_HZ = 30;
const REPORT_EXIT_HZ = 20;

/** Shifts the signal down by `context.offsetHz`, with continuous phase. */
export function createTuningMixer(): BasebandStage {
  let phase = 0;
  let isMistuned = false;

  return {
    delaySampleCount: 0,
    getImpairments: () => (isMistuned ? ['mistuning'] : []),
    processBlock(block, { offsetHz }) {
      phase = mixDown(block, offsetHz, phase);
      isMistuned =
        Math.abs(offsetHz) >= (isMistuned ? REPORT_EXIT_HZ : REPORT_ENTRY_HZ);
    },
  };
}
