const ES_MODULE_PACKAGES = [
  'uuid',
  'marked',
  '@exodus',
  'd3-[^/]+',
  'lowlight',
  'devlop',
  'htmlparser2',
  'dom[^/]+',
  'entities',
];
const REACT_NATIVE_PACKAGES = [
  '@?react-native[^/]*',
  '@react-navigation',
  '@shopify',
  'expo-checkbox',
  'standard-navigation',
];

function buildTransformIgnorePatterns(transformedPackages) {
  return [`node_modules/(?!(${transformedPackages.join('|')})/)`];
}

const sharedConfig = {
  roots: ['<rootDir>/src', '<rootDir>/test', '<rootDir>/dev'],
  testEnvironment: '<rootDir>/test/jest/environment.js',
};

const nodeConfig = {
  ...sharedConfig,
  setupFilesAfterEnv: ['<rootDir>/test/jest/setupCleanup.js'],
  transform: {
    '\\.(m?js|tsx?)$': [
      'babel-jest',
      {
        configFile: false,
        presets: [['@babel/preset-env', { targets: { node: 'current' } }], '@babel/preset-typescript'],
      },
    ],
  },
  transformIgnorePatterns: buildTransformIgnorePatterns(ES_MODULE_PACKAGES),
};

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      ...nodeConfig,
      displayName: 'unit',
      testMatch: ['**/*.test.ts'],
      testPathIgnorePatterns: ['<rootDir>/test/integration/'],
    },
    {
      ...nodeConfig,
      displayName: 'integration',
      testMatch: ['<rootDir>/test/integration/**/*.test.ts'],
      globalSetup: '<rootDir>/test/jest/startSharedServer.js',
      globalTeardown: '<rootDir>/test/jest/stopSharedServer.js',
    },
    {
      ...sharedConfig,
      displayName: 'screens',
      preset: '@react-native/jest-preset',
      testMatch: ['**/*.test.tsx'],
      testEnvironmentOptions: { customExportConditions: ['require', 'react-native'] },
      resolver: 'react-native-worklets/jest/resolver',
      setupFilesAfterEnv: ['<rootDir>/test/jest/setupScreens.js', '<rootDir>/test/jest/setupCleanup.js'],
      transform: { '\\.mjs$': 'babel-jest' },
      transformIgnorePatterns: buildTransformIgnorePatterns([...ES_MODULE_PACKAGES, ...REACT_NATIVE_PACKAGES]),
    },
  ],
};
