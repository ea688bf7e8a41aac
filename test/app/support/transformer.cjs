/* eslint-disable @typescript-eslint/no-require-imports -- Jest loads transformers as CommonJS. */
const babelJest = require('babel-jest');
const { transformSync } = require('esbuild');

/** Worklets, hoisted mocks and Expo's inlined platform. */
const NEEDS_BABEL = /'worklet'|useAnimated|useDerivedValue|Gesture\.\w+\(|jest\.mock|EXPO_OS/;

/** Babel takes most of a cold run, so plain TypeScript goes through esbuild. */
exports.createTransformer = (babelOptions) => {
  const babel = babelJest.createTransformer(babelOptions);
  return {
    getCacheKey: babel.getCacheKey,
    process(source, path, options) {
      const [, loader] = /\.(tsx?)$/.exec(path) ?? [];
      if (!loader || NEEDS_BABEL.test(source)) return babel.process(source, path, options);
      return transformSync(source, {
        loader,
        format: 'cjs',
        jsx: 'automatic',
        sourcefile: path,
        sourcemap: true,
        tsconfigRaw: { compilerOptions: { useDefineForClassFields: false } },
      });
    },
  };
};
