import { useIsFocused } from 'expo-router';
import { useEffect, useMemo, useState } from 'react';

import { isSlowToDraw, type SceneModel } from '../utils/scene/build-scene';
import type { DisplaySettings } from '../utils/scene/display-settings';
import type { Structure } from '../utils/structure/types';

/** Long enough for a progress indicator to reach the screen before the build occupies its thread. */
const DRAW_DELAY_MS = 50;

interface DrawnModel {
  /** Null until a large structure is first drawn. */
  readonly model: SceneModel | null;
  /** True while `model` is an earlier one. */
  readonly isPending: boolean;
}

/**
 * Returns what to draw. A change that is slow to draw waits until progress is showing, and until its screen is
 * focused. A preview never waits, since it follows a finger or has progress of its own.
 */
export function useDrawnModel(structure: Structure, display: DisplaySettings, isPreview: boolean): DrawnModel {
  const isFocused = useIsFocused();
  const model = useMemo(() => ({ structure, display }), [structure, display]);
  const [drawnModel, setDrawnModel] = useState<SceneModel | null>(null);
  const isPending = drawnModel !== model && !isPreview && isSlowToDraw(drawnModel, model);
  if (drawnModel !== model && !isPending) setDrawnModel(model);

  useEffect(() => {
    if (!isPending || !isFocused) return undefined;
    const timer = setTimeout(() => setDrawnModel(model), DRAW_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isPending, isFocused, model]);
  return { model: drawnModel, isPending };
}
