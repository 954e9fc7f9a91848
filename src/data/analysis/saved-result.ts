import { hashStructure } from '../../utils/analysis/structure-hash';
import type { TrajectoryMetadata } from '../../utils/formats/trajectory';
import type { DatasetHeader, ProjectDocument } from '../projects/types';
import type { AnalysisTool, ToolResult, ToolSettings } from './tool-settings';

export interface SavedResultSummary {
  readonly id: string;
  readonly tool: AnalysisTool;
  /** The parameters in a few words, for the list. */
  readonly description: string;
  /** See `hashSource`. */
  readonly sourceHash: string;
  readonly createdAt: number;
}

export interface SavedResult extends SavedResultSummary {
  readonly settings: ToolSettings<AnalysisTool>;
  readonly result: ToolResult<AnalysisTool>;
}

export type TrajectoryHeader = DatasetHeader<TrajectoryMetadata>;

export function findTrajectory({ datasets }: ProjectDocument): TrajectoryHeader | undefined {
  return datasets.find((header): header is TrajectoryHeader => header.kind === 'trajectory');
}

const hashesByStructure = new WeakMap<object, string>();

/** Identifies what `tool` calculates from: the stored frames for a trajectory, and otherwise the structure. */
export function hashSource(document: ProjectDocument, tool: AnalysisTool): string {
  if (tool === 'traj') return findTrajectory(document)?.id ?? '';
  const hash = hashesByStructure.get(document.structure) ?? hashStructure(document.structure);
  hashesByStructure.set(document.structure, hash);
  return hash;
}

export function isResultOutdated(document: ProjectDocument, { tool, sourceHash }: SavedResultSummary): boolean {
  return sourceHash !== hashSource(document, tool);
}
