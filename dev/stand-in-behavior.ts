import { createStore } from 'zustand/vanilla';

export interface StandInBehavior {
  readonly isWriteFailing: boolean;
}

export const DEFAULT_BEHAVIOR: StandInBehavior = { isWriteFailing: false };

export const behaviorStore = createStore(() => DEFAULT_BEHAVIOR);

// End-to-end tests and the browser's console set the behavior through this name.
Object.assign(globalThis, { setStandInBehavior: behaviorStore.setState });
