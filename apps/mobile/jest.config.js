const { transformIgnorePatterns } = require('jest-expo/jest-preset');

// These packages ship only ES modules or untranspiled source.
const untranspiled = '@flyerhq|nanoid|d3-|internmap|thumbhash';

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/src/**/*.test.{ts,tsx}'],
  resolver: 'react-native-worklets/jest/resolver',
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@social-gym/domain/(.*)$': '<rootDir>/../../packages/domain/src/$1/index.ts',
  },
  modulePathIgnorePatterns: ['<rootDir>/dist'],
  setupFilesAfterEnv: ['<rootDir>/src/testing/setup.ts'],
  // The preset compiles only .js and .ts files, and d3 comes as .mjs.
  transform: {
    '\\.mjs$': ['babel-jest', { caller: { name: 'metro', bundler: 'metro', platform } }],
  },
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', `(?!(${untranspiled}|`),
  ),
});

module.exports = {
  projects: [project('ios'), project('android')],
  // With a cold cache, a file's first test also pays for compiling React Native.
  testTimeout: 60_000,
};
