import { memo, useRef, type ReactElement } from 'react';
import { FlatList, useWindowDimensions, View } from 'react-native';

import { createStyles, RADII, TOUCH_TARGET } from '../../context/theme';
import type { FieldList, FieldRow } from '../../src/utils/orbitals/field-list';
import { AppText, MAX_FONT_SCALE } from '../common/AppText';
import { Touchable } from '../common/Touchable';
import { describeRow, formatEnergy, formatOccupation, SPIN_SYMBOLS } from './orbital-text';

const BORDER_WIDTH = 1;

interface TableRowProps {
  readonly row: FieldRow;
  readonly list: FieldList;
  readonly height: number;
  readonly isSelected: boolean;
  readonly onPress: () => void;
}

function TableRow({ row, list, height, isSelected, onPress }: TableRowProps): ReactElement {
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
      style={[styles.row, { height }, isSelected && styles.selectedRow]}
    >
      <AppText variant="secondary" color={detailColor} style={styles.number}>
        {number}
      </AppText>
      <AppText variant="strong" color={color} numberOfLines={1} style={styles.name}>
        {level && hasBothSpins ? `${name} ${SPIN_SYMBOLS[level.spin]}` : name}
        {level && hasSymmetry ? (
          <AppText variant="secondary" color={detailColor}>{` · ${level.symmetry}`}</AppText>
        ) : null}
      </AppText>
      {level && (
        <>
          <AppText variant="table" color={color}>
            {formatEnergy(level.energyEv)}
          </AppText>
          <AppText variant="secondary" color={detailColor} style={styles.occupation}>
            occ. {formatOccupation(level.occupation)}
          </AppText>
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
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const rowHeight = Math.max(TOUCH_TARGET, Math.round(32 * fontScale));
  const getHeight = (rowCount: number): number => Math.min(rowCount, rows.length) * rowHeight + 2 * BORDER_WIDTH;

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
        getItemLayout={(_, index) => ({ index, length: rowHeight, offset: index * rowHeight })}
        initialScrollIndex={Math.max(initialRowIndex - Math.floor(visibleRowCount / 2), 0)}
        onLayout={() => centerRow(selectedRowIndex, false)}
        renderItem={({ item, index }) => (
          <TableRow
            row={item}
            list={list}
            height={rowHeight}
            isSelected={index === selectedRowIndex}
            onPress={() => selectRow(index)}
          />
        )}
      />
    </View>
  );
});

const useStyles = createStyles(({ colors }) => ({
  table: {
    flexShrink: 1,
    borderRadius: RADII.button,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.outline,
    backgroundColor: colors.background,
    overflow: 'hidden',
  },
  row: { paddingHorizontal: 12, flexDirection: 'row', alignItems: 'center', gap: 10 },
  selectedRow: { backgroundColor: colors.primaryContainer },
  number: { minWidth: 18, textAlign: 'right', fontVariant: ['tabular-nums'] },
  name: { flex: 1 },
  occupation: { minWidth: 38, textAlign: 'right', fontVariant: ['tabular-nums'] },
}));
