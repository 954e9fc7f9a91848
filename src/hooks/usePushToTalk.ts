import { useQuery } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState } from 'react';
import { AppState } from 'react-native';

import { useServices } from '../../context/services';
import type { RecognitionMode } from '../data/services/speech';
import { useStoredFlag } from './useStoredFlag';

const LEVEL_HISTORY_LENGTH = 40;
const SILENT_LEVELS: readonly number[] = new Array(LEVEL_HISTORY_LENGTH).fill(0);

type TalkPhase = 'idle' | 'notice' | 'listening' | 'transcribing';

export interface PushToTalk {
  /** False if the permission is denied or the device has no recognizer. */
  readonly isAvailable: boolean;
  readonly phase: TalkPhase;
  /** The recent input levels, from 0 to 1, oldest first. */
  readonly levels: readonly number[];
  readonly startTalking: () => void;
  readonly stopTalking: () => void;
  readonly acceptNotice: () => void;
  readonly closeNotice: () => void;
}

interface PushToTalkHandlers {
  /** `text` is empty if nothing was heard. */
  readonly onText: (text: string) => void;
  readonly onError: (error: unknown) => void;
}

/** Checked again on focus and on return to the foreground, since the permission can change in the system settings. */
function useVoiceAvailability(): { isAvailable: boolean; recheck: () => void } {
  const { transcriber, microphonePermission } = useServices();
  const { data, refetch } = useQuery({
    queryKey: ['voice-availability'],
    queryFn: async () =>
      (await microphonePermission.getStatus()) !== 'denied' && (await transcriber.getMode()) !== null,
  });
  useFocusEffect(
    useCallback(() => {
      void refetch();
      const subscription = AppState.addEventListener('change', (state) => state === 'active' && void refetch());
      return () => subscription.remove();
    }, [refetch]),
  );
  return { isAvailable: data ?? false, recheck: () => void refetch() };
}

export function usePushToTalk({ onText, onError }: PushToTalkHandlers): PushToTalk {
  const { transcriber, microphonePermission, playHapticTick } = useServices();
  const { isAvailable, recheck } = useVoiceAvailability();
  const [isNoticeAccepted, setIsNoticeAccepted] = useStoredFlag('speech-notice-accepted', false);
  const [phase, setPhase] = useState<TalkPhase>('idle');
  const [levels, setLevels] = useState(SILENT_LEVELS);
  /** Set from the press until its text has arrived. Calling it ends the recording. */
  const releaseRef = useRef<(() => void) | null>(null);
  const stopTalking = useCallback(() => releaseRef.current?.(), []);
  useFocusEffect(useCallback(() => stopTalking, [stopTalking]));

  async function transcribeSpeech(mode: RecognitionMode, release: Promise<void>): Promise<string> {
    setLevels(SILENT_LEVELS);
    setPhase('listening');
    playHapticTick();
    await transcriber.start({ mode, onLevel: (level) => setLevels((previous) => [...previous.slice(1), level]) });
    await release;
    setPhase('transcribing');
    return transcriber.stop();
  }

  /** Returns the phase that follows the press. */
  async function handlePress(release: Promise<void>): Promise<TalkPhase> {
    if ((await microphonePermission.getStatus()) !== 'granted') {
      // The system's prompt ends the press, so recording waits for the next one.
      await microphonePermission.request();
      return 'idle';
    }
    const mode = await transcriber.getMode();
    if (mode === 'system' && !isNoticeAccepted) return 'notice';
    if (mode) onText(await transcribeSpeech(mode, release));
    return 'idle';
  }

  async function startTalking(): Promise<void> {
    if (releaseRef.current) return;
    const release = new Promise<void>((resolve) => (releaseRef.current = resolve));
    try {
      setPhase(await handlePress(release));
    } catch (error) {
      setPhase('idle');
      onError(error);
    }
    releaseRef.current = null;
    recheck();
  }

  return {
    isAvailable,
    phase,
    levels,
    startTalking: () => void startTalking(),
    stopTalking,
    acceptNotice: () => setIsNoticeAccepted(true),
    closeNotice: () => setPhase('idle'),
  };
}
