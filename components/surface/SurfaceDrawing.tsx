import { memo, type ReactElement } from 'react';
import { Circle, Defs, G, Path } from 'react-native-svg';

import { useTheme } from '../../context/theme';
import { formatColor, getElementColor, getElementRgb, mixColors, parseColor } from '../../src/utils/scene/colors';
import type { AdsorptionSiteKind, SurfaceMap } from '../../src/utils/surface/adsorption-sites';
import { tileItems, type Tiled } from '../../src/utils/surface/surface-tiling';
import { getElement } from '../../src/utils/tables/elements';
import { SphereGradient } from '../thumbnail/SphereGradient';
import { MarkerShapes } from './MarkerShapes';

interface SurfaceDrawingProps {
  readonly surface: SurfaceMap;
  readonly kinds: readonly AdsorptionSiteKind[];
  readonly spacingAngstrom: number;
  /** The region to draw, as numbers, so that an equal region does not draw again. */
  readonly centerX: number;
  readonly centerY: number;
  readonly halfWidth: number;
  readonly halfHeight: number;
}

type TiledAtom = Tiled<SurfaceMap['atoms'][number]>;

const MARKER_RADIUS_FACTOR = 0.062;
const DEPTH_STEP_ANGSTROM = 0.5;
const SUBSTRATE_RADIUS_FACTOR = 0.97;
/** An adsorbate is drawn small, so that it leaves the neighboring markers free. */
const MAX_ADSORBATE_RADIUS_ANGSTROM = 0.56;

/** Groups atoms of one element and depth, deepest first, so that each group is one flat path. */
function groupBuriedAtoms(atoms: readonly TiledAtom[]): { element: string; depth: number; path: string }[] {
  const groups = new Map<string, { element: string; depth: number; path: string }>();
  for (const { item, x, y } of atoms) {
    const depth = Math.round(-item.position[2] / DEPTH_STEP_ANGSTROM) * DEPTH_STEP_ANGSTROM;
    const group = groups.get(item.element + depth) ?? { element: item.element, depth, path: '' };
    group.path += `M${x.toFixed(3)} ${(-y).toFixed(3)}h0.001`;
    groups.set(item.element + depth, group);
  }
  return [...groups.values()].sort((first, second) => second.depth - first.depth);
}

/** A surface seen from above, in Å with y down: deeper layers dimmed, then the markers, then the adsorbates. */
export const SurfaceDrawing = memo(function SurfaceDrawing(props: SurfaceDrawingProps): ReactElement {
  const { surface, kinds, spacingAngstrom, centerX, centerY, halfWidth, halfHeight } = props;
  const { colors, colorScheme } = useTheme();
  const { cell } = surface.frame;
  const region = { center: [centerX, centerY, 0] as const, halfWidth, halfHeight };
  const atoms = tileItems(surface.atoms, cell, region).sort(
    (first, second) => first.item.position[2] - second.item.position[2],
  );
  const freeSites = tileItems(surface.sites, cell, region).filter(({ item }) => !item.isOccupied);
  const listAtoms = (...roles: string[]): TiledAtom[] => atoms.filter(({ item }) => roles.includes(item.role));
  const getSubstrateRadius = (element: string): number =>
    SUBSTRATE_RADIUS_FACTOR * Math.min(getElement(element).covalentRadius, 0.62 * spacingAngstrom);
  const getAdsorbateRadius = (element: string): number =>
    Math.min(0.15 + 0.5 * getElement(element).covalentRadius, MAX_ADSORBATE_RADIUS_ANGSTROM);
  const markerRadius = MARKER_RADIUS_FACTOR * spacingAngstrom;
  const [[ux, uy], [vx, vy]] = cell.vectors;

  return (
    <G>
      <Defs>
        {[...new Set(surface.atoms.map(({ element }) => element))].map((element) => (
          <SphereGradient key={element} id={`surface${element}`} color={getElementColor(element, colorScheme)} />
        ))}
      </Defs>
      {groupBuriedAtoms(listAtoms('buried')).map(({ element, depth, path }) => (
        <Path
          key={element + depth}
          d={path}
          stroke={formatColor(
            mixColors(
              getElementRgb(element, colorScheme),
              parseColor(colors.background),
              Math.min(0.42 + 0.1 * depth, 0.9),
            ),
          )}
          strokeWidth={2 * getSubstrateRadius(element)}
          strokeLinecap="round"
        />
      ))}
      {listAtoms('exposed').map(({ item: { element }, x, y }, index) => (
        <Circle key={index} cx={x} cy={-y} r={getSubstrateRadius(element)} fill={`url(#surface${element})`} />
      ))}
      {cell.periodicity[0] && cell.periodicity[1] && (
        <Path
          d={`M0 0l${ux} ${-uy}l${vx} ${-vy}l${-ux} ${uy}Z`}
          fill="none"
          stroke={colors.text}
          strokeOpacity={0.55}
          strokeWidth={0.2 * markerRadius}
          strokeDasharray={[markerRadius, markerRadius]}
        />
      )}
      {kinds.map((kind) => (
        <MarkerShapes
          key={kind}
          testID={`${kind}-markers`}
          kind={kind}
          points={freeSites.filter(({ item }) => item.kind === kind)}
          radius={markerRadius}
        />
      ))}
      {listAtoms('anchor', 'adsorbate').map(({ item: { element, role }, x, y }, index) => (
        <G key={index}>
          {role === 'anchor' && (
            <Circle cx={x} cy={-y} r={getAdsorbateRadius(element) + 0.07} fill={colors.selection} />
          )}
          <Circle
            cx={x}
            cy={-y}
            r={getAdsorbateRadius(element) * (role === 'anchor' ? 1 : 0.85)}
            fill={`url(#surface${element})`}
          />
        </G>
      ))}
    </G>
  );
});
