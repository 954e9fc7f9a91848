import { useMemo, useState, type ReactElement } from 'react';

import type { ProjectDocument } from '../../src/data/projects/types';
import { useJobResult } from '../../src/hooks/useComputeJob';
import { useWorkspaceActions, useWorkspaceState } from '../../src/hooks/useWorkspace';
import { multiplyMatrices } from '../../src/utils/geometry/matrix';
import { computePlaneEquation } from '../../src/utils/structure/plane';
import { EMPTY_SELECTION } from '../../src/utils/structure/selection';
import { isCrystal } from '../../src/utils/structure/structure';
import type { Plane } from '../../src/utils/structure/types';
import { findMillerIndices } from '../../src/utils/surface/miller-indices';
import { formatMillerIndices } from '../../src/utils/text/index-text';
import { AppText } from '../common/AppText';
import { Button, IconButton } from '../common/Button';
import { Chip, ChipRow } from '../common/Chip';
import { FieldRow } from '../common/FieldRow';
import { ICONS } from '../common/icons';
import { Panel } from '../common/Panel';
import type { WorkspacePanelProps } from '../workspace/types';
import { usePlaneActions } from './usePlaneActions';

/** Names the plane by its Miller indices in the conventional cell; a slab keeps the indices of its own cell. */
function usePlaneDescription({ project, structure }: ProjectDocument, plane: Plane): string {
  const isSlab = project.source === 'surface';
  const { state } = useJobResult(
    'findSymmetry',
    useMemo(() => (isCrystal(structure) && !isSlab ? { crystal: structure } : null), [structure, isSlab]),
  );
  const equation = computePlaneEquation(structure, plane);
  if (!equation) return 'Its three atoms now lie on one line. Move one, or delete the plane.';
  const sideText = 'The arrow marks the + side.';
  if (!structure.lattice || state.status === 'running') return sideText;
  const { vectors } = structure.lattice;
  const isConventional = state.status === 'done';
  const indices = findMillerIndices(
    isConventional ? multiplyMatrices(state.result.indexMatrix, vectors) : vectors,
    equation.normal,
  );
  return indices
    ? `${formatMillerIndices(indices)} of ${isConventional ? 'the conventional' : 'this'} cell. ${sideText}`
    : sideText;
}

function PlaneControls({ document, plane }: { document: ProjectDocument; plane: Plane }): ReactElement {
  const { selectSide, openPlaneView } = usePlaneActions();
  return (
    <>
      <AppText variant="secondary">{usePlaneDescription(document, plane)}</AppText>
      <Button label="Plane view" icon={ICONS.addAtom} onPress={() => openPlaneView(plane.id)} />
      <FieldRow>
        <Button label="Select + side" variant="neutral" isCompact onPress={() => selectSide(plane, 1)} />
        <Button label="Select − side" variant="neutral" isCompact onPress={() => selectSide(plane, -1)} />
      </FieldRow>
    </>
  );
}

export function PlanePanel({ document, onClose, onCoverChange }: WorkspacePanelProps): ReactElement {
  const { atoms, planeIds } = useWorkspaceState((state) => state.selection);
  const { deleteSelection, setPanel, setSelection, setSelectionMode } = useWorkspaceActions();
  const { definePlaneFromSelection } = usePlaneActions();
  const { planes, lattice } = document.structure;
  // The plane stays chosen when selecting a side replaces the selection.
  const [chosenPlaneId, setChosenPlaneId] = useState(planeIds.at(-1));
  if (planeIds.length > 0 && planeIds.at(-1) !== chosenPlaneId) setChosenPlaneId(planeIds.at(-1));
  const plane = planes.find(({ id }) => id === chosenPlaneId) ?? planes.at(-1);

  function selectPlane(planeId: number): void {
    setSelectionMode('plane');
    setSelection({ ...EMPTY_SELECTION, planeIds: [planeId] });
  }

  const deleteButton = plane && (
    <IconButton
      label="Delete plane"
      icon={ICONS.delete}
      color="secondaryText"
      onPress={() => deleteSelection({ ...EMPTY_SELECTION, planeIds: [plane.id] })}
    />
  );
  return (
    <Panel title="Plane" headerAction={deleteButton} isModal={false} onClose={onClose} onCoverChange={onCoverChange}>
      {planes.length > 1 && (
        <ChipRow>
          {planes.map(({ id }, index) => (
            <Chip key={id} label={`Plane ${index + 1}`} isSelected={id === plane?.id} onPress={() => selectPlane(id)} />
          ))}
        </ChipRow>
      )}
      {plane ? (
        <PlaneControls document={document} plane={plane} />
      ) : (
        <AppText color="secondaryText">{`Tap three atoms to define a plane${lattice ? ', or cut a surface to get a slab with its top plane ready' : ''}. ${atoms.length}\u00a0of\u00a03 selected.`}</AppText>
      )}
      <FieldRow>
        <Button
          label="Define plane"
          variant={atoms.length === 3 ? 'primary' : 'tonal'}
          onPress={definePlaneFromSelection}
        />
        {lattice && <Button label="Cut surface" variant="tonal" onPress={() => setPanel('surface')} />}
      </FieldRow>
    </Panel>
  );
}
