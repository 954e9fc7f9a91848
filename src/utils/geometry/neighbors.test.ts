import fc from 'fast-check';

import { buildCellVectors, FULL_PERIODICITY } from './cell';
import { multiplyVectorMatrix } from './matrix';
import { findNeighbors } from './neighbors';
import { addVectors, computeDistance } from './vector';

const coordinate = fc.integer({ min: -500, max: 1500 }).map((value) => value / 1000);
const length = fc.integer({ min: 30, max: 140 }).map((value) => value / 10);
const angle = fc.integer({ min: 65, max: 112 });
const cellArbitrary = fc.record({
  vectors: fc
    .record({ a: length, b: length, c: length, alpha: angle, beta: angle, gamma: angle })
    .map(buildCellVectors),
  periodicity: fc.tuple(fc.boolean(), fc.boolean(), fc.boolean()),
});

function listPairsExhaustively(points, cell, cutoff) {
  const [offsetsA, offsetsB, offsetsC] = cell.periodicity.map((isPeriodic) =>
    isPeriodic ? [-5, -4, -3, -2, -1, 0, 1, 2, 3, 4, 5] : [0],
  );
  const offsets = offsetsA.flatMap((a) => offsetsB.flatMap((b) => offsetsC.map((c) => [a, b, c])));
  return points.flatMap((point, first) =>
    points.flatMap((other, second) =>
      offsets
        .filter((offset) => first !== second || offset.some(Boolean))
        .filter(
          (offset) => computeDistance(point, addVectors(other, multiplyVectorMatrix(offset, cell.vectors))) < cutoff,
        )
        .map((offset) => `${first} ${second} ${offset}`),
    ),
  );
}

test('finds the same pairs as an exhaustive search in skewed, partly periodic cells', () => {
  const cutoff = 4.321;
  const positionsArbitrary = fc.array(fc.tuple(coordinate, coordinate, coordinate), {
    minLength: 1,
    maxLength: 20,
    size: 'max',
  });
  const property = fc.property(cellArbitrary, positionsArbitrary, (cell, fractionalPositions) => {
    const points = fractionalPositions.map((position) => multiplyVectorMatrix(position, cell.vectors));
    const pairs = [];
    findNeighbors(Float64Array.from(points.flat()), cell, cutoff, (first, second, _, ...offset) => {
      pairs.push(`${first} ${second} ${offset}`, `${second} ${first} ${offset.map((value) => -value)}`);
    });
    expect(pairs.sort()).toEqual(listPairsExhaustively(points, cell, cutoff).sort());
  });
  fc.assert(property, { seed: 1, numRuns: 40 });
});

test('counts the 248 neighbors within 10 Å of each atom of FCC aluminum', () => {
  const vectors = buildCellVectors({ a: 4.05, b: 4.05, c: 4.05, alpha: 90, beta: 90, gamma: 90 });
  const positions = Float64Array.from([0, 0, 0, 0, 1, 1, 1, 0, 1, 1, 1, 0], (value) => value * 2.025);
  let pairCount = 0;
  findNeighbors(positions, { vectors, periodicity: FULL_PERIODICITY }, 10, () => pairCount++);
  expect((2 * pairCount) / 4).toBe(248);
});

test('searches a linear molecule, which has no volume', () => {
  const distances = [];
  findNeighbors(Float64Array.from([0, 0, -1.16, 0, 0, 0, 0, 0, 1.16]), null, 2, (_, __, squaredDistance) =>
    distances.push(Math.sqrt(squaredDistance)),
  );
  expect(distances).toEqual([1.16, 1.16]);
});
