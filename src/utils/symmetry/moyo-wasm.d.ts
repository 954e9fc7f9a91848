// The bundler of the worker inlines WebAssembly files as bytes.
declare module '@spglib/moyo-wasm/moyo_wasm_bg.wasm' {
  const bytes: Uint8Array<ArrayBuffer>;
  export default bytes;
}
