/** What the Export panel says about each format. */
import { createFileName } from '../utils/formats/file-name';
import {
  findExportRestriction,
  getExportFileName,
  listExportLosses,
  MAX_MOL_ATOM_COUNT,
  type ExportFormat,
  type ExportLoss,
  type ExportRestriction,
} from '../utils/formats/write-structure-file';
import { computeComposition, convertToSubscripts, formatFormula } from '../utils/structure/composition';
import { getMainElement, getPureSpecies } from '../utils/structure/structure';
import type { Structure } from '../utils/structure/types';

export type ExportTarget = ExportFormat | 'png';

export interface ExportOption {
  readonly target: ExportTarget;
  readonly label: string;
  readonly description: string;
  /** Why the format does not apply, or null if it does. */
  readonly restriction: string | null;
}

const OPTION_TEXTS: Record<ExportTarget, readonly [label: string, description: string]> = {
  cif: ['CIF', 'Cell, sites and occupancies, in P1'],
  mol: ['MOL', 'Bonds, orders and charges, in 3D'],
  poscar: ['POSCAR', 'For VASP, with fixed atoms'],
  extxyz: ['extXYZ', 'For ASE and OVITO, with the cell'],
  xyz: ['XYZ', 'Elements and Cartesian positions'],
  png: ['PNG', 'Picture of the current view'],
};

const RESTRICTION_TEXTS: Record<ExportRestriction, string> = {
  'no-atoms': 'Add an atom first',
  'crystals-only': 'For crystals only',
  'molecules-only': 'For molecules only',
  'too-many-atoms': `For up to ${MAX_MOL_ATOM_COUNT} atoms only`,
};

const LOSS_TEXTS: Record<ExportLoss, (structure: Structure) => string> = {
  occupancies: ({ sites }) => {
    const writtenSites = sites.map((site) => ({ ...site, species: getPureSpecies(getMainElement(site)) }));
    const formula = convertToSubscripts(formatFormula(computeComposition(writtenSites)));
    return `has no occupancies: each site is written as one whole atom of its main element, giving ${formula}`;
  },
  cell: () => 'has no cell',
  periodicity: () => 'is periodic along all three axes',
  'fixed-atoms': () => 'does not mark fixed atoms',
  'oblique-constraints': () => 'fixes atoms only along x, y and z, so those fixed along other directions will be free',
};

/** The formats that apply come first. */
export function listExportOptions(structure: Structure): ExportOption[] {
  const options = (Object.keys(OPTION_TEXTS) as ExportTarget[]).map((target) => {
    const [label, description] = OPTION_TEXTS[target];
    const restriction = target === 'png' ? null : findExportRestriction(structure, target);
    return { target, label, description, restriction: restriction && RESTRICTION_TEXTS[restriction] };
  });
  return [...options.filter(({ restriction }) => !restriction), ...options.filter(({ restriction }) => restriction)];
}

/** Says what the file will lack, or returns null if it keeps everything. */
export function describeExportLosses(structure: Structure, target: ExportTarget): string | null {
  if (target === 'png') return null;
  const sentences = listExportLosses(structure, target).map(
    (loss, index) => `${index === 0 ? OPTION_TEXTS[target][0] : 'It'} ${LOSS_TEXTS[loss](structure)}.`,
  );
  return sentences.join(' ') || null;
}

export function getTargetFileName(projectName: string, target: ExportTarget): string {
  return target === 'png' ? createFileName(projectName, 'png') : getExportFileName(projectName, target);
}
