import { DomainError } from '../../utils/errors';
import { RecognitionSession, type Recognizer } from './recognition-session';
import type { RecognitionMode, Transcriber, TranscriptionOptions } from './speech';

interface SpeechDevice {
  readonly os: string;
  /** The API level on Android. */
  readonly osVersion: number | string;
  /** A language tag such as "en-GB". */
  readonly locale: string;
}

const FALLBACK_LANGUAGE = 'en-US';
const ANDROID_13_API_LEVEL = 33;
const LEVEL_INTERVAL_MS = 100;
const SILENCE_ERROR_CODES = ['no-speech', 'speech-timeout', 'client'];
const UNSUPPORTED_ERROR_CODES = ['language-not-supported', 'service-not-allowed'];
const FIELD_TERMS = ['Bravais', 'Brillouin', 'Miller indices', 'Wyckoff', 'perovskite', 'wurtzite', 'supercell', 'XRD'];

export class NativeTranscriber implements Transcriber {
  private readonly recognizer: Recognizer;
  private readonly device: SpeechDevice;
  private current: { readonly session: RecognitionSession; readonly mode: RecognitionMode } | null = null;
  private hasOnDeviceFailed = false;

  constructor(recognizer: Recognizer, device: SpeechDevice) {
    this.recognizer = recognizer;
    this.device = device;
  }

  async getMode(): Promise<RecognitionMode | null> {
    if (!this.recognizer.isRecognitionAvailable()) return null;
    const { os, osVersion } = this.device;
    const isOldAndroid = os === 'android' && Number(osVersion) < ANDROID_13_API_LEVEL;
    if (isOldAndroid || this.hasOnDeviceFailed || !this.recognizer.supportsOnDeviceRecognition()) return 'system';
    // iOS reports on-device support for the device locale only, and silently uses its servers for other languages.
    return (await this.isLocaleInstalled()) ? 'on-device' : 'system';
  }

  async start({ mode, onLevel }: TranscriptionOptions): Promise<void> {
    const isIosSystemMode = this.device.os === 'ios' && mode === 'system';
    if (isIosSystemMode && !(await this.recognizer.requestSpeechRecognizerPermissionsAsync()).granted)
      throw new DomainError('speech-not-allowed', 'the speech recognition permission is denied');
    const options = {
      // iOS refuses a pair of language and region that it does not list, such as en-DE.
      lang: isIosSystemMode && !(await this.isLocaleInstalled()) ? FALLBACK_LANGUAGE : this.device.locale,
      continuous: true,
      interimResults: true,
      addsPunctuation: true,
      requiresOnDeviceRecognition: mode === 'on-device',
      contextualStrings: FIELD_TERMS,
      volumeChangeEventOptions: { enabled: true, intervalMillis: LEVEL_INTERVAL_MS },
    };
    this.current?.session.removeListeners();
    this.current = { session: new RecognitionSession(this.recognizer, options, onLevel), mode };
  }

  async stop(): Promise<string> {
    if (!this.current) throw new Error('stop was called before start');
    const { session, mode } = this.current;
    const { text, errorCode } = await session.stop();
    if (this.device.os === 'ios') this.releaseAudioSession();
    if (errorCode === 'aborted') return '';
    if (text !== '' || errorCode === null || SILENCE_ERROR_CODES.includes(errorCode)) return text;

    const message = `${mode} recognition failed with error "${errorCode}"`;
    if (errorCode === 'not-allowed') throw new DomainError('speech-not-allowed', message);
    if (!UNSUPPORTED_ERROR_CODES.includes(errorCode)) throw new DomainError('speech-failed', message);
    if (mode === 'system') throw new DomainError('speech-unavailable', message);
    this.hasOnDeviceFailed = true;
    throw new DomainError('speech-on-device-failed', message);
  }

  /** The recognizer leaves its audio session active, which keeps the audio of other apps interrupted. */
  private releaseAudioSession(): void {
    try {
      this.recognizer.setAudioSessionActiveIOS(false, { notifyOthersOnDeactivation: true });
    } catch {
      // iOS throws if the microphone is still closing, which is no reason to lose the transcript.
    }
  }

  /** On iOS every supported locale counts as installed. Android rejects if it has no on-device service. */
  private isLocaleInstalled(): Promise<boolean> {
    return this.recognizer.getSupportedLocales({}).then(
      ({ installedLocales }) => installedLocales.includes(this.device.locale),
      () => false,
    );
  }
}
