/** Binary data crosses the worker bridge, and is stored, as base64 text. */
import { fromByteArray, toByteArray } from 'base64-js';

export function encodeBase64(values: ArrayBufferView): string {
  return fromByteArray(new Uint8Array(values.buffer, values.byteOffset, values.byteLength));
}

/** Wrap the result in the typed array that was encoded: `new Float32Array(decodeBase64(text))`. */
export function decodeBase64(text: string): ArrayBuffer {
  return toByteArray(text).buffer as ArrayBuffer;
}
