import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { useTheme, type ColorName } from '../../context/theme';

interface SpinnerProps {
  readonly color?: ColorName;
  readonly size?: 'small' | 'large';
}

/** The platform's own, which keeps turning while the JavaScript thread is busy. The text beside it is its label. */
export function Spinner({ color = 'primary', size = 'small' }: SpinnerProps): ReactElement {
  return <ActivityIndicator aria-hidden color={useTheme().colors[color]} size={size} />;
}
