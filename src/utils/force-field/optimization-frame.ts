/** The states that Optimise sends to the screen. This module runs on Hermes too, and imports no force-field code. */
import { decodeBase64 } from '../encoding/base64';
import { invertMatrix, multiplyVectorMatrix } from '../geometry/matrix';
import { addVectors, areVectorsEqual, readVector, ZERO_VECTOR } from '../geometry/vector';
import type { Site, Structure } from '../structure/types';

/** In kcal/mol/Å. */
export const GRADIENT_TOLERANCE = 0.01;
export const MAX_STEP_COUNT = 2_000;

export interface OptimizationFrame {
  readonly stepCount: number;
  /** In kcal/mol. */
  readonly energy: number;
  /** In kcal/mol/Å. */
  readonly rmsGradient: number;
  /** Base64 of a Float32Array: each site's Cartesian displacement from the input structure, in Å. */
  readonly displacements: string;
}

/** Returns the sites of the input structure at `frame`. A site that did not move keeps its identity. */
export function displaceSites({ lattice, sites }: Structure, frame: OptimizationFrame): Site[] {
  const displacements = new Float32Array(decodeBase64(frame.displacements));
  const toFractional = lattice && invertMatrix(lattice.vectors);
  return sites.map((site, index) => {
    const displacement = readVector(displacements, index);
    if (areVectorsEqual(displacement, ZERO_VECTOR)) return site;
    const shift = toFractional ? multiplyVectorMatrix(displacement, toFractional) : displacement;
    return { ...site, position: addVectors(site.position, shift) };
  });
}
