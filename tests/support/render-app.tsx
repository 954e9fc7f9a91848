import { randomUUID } from 'node:crypto';

import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { View } from 'react-native';

import { ServicesProvider } from '../../context/services';
import { createOnlineStandIns } from '../../dev/online/online-stand-ins';
import { createSpeechStandIns } from '../../dev/online/speech-stand-ins';
import { createBehaviorStore, type StandInBehavior } from '../../dev/stand-in-behavior';
import type { ProjectDraft } from '../../src/data/projects/types';
import type { Services } from '../../src/data/services/services';
import { directComputeClient } from './direct-compute-client';
import { createTestStore } from './project-store';
import { createSqliteConnection } from './sqlite-connection';

interface RenderOptions {
  url?: string;
  /** Stored before the app starts. The last one is open. */
  projects?: ProjectDraft[];
  services?: Partial<Services>;
  behavior?: Partial<StandInBehavior>;
  connection?: ReturnType<typeof createSqliteConnection>;
}

/** A second call with the same `services` is what Android does when it recreates its activity. */
export async function mountRoot(services: Services, url = '/') {
  const wrapper = ({ children }) => <ServicesProvider services={services}>{children}</ServicesProvider>;
  renderRouter('./app', { initialUrl: url, wrapper });
  await act(() => jest.advanceTimersByTimeAsync(50));
}

/** Renders the real routes on the native component tree, with an in-memory database and stand-in services. */
export async function renderApp({
  url = '/',
  projects = [],
  services: overrides,
  behavior,
  connection = createSqliteConnection(),
}: RenderOptions = {}) {
  if (projects.length > 0) {
    const { actions } = createTestStore(connection);
    projects.forEach(actions.createProject);
    await actions.refreshProjects();
  }
  const behaviorStore = createBehaviorStore(behavior);
  const settings = new Map();
  const services: Services = {
    connectDatabase: async () => connection,
    settings: {
      getItem: async (key) => settings.get(key) ?? null,
      setItem: async (key, value) => void settings.set(key, value),
    },
    generateId: randomUUID,
    WebViewHost: () => <View />,
    compute: directComputeClient,
    files: { pickFile: jest.fn(async () => null), receiveFile: jest.fn(), shareFile: jest.fn(async () => undefined) },
    framebufferEncoder: { encodePng: jest.fn() },
    playHapticTick: jest.fn(),
    ...createOnlineStandIns(behaviorStore),
    ...createSpeechStandIns(behaviorStore),
    ...overrides,
  };
  await mountRoot(services, url);
  const setBehavior = (change: Partial<StandInBehavior>) => act(async () => behaviorStore.setState(change));
  return { services, connection, setBehavior };
}

/** Presses the control with this accessibility label, once it exists, and lets the resulting promises settle. */
export async function pressControl(label: string | RegExp) {
  const control = await screen.findByLabelText(label);
  await act(async () => fireEvent.press(control));
}

export async function typeIntoField(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Presses a control twice before React renders again, which is the fastest double tap that a phone can deliver. */
export async function pressControlTwice(label: string | RegExp) {
  const control = (await screen.findAllByLabelText(label)).at(-1);
  await act(async () => [1, 2].forEach(() => fireEvent.press(control)));
}
