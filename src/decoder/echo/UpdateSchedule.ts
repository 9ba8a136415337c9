'worklet';

import { type Evidence, MIN_CONFIDENCE } from './Evidence';

/** A new estimate removes most of the echo within this many updates. */
const ACQUISITION_UPDATE_COUNT = 16;
/** By this many, the bins that the picture rarely excites have adapted too. */
const CONVERGED_UPDATE_COUNT = 40;
/** With less, the channel is changing or the estimate can still improve. */
const CONVERGED_BENEFIT = 0.75;
/** Reached when about 25 updates have not helped, as with fading or speech. */
const BACKOFF_CONFIDENCE = 0.8 * MIN_CONFIDENCE;
/** Fewer echo-free frames are only a gap between the features of a line. */
const MIN_IDLE_ECHO_FREE_COUNT = 3;

// No interval is near a whole number of lines (3.5 hops each), so that
// successive updates see different parts of the line.
const ACQUISITION_INTERVAL_HOPS = 1;
const DEFAULT_INTERVAL_HOPS = 2;
const CONVERGED_INTERVAL_HOPS = 5;
const BACKOFF_INTERVAL_HOPS = 9;

/** An update costs more than filtering, so it runs only as often as it helps. */
export function getUpdateIntervalHops(
  { benefit, confidence, isEngaged, echoFreeCount }: Evidence,
  updateCount: number,
): number {
  if (echoFreeCount >= MIN_IDLE_ECHO_FREE_COUNT) {
    return DEFAULT_INTERVAL_HOPS;
  }
  if (confidence < BACKOFF_CONFIDENCE) {
    return BACKOFF_INTERVAL_HOPS;
  }
  if (updateCount < ACQUISITION_UPDATE_COUNT) {
    return ACQUISITION_INTERVAL_HOPS;
  }
  const isConverged =
    isEngaged &&
    updateCount >= CONVERGED_UPDATE_COUNT &&
    benefit > CONVERGED_BENEFIT;
  return isConverged ? CONVERGED_INTERVAL_HOPS : DEFAULT_INTERVAL_HOPS;
}
