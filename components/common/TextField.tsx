import { useState, type ReactElement } from 'react';
import { TextInput, type StyleProp, type TextInputProps, type ViewStyle } from 'react-native';

import { createStyles, FONTS, useTheme } from '../../context/theme';
import { useInputText } from '../../src/hooks/useInputText';
import { MAX_FONT_SCALE } from './AppText';
import { FIELD_VALUE_INSETS, FieldFrame } from './FieldFrame';

export interface TextFieldProps extends Omit<
  TextInputProps,
  'style' | 'value' | 'onChange' | 'onChangeText' | 'onBlur' | 'onFocus'
> {
  readonly label: string;
  readonly value: string;
  readonly onChange: (text: string) => void;
  readonly onBlur?: () => void;
  readonly error?: string | null;
  readonly isLocked?: boolean;
  readonly style?: StyleProp<ViewStyle>;
}

export function TextField({
  label,
  value,
  onChange,
  onBlur,
  error,
  isLocked = false,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const textProps = useInputText(value, onChange);
  return (
    <FieldFrame label={label} error={error} isFocused={isFocused && !isLocked} isLocked={isLocked} style={style}>
      <TextInput
        aria-label={label}
        aria-disabled={isLocked}
        readOnly={isLocked}
        autoCorrect={false}
        returnKeyType="done"
        disableFullscreenUI
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.secondaryText}
        cursorColor={colors.primary}
        onFocus={() => setIsFocused(true)}
        onBlur={() => {
          setIsFocused(false);
          onBlur?.();
        }}
        style={[styles.input, isLocked && styles.lockedInput]}
        {...textProps}
        {...inputProps}
      />
    </FieldFrame>
  );
}

const useStyles = createStyles(({ colors }) => ({
  input: {
    ...FIELD_VALUE_INSETS,
    minHeight: 54,
    fontFamily: FONTS.medium,
    fontSize: 17,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  lockedInput: { color: colors.secondaryText },
}));
