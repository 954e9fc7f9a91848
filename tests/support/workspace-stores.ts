import { createWorkspaceStore } from '../../context/workspace-store';
import { createTestStore } from './project-store';

/** The project and workspace stores as the app builds them, with `structure` open. */
export function openWorkspace(structure) {
  const { store: projectStore, readStoredProject } = createTestStore();
  const workspaceStore = createWorkspaceStore(projectStore);
  projectStore.actions.createProject({ name: 'Sample', source: 'import', structure });
  return { projectStore, workspaceStore, actions: workspaceStore.actions, readStoredProject };
}
