import type { ErrorDetails } from '../errors';
import type { ProgressReporter } from '../jobs/types';
import type { Dataset } from '../structure/dataset';
import type { Structure } from '../structure/types';

export type FileFormat = 'cif' | 'xyz' | 'mol' | 'pdb' | 'poscar' | 'cube' | 'molden';

/** Something that the user should know about how a file was read. Its text is in src/data/import-notices.ts. */
export interface ImportNotice {
  readonly code: string;
  readonly details?: ErrorDetails;
}

/** The structures of a file that has several. */
export interface FileParts {
  readonly kind: 'block' | 'record' | 'model' | 'structure';
  /** One for each part; empty where the part has no name. */
  readonly titles: readonly string[];
}

export interface ImportSelection {
  /** Which CIF block with atoms, SDF record or PDB model to read. The default is the first. */
  readonly partIndex?: number;
  /** Reads a PDB or mmCIF crystal as the molecule that the file lists, without applying its space group. */
  readonly isAsymmetricUnitOnly?: boolean;
}

export interface ReadOptions extends ImportSelection {
  readonly reportProgress?: ProgressReporter;
}

/** What the reader of one format returns. */
export interface FileContent {
  readonly structure: Structure;
  /** The name that the file gives the structure. */
  readonly title?: string;
  readonly dataset?: Dataset;
  readonly notices?: readonly ImportNotice[];
  readonly parts?: FileParts;
  /** True if the file's own bonds are in `structure`. Otherwise a molecule's bonds are found from its geometry. */
  readonly hasBonds?: boolean;
  /** The molfile of a 2D drawing, whose coordinates are not a geometry. */
  readonly flatMolfile?: string;
}
