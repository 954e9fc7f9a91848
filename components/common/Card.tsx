import type { ReactElement } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

import { RADII, useTheme, type Theme } from '../../context/theme';

/** For a card that is itself a control. */
export function getCardStyle({ colors }: Theme): ViewStyle {
  return {
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  };
}

/** Has no padding of its own. */
export function Card({ style, ...viewProps }: ViewProps): ReactElement {
  return <View style={[getCardStyle(useTheme()), style]} {...viewProps} />;
}
