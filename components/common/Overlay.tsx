import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

import { useTheme } from '../../context/theme';
import { useBackButton } from '../../src/hooks/useBackButton';
import { useKeyboardHeight } from '../../src/hooks/useKeyboardHeight';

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
  useBackButton(onClose);
  return (
    <Portal>
      <View
        aria-modal={isModal}
        onAccessibilityEscape={onClose}
        pointerEvents="box-none"
        style={StyleSheet.absoluteFill}
      >
        {isModal && (
          <Pressable
            accessible={false}
            onPress={onClose}
            style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
          />
        )}
        <View pointerEvents="box-none" style={[StyleSheet.absoluteFill, { bottom: keyboardHeight }]}>
          {children}
        </View>
      </View>
    </Portal>
  );
}
