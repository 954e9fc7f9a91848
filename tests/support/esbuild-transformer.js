// Compiles TypeScript and ES modules for Jest as esbuild compiles them for the worker.
const { extname } = require('node:path');

const { transformSync } = require('esbuild');

module.exports = {
  process(source, path) {
    const loader = extname(path).slice(1).replace('mjs', 'js');
    const options = {
      loader,
      format: 'cjs',
      jsx: 'automatic',
      sourcefile: path,
      sourcemap: 'inline',
      logLevel: 'error',
    };
    return { code: transformSync(source, options).code };
  },
};
