import { createDisplaySettings } from '../../utils/scene/display-settings';
import { formatStructureFormula } from '../../utils/structure/composition';
import { MAX_BUILT_SITE_COUNT } from '../../utils/structure/types';
import type { ProjectDocument, ProjectDraft, ProjectSummary } from './types';

const MAX_NAME_LENGTH = 80;

/** Returns one line of at most `maxLength` characters, which is empty if `name` is blank. */
export function normalizeName(name: string, maxLength: number = MAX_NAME_LENGTH): string {
  return Array.from(name.replace(/\s+/g, ' ').trim()).slice(0, maxLength).join('').trimEnd();
}

/** Returns the text to show at a name field, or null if `name` is valid. */
export function findNameError(name: string): string | null {
  if (normalizeName(name) === '') return 'Enter a name';
  return normalizeName(name, Infinity) === normalizeName(name) ? null : `Use at most ${MAX_NAME_LENGTH} characters`;
}

export function createCopyName(name: string): string {
  const suffix = ' copy';
  return normalizeName(name, MAX_NAME_LENGTH - suffix.length) + suffix;
}

export function createProjectDocument(
  id: string,
  { name, source, structure, display, thumbnail }: ProjectDraft,
): ProjectDocument {
  const now = Date.now();
  return {
    project: {
      id,
      name: normalizeName(name) || 'Untitled',
      kind: structure.lattice ? 'crystal' : 'molecule',
      source,
      createdAt: now,
      updatedAt: now,
      display: { ...createDisplaySettings(structure), ...display },
    },
    structure,
    basis: structure.lattice && structure.sites.length <= MAX_BUILT_SITE_COUNT ? structure : null,
    datasets: [],
    thumbnailJson: thumbnail ? JSON.stringify(thumbnail) : null,
    isThumbnailStale: !thumbnail,
  };
}

export function summarizeProject({ project, structure, thumbnailJson }: ProjectDocument): ProjectSummary {
  const { id, name, kind, updatedAt } = project;
  const formula = formatStructureFormula(structure);
  return { id, name, kind, updatedAt, formula, siteCount: structure.sites.length, thumbnailJson };
}

/** Matches the name or the formula, ignoring letter case and subscripts. */
export function filterProjects(summaries: readonly ProjectSummary[], query: string): ProjectSummary[] {
  const foldText = (text: string): string => text.normalize('NFKC').toLowerCase().trim();
  const foldedQuery = foldText(query);
  return summaries.filter(({ name, formula }) => foldText(`${name}\n${formula}`).includes(foldedQuery));
}
