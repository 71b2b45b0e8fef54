const { availableParallelism } = require('node:os');

// These ship only ES modules to React Native, so Babel must see them too.
const UNTRANSPILED = ['immer', 'react-redux', 'color', '@noble'].join('|');

const projectFor = (platform) => {
  const preset = require(`jest-expo/${platform}/jest-preset`);

  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: [
      '<rootDir>/tests/app/**/*.test.tsx',
      '<rootDir>/{components,services,utils,locales}/**/*.test.{ts,tsx}',
    ],
    testEnvironment: '<rootDir>/tests/app/support/environment.js',
    setupFilesAfterEnv: ['<rootDir>/tests/app/support/setup.ts'],
    resolver: 'react-native-worklets/jest/resolver',
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/$1',
      // Its compiled files hide their worklets from Babel, which then reports false errors.
      '^react-native-gesture-handler$': '<rootDir>/node_modules/react-native-gesture-handler/src',
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        '<rootDir>/node_modules/react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${UNTRANSPILED}|`),
    ),
  };
};

module.exports = {
  projects: ['ios', 'android'].map(projectFor),
  // Each file has a server of its own, and PostgreSQL allows 100 connections by default.
  maxWorkers: Math.min(3, availableParallelism()),
  // With a cold cache, a file's first test also waits for Babel.
  testTimeout: 120_000,
  // A worker keeps each file's copy of React Native, and would grow past 2 GB.
  workerIdleMemoryLimit: '800MB',
};
