import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SCREEN_MARGIN } from '../../context/theme';
import type { ProjectDocument } from '../../src/data/projects/types';
import { useProjectState } from '../../src/hooks/useProject';
import { useWorkspaceActions, useWorkspaceState } from '../../src/hooks/useWorkspace';
import { computeComposition, convertToSubscripts, formatFormula } from '../../src/utils/structure/composition';
import { countSelection } from '../../src/utils/structure/selection';
import type { Structure } from '../../src/utils/structure/types';
import { formatCount } from '../../src/utils/text/number-text';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/Button';
import { ICONS } from '../common/icons';

/** The greatest text scale at which a short formula, the site count and the selection count fit a narrow phone. */
const STATUS_FONT_SCALE = 1.1;

/** A long formula is cut short before the counts are. */
function StatusBar({ structure: { lattice, sites } }: { structure: Structure }): ReactElement {
  const selectionCount = useWorkspaceState((state) => countSelection(state.selection));
  const formula = useMemo(() => convertToSubscripts(formatFormula(computeComposition(sites))), [sites]);
  const siteCount = formatCount(sites.length, lattice ? 'site' : 'atom');
  const counts =
    selectionCount > 0 ? `${siteCount} · ${formatCount(selectionCount, 'selected', 'selected')}` : siteCount;
  // No-break spaces, since an ordinary one collapses at the start of a text.
  const separator = formula && '\u00a0·\u00a0';
  return (
    <View accessible role="status" aria-label={formula ? `${formula} · ${counts}` : counts} style={styles.status}>
      <AppText variant="secondary" numberOfLines={1} maxFontSizeMultiplier={STATUS_FONT_SCALE} style={styles.formula}>
        {formula}
      </AppText>
      <AppText variant="secondary" numberOfLines={1} maxFontSizeMultiplier={STATUS_FONT_SCALE} style={styles.counts}>
        {separator + counts}
      </AppText>
    </View>
  );
}

/** `children` go between the title and the buttons. */
export function WorkspaceHeader({
  document,
  children,
}: {
  document: ProjectDocument;
  children: ReactNode;
}): ReactElement {
  const canUndo = useProjectState((state) => state.undoStack.length > 0);
  const canRedo = useProjectState((state) => state.redoStack.length > 0);
  const { stepHistory, setPanel } = useWorkspaceActions();
  return (
    <View style={styles.header}>
      <View style={[styles.titles, Boolean(children) && styles.titlesBesideActions]}>
        <AppText variant="heading" role="heading" numberOfLines={1}>
          {document.project.name}
        </AppText>
        <StatusBar structure={document.structure} />
      </View>
      {children ? <View style={styles.actions}>{children}</View> : null}
      <IconButton label="Undo" icon={ICONS.undo} isDisabled={!canUndo} onPress={() => stepHistory('undo')} />
      <IconButton label="Redo" icon={ICONS.redo} isDisabled={!canRedo} onPress={() => stepHistory('redo')} />
      <IconButton label="Export" icon={ICONS.export} onPress={() => setPanel('export')} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 56,
    paddingLeft: SCREEN_MARGIN,
    paddingRight: 6,
    paddingVertical: 4,
    flexDirection: 'row',
    alignItems: 'center',
  },
  titles: { flex: 1 },
  titlesBesideActions: { minWidth: 150 },
  status: { flexDirection: 'row' },
  formula: { flexShrink: 1 },
  counts: { flexShrink: 0, maxWidth: '100%' },
  actions: { flexShrink: 1, maxWidth: '58%', paddingHorizontal: SCREEN_MARGIN },
});
