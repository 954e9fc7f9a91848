/** Binary data crosses the worker bridge, and is stored, as base64 text. */
import { toByteArray } from 'base64-js';

/** Well below the engines' limits on the number of arguments. */
const SLICE_LENGTH = 8192;

/** `btoa` is native, and three times as fast as an encoder in JavaScript. */
export function encodeBase64(values: ArrayBufferView): string {
  const bytes = new Uint8Array(values.buffer, values.byteOffset, values.byteLength);
  let binaryText = '';
  for (let start = 0; start < bytes.length; start += SLICE_LENGTH) {
    binaryText += Reflect.apply(String.fromCharCode, null, bytes.subarray(start, start + SLICE_LENGTH));
  }
  return btoa(binaryText);
}

/** Wrap the result in the typed array that was encoded: `new Float32Array(decodeBase64(text))`. */
export function decodeBase64(text: string): ArrayBuffer {
  return toByteArray(text).buffer as ArrayBuffer;
}

/** Decodes consecutive base64 strings, each with its own padding, into one array. */
export function decodeBase64Chunks(chunks: readonly string[]): Uint8Array {
  const bytes = new Uint8Array(chunks.reduce((sum, chunk) => sum + (3 * chunk.length) / 4, 0));
  let length = 0;
  for (const chunk of chunks) {
    const chunkBytes = toByteArray(chunk);
    bytes.set(chunkBytes, length);
    length += chunkBytes.length;
  }
  return bytes.subarray(0, length);
}
