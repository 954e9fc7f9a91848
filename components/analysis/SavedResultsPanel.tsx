import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { isResultOutdated, type SavedResult, type SavedResultSummary } from '../../src/data/analysis/saved-result';
import type { ProjectDocument } from '../../src/data/projects/types';
import { useSavedResultActions, useSavedResultList } from '../../src/hooks/useSavedResults';
import { formatRelativeDate } from '../../src/utils/text/date-text';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/Button';
import { ConfirmDialog } from '../common/Dialog';
import { EmptyState, ErrorState } from '../common/EmptyState';
import { ICONS } from '../common/icons';
import { ListRow } from '../common/ListRow';
import { LoadingState } from '../common/LoadingState';
import { Panel } from '../common/Panel';
import { showErrorToast } from '../common/toast';
import { TOOL_NAMES } from './tools';

interface SavedResultsPanelProps {
  readonly document: ProjectDocument;
  readonly onOpen: (saved: SavedResult) => void;
  readonly onDeleted: (resultId: string) => void;
  readonly onClose: () => void;
}

function getTitle({ tool, description }: SavedResultSummary): string {
  return `${TOOL_NAMES[tool]} · ${description}`;
}

export function SavedResultsPanel({ document, onOpen, onDeleted, onClose }: SavedResultsPanelProps): ReactElement {
  const list = useSavedResultList(document.project.id);
  const { loadResult, deleteResult } = useSavedResultActions(document.project.id);
  const [resultToDelete, setResultToDelete] = useState<SavedResultSummary | null>(null);

  function renderRow({ item }: { item: SavedResultSummary }): ReactElement {
    const title = getTitle(item);
    const isOutdated = isResultOutdated(document, item);
    return (
      <View style={styles.row}>
        <View style={styles.summary}>
          <ListRow
            label={isOutdated ? `${title}, structure changed since` : title}
            description={formatRelativeDate(item.createdAt)}
            onPress={() => void loadResult(item.id).then(onOpen, showErrorToast)}
          >
            <AppText numberOfLines={2}>{title}</AppText>
            {isOutdated && (
              <AppText variant="label" color="error">
                Structure changed since
              </AppText>
            )}
          </ListRow>
        </View>
        <IconButton
          label={`Delete ${title}`}
          icon={ICONS.delete}
          color="secondaryText"
          onPress={() => setResultToDelete(item)}
        />
      </View>
    );
  }

  function renderContent(): ReactElement {
    if (list.isError)
      return <ErrorState title="Could not read the results" error={list.error} onRetry={() => void list.refetch()} />;
    if (!list.data) return <LoadingState label="Loading…" />;
    if (list.data.length === 0) {
      return (
        <EmptyState
          icon={ICONS.save}
          title="Nothing saved yet"
          message="Tap “Save to project” under a result to keep it here with its parameters."
        />
      );
    }
    return <FlatList data={list.data} keyExtractor={({ id }) => id} renderItem={renderRow} style={styles.list} />;
  }

  return (
    <>
      <Panel title="Saved results" isScrollable={false} onClose={onClose}>
        {renderContent()}
      </Panel>
      {resultToDelete && (
        <ConfirmDialog
          title="Delete this result?"
          message={`“${getTitle(resultToDelete)}” will be removed from the project.`}
          confirmLabel="Delete"
          isDestructive
          onConfirm={() =>
            void deleteResult(resultToDelete.id).then(() => onDeleted(resultToDelete.id), showErrorToast)
          }
          onClose={() => setResultToDelete(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, marginHorizontal: -10 },
  row: { flexDirection: 'row', alignItems: 'center' },
  summary: { flex: 1 },
});
