const path = require('node:path');

const support = (file) => path.join(__dirname, '../../test/phone', file);

/** Libraries that ship only ES modules or uncompiled source. */
const NEED_COMPILING = [
  '(jest-)?react-native',
  '@react-native',
  '@?expo',
  '@noble',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  '@formatjs',
  'd3-',
  'internmap',
  'lucide-react-native',
  'uqr',
];

function onPhone(platform) {
  const babel = {
    presets: ['babel-preset-expo'],
    plugins: ['@babel/plugin-transform-dynamic-import'],
    caller: { name: 'metro', bundler: 'metro', platform },
  };
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/src/**/*.phone.test.tsx'],
    transform: { '\\.[jt]sx?$': ['babel-jest', babel], '\\.mjs$': ['babel-jest', babel] },
    transformIgnorePatterns: [`/node_modules/(?!${NEED_COMPILING.join('|')})`],
    setupFilesAfterEnv: [support('native-modules.ts')],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(onPhone),
  globalSetup: support('start-server.cjs'),
  globalTeardown: support('stop-server.cjs'),
  testTimeout: 180_000,
};
