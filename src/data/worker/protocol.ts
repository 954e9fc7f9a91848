import { DomainError, getErrorMessage, type ErrorDetails } from '../../utils/errors';

export interface SerializedError {
  readonly code: string;
  readonly message: string;
  readonly details: ErrorDetails;
}

export interface RunRequest {
  readonly type: 'run';
  readonly jobId: number;
  readonly name: string;
  readonly isPersistent: boolean;
  readonly payload: unknown;
}

export type Request = RunRequest | { readonly type: 'cancel'; readonly jobId: number };

export type JobResponse =
  | { readonly type: 'progress' | 'result'; readonly jobId: number; readonly payload: unknown }
  | { readonly type: 'error'; readonly jobId: number; readonly error: SerializedError };

export type Response = JobResponse | { readonly type: 'ready' };

export function serializeError(error: unknown): SerializedError {
  const { code, details } = error instanceof DomainError ? error : { code: 'job-failed', details: {} };
  return { code, message: getErrorMessage(error), details };
}

export function deserializeError({ code, message, details }: SerializedError): DomainError {
  return new DomainError(code, message, details);
}
