import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { createStyles, RADII } from '../../context/theme';
import { AppText } from '../common/AppText';
import { DelayedView } from '../common/DelayedView';
import { Spinner } from '../common/Spinner';
import type { ViewportInsets } from './types';

export function BusyIndicator({ insets }: { insets: ViewportInsets }): ReactElement {
  const styles = useStyles();
  return (
    <View testID="busy-indicator" pointerEvents="none" style={[StyleSheet.absoluteFill, styles.area, insets]}>
      <DelayedView style={styles.card}>
        <Spinner />
        <AppText variant="label" role="status">
          Drawing…
        </AppText>
      </DelayedView>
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
