/** The inversion terms of UFF, in kcal/mol: K (1 − cos ω) at planar atoms, K (cos ω − cos ω₀)² at P, As, Sb and Bi. */
import { RADIANS_PER_DEGREE } from '../geometry/vector';
import { listNeighbors } from '../molecule/topology/graph';
import { SP2, SP3 } from '../molecule/topology/hybridization';
import { isEdgeFixed, type TypedSystem } from './typed-system';
import type { InversionTerm } from './types';

/** ω₀ of the hydrides, in degrees. */
const PNICTOGEN_INVERSION_DEGREES: Readonly<Record<string, number>> = { P: 84.4339, As: 86.9735, Sb: 87.7047, Bi: 90 };
const PNICTOGEN_INVERSION_BARRIER = 22;
const CARBONYL_INVERSION_CONSTANT = 50;
const PLANAR_INVERSION_CONSTANT = 6;

/** Returns the coefficients of cos⁰ω, cos ω and cos²ω, or null if the atom has no inversion term. */
function chooseInversionForm({ topology }: TypedSystem, atom: number): readonly [number, number, number] | null {
  const { covalentGraph: graph, domainCounts } = topology;
  const { symbol } = graph.elements[atom];
  if (symbol in PNICTOGEN_INVERSION_DEGREES && domainCounts[atom] === SP3) {
    const restCosine = Math.cos(PNICTOGEN_INVERSION_DEGREES[symbol] * RADIANS_PER_DEGREE);
    const scale = PNICTOGEN_INVERSION_BARRIER / (1 - restCosine) ** 2;
    return [scale * restCosine * restCosine, -2 * scale * restCosine, scale];
  }
  if (domainCounts[atom] !== SP2 || !['C', 'N', 'O'].includes(symbol)) return null;
  const isSp2Oxygen = (other: number): boolean => graph.elements[other].symbol === 'O' && domainCounts[other] === SP2;
  const isCarbonyl = symbol === 'C' && listNeighbors(graph, atom).some(isSp2Oxygen);
  const constant = isCarbonyl ? CARBONYL_INVERSION_CONSTANT : PLANAR_INVERSION_CONSTANT;
  return [constant, -constant, 0];
}

/** The energy of a center is the mean over its three out-of-plane angles. */
export function buildInversionTerms(system: TypedSystem): InversionTerm[] {
  const { covalentGraph: graph } = system.topology;
  return graph.edges.flatMap((edges, atom) => {
    if (edges.length !== 3 || edges.every((edge) => isEdgeFixed(system, edge))) return [];
    const form = chooseInversionForm(system, atom);
    if (!form) return [];
    const [c0, c1, c2] = form.map((coefficient) => coefficient / 3);
    return edges.map((apexEdge, index) => ({
      firstEdge: edges[(index + 1) % 3],
      secondEdge: edges[(index + 2) % 3],
      apexEdge,
      c0,
      c1,
      c2,
    }));
  });
}
