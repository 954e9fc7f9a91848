import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { RADII, TOUCH_TARGET, useTheme, type ColorName } from '../../context/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  tonal: { background: 'primaryContainer', foreground: 'onPrimaryContainer' },
  neutral: { background: 'surfaceVariant', foreground: 'text' },
  destructive: { background: 'error', foreground: 'onError' },
  plain: { background: null, foreground: 'onPrimaryContainer' },
} as const satisfies Record<string, { background: ColorName | null; foreground: ColorName }>;

type ButtonVariant = keyof typeof VARIANTS;

interface ButtonProps {
  readonly label: string;
  readonly onPress: () => void;
  readonly variant?: ButtonVariant;
  readonly icon?: string;
  readonly isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  readonly isBusy?: boolean;
  readonly isCompact?: boolean;
  readonly style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled,
  isBusy = false,
  isCompact,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { background, foreground } = VARIANTS[variant];
  return (
    <Touchable
      label={label}
      onPress={isBusy ? undefined : onPress}
      isDisabled={isDisabled}
      aria-busy={isBusy}
      style={[styles.button, isCompact && styles.compact, background && { backgroundColor: colors[background] }, style]}
    >
      {isBusy ? <Spinner color={foreground} /> : icon && <Icon path={icon} size={20} color={foreground} />}
      <AppText variant="strong" color={foreground} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

interface IconButtonProps extends Pick<ButtonProps, 'label' | 'onPress' | 'variant' | 'isDisabled' | 'style'> {
  readonly icon: string;
  /** Overrides the variant's color. */
  readonly color?: ColorName;
}

export function IconButton({
  label,
  onPress,
  icon,
  variant = 'plain',
  color,
  isDisabled,
  style,
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  const { background, foreground } = VARIANTS[variant];
  return (
    <Touchable
      label={label}
      onPress={onPress}
      isDisabled={isDisabled}
      style={[styles.iconButton, background && { backgroundColor: colors[background] }, style]}
    >
      <Icon path={icon} color={color ?? (background ? foreground : 'text')} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 50,
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: RADII.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
  },
  compact: { minHeight: TOUCH_TARGET },
  label: { flexShrink: 1, textAlign: 'center' },
  iconButton: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: RADII.button,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
