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
    transform: { '\\.woff2$': require.resolve('jest-expo/src/preset/assetFileTransformer.js') },
    // These ship ES modules.
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', '(?!(uuid|fontkit|linebreak|unicode-|dfa|brotli|twemoji|'),
    ),
  };
};

module.exports = { projects: [project('ios'), project('android')], testTimeout: 300_000 };
