import { DomainError } from '../errors';

const BYTES_PER_MEGABYTE = 1024 * 1024;
export const MAX_FILE_SIZE_BYTES = 50 * BYTES_PER_MEGABYTE;

export function assertFileSize(sizeBytes: number): void {
  if (sizeBytes <= MAX_FILE_SIZE_BYTES) return;
  throw new DomainError('file-too-large', `file size ${sizeBytes} bytes exceeds ${MAX_FILE_SIZE_BYTES}`, {
    sizeMegabytes: Math.ceil((10 * sizeBytes) / BYTES_PER_MEGABYTE) / 10,
    limitMegabytes: MAX_FILE_SIZE_BYTES / BYTES_PER_MEGABYTE,
  });
}
