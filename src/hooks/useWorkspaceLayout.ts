import { useWindowDimensions } from 'react-native';

import { useIsLowLayout } from './useIsLowLayout';
import { useIsWideLayout } from './useIsWideLayout';

/** In points: the rail, a viewport wide enough for the toolbar, and the side panel. */
const DOCK_MIN_WIDTH = 1000;

export interface WorkspaceLayout {
  /** The Lattice and Display panels stay open beside the viewport. */
  readonly hasDock: boolean;
  /** The actions and the tools share a column beside the viewport. */
  readonly hasControlsAtSide: boolean;
  readonly hasActionsInHeader: boolean;
}

/** A molecule has more actions than fit beside its title, so they get their own row. */
export function useWorkspaceLayout(isCrystal: boolean): WorkspaceLayout {
  const { width } = useWindowDimensions();
  const isWide = useIsWideLayout();
  const isLow = useIsLowLayout();
  return {
    hasDock: width >= DOCK_MIN_WIDTH && !isLow,
    hasControlsAtSide: isLow,
    hasActionsInHeader: isWide && !isLow && isCrystal,
  };
}
