import { useWindowDimensions } from 'react-native';

/** In points. */
const LOW_LAYOUT_HEIGHT = 500;

/** Whether the window is that of a phone on its side, which has no room for large titles or stacked controls. */
export function useIsLowLayout(): boolean {
  const { width, height } = useWindowDimensions();
  return height < LOW_LAYOUT_HEIGHT && width > height;
}
