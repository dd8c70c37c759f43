const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@shopify/flash-list',
  '@nkzw/create-context-hook',
  '@noble/hashes',
  'adhan',
  'quran-meta',
];

const sharedOptions = {
  roots: ['<rootDir>/test'],
  testPathIgnorePatterns: ['<rootDir>/test/android/', '<rootDir>/test/e2e/'],
  transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/$1',
    // Metro takes this entry from its "react-native" field. In the CommonJS build, its callbacks do not become worklets.
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      'react-native-gesture-handler/src/components/ReanimatedSwipeable',
  },
};

module.exports = {
  // With an empty cache, the first test of a file also compiles the React Native modules that it loads.
  testTimeout: 120_000,
  // A worker's heap grows with each screen test file, and a large one outlasts Jest's timeout for exiting.
  workerIdleMemoryLimit: '1GB',
  projects: [
    { ...sharedOptions, displayName: 'logic', testEnvironment: 'node', testMatch: ['**/*.test.ts'] },
    {
      ...sharedOptions,
      displayName: 'screens',
      preset: 'jest-expo/android',
      resolver: 'react-native-worklets/jest/resolver',
      setupFiles: ['<rootDir>/test/support/setup-screens.ts'],
      testMatch: ['**/*.test.tsx'],
    },
  ],
};
