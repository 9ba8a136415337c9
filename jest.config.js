// Fake timers that also advance by themselves end with their test file.
const fakeTimers = { enableGlobally: true, advanceTimers: 2 };
// UTCDate loads first because it must extend the real Date, not the fake one.
const setupFiles = ['@date-fns/utc', './test/seedPropertyTests.ts'];

module.exports = {
  testTimeout: 60000,
  projects: [
    {
      displayName: 'logic',
      fakeTimers,
      testMatch: [
        '<rootDir>/__tests__/{decoder,spectrum,picture,services,utils,dev}/**/*.test.ts',
      ],
      // Global lookups through Jest's sandbox dominate signal-processing loops.
      sandboxInjectedGlobals: ['Math'],
      setupFiles,
    },
    {
      displayName: 'app',
      fakeTimers,
      preset: '@react-native/jest-preset',
      testEnvironment: '@shopify/react-native-skia/jestEnv.js',
      resolver: 'react-native-reanimated/jest/resolver',
      testMatch: [
        '<rootDir>/__tests__/{app,components,device}/**/*.test.{ts,tsx}',
      ],
      transformIgnorePatterns: [
        'node_modules/(?!(@?react-native|@react-navigation|@shopify|@notifee|@sayem314|@op-engineering|react-error-boundary))',
      ],
      setupFiles: [
        'react-native-gesture-handler/jestSetup',
        '@shopify/react-native-skia/jestSetup.js',
        ...setupFiles,
      ],
      setupFilesAfterEnv: ['./jest.setup.ts'],
    },
  ],
};
