import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** How much of the window's bottom the keyboard covers. The window is edge to edge, so it never resizes by itself. */
export function useKeyboardHeight(): number {
  const [height, setHeight] = useState(0);
  const insets = useSafeAreaInsets();
  const isAndroid = Platform.OS === 'android';
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener(isAndroid ? 'keyboardDidShow' : 'keyboardWillShow', ({ endCoordinates }) =>
        setHeight(endCoordinates.height),
      ),
      Keyboard.addListener(isAndroid ? 'keyboardDidHide' : 'keyboardWillHide', () => setHeight(0)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, [isAndroid]);
  // Android reports the height above its navigation bar.
  return height > 0 && isAndroid ? height + insets.bottom : height;
}
