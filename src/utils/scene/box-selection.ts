import { unprojectPoint, type Camera, type ScreenRectangle } from '../camera/camera';
import { multiplyMatrixVector } from '../geometry/matrix';
import { getBondKey } from '../structure/bonding/bond-key';
import type { AtomReference, BondReference } from '../structure/types';
import { getBondSegments, readAtomReference, readBondReference } from './references';
import { ATOM_LAYOUT, ATOM_REFERENCE_LAYOUT, SEGMENT_LAYOUT, type Scene } from './types';

/** Returns a test of whether a position projects into `rectangle`. */
function createContainmentTest(
  camera: Camera,
  rectangle: ScreenRectangle,
): (x: number, y: number, z: number) => boolean {
  const [[rightX, rightY, rightZ], [upX, upY, upZ]] = camera.rotation;
  const [left, top] = multiplyMatrixVector(camera.rotation, unprojectPoint(camera, rectangle));
  const right = left + rectangle.width / camera.scale;
  const bottom = top - rectangle.height / camera.scale;
  return (x, y, z) => {
    const horizontal = x * rightX + y * rightY + z * rightZ;
    const vertical = x * upX + y * upY + z * upZ;
    return horizontal >= left && horizontal <= right && vertical >= bottom && vertical <= top;
  };
}

/** Returns one atom for each site with a center in `rectangle`, hidden or not: its front image there. */
export function findAtomsInRectangle(scene: Scene, camera: Camera, rectangle: ScreenRectangle): AtomReference[] {
  const isInside = createContainmentTest(camera, rectangle);
  const [towardX, towardY, towardZ] = camera.rotation[2];
  const { atoms, atomReferences } = scene;
  const atomIndices: number[] = [];
  let lastSiteId = -1;
  let frontDepth = 0;
  for (let atomIndex = 0, start = 0; start < atoms.length; atomIndex++, start += ATOM_LAYOUT.stride) {
    if (!isInside(atoms[start], atoms[start + 1], atoms[start + 2])) continue;
    const siteId = atomReferences[atomIndex * ATOM_REFERENCE_LAYOUT.stride];
    const depth = atoms[start] * towardX + atoms[start + 1] * towardY + atoms[start + 2] * towardZ;
    // The images of a site are consecutive.
    if (siteId !== lastSiteId) atomIndices.push(atomIndex);
    else if (depth > frontDepth) atomIndices[atomIndices.length - 1] = atomIndex;
    else continue;
    lastSiteId = siteId;
    frontDepth = depth;
  }
  return atomIndices.map((atomIndex) => readAtomReference(scene, atomIndex));
}

/** Returns each bond with its midpoint in `rectangle`, once. */
export function findBondsInRectangle(scene: Scene, camera: Camera, rectangle: ScreenRectangle): BondReference[] {
  const isInside = createContainmentTest(camera, rectangle);
  const segments = getBondSegments(scene);
  const { stride, end } = SEGMENT_LAYOUT;
  const getMidpoint = (index: number): number => (segments[index] + segments[index + end]) / 2;
  const bonds = new Map<string, BondReference>();
  for (let start = 0; start < segments.length; start += stride) {
    if (!isInside(getMidpoint(start), getMidpoint(start + 1), getMidpoint(start + 2))) continue;
    const bond = readBondReference(scene, start / stride);
    bonds.set(getBondKey(bond), bond);
  }
  return [...bonds.values()];
}
