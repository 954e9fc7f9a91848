/** Only the production entry may import this file: expo-speech-recognition throws on import in Expo Go. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';
import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import { Platform } from 'react-native';

import { createMicrophonePermission } from './native-microphone-permission';
import { NativeTranscriber } from './native-transcriber';
import type { MicrophonePermission, Transcriber } from './speech';

export const nativeMicrophonePermission: MicrophonePermission = createMicrophonePermission(
  { getRecordingPermissionsAsync, requestRecordingPermissionsAsync },
  AsyncStorage,
);

export const nativeTranscriber: Transcriber = new NativeTranscriber(ExpoSpeechRecognitionModule, {
  os: Platform.OS,
  osVersion: Platform.Version,
  // Without the Unicode extension, which holds preferences such as the calendar.
  locale: Intl.DateTimeFormat().resolvedOptions().locale.split('-u-')[0],
});
