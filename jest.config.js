// These packages publish untranspiled source or ES modules only.
const TRANSPILED_PACKAGES = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@reduxjs/toolkit',
  '@hookform',
  'expo[^/]*',
  'immer',
  'lucide-react-native',
  'react-redux',
  'standard-navigation',
];

module.exports = {
  // With an empty cache, the first screen test also transforms React Native.
  testTimeout: 120_000,
  // A worker keeps about 100 MB of each screen test file, and a large one is slow to exit.
  workerIdleMemoryLimit: '600MB',
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      roots: ['<rootDir>/packages', '<rootDir>/server', '<rootDir>/dev'],
      testMatch: ['**/*.test.ts'],
      transform: { '\\.ts$': '@swc/jest' },
    },
    {
      displayName: 'app',
      preset: '@react-native/jest-preset',
      // Screen tests run the in-memory server in the same process, and it needs `node` exports.
      testEnvironment: 'node',
      testEnvironmentOptions: { customExportConditions: ['react-native', 'node'] },
      haste: { defaultPlatform: 'android', platforms: ['android', 'native'] },
      resolver: 'react-native-worklets/jest/resolver',
      roots: ['<rootDir>/src'],
      testMatch: ['**/*.test.{ts,tsx}'],
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      setupFilesAfterEnv: ['<rootDir>/jest.setup.js'],
      transform: { '\\.(js|mjs|ts|tsx)$': 'babel-jest' },
      transformIgnorePatterns: [`node_modules/(?!(${TRANSPILED_PACKAGES.join('|')})/)`],
    },
  ],
};
