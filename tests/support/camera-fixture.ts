import { projectPoint } from '../../src/utils/camera/camera';
import { CameraController } from '../../src/utils/camera/controller';
import { readVector } from '../../src/utils/geometry/vector';

export const FRAME = { x: 0, y: 100, width: 400, height: 600 };

export function createCubeContent(edge) {
  const corners = [0, 1, 2, 3, 4, 5, 6, 7].flatMap((bits) => [bits & 1, (bits >> 1) & 1, bits >> 2]);
  return { pointSets: [corners.map((value) => value * edge)], padding: 0 };
}

export function projectContent(camera, { pointSets: [points] }) {
  return Array.from({ length: points.length / 3 }, (_, index) => projectPoint(camera, readVector(points, index)));
}

/** Returns a controller fitted to a 4 Å cube, and a function that runs its animations to their end. */
export function createCameraFixture({ isMotionReduced = false, frameDurationMs = 16 } = {}) {
  const callbacks = [];
  const controller = new CameraController((callback) => callbacks.push(callback), isMotionReduced);
  let timeMs = 0;
  const runFrames = (maxFrameCount = Infinity) => {
    for (let count = 0; count < maxFrameCount && callbacks.length > 0; count++) {
      callbacks.shift()((timeMs += frameDurationMs));
    }
  };
  controller.setContent(createCubeContent(4));
  controller.setFrame(FRAME);
  runFrames();
  return { controller, runFrames };
}
