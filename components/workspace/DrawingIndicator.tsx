import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { createStyles, RADII, useTheme } from '../../context/theme';
import { formatCount } from '../../src/utils/text/number-text';
import { AppText } from '../common/AppText';
import type { ViewportInsets } from '../viewport/types';

/** The platform's own spinner, which keeps turning while the JavaScript thread is busy. */
export function DrawingIndicator({ atomCount, insets }: { atomCount: number; insets: ViewportInsets }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View testID="busy-indicator" pointerEvents="none" style={[StyleSheet.absoluteFill, styles.area, insets]}>
      <View style={styles.card}>
        <ActivityIndicator aria-hidden color={colors.primary} />
        <AppText variant="label" role="status">{`Drawing ${formatCount(atomCount, 'atom')}…`}</AppText>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  area: { alignItems: 'center', justifyContent: 'center' },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 16,
    paddingVertical: 12,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
}));
