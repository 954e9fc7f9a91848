/** Reads the atoms, bonds and stereo parities of an OpenChemLib molecule, and makes its hydrogens explicit. */
import { Molecule } from 'openchemlib';

import { DomainError } from '../../errors';
import { ZERO_VECTOR } from '../../geometry/vector';
import { clampValue } from '../../numbers';
import { ELEMENTS } from '../../tables/elements';
import {
  createMolecularGraph,
  getEdgeOrder,
  listNeighbors,
  type GraphAtom,
  type GraphBond,
  type MolecularGraph,
} from '../topology/graph';
import { listCornerConstraints } from './coordination';
import { listMetalloceneBonds } from './metallocenes';
import { assertEmbeddableSize } from './size-limit';
import type { ChiralConstraint, CoordinationConstraint, DoubleBondConstraint, MoleculeSpecification } from './types';

const MIN_TETRAHEDRON_VOLUME = 5.5;
/** For a sulfoxide or phosphine, whose center stands in for the lone pair. */
const MIN_PYRAMID_VOLUME = 1.5;

function readAtom(molecule: Molecule, atom: number): GraphAtom {
  const element = ELEMENTS[molecule.getAtomicNo(atom) - 1];
  if (element) return { element: element.symbol, charge: molecule.getAtomCharge(atom) };
  const symbol = molecule.getAtomLabel(atom);
  throw new DomainError('unknown-element', `atom ${atom} has the unknown element symbol "${symbol}"`, { symbol });
}

/** OpenChemLib's parities refer to neighbors in the order of their indices; added hydrogens come last. */
function listSortedNeighbors(graph: MolecularGraph, atom: number, excludedAtom = -1): number[] {
  return listNeighbors(graph, atom)
    .filter((neighbor) => neighbor !== excludedAtom)
    .sort((first, second) => first - second);
}

/** Returns the four atoms whose volume is positive at parity 2, or null if the atom cannot be a stereocenter. */
function listChiralAtoms(graph: MolecularGraph, atom: number): number[] | null {
  const neighbors = listSortedNeighbors(graph, atom);
  if (neighbors.length === 4) return neighbors;
  if (neighbors.length === 3) return [...neighbors, atom];
  const isAllene = neighbors.length === 2 && graph.edges[atom].every((edge) => getEdgeOrder(graph, edge) === 2);
  const substituents = neighbors.flatMap((end) => listSortedNeighbors(graph, end, atom));
  return isAllene && substituents.length === 4 ? substituents : null;
}

function readChiralConstraint(molecule: Molecule, graph: MolecularGraph, atom: number): ChiralConstraint[] {
  const parity = molecule.getAtomParity(atom);
  const atoms =
    parity === Molecule.cAtomParity1 || parity === Molecule.cAtomParity2 ? listChiralAtoms(graph, atom) : null;
  if (!atoms) return [];
  const [a, b, c, d] = atoms;
  const minVolume = d === atom ? MIN_PYRAMID_VOLUME : MIN_TETRAHEDRON_VOLUME;
  const center = graph.edges[atom].length === 4 ? atom : undefined;
  return [{ atoms: parity === Molecule.cAtomParity1 ? [a, b, c, d] : [b, a, c, d], minVolume, center }];
}

function readDoubleBondConstraint(molecule: Molecule, graph: MolecularGraph, bond: number): DoubleBondConstraint[] {
  const parity = molecule.getBondParity(bond);
  const { indexA, indexB, order } = graph.bonds[bond];
  if (order !== 2 || (parity !== Molecule.cBondParityEor1 && parity !== Molecule.cBondParityZor2)) return [];
  const [first] = listSortedNeighbors(graph, indexA, indexB);
  const [last] = listSortedNeighbors(graph, indexB, indexA);
  if (first === undefined || last === undefined) return [];
  return [{ atoms: [first, indexA, indexB, last], isCis: parity === Molecule.cBondParityZor2 }];
}

/** `molecule` must have valid parities. Its atoms keep their order, and its implicit hydrogens follow them. */
export function readSpecification(
  molecule: Molecule,
  coordinationConstraints: readonly CoordinationConstraint[],
): MoleculeSpecification {
  const writtenAtoms = Array.from({ length: molecule.getAllAtoms() }, (_, atom) => atom);
  const writtenBonds = Array.from({ length: molecule.getAllBonds() }, (_, bond) => bond);
  const atoms = writtenAtoms.map((atom) => readAtom(molecule, atom));
  const bonds = writtenBonds.map((bond): GraphBond => ({
    indexA: molecule.getBondAtom(0, bond),
    indexB: molecule.getBondAtom(1, bond),
    imageOffset: ZERO_VECTOR,
    // A structure stores dative bonds (order 0) as single and quadruple bonds as triple.
    order: clampValue(molecule.getBondOrder(bond), 1, 3),
  }));
  for (const atom of writtenAtoms) {
    for (let count = molecule.getImplicitHydrogens(atom); count > 0; count--) {
      bonds.push({ indexA: atom, indexB: atoms.length, imageOffset: ZERO_VECTOR, order: 1 });
      atoms.push({ element: 'H', charge: 0 });
    }
  }
  assertEmbeddableSize(atoms.length);

  const graph = createMolecularGraph(atoms, bonds);
  return {
    atoms,
    bonds: [...bonds, ...listMetalloceneBonds(graph)],
    chiralConstraints: [
      ...writtenAtoms.flatMap((atom) => readChiralConstraint(molecule, graph, atom)),
      ...coordinationConstraints.flatMap(listCornerConstraints),
    ],
    doubleBondConstraints: writtenBonds.flatMap((bond) => readDoubleBondConstraint(molecule, graph, bond)),
    coordinationConstraints,
  };
}
