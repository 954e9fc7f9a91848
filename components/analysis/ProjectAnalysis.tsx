import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SCREEN_MARGIN } from '../../context/theme';
import { findTrajectory, type SavedResult } from '../../src/data/analysis/saved-result';
import type { AnalysisTool } from '../../src/data/analysis/tool-settings';
import type { ProjectDocument } from '../../src/data/projects/types';
import { useAnalysisSessions } from '../../src/hooks/useAnalysisSessions';
import { useIsLowLayout } from '../../src/hooks/useIsLowLayout';
import { useIsWideLayout } from '../../src/hooks/useIsWideLayout';
import { IconButton } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { ICONS } from '../common/icons';
import { ScreenHeader } from '../common/Screen';
import { ElectronTool } from './electron/ElectronTool';
import { PowderTool } from './powder/PowderTool';
import { ProjectChip } from './ProjectPicker';
import { RdfTool } from './rdf/RdfTool';
import { SavedResultsPanel } from './SavedResultsPanel';
import { ToolChips } from './ToolChips';
import { findToolRestriction } from './tools';
import { TrajectoryTool } from './trajectory/TrajectoryTool';
import { ZoneTool } from './zone/ZoneTool';

export function ProjectAnalysis({ document }: { document: ProjectDocument }): ReactElement {
  const isWide = useIsWideLayout();
  // A phone on its side has room for the tools or the title, and its rail already names the tab.
  const hasTitle = !useIsLowLayout() || !isWide;
  const sessions = useAnalysisSessions(document);
  const [tool, setTool] = useState<AnalysisTool>(() => {
    if (findTrajectory(document)) return 'traj';
    return document.structure.lattice ? 'xrd' : 'rdf';
  });
  const [isSavedListOpen, setIsSavedListOpen] = useState(false);

  function showSavedResult(saved: SavedResult): void {
    sessions.openSavedResult(saved);
    setTool(saved.tool);
    setIsSavedListOpen(false);
  }

  function renderTool(): ReactElement {
    const restriction = sessions.getSession(tool).savedResult ? null : findToolRestriction(document, tool);
    if (restriction) {
      const remedies = {
        'use-rdf': { label: 'Show RDF', onPress: () => setTool('rdf') },
        'open-workspace': { label: 'Go to Workspace', onPress: () => router.navigate('/workspace') },
        'open-projects': { label: 'Go to Projects', onPress: () => router.navigate('/') },
      };
      const { title, message, remedy } = restriction;
      return (
        <EmptyState
          icon={tool === 'traj' ? ICONS.play : ICONS[document.project.kind]}
          title={title}
          message={message}
          action={remedies[remedy]}
        />
      );
    }
    if (tool === 'xrd') return <PowderTool session={sessions.getSession(tool)} />;
    if (tool === 'rdf') return <RdfTool session={sessions.getSession(tool)} />;
    if (tool === 'ed') return <ElectronTool session={sessions.getSession(tool)} />;
    if (tool === 'bz') return <ZoneTool session={sessions.getSession(tool)} />;
    return <TrajectoryTool session={sessions.getSession(tool)} />;
  }

  const toolChips = <ToolChips tool={tool} onChange={setTool} />;
  return (
    <>
      <ScreenHeader title={hasTitle ? 'Analysis' : null}>
        {isWide && <View style={[styles.headerChips, !hasTitle && styles.leadingChips]}>{toolChips}</View>}
        <ProjectChip project={document.project} />
        <IconButton
          label="Saved results"
          icon={ICONS.save}
          onPress={() => setIsSavedListOpen(true)}
          style={styles.savedButton}
        />
      </ScreenHeader>
      {!isWide && <View style={styles.chips}>{toolChips}</View>}
      {/* The key discards typed text, zoom and selection with the project or the saved result that they belong to. */}
      <View key={`${document.project.id} ${sessions.openCount}`} style={styles.tool}>
        {renderTool()}
      </View>
      {isSavedListOpen && (
        <SavedResultsPanel
          document={document}
          onOpen={showSavedResult}
          onDeleted={sessions.forgetSavedResult}
          onClose={() => setIsSavedListOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chips: { paddingHorizontal: SCREEN_MARGIN },
  headerChips: { flexGrow: 100, flexBasis: 320, paddingHorizontal: SCREEN_MARGIN },
  leadingChips: { flexBasis: 400, marginLeft: -SCREEN_MARGIN },
  savedButton: { marginLeft: -6, marginRight: -10 },
  tool: { flex: 1 },
});
