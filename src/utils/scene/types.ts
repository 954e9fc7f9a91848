/**
 * What the viewport draws: interleaved instance buffers, ready for the GPU. Positions are Cartesian Å. A color is one
 * sRGB number, 0xRRGGBB, which a 32-bit float holds exactly. Every array has exactly the length of its instances, is
 * never modified, and keeps its identity between scenes while its inputs are unchanged. The GPU reads an array as RGBA
 * texels, so its stride is a multiple of 4 and each vector starts a texel.
 */
import type { Matrix3 } from '../geometry/matrix';
import type { Vector3 } from '../geometry/vector';
import type { BondReference } from '../structure/types';
import type { BondingSummary } from './bonding-summary';

export type ColorScheme = 'light' | 'dark';

/**
 * Spheres. Brightness is 1 − occlusion. An instance covers the sector from `sectorStart` to `sectorEnd`, in turns
 * clockwise from the top of the screen: 0 to 1 for a full site, and one instance a species or vacancy otherwise.
 */
export const ATOM_LAYOUT = { stride: 8, center: 0, radius: 3, color: 4, occlusion: 5, sectorStart: 6, sectorEnd: 7 };

/**
 * Cylinders, whose `size` is a radius in Å, and lines, whose `size` is a width in points. The color changes at the
 * fraction `split` of the length. An `order` of 2 or 3 is drawn as that many parallel, thinner strands.
 */
export const SEGMENT_LAYOUT = {
  stride: 12,
  start: 0,
  startColor: 3,
  end: 4,
  endColor: 7,
  size: 8,
  split: 9,
  order: 10,
};

/** Translucent flat-shaded triangles, counterclockwise when seen from outside and visible from both sides. */
export const TRIANGLE_LAYOUT = { stride: 12, first: 0, color: 3, second: 4, opacity: 7, third: 8 };

/** Selection rings: the center and radius of the sphere that each surrounds. */
export const RING_LAYOUT = { stride: 4, center: 0, radius: 3 };

/** The atom that a sphere shows: its site ID and packed image offset. */
export const ATOM_REFERENCE_LAYOUT = { stride: 2, siteId: 0, offset: 1 };

/** The two atoms that a drawn bond joins. */
export const BOND_REFERENCE_LAYOUT = { stride: 4, siteA: 0, offsetA: 1, siteB: 2, offsetB: 3 };

/** Text centered on `position`, in front of a sphere of `radius` Å. */
export interface SceneLabel {
  readonly text: string;
  readonly position: Vector3;
  readonly radius: number;
}

export interface LegendEntry {
  readonly element: string;
  /** "#RRGGBB". */
  readonly color: string;
}

export interface SceneBounds {
  /** Flat x, y, z arrays to fit the camera to: atom centers and the corners of the cell and of the crystal form. */
  readonly pointSets: readonly Float32Array[];
  /** The largest atom radius. */
  readonly padding: number;
  /** A sphere that contains everything drawn, for the clipping planes and the fog. */
  readonly center: Vector3;
  readonly radius: number;
}

export interface PlanePolygon {
  readonly planeId: number;
  /** Convex, counterclockwise when seen from the positive side. */
  readonly vertices: readonly Vector3[];
  readonly normal: Vector3;
}

export interface Scene {
  /** ATOM_LAYOUT. */
  readonly atoms: Float32Array;
  /** SEGMENT_LAYOUT, as cylinders. Empty in wireframe mode. */
  readonly bonds: Float32Array;
  /** SEGMENT_LAYOUT, as lines: the bonds in wireframe mode. Empty otherwise. */
  readonly bondLines: Float32Array;
  /** Whether a bond can have more than one strand. */
  readonly hasMultipleBonds: boolean;
  /** SEGMENT_LAYOUT, as lines: the edges of polyhedra. */
  readonly polyhedronEdges: Float32Array;
  /** TRIANGLE_LAYOUT. */
  readonly polyhedronFaces: Float32Array;
  /** SEGMENT_LAYOUT, as lines: the cell, the lattice grid, and the outlines of the crystal form and of planes. */
  readonly guideLines: Float32Array;
  /** TRIANGLE_LAYOUT: the crystal form and the planes. */
  readonly guideFaces: Float32Array;
  /** One for each drawn atom while labels are on; the viewport chooses those that fit. */
  readonly atomLabels: readonly SceneLabel[];
  /** The "+" of each plane and the Miller indices of form faces. */
  readonly guideLabels: readonly SceneLabel[];
  readonly legend: readonly LegendEntry[];
  readonly bounds: SceneBounds;
  /** For the axis triad and the opening view. Null for a molecule. */
  readonly latticeVectors: Matrix3 | null;
  /** ATOM_REFERENCE_LAYOUT, parallel to `atoms`. */
  readonly atomReferences: Float64Array;
  /** BOND_REFERENCE_LAYOUT, parallel to whichever of `bonds` and `bondLines` is not empty. */
  readonly bondReferences: Float64Array;
  readonly planes: readonly PlanePolygon[];
  readonly bonding: BondingSummary;
}

export interface SceneSelection {
  readonly siteIds: readonly number[];
  readonly bonds: readonly BondReference[];
  readonly planeIds: readonly number[];
}

/** The selection, drawn over a scene without rebuilding it. */
export interface SceneHighlight {
  /** RING_LAYOUT: every image of each selected site. */
  readonly rings: Float32Array;
  /** SEGMENT_LAYOUT, as cylinders that enclose the selected bonds. */
  readonly bonds: Float32Array;
  /** SEGMENT_LAYOUT, as lines: the outlines of the selected planes. */
  readonly lines: Float32Array;
}
