import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { selectionAsync } from 'expo-haptics';
import { openDatabaseAsync } from 'expo-sqlite';

import { WebViewComputeClient } from '../worker/webview-compute-client';
import type { Services } from './services';

type DeviceServices = Pick<Services, 'connectDatabase' | 'settings' | 'generateId' | 'compute' | 'playHapticTick'>;

/** The services that every entry point uses unchanged. */
export function createDeviceServices(): DeviceServices {
  return {
    connectDatabase: () => openDatabaseAsync('cellwright.db'),
    settings: AsyncStorage,
    generateId: randomUUID,
    compute: new WebViewComputeClient(),
    // A device without a vibration motor rejects.
    playHapticTick: () => void selectionAsync().catch(() => undefined),
  };
}
