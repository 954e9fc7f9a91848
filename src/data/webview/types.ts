import type { Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

/** A page that has sent no ready message by then has failed to load. */
export const READY_TIMEOUT_MS = 15_000;

export interface WebViewHandle {
  postMessage(text: string): void;
}

export interface WebViewHostProps {
  /** A self-contained page from scripts/build-pages.mjs. */
  readonly html: string;
  readonly onMessage: (text: string) => void;
  /** The system killed the page. Remount the host to load it again. */
  readonly onTerminate: () => void;
  readonly style?: StyleProp<ViewStyle>;
  readonly ref?: Ref<WebViewHandle>;
}
