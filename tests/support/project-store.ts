import { randomUUID } from 'node:crypto';

import { createProjectStore } from '../../context/project-store';
import { Database } from '../../src/data/database/database';
import { ProjectStorage } from '../../src/data/projects/project-storage';
import { createSqliteConnection } from './sqlite-connection';

/** A project store as the app builds it. A second store on the same `connection` is the app after a restart. */
export function createTestStore(connection = createSqliteConnection()) {
  const storage = new ProjectStorage(new Database(async () => connection));
  const store = createProjectStore(storage, randomUUID);
  /** Waits for the queued writes, then reads the project as a restarted app would. */
  async function readStoredProject(projectId = store.getState().document.project.id) {
    await storage.listProjects();
    return new ProjectStorage(new Database(async () => connection)).loadProject(projectId);
  }
  return { store, actions: store.actions, storage, connection, readStoredProject };
}
