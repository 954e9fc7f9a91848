import { EMPTY_DRAWING } from './drawing';
import type { DrawingSnapshot } from './editor-protocol';

export interface DrawingHistory {
  readonly past: readonly DrawingSnapshot[];
  readonly present: DrawingSnapshot;
  readonly future: readonly DrawingSnapshot[];
  /** Counts the changes that did not come from the page, which must then load `present`. */
  readonly revision: number;
}

export type HistoryAction =
  | { readonly type: 'edit'; readonly snapshot: DrawingSnapshot; readonly revision: number }
  | { readonly type: 'undo' | 'redo' | 'clear' };

const MAX_UNDO_COUNT = 200;
const EMPTY_SNAPSHOT: DrawingSnapshot = {
  drawing: EMPTY_DRAWING,
  summary: { composition: {}, charge: 0, valenceErrorCount: 0, undefinedCenterCount: 0 },
};

export const INITIAL_HISTORY: DrawingHistory = { past: [], present: EMPTY_SNAPSHOT, future: [], revision: 0 };

function pushSnapshot(history: DrawingHistory, present: DrawingSnapshot): DrawingHistory {
  return { ...history, past: [...history.past, history.present].slice(-MAX_UNDO_COUNT), present, future: [] };
}

export function reduceHistory(history: DrawingHistory, action: HistoryAction): DrawingHistory {
  const { past, present, future } = history;
  const revision = history.revision + 1;
  switch (action.type) {
    case 'edit':
      return action.revision === history.revision ? pushSnapshot(history, action.snapshot) : history;
    case 'undo':
      if (past.length === 0) return history;
      return { past: past.slice(0, -1), present: past[past.length - 1], future: [present, ...future], revision };
    case 'redo':
      if (future.length === 0) return history;
      return { past: [...past, present], present: future[0], future: future.slice(1), revision };
    case 'clear':
      return { ...pushSnapshot(history, EMPTY_SNAPSHOT), revision };
  }
}
