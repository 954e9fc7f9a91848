import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import type { AdsorptionSiteKind } from '../../src/utils/surface/adsorption-sites';
import { createMarkerPath, MARKER_EDGE_COLOR, SITE_MARKERS } from './site-markers';

interface MarkerShapesProps {
  readonly kind: AdsorptionSiteKind;
  /** With y up. */
  readonly points: readonly { readonly x: number; readonly y: number }[];
  readonly radius: number;
  readonly testID?: string;
}

/** All markers of one kind, as one SVG path. */
export function MarkerShapes({ kind, points, radius, testID }: MarkerShapesProps): ReactElement {
  const marker = SITE_MARKERS[kind];
  const path = points.map(({ x, y }) => createMarkerPath(marker, x, y, radius)).join('');
  return (
    <G strokeLinejoin="round">
      <Path d={path} fill={MARKER_EDGE_COLOR} stroke={MARKER_EDGE_COLOR} strokeWidth={0.62 * radius} />
      <Path
        testID={testID}
        d={path}
        fill={marker.isFilled ? marker.color : 'none'}
        stroke={marker.color}
        strokeWidth={0.28 * radius}
      />
    </G>
  );
}
