import { computeReciprocalVectors } from '../../geometry/cell';
import type { HalfSpace } from '../../geometry/half-spaces';
import { multiplyVectorMatrix, type Matrix3 } from '../../geometry/matrix';
import { AXES, computeLength, mapVector, normalizeVector, scaleVector, type Vector3 } from '../../geometry/vector';
import type { Lattice } from '../../structure/types';

export type Segment = readonly [Vector3, Vector3];

/** A cell that is no supercell has this many grid divisions on each face. */
const FACE_DIVISION_COUNT = 4;
const MAX_DIVISION_COUNT = 20;

export function getCellCenter(vectors: Matrix3): Vector3 {
  return multiplyVectorMatrix([0.5, 0.5, 0.5], vectors);
}

/** Returns the lines along each axis through the grid nodes, each with the number of cell faces that it lies in. */
function listLatticeLines(vectors: Matrix3, divisions: Vector3): { segment: Segment; faceCount: number }[] {
  const lines: { segment: Segment; faceCount: number }[] = [];
  for (const axis of AXES) {
    const firstAxis = (axis + 1) % 3;
    const firstCount = divisions[firstAxis];
    const secondCount = divisions[(axis + 2) % 3];
    for (let first = 0; first <= firstCount; first++) {
      for (let second = 0; second <= secondCount; second++) {
        const getPoint = (fraction: number): Vector3 =>
          multiplyVectorMatrix(
            mapVector(divisions, (count, index) =>
              index === axis ? fraction : (index === firstAxis ? first : second) / count,
            ),
            vectors,
          );
        const faceCount = Number(first % firstCount === 0) + Number(second % secondCount === 0);
        lines.push({ segment: [getPoint(0), getPoint(1)], faceCount });
      }
    }
  }
  return lines;
}

export function listCellEdges(vectors: Matrix3): Segment[] {
  return listLatticeLines(vectors, [1, 1, 1]).map((line) => line.segment);
}

/** Returns how often the original cell repeats along each axis, or 1 where the axis is no multiple of one of its own. */
function countRepeats({ supercellMatrix }: Lattice): Vector3 {
  return mapVector([0, 1, 2], (axis) => {
    const row = supercellMatrix[axis].map(Math.abs);
    const repeatCount = Math.max(...row);
    const isMultiple = Number.isInteger(repeatCount) && row.every((value) => value === 0 || value === repeatCount);
    return isMultiple && repeatCount >= 1 && repeatCount <= MAX_DIVISION_COUNT ? repeatCount : 1;
  });
}

/** In a supercell, the outlines of the cells that it repeats. Otherwise the quarters of each face. */
export function listGridLines(lattice: Lattice): Segment[] {
  const repeats = countRepeats(lattice);
  const isSupercell = repeats.some((count) => count > 1);
  return listLatticeLines(lattice.vectors, isSupercell ? repeats : mapVector(repeats, () => FACE_DIVISION_COUNT))
    .filter(({ faceCount }) => faceCount === 1 || (isSupercell && faceCount === 0))
    .map((line) => line.segment);
}

/** Returns the six faces of the cell. */
export function listCellHalfSpaces(vectors: Matrix3): HalfSpace[] {
  return computeReciprocalVectors(vectors).flatMap((reciprocal) => {
    const normal = normalizeVector(reciprocal);
    return [
      { normal, offset: 1 / computeLength(reciprocal) },
      { normal: scaleVector(normal, -1), offset: 0 },
    ];
  });
}
