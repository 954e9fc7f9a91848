import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ProjectDocument } from '../../../src/data/projects/types';
import { useWorkspaceActions, useWorkspaceState } from '../../../src/hooks/useWorkspace';
import { SegmentedControl } from '../../common/SegmentedControl';
import { BOND_ORDER_OPTIONS } from '../selection/selection-text';
import { SelectionMenu } from '../selection/SelectionMenu';
import { ElementOptions } from './ElementOptions';

const MODE_OPTIONS = [
  { value: 'atom', label: 'Atom' },
  { value: 'bond', label: 'Bond' },
  { value: 'plane', label: 'Plane' },
] as const;

/** The row above the toolbar. It has one height for every tool, so that the structure stays in position. */
export function ToolOptions({ document }: { document: ProjectDocument }): ReactElement {
  const tool = useWorkspaceState((state) => state.tool);
  const selectionMode = useWorkspaceState((state) => state.selectionMode);
  const bondOrder = useWorkspaceState((state) => state.bondOrder);
  const { setSelectionMode, setBondOrder } = useWorkspaceActions();

  if (tool === 'add') return <ElementOptions structure={document.structure} />;
  if (tool === 'bond') {
    return (
      <SegmentedControl label="Bond order" options={BOND_ORDER_OPTIONS} value={bondOrder} onChange={setBondOrder} />
    );
  }
  return (
    <View style={styles.row}>
      <SegmentedControl
        label="Selection mode"
        options={MODE_OPTIONS}
        value={selectionMode}
        onChange={setSelectionMode}
        style={styles.modes}
      />
      <SelectionMenu document={document} />
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: 6 }, modes: { flex: 1 } });
