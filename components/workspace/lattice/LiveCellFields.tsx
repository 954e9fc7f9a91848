import { useEffect, useState, type ReactElement } from 'react';

import { getErrorText } from '../../../src/data/error-text';
import { useWorkspaceActions } from '../../../src/hooks/useWorkspace';
import { computeCellParameters, type CellParameters } from '../../../src/utils/geometry/cell';
import { changeCell } from '../../../src/utils/structure/edits/change-lattice';
import { isCrystal } from '../../../src/utils/structure/structure';
import type { Lattice } from '../../../src/utils/structure/types';
import { CELL_PARAMETER_NAMES, getCellConstraints } from '../../../src/utils/symmetry/crystal-system';
import { getSetting } from '../../../src/utils/symmetry/space-groups';
import { Notice } from '../../common/Notice';
import { CellFields } from '../../lattice/CellFields';

/** Applies each keystroke. While the typed cell is invalid, the structure keeps the cell from before the typing. */
export function LiveCellFields({ lattice }: { lattice: Lattice }): ReactElement {
  const { commitTypedEdit, endTypedEdit } = useWorkspaceActions();
  const [typedCell, setTypedCell] = useState<CellParameters | null>(null);
  const [isRejected, setIsRejected] = useState(false);
  const [errorText, setErrorText] = useState<string | null>(null);
  useEffect(() => endTypedEdit, [endTypedEdit]);

  const cell = computeCellParameters(lattice.vectors);
  const constraints = getCellConstraints(cell, lattice.system, getSetting(lattice.hallNumber));
  // A field must keep what is typed in it when the structure returns to its earlier cell.
  const shownCell = { ...cell };
  for (const name of CELL_PARAMETER_NAMES) {
    if (isRejected && typedCell && !(name in constraints)) shownCell[name] = typedCell[name];
  }

  function typeCell(nextCell: CellParameters | null): void {
    if (nextCell) setTypedCell(nextCell);
    try {
      commitTypedEdit('Change lattice', (structure) =>
        nextCell && isCrystal(structure) ? changeCell(structure, nextCell) : {},
      );
      setIsRejected(nextCell === null);
      setErrorText(null);
    } catch (error) {
      setIsRejected(true);
      setErrorText(getErrorText(error));
    }
  }

  return (
    <>
      <CellFields cell={shownCell} constraints={constraints} onChange={typeCell} onCommit={endTypedEdit} />
      {errorText && <Notice tone="error" message={errorText} />}
    </>
  );
}
