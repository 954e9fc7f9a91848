/** Builds the two surfaces of one field. The last field's grid stays in memory, so an isovalue change only re-meshes. */
import type { FieldLayout } from './dataset';
import { decodeGrid, decodeOrbital } from './dataset-encoding';
import { findBoundaryMagnitude, findValueRange, type ScalarGrid, type ValueRange } from './grid';
import { extractIsosurface } from './isosurface';
import { prepareIsosurfaceGrid, type IsosurfaceGrid } from './isosurface-grid';
import { encodeMesh, type EncodedMesh } from './mesh';
import { computeOrbitalGrid } from './orbital-grid';
import { refineGrid } from './refine-grid';

export interface LobeRequest {
  /** Identifies the dataset and the field. */
  readonly fieldKey: string;
  readonly layout: FieldLayout;
  /** A magnitude. */
  readonly isovalue: number;
  /** The chunks that `locateField` names, or none if the worker is expected to have the grid. */
  readonly chunks: readonly string[];
}

export interface FieldStatistics extends ValueRange {
  /** At an isovalue below this, the surface meets the edge of the grid. */
  readonly boundaryMagnitude: number;
}

export interface EncodedLobes {
  readonly positive: EncodedMesh;
  readonly negative: EncodedMesh;
  readonly statistics: FieldStatistics;
}

interface LoadedField {
  readonly fieldKey: string;
  readonly grid: IsosurfaceGrid;
  readonly statistics: FieldStatistics;
}

let currentField: LoadedField | null = null;

function buildGrid(layout: FieldLayout, chunks: readonly string[]): ScalarGrid {
  if (layout.kind === 'grid') return refineGrid(decodeGrid(layout.geometry, chunks));
  const { shells, coefficients } = decodeOrbital(layout.indexInChunk, chunks);
  return computeOrbitalGrid(shells, coefficients);
}

function loadField({ fieldKey, layout, chunks }: LobeRequest): LoadedField {
  const grid = buildGrid(layout, chunks);
  const statistics = { ...findValueRange(grid.values), boundaryMagnitude: findBoundaryMagnitude(grid) };
  return { fieldKey, grid: prepareIsosurfaceGrid(grid), statistics };
}

/** `lobes` is null if the request has no chunks and this worker, which may have been restarted, lacks the grid. */
export function buildLobes(request: LobeRequest): { readonly lobes: EncodedLobes | null } {
  if (request.chunks.length > 0) currentField = loadField(request);
  if (currentField?.fieldKey !== request.fieldKey) return { lobes: null };
  const { grid, statistics } = currentField;
  return {
    lobes: {
      positive: encodeMesh(extractIsosurface(grid, request.isovalue)),
      negative: encodeMesh(extractIsosurface(grid, -request.isovalue)),
      statistics,
    },
  };
}
