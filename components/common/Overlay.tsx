import { useId, useLayoutEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

import { useTheme } from '../../context/theme';
import { useBackButton } from '../../src/hooks/useBackButton';
import { useKeyboardHeight } from '../../src/hooks/useKeyboardHeight';
import { blockSecondTap } from './DoubleTapGuard';
import { ErrorCatcher } from './ErrorCatcher';
import { ModalBackground, registerModal } from './ModalBackground';

interface OverlayProps {
  /** A modal overlay dims the screen behind it and takes its touches. */
  readonly isModal: boolean;
  readonly onClose: () => void;
  readonly children: ReactNode;
}

/** A layer above the screens and the tab bar that ends at the keyboard. The back button closes the top one. */
export function Overlay({ isModal, onClose, children }: OverlayProps): ReactElement {
  const { colors } = useTheme();
  const keyboardHeight = useKeyboardHeight();
  const overlayId = useId();
  useBackButton(onClose);
  useLayoutEffect(() => {
    blockSecondTap();
    return blockSecondTap;
  }, []);
  useLayoutEffect(() => {
    if (!isModal) return undefined;
    // A tap on a button does not blur a native field, which would go on taking keys behind the scrim.
    Keyboard.dismiss();
    return registerModal(overlayId);
  }, [isModal, overlayId]);
  // The portal renders at the root, outside the error boundary of the route, so its errors are thrown again here.
  const [error, setError] = useState<Error | null>(null);
  if (error) throw error;
  return (
    <Portal>
      <ModalBackground
        overlayId={overlayId}
        aria-modal={isModal}
        onAccessibilityEscape={onClose}
        pointerEvents="box-none"
        style={StyleSheet.absoluteFill}
      >
        {isModal && (
          <Pressable
            accessible={false}
            tabIndex={-1}
            onPress={onClose}
            style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
          />
        )}
        <View pointerEvents="box-none" style={[StyleSheet.absoluteFill, { bottom: keyboardHeight }]}>
          <ErrorCatcher onError={setError}>{children}</ErrorCatcher>
        </View>
      </ModalBackground>
    </Portal>
  );
}
