/**
 * How cube grids and wavefunctions are stored. The metadata holds the molecule that the data belongs to, so it stays
 * right when the project's atoms are edited. A "field" is one drawable function: an orbital or a density.
 *
 * - cube: each field fills `chunksPerField` consecutive chunks of float32 values.
 * - molden: chunk 0 is the basis as JSON; each later chunk has the float32 coefficients of `orbitalsPerChunk` orbitals.
 */
import type { Dataset } from '../structure/dataset';
import type { Structure } from '../structure/types';
import type { GridGeometry } from './grid';
import type { IsovalueRange } from './isovalue';
import type { OrbitalLevel } from './wavefunction';

export interface CubeField {
  /** The orbital's number in the calculation, where the file gives it. */
  readonly orbitalNumber: number | null;
  readonly isOrbital: boolean;
  /** False for a density, which has no negative surface. */
  readonly isSigned: boolean;
  readonly isovalues: IsovalueRange;
}

export interface CubeMetadata {
  readonly source: 'cube';
  readonly molecule: Structure;
  /** The file's comment lines. */
  readonly description: string;
  readonly geometry: GridGeometry;
  readonly fields: readonly CubeField[];
  readonly chunksPerField: number;
}

export interface WavefunctionMetadata {
  readonly source: 'molden' | 'huckel';
  readonly molecule: Structure;
  /** In file order. */
  readonly levels: readonly OrbitalLevel[];
  readonly orbitalsPerChunk: number;
}

export type OrbitalMetadata = CubeMetadata | WavefunctionMetadata;
export type OrbitalDataset = Dataset<OrbitalMetadata>;

/** What the worker needs, besides the chunks, to rebuild one field. */
export type FieldLayout =
  | { readonly kind: 'grid'; readonly geometry: GridGeometry }
  | { readonly kind: 'orbital'; readonly indexInChunk: number };

export interface FieldLocation {
  readonly layout: FieldLayout;
  readonly chunkIndices: readonly number[];
}

export function countFields(metadata: OrbitalMetadata): number {
  return metadata.source === 'cube' ? metadata.fields.length : metadata.levels.length;
}

export function locateField(metadata: OrbitalMetadata, fieldIndex: number): FieldLocation {
  const fieldCount = countFields(metadata);
  if (!Number.isInteger(fieldIndex) || fieldIndex < 0 || fieldIndex >= fieldCount) {
    throw new RangeError(`fieldIndex ${fieldIndex} is outside 0 to ${fieldCount - 1}`);
  }
  if (metadata.source === 'cube') {
    const { geometry, chunksPerField } = metadata;
    const chunkIndices = Array.from({ length: chunksPerField }, (_, index) => fieldIndex * chunksPerField + index);
    return { layout: { kind: 'grid', geometry }, chunkIndices };
  }
  const { orbitalsPerChunk } = metadata;
  return {
    layout: { kind: 'orbital', indexInChunk: fieldIndex % orbitalsPerChunk },
    chunkIndices: [0, 1 + Math.floor(fieldIndex / orbitalsPerChunk)],
  };
}
