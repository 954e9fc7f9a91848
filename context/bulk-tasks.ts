/** Work on many atoms or bonds blocks the screen's thread, so it first lets a progress indicator reach the screen. */
import type { StoreApi } from 'zustand';

import type { ProjectStore } from './project-store';
import type { WorkspaceState } from './workspace-store';

export const PROGRESS_PAINT_DELAY_MS = 50;
/** Selecting or changing more atoms or bonds can take over 100 ms on Hermes. */
const MAX_QUICK_ITEM_COUNT = 2_000;

/**
 * Runs `task` at once if `itemCount` is small, and otherwise after the delay. Tasks keep their order, and one whose
 * project has been closed meanwhile is dropped.
 */
export type BulkTaskRunner = (itemCount: number, task: () => void) => void;

export function createBulkTaskRunner(store: StoreApi<WorkspaceState>, projectStore: ProjectStore): BulkTaskRunner {
  const getProjectId = (): string | undefined => projectStore.getState().document?.project.id;
  const changeTaskCount = (change: number): void =>
    store.setState(({ pendingTaskCount }) => ({ pendingTaskCount: pendingTaskCount + change }));

  return (itemCount, task) => {
    if (itemCount <= MAX_QUICK_ITEM_COUNT && store.getState().pendingTaskCount === 0) return task();
    const projectId = getProjectId();
    changeTaskCount(1);
    setTimeout(() => {
      changeTaskCount(-1);
      if (getProjectId() === projectId) task();
    }, PROGRESS_PAINT_DELAY_MS);
  };
}
