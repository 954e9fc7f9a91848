import { convertToCartesian, getMainElement } from '../../structure/structure';
import type { Site, Structure } from '../../structure/types';
import { formatFixed } from '../../text/number-text';
import { convertToSingleLine, formatColumns, formatFlag, joinLines } from '../text/format';

function formatAtomLine(structure: Structure, site: Site): string {
  return getMainElement(site).padEnd(2) + formatColumns(convertToCartesian(structure, site.position), 8);
}

/** Extended XYZ readers parse the comment line of a plain file too, so the title keeps none of their syntax. */
function formatComment(title: string): string {
  return convertToSingleLine(title.replace(/["'=\\[\]{}]/g, ' '));
}

export function writeXyz(structure: Structure, title: string): string {
  const { sites } = structure;
  return joinLines([
    String(sites.length),
    formatComment(title),
    ...sites.map((site) => formatAtomLine(structure, site)),
  ]);
}

/** Fixed atoms go in the `move_mask` column, as ASE writes them. */
export function writeExtendedXyz(structure: Structure, title: string): string {
  const { lattice, sites } = structure;
  const hasFixedSites = sites.some(({ isFixed }) => isFixed);
  const vectorValues = lattice?.vectors.flat().map((value) => formatFixed(value, 8));
  const pairs = [
    ...(vectorValues ? [`Lattice="${vectorValues.join(' ')}"`] : []),
    `Properties=species:S:1:pos:R:3${hasFixedSites ? ':move_mask:L:1' : ''}`,
    `pbc="${(lattice?.periodicity ?? [false, false, false]).map(formatFlag).join(' ')}"`,
    `name="${formatComment(title) || 'structure'}"`,
  ];
  return joinLines([
    String(sites.length),
    pairs.join(' '),
    ...sites.map((site) => formatAtomLine(structure, site) + (hasFixedSites ? ` ${formatFlag(!site.isFixed)}` : '')),
  ]);
}
