import { createContext, use, useState, type ReactElement, type ReactNode } from 'react';

import { Database } from '../src/data/database/database';
import { ProjectStorage } from '../src/data/projects/project-storage';
import type { Services } from '../src/data/services/services';
import { createProjectStore, type ProjectStore } from './project-store';
import { createWorkspaceStore, type WorkspaceStore } from './workspace-store';

interface StorageServices {
  readonly database: Database;
  readonly projectStore: ProjectStore;
}

interface AppServices extends Services, StorageServices {
  readonly workspaceStore: WorkspaceStore;
}

const ServicesContext = createContext<AppServices | null>(null);

/**
 * Android mounts the root again when it recreates its activity. Unsaved projects and the undo history must outlive
 * that, and so must the connection: expo-sqlite closes a database that was opened twice when either object is collected.
 */
const storageByServices = new WeakMap<Services, StorageServices>();

function createStorageServices({ connectDatabase, generateId }: Services): StorageServices {
  const database = new Database(connectDatabase);
  return { database, projectStore: createProjectStore(new ProjectStorage(database), generateId) };
}

function createAppServices(services: Services): AppServices {
  const storage = storageByServices.get(services) ?? createStorageServices(services);
  storageByServices.set(services, storage);
  return { ...services, ...storage, workspaceStore: createWorkspaceStore(storage.projectStore) };
}

export function ServicesProvider({ services, children }: { services: Services; children: ReactNode }): ReactElement {
  const [appServices] = useState(() => createAppServices(services));
  return <ServicesContext value={appServices}>{children}</ServicesContext>;
}

export function useServices(): AppServices {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices was called outside ServicesProvider');
  return services;
}
