/* eslint-disable @typescript-eslint/no-require-imports -- Jest loads resolvers as CommonJS. */
const resolveForReactNative = require('@react-native/jest-preset/jest/resolver');
const resolveForWorklets = require('react-native-worklets/jest/resolver');

const RUN_FROM_SOURCE = [undefined, 'react-native-gesture-handler', '@gorhom/bottom-sheet'];

// Their mocks and worklets are written for the source that Metro loads. Sub-packages have no name.
const packageFilter = (manifest) =>
  RUN_FROM_SOURCE.includes(manifest.name) && manifest['react-native']
    ? { ...manifest, main: manifest['react-native'] }
    : manifest;

module.exports = (request, options) =>
  resolveForWorklets(request, {
    ...options,
    defaultResolver: (path, narrowed) =>
      resolveForReactNative(path, {
        ...narrowed,
        defaultResolver: options.defaultResolver,
        packageFilter,
      }),
  });
