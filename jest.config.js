process.env.TZ = 'Asia/Tokyo';

const moduleNameMapper = { '^@/(.*)$': '<rootDir>/src/$1' };

function createNativeProject(platform) {
  const [nodeModulesPattern, ...otherPatterns] = require('jest-expo/jest-preset').transformIgnorePatterns;
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/test/native'],
    moduleNameMapper,
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/support/native-mocks.tsx'],
    transform: {
      '\\.[jt]sx?$': [
        'babel-jest',
        {
          presets: ['babel-preset-expo'],
          plugins: ['@babel/plugin-transform-dynamic-import'],
          caller: { name: 'metro', bundler: 'metro', platform },
        },
      ],
    },
    transformIgnorePatterns: [
      nodeModulesPattern.replace('(?!(', '(?!(react-redux|@reduxjs|immer|@shopify/flash-list|'),
      ...otherPatterns,
    ],
  };
}

module.exports = {
  testTimeout: 180_000,
  projects: [
    {
      displayName: 'unit',
      // Looking up a global through the sandbox dominates the simulations.
      sandboxInjectedGlobals: ['Array', 'JSON', 'Map', 'Math', 'Number', 'Object', 'Set'],
      roots: ['<rootDir>/src'],
      moduleNameMapper,
      transform: { '\\.tsx?$': ['babel-jest', { presets: ['babel-preset-expo'] }] },
    },
    createNativeProject('ios'),
    createNativeProject('android'),
  ],
};
