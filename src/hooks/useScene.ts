import { useMemo, useState } from 'react';

import { useTheme } from '../../context/theme';
import { SceneBuilder } from '../utils/scene/build-scene';
import type { DisplaySettings } from '../utils/scene/display-settings';
import type { Scene } from '../utils/scene/types';
import type { Structure } from '../utils/structure/types';

/** Returns the scene of `structure` in the colors of the theme. A small edit updates the previous scene. */
export function useScene(structure: Structure, display: DisplaySettings): Scene {
  const { colorScheme } = useTheme();
  const [builder] = useState(() => new SceneBuilder());
  return useMemo(() => builder.update(structure, display, colorScheme), [builder, structure, display, colorScheme]);
}
