/** The functional forms of the angle term, each a polynomial in x = cos θ with curvature 1 at its minimum. */
import { RADIANS_PER_DEGREE } from '../geometry/vector';
import { SP, SP2, type Topology } from '../molecule/topology/hybridization';
import { findAngleRingSize } from '../molecule/topology/rings';
import type { AtomType } from './atom-types';

export interface AngleForm {
  /** The cos θ₀ at which the force constant is evaluated. */
  readonly restCosine: number;
  /** Of x⁰ to x⁴. */
  readonly coefficients: readonly [number, number, number, number, number];
  readonly maxCosine: number;
}

const TETRAHEDRAL_DEGREES = 109.47;
const MIN_TETRAHEDRAL_DEGREES = 105;
const MAX_LINEAR_COSINE = -0.999;
/** 1 − cos 3θ has a false minimum at θ = 0, so the form is continued along its tangent below 80°. */
const TRIGONAL_MAX_COSINE = Math.cos(80 * RADIANS_PER_DEGREE);
/** The angles inside and outside a three- or four-membered ring at an sp² atom. */
const SMALL_RING_DEGREES: Readonly<Record<number, readonly [number, number]>> = { 3: [60, 150], 4: [90, 135] };

/** 1 + cos θ */
export const LINEAR_FORM: AngleForm = { restCosine: -1, coefficients: [1, 1, 0, 0, 0], maxCosine: 1 };

/** cos θ / 2. Summed over a surface atom's neighbors, it is least along the surface normal. */
export const OUTWARD_FORM: AngleForm = { restCosine: -1, coefficients: [0, 0.5, 0, 0, 0], maxCosine: 1 };

/** weight (1 + cos θ)⁴ / 4, which spreads any number of ligands evenly around their center. */
export function createRepulsionForm(weight: number): AngleForm {
  return { restCosine: 0, coefficients: [weight / 4, weight, 1.5 * weight, weight, weight / 4], maxCosine: 1 };
}

/** (cos θ − cos θ₀)² / (2 sin²θ₀), or the linear form at θ₀ = 180°. */
export function createGeneralForm(restCosine: number): AngleForm {
  if (restCosine < MAX_LINEAR_COSINE) return LINEAR_FORM;
  const scale = 0.5 / (1 - restCosine * restCosine);
  const coefficients = [scale * restCosine * restCosine, -2 * scale * restCosine, scale, 0, 0] as const;
  return { restCosine, coefficients, maxCosine: 1 };
}

/** (1 − cos 3θ) / 9 */
function createTrigonalForm(restCosine: number): AngleForm {
  return { restCosine, coefficients: [1 / 9, 3 / 9, 0, -4 / 9, 0], maxCosine: TRIGONAL_MAX_COSINE };
}

/** Returns the natural angle at an atom with at most four electron domains, outside small rings. */
export function getNaturalAngleDegrees(
  { graph, covalentGraph, domainCounts }: Topology,
  atom: number,
  type: AtomType,
): number {
  if (type.name === 'H_b') return type.theta0;
  if (domainCounts[atom] <= SP) return 180;
  if (domainCounts[atom] === SP2) return 120;
  // The table's θ₀ describes another geometry for halogens, noble gases and Tl, and for four-coordinate As, Sb and Se.
  const isPyramidal = type.theta0 < MIN_TETRAHEDRAL_DEGREES;
  const group = graph.elements[atom].group ?? 0;
  if (group === 1 || group >= 17 || type.name === 'Tl3+3') return TETRAHEDRAL_DEGREES;
  return isPyramidal && covalentGraph.edges[atom].length === 4 ? TETRAHEDRAL_DEGREES : type.theta0;
}

/** Returns the function that gives the form for each pair of edges at an atom with at most four electron domains. */
export function createValenceFormSelector(
  topology: Topology,
  atom: number,
  type: AtomType,
): (firstEdge: number, secondEdge: number) => AngleForm {
  const { covalentGraph, domainCounts } = topology;
  if (domainCounts[atom] !== SP2) {
    const form = createGeneralForm(Math.cos(getNaturalAngleDegrees(topology, atom, type) * RADIANS_PER_DEGREE));
    return () => form;
  }
  const edges = covalentGraph.edges[atom];
  const findRingSize = (first: number, second: number): number => findAngleRingSize(covalentGraph, first, second, 4);
  const ringSizes = edges.flatMap((first, index) => edges.slice(0, index).map((second) => findRingSize(first, second)));
  const smallestRingSize = [3, 4].find((size) => ringSizes.includes(size));
  if (smallestRingSize === undefined) {
    const form = createTrigonalForm(Math.cos(type.theta0 * RADIANS_PER_DEGREE));
    return () => form;
  }
  return (first, second) => {
    const degrees = SMALL_RING_DEGREES[findRingSize(first, second)]?.[0] ?? SMALL_RING_DEGREES[smallestRingSize][1];
    return createGeneralForm(Math.cos(degrees * RADIANS_PER_DEGREE));
  };
}
