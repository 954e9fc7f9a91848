/** A bond graph with the UFF types and rest lengths that the term builders read. */
import type { PeriodicCell } from '../geometry/cell';
import { getSourceAtom } from '../molecule/topology/graph';
import type { Topology } from '../molecule/topology/hybridization';
import { assignAtomTypes, computeRestLengths, type AtomType } from './atom-types';

export interface TypedSystem {
  readonly topology: Topology;
  readonly cell: PeriodicCell | null;
  readonly types: readonly AtomType[];
  /** By bond, in Å. */
  readonly restLengths: readonly number[];
  /** By atom. Terms between fixed atoms alone are constant and are left out. */
  readonly fixedFlags: readonly boolean[];
}

export function createTypedSystem(
  topology: Topology,
  cell: PeriodicCell | null = null,
  fixedFlags: readonly boolean[] = topology.domainCounts.map(() => false),
): TypedSystem {
  const types = assignAtomTypes(topology, cell !== null);
  return { topology, cell, types, restLengths: computeRestLengths(topology, types), fixedFlags };
}

/** Whether both atoms of `edge` are fixed. */
export function isEdgeFixed({ topology: { graph }, fixedFlags }: TypedSystem, edge: number): boolean {
  return fixedFlags[graph.targets[edge]] && fixedFlags[getSourceAtom(graph, edge)];
}
