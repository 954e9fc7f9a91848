import { useEffect, useState } from 'react';
import { Keyboard, Platform, type KeyboardEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

function readKeyboardHeight(): number {
  return Keyboard.isVisible() ? (Keyboard.metrics()?.height ?? 0) : 0;
}

/** How much of the window's bottom the keyboard covers. The window is edge to edge, so it never resizes by itself. */
export function useKeyboardHeight(): number {
  const [height, setHeight] = useState(readKeyboardHeight);
  const insets = useSafeAreaInsets();
  useEffect(() => {
    const handleShow = ({ endCoordinates }: KeyboardEvent): void => setHeight(endCoordinates.height);
    const handleHide = (): void => setHeight(0);
    // Only iOS sends the "will" events, and a component that mounts while the keyboard moves has missed them.
    const subscriptions = [
      Keyboard.addListener('keyboardWillShow', handleShow),
      Keyboard.addListener('keyboardDidShow', handleShow),
      Keyboard.addListener('keyboardWillHide', handleHide),
      Keyboard.addListener('keyboardDidHide', handleHide),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
  // Android reports the height above its navigation bar.
  return height > 0 && Platform.OS === 'android' ? height + insets.bottom : height;
}
