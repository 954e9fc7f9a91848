import { memo, useMemo, type ReactElement } from 'react';
import Svg, { Circle, Defs } from 'react-native-svg';

import { useTheme } from '../../context/theme';
import { readVector } from '../../src/utils/geometry/vector';
import { getElementColor } from '../../src/utils/scene/colors';
import { computeCartesianPositions, getMainElement } from '../../src/utils/structure/structure';
import type { Slab } from '../../src/utils/surface/slab';
import { getElement } from '../../src/utils/tables/elements';
import { SphereGradient } from '../thumbnail/SphereGradient';

const HEIGHT_POINTS = 128;
const WIDTH_TO_HEIGHT = 2.8;
/** A thick slab shows only its top, where the termination is. */
const MAX_DEPTH_ANGSTROM = 18;
const MARGIN_ANGSTROM = 1.4;
const FIXED_OPACITY = 0.4;

interface ProjectedAtom {
  readonly element: string;
  readonly isFixed: boolean;
  readonly x: number;
  readonly depth: number;
}

/** Projects the slab along a, keeping one atom of each row. `x` lies within one period of the projection. */
function projectSlab({ crystal }: Slab, periodAngstrom: number): ProjectedAtom[] {
  const positions = computeCartesianPositions(crystal);
  const topHeight = positions[positions.length - 1];
  const rows = new Map<string, ProjectedAtom>();
  crystal.sites.forEach((site, index) => {
    const [, y, z] = readVector(positions, index);
    const atom = {
      element: getMainElement(site),
      isFixed: site.isFixed,
      x: (y + 1e-3) % periodAngstrom,
      depth: topHeight - z,
    };
    if (atom.depth <= MAX_DEPTH_ANGSTROM) rows.set(`${atom.x.toFixed(1)} ${atom.depth.toFixed(1)}`, atom);
  });
  return [...rows.values()].sort(
    (first, second) => getElement(second.element).covalentRadius - getElement(first.element).covalentRadius,
  );
}

/** The slab from the side, with its fixed layers faded. */
export const SlabPreview = memo(function SlabPreview({ slab }: { slab: Slab }): ReactElement {
  const { colorScheme } = useTheme();
  const periodAngstrom = slab.crystal.lattice.vectors[1][1];
  const atoms = useMemo(() => projectSlab(slab, periodAngstrom), [slab, periodAngstrom]);
  const thickness = Math.min(slab.thicknessAngstrom, MAX_DEPTH_ANGSTROM);
  const height = Math.max(thickness + 2 * MARGIN_ANGSTROM, 8);
  const width = WIDTH_TO_HEIGHT * height;
  const shifts = Array.from(
    { length: Math.ceil(width / periodAngstrom) + 2 },
    (_, index) => (index - 1) * periodAngstrom,
  );
  return (
    <Svg
      role="img"
      aria-label="The slab from the side"
      width="100%"
      height={HEIGHT_POINTS}
      viewBox={`0 ${(thickness - height) / 2} ${width} ${height}`}
    >
      <Defs>
        {[...new Set(atoms.map(({ element }) => element))].map((element) => (
          <SphereGradient key={element} id={`slab${element}`} color={getElementColor(element, colorScheme)} />
        ))}
      </Defs>
      {atoms.flatMap(({ element, isFixed, x, depth }, index) =>
        shifts
          .filter((shift) => x + shift > MARGIN_ANGSTROM && x + shift < width - MARGIN_ANGSTROM)
          .map((shift) => (
            <Circle
              key={`${index} ${shift}`}
              cx={x + shift}
              cy={depth}
              r={0.3 + 0.5 * getElement(element).covalentRadius}
              fill={`url(#slab${element})`}
              opacity={isFixed ? FIXED_OPACITY : 1}
            />
          )),
      )}
    </Svg>
  );
});
