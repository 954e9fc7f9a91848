import type { ExpoSpeechRecognitionModule, ExpoSpeechRecognitionOptions } from 'expo-speech-recognition';

import { clampValue } from '../../utils/numbers';

export type Recognizer = typeof ExpoSpeechRecognitionModule;

interface RecognitionResult {
  readonly text: string;
  readonly errorCode: string | null;
}

/** The `start` and `end` events may never come. */
export const EVENT_TIMEOUT_MS = 3000;
/** `volumechange` ranges from -2 to 10, and is inaudible below 0. */
const MAX_VOLUME = 10;

/** One run of the native recognizer, whose `start` and `stop` report only through events. */
export class RecognitionSession {
  private readonly recognizer: Recognizer;
  private readonly subscriptions: { remove(): void }[];
  private readonly finalSegments: string[] = [];
  private interimText = '';
  private errorCode: string | null = null;
  private hasStarted = false;
  private hasEnded = false;
  private isStopped = false;
  private onStateChange: (() => void) | null = null;

  constructor(recognizer: Recognizer, options: ExpoSpeechRecognitionOptions, onLevel: (level: number) => void) {
    this.recognizer = recognizer;
    this.subscriptions = [
      recognizer.addListener('start', () => {
        // A start that comes after the timeout would leave the microphone on.
        if (this.isStopped) recognizer.abort();
        this.hasStarted = true;
        this.onStateChange?.();
      }),
      recognizer.addListener('result', ({ isFinal, results }) => {
        const transcript = results[0]?.transcript.trim();
        if (!transcript) return;
        if (isFinal) this.finalSegments.push(transcript);
        this.interimText = isFinal ? '' : transcript;
      }),
      recognizer.addListener('volumechange', ({ value }) => onLevel(clampValue(value / MAX_VOLUME, 0, 1))),
      recognizer.addListener('error', ({ error }) => {
        this.errorCode ??= error;
        this.onStateChange?.();
      }),
      recognizer.addListener('end', () => {
        // Before either, the event is the previous session's second `end`.
        this.hasEnded = this.hasStarted || this.errorCode !== null;
        onLevel(0);
        this.onStateChange?.();
      }),
    ];
    recognizer.start(options);
  }

  async stop(): Promise<RecognitionResult> {
    // On iOS, a stop before the `start` event can leave the microphone on.
    await this.waitUntil(() => this.hasStarted || this.errorCode !== null);
    if (this.hasStarted && !this.hasEnded) {
      this.recognizer.stop();
      await this.waitUntil(() => this.hasEnded);
    }
    const result = { text: [...this.finalSegments, this.interimText].join(' ').trim(), errorCode: this.errorCode };
    this.isStopped = true;
    if (!this.hasEnded) this.recognizer.abort();
    return result;
  }

  removeListeners(): void {
    this.subscriptions.forEach((subscription) => subscription.remove());
  }

  /** Also resolves after `EVENT_TIMEOUT_MS`. */
  private waitUntil(isDone: () => boolean): Promise<void> {
    return new Promise((resolve) => {
      const timer = setTimeout(resolve, EVENT_TIMEOUT_MS);
      this.onStateChange = () => {
        if (!isDone()) return;
        clearTimeout(timer);
        resolve();
      };
      this.onStateChange();
    });
  }
}
