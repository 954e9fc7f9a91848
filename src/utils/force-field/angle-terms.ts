/** Chooses the form of every bond angle: by UFF type, by coordination shape, or by the rule for adsorbates. */
import { computeDotProduct } from '../geometry/vector';
import { assignLigands, isCoordinationCenter, listCoordinationShapes } from '../molecule/topology/coordination-shapes';
import { getBondIndex, listNeighbors } from '../molecule/topology/graph';
import { SP3, type Topology } from '../molecule/topology/hybridization';
import { groupHapticAtoms, isSamePiLigand } from '../molecule/topology/pi-ligands';
import {
  createGeneralForm,
  createRepulsionForm,
  createValenceFormSelector,
  LINEAR_FORM,
  OUTWARD_FORM,
  type AngleForm,
} from './angle-forms';
import { computeAngleStiffness } from './atom-types';
import type { BondVectors } from './bond-vectors';
import { isEdgeFixed, type TypedSystem } from './typed-system';
import type { AngleTerm } from './types';

/** Returns null for a pair without an angle term. */
type FormSelector = (firstEdge: number, secondEdge: number) => AngleForm | null;

/** An adsorbate with one covalent bond and this many surface bonds stands along the normal of a hollow site. */
const HOLLOW_SITE_BOND_COUNT = 3;

/** Each ligand keeps the vertex that is nearest to its initial direction, so cis stays cis and axial stays axial. */
function createCoordinationSelector(
  topology: Topology,
  atom: number,
  vectors: BondVectors,
  groupIds: readonly number[],
): FormSelector {
  const edges = topology.graph.edges[atom];
  const shapes = listCoordinationShapes(topology, atom);
  if (shapes.length > 0) {
    const directions = assignLigands(
      shapes,
      (first, second, cosine) => (vectors.computeCosine(edges[first], edges[second]) - cosine) ** 2,
    );
    return (first, second) =>
      createGeneralForm(computeDotProduct(directions[edges.indexOf(first)], directions[edges.indexOf(second)]));
  }
  const isSameLigand = (first: number, second: number): boolean => isSamePiLigand(topology, groupIds, first, second);
  const getHapticity = (edge: number): number => Math.max(edges.filter((other) => isSameLigand(edge, other)).length, 1);
  return (first, second) =>
    isSameLigand(first, second) ? null : createRepulsionForm(1 / Math.sqrt(getHapticity(first) * getHapticity(second)));
}

/** The bonds of an atom to a metal surface act together as one σ bond, and the angles between them are free. */
function createAdsorbateSelector(topology: Topology, atom: number, selectValenceForm: FormSelector): FormSelector {
  const covalentEdges = topology.covalentGraph.edges[atom];
  const surfaceBondCount = topology.graph.edges[atom].length - covalentEdges.length;
  const isPiBound =
    covalentEdges.length >= Math.min(topology.domainCounts[atom], SP3) ||
    topology.graph.edges[atom].some((edge) => topology.hapticFlags[getBondIndex(edge)]);
  return (first, second) => {
    const covalentCount = Number(covalentEdges.includes(first)) + Number(covalentEdges.includes(second));
    if (covalentCount === 2) return selectValenceForm(first, second);
    if (covalentCount === 0 || isPiBound) return null;
    const isUpright = covalentEdges.length === 1 && surfaceBondCount >= HOLLOW_SITE_BOND_COUNT;
    return isUpright ? LINEAR_FORM : selectValenceForm(first, second);
  };
}

/**
 * A metal of a fixed framework has no valence geometry, whose angles would push an adsorbate off its site. It only turns
 * a top or bridge bond away from its other neighbors, toward the vacuum; otherwise the adsorbate would tilt over.
 */
function createSurfaceMetalSelector({ topology, fixedFlags }: TypedSystem): FormSelector {
  const { graph, frameworkMetalFlags } = topology;
  const canTilt = (atom: number): boolean =>
    !fixedFlags[atom] &&
    listNeighbors(graph, atom).filter((neighbor) => frameworkMetalFlags[neighbor]).length < HOLLOW_SITE_BOND_COUNT;
  return (first, second) => {
    const [firstAtom, secondAtom] = [graph.targets[first], graph.targets[second]];
    const isOutward = (canTilt(firstAtom) && fixedFlags[secondAtom]) || (canTilt(secondAtom) && fixedFlags[firstAtom]);
    return isOutward ? OUTWARD_FORM : null;
  };
}

function createAngleTerm(system: TypedSystem, firstEdge: number, secondEdge: number, form: AngleForm): AngleTerm {
  const { types, restLengths, topology } = system;
  const { targets } = topology.graph;
  const stiffness = computeAngleStiffness(
    types[targets[firstEdge]].Z1 * types[targets[secondEdge]].Z1,
    restLengths[getBondIndex(firstEdge)],
    restLengths[getBondIndex(secondEdge)],
    form.restCosine,
  );
  const [c0, c1, c2, c3, c4] = form.coefficients.map((coefficient) => coefficient * stiffness);
  return { firstEdge, secondEdge, c0, c1, c2, c3, c4, maxCosine: form.maxCosine, stiffness };
}

/** `vectors` holds the initial geometry. */
export function buildAngleTerms(system: TypedSystem, vectors: BondVectors): AngleTerm[] {
  const { topology, types, fixedFlags } = system;
  const { graph, covalentGraph, frameworkMetalFlags } = topology;
  const groupIds = groupHapticAtoms(topology);

  function createSelector(atom: number): FormSelector {
    const touchesFixedAtom = fixedFlags[atom] || graph.edges[atom].some((edge) => fixedFlags[graph.targets[edge]]);
    if (frameworkMetalFlags[atom] && touchesFixedAtom) return createSurfaceMetalSelector(system);
    if (isCoordinationCenter(topology, atom)) return createCoordinationSelector(topology, atom, vectors, groupIds);
    const selectValenceForm = createValenceFormSelector(topology, atom, types[atom]);
    const hasOnlyCovalentBonds = covalentGraph.edges[atom].length === graph.edges[atom].length;
    return hasOnlyCovalentBonds ? selectValenceForm : createAdsorbateSelector(topology, atom, selectValenceForm);
  }

  const terms: AngleTerm[] = [];
  graph.edges.forEach((edges, atom) => {
    if (edges.length < 2 || edges.every((edge) => isEdgeFixed(system, edge))) return;
    const selectForm = createSelector(atom);
    for (let first = 0; first < edges.length; first++) {
      for (let second = first + 1; second < edges.length; second++) {
        if (isEdgeFixed(system, edges[first]) && isEdgeFixed(system, edges[second])) continue;
        const form = selectForm(edges[first], edges[second]);
        if (form) terms.push(createAngleTerm(system, edges[first], edges[second], form));
      }
    }
  });
  return terms;
}
