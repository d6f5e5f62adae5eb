// Packages that ship only ES modules, or that resolve to them under React Native's export conditions.
const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'lucide-react-native',
  '@shopify/flash-list',
  'react-error-boundary',
  '@noble/hashes',
  'bible-passage-reference-parser',
  'supercluster',
  'kdbush',
  'd3-',
  'internmap',
  'encoding-sniffer',
  '@exodus/bytes',
];

// renderRouter turns fake timers on, and whatever the first render scheduled on them would never run.
// Only hrtime is left to fake, because faking nothing is treated as faking everything.
const TIMER_APIS = [
  'Date',
  'nextTick',
  'performance',
  'queueMicrotask',
  'requestAnimationFrame',
  'cancelAnimationFrame',
  'setImmediate',
  'clearImmediate',
  'setInterval',
  'clearInterval',
  'setTimeout',
  'clearTimeout',
];

function createTransformIgnorePatterns(packageNames) {
  return [
    `/node_modules/(?!(${packageNames.join('|')}))`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ];
}

const sharedConfig = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  modulePathIgnorePatterns: ['<rootDir>/out/', '<rootDir>/dev/out/'],
};

const databaseTransform = { '\\.db$': '<rootDir>/test/support/setup/filePathTransformer.js' };

const nodeProject = {
  ...sharedConfig,
  displayName: 'node',
  testEnvironment: 'node',
  testMatch: ['**/*.test.ts'],
  setupFiles: ['<rootDir>/test/support/setup/environmentVariables.ts'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setup/nodeSetup.ts'],
  transform: { '\\.m?[jt]sx?$': 'babel-jest', ...databaseTransform },
  transformIgnorePatterns: createTransformIgnorePatterns(TRANSFORMED_PACKAGES),
};

const phoneProjects = ['ios', 'android'].map((platform) => ({
  ...sharedConfig,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testEnvironment: '<rootDir>/test/support/setup/phoneEnvironment.js',
  testMatch: ['**/*.test.tsx'],
  fakeTimers: { doNotFake: TIMER_APIS },
  setupFiles: ['<rootDir>/test/support/setup/environmentVariables.ts'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setup/phoneSetup.ts'],
  transform: { '\\.mjs$': 'babel-jest', ...databaseTransform },
  transformIgnorePatterns: createTransformIgnorePatterns([
    ...TRANSFORMED_PACKAGES,
    'firebase/',
    '@firebase',
  ]),
}));

/** A `.test.ts` file runs once in Node, and a `.test.tsx` file under both phone presets. */
module.exports = {
  testTimeout: 120_000,
  // Each worker needs a backend of its own. `npm test` starts several and raises this.
  maxWorkers: 1,
  workerIdleMemoryLimit: '1200MB',
  // The Firebase SDK keeps timers alive for about 45 s after the last test.
  forceExit: true,
  globalSetup: '<rootDir>/test/support/setup/setTimeZone.js',
  projects: [nodeProject, ...phoneProjects],
};
