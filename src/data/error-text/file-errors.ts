import { formatInteger } from '../../utils/text/number-text';
import type { ErrorTexts } from './types';

export const FILE_ERROR_TEXTS: ErrorTexts = {
  'file-unreadable': () => 'The file could not be read. If it is in cloud storage, download it first and try again.',
  'file-empty': () => 'The file is empty.',
  'file-too-large': ({ sizeMegabytes, limitMegabytes }) =>
    `The file is ${sizeMegabytes} MB, and the limit is ${limitMegabytes} MB. For a trajectory, save fewer frames.`,
  'file-binary': () => 'This is not a plain text file. Unpack it if it is compressed, or save it again as UTF-8 text.',
  'file-unknown-format': () =>
    'The format is not recognised. Cellwright reads CIF, XYZ, extXYZ, MOL, SDF, PDB, POSCAR, XDATCAR, cube and Molden files.',
  'file-no-atoms': () => 'The file lists no atoms with coordinates.',
  'file-unknown-element': ({ line, symbol }) => `Line ${line}: “${symbol}” is not a chemical element.`,
  'file-invalid-value': ({ line, expected, value }) => `Line ${line}: expected ${expected}, but found “${value}”.`,
  'file-missing-value': ({ line, expected }) => `Line ${line}: expected ${expected}, but the line ends.`,
  'file-truncated': ({ line, expected }) => `Line ${line}: the file seems to be cut short. Expected ${expected}.`,
  'file-count-too-large': ({ line, count, itemName }) =>
    `Line ${line}: the file declares ${formatInteger(count)} ${itemName} but is too short to hold them. It may be cut short.`,
  'file-atom-count-mismatch': ({ line, atomCount }) =>
    `Line ${line}: the atoms listed do not match the declared count of ${formatInteger(atomCount)}.`,
  'file-incomplete-row': ({ line, columnCount }) =>
    `Line ${line}: this row does not have the ${columnCount} values of its table. The file may be cut short.`,
  'file-too-many-sites': ({ siteCount, limit }) =>
    `The structure has ${formatInteger(siteCount)} atoms, and the limit is ${formatInteger(limit)}.`,
  'file-cell-too-large': ({ siteCount, limit, unitAtomCount }) =>
    `The whole unit cell has about ${formatInteger(siteCount)} atoms, and the limit is ${formatInteger(limit)}. ` +
    `You can open the ${formatInteger(unitAtomCount)} atoms of the asymmetric unit as a molecule.`,
  'file-missing-cell': () => 'The atoms have fractional coordinates, but the file lacks a cell length.',
  'file-degenerate-cell': () =>
    'Cell is degenerate: it is flat, or far too small or large. Lengths must be in ångströms.',
  'file-coordinate-out-of-range': () => 'An atom is more than 100,000 Å from the origin. Check the coordinates.',
  'file-overlapping-atoms': () =>
    'Most atoms lie on top of each other. Check that the coordinates are in ångströms and are not all zero.',
  'file-unknown-space-group': ({ symbol }) =>
    `The space group “${symbol}” is not recognised, and the file lists no symmetry operations.`,
  'file-missing-elements': () =>
    'This VASP 4 file does not name its elements. Add a line of element symbols above the line of atom counts.',
  'mol-abbreviation': ({ line, label }) =>
    `Line ${line}: “${label}” is a label without its atoms. Expand the labels in your drawing program and save again.`,
  'export-restricted': () => 'This format cannot hold the structure. Choose another format.',
  'file-share-failed': () => 'The file could not be shared. Check that the device has free space and try again.',
};
