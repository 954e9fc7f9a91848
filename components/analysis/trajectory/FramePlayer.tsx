import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../common/AppText';
import { IconButton } from '../../common/Button';
import { ICONS } from '../../common/icons';
import { Slider } from '../../common/Slider';

interface FramePlayerProps {
  readonly frameIndex: number;
  readonly frameCount: number;
  /** Playback waits for it, so a slow device shows every frame at a lower rate. */
  readonly isFrameReady: boolean;
  readonly isPlaying: boolean;
  readonly onPlayingChange: (isPlaying: boolean) => void;
  readonly onFrameChange: (frameIndex: number) => void;
}

const FRAME_INTERVAL_MS = 50;

export function FramePlayer(props: FramePlayerProps): ReactElement {
  const { frameIndex, frameCount, isFrameReady, isPlaying, onPlayingChange, onFrameChange } = props;
  const shouldAdvance = useIsFocused() && isPlaying && isFrameReady;
  const advanceFrame = useEffectEvent(() => onFrameChange((frameIndex + 1) % frameCount));
  useEffect(() => {
    if (!shouldAdvance) return;
    const timer = setTimeout(advanceFrame, FRAME_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [shouldAdvance, frameIndex]);

  function seekFrame(nextIndex: number): void {
    onPlayingChange(false);
    if (nextIndex !== frameIndex) onFrameChange(nextIndex);
  }

  const lastIndex = frameCount - 1;
  return (
    <View style={styles.player}>
      <IconButton
        label={isPlaying ? 'Pause' : 'Play'}
        icon={isPlaying ? ICONS.pause : ICONS.play}
        variant="tonal"
        onPress={() => onPlayingChange(!isPlaying)}
      />
      <Slider
        label="Frame"
        fraction={frameIndex / lastIndex}
        stepFraction={1 / lastIndex}
        valueText={`${frameIndex + 1} of ${frameCount}`}
        onChange={(fraction) => seekFrame(Math.round(fraction * lastIndex))}
        style={styles.slider}
      />
      <IconButton
        label="Previous frame"
        icon={ICONS.chevronLeft}
        isDisabled={frameIndex === 0}
        onPress={() => seekFrame(frameIndex - 1)}
        style={styles.step}
      />
      <AppText
        variant="label"
        maxFontSizeMultiplier={1.2}
        style={[styles.counter, { minWidth: 16 * String(frameCount).length + 18 }]}
      >
        {`${frameIndex + 1} / ${frameCount}`}
      </AppText>
      <IconButton
        label="Next frame"
        icon={ICONS.chevronRight}
        isDisabled={frameIndex === lastIndex}
        onPress={() => seekFrame(frameIndex + 1)}
        style={styles.step}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  player: { padding: 8, flexDirection: 'row', alignItems: 'center' },
  slider: { flex: 1, marginLeft: 10, marginRight: 8 },
  step: { marginHorizontal: -8 },
  counter: { textAlign: 'center', fontVariant: ['tabular-nums'], pointerEvents: 'none' },
});
