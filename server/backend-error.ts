import type { BackendErrorCode } from '../src/data/services/backend-contract';

/** Only `code` reaches the client. The message is logged, so it must hold neither user text nor upstream text. */
export class BackendError extends Error {
  readonly code: BackendErrorCode;

  constructor(code: BackendErrorCode, message: string) {
    super(message);
    this.code = code;
  }
}

export function createStatusError(providerName: string, status: number): BackendError {
  const codes: Record<number, BackendErrorCode> = {
    429: 'provider-busy',
    503: 'provider-busy',
    504: 'provider-timeout',
  };
  return new BackendError(codes[status] ?? 'provider-failed', `${providerName} returned status ${status}`);
}

/** For a request that threw. An abort during the body has another error class than one before it, so `signal` decides. */
export function createConnectionError(providerName: string, signal: AbortSignal): BackendError {
  if (signal.aborted) return new BackendError('provider-timeout', `${providerName} did not answer before the deadline`);
  return new BackendError('provider-failed', `request to ${providerName} failed`);
}
