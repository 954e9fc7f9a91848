import { useEffect, useMemo, useRef, type ReactElement } from 'react';
import { FlatList, View } from 'react-native';

import { createStyles, RADII, TOUCH_TARGET } from '../../context/theme';
import { AppText, type TextVariant } from '../common/AppText';
import { Card } from '../common/Card';
import { Touchable } from '../common/Touchable';

export interface TableColumn {
  readonly title: string;
  /** Its share of the width. The default is 1. */
  readonly weight?: number;
}

export interface TableSpec {
  readonly columns: readonly TableColumn[];
  readonly rowCount: number;
  /** Called only for the rows on screen. */
  readonly getCells: (rowIndex: number) => readonly string[];
  readonly selectedIndex?: number | null;
  readonly onSelect?: (rowIndex: number) => void;
}

interface ResultTableProps {
  readonly table: TableSpec;
  /** Scrolls together with the table, on a screen too short to show both at once. */
  readonly header?: ReactElement;
}

const ROW_HEIGHT = TOUCH_TARGET;

function Cells({
  table,
  cells,
  variant,
}: {
  table: TableSpec;
  cells: readonly string[];
  variant: TextVariant;
}): ReactElement[] {
  return table.columns.map(({ title, weight = 1 }, index) => (
    <AppText
      key={title}
      variant={variant}
      numberOfLines={1}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={1.1}
      style={{ flex: weight, textAlign: index === 0 ? 'left' : 'right' }}
    >
      {cells[index]}
    </AppText>
  ));
}

/** A virtualized table that scrolls to its selected row. */
export function ResultTable({ table, header }: ResultTableProps): ReactElement {
  const styles = useStyles();
  const { columns, rowCount, selectedIndex, onSelect } = table;
  const rowIndices = useMemo(() => Array.from({ length: rowCount }, (_, index) => index), [rowCount]);
  const listRef = useRef<FlatList<number>>(null);
  const tappedIndexRef = useRef<number | null>(null);
  const isInline = header !== undefined;
  useEffect(() => {
    if (isInline || typeof selectedIndex !== 'number' || selectedIndex === tappedIndexRef.current) return;
    tappedIndexRef.current = null;
    listRef.current?.scrollToOffset({ offset: Math.max(selectedIndex - 1, 0) * ROW_HEIGHT, animated: false });
  }, [isInline, selectedIndex]);

  function renderRow({ index }: { index: number }): ReactElement {
    const cells = table.getCells(index);
    const label = columns.map(({ title }, column) => `${title} ${cells[column]}`).join(', ');
    const isSelected = index === selectedIndex;
    const style = [
      styles.row,
      isInline && styles.inlineRow,
      isInline && index === rowCount - 1 && styles.lastRow,
      isSelected && styles.selectedRow,
    ];
    const content = <Cells table={table} cells={cells} variant="table" />;
    if (!onSelect) {
      return (
        <View accessible aria-label={label} style={style}>
          {content}
        </View>
      );
    }
    const selectRow = (): void => {
      tappedIndexRef.current = index;
      onSelect(index);
    };
    return (
      <Touchable label={label} aria-selected={isSelected} onPress={selectRow} style={style}>
        {content}
      </Touchable>
    );
  }

  const titleRow = (
    <View style={[styles.titleRow, isInline && styles.inlineTitleRow]}>
      <Cells table={table} cells={columns.map(({ title }) => title)} variant="caption" />
    </View>
  );
  const listProps = {
    data: rowIndices,
    renderItem: renderRow,
    keyExtractor: String,
    initialNumToRender: 12,
    windowSize: 5,
    keyboardShouldPersistTaps: 'handled',
    keyboardDismissMode: 'on-drag',
  } as const;
  if (isInline) {
    const listHeader = (
      <>
        {header}
        {rowCount > 0 && titleRow}
      </>
    );
    // Android would detach a focused field of the header as it scrolls out of sight.
    return (
      <FlatList
        {...listProps}
        ListHeaderComponent={listHeader}
        removeClippedSubviews={false}
        automaticallyAdjustKeyboardInsets
        showsVerticalScrollIndicator={false}
      />
    );
  }
  return (
    <Card style={styles.card}>
      {titleRow}
      <FlatList
        {...listProps}
        ref={listRef}
        getItemLayout={(_, index) => ({ index, length: ROW_HEIGHT, offset: index * ROW_HEIGHT })}
      />
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => {
  const cells = {
    paddingHorizontal: 12,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  } as const;
  return {
    card: { flex: 1 },
    titleRow: { ...cells, height: 36, borderBottomWidth: 1 },
    inlineTitleRow: {
      marginTop: 10,
      borderWidth: 1,
      borderTopLeftRadius: RADII.card,
      borderTopRightRadius: RADII.card,
    },
    row: { ...cells, height: ROW_HEIGHT, borderBottomWidth: 1 },
    inlineRow: { borderLeftWidth: 1, borderRightWidth: 1 },
    lastRow: { borderBottomLeftRadius: RADII.card, borderBottomRightRadius: RADII.card },
    selectedRow: { backgroundColor: colors.selectionContainer },
  };
});
