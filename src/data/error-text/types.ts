import type { ErrorDetails } from '../../utils/errors';

/** `DomainError.code` → the text that the user sees. */
export type ErrorTexts = Readonly<Record<string, (details: ErrorDetails) => string>>;
