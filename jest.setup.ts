import { setUpTests } from 'react-native-reanimated';

setUpTests();

// Skia's test environment has no teardown, which would stop the fake clock.
afterAll(() => jest.useRealTimers());

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
