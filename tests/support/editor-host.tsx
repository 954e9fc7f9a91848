import { act } from 'expo-router/testing-library';
import { useEffect, useImperativeHandle, useState } from 'react';
import { View } from 'react-native';

import { CanvasController } from '../../components/editor-2d/page/canvas-controller';

/** A WebView host for screen tests that runs the editor page's real controller, without its DOM. */
export function createEditorHost() {
  const page = { controller: null, props: null, frame: null };

  function WebViewHost(props) {
    const [controller] = useState(
      () =>
        new CanvasController({
          sendMessage: (message) => page.props.onMessage(JSON.stringify(message)),
          renderFrame: (frame) => Object.assign(page, { frame }),
          getSize: () => ({ width: 390, height: 600 }),
        }),
    );
    useImperativeHandle(props.ref, () => ({ postMessage: (text) => controller.handleMessage(JSON.parse(text)) }));
    useEffect(() => void Object.assign(page, { controller, props }));
    useEffect(() => page.props.onMessage(JSON.stringify({ type: 'ready' })), []);
    return <View />;
  }

  return {
    WebViewHost,
    getFrame: () => page.frame,
    /** Touches the points, given as [x, y] from the centre of the canvas, with one finger. */
    drawStroke: (...points) =>
      act(async () => {
        const [start, ...path] = points.map(([x, y]) => ({ x, y }));
        page.controller.pressPointer(1, start);
        path.forEach((point) => page.controller.touches.movePointer(1, point));
        page.controller.touches.releasePointer(1, false);
      }),
    terminatePage: () => act(async () => Object.assign(page, { frame: null }).props.onTerminate()),
  };
}
