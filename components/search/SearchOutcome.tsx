import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SearchKind, SearchState } from '../../src/hooks/useStructureSearch';
import { Button } from '../common/Button';
import { EmptyState, ErrorState } from '../common/EmptyState';
import { ICONS } from '../common/icons';
import { LoadingState } from '../common/LoadingState';
import { SEARCH_KIND_TEXTS } from './search-kind-texts';
import { SearchResults } from './SearchResults';

interface SearchOutcomeProps {
  readonly kind: SearchKind;
  readonly query: string;
  readonly state: SearchState;
  readonly onRetry: () => void;
  readonly onCancel: () => void;
  readonly onSubmit: (text: string) => void;
}

export function SearchOutcome({ kind, query, state, onRetry, onCancel, onSubmit }: SearchOutcomeProps): ReactElement {
  const { icon, title, introduction, examples, noMatchAdvice } = SEARCH_KIND_TEXTS[kind];
  switch (state.name) {
    case 'idle':
      return (
        <EmptyState icon={icon} title={title} message={introduction}>
          <View style={styles.examples}>
            {examples.map((example) => (
              <Button key={example} label={example} variant="neutral" isCompact onPress={() => onSubmit(example)} />
            ))}
          </View>
        </EmptyState>
      );
    case 'offline':
      return (
        <EmptyState
          icon={ICONS.offline}
          title="You are offline"
          message="Search needs a connection; modelling still works."
          action={query === '' ? undefined : { label: 'Try again', onPress: onRetry }}
        />
      );
    case 'searching':
      return <LoadingState label="Searching…" onCancel={onCancel} />;
    case 'failed':
      return <ErrorState title="Could not search" error={state.error} onRetry={onRetry} />;
    case 'found':
      if (state.reply.rows.length === 0 && state.reply.unavailableSources.length === 0)
        return <EmptyState icon={ICONS.search} title={`No results for “${query}”`} message={noMatchAdvice} />;
      return <SearchResults reply={state.reply} onRetry={onRetry} />;
  }
}

const styles = StyleSheet.create({
  examples: { marginTop: 12, flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: 8 },
});
