/**
 * Constitutional isomers with standard valences. Exchanging the ends of two bonds, where one may be a bond to hydrogen,
 * keeps every valence, and such exchanges connect all connected multigraphs with the same valences. A best-first search
 * over them is therefore complete when its queue runs empty, and has visited the isomers of lowest penalty when it is truncated.
 */
import { sumValues } from '../../numbers';
import { getStandardValence } from '../topology/valence';
import { computeCanonicalKey } from './canonical-key';
import type { Formula } from './formula-text';
import {
  changeBondOrder,
  countHydrogens,
  createIsomerGraph,
  listBonds,
  measurePathLengths,
  type IsomerAtom,
  type IsomerGraph,
} from './isomer-graph';
import { computeIsomerPenalty } from './isomer-penalty';

export interface IsomerSearch {
  /** Lowest penalty first. Kekulé structures of one molecule are separate graphs. */
  readonly graphs: readonly IsomerGraph[];
  readonly isComplete: boolean;
}

export const MAX_ISOMER_HEAVY_ATOM_COUNT = 30;
/** The search stops after graphs with this many atoms in total, which bounds its time at any molecule size. */
const MAX_VISITED_ATOM_COUNT = 150_000;
/** Stands for any implicit hydrogen where an atom index is expected. */
const HYDROGEN = -1;
/** The elements that carry an ion's charge, in order of preference. */
const ANION_CARRIERS = ['O', 'S', 'B', 'N', 'C'];
const CATION_CARRIERS = ['N', 'P', 'S', 'O', 'C'];

/** Returns null if an element has no standard valence or no atom can carry the charge. */
function listHeavyAtoms({ composition, charge }: Formula): IsomerAtom[] | null {
  const neutralCounts: Record<string, number> = { ...composition, H: 0 };
  const groups: [element: string, charge: number, count: number][] = [];
  let unassignedCharge = Math.abs(charge);
  for (const element of charge > 0 ? CATION_CARRIERS : ANION_CARRIERS) {
    const count = Math.min(unassignedCharge, neutralCounts[element] ?? 0);
    if (count === 0) continue;
    groups.push([element, Math.sign(charge), count]);
    neutralCounts[element] -= count;
    unassignedCharge -= count;
  }
  for (const [element, count] of Object.entries(neutralCounts).sort()) groups.push([element, 0, count]);

  const atoms: IsomerAtom[] = [];
  for (const [element, atomCharge, count] of groups) {
    const valence = getStandardValence(element, atomCharge);
    if (valence === null) return null;
    atoms.push(...new Array<IsomerAtom>(count).fill({ element, charge: atomCharge, valence }));
  }
  return unassignedCharge === 0 && atoms.length > 0 ? atoms : null;
}

/** A chain with the lowest valences at its ends, plus one bond for each ring or π bond, plus the monovalent atoms. */
function createFirstGraph(atoms: readonly IsomerAtom[], hydrogenCount: number): IsomerGraph | null {
  const freeValences = atoms.map(({ valence }) => valence);
  const bondCount = (sumValues(freeValences) - hydrogenCount) / 2;
  const unsaturation = bondCount - (atoms.length - 1);
  if (!Number.isInteger(unsaturation) || unsaturation < 0) return null;

  const orders = new Uint8Array(atoms.length ** 2);
  const addBond = (first: number, second: number): void => {
    changeBondOrder(orders, atoms.length, first, second, 1);
    freeValences[first]--;
    freeValences[second]--;
  };
  const sortByFreeValence = (indices: readonly number[]): number[] =>
    [...indices].sort((first, second) => freeValences[second] - freeValences[first]);

  const sortedAtoms = sortByFreeValence(atoms.map((_, index) => index));
  const backbone = sortedAtoms.filter((atom, index) => index === 0 || atoms[atom].valence > 1);
  const chain = backbone.length > 2 ? [...backbone.slice(-1), ...backbone.slice(0, -1)] : backbone;
  chain.slice(1).forEach((atom, index) => addBond(chain[index], atom));
  if (chain.length < 2 && unsaturation > 0) return null;
  for (let addedCount = 0; addedCount < unsaturation; addedCount++) {
    const [first, second] = sortByFreeValence(chain);
    addBond(first, second);
  }
  for (const atom of sortedAtoms.slice(backbone.length)) addBond(sortByFreeValence(chain)[0], atom);
  return freeValences.every((freeValence) => freeValence >= 0) && orders.every((order) => order <= 3)
    ? createIsomerGraph(atoms, orders)
    : null;
}

/** Every graph that one exchange makes from `graph`: a–b and c–d become a–c and b–d, where d may be hydrogen. */
function* generateExchanges(graph: IsomerGraph): Generator<IsomerGraph> {
  const { atoms } = graph;

  const bonds = listBonds(graph);
  const hydrogenBonds = atoms.flatMap((_, atom) => (countHydrogens(graph, atom) > 0 ? [[atom, HYDROGEN]] : []));
  for (const [bondIndex, bond] of bonds.entries()) {
    for (const [c, d] of [...hydrogenBonds, ...bonds.slice(bondIndex + 1)]) {
      for (const [a, b] of [bond, [bond[1], bond[0]]]) {
        if (a === c || b === d || b === c || a === d) continue;
        const orders = graph.orders.slice();
        changeBondOrder(orders, atoms.length, a, b, -1);
        changeBondOrder(orders, atoms.length, a, c, 1);
        if (d !== HYDROGEN) {
          changeBondOrder(orders, atoms.length, c, d, -1);
          changeBondOrder(orders, atoms.length, b, d, 1);
        }
        const exchanged = createIsomerGraph(atoms, orders);
        if (!measurePathLengths(exchanged, 0).includes(-1)) yield exchanged;
      }
    }
  }
}

/** `formula` has at most `MAX_ISOMER_HEAVY_ATOM_COUNT` atoms other than hydrogen. */
export function searchIsomers(formula: Formula): IsomerSearch {
  const atoms = listHeavyAtoms(formula);
  const firstGraph = atoms && createFirstGraph(atoms, formula.composition.H ?? 0);
  if (!firstGraph) return { graphs: [], isComplete: true };

  const keys = new Set([computeCanonicalKey(firstGraph)]);
  const isomers = [{ graph: firstGraph, penalty: computeIsomerPenalty(firstGraph) }];
  const compareDescending = (first: { penalty: number }, second: { penalty: number }): number =>
    second.penalty - first.penalty;
  const queue = [...isomers];
  let visitedAtomCount = 0;
  while (queue.length > 0 && visitedAtomCount < MAX_VISITED_ATOM_COUNT) {
    const [best] = queue.sort(compareDescending).splice(-1);
    for (const graph of generateExchanges(best.graph)) {
      visitedAtomCount += atoms.length;
      const key = computeCanonicalKey(graph);
      if (keys.has(key)) continue;
      keys.add(key);
      const isomer = { graph, penalty: computeIsomerPenalty(graph) };
      isomers.push(isomer);
      queue.push(isomer);
    }
  }
  const graphs = isomers.sort((first, second) => compareDescending(second, first)).map(({ graph }) => graph);
  return { graphs, isComplete: queue.length === 0 };
}
