import { useEffect, useState, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { createStyles } from '../../context/theme';
import { useWorkspaceState } from '../../src/hooks/useWorkspace';
import { AppText } from '../common/AppText';

const HISTORY_TEXT_DURATION_MS = 2000;

/** Floats over the structure: the distance during a drag, and briefly what was undone or redone. */
export function Readout(): ReactElement | null {
  const styles = useStyles();
  const dragReadout = useWorkspaceState((state) => state.dragReadout);
  const historyStep = useWorkspaceState((state) => state.historyStep);
  const [expiredStep, setExpiredStep] = useState(historyStep);
  useEffect(() => {
    if (historyStep.text === null) return undefined;
    AccessibilityInfo.announceForAccessibility(historyStep.text);
    const timer = setTimeout(() => setExpiredStep(historyStep), HISTORY_TEXT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [historyStep]);

  const text = dragReadout ?? (historyStep === expiredStep ? null : historyStep.text);
  if (text === null) return null;
  return (
    <View pointerEvents="none" style={styles.pill}>
      <AppText variant="label" color="background" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  pill: {
    alignSelf: 'center',
    marginTop: 8,
    paddingHorizontal: 14,
    paddingVertical: 7,
    borderRadius: 16,
    backgroundColor: colors.text,
  },
  text: { fontVariant: ['tabular-nums'] },
}));
