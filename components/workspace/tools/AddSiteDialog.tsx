import { useMemo, useState, type ReactElement } from 'react';

import { getErrorText } from '../../../src/data/error-text';
import { useInvalidFields } from '../../../src/hooks/useInvalidFields';
import { useProjectActions } from '../../../src/hooks/useProject';
import { useWorkspaceActions, useWorkspaceState } from '../../../src/hooks/useWorkspace';
import { ZERO_VECTOR, type Vector3 } from '../../../src/utils/geometry/vector';
import { addSites, listSitePositions } from '../../../src/utils/structure/edits/add-sites';
import type { Structure } from '../../../src/utils/structure/types';
import { getSetting, P1_HALL_NUMBER } from '../../../src/utils/symmetry/space-groups';
import { formatCount } from '../../../src/utils/text/number-text';
import { AppText } from '../../common/AppText';
import { Button } from '../../common/Button';
import { Dialog } from '../../common/Dialog';
import { ElementField } from '../../common/ElementField';
import { Notice } from '../../common/Notice';
import { SwitchRow } from '../../common/SwitchRow';
import { CoordinateFields } from './CoordinateFields';

export function AddSiteDialog({ structure, onClose }: { structure: Structure; onClose: () => void }): ReactElement {
  const element = useWorkspaceState((state) => state.element);
  const recentElements = useWorkspaceState((state) => state.recentElements);
  const { setElement, getStructure } = useWorkspaceActions();
  const { commitEdit } = useProjectActions();
  const [position, setPosition] = useState(ZERO_VECTOR);
  const { hasInvalidField, markValid, markInvalid } = useInvalidFields();
  const [appliesGroup, setAppliesGroup] = useState(true);
  const [errorText, setErrorText] = useState<string | null>(null);
  const { lattice } = structure;
  const setting = lattice && lattice.hallNumber !== P1_HALL_NUMBER ? getSetting(lattice.hallNumber) : null;
  const orbit = useMemo(() => listSitePositions(structure, position, true), [structure, position]);
  const positions = appliesGroup ? orbit : listSitePositions(structure, position, false);
  const label = `Add ${formatCount(positions.length, lattice ? 'site' : 'atom')}`;

  function changePosition(nextPosition: Vector3, axis: number): void {
    setPosition(nextPosition);
    markValid(axis);
    setErrorText(null);
  }

  function submitForm(): void {
    try {
      commitEdit(label, addSites(getStructure(), element, positions));
      onClose();
    } catch (error) {
      setErrorText(getErrorText(error));
    }
  }

  return (
    <Dialog
      title="Add site"
      onClose={onClose}
      footer={<Button label={label} isDisabled={hasInvalidField} onPress={submitForm} />}
    >
      <ElementField symbol={element} recentSymbols={recentElements} onChange={setElement} />
      <CoordinateFields
        position={position}
        isFractional={lattice !== null}
        onChange={changePosition}
        onInvalid={markInvalid}
      />
      {lattice && <AppText variant="secondary">Fractional coordinates. You can type 1/3.</AppText>}
      {setting && (
        <SwitchRow
          label="Apply the space group"
          description={`Multiplicity ${orbit.length} in space group ${setting.number}`}
          isOn={appliesGroup}
          onChange={setAppliesGroup}
        />
      )}
      {errorText && <Notice tone="error" message={errorText} />}
    </Dialog>
  );
}
