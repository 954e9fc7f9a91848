import { intersectHalfSpaces } from './half-spaces';
import { computeCrossProduct, computeDotProduct, normalizeVector, subtractVectors } from './vector';

const SIGNS = [1, -1];
const CUBE = SIGNS.flatMap((sign) => [
  [sign, 0, 0],
  [0, sign, 0],
  [0, 0, sign],
]).map((normal) => ({ normal, offset: 1 }));

function createOctahedron(offset) {
  return SIGNS.flatMap((x) => SIGNS.flatMap((y) => SIGNS.map((z) => ({ normal: normalizeVector([x, y, z]), offset }))));
}

const countCorners = (halfSpaces) => intersectHalfSpaces(halfSpaces, 10).map((face) => face.vertices.length);

test('planes that touch only a vertex have no face', () => {
  expect(countCorners([...CUBE, ...createOctahedron(Math.sqrt(3))])).toEqual(Array(6).fill(4));
});

test('a cuboctahedron, where four faces meet at each vertex, has 6 squares and 8 triangles', () => {
  expect(countCorners([...CUBE, ...createOctahedron(2 / Math.sqrt(3))])).toEqual([
    ...Array(6).fill(4),
    ...Array(8).fill(3),
  ]);
});

test('faces are counterclockwise when seen from outside', () => {
  for (const {
    halfSpaceIndex,
    vertices: [first, second, third],
  } of intersectHalfSpaces(CUBE, 10)) {
    const product = computeCrossProduct(subtractVectors(second, first), subtractVectors(third, first));
    expect(computeDotProduct(product, CUBE[halfSpaceIndex].normal)).toBeGreaterThan(0);
  }
});
