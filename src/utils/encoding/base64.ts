/** Binary data crosses the worker bridge, and is stored, as base64 text. */
import { toByteArray } from 'base64-js';

/** For the worker only: `btoa` takes one character for each byte, and the decoder on Hermes has no UTF-16. */
export function encodeBase64(values: ArrayBufferView): string {
  const bytes = new Uint8Array(values.buffer, values.byteOffset, values.byteLength);
  return btoa(new TextDecoder('utf-16le').decode(new Uint16Array(bytes)));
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
