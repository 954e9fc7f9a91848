import { z } from 'zod';

import { readStructureFile } from '../../src/utils/formats/read-structure-file';
import { countFields, locateField, type FieldLayout, type OrbitalDataset } from '../../src/utils/orbitals/dataset';
import { decodeGrid, decodeOrbital } from '../../src/utils/orbitals/dataset-encoding';
import { evaluateAtPoint } from '../../src/utils/orbitals/evaluate';
import { findValueRange, getPointIndex } from '../../src/utils/orbitals/grid';
import { calculateHuckelOrbitals } from '../../src/utils/orbitals/huckel';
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

interface Field {
  readonly orbitalCount: number;
  readonly layout: FieldLayout;
  readonly chunks: readonly string[];
}

function readField({ bytes, name }: InputFile, orbitalIndex: number): Field {
  const { dataset } = readStructureFile(bytes, name);
  if (!dataset || dataset.kind === 'trajectory') throw new Error(`${name} has no cube or Molden data`);
  const { metadata, chunks } = dataset as OrbitalDataset;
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

function calculateHuckelEnergies({ bytes, name }: InputFile): object {
  const { orbitals, electronCount } = calculateHuckelOrbitals(readStructureFile(bytes, name).structure);
  return { energies: orbitals.map(({ energyEv }) => energyEv), homoIndex: Math.ceil(electronCount / 2) - 1 };
}

export const ORBITAL_COMMANDS: JobCommands = {
  orbital: evaluateOrbital,
  'orbital-grid': evaluateOrbitalGrid,
  huckel: calculateHuckelEnergies,
};
