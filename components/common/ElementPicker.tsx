import { useRef, useState, type ReactElement } from 'react';
import { ScrollView, View, type LayoutChangeEvent } from 'react-native';

import { createStyles, TOUCH_TARGET, useTheme } from '../../context/theme';
import { getElementColor } from '../../src/utils/scene/colors';
import {
  getTablePosition,
  searchElements,
  TABLE_COLUMN_COUNT,
  TABLE_ROW_COUNT,
} from '../../src/utils/tables/periodic-table';
import { ELEMENTS, getElement, type ChemicalElement } from '../../src/utils/tables/elements';
import { AppText } from './AppText';
import { DeferredMount } from './DeferredMount';
import { Dialog } from './Dialog';
import { SearchField } from './SearchField';
import { Touchable } from './Touchable';

const COMMON_SYMBOLS = ['H', 'C', 'N', 'O', 'Si', 'Fe'];
const TILE_PITCH = TOUCH_TARGET + 3;

function ElementTile({
  element,
  isSelected,
  onSelect,
}: {
  element: ChemicalElement;
  isSelected: boolean;
  onSelect: (symbol: string) => void;
}): ReactElement {
  const styles = useStyles();
  const { colorScheme } = useTheme();
  const color = isSelected ? 'onPrimary' : undefined;
  return (
    <Touchable
      label={element.name}
      aria-selected={isSelected}
      onPress={() => onSelect(element.symbol)}
      style={[styles.tile, isSelected && styles.selectedTile]}
    >
      <AppText variant="caption" color={color} maxFontSizeMultiplier={1} style={styles.number}>
        {element.number}
      </AppText>
      <AppText variant="strong" color={color} maxFontSizeMultiplier={1.2}>
        {element.symbol}
      </AppText>
      <View style={[styles.swatch, { backgroundColor: getElementColor(element.symbol, colorScheme) }]} />
    </Touchable>
  );
}

export interface ElementPickerProps {
  readonly selectedSymbol?: string;
  /** Shown above the table, most recent first. */
  readonly recentSymbols?: readonly string[];
  /** Called after `onClose`. */
  readonly onSelect: (symbol: string) => void;
  readonly onClose: () => void;
}

/** A dialog with the periodic table, which scrolls sideways on a phone, and a search by name, symbol or number. */
export function ElementPicker({
  selectedSymbol,
  recentSymbols = [],
  onSelect,
  onClose,
}: ElementPickerProps): ReactElement {
  const styles = useStyles();
  const [query, setQuery] = useState('');
  const tableRef = useRef<ScrollView>(null);
  const matches = searchElements(query);
  const shortcuts = [...new Set([...recentSymbols, ...COMMON_SYMBOLS])].slice(0, COMMON_SYMBOLS.length).map(getElement);

  function selectElement(symbol: string): void {
    onClose();
    onSelect(symbol);
  }

  function revealSelection({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (!selectedSymbol) return;
    const { column } = getTablePosition(getElement(selectedSymbol));
    tableRef.current?.scrollTo({ x: (column + 1) * TILE_PITCH - layout.width / 2, animated: false });
  }

  const renderTile = (element: ChemicalElement): ReactElement => (
    <ElementTile
      key={element.symbol}
      element={element}
      isSelected={element.symbol === selectedSymbol}
      onSelect={selectElement}
    />
  );

  return (
    <Dialog title="Choose an element" onClose={onClose} maxWidth={TABLE_COLUMN_COUNT * TILE_PITCH + 32}>
      <SearchField
        label="Name, symbol or number"
        value={query}
        onChange={setQuery}
        onSubmitEditing={() => query && matches[0] && selectElement(matches[0].symbol)}
      />
      <View style={styles.tiles}>{(query ? matches : shortcuts).map(renderTile)}</View>
      {matches.length === 0 && <AppText color="secondaryText">No element matches. Try its symbol, such as Fe.</AppText>}
      {!query && (
        <ScrollView
          ref={tableRef}
          horizontal
          onLayout={revealSelection}
          keyboardShouldPersistTaps="handled"
          style={styles.tableScroller}
        >
          <View style={styles.table}>
            <DeferredMount>
              {ELEMENTS.map((element) => {
                const { row, column } = getTablePosition(element);
                return (
                  <View
                    key={element.symbol}
                    style={{ position: 'absolute', top: row * TILE_PITCH, left: column * TILE_PITCH }}
                  >
                    {renderTile(element)}
                  </View>
                );
              })}
            </DeferredMount>
          </View>
        </ScrollView>
      )}
    </Dialog>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: TILE_PITCH - TOUCH_TARGET },
  tableScroller: { marginHorizontal: -16, paddingTop: 12, borderTopWidth: 1, borderColor: colors.outline },
  table: { width: TABLE_COLUMN_COUNT * TILE_PITCH, height: TABLE_ROW_COUNT * TILE_PITCH, marginHorizontal: 16 },
  tile: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    paddingTop: 9,
    borderRadius: 9,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surfaceVariant,
  },
  selectedTile: { backgroundColor: colors.primary },
  number: { position: 'absolute', top: 1, left: 5, fontSize: 9 },
  swatch: { position: 'absolute', top: 5, right: 5, width: 7, height: 7, borderRadius: 4 },
}));
