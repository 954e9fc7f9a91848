import type { Services } from '../../src/data/services/services';
import { DomainError } from '../../src/utils/errors';
import type { BehaviorStore } from '../stand-in-behavior';

const STAND_IN_TRANSCRIPT = 'What is a Brillouin zone?';
const LEVEL_INTERVAL_MS = 100;

/** Neither opens the microphone. */
export function createSpeechStandIns(store: BehaviorStore): Pick<Services, 'transcriber' | 'microphonePermission'> {
  let levelTimer: ReturnType<typeof setInterval> | undefined;
  return {
    microphonePermission: {
      getStatus: async () => store.getState().microphone,
      async request() {
        if (store.getState().microphone === 'undetermined') store.setState({ microphone: 'granted' });
        return store.getState().microphone;
      },
    },
    transcriber: {
      getMode: async () => store.getState().recognitionMode,
      async start({ onLevel }) {
        levelTimer = setInterval(() => onLevel(Math.random()), LEVEL_INTERVAL_MS);
      },
      async stop() {
        clearInterval(levelTimer);
        const { transcription } = store.getState();
        if (transcription === 'error') throw new DomainError('speech-failed', 'the stand-in behavior is "error"');
        return transcription === 'text' ? STAND_IN_TRANSCRIPT : '';
      },
    },
  };
}
