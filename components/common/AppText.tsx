import { createContext, use, type ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { FONTS, useTheme, type ColorName } from '../../context/theme';

export const MAX_FONT_SCALE = 1.6;

/** Lowers the greatest text scale inside a row of controls whose width is fixed. */
export const FontScaleLimit = createContext(MAX_FONT_SCALE);

const TEXT_STYLES = StyleSheet.create({
  screenTitle: { fontFamily: FONTS.bold, fontSize: 30, lineHeight: 38, letterSpacing: -0.6 },
  sheetTitle: { fontFamily: FONTS.semibold, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  heading: { fontFamily: FONTS.semibold, fontSize: 16, lineHeight: 22, letterSpacing: -0.1 },
  fieldValue: { fontFamily: FONTS.medium, fontSize: 17, lineHeight: 22 },
  strong: { fontFamily: FONTS.semibold, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 21 },
  table: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 20, fontVariant: ['tabular-nums'] },
  label: { fontFamily: FONTS.medium, fontSize: 13, lineHeight: 18 },
  secondary: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: FONTS.medium, fontSize: 12, lineHeight: 16 },
  tool: { fontFamily: FONTS.medium, fontSize: 11, lineHeight: 14 },
});

export type TextVariant = keyof typeof TEXT_STYLES;

interface AppTextProps extends TextProps {
  readonly variant?: TextVariant;
  /** By default `secondaryText` for the secondary and caption variants, otherwise `text`. */
  readonly color?: ColorName;
}

export function AppText({
  variant = 'body',
  color,
  style,
  maxFontSizeMultiplier,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  const defaultColor = variant === 'secondary' || variant === 'caption' ? 'secondaryText' : 'text';
  return (
    <Text
      maxFontSizeMultiplier={Math.min(maxFontSizeMultiplier ?? Infinity, use(FontScaleLimit))}
      // Avoids a last line of one short word.
      lineBreakStrategyIOS="standard"
      style={[TEXT_STYLES[variant], { color: colors[color ?? defaultColor] }, style]}
      {...textProps}
    />
  );
}
