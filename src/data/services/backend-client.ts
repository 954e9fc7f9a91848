import { z } from 'zod';

import { DomainError, getErrorMessage } from '../../utils/errors';
import {
  assistantReplySchema,
  BACKEND_ERROR_STATUSES,
  searchReplySchema,
  structureReplySchema,
} from './backend-contract';
import type { AssistantClient, StructureSearch } from './online';

const errorReplySchema = z.object({ error: z.enum(Object.keys(BACKEND_ERROR_STATUSES)) });

interface BackendClients {
  readonly structureSearch: StructureSearch;
  readonly assistant: AssistantClient;
}

/** Without `baseUrl`, every request fails with `backend-not-configured`. */
export function createBackendClients(baseUrl: string | undefined): BackendClients {
  /** Sends a POST if there is a `body`, and otherwise a GET. */
  async function fetchReply<Reply>(
    path: string,
    schema: z.ZodType<Reply>,
    signal: AbortSignal,
    body?: object,
  ): Promise<Reply> {
    if (!baseUrl) throw new DomainError('backend-not-configured', 'EXPO_PUBLIC_BACKEND_URL was not set for this build');
    const init = body && {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify(body),
    };
    const response = await fetch(baseUrl.replace(/\/+$/, '') + path, { ...init, signal }).catch((error: unknown) => {
      throw new DomainError('backend-unreachable', `${path} failed: ${getErrorMessage(error)}`);
    });
    // A captive portal or a proxy can answer with HTML, at any status.
    const json: unknown = await response.json().catch(() => null);
    const reply = schema.safeParse(json);
    if (response.ok && reply.success) return reply.data;
    const code = errorReplySchema.safeParse(json).data?.error ?? 'backend-unreachable';
    throw new DomainError(code, `${path} returned status ${response.status} without a valid reply`);
  }

  return {
    structureSearch: {
      searchMolecule: (query, signal) => fetchReply('/search/molecule', searchReplySchema, signal, { query }),
      searchMaterial: (query, signal) => fetchReply('/search/material', searchReplySchema, signal, { query }),
      load: (id, signal) => fetchReply(`/structures/${encodeURIComponent(id)}`, structureReplySchema, signal),
    },
    assistant: {
      askQuestion: async (request, signal) =>
        (await fetchReply('/assistant', assistantReplySchema, signal, request)).answer,
    },
  };
}
