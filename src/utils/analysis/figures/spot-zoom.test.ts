import { pickSpot } from './spot-figure';
import { getBeamPoint, INITIAL_SPOT_ZOOM, panSpots, zoomSpots } from './spot-zoom';

const SIZE = { width: 400, height: 200 };
const CENTER = { x: 200, y: 100 };

test('a pinch keeps the spot between the fingers in position', () => {
  const focus = { x: 280, y: 60 };
  const zoom = zoomSpots(INITIAL_SPOT_ZOOM, 8, focus, SIZE);
  const view = { spots: [{ x: 0.8, y: 0.4, intensity: 100 }], edgeG: 1, zoom };
  expect(pickSpot(view, SIZE, focus)).toBe(0);
});

test('a drag moves a magnified pattern with the finger', () => {
  const zoom = panSpots(zoomSpots(INITIAL_SPOT_ZOOM, 2, CENTER, SIZE), { x: 50, y: -25 }, SIZE);
  expect(getBeamPoint(zoom, SIZE)).toEqual({ x: 250, y: 75 });
});

test('a drag stops at the edge of the pattern', () => {
  const zoom = panSpots(zoomSpots(INITIAL_SPOT_ZOOM, 2, CENTER, SIZE), { x: 5000, y: 5000 }, SIZE);
  expect(getBeamPoint(zoom, SIZE)).toEqual({ x: 400, y: 200 });
});

test('zooming out brings the beam back to the center', () => {
  const zoom = zoomSpots(zoomSpots(INITIAL_SPOT_ZOOM, 4, { x: 0, y: 0 }, SIZE), 0.25, CENTER, SIZE);
  expect(getBeamPoint(zoom, SIZE)).toEqual(CENTER);
});
