const transformedPackages = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@shopify/react-native-skia',
];

const sharedConfig = {
  roots: ['<rootDir>/src', '<rootDir>/dev'],
  modulePathIgnorePatterns: ['<rootDir>/dev/dist'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
};

function createScreenProject(platform) {
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['**/*.test.tsx'],
    testEnvironment: '@shopify/react-native-skia/jestEnv.js',
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: [
      'react-native-gesture-handler/jestSetup.js',
      '@shopify/react-native-skia/jestSetup.js',
    ],
    setupFilesAfterEnv: ['<rootDir>/jest.setup.js'],
    transformIgnorePatterns: [
      `/node_modules/(?!(${transformedPackages.join('|')}))`,
      '/node_modules/react-native-(reanimated|worklets)/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

// `*.test.ts` runs once under plain Node; `*.test.tsx` runs under each platform's preset.
module.exports = {
  testTimeout: 60_000,
  projects: [
    { ...sharedConfig, displayName: 'logic', testMatch: ['**/*.test.ts'] },
    createScreenProject('ios'),
    createScreenProject('android'),
  ],
};
