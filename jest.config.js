const moduleNameMapper = { '^@/(.*)$': '<rootDir>/$1' };

function createTransform(caller) {
  const plugins = [require.resolve('./test/support/transformDynamicImport')];
  return { '\\.[jt]sx?$': ['babel-jest', { caller: { name: 'metro', ...caller }, plugins }] };
}

function createNodeProject(displayName, testMatch) {
  return {
    displayName,
    testMatch,
    moduleNameMapper,
    testEnvironment: 'node',
    transform: createTransform({ isServer: true }),
  };
}

function createPhoneProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/{app,components,hooks,adapters}/**/__tests__/*.test.{ts,tsx}'],
    moduleNameMapper,
    transform: createTransform({ bundler: 'jest', platform }),
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setUpPhoneTests.ts'],
  };
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    createNodeProject('unit', [
      '<rootDir>/{services,config,constants,locales,scripts,dev}/**/__tests__/*.test.ts',
    ]),
    createPhoneProject('ios'),
    createPhoneProject('android'),
    createNodeProject('emulator', ['<rootDir>/functions/**/__tests__/*.test.ts']),
    createNodeProject('browser', ['<rootDir>/test/browser/*.test.ts']),
  ],
};
