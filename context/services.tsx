import { createContext, use, useState, type ReactElement, type ReactNode } from 'react';

import { Database } from '../src/data/database/database';
import { ProjectStorage } from '../src/data/projects/project-storage';
import type { Services } from '../src/data/services/services';
import { createProjectStore, type ProjectStore } from './project-store';
import { createWorkspaceStore, type WorkspaceStore } from './workspace-store';

interface AppServices extends Services {
  readonly database: Database;
  readonly projectStore: ProjectStore;
  readonly workspaceStore: WorkspaceStore;
}

const ServicesContext = createContext<AppServices | null>(null);

function createAppServices(services: Services): AppServices {
  const database = new Database(services.connectDatabase);
  const projectStore = createProjectStore(new ProjectStorage(database), services.generateId);
  return { ...services, database, projectStore, workspaceStore: createWorkspaceStore(projectStore) };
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
