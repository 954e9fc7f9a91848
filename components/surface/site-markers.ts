import type { AdsorptionSiteKind } from '../../src/utils/surface/adsorption-sites';

export interface SiteMarker {
  readonly label: string;
  /** Completes "Added O on …". */
  readonly phrase: string;
  readonly color: string;
  readonly isFilled: boolean;
  /** Corners within the unit circle, with y up. Shape, and not only color, tells the kinds apart. */
  readonly outline: readonly (readonly [number, number])[];
}

function createPolygon(cornerCount: number, startDegrees: number, radius: number): SiteMarker['outline'] {
  return Array.from({ length: cornerCount }, (_, index) => {
    const angle = (startDegrees / 180 + (2 * index) / cornerCount) * Math.PI;
    return [radius * Math.cos(angle), radius * Math.sin(angle)];
  });
}

/** Markers have a dark edge, so the same colors serve on atoms and on both backgrounds. */
export const MARKER_EDGE_COLOR = '#0D121C';

export const SITE_MARKERS: Readonly<Record<AdsorptionSiteKind, SiteMarker>> = {
  top: { label: 'Top', phrase: 'a top site', color: '#FFFFFF', isFilled: false, outline: createPolygon(16, 0, 0.85) },
  bridge: {
    label: 'Bridge',
    phrase: 'a bridge site',
    color: '#7FB0FF',
    isFilled: true,
    outline: createPolygon(4, 45, 0.85),
  },
  hollow: {
    label: 'Hollow',
    phrase: 'a hollow site',
    color: '#55DBD2',
    isFilled: true,
    outline: createPolygon(4, 0, 1.1),
  },
  fcc: {
    label: 'Hollow fcc',
    phrase: 'an fcc hollow site',
    color: '#55DBD2',
    isFilled: true,
    outline: createPolygon(3, 90, 1.15),
  },
  hcp: {
    label: 'Hollow hcp',
    phrase: 'an hcp hollow site',
    color: '#55DBD2',
    isFilled: false,
    outline: createPolygon(3, -90, 1.15),
  },
};

export function createMarkerPath({ outline }: SiteMarker, x: number, y: number, radius: number): string {
  return `M${outline.map(([u, v]) => `${(x + radius * u).toFixed(3)} ${(-y - radius * v).toFixed(3)}`).join('L')}Z`;
}
