import type { Scene, SceneHighlight } from '../../src/utils/scene/types';

/** A smooth closed surface, drawn translucent. Its triangles are counterclockwise when seen from outside. */
export interface SurfaceMesh {
  readonly positions: Float32Array;
  readonly normals: Float32Array;
  readonly indices: Uint32Array;
  /** "#RRGGBB". */
  readonly color: string;
}

/** What is drawn. Each part is uploaded again only when its identity changes. */
export interface ViewportContent {
  readonly scene: Scene;
  readonly highlight?: SceneHighlight;
  readonly meshes?: readonly SurfaceMesh[];
  /** One character on every image of a site, such as a stereodescriptor, by site ID. */
  readonly siteBadges?: ReadonlyMap<number, string>;
}

/** Points along each edge of the view that the screen's own controls or panels cover. */
export interface ViewportInsets {
  readonly top?: number;
  readonly right?: number;
  readonly bottom?: number;
  readonly left?: number;
}

export interface ViewportHandle {
  /** Returns the uncovered part of the view as a PNG file, at twice the screen's resolution. */
  capturePng(): Promise<Uint8Array>;
}

/** Colors are "#RRGGBB". */
export interface ViewportPalette {
  readonly background: string;
  readonly glow: string;
  readonly text: string;
  readonly badge: string;
  readonly selection: string;
  /** Light that reaches every side of an atom, from 0 to 1. A light background needs more. */
  readonly ambientLight: number;
  /** How far the back of a large structure fades into the background, from 0 to 1. */
  readonly fogStrength: number;
}
