export type ErrorDetails = Readonly<Record<string, string | number>>;

/**
 * A failure that the user can act on. `message` is technical; `code` and `details` select and fill the text on screen
 * (see src/data/error-text). All three cross the worker boundary.
 */
export class DomainError extends Error {
  override readonly name = 'DomainError';
  readonly code: string;
  readonly details: ErrorDetails;

  constructor(code: string, message: string, details: ErrorDetails = {}) {
    super(message);
    this.code = code;
    this.details = details;
  }
}

export function hasErrorCode(error: unknown, code: string): error is DomainError {
  return error instanceof DomainError && error.code === code;
}

export function getErrorMessage(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

/** Returns the result of `run`, or the `DomainError` that it throws. Any other error propagates. */
export function captureDomainError<Result>(run: () => Result): Result | DomainError {
  try {
    return run();
  } catch (error) {
    if (error instanceof DomainError) return error;
    throw error;
  }
}
