// Jest's transformer. With plain babel-jest, compiling takes half of a run with an empty cache.
const { existsSync, readFileSync, renameSync, writeFileSync } = require('node:fs');
const { extname, join } = require('node:path');
const { createTransformer } = require('babel-jest');
const { transformSync } = require('esbuild');

/** Any package but React Native's own, which are written in Flow. */
const LIBRARY_PATH = /node_modules[\\/](?!@?react-native[\\/])/;
/** esbuild neither parses Flow nor hoists `jest.mock`. */
const BABEL_ONLY_SYNTAX = /@flow|jest\.mock\(/;
const ESBUILD_LOADERS = { '.js': 'jsx', '.ts': 'ts', '.tsx': 'tsx' };

const babelJest = createTransformer();

function compileWithEsbuild(source, path) {
  const loader = ESBUILD_LOADERS[extname(path)];
  const { code } = transformSync(source, {
    sourcefile: path,
    loader,
    jsx: 'automatic',
    format: 'cjs',
  });
  return { code };
}

/** Omits the project's configuration, since the output is the same for iOS and Android. */
function getCacheKey(source, path, options) {
  return babelJest.getCacheKey(source, path, { ...options, configString: '' });
}

/** Jest caches per project, so a second cache shares the output between the two platforms. */
function compileWithBabel(source, path, options) {
  const cacheKey = getCacheKey(source, path, options);
  const cachePath = join(options.config.cacheDirectory, `babel-${cacheKey}.js`);
  if (!existsSync(cachePath)) {
    // The rename keeps other workers from reading a partial file.
    const temporaryPath = `${cachePath}.${process.pid}`;
    writeFileSync(temporaryPath, babelJest.process(source, path, options).code);
    renameSync(temporaryPath, cachePath);
  }
  return { code: readFileSync(cachePath, 'utf8') };
}

module.exports = {
  getCacheKey,
  process(source, path, options) {
    const needsBabel = !LIBRARY_PATH.test(path) || BABEL_ONLY_SYNTAX.test(source);
    return needsBabel ? compileWithBabel(source, path, options) : compileWithEsbuild(source, path);
  },
};
