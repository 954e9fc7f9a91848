import type { ImportNotice } from '../utils/formats/types';
import { formatCount } from '../utils/text/number-text';
import type { ErrorTexts } from './error-text/types';

const NOTICE_TEXTS: ErrorTexts = {
  'ambiguous-origin': ({ symbol, choice }) =>
    `${symbol} has two origin choices and the file does not say which it uses. Origin ${choice} was taken: check the formula and the bond lengths.`,
  'setting-assumed': ({ symbol }) => `The file gives only a space-group number, so the setting ${symbol} was assumed.`,
  'no-symmetry': () => 'The file gives no symmetry, so its atoms were taken as the whole cell.',
  'incomplete-operations': ({ symbol }) =>
    `The file names ${symbol} but lists only some of its operations. The listed ones were used: check the formula.`,
  'symmetry-misfit': () =>
    'The cell does not have the shape that the file’s symmetry requires. Check both in the file.',
  'occupancies-scaled': ({ count }) =>
    `The occupancies of ${formatCount(Number(count), 'site')} added up to more than 1 and were scaled to 1.`,
  'atoms-skipped': ({ count }) =>
    `Left out: ${formatCount(Number(count), 'row')} of dummy atoms, or of atoms without coordinates or occupancy.`,
  'elements-missing': ({ elements }) => `The file’s formula has ${elements}, but it lists no such atoms.`,
  'formula-mismatch': ({ formula }) =>
    `The atoms in the cell do not add up to the file’s formula, ${formula}. Check its coordinates, occupancies and origin.`,
  'alternate-locations': ({ count }) =>
    `Atoms with several locations are in their first. Left out: ${formatCount(Number(count), 'other location')}.`,
  'noncrystallographic-copies': () =>
    'The file describes further copies of its molecule by MTRIX records. They were not generated.',
  'oblique-constraints': ({ count }) =>
    `In a crystal, atoms can be fixed along the cell’s axes only. ${formatCount(Number(count), 'atom')} fixed along other directions will be free.`,
  'no-bonds': () => 'No atoms are close enough to bond. The coordinates were read as ångströms, but may be in bohr.',
  'trailing-text': ({ line }) => `The text from line ${line} on is not an XYZ frame and was not read.`,
  'lammps-atom-types': () =>
    'Numbered atom types were read as atomic numbers. To get the elements, name the types before export: in LAMMPS, with “dump_modify element”.',
  'drawing-embedded': ({ count }) =>
    `The file is a 2D drawing, so a 3D structure was built from it${Number(count) > 0 ? `, adding ${formatCount(Number(count), 'hydrogen')}` : ''}.`,
  'drawing-kept-flat': () => 'The file is a 2D drawing. No 3D structure could be built from it, so it is still flat.',
  'cube-first-grid-only': () => 'The file continues after its first grid. Only the first grid was read.',
  'molden-no-orbitals': () => 'The file has no orbitals, so only its atoms were read.',
  'molden-slater-basis': () => 'The file uses Slater functions, which cannot be drawn, so only its atoms were read.',
};

export function getNoticeText({ code, details = {} }: ImportNotice): string {
  return NOTICE_TEXTS[code](details);
}
