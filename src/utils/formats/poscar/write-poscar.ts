import { getMainElement } from '../../structure/structure';
import type { Crystal } from '../../structure/types';
import { convertToSingleLine, formatColumns, formatFlag, joinLines } from '../text/format';

/** Writes VASP 5 with direct coordinates. Sites are grouped by element, in the order of first appearance. */
export function writePoscar({ lattice, sites }: Crystal, title: string): string {
  const elements = [...new Set(sites.map(getMainElement))];
  const groups = elements.map((element) => sites.filter((site) => getMainElement(site) === element));
  const isSelective = sites.some(({ isFixed }) => isFixed);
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
      .map(
        ({ position, isFixed }) =>
          formatColumns(position, 12) + (isSelective ? ` ${formatFlag(!isFixed)}`.repeat(3) : ''),
      ),
  ]);
}
