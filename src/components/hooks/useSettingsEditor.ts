import type { Settings } from '@services/SettingsService';

import { reportOutcome } from '../Toasts';
import { useServices } from './useServices';

export function useSettingsEditor() {
  const { settings } = useServices();
  return (changes: Partial<Settings>) =>
    reportOutcome(settings.updateSettings(changes), {
      failure: 'Couldn’t store the setting. It lasts until Offing closes.',
    });
}
