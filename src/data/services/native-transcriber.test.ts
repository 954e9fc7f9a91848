import { EventEmitter } from 'node:events';

import { NativeTranscriber } from './native-transcriber';
import { EVENT_TIMEOUT_MS } from './recognition-session';

const IPHONE = { os: 'ios', osVersion: '18.0', locale: 'en-GB' };
const ANDROID_14 = { os: 'android', osVersion: 34, locale: 'en-GB' };

const START = ['start'];
const END = ['end'];
const AUDIO_END = ['audioend'];
const createFinal = (transcript) => ['result', { isFinal: true, results: [{ transcript }] }];
const createInterim = (transcript) => ['result', { isFinal: false, results: [{ transcript }] }];
const createError = (error) => ['error', { error, message: '' }];

function createTranscriber(device = IPHONE, overrides = {}) {
  const emitter = new EventEmitter();
  const recognizer = {
    addListener(name, listener) {
      emitter.on(name, listener);
      return { remove: () => emitter.off(name, listener) };
    },
    start: jest.fn(),
    stop: jest.fn(),
    abort: jest.fn(),
    setAudioSessionActiveIOS: jest.fn(),
    isRecognitionAvailable: () => true,
    supportsOnDeviceRecognition: () => true,
    getSupportedLocales: async () => ({ installedLocales: ['en-GB', 'en-US'] }),
    requestSpeechRecognizerPermissionsAsync: jest.fn(async () => ({ granted: true })),
    ...overrides,
  };
  const transcriber = new NativeTranscriber(recognizer, device);
  const onLevel = jest.fn();
  const emitEvents = (...events) => events.forEach((event) => emitter.emit(...event));
  const startRecording = (mode = 'on-device') => transcriber.start({ mode, onLevel });

  async function recordEvents(eventsBeforeStop, eventsAfterStop, mode) {
    await startRecording(mode);
    emitEvents(...eventsBeforeStop);
    recognizer.stop.mockImplementation(() => emitEvents(...eventsAfterStop));
    const [text] = await Promise.all([transcriber.stop(), jest.advanceTimersByTimeAsync(2 * EVENT_TIMEOUT_MS)]);
    return text;
  }
  return { transcriber, recognizer, onLevel, emitEvents, startRecording, recordEvents };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  ['speech', [START, createInterim('what')], [createFinal('What is XRD?'), AUDIO_END, END], 'What is XRD?'],
  [
    'several segments',
    [START, createFinal('one'), createFinal(' two'), createInterim('three')],
    [END],
    'one two three',
  ],
  ['silence', [START], [['nomatch'], createError('no-speech'), AUDIO_END, END], ''],
  ['an Android stop just after speech', [START, createInterim('why')], [createError('client'), AUDIO_END, END], 'why'],
  ['an empty final result', [START, createInterim('why')], [createFinal(''), END], 'why'],
  ['an end before the release', [START, createFinal('why'), END, END], [], 'why'],
  ['an end left from the last session', [END, START], [createFinal('why'), END], 'why'],
  ['no end', [START, createInterim('why')], [], 'why'],
  ['a network error after speech', [START, createInterim('why'), createError('network'), END], [], 'why'],
  ['an abort', [START, createInterim('why'), createError('aborted'), END], [], ''],
])('the text after %s', async (_, eventsBeforeStop, eventsAfterStop, expectedText) => {
  expect(await createTranscriber().recordEvents(eventsBeforeStop, eventsAfterStop)).toBe(expectedText);
});

test.each([
  ['not-allowed', 'speech-not-allowed'],
  ['service-not-allowed', 'speech-unavailable'],
  ['audio-capture', 'speech-failed'],
  ['too-many-requests', 'speech-failed'],
])('the startup error %s, with no end, rejects with %s', async (error, code) => {
  await expect(createTranscriber().recordEvents([createError(error)], [], 'system')).rejects.toMatchObject({ code });
});

test('the native stop waits for the start event', async () => {
  const { transcriber, recognizer, emitEvents, startRecording } = createTranscriber();
  await startRecording();
  void transcriber.stop();
  await jest.advanceTimersByTimeAsync(500);
  expect(recognizer.stop).not.toHaveBeenCalled();
  emitEvents(START);
  await jest.advanceTimersByTimeAsync(0);
  expect(recognizer.stop).toHaveBeenCalledTimes(1);
});

test('a session that never ends is aborted', async () => {
  const { recognizer, recordEvents } = createTranscriber();
  await recordEvents([START], []);
  expect(recognizer.abort).toHaveBeenCalledTimes(1);
});

test('a start that comes after the timeout is aborted', async () => {
  const { recognizer, recordEvents, emitEvents } = createTranscriber();
  await recordEvents([], []);
  recognizer.abort.mockClear();
  emitEvents(START);
  expect(recognizer.abort).toHaveBeenCalledTimes(1);
});

test('a second recording has none of the first, and is not aborted by it', async () => {
  const { recognizer, recordEvents } = createTranscriber();
  await recordEvents([START], [createFinal('first'), END]);
  expect(await recordEvents([START], [createFinal('second'), END])).toBe('second');
  expect(recognizer.abort).not.toHaveBeenCalled();
});

test('the volume becomes a level from 0 to 1', async () => {
  const { onLevel, emitEvents, startRecording } = createTranscriber();
  await startRecording();
  emitEvents(...[-2, 5, 10].map((value) => ['volumechange', { value }]));
  expect(onLevel.mock.calls.flat()).toEqual([0, 0.5, 1]);
});

test.each([
  ['an iPhone with on-device support', IPHONE, {}, 'on-device'],
  ['an iPhone without it', IPHONE, { supportsOnDeviceRecognition: () => false }, 'system'],
  ['an iPhone with an unlisted locale', { ...IPHONE, locale: 'en-DE' }, {}, 'system'],
  ['Android 14 with the locale installed', ANDROID_14, {}, 'on-device'],
  [
    'Android 14 without a locale list',
    ANDROID_14,
    { getSupportedLocales: () => Promise.reject(new Error()) },
    'system',
  ],
  ['Android 12', { ...ANDROID_14, osVersion: 32 }, {}, 'system'],
  ['a device without a recognizer', ANDROID_14, { isRecognitionAvailable: () => false }, null],
])('the mode on %s', async (_, device, overrides, expectedMode) => {
  expect(await createTranscriber(device, overrides).transcriber.getMode()).toBe(expectedMode);
});

test('on-device mode requires it of the recognizer, and asks for no second permission', async () => {
  const { recognizer, startRecording } = createTranscriber();
  await startRecording();
  expect(recognizer.start.mock.calls).toMatchObject([[{ lang: 'en-GB', requiresOnDeviceRecognition: true }]]);
  expect(recognizer.requestSpeechRecognizerPermissionsAsync).not.toHaveBeenCalled();
});

test('an on-device failure changes the mode, without starting the system recognizer', async () => {
  const { transcriber, recognizer, recordEvents } = createTranscriber(ANDROID_14);
  await expect(recordEvents([createError('language-not-supported'), END], [])).rejects.toMatchObject({
    code: 'speech-on-device-failed',
  });
  expect([await transcriber.getMode(), recognizer.start.mock.calls.length]).toEqual(['system', 1]);
});

test('system mode on iOS does not start without the speech permission', async () => {
  const { recognizer, startRecording } = createTranscriber(IPHONE, {
    requestSpeechRecognizerPermissionsAsync: async () => ({ granted: false }),
  });
  await expect(startRecording('system')).rejects.toMatchObject({ code: 'speech-not-allowed' });
  expect(recognizer.start).not.toHaveBeenCalled();
});

test('iOS hands the audio back to other apps after a recording', async () => {
  const { recognizer, recordEvents } = createTranscriber(IPHONE);
  await recordEvents([START], [createFinal('why'), END]);
  expect(recognizer.setAudioSessionActiveIOS).toHaveBeenCalledWith(false, { notifyOthersOnDeactivation: true });
});
