import { getFixedAxes } from '../../structure/fixed-axes';
import { getMainElement } from '../../structure/structure';
import type { Crystal } from '../../structure/types';
import { convertToSingleLine, formatColumns, formatMobility, joinLines } from '../text/fields';

/** Writes VASP 5 with direct coordinates. Sites are grouped by element, in the order of first appearance. */
export function writePoscar({ lattice, sites }: Crystal, title: string): string {
  const elements = [...new Set(sites.map(getMainElement))];
  const groups = elements.map((element) => sites.filter((site) => getMainElement(site) === element));
  const isSelective = sites.some((site) => getFixedAxes(site).includes(true));
  return joinLines([
    convertToSingleLine(title) || elements.join(' '),
    '1.0',
    ...lattice.vectors.map((vector) => formatColumns(vector, 12)),
    elements.map((element) => element.padStart(6)).join(''),
    groups.map((group) => String(group.length).padStart(6)).join(''),
    ...(isSelective ? ['Selective dynamics'] : []),
    'Direct',
    ...groups
      .flat()
      .map((site) => formatColumns(site.position, 12) + (isSelective ? formatMobility(getFixedAxes(site)) : '')),
  ]);
}
