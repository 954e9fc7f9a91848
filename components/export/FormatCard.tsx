import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles, RADII } from '../../context/theme';
import type { ExportOption } from '../../src/data/export-options';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { ICONS } from '../common/icons';
import { Touchable } from '../common/Touchable';

interface FormatCardProps {
  readonly option: ExportOption;
  readonly isSelected: boolean;
  readonly onSelect: () => void;
}

export function FormatCard({ option, isSelected, onSelect }: FormatCardProps): ReactElement {
  const styles = useStyles();
  const { label, description, restriction } = option;
  const labelColor = isSelected ? 'onPrimaryContainer' : 'text';
  const content = (
    <>
      <View style={styles.heading}>
        <AppText variant="heading" color={restriction ? 'secondaryText' : labelColor} style={styles.label}>
          {label}
        </AppText>
        {restriction && <Icon path={ICONS.lock} size={16} color="secondaryText" />}
        {isSelected && <Icon path={ICONS.check} size={20} color="onPrimaryContainer" />}
      </View>
      <AppText variant="secondary" color={isSelected ? 'text' : 'secondaryText'}>
        {restriction ?? description}
      </AppText>
    </>
  );
  const radioProps = {
    role: 'radio',
    'aria-checked': isSelected,
    accessibilityHint: restriction ?? description,
  } as const;

  // A disabled `Touchable` fades, which would make the reason hard to read.
  return restriction ? (
    <View accessible aria-label={label} aria-disabled {...radioProps} style={[styles.card, styles.restricted]}>
      {content}
    </View>
  ) : (
    <Touchable label={label} {...radioProps} onPress={onSelect} style={[styles.card, isSelected && styles.selected]}>
      {content}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    flexBasis: '45%',
    flexGrow: 1,
    padding: 12,
    gap: 2,
    borderRadius: RADII.button,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
  restricted: { borderColor: colors.surfaceVariant, backgroundColor: colors.surfaceVariant },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  label: { flex: 1 },
}));
