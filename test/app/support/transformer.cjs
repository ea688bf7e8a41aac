/* eslint-disable @typescript-eslint/no-require-imports -- Jest loads transformers as CommonJS. */
const { createHash } = require('node:crypto');
const { readFileSync } = require('node:fs');
const babelJest = require('babel-jest');
const { transformSync, version } = require('esbuild');

const WRITTEN_IN_FLOW = /node_modules\/@?react-native\//;
/** Flow, worklets, hoisted mocks and Expo's inlined platform. */
const NEEDS_BABEL = /@flow|'worklet'|useAnimated|useDerivedValue|Gesture\.\w+\(|jest\.mock|EXPO_OS/;
/** React's built renderer has no Flow left, and under Jest these libraries' worklets are plain calls. */
const RUNS_AS_IT_IS =
  /Renderer\/implementations|node_modules\/react-native-(reanimated|worklets)\//;

const THIS_TRANSFORMER = version + readFileSync(__filename, 'utf8');

const needsBabel = (source, path) =>
  !RUNS_AS_IT_IS.test(path) && (WRITTEN_IN_FLOW.test(path) || NEEDS_BABEL.test(source));

/** Babel takes most of a cold run, so whatever can goes through esbuild. */
exports.createTransformer = (babelOptions) => {
  const babel = babelJest.createTransformer(babelOptions);
  return {
    getCacheKey: (source, path, options) =>
      needsBabel(source, path)
        ? babel.getCacheKey(source, path, options)
        : createHash('sha1')
            .update(THIS_TRANSFORMER + path + source)
            .digest('hex'),
    process(source, path, options) {
      if (needsBabel(source, path)) return babel.process(source, path, options);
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
