import { useEffect, useImperativeHandle, useMemo, useRef, type ReactElement } from 'react';
import { View } from 'react-native';

import type { WebViewHostProps } from '../../src/data/webview/types';

const BRIDGE_SCRIPT =
  '<script>window.ReactNativeWebView = { postMessage: (text) => parent.postMessage(text, "*") };</script>';

/** Stands in for the WebView in the browser preview. */
export function IframeHost({ html, onMessage, style, ref }: WebViewHostProps): ReactElement {
  const iframeRef = useRef<HTMLIFrameElement>(null);
  const page = useMemo(() => html.replace('<body>', `<body>${BRIDGE_SCRIPT}`), [html]);
  useImperativeHandle(
    ref,
    () => ({ postMessage: (text) => iframeRef.current?.contentWindow?.postMessage(text, '*') }),
    [],
  );
  useEffect(() => {
    const handleMessage = ({ source, data }: MessageEvent<string>): void => {
      if (source === iframeRef.current?.contentWindow) onMessage(data);
    };
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, [onMessage]);

  return (
    <View style={[{ flex: 1 }, style]}>
      <iframe
        ref={iframeRef}
        srcDoc={page}
        tabIndex={-1}
        style={{ border: 0, width: '100%', height: '100%', position: 'absolute' }}
      />
    </View>
  );
}
