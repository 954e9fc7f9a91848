import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles } from '../../context/theme';
import { AppText } from '../common/AppText';

const BAR_WIDTH = 3;
const MAX_BAR_HEIGHT = 26;

/** `levels` are from 0 to 1, and the last is drawn at the right. */
export function LevelMeter({ label, levels }: { label: string; levels: readonly number[] }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.meter}>
      <AppText variant="label" role="status">
        {label}
      </AppText>
      <View aria-hidden style={styles.bars}>
        {levels.map((level, index) => (
          <View key={index} style={[styles.bar, { height: Math.max(BAR_WIDTH, level * MAX_BAR_HEIGHT) }]} />
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  meter: { flex: 1, paddingHorizontal: 16, flexDirection: 'row', alignItems: 'center', gap: 12 },
  bars: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end', gap: 3, overflow: 'hidden' },
  bar: { width: BAR_WIDTH, borderRadius: BAR_WIDTH / 2, backgroundColor: colors.primary },
}));
