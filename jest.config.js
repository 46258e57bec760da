const preset = require('@react-native/jest-preset');

function createPlatformProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: { ...preset.haste, defaultPlatform: platform },
    testMatch,
    fakeTimers: {
      enableGlobally: true,
      doNotFake: [
        'nextTick',
        'queueMicrotask',
        'setImmediate',
        'clearImmediate',
      ],
    },
    modulePathIgnorePatterns: ['<rootDir>/build/'],
    // UTCDate must extend the real Date, so it loads before the fake timers.
    setupFiles: ['@date-fns/utc'],
    setupFilesAfterEnv: ['<rootDir>/dev/testing/setup.js'],
    transformIgnorePatterns: [
      'node_modules/(?!(react-native|@react-native|@react-navigation|@notifee|@fortawesome/react-native))',
    ],
  };
}

module.exports = {
  testTimeout: 60000,
  // Tests that render (.tsx) run as both platforms; the others run once.
  projects: [
    createPlatformProject('ios', ['**/__tests__/**/*.test.{ts,tsx}']),
    createPlatformProject('android', ['**/__tests__/**/*.test.tsx']),
  ],
};
