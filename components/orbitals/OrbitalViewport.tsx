import { useMemo, useState, type ReactElement, type Ref } from 'react';

import { useTheme } from '../../context/theme';
import type { Lobes } from '../../src/hooks/useLobes';
import { useScene } from '../../src/hooks/useScene';
import { createMoleculeRotation } from '../../src/utils/camera/molecule-orientation';
import { sampleVertices } from '../../src/utils/orbitals/mesh';
import { createDisplaySettings } from '../../src/utils/scene/display-settings';
import type { Structure } from '../../src/utils/structure/types';
import type { ViewportHandle } from '../viewport/types';
import { Viewport } from '../viewport/Viewport';
import { LOBES, type LobeVisibility } from './LobeSwitches';

const FIT_POINT_COUNT = 400;
/** Seen face-on, one lobe of a π orbital would hide the other. */
const OPENING_PITCH_DEGREES = -68;

interface OrbitalViewportProps {
  readonly molecule: Structure;
  readonly lobes: Lobes | null;
  readonly isBusy: boolean;
  readonly visibility: LobeVisibility;
  readonly ref: Ref<ViewportHandle>;
}

/** The lobes over a ball-and-stick model. */
export function OrbitalViewport({ molecule, lobes, isBusy, visibility, ref }: OrbitalViewportProps): ReactElement {
  const { colors } = useTheme();
  const display = useMemo(() => createDisplaySettings(molecule), [molecule]);
  const { scene: atomScene, isPending } = useScene(molecule, display);
  const openingRotation = useMemo(
    () => createMoleculeRotation(atomScene.bounds.pointSets[0] ?? [], OPENING_PITCH_DEGREES),
    [atomScene],
  );

  // The camera frames each field's first surfaces, and holds still while the isovalue changes.
  const [framedLobes, setFramedLobes] = useState(lobes);
  if (lobes && lobes.fieldIndex !== framedLobes?.fieldIndex) setFramedLobes(lobes);
  const scene = useMemo(() => {
    if (!framedLobes) return atomScene;
    const { bounds } = atomScene;
    const lobePoints = LOBES.map(({ sign }) => sampleVertices(framedLobes[sign], FIT_POINT_COUNT));
    return { ...atomScene, bounds: { ...bounds, pointSets: [...bounds.pointSets, ...lobePoints] } };
  }, [atomScene, framedLobes]);

  const meshes = useMemo(
    () =>
      LOBES.flatMap(({ sign, color }) => (lobes && visibility[sign] ? { ...lobes[sign], color: colors[color] } : [])),
    [lobes, visibility, colors],
  );
  return (
    <Viewport ref={ref} scene={scene} isBusy={isBusy || isPending} meshes={meshes} openingRotation={openingRotation} />
  );
}
