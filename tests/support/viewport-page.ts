/** Touches the 3D view in end-to-end tests. Points are relative to the view, as the camera's are. */
import type { Page } from '@playwright/test';

import type { ScreenPoint } from '../../src/utils/camera/camera';
import { findAtomPoint, findEmptyPoint, type ViewportState } from './atom-points';

const MOVE_STEP_COUNT = 8;
/** A finger that lifts while it moves starts a fling, and Chromium spends the next tap on stopping that. */
const FLING_TIMEOUT_MS = 100;

function getViewport(page: Page) {
  return page
    .getByTestId('viewport')
    .filter({ has: page.locator('canvas') })
    .last();
}

/** Waits for the camera to rest, and reads it and the scene from the props of the mounted canvas component. */
export function readViewport(page: Page): Promise<ViewportState> {
  return getViewport(page).evaluate(async (element) => {
    const findProps = () => {
      // The fiber on a DOM node can be stale, so search the current tree from its root.
      let root = element[Object.keys(element).find((key) => key.startsWith('__reactFiber$'))];
      while (root.return) root = root.return;
      const pending = [{ fiber: root.stateNode.current, isInside: false }];
      for (const { fiber, isInside } of pending) {
        if (isInside && fiber.memoizedProps?.controller && fiber.memoizedProps.content) return fiber.memoizedProps;
        for (let child = fiber.child; child; child = child.sibling) {
          pending.push({ fiber: child, isInside: isInside || fiber.stateNode === element });
        }
      }
    };
    const { controller } = findProps();
    let camera;
    while (camera !== controller.getCamera()) {
      camera = controller.getCamera();
      for (let frame = 0; frame < 3; frame++) await new Promise(requestAnimationFrame);
    }
    return { scene: findProps().content.scene, camera, frame: controller.getFrame() };
  });
}

/** Moves each finger in a straight line from its first point to its second, all at once. */
export async function moveFingers(page: Page, paths: [ScreenPoint, ScreenPoint][], beforeLift?: () => Promise<void>) {
  const origin = await getViewport(page).boundingBox();
  const session = await page.context().newCDPSession(page);
  const getTouchPoints = (fraction) =>
    paths.map(([start, end], id) => ({
      id,
      x: origin.x + start.x + fraction * (end.x - start.x),
      y: origin.y + start.y + fraction * (end.y - start.y),
    }));
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: getTouchPoints(0) });
  for (let step = 1; step <= MOVE_STEP_COUNT; step++) {
    const touchPoints = getTouchPoints(step / MOVE_STEP_COUNT);
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints });
  }
  await beforeLift?.();
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await session.detach();
}

export function dragFinger(page: Page, start: ScreenPoint, end: ScreenPoint) {
  return moveFingers(page, [[start, end]]);
}

/** Spreads two fingers by `factor` about `center`, while both move by `shift`. */
export function pinchViewport(page: Page, center: ScreenPoint, factor: number, shift = { x: 0, y: 0 }) {
  const paths = [-40, 40].map((offset) => [
    { x: center.x + offset, y: center.y },
    { x: center.x + factor * offset + shift.x, y: center.y + shift.y },
  ]);
  return moveFingers(page, paths);
}

export async function tapViewport(page: Page, point: ScreenPoint) {
  const origin = await getViewport(page).boundingBox();
  await page.touchscreen.tap(origin.x + point.x, origin.y + point.y);
}

export async function tapAtom(page: Page, siteId: number) {
  await tapViewport(page, findAtomPoint(await readViewport(page), siteId));
}

export async function tapEmptySpace(page: Page) {
  await tapViewport(page, findEmptyPoint(await readViewport(page)));
}

export async function dragAtom(page: Page, siteId: number, shift: ScreenPoint) {
  const start = findAtomPoint(await readViewport(page), siteId);
  const end = { x: start.x + shift.x, y: start.y + shift.y };
  await moveFingers(page, [[start, end]], () => page.waitForTimeout(FLING_TIMEOUT_MS));
}
