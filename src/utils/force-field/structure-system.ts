/** Turns a `Structure` into the typed system that the force field evaluates. */
import { createMolecularGraph, createStructureGraph } from '../molecule/topology/graph';
import { perceiveTopology } from '../molecule/topology/hybridization';
import { getPairKey } from '../structure/bonding/pair-table';
import type { PairSwitches } from '../structure/bonding/types';
import { computeCartesianPositions } from '../structure/structure';
import type { Structure } from '../structure/types';
import { findAdsorptionBonds } from './adsorption';
import { BondVectors } from './bond-vectors';
import { perceiveCrystalBonding } from './crystal-bond-orders';
import { findFramework, type FrameworkKind } from './framework';
import { listOverlapBonds } from './overlaps';
import { createTypedSystem, type TypedSystem } from './typed-system';

export interface SystemOptions {
  /** The element pairs that the user switched on or off in Display. */
  readonly bondPairs?: PairSwitches;
  readonly releasesFramework?: boolean;
}

export interface StructureSystem {
  readonly system: TypedSystem;
  /** Cartesian, in Å. */
  readonly positions: Float64Array;
  readonly frameworkKind: FrameworkKind | null;
  readonly frameworkAtomCount: number;
}

export function buildStructureSystem(structure: Structure, options: SystemOptions = {}): StructureSystem {
  const { lattice, sites } = structure;
  const { bondPairs = {}, releasesFramework = false } = options;
  const positions = computeCartesianPositions(structure);
  const drawnGraph = createStructureGraph(structure, bondPairs);
  const vectors = new BondVectors(drawnGraph, lattice);
  vectors.update(positions);
  const { kind, metalFlags, memberFlags } = findFramework(drawnGraph, { cell: lattice, positions, vectors });

  const { elements, charges, bonds } = lattice ? perceiveCrystalBonding(drawnGraph, vectors) : drawnGraph;
  const adsorptionBonds = findAdsorptionBonds(drawnGraph, metalFlags, positions, lattice).filter(
    ({ indexA, indexB }) => bondPairs[getPairKey(elements[indexA].symbol, elements[indexB].symbol)] !== false,
  );
  const overlapBonds = lattice ? listOverlapBonds(drawnGraph, positions, lattice) : [];
  const atoms = elements.map(({ symbol }, atom) => ({ element: symbol, charge: charges[atom] }));
  const topology = perceiveTopology(
    createMolecularGraph(atoms, [...bonds, ...adsorptionBonds, ...overlapBonds]),
    metalFlags,
  );
  const fixedFlags = sites.map((site, atom) => site.isFixed || (memberFlags[atom] && !releasesFramework));
  return {
    system: createTypedSystem(topology, lattice, fixedFlags),
    positions,
    frameworkKind: kind,
    frameworkAtomCount: memberFlags.filter(Boolean).length,
  };
}
