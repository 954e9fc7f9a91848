/** Where features plug into the Workspace: its panels, and the chips above the structure. */
import { router } from 'expo-router';
import type { ComponentType } from 'react';

import type { PanelName, Stores, WorkspaceState } from '../../context/workspace-store';
import type { ProjectDocument } from '../../src/data/projects/types';
import { ICONS } from '../common/icons';
import { ExportPanel } from '../export/ExportPanel';
import { addMissingHydrogens } from '../optimize/add-hydrogens-action';
import { ADD_HYDROGENS_ICON, STEREO_ICON } from '../optimize/icons';
import { OptimizePanel } from '../optimize/OptimizePanel';
import { ORBITAL_ICON } from '../orbitals/icons';
import { CutSurfacePanel } from '../surface/CutSurfacePanel';
import { PlanePanel } from '../surface/PlanePanel';
import { DisplayOptionsPanel } from './DisplayOptions';
import { LatticePanel } from './lattice/LatticePanel';
import { SymmetryPanel } from './lattice/SymmetryPanel';
import { SelectionEditor } from './selection/SelectionEditor';
import type { WorkspacePanelProps } from './types';

export const WORKSPACE_PANELS: Readonly<Record<PanelName, ComponentType<WorkspacePanelProps>>> = {
  display: DisplayOptionsPanel,
  export: ExportPanel,
  lattice: LatticePanel,
  optimize: OptimizePanel,
  plane: PlanePanel,
  surface: CutSurfacePanel,
  symmetry: SymmetryPanel,
  selection: SelectionEditor,
};

export interface WorkspaceAction {
  readonly label: string;
  readonly icon: string;
  /** Always, by default. */
  readonly isAvailable?: (document: ProjectDocument) => boolean;
  /** The dock of a tablet already shows this panel. */
  readonly isDocked?: boolean;
  /** For a chip that is a switch. */
  readonly isOn?: (state: WorkspaceState) => boolean;
  readonly run: (stores: Stores) => void;
}

function openPanel(name: PanelName): WorkspaceAction['run'] {
  return ({ workspaceStore }) => workspaceStore.actions.setPanel(name);
}

/** In plane mode the images of a site count as separate atoms, as a plane in a small cell needs. */
function openPlanePanel({ workspaceStore: { actions } }: Stores): void {
  actions.setSelectionMode('plane');
  actions.setPanel('plane');
}

const isCrystalProject = ({ structure }: ProjectDocument): boolean => structure.lattice !== null;
const isMoleculeProject = (document: ProjectDocument): boolean => !isCrystalProject(document);
const hasOrbitals = ({ structure, datasets }: ProjectDocument): boolean =>
  structure.lattice === null || datasets.some(({ kind }) => kind !== 'trajectory');

export const WORKSPACE_ACTIONS: readonly WorkspaceAction[] = [
  { label: 'Display', icon: ICONS.display, isDocked: true, run: openPanel('display') },
  { label: 'Lattice', icon: ICONS.lattice, isAvailable: isCrystalProject, isDocked: true, run: openPanel('lattice') },
  { label: 'Optimise', icon: ICONS.optimize, run: openPanel('optimize') },
  {
    label: 'Add hydrogens',
    icon: ADD_HYDROGENS_ICON,
    isAvailable: isMoleculeProject,
    run: ({ projectStore, workspaceStore: { actions } }) =>
      actions.runBulkTask(actions.getStructure().sites.length, () => addMissingHydrogens(projectStore)),
  },
  {
    label: 'R/S labels',
    icon: STEREO_ICON,
    isAvailable: isMoleculeProject,
    isOn: (state) => state.showsStereoLabels,
    run: ({ workspaceStore }) => workspaceStore.actions.toggleStereoLabels(),
  },
  { label: 'Plane', icon: ICONS.plane, run: openPlanePanel },
  { label: 'Orbitals', icon: ORBITAL_ICON, isAvailable: hasOrbitals, run: () => router.push('/orbitals') },
];
