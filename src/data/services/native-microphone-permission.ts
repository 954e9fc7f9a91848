import type { PermissionResponse } from 'expo';

import type { SettingsStorage } from './services';
import type { MicrophonePermission } from './speech';

/** The part of expo-audio that the app uses. */
interface RecordingPermissions {
  getRecordingPermissionsAsync(): Promise<PermissionResponse>;
  requestRecordingPermissionsAsync(): Promise<PermissionResponse>;
}

const LAST_PROMPT_KEY = 'microphone-prompt-status';

export function createMicrophonePermission(
  audio: RecordingPermissions,
  settings: SettingsStorage,
): MicrophonePermission {
  return {
    async getStatus() {
      const { status, canAskAgain } = await audio.getRecordingPermissionsAsync();
      // Android reports an expired "Only this time" as denied, which would hide the button for good.
      const hasExpired = status === 'denied' && canAskAgain && (await settings.getItem(LAST_PROMPT_KEY)) === 'granted';
      return hasExpired ? 'undetermined' : status;
    },
    async request() {
      const { status } = await audio.requestRecordingPermissionsAsync();
      await settings.setItem(LAST_PROMPT_KEY, status);
      return status;
    },
  };
}
