import { useCallback, useDeferredValue, useMemo, useRef, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';

import { useServices } from '../../context/services';
import { SCREEN_MARGIN } from '../../context/theme';
import { filterProjects } from '../../src/data/projects/project';
import type { ProjectSummary } from '../../src/data/projects/types';
import { navigateToWorkspace } from '../../src/hooks/useCreateProject';
import { useIsLowLayout } from '../../src/hooks/useIsLowLayout';
import { useIsWideLayout } from '../../src/hooks/useIsWideLayout';
import { useProjectActions } from '../../src/hooks/useProject';
import { DomainError } from '../../src/utils/errors';
import { ConfirmDialog } from '../common/Dialog';
import { EmptyState } from '../common/EmptyState';
import { ICONS } from '../common/icons';
import { OptionDialog } from '../common/OptionDialog';
import { SearchField } from '../common/SearchField';
import { showErrorToast, showToast } from '../common/toast';
import { PROJECT_ACTIONS, type ProjectAction } from './project-actions';
import { ProjectCard } from './ProjectCard';
import { RenameDialog } from './RenameDialog';

/** A column's least share of the window's width. */
const COLUMN_WIDTHS = { smallCards: 370, largeCards: 255 };
const GAP = 10;

export function ProjectList({ summaries }: { summaries: readonly ProjectSummary[] }): ReactElement {
  const actions = useProjectActions();
  const { playHapticTick } = useServices();
  const [query, setQuery] = useState('');
  const [dialog, setDialog] = useState<{ action: ProjectAction; summary: ProjectSummary } | null>(null);
  const [busyId, setBusyId] = useState<string | null>(null);
  const isBusyRef = useRef(false);
  // Drawing the new rows yields to the next keystroke.
  const deferredQuery = useDeferredValue(query);
  const matches = useMemo(() => filterProjects(summaries, deferredQuery), [summaries, deferredQuery]);
  const { width } = useWindowDimensions();
  const isWide = useIsWideLayout();
  const hasLargeCards = !useIsLowLayout() && isWide;
  const columnCount = isWide ? Math.floor(width / COLUMN_WIDTHS[hasLargeCards ? 'largeCards' : 'smallCards']) : 1;

  /** Ignores a request while another runs, so that a double tap acts once. */
  const runTask = useCallback(async (projectId: string, task: () => Promise<void>) => {
    if (isBusyRef.current) return;
    isBusyRef.current = true;
    setBusyId(projectId);
    await task().catch((error) =>
      error instanceof DomainError ? showErrorToast(error) : showToast('Could not save', 'error'),
    );
    isBusyRef.current = false;
    setBusyId(null);
  }, []);

  const handleAction = useCallback(
    (action: ProjectAction, summary: ProjectSummary) => {
      if (action === 'open')
        return void runTask(summary.id, () => actions.openProject(summary.id).then(navigateToWorkspace));
      if (action === 'duplicate') return void runTask(summary.id, () => actions.duplicateProject(summary));
      if (action === 'menu') playHapticTick();
      setDialog({ action, summary });
    },
    [actions, playHapticTick, runTask],
  );

  function renderDialog(action: ProjectAction, summary: ProjectSummary): ReactElement {
    const { id, name } = summary;
    const closeDialog = (): void => setDialog(null);
    if (action === 'rename')
      return (
        <RenameDialog
          initialName={name}
          onClose={closeDialog}
          onRename={(newName) => runTask(id, () => actions.renameProject(id, newName))}
        />
      );
    if (action === 'menu')
      return (
        <OptionDialog
          title={name}
          options={PROJECT_ACTIONS}
          onClose={closeDialog}
          onSelect={(choice) => handleAction(choice, summary)}
        />
      );
    return (
      <ConfirmDialog
        title="Delete this project?"
        message={`“${name}” and its saved results will be removed from this device. This cannot be undone.`}
        confirmLabel="Delete project"
        isDestructive
        onClose={closeDialog}
        onConfirm={() => runTask(id, () => actions.deleteProject(id))}
      />
    );
  }

  return (
    <>
      <View style={styles.search}>
        <SearchField label="Name or formula" value={query} onChange={setQuery} />
      </View>
      {matches.length === 0 ? (
        <EmptyState
          icon={ICONS.search}
          title="No project matches"
          message="Try another name or formula."
          action={{ label: 'Show all projects', onPress: () => setQuery('') }}
        />
      ) : (
        <FlatList
          key={columnCount}
          data={matches}
          numColumns={columnCount}
          keyExtractor={({ id }) => id}
          initialNumToRender={hasLargeCards ? 4 : 8}
          maxToRenderPerBatch={4}
          windowSize={5}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={styles.list}
          renderItem={({ item }) => (
            <View style={[styles.cell, { width: `${100 / columnCount}%` }]}>
              <ProjectCard summary={item} isLarge={hasLargeCards} isBusy={item.id === busyId} onAction={handleAction} />
            </View>
          )}
        />
      )}
      {dialog && renderDialog(dialog.action, dialog.summary)}
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 4, paddingBottom: GAP / 2 },
  list: { paddingHorizontal: SCREEN_MARGIN - GAP / 2, paddingBottom: SCREEN_MARGIN },
  cell: { padding: GAP / 2 },
});
