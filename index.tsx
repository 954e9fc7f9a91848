import { registerRootComponent } from 'expo';

import { AppRoot } from './AppRoot';
import { createBackendClients } from './src/data/services/backend-client';
import { createDeviceServices } from './src/data/services/device-services';
import { nativeFramebufferEncoder } from './src/data/services/framebuffer-encoder';
import { nativeConnectivity } from './src/data/services/native-connectivity';
import { nativeFiles } from './src/data/services/native-files';
import { nativeMicrophonePermission, nativeTranscriber } from './src/data/services/native-speech';
import type { Services } from './src/data/services/services';
import { NativeWebViewHost } from './src/data/webview/NativeWebViewHost';

const services: Services = {
  ...createDeviceServices(),
  ...createBackendClients(process.env.EXPO_PUBLIC_BACKEND_URL),
  WebViewHost: NativeWebViewHost,
  files: nativeFiles,
  framebufferEncoder: nativeFramebufferEncoder,
  connectivity: nativeConnectivity,
  transcriber: nativeTranscriber,
  microphonePermission: nativeMicrophonePermission,
};

registerRootComponent(() => <AppRoot services={services} />);
