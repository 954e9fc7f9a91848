/** The rules that PDB and mmCIF files share: one conformation, full occupancy, and Cartesian coordinates in a cell. */
import { DomainError, hasErrorCode } from '../../errors';
import { buildCellVectors, computeCellParameters, type CellParameters } from '../../geometry/cell';
import { invertMatrix, transposeMatrix } from '../../geometry/matrix';
import { ZERO_VECTOR, type Vector3 } from '../../geometry/vector';
import { createMolecule, createSite } from '../../structure/structure';
import type { Site } from '../../structure/types';
import { CELL_PARAMETER_NAMES } from '../../symmetry/crystal-system';
import { applyOperation, type SymmetryOperation } from '../../symmetry/operation';
import { buildCrystal } from '../crystal/build-crystal';
import type { DeclaredSymmetry } from '../crystal/resolve-operations';
import type { FileContent, ImportNotice } from '../types';

export interface CartesianAtom {
  readonly element: string;
  readonly label: string;
  readonly position: Vector3;
  readonly charge: number;
}

export interface CrystalFrame {
  readonly cell: CellParameters;
  readonly symmetry: DeclaredSymmetry;
  /** The file's own map from Cartesian to fractional coordinates. */
  readonly scale: SymmetryOperation | null;
}

/** A SCALE matrix has six decimals, which is three digits for a large cell. */
const SCALE_TOLERANCE = 1e-5;
const MAX_RELATIVE_CELL_DIFFERENCE = 0.01;

/** Keeps the first of each atom's alternative locations, and the first of a residue's alternative identities. */
export class ConformerFilter {
  skippedCount = 0;
  private readonly atomKeys = new Set<string>();
  private readonly namesByResidue = new Map<string, string>();

  isKept(location: string, residueKey: string, residueName: string, atomName: string): boolean {
    if (location === '') return true;
    const atomKey = `${residueKey} ${atomName}`;
    const firstName = this.namesByResidue.get(residueKey) ?? residueName;
    if (this.atomKeys.has(atomKey) || firstName !== residueName) {
      this.skippedCount++;
      return false;
    }
    this.atomKeys.add(atomKey);
    this.namesByResidue.set(residueKey, residueName);
    return true;
  }

  listNotices(): ImportNotice[] {
    return this.skippedCount > 0 ? [{ code: 'alternate-locations', details: { count: this.skippedCount } }] : [];
  }
}

/** NMR and cryo-EM entries have a 1 Å cube, and simulation programs write zeros. */
export function isPlaceholderCell({ a, b, c }: CellParameters): boolean {
  return a <= 1 && b <= 1 && c <= 1;
}

/** Uses the file's matrix only where it describes the same cell in another orientation or with another origin. */
function chooseFractionalization({ cell, scale }: CrystalFrame): SymmetryOperation {
  const standard = transposeMatrix(invertMatrix(buildCellVectors(cell)));
  if (!scale) return { rotation: standard, translation: ZERO_VECTOR };
  const standardValues = standard.flat();
  if (scale.rotation.flat().every((value, index) => Math.abs(value - standardValues[index]) < SCALE_TOLERANCE)) {
    return { rotation: standard, translation: scale.translation };
  }
  const scaleCell = computeCellParameters(transposeMatrix(invertMatrix(scale.rotation)));
  const isSameCell = CELL_PARAMETER_NAMES.every(
    (name) => Math.abs(scaleCell[name] / cell[name] - 1) < MAX_RELATIVE_CELL_DIFFERENCE,
  );
  return isSameCell ? scale : { rotation: standard, translation: ZERO_VECTOR };
}

function createAtomSites(atoms: readonly CartesianAtom[]): Site[] {
  return atoms.map(({ element, label, position, charge }, index) => ({
    ...createSite(index, element, position),
    label: label || null,
    charge,
  }));
}

/** Returns a crystal, or a molecule without bonds where `frame` is null. */
export function buildMacromolecule(atoms: readonly CartesianAtom[], frame: CrystalFrame | null): FileContent {
  if (!frame) return { structure: createMolecule(createAtomSites(atoms), []) };
  const fractionalization = chooseFractionalization(frame);
  const fileAtoms = atoms.map(({ element, label, position }) => ({
    element,
    label: label || null,
    occupancy: 1,
    position: applyOperation(fractionalization, position),
  }));
  try {
    return buildCrystal({ cell: frame.cell, symmetry: frame.symmetry, atoms: fileAtoms });
  } catch (error) {
    if (!hasErrorCode(error, 'file-too-many-sites')) throw error;
    throw new DomainError('file-cell-too-large', error.message, { ...error.details, unitAtomCount: atoms.length });
  }
}
