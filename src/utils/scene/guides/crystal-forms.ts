/**
 * Crystal forms: the polyhedron bounded by sets of symmetry-equivalent {hkl} faces around the center of the cell. By the
 * Bravais–Friedel–Donnay–Harker law, a face lies at a distance proportional to 1/d, where d is the spacing of its lowest
 * order that is not systematically absent.
 */
import { computeReciprocalVectors } from '../../geometry/cell';
import { intersectHalfSpaces, type HalfSpace } from '../../geometry/half-spaces';
import { invertMatrix, multiplyMatrices, multiplyVectorMatrix, type Matrix3 } from '../../geometry/matrix';
import {
  addVectors,
  areVectorsEqual,
  computeDotProduct,
  computeLength,
  normalizeVector,
  scaleVector,
  subtractVectors,
  type Vector3,
} from '../../geometry/vector';
import { isNearInteger } from '../../numbers';
import type { Crystal, Lattice } from '../../structure/types';
import type { SymmetryOperation } from '../../symmetry/operation';
import { getSetting, listOperations } from '../../symmetry/space-groups';
import { MAX_FORM_COUNT, type CrystalForm, type DisplaySettings } from '../display-settings';
import { getCellCenter } from './cell-geometry';
import { limitFormDistance } from './form-edits';

export type FormSettings = Pick<DisplaySettings, 'forms' | 'formSymmetry'>;

/** One face of a form, relative to the center of the cell. */
interface FormPlane extends HalfSpace {
  readonly formIndex: number;
}

interface FormFace {
  readonly formIndex: number;
  readonly vertices: readonly Vector3[];
}

export interface FormRegion {
  readonly forms: readonly CrystalForm[];
  /** Cartesian. A form that lies outside the others has no face. */
  readonly faces: readonly FormFace[];
  /** False if the forms leave a side open, as a prism alone does. The faces then end at an arbitrary size. */
  readonly isClosed: boolean;
}

interface FormBasis {
  readonly reciprocalVectors: Matrix3;
  readonly operations: readonly SymmetryOperation[];
}

const CANDIDATE_INDICES = [3, 2, 1, 0, -1, -2, -3];
/** A sixfold screw axis leaves only every sixth order. */
const MAX_ORDER = 6;
/** A new form starts at this fraction of the distance at which it would only touch the region. */
const CUTTING_FRACTION = 0.88;
const SURFACE_TOLERANCE_ANGSTROM = 1e-3;
const PHASE_TOLERANCE = 1e-6;
const MIN_PARALLEL_COSINE = 1 - 1e-9;
/** A region with a vertex this many times as far out as its faces and cell counts as open. */
const OPEN_EXTENT_FACTOR = 100;

function getFormBasis(lattice: Lattice, { formSymmetry }: FormSettings): FormBasis {
  const originalVectors = multiplyMatrices(invertMatrix(lattice.supercellMatrix), lattice.vectors);
  const vectors = formSymmetry ? multiplyMatrices(formSymmetry.matrix, originalVectors) : lattice.vectors;
  const operations = listOperations(getSetting((formSymmetry ?? lattice).hallNumber));
  return { reciprocalVectors: computeReciprocalVectors(vectors), operations };
}

function listEquivalentIndices(indices: Vector3, { operations }: FormBasis): Vector3[] {
  const images = operations.map(({ rotation }) => multiplyVectorMatrix(indices, rotation));
  return [...new Map(images.map((image) => [image.join(), image])).values()];
}

function isAbsent(indices: Vector3, { operations }: FormBasis): boolean {
  return operations.some(({ rotation, translation }) => {
    const phase = computeDotProduct(indices, translation);
    return !isNearInteger(phase, PHASE_TOLERANCE) && areVectorsEqual(multiplyVectorMatrix(indices, rotation), indices);
  });
}

/** Of parallel faces, as those of {100} and {200} are, returns the nearest. */
function listFormPlanes(forms: readonly CrystalForm[], basis: FormBasis): FormPlane[] {
  const planes = new Map<string, FormPlane>();
  forms.forEach(({ indices, distanceAngstrom }, formIndex) => {
    for (const image of listEquivalentIndices(indices, basis)) {
      const key = scaleVector(image, 1 / Math.max(...image.map(Math.abs)))
        .map((value) => value.toFixed(4))
        .join();
      if ((planes.get(key)?.offset ?? Infinity) <= distanceAngstrom) continue;
      const normal = normalizeVector(multiplyVectorMatrix(image, basis.reciprocalVectors));
      planes.set(key, { normal, offset: distanceAngstrom, formIndex });
    }
  });
  return [...planes.values()];
}

/** Returns one form for each family of low indices, with its distance as 1/d, nearest first. */
function listCandidateForms(basis: FormBasis): CrystalForm[] {
  const countNegatives = (indices: Vector3): number => indices.filter((index) => index < 0).length;
  const candidates = CANDIDATE_INDICES.flatMap((h) =>
    CANDIDATE_INDICES.flatMap((k) => CANDIDATE_INDICES.map((l): Vector3 => [h, k, l])),
  ).filter((indices) => [2, 3].every((divisor) => indices.some((index) => index % divisor !== 0)));
  const seenKeys = new Set<string>();
  const forms: CrystalForm[] = [];
  for (const negativeCount of [0, 1, 2, 3]) {
    for (const indices of candidates) {
      if (seenKeys.has(indices.join()) || countNegatives(indices) !== negativeCount) continue;
      for (const image of listEquivalentIndices(indices, basis)) seenKeys.add(image.join());
      let order = 1;
      while (order < MAX_ORDER && isAbsent(scaleVector(indices, order), basis)) order++;
      forms.push({
        indices,
        distanceAngstrom: order * computeLength(multiplyVectorMatrix(indices, basis.reciprocalVectors)),
      });
    }
  }
  return forms.sort((first, second) => first.distanceAngstrom - second.distanceAngstrom);
}

/** Returns the forms that bound the BFDH habit, at the largest size that fits in the cell. */
function predictForms(lattice: Lattice, basis: FormBasis): CrystalForm[] {
  const candidates = listCandidateForms(basis);
  const planes = listFormPlanes(candidates, basis);
  const faces = intersectHalfSpaces(planes, candidates[candidates.length - 1].distanceAngstrom);
  const toFractional = invertMatrix(lattice.vectors);
  const fractions = faces.flatMap((face) =>
    face.vertices.flatMap((vertex) => multiplyVectorMatrix(vertex, toFractional)),
  );
  const scale = 0.5 / Math.max(...fractions.map(Math.abs));
  const boundingIndices = new Set(faces.map((face) => planes[face.halfSpaceIndex].formIndex));
  return candidates
    .filter((_, index) => boundingIndices.has(index))
    .slice(0, MAX_FORM_COUNT)
    .map(({ indices, distanceAngstrom }) => ({
      indices,
      distanceAngstrom: limitFormDistance(distanceAngstrom * scale),
    }));
}

export function buildFormRegion(lattice: Lattice, settings: FormSettings): FormRegion {
  const basis = getFormBasis(lattice, settings);
  const forms = settings.forms ?? predictForms(lattice, basis);
  const planes = listFormPlanes(forms, basis);
  const center = getCellCenter(lattice.vectors);
  const size = Math.max(
    computeLength(center),
    ...lattice.vectors.map(computeLength),
    ...planes.map((plane) => plane.offset),
  );
  const closedExtent = OPEN_EXTENT_FACTOR * size;
  const polygons = intersectHalfSpaces(planes, closedExtent);
  const isClosed =
    polygons.length > 0 &&
    polygons.every(({ vertices }) => vertices.every((vertex) => computeLength(vertex) < closedExtent));
  const faces = (isClosed ? polygons : intersectHalfSpaces(planes, size / 2)).map(({ halfSpaceIndex, vertices }) => ({
    formIndex: planes[halfSpaceIndex].formIndex,
    vertices: vertices.map((vertex) => addVectors(vertex, center)),
  }));
  return { forms, faces, isClosed };
}

/** Returns the form at a distance where it trims the present region, or null if the region has these faces already. */
export function createCuttingForm(lattice: Lattice, settings: FormSettings, indices: Vector3): CrystalForm | null {
  const basis = getFormBasis(lattice, settings);
  const { forms, faces } = buildFormRegion(lattice, settings);
  const normal = normalizeVector(multiplyVectorMatrix(indices, basis.reciprocalVectors));
  if (listFormPlanes(forms, basis).some((plane) => computeDotProduct(plane.normal, normal) > MIN_PARALLEL_COSINE))
    return null;
  const center = getCellCenter(lattice.vectors);
  const heights = faces
    .flatMap((face) => face.vertices)
    .map((vertex) => computeDotProduct(normal, subtractVectors(vertex, center)));
  return { indices, distanceAngstrom: limitFormDistance(CUTTING_FRACTION * Math.max(...heights)) };
}

/** Returns the IDs of the sites that lie outside the region. A site on a face is inside. */
export function findSitesOutsideForms({ lattice, sites }: Crystal, settings: FormSettings): number[] {
  const basis = getFormBasis(lattice, settings);
  const planes = listFormPlanes(settings.forms ?? predictForms(lattice, basis), basis);
  const center = getCellCenter(lattice.vectors);
  return sites
    .filter((site) => {
      const position = subtractVectors(multiplyVectorMatrix(site.position, lattice.vectors), center);
      return planes.some(
        ({ normal, offset }) => computeDotProduct(normal, position) > offset + SURFACE_TOLERANCE_ANGSTROM,
      );
    })
    .map((site) => site.id);
}
