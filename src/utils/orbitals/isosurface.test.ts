import { matchError } from '../../../tests/support/error-matcher';
import fc from 'fast-check';

import { computeSignedVolume } from '../../../tests/support/orbital-fixtures';
import { multiplyVectorMatrix } from '../geometry/matrix';
import { addVectors, computeAngleDegrees, computeLength, readVector, scaleVector } from '../geometry/vector';
import { extractIsosurface } from './isosurface';
import { prepareIsosurfaceGrid } from './isosurface-grid';
import { decodeMesh, encodeMesh } from './mesh';
import { refineGrid } from './refine-grid';

const SPHERE_VOLUME = (4 * Math.PI) / 3;
const UNIT_RADIUS_VALUE = Math.exp(-1);

function createAxes(step, skew = 0, handedness = 1) {
  return [
    [step, 0, 0],
    [skew * step, step, 0],
    [0, skew * step, handedness * step],
  ];
}

/** Samples `getValue(position)` on `size`³ points around the origin. */
function sampleGrid(axes, size, getValue) {
  const origin = scaleVector(multiplyVectorMatrix([1, 1, 1], axes), -(size - 1) / 2);
  const values = Float32Array.from({ length: size ** 3 }, (_, index) => {
    const point = [Math.floor(index / size ** 2), Math.floor(index / size) % size, index % size];
    return getValue(addVectors(origin, multiplyVectorMatrix(point, axes)));
  });
  return { dimensions: [size, size, size], origin, axes, values };
}

function computeGaussian(position) {
  return Math.exp(-(computeLength(position) ** 2));
}

function extractSurface(grid, isovalue) {
  return extractIsosurface(prepareIsosurfaceGrid(grid), isovalue);
}

/** In a closed, consistently wound mesh every edge is traversed equally often in both directions. */
function isClosed({ indices }) {
  const balances = new Map();
  indices.forEach((start, index) => {
    const end = indices[index % 3 === 2 ? index - 2 : index + 1];
    const key = `${Math.min(start, end)} ${Math.max(start, end)}`;
    balances.set(key, (balances.get(key) ?? 0) + Math.sign(end - start));
  });
  return [...balances.values()].every((balance) => balance === 0);
}

describe.each([
  ['orthogonal axes', createAxes(0.1), 1],
  ['skewed axes', createAxes(0.1, 0.5), 1],
  ['left-handed axes', createAxes(0.1, 0.5, -1), 1],
  ['a negative isovalue', createAxes(0.1), -1],
])('a unit sphere with %s', (_, axes, sign) => {
  const grid = sampleGrid(axes, 32, (position) => sign * computeGaussian(position));
  const mesh = extractSurface(grid, sign * UNIT_RADIUS_VALUE);

  test('has its volume, with outward triangles', () => {
    expect(computeSignedVolume(mesh) / SPHERE_VOLUME).toBeCloseTo(1, 1.7);
  });

  test('has radial normals', () => {
    const angles = Array.from({ length: mesh.positions.length / 3 }, (_, index) =>
      computeAngleDegrees(readVector(mesh.positions, index), readVector(mesh.normals, index)),
    );
    expect(Math.max(...angles)).toBeLessThan(1);
  });
});

test('closes the surface of any field, also where it meets the boundary', () => {
  const fields = fc.array(fc.integer({ min: -4, max: 4 }), { minLength: 125, maxLength: 125 });
  const property = fc.property(fields, (values) => {
    const grid = { dimensions: [5, 5, 5], origin: [0, 0, 0], axes: createAxes(1), values: new Float32Array(values) };
    const mesh = extractSurface(grid, 1);
    return isClosed(mesh) && mesh.normals.every(Number.isFinite);
  });
  fc.assert(property, { seed: 8 });
});

test('gives an empty mesh above the largest value', () => {
  const mesh = extractSurface(sampleGrid(createAxes(0.3), 8, computeGaussian), 2);
  expect(decodeMesh(encodeMesh(mesh)).indices).toHaveLength(0);
});

test('refuses a surface of noise that is too large to draw', () => {
  const grid = sampleGrid(createAxes(1), 60, ([x, y, z]) => Math.abs(x + y + z + 0.5) % 2);
  expect(() => extractSurface(grid, 0.5)).toThrow(matchError('isosurface-too-large'));
});

test.each([0.2, 0.016])('keeps a mesh of voxel size %p through its encoding', (step) => {
  const mesh = extractSurface(sampleGrid(createAxes(step), Math.ceil(2.1 / step), computeGaussian), UNIT_RADIUS_VALUE);
  const decoded = decodeMesh(encodeMesh(mesh));
  expect(decoded.indices.every((vertex, index) => vertex === mesh.indices[index])).toBe(true);
  expect(decoded.positions.every((value, index) => Math.abs(value - mesh.positions[index]) < 1e-4)).toBe(true);
  expect(decoded.normals.every((value, index) => Math.abs(value - mesh.normals[index]) < 0.005)).toBe(true);
});

describe('refining a coarse grid', () => {
  test('makes a sphere rounder', () => {
    const grid = sampleGrid(createAxes(0.5), 10, computeGaussian);
    const [coarseError, refinedError] = [grid, refineGrid(grid)].map((candidate) =>
      Math.abs(computeSignedVolume(extractSurface(candidate, UNIT_RADIUS_VALUE)) - SPHERE_VOLUME),
    );
    expect(refinedError).toBeLessThan(coarseError / 2);
  });

  test('adds no negative value beside the cusp of a density', () => {
    const grid = sampleGrid(createAxes(0.5), 9, (position) => 300 * Math.exp(-16 * computeLength(position)));
    expect(refineGrid(grid).values.every((value) => value >= 0)).toBe(true);
  });
});
