/** Converts ideal bond lengths, angles and dihedrals to the interatomic distances that they imply. */
import type { TypedSystem } from '../../force-field/typed-system';
import { RADIANS_PER_DEGREE } from '../../geometry/vector';
import { getBondIndex, reverseEdge } from '../topology/graph';
import { createAngleLookup } from './ideal-angles';
import { listDihedralTargets } from './ideal-dihedrals';
import type { DistanceRestraint, MoleculeSpecification } from './types';

const BOND_WEIGHT = 2;
const ANGLE_WEIGHT = 1;

export function listDistanceRestraints(
  system: TypedSystem,
  { doubleBondConstraints, coordinationConstraints }: MoleculeSpecification,
): DistanceRestraint[] {
  const { topology, restLengths } = system;
  const { bonds, edges: edgesByAtom, targets } = topology.graph;
  const getAngleDegrees = createAngleLookup(system, coordinationConstraints);
  const restraints = bonds.map(({ indexA, indexB }, bond): DistanceRestraint => ({
    first: indexA,
    second: indexB,
    distance: restLengths[bond],
    weight: BOND_WEIGHT,
  }));

  /** Returns the components of `edge` along and across `axisEdge`, which starts at the same atom. */
  function projectEdge(edge: number, axisEdge: number): readonly [number, number] | null {
    const degrees = getAngleDegrees(edge, axisEdge);
    if (degrees === null) return null;
    const length = restLengths[getBondIndex(edge)];
    return [length * Math.cos(degrees * RADIANS_PER_DEGREE), length * Math.sin(degrees * RADIANS_PER_DEGREE)];
  }

  for (const edges of edgesByAtom) {
    edges.forEach((edge, index) => {
      for (const axisEdge of edges.slice(0, index)) {
        const projection = projectEdge(edge, axisEdge);
        if (!projection) continue;
        const distance = Math.hypot(restLengths[getBondIndex(axisEdge)] - projection[0], projection[1]);
        restraints.push({ first: targets[edge], second: targets[axisEdge], distance, weight: ANGLE_WEIGHT });
      }
    });
  }

  for (const { firstEdge, axisEdge, lastEdge, degrees, weight } of listDihedralTargets(
    topology,
    doubleBondConstraints,
  )) {
    const first = projectEdge(firstEdge, axisEdge);
    const last = projectEdge(lastEdge, reverseEdge(axisEdge));
    if (!first || !last) continue;
    const radians = degrees * RADIANS_PER_DEGREE;
    const distance = Math.hypot(
      restLengths[getBondIndex(axisEdge)] - first[0] - last[0],
      first[1] - last[1] * Math.cos(radians),
      last[1] * Math.sin(radians),
    );
    restraints.push({ first: targets[firstEdge], second: targets[lastEdge], distance, weight });
  }
  return restraints;
}
