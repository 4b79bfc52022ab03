const androidPreset = require('jest-expo/android/jest-preset');
const iosPreset = require('jest-expo/ios/jest-preset');

const ES_MODULE_PACKAGES = [
  'three',
  'clipper2-ts',
  'earcut',
  'immer',
  'fast-xml-builder',
  'xml-naming',
];
const REACT_NATIVE_PACKAGE_PREFIXES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  '@gorhom',
  '@shopify/flash-list',
];

function createIgnorePatterns(transformedPackages) {
  return [
    `/node_modules/(?!(${transformedPackages.join('|')}))`,
    '/node_modules/@react-native/babel-preset/',
  ];
}

function createScreenProject(displayName, { watchPlugins, ...preset }) {
  return {
    ...preset,
    displayName,
    testMatch: ['<rootDir>/{src,test}/**/*.test.tsx'],
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: [...preset.setupFiles, 'react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setUpScreenTests.ts'],
    transformIgnorePatterns: createIgnorePatterns([
      ...ES_MODULE_PACKAGES,
      ...REACT_NATIVE_PACKAGE_PREFIXES,
    ]),
  };
}

const NODE_PROJECT = {
  testEnvironment: 'node',
  transformIgnorePatterns: createIgnorePatterns(ES_MODULE_PACKAGES),
};

module.exports = {
  // The first screen test of a file also compiles the parts of React Native that it renders.
  testTimeout: 120_000,
  // Each screen test file leaves React Native's modules in its worker's heap.
  workerIdleMemoryLimit: '1GB',
  projects: [
    { ...NODE_PROJECT, displayName: 'api', testMatch: ['<rootDir>/src/**/*.test.ts'] },
    createScreenProject('ios', iosPreset),
    createScreenProject('android', androidPreset),
    {
      ...NODE_PROJECT,
      displayName: 'browser',
      testMatch: ['<rootDir>/test/browser/**/*.test.ts'],
      globalSetup: '<rootDir>/test/support/exportPreview.js',
    },
  ],
};
