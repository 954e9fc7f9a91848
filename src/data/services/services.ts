import type { ComponentType } from 'react';

import type { SqlConnection } from '../database/connection';
import type { WebViewHostProps } from '../webview/types';
import type { ComputeClient } from '../worker/compute-client';
import type { FileService } from './files';
import type { FramebufferEncoder } from './framebuffer-encoder';
import type { AssistantClient, Connectivity, StructureSearch } from './online';
import type { MicrophonePermission, Transcriber } from './speech';

/** The part of AsyncStorage that the app uses. */
export interface SettingsStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

/** Everything that touches the platform or the network. An entry point builds it and hands it to `AppRoot`. */
export interface Services {
  readonly connectDatabase: () => Promise<SqlConnection>;
  readonly settings: SettingsStorage;
  readonly generateId: () => string;
  readonly WebViewHost: ComponentType<WebViewHostProps>;
  readonly compute: ComputeClient;
  readonly files: FileService;
  readonly framebufferEncoder: FramebufferEncoder;
  readonly playHapticTick: () => void;
  readonly connectivity: Connectivity;
  readonly structureSearch: StructureSearch;
  readonly assistant: AssistantClient;
  readonly transcriber: Transcriber;
  readonly microphonePermission: MicrophonePermission;
}
