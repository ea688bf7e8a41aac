/** Packages that ship as ES modules or as source. */
const UNBUILT_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  '@gorhom',
  '@marceloterreiro',
  'lucide-react-native',
  'd3-',
  'internmap',
];

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  rootDir: `${__dirname}/..`,
  roots: ['<rootDir>/test/app'],
  // npm may install one of the app's libraries beside the app instead of at the root.
  modulePaths: ['<rootDir>/app/node_modules'],
  testMatch: ['**/*.test.ts?(x)'],
  resolver: '<rootDir>/test/app/support/resolver.cjs',
  moduleNameMapper: { '^lucide-react-native/icons/': '<rootDir>/test/app/support/blank-icon.ts' },
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/app/support/setup.ts'],
  transform: Object.fromEntries(
    ['\\.[jt]sx?$', '\\.mjs$'].map((pattern) => [
      pattern,
      [
        '<rootDir>/test/app/support/transformer.cjs',
        {
          configFile: `${__dirname}/babel.config.js`,
          caller: { name: 'metro', bundler: 'jest', engine: 'hermes', platform },
        },
      ],
    ]),
  ),
  transformIgnorePatterns: [`/node_modules/(?!${UNBUILT_PACKAGES.join('|')})`],
});

module.exports = { projects: ['ios', 'android'].map(project), testTimeout: 180_000, maxWorkers: 2 };
