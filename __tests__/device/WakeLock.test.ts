import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';

import { wakeLock } from '@device/WakeLock';

afterEach(() => jest.clearAllMocks());

test('enabling keeps the screen awake', () => {
  wakeLock.setEnabled(true);

  expect(activateKeepAwake).toHaveBeenCalledTimes(1);
});

test('disabling lets the screen sleep', () => {
  wakeLock.setEnabled(false);

  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
});
