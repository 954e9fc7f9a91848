import { GLView } from 'expo-gl';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { AppState } from 'react-native';

import { createNativeGlContext } from '../support/native-gl-context';
import { createPresetDraft } from '../support/presets';
import { pressControl, renderApp } from '../support/render-app';
import { readViewport, tapAtom } from '../support/viewport-screen';

const LAYOUT = { x: 0, y: 0, width: 390, height: 760 };
const DRAW_METHOD = 'drawElementsInstanced';
const perovskite = { ...createPresetDraft('Perovskite'), display: { showPolyhedra: true } };

beforeEach(() => {
  Object.assign(AppState, { currentState: 'active' });
  // three warns about each extension that the context lacks.
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
});
// Fiber has one frame loop for all canvases, which never restarts if the next test's timers discard its frame.
afterEach(() => act(() => jest.advanceTimersByTimeAsync(500)));

/** Hands fiber a new context, as the native view does once it has a surface. */
async function createSurface() {
  const context = createNativeGlContext();
  await readViewport();
  const [canvasView] = screen.getByLabelText('3D view').findAll(({ props }) => props.onLayout);
  await act(async () => fireEvent(canvasView, 'layout', { nativeEvent: { layout: LAYOUT } }));
  await act(async () => screen.UNSAFE_getByType(GLView).props.onContextCreate(context.gl));
  await readViewport();
  return context;
}

async function openWorkspace() {
  const app = await renderApp({ url: '/workspace', projects: [perovskite] });
  return { ...app, ...(await createSurface()) };
}

test('three draws the structure and presents the frame without a DOM', async () => {
  const { calls, countCalls } = await openWorkspace();
  expect(countCalls(DRAW_METHOD)).toBeGreaterThan(0);
  expect(calls.at(-1).name).toBe('endFrameEXP');
});

test('the view and its picture use no constant that expo-gl lacks', async () => {
  const { calls, services } = await openWorkspace();
  await tapAtom(0);
  await pressControl('Export');
  await pressControl('PNG');
  await pressControl('Share PNG');
  expect(services.framebufferEncoder.encodePng).toHaveBeenCalled();
  expect(calls.filter(({ values }) => values.includes(undefined))).toEqual([]);
});

test('a view whose context Android has destroyed takes touches, and draws on the next one', async () => {
  const { destroy } = await openWorkspace();
  destroy();
  await tapAtom(0);
  expect((await createSurface()).countCalls(DRAW_METHOD)).toBeGreaterThan(0);
  expect(screen.getByLabelText(/1 selected/)).toBeOnTheScreen();
});

test('the view draws on a new context after a visit to another tab', async () => {
  await openWorkspace();
  await pressControl('Projects');
  await pressControl('Workspace');
  expect((await createSurface()).countCalls(DRAW_METHOD)).toBeGreaterThan(0);
});
