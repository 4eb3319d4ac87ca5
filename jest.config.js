const aliases = {
  '^@/(.*)$': '<rootDir>/src/$1',
  '^@domain$': '<rootDir>/domain/index.ts',
};

const inNode = (name) => ({
  displayName: name,
  testEnvironment: 'node',
  roots: [`<rootDir>/${name}`],
  testMatch: ['**/*.test.ts'],
  moduleNameMapper: aliases,
  transform: { '\\.[jt]s$': ['babel-jest', { caller: { name: 'metro', bundler: 'metro', platform: 'ios' } }] },
});

module.exports = {
  // The first test of a file also pays for compiling React Native.
  testTimeout: 60_000,
  projects: [
    inNode('domain'),
    inNode('server'),
    inNode('integration'),
    {
      displayName: 'app',
      preset: 'jest-expo',
      roots: ['<rootDir>/src'],
      testMatch: ['**/*.test.ts?(x)'],
      resolver: 'react-native-worklets/jest/resolver.js',
      setupFilesAfterEnv: ['<rootDir>/src/__tests__/support/setup.ts'],
      transformIgnorePatterns: [
        'node_modules/(?!(@?react-native|@?expo|@react-navigation|standard-navigation|@gluestack-ui|nativewind|@shopify/flash-list))',
      ],
      moduleNameMapper: {
        '\\.css$': '<rootDir>/src/__tests__/support/no-styles.ts',
        '^lucide-react-native/icons/(.*)$': '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
        ...aliases,
      },
    },
  ],
};
