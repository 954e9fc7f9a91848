import { DomainError } from '../errors';
import { computeCellParameters, wrapPosition } from '../geometry/cell';
import { invertMatrix, multiplyMatrixVector, multiplyVectorMatrix, type Matrix3 } from '../geometry/matrix';
import { addVectors, scaleVector, subtractVectors, ZERO_VECTOR, type Vector3 } from '../geometry/vector';
import { createLattice } from '../structure/structure';
import { MAX_BUILT_SITE_COUNT, type AtomReference, type Crystal, type Plane, type Site } from '../structure/types';
import { findHighestSystem } from '../symmetry/crystal-system';
import type { SymmetryDataset } from '../symmetry/symmetry-dataset';
import { buildPlaneStack, type PlaneStack } from './plane-stack';
import type { SlabParameters } from './slab-parameters';
import { countPlanesPerLayer, listPlanes, listTerminations, type Termination } from './terminations';

export interface Slab {
  /** Centered in its cell, with c along the normal and one plane through its top atoms. */
  readonly crystal: Crystal;
  /** Between the centers of the lowest and highest atoms. */
  readonly thicknessAngstrom: number;
  readonly terminations: readonly Termination[];
  readonly terminationId: string;
}

/** Returns the sites of one primitive surface cell, from the bottom up, with Cartesian positions. */
function listColumnSites(
  stack: PlaneStack,
  { bottomIndex, topIndex }: Termination,
  { layerCount, fixedLayerCount }: SlabParameters,
): Site[] {
  const planes = listPlanes(stack, bottomIndex, topIndex);
  // Layers count from the top, so the extra planes of a symmetric slab belong to the bottom layer.
  const freePlaneCount =
    fixedLayerCount === 0 ? planes.length : (layerCount - fixedLayerCount) * countPlanesPerLayer(stack);
  return planes
    .flatMap(({ sites }, index) =>
      sites.map((site) => ({ ...site, isFixed: index < planes.length - freePlaneCount, fixedAxes: undefined })),
    )
    .sort((first, second) => first.position[2] - second.position[2]);
}

function assertSiteCount(siteCount: number): void {
  if (siteCount <= MAX_BUILT_SITE_COUNT) return;
  throw new DomainError(
    'slab-too-large',
    `slab would have ${siteCount} sites, over the limit of ${MAX_BUILT_SITE_COUNT}`,
    { siteCount, maxSiteCount: MAX_BUILT_SITE_COUNT },
  );
}

function createTopPlane(siteId: number): Plane {
  const createImage = (imageOffset: Vector3): AtomReference => ({ siteId, imageOffset });
  return { id: 0, atoms: [createImage(ZERO_VECTOR), createImage([1, 0, 0]), createImage([0, 1, 0])] };
}

export function cutSlab(crystal: Crystal, symmetry: SymmetryDataset, parameters: SlabParameters): Slab {
  const { indices, usesGivenCell, layerCount, vacuumAngstrom, repeatA, repeatB } = parameters;
  if (indices.every((index) => index === 0)) throw new DomainError('zero-miller-indices', 'Miller indices are (0 0 0)');
  if (crystal.lattice.periodicity.includes(false)) {
    throw new DomainError('slab-needs-bulk', `periodicity [${crystal.lattice.periodicity}] has a non-periodic axis`);
  }
  const givenIndices = usesGivenCell ? indices : multiplyMatrixVector(invertMatrix(symmetry.indexMatrix), indices);
  const stack = buildPlaneStack(crystal, symmetry, multiplyMatrixVector(symmetry.conventionalMatrix, givenIndices));
  const terminations = listTerminations(stack, layerCount);
  const termination = terminations.find(({ id }) => id === parameters.terminationId) ?? terminations[0];
  const column = listColumnSites(stack, termination, parameters);
  assertSiteCount(column.length * repeatA * repeatB);

  const [topX, topY, topHeight] = column[column.length - 1].position;
  const thicknessAngstrom = topHeight - column[0].position[2];
  const [a, b] = stack.vectors;
  const c: Vector3 = [0, 0, thicknessAngstrom + vacuumAngstrom];
  const toFractional = invertMatrix([a, b, c]);
  const origin: Vector3 = [topX, topY, column[0].position[2] - vacuumAngstrom / 2];
  const sites: Site[] = [];
  for (const site of column) {
    const position = wrapPosition(multiplyVectorMatrix(subtractVectors(site.position, origin), toFractional));
    for (let cellIndex = 0; cellIndex < repeatA * repeatB; cellIndex++) {
      const [u, v, w] = addVectors(position, [cellIndex % repeatA, Math.floor(cellIndex / repeatA), 0]);
      sites.push({ ...site, id: sites.length, position: [u / repeatA, v / repeatB, w] });
    }
  }

  const vectors: Matrix3 = [scaleVector(a, repeatA), scaleVector(b, repeatB), c];
  const lattice = { ...createLattice(vectors), system: findHighestSystem(computeCellParameters(vectors)) };
  const planes = [createTopPlane(sites.length - repeatA * repeatB)];
  return {
    crystal: { lattice, sites, bonds: [], planes },
    thicknessAngstrom,
    terminations,
    terminationId: termination.id,
  };
}
