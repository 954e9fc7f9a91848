import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_MARGIN, TOUCH_TARGET } from '../../context/theme';
import type { PanelName } from '../../context/workspace-store';
import type { ProjectDocument } from '../../src/data/projects/types';
import { useIsWideLayout } from '../../src/hooks/useIsWideLayout';
import { useWorkspaceActions, useWorkspaceState } from '../../src/hooks/useWorkspace';
import { useWorkspaceLayout } from '../../src/hooks/useWorkspaceLayout';
import { DomainError } from '../../src/utils/errors';
import { isCrystal } from '../../src/utils/structure/structure';
import type { CoveredArea } from '../common/Panel';
import { TAB_BAR_HEIGHT } from '../shell/TabLayout';
import type { ViewportHandle } from '../viewport/types';
import { ActionChips } from './ActionChips';
import { Dock } from './Dock';
import { Readout } from './Readout';
import { SelectionCard } from './selection/SelectionCard';
import { EditingToolbar } from './tools/EditingToolbar';
import { ToolOptions } from './tools/ToolOptions';
import type { WorkspacePanelProps } from './types';
import { WORKSPACE_PANELS } from './workspace-actions';
import { WorkspaceHeader } from './WorkspaceHeader';
import { WorkspaceViewport } from './WorkspaceViewport';

const CONTROLS_MAX_WIDTH = 460;
const SIDE_CONTROLS_WIDTH = 328;
/** Until it is measured: the card, the options and the toolbar at the default text size. */
const INITIAL_CONTROLS_HEIGHT = 184;

function OpenPanel({ name, ...panelProps }: WorkspacePanelProps & { name: PanelName }): ReactElement {
  const NamedPanel = WORKSPACE_PANELS[name];
  return <NamedPanel {...panelProps} />;
}

/** Lays out the header, the viewport with the controls over it, the dock and the open panel. */
export function ProjectWorkspace({ document }: { document: ProjectDocument }): ReactElement {
  const { hasDock, hasControlsAtSide, hasActionsInHeader } = useWorkspaceLayout(isCrystal(document.structure));
  const isWide = useIsWideLayout();
  const safeArea = useSafeAreaInsets();
  const panelName = useWorkspaceState((state) => state.panelName);
  const { setPanel } = useWorkspaceActions();
  const viewportRef = useRef<ViewportHandle>(null);
  const [cover, setCover] = useState<CoveredArea>({ bottom: 0, right: 0 });
  const [controlsHeight, setControlsHeight] = useState(INITIAL_CONTROLS_HEIGHT);

  // A panel reports its reach from the edges of the window, and this view ends at the tab bar and the safe area.
  const coveredBottom = Math.max(cover.bottom - safeArea.bottom - (isWide ? 0 : TAB_BAR_HEIGHT), 0);
  const coveredRight = hasDock ? 0 : Math.max(cover.right - safeArea.right, 0);
  const showsControls = hasControlsAtSide || !isWide ? cover.bottom + cover.right === 0 : true;
  const showsActions = hasDock || cover.bottom + cover.right === 0;
  const hasActionRow = showsActions && !hasActionsInHeader && !hasControlsAtSide;
  const insets = {
    top: hasActionRow ? TOUCH_TARGET : 0,
    right: showsControls && hasControlsAtSide ? SIDE_CONTROLS_WIDTH : 0,
    bottom: Math.max(coveredBottom, showsControls && !hasControlsAtSide ? controlsHeight : 0),
  };
  const actionChips = showsActions && (
    <ActionChips document={document} hasDock={hasDock} isWrapped={hasControlsAtSide} />
  );

  async function capturePng(): Promise<Uint8Array> {
    if (!viewportRef.current) throw new DomainError('view-unavailable', 'capturePng was called without a viewport');
    return viewportRef.current.capturePng();
  }

  return (
    <View style={styles.workspace}>
      <View style={[styles.fill, { marginRight: coveredRight }]}>
        <WorkspaceHeader document={document}>{hasActionsInHeader && actionChips}</WorkspaceHeader>
        <View style={styles.fill}>
          <WorkspaceViewport document={document} insets={insets} ref={viewportRef} />
          <View pointerEvents="box-none" style={[styles.top, { right: insets.right }]}>
            {hasActionRow && actionChips}
            <Readout />
          </View>
          {showsControls && (
            <View pointerEvents="box-none" style={[styles.controlsArea, hasControlsAtSide && styles.sideControlsArea]}>
              {hasControlsAtSide && actionChips}
              <View
                pointerEvents="box-none"
                style={styles.controls}
                onLayout={({ nativeEvent }) => setControlsHeight(nativeEvent.layout.height)}
              >
                <SelectionCard structure={document.structure} />
                <ToolOptions document={document} />
                <EditingToolbar />
              </View>
            </View>
          )}
        </View>
      </View>
      {hasDock && <Dock document={document} />}
      {panelName && (
        <OpenPanel
          name={panelName}
          document={document}
          onClose={() => setPanel(null)}
          onCoverChange={setCover}
          capturePng={capturePng}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  workspace: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1 },
  top: { position: 'absolute', top: 0, left: 0, paddingHorizontal: SCREEN_MARGIN },
  controlsArea: { position: 'absolute', left: 0, right: 0, bottom: 0, alignItems: 'center' },
  sideControlsArea: { top: 0, left: 'auto', width: SIDE_CONTROLS_WIDTH, justifyContent: 'space-between' },
  controls: { width: '100%', maxWidth: CONTROLS_MAX_WIDTH, paddingHorizontal: 10, paddingBottom: 8, gap: 6 },
});
