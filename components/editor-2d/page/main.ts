import labelFontUrl from '@expo-google-fonts/inter/500Medium/Inter_500Medium.ttf';

import { connectToHost } from '../../../src/data/webview/page-bridge';
import type { Point } from '../../../src/utils/geometry/point';
import type { HostMessage, PageMessage } from '../../../src/utils/molecule/drawing/editor-protocol';
import { CanvasController } from './canvas-controller';
import { mountSvgCanvas } from './svg-canvas';

const LABEL_FONT_FAMILY = 'Inter';
const ZOOM_PER_WHEEL_PIXEL = 0.002;

document.fonts.add(new FontFace(LABEL_FONT_FAMILY, `url(${labelFontUrl})`));

const container = document.body.appendChild(document.createElement('div'));
container.style.cssText = `position: fixed; inset: 0; touch-action: none; user-select: none; -webkit-user-select: none;
  -webkit-touch-callout: none; -webkit-tap-highlight-color: transparent;`;

const postToHost = connectToHost((text) => controller.handleMessage(JSON.parse(text) as HostMessage));
const sendMessage = (message: PageMessage): void => postToHost(JSON.stringify(message));
const controller = new CanvasController({
  sendMessage,
  renderFrame: mountSvgCanvas(container, LABEL_FONT_FAMILY),
  getSize: () => ({ width: container.clientWidth, height: container.clientHeight }),
});

function getScreenPoint({ clientX, clientY }: MouseEvent): Point {
  return { x: clientX - container.clientWidth / 2, y: clientY - container.clientHeight / 2 };
}

container.addEventListener('pointerdown', (event) => {
  // Without capture, a touch that starts on a label is lost when a new frame replaces that label.
  container.setPointerCapture(event.pointerId);
  controller.pressPointer(event.pointerId, getScreenPoint(event));
});
container.addEventListener('pointermove', (event) =>
  controller.touches.movePointer(event.pointerId, getScreenPoint(event)),
);
container.addEventListener('pointerup', (event) => controller.touches.releasePointer(event.pointerId, false));
container.addEventListener('pointercancel', (event) => controller.touches.releasePointer(event.pointerId, true));
container.addEventListener('wheel', (event) => {
  event.preventDefault();
  const point = getScreenPoint(event);
  controller.moveView(point, point, Math.exp(-event.deltaY * ZOOM_PER_WHEEL_PIXEL));
});
// The browser's own gestures would show a text magnifier, or start a fling that swallows the next tap.
container.addEventListener('touchstart', (event) => event.preventDefault(), { passive: false });
container.addEventListener('contextmenu', (event) => event.preventDefault());
window.addEventListener('resize', () => controller.render());

sendMessage({ type: 'ready' });
