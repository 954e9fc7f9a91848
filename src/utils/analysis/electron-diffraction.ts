/** The kinematic zero-order Laue zone: I = |F|² of every reflection with hu + kv + lw = 0, with a maximum of 100. */
import { DomainError } from '../errors';
import { computeCellVolume, computeReciprocalVectors } from '../geometry/cell';
import { reduceIndices } from '../geometry/coprime-indices';
import { multiplyVectorMatrix } from '../geometry/matrix';
import {
  computeCrossProduct,
  computeDotProduct,
  computeLength,
  normalizeVector,
  readVector,
  type Vector3,
} from '../geometry/vector';
import type { ProgressReporter } from '../jobs/types';
import type { Crystal } from '../structure/types';
import { findIndexing } from './indexing';
import { negateIndices, rankIndices, transformIndices, type IndexBasis, type MillerIndices } from './miller-indices';
import { validateParameters } from './parameter-limits';
import { reduceCrystal } from './reduced-crystal';
import { buildReflectionList, listReflectionRows, restrictRowsToZone } from './reflections';
import { getFormFactor, MAX_FORM_FACTOR_G } from './scattering';
import { computeSquaredStructureFactors } from './structure-factors';

export interface ZoneParameters {
  readonly zoneAxis: Vector3;
  /** The cell that `zoneAxis` refers to. */
  readonly indexBasis: IndexBasis;
  /** In 1/Å. The pattern ends at g = 4/Å, with the form-factor table, if this is greater. */
  readonly gMax: number;
}

export interface DiffractionSpot {
  readonly indices: MillerIndices;
  /** The components of g in 1/Å, seen with the zone axis toward the viewer and y up. */
  readonly x: number;
  readonly y: number;
  readonly intensity: number;
}

export interface ElectronPattern {
  /** By increasing g. */
  readonly spots: readonly DiffractionSpot[];
  readonly isCellConventional: boolean;
}

const MAX_SPOT_COUNT = 60_000;
const MIN_SPOT_INTENSITY = 0.001;
/** Spots of at least this intensity may set the horizontal direction. */
const MIN_REFERENCE_INTENSITY = 1;

function validateZoneAxis(zoneAxis: Vector3): void {
  for (const zoneIndex of zoneAxis) validateParameters({ zoneIndex });
  if (zoneAxis.every(Number.isInteger) && zoneAxis.some((index) => index !== 0)) return;
  const message = `zoneAxis [${zoneAxis.join(' ')}] must be three integers, not all 0`;
  throw new DomainError('invalid-zone-axis', message, { field: 'zoneIndex' });
}

function validateSpotCount({ lattice }: Crystal, axis: Vector3, gMax: number): void {
  const spotsPerArea = computeCellVolume(lattice.vectors) / computeLength(multiplyVectorMatrix(axis, lattice.vectors));
  const gLimit = Math.sqrt(MAX_SPOT_COUNT / (Math.PI * spotsPerArea));
  if (gMax <= gLimit) return;
  const message = `gMax ${gMax} exceeds ${gLimit.toFixed(3)}, the limit for ${MAX_SPOT_COUNT} spots`;
  throw new DomainError('electron-too-many-spots', message, { field: 'cameraLengthMm' });
}

export function computeElectronPattern(
  crystal: Crystal,
  { zoneAxis, indexBasis, gMax }: ZoneParameters,
  reportProgress: ProgressReporter,
): ElectronPattern {
  validateZoneAxis(zoneAxis);
  const { toConventional, isCellConventional } = findIndexing(crystal);
  const reduced = reduceCrystal(crystal);
  const { vectors } = reduced.crystal.lattice;
  const givenAxis = indexBasis === 'cell' ? zoneAxis : multiplyVectorMatrix(zoneAxis, toConventional);
  const axis = reduceIndices(multiplyVectorMatrix(givenAxis, reduced.toGivenCell));
  const radius = Math.min(gMax, MAX_FORM_FACTOR_G);
  validateSpotCount(reduced.crystal, axis, radius);

  const reflections = buildReflectionList(vectors, restrictRowsToZone(listReflectionRows(vectors, radius), axis));
  const squaredFactors = computeSquaredStructureFactors(
    reduced.crystal.sites,
    reflections,
    (element) => getFormFactor('electron', element),
    reportProgress,
  );
  const maximum = squaredFactors.reduce((greatest, value) => Math.max(greatest, value), 0);
  const reciprocalVectors = computeReciprocalVectors(vectors);
  const spots = Array.from(squaredFactors, (value, index) => ({ index, intensity: 100 * (value / maximum) }))
    .filter(({ intensity }) => intensity >= MIN_SPOT_INTENSITY)
    .flatMap(({ index, intensity }) => {
      const hkl = readVector(reflections.indices, index);
      // Rounded, so that the spots of one ring sort by their indices.
      const squaredG = Math.round(1e7 * reflections.squaredLengths[index]);
      return [hkl, negateIndices(hkl)].map((mate) => {
        const cell = transformIndices(reduced.toGivenCell, mate);
        const indices = { cell, conventional: transformIndices(toConventional, cell) };
        const rank = rankIndices(...indices.conventional);
        return { indices, intensity, squaredG, rank, g: multiplyVectorMatrix(mate, reciprocalVectors) };
      });
    })
    .sort((first, second) => first.squaredG - second.squaredG || first.rank - second.rank);

  const referenceSpot = spots.find(({ intensity }) => intensity >= MIN_REFERENCE_INTENSITY);
  if (!referenceSpot) return { spots: [], isCellConventional };
  const right = normalizeVector(referenceSpot.g);
  const up = computeCrossProduct(normalizeVector(multiplyVectorMatrix(axis, vectors)), right);
  return {
    spots: spots.map(({ indices, intensity, g }) => ({
      indices,
      intensity,
      x: computeDotProduct(g, right),
      y: computeDotProduct(g, up),
    })),
    isCellConventional,
  };
}
