import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles, RADII } from '../../context/theme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { ICONS } from '../common/icons';
import { Touchable } from '../common/Touchable';

const GENERATOR_ICON =
  'M4 6.5h16a1 1 0 0 1 1 1v9a1 1 0 0 1-1 1H4a1 1 0 0 1-1-1v-9a1 1 0 0 1 1-1zM7 10.5h.1M10.3 10.5h.1M13.6 10.5h.1M17 10.5h.1M8.5 14h7';

const SOURCES = [
  { id: 'library', label: 'Library', icon: ICONS.projects },
  { id: 'generator', label: 'Generator', icon: GENERATOR_ICON },
  { id: 'draw', label: 'Draw', icon: ICONS.rename },
  { id: 'online', label: 'Online search', icon: ICONS.search },
] as const;

export type MoleculeSource = (typeof SOURCES)[number]['id'];

interface SourceBarProps {
  readonly selectedSource: MoleculeSource;
  readonly onSelect: (source: MoleculeSource) => void;
}

export function SourceBar({ selectedSource, onSelect }: SourceBarProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      {SOURCES.map(({ id, label, icon }) => {
        const isSelected = id === selectedSource;
        const color = isSelected ? 'onPrimaryContainer' : 'secondaryText';
        return (
          <Touchable
            key={id}
            label={label}
            aria-selected={isSelected}
            onPress={() => onSelect(id)}
            style={[styles.button, isSelected && styles.selected]}
          >
            <Icon path={icon} size={20} color={color} />
            <AppText variant="tool" color={color} numberOfLines={1} maxFontSizeMultiplier={1.3}>
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: { flexDirection: 'row', padding: 3, borderRadius: RADII.card, borderWidth: 1, borderColor: colors.outline },
  button: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 64,
    minHeight: 48,
    borderRadius: RADII.field,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
  selected: { backgroundColor: colors.primaryContainer },
}));
