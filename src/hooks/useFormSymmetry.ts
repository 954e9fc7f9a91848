import { useEffect, useMemo } from 'react';

import { multiplyMatrices, type Matrix3 } from '../utils/geometry/matrix';
import type { DisplaySettings } from '../utils/scene/display-settings';
import { regenerateBasis } from '../utils/structure/edits/supercell';
import { isCrystal } from '../utils/structure/structure';
import type { Crystal, Lattice, Structure } from '../utils/structure/types';
import { getSetting, P1_HALL_NUMBER } from '../utils/symmetry/space-groups';
import type { SymmetryDataset } from '../utils/symmetry/symmetry-dataset';
import { useJobResult, type JobResult } from './useComputeJob';
import { useProjectActions } from './useProject';

/** A doped or carved crystal has the forms of the crystal that it was made from. */
function chooseHostCrystal(crystal: Crystal, basis: Structure | null): Crystal {
  const hasBasis = basis !== null && isCrystal(basis) && basis.sites.length > 0;
  return hasBasis && crystal.lattice.hallNumber === P1_HALL_NUMBER ? regenerateBasis(crystal, basis) : crystal;
}

/** A crystal that is labeled with another setting of its group, such as Pbnm, keeps that setting's indices. */
function chooseFormSetting(lattice: Lattice, symmetry: SymmetryDataset): { hallNumber: number; matrix: Matrix3 } {
  const { spaceGroupNumber, conventionalMatrix, indexMatrix } = symmetry;
  const keepsSetting =
    getSetting(lattice.hallNumber).number === spaceGroupNumber && indexMatrix.join() !== conventionalMatrix.join();
  return {
    hallNumber: keepsSetting ? lattice.hallNumber : symmetry.hallNumber,
    matrix: multiplyMatrices(keepsSetting ? indexMatrix : conventionalMatrix, lattice.supercellMatrix),
  };
}

/**
 * Keeps the stored symmetry of the crystal forms current, so that their indices refer to the conventional cell. Once
 * the user has edited the forms it stays as it is, since their indices would change meaning.
 */
export function useFormSymmetry(
  crystal: Crystal,
  basis: Structure | null,
  { forms, formSymmetry }: DisplaySettings,
): JobResult<'findSymmetry'> {
  const { updateDisplay } = useProjectActions();
  const needsSearch = forms === null && crystal.sites.length > 0;
  const input = useMemo(
    () => (needsSearch ? { crystal: chooseHostCrystal(crystal, basis) } : null),
    [needsSearch, crystal, basis],
  );
  const job = useJobResult('findSymmetry', input);
  const { state } = job;

  useEffect(() => {
    if (state.status !== 'done' || !input) return;
    const { hallNumber, matrix } = chooseFormSetting(input.crystal.lattice, state.result);
    if (hallNumber === formSymmetry?.hallNumber && matrix.join() === formSymmetry.matrix.join()) return;
    updateDisplay({ formSymmetry: { hallNumber, matrix } });
  }, [state, input, formSymmetry, updateDisplay]);
  return job;
}
