import { useIsFocused } from 'expo-router';
import { useEffect, useMemo, useState } from 'react';

import { PROGRESS_PAINT_DELAY_MS } from '../../context/bulk-tasks';
import { useTheme } from '../../context/theme';
import { SceneBuilder, type SceneInput } from '../utils/scene/build-scene';
import type { DisplaySettings } from '../utils/scene/display-settings';
import { isSlowToDraw } from '../utils/scene/slow-drawing';
import type { Scene } from '../utils/scene/types';
import { createMolecule } from '../utils/structure/structure';
import type { Structure } from '../utils/structure/types';

interface DrawnScene {
  readonly scene: Scene;
  /** True while `scene` is that of an earlier input, or is empty because a large structure is yet to be drawn. */
  readonly isPending: boolean;
}

const EMPTY_STRUCTURE = createMolecule([], []);

/**
 * Returns the scene of `structure` in the colors of the theme. A small edit updates the previous scene. A change that
 * is slow to draw waits until progress is showing, and until its screen is focused. A preview never waits, since it
 * has progress of its own.
 */
export function useScene(structure: Structure, display: DisplaySettings, isPreview = false): DrawnScene {
  const { colorScheme } = useTheme();
  const isFocused = useIsFocused();
  const input = useMemo(() => ({ structure, display, colorScheme }), [structure, display, colorScheme]);
  const [drawnInput, setDrawnInput] = useState<SceneInput>({ ...input, structure: EMPTY_STRUCTURE });
  const isPending = drawnInput !== input && !isPreview && isSlowToDraw(drawnInput, input);
  if (drawnInput !== input && !isPending) setDrawnInput(input);

  useEffect(() => {
    if (!isPending || !isFocused) return undefined;
    const timer = setTimeout(() => setDrawnInput(input), PROGRESS_PAINT_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isPending, isFocused, input]);

  const [builder] = useState(() => new SceneBuilder());
  const shownInput = isPending ? drawnInput : input;
  const scene = useMemo(
    () => builder.update(shownInput.structure, shownInput.display, shownInput.colorScheme),
    [builder, shownInput],
  );
  return { scene, isPending };
}
