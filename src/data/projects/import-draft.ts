import type { ImportedProject } from '../../utils/formats/import-project';
import type { ProjectDraft, ProjectSource } from './types';

export function createImportDraft(project: ImportedProject, source: ProjectSource): ProjectDraft {
  const { name, structure, thumbnail, dataset, chunks } = project;
  return { name, source, structure, thumbnail, dataset: dataset && { ...dataset, chunks } };
}
