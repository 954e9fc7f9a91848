import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { useServices } from '../../context/services';
import type { ProjectDocument } from '../../src/data/projects/types';
import { useWorkspaceState } from '../../src/hooks/useWorkspace';
import { Chip, ChipGrid, ChipRow } from '../common/Chip';
import { WORKSPACE_ACTIONS, type WorkspaceAction } from './workspace-actions';

function ActionChip({ action: { label, icon, isOn, run } }: { action: WorkspaceAction }): ReactElement {
  const stores = useServices();
  const isSelected = useWorkspaceState((state) => isOn?.(state));
  return <Chip label={label} icon={icon} isSelected={isSelected} onPress={() => run(stores)} />;
}

interface ActionChipsProps {
  readonly document: ProjectDocument;
  readonly hasDock: boolean;
  /** Wraps the chips in a column instead of scrolling them sideways. */
  readonly isWrapped: boolean;
}

export function ActionChips({ document, hasDock, isWrapped }: ActionChipsProps): ReactElement {
  const actions = WORKSPACE_ACTIONS.filter(
    ({ isAvailable, isDocked }) => !(hasDock && isDocked) && (isAvailable?.(document) ?? true),
  );
  // On Android, a touch on a transparent view without a gesture of its own also reaches the 3D view behind it.
  const [scrollGesture] = useState(() => Gesture.Native());
  const chips = actions.map((action) => <ActionChip key={action.label} action={action} />);
  return (
    <GestureDetector gesture={scrollGesture} touchAction={isWrapped ? 'pan-y' : 'pan-x'}>
      {isWrapped ? (
        <ScrollView alwaysBounceVertical={false} style={styles.column}>
          <ChipGrid>{chips}</ChipGrid>
        </ScrollView>
      ) : (
        <ChipRow>{chips}</ChipRow>
      )}
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  column: { flexGrow: 0, width: '100%', paddingHorizontal: 10 },
});
