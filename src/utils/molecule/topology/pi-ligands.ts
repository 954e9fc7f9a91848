/** Ligands that bind a metal through several adjacent atoms, as the rings of ferrocene do. */
import { filterBonds, findComponents, getBondIndex } from './graph';
import type { Topology } from './hybridization';

/** Returns an ID for each atom; the adjacent atoms of one π ligand share theirs. */
export function groupHapticAtoms({ graph, hapticFlags }: Topology): number[] {
  const isHaptic = (atom: number): boolean =>
    !graph.elements[atom].isMetal && graph.edges[atom].some((edge) => hapticFlags[getBondIndex(edge)]);
  const groupIds = graph.edges.map((_, atom) => atom);
  if (!hapticFlags.includes(true)) return groupIds;
  const ligandGraph = filterBonds(graph, (bond) => isHaptic(bond.indexA) && isHaptic(bond.indexB));
  for (const { atoms } of findComponents(ligandGraph)) {
    for (const atom of atoms) groupIds[atom] = atoms[0];
  }
  return groupIds;
}

/** Whether two edges from one metal atom lead to the same π ligand. `groupIds` is from `groupHapticAtoms`. */
export function isSamePiLigand(
  { graph, hapticFlags }: Topology,
  groupIds: readonly number[],
  firstEdge: number,
  secondEdge: number,
): boolean {
  return (
    hapticFlags[getBondIndex(firstEdge)] && groupIds[graph.targets[firstEdge]] === groupIds[graph.targets[secondEdge]]
  );
}
