import { check, PERMISSIONS, request } from 'react-native-permissions';

import { microphonePermission } from '@device/MicrophonePermission';

test.each([
  ['granted', true],
  ['denied', false],
  ['blocked', false],
  ['unavailable', false],
] as const)('for status %s, isGranted is %s', async (status, expected) => {
  jest.mocked(check).mockResolvedValueOnce(status);

  expect(await microphonePermission.isGranted()).toBe(expected);
});

test('requests the microphone permission', async () => {
  await microphonePermission.requestAccess();

  expect(request).toHaveBeenCalledWith(PERMISSIONS.IOS.MICROPHONE);
});
