import { useState, type ReactElement } from 'react';

import type { CellParameters } from '../../../src/utils/geometry/cell';
import { formatNumber } from '../../../src/utils/text/number-text';
import { AppText } from '../../common/AppText';
import { Button } from '../../common/Button';
import { FieldRow } from '../../common/FieldRow';
import { Panel } from '../../common/Panel';
import { PickerField } from '../../common/SelectField';
import { CellFields } from '../../lattice/CellFields';

interface AssignedCellProps {
  readonly cell: CellParameters | null;
  readonly onChange: (cell: CellParameters | null) => void;
}

const INITIAL_CELL: CellParameters = { a: 10, b: 10, c: 10, alpha: 90, beta: 90, gamma: 90 };

function CellPanel({ cell, onChange, onClose }: AssignedCellProps & { onClose: () => void }): ReactElement {
  const [draft, setDraft] = useState(cell ?? INITIAL_CELL);
  const [isValid, setIsValid] = useState(true);
  function applyCell(nextCell: CellParameters | null): void {
    onClose();
    onChange(nextCell);
  }
  const footer = (
    <FieldRow>
      <Button label="No cell" variant="neutral" onPress={() => applyCell(null)} />
      <Button label="Use this cell" isDisabled={!isValid} onPress={() => applyCell(draft)} />
    </FieldRow>
  );
  return (
    <Panel title="Simulation cell" footer={footer} onClose={onClose}>
      <AppText variant="secondary">
        This file has no cell. If the simulation was periodic, enter its cell, with a along x and b in the xy plane, so
        that distances and displacements cross the boundaries.
      </AppText>
      <CellFields
        cell={draft}
        constraints={{}}
        onChange={(nextCell) => {
          setIsValid(nextCell !== null);
          if (nextCell) setDraft(nextCell);
        }}
      />
    </Panel>
  );
}

/** Gives a cell to a trajectory whose file has none. */
export function AssignedCellField({ cell, onChange }: AssignedCellProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const lengths = cell && [cell.a, cell.b, cell.c].map((length) => formatNumber(length, 3));
  return (
    <>
      <PickerField
        label="Cell"
        valueText={lengths ? `${lengths.join(' × ')} Å` : 'None (not periodic)'}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <CellPanel cell={cell} onChange={onChange} onClose={() => setIsOpen(false)} />}
    </>
  );
}
