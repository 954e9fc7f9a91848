/** The file that waits to be imported. It is outside React because "Open with" can deliver it before the first render. */
import { createStore } from 'zustand';

import { isFileUrl } from './services/file-url';
import type { SourceFile } from './services/files';

export interface ImportRequest {
  readonly id: number;
  /** A picked file, or the URL of a received one. */
  readonly source: SourceFile | string;
}

export const importRequestStore = createStore<{ request: ImportRequest | null }>(() => ({ request: null }));

let nextRequestId = 0;

/** Replaces any import that is still under way. */
export function requestImport(source: ImportRequest['source']): void {
  importRequestStore.setState({ request: { id: nextRequestId++, source } });
}

export function clearImportRequest(): void {
  importRequestStore.setState({ request: null });
}

/**
 * expo-router would treat a file's URL as a route. Holding it here, not in a route parameter, also stops a deep link
 * from naming a file to read. Null leaves a running app on its screen.
 */
export function redirectSystemPath({ path, initial }: { path: string; initial: boolean }): string | null {
  if (!isFileUrl(path)) return path;
  requestImport(path);
  return initial ? '/' : null;
}
