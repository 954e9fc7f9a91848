/**
 * The torsion terms of UFF about bonds between sp² and sp³ atoms, with barriers in kcal/mol. The barrier is √(Vⱼ Vₖ)
 * between sp³ atoms and 5 √(Uⱼ Uₖ) (1 + 4.18 ln n) for a π bond of order n; chalcogens and sp²–sp³ bonds have their own.
 */
import { isCoordinationCenter } from '../molecule/topology/coordination-shapes';
import { getBondIndex, getEdgeOrder, getSourceAtom, reverseEdge } from '../molecule/topology/graph';
import { SP, SP2, SP3 } from '../molecule/topology/hybridization';
import { isEdgeFixed, type TypedSystem } from './typed-system';
import type { TorsionTerm } from './types';

type TorsionForm = Pick<TorsionTerm, 'barrier' | 'multiplicity' | 'phaseSign'>;

/** As for the double bond of ethylene. */
const CUMULENE_BARRIER = 39;
/** For the single bonds of peroxides and disulfides. */
const OXYGEN_BARRIER = 2;
const HEAVY_CHALCOGEN_BARRIER = 6.8;

function chooseTorsionForm({ topology, types }: TypedSystem, axisEdge: number, hasSp2End: boolean): TorsionForm {
  const { graph, domainCounts, bondOrders } = topology;
  const j = getSourceAtom(graph, axisEdge);
  const k = graph.targets[axisEdge];
  const bondOrder = bondOrders[getBondIndex(axisEdge)];
  const isChalcogen = (atom: number): boolean => graph.elements[atom].group === 16;

  if (domainCounts[j] === SP3 && domainCounts[k] === SP3) {
    if (bondOrder === 1 && isChalcogen(j) && isChalcogen(k)) {
      const getBarrier = (atom: number): number =>
        graph.elements[atom].symbol === 'O' ? OXYGEN_BARRIER : HEAVY_CHALCOGEN_BARRIER;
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
  const { edges, targets, packedOffsets } = graph;
  const isSp2 = (edge: number): boolean => domainCounts[targets[edge]] === SP2;
  const edgePairs: (readonly [number, number])[] = [];
  for (const firstEdge of edges[getSourceAtom(graph, axisEdge)]) {
    for (const lastEdge of edges[targets[axisEdge]]) {
      if (firstEdge === axisEdge || lastEdge === reverseEdge(axisEdge)) continue;
      const closesTriangle =
        targets[firstEdge] === targets[lastEdge] &&
        packedOffsets[firstEdge] === packedOffsets[axisEdge] + packedOffsets[lastEdge];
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
  const { topology } = system;
  const { covalentGraph: graph, domainCounts } = topology;
  const isAxisAtom = (atom: number): boolean =>
    graph.edges[atom].length > 1 &&
    (domainCounts[atom] === SP2 || domainCounts[atom] === SP3) &&
    !isCoordinationCenter(topology, atom);

  const terms: TorsionTerm[] = [];
  graph.edges.forEach((edges, atom) => {
    if (!isAxisAtom(atom)) return;
    for (const edge of edges) {
      const target = graph.targets[edge];
      const isCumulene = domainCounts[atom] === SP2 && domainCounts[target] === SP;
      if (!isCumulene && (edge > reverseEdge(edge) || !isAxisAtom(target))) continue;
      for (const term of isCumulene ? buildCumuleneTorsions(system, edge) : buildBondTorsions(system, edge)) {
        if (!isEdgeFixed(system, term.firstEdge) || !isEdgeFixed(system, term.lastEdge)) terms.push(term);
      }
    }
  });
  return terms;
}
