/**
 * Finds what is under a finger. A touch on an object picks the front one there; a touch beside all of them picks the
 * nearest within a finger's tolerance, with a preference for the front.
 */
import { projectPoint, unprojectPoint, type Camera, type ScreenPoint } from '../camera/camera';
import { multiplyMatrixVector } from '../geometry/matrix';
import { computeDotProduct } from '../geometry/vector';
import { clampValue } from '../numbers';
import type { AtomReference, BondReference } from '../structure/types';
import { getBondSegments, readAtomReference, readBondReference } from './references';
import { ATOM_LAYOUT, SEGMENT_LAYOUT, type Scene } from './types';

/** Half of a 44-point touch target. */
const PICK_TOLERANCE_POINTS = 22;
/** Anything thinner counts as touched within this distance of its center, as a wireframe joint or line does. */
const MIN_HIT_RADIUS_POINTS = 5;
/** Among near misses, an object 1 Å further to the front counts as this much nearer. */
const POINTS_PER_ANGSTROM_OF_DEPTH = 0.5;
/** Ranks every hit above every near miss. */
const HIT_SCORE = 1e9;

/** Returns a higher score for the better pick. Lengths are in Å; `distance` is across the view, to the center line. */
function scoreCandidate(distance: number, radius: number, depth: number, scale: number): number {
  if (distance < radius) return HIT_SCORE + depth + Math.sqrt(radius * radius - distance * distance);
  if (distance * scale < MIN_HIT_RADIUS_POINTS) return HIT_SCORE + depth;
  const gapPoints = (distance - radius) * scale;
  return gapPoints > PICK_TOLERANCE_POINTS ? -Infinity : POINTS_PER_ANGSTROM_OF_DEPTH * depth - gapPoints;
}

export function pickAtom(scene: Scene, camera: Camera, point: ScreenPoint): AtomReference | null {
  const [[rightX, rightY, rightZ], [upX, upY, upZ], [towardX, towardY, towardZ]] = camera.rotation;
  const [touchRight, touchUp] = multiplyMatrixVector(camera.rotation, unprojectPoint(camera, point));
  const searchRadius = scene.bounds.padding + PICK_TOLERANCE_POINTS / camera.scale;
  const { atoms } = scene;
  const { stride } = ATOM_LAYOUT;
  let bestScore = -Infinity;
  let bestStart = -1;
  for (let start = 0, length = atoms.length; start < length; start += stride) {
    const x = atoms[start];
    const y = atoms[start + 1];
    const z = atoms[start + 2];
    const right = x * rightX + y * rightY + z * rightZ - touchRight;
    if (right > searchRadius || right < -searchRadius) continue;
    const up = x * upX + y * upY + z * upZ - touchUp;
    if (up > searchRadius || up < -searchRadius) continue;
    const depth = x * towardX + y * towardY + z * towardZ;
    const score = scoreCandidate(Math.hypot(right, up), atoms[start + ATOM_LAYOUT.radius], depth, camera.scale);
    if (score > bestScore) {
      bestScore = score;
      bestStart = start;
    }
  }
  return bestStart < 0 ? null : readAtomReference(scene, bestStart / stride);
}

export function pickBond(scene: Scene, camera: Camera, point: ScreenPoint): BondReference | null {
  const [[rightX, rightY, rightZ], [upX, upY, upZ], [towardX, towardY, towardZ]] = camera.rotation;
  const [touchRight, touchUp] = multiplyMatrixVector(camera.rotation, unprojectPoint(camera, point));
  const searchRadius = scene.bounds.padding + PICK_TOLERANCE_POINTS / camera.scale;
  const segments = getBondSegments(scene);
  const { stride } = SEGMENT_LAYOUT;
  let bestScore = -Infinity;
  let bestStart = -1;
  for (let start = 0, length = segments.length; start < length; start += stride) {
    const ax = segments[start];
    const ay = segments[start + 1];
    const az = segments[start + 2];
    const bx = segments[start + 4];
    const by = segments[start + 5];
    const bz = segments[start + 6];
    const rightA = ax * rightX + ay * rightY + az * rightZ - touchRight;
    const rightB = bx * rightX + by * rightY + bz * rightZ - touchRight;
    if (rightA > searchRadius ? rightB > searchRadius : rightA < -searchRadius && rightB < -searchRadius) continue;
    const upA = ax * upX + ay * upY + az * upZ - touchUp;
    const upB = bx * upX + by * upY + bz * upZ - touchUp;
    if (upA > searchRadius ? upB > searchRadius : upA < -searchRadius && upB < -searchRadius) continue;

    const t = findNearestFraction(rightA, upA, rightB, upB);
    const distance = Math.hypot(rightA + t * (rightB - rightA), upA + t * (upB - upA));
    const depth = (ax + t * (bx - ax)) * towardX + (ay + t * (by - ay)) * towardY + (az + t * (bz - az)) * towardZ;
    const radius = segments === scene.bonds ? segments[start + SEGMENT_LAYOUT.size] : 0;
    const score = scoreCandidate(distance, radius, depth, camera.scale);
    if (score > bestScore) {
      bestScore = score;
      bestStart = start;
    }
  }
  return bestStart < 0 ? null : readBondReference(scene, bestStart / stride);
}

/** Returns how far along a 2D segment its point nearest to the origin lies. */
function findNearestFraction(startX: number, startY: number, endX: number, endY: number): number {
  const deltaX = endX - startX;
  const deltaY = endY - startY;
  const fraction = -(startX * deltaX + startY * deltaY) / (deltaX * deltaX + deltaY * deltaY || 1);
  return clampValue(fraction, 0, 1);
}

/** Returns the ID of the plane under `point`. One that is seen edge-on is picked by its outline. */
export function pickPlane(scene: Scene, camera: Camera, point: ScreenPoint): number | null {
  const touch = unprojectPoint(camera, point);
  const scores = scene.planes.map(({ vertices, normal }) => {
    const corners = vertices.map((vertex) => projectPoint(camera, vertex));
    const edges = corners.map((corner, index) => {
      const next = corners[(index + 1) % corners.length];
      const [startX, startY, endX, endY] = [corner.x - point.x, corner.y - point.y, next.x - point.x, next.y - point.y];
      const t = findNearestFraction(startX, startY, endX, endY);
      const distance = Math.hypot(startX + t * (endX - startX), startY + t * (endY - startY));
      return { side: Math.sign(startX * endY - startY * endX), distance };
    });
    if (edges.every(({ side }) => side !== 0 && side === edges[0].side)) {
      const height = computeDotProduct(normal, vertices[0]) - computeDotProduct(normal, touch);
      return HIT_SCORE + height / computeDotProduct(normal, camera.rotation[2]);
    }
    const distance = Math.min(...edges.map((edge) => edge.distance));
    return distance > PICK_TOLERANCE_POINTS ? -Infinity : -distance;
  });
  const bestScore = Math.max(...scores);
  return bestScore === -Infinity ? null : scene.planes[scores.indexOf(bestScore)].planeId;
}
