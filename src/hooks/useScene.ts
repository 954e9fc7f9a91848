import { useMemo, useState } from 'react';

import { useTheme } from '../../context/theme';
import { SceneBuilder } from '../utils/scene/build-scene';
import type { DisplaySettings } from '../utils/scene/display-settings';
import { isSlowToDraw } from '../utils/scene/slow-drawing';
import type { Scene } from '../utils/scene/types';
import { createMolecule } from '../utils/structure/structure';
import type { Structure } from '../utils/structure/types';
import { useValueAfterProgress } from './useValueAfterProgress';

interface DrawnScene {
  readonly scene: Scene;
  /** True while `scene` is that of an earlier input, or is empty because a large structure is yet to be drawn. */
  readonly isPending: boolean;
}

const EMPTY_STRUCTURE = createMolecule([], []);

/**
 * Returns the scene of `structure` in the colors of the theme. A small edit updates the previous scene. A change that
 * is slow to draw waits until progress is showing, unless the caller `showsProgress` already.
 */
export function useScene(structure: Structure, display: DisplaySettings, showsProgress = false): DrawnScene {
  const { colorScheme } = useTheme();
  const nextInput = useMemo(() => ({ structure, display, colorScheme }), [structure, display, colorScheme]);
  const { value: input, isPending } = useValueAfterProgress(
    nextInput,
    { ...nextInput, structure: EMPTY_STRUCTURE },
    (previous, next) => !showsProgress && isSlowToDraw(previous, next),
  );
  const [builder] = useState(() => new SceneBuilder());
  const scene = useMemo(() => builder.update(input.structure, input.display, input.colorScheme), [builder, input]);
  return { scene, isPending };
}
