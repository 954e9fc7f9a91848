import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useWorkspaceActions, useWorkspaceState } from '../../../src/hooks/useWorkspace';
import type { Structure } from '../../../src/utils/structure/types';
import { FontScaleLimit } from '../../common/AppText';
import { Button, IconButton } from '../../common/Button';
import { ElementPicker } from '../../common/ElementPicker';
import { SegmentedControl } from '../../common/SegmentedControl';
import { AddSiteDialog } from './AddSiteDialog';

const PERIODIC_TABLE_ICON = 'M3 5h5v5h8V5h5v14H3zM3 14.5h18M8 10v9M16 10v9';

export function ElementOptions({ structure }: { structure: Structure }): ReactElement {
  const element = useWorkspaceState((state) => state.element);
  const recentElements = useWorkspaceState((state) => state.recentElements);
  const { setElement } = useWorkspaceActions();
  const [dialog, setDialog] = useState<'element' | 'site' | null>(null);
  const closeDialog = (): void => setDialog(null);
  return (
    <View style={styles.row}>
      <SegmentedControl
        label="Element to add"
        options={recentElements.map((symbol) => ({ value: symbol, label: symbol }))}
        value={element}
        onChange={setElement}
        style={styles.elements}
      />
      <IconButton
        label="Periodic table"
        icon={PERIODIC_TABLE_ICON}
        variant="neutral"
        onPress={() => setDialog('element')}
      />
      <FontScaleLimit value={1.1}>
        <Button
          label="Add site"
          variant="neutral"
          isCompact
          onPress={() => setDialog('site')}
          style={styles.addButton}
        />
      </FontScaleLimit>
      {dialog === 'element' && (
        <ElementPicker
          selectedSymbol={element}
          recentSymbols={recentElements}
          onSelect={setElement}
          onClose={closeDialog}
        />
      )}
      {dialog === 'site' && <AddSiteDialog structure={structure} onClose={closeDialog} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
  elements: { flexGrow: 1 },
  // It gives way first, so that each element keeps a full touch target.
  addButton: { flexBasis: 88, flexShrink: 1, paddingHorizontal: 0 },
});
