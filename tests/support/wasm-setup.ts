// Jest cannot import a .wasm file as bytes, which is how esbuild gives it to the worker.
jest.mock('@spglib/moyo-wasm/moyo_wasm_bg.wasm', () =>
  jest.requireActual('node:fs').readFileSync(require.resolve('@spglib/moyo-wasm/moyo_wasm_bg.wasm')),
);
