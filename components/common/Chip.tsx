import type { ReactElement, ReactNode, Ref } from 'react';
import { ScrollView, View, type ScrollViewProps, type StyleProp, type ViewStyle } from 'react-native';

import { createStyles, SCREEN_MARGIN, TOUCH_TARGET } from '../../context/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface ChipProps {
  readonly label: string;
  readonly onPress: () => void;
  readonly icon?: string;
  readonly trailingIcon?: string;
  /** Leave undefined for a chip that is an action and not a choice. */
  readonly isSelected?: boolean;
  readonly isDisabled?: boolean;
  readonly accessibilityLabel?: string;
  readonly style?: StyleProp<ViewStyle>;
}

export function Chip({
  label,
  onPress,
  icon,
  trailingIcon,
  isSelected,
  isDisabled,
  accessibilityLabel,
  style,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'text';
  return (
    <Touchable
      label={accessibilityLabel ?? label}
      onPress={onPress}
      isDisabled={isDisabled}
      aria-selected={isSelected}
      style={[styles.target, style]}
    >
      <View style={[styles.chip, icon !== undefined && styles.chipWithIcon, isSelected && styles.selected]}>
        {icon && <Icon path={icon} size={16} color={color} />}
        <AppText variant="label" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </AppText>
        {trailingIcon && <Icon path={trailingIcon} size={15} color={color} />}
      </View>
    </Touchable>
  );
}

/** A sideways-scrolling row. It extends through its parent's side margins, so that chips scroll to the edge. */
export function ChipRow(props: ScrollViewProps & { ref?: Ref<ScrollView> }): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
      {...props}
    />
  );
}

/** Shows all of its chips, on as many lines as they need. */
export function ChipGrid({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return <View style={styles.grid}>{children}</View>;
}

const useStyles = createStyles(({ colors }) => ({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, justifyContent: 'center' },
  chip: {
    minHeight: 36,
    paddingHorizontal: 13,
    borderRadius: 22,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    backgroundColor: colors.surfaceVariant,
  },
  chipWithIcon: { paddingLeft: 9, paddingRight: 10, gap: 4 },
  selected: { backgroundColor: colors.primary },
  label: { flexShrink: 1 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SCREEN_MARGIN },
  rowContent: { paddingHorizontal: SCREEN_MARGIN, gap: 6 },
}));
