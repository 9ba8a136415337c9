import { AppState } from 'react-native';

import { appLifecycle } from '@device/AppLifecycle';

test.each([
  ['active', true],
  ['inactive', true],
  ['background', false],
] as const)('in state %s, isInForeground is %s', (state, expected) => {
  AppState.currentState = state;

  expect(appLifecycle.isInForeground()).toBe(expected);
});

test('subscribes to state changes', () => {
  const listener = jest.fn();

  appLifecycle.onChange(listener);

  expect(AppState.addEventListener).toHaveBeenCalledWith('change', listener);
});
