// Compiles TypeScript, ES modules and WebAssembly imports for Jest as esbuild compiles them for the worker.
const { readFileSync } = require('node:fs');
const { extname } = require('node:path');

const { transformSync } = require('esbuild');

module.exports = {
  process(source, path) {
    if (extname(path) === '.wasm') {
      return { code: `module.exports = new Uint8Array(Buffer.from('${readFileSync(path, 'base64')}', 'base64'));` };
    }
    const loader = extname(path).slice(1);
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
