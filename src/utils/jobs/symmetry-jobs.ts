import { changeSpaceGroup } from '../structure/edits/change-lattice';
import type { StructurePatch } from '../structure/patch';
import type { Crystal, Lattice } from '../structure/types';
import { findSymmetry } from '../symmetry/find-symmetry';
import { labelLattice } from '../symmetry/setting-fit';
import { buildConventionalCell, buildPrimitiveCell } from '../symmetry/standard-cells';
import type { StandardCellKind, SymmetryDataset } from '../symmetry/symmetry-dataset';

interface SymmetryInput {
  readonly crystal: Crystal;
  /** 0.01 Å by default. */
  readonly toleranceAngstrom?: number;
}

export interface SymmetryResult extends SymmetryDataset {
  /** The given lattice with the label that holds for the sites as they are. */
  readonly labeledLattice: Lattice;
}

function runSymmetrySearch({ crystal, toleranceAngstrom }: SymmetryInput): SymmetryResult {
  const dataset = findSymmetry(crystal, toleranceAngstrom);
  return { ...dataset, labeledLattice: labelLattice(crystal, dataset.spaceGroupNumber) };
}

function convertCell({ crystal, toleranceAngstrom, kind }: SymmetryInput & { kind: StandardCellKind }): Crystal {
  const buildCell = kind === 'primitive' ? buildPrimitiveCell : buildConventionalCell;
  return buildCell(crystal, findSymmetry(crystal, toleranceAngstrom));
}

function applySpaceGroup({ crystal, hallNumber }: { crystal: Crystal; hallNumber: number }): StructurePatch {
  return changeSpaceGroup(crystal, hallNumber);
}

export const SYMMETRY_JOBS = { findSymmetry: runSymmetrySearch, convertCell, applySpaceGroup };
