/**
 * A freshly cut surface has atoms with so few bonds that they look like adsorbates, such as the lead of PbS(111). They
 * differ in that they lie exactly where the lattice has them.
 */
import { computeDistance, readVector } from '../geometry/vector';
import { getBondIndex, type MolecularGraph } from '../molecule/topology/graph';
import type { BondVectors } from './bond-vectors';

/** Above the rounding of a file's coordinates, and far below the error of placing an atom by hand. */
const LENGTH_TOLERANCE_ANGSTROM = 0.002;
const DIRECTION_TOLERANCE = 0.001;

/** Adds to `memberFlags` each atom whose bond to a member repeats a bond between two members, as a vector. */
export function addUnrelaxedSurfaceAtoms(graph: MolecularGraph, vectors: BondVectors, memberFlags: boolean[]): void {
  const { edges, elements, targets } = graph;
  const listMemberEdges = (atom: number): number[] => edges[atom].filter((edge) => memberFlags[targets[edge]]);
  const areEdgesEqual = (first: number, second: number): boolean =>
    Math.abs(vectors.lengths[getBondIndex(first)] - vectors.lengths[getBondIndex(second)]) <
      LENGTH_TOLERANCE_ANGSTROM &&
    elements[targets[first]] === elements[targets[second]] &&
    computeDistance(readVector(vectors.directions, first), readVector(vectors.directions, second)) <
      DIRECTION_TOLERANCE;

  const atoms = [...edges.keys()];
  const freeAtoms = atoms.filter((atom) => !memberFlags[atom]);
  const latticeEdgesByElement = new Map(
    [...new Set(freeAtoms.map((atom) => elements[atom]))].map((element) => [
      element,
      atoms.filter((atom) => memberFlags[atom] && elements[atom] === element).flatMap(listMemberEdges),
    ]),
  );
  function continuesLattice(atom: number): boolean {
    const latticeEdges = latticeEdgesByElement.get(elements[atom]) ?? [];
    return listMemberEdges(atom).some((edge) => latticeEdges.some((other) => areEdgesEqual(edge, other)));
  }

  let addedAtoms: number[];
  do {
    addedAtoms = freeAtoms.filter((atom) => !memberFlags[atom] && continuesLattice(atom));
    for (const atom of addedAtoms) memberFlags[atom] = true;
  } while (addedAtoms.length > 0);
}
