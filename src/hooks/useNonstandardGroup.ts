import { useMemo, useState } from 'react';

import { MAX_BUILT_SITE_COUNT, type Crystal, type Structure } from '../utils/structure/types';
import { getSetting, P1_HALL_NUMBER, type SpaceGroupSetting } from '../utils/symmetry/space-groups';
import { useJobResult } from './useComputeJob';

/**
 * Returns the space group of a crystal that is stored as P1 only because no tabulated setting has its cell and origin,
 * as in the primitive cell of a centered lattice. Returns null after an edit that broke the group of `basis`.
 */
export function useNonstandardGroup(crystal: Crystal, basis: Structure | null): SpaceGroupSetting | null {
  const { lattice, sites } = crystal;
  const needsSearch = lattice.hallNumber === P1_HALL_NUMBER && sites.length > 0 && sites.length <= MAX_BUILT_SITE_COUNT;
  const input = useMemo(() => (needsSearch ? { crystal } : null), [needsSearch, crystal]);
  const { state } = useJobResult('findSymmetry', input);
  // The last result stays during a search, so that the fields do not move while a length is typed.
  const [hallNumber, setHallNumber] = useState(P1_HALL_NUMBER);
  if (state.status !== 'running') {
    const isNonstandard = state.status === 'done' && state.result.labeledLattice.hallNumber === P1_HALL_NUMBER;
    const nextHallNumber = isNonstandard ? state.result.hallNumber : P1_HALL_NUMBER;
    if (nextHallNumber !== hallNumber) setHallNumber(nextHallNumber);
  }
  const setting = getSetting(hallNumber);
  const basisHallNumber = basis?.lattice?.hallNumber ?? P1_HALL_NUMBER;
  const isBroken = basisHallNumber !== P1_HALL_NUMBER && getSetting(basisHallNumber).number !== setting.number;
  return hallNumber === P1_HALL_NUMBER || isBroken ? null : setting;
}
