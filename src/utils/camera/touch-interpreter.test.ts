import { createCameraFixture } from '../../../tests/support/camera-fixture';
import { projectPoint, unprojectPoint } from './camera';
import { TouchInterpreter } from './touch-interpreter';

const START = { x: 100, y: 300 };
const END = { x: 160, y: 340 };
const AT_REST = { x: 0, y: 0 };

function createFixture(handlers = {}) {
  const { controller } = createCameraFixture({ isMotionReduced: true });
  const interpreter = new TouchInterpreter(controller);
  interpreter.setHandlers(handlers);
  return { controller, interpreter, openingCamera: controller.getCamera() };
}

function createDrag() {
  return { onMove: jest.fn(), onEnd: jest.fn(), onCancel: jest.fn() };
}

function dragFinger(interpreter) {
  interpreter.beginTouch(START);
  interpreter.moveFinger(END);
  interpreter.endTouch(END, AT_REST, false);
}

test('one finger rotates when the tool declines the drag', () => {
  const { controller, interpreter, openingCamera } = createFixture({ onDragStart: () => null });
  dragFinger(interpreter);
  expect(controller.getCamera().rotation).not.toEqual(openingCamera.rotation);
});

test('a claimed drag goes to the tool and leaves the camera alone', () => {
  const drag = createDrag();
  const onDragStart = jest.fn(() => drag);
  const { controller, interpreter, openingCamera } = createFixture({ onDragStart });
  dragFinger(interpreter);
  expect(onDragStart.mock.calls).toEqual([[START, openingCamera]]);
  expect(drag.onEnd.mock.calls).toEqual([[END]]);
  expect(controller.getCamera()).toBe(openingCamera);
});

test('a second finger cancels the drag of a tool', () => {
  const drag = createDrag();
  const { interpreter } = createFixture({ onDragStart: () => drag });
  interpreter.beginTouch(START);
  interpreter.moveFinger(END);
  interpreter.updateFingers([END, START]);
  interpreter.endTouch(END, AT_REST, false);
  expect(drag.onCancel).toHaveBeenCalledTimes(1);
  expect(drag.onEnd).not.toHaveBeenCalled();
});

test('what is under each of two fingers stays under it', () => {
  const { controller, interpreter, openingCamera } = createFixture();
  interpreter.beginTouch(START);
  interpreter.updateFingers([START, { x: 200, y: 300 }]);
  interpreter.updateFingers([END, { x: 360, y: 340 }]);
  const point = projectPoint(controller.getCamera(), unprojectPoint(openingCamera, START));
  expect([point.x, point.y]).toEqual([expect.closeTo(END.x), expect.closeTo(END.y)]);
});

test('the finger that remains after a pinch does not rotate', () => {
  const { controller, interpreter, openingCamera } = createFixture();
  interpreter.beginTouch(START);
  interpreter.updateFingers([START, END]);
  interpreter.resetFingerPair();
  interpreter.moveFinger(END);
  expect(controller.getCamera()).toBe(openingCamera);
});

test('two fingers are not a tap', () => {
  const onTap = jest.fn();
  const { interpreter } = createFixture({ onTap });
  interpreter.beginTouch(START);
  interpreter.updateFingers([START, END]);
  interpreter.handleTap(START, 0);
  expect(onTap).not.toHaveBeenCalled();
});

describe('two taps on a zoomed view', () => {
  function tapTwice({ isUsed, intervalMs }) {
    const onTap = jest.fn(() => isUsed);
    const { controller, interpreter, openingCamera } = createFixture({ onTap });
    controller.pinch(START, START, 2);
    interpreter.handleTap(START, 0);
    interpreter.handleTap(START, intervalMs);
    return { tapCount: onTap.mock.calls.length, zoom: controller.getCamera().scale / openingCamera.scale };
  }

  test('fit it when they are quick and unused', () => {
    expect(tapTwice({ isUsed: false, intervalMs: 150 })).toEqual({ tapCount: 2, zoom: 1 });
  });

  test('only reach the tool when it uses them', () => {
    expect(tapTwice({ isUsed: true, intervalMs: 150 })).toEqual({ tapCount: 2, zoom: 2 });
  });

  test('do not fit it when they are far apart in time', () => {
    expect(tapTwice({ isUsed: false, intervalMs: 900 })).toEqual({ tapCount: 2, zoom: 2 });
  });
});
