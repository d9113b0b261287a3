// Leaves Node's fetch in place of Expo's native one, so that tests reach a real server.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

const projectFor = (platform) => {
  const {watchPlugins, ...preset} = require(`jest-expo/${platform}/jest-preset`);
  const babelKey = '\\.[jt]sx?$';
  const [babelJest, babelOptions] = preset.transform[babelKey];
  return {
    ...preset,
    displayName: platform,
    rootDir: module.path,
    testMatch: ['<rootDir>/**/*.test.{ts,tsx}'],
    resolver: '<rootDir>/testing/jest/resolver.js',
    // The preset's own mapping of react-native would bypass the resolver.
    moduleNameMapper: {'^@/(.*)$': '<rootDir>/$1'},
    transform: {...preset.transform, [babelKey]: [babelJest, {...babelOptions, configFile: require.resolve('./babel.config.js')}]},
    transformIgnorePatterns: [
      preset.transformIgnorePatterns[0].replace('.pnpm|', 'nativewind|tinyqueue|'),
      ...preset.transformIgnorePatterns.slice(1),
    ],
    setupFilesAfterEnv: ['standIns', 'storageStandIns', 'recordingStandIns', 'signInStandIns', 'nativeStyles']
      .map((name) => `<rootDir>/testing/jest/${name}.ts`),
  };
};

module.exports = {
  projects: ['ios', 'android'].map(projectFor),
  globalSetup: '<rootDir>/testing/jest/globalSetup.js',
  globalTeardown: '<rootDir>/testing/jest/globalTeardown.js',
  testTimeout: 120_000,
};
