import { memo, useRef, type ComponentProps, type ReactElement } from 'react';
import { FlatList, View } from 'react-native';

import { createStyles, RADII, TOUCH_TARGET } from '../../context/theme';
import type { FieldList, FieldRow } from '../../src/utils/orbitals/field-list';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';
import { describeRow, formatEnergy, formatOccupation, SPIN_SYMBOLS } from './orbital-text';

const BORDER_WIDTH = 1;
const ROW_HEIGHT = TOUCH_TARGET;
/** The four columns fit a small phone up to this size. */
const MAX_FONT_SCALE = 1.3;

function CellText(props: ComponentProps<typeof AppText>): ReactElement {
  return <AppText maxFontSizeMultiplier={MAX_FONT_SCALE} {...props} />;
}

interface TableRowProps {
  readonly row: FieldRow;
  readonly list: FieldList;
  readonly isSelected: boolean;
  readonly onPress: () => void;
}

function TableRow({ row, list, isSelected, onPress }: TableRowProps): ReactElement {
  const styles = useStyles();
  const { number, name, level } = row;
  const { hasBothSpins, hasSymmetry } = list;
  const color = isSelected ? 'onPrimaryContainer' : 'text';
  const detailColor = isSelected ? 'onPrimaryContainer' : 'secondaryText';
  return (
    <Touchable
      label={describeRow(row, hasBothSpins)}
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.row, isSelected && styles.selectedRow]}
    >
      <CellText variant="secondary" color={detailColor} style={styles.number}>
        {number}
      </CellText>
      <CellText variant="strong" color={color} numberOfLines={1} style={styles.name}>
        {level && hasBothSpins ? `${name} ${SPIN_SYMBOLS[level.spin]}` : name}
        {level && hasSymmetry ? (
          <CellText variant="secondary" color={detailColor}>{` · ${level.symmetry}`}</CellText>
        ) : null}
      </CellText>
      {level && (
        <>
          <CellText variant="table" color={color}>
            {formatEnergy(level.energyEv)}
          </CellText>
          <CellText variant="secondary" color={detailColor} style={styles.occupation}>
            occ. {formatOccupation(level.occupation)}
          </CellText>
        </>
      )}
    </Touchable>
  );
}

interface FieldTableProps {
  readonly list: FieldList;
  readonly selectedRowIndex: number;
  readonly onSelect: (rowIndex: number) => void;
  /** The table is this tall where there is room, and scrolls beyond it. */
  readonly visibleRowCount: number;
}

/** Memoized, so that the isovalue slider does not render it again. */
export const FieldTable = memo(function FieldTable({
  list,
  selectedRowIndex,
  onSelect,
  visibleRowCount,
}: FieldTableProps): ReactElement {
  const styles = useStyles();
  const { rows, initialRowIndex } = list;
  const listRef = useRef<FlatList<FieldRow>>(null);
  const getHeight = (rowCount: number): number => Math.min(rowCount, rows.length) * ROW_HEIGHT + 2 * BORDER_WIDTH;

  function centerRow(index: number, animated: boolean): void {
    listRef.current?.scrollToIndex({ index, viewPosition: 0.5, animated });
  }

  function selectRow(index: number): void {
    onSelect(index);
    // Centering brings the next orbital in each direction within reach.
    centerRow(index, true);
  }

  return (
    <View style={[styles.table, { height: getHeight(visibleRowCount), minHeight: getHeight(2) }]}>
      <FlatList
        ref={listRef}
        role="radiogroup"
        aria-label="Orbitals"
        data={rows}
        extraData={selectedRowIndex}
        keyExtractor={({ fieldIndex }) => String(fieldIndex)}
        getItemLayout={(_, index) => ({ index, length: ROW_HEIGHT, offset: index * ROW_HEIGHT })}
        initialScrollIndex={Math.max(initialRowIndex - 1, 0)}
        // Either can come last, and centering needs both sizes.
        onLayout={() => centerRow(selectedRowIndex, false)}
        onContentSizeChange={() => centerRow(selectedRowIndex, false)}
        renderItem={({ item, index }) => (
          <TableRow row={item} list={list} isSelected={index === selectedRowIndex} onPress={() => selectRow(index)} />
        )}
      />
    </View>
  );
});

const useStyles = createStyles(({ colors }) => ({
  table: {
    // Far above the controls' factor, so that they scroll only once the table is at its smallest.
    flexShrink: 1000,
    borderRadius: RADII.button,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.outline,
    backgroundColor: colors.background,
    overflow: 'hidden',
  },
  row: { height: ROW_HEIGHT, paddingHorizontal: 12, flexDirection: 'row', alignItems: 'center', gap: 10 },
  selectedRow: { backgroundColor: colors.primaryContainer },
  number: { minWidth: 18, textAlign: 'right', fontVariant: ['tabular-nums'] },
  name: { flex: 1 },
  occupation: { minWidth: 38, textAlign: 'right', fontVariant: ['tabular-nums'] },
}));
