const project = (platform) => {
  const { transformIgnorePatterns } = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/**/*.test.{ts,tsx}'],
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/nativeMocks.js'],
    setupFilesAfterEnv: ['<rootDir>/test/setup.js'],
    moduleNameMapper: {
      '^@core/(.*)$': '<rootDir>/../core/src/$1',
      '^@(components|design|data|features|i18n|utils)/(.*)$': '<rootDir>/$1/$2',
    },
    // uuid ships only ES modules.
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) => pattern.replace('(?!(', '(?!(uuid|')),
  };
};

module.exports = { projects: [project('ios'), project('android')], testTimeout: 300_000 };
