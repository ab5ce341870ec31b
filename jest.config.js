function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['components', 'context', 'hooks', 'services', 'utils'].map(
      (name) => `<rootDir>/${name}`,
    ),
    testMatch: ['**/__tests__/*.test.{ts,tsx}'],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/jest/setup.ts'],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/$1',
      '^axios$': require.resolve('axios'),
      // Metro compiles these from source. Their CommonJS builds put all of react-native in worklet closures.
      '^(@gorhom/bottom-sheet|react-native-sortables)$': '$1/src',
    },
    transformIgnorePatterns: [
      'node_modules/(?!((jest-)?react-native|@react-native|expo|@expo|standard-navigation|nativewind|@gorhom|@shopify/flash-list|gifted-charts-core))',
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  testTimeout: 60_000,
  workerIdleMemoryLimit: '1500MB',
};
