import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { TOUCH_TARGET, useTheme, type ColorName } from '../../context/theme';
import type { PushToTalk } from '../../src/hooks/usePushToTalk';
import { Icon } from '../common/Icon';
import { ICONS } from '../common/icons';
import { Touchable } from '../common/Touchable';

/** How far the finger may drift, in points, before the recording ends. */
const PRESS_RETENTION_OFFSET = 200;

function getColorNames(isListening: boolean, isPrimary: boolean): [background: ColorName, icon: ColorName] {
  if (isListening) return ['error', 'onError'];
  return isPrimary ? ['primary', 'onPrimary'] : ['primaryContainer', 'onPrimaryContainer'];
}

export function MicrophoneButton({ talk, isPrimary }: { talk: PushToTalk; isPrimary: boolean }): ReactElement {
  const { colors } = useTheme();
  const isListening = talk.phase === 'listening';
  const [background, iconColor] = getColorNames(isListening, isPrimary);
  const toggleTalking = isListening ? talk.stopTalking : talk.startTalking;
  return (
    <Touchable
      label="Hold to talk"
      accessibilityHint="Double-tap to start, and again to stop"
      aria-busy={talk.phase === 'transcribing'}
      pressRetentionOffset={PRESS_RETENTION_OFFSET}
      onPressIn={talk.startTalking}
      onPressOut={talk.stopTalking}
      // A screen reader activates a control without holding it: TalkBack by the action, VoiceOver by the tap.
      accessibilityActions={[{ name: 'activate' }]}
      onAccessibilityAction={toggleTalking}
      onAccessibilityTap={toggleTalking}
      style={[styles.button, { backgroundColor: colors[background] }, isListening && styles.listening]}
    >
      <Icon path={ICONS.microphone} color={iconColor} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: TOUCH_TARGET / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  // The color already shows that it is held.
  listening: { opacity: 1 },
});
