/** Writes and reads the chunks that dataset.ts describes. Only the worker runs this. */
import { decodeBase64, encodeBase64 } from '../encoding/base64';
import type { Structure } from '../structure/types';
import { countBasisFunctions, type Shell } from './basis';
import type { CubeField, OrbitalDataset, WavefunctionMetadata } from './dataset';
import { countPoints, findValueRange, type GridGeometry, type ScalarGrid } from './grid';
import { isNormalizedOrbital, ORBITAL_ISOVALUES, suggestIsovalues } from './isovalue';
import type { Wavefunction } from './wavefunction';

/** 1 MB as base64. */
const GRID_VALUES_PER_CHUNK = 196_608;
/** Smaller, since showing one orbital loads its whole chunk. */
const COEFFICIENTS_PER_CHUNK = 32_768;
/** An orbital whose peak is lower, relative to the default isovalue, would open with almost no surface. */
const MIN_PEAK_RATIO = 1.5;

export interface CubeContent {
  readonly molecule: Structure;
  readonly description: string;
  readonly geometry: GridGeometry;
  /** One array of values for each field. */
  readonly fieldValues: readonly Float32Array[];
  /** One for each field, or none if the file has no orbital header. */
  readonly orbitalNumbers: readonly number[];
}

export interface OrbitalExpansion {
  readonly shells: readonly Shell[];
  readonly coefficients: Float32Array;
}

function encodeValues(values: Float32Array, valuesPerChunk: number): string[] {
  return Array.from({ length: Math.ceil(values.length / valuesPerChunk) }, (_, index) =>
    encodeBase64(values.subarray(index * valuesPerChunk, (index + 1) * valuesPerChunk)),
  );
}

function describeCubeField(grid: ScalarGrid, orbitalNumber: number | null): CubeField {
  const { min, max } = findValueRange(grid.values);
  const isOrbital = orbitalNumber !== null || isNormalizedOrbital(grid);
  const showsAtDefaultIsovalue = isOrbital && Math.max(max, -min) > MIN_PEAK_RATIO * ORBITAL_ISOVALUES.initial;
  const isovalues = showsAtDefaultIsovalue ? ORBITAL_ISOVALUES : suggestIsovalues(grid.values);
  return { orbitalNumber, isOrbital, isSigned: min < -isovalues.min, isovalues };
}

export function encodeCube({ fieldValues, orbitalNumbers, ...content }: CubeContent): OrbitalDataset {
  const { geometry } = content;
  return {
    kind: 'cube',
    metadata: {
      source: 'cube',
      ...content,
      fields: fieldValues.map((values, index) =>
        describeCubeField({ ...geometry, values }, orbitalNumbers[index] ?? null),
      ),
      chunksPerField: Math.ceil(countPoints(geometry.dimensions) / GRID_VALUES_PER_CHUNK),
    },
    chunks: fieldValues.flatMap((values) => encodeValues(values, GRID_VALUES_PER_CHUNK)),
  };
}

export function decodeGrid(geometry: GridGeometry, chunks: readonly string[]): ScalarGrid {
  const values = new Float32Array(countPoints(geometry.dimensions));
  chunks.forEach((chunk, index) => values.set(new Float32Array(decodeBase64(chunk)), index * GRID_VALUES_PER_CHUNK));
  return { ...geometry, values };
}

export function encodeWavefunction(
  { shells, orbitals }: Wavefunction,
  molecule: Structure,
  source: WavefunctionMetadata['source'],
): OrbitalDataset {
  const functionCount = countBasisFunctions(shells);
  const orbitalsPerChunk = Math.ceil(COEFFICIENTS_PER_CHUNK / functionCount);
  const allCoefficients = new Float32Array(orbitals.length * functionCount);
  orbitals.forEach(({ coefficients }, index) => allCoefficients.set(coefficients, index * functionCount));
  const levels = orbitals.map(({ energyEv, occupation, spin, symmetry }) => ({ energyEv, occupation, spin, symmetry }));
  return {
    kind: 'molden',
    metadata: { source, molecule, levels, orbitalsPerChunk },
    chunks: [JSON.stringify(shells), ...encodeValues(allCoefficients, orbitalsPerChunk * functionCount)],
  };
}

export function decodeOrbital(indexInChunk: number, [basisChunk, orbitalChunk]: readonly string[]): OrbitalExpansion {
  const shells: Shell[] = JSON.parse(basisChunk);
  const functionCount = countBasisFunctions(shells);
  const start = indexInChunk * functionCount;
  return { shells, coefficients: new Float32Array(decodeBase64(orbitalChunk)).subarray(start, start + functionCount) };
}
