import { Linking, Platform } from 'react-native';
import { check, PERMISSIONS, request, RESULTS } from 'react-native-permissions';

import type { MicrophonePermission } from '@appTypes/Device';

const PERMISSION =
  Platform.OS === 'ios'
    ? PERMISSIONS.IOS.MICROPHONE
    : PERMISSIONS.ANDROID.RECORD_AUDIO;

export const microphonePermission: MicrophonePermission = {
  isGranted: async () => (await check(PERMISSION)) === RESULTS.GRANTED,
  async requestAccess() {
    await request(PERMISSION);
  },
  openSystemSettings: () => Linking.openSettings(),
};
