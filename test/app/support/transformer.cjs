/* eslint-disable @typescript-eslint/no-require-imports -- Jest loads transformers as CommonJS. */
const babelJest = require('babel-jest');
const { transformSync } = require('esbuild');

const WRITTEN_IN_FLOW = /node_modules\/@?react-native\//;
/** Flow, worklets, hoisted mocks and Expo's inlined platform. */
const NEEDS_BABEL = /@flow|'worklet'|useAnimated|useDerivedValue|Gesture\.\w+\(|jest\.mock|EXPO_OS/;

/** Babel takes most of a cold run, so whatever can goes through esbuild. */
exports.createTransformer = (babelOptions) => {
  const babel = babelJest.createTransformer(babelOptions);
  return {
    getCacheKey: babel.getCacheKey,
    process(source, path, options) {
      if (WRITTEN_IN_FLOW.test(path) || NEEDS_BABEL.test(source)) {
        return babel.process(source, path, options);
      }
      return transformSync(source, {
        loader: /tsx?$/.exec(path)?.[0] ?? 'jsx',
        format: 'cjs',
        jsx: 'automatic',
        // In an .mjs file, esbuild would import defaults as Node does, and not as Metro does.
        sourcefile: path.replace(/\.mjs$/, '.js'),
        sourcemap: true,
        tsconfigRaw: { compilerOptions: { useDefineForClassFields: false } },
      });
    },
  };
};
