/** The torsion and inversion terms of UFF, which apply to sp² and sp³ atoms. */
import { RADIANS_PER_DEGREE } from '../geometry/vector';
import { isCoordinationCenter } from '../molecule/topology/coordination-shapes';
import { getBondIndex, getEdgeOrder, getSourceAtom, listNeighbors, reverseEdge } from '../molecule/topology/graph';
import { SP, SP2, SP3 } from '../molecule/topology/hybridization';
import type { InversionTerm, TorsionTerm, TypedSystem } from './types';

type TorsionForm = Pick<TorsionTerm, 'barrier' | 'multiplicity' | 'phaseSign'>;

/** ω₀ of the hydrides, in degrees. */
const PNICTOGEN_INVERSION_DEGREES: Readonly<Record<string, number>> = { P: 84.4339, As: 86.9735, Sb: 87.7047, Bi: 90 };
const PNICTOGEN_INVERSION_BARRIER = 22;
/** As for the double bond of ethylene. */
const CUMULENE_BARRIER = 39;
const CARBONYL_INVERSION_CONSTANT = 50;
const PLANAR_INVERSION_CONSTANT = 6;

function chooseTorsionForm({ topology, types }: TypedSystem, axisEdge: number, hasSp2End: boolean): TorsionForm {
  const { graph, domainCounts, bondOrders } = topology;
  const j = getSourceAtom(graph, axisEdge);
  const k = graph.targets[axisEdge];
  const bondOrder = bondOrders[getBondIndex(axisEdge)];
  const isChalcogen = (atom: number): boolean => graph.elements[atom].group === 16;

  if (domainCounts[j] === SP3 && domainCounts[k] === SP3) {
    if (bondOrder === 1 && isChalcogen(j) && isChalcogen(k)) {
      const getBarrier = (atom: number): number => (graph.elements[atom].symbol === 'O' ? 2 : 6.8);
      return { barrier: Math.sqrt(getBarrier(j) * getBarrier(k)), multiplicity: 2, phaseSign: -1 };
    }
    return { barrier: Math.sqrt(types[j].V * types[k].V), multiplicity: 3, phaseSign: -1 };
  }
  const piBarrier = 5 * Math.sqrt(types[j].U * types[k].U) * (1 + 4.18 * Math.log(bondOrder));
  if (domainCounts[j] === SP2 && domainCounts[k] === SP2) return { barrier: piBarrier, multiplicity: 2, phaseSign: 1 };
  const [sp2Atom, sp3Atom] = domainCounts[j] === SP2 ? [j, k] : [k, j];
  if (bondOrder === 1 && isChalcogen(sp3Atom) && !isChalcogen(sp2Atom)) {
    return { barrier: piBarrier, multiplicity: 2, phaseSign: -1 };
  }
  if (bondOrder === 1 && hasSp2End) return { barrier: 2, multiplicity: 3, phaseSign: -1 };
  return { barrier: 1, multiplicity: 6, phaseSign: 1 };
}

/** The barrier of a bond is shared equally among the torsions about it. */
function buildBondTorsions(system: TypedSystem, axisEdge: number): TorsionTerm[] {
  const { covalentGraph: graph, domainCounts } = system.topology;
  const { edges, targets, imageCodes } = graph;
  const isSp2 = (edge: number): boolean => domainCounts[targets[edge]] === SP2;
  const edgePairs: (readonly [number, number])[] = [];
  for (const firstEdge of edges[getSourceAtom(graph, axisEdge)]) {
    for (const lastEdge of edges[targets[axisEdge]]) {
      if (firstEdge === axisEdge || lastEdge === reverseEdge(axisEdge)) continue;
      const closesTriangle =
        targets[firstEdge] === targets[lastEdge] &&
        imageCodes[firstEdge] === imageCodes[axisEdge] + imageCodes[lastEdge];
      if (!closesTriangle) edgePairs.push([firstEdge, lastEdge]);
    }
  }
  return edgePairs.map(([firstEdge, lastEdge]) => {
    const form = chooseTorsionForm(system, axisEdge, isSp2(firstEdge) || isSp2(lastEdge));
    const { multiplicity, phaseSign } = form;
    return { firstEdge, axisEdge, lastEdge, barrier: form.barrier / edgePairs.length, multiplicity, phaseSign };
  });
}

/**
 * UFF has no torsion through an sp atom, so the two ends of an allene would turn freely. This term twists them by 90°
 * after an odd number of sp atoms, and keeps them in one plane after an even number. `axisEdge` starts at an sp² atom.
 */
function buildCumuleneTorsions({ topology }: TypedSystem, axisEdge: number): TorsionTerm[] {
  const { covalentGraph: graph, domainCounts } = topology;
  const listOtherEdges = (edge: number): number[] =>
    graph.edges[graph.targets[edge]].filter((next) => next !== reverseEdge(edge));
  const isCumulated = (atom: number): boolean =>
    domainCounts[atom] === SP && graph.edges[atom].filter((edge) => getEdgeOrder(graph, edge) === 2).length === 2;
  let endEdge = axisEdge;
  let phaseSign = 1;
  while (isCumulated(graph.targets[endEdge])) {
    [endEdge] = listOtherEdges(endEdge);
    phaseSign = -phaseSign;
  }
  // Each chain is reached from both of its ends.
  if (endEdge === axisEdge || axisEdge > reverseEdge(endEdge) || domainCounts[graph.targets[endEdge]] !== SP2)
    return [];
  const [firstEdges, lastEdges] = [listOtherEdges(reverseEdge(axisEdge)), listOtherEdges(endEdge)];
  const barrier = CUMULENE_BARRIER / (firstEdges.length * lastEdges.length);
  return firstEdges.flatMap((firstEdge) =>
    lastEdges.map((lastEdge): TorsionTerm => ({ firstEdge, axisEdge, lastEdge, barrier, multiplicity: 2, phaseSign })),
  );
}

export function buildTorsionTerms(system: TypedSystem): TorsionTerm[] {
  const { topology, fixedFlags } = system;
  const { covalentGraph: graph, domainCounts } = topology;
  const isAxisAtom = (atom: number): boolean =>
    graph.edges[atom].length > 1 &&
    (domainCounts[atom] === SP2 || domainCounts[atom] === SP3) &&
    !isCoordinationCenter(topology, atom);
  const isEdgeFixed = (edge: number): boolean =>
    fixedFlags[graph.targets[edge]] && fixedFlags[getSourceAtom(graph, edge)];

  const terms: TorsionTerm[] = [];
  graph.edges.forEach((edges, atom) => {
    if (!isAxisAtom(atom)) return;
    for (const edge of edges) {
      const target = graph.targets[edge];
      const isCumulene = domainCounts[atom] === SP2 && domainCounts[target] === SP;
      if (!isCumulene && (edge > reverseEdge(edge) || !isAxisAtom(target))) continue;
      for (const term of isCumulene ? buildCumuleneTorsions(system, edge) : buildBondTorsions(system, edge)) {
        if (!isEdgeFixed(term.firstEdge) || !isEdgeFixed(term.lastEdge)) terms.push(term);
      }
    }
  });
  return terms;
}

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

/** The energy of a centre is the mean over its three out-of-plane angles. */
export function buildInversionTerms(system: TypedSystem): InversionTerm[] {
  const { covalentGraph: graph } = system.topology;
  return graph.edges.flatMap((edges, atom) => {
    if (edges.length !== 3 || [atom, ...listNeighbors(graph, atom)].every((other) => system.fixedFlags[other]))
      return [];
    const form = chooseInversionForm(system, atom);
    if (!form) return [];
    const [c0, c1, c2] = form.map((coefficient) => coefficient / 3);
    return edges.map((apexEdge, index) => {
      return { firstEdge: edges[(index + 1) % 3], secondEdge: edges[(index + 2) % 3], apexEdge, c0, c1, c2 };
    });
  });
}
