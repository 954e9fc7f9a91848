import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { css } from 'react-native-reanimated';

/**
 * Fades in after a moment, so that the progress of quick work does not flash. The UI thread runs the animation, so the
 * view also appears while the JavaScript thread is busy.
 */
export function DelayedView({ style, ...viewProps }: ViewProps): ReactElement {
  return <Animated.View {...viewProps} style={[styles.fade, style]} />;
}

const styles = css.create({
  fade: {
    animationName: { from: { opacity: 0 }, to: { opacity: 1 } },
    animationDelay: 100,
    animationDuration: 200,
    animationTimingFunction: 'ease-in',
    animationFillMode: 'backwards',
  },
});
