import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { OptimizationState } from '../../context/optimization-store';
import { createStyles, useTheme } from '../../context/theme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { ICONS } from '../common/icons';
import { Spinner } from '../common/Spinner';
import { describeStatus } from './status-text';

const TONES = {
  success: { icon: ICONS.check, background: 'primaryContainer', foreground: 'onPrimaryContainer' },
  info: { icon: ICONS.info, background: 'surfaceVariant', foreground: 'secondaryText' },
  warning: { icon: ICONS.warning, background: 'errorContainer', foreground: 'error' },
} as const;

export function RunStatus({ state }: { state: OptimizationState }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { title, detail, tone } = describeStatus(state);
  const { icon, background, foreground } = TONES[tone];
  return (
    <View role="status" aria-live="polite" style={styles.row}>
      <View style={[styles.badge, { backgroundColor: colors[background] }]}>
        {state.status === 'running' ? <Spinner /> : <Icon path={icon} size={20} color={foreground} />}
      </View>
      <View style={styles.texts}>
        <AppText variant="strong">{title}</AppText>
        <AppText variant="secondary">{detail}</AppText>
      </View>
    </View>
  );
}

const useStyles = createStyles(() => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  badge: { width: 38, height: 38, borderRadius: 19, alignItems: 'center', justifyContent: 'center' },
  texts: { flex: 1 },
}));
