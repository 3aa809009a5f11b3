/** Dependencies that ship untranspiled code or ES modules only. */
const TRANSPILED_PACKAGE_PREFIXES = [
  '@notifee',
  '@react-native',
  '@react-navigation',
  '@shopify',
  'lucide-react-native',
  'react-error-boundary',
  'react-native',
  'uuid',
];

const commonConfig = {
  roots: ['<rootDir>/test', '<rootDir>/src', '<rootDir>/dev'],
  transform: { '\\.(mjs|js|tsx?)$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!(${TRANSPILED_PACKAGE_PREFIXES.join('|')}))`],
};

module.exports = {
  // React Native loads modules lazily, so with a cold cache a file's first test also pays for transpiling them.
  testTimeout: 90_000,
  projects: [
    {
      ...commonConfig,
      displayName: 'node',
      testMatch: ['<rootDir>/test/**/*.test.ts', '!**/*.server.test.ts'],
    },
    {
      ...commonConfig,
      displayName: 'server',
      testMatch: ['<rootDir>/test/**/*.server.test.ts'],
      globalSetup: '<rootDir>/test/support/server-setup.ts',
      globalTeardown: '<rootDir>/test/support/server-teardown.ts',
    },
    {
      ...commonConfig,
      displayName: 'react-native',
      testMatch: ['<rootDir>/test/**/*.test.tsx'],
      preset: '@react-native/jest-preset',
      resolver: 'react-native-reanimated/jest/resolver',
      testEnvironment: '@shopify/react-native-skia/jestEnv.js',
      testEnvironmentOptions: { customExportConditions: ['require', 'react-native'] },
      setupFiles: [
        'react-native-gesture-handler/jestSetup.js',
        '@shopify/react-native-skia/jestSetup.js',
        '@shopify/flash-list/jestSetup.js',
      ],
      setupFilesAfterEnv: ['<rootDir>/test/support/react-native-setup.js'],
    },
  ],
};
