// Runs a TypeScript entry point in Node, bundled as the worker is, so that timings match the worker's code.
// Usage: node scripts/run-bundled.mjs <entry point> [arguments]
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';

import { build } from 'esbuild';

const [entryPoint] = process.argv.splice(2, 1);
const outputDirectory = mkdtempSync(join(tmpdir(), 'cellwright-'));
const outfile = join(outputDirectory, 'main.cjs');
process.on('exit', () => rmSync(outputDirectory, { recursive: true }));

/** Packages with native code or their own executables, which load from node_modules. */
const UNBUNDLED_PACKAGES = /^(esbuild|@babel\/core|@playwright\/test|better-sqlite3)$/;
const resolveUnbundledPackages = {
  name: 'resolve-unbundled-packages',
  setup({ onResolve }) {
    onResolve({ filter: UNBUNDLED_PACKAGES }, ({ path }) => ({
      path: join(process.cwd(), 'node_modules', path),
      external: true,
    }));
  },
};

await build({
  entryPoints: [entryPoint],
  outfile,
  bundle: true,
  platform: 'node',
  target: 'node20',
  loader: { '.wasm': 'binary' },
  plugins: [resolveUnbundledPackages],
  logLevel: 'error',
});
await import(pathToFileURL(outfile).href);
