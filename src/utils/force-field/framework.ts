/**
 * Finds the metallic or ionic framework of a solid, slab or large cluster. UFF has no electrostatics and no metallic
 * bonding, so it pulls such a framework apart; the optimizer fixes it and relaxes only the adsorbates.
 */
import type { PeriodicCell } from '../geometry/cell';
import { multiplyVectorMatrix } from '../geometry/matrix';
import { findNeighbors } from '../geometry/neighbors';
import {
  addVectors,
  computeAngleDegrees,
  computeCentroid,
  computeLength,
  normalizeVector,
  readVector,
  scaleVector,
  subtractVectors,
  ZERO_VECTOR,
  type Vector3,
} from '../geometry/vector';
import { findComponents, listNeighbors, type MolecularGraph } from '../molecule/topology/graph';
import { isLigandElement } from '../structure/bonding/rules';
import type { BondVectors } from './bond-vectors';
import { addPolyanions, findAnions, findPairedAnions } from './framework-anions';
import { addUnrelaxedSurfaceAtoms } from './framework-surface';

export type FrameworkKind = 'metallic' | 'ionic';

export interface Framework {
  readonly kind: FrameworkKind | null;
  /** By atom: a metal in a bonded network, adatoms included. */
  readonly metalFlags: readonly boolean[];
  /** By atom: part of the lattice itself. */
  readonly memberFlags: readonly boolean[];
}

interface Geometry {
  readonly cell: PeriodicCell | null;
  readonly positions: Float64Array;
  /** Up to date with `positions`. */
  readonly vectors: BondVectors;
}

/** A finite component with fewer metal atoms is a molecule. */
const MIN_CLUSTER_METAL_COUNT = 10;
/** The mean bond direction is 0.58 long at the most open surface sites, and over 0.7 for an adatom. */
const MIN_ADATOM_BOND_IMBALANCE = 0.65;
/** The mean bond direction of an atom inside a solid is shorter; in a fourfold hollow of a surface it is about 0.4. */
const MAX_INTERIOR_BOND_IMBALANCE = 0.15;
const VACUUM_RANGE_ANGSTROM = 3.8;
/** From the mean bond direction. */
const MIN_COVERING_ANGLE_DEGREES = 115;
const MAX_COVALENT_ELECTRONEGATIVITY_DIFFERENCE = 0.7;

/** Ga in GaAs and Cd in CdTe: four bonds of low polarity make a covalent network. */
function isSemiconductorAtom(graph: MolecularGraph, atom: number): boolean {
  const { group, electronegativity } = graph.elements[atom];
  const isCovalentPartner = (neighbor: number): boolean => {
    const partner = graph.elements[neighbor];
    const difference = (partner.electronegativity ?? Infinity) - (electronegativity ?? 0);
    return !partner.isMetal && difference < MAX_COVALENT_ELECTRONEGATIVITY_DIFFERENCE;
  };
  return (group ?? 0) >= 12 && graph.edges[atom].length <= 4 && listNeighbors(graph, atom).every(isCovalentPartner);
}

function findNetworkMetals(graph: MolecularGraph): boolean[] {
  const metalFlags = graph.edges.map(() => false);
  for (const { atoms, isPeriodic } of findComponents(graph)) {
    const metals = atoms.filter((atom) => graph.elements[atom].isMetal && !isSemiconductorAtom(graph, atom));
    if (isPeriodic || metals.length >= MIN_CLUSTER_METAL_COUNT) for (const atom of metals) metalFlags[atom] = true;
  }
  return metalFlags;
}

function computeMeanBondDirection(graph: MolecularGraph, vectors: BondVectors, atom: number): Vector3 {
  return computeCentroid(graph.edges[atom].map((edge) => readVector(vectors.directions, edge)));
}

/** An adatom has all of its bonds on one side and vacuum on the other. Pb in PbTiO₃ has the first but not the second. */
function findAdatoms(
  graph: MolecularGraph,
  metalFlags: readonly boolean[],
  { vectors, positions, cell }: Geometry,
): Set<number> {
  const bondDirections = new Map<number, Vector3>();
  metalFlags.forEach((isMetal, atom) => {
    if (!isMetal) return;
    const direction = computeMeanBondDirection(graph, vectors, atom);
    if (computeLength(direction) > MIN_ADATOM_BOND_IMBALANCE) bondDirections.set(atom, normalizeVector(direction));
  });
  if (bondDirections.size === 0) return new Set();

  function excludeCoveredAtom(atom: number, toNeighbor: Vector3): void {
    const direction = bondDirections.get(atom);
    if (direction && computeAngleDegrees(direction, toNeighbor) > MIN_COVERING_ANGLE_DEGREES)
      bondDirections.delete(atom);
  }
  findNeighbors(positions, cell, VACUUM_RANGE_ANGSTROM, (first, second, _squaredDistance, a, b, c) => {
    const translation = cell ? multiplyVectorMatrix([a, b, c], cell.vectors) : ZERO_VECTOR;
    const separation = subtractVectors(
      addVectors(readVector(positions, second), translation),
      readVector(positions, first),
    );
    excludeCoveredAtom(first, separation);
    excludeCoveredAtom(second, scaleVector(separation, -1));
  });
  return new Set(bondDirections.keys());
}

export function findFramework(graph: MolecularGraph, geometry: Geometry): Framework {
  const metalFlags = findNetworkMetals(graph);
  const adatoms = findAdatoms(graph, metalFlags, geometry);
  const memberFlags = metalFlags.map((isMetal, atom) => isMetal && !adatoms.has(atom));
  if (!memberFlags.includes(true)) return { kind: null, metalFlags: memberFlags, memberFlags };

  const isCation = (atom: number): boolean =>
    listNeighbors(graph, atom).filter((neighbor) => metalFlags[neighbor]).length <= graph.edges[atom].length / 2;
  const isInterior = (atom: number): boolean =>
    graph.elements[atom].symbol !== 'H' &&
    computeLength(computeMeanBondDirection(graph, geometry.vectors, atom)) < MAX_INTERIOR_BOND_IMBALANCE;
  const metals = memberFlags.flatMap((isMember, atom) => (isMember ? [atom] : []));
  // In Cu₂O and Li₂O the metal atoms mostly touch each other, as in a metal, but they enclose the oxygen.
  const anions = [...findAnions(graph, metals.filter(isCation)), ...findAnions(graph, metals, isInterior)];
  for (const anion of [...anions, ...findPairedAnions(graph, anions)]) memberFlags[anion] = true;
  addPolyanions(graph, memberFlags);
  addUnrelaxedSurfaceAtoms(graph, geometry.vectors, memberFlags);
  const isIonic = anions.some(
    (anion) => graph.elements[anion].symbol === 'H' || isLigandElement(graph.elements[anion]),
  );
  return { kind: isIonic ? 'ionic' : 'metallic', metalFlags, memberFlags };
}
