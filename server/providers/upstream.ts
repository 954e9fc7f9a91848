import type { z } from 'zod';

import { BackendError, createConnectionError, createStatusError } from '../backend-error';

/** No request or setting can change these. Tests hand in the addresses of their mock providers. */
export const PROVIDER_URLS = {
  pubchem: 'https://pubchem.ncbi.nlm.nih.gov/rest/pug',
  optimade: 'https://optimade.materialsproject.org/v1',
  materialsProject: 'https://api.materialsproject.org',
  cod: 'https://www.crystallography.net/cod',
};
export type ProviderUrls = typeof PROVIDER_URLS;

/** From each provider. */
export const MAX_ROW_COUNT = 20;
const MAX_BODY_BYTES = 8 * 1024 * 1024;

export interface UpstreamReply {
  readonly providerName: string;
  readonly status: number;
  readonly headers: Headers;
  readonly text: string;
}

async function readLimitedText(providerName: string, response: Response): Promise<string> {
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  for await (const chunk of (response.body ?? []) as AsyncIterable<Uint8Array>) {
    byteCount += chunk.length;
    if (byteCount > MAX_BODY_BYTES)
      throw new BackendError('provider-failed', `${providerName} body exceeds ${MAX_BODY_BYTES} bytes`);
    chunks.push(chunk);
  }
  return Buffer.concat(chunks).toString();
}

/** `signal` also covers the body. A redirect is not followed, since it could lead to another host. */
export async function requestUpstream(
  providerName: string,
  url: string,
  init: RequestInit & { signal: AbortSignal },
): Promise<UpstreamReply> {
  try {
    const response = await fetch(url, { ...init, redirect: 'error' });
    return {
      providerName,
      status: response.status,
      headers: response.headers,
      text: await readLimitedText(providerName, response),
    };
  } catch (error) {
    throw error instanceof BackendError ? error : createConnectionError(providerName, init.signal);
  }
}

/** Throws unless the status is 200. */
export function getReplyText({ providerName, status, text }: UpstreamReply): string {
  if (status !== 200) throw createStatusError(providerName, status);
  return text;
}

export function parseReply<Schema extends z.ZodType>(reply: UpstreamReply, schema: Schema): z.infer<Schema> {
  const text = getReplyText(reply);
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    throw new BackendError('provider-failed', `${reply.providerName} returned a body of an unexpected shape`);
  }
}

export function createNotFoundError(providerName: string): BackendError {
  return new BackendError('not-found', `${providerName} has no record with the requested ID`);
}
