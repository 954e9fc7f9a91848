import { EMPTY_DRAWING } from '../../../src/utils/molecule/drawing/drawing';
import { CanvasController } from './canvas-controller';
import { convertToDrawingPoint } from './view';

const SINGLE = { kind: 'bond', style: { order: 1, stereo: 'none' } };
const SIZE = { width: 390, height: 600 };

function createCanvas({ tool = SINGLE, drawing = EMPTY_DRAWING } = {}) {
  const canvas = { edits: [], frame: null };
  const controller = new CanvasController({
    sendMessage: (message) => message.type === 'edit' && canvas.edits.push(message.snapshot),
    renderFrame: (frame) => (canvas.frame = frame),
    getSize: () => SIZE,
  });
  controller.handleMessage({ type: 'configure', tool, element: 'C', theme: {} });
  controller.handleMessage({ type: 'load', drawing, revision: 1 });
  return Object.assign(canvas, {
    controller,
    press: (id, x, y) => controller.pressPointer(id, { x, y }),
    move: (id, x, y) => controller.touches.movePointer(id, { x, y }),
    release: (id) => controller.touches.releasePointer(id, false),
  });
}

test('a tap that wobbles is still a tap', () => {
  const canvas = createCanvas();
  canvas.press(1, 0, 0);
  canvas.move(1, -3, 6);
  canvas.release(1);
  expect(canvas.edits[0].drawing.atoms[1].y).toBeCloseTo(-28);
});

test('a drag is previewed, and is one edit when the finger lifts', () => {
  const canvas = createCanvas();
  canvas.press(1, 0, 0);
  canvas.move(1, 30, 0);
  canvas.move(1, 30, 50);
  expect([canvas.frame.depiction.strokePath !== '', canvas.edits.length]).toEqual([true, 0]);
  canvas.release(1);
  expect(canvas.edits.map(({ summary }) => summary.composition)).toEqual([{ C: 2, H: 6 }]);
});

test('a second finger discards the stroke of the first', () => {
  const canvas = createCanvas();
  canvas.press(1, 0, 0);
  canvas.move(1, 60, 0);
  canvas.press(2, -50, 0);
  canvas.release(2);
  canvas.move(1, 120, 0);
  canvas.release(1);
  expect([canvas.frame.depiction.strokePath, canvas.edits]).toEqual(['', []]);
});

test('a touch that the system cancels draws nothing', () => {
  const canvas = createCanvas();
  canvas.press(1, 0, 0);
  canvas.controller.touches.releasePointer(1, true);
  expect(canvas.edits).toEqual([]);
});

test('a pinch keeps the drawing under the fingers', () => {
  const canvas = createCanvas();
  canvas.press(1, 20, 40);
  canvas.press(2, 70, 40);
  canvas.move(2, 120, 40);
  expect(canvas.frame.view.scale).toBeCloseTo(2);
  expect(convertToDrawingPoint(canvas.frame.view, { x: 120, y: 40 })).toEqual({ x: 70, y: 40 });
});

test('with Move, one finger on the empty canvas pans', () => {
  const canvas = createCanvas({ tool: { kind: 'move' } });
  canvas.press(1, 0, 0);
  canvas.move(1, 50, 20);
  expect(canvas.frame.view.center).toEqual({ x: -50, y: -20 });
});

test('an atom drawn past the edge is brought into view', () => {
  const canvas = createCanvas();
  canvas.press(1, 180, 0);
  canvas.release(1);
  const rightEdge = convertToDrawingPoint(canvas.frame.view, { x: SIZE.width / 2, y: 0 }).x;
  expect(canvas.edits[0].drawing.atoms[1].x).toBeLessThan(rightEdge);
});

test('a restored drawing is centred', () => {
  const canvas = createCanvas({ drawing: { atoms: [{ element: 'Xe', charge: 0, x: 900, y: -700 }], bonds: [] } });
  expect(canvas.frame.view.center).toEqual({ x: expect.closeTo(900), y: expect.closeTo(-700, 0) });
});

test('a stroke that changes nothing is no edit', () => {
  const canvas = createCanvas({ tool: { kind: 'erase' } });
  canvas.press(1, 0, 0);
  canvas.release(1);
  expect(canvas.edits).toEqual([]);
});
