import type { ExpoConfig } from 'expo/config';

import { assertBackendUrl } from './backend-url.config';
import { ANDROID_INTENT_FILTERS, IOS_INFO_PLIST } from './open-with.config';
import { IOS_PRIVACY_MANIFEST } from './privacy.config';

assertBackendUrl(process.env);

const BUNDLE_IDENTIFIER = 'app.cellwright';
const LIGHT_BACKGROUND = '#F5F7FA';
const DARK_BACKGROUND = '#0D121C';
const MICROPHONE_PERMISSION = 'Cellwright listens while you hold the microphone button, to write down your question.';
const SPEECH_PERMISSION = 'Cellwright uses speech recognition to turn your spoken question into text.';

const config: ExpoConfig = {
  name: 'Cellwright',
  slug: 'cellwright',
  scheme: 'cellwright',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: BUNDLE_IDENTIFIER,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: IOS_INFO_PLIST,
    privacyManifests: IOS_PRIVACY_MANIFEST,
  },
  android: {
    package: BUNDLE_IDENTIFIER,
    // Expo's template and expo-file-system declare these. Files arrive through the picker and content URIs.
    blockedPermissions: ['READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE', 'SYSTEM_ALERT_WINDOW'].map(
      (name) => `android.permission.${name}`,
    ),
    intentFilters: ANDROID_INTENT_FILTERS,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: DARK_BACKGROUND },
  },
  plugins: [
    'expo-router',
    'expo-sqlite',
    'expo-font',
    'expo-asset',
    './android-activity.config.js',
    './android-manifest.config.js',
    ['expo-audio', { microphonePermission: MICROPHONE_PERMISSION, enableBackgroundPlayback: false }],
    [
      'expo-speech-recognition',
      { microphonePermission: MICROPHONE_PERMISSION, speechRecognitionPermission: SPEECH_PERMISSION },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 200,
        backgroundColor: LIGHT_BACKGROUND,
        dark: { backgroundColor: DARK_BACKGROUND },
      },
    ],
  ],
};

export default config;
