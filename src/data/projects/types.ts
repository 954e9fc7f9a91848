import type { DisplaySettings } from '../../utils/scene/display-settings';
import type { Thumbnail } from '../../utils/scene/thumbnail';
import type { Dataset, DatasetKind } from '../../utils/structure/dataset';
import type { Structure } from '../../utils/structure/types';

type ProjectKind = 'crystal' | 'molecule';
export type ProjectSource =
  'blank' | 'preset' | 'library' | 'generator' | 'drawn' | 'pubchem' | 'materials' | 'import' | 'surface';

export interface Project {
  readonly id: string;
  readonly name: string;
  readonly kind: ProjectKind;
  readonly source: ProjectSource;
  readonly createdAt: number;
  readonly updatedAt: number;
  readonly display: DisplaySettings;
}

/** A stored dataset without its chunks, which load on demand. A project has at most one of each kind. */
export interface DatasetHeader<Metadata = unknown> {
  /** Identifies the content, and so serves as a cache key. */
  readonly id: string;
  readonly kind: DatasetKind;
  readonly metadata: Metadata;
  readonly chunkCount: number;
}

/** Everything of a project that is held in memory while it is open. */
export interface ProjectDocument {
  readonly project: Project;
  readonly structure: Structure;
  /** The crystal as first created or imported. Null for a molecule, and for a crystal too large for any supercell. */
  readonly basis: Structure | null;
  readonly datasets: readonly DatasetHeader[];
  readonly thumbnailJson: string | null;
  /** An edit only marks the thumbnail; it is redrawn when the list is next shown. */
  readonly isThumbnailStale: boolean;
}

/** A row of the project list. */
export interface ProjectSummary extends Pick<Project, 'id' | 'name' | 'kind' | 'updatedAt'> {
  /** ASCII; one formula unit for a crystal. */
  readonly formula: string;
  readonly siteCount: number;
  readonly thumbnailJson: string | null;
}

export interface ProjectDraft {
  /** Trimmed and shortened to a valid name. */
  readonly name: string;
  readonly source: ProjectSource;
  readonly structure: Structure;
  readonly dataset?: Dataset | null;
  readonly display?: Partial<DisplaySettings>;
  /** Built by the worker, for a structure so large that drawing it would hold up the list. */
  readonly thumbnail?: Thumbnail;
}
