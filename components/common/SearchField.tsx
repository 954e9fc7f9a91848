import type { ReactElement } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { createStyles, FONTS, RADII, TOUCH_TARGET, useTheme } from '../../context/theme';
import { useInputText } from '../../src/hooks/useInputText';
import { MAX_FONT_SCALE } from './AppText';
import { IconButton } from './Button';
import { Icon } from './Icon';
import { ICONS } from './icons';

interface SearchFieldProps extends Pick<TextInputProps, 'onSubmitEditing' | 'autoFocus' | 'maxLength'> {
  /** The placeholder, and the name for a screen reader. */
  readonly label: string;
  readonly value: string;
  readonly onChange: (text: string) => void;
}

export function SearchField({ label, value, onChange, ...inputProps }: SearchFieldProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const textProps = useInputText(value, onChange);
  return (
    <View style={styles.field}>
      <Icon path={ICONS.search} size={19} color="secondaryText" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.secondaryText}
        cursorColor={colors.primary}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        disableFullscreenUI
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.input}
        {...textProps}
        {...inputProps}
      />
      {value !== '' && (
        <IconButton label="Clear text" icon={ICONS.close} color="secondaryText" onPress={() => onChange('')} />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingLeft: 12,
    borderRadius: RADII.field,
    backgroundColor: colors.surfaceVariant,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    fontFamily: FONTS.regular,
    fontSize: 15,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));
