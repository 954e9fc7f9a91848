import { createCameraFixture, createCubeContent, FRAME, projectContent } from '../../../tests/support/camera-fixture';
import { IDENTITY_MATRIX } from '../geometry/matrix';
import { computeAngleDegrees } from '../geometry/vector';

const MIDPOINT = { x: 200, y: 400 };

function isInside(frame, { x, y }) {
  return x > frame.x && x < frame.x + frame.width && y > frame.y && y < frame.y + frame.height;
}

function measureInertiaDegrees(options, speed) {
  const { controller, runFrames } = createCameraFixture(options);
  const before = controller.getCamera().rotation[2];
  controller.startInertia({ x: speed, y: 0 });
  runFrames();
  return computeAngleDegrees(before, controller.getCamera().rotation[2]);
}

test('content opens inside the frame and nearly fills it', () => {
  const points = projectContent(createCameraFixture().controller.getCamera(), createCubeContent(4));
  const xs = points.map(({ x }) => x);
  expect(points.every((point) => isInside(FRAME, point))).toBe(true);
  expect(Math.max(...xs) - Math.min(...xs)).toBeGreaterThan(0.85 * FRAME.width);
});

test('content moves into the space that a panel leaves', () => {
  const { controller, runFrames } = createCameraFixture();
  const frame = { ...FRAME, height: 220 };
  controller.setFrame(frame);
  runFrames();
  const points = projectContent(controller.getCamera(), createCubeContent(4));
  expect(points.every((point) => isInside(frame, point))).toBe(true);
});

test('fitted content clears a control in a corner', () => {
  const { controller, runFrames } = createCameraFixture();
  const obstacle = { x: 0, y: 350, width: 50, height: 50 };
  controller.setFrame({ x: 0, y: 0, width: 400, height: 400 }, [obstacle]);
  controller.fit(IDENTITY_MATRIX);
  runFrames();
  expect(Math.min(...projectContent(controller.getCamera(), createCubeContent(4)).map(({ x }) => x))).toBeCloseTo(50);
});

test('the move into a new frame is gradual', () => {
  const { controller, runFrames } = createCameraFixture();
  controller.setFrame({ ...FRAME, height: 200 });
  runFrames(3);
  expect(controller.getCamera().center.y).toBeGreaterThan(200);
  expect(controller.getCamera().center.y).toBeLessThan(400);
});

test("closing a panel restores the user's zoom", () => {
  const { controller, runFrames } = createCameraFixture();
  controller.pinch(MIDPOINT, MIDPOINT, 2);
  const { scale } = controller.getCamera();
  controller.setFrame({ ...FRAME, height: 200 });
  controller.setFrame(FRAME);
  runFrames();
  expect(controller.getCamera().scale).toBeCloseTo(scale);
});

test('a small edit leaves the camera alone', () => {
  const { controller, runFrames } = createCameraFixture();
  const camera = controller.getCamera();
  controller.setContent(createCubeContent(4.1));
  runFrames();
  expect(controller.getCamera()).toBe(camera);
});

test('a supercell is fitted', () => {
  const { controller, runFrames } = createCameraFixture();
  const { scale } = controller.getCamera();
  controller.setContent(createCubeContent(8));
  runFrames();
  expect(controller.getCamera().scale).toBeCloseTo(scale / 2);
});

test('the camera does not move under a dragging finger', () => {
  const { controller, runFrames } = createCameraFixture();
  const camera = controller.getCamera();
  controller.hold();
  controller.setContent(createCubeContent(8));
  runFrames();
  expect(controller.getCamera()).toBe(camera);
});

test.each([1e-9, 1e9])('a pinch by %f stops at a limit', (factor) => {
  const { controller } = createCameraFixture();
  const { scale } = controller.getCamera();
  controller.pinch(MIDPOINT, MIDPOINT, factor);
  expect(Math.abs(Math.log10(controller.getCamera().scale / scale))).toBeLessThan(1);
});

test('a flick turns as far at 120 frames a second as at 30', () => {
  const degrees = measureInertiaDegrees({ frameDurationMs: 8 }, 600);
  expect(degrees).toBeGreaterThan(30);
  expect(measureInertiaDegrees({ frameDurationMs: 33 }, 600)).toBeCloseTo(degrees, 0);
});

test('a slow release has no inertia', () => {
  expect(measureInertiaDegrees({}, 100)).toBe(0);
});

test('reduced motion has no inertia', () => {
  expect(measureInertiaDegrees({ isMotionReduced: true }, 600)).toBe(0);
});

test('a touch stops inertia', () => {
  const { controller, runFrames } = createCameraFixture();
  controller.startInertia({ x: 900, y: 0 });
  runFrames(2);
  controller.hold();
  const camera = controller.getCamera();
  runFrames();
  expect(controller.getCamera()).toBe(camera);
});
