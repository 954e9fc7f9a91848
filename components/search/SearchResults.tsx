import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { SCREEN_MARGIN } from '../../context/theme';
import { getNoticeText } from '../../src/data/import-notices';
import { SOURCE_NAMES } from '../../src/data/search-rows';
import type { SearchReply } from '../../src/data/services/backend-contract';
import { useCreateProject } from '../../src/hooks/useCreateProject';
import { useRowLoader } from '../../src/hooks/useRowLoader';
import { formatCount } from '../../src/utils/text/number-text';
import { AppText } from '../common/AppText';
import { Notice } from '../common/Notice';
import { showToast } from '../common/toast';
import { SearchResultRow } from './SearchResultRow';

export function SearchResults({ reply, onRetry }: { reply: SearchReply; onRetry: () => void }): ReactElement {
  const createProject = useCreateProject();
  const loader = useRowLoader((draft, notices) => {
    createProject(draft);
    if (notices.length > 0) showToast(notices.map(getNoticeText).join(' '));
  });
  const header = (
    <View style={styles.header}>
      {reply.unavailableSources.map((source) => (
        <Notice
          key={source}
          message={`The ${SOURCE_NAMES[source]} did not answer, so its results are missing.`}
          action={{ label: 'Retry', onPress: onRetry }}
        />
      ))}
      <AppText variant="caption" role="status">
        {formatCount(reply.rows.length, 'result')}
      </AppText>
    </View>
  );
  return (
    <FlatList
      data={reply.rows}
      keyExtractor={({ id }) => id}
      ListHeaderComponent={header}
      renderItem={({ item }) => (
        <SearchResultRow
          row={item}
          isLoading={item.id === loader.row?.id && loader.isLoading}
          error={item.id === loader.row?.id ? loader.error : null}
          onLoad={() => loader.loadRow(item)}
        />
      )}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SCREEN_MARGIN, gap: 8 },
  header: { gap: 10 },
});
