import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { Dialog } from './Dialog';
import { ListRow, type ListRowProps } from './ListRow';

export interface Option<Value> extends Pick<
  ListRowProps,
  'label' | 'description' | 'icon' | 'isDisabled' | 'isDestructive'
> {
  readonly value: Value;
}

interface OptionDialogProps<Value> {
  readonly title: string;
  readonly options: readonly Option<Value>[];
  /** Omit for a menu of actions. */
  readonly selectedValue?: Value;
  /** Called after `onClose`. */
  readonly onSelect: (value: Value) => void;
  readonly onClose: () => void;
}

export function OptionDialog<Value>({
  title,
  options,
  selectedValue,
  onSelect,
  onClose,
}: OptionDialogProps<Value>): ReactElement {
  return (
    <Dialog title={title} onClose={onClose} isScrollable={false}>
      <FlatList
        data={options}
        initialNumToRender={16}
        keyExtractor={(_, index) => String(index)}
        style={styles.list}
        renderItem={({ item: { value, ...rowProps } }) => (
          <ListRow
            {...rowProps}
            isSelected={selectedValue === undefined ? undefined : value === selectedValue}
            onPress={() => {
              onClose();
              onSelect(value);
            }}
          />
        )}
      />
    </Dialog>
  );
}

const styles = StyleSheet.create({ list: { flexGrow: 0, marginHorizontal: -8 } });
