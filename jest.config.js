const SCRIPT_PATTERN = '\\.[jt]sx?$';
const ESM_PACKAGES = 'lucide-react-native|@shopify/flash-list';

function createPlatformProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [transformer, options] = preset.transform[SCRIPT_PATTERN];
  // The React Compiler runs in tests as it does in the app.
  const caller = { ...options.caller, supportsReactCompiler: true };
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/test'],
    testMatch: ['<rootDir>/test/{app,components,hooks,store,services}/**/*.test.{ts,tsx}'],
    resolver: 'react-native-reanimated/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/test/support/setupTests.ts'],
    clearMocks: true,
    transform: {
      [SCRIPT_PATTERN]: [transformer, { ...options, caller }],
      '\\.mjs$': [transformer, options],
    },
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${ESM_PACKAGES}|`),
    ),
  };
}

function createNodeProject(name) {
  const preset = require('jest-expo/node/jest-preset');
  return {
    displayName: name,
    roots: [`<rootDir>/test/${name}`],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
    transform: { [SCRIPT_PATTERN]: preset.transform[SCRIPT_PATTERN] },
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    createPlatformProject('ios'),
    createPlatformProject('android'),
    createNodeProject('scripts'),
    createNodeProject('content'),
  ],
};
