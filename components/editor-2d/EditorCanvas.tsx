import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../context/services';
import type { EditorPage } from '../../src/hooks/useDrawingEditor';
import { EmptyState } from '../common/EmptyState';
import { ICONS } from '../common/icons';
import { LoadingState } from '../common/LoadingState';
import { PAGE_HTML } from './page.generated';

interface EditorCanvasProps {
  readonly page: EditorPage;
  /** Shown over the canvas once it has loaded. */
  readonly children: ReactNode;
}

export function EditorCanvas({ page, children }: EditorCanvasProps): ReactElement {
  const { WebViewHost } = useServices();
  const { status, loadCount, attachWebView, handleMessage, reloadPage } = page;
  return (
    <View testID="editor-canvas" style={styles.area}>
      <WebViewHost
        key={loadCount}
        ref={attachWebView}
        html={PAGE_HTML}
        onMessage={handleMessage}
        onTerminate={reloadPage}
        style={StyleSheet.absoluteFill}
      />
      {status === 'loading' && <LoadingState label="Opening the canvas…" />}
      {status === 'failed' && (
        <EmptyState
          icon={ICONS.warning}
          title="The canvas did not open"
          message="Anything that you have drawn is kept."
          action={{ label: 'Try again', onPress: reloadPage }}
        />
      )}
      {status === 'ready' && children}
    </View>
  );
}

const styles = StyleSheet.create({ area: { flex: 1, overflow: 'hidden' } });
