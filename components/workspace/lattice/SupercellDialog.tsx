import { useState, type ReactElement } from 'react';

import { getErrorText } from '../../../src/data/error-text';
import { useInvalidFields } from '../../../src/hooks/useInvalidFields';
import { useProjectActions } from '../../../src/hooks/useProject';
import { useWorkspaceActions } from '../../../src/hooks/useWorkspace';
import { AXES, mapVector, type Vector3 } from '../../../src/utils/geometry/vector';
import {
  countSupercellSites,
  expandToSupercell,
  findSupercellSizeError,
  MAX_REPEAT_COUNT,
  regenerateBasis,
} from '../../../src/utils/structure/edits/supercell';
import { EMPTY_SELECTION } from '../../../src/utils/structure/selection';
import { isCrystal } from '../../../src/utils/structure/structure';
import type { Crystal, Structure } from '../../../src/utils/structure/types';
import { formatCount } from '../../../src/utils/text/number-text';
import { AppText } from '../../common/AppText';
import { Button } from '../../common/Button';
import { Dialog } from '../../common/Dialog';
import { FieldRow } from '../../common/FieldRow';
import { Notice } from '../../common/Notice';
import { NumberField } from '../../common/NumberField';
import { SwitchRow } from '../../common/SwitchRow';

const DEFAULT_REPEATS: Vector3 = [2, 2, 2];

interface SupercellDialogProps {
  readonly crystal: Crystal;
  readonly basis: Structure | null;
  readonly onClose: () => void;
}

export function SupercellDialog({ crystal, basis, onClose }: SupercellDialogProps): ReactElement {
  const { commitEdit } = useProjectActions();
  const { getStructure, setSelection } = useWorkspaceActions();
  const [typedRepeats, setTypedRepeats] = useState(DEFAULT_REPEATS);
  const { hasInvalidField, markValid, markInvalid } = useInvalidFields();
  const [keepsEdits, setKeepsEdits] = useState(true);

  const originalCell = basis && isCrystal(basis) ? regenerateBasis(crystal, basis) : null;
  const source = keepsEdits ? crystal : (originalCell ?? crystal);
  const { periodicity } = source.lattice;
  const repeats = mapVector(typedRepeats, (count, axis) => (periodicity[axis] ? count : 1));
  const siteCount = countSupercellSites(source.sites.length, repeats);
  const sizeError = findSupercellSizeError(siteCount);
  const isValid = !hasInvalidField;

  function changeRepeat(axis: number, count: number): void {
    setTypedRepeats(mapVector(typedRepeats, (oldCount, index) => (index === axis ? count : oldCount)));
    markValid(axis);
  }

  function submitForm(): void {
    onClose();
    // The second press of a double tap arrives before the dialog has gone.
    if (getStructure() !== crystal) return;
    setSelection(EMPTY_SELECTION);
    commitEdit(`Supercell ${repeats.join('×')}`, expandToSupercell(crystal, source, repeats));
  }

  const footer = <Button label="Make supercell" isDisabled={!isValid || sizeError !== null} onPress={submitForm} />;
  return (
    <Dialog title="Supercell" onClose={onClose} footer={footer}>
      <FieldRow>
        {AXES.map((axis) => (
          <NumberField
            key={axis}
            label={`n${'xyz'[axis]}`}
            value={repeats[axis]}
            isInteger
            minimum={1}
            maximum={MAX_REPEAT_COUNT}
            isLocked={!periodicity[axis]}
            onChange={(count) => changeRepeat(axis, count)}
            onInvalid={() => markInvalid(axis)}
          />
        ))}
      </FieldRow>
      <SwitchRow
        label="Keep edits"
        description={keepsEdits ? 'Repeats the cell as it is now' : 'Repeats the cell as it was first created'}
        isOn={keepsEdits}
        isDisabled={originalCell === null}
        onChange={setKeepsEdits}
      />
      {isValid && sizeError && <Notice tone="error" message={getErrorText(sizeError)} />}
      {isValid && !sizeError && (
        <AppText variant="strong" role="status">
          {`${formatCount(source.sites.length, 'site')} × ${repeats.join(' × ')} = ${formatCount(siteCount, 'site')}`}
        </AppText>
      )}
    </Dialog>
  );
}
