// Bundles each WebView page into a self-contained HTML string that the app imports.
import { writeFileSync } from 'node:fs';

import { build } from 'esbuild';

const CONTENT_SECURITY_POLICY = [
  "default-src 'none'",
  "script-src 'unsafe-inline' 'wasm-unsafe-eval' blob:",
  'worker-src blob:',
  "style-src 'unsafe-inline'",
  'font-src data:',
].join('; ');

async function bundleScript(entryPoint, define) {
  const { outputFiles } = await build({
    entryPoints: [entryPoint],
    bundle: true,
    minify: true,
    write: false,
    format: 'iife',
    target: ['safari16', 'chrome100'],
    loader: { '.wasm': 'binary', '.ttf': 'dataurl' },
    define,
    logLevel: 'error',
  });
  return outputFiles[0].text;
}

async function writePage(directory, define) {
  // esbuild escapes "</script"; an HTML comment opener would also change how the script element is parsed.
  const script = (await bundleScript(`${directory}/page/main.ts`, define)).replaceAll('<!--', '\\x3C!--');
  const html = `<!doctype html><html><head><meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
<meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=1, user-scalable=no">
</head><body><script>${script}</script></body></html>`;
  writeFileSync(`${directory}/page.generated.js`, `exports.PAGE_HTML = ${JSON.stringify(html)};\n`);
}

const workerSource = await bundleScript('src/data/worker/page/worker-main.ts');
await writePage('src/data/worker', { WORKER_SOURCE: JSON.stringify(workerSource) });
await writePage('components/editor-2d');
