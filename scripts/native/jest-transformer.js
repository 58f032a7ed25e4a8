const { createHash } = require('node:crypto');
const { readFileSync } = require('node:fs');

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
const NEEDS_BABEL = /@flow|import\.meta|EXPO_(?!OS)|jest\.mock|codegenNative/;
/** The rules, the data and the words: most of the app, and nothing for React Compiler to do. */
const IS_PLAIN = /\/src\/(domain|data(?!\/engine\/live)|i18n\/e[ns])\/.*(?<!\.test)\.ts$/;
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
    // As on a phone, a module of the app runs when it is first used.
    presets: [['expo/internal/babel-preset', kind === 'app' ? { lazyImports: () => true } : {}]],
    plugins: ['dynamic-import-node'],
  });
  return /** @type {Awaited<typeof transformer>} */ (transformer);
}

/**
 * Compiles as Metro does for a phone, and only once for both platforms where they cannot differ.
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
      const isSimple = kind === 'library' ? !IS_REACT_NATIVE.test(file) : IS_PLAIN.test(file);
      if (isSimple && !NEEDS_BABEL.test(source)) {
        return compileQuickly(source, file, platform);
      }
      return babel[kind].process(source, file, options);
    },
  };
};
