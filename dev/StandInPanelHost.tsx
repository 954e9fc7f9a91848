import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Modal, Platform, View, type GestureResponderEvent } from 'react-native';

import { StandInPanel } from './StandInPanel';

const OPENING_KEY = 'F2';
/** The viewport uses up to two fingers, and Expo's own menu three. */
const OPENING_TOUCH_COUNT = 4;

/** Draws nothing over the app until F2 or a four-finger tap opens the panel. */
export function StandInPanelHost({ children }: { children: ReactNode }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  useEffect(() => {
    if (Platform.OS !== 'web') return;
    const handleKeyDown = ({ key }: KeyboardEvent): void => {
      if (key === OPENING_KEY) setIsOpen((wasOpen) => !wasOpen);
    };
    document.addEventListener('keydown', handleKeyDown, { capture: true });
    return () => document.removeEventListener('keydown', handleKeyDown, { capture: true });
  }, []);

  function handleTouchStart({ nativeEvent }: GestureResponderEvent): void {
    if (nativeEvent.touches.length >= OPENING_TOUCH_COUNT) setIsOpen(true);
  }
  return (
    <View style={{ flex: 1 }} onTouchStart={handleTouchStart}>
      {children}
      {isOpen && (
        <Modal transparent supportedOrientations={['portrait', 'landscape']} onRequestClose={() => setIsOpen(false)}>
          <StandInPanel onClose={() => setIsOpen(false)} />
        </Modal>
      )}
    </View>
  );
}
