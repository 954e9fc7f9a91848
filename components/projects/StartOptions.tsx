import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles, RADII } from '../../context/theme';
import { AppText } from '../common/AppText';
import { getCardStyle } from '../common/Card';
import { Icon } from '../common/Icon';
import { ICONS } from '../common/icons';
import { Touchable } from '../common/Touchable';

const START_OPTIONS = [
  { id: 'crystal', label: 'New crystal', description: 'Preset or blank lattice', icon: ICONS.crystal },
  { id: 'molecule', label: 'New molecule', description: 'Library, SMILES or draw', icon: ICONS.molecule },
  { id: 'import', label: 'Import file', description: 'CIF, XYZ, PDB, cube…', icon: ICONS.import },
  { id: 'search', label: 'Search online', description: 'Molecules and materials', icon: ICONS.search },
] as const;

export type StartOptionId = (typeof START_OPTIONS)[number]['id'];

export function StartOptions({ onSelect }: { onSelect: (id: StartOptionId) => void }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.grid}>
      {START_OPTIONS.map(({ id, label, description, icon }) => (
        <Touchable
          key={id}
          label={label}
          accessibilityHint={description}
          onPress={() => onSelect(id)}
          style={styles.card}
        >
          <View style={styles.badge}>
            <Icon path={icon} size={21} color="onPrimaryContainer" />
          </View>
          <AppText variant="strong" numberOfLines={1} adjustsFontSizeToFit maxFontSizeMultiplier={1.2}>
            {label}
          </AppText>
          <AppText variant="secondary" style={styles.description}>
            {description}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStyles((theme) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  card: { ...getCardStyle(theme), flexBasis: '40%', flexGrow: 1, padding: 13 },
  badge: {
    width: 44,
    height: 44,
    marginBottom: 12,
    borderRadius: RADII.field,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: theme.colors.primaryContainer,
  },
  description: { fontSize: 12 },
}));
