import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles, SCREEN_MARGIN, SIDE_PANEL_WIDTH, TOUCH_TARGET } from '../../context/theme';
import type { ProjectDocument } from '../../src/data/projects/types';
import { useKeyboardHeight } from '../../src/hooks/useKeyboardHeight';
import { useWorkspaceState } from '../../src/hooks/useWorkspace';
import { isCrystal } from '../../src/utils/structure/structure';
import { AppText } from '../common/AppText';
import { FormScrollView } from '../common/FormScrollView';
import { DisplayOptions } from './DisplayOptions';
import { FindSymmetryChip, LatticeForm } from './lattice/LatticePanel';

function SectionHeader({ title, children }: { title: string; children?: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <AppText variant="sheetTitle" role="heading">
        {title}
      </AppText>
      {children}
    </View>
  );
}

/** The side panel of a tablet, which keeps Lattice and Display in sight. Other panels open over it. */
export function Dock({ document }: { document: ProjectDocument }): ReactElement {
  const styles = useStyles();
  const keyboardHeight = useKeyboardHeight();
  const isCovered = useWorkspaceState((state) => state.panelName !== null);
  const { structure } = document;
  return (
    <View aria-hidden={isCovered} style={[styles.dock, { paddingBottom: keyboardHeight }]}>
      <FormScrollView contentContainerStyle={styles.content}>
        {isCrystal(structure) && (
          <>
            <SectionHeader title="Lattice">
              <FindSymmetryChip />
            </SectionHeader>
            <LatticeForm crystal={structure} basis={document.basis} />
          </>
        )}
        <SectionHeader title="Display" />
        <DisplayOptions />
      </FormScrollView>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  dock: { width: SIDE_PANEL_WIDTH, borderLeftWidth: 1, borderColor: colors.outline, backgroundColor: colors.surface },
  content: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 10, paddingBottom: SCREEN_MARGIN, gap: 12 },
  header: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
}));
