import { useState, type ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { createStyles, TOUCH_TARGET } from '../../context/theme';
import { clampValue } from '../../src/utils/numbers';

interface SliderProps {
  readonly label: string;
  /** 0 to 1. The caller maps it to its own scale. */
  readonly fraction: number;
  /** Called continuously while the finger moves. */
  readonly onChange: (fraction: number) => void;
  /** What a screen reader announces as the value. */
  readonly valueText: string;
  /** The change for one screen-reader step. */
  readonly stepFraction?: number;
  readonly style?: StyleProp<ViewStyle>;
}

const THUMB_SIZE = 24;
/** In points. A finger that scrolls the enclosing view also drifts sideways, which must not change the value. */
const DRAG_THRESHOLD = 5;
const SCROLL_THRESHOLD = 8;

export function Slider({
  label,
  fraction,
  onChange,
  valueText,
  stepFraction = 0.05,
  style,
}: SliderProps): ReactElement {
  const styles = useStyles();
  const [trackWidth, setTrackWidth] = useState(1);
  const changeFraction = (value: number): void => onChange(clampValue(value, 0, 1));
  const moveThumb = ({ x }: { x: number }): void => changeFraction((x - THUMB_SIZE / 2) / trackWidth);
  const gesture = Gesture.Race(
    Gesture.Pan()
      .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .failOffsetY([-SCROLL_THRESHOLD, SCROLL_THRESHOLD])
      .onStart(moveThumb)
      .onUpdate(moveThumb)
      .runOnJS(true),
    Gesture.Tap().maxDistance(SCROLL_THRESHOLD).onStart(moveThumb).runOnJS(true),
  );
  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        // iOS gives role="slider" no adjustable trait, without which VoiceOver cannot change the value.
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuetext={valueText}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) =>
          changeFraction(fraction + (nativeEvent.actionName === 'increment' ? stepFraction : -stepFraction))
        }
        onLayout={({ nativeEvent }) => setTrackWidth(Math.max(nativeEvent.layout.width - THUMB_SIZE, 1))}
        style={[styles.slider, style]}
      >
        <View style={styles.track}>
          <View style={[styles.fill, { width: fraction * trackWidth + THUMB_SIZE / 2 }]} />
        </View>
        <View style={[styles.thumb, { left: fraction * trackWidth }]} />
      </View>
    </GestureDetector>
  );
}

const useStyles = createStyles(({ colors }) => ({
  slider: { height: TOUCH_TARGET, justifyContent: 'center' },
  track: { height: 4, borderRadius: 2, backgroundColor: colors.outline },
  fill: { height: 4, borderRadius: 2, backgroundColor: colors.primary },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: THUMB_SIZE / 2,
    backgroundColor: colors.primary,
  },
}));
