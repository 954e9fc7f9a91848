import type { ReactElement } from 'react';

import { useServices } from '../../../context/services';
import type { ToolName } from '../../../context/workspace-store';
import { activateTool } from '../../../context/workspace-tools';
import { useWorkspaceState } from '../../../src/hooks/useWorkspace';
import { ICONS } from '../../common/icons';
import { Toolbar, ToolButton } from '../../common/Toolbar';

const TOOLS: readonly { name: ToolName; label: string; icon: string }[] = [
  { name: 'select', label: 'Select', icon: ICONS.select },
  { name: 'box', label: 'Box', icon: ICONS.boxSelect },
  { name: 'add', label: 'Add', icon: ICONS.addAtom },
  { name: 'bond', label: 'Bond', icon: ICONS.bond },
  { name: 'drag', label: 'Drag', icon: ICONS.drag },
  { name: 'delete', label: 'Delete', icon: ICONS.delete },
];

export function EditingToolbar(): ReactElement {
  const stores = useServices();
  const activeTool = useWorkspaceState((state) => state.tool);
  return (
    <Toolbar role="toolbar" aria-label="Tools">
      {TOOLS.map(({ name, label, icon }) => (
        <ToolButton
          key={name}
          label={`${label} tool`}
          caption={label}
          icon={icon}
          isSelected={name === activeTool}
          onPress={() => activateTool(stores, name)}
        />
      ))}
    </Toolbar>
  );
}
