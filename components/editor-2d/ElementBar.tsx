import { useState, type ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createStyles, RADII, TOUCH_TARGET } from '../../context/theme';
import { getElement } from '../../src/utils/tables/elements';
import { AppText } from '../common/AppText';
import { ElementPicker } from '../common/ElementPicker';
import { Icon } from '../common/Icon';
import { ICONS } from '../common/icons';
import { Touchable } from '../common/Touchable';

interface ElementBarProps {
  /** Null while the tool does not use an element. */
  readonly selectedSymbol: string | null;
  readonly onSelect: (symbol: string) => void;
  readonly style?: StyleProp<ViewStyle>;
}

const FIXED_SYMBOLS = ['C', 'N', 'O', 'S', 'P'];

/** The last key holds the element most recently taken from the periodic table. */
export function ElementBar({ selectedSymbol, onSelect, style }: ElementBarProps): ReactElement {
  const styles = useStyles();
  const [recentSymbols, setRecentSymbols] = useState(['Cl', 'H', 'F', 'Br', 'I', 'B']);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function handlePick(symbol: string): void {
    if (!FIXED_SYMBOLS.includes(symbol)) setRecentSymbols([...new Set([symbol, ...recentSymbols])]);
    onSelect(symbol);
  }

  return (
    <View style={[styles.bar, style]}>
      {[...FIXED_SYMBOLS, recentSymbols[0]].map((symbol) => (
        <Touchable
          key={symbol}
          label={getElement(symbol).name}
          aria-selected={symbol === selectedSymbol}
          onPress={() => onSelect(symbol)}
          style={[styles.key, symbol === selectedSymbol && styles.selected]}
        >
          <AppText variant="strong" color={symbol === selectedSymbol ? 'onPrimary' : 'text'}>
            {symbol}
          </AppText>
        </Touchable>
      ))}
      <Touchable label="Other elements" onPress={() => setIsPickerOpen(true)} style={styles.key}>
        <Icon path={ICONS.more} size={18} />
      </Touchable>
      {isPickerOpen && (
        <ElementPicker
          selectedSymbol={selectedSymbol ?? undefined}
          recentSymbols={recentSymbols}
          onSelect={handlePick}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: { flexDirection: 'row', gap: 5 },
  key: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    borderRadius: RADII.field,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surfaceVariant,
  },
  selected: { backgroundColor: colors.primary },
}));
