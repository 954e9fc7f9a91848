import { createStore, type StoreApi } from 'zustand/vanilla';

import type { PermissionStatus, RecognitionMode } from '../src/data/services/speech';

type ReplyBehavior = 'answer' | 'delay' | 'timeout' | 'error';

export interface StandInBehavior {
  readonly isWriteFailing: boolean;
  readonly isOffline: boolean;
  /** `partial` answers a material search as if COD had failed. */
  readonly search: ReplyBehavior | 'partial';
  readonly assistant: ReplyBehavior;
  readonly microphone: PermissionStatus;
  /** `system` needs the one-time notice. */
  readonly recognitionMode: RecognitionMode | null;
  readonly transcription: 'text' | 'silence' | 'error';
}

export type BehaviorStore = StoreApi<StandInBehavior>;

export const DEFAULT_BEHAVIOR: StandInBehavior = {
  isWriteFailing: false,
  isOffline: false,
  search: 'answer',
  assistant: 'answer',
  microphone: 'granted',
  recognitionMode: 'on-device',
  transcription: 'text',
};

export function createBehaviorStore(overrides?: Partial<StandInBehavior>): BehaviorStore {
  return createStore(() => ({ ...DEFAULT_BEHAVIOR, ...overrides }));
}

export const behaviorStore = createBehaviorStore();

// End-to-end tests and the browser's console set the behavior through this name.
Object.assign(globalThis, { setStandInBehavior: behaviorStore.setState });
