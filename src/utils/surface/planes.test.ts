import fc from 'fast-check';

import { createPresetDraft } from '../../../tests/support/presets';
import { buildCellVectors, computeCellParameters } from '../geometry/cell';
import { reduceIndices } from '../geometry/coprime-indices';
import { computeDeterminant, multiplyMatrixVector } from '../geometry/matrix';
import { changeCell } from '../structure/edits/change-lattice';
import { applyPatch } from '../structure/patch';
import { findMillerIndices, findSurfaceBasis } from './miller-indices';
import { definePlane, getPlaneEquation, listSitesOnSide } from './planes';

const perovskite = createPresetDraft('Perovskite').structure;
const listImages = (siteId, offsets) => offsets.map((imageOffset) => ({ siteId, imageOffset }));
const [diagonalPlane] = definePlane(
  perovskite,
  listImages(0, [
    [1, 0, 0],
    [0, 1, 0],
    [0, 0, 1],
  ]),
).planes.upserts;

test('collinear images give no plane', () => {
  expect(() =>
    definePlane(
      perovskite,
      listImages(0, [
        [0, 0, 0],
        [1, 0, 0],
        [2, 0, 0],
      ]),
    ),
  ).toThrow('collinear');
});

test('atoms in the plane belong to neither side', () => {
  // Sr is at the origin, Ti at the body center, and the three O lie in the plane x + y + z = 1.
  expect([listSitesOnSide(perovskite, diagonalPlane, 1), listSitesOnSide(perovskite, diagonalPlane, -1)]).toEqual([
    [1],
    [0],
  ]);
});

test('a plane keeps its Miller indices when the lattice changes', () => {
  const { structure } = applyPatch(
    perovskite,
    changeCell(perovskite, { ...computeCellParameters(perovskite.lattice.vectors), c: 9, gamma: 105 }),
  );
  expect(findMillerIndices(structure.lattice.vectors, getPlaneEquation(structure, diagonalPlane).normal)).toEqual([
    1, 1, 1,
  ]);
});

test('a surface basis is unimodular, with two vectors in the plane', () => {
  const vectors = buildCellVectors({ a: 4, b: 5.5, c: 7, alpha: 80, beta: 104, gamma: 97 });
  const index = fc.integer({ min: -12, max: 12 });
  const indicesArbitrary = fc
    .tuple(index, index, index)
    .filter((indices) => indices.some(Boolean))
    .map(reduceIndices);
  const property = fc.property(indicesArbitrary, (indices) => {
    const basis = findSurfaceBasis(vectors, indices);
    expect([computeDeterminant(basis), ...multiplyMatrixVector(basis, indices).map((count) => count + 0)]).toEqual([
      1, 0, 0, 1,
    ]);
  });
  fc.assert(property, { seed: 1 });
});
