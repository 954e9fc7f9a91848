/** Touches the 3D view in screen tests, where it has gestures and a camera but no GL context. */
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { Viewport } from '../../components/viewport/Viewport';
import type { ScreenPoint } from '../../src/utils/camera/camera';
import { findAtomPoint, findEmptyPoint, type ViewportState } from './atom-points';

const LAYOUT = { x: 0, y: 0, width: 390, height: 760 };
const SETTLE_MS = 500;

/** Lays the view out, lets the camera come to rest, and returns it with the scene. */
export async function readViewport(): Promise<ViewportState> {
  const viewport = (await screen.findAllByTestId('viewport')).at(-1);
  fireEvent(viewport, 'layout', { nativeEvent: { layout: LAYOUT } });
  await act(() => jest.advanceTimersByTimeAsync(SETTLE_MS));
  const { controller, content } = viewport.findAll(({ props }) => props.controller && props.content)[0].props;
  return { scene: content.scene, camera: controller.getCamera(), frame: controller.getFrame() };
}

/** The indicator itself stays until a frame is drawn, which needs a GL context. */
export function isViewportBusy(): boolean {
  return screen.UNSAFE_getAllByType(Viewport).at(-1).props.isBusy;
}

function fireGesture(testId: string, events: object[]) {
  return act(async () => fireGestureHandler(getByGestureTestId(testId), events));
}

function tapViewport(point: ScreenPoint) {
  return fireGesture(
    'camera-tap',
    [State.BEGAN, State.ACTIVE, State.END].map((state) => ({ state, ...point })),
  );
}

export function dragFinger(start: ScreenPoint, end: ScreenPoint) {
  return fireGesture('camera-pan', [
    { state: State.BEGAN, ...start },
    { state: State.ACTIVE, ...end },
    { state: State.END, ...end, velocityX: 0, velocityY: 0 },
  ]);
}

export async function tapAtom(siteId: number) {
  await tapViewport(findAtomPoint(await readViewport(), siteId));
}

export async function tapEmptySpace() {
  await tapViewport(findEmptyPoint(await readViewport()));
}

export async function dragAtom(siteId: number, shift: ScreenPoint) {
  const start = findAtomPoint(await readViewport(), siteId);
  await dragFinger(start, { x: start.x + shift.x, y: start.y + shift.y });
}
