import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { createRef } from 'react';

import { Viewport } from '../../components/viewport/Viewport';
import { ServicesProvider } from '../../context/services';
import { computeAngleDegrees } from '../../src/utils/geometry/vector';
import { buildScene } from '../../src/utils/scene/build-scene';
import { DEFAULT_DISPLAY_SETTINGS } from '../../src/utils/scene/display-settings';
import { pickAtom } from '../../src/utils/scene/picking';
import { listAtomPoints } from '../support/atom-points';
import { createPresetDraft } from '../support/presets';
import { pressControl } from '../support/render-app';
import { dragFinger, readViewport, tapAtom } from '../support/viewport-screen';

const { structure } = createPresetDraft('Perovskite');
const scene = buildScene(structure, DEFAULT_DISPLAY_SETTINGS, 'light');
const START = { x: 100, y: 300 };
const END = { x: 180, y: 330 };

function renderViewport(props = {}) {
  const wrapper = ({ children }) => <ServicesProvider services={{}}>{children}</ServicesProvider>;
  renderRouter({ index: () => <Viewport scene={scene} {...props} /> }, { wrapper });
  return readViewport();
}

test('the legend names each element', async () => {
  await renderViewport();
  expect(screen.getByLabelText('Legend: Strontium, Titanium, Oxygen')).toBeOnTheScreen();
});

test('every atom opens inside the area that the insets leave', async () => {
  const state = await renderViewport({ insets: { top: 100, bottom: 400 } });
  const heights = listAtomPoints(state).map(({ y }) => y);
  expect(Math.min(...heights)).toBeGreaterThan(100);
  expect(Math.max(...heights)).toBeLessThan(360);
});

test('a tap reaches the tool with the camera that shows the atom there', async () => {
  const onTap = jest.fn((point, camera) => pickAtom(scene, camera, point).siteId);
  await renderViewport({ onTap });
  await tapAtom(structure.sites[2].id);
  expect(onTap).toHaveReturnedWith(structure.sites[2].id);
});

test('one finger rotates under a tap tool', async () => {
  const { camera } = await renderViewport({ onTap: () => true });
  await dragFinger(START, END);
  expect((await readViewport()).camera.rotation).not.toEqual(camera.rotation);
});

test('a box tool takes the drag in place of the camera', async () => {
  const onEnd = jest.fn();
  const { camera } = await renderViewport({ onDragStart: () => ({ showsBox: true, onEnd }) });
  await dragFinger(START, END);
  expect(onEnd).toHaveBeenCalledWith(END);
  expect((await readViewport()).camera).toEqual(camera);
});

test('the triad offers the view along b', async () => {
  await renderViewport();
  await pressControl('View direction');
  await pressControl('View along b');
  expect(computeAngleDegrees((await readViewport()).camera.rotation[2], [0, 1, 0])).toBeCloseTo(0);
});

test('a picture is refused while there is no GL context', async () => {
  const ref = createRef();
  await renderViewport({ ref });
  await expect(ref.current.capturePng()).rejects.toMatchObject({ code: 'view-unavailable' });
});

test('a GL failure is explained and can be retried', async () => {
  await renderViewport();
  const canvas = screen.getByTestId('viewport').findAll(({ props }) => props.controller && props.onError)[0];
  await act(async () => fireEvent(canvas, 'error', new Error('shader program failed to link')));
  expect(screen.getByText('The 3D view could not start')).toBeOnTheScreen();
  await pressControl('Try again');
  expect(screen.getByLabelText('3D view')).toBeOnTheScreen();
});
