import { useWindowDimensions } from 'react-native';

import { WIDE_LAYOUT_WIDTH } from '../../context/theme';

export function useIsWideLayout(): boolean {
  return useWindowDimensions().width >= WIDE_LAYOUT_WIDTH;
}
