export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface MicrophonePermission {
  getStatus(): Promise<PermissionStatus>;
  /** Shows the system's prompt. */
  request(): Promise<PermissionStatus>;
}

/** In `system` mode the audio can leave the device, so the user must first accept the notice. */
export type RecognitionMode = 'on-device' | 'system';

export interface TranscriptionOptions {
  readonly mode: RecognitionMode;
  /** Receives the input level, from 0 to 1. */
  readonly onLevel: (level: number) => void;
}

export interface Transcriber {
  /** Null if the device has no recognizer. */
  getMode(): Promise<RecognitionMode | null>;
  /** Call `stop` once this has resolved. */
  start(options: TranscriptionOptions): Promise<void>;
  /** Resolves to the text, which is empty after silence. */
  stop(): Promise<string>;
}
