module.exports = {
  preset: '@react-native/jest-preset',
  testEnvironment: '<rootDir>/test/environment.js',
  testMatch: ['**/*.test.{ts,tsx}'],
  setupFiles: ['react-native-gesture-handler/jestSetup.js'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  clearMocks: true,
  // The first render in a worker compiles React Native when the cache is cold.
  testTimeout: 120_000,
  // Jest 29 cannot resolve this subpath export.
  moduleNameMapper: { '^chrono-node/en$': require.resolve('chrono-node/en') },
  transform: {
    '\\.svg$': '<rootDir>/test/svgTransformer.js',
    '\\.mjs$': 'babel-jest',
  },
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native[^/]*|@react-navigation|@notifee|lucide-react-native|react-redux|immer|uuid)/)',
  ],
};
