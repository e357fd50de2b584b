// A zone with daylight saving and a fractional offset exposes any use of the machine's local time.
process.env.TZ = 'America/St_Johns';

const ES_MODULE_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  '@shopify',
  'astronomia',
  'burnt',
  'd3-',
  'internmap',
  'lucide',
  'standard-navigation',
  'victory-native',
];

const transformOptions = {
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`],
};

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      ...transformOptions,
      displayName: 'logic',
      testMatch: ['<rootDir>/src/(domain|database)/**/*.test.ts', '<rootDir>/scripts/**/*.test.ts'],
      transform: { '\\.(m?js|tsx?)$': 'babel-jest' },
      setupFilesAfterEnv: ['<rootDir>/test/support/console-check.ts'],
    },
    {
      ...transformOptions,
      displayName: 'app',
      preset: 'jest-expo',
      testMatch: ['<rootDir>/(src|dev|test)/**/*.test.ts?(x)'],
      testPathIgnorePatterns: ['<rootDir>/src/(domain|database)/'],
      testEnvironment: '@shopify/react-native-skia/jestEnv.js',
      resolver: 'react-native-worklets/jest/resolver',
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      setupFilesAfterEnv: [
        '@shopify/react-native-skia/jestSetup.js',
        '<rootDir>/test/support/jest-setup.ts',
        '<rootDir>/test/support/console-check.ts',
      ],
    },
  ],
};
