/** Fills the open valences of a molecule's non-metal atoms with hydrogen, at ideal lengths and angles. */
import { getNaturalAngleDegrees } from '../force-field/angle-forms';
import { createTypedSystem } from '../force-field/typed-system';
import {
  addVectors,
  computeCrossProduct,
  computeDotProduct,
  computeLength,
  findPerpendicular,
  normalizeVector,
  RADIANS_PER_DEGREE,
  removeComponent,
  scaleVector,
  subtractVectors,
  ZERO_VECTOR,
  type Vector3,
} from '../geometry/vector';
import { clampValue, findMinimumBy } from '../numbers';
import { listEffectiveBonds } from '../structure/bonding/bonds';
import type { StructurePatch } from '../structure/patch';
import { createBond, createSite, getNextId } from '../structure/structure';
import type { Structure } from '../structure/types';
import { createMolecularGraph, getEdgeOrder, listGraphAtoms } from './topology/graph';
import { perceiveTopology, SP, SP2 } from './topology/hybridization';
import { countOpenValences } from './topology/valence';

/** Vectors shorter than this, in units of a bond direction, define no direction. */
const MIN_LENGTH = 1e-3;
/** A hydrogen on a pyramidal atom is at least 45° out of the plane of the other two bonds. */
const MAX_TILT_COSINE = 0.7;
const FIRST_DIRECTION: Vector3 = [0, 0, 1];

function normalizeWithFallback(vector: Vector3, fallback: Vector3): Vector3 {
  return computeLength(vector) > MIN_LENGTH ? normalizeVector(vector) : fallback;
}

/** Returns the unit vector at `radians` from the unit vector `axis`, toward the perpendicular unit vector `side`. */
function tiltVector(axis: Vector3, side: Vector3, radians: number): Vector3 {
  return addVectors(scaleVector(axis, Math.cos(radians)), scaleVector(side, Math.sin(radians)));
}

/**
 * Returns the direction of the next bond, at `angleRadians` from the unit vectors `bonds`. A second bond is anti to
 * `neighborBond`, a bond of the first neighbor, which staggers sp³ atoms and keeps double bonds flat.
 */
function findNextDirection(
  bonds: readonly Vector3[],
  neighborBond: Vector3,
  angleRadians: number,
  isPlanar: boolean,
): Vector3 {
  if (bonds.length === 0) return FIRST_DIRECTION;
  const [first, second] = bonds;
  if (bonds.length === 1) {
    const antiSide = scaleVector(removeComponent(neighborBond, first), -1);
    return tiltVector(first, normalizeWithFallback(antiSide, findPerpendicular(first)), angleRadians);
  }
  const normal = normalizeWithFallback(computeCrossProduct(first, second), findPerpendicular(first));
  const sum = bonds.reduce(addVectors);
  const outward = normalizeWithFallback(
    scaleVector(sum, -1),
    bonds.length === 2 ? computeCrossProduct(first, normal) : normal,
  );
  if (bonds.length > 2 || isPlanar) return outward;
  const tiltCosine = clampValue(Math.cos(angleRadians) / computeDotProduct(outward, first), 0, MAX_TILT_COSINE);
  return tiltVector(outward, normal, Math.acos(tiltCosine || 0));
}

/** Returns a patch that adds nothing if no valence is open. */
export function addHydrogens(molecule: Structure): StructurePatch {
  const { sites } = molecule;
  const atoms = listGraphAtoms(sites);
  const bonds = listEffectiveBonds(molecule);
  const { covalentGraph } = perceiveTopology(createMolecularGraph(atoms, bonds));
  const parents = sites.flatMap((_, atom) => Array<number>(countOpenValences(covalentGraph, atom)).fill(atom));

  const hydrogenBonds = parents.map((parent, index) => ({
    indexA: parent,
    indexB: sites.length + index,
    imageOffset: ZERO_VECTOR,
    order: 1,
  }));
  const allAtoms = [...atoms, ...parents.map(() => ({ element: 'H', charge: 0 }))];
  const topology = perceiveTopology(createMolecularGraph(allAtoms, [...bonds, ...hydrogenBonds]));
  const { types, restLengths } = createTypedSystem(topology);
  const graph = topology.covalentGraph;

  const positions = sites.map((site) => site.position);
  const listPlacedEdges = (atom: number): number[] =>
    graph.edges[atom].filter((edge) => graph.targets[edge] < positions.length);
  const getDirection = (atom: number, edge: number): Vector3 =>
    normalizeWithFallback(subtractVectors(positions[graph.targets[edge]], positions[atom]), FIRST_DIRECTION);

  /** Prefers a single bond, which puts the hydrogen of an acid cis to its carbonyl oxygen. */
  function findNeighborBond(atom: number, edge: number): Vector3 {
    const neighbor = graph.targets[edge];
    const edges = listPlacedEdges(neighbor).filter((other) => graph.targets[other] !== atom);
    if (edges.length === 0) return ZERO_VECTOR;
    const reference = findMinimumBy(edges, (other) => getEdgeOrder(graph, other));
    const direction = getDirection(neighbor, reference);
    // Each sp atom of an allene turns the plane of the substituents by 90°.
    const isLinear = topology.domainCounts[neighbor] === SP && edges.length === 1;
    return isLinear ? computeCrossProduct(direction, findNeighborBond(neighbor, reference)) : direction;
  }

  parents.forEach((atom, index) => {
    const edges = listPlacedEdges(atom);
    const direction = findNextDirection(
      edges.map((edge) => getDirection(atom, edge)),
      edges.length === 1 ? findNeighborBond(atom, edges[0]) : ZERO_VECTOR,
      getNaturalAngleDegrees(topology, atom, types[atom]) * RADIANS_PER_DEGREE,
      topology.domainCounts[atom] === SP2,
    );
    positions.push(addVectors(positions[atom], scaleVector(direction, restLengths[bonds.length + index])));
  });

  const [firstSiteId, firstBondId] = [getNextId(sites), getNextId(molecule.bonds)];
  return {
    sites: {
      upserts: parents.map((_, index) => createSite(firstSiteId + index, 'H', positions[sites.length + index])),
    },
    bonds: {
      upserts: parents.map((atom, index) => createBond(firstBondId + index, sites[atom].id, firstSiteId + index)),
    },
  };
}
