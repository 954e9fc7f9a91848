/**
 * Orders isomers as a chemist would expect to meet them: strain, weak bonds between heteroatoms and unstable tautomers
 * raise the penalty, and benzene rings and carbonyl groups lower it. The weights are a ranking heuristic, not energies.
 */
import { countHydrogens, getBondOrder, listBonds, measurePathLengths, type IsomerGraph } from './isomer-graph';

/** By ring size, for each ring bond. */
const RING_BOND_PENALTIES: Readonly<Record<number, number>> = { 3: 1.5, 4: 0.9, 5: 0.12, 6: 0.08 };
const BOND_PENALTIES = {
  largeRing: 0.3,
  cyclicTriple: 15,
  alkyne: 1.5,
  alkene: 0.7,
  smallRingDouble: 4,
  acyclicNitrogenDouble: 2,
  carbonyl: -1,
  nitrogenHeteroatom: 4,
  otherHeteroatomPair: 7,
};
const ATOM_PENALTIES = {
  /** Times the square of the number of branches. */
  branching: 0.1,
  cumulene: 5,
  cyclicCumulene: 15,
  bridgehead: 1,
  unsaturatedBridgehead: 3,
  acidDerivative: -1,
  unstableTautomer: 4,
  benzenoid: -1.2,
  /** Puts alcohols and amines before their ethers and secondary amines. */
  linkingHeteroatom: 0.5,
};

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
  let penalty = ringSize === 0 ? 0 : (RING_BOND_PENALTIES[ringSize] ?? BOND_PENALTIES.largeRing);
  if (order === 3 && ringSize > 0) penalty += BOND_PENALTIES.cyclicTriple;
  if (order === 3 && ringSize === 0 && !elements.includes('N')) penalty += BOND_PENALTIES.alkyne;
  if (order === 2 && elements.every((element) => element === 'C')) penalty += BOND_PENALTIES.alkene;
  if (order === 2 && (ringSize === 3 || ringSize === 4)) penalty += BOND_PENALTIES.smallRingDouble;
  if (order === 2 && ringSize === 0 && elements.includes('N')) penalty += BOND_PENALTIES.acyclicNitrogenDouble;
  if (order === 2 && elements.includes('C') && elements.includes('O')) penalty += BOND_PENALTIES.carbonyl;
  if (atoms.every((atom) => isHeteroatom(graph, atom))) {
    const isNitrogenBond = elements.includes('N') && !atoms.some((atom) => graph.atoms[atom].valence === 1);
    penalty += isNitrogenBond ? BOND_PENALTIES.nitrogenHeteroatom : BOND_PENALTIES.otherHeteroatomPair;
  }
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
  const neighbors = graph.neighbors[atom];
  const ringBondCount = bonds.filter(({ ringSize }) => ringSize > 0).length;
  const doublyBonded = neighbors.filter((other) => getBondOrder(graph, atom, other) === 2);
  const heteroatoms = neighbors.filter((other) => isHeteroatom(graph, other) && getBondOrder(graph, atom, other) === 1);
  const isProtic = heteroatoms.some((other) => countHydrogens(graph, other) > 0);
  const isCarbonyl = doublyBonded.some((other) => graph.atoms[other].element === 'O');

  let penalty = ATOM_PENALTIES.branching * Math.max(0, neighbors.length - 2) ** 2;
  if (doublyBonded.length === 2) penalty += ringBondCount > 0 ? ATOM_PENALTIES.cyclicCumulene : ATOM_PENALTIES.cumulene;
  if (ringBondCount > 2)
    penalty += doublyBonded.length > 0 ? ATOM_PENALTIES.unsaturatedBridgehead : ATOM_PENALTIES.bridgehead;
  if (isCarbonyl) return heteroatoms.length > 0 ? penalty + ATOM_PENALTIES.acidDerivative : penalty;
  // Enols, enamines, ynols, hydrates and hemiacetals.
  const isUnstableTautomer = isProtic && (bonds.some(({ order }) => order > 1) || heteroatoms.length > 1);
  return isUnstableTautomer ? penalty + ATOM_PENALTIES.unstableTautomer : penalty;
}

/** Lower is more likely to be the molecule that the formula means. */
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
    penalty += benzenoidAtoms.has(atom) ? ATOM_PENALTIES.benzenoid : scoreAtom(graph, atom, atomBonds);
    if (element !== 'C' && atomBonds.length > 1) penalty += ATOM_PENALTIES.linkingHeteroatom;
  });
  return penalty;
}
