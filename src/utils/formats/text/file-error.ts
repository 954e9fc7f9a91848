/** The errors that every reader shares. `expected` is a noun phrase, such as "an atom count", that the user sees too. */
import { DomainError, type ErrorDetails } from '../../errors';
import { MAX_IMPORTED_SITE_COUNT } from '../../structure/types';

export interface FileLocation {
  readonly formatName: string;
  /** Starts at 1. */
  readonly lineNumber: number;
}

const MAX_QUOTED_LENGTH = 40;

export function shortenValue(value: string): string {
  return value.length > MAX_QUOTED_LENGTH ? `${value.slice(0, MAX_QUOTED_LENGTH)}…` : value;
}

export function createFileError(
  { formatName, lineNumber }: FileLocation,
  code: string,
  message: string,
  details: ErrorDetails = {},
): DomainError {
  return new DomainError(code, `${formatName} line ${lineNumber}: ${message}`, { ...details, line: lineNumber });
}

/** An empty `value` means that the line ends too early. */
export function createValueError(location: FileLocation, expected: string, value: string): DomainError {
  if (value === '') return createFileError(location, 'file-missing-value', `expected ${expected}`, { expected });
  const details = { expected, value: shortenValue(value) };
  return createFileError(location, 'file-invalid-value', `expected ${expected}, found "${details.value}"`, details);
}

export function createTruncationError(location: FileLocation, expected: string): DomainError {
  return createFileError(location, 'file-truncated', `file is truncated: expected ${expected}`, { expected });
}

export function createElementError(location: FileLocation, text: string): DomainError {
  const symbol = shortenValue(text);
  return createFileError(location, 'file-unknown-element', `unknown element symbol "${symbol}"`, { symbol });
}

export function createNoAtomsError(formatName: string): DomainError {
  return new DomainError('file-no-atoms', `${formatName} file has no atoms with coordinates`);
}

export function createOverlapError(): DomainError {
  return new DomainError('file-overlapping-atoms', 'most atoms overlap; the coordinates are zero or not in Å');
}

export function assertSiteCount(siteCount: number): void {
  if (siteCount <= MAX_IMPORTED_SITE_COUNT) return;
  throw new DomainError('file-too-many-sites', `siteCount ${siteCount} exceeds ${MAX_IMPORTED_SITE_COUNT}`, {
    siteCount,
    limit: MAX_IMPORTED_SITE_COUNT,
  });
}
