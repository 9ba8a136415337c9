'worklet';

import type { SignalKind } from '@appTypes/Spectrum';

import { DURATION_ALLOWANCE } from './ToneDetector';
import { BLOCK_SECONDS } from './ToneRun';

/** The analyzer needs a few lines to recognize phasing. */
const MAX_GAP_SECONDS = 4;

/** Returns true while phasing follows a start tone of at least `minSeconds`. */
export type PreambleDetector = (
  signal: SignalKind,
  minSeconds: number,
) => boolean;

/**
 * Follows the spectrum analyzer's classification, once per block. A cabin can
 * cancel a start tone in the discriminator's output, but not in the spectrum.
 * Hatching has the same spectrum, so phasing must confirm the tone.
 */
export function createPreambleDetector(): PreambleDetector {
  let toneSeconds = 0;
  let gapSeconds = 0;

  return (signal, minSeconds) => {
    if (signal === 'startTone') {
      toneSeconds += BLOCK_SECONDS;
      gapSeconds = 0;
    } else {
      gapSeconds += BLOCK_SECONDS;
    }
    if (gapSeconds > MAX_GAP_SECONDS) {
      toneSeconds = 0;
    }
    return (
      signal === 'phasing' && toneSeconds >= DURATION_ALLOWANCE * minSeconds
    );
  };
}
