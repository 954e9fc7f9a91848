import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';
import { View } from 'react-native';

import { DomainError } from '../../src/utils/errors';
import { createEditorHost } from '../support/editor-host';
import { createTestStore } from '../support/project-store';
import { pressControl, renderApp, typeIntoField } from '../support/render-app';

async function openEditor(services = {}) {
  const editor = createEditorHost();
  const app = await renderApp({ services: { WebViewHost: editor.WebViewHost, ...services } });
  await pressControl('New molecule');
  await pressControl('Draw');
  return { ...editor, ...app };
}

async function openEditorWithEthane(services = {}) {
  const editor = await openEditor(services);
  await editor.drawStroke([0, 0], [56, 0]);
  return editor;
}

test('the empty editor says how to start and has nothing to convert', async () => {
  await openEditor();
  expect(screen.getByText('Tap or drag to draw')).toBeOnTheScreen();
  expect(screen.getByLabelText('To 3D')).toBeDisabled();
});

test('the formula and weight follow the drawing', async () => {
  const { drawStroke } = await openEditorWithEthane();
  await pressControl('Oxygen');
  await drawStroke([56, 0], [90, 50]);
  expect(screen.getByText('C₂H₆O')).toBeOnTheScreen();
  expect(screen.getByText('46.07 g/mol')).toBeOnTheScreen();
});

test('an element from the periodic table replaces an atom', async () => {
  const { drawStroke } = await openEditorWithEthane();
  await pressControl('Other elements');
  await typeIntoField('Name, symbol or number', 'bromine');
  await pressControl('Bromine');
  await drawStroke([56, 0]);
  expect(screen.getByText('CH₃Br')).toBeOnTheScreen();
});

test.each([
  ['Double', 'Triple bond', [28, 0], 'C₂H₂'],
  ['Ring', 'Ring of 3', [28, 0], 'C₃H₆'],
  ['Charge', 'Negative charge', [0, 0], 'C₂H₅⁻'],
])('%s offers the option "%s"', async (tool, option, point, expectedFormula) => {
  const { drawStroke } = await openEditorWithEthane();
  await pressControl(tool);
  await pressControl(option);
  await drawStroke(point);
  expect(screen.getByText(expectedFormula)).toBeOnTheScreen();
});

test('undo and redo reach the canvas', async () => {
  const { getFrame } = await openEditorWithEthane();
  const { strokePath } = getFrame().depiction;
  await pressControl('Undo');
  expect(getFrame().depiction.strokePath).toBe('');
  await pressControl('Redo');
  expect(getFrame().depiction.strokePath).toBe(strokePath);
});

test('a killed WebView gets its drawing back and can edit it', async () => {
  const { drawStroke, getFrame, terminatePage } = await openEditorWithEthane();
  const { strokePath } = getFrame().depiction;
  await terminatePage();
  expect(getFrame().depiction.strokePath).toBe(strokePath);
  await pressControl('Double');
  await drawStroke([0, 0]);
  expect(screen.getByText('C₂H₄')).toBeOnTheScreen();
});

test('a page that never loads offers a retry', async () => {
  await openEditor({ WebViewHost: () => <View /> });
  await act(() => jest.advanceTimersByTimeAsync(15_000));
  expect(screen.getByText('The canvas did not open')).toBeOnTheScreen();
});

test('an atom with too many bonds is reported, and To 3D asks first', async () => {
  const { drawStroke } = await openEditorWithEthane();
  await pressControl('Double');
  await drawStroke([0, 0], [0, 56]);
  await drawStroke([0, 0], [0, -56]);
  expect(screen.getByText(/^1 atom has too many bonds/)).toBeOnTheScreen();
  await pressControl('To 3D');
  expect(screen.getByText('Build it anyway?')).toBeOnTheScreen();
});

test('To 3D creates one project, named from the library, without a question', async () => {
  const { connection } = await openEditorWithEthane();
  await pressControl('To 3D');
  await act(() => jest.advanceTimersByTimeAsync(50));
  expect(screen).toHavePathname('/workspace');
  expect(await createTestStore(connection).storage.listProjects()).toMatchObject([{ name: 'Ethane', siteCount: 8 }]);
});

test('a failed conversion says why and keeps the drawing', async () => {
  const error = new DomainError('molecule-too-large', 'too large', { atomCount: 600, limit: 500 });
  await openEditorWithEthane({ compute: { runJob: () => Promise.reject(error) } });
  await pressControl('To 3D');
  expect(screen.getByText(/600/)).toBeOnTheScreen();
  expect(screen.getByText('C₂H₆')).toBeOnTheScreen();
});

test('a slow conversion can be cancelled', async () => {
  await openEditorWithEthane({ compute: { runJob: () => new Promise(() => undefined) } });
  await pressControl('To 3D');
  await pressControl('Cancel');
  expect(screen.getByLabelText('To 3D')).toBeEnabled();
});

test('an empty editor closes without a question', async () => {
  await openEditor();
  await pressControl('Close editor');
  expect(screen).toHavePathname('/');
});

test('the system back action asks before it discards a drawing', async () => {
  await openEditorWithEthane();
  await act(async () => router.back());
  await pressControl('Keep drawing');
  expect(screen).toHavePathname('/draw');
});

test('Discard leaves the editor', async () => {
  await openEditorWithEthane();
  await pressControl('Close editor');
  await pressControl('Discard');
  expect(screen).toHavePathname('/');
});
