import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { AppRoot } from '../AppRoot';
import { createBackendClients } from '../src/data/services/backend-client';
import { createDeviceServices } from '../src/data/services/device-services';
import { nativeFramebufferEncoder } from '../src/data/services/framebuffer-encoder';
import { nativeFiles } from '../src/data/services/native-files';
import type { Services } from '../src/data/services/services';
import { NativeWebViewHost } from '../src/data/webview/NativeWebViewHost';
import { browserFiles } from './browser/browser-files';
import { browserFramebufferEncoder } from './browser/browser-framebuffer-encoder';
import { IframeHost } from './browser/IframeHost';
import { matchPhoneBehavior } from './browser/match-phone-behavior';
import { injectWriteFailures } from './failing-database';
import { createOnlineStandIns } from './online/online-stand-ins';
import { createSpeechStandIns } from './online/speech-stand-ins';
import { behaviorStore } from './stand-in-behavior';
import { StandInPanelHost } from './StandInPanelHost';

if (Platform.OS === 'web') matchPhoneBehavior();

const backendUrl = process.env.EXPO_PUBLIC_BACKEND_URL;
const deviceServices = createDeviceServices();
const platformServices =
  Platform.OS === 'web'
    ? { WebViewHost: IframeHost, files: browserFiles, framebufferEncoder: browserFramebufferEncoder }
    : { WebViewHost: NativeWebViewHost, files: nativeFiles, framebufferEncoder: nativeFramebufferEncoder };

const services: Services = {
  ...deviceServices,
  ...platformServices,
  ...createOnlineStandIns(behaviorStore),
  ...createSpeechStandIns(behaviorStore),
  ...(backendUrl ? createBackendClients(backendUrl) : {}),
  connectDatabase: async () =>
    injectWriteFailures(await deviceServices.connectDatabase(), () => behaviorStore.getState().isWriteFailing),
};

registerRootComponent(() => (
  <StandInPanelHost>
    <AppRoot services={services} />
  </StandInPanelHost>
));
