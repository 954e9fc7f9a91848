/** Orders shapes back to front and joins those of one style, since every SVG element is a native view. */
import type { DepthShape, ThumbnailShape } from './types';

/** Within a layer, atoms cover the ends of their bonds. */
const KIND_ORDER: readonly ThumbnailShape['kind'][] = ['faces', 'lines', 'dots', 'sphere'];

function joinPaths(shapes: readonly ThumbnailShape[]): ThumbnailShape[] {
  const joinedShapes = new Map<string | number, ThumbnailShape>();
  shapes.forEach((shape, index) => {
    if (shape.kind === 'sphere') {
      joinedShapes.set(index, shape);
      return;
    }
    const size = shape.kind === 'dots' ? shape.radius : shape.kind === 'lines' ? shape.width : 0;
    const key = `${shape.kind} ${shape.color} ${size}`;
    const joined = joinedShapes.get(key);
    joinedShapes.set(key, joined && 'path' in joined ? { ...joined, path: joined.path + shape.path } : shape);
  });
  return [...joinedShapes.values()];
}

/** Divides the depth range into `layerCount` layers, within which the order by depth is given up. */
export function flattenLayers(shapes: readonly DepthShape[], layerCount: number): ThumbnailShape[] {
  if (shapes.length === 0) return [];
  const sortedShapes = [...shapes].sort((first, second) => first.depth - second.depth);
  const backDepth = sortedShapes[0].depth;
  const layerDepth = (sortedShapes[sortedShapes.length - 1].depth - backDepth) / layerCount + 1e-6;
  const layers = Array.from({ length: layerCount }, (): ThumbnailShape[] => []);
  for (const { shape, depth } of sortedShapes) layers[Math.floor((depth - backDepth) / layerDepth)].push(shape);
  return layers.flatMap((layer) =>
    KIND_ORDER.flatMap((kind) => joinPaths(layer.filter((shape) => shape.kind === kind))),
  );
}
