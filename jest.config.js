const UNTRANSPILED =
  '(jest-)?react-native|@react-native|expo|@expo|standard-navigation|gifted-charts-core|@gorhom';

module.exports = {
  testTimeout: 120_000,
  projects: ['ios', 'android'].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/tests/acceptance/*.test.ts'],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/tests/acceptance/nativeModules.ts'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED})`],
  })),
};
