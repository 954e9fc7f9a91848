import { useCallback, useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useServices } from '../../context/services';
import type { WebViewHandle } from '../../src/data/webview/types';
import { PAGE_HTML } from '../../src/data/worker/page.generated';
import type { WebViewComputeClient } from '../../src/data/worker/webview-compute-client';

/** The page loads after the first screen has been drawn, or earlier if a job needs it. */
const PRELOAD_DELAY_MS = 1000;

/** The hidden WebView in which jobs run. */
export function ComputeHost({ client }: { client: WebViewComputeClient }): ReactElement {
  const { WebViewHost } = useServices();
  const loadCount = useStore(client.pageStore, (state) => state.loadCount);
  const attachPage = useCallback(
    (page: WebViewHandle | null) => client.attachPage((frame) => page?.postMessage(frame)),
    [client],
  );
  useEffect(() => {
    const timer = setTimeout(() => client.loadPage(), PRELOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, [client]);
  // Android can recreate its activity, and so this view, while the client lives on.
  useEffect(() => () => client.handleTermination(), [client]);
  return (
    <View aria-hidden style={styles.host}>
      {loadCount > 0 && (
        <WebViewHost
          key={loadCount}
          ref={attachPage}
          html={PAGE_HTML}
          onMessage={(frame) => client.receiveFrame(frame)}
          onTerminate={() => client.handleTermination()}
        />
      )}
    </View>
  );
}

// iOS does not load a WebView that has no size or is fully hidden.
const styles = StyleSheet.create({
  host: { position: 'absolute', width: 1, height: 1, opacity: 0.01, pointerEvents: 'none' },
});
