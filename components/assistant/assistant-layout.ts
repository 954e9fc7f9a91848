import type { ViewStyle } from 'react-native';

import { SCREEN_MARGIN } from '../../context/theme';

/** Keeps lines at a readable length on a tablet. */
export const CHAT_COLUMN: ViewStyle = {
  width: '100%',
  maxWidth: 720,
  alignSelf: 'center',
  paddingHorizontal: SCREEN_MARGIN,
};
