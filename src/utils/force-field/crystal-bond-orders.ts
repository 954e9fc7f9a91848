/** A crystal derives its bonds from distances, all single. The force field needs their orders to type the atoms. */
import { readVector, scaleVector } from '../geometry/vector';
import { perceiveBondOrders } from '../molecule/bond-orders/perceive-bond-orders';
import { createMolecularGraph, type MolecularGraph } from '../molecule/topology/graph';
import type { BondVectors } from './bond-vectors';

/** Returns `graph` with perceived orders and charges. An atom with a multiple bond that the user set keeps its orders. */
export function perceiveCrystalBonding(graph: MolecularGraph, vectors: BondVectors): MolecularGraph {
  const symbols = graph.elements.map(({ symbol }) => symbol);
  const { orders, charges } = perceiveBondOrders(
    symbols,
    graph.bonds.map(({ indexA, indexB }, bond) => ({
      first: indexA,
      second: indexB,
      vector: scaleVector(readVector(vectors.directions, 2 * bond), vectors.lengths[bond]),
    })),
  );
  const editedAtoms = new Set(graph.bonds.flatMap(({ indexA, indexB, order }) => (order > 1 ? [indexA, indexB] : [])));
  return createMolecularGraph(
    symbols.map((element, atom) => ({ element, charge: charges[atom] })),
    graph.bonds.map((bond, index) =>
      editedAtoms.has(bond.indexA) || editedAtoms.has(bond.indexB) ? bond : { ...bond, order: orders[index] },
    ),
  );
}
