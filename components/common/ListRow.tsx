import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles, RADII } from '../../context/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { ICONS } from './icons';
import { Touchable } from './Touchable';

export interface ListRowProps {
  readonly label: string;
  readonly description?: string;
  readonly icon?: string;
  /** Drawn in place of `label`, which a screen reader still announces. */
  readonly children?: ReactNode;
  readonly isSelected?: boolean;
  readonly isDisabled?: boolean;
  readonly isDestructive?: boolean;
  readonly onPress: () => void;
}

export function ListRow({
  label,
  description,
  icon,
  children,
  isSelected,
  isDisabled,
  isDestructive,
  onPress,
}: ListRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      label={label}
      accessibilityHint={description}
      aria-selected={isSelected}
      isDisabled={isDisabled}
      onPress={onPress}
      style={[styles.row, isSelected && styles.selected]}
    >
      {icon && <Icon path={icon} color={isDestructive ? 'error' : 'primary'} />}
      <View style={styles.texts}>
        {children ?? (
          <AppText color={isDestructive ? 'error' : 'text'} numberOfLines={2}>
            {label}
          </AppText>
        )}
        {description ? <AppText variant="secondary">{description}</AppText> : null}
      </View>
      {isSelected && <Icon path={ICONS.check} size={20} color="onPrimaryContainer" />}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    minHeight: 48,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: RADII.field,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
  },
  selected: { backgroundColor: colors.primaryContainer },
  texts: { flex: 1 },
}));
