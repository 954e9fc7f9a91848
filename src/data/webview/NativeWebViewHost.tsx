import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';

import type { WebViewHostProps } from './types';

/** Gives the page a secure origin, which blob workers need. Nothing is requested from it. */
const BASE_URL = 'https://localhost/';

export function NativeWebViewHost({ html, onMessage, onTerminate, style, ref }: WebViewHostProps): ReactElement {
  const webViewRef = useRef<WebView>(null);
  useImperativeHandle(ref, () => ({ postMessage: (text) => webViewRef.current?.postMessage(text) }), []);
  return (
    <WebView
      ref={webViewRef}
      source={{ html, baseUrl: BASE_URL }}
      // A URL outside this list would be handed to the system browser instead of to the check below.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url }) => url === BASE_URL}
      onMessage={({ nativeEvent }) => onMessage(nativeEvent.data)}
      onContentProcessDidTerminate={onTerminate}
      onRenderProcessGone={onTerminate}
      scrollEnabled={false}
      bounces={false}
      overScrollMode="never"
      setBuiltInZoomControls={false}
      textZoom={100}
      containerStyle={style}
      style={styles.webView}
    />
  );
}

const styles = StyleSheet.create({ webView: { backgroundColor: 'transparent' } });
