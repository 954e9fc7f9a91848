import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles, useTheme } from '../../../context/theme';
import { useProjectActions } from '../../../src/hooks/useProject';
import { useStoredFlag } from '../../../src/hooks/useStoredFlag';
import { useWorkspaceActions, useWorkspaceState } from '../../../src/hooks/useWorkspace';
import { getElementColor } from '../../../src/utils/scene/colors';
import { setBondOrder } from '../../../src/utils/structure/edits/change-bonds';
import { EMPTY_SELECTION } from '../../../src/utils/structure/selection';
import { getMainElement, getSite } from '../../../src/utils/structure/structure';
import type { Structure } from '../../../src/utils/structure/types';
import { AppText } from '../../common/AppText';
import { Button, IconButton } from '../../common/Button';
import { Card } from '../../common/Card';
import { ICONS } from '../../common/icons';
import { OptionDialog } from '../../common/OptionDialog';
import { usePlaneActions } from '../../surface/usePlaneActions';
import { AddSiteDialog } from '../tools/AddSiteDialog';
import { BOND_ORDER_OPTIONS, describeSelection, getToolHint } from './selection-text';

/** What to do next: fill an empty cell, learn the gestures, or use the active tool. */
function Hint({ structure }: { structure: Structure }): ReactElement {
  const styles = useStyles();
  const toolHint = useWorkspaceState(({ tool, selectionMode, element }) => getToolHint(tool, selectionMode, element));
  const isSelecting = useWorkspaceState(({ tool, selectionMode }) => tool === 'select' && selectionMode === 'atom');
  const [hasSeenGestures = true, setHasSeenGestures] = useStoredFlag('hasSeenGestureHint', false);
  const [isAddingSite, setIsAddingSite] = useState(false);

  if (isSelecting && structure.sites.length === 0) {
    return (
      <>
        <AppText variant="label" style={styles.texts}>
          {structure.lattice ? 'The cell is empty.' : 'There are no atoms yet.'}
        </AppText>
        <Button label="Add site" variant="plain" isCompact onPress={() => setIsAddingSite(true)} />
        {isAddingSite && <AddSiteDialog structure={structure} onClose={() => setIsAddingSite(false)} />}
      </>
    );
  }
  if (isSelecting && !hasSeenGestures) {
    return (
      <>
        <AppText variant="label" style={styles.texts}>
          Drag to rotate, pinch to zoom, and pan with two fingers.
        </AppText>
        <Button label="Got it" variant="plain" isCompact onPress={() => setHasSeenGestures(true)} />
      </>
    );
  }
  return (
    <AppText variant="secondary" style={styles.hint}>
      {toolHint}
    </AppText>
  );
}

/** Describes the selection. It stays, with a hint, while there is none, so that the view does not shift at a tap. */
export function SelectionCard({ structure }: { structure: Structure }): ReactElement {
  const styles = useStyles();
  const { colorScheme } = useTheme();
  const selection = useWorkspaceState((state) => state.selection);
  const { setSelection, setPanel, getStructure, runBulkTask } = useWorkspaceActions();
  const { commitEdit } = useProjectActions();
  const [isChoosingOrder, setIsChoosingOrder] = useState(false);
  const text = useMemo(() => describeSelection(structure, selection), [structure, selection]);
  const { definePlaneFromSelection, openPlaneView } = usePlaneActions();
  const { atoms, bonds, planeIds } = selection;
  const definesPlane = useWorkspaceState((state) => state.selectionMode === 'plane') && atoms.length === 3;

  if (!text) {
    return (
      <Card style={styles.card}>
        <Hint structure={structure} />
      </Card>
    );
  }
  const swatchColor =
    atoms.length === 1 ? getElementColor(getMainElement(getSite(structure, atoms[0].siteId)), colorScheme) : undefined;
  return (
    <Card style={styles.card}>
      <View style={styles.ring}>
        <View style={[styles.swatch, { backgroundColor: swatchColor }]} />
      </View>
      <View accessible aria-live="polite" style={styles.texts}>
        <AppText variant="strong" numberOfLines={1}>
          {text.title}
        </AppText>
        <AppText variant="secondary" numberOfLines={1}>
          {text.detail}
        </AppText>
      </View>
      {definesPlane && <Button label="Define plane" variant="plain" isCompact onPress={definePlaneFromSelection} />}
      {planeIds.length > 0 && atoms.length === 0 && (
        <Button label="Plane view" variant="plain" isCompact onPress={() => openPlaneView(planeIds[0])} />
      )}
      {atoms.length > 0 && !definesPlane && (
        <Button label="Edit" variant="plain" isCompact onPress={() => setPanel('selection')} />
      )}
      {bonds.length > 0 && <Button label="Order" variant="plain" isCompact onPress={() => setIsChoosingOrder(true)} />}
      <IconButton
        label="Clear selection"
        icon={ICONS.close}
        color="secondaryText"
        onPress={() => setSelection(EMPTY_SELECTION)}
      />
      {isChoosingOrder && (
        <OptionDialog
          title="Bond order"
          options={BOND_ORDER_OPTIONS}
          onSelect={(order) =>
            runBulkTask(bonds.length, () => commitEdit('Set bond order', setBondOrder(getStructure(), bonds, order)))
          }
          onClose={() => setIsChoosingOrder(false)}
        />
      )}
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    minHeight: 52,
    paddingVertical: 3,
    paddingLeft: 14,
    paddingRight: 2,
    flexDirection: 'row',
    alignItems: 'center',
  },
  ring: {
    width: 20,
    height: 20,
    marginRight: 10,
    padding: 2,
    borderRadius: 10,
    borderWidth: 2,
    borderColor: colors.selection,
  },
  swatch: { flex: 1, borderRadius: 6 },
  texts: { flex: 1, paddingVertical: 2 },
  hint: { flex: 1, paddingVertical: 2, paddingRight: 12, textAlign: 'center' },
}));
