import { useState, type ReactElement } from 'react';

import { computeCellVolume, isCellDegenerate, type CellParameters } from '../../src/utils/geometry/cell';
import { getCellLimits } from '../../src/utils/geometry/cell-limits';
import { computeDensity } from '../../src/utils/structure/composition';
import type { Crystal } from '../../src/utils/structure/types';
import {
  applyConstraints,
  CELL_PARAMETER_NAMES,
  type CellConstraints,
  type CellParameterName,
} from '../../src/utils/symmetry/crystal-system';
import { FieldRow } from '../common/FieldRow';
import { Notice } from '../common/Notice';
import { NumberField } from '../common/NumberField';
import { showToast } from '../common/toast';

const LABELS: Record<CellParameterName, string> = {
  a: 'a (Å)',
  b: 'b (Å)',
  c: 'c (Å)',
  alpha: 'α (°)',
  beta: 'β (°)',
  gamma: 'γ (°)',
};
const DEGENERATE_MESSAGE = 'Cell is degenerate';

interface CellFieldsProps {
  readonly cell: CellParameters;
  readonly constraints: CellConstraints;
  /** Called for each keystroke with the constrained cell, or with null while a field is invalid or the cell degenerate. */
  readonly onChange: (cell: CellParameters | null) => void;
  /** Called when a field loses focus. */
  readonly onCommit?: () => void;
}

interface TypedState {
  /** Values that have not reached the caller, because the cell is degenerate or another field is invalid. */
  readonly pendingCell: CellParameters | null;
  readonly invalidNames: readonly CellParameterName[];
}

/** The six cell parameters. Change the `key` to discard what was typed, as after an undo or a change of group. */
export function CellFields({ cell, constraints, onChange, onCommit }: CellFieldsProps): ReactElement {
  const [initialCell] = useState(cell);
  const [typed, setTyped] = useState<TypedState>({ pendingCell: null, invalidNames: [] });
  const shownCell = typed.pendingCell ?? cell;

  function handleChange(name: CellParameterName, value: number): void {
    const nextCell = applyConstraints({ ...shownCell, [name]: value }, constraints);
    const invalidNames = typed.invalidNames.filter((other) => other !== name);
    const isDegenerate = isCellDegenerate(nextCell);
    const isAccepted = !isDegenerate && invalidNames.length === 0;
    setTyped({ pendingCell: isAccepted ? null : nextCell, invalidNames });
    onChange(isAccepted ? nextCell : null);
  }

  function handleInvalid(name: CellParameterName): void {
    setTyped({ ...typed, invalidNames: [...typed.invalidNames, name] });
    onChange(null);
  }

  function handleBlur(): void {
    if (isCellDegenerate(shownCell)) showToast(DEGENERATE_MESSAGE, 'error');
    onCommit?.();
  }

  const fields = CELL_PARAMETER_NAMES.map((name) => (
    <NumberField
      key={name}
      label={LABELS[name]}
      value={shownCell[name]}
      isLocked={name in constraints}
      {...getCellLimits(name, initialCell[name])}
      onChange={(value) => handleChange(name, value)}
      onInvalid={() => handleInvalid(name)}
      onBlur={handleBlur}
    />
  ));
  return (
    <>
      <FieldRow>{fields.slice(0, 3)}</FieldRow>
      <FieldRow>{fields.slice(3)}</FieldRow>
      {isCellDegenerate(shownCell) && (
        <Notice tone="error" message={`${DEGENERATE_MESSAGE}: these three angles enclose no volume.`} />
      )}
    </>
  );
}

/** Returns text such as "66.43 Å³ · 2.70 g/cm³". */
export function describeVolumeAndDensity(crystal: Crystal): string {
  const volume = `${computeCellVolume(crystal.lattice.vectors).toFixed(2)} Å³`;
  return crystal.sites.length === 0 ? volume : `${volume} · ${computeDensity(crystal).toFixed(2)} g/cm³`;
}
