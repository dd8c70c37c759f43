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
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
};

module.exports = {
  testTimeout: 30_000,
  projects: [
    { ...sharedOptions, displayName: 'logic', testEnvironment: 'node', testMatch: ['**/*.test.ts'] },
    { ...sharedOptions, displayName: 'screens', preset: 'jest-expo/android', testMatch: ['**/*.test.tsx'] },
  ],
};
