/**
 * UFF atom types and the rules that combine their parameters. Rappé, Casewit, Colwell, Goddard and Skiff, J. Am. Chem.
 * Soc. 114, 10024 (1992). Lengths are in Å and energies in kcal/mol.
 */
import { DomainError } from '../errors';
import { computeValence, listNeighbors } from '../molecule/topology/graph';
import { SP, SP2, type Topology } from '../molecule/topology/hybridization';
import parameterTable from '../tables/uff.json';

export interface AtomType {
  readonly name: string;
  /** Bond radius. */
  readonly r1: number;
  /** Natural angle, in degrees. */
  readonly theta0: number;
  /** Van der Waals distance. */
  readonly x1: number;
  /** Van der Waals well depth. */
  readonly D1: number;
  /** Effective charge. */
  readonly Z1: number;
  /** sp³ torsion barrier. */
  readonly V: number;
  /** sp² torsion constant. */
  readonly U: number;
  /** Electronegativity, in eV. */
  readonly chi: number;
}

const FORCE_CONSTANT_FACTOR = 664.12;
const BOND_ORDER_FACTOR = 0.1332;

const TYPES_BY_NAME = new Map(Object.entries(parameterTable).map(([name, row]) => [name, { name, ...row }]));
/** A type's name starts with its element symbol; the table spells lawrencium Lw. */
const TYPE_NAMES_BY_ELEMENT = new Map(
  [...TYPES_BY_NAME.keys()].map((name) => [name.replace(/[^A-Za-z].*/, '').replace('Lw', 'Lr'), name]),
);
/** The metals with one type for up to four ligands and another for more. */
const METAL_TYPE_NAMES: Readonly<Record<string, readonly [string, string]>> = {
  Ti: ['Ti3+4', 'Ti6+4'],
  Fe: ['Fe3+2', 'Fe6+2'],
  Mo: ['Mo3+6', 'Mo6+6'],
  W: ['W_3+6', 'W_6+6'],
  Re: ['Re3+7', 'Re6+5'],
};

function chooseTypeName(topology: Topology, atom: number, isPeriodic: boolean): string | undefined {
  const { graph, covalentGraph, domainCounts, conjugationFlags } = topology;
  const { symbol } = graph.elements[atom];
  const domainCount = domainCounts[atom];
  const isBridging = (symbols: readonly string[]): boolean =>
    covalentGraph.edges[atom].length === 2 &&
    listNeighbors(covalentGraph, atom).every((neighbor) => symbols.includes(graph.elements[neighbor].symbol));

  if (symbol === 'H') return isBridging(['B']) ? 'H_b' : 'H_';
  if (symbol === 'B') return domainCount <= SP2 ? 'B_2' : 'B_3';
  if (symbol === 'P') return computeValence(covalentGraph, atom) <= 3 ? 'P_3+3' : 'P_3+5';
  if (symbol === 'O' && isPeriodic && isBridging(['Si', 'Al', 'P'])) return 'O_3_z';
  if (domainCount === SP2 && ['C', 'N', 'O', 'S'].includes(symbol)) {
    return `${symbol}_${conjugationFlags[atom] ? 'R' : '2'}`;
  }
  if (['C', 'N', 'O'].includes(symbol)) return `${symbol}_${domainCount <= SP ? '1' : '3'}`;
  if (symbol === 'S') {
    const valence = computeValence(covalentGraph, atom);
    return valence <= 2 ? 'S_3+2' : valence <= 4 ? 'S_3+4' : 'S_3+6';
  }
  return METAL_TYPE_NAMES[symbol]?.[graph.edges[atom].length <= 4 ? 0 : 1] ?? TYPE_NAMES_BY_ELEMENT.get(symbol);
}

export function assignAtomTypes(topology: Topology, isPeriodic: boolean): AtomType[] {
  return topology.graph.elements.map(({ symbol }, atom) => {
    const type = TYPES_BY_NAME.get(chooseTypeName(topology, atom, isPeriodic) ?? '');
    if (!type) throw new DomainError('no-force-field-type', `UFF has no atom type for element ${symbol}`, { symbol });
    return type;
  });
}

/** r₀ = (rᵢ + rⱼ)(1 − 0.1332 ln n) − rᵢ rⱼ (√χᵢ − √χⱼ)² / (χᵢ rᵢ + χⱼ rⱼ), by bond. */
export function computeRestLengths({ graph, bondOrders }: Topology, types: readonly AtomType[]): number[] {
  return graph.bonds.map(({ indexA, indexB }, bond) => {
    const first = types[indexA];
    const second = types[indexB];
    const electronegativityCorrection =
      (first.r1 * second.r1 * (Math.sqrt(first.chi) - Math.sqrt(second.chi)) ** 2) /
      (first.chi * first.r1 + second.chi * second.r1);
    return (first.r1 + second.r1) * (1 - BOND_ORDER_FACTOR * Math.log(bondOrders[bond])) - electronegativityCorrection;
  });
}

/** k = 664.12 Zᵢ Zⱼ / r₀³, in kcal/mol/Å². */
export function computeBondStiffness(first: AtomType, second: AtomType, restLength: number): number {
  return (FORCE_CONSTANT_FACTOR * first.Z1 * second.Z1) / restLength ** 3;
}

/** K = 664.12 Zᵢ Zₖ [3 rᵢⱼ rⱼₖ sin²θ₀ − rᵢₖ² cos θ₀] / rᵢₖ⁵, in kcal/mol/rad². `chargeProduct` is Zᵢ Zₖ. */
export function computeAngleStiffness(
  chargeProduct: number,
  firstLength: number,
  secondLength: number,
  restCosine: number,
): number {
  const lengthProduct = firstLength * secondLength;
  const squaredSpan = firstLength * firstLength + secondLength * secondLength - 2 * lengthProduct * restCosine;
  const curvature = 3 * lengthProduct * (1 - restCosine * restCosine) - squaredSpan * restCosine;
  return (FORCE_CONSTANT_FACTOR * chargeProduct * curvature) / (squaredSpan * squaredSpan * Math.sqrt(squaredSpan));
}
