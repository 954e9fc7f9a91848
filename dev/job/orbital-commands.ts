import { z } from 'zod';

import { readCube } from '../../src/utils/formats/cube';
import { readMolden } from '../../src/utils/formats/molden';
import { countFields, locateField, type OrbitalDataset } from '../../src/utils/orbitals/dataset';
import { decodeGrid, decodeOrbital } from '../../src/utils/orbitals/dataset-encoding';
import { evaluateAtPoint } from '../../src/utils/orbitals/evaluate';
import { findValueRange, getPointIndex } from '../../src/utils/orbitals/grid';
import { computeOrbitalGrid } from '../../src/utils/orbitals/orbital-grid';
import { collectPrimitives } from '../../src/utils/orbitals/primitives';
import type { InputFile, JobCommands } from './types';

const vectorsSchema = z.array(z.tuple([z.number(), z.number(), z.number()])).default([]);
const paramsSchema = z.object({
  orbitalIndex: z.number().int().default(0),
  points: vectorsSchema,
  voxels: vectorsSchema,
  gridSize: z.number().int().min(2).max(256).optional(),
});

function readField(file: InputFile, orbitalIndex: number) {
  const text = new TextDecoder().decode(file.bytes);
  const { metadata, chunks } = (/\[atoms\]/i.test(text) ? readMolden : readCube)(text).dataset as OrbitalDataset;
  const { layout, chunkIndices } = locateField(metadata, orbitalIndex);
  return { orbitalCount: countFields(metadata), layout, chunks: chunkIndices.map((index) => chunks[index]) };
}

function evaluateOrbital(file: InputFile, params: unknown): object {
  const { orbitalIndex, points, voxels } = paramsSchema.parse(params);
  const { orbitalCount, layout, chunks } = readField(file, orbitalIndex);
  if (layout.kind === 'grid') {
    const { values, ...geometry } = decodeGrid(layout.geometry, chunks);
    const voxelValues = voxels.map((voxel) => values[getPointIndex(geometry.dimensions, voxel)]);
    return { orbitalCount, ...geometry, ...findValueRange(values), values: voxelValues };
  }
  const { shells, coefficients } = decodeOrbital(layout.indexInChunk, chunks);
  const primitives = collectPrimitives(shells, coefficients);
  return { orbitalCount, values: points.map((point) => evaluateAtPoint(primitives, point)) };
}

function evaluateOrbitalGrid(file: InputFile, params: unknown): object {
  const { orbitalIndex, gridSize } = paramsSchema.parse(params);
  const { layout, chunks } = readField(file, orbitalIndex);
  if (layout.kind === 'grid') throw new Error('orbital-grid needs a Molden file');
  const { shells, coefficients } = decodeOrbital(layout.indexInChunk, chunks);
  const { dimensions, values } = computeOrbitalGrid(shells, coefficients, gridSize);
  return { dimensions, ...findValueRange(values) };
}

export const ORBITAL_COMMANDS: JobCommands = { orbital: evaluateOrbital, 'orbital-grid': evaluateOrbitalGrid };
