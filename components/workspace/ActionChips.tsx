import { useState, type ReactElement } from 'react';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { useServices } from '../../context/services';
import type { ProjectDocument } from '../../src/data/projects/types';
import { useWorkspaceState } from '../../src/hooks/useWorkspace';
import { Chip, ChipRow } from '../common/Chip';
import { WORKSPACE_ACTIONS, type WorkspaceAction } from './workspace-actions';

function ActionChip({ action: { label, icon, isOn, run } }: { action: WorkspaceAction }): ReactElement {
  const stores = useServices();
  const isSelected = useWorkspaceState((state) => isOn?.(state));
  return <Chip label={label} icon={icon} isSelected={isSelected} onPress={() => run(stores)} />;
}

export function ActionChips({ document, hasDock }: { document: ProjectDocument; hasDock: boolean }): ReactElement {
  const actions = WORKSPACE_ACTIONS.filter(
    ({ isAvailable, isDocked }) => !(hasDock && isDocked) && (isAvailable?.(document) ?? true),
  );
  // On Android, a touch on a transparent view without a gesture of its own also reaches the 3D view behind it.
  const [scrollGesture] = useState(() => Gesture.Native());
  return (
    <GestureDetector gesture={scrollGesture} touchAction="pan-x">
      <ChipRow>
        {actions.map((action) => (
          <ActionChip key={action.label} action={action} />
        ))}
      </ChipRow>
    </GestureDetector>
  );
}
