/** Thumbnails: small 2D projections, stored with a project and drawn as SVG, since a list has no GL context. */
import type { Camera } from '../camera/camera';
import { fitCamera, type FitContent } from '../camera/fit';
import { createOpeningRotation } from '../camera/opening-rotation';
import { computeCentroid, type Vector3 } from '../geometry/vector';
import { listSampleIndices } from '../random';
import { computeCartesianPositions } from '../structure/structure';
import type { Lattice, Site, Structure } from '../structure/types';
import { buildScene } from './build-scene';
import { GUIDE_COLORS } from './colors';
import { createDisplaySettings, type DisplaySettings } from './display-settings';
import { listCellEdges } from './guides/cell-geometry';
import { flattenLayers } from './thumbnail-drawing/layers';
import { ATOM_SCALE, MAX_SHADED_ATOM_COUNT, projectScene } from './thumbnail-drawing/scene-shapes';
import { projectLine } from './thumbnail-drawing/shapes';
import { projectSurface } from './thumbnail-drawing/surface-shapes';
import { THUMBNAIL_EXTENT, type DepthShape, type Thumbnail } from './thumbnail-drawing/types';
import { ATOM_LAYOUT } from './types';

export { THUMBNAIL_EXTENT, type Thumbnail, type ThumbnailShape } from './thumbnail-drawing/types';

/** A larger structure shows only its surface, from a sample of its sites. */
const MAX_DETAILED_SITE_COUNT = 450;
const MAX_DETAILED_ATOM_COUNT = 900;
const MAX_SAMPLED_SITE_COUNT = 2_000;
const SURFACE_PADDING_ANGSTROM = 1.5;

const FRAME = { x: 0, y: 0, width: THUMBNAIL_EXTENT, height: THUMBNAIL_EXTENT };
const MINIMUM_EXTENT_ANGSTROM = 2.6;
const CELL_LINE_WIDTH = 2.5;
const LAYER_COUNTS = { shaded: 12, dotted: 5 };

function sampleSites(sites: readonly Site[]): readonly Site[] {
  if (sites.length <= MAX_SAMPLED_SITE_COUNT) return sites;
  return listSampleIndices(sites.length, MAX_SAMPLED_SITE_COUNT).map((index) => sites[index]);
}

function createCamera(lattice: Lattice | null, content: FitContent): Camera {
  const rotation = createOpeningRotation(lattice?.vectors ?? null, content.pointSets[0]);
  return fitCamera(rotation, { ...content, minimumExtent: MINIMUM_EXTENT_ANGSTROM }, FRAME);
}

/** In halves, so that each can pass behind or in front of the atoms. */
function projectCell(lattice: Lattice | null, camera: Camera): DepthShape[] {
  const projectHalf = (start: Vector3, end: Vector3): DepthShape =>
    projectLine(camera, start, end, CELL_LINE_WIDTH, GUIDE_COLORS.dark.cell);
  return (lattice ? listCellEdges(lattice.vectors) : []).flatMap((edge) => {
    const halves = edge.map((corner) => projectHalf(corner, computeCentroid(edge)));
    const depth = Math.min(...halves.map((half) => half.depth));
    return halves.map(({ shape }) => ({ shape, depth }));
  });
}

function buildSurfaceThumbnail(structure: Structure): Thumbnail {
  const { lattice } = structure;
  const sites = sampleSites(structure.sites);
  const positions = computeCartesianPositions({ ...structure, sites });
  const corners = lattice ? listCellEdges(lattice.vectors).flat(2) : [];
  const camera = createCamera(lattice, { pointSets: [positions, corners], padding: SURFACE_PADDING_ANGSTROM });
  const shapes = [...projectSurface(sites, positions, camera), ...projectCell(lattice, camera)];
  return { shapes: flattenLayers(shapes, LAYER_COUNTS.dotted) };
}

/** Takes bounded time and space for any structure. It follows `display` in what shows at the size of an icon. */
export function buildThumbnail(structure: Structure, display = createDisplaySettings(structure)): Thumbnail {
  if (structure.sites.length > MAX_DETAILED_SITE_COUNT) return buildSurfaceThumbnail(structure);
  const mode: DisplaySettings['mode'] = display.mode === 'spaceFill' ? 'spaceFill' : 'ballStick';
  const scene = buildScene(
    { ...structure, planes: [] },
    { ...display, mode, labels: 'none', showGrid: false, showRegions: false },
    'dark',
  );
  const atomCount = scene.atoms.length / ATOM_LAYOUT.stride;
  if (atomCount > MAX_DETAILED_ATOM_COUNT) return buildSurfaceThumbnail(structure);
  const camera = createCamera(structure.lattice, { ...scene.bounds, padding: ATOM_SCALE * scene.bounds.padding });
  const shapes = [...projectScene(scene, camera), ...projectCell(structure.lattice, camera)];
  return {
    shapes: flattenLayers(shapes, atomCount > MAX_SHADED_ATOM_COUNT ? LAYER_COUNTS.dotted : LAYER_COUNTS.shaded),
  };
}
