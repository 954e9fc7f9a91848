import { DomainError } from '../../utils/errors';
import type { AssistantRequest, SearchReply, StructureReply } from './backend-contract';

export const REQUEST_TIMEOUT_MS = 15_000;

export interface StructureSearch {
  /** `query` is a name or a PubChem CID. */
  searchMolecule(query: string, signal: AbortSignal): Promise<SearchReply>;
  /** `query` is a formula, a Materials Project ID or a COD ID. */
  searchMaterial(query: string, signal: AbortSignal): Promise<SearchReply>;
  load(id: string, signal: AbortSignal): Promise<StructureReply>;
}

export interface AssistantClient {
  askQuestion(request: AssistantRequest, signal: AbortSignal): Promise<string>;
}

export interface Connectivity {
  /** False only if the device is known to be offline. Never rejects. */
  checkIsOnline(): Promise<boolean>;
  /** Returns the function that unsubscribes. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

/** Runs `request` unless the device is offline, and aborts it after `REQUEST_TIMEOUT_MS` or with `callerSignal`. */
export async function runOnlineRequest<Result>(
  connectivity: Connectivity,
  request: (signal: AbortSignal) => Promise<Result>,
  callerSignal: AbortSignal,
): Promise<Result> {
  if (!(await connectivity.checkIsOnline())) throw new DomainError('offline', 'the device has no network connection');
  if (callerSignal.aborted) throw new Error('callerSignal was aborted before the request started');

  const controller = new AbortController();
  callerSignal.addEventListener('abort', () => controller.abort());
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      reject(new DomainError('request-timeout', `no complete reply within ${REQUEST_TIMEOUT_MS} ms`));
      controller.abort();
    }, REQUEST_TIMEOUT_MS);
    request(controller.signal)
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}
