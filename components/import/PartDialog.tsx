import { useMemo, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import type { FileParts } from '../../src/utils/formats/types';
import { formatCount } from '../../src/utils/text/number-text';
import { AppText } from '../common/AppText';
import { Dialog } from '../common/Dialog';
import { FileCaption } from '../common/FileCaption';
import { ICONS } from '../common/icons';
import { ListRow } from '../common/ListRow';
import { SearchField } from '../common/SearchField';
import type { ImportDialogProps } from './types';

const PART_NAMES = { block: 'Block', record: 'Record', model: 'Model', structure: 'Structure' } as const;
const MIN_SEARCHABLE_COUNT = 9;

interface PartDialogProps extends ImportDialogProps {
  readonly parts: FileParts;
  readonly onSelect: (partIndex: number) => void;
}

/** Asks which of a file's structures to import. */
export function PartDialog({ fileName, parts, onSelect, onClose }: PartDialogProps): ReactElement {
  const [query, setQuery] = useState('');
  const rows = useMemo(() => {
    const searchText = query.trim().toLowerCase();
    return parts.titles
      .map((title, index) => ({ title, index, ordinal: `${PART_NAMES[parts.kind]} ${index + 1}` }))
      .filter(({ title, ordinal }) => `${title}\n${ordinal}`.toLowerCase().includes(searchText));
  }, [parts, query]);

  return (
    <Dialog title="Choose a structure" onClose={onClose} isScrollable={false}>
      <FileCaption fileName={fileName} detail={`${formatCount(parts.titles.length, parts.kind)} in this file`} />
      {parts.titles.length >= MIN_SEARCHABLE_COUNT && (
        <SearchField label="Name or number" value={query} onChange={setQuery} />
      )}
      <FlatList
        data={rows}
        keyExtractor={({ index }) => String(index)}
        keyboardShouldPersistTaps="handled"
        style={styles.list}
        ListEmptyComponent={
          <AppText color="secondaryText" style={styles.emptyText}>
            No structure matches. Try part of its name, or its number.
          </AppText>
        }
        renderItem={({ item: { title, index, ordinal } }) => (
          <ListRow
            label={title || ordinal}
            description={title && ordinal}
            icon={parts.kind === 'block' ? ICONS.crystal : ICONS.molecule}
            onPress={() => onSelect(index)}
          />
        )}
      />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, maxHeight: 365, marginHorizontal: -8 },
  emptyText: { padding: 12 },
});
