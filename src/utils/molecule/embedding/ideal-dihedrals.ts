/** The dihedral angles that distance geometry aims for: stated double bonds, flat π rings, chairs and extended chains. */
import { findMinimumBy } from '../../numbers';
import {
  getBondIndex,
  getEdgeOrder,
  getSourceAtom,
  listForwardEdges,
  removeTerminalBonds,
  reverseEdge,
  type MolecularGraph,
} from '../topology/graph';
import { isCoordinationCenter } from '../topology/coordination-shapes';
import { AROMATIC_BOND_ORDER, SP2, SP3, type Topology } from '../topology/hybridization';
import { findSmallestRing } from '../topology/rings';
import { canFormChair } from './chairs';
import type { DoubleBondConstraint } from './types';

/** For the chain i–j–k–l, with the edges j→i, j→k and k→l. */
export interface DihedralTarget {
  readonly firstEdge: number;
  readonly axisEdge: number;
  readonly lastEdge: number;
  readonly degrees: number;
  readonly weight: number;
}

/** The substituent edges at the two ends of a bond. */
interface Axis {
  readonly axisEdge: number;
  readonly firstEdges: readonly number[];
  readonly lastEdges: readonly number[];
}

const RIGID_WEIGHT = 1;
const PLANAR_WEIGHT = 0.5;
const CHAIR_WEIGHT = 1;
const PREFERENCE_WEIGHT = 0.1;
const CHAIR_DEGREES = 60;
/** Larger rings can hold trans double bonds and anti single bonds. */
const MAX_SMALL_RING_SIZE = 8;
/** The inner ring of a porphyrin. */
const MAX_AROMATIC_RING_SIZE = 16;
const BRANCH_DEPTH = 4;

/** Counts the heavy atoms within a few bonds beyond `edge`; a ring atom counts once for each path to it. */
function countBranchAtoms(graph: MolecularGraph, edge: number, depth = BRANCH_DEPTH): number {
  const atom = graph.targets[edge];
  if (graph.elements[atom].symbol === 'H') return 0;
  if (depth === 1) return 1;
  return graph.edges[atom].reduce(
    (sum, next) => (next === reverseEdge(edge) ? sum : sum + countBranchAtoms(graph, next, depth - 1)),
    1,
  );
}

function findLargestBranch(graph: MolecularGraph, edges: readonly number[]): number {
  return findMinimumBy(edges, (edge) => -countBranchAtoms(graph, edge));
}

/** Returns all dihedrals about a flat bond, given that of one pair of substituents. */
function listPlanarTargets(axis: Axis, first: number, last: number, isCis: boolean, weight: number): DihedralTarget[] {
  return axis.firstEdges.flatMap((firstEdge) =>
    axis.lastEdges.map((lastEdge) => {
      const isLikeReference = (firstEdge === first) === (lastEdge === last);
      return { firstEdge, axisEdge: axis.axisEdge, lastEdge, degrees: isLikeReference === isCis ? 0 : 180, weight };
    }),
  );
}

/** The ring is gauche about the bond, and the largest substituent at each end prefers to be equatorial. */
function listChairTargets(graph: MolecularGraph, axis: Axis, first: number, last: number): DihedralTarget[] {
  const { axisEdge } = axis;
  const targets = [{ firstEdge: first, axisEdge, lastEdge: last, degrees: CHAIR_DEGREES, weight: CHAIR_WEIGHT }];
  const findSubstituent = (edges: readonly number[], ringEdge: number): number[] => {
    const heavyEdges = edges.filter((edge) => edge !== ringEdge && countBranchAtoms(graph, edge, 1) > 0);
    return heavyEdges.length === 1 ? heavyEdges : [];
  };
  for (const firstEdge of findSubstituent(axis.firstEdges, first)) {
    targets.push({ firstEdge, axisEdge, lastEdge: last, degrees: 180, weight: PREFERENCE_WEIGHT });
  }
  for (const lastEdge of findSubstituent(axis.lastEdges, last)) {
    targets.push({ firstEdge: first, axisEdge, lastEdge, degrees: 180, weight: PREFERENCE_WEIGHT });
  }
  return targets;
}

/** Amides, esters and acids are Z: the carbonyl oxygen is cis to the larger group. Other chains are anti. */
function listChainTargets({ covalentGraph: graph, domainCounts }: Topology, axis: Axis): DihedralTarget[] {
  const { axisEdge, firstEdges, lastEdges } = axis;
  const [j, k] = [getSourceAtom(graph, axisEdge), graph.targets[axisEdge]];
  const [first, last] = [findLargestBranch(graph, firstEdges), findLargestBranch(graph, lastEdges)];
  if (domainCounts[j] === SP3 && domainCounts[k] === SP3) {
    return [{ firstEdge: first, axisEdge, lastEdge: last, degrees: 180, weight: PREFERENCE_WEIGHT }];
  }
  if (domainCounts[j] !== SP2 || domainCounts[k] !== SP2) return [];
  const findCarbonylEdge = (edges: readonly number[], otherEnd: number): number | undefined =>
    ['N', 'O'].includes(graph.elements[otherEnd].symbol)
      ? edges.find((edge) => getEdgeOrder(graph, edge) === 2 && graph.edges[graph.targets[edge]].length === 1)
      : undefined;
  const [firstCarbonyl, lastCarbonyl] = [findCarbonylEdge(firstEdges, k), findCarbonylEdge(lastEdges, j)];
  const isAcyl = firstCarbonyl !== undefined || lastCarbonyl !== undefined;
  const weight = isAcyl || getEdgeOrder(graph, axisEdge) === 2 ? PLANAR_WEIGHT : PREFERENCE_WEIGHT;
  return listPlanarTargets(axis, firstCarbonyl ?? first, lastCarbonyl ?? last, isAcyl, weight);
}

export function listDihedralTargets(
  topology: Topology,
  doubleBonds: readonly DoubleBondConstraint[],
): DihedralTarget[] {
  const { covalentGraph: graph, domainCounts, bondOrders } = topology;
  const innerGraph = removeTerminalBonds(graph);

  function listAxisTargets(axisEdge: number): DihedralTarget[] {
    const [j, k] = [getSourceAtom(graph, axisEdge), graph.targets[axisEdge]];
    if ([j, k].some((atom) => isCoordinationCenter(topology, atom))) return [];
    const firstEdges = graph.edges[j].filter((edge) => edge !== axisEdge);
    const lastEdges = graph.edges[k].filter((edge) => edge !== reverseEdge(axisEdge));
    const axis = { axisEdge, firstEdges, lastEdges };

    const statedBond = doubleBonds.find(({ atoms }) => atoms[1] === j && atoms[2] === k);
    if (statedBond) {
      const [first] = firstEdges.filter((edge) => graph.targets[edge] === statedBond.atoms[0]);
      const [last] = lastEdges.filter((edge) => graph.targets[edge] === statedBond.atoms[3]);
      return listPlanarTargets(axis, first, last, statedBond.isCis, RIGID_WEIGHT);
    }
    const isAromatic = bondOrders[getBondIndex(axisEdge)] === AROMATIC_BOND_ORDER;
    const ring = findSmallestRing(innerGraph, axisEdge, isAromatic ? MAX_AROMATIC_RING_SIZE : MAX_SMALL_RING_SIZE);
    if (!ring) return listChainTargets(topology, axis);
    const [first, last] = [reverseEdge(ring[ring.length - 1]), ring[1]];
    if (canFormChair(topology, ring)) return listChairTargets(graph, axis, first, last);
    const isFlat = ring.length > 3 && domainCounts[j] === SP2 && domainCounts[k] === SP2;
    return isFlat ? listPlanarTargets(axis, first, last, true, PLANAR_WEIGHT) : [];
  }

  return listForwardEdges(innerGraph).flatMap(listAxisTargets);
}
