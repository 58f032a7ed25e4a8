const { createHash } = require('node:crypto');
const { readFileSync } = require('node:fs');

const { createTransformer } = require('babel-jest');

const { reactCompiler } = require('../../app.json').expo.experiments;

const toolchain = createHash('sha1')
  .update(readFileSync(__filename))
  .update(readFileSync(require.resolve('../../package-lock.json')))
  .update(String(reactCompiler))
  .digest('hex');

/** Matches modules, types and JSX. What it misses in a library is plain CommonJS. */
const NEEDS_BABEL = /^(import|export)\b|\bimport[.(]|@flow|<\/|\/>|EXPO_|jest\.mock/m;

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
      if (kind === 'library' && file.endsWith('.js') && !NEEDS_BABEL.test(source)) {
        return { code: source };
      }
      return babel[kind].process(source, file, options);
    },
  };
};
