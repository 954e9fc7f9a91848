/**
 * Extended Hückel theory: HC = SCε in a valence basis of Slater functions, with Hᵢⱼ = K Sᵢⱼ (Hᵢᵢ + Hⱼⱼ) / 2,
 * K = 1.75 + Δ² − 0.75 Δ⁴ and Δ = (Hᵢᵢ − Hⱼⱼ) / (Hᵢᵢ + Hⱼⱼ). Energies are in eV.
 * Hoffmann, J. Chem. Phys. 39, 1397 (1963); weighted K: Ammeter et al., J. Am. Chem. Soc. 100, 3686 (1978).
 */
import { Matrix } from 'ml-matrix';

import { DomainError } from '../errors';
import { scaleVector } from '../geometry/vector';
import { getMainElement } from '../structure/structure';
import type { Structure } from '../structure/types';
import { countShellFunctions, type Shell } from './basis';
import { solveGeneralizedEigenproblem } from './generalized-eigenproblem';
import { findHuckelError, getTotalCharge, HUCKEL_PARAMETERS } from './huckel-parameters';
import { visitOverlaps } from './overlap';
import { createSlaterShell } from './slater';
import { ANGSTROMS_PER_BOHR } from './units';
import type { Wavefunction } from './wavefunction';

const WOLFSBERG_HELMHOLZ_CONSTANT = 1.75;
const DEGENERACY_TOLERANCE_EV = 1e-3;

export interface HuckelResult extends Wavefunction {
  readonly electronCount: number;
}

interface ValenceBasis {
  readonly shells: Shell[];
  /** Hᵢᵢ of each basis function. */
  readonly energies: number[];
}

function createValenceBasis({ sites }: Structure): ValenceBasis {
  const basis: ValenceBasis = { shells: [], energies: [] };
  for (const site of sites) {
    const { principalQuantumNumber, s, p } = HUCKEL_PARAMETERS[getMainElement(site)];
    const center = scaleVector(site.position, 1 / ANGSTROMS_PER_BOHR);
    (p ? [s, p] : [s]).forEach(({ energy, exponent }, angularMomentum) => {
      const shell = createSlaterShell(center, principalQuantumNumber, angularMomentum, exponent);
      basis.shells.push(shell);
      basis.energies.push(...new Array<number>(countShellFunctions(shell)).fill(energy));
    });
  }
  return basis;
}

function computeCoupling(firstEnergy: number, secondEnergy: number): number {
  const delta = (firstEnergy - secondEnergy) / (firstEnergy + secondEnergy);
  const weight = WOLFSBERG_HELMHOLZ_CONSTANT + delta ** 2 + (1 - WOLFSBERG_HELMHOLZ_CONSTANT) * delta ** 4;
  return (weight * (firstEnergy + secondEnergy)) / 2;
}

function buildMatrices({ shells, energies }: ValenceBasis): { hamiltonian: Matrix; overlap: Matrix } {
  const hamiltonian = Matrix.diag(energies);
  const overlap = Matrix.identity(energies.length);
  visitOverlaps(shells, (row, column, value) => {
    if (row === column) return;
    const element = value * computeCoupling(energies[row], energies[column]);
    overlap.set(row, column, value).set(column, row, value);
    hamiltonian.set(row, column, element).set(column, row, element);
  });
  return { hamiltonian, overlap };
}

function countElectrons(structure: Structure, orbitalCount: number): number {
  const charge = getTotalCharge(structure);
  const electronCount = structure.sites.reduce(
    (count, site) => count + HUCKEL_PARAMETERS[getMainElement(site)].valenceElectronCount,
    -charge,
  );
  if (electronCount > 0 && electronCount <= 2 * orbitalCount) return electronCount;
  const message = `charge ${charge} leaves ${electronCount} valence electrons for ${orbitalCount} orbitals`;
  throw new DomainError('huckel-invalid-charge', message, { charge });
}

/** Fills the levels from below. Degenerate orbitals share their electrons equally, as in the π* pair of O₂. */
function assignOccupations(energies: readonly number[], electronCount: number): number[] {
  const occupations: number[] = [];
  let remainingCount = electronCount;
  while (occupations.length < energies.length) {
    const start = occupations.length;
    let end = start + 1;
    while (end < energies.length && energies[end] - energies[start] < DEGENERACY_TOLERANCE_EV) end++;
    const assignedCount = Math.min(remainingCount, 2 * (end - start));
    occupations.push(...new Array<number>(end - start).fill(assignedCount / (end - start)));
    remainingCount -= assignedCount;
  }
  return occupations;
}

/** The orbitals are in order of increasing energy. */
export function calculateHuckelOrbitals(structure: Structure): HuckelResult {
  const error = findHuckelError(structure);
  if (error) throw error;
  const basis = createValenceBasis(structure);
  const electronCount = countElectrons(structure, basis.energies.length);
  const { hamiltonian, overlap } = buildMatrices(basis);
  const eigenpairs = solveGeneralizedEigenproblem(hamiltonian, overlap);
  if (!eigenpairs) throw new DomainError('huckel-overlapping-atoms', 'overlap matrix is singular: atoms coincide');
  const occupations = assignOccupations(eigenpairs.values, electronCount);
  const orbitals = eigenpairs.vectors.map((vector, index) => ({
    energyEv: eigenpairs.values[index],
    occupation: occupations[index],
    spin: 'alpha' as const,
    symmetry: '',
    coefficients: new Float32Array(vector),
  }));
  return { shells: basis.shells, orbitals, electronCount };
}
