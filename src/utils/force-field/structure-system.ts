/** Turns a `Structure` into the typed system that the force field evaluates. */
import { createMolecularGraph, type GraphAtom, type GraphBond } from '../molecule/topology/graph';
import { perceiveTopology } from '../molecule/topology/hybridization';
import { listEffectiveBonds } from '../structure/bonding/bonds';
import type { PairSwitches } from '../structure/bonding/types';
import { computeCartesianPositions, getMainElement } from '../structure/structure';
import type { Structure } from '../structure/types';
import { findAdsorptionBonds } from './adsorption';
import { BondVectors } from './bond-vectors';
import { createTypedSystem } from './force-field';
import { findFramework, type FrameworkKind } from './framework';
import type { TypedSystem } from './types';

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

export function listGraphAtoms({ sites }: Structure): GraphAtom[] {
  return sites.map((site) => ({ element: getMainElement(site), charge: site.charge }));
}

export function buildStructureSystem(structure: Structure, options: SystemOptions = {}): StructureSystem {
  const { lattice, sites } = structure;
  const positions = computeCartesianPositions(structure);
  const atoms = listGraphAtoms(structure);
  const drawnBonds: readonly GraphBond[] = listEffectiveBonds(structure, options.bondPairs);
  const drawnGraph = createMolecularGraph(atoms, drawnBonds);
  const vectors = new BondVectors(drawnGraph, lattice);
  vectors.update(positions);
  const { kind, metalFlags, memberFlags } = findFramework(drawnGraph, vectors);

  const bonds = [...drawnBonds, ...findAdsorptionBonds(drawnGraph, metalFlags, positions, lattice)];
  const topology = perceiveTopology(createMolecularGraph(atoms, bonds), metalFlags);
  const fixedFlags = sites.map((site, atom) => site.isFixed || (memberFlags[atom] && !options.releasesFramework));
  return {
    system: createTypedSystem(topology, lattice, fixedFlags),
    positions,
    frameworkKind: kind,
    frameworkAtomCount: memberFlags.filter(Boolean).length,
  };
}
