import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_MARGIN } from '../../context/theme';
import { MAX_QUERY_LENGTH } from '../../src/data/services/backend-contract';
import { useIsWideLayout } from '../../src/hooks/useIsWideLayout';
import { useKeyboardHeight } from '../../src/hooks/useKeyboardHeight';
import { useStructureSearch, type SearchKind } from '../../src/hooks/useStructureSearch';
import { IconButton } from '../common/Button';
import { ICONS } from '../common/icons';
import { DetailHeader, Screen } from '../common/Screen';
import { SearchField } from '../common/SearchField';
import { SegmentedControl } from '../common/SegmentedControl';
import { SEARCH_KIND_TEXTS } from './search-kind-texts';
import { SearchOutcome } from './SearchOutcome';

const KIND_OPTIONS = [
  { value: 'molecule', label: 'Molecule' },
  { value: 'material', label: 'Material' },
] as const;

export function SearchScreen(): ReactElement {
  const params = useLocalSearchParams<{ query?: string }>();
  const [kind, setKind] = useState<SearchKind>('molecule');
  const [text, setText] = useState(() => String(params.query ?? '').slice(0, MAX_QUERY_LENGTH));
  const [query, setQuery] = useState(text.trim());
  const { state, retry } = useStructureSearch(kind, query);
  const isWide = useIsWideLayout();
  const keyboardOverlap = Math.max(0, useKeyboardHeight() - useSafeAreaInsets().bottom);

  function submitText(nextText: string): void {
    const nextQuery = nextText.trim();
    if (nextQuery === '') return;
    Keyboard.dismiss();
    setText(nextText);
    if (nextQuery === query) retry();
    else setQuery(nextQuery);
  }

  function changeText(nextText: string): void {
    setText(nextText);
    if (nextText === '') setQuery('');
  }

  function changeKind(nextKind: SearchKind): void {
    setKind(nextKind);
    // The results must belong to the text in the field.
    if (query !== text.trim()) setQuery('');
  }

  return (
    <Screen>
      <DetailHeader title="Search online" />
      <View style={[styles.column, { paddingBottom: keyboardOverlap }]}>
        <View style={[styles.form, isWide && styles.wideForm]}>
          <SegmentedControl label="What to search for" options={KIND_OPTIONS} value={kind} onChange={changeKind} />
          <View style={[styles.queryRow, isWide && styles.fill]}>
            <View style={styles.fill}>
              <SearchField
                label={SEARCH_KIND_TEXTS[kind].fieldLabel}
                value={text}
                onChange={changeText}
                onSubmitEditing={() => submitText(text)}
                autoFocus={query === ''}
                maxLength={MAX_QUERY_LENGTH}
              />
            </View>
            <IconButton
              label="Search"
              icon={ICONS.search}
              variant="primary"
              isDisabled={text.trim() === ''}
              onPress={() => submitText(text)}
            />
          </View>
        </View>
        <SearchOutcome
          kind={kind}
          query={query}
          state={state}
          onRetry={retry}
          onCancel={() => setQuery('')}
          onSubmit={submitText}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, width: '100%', maxWidth: 720, alignSelf: 'center' },
  form: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 4, paddingBottom: 12, gap: 10 },
  wideForm: { flexDirection: 'row' },
  queryRow: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  fill: { flex: 1 },
});
