import { AppState } from 'react-native';

import type { AppLifecycle } from '@appTypes/Device';

export const appLifecycle: AppLifecycle = {
  // iOS is "inactive" under Control Center and system prompts, and still records.
  isInForeground: () => AppState.currentState !== 'background',
  onChange(listener) {
    const subscription = AppState.addEventListener('change', listener);
    return () => subscription.remove();
  },
};
