/** The export formats, what each can hold, and the file that a structure gives in each. */
import { DomainError } from '../errors';
import { getFixedAxes } from '../structure/fixed-axes';
import { isCrystal } from '../structure/structure';
import type { Structure } from '../structure/types';
import { writeCif } from './cif/write-cif';
import { createFileName } from './file-name';
import { MAX_V2000_COUNT } from './mol/molfile';
import { writeMol } from './mol/write-mol';
import { writePoscar } from './poscar/write-poscar';
import { findCartesianFixedAxes, writeExtendedXyz, writeXyz } from './xyz/write-xyz';

export const EXPORT_FORMATS = ['cif', 'poscar', 'extxyz', 'xyz', 'mol'] as const;
export type ExportFormat = (typeof EXPORT_FORMATS)[number];

export type ExportRestriction = 'no-atoms' | 'crystals-only' | 'molecules-only' | 'too-many-atoms';
export type ExportLoss = 'occupancies' | 'cell' | 'periodicity' | 'fixed-atoms' | 'oblique-constraints';

export const MAX_MOL_ATOM_COUNT = MAX_V2000_COUNT;

const EXTENSIONS: Record<ExportFormat, string> = {
  cif: 'cif',
  poscar: 'vasp',
  extxyz: 'extxyz',
  xyz: 'xyz',
  mol: 'mol',
};

/** Returns why `format` cannot hold `structure`, or null if it can. */
export function findExportRestriction(structure: Structure, format: ExportFormat): ExportRestriction | null {
  if (!structure.lattice && (format === 'cif' || format === 'poscar')) return 'crystals-only';
  if (structure.lattice && format === 'mol') return 'molecules-only';
  if (format === 'mol' && structure.sites.length > MAX_MOL_ATOM_COUNT) return 'too-many-atoms';
  return structure.sites.length === 0 ? 'no-atoms' : null;
}

/** Returns what `structure` has that `format` does not store. */
export function listExportLosses(structure: Structure, format: ExportFormat): ExportLoss[] {
  const { lattice, sites } = structure;
  const losses: ExportLoss[] = [];
  if (format !== 'cif' && sites.some(({ species }) => species.length > 1 || species[0].occupancy !== 1)) {
    losses.push('occupancies');
  }
  if (lattice && format === 'xyz') losses.push('cell');
  if (lattice?.periodicity.includes(false) && (format === 'cif' || format === 'poscar')) losses.push('periodicity');
  if (format !== 'poscar' && format !== 'extxyz' && sites.some((site) => getFixedAxes(site).includes(true))) {
    losses.push('fixed-atoms');
  }
  if (format === 'extxyz' && sites.some((site) => !findCartesianFixedAxes(structure, site))) {
    losses.push('oblique-constraints');
  }
  return losses;
}

export function getExportFileName(projectName: string, format: ExportFormat): string {
  return createFileName(projectName, EXTENSIONS[format]);
}

export function writeStructureFile(structure: Structure, format: ExportFormat, title: string): string {
  const restriction = findExportRestriction(structure, format);
  if (restriction) {
    throw new DomainError('export-restricted', `format "${format}" cannot hold this structure: ${restriction}`);
  }
  if (format === 'xyz') return writeXyz(structure, title);
  if (format === 'extxyz') return writeExtendedXyz(structure, title);
  if (!isCrystal(structure)) return writeMol(structure, title);
  return format === 'cif' ? writeCif(structure, title) : writePoscar(structure, title);
}
