import { useWindowDimensions } from 'react-native';

import { useIsWideLayout } from './useIsWideLayout';

/** In points: the rail, a viewport wide enough for the toolbar, and the side panel. */
const DOCK_MIN_WIDTH = 1000;
/** In points. A lower window, a phone on its side, has no room for controls below the structure. */
const STACK_MIN_HEIGHT = 500;

export interface WorkspaceLayout {
  /** The Lattice and Display panels stay open beside the viewport. */
  readonly hasDock: boolean;
  readonly hasControlsAtSide: boolean;
  readonly hasActionsInHeader: boolean;
}

export function useWorkspaceLayout(): WorkspaceLayout {
  const { width, height } = useWindowDimensions();
  const isWide = useIsWideLayout();
  const isLow = height < STACK_MIN_HEIGHT && width > height;
  return { hasDock: width >= DOCK_MIN_WIDTH && !isLow, hasControlsAtSide: isLow, hasActionsInHeader: isWide || isLow };
}
