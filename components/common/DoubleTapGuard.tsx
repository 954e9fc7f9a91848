import { usePathname } from 'expo-router';
import { useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';

import { TOUCH_TARGET } from '../../context/theme';

interface Tap {
  readonly x: number;
  readonly y: number;
  readonly endTime: number;
}

/** From the end of the first tap to the start of the second, as on Android. */
const DOUBLE_TAP_TIMEOUT_MS = 300;

const blockedTapStore = createStore<{ tap: Tap | null }>(() => ({ tap: null }));
let lastTap: Tap | null = null;
let unblockTimer: ReturnType<typeof setTimeout> | undefined;

function recordTap({ nativeEvent }: GestureResponderEvent): void {
  const { pageX, pageY } = nativeEvent.changedTouches[0];
  lastTap = { x: pageX, y: pageY, endTime: Date.now() };
}

/** Call it when a layer opens or closes, so that the rest of a double tap does not press what is now at that point. */
export function blockSecondTap(): void {
  const remainingMs = lastTap ? lastTap.endTime + DOUBLE_TAP_TIMEOUT_MS - Date.now() : 0;
  if (remainingMs <= 0) return;
  blockedTapStore.setState({ tap: lastTap });
  clearTimeout(unblockTimer);
  unblockTimer = setTimeout(() => blockedTapStore.setState({ tap: null }), remainingMs);
}

/** Covers only the point of the first tap, so a quick tap anywhere else still acts. */
function TapBlocker(): ReactElement | null {
  const tap = useStore(blockedTapStore, (state) => state.tap);
  const pathname = usePathname();
  useLayoutEffect(blockSecondTap, [pathname]);
  return tap && <View style={[styles.blocker, { left: tap.x - TOUCH_TARGET / 2, top: tap.y - TOUCH_TARGET / 2 }]} />;
}

/** Fills the window. It blocks a second tap after a change of route, and after `blockSecondTap`. */
export function DoubleTapGuard({ children }: { children: ReactNode }): ReactElement {
  return (
    <View style={styles.guard} onTouchEnd={recordTap}>
      {children}
      <TapBlocker />
    </View>
  );
}

const styles = StyleSheet.create({
  guard: { flex: 1 },
  // On Android, a view without a background lets gesture handlers beneath it take the touch.
  blocker: { position: 'absolute', width: TOUCH_TARGET, height: TOUCH_TARGET, backgroundColor: '#00000001' },
});
