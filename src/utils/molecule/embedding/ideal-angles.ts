/** The bond angles that distance geometry aims for. */
import { getNaturalAngleDegrees } from '../../force-field/angle-forms';
import type { TypedSystem } from '../../force-field/typed-system';
import { computeAngleDegrees, type Vector3 } from '../../geometry/vector';
import { sumValues } from '../../numbers';
import {
  assignLigands,
  isCoordinationCenter,
  listCoordinationShapes,
  type Shape,
} from '../topology/coordination-shapes';
import { getSourceAtom, type MolecularGraph } from '../topology/graph';
import { SP2, SP3, type Topology } from '../topology/hybridization';
import { groupHapticAtoms, isSamePiLigand } from '../topology/pi-ligands';
import { findAngleRingSize } from '../topology/rings';
import { isPBlockElement } from '../topology/valence';
import type { CoordinationConstraint } from './types';

/** Returns the angle in degrees between two edges from one atom, or null if it has no target. */
export type AngleLookup = (firstEdge: number, secondEdge: number) => number | null;

/** By ring size. */
const RING_ANGLE_DEGREES: Readonly<Record<number, number>> = { 3: 60, 4: 89, 5: 106 };
/** The angle outside a ring at an sp³ atom, by the angle inside it. */
const EXOCYCLIC_SP3_DEGREES: Readonly<Record<number, number>> = { 60: 117, 89: 114 };
const MAX_CHELATE_RING_SIZE = 7;
/** With this many chelate rings at one metal, as in a porphyrin, the ligand dictates the shape. */
const MIN_RIGID_CHELATE_COUNT = 3;
const CHELATE_COST = 100;
/** Between a π ligand and another ligand, by the number of ligands at the metal. */
const PI_LIGAND_DEGREES: Readonly<Record<number, number>> = { 2: 145, 3: 118 };
const DEFAULT_LIGAND_DEGREES = 105;
const MAX_TRANS_COSINE = -0.99;
/** Exceeds the sum of any two electronegativities, so that no cost is negative. */
const MAX_ELECTRONEGATIVITY_SUM = 8;
const MAX_STRAINED_RING_SIZE = 5;
const MAX_EXOCYCLIC_SP2_DEGREES = 150;

/**
 * The two ends of a chelate go cis. Otherwise the most electronegative ligands of a main-group atom go trans, which makes
 * them axial (Bent's rule), and like ligands of a metal go cis.
 */
function chooseLigandDirections({ graph }: Topology, atom: number, shapes: readonly Shape[]): Shape {
  const edges = graph.edges[atom];
  const ligands = edges.map((edge) => graph.elements[graph.targets[edge]]);
  const chelateFlags = edges.map((first) =>
    edges.map((second) => first !== second && findAngleRingSize(graph, first, second, MAX_CHELATE_RING_SIZE) > 0),
  );
  const isMainGroup = isPBlockElement(graph.elements[atom]);
  const chelateCount = chelateFlags.flat().filter(Boolean).length / 2;
  return assignLigands(
    chelateCount >= MIN_RIGID_CHELATE_COUNT ? shapes : shapes.slice(0, 1),
    (first, second, cosine) => {
      if (chelateFlags[first][second]) return CHELATE_COST * cosine * cosine;
      if (cosine > MAX_TRANS_COSINE) return 0;
      if (!isMainGroup) return Number(ligands[first] === ligands[second]);
      return (
        MAX_ELECTRONEGATIVITY_SUM - (ligands[first].electronegativity ?? 0) - (ligands[second].electronegativity ?? 0)
      );
    },
  );
}

function createCoordinationLookup(topology: Topology, atom: number): AngleLookup {
  const { graph } = topology;
  const edges = graph.edges[atom];
  const shapes = listCoordinationShapes(topology, atom);
  if (shapes.length > 0) {
    const directions = chooseLigandDirections(topology, atom, shapes);
    return (first, second) => computeAngleDegrees(directions[edges.indexOf(first)], directions[edges.indexOf(second)]);
  }
  // One obtuse target for every pair cannot be met, and the compromise spreads the ligands evenly.
  const groupIds = groupHapticAtoms(topology);
  const ligandCount = new Set(edges.map((edge) => groupIds[graph.targets[edge]])).size;
  const degrees = PI_LIGAND_DEGREES[ligandCount] ?? DEFAULT_LIGAND_DEGREES;
  return (first, second) => (isSamePiLigand(topology, groupIds, first, second) ? null : degrees);
}

function createValenceLookup({ topology, types }: TypedSystem, atom: number): AngleLookup {
  const { covalentGraph, domainCounts } = topology;
  const edges = covalentGraph.edges[atom];
  const ringAngles = edges.map((first, firstIndex) =>
    edges
      .slice(0, firstIndex)
      .map((second) => RING_ANGLE_DEGREES[findAngleRingSize(covalentGraph, first, second, MAX_STRAINED_RING_SIZE)]),
  );
  const knownAngles = ringAngles.flat().filter((degrees) => degrees !== undefined);
  let acyclicDegrees = getNaturalAngleDegrees(topology, atom, types[atom]);
  if (domainCounts[atom] === SP2 && knownAngles.length > 0) {
    const remainingDegrees = 360 - sumValues(knownAngles);
    acyclicDegrees = Math.min(remainingDegrees / Math.max(3 - knownAngles.length, 1), MAX_EXOCYCLIC_SP2_DEGREES);
  } else if (domainCounts[atom] === SP3) {
    acyclicDegrees = EXOCYCLIC_SP3_DEGREES[Math.min(...knownAngles)] ?? acyclicDegrees;
  }
  return (first, second) => {
    const [low, high] = [edges.indexOf(first), edges.indexOf(second)].sort((a, b) => a - b);
    return low < 0 ? null : (ringAngles[high][low] ?? acyclicDegrees);
  };
}

function createStatedLookup({ targets }: MolecularGraph, { atoms, directions }: CoordinationConstraint): AngleLookup {
  const getDirection = (edge: number): Vector3 => directions[atoms.indexOf(targets[edge]) - 1];
  return (first, second) => computeAngleDegrees(getDirection(first), getDirection(second));
}

export function createAngleLookup(system: TypedSystem, constraints: readonly CoordinationConstraint[]): AngleLookup {
  const { topology } = system;
  const lookups = topology.graph.edges.map((_, atom) =>
    isCoordinationCenter(topology, atom) ? createCoordinationLookup(topology, atom) : createValenceLookup(system, atom),
  );
  for (const constraint of constraints) lookups[constraint.atoms[0]] = createStatedLookup(topology.graph, constraint);
  return (firstEdge, secondEdge) => lookups[getSourceAtom(topology.graph, firstEdge)](firstEdge, secondEdge);
}
