import { memo, useId, type ReactElement } from 'react';
import Svg, { Circle, Defs, G, Path, Rect } from 'react-native-svg';

import { BLACK } from '../../src/utils/scene/colors';
import { THUMBNAIL_EXTENT, type Thumbnail, type ThumbnailShape } from '../../src/utils/scene/thumbnail';
import { shadeColor, SphereGradient } from './SphereGradient';

interface StructureThumbnailProps {
  readonly thumbnail: Thumbnail;
  /** Width and height in points. */
  readonly size: number;
  /** Draws the structure on a dark tile, which is the same in both themes. */
  readonly hasTile?: boolean;
}

export const TILE_COLOR = '#141B28';
const TILE_RADIUS_POINTS = 12;
const FACE_OPACITY = 0.66;

function renderShape(shape: ThumbnailShape, key: number, getGradientId: (color: string) => string): ReactElement {
  switch (shape.kind) {
    case 'sphere':
      return (
        <Circle key={key} cx={shape.x} cy={shape.y} r={shape.radius} fill={`url(#${getGradientId(shape.color)})`} />
      );
    case 'dots': {
      // A lit disk over a dark one stands in for a gradient, which one path cannot repeat.
      const shift = -0.16 * shape.radius;
      return (
        <G key={key}>
          <Path d={shape.path} stroke={shadeColor(shape.color, BLACK, 0.5)} strokeWidth={2 * shape.radius} />
          <Path
            d={shape.path}
            stroke={shape.color}
            strokeWidth={1.45 * shape.radius}
            transform={`translate(${shift} ${shift})`}
          />
        </G>
      );
    }
    case 'lines':
      return <Path key={key} d={shape.path} stroke={shape.color} strokeWidth={shape.width} />;
    case 'faces':
      return <Path key={key} d={shape.path} fill={shape.color} fillOpacity={FACE_OPACITY} />;
  }
}

/** A picture of a structure. It is decorative: the text beside it names the structure. */
export const StructureThumbnail = memo(function StructureThumbnail({
  thumbnail: { shapes },
  size,
  hasTile = true,
}: StructureThumbnailProps): ReactElement {
  const instanceId = useId().replace(/\W/g, '');
  const getGradientId = (color: string): string => `${instanceId}${color.slice(1)}`;
  const sphereColors = new Set(shapes.filter((shape) => shape.kind === 'sphere').map((shape) => shape.color));
  const tileRadius = (TILE_RADIUS_POINTS * THUMBNAIL_EXTENT) / size;
  return (
    <Svg
      width={size}
      height={size}
      viewBox={`0 0 ${THUMBNAIL_EXTENT} ${THUMBNAIL_EXTENT}`}
      aria-hidden
      testID="structure-thumbnail"
    >
      <Defs>
        {[...sphereColors].map((color) => (
          <SphereGradient key={color} id={getGradientId(color)} color={color} />
        ))}
      </Defs>
      {hasTile && <Rect width={THUMBNAIL_EXTENT} height={THUMBNAIL_EXTENT} rx={tileRadius} fill={TILE_COLOR} />}
      <G fill="none" strokeLinecap="round">
        {shapes.map((shape, index) => renderShape(shape, index, getGradientId))}
      </G>
    </Svg>
  );
});
