import { act, fireEvent, screen } from 'expo-router/testing-library';
import { DeviceEventEmitter, Platform } from 'react-native';

import { TAB_BAR_HEIGHT } from '../../components/shell/TabLayout';
import { injectWriteFailures } from '../../dev/failing-database';
import { listChatMessages } from '../../src/data/chat/chat-repository';
import { REQUEST_TIMEOUT_MS } from '../../src/data/services/online';
import { createPresetDraft } from '../support/presets';
import { pressControl, renderApp, typeIntoField } from '../support/render-app';
import { createSqliteConnection } from '../support/sqlite-connection';

const STAND_IN_ANSWER = /^This answer comes from a development stand-in/;

const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

async function openAssistant(options) {
  const app = await renderApp({ url: '/assistant', ...options });
  await screen.findByText(/^Questions go to an online AI model service/);
  return app;
}

async function askQuestion(text = 'Why?') {
  await typeIntoField('Question', text);
  await pressControl('Send');
  await advanceTime(10);
}

async function openWithAluminum(services) {
  const askSpy = jest.fn(async () => 'Because.');
  const app = await openAssistant({
    projects: [createPresetDraft('FCC')],
    services: { assistant: { askQuestion: askSpy }, ...services },
  });
  await screen.findByLabelText('Attach Aluminium');
  return { ...app, getRequests: () => askSpy.mock.calls.map(([request]) => request) };
}

test('acceptance check 12: with the microphone denied there is no button, and a typed question gets a reply', async () => {
  await openAssistant({ behavior: { microphone: 'denied' } });
  await askQuestion();
  expect(await screen.findByText(STAND_IN_ANSWER)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Hold to talk')).toBeNull();
});

test('a question times out after 15 s, and its retry is answered', async () => {
  const { connection, setBehavior } = await openAssistant({ behavior: { assistant: 'timeout' } });
  await askQuestion();
  await advanceTime(REQUEST_TIMEOUT_MS - 100);
  expect(screen.getByText('Waiting for the answer…')).toBeOnTheScreen();
  await advanceTime(200);
  expect(screen.getByText('No answer after 15 s')).toBeOnTheScreen();
  await setBehavior({ assistant: 'answer' });
  await pressControl('Retry');
  await screen.findByText(STAND_IN_ANSWER);
  expect(await listChatMessages(connection)).toMatchObject([
    { role: 'user', status: 'done' },
    { role: 'assistant', status: 'done' },
  ]);
});

test('a question asked offline fails, and is not sent when the connection returns', async () => {
  const { setBehavior } = await openAssistant({ behavior: { isOffline: true } });
  expect(screen.getByText('The assistant needs a connection.')).toBeOnTheScreen();
  await askQuestion();
  await setBehavior({ isOffline: false });
  await advanceTime(1000);
  expect(screen.getByLabelText('Retry')).toBeEnabled();
  expect(screen.queryByText(STAND_IN_ANSWER)).toBeNull();
});

test('the attach switch shows exactly what is sent', async () => {
  const { getRequests } = await openWithAluminum();
  expect(screen.getByText('Sends only Al and cell 4.05, 4.05, 4.05 Å, 90°, 90°, 90°')).toBeOnTheScreen();
  await askQuestion();
  const cell = { a: 4.05, b: 4.05, c: 4.05, alpha: 90, beta: 90, gamma: 90 };
  expect(getRequests()).toStrictEqual([{ question: 'Why?', context: { formula: 'Al', cell } }]);
});

test('the attach switch stays off after a restart, and only the question is sent', async () => {
  const { services } = await openWithAluminum();
  await pressControl('Attach Aluminium');
  screen.unmount();
  const { getRequests } = await openWithAluminum({ settings: services.settings });
  await askQuestion();
  expect(getRequests()).toStrictEqual([{ question: 'Why?' }]);
});

test('a double tap on a suggested question sends it once', async () => {
  const { getRequests } = await openWithAluminum();
  const suggestion = screen.getByLabelText('What is this material used for?');
  await act(async () => [1, 2].forEach(() => fireEvent.press(suggestion)));
  expect(getRequests()).toHaveLength(1);
});

test('after a restart the history is back, and a question that was sending has failed', async () => {
  const { connection, setBehavior } = await openAssistant();
  await askQuestion('First?');
  await setBehavior({ assistant: 'timeout' });
  await askQuestion('Second?');
  screen.unmount();
  await openAssistant({ connection });
  expect(await screen.findByText(STAND_IN_ANSWER)).toBeOnTheScreen();
  expect(screen.getByText('Not answered')).toBeOnTheScreen();
});

test('clearing the chat also drops the answer that is on its way', async () => {
  const { connection } = await openAssistant({ behavior: { assistant: 'delay' } });
  await askQuestion();
  await pressControl('Clear chat');
  await pressControl('Clear');
  await advanceTime(REQUEST_TIMEOUT_MS);
  expect(screen.getByText('Ask about structures')).toBeOnTheScreen();
  expect(await listChatMessages(connection)).toEqual([]);
});

test('after a failed write the chat stays in memory and can be saved again', async () => {
  let isWriteFailing = true;
  const connection = injectWriteFailures(createSqliteConnection(), () => isWriteFailing);
  await openAssistant({ connection });
  await askQuestion();
  await screen.findByText(/^Could not save/);
  isWriteFailing = false;
  await pressControl('Save again');
  expect(await listChatMessages(connection)).toMatchObject([{ text: 'Why?', status: 'done' }, { role: 'assistant' }]);
});

test('a question that is too long is kept, and cannot be sent', async () => {
  await openAssistant();
  await typeIntoField('Question', 'x'.repeat(2005));
  expect(screen.getByText(/^Too long by 5/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Send')).toBeDisabled();
});

test('the question box rises by the part of the keyboard that is above the tab bar', async () => {
  await openAssistant();
  const eventName = Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow';
  act(() => DeviceEventEmitter.emit(eventName, { endCoordinates: { height: 300 } }));
  expect(screen.getByTestId('assistant-footer')).toHaveStyle({ marginBottom: 300 - TAB_BAR_HEIGHT });
});

describe('push-to-talk', () => {
  async function fireMicrophoneEvent(name) {
    // The finger can lift after the notice has covered the button.
    const button = await screen.findByLabelText('Hold to talk', { includeHiddenElements: true });
    await act(async () => fireEvent(button, name));
    await advanceTime(10);
  }
  async function holdAndRelease() {
    await fireMicrophoneEvent('pressIn');
    await fireMicrophoneEvent('pressOut');
  }

  test('the transcript is added to the typed text, and is not sent', async () => {
    const { connection } = await openAssistant();
    await typeIntoField('Question', 'Briefly:');
    await holdAndRelease();
    expect(screen.getByLabelText('Question')).toHaveDisplayValue('Briefly: What is a Brillouin zone?');
    expect(await listChatMessages(connection)).toEqual([]);
  });

  test('the system recognizer starts only after the notice is accepted', async () => {
    const { services } = await openAssistant({ behavior: { recognitionMode: 'system' } });
    const startSpy = jest.spyOn(services.transcriber, 'start');
    await holdAndRelease();
    await pressControl('Not now');
    await holdAndRelease();
    await pressControl('Allow');
    await advanceTime(10);
    expect(startSpy).not.toHaveBeenCalled();
    await holdAndRelease();
    expect(startSpy.mock.calls).toMatchObject([[{ mode: 'system' }]]);
  });

  test('denying the permission prompt hides the button', async () => {
    let status = 'undetermined';
    const microphonePermission = { getStatus: async () => status, request: async () => (status = 'denied') };
    await openAssistant({ services: { microphonePermission } });
    await fireMicrophoneEvent('pressIn');
    await advanceTime(10);
    expect(screen.queryByLabelText('Hold to talk')).toBeNull();
  });

  test('leaving the tab ends the recording', async () => {
    const { services } = await openAssistant();
    const stopSpy = jest.spyOn(services.transcriber, 'stop');
    await fireMicrophoneEvent('pressIn');
    await pressControl('Projects');
    expect(stopSpy).toHaveBeenCalledTimes(1);
  });

  test('a screen reader starts and stops with one activation each', async () => {
    await openAssistant();
    const eventName = Platform.OS === 'ios' ? 'accessibilityTap' : 'accessibilityAction';
    await fireMicrophoneEvent(eventName);
    expect(screen.getByText('Listening…')).toBeOnTheScreen();
    await fireMicrophoneEvent(eventName);
    expect(screen.getByLabelText('Question')).toHaveDisplayValue('What is a Brillouin zone?');
  });
});
