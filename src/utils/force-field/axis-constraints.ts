/** Keeps atoms that are fixed along some axes on the line or in the plane of the others. */
import { IDENTITY_MATRIX } from '../geometry/matrix';
import {
  AXES,
  computeCrossProduct,
  computeDotProduct,
  findPerpendicular,
  normalizeVector,
  readVector,
  type Vector3,
} from '../geometry/vector';
import type { Structure } from '../structure/types';
import type { Objective } from './minimizer';

/** A unit vector along which the atom must not move. Those of one atom are perpendicular. */
export interface AxisConstraint {
  readonly atom: number;
  readonly direction: Vector3;
}

function listNormals([first, second]: readonly Vector3[]): Vector3[] {
  if (second) return [normalizeVector(computeCrossProduct(first, second))];
  const normal = findPerpendicular(first);
  return [normal, normalizeVector(computeCrossProduct(first, normal))];
}

/** Leaves out the atoms in `fixedFlags`, which do not move at all. */
export function listAxisConstraints({ lattice, sites }: Structure, fixedFlags: readonly boolean[]): AxisConstraint[] {
  const vectors = lattice?.vectors ?? IDENTITY_MATRIX;
  return sites.flatMap(({ fixedAxes }, atom) => {
    if (!fixedAxes || fixedFlags[atom]) return [];
    const freeVectors = AXES.filter((axis) => !fixedAxes[axis]).map((axis) => vectors[axis]);
    return listNormals(freeVectors).map((direction) => ({ atom, direction }));
  });
}

/** `values` holds one vector for each atom. */
export function removeConstrainedComponents(values: Float64Array, constraints: readonly AxisConstraint[]): void {
  for (const { atom, direction } of constraints) {
    const component = computeDotProduct(readVector(values, atom), direction);
    for (const axis of AXES) values[3 * atom + axis] -= component * direction[axis];
  }
}

/** Every step of the minimizer is a sum of gradients and preconditioned gradients, so both are projected. */
export function constrainObjective(objective: Objective, constraints: readonly AxisConstraint[]): Objective {
  const { evaluate, freeCoordinateCount, preconditioner } = objective;
  return {
    evaluate(positions, gradient) {
      const energy = evaluate(positions, gradient);
      removeConstrainedComponents(gradient, constraints);
      return energy;
    },
    freeCoordinateCount: freeCoordinateCount - constraints.length,
    preconditioner: preconditioner && {
      update: (positions) => preconditioner.update(positions),
      solve(gradient, solution) {
        preconditioner.solve(gradient, solution);
        removeConstrainedComponents(solution, constraints);
      },
    },
  };
}
