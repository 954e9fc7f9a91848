import { findTrajectory } from '../../src/data/analysis/saved-result';
import type { AnalysisTool } from '../../src/data/analysis/tool-settings';
import type { ProjectDocument } from '../../src/data/projects/types';

/** In the order of the chips. */
export const TOOL_NAMES: Record<AnalysisTool, string> = {
  xrd: 'XRD',
  rdf: 'RDF',
  ed: 'Electron',
  bz: 'Brillouin zone',
  traj: 'Trajectory',
};

export const ANALYSIS_TOOLS = Object.keys(TOOL_NAMES) as AnalysisTool[];

export interface ToolRestriction {
  readonly title: string;
  readonly message: string;
  readonly remedy: 'use-rdf' | 'open-workspace' | 'open-projects';
}

const MOLECULE_TITLES = {
  xrd: 'Molecules have no XRD',
  ed: 'Molecules have no spot pattern',
  bz: 'Molecules have no Brillouin zone',
};

/** Returns why `tool` does not apply to the project, or null if it does. */
export function findToolRestriction(document: ProjectDocument, tool: AnalysisTool): ToolRestriction | null {
  const { lattice, sites } = document.structure;
  if (tool === 'traj') {
    if (findTrajectory(document)) return null;
    const message =
      'Import an XYZ or extended XYZ file with several frames to play it and to measure RDF and diffusion.';
    return { title: 'This project has no trajectory', message, remedy: 'open-projects' };
  }
  if (sites.length === 0) {
    return { title: 'No atoms yet', message: 'Add atoms in the Workspace, then come back.', remedy: 'open-workspace' };
  }
  if (tool === 'rdf' || lattice) return null;
  const message = 'This tool needs a periodic lattice. Choose a crystal project, or look at the distances with RDF.';
  return { title: MOLECULE_TITLES[tool], message, remedy: 'use-rdf' };
}

/** Returns what the user should know about applying a reciprocal-space tool to a slab or wire, if anything. */
export function findPeriodicityNote({ structure }: ProjectDocument, tool: AnalysisTool): string | null {
  const openAxes = ['a', 'b', 'c'].filter((_, axis) => structure.lattice?.periodicity[axis] === false);
  if (openAxes.length === 0 || tool === 'rdf' || tool === 'traj') return null;
  return `The cell is repeated along ${openAxes.join(' and ')} too, with its vacuum.`;
}
