/** The checks that need no parsing, which the app makes before it sends a file to the worker. */
import { DomainError } from '../errors';

const BYTES_PER_MEGABYTE = 1024 * 1024;
export const MAX_FILE_SIZE_BYTES = 50 * BYTES_PER_MEGABYTE;
export const BINARY_PROBE_LENGTH = 3072;

export function assertFileSize(sizeBytes: number): void {
  if (sizeBytes <= MAX_FILE_SIZE_BYTES) return;
  throw new DomainError('file-too-large', `file size ${sizeBytes} bytes exceeds ${MAX_FILE_SIZE_BYTES}`, {
    sizeMegabytes: Math.ceil((10 * sizeBytes) / BYTES_PER_MEGABYTE) / 10,
    limitMegabytes: MAX_FILE_SIZE_BYTES / BYTES_PER_MEGABYTE,
  });
}

/** Control characters that no text has: all but tab, line breaks, form feed, escape and the end-of-file mark of DOS. */
function isBinaryByte(byte: number): boolean {
  return byte <= 0x08 || (byte >= 0x0e && byte <= 0x19);
}

/** Looks at the first `BINARY_PROBE_LENGTH` bytes. */
export function assertPlainText(bytes: Uint8Array): void {
  if (!bytes.subarray(0, BINARY_PROBE_LENGTH).some(isBinaryByte)) return;
  throw new DomainError('file-binary', 'file is binary, compressed or UTF-16; expected UTF-8 or ASCII text');
}
