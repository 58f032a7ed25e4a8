const UNCOMPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'burnt',
  'ky',
  '@noble',
  '@scure',
  '@shopify/flash-list',
  'lucide-react-native',
  'd3-',
  'dinero.js',
  '@exodus/bytes',
  'htmlparser2',
  'entities',
  'dom(handler|utils|elementtype|-serializer)',
].join('|');

const babelFor = (platform) => ['<rootDir>/scripts/native/jest-transformer.js', { platform }];

/**
 * These tests touch nothing that differs by phone. Android still draws all their routes, and runs
 * the acceptance checks.
 */
const SAME_ON_BOTH = '/src/(data|features/(habits|leagues|tasks|workouts|money(?!/entry)))/';

module.exports = {
  // With an empty cache, a test's time includes compiling React Native.
  testTimeout: 480_000,
  projects: ['ios', 'android'].map((platform) => ({
    displayName: platform,
    // One id gives both platforms the same cache of compiled files.
    id: 'phone',
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src'],
    testMatch: ['**/*.native.test.ts?(x)'],
    testPathIgnorePatterns: platform === 'android' ? [SAME_ON_BOTH] : [],
    transform: {
      '\\.[jt]sx?$': babelFor(platform),
      '\\.mjs$': babelFor(platform),
    },
    transformIgnorePatterns: [
      `/node_modules/(?!(${UNCOMPILED_PACKAGES}))`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
    fakeTimers: { advanceTimers: true, doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] },
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/src/testing/fake-device.ts'],
  })),
};
