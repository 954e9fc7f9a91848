import type { ReactElement } from 'react';

import { useWorkspaceActions, useWorkspaceState } from '../../src/hooks/useWorkspace';
import { selectSites } from '../../src/utils/structure/selection';
import { Panel } from '../common/Panel';
import { DisplayPanel } from '../display/DisplayPanel';
import type { WorkspacePanelProps } from './types';

export function DisplayOptions(): ReactElement | null {
  const scene = useWorkspaceState((state) => state.scene);
  const { setSelectionMode, setSelection } = useWorkspaceActions();
  function selectAtoms(siteIds: number[]): void {
    setSelectionMode('atom');
    setSelection(selectSites(siteIds));
  }
  return scene && <DisplayPanel scene={scene} onSelectSites={selectAtoms} />;
}

export function DisplayOptionsPanel({ onClose, onCoverChange }: WorkspacePanelProps): ReactElement {
  return (
    <Panel title="Display" isModal={false} onClose={onClose} onCoverChange={onCoverChange}>
      <DisplayOptions />
    </Panel>
  );
}
