import type { ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { createStyles, RADII } from '../../context/theme';
import { getErrorText } from '../../src/data/error-text';
import { useIsLowLayout } from '../../src/hooks/useIsLowLayout';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { ICONS } from './icons';

type ToastTone = 'info' | 'error';

const MINIMUM_DURATION_MS = 2500;
const READING_MS_PER_CHARACTER = 55;
/** In points: below a header and the chips or the notice beside it. A low window has no row of chips. */
const TOP_OFFSETS = { normal: 104, low: 56 };

export function showToast(message: string, tone: ToastTone = 'info'): void {
  Toast.show({
    type: tone,
    text1: message,
    visibilityTime: Math.max(MINIMUM_DURATION_MS, message.length * READING_MS_PER_CHARACTER),
  });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showErrorToast(error: unknown): void {
  showToast(getErrorText(error), 'error');
}

function ToastMessage({ message, tone }: { message?: string; tone: ToastTone }): ReactElement {
  const styles = useStyles();
  const color = tone === 'error' ? 'onError' : 'background';
  return (
    <View style={[styles.toast, tone === 'error' && styles.error]}>
      <Icon path={tone === 'error' ? ICONS.warning : ICONS.info} size={19} color={color} />
      <AppText variant="label" color={color} style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

// The library keeps a hidden toast mounted off screen, where a screen reader would still find it.
const TOAST_CONFIG: ToastConfig = {
  info: ({ text1, isVisible }) => isVisible && <ToastMessage message={text1} tone="info" />,
  error: ({ text1, isVisible }) => isVisible && <ToastMessage message={text1} tone="error" />,
};

export function ToastHost(): ReactElement {
  const offset = TOP_OFFSETS[useIsLowLayout() ? 'low' : 'normal'];
  return <Toast config={TOAST_CONFIG} type="info" topOffset={useSafeAreaInsets().top + offset} />;
}

const useStyles = createStyles(({ colors }) => ({
  toast: {
    maxWidth: 480,
    marginHorizontal: 16,
    paddingHorizontal: 14,
    paddingVertical: 12,
    borderRadius: RADII.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    backgroundColor: colors.text,
    boxShadow: '0 6px 20px rgba(0, 0, 0, 0.25)',
  },
  error: { backgroundColor: colors.error },
  message: { flexShrink: 1 },
}));
