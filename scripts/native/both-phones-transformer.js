const { unstable_transformerPath } = require('expo/metro-config');

const worker = require(unstable_transformerPath);

/** All that the compiler replaces by platform. */
const BY_PLATFORM = /Platform|EXPO_OS|use dom/;

const compiled = new Map();

/**
 * Metro would compile each file for iOS and again for Android, though few of them differ.
 * @param {object} config
 * @param {string} root
 * @param {string} file
 * @param {Buffer} source
 * @param {{ type: string, customTransformOptions?: object }} options
 */
function transform(config, root, file, source, options) {
  const key =
    options.type === 'asset' || BY_PLATFORM.test(String(source)) ? null : `${options.type} ${file}`;
  // React Compiler takes half the time, adds no import, and runs in Jest and in the web build.
  const customTransformOptions = { ...options.customTransformOptions, reactCompiler: undefined };
  const result =
    compiled.get(key) ??
    worker.transform(config, root, file, source, { ...options, customTransformOptions });
  if (key) {
    compiled.set(key, result);
  }
  return result;
}

module.exports = { ...worker, transform };
