import type { ReactElement } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'disabled' | 'aria-label'> {
  /** What a screen reader announces. */
  readonly label: string;
  readonly isDisabled?: boolean;
  readonly style?: StyleProp<ViewStyle>;
}

/** The base of every control: a labelled button that dims while pressed or disabled. */
export function Touchable({ label, isDisabled = false, style, ...pressableProps }: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-disabled={isDisabled}
      disabled={isDisabled}
      style={({ pressed }) => [pressed && styles.pressed, style, isDisabled && styles.disabled]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.6 }, disabled: { opacity: 0.38 } });
