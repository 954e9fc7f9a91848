/** Turns a file into the parts of a new project. It runs in the worker, since it can embed and search for symmetry. */
import { decodeBase64Chunks } from '../encoding/base64';
import { DomainError } from '../errors';
import type { ProgressReporter } from '../jobs/types';
import { embedMolfile } from '../molecule/embedding/embed';
import { buildThumbnail, type Thumbnail } from '../scene/thumbnail';
import type { Dataset } from '../structure/dataset';
import { isCrystal } from '../structure/structure';
import type { Structure } from '../structure/types';
import { canFindSymmetry, labelSymmetry } from '../symmetry/find-symmetry';
import { P1_HALL_NUMBER } from '../symmetry/space-groups';
import { assertAtomsSeparated } from './molecule-bonds';
import { readStructureFile, readStructureText, type StructureFile } from './read-structure-file';
import type { FileParts, ImportNotice, ImportSelection } from './types';

export interface TextImport extends ImportSelection {
  readonly fileName: string;
  readonly text: string;
}

export interface FileImport extends ImportSelection {
  readonly fileName: string;
  /** The file's bytes, as consecutive base64 strings. */
  readonly chunks: readonly string[];
}

export interface ImportedProject {
  readonly name: string;
  readonly structure: Structure;
  readonly thumbnail: Thumbnail;
  readonly notices: readonly ImportNotice[];
  readonly parts: FileParts | null;
  /** The dataset's chunks are at the top level, where the bridge passes them on unparsed. */
  readonly dataset: Omit<Dataset, 'chunks'> | null;
  readonly chunks: readonly string[];
}

/** The fraction of the progress that reading takes. */
const READING_FRACTION = 0.9;

function completeStructure({ structure, flatMolfile }: StructureFile, notices: ImportNotice[]): Structure {
  if (isCrystal(structure)) {
    assertAtomsSeparated(structure);
    return canFindSymmetry() && structure.lattice.hallNumber === P1_HALL_NUMBER ? labelSymmetry(structure) : structure;
  }
  if (flatMolfile === undefined) return structure;
  try {
    const molecule = embedMolfile(flatMolfile);
    notices.push({ code: 'drawing-embedded', details: { count: molecule.sites.length - structure.sites.length } });
    return molecule;
  } catch (error) {
    if (!(error instanceof DomainError)) throw error;
    assertAtomsSeparated(structure);
    notices.push({ code: 'drawing-kept-flat' });
    return structure;
  }
}

function buildProject(file: StructureFile): ImportedProject {
  const notices = [...file.notices];
  const structure = completeStructure(file, notices);
  return {
    name: file.name,
    structure,
    thumbnail: buildThumbnail(structure),
    notices,
    parts: file.parts ?? null,
    dataset: file.dataset ? { kind: file.dataset.kind, metadata: file.dataset.metadata } : null,
    chunks: file.dataset?.chunks ?? [],
  };
}

export function importFile(
  { fileName, chunks, ...selection }: FileImport,
  reportProgress: ProgressReporter,
): ImportedProject {
  const reportReading: ProgressReporter = ({ fraction }) => reportProgress({ fraction: READING_FRACTION * fraction });
  const file = readStructureFile(decodeBase64Chunks(chunks), fileName, { ...selection, reportProgress: reportReading });
  reportProgress({ fraction: READING_FRACTION });
  return buildProject(file);
}

export function importText({ fileName, text, ...selection }: TextImport): ImportedProject {
  return buildProject(readStructureText(text, fileName, selection));
}
