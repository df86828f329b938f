// Tests run at UTC+14 unless TZ is set, so code that confuses the UTC date with the local date fails.
process.env.TZ ??= 'Pacific/Kiritimati';

const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@pchmn',
  '@material',
  'fractional-indexing',
  'htmlparser2',
  'entities',
  'domelementtype',
  'domhandler',
  'domutils',
  'dom-serializer',
];

const commonConfig = {
  roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/test'],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@test/(.*)$': '<rootDir>/test/$1',
    '^react-native-gesture-handler$': '<rootDir>/node_modules/react-native-gesture-handler/src',
    '^react-native-gesture-handler/jest-utils$':
      '<rootDir>/node_modules/react-native-gesture-handler/src/jestUtils',
  },
  transformIgnorePatterns: [
    `/node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`,
    '/node_modules/(react-native-reanimated/plugin|@react-native/babel-preset)/',
  ],
};

const createPhoneProject = (platform) => ({
  ...commonConfig,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['**/*.test.tsx', '<rootDir>/src/services/**/*.test.ts'],
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/setup/nativeModules.ts'],
  setupFilesAfterEnv: ['<rootDir>/test/setup/failOnConsole.ts'],
});

module.exports = {
  randomize: true,
  testTimeout: 120_000,
  workerIdleMemoryLimit: '1500MB',
  projects: [
    {
      ...commonConfig,
      displayName: 'node',
      testMatch: ['**/*.test.ts'],
      testPathIgnorePatterns: ['<rootDir>/src/services/'],
      setupFilesAfterEnv: ['<rootDir>/test/setup/failOnConsole.ts'],
    },
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
