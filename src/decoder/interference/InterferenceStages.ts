'worklet';

import type { BasebandStage } from '../Baseband';
import { createRumbleFilter } from './RumbleFilter';
import { createStaticBlanker } from './StaticBlanker';
import { createWhistleCanceller } from './WhistleCanceller';

/** The blanker is first: it needs the band that the rumble filter removes. */
export function createInterferenceStages(): BasebandStage[] {
  return [
    createStaticBlanker(),
    createRumbleFilter(),
    createWhistleCanceller(),
  ];
}
