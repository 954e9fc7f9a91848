import { act, fireEvent, render, renderHook, screen } from 'expo-router/testing-library';
import { useEffect, useImperativeHandle, useRef } from 'react';
import { DeviceEventEmitter, Keyboard, Platform } from 'react-native';

import { ComputeHost } from '../../components/shell/ComputeHost';
import { ServicesProvider } from '../../context/services';
import { injectWriteFailures } from '../../dev/failing-database';
import { ChunkedChannel } from '../../src/data/worker/chunked-channel';
import { WebViewComputeClient } from '../../src/data/worker/webview-compute-client';
import { useKeyboardHeight } from '../../src/hooks/useKeyboardHeight';
import { createPresetDraft } from '../support/presets';
import { mountRoot, pressControl, renderApp } from '../support/render-app';
import { createSqliteConnection } from '../support/sqlite-connection';

const KEYBOARD_HEIGHT = 300;

function emitEvent(name) {
  return act(async () => DeviceEventEmitter.emit(name, { endCoordinates: { height: KEYBOARD_HEIGHT } }));
}

async function openRenameDialog() {
  await renderApp({ projects: [createPresetDraft('Rock salt')] });
  fireEvent(await screen.findByLabelText(/^Rock salt/), 'longPress');
  await pressControl('Rename');
}

// react-native loads Keyboard on first use, and only then does it follow the events.
beforeAll(() => void Keyboard.isVisible());
afterEach(() => emitEvent('keyboardDidHide'));

test('a component that mounts under an open keyboard gets its height', async () => {
  await emitEvent('keyboardDidShow');
  expect(renderHook(useKeyboardHeight).result.current).toBe(KEYBOARD_HEIGHT);
});

test('a component that mounts while the keyboard closes ends at a height of 0', async () => {
  await emitEvent('keyboardDidShow');
  await emitEvent('keyboardWillHide');
  const { result } = renderHook(useKeyboardHeight);
  await emitEvent('keyboardDidHide');
  expect(result.current).toBe(0);
});

test('a dialog dismisses the keyboard of the screen behind it', async () => {
  await renderApp({ projects: [createPresetDraft('Rock salt')] });
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  fireEvent(await screen.findByLabelText(/^Rock salt/), 'longPress');
  expect(dismiss).toHaveBeenCalledTimes(1);
});

test('screen readers skip the screen behind a dialog until it closes', async () => {
  await openRenameDialog();
  expect(screen.queryByLabelText(/^Rock salt/)).toBeNull();
  await pressControl(/^Close Rename/);
  expect(screen.getByLabelText(/^Rock salt/)).toBeOnTheScreen();
});

/** Loses the frames that arrive before it has loaded, and then answers every job with its input. */
function EchoPage({ onMessage, ref }) {
  const channelRef = useRef(null);
  const onMessageRef = useRef(onMessage);
  useImperativeHandle(ref, () => ({ postMessage: (frame) => channelRef.current?.receiveFrame(frame) }), []);
  useEffect(() => {
    const channel = new ChunkedChannel(
      (frame) => setTimeout(() => onMessageRef.current(frame)),
      ({ jobId, payload }) => channel.send({ type: 'result', jobId, payload }),
    );
    const timer = setTimeout(() => {
      channelRef.current = channel;
      channel.send({ type: 'ready' });
    }, 100);
    return () => clearTimeout(timer);
  }, []);
  return null;
}

test('jobs still run after the root view has been recreated', async () => {
  jest.useFakeTimers();
  const client = new WebViewComputeClient();
  const onResult = jest.fn();
  for (const input of ['first', 'second']) {
    const { unmount } = render(
      <ServicesProvider services={{ WebViewHost: EchoPage }}>
        <ComputeHost client={client} />
      </ServicesProvider>,
    );
    await act(async () => void client.runJob('job', input).then(onResult));
    await act(() => jest.advanceTimersByTimeAsync(200));
    unmount();
  }
  expect(onResult.mock.calls).toEqual([['first'], ['second']]);
});

test('the database is not opened again after the root view has been recreated', async () => {
  const connectDatabase = jest.fn(async () => createSqliteConnection());
  const { services } = await renderApp({ services: { connectDatabase } });
  screen.unmount();
  await mountRoot(services);
  expect(connectDatabase).toHaveBeenCalledTimes(1);
});

test('a project that could not be saved is still there after the root view has been recreated', async () => {
  const { services } = await renderApp({ connection: injectWriteFailures(createSqliteConnection(), () => true) });
  await pressControl('New crystal');
  await pressControl('Create crystal');
  screen.unmount();
  await mountRoot(services);
  expect(await screen.findByLabelText(/^Aluminium,/)).toBeOnTheScreen();
});

if (Platform.OS === 'android') {
  test('the back button closes a dialog', async () => {
    await openRenameDialog();
    await emitEvent('hardwareBackPress');
    expect(screen.queryByLabelText(/^Close Rename/)).toBeNull();
  });
}
