/** The side of the bridge that runs inside a WebView page. */
declare const ReactNativeWebView: { postMessage(text: string): void };

/** Subscribes to the app's messages and returns the function that sends one back. */
export function connectToHost(onMessage: (text: string) => void): (text: string) => void {
  const handleEvent = (event: Event): void => onMessage((event as MessageEvent<string>).data);
  // Android dispatches on the document and iOS on the window.
  document.addEventListener('message', handleEvent);
  window.addEventListener('message', handleEvent);
  return (text) => ReactNativeWebView.postMessage(text);
}
