const ESBUILD_TRANSFORMER = '<rootDir>/tests/support/esbuild-transformer.js';
const WASM_SETUP = '<rootDir>/tests/support/wasm-setup.ts';
const CHEMISTRY_PACKAGES = 'openchemlib|@spglib';
const ES_MODULE_PACKAGES = `${CHEMISTRY_PACKAGES}|three|d3-[a-z-]+|internmap|p-queue|p-timeout`;
const REACT_NATIVE_PACKAGES =
  '(jest-)?react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|@gorhom|@react-three';

function createScreenProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/tests/screens/**/*.test.tsx'],
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFilesAfterEnv: [WASM_SETUP, '<rootDir>/tests/support/screen-setup.ts'],
    transform: { [`node_modules/(${ES_MODULE_PACKAGES})/.+\\.m?js$`]: ESBUILD_TRANSFORMER, ...preset.transform },
    transformIgnorePatterns: [
      `node_modules/(?!${REACT_NATIVE_PACKAGES}|(${ES_MODULE_PACKAGES})/)`,
      '\\.generated\\.js$',
    ],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      setupFilesAfterEnv: [WASM_SETUP],
      testMatch: ['<rootDir>/{src,context,components,server,dev}/**/*.test.ts'],
      transform: { '\\.(tsx?|m?js)$': ESBUILD_TRANSFORMER },
      transformIgnorePatterns: [`node_modules/(?!(${ES_MODULE_PACKAGES})/)`],
    },
    createScreenProject('ios'),
    createScreenProject('android'),
  ],
};
