import { registerRootComponent } from 'expo';

import { AppRoot } from './AppRoot';
import { createDeviceServices } from './src/data/services/device-services';
import { nativeFramebufferEncoder } from './src/data/services/framebuffer-encoder';
import { nativeFiles } from './src/data/services/native-files';
import type { Services } from './src/data/services/services';
import { NativeWebViewHost } from './src/data/webview/NativeWebViewHost';

const services: Services = {
  ...createDeviceServices(),
  WebViewHost: NativeWebViewHost,
  files: nativeFiles,
  framebufferEncoder: nativeFramebufferEncoder,
};

registerRootComponent(() => <AppRoot services={services} />);
