import { computeCellParameters, computeCellVolume, wrapPosition } from '../../geometry/cell';
import { computeDeterminant } from '../../geometry/matrix';
import { scaleVector } from '../../geometry/vector';
import { roundToDecimals } from '../../numbers';
import { computeComposition, sortByHillOrder } from '../../structure/composition';
import type { Crystal } from '../../structure/types';
import { formatFixed } from '../../text/number-text';
import { formatColumns, joinLines } from '../text/fields';

const MAX_BLOCK_NAME_LENGTH = 70;

function formatSumFormula({ sites }: Crystal): string {
  const composition = computeComposition(sites);
  return sortByHillOrder(Object.keys(composition))
    .map((element) => {
      const count = roundToDecimals(composition[element], 4);
      return count === 1 ? element : `${element}${count}`;
    })
    .join(' ');
}

function formatAtomRows({ lattice, sites }: Crystal): string[] {
  // Cell parameters describe right-handed axes. Negating left-handed ones keeps the structure's chirality.
  const sign = Math.sign(computeDeterminant(lattice.vectors));
  const countsByElement = new Map<string, number>();
  return sites.flatMap((site) => {
    const position = sign < 0 ? wrapPosition(scaleVector(site.position, sign)) : site.position;
    return site.species.map(({ element, occupancy }) => {
      const count = (countsByElement.get(element) ?? 0) + 1;
      countsByElement.set(element, count);
      const label = `${element}${count}`;
      return `${label.padEnd(7)} ${element.padEnd(2)}${formatColumns(position, 8)} ${formatFixed(occupancy, 5, 8)}`;
    });
  });
}

/** Writes every site of the cell in P1, with one row for each species of a site. */
export function writeCif(crystal: Crystal, title: string): string {
  const { vectors } = crystal.lattice;
  const { a, b, c, alpha, beta, gamma } = computeCellParameters(vectors);
  const blockName =
    title
      .normalize('NFKD')
      .match(/[A-Za-z0-9.+-]+/g)
      ?.join('_') ?? 'structure';
  const items = [
    ['_audit_creation_method', 'Cellwright'],
    ['_chemical_formula_sum', `'${formatSumFormula(crystal)}'`],
    ['_cell_formula_units_Z', '1'],
    ['_cell_length_a', formatFixed(a, 8)],
    ['_cell_length_b', formatFixed(b, 8)],
    ['_cell_length_c', formatFixed(c, 8)],
    ['_cell_angle_alpha', formatFixed(alpha, 8)],
    ['_cell_angle_beta', formatFixed(beta, 8)],
    ['_cell_angle_gamma', formatFixed(gamma, 8)],
    ['_cell_volume', formatFixed(computeCellVolume(vectors), 4)],
    ['_symmetry_space_group_name_H-M', "'P 1'"],
    ['_symmetry_Int_Tables_number', '1'],
  ];
  return joinLines([
    `data_${blockName.slice(0, MAX_BLOCK_NAME_LENGTH)}`,
    ...items.map(([tag, value]) => `${tag.padEnd(32)} ${value}`),
    '',
    'loop_',
    '_symmetry_equiv_pos_as_xyz',
    "'x, y, z'",
    '',
    'loop_',
    ...['label', 'type_symbol', 'fract_x', 'fract_y', 'fract_z', 'occupancy'].map((name) => `_atom_site_${name}`),
    ...formatAtomRows(crystal),
  ]);
}
