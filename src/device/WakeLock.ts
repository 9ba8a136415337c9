import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';

import type { WakeLock } from '@appTypes/Device';

export const wakeLock: WakeLock = {
  setEnabled: isEnabled =>
    isEnabled ? activateKeepAwake() : deactivateKeepAwake(),
};
