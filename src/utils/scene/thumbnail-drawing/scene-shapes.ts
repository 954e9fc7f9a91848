/** The thumbnail of a structure that is small enough to show its bonds and polyhedra. */
import type { Camera } from '../../camera/camera';
import { computeDistance, interpolateVectors, type Vector3 } from '../../geometry/vector';
import { BOND_STYLES } from '../layout/bond-styles';
import { BOND_SIZES } from '../radii';
import { ATOM_LAYOUT, SEGMENT_LAYOUT, TRIANGLE_LAYOUT, type Scene } from '../types';
import { projectDot, projectFace, projectLine, projectSphere } from './shapes';
import type { DepthShape } from './types';

/** Beyond these counts, atoms lose their gradients, and bonds, polyhedra and their edges are left out. */
export const MAX_SHADED_ATOM_COUNT = 64;
const MAX_BOND_COUNT = 700;
const MAX_BOND_COUNT_WITH_POLYHEDRA = 60;
const MAX_FACE_COUNT = 700;
const MAX_EDGE_COUNT = 150;

/** Polyhedra that the viewport draws faintly are left out. */
const MIN_FACE_OPACITY = 0.2;
const MIN_DOT_RADIUS = 4;
const MIN_BOND_WIDTH = 3;
/** A double or triple bond is drawn as one wider line. */
const MULTIPLE_BOND_WIDTH_FACTOR = 1.4;
/** Thin bonds are left out. The factor allows for the float32 rounding of their radius. */
const MIN_BOND_RADIUS_ANGSTROM = 1.01 * BOND_SIZES.ballStick[BOND_STYLES.thin];
const EDGE_WIDTH = 1.5;
/** Atoms are a little larger than in the viewport, to read at the size of an icon. */
export const ATOM_SCALE = 1.15;

function splitInstances(values: Float32Array, stride: number): Float32Array[] {
  return Array.from({ length: values.length / stride }, (_, index) =>
    values.subarray(index * stride, (index + 1) * stride),
  );
}

function readPoint(instance: Float32Array, index: number): Vector3 {
  return [instance[index], instance[index + 1], instance[index + 2]];
}

/** A partially occupied site has the color of its main element. */
function projectAtoms(atoms: readonly Float32Array[], camera: Camera, scale: number): DepthShape[] {
  return atoms.map((atom) => {
    const center = readPoint(atom, ATOM_LAYOUT.center);
    const radius = scale * atom[ATOM_LAYOUT.radius];
    return atoms.length <= MAX_SHADED_ATOM_COUNT
      ? projectSphere(camera, center, radius, atom[ATOM_LAYOUT.color])
      : projectDot(camera, center, Math.max(radius * camera.scale, MIN_DOT_RADIUS), atom[ATOM_LAYOUT.color]);
  });
}

/** Each half starts at the surface of its atom, so that a bond toward the viewer does not cross the sphere. */
function projectBond(bond: Float32Array, camera: Camera, getRadius: (center: Vector3) => number): DepthShape[] {
  const { start, startColor, end, endColor, size, split, order } = SEGMENT_LAYOUT;
  const [first, second] = [readPoint(bond, start), readPoint(bond, end)];
  const length = computeDistance(first, second);
  const getPoint = (fraction: number): Vector3 => interpolateVectors(first, second, fraction);
  const [from, to] = [getRadius(first) / length, 1 - getRadius(second) / length];
  if (!(from < to)) return [];
  const width = Math.max(
    (bond[order] > 1 ? MULTIPLE_BOND_WIDTH_FACTOR : 1) * 2 * bond[size] * camera.scale,
    MIN_BOND_WIDTH,
  );
  if (bond[startColor] === bond[endColor])
    return [projectLine(camera, getPoint(from), getPoint(to), width, bond[endColor])];
  return [
    projectLine(camera, getPoint(from), getPoint(bond[split]), width, bond[startColor]),
    projectLine(camera, getPoint(bond[split]), getPoint(to), width, bond[endColor]),
  ];
}

function projectPolyhedra(
  faces: readonly Float32Array[],
  edges: readonly Float32Array[],
  camera: Camera,
): DepthShape[] {
  const { first, second, third, color } = TRIANGLE_LAYOUT;
  const { start, end, startColor } = SEGMENT_LAYOUT;
  const getVertices = (face: Float32Array): Vector3[] => [first, second, third].map((index) => readPoint(face, index));
  return [
    ...faces.flatMap((face) => projectFace(camera, getVertices(face), face[color]) ?? []),
    ...(edges.length > MAX_EDGE_COUNT ? [] : edges).map((edge) =>
      projectLine(camera, readPoint(edge, start), readPoint(edge, end), EDGE_WIDTH, edge[startColor]),
    ),
  ];
}

export function projectScene(scene: Scene, camera: Camera): DepthShape[] {
  const atoms = splitInstances(scene.atoms, ATOM_LAYOUT.stride).filter((atom) => atom[ATOM_LAYOUT.sectorStart] === 0);
  const atomScale = scene.bonds.length > 0 ? ATOM_SCALE : 1;
  const faces = splitInstances(scene.polyhedronFaces, TRIANGLE_LAYOUT.stride).filter(
    (face) => face[TRIANGLE_LAYOUT.opacity] >= MIN_FACE_OPACITY,
  );
  const faceCount = faces.length;
  const hasPolyhedra = faceCount > 0 && faceCount <= MAX_FACE_COUNT;
  const bonds = splitInstances(scene.bonds, SEGMENT_LAYOUT.stride).filter(
    (bond) => bond[SEGMENT_LAYOUT.size] > MIN_BOND_RADIUS_ANGSTROM,
  );
  const maxBondCount = hasPolyhedra && faceCount > bonds.length ? MAX_BOND_COUNT_WITH_POLYHEDRA : MAX_BOND_COUNT;

  const shapes = projectAtoms(atoms, camera, atomScale);
  if (bonds.length <= maxBondCount) {
    const radii = new Map(atoms.map((atom) => [readPoint(atom, ATOM_LAYOUT.center).join(), atom[ATOM_LAYOUT.radius]]));
    const getRadius = (center: Vector3): number => atomScale * (radii.get(center.join()) ?? 0);
    shapes.push(...bonds.flatMap((bond) => projectBond(bond, camera, getRadius)));
  }
  if (hasPolyhedra) {
    shapes.push(...projectPolyhedra(faces, splitInstances(scene.polyhedronEdges, SEGMENT_LAYOUT.stride), camera));
  }
  return shapes;
}
