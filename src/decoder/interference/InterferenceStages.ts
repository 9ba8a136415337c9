'worklet';

import type { BasebandStage } from '../Baseband';
import { createRumbleFilter } from './RumbleFilter';
import { createStaticBlanker } from './StaticBlanker';
import { createWhistleCanceller } from './WhistleCanceller';

/** The blanker is first because a crash would unlock the carrier trackers. */
export function createInterferenceStages(): BasebandStage[] {
  return [
    createStaticBlanker(),
    createRumbleFilter(),
    createWhistleCanceller(),
  ];
}
