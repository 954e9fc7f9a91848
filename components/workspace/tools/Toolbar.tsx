import type { ReactElement } from 'react';

import { useServices } from '../../../context/services';
import { createStyles, RADII } from '../../../context/theme';
import type { ToolName } from '../../../context/workspace-store';
import { activateTool } from '../../../context/workspace-tools';
import { useWorkspaceState } from '../../../src/hooks/useWorkspace';
import { AppText } from '../../common/AppText';
import { Card } from '../../common/Card';
import { Icon } from '../../common/Icon';
import { ICONS } from '../../common/icons';
import { Touchable } from '../../common/Touchable';

const TOOLS: readonly { name: ToolName; label: string; icon: string }[] = [
  { name: 'select', label: 'Select', icon: ICONS.select },
  { name: 'box', label: 'Box', icon: ICONS.boxSelect },
  { name: 'add', label: 'Add', icon: ICONS.addAtom },
  { name: 'bond', label: 'Bond', icon: ICONS.bond },
  { name: 'drag', label: 'Drag', icon: ICONS.drag },
  { name: 'delete', label: 'Delete', icon: ICONS.delete },
];

export function Toolbar(): ReactElement {
  const styles = useStyles();
  const stores = useServices();
  const activeTool = useWorkspaceState((state) => state.tool);
  return (
    <Card role="toolbar" aria-label="Tools" style={styles.toolbar}>
      {TOOLS.map(({ name, label, icon }) => {
        const isActive = name === activeTool;
        const color = isActive ? 'onPrimaryContainer' : 'secondaryText';
        return (
          <Touchable
            key={name}
            label={`${label} tool`}
            aria-selected={isActive}
            onPress={() => activateTool(stores, name)}
            style={[styles.tool, isActive && styles.activeTool]}
          >
            <Icon path={icon} size={21} color={color} />
            <AppText variant="tool" color={color} numberOfLines={1} maxFontSizeMultiplier={1.3}>
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  toolbar: { flexDirection: 'row', padding: 4 },
  tool: { flex: 1, minHeight: 52, borderRadius: RADII.field, alignItems: 'center', justifyContent: 'center', gap: 3 },
  activeTool: { backgroundColor: colors.primaryContainer },
}));
