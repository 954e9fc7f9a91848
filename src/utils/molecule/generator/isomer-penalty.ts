/**
 * Orders isomers as a chemist would expect to meet them: strain, weak bonds between heteroatoms and unstable tautomers
 * cost, while benzene rings and carbonyl groups pay. The weights are a ranking heuristic, not energies.
 */
import { countHydrogens, getBondOrder, listBonds, measurePathLengths, type IsomerGraph } from './isomer-graph';

/** By ring size, for each ring bond. */
const RING_BOND_PENALTIES: Readonly<Record<number, number>> = { 3: 1.5, 4: 0.9, 5: 0.12, 6: 0.08 };
const LARGE_RING_BOND_PENALTY = 0.3;

interface ScoredBond {
  readonly atoms: readonly [number, number];
  readonly order: number;
  /** Of the smallest ring through the bond; 0 in a chain. */
  readonly ringSize: number;
}

function isHeteroatom({ atoms }: IsomerGraph, atom: number): boolean {
  return ['N', 'O', 'S', 'Se', 'F', 'Cl', 'Br', 'I'].includes(atoms[atom].element);
}

function scoreBond(graph: IsomerGraph, { atoms, order, ringSize }: ScoredBond): number {
  const elements = atoms.map((atom) => graph.atoms[atom].element);
  let penalty = ringSize === 0 ? 0 : (RING_BOND_PENALTIES[ringSize] ?? LARGE_RING_BOND_PENALTY);
  if (order === 3) penalty += ringSize > 0 ? 15 : elements.includes('N') ? 0 : 1.5;
  if (order === 2 && elements.every((element) => element === 'C')) penalty += 0.7;
  if (order === 2 && (ringSize === 3 || ringSize === 4)) penalty += 4;
  if (order === 2 && ringSize === 0 && elements.includes('N')) penalty += 2;
  if (order === 2 && elements.includes('C') && elements.includes('O')) penalty -= 1;
  if (atoms.every((atom) => isHeteroatom(graph, atom)))
    penalty += elements.includes('N') && !atoms.some((atom) => graph.atoms[atom].valence === 1) ? 4 : 7;
  return penalty;
}

/** The atoms of six-membered rings in which single and double bonds alternate. */
function findBenzenoidAtoms(graph: IsomerGraph): Set<number> {
  const benzenoidAtoms = new Set<number>();
  const extendPath = (path: number[]): void => {
    const last = path[path.length - 1];
    for (const next of graph.neighbors[last]) {
      if (getBondOrder(graph, last, next) !== 1 + (path.length % 2)) continue;
      if (path.length === 6 && next === path[0]) path.forEach((atom) => benzenoidAtoms.add(atom));
      else if (path.length < 6 && next > path[0] && !path.includes(next)) extendPath([...path, next]);
    }
  };
  graph.atoms.forEach((_, atom) => extendPath([atom]));
  return benzenoidAtoms;
}

function scoreAtom(graph: IsomerGraph, atom: number, bonds: readonly ScoredBond[]): number {
  const row = graph.neighbors[atom];
  const ringBondCount = bonds.filter(({ ringSize }) => ringSize > 0).length;
  const doublyBonded = row.filter((other) => getBondOrder(graph, atom, other) === 2);
  const heteroatoms = row.filter((other) => isHeteroatom(graph, other) && getBondOrder(graph, atom, other) === 1);
  const isProtic = heteroatoms.some((other) => countHydrogens(graph, other) > 0);
  const isCarbonyl = doublyBonded.some((other) => graph.atoms[other].element === 'O');

  let penalty = 0.1 * Math.max(0, row.length - 2) ** 2;
  if (doublyBonded.length === 2) penalty += ringBondCount > 0 ? 15 : 5;
  if (ringBondCount > 2) penalty += doublyBonded.length > 0 ? 3 : 1;
  if (isCarbonyl) return heteroatoms.length > 0 ? penalty - 1 : penalty;
  // Enols, enamines, ynols, hydrates and hemiacetals.
  const isUnstableTautomer = isProtic && (bonds.some(({ order }) => order > 1) || heteroatoms.length > 1);
  return isUnstableTautomer ? penalty + 4 : penalty;
}

/** Lower is more ordinary. */
export function computeIsomerPenalty(graph: IsomerGraph): number {
  const bonds = listBonds(graph).map(([first, second]): ScoredBond => ({
    atoms: [first, second],
    order: getBondOrder(graph, first, second),
    ringSize: measurePathLengths(graph, first, second)[second] + 1,
  }));
  const benzenoidAtoms = findBenzenoidAtoms(graph);
  let penalty = bonds.reduce((sum, bond) => sum + scoreBond(graph, bond), 0);
  graph.atoms.forEach(({ element }, atom) => {
    const atomBonds = bonds.filter(({ atoms }) => atoms.includes(atom));
    penalty += benzenoidAtoms.has(atom) ? -1.2 : scoreAtom(graph, atom, atomBonds);
    // Alcohols and amines come before their ethers and secondary amines.
    if (element !== 'C' && atomBonds.length > 1) penalty += 0.5;
  });
  return penalty;
}
