import { IDENTITY_MATRIX } from '../../geometry/matrix';
import { convertFixedAxes, getFixedAxes } from '../../structure/fixed-axes';
import { convertToCartesian, getMainElement } from '../../structure/structure';
import type { AxisFlags, Site, Structure } from '../../structure/types';
import { formatFixed } from '../../text/number-text';
import { convertToSingleLine, formatColumns, formatFlag, formatMobility, joinLines } from '../text/fields';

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

/** Returns the site's fixed coordinates among x, y and z, or null if it is fixed along other directions. */
export function findCartesianFixedAxes({ lattice }: Structure, site: Site): AxisFlags | null {
  const fixedAxes = getFixedAxes(site);
  return lattice && site.fixedAxes ? convertFixedAxes(fixedAxes, lattice.vectors, IDENTITY_MATRIX) : fixedAxes;
}

function countMobilityColumns(sites: readonly Site[]): number {
  if (sites.some(({ fixedAxes }) => fixedAxes)) return 3;
  return sites.some(({ isFixed }) => isFixed) ? 1 : 0;
}

/** Fixed atoms go in the `move_mask` column, as ASE writes them. */
export function writeExtendedXyz(structure: Structure, title: string): string {
  const { lattice, sites } = structure;
  const mobilityColumnCount = countMobilityColumns(sites);
  const formatMask = (site: Site): string =>
    formatMobility((findCartesianFixedAxes(structure, site) ?? [false, false, false]).slice(0, mobilityColumnCount));
  const vectorValues = lattice?.vectors.flat().map((value) => formatFixed(value, 8));
  const pairs = [
    ...(vectorValues ? [`Lattice="${vectorValues.join(' ')}"`] : []),
    `Properties=species:S:1:pos:R:3${mobilityColumnCount > 0 ? `:move_mask:L:${mobilityColumnCount}` : ''}`,
    `pbc="${(lattice?.periodicity ?? [false, false, false]).map(formatFlag).join(' ')}"`,
    `name="${formatComment(title) || 'structure'}"`,
  ];
  return joinLines([
    String(sites.length),
    pairs.join(' '),
    ...sites.map((site) => formatAtomLine(structure, site) + formatMask(site)),
  ]);
}
