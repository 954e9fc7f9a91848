import { useCallback, useEffect, useEffectEvent, useReducer, useRef, useState } from 'react';

import { useServices } from '../../context/services';
import { useTheme, type Theme } from '../../context/theme';
import { READY_TIMEOUT_MS, type WebViewHandle } from '../data/webview/types';
import type { CanvasTheme, HostMessage, PageMessage } from '../utils/molecule/drawing/editor-protocol';
import { INITIAL_HISTORY, reduceHistory, type DrawingHistory } from '../utils/molecule/drawing/history';
import type { Tool } from '../utils/molecule/drawing/tools';

export interface EditorPage {
  readonly status: 'loading' | 'ready' | 'failed';
  /** The key of the WebView, which changes when the page has to load again. */
  readonly loadCount: number;
  readonly attachWebView: (webView: WebViewHandle | null) => void;
  readonly handleMessage: (text: string) => void;
  readonly reloadPage: () => void;
}

export interface DrawingEditor {
  readonly history: DrawingHistory;
  readonly page: EditorPage;
  readonly runCommand: (command: 'undo' | 'redo' | 'clear' | 'tidy' | 'fit') => void;
}

function createCanvasTheme({ colorScheme, colors }: Theme): CanvasTheme {
  const { background, text, secondaryText, selection, error } = colors;
  return { isDark: colorScheme === 'dark', background, ink: text, grid: `${secondaryText}40`, selection, error };
}

/** Holds the drawing and its history outside the WebView, so that the page can be killed and loaded again. */
export function useDrawingEditor(tool: Tool, element: string): DrawingEditor {
  const { playHapticTick } = useServices();
  const theme = useTheme();
  const [history, dispatch] = useReducer(reduceHistory, INITIAL_HISTORY);
  const [status, setStatus] = useState<EditorPage['status']>('loading');
  const [loadCount, setLoadCount] = useState(0);
  /** Also counts a page that reloads by itself. */
  const [readyCount, setReadyCount] = useState(0);
  const webViewRef = useRef<WebViewHandle | null>(null);
  const attachWebView = useCallback((webView: WebViewHandle | null) => void (webViewRef.current = webView), []);
  const sendMessage = useCallback(
    (message: HostMessage) => webViewRef.current?.postMessage(JSON.stringify(message)),
    [],
  );

  useEffect(() => {
    if (readyCount > 0) sendMessage({ type: 'configure', tool, element, theme: createCanvasTheme(theme) });
  }, [readyCount, tool, element, theme, sendMessage]);

  const sendDrawing = useEffectEvent((revision: number) =>
    sendMessage({ type: 'load', drawing: history.present.drawing, revision }),
  );
  useEffect(() => {
    if (readyCount > 0) sendDrawing(history.revision);
  }, [readyCount, history.revision]);

  useEffect(() => {
    if (status !== 'loading') return undefined;
    const timer = setTimeout(() => setStatus('failed'), READY_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [status]);

  function handleMessage(text: string): void {
    const message = JSON.parse(text) as PageMessage;
    if (message.type === 'edit') {
      dispatch(message);
    } else if (message.type === 'snap') {
      playHapticTick();
    } else {
      setStatus('ready');
      setReadyCount((count) => count + 1);
    }
  }

  function reloadPage(): void {
    setStatus('loading');
    setLoadCount((count) => count + 1);
  }

  return {
    history,
    page: { status, loadCount, attachWebView, handleMessage, reloadPage },
    runCommand: (type) => (type === 'tidy' || type === 'fit' ? sendMessage({ type }) : dispatch({ type })),
  };
}
