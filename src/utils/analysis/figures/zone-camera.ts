/** Frames a Brillouin zone and picks its points. */
import { projectPoint, type Camera, type ScreenPoint } from '../../camera/camera';
import type { FitContent } from '../../camera/fit';
import { createViewRotation } from '../../camera/orientation';
import { multiplyMatrixVector, type Matrix3 } from '../../geometry/matrix';
import { measureDistance } from '../../geometry/point';
import { computeLength, RADIANS_PER_DEGREE, type Vector3 } from '../../geometry/vector';
import { findMinimumBy, sumValues } from '../../numbers';
import type { BrillouinZone, SpecialPoint } from '../zone/brillouin-zone';

const TAP_RADIUS = 24;
/** Of the zone's radius, as a margin for the labels. */
const LABEL_PADDING = 0.03;
/** None is a multiple of 15°, along which edges would hide each other. */
const CANDIDATE_AZIMUTHS_DEGREES = Array.from({ length: 24 }, (_, index) => 15 * index + 7);
const CANDIDATE_ELEVATIONS_DEGREES = [14, 22, 31];
/** How much a path on the near side counts beside the separation of its points. */
const NEARNESS_WEIGHT = 0.15;

function listPathPoints({ points, path }: BrillouinZone): SpecialPoint[] {
  return points.filter(({ label }) => path.some((segment) => segment.includes(label)));
}

export function getZoneFitContent({ vertices }: BrillouinZone): FitContent {
  return { pointSets: [vertices.flat()], padding: LABEL_PADDING * Math.max(...vertices.map(computeLength)) };
}

/** The harmonic mean of the squared separations on screen, as a length, plus a term for the mean depth. */
function scoreView(points: readonly Vector3[], rotation: Matrix3): number {
  const projected = points.map((point) => multiplyMatrixVector(rotation, point));
  const inverseSeparations = projected.flatMap(([x, y], index) =>
    projected.slice(0, index).map((other) => 1 / (Math.hypot(x - other[0], y - other[1]) + 1e-9) ** 2),
  );
  const separation = Math.sqrt(inverseSeparations.length / sumValues(inverseSeparations));
  return separation + (NEARNESS_WEIGHT * projected.reduce((sum, [, , depth]) => sum + depth, 0)) / projected.length;
}

/** Returns an upright view from which the points of the path lie far apart and toward the viewer. */
export function findOpeningRotation(zone: BrillouinZone): Matrix3 {
  const points = listPathPoints(zone).map(({ cartesian }) => cartesian);
  const rotations = CANDIDATE_ELEVATIONS_DEGREES.flatMap((elevation) =>
    CANDIDATE_AZIMUTHS_DEGREES.map((azimuth) => {
      const angle = azimuth * RADIANS_PER_DEGREE;
      return createViewRotation(
        [Math.cos(angle), Math.sin(angle), Math.tan(elevation * RADIANS_PER_DEGREE)],
        [0, 0, 1],
      );
    }),
  );
  return findMinimumBy(rotations, (rotation) => -scoreView(points, rotation));
}

/** Returns the index in `zone.points` of the path's point under a finger, or null. */
export function pickZonePoint(zone: BrillouinZone, camera: Camera, tap: ScreenPoint): number | null {
  const getDistance = ({ cartesian }: SpecialPoint): number => measureDistance(tap, projectPoint(camera, cartesian));
  const nearestPoint = findMinimumBy(listPathPoints(zone), getDistance);
  return getDistance(nearestPoint) <= TAP_RADIUS ? zone.points.indexOf(nearestPoint) : null;
}
