// Packages that are published as ES modules, Flow or TypeScript.
const UNCOMPILED = [
  'react-native',
  '@react-native',
  '@react-navigation',
  '@invertase',
  'kdbush',
  'supercluster',
  'uuid',
];

const phone = platform => ({
  displayName: platform,
  rootDir: __dirname,
  preset: '@react-native/jest-preset',
  haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
  testMatch: ['<rootDir>/**/*.test.js'],
  modulePathIgnorePatterns: ['<rootDir>/(android|ios)/'],
  transform: {
    '^.+\\.(js|ts|tsx)$': [
      'babel-jest',
      {
        configFile: require.resolve('./babel.config.js'),
        caller: { platform },
      },
    ],
  },
  transformIgnorePatterns: [`node_modules/(?!${UNCOMPILED.join('|')})`],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: [
    '<rootDir>/testing/native/install.js',
    '<rootDir>/testing/setup.js',
  ],
});

module.exports = {
  projects: [phone('ios'), phone('android')],
  // Tests start a real server, often on a busy machine.
  testTimeout: 120_000,
};
