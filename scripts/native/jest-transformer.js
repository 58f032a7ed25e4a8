const { createHash } = require('node:crypto');
const { existsSync, readFileSync } = require('node:fs');

const babelCore = require('@babel/core');
const { createTransformer } = require('babel-jest');
const { transformSync } = require('esbuild');

const { reactCompiler } = require('../../app.json').expo.experiments;

const toolchain = createHash('sha1')
  .update(readFileSync(__filename))
  .update(readFileSync(require.resolve('../../package-lock.json')))
  .update(String(reactCompiler))
  .digest('hex');

/** A library's file without any of these is plain CommonJS. */
const NEEDS_COMPILING = /^(import|export)\b|\bimport[.(]|@flow|<\/|\/>|EXPO_|jest\.mock/m;
/** Flow, and what Expo's and Jest's own plugins rewrite. */
const NEEDS_BABEL = /@flow|import\.meta|EXPO_(?!OS)|jest\.mock\(|codegenNative|'widget';/;
/** React Compiler rewrites only a function that has an element or calls a hook. */
const USES_REACT = /\buse[A-Z(]|<\/|\/>/;
const IS_REACT_NATIVE = /node_modules\/@?react-native\//;

/**
 * Many times quicker than Babel. The phone bundles' check puts the same files through Babel.
 * @param {string} source
 * @param {string} file
 * @param {string} platform
 */
function compileQuickly(source, file, platform) {
  const { code } = transformSync(source, {
    loader: /\.tsx?$/.test(file) ? (file.endsWith('x') ? 'tsx' : 'ts') : 'jsx',
    format: 'cjs',
    jsx: 'automatic',
    supported: { 'dynamic-import': false },
    define: { 'process.env.EXPO_OS': JSON.stringify(platform) },
    tsconfigRaw: { compilerOptions: { useDefineForClassFields: false } },
  });
  return { code };
}

/**
 * React Compiler takes most of a cold run, and the browser's tests already run every screen as it
 * compiles it. That leaves the phone's own code, and hooks, whose callers rely on steady results.
 * @param {string} source
 * @param {string} file
 */
function needsMemoizing(source, file) {
  const differsOnPhone =
    source.includes('Platform.') ||
    file.includes('.ios.') ||
    existsSync(file.replace(/\.tsx?$/, '.web$&'));
  return USES_REACT.test(source) && (differsOnPhone || /^export function use[A-Z]/m.test(source));
}

/**
 * React Compiler alone, without the rest of Expo's preset.
 * @param {string} source
 * @param {string} filename
 */
function memoize(source, filename) {
  const compiled = babelCore.transformSync(source, {
    filename,
    configFile: false,
    babelrc: false,
    parserOpts: { plugins: filename.endsWith('x') ? ['typescript', 'jsx'] : ['typescript'] },
    plugins: ['react-compiler'],
  });
  return compiled?.code ?? source;
}

/** @param {string} file */
function kindOf(file) {
  if (file.includes('/node_modules/')) {
    return 'library';
  }
  return /\.test\.|\/src\/testing\//.test(file) ? 'test' : 'app';
}

/**
 * @param {string} platform
 * @param {string} kind
 */
function babelFor(platform, kind) {
  const caller = {
    name: 'metro',
    bundler: 'jest',
    engine: 'hermes',
    platform,
    isNodeModule: kind === 'library',
    supportsReactCompiler: reactCompiler && kind === 'app',
  };
  const transformer = createTransformer({
    caller,
    presets: ['expo/internal/babel-preset'],
    plugins: ['dynamic-import-node'],
  });
  return /** @type {Awaited<typeof transformer>} */ (transformer);
}

/**
 * Compiles for a phone, and only once for both platforms where they cannot differ.
 * @param {{ platform: string }} options
 * @returns {ReturnType<typeof babelFor>}
 */
exports.createTransformer = ({ platform }) => {
  const babel = {
    library: babelFor(platform, 'library'),
    test: babelFor(platform, 'test'),
    app: babelFor(platform, 'app'),
  };
  return {
    getCacheKey: (source, file) =>
      createHash('sha1')
        .update([toolchain, file, source.includes('EXPO_OS') && platform, source].join('\0'))
        .digest('hex'),
    process(source, file, options) {
      const kind = kindOf(file);
      if (kind === 'library' && file.endsWith('.js') && !NEEDS_COMPILING.test(source)) {
        return { code: source };
      }
      if (kind === 'test' || IS_REACT_NATIVE.test(file) || NEEDS_BABEL.test(source)) {
        return babel[kind].process(source, file, options);
      }
      const isMemoized = reactCompiler && kind === 'app' && needsMemoizing(source, file);
      return compileQuickly(isMemoized ? memoize(source, file) : source, file, platform);
    },
  };
};
