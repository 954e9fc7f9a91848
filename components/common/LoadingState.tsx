import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles } from '../../context/theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { DelayedView } from './DelayedView';
import { Spinner } from './Spinner';

export function ProgressBar({ label, fraction }: { label: string; fraction: number }): ReactElement {
  const styles = useStyles();
  const percent = Math.round(100 * fraction);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

interface LoadingStateProps {
  readonly label: string;
  /** 0 to 1, once it is known. */
  readonly fraction?: number | null;
  readonly onCancel?: () => void;
}

/** Fills the space that is left, and stays blank at first so that quick work does not flash. */
export function LoadingState({ label, fraction, onCancel }: LoadingStateProps): ReactElement {
  const styles = useStyles();
  return (
    <View aria-busy style={styles.area}>
      <DelayedView style={styles.content}>
        <Spinner size="large" />
        <AppText color="secondaryText" role="status" style={styles.label}>
          {label}
        </AppText>
        {typeof fraction === 'number' && <ProgressBar label={label} fraction={fraction} />}
        {onCancel && <Button label="Cancel" variant="neutral" isCompact onPress={onCancel} />}
      </DelayedView>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  area: { flexGrow: 1, minHeight: 190, padding: 16, alignItems: 'center', justifyContent: 'center' },
  content: { width: 240, alignItems: 'center', gap: 14 },
  label: { textAlign: 'center' },
  track: { alignSelf: 'stretch', height: 4, borderRadius: 2, overflow: 'hidden', backgroundColor: colors.outline },
  fill: { height: 4, backgroundColor: colors.primary },
}));
